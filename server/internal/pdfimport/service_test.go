package pdfimport_test

import (
	"bytes"
	"image/jpeg"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/pdfdocument/pdftest"
)

const romanThenDecimalLabels = "/PageLabels <</Nums [0 <</S/r>> 2 <</S/D>>]>>"

func (f fixture) getLabels(path string, body apitest.JSON) []string {
	f.t.Helper()
	return apitest.Decode[api.PdfOutline](f.Post(path+"/outline", body)).PageLabels
}

func TestUploadPdf_RefusesOtherFileTypes(t *testing.T) {
	f := newFixture(t)
	for _, file := range [][]byte{nil, apitest.BuildJPEG(t, 60, 80)} {
		f.SendPDF(uuid.New(), f.chapter.ID, file).RequireError(api.ErrorCodePdfTypeUnsupported)
	}
}

func TestUploadPdf_AcceptsBytesBeforeSignature(t *testing.T) {
	f := newFixture(t)
	path := f.UploadPDF(f.chapter.ID, slices.Concat([]byte("\uFEFF\r\n"), buildPDF(1, "")))
	assert.Len(t, f.getLabels(path, apitest.JSON{}), 1)
}

func TestUploadPdf_RepeatStoresOneFile(t *testing.T) {
	f := newFixture(t)
	importID := uuid.New()
	for range 2 {
		f.SendPDF(importID, f.chapter.ID, buildPDF(1, "")).RequireStatus(http.StatusNoContent)
	}
	assert.Len(t, f.listKeysAfter(0), 1)
}

func TestUploadPdf_ExpiresAfter24Hours(t *testing.T) {
	f := newFixture(t)
	path := f.UploadPDF(f.chapter.ID, buildPDF(1, ""))
	assert.Len(t, f.listKeysAfter(23*time.Hour), 1)
	assert.Empty(t, f.listKeysAfter(24*time.Hour))
	f.Post(path+"/outline", apitest.JSON{}).RequireError(api.ErrorCodeNotFound)
}

func TestGetPdfOutline_ReportsConfirmedImportAsDeleted(t *testing.T) {
	f := newFixture(t)
	path := f.UploadPDF(f.chapter.ID, buildPDF(1, ""))
	f.Post(path+"/pages", api.PdfRange{PageCount: 1}).RequireStatus(http.StatusNoContent)
	f.Post(path+"/outline", apitest.JSON{}).RequireError(api.ErrorCodeRecordDeleted)
}

func TestGetPdfOutline_ListsLabels(t *testing.T) {
	f := newFixture(t)
	path := f.UploadPDF(f.chapter.ID, buildPDF(4, romanThenDecimalLabels))
	assert.Equal(t, []string{"i", "ii", "1", "2"}, f.getLabels(path, apitest.JSON{}))
}

func TestGetPdfOutline_ListsPositionsWithoutOwnerPassword(t *testing.T) {
	f := newFixture(t)
	assert.Equal(t, []string{"1", "2"}, f.getLabels(f.UploadPDF(f.chapter.ID, pdftest.OwnerLocked), apitest.JSON{}))
}

func TestGetPdfOutline_TellsMissingFromIncorrectPassword(t *testing.T) {
	f := newFixture(t)
	path := f.UploadPDF(f.chapter.ID, pdftest.Locked)
	f.Post(path+"/outline", apitest.JSON{}).RequireError(api.ErrorCodePdfPasswordRequired)
	f.Post(path+"/outline", apitest.JSON{"password": "wrong"}).RequireError(api.ErrorCodePdfPasswordIncorrect)
	assert.Len(t, f.getLabels(path, apitest.JSON{"password": pdftest.Password}), 2)
}

func TestGetPdfOutline_ReportsDamagedFile(t *testing.T) {
	f := newFixture(t)
	f.Post(f.UploadPDF(f.chapter.ID, buildPDF(1, "")[:40])+"/outline", apitest.JSON{}).RequireError(api.ErrorCodePdfCorrupt)
}

func TestRenderPdfPreviews_ReturnsThumbnailsOfLockedFile(t *testing.T) {
	f := newFixture(t)
	body := apitest.JSON{"pageIndexes": []int{1}, "password": pdftest.Password}
	previews := apitest.Decode[[]api.PdfPreview](f.Post(f.UploadPDF(f.chapter.ID, pdftest.Locked)+"/previews", body))

	require.Len(t, previews, 1)
	header, err := jpeg.DecodeConfig(bytes.NewReader(previews[0].Jpeg))
	require.NoError(t, err)
	assert.Equal(t, 1, previews[0].PageIndex)
	assert.Equal(t, 480, header.Height)
}

func TestRenderPdfPreviews_OmitsDamagedPage(t *testing.T) {
	f := newFixture(t)
	path := f.UploadPDF(f.chapter.ID, damageFirstPage(buildPDF(2, "")))
	previews := apitest.Decode[[]api.PdfPreview](f.Post(path+"/previews", apitest.JSON{"pageIndexes": []int{0, 1}}))
	require.Len(t, previews, 1)
	assert.Equal(t, 1, previews[0].PageIndex)
}

func TestRenderPdfPreviews_RefusesIndexPastEnd(t *testing.T) {
	f := newFixture(t)
	path := f.UploadPDF(f.chapter.ID, buildPDF(2, ""))
	f.Post(path+"/previews", apitest.JSON{"pageIndexes": []int{2}}).RequireError(api.ErrorCodePdfRangeInvalid)
}

func TestDeletePdfImport_DeletesUpload(t *testing.T) {
	f := newFixture(t)
	f.Delete(f.UploadPDF(f.chapter.ID, buildPDF(1, ""))).RequireStatus(http.StatusNoContent)
	assert.Empty(t, f.listKeysAfter(0))
}

func TestDeletePdfImport_KeepsFileOfConfirmedImport(t *testing.T) {
	f := newFixture(t)
	f.Delete(f.importRange(buildPDF(1, ""), api.PdfRange{PageCount: 1})).RequireStatus(http.StatusNoContent)
	assert.Len(t, f.listKeysAfter(0), 1)
}

func TestImportRoutes_HideAnotherUsersImport(t *testing.T) {
	f := newFixture(t)
	importID, file := uuid.New(), buildPDF(1, "")
	f.SendPDF(importID, f.chapter.ID, file).RequireStatus(http.StatusNoContent)
	path, other := "/imports/"+importID.String(), f.server.SignIn(t)
	for _, response := range []*apitest.Response{
		other.SendPDF(uuid.New(), f.chapter.ID, file),
		other.SendPDF(importID, other.CreateChapter(other.CreateBook().ID).ID, file),
		other.Post(path+"/outline", apitest.JSON{}),
		other.Post(path+"/previews", apitest.JSON{"pageIndexes": []int{0}}),
		other.Post(path+"/pages", api.PdfRange{PageCount: 1}),
		other.Delete(path),
	} {
		response.RequireError(api.ErrorCodeNotFound)
	}
	assert.Len(t, f.listKeysAfter(0), 1)
}

// damageFirstPage points the page tree's first entry at an object that does not exist.
func damageFirstPage(file []byte) []byte {
	return bytes.Replace(file, []byte("/Kids[3 0 R"), []byte("/Kids[9 0 R"), 1)
}
