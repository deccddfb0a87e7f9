package apitest

import (
	"context"
	"errors"
	"image"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/application"
	"dogear/server/internal/config"
	"dogear/server/internal/extraction"
	"dogear/server/internal/jobqueue"
	"dogear/server/internal/model"
	"dogear/server/internal/page"
	"dogear/server/internal/pdfdocument"
	"dogear/server/internal/pdfdocument/pdftest"
	"dogear/server/internal/speech"
)

// StubEngine is a page.Engine whose result the test chooses. A result without an image gets the source image.
type StubEngine func(ctx context.Context, source image.Image, bookTerms []string) (*extraction.Result, error)

// NewStubEngine returns an engine that reads every page as result.
func NewStubEngine(result extraction.Result) StubEngine {
	return func(context.Context, image.Image, []string) (*extraction.Result, error) { return new(result), nil }
}

// ExtractImage implements page.Engine.
func (e StubEngine) ExtractImage(ctx context.Context, source image.Image, bookTerms []string) (*extraction.Result, error) {
	result, err := e(ctx, source, bookTerms)
	if err == nil && result.Image == nil {
		result.Image = source
	}
	return result, err
}

// ExtractPDFPage implements page.Engine.
func (e StubEngine) ExtractPDFPage(ctx context.Context, page *pdfdocument.Page, bookTerms []string) (*extraction.Result, error) {
	return e.ExtractImage(ctx, page.Image, bookTerms)
}

// RunExtractions runs each pending extraction of user once, without Redis, and returns the jobs' errors.
func (s *Server) RunExtractions(ctx context.Context, user *Client, engine page.Engine) error {
	var records []model.Extraction
	err := s.Backends.DB.Query(ctx).Order("created_at").Find(&records, "user_id = ? AND status = 'pending'", user.User.ID).Error
	extractor := page.NewExtractor(s.Backends.DB, s.Backends.Media, engine, pdftest.Opener{})
	for _, record := range records {
		err = errors.Join(err, extractor.HandleJob(ctx, jobqueue.Job{ID: record.ID, UserID: record.UserID}))
	}
	return err
}

// StartWorker runs the real worker until the test ends. It reconciles the package's whole database, so a test that
// calls it must not be parallel.
func (s *Server) StartWorker(t testing.TB, engine page.Engine, overrides ...func(*application.WorkerOptions)) {
	t.Helper()
	options := application.WorkerOptions{
		Settings:     config.Worker{ExtractionConcurrency: 1, TranscriptionConcurrency: 1},
		Extraction:   engine,
		PDFs:         pdftest.Opener{},
		StudyEngines: s.studyEngines,
	}
	options.Transcriber = speech.NewTranscriber(config.Speech{})
	for _, override := range overrides {
		override(&options)
	}
	stopped := make(chan error)
	go func() { stopped <- application.RunWorker(t.Context(), s.Backends, options) }()
	t.Cleanup(func() { assert.NoError(t, <-stopped) })
}

// ReconcileAndListKeys runs the reconciliation as of now, and returns the keys left in the bucket. A test that calls
// it must not be parallel.
func (s *Server) ReconcileAndListKeys(t testing.TB, now time.Time) []string {
	t.Helper()
	require.NoError(t, application.Reconcile(t.Context(), s.Backends, now))
	keys, err := s.ObjectStore.ListKeys()
	require.NoError(t, err)
	return keys
}
