package model

import (
	"time"

	"github.com/google/uuid"

	"dogear/server/internal/api"
)

// Transcription is the job that turns one recording into text.
type Transcription struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ChapterID uuid.UUID
	Purpose   api.TranscriptionPurpose
	Status    api.TranscriptionStatus
	// RecordingKey names a file only while Status is pending.
	RecordingKey string
	Text         string
	ErrorCode    api.ErrorCode
	ExpiresAt    time.Time
}

// ToAPI returns the API representation.
func (t Transcription) ToAPI() api.Transcription {
	return api.Transcription{ID: t.ID, Status: t.Status, Text: t.Text, ErrorCode: OmitZero(t.ErrorCode)}
}
