package page

import (
	"context"
	"errors"
	"image"
	"log/slog"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/database"
	"dogear/server/internal/extraction"
	"dogear/server/internal/jobqueue"
	"dogear/server/internal/model"
	"dogear/server/internal/pdfdocument"
)

// maxAttemptCount stops a page that crashes its worker or exceeds the job timeout from doing so forever.
const maxAttemptCount = 4

// Engine reads the text of a page.
type Engine interface {
	ExtractImage(ctx context.Context, source image.Image, bookTerms []string) (*extraction.Result, error)
	ExtractPDFPage(ctx context.Context, page *pdfdocument.Page, bookTerms []string) (*extraction.Result, error)
}

// Extractor runs extraction jobs.
type Extractor struct {
	db     *database.DB
	files  Files
	engine Engine
	pdfs   pdfdocument.Opener
}

// NewExtractor returns an Extractor.
func NewExtractor(db *database.DB, files Files, engine Engine, pdfs pdfdocument.Opener) *Extractor {
	return &Extractor{db: db, files: files, engine: engine, pdfs: pdfs}
}

// NewPool returns a pool that extracts up to concurrency pages at once.
func (e *Extractor) NewPool(concurrency int) jobqueue.Pool {
	return jobqueue.Pool{Queues: []jobqueue.Queue{priorityQueue, bulkQueue}, Concurrency: concurrency, Handle: e.HandleJob}
}

// HandleJob completes or fails a pending extraction. It returns an error only when the job must run again.
func (e *Extractor) HandleJob(ctx context.Context, job jobqueue.Job) error {
	record, err := addAttempts(e.db.Query(ctx), job.UserID, job.ID, 1)
	if err == nil {
		err = e.runAttempt(ctx, record)
	}
	if isMissingRecord(err) { // The extraction was finished, superseded or deleted.
		return nil
	}
	if isOutage(err) || (err != nil && errors.Is(ctx.Err(), context.Canceled)) {
		_, refundErr := addAttempts(e.db.Query(context.WithoutCancel(ctx)), job.UserID, job.ID, -1)
		return errors.Join(err, refundErr)
	}
	return err
}

func (e *Extractor) runAttempt(ctx context.Context, record model.Extraction) error {
	if record.AttemptCount > maxAttemptCount {
		failure := apperror.New(api.ErrorCodeExtractionFailed, "attemptCount=%d exceeds maxAttemptCount=%d", record.AttemptCount, maxAttemptCount)
		return e.commit(ctx, record, reading{failure: failure})
	}
	var page model.Page
	if err := e.db.FindRecord(ctx, record.UserID, record.PageID, &page); err != nil {
		return err
	}
	outcome, err := e.readPage(ctx, page, record)
	if err != nil {
		return err
	}
	if isOutage(outcome.failure) || (outcome.failure != nil && ctx.Err() != nil) {
		return outcome.failure
	}
	return e.commit(ctx, record, outcome)
}

// commit stores outcome, provided that record is still the page's pending extraction.
func (e *Extractor) commit(ctx context.Context, record model.Extraction, outcome reading) error {
	var stagedKeys []string
	if outcome.newImage != nil {
		staged, err := e.stageNewImage(ctx, outcome.newImage)
		if err != nil {
			return err
		}
		record.ImageKey, record.ThumbKey, stagedKeys = staged.imageKey, staged.thumbKey, staged.listKeys()
		defer e.files.DiscardStagedFiles(ctx, stagedKeys...)
	}
	return e.db.RunUserTransaction(ctx, record.UserID, func(tx *database.UserTransaction) error {
		var page model.Page
		if err := tx.FindRecord(record.PageID, &page); err != nil {
			return err
		}
		if page.LatestExtractionID != record.ID || page.LatestExtractionStatus != api.ExtractionStatusPending {
			return nil
		}
		if outcome.failure == nil {
			copyResult(&record, outcome.result)
			applyCompleteExtraction(&page, record)
		} else {
			slog.WarnContext(ctx, "extraction failed", "extraction_id", record.ID, "error", outcome.failure)
			applyFailedExtraction(&page, record, getFailureCode(outcome.failure))
		}
		record.Status = page.LatestExtractionStatus
		if err := e.files.AttachFiles(tx, model.MediaOwner{PageID: &page.ID}, stagedKeys...); err != nil {
			return err
		}
		if err := updateExtraction(tx, record); err != nil {
			return err
		}
		return tx.UpdateRecord(&page)
	})
}

func (e *Extractor) stageNewImage(ctx context.Context, source image.Image) (stagedImage, error) {
	encoded, err := encodeImage(source)
	if err != nil {
		return stagedImage{}, err
	}
	return stageImage(ctx, e.files, encoded)
}

func isOutage(err error) bool {
	return apperror.GetCode(err) == api.ErrorCodeServiceUnavailable
}

func getFailureCode(failure error) api.ErrorCode {
	switch code := apperror.GetCode(failure); {
	case code == api.ErrorCodeImageCorrupt, code == api.ErrorCodePageTextTooLong:
		return code
	case errors.Is(failure, pdfdocument.ErrTooManyCharacters):
		return api.ErrorCodePageTextTooLong
	case errors.Is(failure, pdfdocument.ErrDamaged):
		return api.ErrorCodePdfCorrupt
	default:
		return api.ErrorCodeExtractionFailed
	}
}
