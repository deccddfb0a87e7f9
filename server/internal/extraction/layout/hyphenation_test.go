package layout_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/extraction/layout"
	"dogear/server/internal/extraction/typesettest"
	"dogear/server/internal/lexicon/lexicontest"
)

const lineStart, lineEnd = "The first line of this paragraph ends with ", " and the second line goes on to its end."

func analyzeLineBreak(t *testing.T, head, tail string, isTextLayer bool) layout.Result {
	t.Helper()
	page := typesettest.NewPage(900, 400)
	frame := &typesettest.Frame{Left: 50, Top: 150, Width: 800}
	page.AddParagraph(frame, typesettest.Style{FontSize: 24}, lineStart+head+"\n"+tail+lineEnd)
	return layout.Analyze(page.ToLayoutPage(isTextLayer), lexicontest.Load(t))
}

func TestAnalyze_RejoinsWordsAtLineEnds(t *testing.T) {
	for name, testCase := range map[string]struct{ head, tail, expected string }{
		"known word":          {"mem-", "brane", "membrane"},
		"unknown word":        {"phospho-", "fructokinase", "phosphofructokinase"},
		"unknown with prefix": {"re-", "wilding", "rewilding"},
		"German word":         {"Ge-", "schichte", "Geschichte"},
		"soft hyphen":         {"mem\u00ad", "brane", "membrane"},
		"compound":            {"well-", "known", "well-known"},
		"two names":           {"Navier-", "Stokes", "Navier-Stokes"},
		"number":              {"12-", "fold", "12-fold"},
		"address":             {"https://example.org/in-", "side", "https://example.org/in-side"},
		"suspended hyphen":    {"short-", "and", "short- and"},
		"dash":                {"water—", "which", "water—which"},
		"separate words":      {"in", "side", "in side"},
	} {
		t.Run(name, func(t *testing.T) {
			result := analyzeLineBreak(t, testCase.head, testCase.tail, true)

			assert.Equal(t, []string{lineStart + testCase.expected + lineEnd}, getParagraphTexts(result))
		})
	}
}

func TestAnalyze_RejoinsAWordWhoseHyphenOCRMissed(t *testing.T) {
	assert.Equal(t, []string{lineStart + "membrane" + lineEnd}, getParagraphTexts(analyzeLineBreak(t, "mem", "brane", false)))
}

func TestAnalyze_KeepsTwoKnownWordsApartInOCR(t *testing.T) {
	assert.Equal(t, []string{lineStart + "in side" + lineEnd}, getParagraphTexts(analyzeLineBreak(t, "in", "side", false)))
}

func TestAnalyze_KeepsBothSourcesOfARejoinedWord(t *testing.T) {
	result := analyzeLineBreak(t, "mem-", "brane", true)

	expected := layout.ParagraphWord{Text: "membrane", Sources: []layout.WordIndex{{Line: 0, Word: 8}, {Line: 1, Word: 0}}}
	assert.Contains(t, result.Paragraphs[0].Words, expected)
}
