package page_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/page"
)

// addQuarterTurn inserts an EXIF segment with Orientation=6.
func addQuarterTurn(content []byte) []byte {
	segment := "\xFF\xE1\x00\x22Exif\x00\x00MM\x00\x2A\x00\x00\x00\x08" +
		"\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"
	return slices.Concat(content[:2], []byte(segment), content[2:])
}

func TestUploadPage_CreatesExtractingPageWithThumbnail(t *testing.T) {
	f := newFixture(t)
	created := apitest.Decode[api.Page](f.SendPhoto(f.chapter.ID, apitest.BuildJPEG(t, 600, 800), apitest.JSON{"sortOrder": 7}))

	assert.Equal(t, api.PageStatusExtracting, created.Status)
	assert.Equal(t, 7, created.SortOrder)
	assert.Equal(t, image.Pt(360, 480), f.getImageSize(created.ThumbKey))
	assert.Equal(t, []api.Page{created}, f.ListPages())
}

func TestUploadPage_StoresPlainJPEGUnchanged(t *testing.T) {
	f := newFixture(t)
	file := apitest.BuildJPEG(t, 60, 80)
	created := apitest.Decode[api.Page](f.SendPhoto(f.chapter.ID, file, nil))
	assert.Equal(t, file, f.Get("/media/"+*created.ImageKey).Body)
}

func TestUploadPage_AppliesEXIFOrientation(t *testing.T) {
	f := newFixture(t)
	created := apitest.Decode[api.Page](f.SendPhoto(f.chapter.ID, addQuarterTurn(apitest.BuildJPEG(t, 80, 60)), nil))
	assert.Equal(t, image.Pt(60, 80), f.getImageSize(created.ImageKey))
}

func TestUploadPage_ConvertsPNGToJPEG(t *testing.T) {
	f := newFixture(t)
	var file bytes.Buffer
	require.NoError(t, png.Encode(&file, image.NewNRGBA(image.Rect(0, 0, 60, 80))))
	created := apitest.Decode[api.Page](f.SendPhoto(f.chapter.ID, file.Bytes(), nil))
	assert.Equal(t, image.Pt(60, 80), f.getImageSize(created.ImageKey))
}

func TestUploadPage_RefusesBadFileAndStoresNothing(t *testing.T) {
	whole := apitest.BuildJPEG(t, 600, 800)
	for name, testCase := range map[string]struct {
		file         []byte
		expectedCode api.ErrorCode
	}{
		"empty":            {nil, api.ErrorCodeImageTypeUnsupported},
		"PDF":              {[]byte("%PDF-1.7"), api.ErrorCodeImageTypeUnsupported},
		"truncated":        {whole[:len(whole)/2], api.ErrorCodeImageCorrupt},
		"81 megapixels":    {apitest.BuildJPEGWithHeaderSize(t, 9000, 9000), api.ErrorCodeImageTooLarge},
		"15 MB and 1 byte": {slices.Concat(whole, make([]byte, 15<<20+1-len(whole))), api.ErrorCodeImageTooLarge},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.SendPhoto(f.chapter.ID, testCase.file, nil).RequireError(testCase.expectedCode)
			assert.Empty(t, f.ListPages())
			assert.Empty(t, f.server.ReconcileAndListKeys(t, time.Now()))
		})
	}
}

func TestUploadPage_RefusesInvalidField(t *testing.T) {
	f := newFixture(t)
	for _, fields := range []apitest.JSON{{"id": "7"}, {"importId": uuid.Nil}, {"sortOrder": -1}, {"sortOrder": 1_000_001}} {
		f.SendPhoto(f.chapter.ID, apitest.BuildJPEG(t, 60, 80), fields).RequireError(api.ErrorCodeInvalidRequest)
	}
}

func TestUploadPage_RefusesJSONBody(t *testing.T) {
	newFixture(t).Post("/pages", apitest.JSON{}).RequireError(api.ErrorCodeInvalidRequest)
}

func TestUploadPage_RepeatReturnsCurrentPage(t *testing.T) {
	f := newFixture(t)
	edited := f.saveText(f.importPage("ce11"), "cell")
	repeated := apitest.Decode[api.Page](f.SendPhoto(f.chapter.ID, apitest.BuildJPEG(t, 60, 80), apitest.JSON{"id": edited.ID}))
	assert.Equal(t, edited, repeated)
}

func TestUploadPage_ConcurrentRepeatsCreateOnePage(t *testing.T) {
	f := newFixture(t)
	fields := apitest.JSON{"id": uuid.New()}
	var requests sync.WaitGroup
	for range 4 {
		requests.Go(func() {
			assert.Equal(t, http.StatusOK, f.SendPhoto(f.chapter.ID, apitest.BuildJPEG(t, 60, 80), fields).Status)
		})
	}
	requests.Wait()

	pages := f.ListPages()
	require.Len(t, pages, 1)
	assert.ElementsMatch(t, []string{*pages[0].ImageKey, *pages[0].ThumbKey}, f.server.ReconcileAndListKeys(t, time.Now()))
}

