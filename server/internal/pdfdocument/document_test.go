package pdfdocument_test

import (
	"bytes"
	"context"
	"image"
	"image/color"
	"io"
	"math"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/pdfdocument"
	"dogear/server/internal/pdfdocument/pdftest"
)

const pixelsPerPoint = 2000.0 / 792

func tryOpen(ctx context.Context, t *testing.T, source io.ReadSeeker, password string) (*pdfdocument.Document, error) {
	t.Helper()
	document, err := pdftest.Opener{}.Open(ctx, source, password)
	if err == nil {
		t.Cleanup(document.Close)
	}
	return document, err
}

func openDocument(t *testing.T, file []byte, password string) *pdfdocument.Document {
	t.Helper()
	document, err := tryOpen(context.Background(), t, bytes.NewReader(file), password)
	require.NoError(t, err)
	return document
}

func readPage(t *testing.T, source pdftest.Page) *pdfdocument.Page {
	t.Helper()
	page, err := openDocument(t, pdftest.Build(source), "").ReadPage(0)
	require.NoError(t, err)
	return page
}

func joinCharacters(page *pdfdocument.Page) string {
	var text strings.Builder
	for _, character := range page.Characters {
		text.WriteRune(character.Rune)
	}
	return text.String()
}

func TestOpen_RejectsMissingOrWrongPassword(t *testing.T) {
	for _, password := range []string{"", "wrong"} {
		_, err := tryOpen(t.Context(), t, bytes.NewReader(pdftest.Locked), password)
		assert.ErrorIs(t, err, pdfdocument.ErrPassword)
	}
}

func TestOpen_NeedsNoOwnerPassword(t *testing.T) {
	assert.Equal(t, 2, openDocument(t, pdftest.OwnerLocked, "").PageCount())
}

func TestOpen_ReportsDamagedFile(t *testing.T) {
	for name, file := range map[string][]byte{
		"empty":     {},
		"plaintext": []byte("not a PDF"),
		"truncated": pdftest.Build(pdftest.NewTextPage("Cells"))[:40],
		"no pages":  pdftest.Build(),
	} {
		_, err := tryOpen(t.Context(), t, bytes.NewReader(file), "")
		assert.ErrorIs(t, err, pdfdocument.ErrDamaged, name)
	}
}

func TestPageLabel_FollowsLabelRanges(t *testing.T) {
	file := pdftest.BuildWithCatalog("/PageLabels <</Nums [0 <</S/r>> 2 <</S/D>>]>>", make([]pdftest.Page, 3)...)
	document := openDocument(t, file, "")
	assert.Equal(t, []string{"i", "ii", "1"}, []string{document.PageLabel(0), document.PageLabel(1), document.PageLabel(2)})
}

func TestPageLabel_IsEmptyWithoutLabels(t *testing.T) {
	assert.Empty(t, openDocument(t, pdftest.Build(pdftest.Page{}), "").PageLabel(0))
}

func TestRenderPage_CapsLongEdge(t *testing.T) {
	document := openDocument(t, pdftest.Build(pdftest.Page{Entries: "/MediaBox [0 0 7000 14000]"}), "")
	rendered, err := document.RenderPage(0, 9000)
	require.NoError(t, err)
	assert.Equal(t, image.Pt(1000, 2000), rendered.Rect.Size())
}

func TestRenderPage_DrawsTransparentPageOnWhite(t *testing.T) {
	page := readPage(t, pdftest.Page{
		Content: "/Blend gs 1 0 0 rg 0 0 100 100 re f",
		Entries: "/Resources <</ExtGState <</Blend <</BM/Difference>>>>>>",
	})
	assert.Equal(t, color.RGBA{R: 255, G: 255, B: 255, A: 255}, page.Image.RGBAAt(500, 500))
}

func TestRenderPage_FailsAfterContextEnds(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	slowPage := pdftest.Page{Content: strings.Repeat("0 0 m 612 792 l 0 792 l f ", 50_000)}
	document, err := tryOpen(ctx, t, bytes.NewReader(pdftest.Build(slowPage)), "")
	require.NoError(t, err)
	cancel()
	_, err = document.RenderPage(0, pdfdocument.MaxLongEdge)
	assert.Error(t, err)
}

func TestReadPage_LocatesCharactersInPixels(t *testing.T) {
	page := readPage(t, pdftest.NewTextPage("Cell wall"))
	assert.Equal(t, "Cell wall", joinCharacters(page))
	first := page.Characters[0]
	assert.InDelta(t, 72*pixelsPerPoint, first.Box.Left, 1)
	assert.InDelta(t, 72*pixelsPerPoint, first.Origin.Y, 1)
	assert.InDelta(t, 12*pixelsPerPoint, first.FontSize, 0.1)
}

func TestReadPage_AppliesRotationAndCropBox(t *testing.T) {
	source := pdftest.NewTextPage("Cell")
	source.Entries = "/Rotate 90 /CropBox [50 250 450 750]"
	first := readPage(t, source).Characters[0]
	assert.InDelta(t, (720-250)*4, first.Origin.X, 1)
	assert.InDelta(t, (72-50)*4, first.Origin.Y, 1)
	assert.InDelta(t, math.Pi/2, first.Angle, 0.01)
}

func TestReadPage_MarksInvisibleText(t *testing.T) {
	page := readPage(t, pdftest.Page{Content: "BT /Regular 12 Tf 72 720 Td (a) Tj 3 Tr (b) Tj ET"})
	assert.False(t, page.Characters[0].IsInvisible)
	assert.True(t, page.Characters[1].IsInvisible)
}

func TestImageCoverage_MeasuresLargestBitmap(t *testing.T) {
	page := readPage(t, pdftest.Page{Content: "612 0 0 396 0 0 cm BI /W 1 /H 1 /BPC 8 /CS /G /F /AHx ID 80> EI"})
	assert.InDelta(t, 0.5, page.ImageCoverage(), 0.01)
}

func TestWriteUnlockedCopy_KeepsRangeWithoutPassword(t *testing.T) {
	var output bytes.Buffer
	require.NoError(t, openDocument(t, pdftest.Locked, pdftest.Password).WriteUnlockedCopy(&output, 1, 1))
	copied := openDocument(t, output.Bytes(), "")
	page, err := copied.ReadPage(0)
	require.NoError(t, err)
	assert.Equal(t, 1, copied.PageCount())
	assert.Equal(t, "Second locked page", joinCharacters(page))
}

// failingSource fails every read once err is set.
type failingSource struct {
	io.ReadSeeker
	err error
}

func (s *failingSource) Read(buffer []byte) (int, error) {
	if s.err != nil {
		return 0, s.err
	}
	return s.ReadSeeker.Read(buffer)
}

func TestOpen_TellsFailedReadFromDamage(t *testing.T) {
	_, err := tryOpen(t.Context(), t, &failingSource{ReadSeeker: bytes.NewReader(pdftest.OwnerLocked), err: io.ErrClosedPipe}, "")
	assert.ErrorIs(t, err, io.ErrClosedPipe)
	assert.NotErrorIs(t, err, pdfdocument.ErrDamaged)
}

func TestReadPage_ReportsFailedReadInsteadOfBlankPage(t *testing.T) {
	longPage := pdftest.NewTextPage(strings.Repeat("cell ", 1000))
	source := &failingSource{ReadSeeker: bytes.NewReader(pdftest.Build(longPage, longPage, longPage))}
	document, err := tryOpen(t.Context(), t, source, "")
	require.NoError(t, err)
	source.err = io.ErrClosedPipe
	_, err = document.ReadPage(1)
	assert.ErrorIs(t, err, io.ErrClosedPipe)
}
