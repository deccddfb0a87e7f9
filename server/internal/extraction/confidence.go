package extraction

import (
	"regexp"
	"strings"
	"unicode/utf8"

	"dogear/server/internal/extraction/layout"
	"dogear/server/internal/extraction/recognition"
)

// A word is flagged if its probability of an error exceeds the page's threshold. In blurred print
// every word has some doubt, so the threshold rises with the page's mean probability.
const (
	minFlagThreshold = 0.012
	maxFlagThreshold = 0.08
	pageMeanWeight   = 1.5
	// maxCountedErrorProbability keeps a few misread words from raising the mean of a clear page.
	maxCountedErrorProbability = 0.1
)

// formulaPattern matches what the model cannot be trusted with, however sure it is.
var formulaPattern = regexp.MustCompile(strings.Join([]string{
	`[\p{Greek}\p{No}⁺⁻=^_≈≠≤≥⇋∈∑√∞∩∫]`,                 // Symbols, superscripts and subscripts.
	`^\W*\d*(?:[A-Z][a-z]?[()]?)+\d[\w()]*[+-]?\W*$`,    // CO2, Ca2+, Ca(OH)2.
	`^\W*(?:[A-Z][a-z]?\d?)+\+\W*$|^(?:OH|Cl|Br|F|e)-$`, // Na+, Cl-.
	`^\(?(?:[b-z%][,;:]?|[B-HJ-Z];)$`,                   // A Greek letter, a fraction or a subscript read as another character.
}, "|"))

// assessTextLayerWord trusts a text layer, except for a stacked formula and a glyph that has no Unicode value.
func assessTextLayerWord(word layout.ParagraphWord) Word {
	if word.IsInFormula || strings.ContainsRune(word.Text, utf8.RuneError) {
		return Word{Text: word.Text, IsLowConfidence: true}
	}
	return Word{Text: word.Text, Confidence: 1}
}

func (p recognizedPage) computeFlagThreshold(analysis layout.Result) float64 {
	probabilitySum, wordCount := 0.0, 0
	for _, paragraph := range analysis.Paragraphs {
		for _, word := range paragraph.Words {
			probabilitySum += min(1-p.decoder.EstimateConfidence(p.joinParts(word)), maxCountedErrorProbability)
			wordCount++
		}
	}
	return min(minFlagThreshold+pageMeanWeight*probabilitySum/float64(max(wordCount, 1)), maxFlagThreshold)
}

// assessWord gives a recognised word its confidence and suggestions.
func (p recognizedPage) assessWord(source layout.ParagraphWord, flagThreshold float64) Word {
	joined := p.joinParts(source)
	readings, confidence := joined.Readings, p.decoder.EstimateConfidence(joined)
	word := Word{
		Text:            readings[0].Text,
		Confidence:      float32(confidence),
		IsLowConfidence: 1-confidence > flagThreshold || source.IsInFormula || formulaPattern.MatchString(readings[0].Text),
	}
	if word.IsLowConfidence {
		word.Suggestions, word.IsSuggestionLikelier = p.decoder.Suggest(readings)
	}
	return word
}

// joinParts returns the recognised word whose parts may be on several lines.
func (p recognizedPage) joinParts(word layout.ParagraphWord) recognition.Word {
	getPart := func(index layout.WordIndex) recognition.Word { return p.lines[index.Line].words[index.Word] }
	joined := getPart(word.Sources[0])
	for _, source := range word.Sources[1:] {
		keepsHyphen := strings.HasPrefix(word.Text, joined.Readings[0].Text)
		joined = p.decoder.JoinWords(joined, getPart(source), keepsHyphen)
	}
	return joined
}
