// Command worker runs the background jobs.
package main

import (
	"context"

	"dogear/server/internal/application"
	"dogear/server/internal/command"
	"dogear/server/internal/config"
	"dogear/server/internal/extraction"
	"dogear/server/internal/pdfdocument"
	"dogear/server/internal/speech"
)

type settings struct {
	Backends      config.Backends
	Worker        config.Worker
	PDF           config.PDF
	Extraction    extraction.Config
	LanguageModel config.LanguageModel
}

func main() {
	command.Run(runWorker)
}

func runWorker(ctx context.Context, settings settings) error {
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

	engine, err := extraction.NewEngine(settings.Extraction)
	if err != nil {
		return err
	}
	defer engine.Close()

	studyEngines, err := application.NewStudyEngines(settings.LanguageModel, engine.GetLexicon())
	if err != nil {
		return err
	}
	return application.RunWorker(ctx, backends, application.WorkerOptions{
		Settings:     settings.Worker,
		Extraction:   engine,
		PDFs:         pdfs,
		Transcriber:  speech.NewTranscriber(settings.Worker.Speech),
		StudyEngines: studyEngines,
	})
}
