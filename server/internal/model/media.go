package model

import (
	"time"

	"github.com/google/uuid"
)

// MediaType is the MIME type of a stored file.
type MediaType string

// The types of stored files.
const (
	MediaTypeJPEG MediaType = "image/jpeg"
	MediaTypePDF  MediaType = "application/pdf"
	// MediaTypeRecording is audio in whichever container the device recorded.
	MediaTypeRecording MediaType = "application/octet-stream"
)

// MediaOwner names the record whose deletion deletes a file. Exactly one id is set.
type MediaOwner struct {
	PageID          *uuid.UUID
	PDFImportID     *uuid.UUID `gorm:"column:pdf_import_id"`
	TranscriptionID *uuid.UUID
	// ChapterID owns a drawing until ExpiresAt, unless an attempt takes it over as AttemptID.
	ChapterID *uuid.UUID
	ExpiresAt *time.Time
	AttemptID *uuid.UUID
}

// MediaFile ties an object in the bucket to its owner. Deleting the row queues the object's deletion.
type MediaFile struct {
	Key    string `gorm:"primaryKey"`
	UserID uuid.UUID
	MediaOwner
}

// PDFImport owns an uploaded PDF until its range is confirmed, and then the unlocked copy of that range.
type PDFImport struct {
	ID     uuid.UUID
	UserID uuid.UUID
	// ChapterID, FileName and FileHash are cleared when they pass to the pages.
	ChapterID *uuid.UUID
	FileName  string
	FileHash  string
	// FileKey is empty once every page has an image.
	FileKey     string
	IsConfirmed bool
	ExpiresAt   time.Time
}

// TableName overrides GORM's default, which splits the initialism.
func (PDFImport) TableName() string { return "pdf_imports" }
