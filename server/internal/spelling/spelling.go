// Package spelling lists a chapter's words for the speech and handwriting recognisers, which work in lower case.
package spelling

import (
	"cmp"
	"maps"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const (
	// maxWordBytes leaves out runs such as a DNA sequence, which nobody says or writes as a word.
	maxWordBytes = 40
	// minTermLength tells technical terms from function words.
	minTermLength = 7
)

// wordPattern keeps "cell's", "H2O", "1.5" and "1,200" whole.
var wordPattern = regexp.MustCompile(`\d+(?:[.,]\d+)+|[\pL\d]+(?:'\pL+)?`)

// SplitWords returns the words and numbers of text, with raised and lowered characters in their plain forms.
func SplitWords(text string) []string {
	words := wordPattern.FindAllString(strings.ReplaceAll(norm.NFKC.String(text), "’", "'"), -1)
	return slices.DeleteFunc(words, func(word string) bool { return len(word) > maxWordBytes })
}

// Vocabulary holds the words of some texts.
type Vocabulary struct {
	// Counts is keyed by the word in lower case.
	Counts map[string]int
	// spellings holds each word as it is written inside a sentence: "ATP", "Darwin", "cell".
	spellings map[string]string
}

// NewVocabulary counts the words of texts.
func NewVocabulary(texts []string) Vocabulary {
	vocabulary := Vocabulary{Counts: map[string]int{}, spellings: map[string]string{"i": "I"}}
	for _, clause := range strings.FieldsFunc(strings.ReplaceAll(strings.Join(texts, "\n"), ". ", "\n"), isClauseEnd) {
		for index, word := range SplitWords(clause) {
			key := strings.ToLower(word)
			vocabulary.Counts[key]++
			hasInnerCapital := strings.ContainsFunc(string([]rune(word)[1:]), unicode.IsUpper)
			if vocabulary.spellings[key] != key && (index > 0 || hasInnerCapital) {
				vocabulary.spellings[key] = word
			}
		}
	}
	return vocabulary
}

func isClauseEnd(character rune) bool { return strings.ContainsRune("\n?!:“\"", character) }

// RestoreCase joins lower-case words into a sentence, with the capitals that the texts give them.
func (v Vocabulary) RestoreCase(words []string) string {
	spelled := make([]string, len(words))
	for index, word := range words {
		spelled[index] = cmp.Or(v.spellings[word], word)
		if letters := []rune(word); index == 0 && spelled[index] == word {
			spelled[index] = string(unicode.ToUpper(letters[0])) + string(letters[1:])
		}
	}
	return strings.Join(spelled, " ")
}

// ListTerms returns up to maxCount long words, most frequent first.
func (v Vocabulary) ListTerms(maxCount int) []string {
	terms := slices.DeleteFunc(slices.Sorted(maps.Keys(v.Counts)), func(word string) bool { return len(word) < minTermLength })
	slices.SortStableFunc(terms, func(first, second string) int { return cmp.Compare(v.Counts[second], v.Counts[first]) })
	return terms[:min(len(terms), maxCount)]
}
