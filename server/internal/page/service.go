// Package page imports, edits and approves pages, and runs the job that extracts their text.
// docs/import.md describes the states of a page.
package page

import (
	"context"
	"io"
	"log/slog"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/database"
	"dogear/server/internal/jobqueue"
	"dogear/server/internal/model"
	"dogear/server/internal/objectstore"
	"dogear/server/internal/ratelimit"
	"dogear/server/internal/usertext"
)

// maxTextLength is the limit on a page's text, in characters.
const maxTextLength = 50_000

// Files stores page images, and gives access to the PDFs that pages are rendered from.
type Files interface {
	StageFile(ctx context.Context, mediaType model.MediaType, body io.ReadSeeker) (string, error)
	AttachFiles(tx *database.UserTransaction, owner model.MediaOwner, keys ...string) error
	DiscardStagedFiles(ctx context.Context, keys ...string)
	OpenImage(ctx context.Context, userID uuid.UUID, key string) (objectstore.Object, error)
	OpenSeekable(ctx context.Context, userID uuid.UUID, key string) (io.ReadSeeker, error)
}

// Limiter enforces the daily page limit.
type Limiter interface {
	Consume(ctx context.Context, limit ratelimit.Limit, subject string, eventCount int) error
}

// JobQueue hands extractions to the workers.
type JobQueue interface {
	Enqueue(ctx context.Context, queue jobqueue.Queue, job jobqueue.Job) error
}

// ItemDraftQueue starts the drafting of an approved page's practice items.
type ItemDraftQueue interface {
	EnqueueDraft(ctx context.Context, userID, pageID uuid.UUID) error
}

// Service implements the operations on pages.
type Service struct {
	db             *database.DB
	files          Files
	limiter        Limiter
	jobs           JobQueue
	itemDrafts     ItemDraftQueue
	decodingPixels *semaphore.Weighted
}

// NewService returns a Service.
func NewService(db *database.DB, files Files, limiter Limiter, jobs JobQueue, itemDrafts ItemDraftQueue) *Service {
	return &Service{
		db:             db,
		files:          files,
		limiter:        limiter,
		jobs:           jobs,
		itemDrafts:     itemDrafts,
		decodingPixels: semaphore.NewWeighted(maxDecodingPixelCount),
	}
}

// UpdatePage applies the fields that update sets.
func (s *Service) UpdatePage(ctx context.Context, edit database.Edit, update api.PageUpdate) (model.Page, error) {
	var page model.Page
	err := s.db.EditRecord(ctx, edit, &page, func(tx *database.UserTransaction) error {
		if update.SortOrder != nil {
			page.SortOrder = *update.SortOrder
		}
		if update.PageLabel != nil {
			page.PageLabel = usertext.Truncate(usertext.NormalizeLine(*update.PageLabel), model.MaxPageLabelLength)
			page.IsLabelFixed = true
		}
		if update.Rotation != nil {
			page.Rotation = *update.Rotation
		}
		if update.DismissedExtractionID != nil {
			page.DismissedExtractionID = update.DismissedExtractionID
		}
		if update.ChapterID != nil && *update.ChapterID != page.ChapterID {
			return movePage(tx, &page, *update.ChapterID)
		}
		return nil
	})
	return page, err
}

func movePage(tx *database.UserTransaction, page *model.Page, chapterID uuid.UUID) error {
	if page.WasApproved {
		return apperror.New(api.ErrorCodePageMoveAfterApproval, "page id=%s was approved and keeps its chapter", page.ID)
	}
	err := tx.FindRecord(chapterID, &model.Chapter{})
	// A device takes record_deleted and not_found to mean that the page itself is gone.
	if isMissingRecord(err) {
		return apperror.Wrap(err, api.ErrorCodeInvalidRequest, "target chapter id=%s does not exist", chapterID)
	}
	page.ChapterID, page.WasMoved = chapterID, true
	return err
}

// SavePageText stores the learner's text together with its approval.
func (s *Service) SavePageText(ctx context.Context, edit database.Edit, write api.PageTextWrite) (model.Page, error) {
	var page model.Page
	text := usertext.Normalize(write.Text)
	if err := checkTextLength(text); err != nil {
		return page, err
	}
	flaggedWords := make([]string, len(write.FlaggedWords))
	for index, word := range write.FlaggedWords {
		flaggedWords[index] = usertext.Normalize(word)
	}
	err := s.db.EditRecord(ctx, edit, &page, func(tx *database.UserTransaction) error {
		if write.BaseRevision != page.Revision && text != page.EditedText {
			return apperror.New(api.ErrorCodeRevisionConflict, "baseRevision=%d differs from revision=%d", write.BaseRevision, page.Revision)
		}
		if write.ExtractionID != nil {
			if err := acceptCandidate(tx, &page, *write.ExtractionID); err != nil {
				return err
			}
		}
		applyLearnerText(&page, text, flaggedWords, write.Approved)
		return nil
	})
	if err == nil && page.Status == api.PageStatusApproved {
		// The approval is committed, and the worker's reconciliation enqueues a draft that Redis missed.
		if err := s.itemDrafts.EnqueueDraft(ctx, page.UserID, page.ID); err != nil {
			slog.WarnContext(ctx, "item draft left to reconciliation", "page_id", page.ID, "error", err)
		}
	}
	return page, err
}

func acceptCandidate(tx *database.UserTransaction, page *model.Page, extractionID uuid.UUID) error {
	candidate, err := findExtraction(tx.Query(), tx.UserID, extractionID)
	if err != nil && !isMissingRecord(err) {
		return err
	}
	if candidate.PageID != page.ID || candidate.Status != api.ExtractionStatusComplete {
		return apperror.New(api.ErrorCodeInvalidRequest, "extractionId=%s is not a complete extraction of page id=%s", extractionID, page.ID)
	}
	adoptExtraction(page, candidate)
	return nil
}

// DeletePage deletes a page with its extractions and files.
func (s *Service) DeletePage(ctx context.Context, userID, pageID uuid.UUID) error {
	return s.db.DeleteRecord(ctx, userID, pageID, &model.Page{})
}

// GetExtraction returns a complete extraction. Any other is not_found.
func (s *Service) GetExtraction(ctx context.Context, userID, extractionID uuid.UUID) (model.Extraction, error) {
	record, err := findExtraction(s.db.Query(ctx), userID, extractionID)
	if err == nil && record.Status != api.ExtractionStatusComplete {
		return model.Extraction{}, apperror.New(api.ErrorCodeNotFound, "extraction id=%s has status=%s", extractionID, record.Status)
	}
	return record, err
}

func checkTextLength(text string) error {
	if length := utf8.RuneCountInString(text); length > maxTextLength {
		return apperror.New(api.ErrorCodePageTextTooLong, "text length=%d exceeds maxTextLength=%d", length, maxTextLength)
	}
	return nil
}

// isMissingRecord reports whether err says that a record, or its user, does not exist.
func isMissingRecord(err error) bool {
	code := apperror.GetCode(err)
	return code == api.ErrorCodeNotFound || code == api.ErrorCodeRecordDeleted || code == api.ErrorCodeAccountDeleted
}
