// Package library manages a user's books, chapters and word corrections, and reads the book catalogue.
package library

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dogear/server/internal/api"
	"dogear/server/internal/database"
	"dogear/server/internal/model"
	"dogear/server/internal/objectstore"
	"dogear/server/internal/usertext"
)

// ObjectReader reads cover images.
type ObjectReader interface {
	Get(ctx context.Context, key string) (objectstore.Object, error)
}

// Service implements the rules of the library.
type Service struct {
	db      *database.DB
	catalog catalogStore
	objects ObjectReader
}

// NewService returns a Service.
func NewService(db *database.DB, objects ObjectReader) *Service {
	return &Service{db: db, catalog: catalogStore{db: db}, objects: objects}
}

// CreateBook stores a book. One with an ISBN takes its cover from the catalogue.
func (s *Service) CreateBook(ctx context.Context, userID, id uuid.UUID, input api.NewBook) (model.Book, error) {
	title, err := usertext.NormalizeRequiredLine("title", input.Title)
	if err != nil {
		return model.Book{}, err
	}
	book := model.Book{SyncedRecord: model.SyncedRecord{ID: id}, Title: title, Author: usertext.NormalizeLine(model.GetOrZero(input.Author))}

	if typedISBN := usertext.NormalizeLine(model.GetOrZero(input.Isbn)); typedISBN != "" {
		if book.ISBN, err = parseISBN(typedISBN); err != nil {
			return model.Book{}, err
		}
		edition, _, err := s.catalog.findEdition(ctx, book.ISBN)
		if err != nil {
			return model.Book{}, err
		}
		book.HasCover = edition.hasCover()
	}

	err = s.db.RunUserTransaction(ctx, userID, func(tx *database.UserTransaction) error {
		return tx.CreateRecord(&book)
	})
	return book, err
}

// UpdateBook changes the fields that update holds.
func (s *Service) UpdateBook(ctx context.Context, edit database.Edit, update api.BookUpdate) (model.Book, error) {
	var book model.Book
	err := s.db.EditRecord(ctx, edit, &book, func(*database.UserTransaction) error {
		if update.Author != nil {
			book.Author = usertext.NormalizeLine(*update.Author)
		}
		return updateTitle(&book.Title, update.Title)
	})
	return book, err
}

// DeleteBook deletes a book with everything in it.
func (s *Service) DeleteBook(ctx context.Context, userID, id uuid.UUID) error {
	return s.db.RunUserTransaction(ctx, userID, func(tx *database.UserTransaction) error {
		if err := deleteMovedPages(tx, "chapter_id IN (SELECT id FROM chapters WHERE book_id = ?)", id); err != nil {
			return err
		}
		return tx.DeleteRecord(id, &model.Book{})
	})
}

// CreateChapter stores a chapter in one of the user's books.
func (s *Service) CreateChapter(ctx context.Context, userID, id uuid.UUID, input api.NewChapter) (model.Chapter, error) {
	title, err := usertext.NormalizeRequiredLine("title", input.Title)
	if err != nil {
		return model.Chapter{}, err
	}
	chapter := model.Chapter{SyncedRecord: model.SyncedRecord{ID: id}, BookID: input.BookID, Title: title, SortOrder: input.Order}
	err = s.db.CreateChildRecord(ctx, userID, input.BookID, &model.Book{}, &chapter)
	return chapter, err
}

// UpdateChapter changes the fields that update holds.
func (s *Service) UpdateChapter(ctx context.Context, edit database.Edit, update api.ChapterUpdate) (model.Chapter, error) {
	var chapter model.Chapter
	err := s.db.EditRecord(ctx, edit, &chapter, func(*database.UserTransaction) error {
		if update.Order != nil {
			chapter.SortOrder = *update.Order
		}
		return updateTitle(&chapter.Title, update.Title)
	})
	return chapter, err
}

// DeleteChapter deletes a chapter with everything in it.
func (s *Service) DeleteChapter(ctx context.Context, userID, id uuid.UUID) error {
	return s.db.RunUserTransaction(ctx, userID, func(tx *database.UserTransaction) error {
		if err := deleteMovedPages(tx, "chapter_id = ?", id); err != nil {
			return err
		}
		return tx.DeleteRecord(id, &model.Chapter{})
	})
}

// CreateWordCorrection stores a correction in one of the user's books. It keeps the device's
// createdAt, which orders corrections that were made offline.
func (s *Service) CreateWordCorrection(ctx context.Context, userID, id uuid.UUID, input api.NewWordCorrection) (model.WordCorrection, error) {
	correction := model.WordCorrection{
		SyncedRecord: model.SyncedRecord{ID: id, CreatedAt: input.CreatedAt.Truncate(time.Microsecond)},
		BookID:       input.BookID,
	}
	var err error
	if correction.Reading, err = usertext.NormalizeRequiredLine("reading", input.Reading); err != nil {
		return model.WordCorrection{}, err
	}
	if correction.Correction, err = usertext.NormalizeRequiredLine("correction", input.Correction); err != nil {
		return model.WordCorrection{}, err
	}
	err = s.db.CreateChildRecord(ctx, userID, input.BookID, &model.Book{}, &correction)
	return correction, err
}

// DeleteWordCorrection deletes a correction.
func (s *Service) DeleteWordCorrection(ctx context.Context, userID, id uuid.UUID) error {
	return s.db.DeleteRecord(ctx, userID, id, &model.WordCorrection{})
}

// deleteMovedPages puts the deletion of each moved page that matches condition in the feed. A cascade would not: a
// device that missed the move has the page under another parent, and would keep it.
func deleteMovedPages(tx *database.UserTransaction, condition string, parentID uuid.UUID) error {
	var pageIDs []uuid.UUID
	err := tx.Query().Model(&model.Page{}).Where("user_id = ? AND was_moved", tx.UserID).Where(condition, parentID).Pluck("id", &pageIDs).Error
	if err != nil {
		return fmt.Errorf("list moved pages of parentID=%s: %w", parentID, err)
	}
	for _, pageID := range pageIDs {
		if err := tx.DeleteRecord(pageID, &model.Page{}); err != nil {
			return err
		}
	}
	return nil
}

func updateTitle(title, newTitle *string) (err error) {
	if newTitle != nil {
		*title, err = usertext.NormalizeRequiredLine("title", *newTitle)
	}
	return err
}
