package application

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"golang.org/x/sync/errgroup"

	"dogear/server/internal/config"
	"dogear/server/internal/jobqueue"
	"dogear/server/internal/memoryaid"
	"dogear/server/internal/page"
	"dogear/server/internal/pdfdocument"
	"dogear/server/internal/pdfimport"
	"dogear/server/internal/practice"
	"dogear/server/internal/transcription"
)

const (
	// reconciliationInterval bounds how long a lost job or a due file deletion waits.
	reconciliationInterval = 15 * time.Second
	// orphanCheckInterval bounds how long a killed worker's job waits once its lease has expired.
	orphanCheckInterval = 3 * time.Second
)

// WorkerOptions holds what the worker needs besides its Backends.
type WorkerOptions struct {
	Settings     config.Worker
	Extraction   page.Engine
	PDFs         pdfdocument.Opener
	StudyEngines StudyEngines
	Transcriber  transcription.Transcriber
}

// RunWorker runs the background jobs until ctx ends. Each kind of job has a pool of its own.
func RunWorker(ctx context.Context, backends *Backends, options WorkerOptions) error {
	if err := backends.pingRedis(ctx); err != nil {
		return err
	}
	if err := options.Transcriber.CheckAvailability(); err != nil {
		slog.WarnContext(ctx, "the Speaking mode is off", "error", err)
	}
	transcriptions := newTranscriptionService(backends)
	pools := []jobqueue.Pool{
		transcriptions.NewPool(options.Transcriber, options.Settings.TranscriptionConcurrency),
		memoryaid.NewDrafter(backends.DB, options.StudyEngines.AidDrafter).NewPool(),
		page.NewExtractor(backends.DB, backends.Media, options.Extraction, options.PDFs).NewPool(options.Settings.ExtractionConcurrency),
		practice.NewDrafter(backends.DB, backends.Limiter, options.StudyEngines.ItemDrafter).NewPool(),
	}
	group, ctx := errgroup.WithContext(ctx)
	for _, pool := range pools {
		group.Go(func() error { return pool.Run(ctx, backends.Redis) })
	}
	group.Go(func() error {
		jobqueue.RunPeriodically(ctx, "reconciliation", reconciliationInterval, func(ctx context.Context) error {
			return errors.Join(transcriptions.PublishAvailability(ctx, options.Transcriber), Reconcile(ctx, backends, time.Now()))
		})
		return nil
	})
	group.Go(func() error {
		jobqueue.RunPeriodically(ctx, "orphaned task check", orphanCheckInterval, backends.Jobs.ReplaceOrphanedTasks)
		return nil
	})
	slog.InfoContext(ctx, "waiting for jobs")
	return group.Wait()
}

// Reconcile brings Redis and the object store in line with PostgreSQL. Several workers may run it at once.
func Reconcile(ctx context.Context, backends *Backends, now time.Time) error {
	return errors.Join(
		newPageService(backends).EnqueuePendingExtractions(ctx),
		practice.NewDraftQueue(backends.Jobs).EnqueuePendingDrafts(ctx, backends.DB),
		memoryaid.ReconcileDrafts(ctx, backends.DB, backends.Jobs, now),
		pdfimport.DeleteUnusedPDFs(ctx, backends.DB, now),
		newTranscriptionService(backends).Reconcile(ctx, now),
		backends.Media.DetachExpiredDrawings(ctx, now),
		backends.Media.DeleteDueFiles(ctx),
	)
}

func newTranscriptionService(backends *Backends) *transcription.Service {
	return &transcription.Service{DB: backends.DB, Files: backends.Media, Limiter: backends.Limiter, Jobs: backends.Jobs, Redis: backends.Redis}
}

func newPageService(backends *Backends) *page.Service {
	return page.NewService(backends.DB, backends.Media, backends.Limiter, backends.Jobs, practice.NewDraftQueue(backends.Jobs))
}
