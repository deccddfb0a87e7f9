package apitest

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dogear/server/internal/api"
	"dogear/server/internal/handwriting"
	"dogear/server/internal/speech"
)

// StubTranscriber is a transcription.Transcriber whose result the test chooses.
type StubTranscriber func(ctx context.Context, request speech.Request) (string, error)

// CheckAvailability implements transcription.Transcriber.
func (StubTranscriber) CheckAvailability() error { return nil }

// Transcribe implements transcription.Transcriber.
func (s StubTranscriber) Transcribe(ctx context.Context, request speech.Request) (string, error) {
	return s(ctx, request)
}

// stubReader finds no words, and spares a test the recognition model.
type stubReader struct{}

func (stubReader) ReadText(context.Context, []handwriting.Stroke, []string) (string, error) {
	return "", nil
}

func (stubReader) ReadLabels(context.Context, []handwriting.Stroke, []string) ([]string, error) {
	return []string{}, nil
}

// BuildRecordingForm returns the body of POST /transcribe.
func BuildRecordingForm(t testing.TB, chapterID uuid.UUID, recording []byte) RawBody {
	t.Helper()
	return BuildForm(t, JSON{"chapterId": chapterID, "purpose": api.TranscriptionPurposeRecitation}, recording)
}

// CreateTranscription uploads recording and returns the pending transcription.
func (c *Client) CreateTranscription(chapterID uuid.UUID, recording []byte) api.Transcription {
	c.t.Helper()
	transcription := Decode[api.Transcription](c.Post("/transcribe", BuildRecordingForm(c.t, chapterID, recording)))
	assert.Equal(c.t, api.TranscriptionStatusPending, transcription.Status)
	return transcription
}

// BuildPenInput returns one diagonal stroke.
func BuildPenInput(chapterID uuid.UUID) api.PenInput {
	return api.PenInput{ChapterID: chapterID, Strokes: [][][]float64{{{0, 0}, {300, 10}}}}
}

// CreateDrawing stores a drawing and returns its key.
func (c *Client) CreateDrawing(chapterID uuid.UUID) string {
	c.t.Helper()
	return Decode[api.Drawing](c.Post("/drawings", BuildPenInput(chapterID))).DrawingKey
}
