package page

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"dogear/server/internal/api"
	"dogear/server/internal/database"
	"dogear/server/internal/jobqueue"
	"dogear/server/internal/model"
	"dogear/server/internal/ratelimit"
)

const (
	priorityQueue jobqueue.Queue = "extraction_priority"
	bulkQueue     jobqueue.Queue = "extraction_bulk"
	// maxPriorityCount is how many pending extractions a user has before the next goes to bulkQueue.
	maxPriorityCount = 2
	// enqueueTimeout bounds what an unresponsive Redis adds to a request.
	enqueueTimeout = 5 * time.Second
)

var dailyPageLimit = ratelimit.Limit{
	Name: "extracted_pages", Count: 1000, Period: 24 * time.Hour, ErrorCode: api.ErrorCodeDailyPageLimitReached,
}

// ConsumeDailyLimit counts pageCount extractions against the user's daily limit.
func (s *Service) ConsumeDailyLimit(ctx context.Context, userID uuid.UUID, pageCount int) error {
	return s.limiter.Consume(ctx, dailyPageLimit, userID.String(), pageCount)
}

// CreatePage inserts page with a pending extraction. Pass that to EnqueueExtractions after the commit.
func (s *Service) CreatePage(tx *database.UserTransaction, page *model.Page) (model.Extraction, error) {
	record := newExtraction(uuid.New(), *page)
	applyPendingExtraction(page, record)
	if err := tx.CreateRecord(page); err != nil {
		return record, err
	}
	err := insertPendingExtraction(tx, &record)
	return record, err
}

// RerunOCR reads the page's image again under extractionID. Sent again, it changes nothing.
func (s *Service) RerunOCR(ctx context.Context, userID, pageID, extractionID uuid.UUID) (model.Page, error) {
	page, isRepeat, err := s.findRepeat(ctx, userID, pageID, extractionID)
	if err != nil || isRepeat {
		return page, err
	}
	return s.restartExtraction(ctx, userID, pageID, extractionID, nil)
}

// restartExtraction supersedes the page's latest extraction with one of photo, or of its own image if photo is nil.
func (s *Service) restartExtraction(ctx context.Context, userID, pageID, extractionID uuid.UUID, photo *stagedPhoto) (model.Page, error) {
	var page model.Page
	if err := s.ConsumeDailyLimit(ctx, userID, 1); err != nil {
		return page, err
	}
	var created []model.Extraction
	err := s.db.RunUserTransaction(ctx, userID, func(tx *database.UserTransaction) error {
		if err := tx.FindRecord(pageID, &page); err != nil {
			return err
		}
		if isRepeat, err := hasExtraction(tx.Query(), page, extractionID); err != nil || isRepeat {
			return err
		}
		record := newExtraction(extractionID, page)
		if photo != nil {
			record.ImageKey, record.ThumbKey, record.SourceHash = photo.imageKey, photo.thumbKey, photo.sourceHash
			if err := s.files.AttachFiles(tx, model.MediaOwner{PageID: &pageID}, photo.listKeys()...); err != nil {
				return err
			}
		}
		if err := failPendingExtractions(tx, pageID); err != nil {
			return err
		}
		if err := insertPendingExtraction(tx, &record); err != nil {
			return err
		}
		created = append(created, record)
		applyPendingExtraction(&page, record)
		return tx.UpdateRecord(&page)
	})
	if err == nil {
		s.EnqueueExtractions(ctx, created)
	}
	return page, err
}

// findRepeat loads a page and reports whether extractionID is already one of its extractions.
func (s *Service) findRepeat(ctx context.Context, userID, pageID, extractionID uuid.UUID) (page model.Page, isRepeat bool, err error) {
	if err := s.db.FindRecord(ctx, userID, pageID, &page); err != nil {
		return page, false, err
	}
	isRepeat, err = hasExtraction(s.db.Query(ctx), page, extractionID)
	return page, isRepeat, err
}

func newExtraction(id uuid.UUID, page model.Page) model.Extraction {
	return model.Extraction{
		ID:         id,
		PageID:     page.ID,
		Status:     api.ExtractionStatusPending,
		ImageKey:   page.ImageKey,
		ThumbKey:   page.ThumbKey,
		SourceHash: page.SourceHash,
	}
}

// insertPendingExtraction chooses record's queue, so that one user's long import delays no other user's first pages.
func insertPendingExtraction(tx *database.UserTransaction, record *model.Extraction) error {
	pendingCount, err := countPendingExtractions(tx)
	if err != nil {
		return err
	}
	record.Queue = string(bulkQueue)
	if pendingCount < maxPriorityCount {
		record.Queue = string(priorityQueue)
	}
	return insertExtraction(tx, record)
}

// EnqueueExtractions hands committed extractions to the workers. If Redis fails, EnqueuePendingExtractions does so later.
func (s *Service) EnqueueExtractions(ctx context.Context, records []model.Extraction) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), enqueueTimeout)
	defer cancel()
	if err := s.enqueue(ctx, records); err != nil {
		slog.WarnContext(ctx, "extractions wait for reconciliation", "error", err)
	}
}

// EnqueuePendingExtractions restores the jobs that Redis lost or never received.
func (s *Service) EnqueuePendingExtractions(ctx context.Context) error {
	records, err := listPendingExtractions(s.db.Query(ctx))
	if err != nil {
		return err
	}
	return s.enqueue(ctx, records)
}

func (s *Service) enqueue(ctx context.Context, records []model.Extraction) error {
	for _, record := range records {
		if err := s.jobs.Enqueue(ctx, jobqueue.Queue(record.Queue), jobqueue.Job{ID: record.ID, UserID: record.UserID}); err != nil {
			return err
		}
	}
	return nil
}
