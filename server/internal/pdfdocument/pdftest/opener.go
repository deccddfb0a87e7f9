package pdftest

import (
	"context"
	"io"
	"sync"

	"dogear/server/internal/pdfdocument"
)

var getEngine = sync.OnceValues(func() (*pdfdocument.Engine, error) { return pdfdocument.NewEngine("") })

// Opener is a real engine that the tests of a binary share. It compiles PDFium only if a test opens a PDF.
type Opener struct{}

// Open implements pdfdocument.Opener.
func (Opener) Open(ctx context.Context, source io.ReadSeeker, password string) (*pdfdocument.Document, error) {
	engine, err := getEngine()
	if err != nil {
		return nil, err
	}
	return engine.Open(ctx, source, password)
}