func TestUploadPage_SourceHashIdentifiesFile(t *testing.T) {
	f := newFixture(t)
	first, second := f.UploadPhoto(f.chapter.ID), f.UploadPhoto(f.chapter.ID)
	other := apitest.Decode[api.Page](f.SendPhoto(f.chapter.ID, apitest.BuildJPEG(t, 61, 80), nil))
	assert.Equal(t, first.SourceHash, second.SourceHash)
	assert.NotEqual(t, first.SourceHash, other.SourceHash)
}

func TestUploadPage_Refuses21stImageOfImport(t *testing.T) {
	f := newFixture(t)
	file, fields := apitest.BuildJPEG(t, 8, 8), apitest.JSON{"importId": uuid.New()}
	for range 20 {
		f.SendPhoto(f.chapter.ID, file, fields).RequireStatus(http.StatusOK)
	}
	f.SendPhoto(f.chapter.ID, file, fields).RequireError(api.ErrorCodeImportImageLimitReached)
}

func TestDailyLimit_RefusesUploadRerunAndRetake(t *testing.T) {
	f := newFixture(t)
	existing := f.UploadPhoto(f.chapter.ID)
	backends := f.server.Backends
	service := page.NewService(backends.DB, backends.Media, backends.Limiter, backends.Jobs, nil)
	require.NoError(t, service.ConsumeDailyLimit(t.Context(), f.User.ID, 999))

	f.SendPhoto(f.chapter.ID, apitest.BuildJPEG(t, 60, 80), nil).RequireError(api.ErrorCodeDailyPageLimitReached)
	f.sendRerun(existing, uuid.New()).RequireError(api.ErrorCodeDailyPageLimitReached)
	f.sendRetake(existing, uuid.New()).RequireError(api.ErrorCodeDailyPageLimitReached)
}

func TestUploadPage_DoesNotRestoreDeletedPage(t *testing.T) {
	f := newFixture(t)
	deleted := f.UploadPhoto(f.chapter.ID)
	f.Delete(buildPath(deleted)).RequireStatus(http.StatusNoContent)
	f.SendPhoto(f.chapter.ID, apitest.BuildJPEG(t, 60, 80), apitest.JSON{"id": deleted.ID}).RequireError(api.ErrorCodeRecordDeleted)
}

func TestUploadPage_IntoDeletedChapterLeavesNoFile(t *testing.T) {
	f := newFixture(t)
	f.Delete("/chapters/" + f.chapter.ID.String()).RequireStatus(http.StatusNoContent)
	f.SendPhoto(f.chapter.ID, apitest.BuildJPEG(t, 60, 80), nil).RequireError(api.ErrorCodeRecordDeleted)
	assert.Empty(t, f.server.ReconcileAndListKeys(t, time.Now()))
}

func TestUploadPage_SucceedsOnRetryAfterStorageOutage(t *testing.T) {
	f := newFixture(t)
	file, fields := apitest.BuildJPEG(t, 60, 80), apitest.JSON{"id": uuid.New()}
	f.server.ObjectStore.SetUnavailable(true)
	f.SendPhoto(f.chapter.ID, file, fields).RequireError(api.ErrorCodeServiceUnavailable)
	f.server.ObjectStore.SetUnavailable(false)
	f.SendPhoto(f.chapter.ID, file, fields).RequireStatus(http.StatusOK)
}

func TestRetakePage_ReplacesUneditedPage(t *testing.T) {
	f := newFixture(t)
	blurred := f.update(f.importPage(""), apitest.JSON{"rotation": 90})
	retaken := f.extract(f.retake(blurred), newTextEngine("cell"))

	assert.Equal(t, "cell", retaken.EditedText)
	assert.Equal(t, image.Pt(90, 120), f.getImageSize(retaken.ImageKey))
	assert.NotEqual(t, blurred.SourceHash, retaken.SourceHash)
	assert.Zero(t, retaken.Rotation)
}

func TestRetakePage_KeepsEditedPageUntilAccepted(t *testing.T) {
	f := newFixture(t)
	edited := f.saveText(f.importPage("ce11"), "cell")
	retaken := f.extract(f.retake(edited), newTextEngine("cell wall"))
	assert.Equal(t, edited.ImageKey, retaken.ImageKey)

	accepted := apitest.Decode[api.Page](f.sendAcceptance(retaken, retaken.LatestExtractionID, "cell wall"))
	assert.Equal(t, image.Pt(90, 120), f.getImageSize(accepted.ImageKey))
	assert.Equal(t, &retaken.LatestExtractionID, accepted.ExtractionID)
}

func TestRetakePage_RepeatChangesNothing(t *testing.T) {
	f := newFixture(t)
	retaken := f.retake(f.importPage("cell"))
	assert.Equal(t, retaken, apitest.Decode[api.Page](f.sendRetake(retaken, retaken.LatestExtractionID)))
}
