package pdfimport

import (
	"errors"
	"fmt"
	"io"
	"os"
)

// spoolFile keeps a PDF out of memory while a request works on it.
type spoolFile struct {
	file      *os.File
	byteCount int64
}

// createSpoolFile unlinks the file at once, so that not even a crash leaves a user's PDF on the disk.
func createSpoolFile() (*spoolFile, error) {
	file, err := os.CreateTemp("", "dogear-*.pdf")
	if err != nil {
		return nil, fmt.Errorf("create spool file: %w", err)
	}
	if err := os.Remove(file.Name()); err != nil {
		return nil, errors.Join(fmt.Errorf("unlink spool file: %w", err), file.Close())
	}
	return &spoolFile{file: file}, nil
}

func (f *spoolFile) Write(content []byte) (int, error) {
	writtenCount, err := f.file.Write(content)
	f.byteCount += int64(writtenCount)
	return writtenCount, err
}

// NewReader returns a reader of everything that has been written.
func (f *spoolFile) NewReader() *io.SectionReader {
	return io.NewSectionReader(f.file, 0, f.byteCount)
}

func (f *spoolFile) Close() error {
	return f.file.Close()
}
