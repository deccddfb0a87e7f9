package textanalysis_test

import (
	"strings"
	"testing"
	"unicode/utf16"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dogear/server/internal/lexicon/lexicontest"
	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/studyenginetest"
	"dogear/server/internal/studyengine/textanalysis"
)

func analyzeText(text string) *textanalysis.Document {
	return textanalysis.AnalyzePages([]studyengine.Page{{Text: text}})
}

func TestAnalyzePages_SplitsSentences(t *testing.T) {
	for name, expected := range map[string][]string{
		"after a title":         {"Dr. Agre found them.", "He won a prize."},
		"after an initial":      {"It was J. R. Smith.", "He left."},
		"after a named letter":  {"Limes hold vitamin C.", "Sailors ate them."},
		"after a figure number": {"See Fig. 3 for the cell.", "It is 1.5 mm wide."},
		"before a footnote":     {"Land is scarce.12", "Prices rise."},
		"across a line break":   {"The cell\ngrows slowly.", "Then it divides."},
	} {
		t.Run(name, func(t *testing.T) {
			var actual []string
			for _, sentence := range analyzeText(strings.Join(expected, " ")).Sentences {
				actual = append(actual, sentence.Text)
			}
			assert.Equal(t, expected, actual)
		})
	}
}

func TestAnalyzePages_OffsetsSelectTheSentenceInUTF16(t *testing.T) {
	pieces := []string{"Cell", "é", "𝛼", "細胞", ". ", ".", " ", "\n", "\n\n", "• ", "1. ", "12", "’", "?", "Dr", "[1]"}
	rapid.Check(t, func(t *rapid.T) {
		text := strings.Join(rapid.SliceOf(rapid.SampledFrom(pieces)).Draw(t, "pieces"), "")
		units := utf16.Encode([]rune(text))
		for _, sentence := range analyzeText(text).Sentences {
			require.Equal(t, sentence.Text, string(utf16.Decode(units[sentence.Start:sentence.End])))
		}
	})
}

func TestAnalyzePages_CarriesAHeadingOverToTheNextPage(t *testing.T) {
	document := textanalysis.AnalyzePages([]studyengine.Page{{Text: "Osmosis\n\nWater moves."}, {Text: "Cells swell."}})

	assert.Equal(t, "Osmosis", document.Sentences[2].Heading)
}

func TestAnalyzePages_MarksASentenceThatContinuesFromThePreviousPage(t *testing.T) {
	document := textanalysis.AnalyzePages([]studyengine.Page{{Text: "The wall"}, {Text: "pushes back."}})

	assert.True(t, document.Sentences[1].IsContinuation)
}

func TestSplitWords_GivesEquivalentFormsOneStem(t *testing.T) {
	for first, second := range map[string]string{"grew": "growing", "H₂O": "h2o", "cell’s": "cells", "Zürich": "zurich", "10,000": "10000"} {
		assert.Equal(t, textanalysis.SplitWords(first)[0].Stem, textanalysis.SplitWords(second)[0].Stem, first)
	}
}

func TestFindDefinitions(t *testing.T) {
	for text, expectedTerm := range map[string]string{
		"Osmosis is the diffusion of water.":                "Osmosis",
		"An ion channel (or pore) is a protein with a gap.": "ion channel",
		"Enzymes are proteins that speed up reactions.":     "Enzymes",
		"The spread of particles is called diffusion.":      "diffusion",
		"Turgor: the pressure of water on the wall":         "Turgor",
		"It is the diffusion of water.":                     "",
		"The result is a swollen cell.":                     "",
	} {
		term := ""
		for _, definition := range analyzeText(text).FindDefinitions() {
			term = definition.Term
		}
		assert.Equal(t, expectedTerm, term, text)
	}
}

func TestFindKeyTerms_RanksTheChaptersConceptsFirst(t *testing.T) {
	document := textanalysis.AnalyzePages(studyenginetest.MembranePages)

	var texts []string
	for _, term := range document.FindKeyTerms(document.FindDefinitions(), lexicontest.Load(t))[:8] {
		texts = append(texts, term.Text)
	}

	assert.Subset(t, texts, []string{"osmosis", "diffusion", "active transport", "aquaporins"})
}
