// Package changefeed lists a user's changed records, in the order of their change sequences.
package changefeed

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"dogear/server/internal/api"
	"dogear/server/internal/database"
)

const (
	// MaxChangeCount keeps a first sync of a large library to about 30 requests.
	MaxChangeCount = 2000
	// maxTextByteCount ends a response early, since MaxChangeCount pages can hold 400 MB of text.
	maxTextByteCount = 1 << 20
)

// Service reads the change feed.
type Service struct {
	store store
}

// NewService returns a Service on db.
func NewService(db *database.DB) *Service {
	return &Service{store: store{db: db}}
}

// ListChanges returns the first records that changed after cursor, within MaxChangeCount and maxTextByteCount.
//
// It needs no snapshot. Every sequence up to the user's latest is committed, and a record that
// changes during the call moves past that bound, into a later response.
func (s *Service) ListChanges(ctx context.Context, userID uuid.UUID, cursor int64) (api.ChangeSet, error) {
	latestSequence, err := s.store.getLatestSequence(ctx, userID)
	if err != nil {
		return api.ChangeSet{}, err
	}
	set := api.ChangeSet{Cursor: latestSequence}
	if cursor >= latestSequence {
		return set, nil
	}

	changes, err := s.store.listFirstChanges(ctx, sequenceRange{userID, cursor, latestSequence}, MaxChangeCount+1)
	if err != nil {
		return api.ChangeSet{}, err
	}
	if changeCount := countChangesWithinLimits(changes); changeCount < len(changes) {
		changes = changes[:changeCount]
		set.Cursor = changes[changeCount-1].ChangeSequence
		set.HasMore = true
	}

	for index, source := range sources {
		if !slices.ContainsFunc(changes, func(c change) bool { return c.SourceIndex == index }) {
			continue
		}
		if err := source.fillList(s.store.selectRange(ctx, source, sequenceRange{userID, cursor, set.Cursor}), &set); err != nil {
			return api.ChangeSet{}, err
		}
	}
	return set, nil
}

// countChangesWithinLimits includes the change that reaches maxTextByteCount, so a response is never empty.
func countChangesWithinLimits(changes []change) int {
	changeCount, textByteCount := 0, 0
	for changeCount < min(len(changes), MaxChangeCount) && textByteCount < maxTextByteCount {
		textByteCount += changes[changeCount].TextByteCount
		changeCount++
	}
	return changeCount
}
