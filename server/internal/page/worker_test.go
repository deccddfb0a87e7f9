package page_test

import (
	"context"
	"image"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/extraction"
	"dogear/server/internal/extraction/extractiontest"
	"dogear/server/internal/pdfdocument"
	"dogear/server/internal/pdfdocument/pdftest"
)

func (f fixture) waitUntilExtracted(subject api.Page) api.Page {
	f.t.Helper()
	// A page that changes during a request of the feed is absent from that response.
	isExtracted := func() bool {
		return slices.ContainsFunc(f.ListPages(), func(page api.Page) bool {
			return page.ID == subject.ID && page.Status != api.PageStatusExtracting
		})
	}
	require.Eventually(f.t, isExtracted, 2*time.Minute, 50*time.Millisecond)
	return f.GetPage(subject.ID)
}

func TestWorker_ReadsPhotoWithRealEngine(t *testing.T) {
	f := newFixture(t)
	printedPage := pdftest.NewTextPage("The cell membrane controls which substances", "enter the cell and which of them leave it.")
	photo := pdftest.RenderJPEG(t, printedPage, pdfdocument.MaxLongEdge)
	f.server.StartWorker(t, extractiontest.NewEngine(t))
	uploaded := apitest.Decode[api.Page](f.SendPhoto(f.chapter.ID, photo, nil))
	extracted := f.waitUntilExtracted(uploaded)

	assert.Equal(t, "The cell membrane controls which substances enter the cell and which of them leave it.", extracted.EditedText)
	assert.Equal(t, uploaded.ImageKey, extracted.ImageKey, "an upright photo is stored once")
}

func TestWorker_RestoresJobThatRedisLost(t *testing.T) {
	f := newFixture(t)
	uploaded := f.UploadPhoto(f.chapter.ID)
	require.NoError(t, f.server.Backends.Redis.FlushAll(t.Context()).Err())
	f.server.StartWorker(t, newTextEngine("cell"))
	assert.Equal(t, "cell", f.waitUntilExtracted(uploaded).EditedText)
}

func TestWorker_ReadsAnotherUsersPageBeforeBacklog(t *testing.T) {
	first := newFixture(t)
	second := addUser(t, first.server)
	for range 4 {
		first.UploadPhoto(first.chapter.ID)
	}
	second.SendPhoto(second.chapter.ID, apitest.BuildJPEG(t, 99, 80), nil).RequireStatus(http.StatusOK)

	widths := make(chan int, 5)
	first.server.StartWorker(t, apitest.StubEngine(func(_ context.Context, source image.Image, _ []string) (*extraction.Result, error) {
		widths <- source.Bounds().Dx()
		return &extraction.Result{}, nil
	}))
	assert.Equal(t, []int{60, 60, 99, 60, 60}, []int{<-widths, <-widths, <-widths, <-widths, <-widths})
}
