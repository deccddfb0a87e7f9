package catalogimport_test

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/catalogimport"
	"dogear/server/internal/database/databasetest"
)

func formatLine(recordType, key, document string) string {
	return fmt.Sprintf("/type/%s\t%s\t1\t2020-01-01T00:00:00.000000\t%s\n", recordType, key, document)
}

func formatEdition(document string) string {
	return formatLine("edition", "/books/OL1M", document)
}

func importLines(t *testing.T, lines ...string) catalogimport.DumpCounts {
	t.Helper()
	counts, err := catalogimport.ImportDump(t.Context(), databasetest.Open(t), strings.NewReader(strings.Join(lines, "")))
	require.NoError(t, err)
	return counts
}

func lookUpEntry(t *testing.T, isbn string) api.CatalogEntry {
	t.Helper()
	return apitest.Decode[api.CatalogEntry](apitest.Start(t).SignIn(t).Get("/books/lookup?isbn=" + isbn))
}

func TestImportDump_JoinsAuthorFromLaterDump(t *testing.T) {
	importLines(t, formatEdition(`{"title": "Optics", "isbn_10": ["0-306-40615-2"], "authors": [{"key": "/authors/OL1A"}]}`))
	importLines(t, formatLine("author", "/authors/OL1A", `{"name": "Faculty of Science"}`))

	expected := api.CatalogEntry{Isbn: "9780306406157", Title: "Optics", Author: new("Faculty of Science")}
	assert.Equal(t, expected, lookUpEntry(t, "9780306406157"))
}

func TestImportDump_KeepsLastEditionOfISBN(t *testing.T) {
	importLines(t, formatEdition(`{"title": "First", "isbn_13": ["9780000000002"]}`))
	importLines(t,
		formatEdition(`{"title": "Second", "isbn_13": ["9780000000002"]}`),
		formatEdition(`{"title": "Third", "isbn_13": ["9780000000002"], "isbn_10": ["0000000000"]}`),
	)

	assert.Equal(t, "Third", lookUpEntry(t, "9780000000002").Title)
}

func TestImportDump_FitsTitleToAPILimits(t *testing.T) {
	importLines(t, formatEdition(`{"title": "\u0000`+strings.Repeat("é", 100_000)+`", "isbn_13": ["9780000000019"]}`))

	assert.Equal(t, strings.Repeat("é", 200), lookUpEntry(t, "9780000000019").Title)
}

func TestImportDump_SkipsUnusableLinesAndContinues(t *testing.T) {
	counts := importLines(t,
		"not a dump line\n",
		formatEdition(`{"title": `),
		formatLine("work", "/works/OL1W", `{"title": "A work"}`),
		formatEdition(`{"isbn_13": ["9780000000033"]}`),
		formatEdition(`{"title": "Wrong check digit", "isbn_13": ["9780000000034"]}`),
		formatEdition(`{"title": "Usable", "isbn_13": ["9780000000026"]}`),
	)

	assert.Equal(t, catalogimport.DumpCounts{EntryCount: 1, MalformedLineCount: 2}, counts)
}

func TestImportDump_StoresMoreRowsThanOneBatch(t *testing.T) {
	lines := make([]string, 4500)
	for index := range lines {
		lines[index] = formatLine("author", fmt.Sprintf("/authors/BATCH%dA", index), `{"name": "Faculty of Science"}`)
	}

	importLines(t, lines...)

	var rowCount int64
	require.NoError(t, databasetest.Open(t).Query(t.Context()).Table("catalog_authors").Where("key LIKE '%BATCH%'").Count(&rowCount).Error)
	assert.EqualValues(t, len(lines), rowCount)
}

func TestImportCovers_StoresOnlyJPEGFilesNamedByCoverID(t *testing.T) {
	server := apitest.Start(t)
	var cover bytes.Buffer
	require.NoError(t, jpeg.Encode(&cover, image.NewGray(image.Rect(0, 0, 2, 3)), nil))
	importLines(t, formatEdition(`{"title": "Optics", "isbn_13": ["9780000000040"], "covers": [-1, 42]}`))

	counts, err := catalogimport.ImportCovers(t.Context(), server.Backends.DB, server.Backends.Objects, fstest.MapFS{
		"covers_0000/0000000042-M.jpg": {Data: cover.Bytes()},
		"43.jpg":                       {Data: []byte("not an image")},
		"front.jpg":                    {Data: cover.Bytes()},
	})

	require.NoError(t, err)
	assert.Equal(t, catalogimport.CoverCounts{CoverCount: 1, SkippedFileCount: 2}, counts)
	assert.Equal(t, cover.Bytes(), server.SignIn(t).Get("/covers/9780000000040").Body)
}
