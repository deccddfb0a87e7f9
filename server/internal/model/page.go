package model

import (
	"strconv"
	"strings"

	"github.com/google/uuid"

	"dogear/server/internal/api"
)

// Limits of the API file, for values that its validator does not see.
const (
	MaxPageLabelLength = 20
	MaxSortOrder       = 1_000_000
)

// Page is one imported page with the learner's text.
type Page struct {
	SyncedRecord
	ChapterID uuid.UUID
	// WasMoved is true once ChapterID has changed.
	WasMoved bool
	ImportID uuid.UUID
	// PDFPageIndex is the page's index in its import's unlocked copy, and nil for a photo.
	PDFPageIndex *int `gorm:"column:pdf_page_index"`
	FileName     string
	SourceHash   string
	SortOrder    int
	Status       api.PageStatus
	PageLabel    string
	// IsLabelFixed is true when the learner or the PDF set PageLabel, so that no extraction replaces it.
	IsLabelFixed bool
	Rotation     int
	// ImageKey and ThumbKey are empty until a PDF's page is rendered.
	ImageKey   string
	ThumbKey   string
	EditedText string
	Revision   int
	// HasLearnerText is true once the learner has saved or approved text, which no extraction overwrites.
	HasLearnerText bool
	WasApproved    bool
	FlaggedWords   []string         `gorm:"serializer:json"`
	Notices        []api.PageNotice `gorm:"serializer:json"`
	IsTextLayer    bool
	// ExtractionID names the extraction that EditedText aligns with.
	ExtractionID           *uuid.UUID
	LatestExtractionID     uuid.UUID
	LatestExtractionStatus api.ExtractionStatus
	DismissedExtractionID  *uuid.UUID
	// FailureCode says why the latest extraction failed.
	FailureCode api.ErrorCode
}

// GetRecordType implements Record.
func (Page) GetRecordType() api.RecordType { return api.RecordTypePages }

// GetPageNumber returns the value of PageLabel when it is an unsigned integer, and nil otherwise.
func (p Page) GetPageNumber() *int {
	number, err := strconv.ParseUint(p.PageLabel, 10, 31)
	if err != nil {
		return nil
	}
	return new(int(number))
}

// ToAPI returns the page's API representation.
func (p Page) ToAPI() api.Page {
	return api.Page{
		ID:                     p.ID,
		ChapterID:              p.ChapterID,
		ImportID:               p.ImportID,
		SortOrder:              p.SortOrder,
		Status:                 p.Status,
		PageLabel:              p.PageLabel,
		PageNumber:             p.GetPageNumber(),
		Rotation:               p.Rotation,
		FileName:               OmitZero(p.FileName),
		SourceHash:             p.SourceHash,
		ImageKey:               OmitZero(p.ImageKey),
		ThumbKey:               OmitZero(p.ThumbKey),
		EditedText:             p.EditedText,
		Revision:               p.Revision,
		HasText:                strings.TrimSpace(p.EditedText) != "",
		FlaggedWords:           replaceNil(p.FlaggedWords),
		Notices:                replaceNil(p.Notices),
		IsTextLayer:            p.IsTextLayer,
		WasApproved:            p.WasApproved,
		ExtractionID:           p.ExtractionID,
		LatestExtractionID:     p.LatestExtractionID,
		LatestExtractionStatus: p.LatestExtractionStatus,
		DismissedExtractionID:  p.DismissedExtractionID,
		FailureCode:            OmitZero(p.FailureCode),
		UpdatedAt:              p.UpdatedAt.UTC(),
		ChangeSequence:         p.ChangeSequence,
	}
}

// replaceNil returns an empty slice for nil, which JSON would encode as null.
func replaceNil[T any](values []T) []T {
	if values == nil {
		return []T{}
	}
	return values
}
