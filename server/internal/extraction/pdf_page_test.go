package extraction_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/extraction"
	"dogear/server/internal/extraction/extractiontest"
	"dogear/server/internal/extraction/typesettest"
	"dogear/server/internal/pdfdocument"
	"dogear/server/internal/pdfdocument/pdftest"
)

func extractPDFPage(t *testing.T, page *pdfdocument.Page) *extraction.Result {
	t.Helper()
	result, err := extractiontest.NewEngine(t).ExtractPDFPage(t.Context(), page, nil)
	require.NoError(t, err)
	return result
}

func TestExtractPDFPage_UsesATextLayer(t *testing.T) {
	const text = "Water crosses the membrane by osmosis."
	document, err := pdftest.Opener{}.Open(t.Context(), bytes.NewReader(pdftest.Build(pdftest.NewTextPage(text))), "")
	require.NoError(t, err)
	defer document.Close()
	page, err := document.ReadPage(0)
	require.NoError(t, err)

	result := extractPDFPage(t, page)
	assert.True(t, result.IsTextLayer)
	assert.Equal(t, text, result.Text)
	assert.Empty(t, listFlaggedWords(result))
}

func TestExtractPDFPage_FlagsAFraction(t *testing.T) {
	const fontSize = 20
	page := &pdfdocument.Page{Image: typesettest.NewPage(600, 600).Image}
	for index, origin := range []pdfdocument.Point{{X: 250, Y: 300}, {X: 270, Y: 300}, {X: 290, Y: 286}, {X: 290, Y: 314}} {
		box := pdfdocument.Box{Left: origin.X, Top: origin.Y - fontSize, Right: origin.X + fontSize/2, Bottom: origin.Y}
		page.Characters = append(page.Characters, pdfdocument.Character{Rune: rune("x=12"[index]), Box: box, Origin: origin, FontSize: fontSize})
	}

	assert.Equal(t, []string{"x", "=", "1", "2"}, listFlaggedWords(extractPDFPage(t, page)))
}

func TestExtractPDFPage_ReadsTheImageOfAScan(t *testing.T) {
	result := extractPDFPage(t, &pdfdocument.Page{Image: typesetPassage(passage, bodyFontSize).Image})
	assert.False(t, result.IsTextLayer)
	assert.Equal(t, passage, result.Text)
}
