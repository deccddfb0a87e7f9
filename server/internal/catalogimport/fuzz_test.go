package catalogimport_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"dogear/server/internal/catalogimport"
	"dogear/server/internal/database/databasetest"
)

// One bad line must not end the import of millions.
func FuzzImportDump(f *testing.F) {
	f.Add("edition", "/books/FUZZ1M", `{"title": "A\u0000", "isbn_13": ["9791000000008"], "covers": [-1, 7], "authors": [{"key": "/authors/FUZZ1A"}]}`)
	f.Add("author", "/authors/FUZZ1A", `{"name": "Faculty of Science"}`)
	f.Add("author", "/authors/\x00\xe9", `{"name": "Faculty of Science"}`)
	f.Fuzz(func(t *testing.T, recordType, key, document string) {
		dump := formatLine(recordType, key, document) + formatLine("author", "/authors/FUZZ2A", `{"name": "Faculty of Arts"}`)

		counts, err := catalogimport.ImportDump(t.Context(), databasetest.Open(t), strings.NewReader(dump))

		require.NoError(t, err)
		require.Positive(t, counts.AuthorCount)
	})
}
