// Package transcription runs speech recognition as a job. The server keeps a recording only until it is transcribed.
package transcription

import (
	"context"
	"errors"
	"io"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/database"
	"dogear/server/internal/jobqueue"
	"dogear/server/internal/media"
	"dogear/server/internal/model"
	"dogear/server/internal/ratelimit"
)

const (
	queue jobqueue.Queue = "transcription"
	// retention bounds how long a transcription outlives a device that stopped asking for it.
	retention = time.Hour
	// availabilityKey holds whether the workers have the speech programs, which the API's host may lack.
	availabilityKey = "speech_is_available"
)

var transcriptionLimit = ratelimit.Limit{Name: "transcriptions", Count: 30, Period: time.Minute, ErrorCode: api.ErrorCodeRateLimited}

// Service creates, reads and runs transcriptions.
type Service struct {
	DB      *database.DB
	Files   *media.Service
	Limiter *ratelimit.Limiter
	Jobs    *jobqueue.Client
	Redis   *redis.Client
}

// CreateTranscription stores recording and queues its transcription.
func (s *Service) CreateTranscription(
	ctx context.Context, userID, chapterID uuid.UUID, purpose api.TranscriptionPurpose, recording io.ReadSeeker,
) (model.Transcription, error) {
	record := model.Transcription{
		ID: uuid.New(), UserID: userID, ChapterID: chapterID, Purpose: purpose,
		Status: api.TranscriptionStatusPending, ExpiresAt: time.Now().Add(retention),
	}
	err := s.Limiter.Consume(ctx, transcriptionLimit, userID.String(), 1)
	if err != nil {
		return record, err
	}
	if record.RecordingKey, err = s.Files.StageFile(ctx, model.MediaTypeRecording, recording); err != nil {
		return record, err
	}
	defer s.Files.DiscardStagedFiles(ctx, record.RecordingKey)

	err = s.DB.RunUserTransaction(ctx, userID, func(tx *database.UserTransaction) error {
		if err := tx.FindRecord(chapterID, &model.Chapter{}); err != nil {
			return err
		}
		if err := insertTranscription(tx.Query(), record); err != nil {
			return err
		}
		return s.Files.AttachFiles(tx, model.MediaOwner{TranscriptionID: &record.ID}, record.RecordingKey)
	})
	if err != nil {
		return record, err
	}
	if err := s.enqueue(ctx, record); err != nil {
		slog.WarnContext(ctx, "transcription waits for reconciliation", "error", err)
	}
	return record, nil
}

// GetTranscription returns one of the user's transcriptions.
func (s *Service) GetTranscription(ctx context.Context, userID, id uuid.UUID) (model.Transcription, error) {
	record, isFound, err := findTranscription(s.DB.Query(ctx), userID, id)
	if err == nil && !isFound {
		err = apperror.New(api.ErrorCodeNotFound, "transcription id=%s not found", id)
	}
	return record, err
}

// DeleteTranscription deletes the text and the recording. A worker that is running it stops.
func (s *Service) DeleteTranscription(ctx context.Context, userID, id uuid.UUID) error {
	if _, err := s.GetTranscription(ctx, userID, id); err != nil {
		return err
	}
	return deleteTranscriptions(s.DB.Query(ctx).Where("id = ?", id))
}

// IsAvailable is true until a worker has reported otherwise.
func (s *Service) IsAvailable(ctx context.Context) (bool, error) {
	isAvailable, err := s.Redis.Get(ctx, availabilityKey).Bool()
	if errors.Is(err, redis.Nil) {
		return true, nil
	}
	if err != nil {
		return false, apperror.Wrap(err, api.ErrorCodeServiceUnavailable, "speech status is unavailable")
	}
	return isAvailable, nil
}

// PublishAvailability tells every API process whether transcriber works.
func (s *Service) PublishAvailability(ctx context.Context, transcriber Transcriber) error {
	return s.Redis.Set(ctx, availabilityKey, transcriber.CheckAvailability() == nil, 0).Err()
}

// Reconcile deletes the expired transcriptions, and restores the jobs that Redis lost.
func (s *Service) Reconcile(ctx context.Context, now time.Time) error {
	if err := deleteTranscriptions(s.DB.Query(ctx).Where("expires_at <= ?", now)); err != nil {
		return err
	}
	records, err := listPendingTranscriptions(s.DB.Query(ctx))
	for _, record := range records {
		if err := s.enqueue(ctx, record); err != nil {
			return err
		}
	}
	return err
}

func (s *Service) enqueue(ctx context.Context, record model.Transcription) error {
	return s.Jobs.Enqueue(ctx, queue, jobqueue.Job{ID: record.ID, UserID: record.UserID})
}
