package httpserver

import (
	"dogear/server/internal/account"
	"dogear/server/internal/changefeed"
	"dogear/server/internal/health"
	"dogear/server/internal/library"
	"dogear/server/internal/media"
	"dogear/server/internal/memoryaid"
	"dogear/server/internal/page"
	"dogear/server/internal/pdfimport"
	"dogear/server/internal/peninput"
	"dogear/server/internal/practice"
	"dogear/server/internal/transcription"
	"dogear/server/internal/tutor"
)

// Handlers joins the features' handlers into the generated server interface.
type Handlers struct {
	*health.HealthHandler
	*account.AccountHandler
	*changefeed.ChangeFeedHandler
	*library.LibraryHandler
	*memoryaid.MemoryAidHandler
	*tutor.TutorHandler
	*page.PageHandler
	*pdfimport.PDFImportHandler
	*transcription.TranscriptionHandler
	*peninput.PenInputHandler
	*media.MediaHandler
	*practice.PracticeHandler
}
