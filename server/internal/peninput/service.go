// Package peninput reads what a learner writes or draws on the canvas, and stores drawings.
package peninput

import (
	"bytes"
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/chaptertext"
	"dogear/server/internal/database"
	"dogear/server/internal/handwriting"
	"dogear/server/internal/media"
	"dogear/server/internal/model"
	"dogear/server/internal/ratelimit"
)

// drawingRetention is how long a drawing waits for its attempt, which can sit in an offline device's outbox.
const drawingRetention = 30 * 24 * time.Hour

var readingLimit = ratelimit.Limit{Name: "pen_readings", Count: 30, Period: time.Minute, ErrorCode: api.ErrorCodeRateLimited}

// Reader is the handwriting engine.
type Reader interface {
	ReadText(ctx context.Context, strokes []handwriting.Stroke, pageTexts []string) (string, error)
	ReadLabels(ctx context.Context, strokes []handwriting.Stroke, pageTexts []string) ([]string, error)
}

// Service answers within the request, since a line takes a fraction of a second.
type Service struct {
	DB      *database.DB
	Files   *media.Service
	Limiter *ratelimit.Limiter
	Reader  Reader
}

// RecognizeHandwriting returns the written words, and stores nothing.
func (s *Service) RecognizeHandwriting(ctx context.Context, userID uuid.UUID, input api.PenInput) (string, error) {
	pageTexts, err := s.loadPageTexts(ctx, userID, input.ChapterID)
	if err != nil {
		return "", err
	}
	text, err := s.Reader.ReadText(ctx, handwriting.NewStrokes(input.Strokes), pageTexts)
	return text, convertReaderError(err)
}

// CreateDrawing reads a drawing's labels, and stores its image until an attempt takes it over or it expires.
func (s *Service) CreateDrawing(ctx context.Context, userID uuid.UUID, input api.PenInput) (api.Drawing, error) {
	var drawing api.Drawing
	pageTexts, err := s.loadPageTexts(ctx, userID, input.ChapterID)
	if err != nil {
		return drawing, err
	}
	strokes := handwriting.NewStrokes(input.Strokes)
	if drawing.Labels, err = s.Reader.ReadLabels(ctx, strokes, pageTexts); err != nil {
		return drawing, convertReaderError(err)
	}
	sketch, err := handwriting.EncodeSketch(strokes)
	if err != nil {
		return drawing, err
	}
	if drawing.DrawingKey, err = s.Files.StageFile(ctx, model.MediaTypeJPEG, bytes.NewReader(sketch)); err != nil {
		return drawing, err
	}
	defer s.Files.DiscardStagedFiles(ctx, drawing.DrawingKey)

	return drawing, s.DB.RunUserTransaction(ctx, userID, func(tx *database.UserTransaction) error {
		if err := tx.FindRecord(input.ChapterID, &model.Chapter{}); err != nil {
			return err
		}
		owner := model.MediaOwner{ChapterID: &input.ChapterID, ExpiresAt: new(time.Now().Add(drawingRetention))}
		return s.Files.AttachFiles(tx, owner, drawing.DrawingKey)
	})
}

// loadPageTexts also counts one reading against the user's limit.
func (s *Service) loadPageTexts(ctx context.Context, userID, chapterID uuid.UUID) ([]string, error) {
	if err := s.Limiter.Consume(ctx, readingLimit, userID.String(), 1); err != nil {
		return nil, err
	}
	return chaptertext.ListApprovedTexts(ctx, s.DB, userID, chapterID)
}

func convertReaderError(err error) error {
	if errors.Is(err, handwriting.ErrTooMuchInk) {
		return apperror.New(api.ErrorCodeInkLimitReached, "%v", err)
	}
	return err
}
