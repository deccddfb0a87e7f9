package extraction

import (
	"regexp"
	"strings"
	"unicode/utf8"

	"dogear/server/internal/extraction/layout"
	"dogear/server/internal/extraction/recognition"
)

// minConfidence is the probability below which a word is flagged.
const minConfidence = 0.93

// formulaPattern matches what the model cannot be trusted with, however sure it is.
var formulaPattern = regexp.MustCompile(strings.Join([]string{
	`[\p{Greek}\p{No}⁺⁻=^_≈≠≤≥⇋∈∑√∞∩∫]`,                 // Symbols, superscripts and subscripts.
	`^\W*\d*(?:[A-Z][a-z]?[()]?)+\d[\w()]*[+-]?\W*$`,    // CO2, Ca2+, Ca(OH)2.
	`^\W*(?:[A-Z][a-z]?\d?)+\+\W*$|^(?:OH|Cl|Br|F|e)-$`, // Na+, Cl-.
	`^\(?[B-HJ-Zb-z%][,;:]?$`,                           // A variable, or a fraction read as a percent sign.
}, "|"))

// assessTextLayerWord trusts a text layer, except for a stacked formula and a glyph that has no Unicode value.
func assessTextLayerWord(word layout.ParagraphWord) Word {
	if word.IsInFormula || strings.ContainsRune(word.Text, utf8.RuneError) {
		return Word{Text: word.Text, IsLowConfidence: true}
	}
	return Word{Text: word.Text, Confidence: 1}
}

// assessWord gives a recognised word its confidence and suggestions.
func (p recognizedPage) assessWord(source layout.ParagraphWord) Word {
	readings := p.collectReadings(source)
	confidence := recognition.EstimateConfidence(readings)
	for _, index := range source.Sources {
		confidence *= p.lines[index.Line].words[index.Word].SpacingProbability
	}
	word := Word{
		Text:            readings[0].Text,
		Confidence:      float32(confidence),
		IsLowConfidence: confidence < minConfidence || source.IsInFormula || formulaPattern.MatchString(readings[0].Text),
	}
	if word.IsLowConfidence {
		word.Suggestions, word.IsSuggestionLikelier = p.decoder.Suggest(readings)
	}
	return word
}

// collectReadings returns the readings of a word, whose parts may be on several lines.
func (p recognizedPage) collectReadings(word layout.ParagraphWord) []recognition.Reading {
	getReadings := func(index layout.WordIndex) []recognition.Reading {
		return p.lines[index.Line].words[index.Word].Readings
	}
	readings := getReadings(word.Sources[0])
	for _, source := range word.Sources[1:] {
		keepsHyphen := strings.HasPrefix(word.Text, readings[0].Text)
		readings = p.decoder.JoinReadings(readings, getReadings(source), keepsHyphen)
	}
	return readings
}
