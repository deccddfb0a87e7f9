package page_test

import (
	"context"
	"image"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/extraction"
	"dogear/server/internal/extraction/layout"
	"dogear/server/internal/model"
)

// newInterruptedEngine calls interrupt while a page is being read. Its result has a new image to store.
func newInterruptedEngine(interrupt func()) apitest.StubEngine {
	return func(ctx context.Context, _ image.Image, _ []string) (*extraction.Result, error) {
		interrupt()
		return &extraction.Result{Text: "late", Image: image.NewGray(image.Rect(0, 0, 80, 60))}, ctx.Err()
	}
}

func TestExtraction_GivesPageItsTextLabelAndNotices(t *testing.T) {
	f := newFixture(t)
	uploaded := f.UploadPhoto(f.chapter.ID)
	result := extraction.Result{Text: "cell", PageLabel: "84", IsTextLayer: true, Notices: []extraction.Notice{extraction.NoticeBlurred}}
	extracted := f.extract(uploaded, apitest.NewStubEngine(result))

	assert.Equal(t, api.PageStatusNeedsReview, extracted.Status)
	assert.Equal(t, "cell", extracted.EditedText)
	assert.Equal(t, "84", extracted.PageLabel)
	assert.True(t, extracted.IsTextLayer)
	assert.Equal(t, []api.PageNotice{api.PageNoticeBlurred}, extracted.Notices)
	assert.Equal(t, uploaded.ImageKey, extracted.ImageKey)
}

func TestExtraction_ServesWordsAndLeftOutLines(t *testing.T) {
	f := newFixture(t)
	box := extraction.Quadrilateral{0.123456, 0, 1, 0, 1, 1, 0, 1}
	extracted := f.extract(f.UploadPhoto(f.chapter.ID), apitest.NewStubEngine(extraction.Result{
		Text:         "ce11",
		Words:        []extraction.Word{{End: 4, Boxes: []extraction.Quadrilateral{box}, Confidence: 0.5, Suggestions: []string{"cell"}}},
		LeftOutLines: []extraction.LeftOutLine{{Text: "Cells", Kind: layout.LeftOutHeader, Box: box}},
	}))

	expectedBox := api.Quadrilateral{0.1235, 0, 1, 0, 1, 1, 0, 1}
	assert.Equal(t, api.Extraction{
		ID: *extracted.ExtractionID, PageID: extracted.ID, ImageKey: *extracted.ImageKey, ImageWidth: 60, ImageHeight: 80,
		OcrText:      "ce11",
		Words:        []api.ExtractedWord{{End: 4, Boxes: []api.Quadrilateral{expectedBox}, Confidence: 0.5, Suggestions: &[]string{"cell"}}},
		LeftOutLines: []api.LeftOutLine{{Text: "Cells", Kind: api.LeftOutLineKindHeader, Box: expectedBox}},
	}, apitest.Decode[api.Extraction](f.Get("/extractions/"+extracted.ExtractionID.String())))
}

func TestExtraction_FindsFlaggedWordsByUTF16Offsets(t *testing.T) {
	f := newFixture(t)
	result := extraction.Result{Text: "𝑥 ce11,", Words: []extraction.Word{{End: 2}, {Start: 3, End: 8, IsLowConfidence: true}}}
	assert.Equal(t, []string{"ce11,"}, f.extract(f.UploadPhoto(f.chapter.ID), apitest.NewStubEngine(result)).FlaggedWords)
}

func TestExtraction_StoresUprightImage(t *testing.T) {
	f := newFixture(t)
	upright := apitest.NewStubEngine(extraction.Result{Image: image.NewGray(image.Rect(0, 0, 80, 60))})
	extracted := f.extract(f.UploadPhoto(f.chapter.ID), upright)
	assert.Equal(t, image.Pt(80, 60), f.getImageSize(extracted.ImageKey))
	assert.Equal(t, image.Pt(80, 60), f.getImageSize(extracted.ThumbKey))
}

func TestExtraction_KeepsLearnersLabel(t *testing.T) {
	f := newFixture(t)
	labelled := f.update(f.UploadPhoto(f.chapter.ID), apitest.JSON{"pageLabel": "xix"})
	assert.Equal(t, "xix", f.extract(labelled, apitest.NewStubEngine(extraction.Result{PageLabel: "19"})).PageLabel)
}

func TestExtraction_ReceivesTermsOfApprovedPagesAndCorrections(t *testing.T) {
	f := newFixture(t)
	f.CreatePage(f.CreateChapter(f.chapter.BookID).ID, "(Thylakoid), 42 stroma.", true)
	f.CreatePage(f.chapter.ID, "unapproved", false)
	f.CreatePage(f.CreateChapter(f.CreateBook().ID).ID, "elsewhere", true)
	f.CreateWordCorrection(f.chapter.BookID)

	var lastTerms []string
	f.extract(f.UploadPhoto(f.chapter.ID), apitest.StubEngine(func(_ context.Context, _ image.Image, terms []string) (*extraction.Result, error) {
		lastTerms = terms
		return &extraction.Result{}, nil
	}))
	assert.ElementsMatch(t, []string{"Thylakoid", "stroma", "cell"}, lastTerms)
}

