package apitest

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"dogear/server/internal/api"
)

// CreateBook stores a book.
func (c *Client) CreateBook() api.Book {
	c.t.Helper()
	return Decode[api.Book](c.Put("/books/"+uuid.NewString(), api.NewBook{Title: "Biology"}))
}

// CreateChapter stores a chapter in a book.
func (c *Client) CreateChapter(bookID uuid.UUID) api.Chapter {
	c.t.Helper()
	return Decode[api.Chapter](c.Put("/chapters/"+uuid.NewString(), api.NewChapter{BookID: bookID, Title: "Cells"}))
}

// CreateWordCorrection stores a word correction in a book.
func (c *Client) CreateWordCorrection(bookID uuid.UUID) api.WordCorrection {
	c.t.Helper()
	body := api.NewWordCorrection{BookID: bookID, Reading: "ce11", Correction: "cell", CreatedAt: time.Now()}
	return Decode[api.WordCorrection](c.Put("/word-corrections/"+uuid.NewString(), body))
}

// ListChanges returns one response of the change feed.
func (c *Client) ListChanges(cursor int64) api.ChangeSet {
	c.t.Helper()
	return Decode[api.ChangeSet](c.Get(fmt.Sprintf("/changes?cursor=%d", cursor)))
}
