// Command api serves the HTTP API and the live-update WebSocket.
package main

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"strconv"
	"time"

	"dogear/server/internal/application"
	"dogear/server/internal/command"
	"dogear/server/internal/config"
	"dogear/server/internal/extraction"
	"dogear/server/internal/handwriting"
	"dogear/server/internal/httpserver"
	"dogear/server/internal/lexicon"
	"dogear/server/internal/pdfdocument"
)

// shutdownTimeout is below the 30 s after which orchestrators commonly send SIGKILL.
const shutdownTimeout = 25 * time.Second

type settings struct {
	Backends    config.Backends
	API         config.API
	PDF         config.PDF
	StudyEngine config.StudyEngine
	Extraction  extraction.Config
}

func main() {
	command.Run(serveAPI)
}

func serveAPI(ctx context.Context, settings settings) error {
	backends, err := application.OpenBackends(ctx, settings.Backends)
	if err != nil {
		return err
	}
	defer backends.Close()

	pdfs, err := pdfdocument.NewEngine(settings.PDF.CacheDirectory)
	if err != nil {
		return err
	}
	defer pdfs.Close()

	dictionary, err := lexicon.Load(settings.StudyEngine.LexiconDirectory)
	if err != nil {
		return err
	}
	studyEngines, err := application.NewStudyEngines(settings.StudyEngine.LanguageModel, dictionary)
	if err != nil {
		return err
	}

	handwritingReader, err := handwriting.OpenReader(settings.Extraction, dictionary)
	if err != nil {
		return err
	}
	defer handwritingReader.Close()

	api, err := application.NewAPI(ctx, backends, application.APIOptions{
		Settings:        settings.API,
		GoogleTransport: http.DefaultTransport,
		PDFs:            pdfs,
		StudyEngines:    studyEngines,
		Handwriting:     handwritingReader,
		RequestLogger:   slog.Default(),
		Now:             time.Now,
	})
	if err != nil {
		return err
	}
	defer api.Close()

	address := net.JoinHostPort(settings.API.HTTP.Host, strconv.Itoa(settings.API.HTTP.Port))
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return err
	}
	slog.InfoContext(ctx, "listening", "address", listener.Addr().String())
	return httpserver.Serve(ctx, listener, api.Router, shutdownTimeout)
}
