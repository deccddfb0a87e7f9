// Command dev runs the API and the worker in one process for development. It creates and migrates
// the database, and starts a stand-in for each other backend whose address is not set.
package main

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"strconv"
	"strings"
	"syscall"
	"time"

	"golang.org/x/sync/errgroup"

	"dogear/server/internal/application"
	"dogear/server/internal/config"
	"dogear/server/internal/database"
	"dogear/server/internal/extraction"
	"dogear/server/internal/handwriting"
	"dogear/server/internal/httpserver"
	"dogear/server/internal/logging"
	"dogear/server/internal/pdfdocument"
	"dogear/server/internal/speech"
	"dogear/server/migrations"
)

const (
	loopbackHost    = "127.0.0.1"
	shutdownTimeout = 2 * time.Second
)

type devSettings struct {
	Log           config.Log
	HTTP          config.HTTP
	Worker        config.Worker
	PDF           config.PDF
	LanguageModel config.LanguageModel
	DatabaseURL   string `env:"DATABASE_URL" envDefault:"postgres://127.0.0.1:5432/dogear_dev?sslmode=disable"`
	DataDirectory string `env:"DEV_DATA_DIRECTORY" envDefault:".dev-data"`
	// Host exposes the API to a phone. It turns the /dev routes off, since they sign anyone in.
	Host string `env:"DEV_HOST"`
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil {
		// The PostgreSQL driver's errors span several lines.
		fmt.Fprintln(os.Stderr, strings.Join(strings.Fields(err.Error()), " "))
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	settings, err := config.Load[devSettings]()
	if err != nil {
		return err
	}
	slog.SetDefault(logging.NewLogger(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: settings.Log.Level})))

	address := net.JoinHostPort(cmp.Or(settings.Host, loopbackHost), strconv.Itoa(settings.HTTP.Port))
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("cannot listen on %s; stop the process that uses it or choose another port: %w", address, err)
	}
	defer listener.Close()

	if err := database.CreateIfMissing(ctx, settings.DatabaseURL); err != nil {
		return fmt.Errorf("cannot use PostgreSQL; start it, or set DATABASE_URL to a role that may create databases: %w", err)
	}
	environment, err := startEnvironment(ctx, settings)
	if err != nil {
		return err
	}
	defer environment.stopStandIns()

	backends, err := application.OpenBackends(ctx, environment.backendSettings)
	if err != nil {
		return err
	}
	defer backends.Close()
	if err := migrations.Apply(ctx, backends.DB.Query(ctx)); err != nil {
		return err
	}
	if err := importSampleCatalog(ctx, backends); err != nil {
		return err
	}

	pdfs, err := pdfdocument.NewEngine(settings.PDF.CacheDirectory)
	if err != nil {
		return err
	}
	defer pdfs.Close()
	environment.apiOptions.PDFs = pdfs
	engine, err := loadExtractionEngine()
	if err != nil {
		return err
	}
	defer engine.Close()
	environment.apiOptions.StudyEngines, err = application.NewStudyEngines(settings.LanguageModel, engine.GetLexicon())
	if err != nil {
		return err
	}
	environment.apiOptions.Handwriting = handwriting.NewReader(engine.GetRecognizer(), engine.GetLexicon())
	workerOptions := application.WorkerOptions{
		Settings:     settings.Worker,
		Extraction:   engine,
		PDFs:         pdfs,
		Transcriber:  speech.NewTranscriber(settings.Worker.Speech),
		StudyEngines: environment.apiOptions.StudyEngines,
	}

	api, err := application.NewAPI(ctx, backends, environment.apiOptions)
	if err != nil {
		return err
	}
	defer api.Close()
	if settings.Host == "" {
		if err := registerDevRoutes(ctx, api.Router, backends, environment); err != nil {
			return err
		}
	}

	slog.InfoContext(ctx, "listening", "address", address)
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return httpserver.Serve(ctx, listener, api.Router, shutdownTimeout) })
	group.Go(func() error { return application.RunWorker(ctx, backends, workerOptions) })
	return group.Wait()
}

func loadExtractionEngine() (*extraction.Engine, error) {
	paths, err := extraction.FindNodeModulesConfig()
	if err != nil {
		return nil, err
	}
	return extraction.NewEngine(paths)
}
