package extraction

import (
	"regexp"
	"strings"
	"unicode"

	"dogear/server/internal/extraction/recognition"
	"dogear/server/internal/lexicon"
)

const (
	// minLanguageWordCount is the number of words from which a page's language can be told.
	minLanguageWordCount = 12
	// minEnglishShare separates English, where over 85% of lower-case words are in the lexicon,
	// from other Latin-script languages, where under 45% are.
	minEnglishShare = 0.55
	// minCountedWordLength skips short words, which many languages share.
	minCountedWordLength = 3

	// A word that is read clearly several times is one of the page's own terms.
	minTermLikelihood = 0.7
	minTermCount      = 2
)

var singleQuotationPattern = regexp.MustCompile(`^\(?'\pL|[.,!?]'$|[^s\PL]'[.,]$`)

func isEnglish(lines []*recognizedLine, words *lexicon.Lexicon) bool {
	return 1-measureUnknownShare(lines, words, 0) >= minEnglishShare
}

// measureUnknownShare judges by the words as the model saw them, before any correction, from
// minLikelihood up. Capitalised words are skipped because many are names.
func measureUnknownShare(lines []*recognizedLine, words *lexicon.Lexicon, minLikelihood float64) float64 {
	wordCount, unknownCount := 0, 0
	for _, line := range lines {
		for index, word := range line.words {
			literal := word.GetLiteralReading()
			text := trimToLetters(literal.Text)
			// A hyphen may have cut the first and the last word of a line.
			isAtLineEnd := minLikelihood > 0 && (index == 0 || index == len(line.words)-1)
			if literal.Likelihood < minLikelihood || isAtLineEnd || len(text) < minCountedWordLength || strings.ContainsFunc(text, isNotLowerCase) {
				continue
			}
			wordCount++
			if !words.Contains(text) {
				unknownCount++
			}
		}
	}
	if wordCount < minLanguageWordCount {
		return 0
	}
	return float64(unknownCount) / float64(wordCount)
}

func measureStyle(lines []*recognizedLine, words *lexicon.Lexicon) recognition.Style {
	singleQuoteExcess := 0
	var pageWords []recognition.Word
	for _, line := range lines {
		pageWords = append(pageWords, line.words...)
		for _, word := range line.words {
			switch literal := word.GetLiteralReading(); {
			case strings.Contains(word.Readings[0].Text, `"`):
				singleQuoteExcess--
			case literal.Likelihood >= minTermLikelihood && singleQuotationPattern.MatchString(literal.Text):
				singleQuoteExcess++
			}
		}
	}
	return recognition.Style{
		UnknownWordShare: measureUnknownShare(lines, words, minTermLikelihood),
		UsesSingleQuotes: singleQuoteExcess >= minTermCount,
		LostTailShare:    recognition.MeasureLostTailShare(pageWords),
	}
}

// findPageTerms returns the names and technical terms that the page repeats.
func findPageTerms(lines []*recognizedLine, words *lexicon.Lexicon) []string {
	counts := map[string]int{}
	var terms []string
	for _, line := range lines {
		for _, word := range line.words {
			text := strings.ToLower(trimToLetters(word.Readings[0].Text))
			if word.Readings[0].Likelihood < minTermLikelihood || len(text) < minCountedWordLength {
				continue
			}
			level, isKnown := words.GetLevel(text)
			if counts[text]++; counts[text] == minTermCount && (!isKnown || level > lexicon.LevelTerm) {
				terms = append(terms, text)
			}
		}
	}
	return terms
}

func trimToLetters(text string) string {
	return strings.TrimFunc(text, func(character rune) bool { return !unicode.IsLetter(character) })
}

func isNotLowerCase(character rune) bool {
	return !unicode.IsLower(character)
}
