package model

import (
	"github.com/google/uuid"

	"dogear/server/internal/api"
)

// PracticeItem is a prompt with the passage that answers it.
type PracticeItem struct {
	SyncedRecord
	ChapterID       uuid.UUID
	Mode            api.PracticeMode
	Prompt          string
	SourcePageIDs   []uuid.UUID `gorm:"serializer:json"`
	PassageText     string
	PassageStart    *int
	PassageEnd      *int
	Choices         []string `gorm:"serializer:json"`
	AnswerKey       string
	IsSourceChanged bool
}

// GetRecordType implements Record.
func (PracticeItem) GetRecordType() api.RecordType { return api.RecordTypePracticeItems }

// ToAPI returns the item's API representation.
func (i PracticeItem) ToAPI() api.PracticeItem {
	return api.PracticeItem{
		ID:              i.ID,
		ChapterID:       i.ChapterID,
		Mode:            i.Mode,
		Prompt:          i.Prompt,
		SourcePageIds:   replaceNil(i.SourcePageIDs),
		PassageText:     i.PassageText,
		PassageStart:    i.PassageStart,
		PassageEnd:      i.PassageEnd,
		Choices:         omitEmpty(i.Choices),
		AnswerKey:       OmitZero(i.AnswerKey),
		IsSourceChanged: i.IsSourceChanged,
		CreatedAt:       i.CreatedAt.UTC(),
		ChangeSequence:  i.ChangeSequence,
	}
}

// PendingItemDraft marks an approved page whose items are not up to date. A trigger on pages inserts it.
type PendingItemDraft struct {
	PageID uuid.UUID `gorm:"primaryKey"`
	UserID uuid.UUID
}

// Attempt is one answer to an item.
type Attempt struct {
	SyncedRecord
	ItemID        uuid.UUID
	ChapterID     uuid.UUID
	Mode          api.PracticeMode
	RawInput      string
	ConfirmedText string
	DrawingKey    string
	// Score is nil until the attempt is graded.
	Score            *int
	GradedBy         api.Grader
	Feedback         string
	KeyPoints        []api.KeyPoint  `gorm:"serializer:json"`
	Diff             []api.DiffToken `gorm:"serializer:json"`
	LocalDate        string
	UTCOffsetMinutes int `gorm:"column:utc_offset_minutes"`
}

// GetRecordType implements Record.
func (Attempt) GetRecordType() api.RecordType { return api.RecordTypeAttempts }

// ToAPI returns the attempt's API representation.
func (a Attempt) ToAPI() api.Attempt {
	return api.Attempt{
		ID:               a.ID,
		ItemID:           a.ItemID,
		ChapterID:        a.ChapterID,
		Mode:             a.Mode,
		RawInput:         a.RawInput,
		ConfirmedText:    a.ConfirmedText,
		DrawingKey:       OmitZero(a.DrawingKey),
		Score:            a.Score,
		GradedBy:         OmitZero(a.GradedBy),
		Feedback:         a.Feedback,
		KeyPoints:        omitEmpty(a.KeyPoints),
		Diff:             omitEmpty(a.Diff),
		LocalDate:        a.LocalDate,
		UtcOffsetMinutes: a.UTCOffsetMinutes,
		CreatedAt:        a.CreatedAt.UTC(),
		ChangeSequence:   a.ChangeSequence,
	}
}

// ErrorEntry puts a failed attempt in the error notebook.
type ErrorEntry struct {
	SyncedRecord
	AttemptID   uuid.UUID
	ItemID      uuid.UUID
	Note        string
	IsResolved  bool
	IsDismissed bool
}

// GetRecordType implements Record.
func (ErrorEntry) GetRecordType() api.RecordType { return api.RecordTypeErrorEntries }

// ToAPI returns the entry's API representation.
func (e ErrorEntry) ToAPI() api.ErrorEntry {
	return api.ErrorEntry{
		ID:             e.ID,
		AttemptID:      e.AttemptID,
		ItemID:         e.ItemID,
		Note:           e.Note,
		Resolved:       e.IsResolved,
		IsDismissed:    e.IsDismissed,
		CreatedAt:      e.CreatedAt.UTC(),
		ChangeSequence: e.ChangeSequence,
	}
}

// ReviewState is a copy of the schedule that devices derive from an item's attempts.
type ReviewState struct {
	SyncedRecord
	ItemID       uuid.UUID
	Ease         float64
	IntervalDays int
	Repetitions  int
	DueDate      string
}

// GetRecordType implements Record.
func (ReviewState) GetRecordType() api.RecordType { return api.RecordTypeReviewStates }

// ToAPI returns the state's API representation.
func (s ReviewState) ToAPI() api.ReviewState {
	return api.ReviewState{
		ID:             s.ID,
		ItemID:         s.ItemID,
		Ease:           s.Ease,
		IntervalDays:   s.IntervalDays,
		Repetitions:    s.Repetitions,
		DueAt:          s.DueDate,
		ChangeSequence: s.ChangeSequence,
	}
}

// omitEmpty returns nil for an empty list, so that an optional API field is absent.
func omitEmpty[T any](list []T) *[]T {
	if len(list) == 0 {
		return nil
	}
	return &list
}
