package model

import (
	"github.com/google/uuid"

	"dogear/server/internal/api"
)

// Book is the root of a user's material. Author and ISBN may be empty.
type Book struct {
	SyncedRecord
	Title    string
	Author   string
	ISBN     string
	HasCover bool
}

// GetRecordType implements Record.
func (Book) GetRecordType() api.RecordType { return api.RecordTypeBooks }

// ToAPI returns the book's API representation.
func (b Book) ToAPI() api.Book {
	return api.Book{
		ID:             b.ID,
		Title:          b.Title,
		Author:         OmitZero(b.Author),
		Isbn:           OmitZero(b.ISBN),
		CoverURL:       BuildCoverURL(b.ISBN, b.HasCover),
		CreatedAt:      b.CreatedAt.UTC(),
		ChangeSequence: b.ChangeSequence,
	}
}

// BuildCoverURL returns the path of an ISBN's cover on this server, or nil if it has none.
func BuildCoverURL(isbn string, hasCover bool) *string {
	if !hasCover {
		return nil
	}
	return new("/covers/" + isbn)
}

// Chapter groups the pages of a book.
type Chapter struct {
	SyncedRecord
	BookID    uuid.UUID
	Title     string
	SortOrder int
}

// GetRecordType implements Record.
func (Chapter) GetRecordType() api.RecordType { return api.RecordTypeChapters }

// ToAPI returns the chapter's API representation.
func (c Chapter) ToAPI() api.Chapter {
	return api.Chapter{ID: c.ID, BookID: c.BookID, Title: c.Title, Order: c.SortOrder, ChangeSequence: c.ChangeSequence}
}

// WordCorrection is what the learner made of a word as it was read in a book.
type WordCorrection struct {
	SyncedRecord
	BookID     uuid.UUID
	Reading    string
	Correction string
}

// GetRecordType implements Record.
func (WordCorrection) GetRecordType() api.RecordType { return api.RecordTypeWordCorrections }

// ToAPI returns the correction's API representation.
func (w WordCorrection) ToAPI() api.WordCorrection {
	return api.WordCorrection{
		ID:             w.ID,
		BookID:         w.BookID,
		Reading:        w.Reading,
		Correction:     w.Correction,
		CreatedAt:      w.CreatedAt.UTC(),
		ChangeSequence: w.ChangeSequence,
	}
}
