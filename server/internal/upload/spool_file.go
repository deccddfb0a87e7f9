package upload

import (
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"os"
)

// SpoolFile keeps a large file out of memory while a request works on it.
type SpoolFile struct {
	file      *os.File
	byteCount int64
}

// CreateSpoolFile unlinks the file at once, so that not even a crash leaves a user's file on the disk.
func CreateSpoolFile() (*SpoolFile, error) {
	file, err := os.CreateTemp("", "dogear-upload-*")
	if err != nil {
		return nil, fmt.Errorf("create spool file: %w", err)
	}
	if err := os.Remove(file.Name()); err != nil {
		return nil, errors.Join(fmt.Errorf("unlink spool file: %w", err), file.Close())
	}
	return &SpoolFile{file: file}, nil
}

func (f *SpoolFile) Write(content []byte) (int, error) {
	writtenCount, err := f.file.Write(content)
	f.byteCount += int64(writtenCount)
	return writtenCount, err
}

// NewReader returns a reader of everything that has been written.
func (f *SpoolFile) NewReader() *io.SectionReader {
	return io.NewSectionReader(f.file, 0, f.byteCount)
}

// Close frees the disk space.
func (f *SpoolFile) Close() error {
	return f.file.Close()
}

// HashFile returns the SHA-256 of file in hexadecimal. It leaves the file's offset alone.
func HashFile(file *io.SectionReader) (string, error) {
	hash := sha256.New()
	if _, err := io.Copy(hash, io.NewSectionReader(file, 0, file.Size())); err != nil {
		return "", fmt.Errorf("hash file: %w", err)
	}
	return fmt.Sprintf("%x", hash.Sum(nil)), nil
}
