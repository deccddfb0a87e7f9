//go:build system && linux

// Package system_test runs the production commands against real services. docs/deployment.md describes it.
package system_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/model"
	"dogear/server/internal/pdfdocument/pdftest"
	"dogear/server/internal/systemtest"
)

const (
	membraneText = "The cell membrane controls which substances enter the cell."
	osmosisText  = "Osmosis is the diffusion of water through a membrane."
	nucleusText  = "The nucleus is the organelle that holds the chromosomes."
	// photoLongEdge keeps OCR cheap.
	photoLongEdge = 1200
)

// fixture is a new user of the first API, with one chapter.
type fixture struct {
	*apitest.Client
	t       *testing.T
	stack   *systemtest.Stack
	chapter api.Chapter
}

func newFixture(t *testing.T, stack *systemtest.Stack) fixture {
	t.Helper()
	client := stack.SignIn(t)
	return fixture{Client: client, t: t, stack: stack, chapter: client.CreateChapter(client.CreateBook().ID)}
}

// startStack runs two APIs and two workers, which read one page at a time each.
func startStack(t *testing.T) *systemtest.Stack {
	t.Helper()
	return systemtest.Start(t, systemtest.Options{
		API:    systemtest.CommandOptions{ProcessCount: 2},
		Worker: systemtest.CommandOptions{ProcessCount: 2, Environment: []string{"EXTRACTION_CONCURRENCY=1"}},
	})
}

func buildPhoto(t *testing.T, text string) []byte {
	t.Helper()
	return pdftest.RenderJPEG(t, pdftest.NewTextPage(text), photoLongEdge)
}

func buildPDF(pageTexts ...string) []byte {
	pages := make([]pdftest.Page, len(pageTexts))
	for index, text := range pageTexts {
		pages[index] = pdftest.NewTextPage(text)
	}
	return pdftest.Build(pages...)
}

// importPDF imports the first pageCount pages of file into an empty chapter, and returns them once they are read.
func (f fixture) importPDF(file []byte, pageCount int) []api.Page {
	f.t.Helper()
	f.Post(f.UploadPDF(f.chapter.ID, file)+"/pages", api.PdfRange{PageCount: pageCount}).RequireStatus(http.StatusNoContent)
	return f.waitForPages(pageCount)
}

// waitForPages returns the user's pages by sort order, once pageCount of them exist and none is extracting.
func (f fixture) waitForPages(pageCount int) []api.Page {
	f.t.Helper()
	var pages []api.Page
	systemtest.WaitUntil(f.t, "every page is extracted", func() bool {
		pages = f.ListPages()
		return len(pages) >= pageCount && !slices.ContainsFunc(pages, func(page api.Page) bool { return page.Status == api.PageStatusExtracting })
	})
	require.Len(f.t, pages, pageCount)
	return pages
}

// assertPagesAreRead checks that each page was given its text once, and that its files can be downloaded.
func (f fixture) assertPagesAreRead(pages []api.Page, expectedTexts ...string) {
	f.t.Helper()
	require.Len(f.t, pages, len(expectedTexts))
	for index, page := range pages {
		require.Equal(f.t, api.PageStatusNeedsReview, page.Status, "index=%d failureCode=%s", index, model.GetOrZero(page.FailureCode))
		assert.Equal(f.t, expectedTexts[index], page.EditedText)
		assert.Equal(f.t, 1, page.Revision)
		for _, path := range []string{"/media/" + *page.ImageKey, "/media/" + *page.ThumbKey, "/extractions/" + page.ExtractionID.String()} {
			f.Get(path).RequireStatus(http.StatusOK)
		}
	}
}

// waitForItems returns the items that were drafted from a page.
func (f fixture) waitForItems(pageID uuid.UUID) []api.PracticeItem {
	f.t.Helper()
	var items []api.PracticeItem
	systemtest.WaitUntil(f.t, "items are drafted", func() bool {
		items = slices.DeleteFunc(model.GetOrZero(f.ListChanges(0).PracticeItems), func(item api.PracticeItem) bool {
			return !slices.Contains(item.SourcePageIds, pageID)
		})
		return len(items) > 0
	})
	return items
}

// checkLiveUpdate writes through the first API, and expects a device of each API to be told.
func (f fixture) checkLiveUpdate() {
	f.t.Helper()
	for _, process := range f.stack.APIs {
		device := f.WithBaseURL(process.URL)
		socket := device.OpenSocket()
		socket.RequireChanged()
		cursor := device.ListChanges(0).Cursor

		book := f.CreateBook()

		socket.RequireChanged()
		assert.Equal(f.t, &[]api.Book{book}, device.ListChanges(cursor).Books)
	}
}

// transcribe returns the transcription of recording once it has ended.
func (f fixture) transcribe(recording []byte) api.Transcription {
	f.t.Helper()
	transcription := f.CreateTranscription(f.chapter.ID, recording)
	systemtest.WaitUntil(f.t, "the transcription has ended", func() bool {
		transcription = apitest.Decode[api.Transcription](f.Get("/transcriptions/" + transcription.ID.String()))
		return transcription.Status != api.TranscriptionStatusPending
	})
	return transcription
}

func (f fixture) buildTutorTurn(question string) api.TutorTurnRequest {
	return api.TutorTurnRequest{
		TurnID: uuid.New(), SessionID: uuid.New(), ChapterID: f.chapter.ID, PageIds: []uuid.UUID{}, Depth: api.TutorDepthStandard, Question: question,
	}
}

func (f fixture) deleteAccount() {
	f.t.Helper()
	f.Delete("/account").RequireStatus(http.StatusNoContent)
}

func waitUntilBucketIsEmpty(t *testing.T, stack *systemtest.Stack) {
	t.Helper()
	var keys []string
	defer func() { assert.Empty(t, keys) }() // Names the remaining keys after a timeout.
	systemtest.WaitUntil(t, "the bucket is empty", func() bool {
		keys = stack.ListObjectKeys(t)
		return len(keys) == 0
	})
}
