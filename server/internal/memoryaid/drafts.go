package memoryaid

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/database"
	"dogear/server/internal/jobqueue"
	"dogear/server/internal/model"
	"dogear/server/internal/ratelimit"
	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/aidterms"
	"dogear/server/internal/usertext"
)

// draftRetention bounds the life of a draft that its device never collected.
const draftRetention = 15 * time.Minute

// DraftService suggests terms, and starts, reads and stops drafting jobs.
type DraftService struct {
	DB      *database.DB
	Limiter *ratelimit.Limiter
	Jobs    *jobqueue.Client
	Terms   *aidterms.Finder
}

// SuggestTerms returns the terms and lists of the chapter's approved pages, or of a passage in them.
func (s *DraftService) SuggestTerms(ctx context.Context, userID uuid.UUID, request api.MemoryAidTermsRequest) (api.MemoryAidTerms, error) {
	passage := usertext.Normalize(model.GetOrZero(request.Passage))
	pages, err := s.admitRequest(ctx, userID, request.ChapterID, passage)
	if err != nil {
		return api.MemoryAidTerms{}, err
	}
	terms, lists := s.Terms.SuggestTerms(pages, passage)
	return api.MemoryAidTerms{
		Terms: append([]string{}, terms...),
		Lists: append([][]string{}, lists...),
	}, nil
}

// StartDraft stores a pending draft and enqueues its job. With a known draftID it returns that draft.
func (s *DraftService) StartDraft(ctx context.Context, userID, draftID uuid.UUID, request api.MemoryAidDraftRequest) (model.MemoryAidDraft, error) {
	request, err := normalizeRequest(request)
	if err != nil {
		return model.MemoryAidDraft{}, err
	}
	if _, err := s.admitRequest(ctx, userID, request.ChapterID, model.GetOrZero(request.Passage)); err != nil {
		return model.MemoryAidDraft{}, err
	}
	draft := model.MemoryAidDraft{ID: draftID, UserID: userID, ChapterID: request.ChapterID, Request: request, Status: api.MemoryAidDraftStatusPending}
	err = s.DB.RunUserTransaction(ctx, userID, func(tx *database.UserTransaction) error {
		// The chapter may have been deleted since admitRequest.
		if err := tx.FindRecord(request.ChapterID, &model.Chapter{}); err != nil {
			return err
		}
		return insertDraft(tx, draft)
	})
	if err != nil {
		return model.MemoryAidDraft{}, err
	}
	if draft, err = s.GetDraft(ctx, userID, draftID); err != nil {
		return model.MemoryAidDraft{}, err
	}
	if err := enqueueDraft(ctx, s.Jobs, draft); err != nil {
		slog.WarnContext(ctx, "draft waits for the reconciliation", "draft_id", draftID, "error", err)
	}
	return draft, nil
}

// GetDraft returns the draft in its current status.
func (s *DraftService) GetDraft(ctx context.Context, userID, draftID uuid.UUID) (model.MemoryAidDraft, error) {
	return findDraft(ctx, s.DB, userID, draftID)
}

// DeleteDraft deletes the draft, which stops its job.
func (s *DraftService) DeleteDraft(ctx context.Context, userID, draftID uuid.UUID) error {
	return deleteDraft(ctx, s.DB, userID, draftID)
}

// ReconcileDrafts deletes the expired drafts, and restores the jobs that Redis lost or never received.
func ReconcileDrafts(ctx context.Context, db *database.DB, jobs *jobqueue.Client, now time.Time) error {
	if err := deleteDraftsBefore(ctx, db, now.Add(-draftRetention)); err != nil {
		return err
	}
	drafts, err := listPendingDrafts(ctx, db)
	if err != nil {
		return err
	}
	for _, draft := range drafts {
		if err := enqueueDraft(ctx, jobs, draft); err != nil {
			return err
		}
	}
	return nil
}

// admitRequest counts one engine call against the user's limit, and returns the pages that an engine may read.
func (s *DraftService) admitRequest(ctx context.Context, userID, chapterID uuid.UUID, passage string) ([]studyengine.Page, error) {
	if err := s.Limiter.Consume(ctx, ratelimit.StudyEngineCalls, userID.String(), 1); err != nil {
		return nil, err
	}
	if err := s.DB.FindRecord(ctx, userID, chapterID, &model.Chapter{}); err != nil {
		return nil, err
	}
	return loadApprovedPages(ctx, s.DB, userID, chapterID, passage)
}

func enqueueDraft(ctx context.Context, jobs *jobqueue.Client, draft model.MemoryAidDraft) error {
	return jobs.Enqueue(ctx, draftingQueue, jobqueue.Job{ID: draft.ID, UserID: draft.UserID})
}

func normalizeRequest(request api.MemoryAidDraftRequest) (api.MemoryAidDraftRequest, error) {
	request.Terms = mapSlice(request.Terms, usertext.NormalizeLine)
	request.Places = new(mapSlice(model.GetOrZero(request.Places), usertext.Normalize))
	request.Passage = model.OmitZero(usertext.Normalize(model.GetOrZero(request.Passage)))
	for index, term := range request.Terms {
		if aidterms.GetInitial(term) == "" {
			return request, apperror.New(api.ErrorCodeInvalidRequest, "terms[%d] has no letter or digit", index)
		}
	}
	return request, nil
}
