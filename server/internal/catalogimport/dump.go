// Package catalogimport fills the book catalogue from Open Library's dumps and cover files.
// Imports can run in any order and be repeated: a later row replaces an earlier one.
package catalogimport

import (
	"bufio"
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"slices"

	"gorm.io/gorm/clause"

	"dogear/server/internal/database"
	"dogear/server/internal/isbn"
	"dogear/server/internal/model"
	"dogear/server/internal/usertext"
)

const (
	// A dump line has the tab-separated columns type, key, revision, last_modified and JSON.
	dumpColumnCount = 5
	maxLineBytes    = 64 << 20
	batchRowCount   = 2000
	// maxTextRuneCount is the API's limit on a book's title and author.
	maxTextRuneCount = 200
)

// DumpCounts reports what ImportDump did.
type DumpCounts struct {
	EntryCount  int
	AuthorCount int
	// MalformedLineCount counts the lines that were skipped because they could not be parsed.
	MalformedLineCount int
}

type editionJSON struct {
	Title   string   `json:"title"`
	ISBN13s []string `json:"isbn_13"`
	ISBN10s []string `json:"isbn_10"`
	Covers  []int64  `json:"covers"`
	Authors []struct {
		Key string `json:"key"`
	} `json:"authors"`
}

// batch holds rows by primary key, since one upsert cannot write the same row twice.
type batch struct {
	entries map[string]model.CatalogEntry
	authors map[string]model.CatalogAuthor
}

// ImportDump streams an editions, authors or complete dump into the catalogue. It skips other
// record types, and editions without a title or a valid ISBN.
func ImportDump(ctx context.Context, db *database.DB, dump io.Reader) (DumpCounts, error) {
	var counts DumpCounts
	pending := batch{entries: map[string]model.CatalogEntry{}, authors: map[string]model.CatalogAuthor{}}
	scanner := bufio.NewScanner(dump)
	scanner.Buffer(nil, maxLineBytes)
	for scanner.Scan() {
		if err := pending.addLine(scanner.Bytes()); err != nil {
			counts.MalformedLineCount++
		}
		if len(pending.entries)+len(pending.authors) < batchRowCount {
			continue
		}
		if err := pending.storeRows(ctx, db, &counts); err != nil {
			return counts, err
		}
	}
	if err := scanner.Err(); err != nil {
		return counts, fmt.Errorf("read dump: %w", err)
	}
	err := pending.storeRows(ctx, db, &counts)
	return counts, err
}

func (b batch) addLine(line []byte) error {
	columns := bytes.SplitN(line, []byte("\t"), dumpColumnCount)
	if len(columns) != dumpColumnCount {
		return fmt.Errorf("line has %d columns, expected %d", len(columns), dumpColumnCount)
	}
	recordType, key, document := columns[0], columns[1], columns[4]
	switch string(recordType) {
	case "/type/edition":
		return b.addEdition(document)
	case "/type/author":
		return b.addAuthor(normalizeText(string(key)), document)
	default:
		return nil
	}
}

func (b batch) addEdition(document []byte) error {
	var edition editionJSON
	if err := json.Unmarshal(document, &edition); err != nil {
		return err
	}
	entry := model.CatalogEntry{Title: normalizeText(edition.Title)}
	if entry.Title == "" {
		return nil
	}
	if len(edition.Authors) > 0 {
		entry.AuthorKey = normalizeText(edition.Authors[0].Key)
	}
	// A removed cover has the id -1.
	if index := slices.IndexFunc(edition.Covers, func(id int64) bool { return id > 0 }); index >= 0 {
		entry.CoverID = edition.Covers[index]
	}
	for _, printedISBN := range slices.Concat(edition.ISBN13s, edition.ISBN10s) {
		if digits, err := isbn.Parse(printedISBN); err == nil {
			entry.ISBN = digits
			b.entries[digits] = entry
		}
	}
	return nil
}

func (b batch) addAuthor(key string, document []byte) error {
	var author struct {
		Name string `json:"name"`
	}
	if err := json.Unmarshal(document, &author); err != nil {
		return err
	}
	if name := normalizeText(author.Name); name != "" {
		b.authors[key] = model.CatalogAuthor{Key: key, Name: name}
	}
	return nil
}

// storeRows writes the batch, adds its rows to counts, and empties it.
func (b batch) storeRows(ctx context.Context, db *database.DB, counts *DumpCounts) error {
	if err := upsertRows(ctx, db, b.entries); err != nil {
		return fmt.Errorf("store catalogue entries: %w", err)
	}
	if err := upsertRows(ctx, db, b.authors); err != nil {
		return fmt.Errorf("store catalogue authors: %w", err)
	}
	counts.EntryCount += len(b.entries)
	counts.AuthorCount += len(b.authors)
	clear(b.entries)
	clear(b.authors)
	return nil
}

func upsertRows[Row any](ctx context.Context, db *database.DB, rowsByKey map[string]Row) error {
	if len(rowsByKey) == 0 {
		return nil
	}
	rows := slices.Collect(maps.Values(rowsByKey))
	return db.Query(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&rows).Error
}

func normalizeText(text string) string {
	return usertext.Truncate(usertext.NormalizeLine(text), maxTextRuneCount)
}
