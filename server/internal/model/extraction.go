package model

import (
	"time"

	"github.com/google/uuid"

	"dogear/server/internal/api"
)

// Extraction is one reading of a page. While it is pending, it is also the state of its job.
type Extraction struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	PageID    uuid.UUID
	CreatedAt time.Time
	Status    api.ExtractionStatus
	Queue     string
	// AttemptCount counts the job's runs, except those that an outage or a shutdown ended.
	AttemptCount int
	SourceHash   string
	// ImageKey names the image to read, and once the extraction is complete, that image upright.
	// It is empty while a PDF's page waits to be rendered.
	ImageKey     string
	ThumbKey     string
	ImageWidth   int
	ImageHeight  int
	OCRText      string              `gorm:"column:ocr_text"`
	Words        []api.ExtractedWord `gorm:"serializer:json"`
	LeftOutLines []api.LeftOutLine   `gorm:"serializer:json"`
	PageLabel    string
	Notices      []api.PageNotice `gorm:"serializer:json"`
	IsTextLayer  bool
}

// ToAPI returns the API representation of a complete extraction.
func (e Extraction) ToAPI() api.Extraction {
	return api.Extraction{
		ID:           e.ID,
		PageID:       e.PageID,
		ImageKey:     e.ImageKey,
		ImageWidth:   e.ImageWidth,
		ImageHeight:  e.ImageHeight,
		OcrText:      e.OCRText,
		Words:        replaceNil(e.Words),
		LeftOutLines: replaceNil(e.LeftOutLines),
	}
}
