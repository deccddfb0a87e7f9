package model

import (
	"time"

	"github.com/google/uuid"

	"dogear/server/internal/api"
)

// TutorSession is one conversation about a chapter.
type TutorSession struct {
	SyncedRecord
	ChapterID uuid.UUID
	Title     string
	// PageIDs is empty when every approved page is chosen.
	PageIDs []uuid.UUID `gorm:"serializer:json"`
	Depth   api.TutorDepth
}

// GetRecordType implements Record.
func (TutorSession) GetRecordType() api.RecordType { return api.RecordTypeTutorSessions }

// ToAPI returns the session's API representation.
func (s TutorSession) ToAPI() api.TutorSession {
	return api.TutorSession{
		ID:             s.ID,
		ChapterID:      s.ChapterID,
		Title:          s.Title,
		PageIds:        replaceNil(s.PageIDs),
		Depth:          s.Depth,
		CreatedAt:      s.CreatedAt.UTC(),
		UpdatedAt:      s.UpdatedAt.UTC(),
		ChangeSequence: s.ChangeSequence,
	}
}

// TutorMessage is the question or the answer of one turn. The fields after Status are set for an
// answer only.
type TutorMessage struct {
	SyncedRecord
	SessionID uuid.UUID
	TurnID    uuid.UUID
	TurnIndex int
	Role      api.TutorRole
	Text      string
	Status    api.TutorMessageStatus

	Citations          []api.Citation `gorm:"serializer:json"`
	Engine             api.StudyEngine
	SearchedPageCount  int
	UncheckedPageCount int
	// FailureCode is empty for an answer that is complete or that the learner stopped.
	FailureCode    api.ErrorCode
	ReplacedTurnID *uuid.UUID
	// HeartbeatAt is nil once generation has ended.
	HeartbeatAt *time.Time
}

// GetRecordType implements Record.
func (TutorMessage) GetRecordType() api.RecordType { return api.RecordTypeTutorMessages }

// IsGenerating reports whether the answer's text can still grow.
func (m TutorMessage) IsGenerating() bool {
	return m.HeartbeatAt != nil
}

// ToAPI returns the message's API representation.
func (m TutorMessage) ToAPI() api.TutorMessage {
	return api.TutorMessage{
		ID:                 m.ID,
		SessionID:          m.SessionID,
		TurnID:             m.TurnID,
		TurnIndex:          m.TurnIndex,
		Role:               m.Role,
		Text:               m.Text,
		Citations:          replaceNil(m.Citations),
		Status:             m.Status,
		IsGenerating:       m.IsGenerating(),
		Engine:             OmitZero(m.Engine),
		SearchedPageCount:  m.SearchedPageCount,
		UncheckedPageCount: m.UncheckedPageCount,
		FailureCode:        OmitZero(m.FailureCode),
		ReplacedTurnID:     m.ReplacedTurnID,
		ChangeSequence:     m.ChangeSequence,
	}
}
