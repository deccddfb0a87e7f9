package layout_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/extraction/layout"
	"dogear/server/internal/extraction/typesettest"
	"dogear/server/internal/lexicon/lexicontest"
)

func analyzeFooter(t *testing.T, text string) layout.Result {
	t.Helper()
	sample := typesettest.NewListSample()
	sample.AddLine(120, 1300, typesettest.Style{FontSize: 19}, text)
	return layout.Analyze(sample.ToLayoutPage(true), lexicontest.Load(t))
}

func TestAnalyze_ReadsThePageNumber(t *testing.T) {
	for footer, expected := range map[string]string{
		"227":                      "227",
		"- 227 -":                  "227",
		"Page 3 of 12":             "3",
		"7 / 89":                   "7",
		"XIX":                      "XIX",
		"64 Chapter 3":             "64",
		"Rivers and Coasts 64":     "64",
		"Rivers and Coasts|64":     "64",
		"Rivers and Coasts Unit 3": "",
		"Annual Report 2019":       "",
	} {
		t.Run(footer, func(t *testing.T) {
			assert.Equal(t, expected, analyzeFooter(t, footer).PageLabel)
		})
	}
}

func TestAnalyze_ReadsAHeaderAboveAMarginNote(t *testing.T) {
	sample := typesettest.NewMarginNotesSample()
	sample.AddLine(120, 150, typesettest.Style{FontSize: 24}, "269")
	sample.AddLine(540, 150, typesettest.Style{FontSize: 19}, "THE UPPER COURSE")

	result := layout.Analyze(sample.ToLayoutPage(false), lexicontest.Load(t))

	assert.Equal(t, "269", result.PageLabel)
	assert.Equal(t, sample.Paragraphs, getParagraphTexts(result))
}

func TestAnalyze_KeepsAFootnoteThatLooksLikeAFooter(t *testing.T) {
	result := analyzeFooter(t, "49 See the survey of the lower valley, 17.")

	assert.Empty(t, result.PageLabel)
	assert.Contains(t, getParagraphTexts(result), "49 See the survey of the lower valley, 17.")
}

func TestAnalyze_KeepsAnUnmarkedNoteInTheBottomMargin(t *testing.T) {
	const firstLine, secondLine = "Note: these figures come from the survey that the county made in the year after the", "great flood, and they leave out the"
	sample := typesettest.NewRunningHeaderSample()
	sample.AddLine(120, 1300, typesettest.Style{FontSize: 19}, firstLine)
	sample.AddLine(120, 1325, typesettest.Style{FontSize: 19}, secondLine)

	result := layout.Analyze(sample.ToLayoutPage(true), lexicontest.Load(t))

	assert.Contains(t, getParagraphTexts(result), firstLine+" "+secondLine)
}
