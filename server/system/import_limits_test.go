//go:build system && linux

package system_test

import (
	"bytes"
	"image"
	"image/color"
	"image/png"
	"net/http"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/kovidgoyal/imaging/apng"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/pdfdocument/pdftest"
)

func padFile(file []byte, byteCount int) []byte {
	return slices.Concat(file, bytes.Repeat([]byte("\n"), byteCount-len(file)))
}

func (f fixture) checkPDFSizeLimit() {
	file := padFile(buildPDF(osmosisText), 201*megabyte)
	f.requireBodyRefusal("a 201 MB PDF", "/imports", refusal{api.ErrorCodePdfTooLarge, "200 MB"}, func() apitest.RawBody {
		return apitest.BuildPDFForm(f.t, uuid.New(), f.chapter.ID, file)
	})
	assert.Empty(f.t, f.stack.ListObjectKeys(f.t))
}

func (f fixture) checkLargestPDF() {
	const structureByteCount = 2000
	fillerPage := pdftest.Page{Content: strings.Repeat(" ", 200*megabyte-structureByteCount)}
	file := padFile(pdftest.Build(pdftest.NewTextPage(osmosisText), fillerPage), 200*megabyte)
	f.assertAPIGrowth(maxStreamingMegabytes, func() { f.assertPagesAreRead(f.importPDF(file, 1), osmosisText) })
}

func (f fixture) checkPhotoSizeLimit() {
	file := padFile(apitest.BuildJPEG(f.t, 60, 80), 16*megabyte)
	f.requireBodyRefusal("a 16 MB photo", "/pages", refusal{api.ErrorCodeImageTooLarge, "15 MB"}, func() apitest.RawBody {
		return apitest.BuildPhotoForm(f.t, f.chapter.ID, file, nil)
	})
}

func (f fixture) checkPixelLimit() {
	expected := refusal{api.ErrorCodeImageTooLarge, "maxPixelCount=50000000"}
	f.assertAPIGrowth(maxStreamingMegabytes, func() {
		for _, size := range []image.Point{{10_000, 5001}, {65_535, 65_535}} {
			file := apitest.BuildJPEGWithHeaderSize(f.t, size.X, size.Y)
			f.requireRefusal("a header of "+size.String(), expected, func() *apitest.Response { return f.SendPhoto(f.chapter.ID, file, nil) })
		}
	})
}

func (f fixture) checkPhotoCountLimit() {
	f.pauseWorkers()
	file, fields := apitest.BuildJPEG(f.t, 60, 80), apitest.JSON{"importId": uuid.New()}
	sendPhoto := func() *apitest.Response { return f.SendPhoto(f.chapter.ID, file, fields) }
	for range 20 {
		sendPhoto().RequireStatus(http.StatusOK)
	}
	f.requireRefusal("the 21st photo", refusal{api.ErrorCodeImportImageLimitReached, "maxPhotosPerImport=20"}, sendPhoto)
}

func (f fixture) checkPDFPageCountLimit() {
	importPath := f.UploadPDF(f.chapter.ID, pdftest.Build(make([]pdftest.Page, 51)...))
	f.requireRefusal("51 PDF pages", refusal{api.ErrorCodePdfRangeInvalid, "maxPagesPerImport=50"}, func() *apitest.Response {
		return f.Post(importPath+"/pages", api.PdfRange{PageCount: 51})
	})
}

func (f fixture) checkDailyPageLimit() {
	f.pauseWorkers()
	file, selection := pdftest.Build(make([]pdftest.Page, 50)...), api.PdfRange{PageCount: 50}
	for range 20 {
		f.Post(f.UploadPDF(f.chapter.ID, file)+"/pages", selection).RequireStatus(http.StatusNoContent)
	}
	importPath := f.UploadPDF(f.chapter.ID, file)
	f.requireRefusal("50 pages after 1,000", refusal{api.ErrorCodeDailyPageLimitReached, "limit=1000 per 24h"}, func() *apitest.Response {
		return f.Post(importPath+"/pages", selection)
	})
}

// checkConcurrentPhotos sends 600 MB at once, of which the API may hold less than half.
func (f fixture) checkConcurrentPhotos() {
	const uploadCount = 40
	f.pauseWorkers()
	file := padFile(apitest.BuildJPEG(f.t, 60, 80), 15*megabyte)
	f.assertAPIGrowth(uploadCount*15/2, func() { f.uploadConcurrently(file, uploadCount) })
	assert.Len(f.t, f.ListPages(), uploadCount)
}

// checkAnimatedPhoto sends a small file whose frames together would decode to 240 MB.
func (f fixture) checkAnimatedPhoto() {
	const frameCount = 60
	f.pauseWorkers()
	frame := apng.Frame{Image: image.NewPaletted(image.Rect(0, 0, 2000, 2000), color.Palette{color.White, color.Black})}
	var file bytes.Buffer
	encoder := apng.Encoder{CompressionLevel: apng.BestSpeed}
	require.NoError(f.t, encoder.Encode(&file, apng.APNG{Frames: slices.Repeat([]apng.Frame{frame}, frameCount)}))
	f.assertAPIGrowth(maxStreamingMegabytes, func() { f.SendPhoto(f.chapter.ID, file.Bytes(), nil).RequireStatus(http.StatusOK) })
}

// checkLargestPhotos sends 50 megapixels at 8 bytes each.
func (f fixture) checkLargestPhotos() {
	const uploadCount = 3
	var file bytes.Buffer
	encoder := png.Encoder{CompressionLevel: png.BestSpeed}
	require.NoError(f.t, encoder.Encode(&file, image.NewNRGBA64(image.Rect(0, 0, 10_000, 5000))))
	f.uploadConcurrently(file.Bytes(), uploadCount)
	for _, page := range f.waitForPages(uploadCount) {
		assert.Equal(f.t, api.PageStatusNeedsReview, page.Status)
	}
}

func (f fixture) uploadConcurrently(photo []byte, uploadCount int) {
	f.t.Helper()
	uploads := make([]write, uploadCount)
	for index := range uploads {
		uploads[index] = newWrite(f.t, http.MethodPost, "/pages", apitest.BuildPhotoForm(f.t, f.chapter.ID, photo, nil))
	}
	var senders errgroup.Group
	for _, upload := range uploads {
		senders.Go(func() error { return f.newOutbox().sendAll(f.t.Context(), []write{upload}) })
	}
	require.NoError(f.t, senders.Wait())
}
