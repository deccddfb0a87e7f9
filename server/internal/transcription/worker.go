package transcription

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"time"

	"dogear/server/internal/api"
	"dogear/server/internal/chaptertext"
	"dogear/server/internal/database"
	"dogear/server/internal/jobqueue"
	"dogear/server/internal/model"
	"dogear/server/internal/speech"
	"dogear/server/internal/usertext"
)

const (
	// transcriptionTimeout is below the job timeout, so that a stalled recogniser ends as a failure, not a retry.
	transcriptionTimeout = 4 * time.Minute
	// deletionPollInterval bounds how long a worker goes on after Stop.
	deletionPollInterval = 500 * time.Millisecond
)

var errDeleted = errors.New("transcription was deleted")

// Transcriber is the speech engine.
type Transcriber interface {
	CheckAvailability() error
	Transcribe(ctx context.Context, request speech.Request) (string, error)
}

// NewPool returns the workers that transcribe.
func (s *Service) NewPool(transcriber Transcriber, concurrency int) jobqueue.Pool {
	return jobqueue.Pool{
		Queues:      []jobqueue.Queue{queue},
		Concurrency: concurrency,
		Handle:      func(ctx context.Context, job jobqueue.Job) error { return s.runJob(ctx, transcriber, job) },
	}
}

// runJob returns the errors of the backends, so that the job is retried. The recogniser's errors fail the transcription.
func (s *Service) runJob(ctx context.Context, transcriber Transcriber, job jobqueue.Job) error {
	record, isFound, err := findTranscription(s.DB.Query(ctx), job.UserID, job.ID)
	if err != nil || !isFound || record.Status != api.TranscriptionStatusPending {
		return err
	}
	request, err := s.loadRequest(ctx, record)
	if err != nil {
		return err
	}

	runContext, cancel := context.WithCancelCause(ctx)
	defer cancel(nil)
	go s.cancelOnDeletion(runContext, job, cancel)
	runContext, cancelTimeout := context.WithTimeout(runContext, transcriptionTimeout)
	defer cancelTimeout()
	text, err := transcriber.Transcribe(runContext, request)
	if ctx.Err() != nil || errors.Is(context.Cause(runContext), errDeleted) {
		return ctx.Err()
	}

	record.Status, record.Text = api.TranscriptionStatusDone, usertext.Normalize(text)
	if err != nil {
		record.Status, record.ErrorCode = api.TranscriptionStatusFailed, getErrorCode(err)
		slog.WarnContext(ctx, "transcription failed", "job_id", job.ID, "error", err)
	}
	return s.DB.RunUserTransaction(ctx, job.UserID, func(tx *database.UserTransaction) error {
		if err := saveOutcome(tx.Query(), record); err != nil {
			return err
		}
		return s.Files.DetachFile(tx, record.RecordingKey)
	})
}

func (s *Service) loadRequest(ctx context.Context, record model.Transcription) (speech.Request, error) {
	request := speech.Request{IsRecitation: record.Purpose == api.TranscriptionPurposeRecitation}
	file, err := s.Files.OpenSeekable(ctx, record.UserID, record.RecordingKey)
	if err != nil {
		return request, err
	}
	if request.Recording, err = io.ReadAll(file); err != nil {
		return request, fmt.Errorf("read recording key=%s: %w", record.RecordingKey, err)
	}
	request.PageTexts, err = chaptertext.ListApprovedTexts(ctx, s.DB, record.UserID, record.ChapterID)
	return request, err
}

func (s *Service) cancelOnDeletion(ctx context.Context, job jobqueue.Job, cancel context.CancelCauseFunc) {
	jobqueue.RunPeriodically(ctx, "transcription deletion check", deletionPollInterval, func(ctx context.Context) error {
		// Cancelling a query would close its connection.
		_, isFound, err := findTranscription(s.DB.Query(context.WithoutCancel(ctx)), job.UserID, job.ID)
		if err == nil && !isFound {
			cancel(errDeleted)
		}
		return err
	})
}

func getErrorCode(err error) api.ErrorCode {
	switch {
	case errors.Is(err, speech.ErrUnavailable):
		return api.ErrorCodeSpeechUnavailable
	case errors.Is(err, speech.ErrRecordingTooLong):
		return api.ErrorCodeRecordingTooLong
	case errors.Is(err, speech.ErrUnreadableRecording):
		return api.ErrorCodeRecordingUnreadable
	default:
		return api.ErrorCodeTranscriptionFailed
	}
}
