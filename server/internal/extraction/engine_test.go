package extraction_test

import (
	"context"
	"image"
	"slices"
	"strings"
	"testing"
	"unicode/utf16"

	"github.com/kovidgoyal/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/extraction"
	"dogear/server/internal/extraction/extractiontest"
	"dogear/server/internal/extraction/typesettest"
)

const (
	bodyFontSize = 30
	// blurSigma, in pixels, is that of a photo slightly out of focus.
	blurSigma = 2.0
	passage   = "The membrane controls what enters and leaves the cell. Water crosses it freely, " +
		"but larger molecules need a channel or a pump."
)

// typesetPassage returns a strip of a page, which keeps detection quick.
func typesetPassage(text string, fontSize float64) *typesettest.Page {
	page := typesettest.NewPage(1280, 320)
	page.AddParagraph(&typesettest.Frame{Left: 140, Top: 90, Width: 1000}, typesettest.Style{FontSize: fontSize}, text)
	return page
}

func extractImage(t *testing.T, source image.Image, bookTerms ...string) *extraction.Result {
	t.Helper()
	result, err := extractiontest.NewEngine(t).ExtractImage(t.Context(), source, bookTerms)
	require.NoError(t, err)
	return result
}

func listFlaggedWords(result *extraction.Result) []string {
	var texts []string
	for _, word := range result.Words {
		if word.IsLowConfidence {
			texts = append(texts, word.Text)
		}
	}
	return texts
}

func TestExtractImage_ReadsACleanPageWithoutFlags(t *testing.T) {
	result := extractImage(t, typesetPassage(passage, bodyFontSize).Image)
	assert.Equal(t, passage, result.Text)
	assert.Empty(t, listFlaggedWords(result))
	assert.Empty(t, result.Notices)
}

func TestExtractImage_ReadsDegradedPages(t *testing.T) {
	highlighted := typesetPassage(passage, bodyFontSize)
	highlighted.Highlight(image.Rect(300, 85, 800, 125))
	photograph := func(distortion typesettest.Distortion) image.Image {
		return typesetPassage(passage, bodyFontSize).Photograph(distortion).Image
	}
	for kind, source := range map[string]image.Image{
		"shadow":        photograph(typesettest.Distortion{Shadow: 0.7}),
		"glare":         photograph(typesettest.Distortion{Glare: 0.7}),
		"skew and curl": photograph(typesettest.Distortion{RotationDegrees: 3, Curl: 0.03}),
		"highlighter":   highlighted.Image,
		"light on dark": imaging.Invert(typesetPassage(passage, bodyFontSize).Image),
	} {
		t.Run(kind, func(t *testing.T) {
			assert.Equal(t, passage, extractImage(t, source).Text)
		})
	}
}

func TestExtractImage_ReadsSmallPrint(t *testing.T) {
	text := passage + " " + passage
	page := typesettest.NewPage(2000, 400)
	page.AddParagraph(&typesettest.Frame{Left: 800, Top: 90, Width: 220}, typesettest.Style{FontSize: 15, Alignment: typesettest.AlignJustified}, text)
	assert.Equal(t, strings.Fields(text), strings.Fields(extractImage(t, page.Image).Text))
}

func TestExtractImage_TurnsThePageUpright(t *testing.T) {
	upright := typesetPassage(passage, bodyFontSize).Image
	for turn, rotate := range map[string]func(image.Image) image.Image{
		"left": imaging.Rotate90, "upside down": imaging.Rotate180, "right": imaging.Rotate270,
	} {
		t.Run(turn, func(t *testing.T) {
			result := extractImage(t, rotate(upright))
			assert.Equal(t, passage, result.Text)
			assert.Equal(t, upright.Rect, result.Image.Bounds())
		})
	}
}

func TestExtractImage_ReturnsAnUprightImageUnchanged(t *testing.T) {
	source := typesetPassage("Osmosis moves water.", bodyFontSize).Image
	assert.Same(t, source, extractImage(t, source).Image)
}

func TestExtractImage_BoxesEachWord(t *testing.T) {
	const tolerancePixels = bodyFontSize / 3
	page := typesetPassage(passage, bodyFontSize)
	result := extractImage(t, page.Image)
	for index, expected := range page.Lines[0].Words {
		for corner, point := range expected.Box {
			box := result.Words[index].Boxes[0]
			assert.InDelta(t, point.X, float64(box[2*corner])*float64(page.Image.Rect.Dx()), tolerancePixels, expected.Text)
			assert.InDelta(t, point.Y, float64(box[2*corner+1])*float64(page.Image.Rect.Dy()), tolerancePixels, expected.Text)
		}
	}
}

func TestExtractImage_GivesAHyphenatedWordTwoBoxes(t *testing.T) {
	result := extractImage(t, typesetPassage("Water and salts must cross the plasma mem-\nbrane before they can enter the living cell.", bodyFontSize).Image)
	index := slices.IndexFunc(result.Words, func(word extraction.Word) bool { return word.Text == "membrane" })
	require.GreaterOrEqual(t, index, 0, result.Text)
	assert.Len(t, result.Words[index].Boxes, 2)
}

