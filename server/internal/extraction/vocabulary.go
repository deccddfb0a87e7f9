package extraction

import (
	"strings"
	"unicode"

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

// isEnglish judges by the words as the model saw them, before any correction. Capitalised words
// are skipped because many are names.
func isEnglish(lines []*recognizedLine, words *lexicon.Lexicon) bool {
	wordCount, knownCount := 0, 0
	for _, line := range lines {
		for _, word := range line.words {
			text := trimToLetters(word.GetLiteralReading().Text)
			if len(text) < minCountedWordLength || strings.ContainsFunc(text, isNotLowerCase) {
				continue
			}
			wordCount++
			if words.Contains(text) {
				knownCount++
			}
		}
	}
	return wordCount < minLanguageWordCount || float64(knownCount) >= minEnglishShare*float64(wordCount)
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
