package pdfdocument

import (
	"errors"
	"fmt"
	"io"
)

// sourceReader remembers a failed read. PDFium treats one as damage: it reports a format error, or silently leaves
// the unread objects out of the page.
type sourceReader struct {
	io.ReadSeeker
	readError error
}

func (r *sourceReader) Read(buffer []byte) (int, error) {
	if r.readError != nil {
		return 0, r.readError
	}
	readCount, err := r.ReadSeeker.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		r.readError = err
	}
	return readCount, err
}

// explain returns the error of a failed read, if there was one, in preference to PDFium's result.
func (r *sourceReader) explain(pdfiumError error) error {
	if r.readError != nil {
		return fmt.Errorf("read PDF: %w", r.readError)
	}
	return pdfiumError
}
