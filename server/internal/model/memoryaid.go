package model

import (
	"time"

	"github.com/google/uuid"

	"dogear/server/internal/api"
)

// MemoryAid is a mnemonic, a story, a set of associations or a palace.
type MemoryAid struct {
	SyncedRecord
	ChapterID uuid.UUID
	Type      api.MemoryAidType
	Text      api.MemoryAidText `gorm:"serializer:json"`
	Revision  int
}

// GetRecordType implements Record.
func (MemoryAid) GetRecordType() api.RecordType { return api.RecordTypeMemoryAids }

// ToAPI returns the aid's API representation.
func (a MemoryAid) ToAPI() api.MemoryAid {
	return api.MemoryAid{
		ID:             a.ID,
		ChapterID:      a.ChapterID,
		Type:           a.Type,
		Title:          a.Text.Title,
		Body:           a.Text.Body,
		Terms:          a.Text.Terms,
		Pairs:          a.Text.Pairs,
		Loci:           a.Text.Loci,
		IsGenerated:    a.Text.IsGenerated,
		Revision:       a.Revision,
		CreatedAt:      a.CreatedAt.UTC(),
		UpdatedAt:      a.UpdatedAt.UTC(),
		ChangeSequence: a.ChangeSequence,
	}
}

// MemoryAidDraft is one drafting job. It is not synced.
type MemoryAidDraft struct {
	ID          uuid.UUID
	UserID      uuid.UUID
	ChapterID   uuid.UUID
	CreatedAt   time.Time
	Request     api.MemoryAidDraftRequest `gorm:"serializer:json"`
	Status      api.MemoryAidDraftStatus
	Text        *api.MemoryAidText `gorm:"serializer:json"`
	FailureCode api.ErrorCode
}

// ToAPI returns the draft's API representation.
func (d MemoryAidDraft) ToAPI() api.MemoryAidDraft {
	return api.MemoryAidDraft{Status: d.Status, Text: d.Text, FailureCode: OmitZero(d.FailureCode)}
}
