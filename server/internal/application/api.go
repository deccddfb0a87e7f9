package application

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"dogear/server/internal/account"
	"dogear/server/internal/changefeed"
	"dogear/server/internal/config"
	"dogear/server/internal/googleauth"
	"dogear/server/internal/health"
	"dogear/server/internal/httpserver"
	"dogear/server/internal/library"
	"dogear/server/internal/liveupdate"
	"dogear/server/internal/mail"
	"dogear/server/internal/media"
	"dogear/server/internal/memoryaid"
	"dogear/server/internal/page"
	"dogear/server/internal/pdfdocument"
	"dogear/server/internal/pdfimport"
	"dogear/server/internal/peninput"
	"dogear/server/internal/practice"
	"dogear/server/internal/transcription"
	"dogear/server/internal/tutor"
)

// APIOptions holds what the API needs besides its Backends.
type APIOptions struct {
	Settings config.API
	// GoogleTransport fetches Google's public keys.
	GoogleTransport http.RoundTripper
	PDFs            pdfdocument.Opener
	StudyEngines    StudyEngines
	Handwriting     peninput.Reader
	RequestLogger   *slog.Logger
	Now             func() time.Time
}

// API is the HTTP handler of every feature.
type API struct {
	Router *gin.Engine
	hub    *liveupdate.Hub
	tutor  *tutor.Service
}

// NewAPI builds the API. It does not listen.
func NewAPI(ctx context.Context, backends *Backends, options APIOptions) (*API, error) {
	accounts, err := newAccountService(ctx, backends, options)
	if err != nil {
		return nil, err
	}
	pages := newPageService(backends)
	tutorService := tutor.NewService(tutor.Dependencies{
		DB:        backends.DB,
		Limiter:   backends.Limiter,
		Engine:    options.StudyEngines.Tutor,
		Suggester: options.StudyEngines.BuiltInTutor,
	})
	aidDrafts := &memoryaid.DraftService{DB: backends.DB, Limiter: backends.Limiter, Jobs: backends.Jobs, Terms: options.StudyEngines.AidTerms}
	handlers := httpserver.Handlers{
		HealthHandler: health.NewHandler(
			health.Check{Name: "PostgreSQL", Ping: backends.DB.Ping},
			health.Check{Name: "Redis", Ping: backends.pingRedis},
			health.Check{Name: "the object store", Ping: backends.Objects.Ping},
		),
		AccountHandler:       account.NewHandler(accounts),
		ChangeFeedHandler:    changefeed.NewHandler(changefeed.NewService(backends.DB)),
		LibraryHandler:       library.NewHandler(library.NewService(backends.DB, backends.Objects)),
		PageHandler:          page.NewHandler(pages),
		PDFImportHandler:     pdfimport.NewHandler(pdfimport.NewService(backends.DB, backends.Media, pages, options.PDFs)),
		TutorHandler:         tutor.NewHandler(tutorService),
		MediaHandler:         media.NewHandler(backends.Media),
		PracticeHandler:      practice.NewHandler(practice.NewService(backends.DB, backends.Limiter, options.StudyEngines.Grader)),
		TranscriptionHandler: transcription.NewHandler(newTranscriptionService(backends)),
		PenInputHandler: peninput.NewHandler(&peninput.Service{
			DB: backends.DB, Files: backends.Media, Limiter: backends.Limiter, Reader: options.Handwriting,
		}),
		MemoryAidHandler: memoryaid.NewHandler(memoryaid.NewService(backends.DB), aidDrafts),
	}

	hub := liveupdate.StartHub(ctx, backends.Redis)
	router, err := httpserver.NewRouter(httpserver.Options{
		Settings:      options.Settings.HTTP,
		Logger:        options.RequestLogger,
		Authenticator: accounts,
		Handlers:      handlers,
		LiveUpdates:   liveupdate.NewSocketHandler(hub, accounts),
	})
	if err != nil {
		return nil, errors.Join(err, hub.Close())
	}
	return &API{Router: router, hub: hub, tutor: tutorService}, nil
}

// Close ends the WebSockets and the tutor's turns, which outlive an HTTP server's shutdown.
func (a *API) Close() error {
	a.tutor.Close()
	return a.hub.Close()
}

func newAccountService(ctx context.Context, backends *Backends, options APIOptions) (*account.Service, error) {
	mailSender, err := mail.NewSender(options.Settings.Mail)
	if err != nil {
		return nil, err
	}
	googleVerifier, err := googleauth.NewVerifier(ctx, options.Settings.Google.ClientIDs, options.GoogleTransport)
	if err != nil {
		return nil, err
	}
	return account.NewService(account.Dependencies{
		DB:      backends.DB,
		Limiter: backends.Limiter,
		Mail:    mailSender,
		Google:  googleVerifier,
		Secret:  options.Settings.SessionSecret,
		Now:     options.Now,
	}), nil
}