func TestExtractImage_CountsOffsetsInUTF16CodeUnits(t *testing.T) {
	result := extractImage(t, typesetPassage("The café costs £5 at 20° today.", bodyFontSize).Image)
	require.Contains(t, result.Text, "é")
	codeUnits := utf16.Encode([]rune(result.Text))
	for _, word := range result.Words {
		assert.Equal(t, word.Text, string(utf16.Decode(codeUnits[word.Start:word.End])))
	}
}

func TestExtractImage_ExpandsLigaturesAndKeepsQuotationMarks(t *testing.T) {
	result := extractImage(t, typesetPassage("She said, “Sift the ﬂour ﬁrst,” and the four ﬂies ﬂed.", bodyFontSize).Image)
	assert.Equal(t, `She said, "Sift the flour first," and the four flies fled.`, result.Text)
}

func TestExtractImage_FlagsFormulasAndIons(t *testing.T) {
	result := extractImage(t, typesetPassage("The pump moves Ca²⁺ and Na⁺ while CO₂ leaves the cell.", bodyFontSize).Image)
	flaggedWords := listFlaggedWords(result)
	require.Len(t, flaggedWords, 3, result.Text)
	for index, element := range []string{"Ca", "Na", "CO"} {
		assert.Contains(t, flaggedWords[index], element)
	}
}

func TestExtractImage_FlagsADisplayedFormula(t *testing.T) {
	result := extractImage(t, typesettest.NewFormulaSample().Image)
	assert.Contains(t, strings.Join(listFlaggedWords(result), " "), "=")
}

func TestExtractImage_KeepsAnAcronymThatStartsWithAWord(t *testing.T) {
	const text = "The pump spends one ATP in each cycle, and the cell makes more ATP from sugar."
	assert.Equal(t, text, extractImage(t, typesetPassage(text, bodyFontSize).Photograph(typesettest.HandHeld).Image).Text)
}

func TestExtractImage_KeepsAnExponentRaised(t *testing.T) {
	page := typesettest.NewPage(1280, 200)
	page.AddLine(140, 90, typesettest.Style{FontSize: bodyFontSize}, "The sample holds about 10")
	exponentLeft := page.Lines[0].Words[4].Box[1].X + 1
	page.AddLine(exponentLeft, 87, typesettest.Style{FontSize: 20}, "6")
	page.AddLine(exponentLeft+22, 90, typesettest.Style{FontSize: bodyFontSize}, "cells in every drop of water.")
	assert.Equal(t, []string{"10⁶"}, listFlaggedWords(extractImage(t, page.Image)))
}

func TestExtractImage_RejoinsAHyphenatedBookTerm(t *testing.T) {
	page := typesetPassage("In every green leaf the light reaches a photo-\nsystem before the cell can store its energy.", bodyFontSize)
	assert.Contains(t, extractImage(t, page.Image, "photosystem").Text, "a photosystem before")
}

func TestExtractImage_KeepsCommasInBlurredPrint(t *testing.T) {
	const text = "In 1972, the firm sold maps in Asia,\nand by 1984, it had moved to Peru,\nwhere, in 1990, it closed for good."
	result := extractImage(t, imaging.Blur(typesetPassage(text, bodyFontSize).Image, blurSigma))
	assert.Equal(t, strings.Fields(text), strings.Fields(result.Text))
}

func TestExtractImage_KeepsEveryStrokeOfARomanEnumerator(t *testing.T) {
	const text = "(i) Name the parts of a cell and say what each does.\n(ii) Draw the membrane and label both of its layers.\n" +
		"(iii) Explain how water crosses it without a pump.\n(viii) Describe what happens to a cell in salt water."
	result := extractImage(t, typesetPassage(text, bodyFontSize).Photograph(typesettest.HandHeld).Image)
	assert.Equal(t, strings.Fields(text), strings.Fields(result.Text))
}

func TestExtractImage_StopsWhenTheContextEnds(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	_, err := extractiontest.NewEngine(t).ExtractImage(ctx, typesetPassage(passage, bodyFontSize).Image, nil)
	assert.ErrorIs(t, err, context.Canceled)
}

func TestNewEngine_NamesTheMissingModel(t *testing.T) {
	config, err := extraction.FindNodeModulesConfig()
	require.NoError(t, err)
	config.ModelDirectory = t.TempDir()
	_, err = extraction.NewEngine(config)
	assert.ErrorContains(t, err, config.ModelDirectory)
}

func BenchmarkExtractImage(b *testing.B) {
	engine := extractiontest.NewEngine(b)
	photo := typesettest.NewColumnsSample(2).Photograph(typesettest.HandHeld).Image
	for b.Loop() {
		_, err := engine.ExtractImage(b.Context(), photo, nil)
		require.NoError(b, err)
	}
}