func TestExtraction_FailedPageCanBeRetried(t *testing.T) {
	f := newFixture(t)
	failed := f.extract(f.UploadPhoto(f.chapter.ID), failingEngine)
	assert.Equal(t, api.PageStatusFailed, failed.Status)
	assert.Equal(t, new(api.ErrorCodeExtractionFailed), failed.FailureCode)

	retrying := f.rerun(failed)
	assert.Equal(t, api.PageStatusExtracting, retrying.Status)
	assert.Nil(t, retrying.FailureCode)
	assert.Equal(t, api.PageStatusNeedsReview, f.extract(retrying, newTextEngine("cell")).Status)
}

func TestExtraction_FailsTextThatCouldNotBeSaved(t *testing.T) {
	assert.Equal(t, new(api.ErrorCodePageTextTooLong), newFixture(t).importPage(strings.Repeat("a", 50_001)).FailureCode)
}

func TestRerun_ReplacesUneditedText(t *testing.T) {
	f := newFixture(t)
	reread := f.extract(f.rerun(f.importPage("ce11")), newTextEngine("cell"))
	assert.Equal(t, "cell", reread.EditedText)
	assert.Equal(t, 2, reread.Revision)
}

func TestRerun_GivesCandidateForEditedPage(t *testing.T) {
	f := newFixture(t)
	approved := f.approve(f.saveText(f.importPage("ce11"), "cell"))
	reread := f.extract(f.rerun(approved), newTextEngine("ce11 wall"))

	assert.Equal(t, "cell", reread.EditedText)
	assert.Equal(t, api.PageStatusApproved, reread.Status)
	assert.Equal(t, approved.ExtractionID, reread.ExtractionID)
	assert.Equal(t, "ce11 wall", apitest.Decode[api.Extraction](f.Get("/extractions/"+reread.LatestExtractionID.String())).OcrText)
}

func TestRerun_FailureLeavesGoodPageAlone(t *testing.T) {
	f := newFixture(t)
	reread := f.extract(f.rerun(f.importPage("cell")), failingEngine)
	assert.Equal(t, api.ExtractionStatusFailed, reread.LatestExtractionStatus)
	assert.Equal(t, api.PageStatusNeedsReview, reread.Status)
	assert.Equal(t, "cell", reread.EditedText)
}

func TestRerun_RepeatChangesNothing(t *testing.T) {
	f := newFixture(t)
	reread := f.extract(f.rerun(f.importPage("ce11")), newTextEngine("cell"))
	assert.Equal(t, reread, apitest.Decode[api.Page](f.sendRerun(reread, reread.LatestExtractionID)))
}

func TestExtraction_KeepsTextTypedWhileItRuns(t *testing.T) {
	f := newFixture(t)
	uploaded := f.UploadPhoto(f.chapter.ID)
	assert.Equal(t, "typed", f.extract(uploaded, newInterruptedEngine(func() { f.saveText(uploaded, "typed") })).EditedText)
}

func TestExtraction_SupersededJobStoresNothing(t *testing.T) {
	f := newFixture(t)
	uploaded := f.UploadPhoto(f.chapter.ID)
	var superseded api.Page
	afterLateJob := f.extract(uploaded, newInterruptedEngine(func() { superseded = f.rerun(uploaded) }))
	assert.Equal(t, superseded, afterLateJob)
	assert.Len(t, f.server.ReconcileAndListKeys(t, time.Now()), 2)
}

func TestExtraction_LateJobAfterDeletionStoresNothing(t *testing.T) {
	for name, deleteOwner := range map[string]func(fixture, api.Page){
		"page": func(f fixture, subject api.Page) { f.Delete(buildPath(subject)).RequireStatus(http.StatusNoContent) },
		"account": func(f fixture, _ api.Page) {
			require.NoError(f.t, f.server.Backends.DB.Query(f.t.Context()).Delete(&model.User{ID: f.User.ID}).Error)
		},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			uploaded := f.UploadPhoto(f.chapter.ID)
			require.NoError(t, f.server.RunExtractions(t.Context(), f.Client, newInterruptedEngine(func() { deleteOwner(f, uploaded) })))
			assert.Empty(t, f.server.ReconcileAndListKeys(t, time.Now()))
		})
	}
}

func TestExtraction_OutlastsStorageOutage(t *testing.T) {
	f := newFixture(t)
	uploaded := f.UploadPhoto(f.chapter.ID)
	f.server.ObjectStore.SetUnavailable(true)
	for range 6 {
		require.Error(t, f.server.RunExtractions(t.Context(), f.Client, newTextEngine("cell")))
	}
	f.server.ObjectStore.SetUnavailable(false)
	assert.Equal(t, "cell", f.extract(uploaded, newTextEngine("cell")).EditedText)
}

func TestExtraction_OutlastsWorkerShutdowns(t *testing.T) {
	f := newFixture(t)
	uploaded := f.UploadPhoto(f.chapter.ID)
	for range 6 {
		ctx, shutDown := context.WithCancel(t.Context())
		require.ErrorIs(t, f.server.RunExtractions(ctx, f.Client, newInterruptedEngine(shutDown)), context.Canceled)
	}
	assert.Equal(t, "cell", f.extract(uploaded, newTextEngine("cell")).EditedText)
}

func TestExtraction_FailsPageThatKeepsCrashingWorker(t *testing.T) {
	f := newFixture(t)
	uploaded := f.UploadPhoto(f.chapter.ID)
	crashingEngine := newInterruptedEngine(func() { panic("crash") })
	for range 4 {
		require.Panics(t, func() { _ = f.server.RunExtractions(t.Context(), f.Client, crashingEngine) })
	}
	assert.Equal(t, api.PageStatusFailed, f.extract(uploaded, crashingEngine).Status)
}
