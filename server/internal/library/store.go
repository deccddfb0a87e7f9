package library

import (
	"context"
	"fmt"

	"dogear/server/internal/database"
)

// catalogStore reads the catalogue, which all users share.
type catalogStore struct {
	db *database.DB
}

// edition is a catalogue entry with the author and the cover that were imported for it, if any.
type edition struct {
	Title   string
	Author  *string
	CoverID *int64
}

func (e edition) hasCover() bool {
	return e.CoverID != nil
}

func (s catalogStore) findEdition(ctx context.Context, isbn string) (row edition, isFound bool, err error) {
	result := s.db.Query(ctx).Raw(`
		SELECT entry.title, author.name AS author, cover.id AS cover_id
		FROM catalog_entries AS entry
		LEFT JOIN catalog_authors AS author ON author.key = entry.author_key
		LEFT JOIN catalog_covers AS cover ON cover.id = entry.cover_id
		WHERE entry.isbn = ?`, isbn).Scan(&row)
	if result.Error != nil {
		return edition{}, false, fmt.Errorf("find catalogue entry: %w", result.Error)
	}
	return row, result.RowsAffected > 0, nil
}
