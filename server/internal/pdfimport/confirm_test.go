package pdfimport_test

import (
	"context"
	"errors"
	"image"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/extraction"
	"dogear/server/internal/extraction/extractiontest"
	"dogear/server/internal/pdfdocument/pdftest"
)

var stubEngine = apitest.NewStubEngine(extraction.Result{Text: "cell", PageLabel: "227"})

func TestConfirmPdfRange_CreatesPagesInOrder(t *testing.T) {
	f := newFixture(t)
	f.importRange(buildPDF(60, ""), api.PdfRange{FirstPageIndex: 10, PageCount: 50, FirstSortOrder: 3})

	pages := f.ListPages()
	require.Len(t, pages, 50)
	assert.Equal(t, []string{"11", "60"}, []string{pages[0].PageLabel, pages[49].PageLabel})
	assert.Equal(t, []int{3, 52}, []int{pages[0].SortOrder, pages[49].SortOrder})
	assert.Equal(t, new("Biology.pdf"), pages[0].FileName)
	assert.Equal(t, api.PageStatusExtracting, pages[0].Status)
}

func TestConfirmPdfRange_RefusesInvalidRangeAndCreatesNothing(t *testing.T) {
	f := newFixture(t)
	path := f.UploadPDF(f.chapter.ID, buildPDF(60, ""))
	for _, selection := range []api.PdfRange{{PageCount: 51}, {FirstPageIndex: 59, PageCount: 2}, {FirstPageIndex: 1 << 52, PageCount: 1}} {
		f.Post(path+"/pages", selection).RequireError(api.ErrorCodePdfRangeInvalid)
	}
	assert.Empty(t, f.ListPages())
}

func TestConfirmPdfRange_RefusesRangeWithDamagedPage(t *testing.T) {
	f := newFixture(t)
	path := f.UploadPDF(f.chapter.ID, damageFirstPage(buildPDF(2, "")))
	f.Post(path+"/pages", api.PdfRange{PageCount: 2}).RequireError(api.ErrorCodePdfCorrupt)
	f.Post(path+"/pages", api.PdfRange{FirstPageIndex: 1, PageCount: 1}).RequireStatus(http.StatusNoContent)
}

func TestConfirmPdfRange_ConcurrentRepeatsCreatePagesOnce(t *testing.T) {
	f := newFixture(t)
	path := f.UploadPDF(f.chapter.ID, buildPDF(2, ""))
	var requests sync.WaitGroup
	for range 3 {
		requests.Go(func() {
			assert.Equal(t, http.StatusNoContent, f.Post(path+"/pages", api.PdfRange{PageCount: 2}).Status)
		})
	}
	requests.Wait()
	assert.Len(t, f.ListPages(), 2)
	assert.Len(t, f.listKeysAfter(0), 1)
}

func TestConfirmPdfRange_RepeatAfterCleanUpChangesNothing(t *testing.T) {
	f := newFixture(t)
	path := f.importRange(buildPDF(1, ""), api.PdfRange{PageCount: 1})
	pages := f.extractPages(stubEngine)
	f.listKeysAfter(0)
	f.Post(path+"/pages", api.PdfRange{PageCount: 1}).RequireStatus(http.StatusNoContent)
	assert.Equal(t, pages, f.ListPages())
}

func TestConfirmPdfRange_SourceHashIdentifiesPageOfFile(t *testing.T) {
	f := newFixture(t)
	f.importRange(buildPDF(2, ""), api.PdfRange{PageCount: 2})
	f.importRange(buildPDF(2, ""), api.PdfRange{FirstPageIndex: 1, PageCount: 1, FirstSortOrder: 2})
	pages := f.ListPages()
	assert.NotEqual(t, pages[0].SourceHash, pages[1].SourceHash)
	assert.Equal(t, pages[1].SourceHash, pages[2].SourceHash)
}

func TestExtraction_ReadsRangeOfLockedPDF(t *testing.T) {
	f := newFixture(t)
	f.importRange(pdftest.Locked, api.PdfRange{FirstPageIndex: 1, PageCount: 1, Password: new(pdftest.Password)})
	extracted := f.extractPages(extractiontest.NewEngine(t))[0]

	assert.Equal(t, "Second locked page", extracted.EditedText)
	f.Get("/media/" + *extracted.ImageKey).RequireStatus(http.StatusOK)
}

func TestExtraction_PrintedNumberReplacesPosition(t *testing.T) {
	f := newFixture(t)
	f.importRange(buildPDF(1, ""), api.PdfRange{PageCount: 1})
	assert.Equal(t, "227", f.extractPages(stubEngine)[0].PageLabel)
}

func TestExtraction_KeepsLabelThatPDFDefines(t *testing.T) {
	f := newFixture(t)
	f.importRange(buildPDF(2, romanThenDecimalLabels), api.PdfRange{FirstPageIndex: 1, PageCount: 1})
	assert.Equal(t, "ii", f.extractPages(stubEngine)[0].PageLabel)
}

func TestExtraction_FailedPageKeepsRenderedImage(t *testing.T) {
	f := newFixture(t)
	f.importRange(buildPDF(1, ""), api.PdfRange{PageCount: 1})
	failed := f.extractPages(apitest.StubEngine(func(context.Context, image.Image, []string) (*extraction.Result, error) {
		return nil, errors.New("inference failed")
	}))[0]
	assert.Equal(t, api.PageStatusFailed, failed.Status)
	assert.NotNil(t, failed.ImageKey)
}

func TestUnlockedCopy_IsDeletedOncePagesAreRead(t *testing.T) {
	f := newFixture(t)
	f.importRange(buildPDF(1, ""), api.PdfRange{PageCount: 1})
	extracted := f.extractPages(stubEngine)[0]
	assert.ElementsMatch(t, []string{*extracted.ImageKey, *extracted.ThumbKey}, f.listKeysAfter(0))
}

func TestUnlockedCopy_IsDeletedWithChapter(t *testing.T) {
	f := newFixture(t)
	f.importRange(buildPDF(1, ""), api.PdfRange{PageCount: 1})
	f.Delete("/chapters/" + f.chapter.ID.String()).RequireStatus(http.StatusNoContent)
	assert.Empty(t, f.listKeysAfter(0))
}

func TestUnlockedCopy_OutlivesChapterOfMovedPage(t *testing.T) {
	f := newFixture(t)
	f.importRange(buildPDF(1, ""), api.PdfRange{PageCount: 1})
	move := apitest.JSON{"chapterId": f.CreateChapter(f.chapter.BookID).ID}
	f.Patch("/pages/"+f.ListPages()[0].ID.String(), move).RequireStatus(http.StatusOK)
	f.Delete("/chapters/" + f.chapter.ID.String()).RequireStatus(http.StatusNoContent)
	f.listKeysAfter(0)
	assert.Equal(t, api.PageStatusNeedsReview, f.extractPages(stubEngine)[0].Status)
}

func TestUnlockedCopy_OutlastsWorkerStoppedForTwoDays(t *testing.T) {
	f := newFixture(t)
	f.importRange(buildPDF(1, ""), api.PdfRange{PageCount: 1})
	f.listKeysAfter(48 * time.Hour)
	assert.Equal(t, api.PageStatusNeedsReview, f.extractPages(stubEngine)[0].Status)
}
