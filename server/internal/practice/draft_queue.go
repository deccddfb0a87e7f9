package practice

import (
	"context"

	"github.com/google/uuid"

	"dogear/server/internal/database"
	"dogear/server/internal/jobqueue"
)

const draftingQueue jobqueue.Queue = "item_drafting"

// DraftQueue hands approved pages to the Drafter's pool.
type DraftQueue struct {
	jobs *jobqueue.Client
}

// NewDraftQueue returns a DraftQueue.
func NewDraftQueue(jobs *jobqueue.Client) DraftQueue {
	return DraftQueue{jobs: jobs}
}

// EnqueueDraft starts drafting the items of a page that was just approved.
func (q DraftQueue) EnqueueDraft(ctx context.Context, userID, pageID uuid.UUID) error {
	return q.jobs.Enqueue(ctx, draftingQueue, jobqueue.Job{ID: pageID, UserID: userID})
}

// EnqueuePendingDrafts restores the jobs that Redis lost or never received.
func (q DraftQueue) EnqueuePendingDrafts(ctx context.Context, db *database.DB) error {
	drafts, err := listPendingDrafts(db.Query(ctx))
	if err != nil {
		return err
	}
	for _, draft := range drafts {
		if err := q.EnqueueDraft(ctx, draft.UserID, draft.PageID); err != nil {
			return err
		}
	}
	return nil
}
