// Package memoryaid stores memory aids and runs the job that drafts them. docs/memory-aids.md describes both.
package memoryaid

import (
	"context"
	"reflect"

	"github.com/google/uuid"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/database"
	"dogear/server/internal/model"
	"dogear/server/internal/usertext"
)

// Service implements the operations on saved aids.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// CreateAid stores an aid at revision 1.
func (s *Service) CreateAid(ctx context.Context, userID, aidID uuid.UUID, newAid api.NewMemoryAid) (model.MemoryAid, error) {
	aid := model.MemoryAid{
		SyncedRecord: model.SyncedRecord{ID: aidID},
		ChapterID:    newAid.ChapterID,
		Type:         newAid.Type,
		Text:         normalizeText(newAid.Text),
		Revision:     1,
	}
	err := s.db.CreateChildRecord(ctx, userID, newAid.ChapterID, &model.Chapter{}, &aid)
	return aid, err
}

// SaveText replaces an aid's text. A stale write is revision_conflict unless it equals the stored text.
func (s *Service) SaveText(ctx context.Context, edit database.Edit, write api.MemoryAidTextWrite) (model.MemoryAid, error) {
	var aid model.MemoryAid
	text := normalizeText(write.Text)
	err := s.db.EditRecord(ctx, edit, &aid, func(*database.UserTransaction) error {
		if reflect.DeepEqual(text, aid.Text) {
			return nil
		}
		if write.BaseRevision != aid.Revision {
			return apperror.New(api.ErrorCodeRevisionConflict, "baseRevision=%d differs from revision=%d", write.BaseRevision, aid.Revision)
		}
		aid.Text = text
		aid.Revision++
		return nil
	})
	return aid, err
}

// DeleteAid deletes an aid.
func (s *Service) DeleteAid(ctx context.Context, userID, aidID uuid.UUID) error {
	return s.db.DeleteRecord(ctx, userID, aidID, &model.MemoryAid{})
}

// normalizeText trims nothing, because a device compares the stored text with the text that it sent.
func normalizeText(text api.MemoryAidText) api.MemoryAidText {
	normalize := usertext.Normalize
	return api.MemoryAidText{
		Title: normalize(text.Title),
		Body:  normalize(text.Body),
		Terms: mapSlice(text.Terms, normalize),
		Pairs: mapSlice(text.Pairs, func(pair api.MemoryAidPair) api.MemoryAidPair {
			return api.MemoryAidPair{Term: normalize(pair.Term), Cue: normalize(pair.Cue), Meaning: normalize(pair.Meaning)}
		}),
		Loci: mapSlice(text.Loci, func(locus api.Locus) api.Locus {
			return api.Locus{Order: locus.Order, Place: normalize(locus.Place), Item: normalize(locus.Item)}
		}),
		IsGenerated: text.IsGenerated,
	}
}

// mapSlice never returns nil, which JSON would encode as null.
func mapSlice[Source, Target any](sources []Source, convert func(Source) Target) []Target {
	targets := make([]Target, len(sources))
	for index, source := range sources {
		targets[index] = convert(source)
	}
	return targets
}
