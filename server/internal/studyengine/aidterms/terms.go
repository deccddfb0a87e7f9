// Package aidterms finds the terms that a memory aid can be about, and what the pages say about each.
package aidterms

import (
	"regexp"
	"slices"
	"strings"

	"dogear/server/internal/lexicon"
	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

const (
	maxSuggestedTermCount = 18
	maxSuggestedListCount = 4
	// maxTermByteCount excludes a run of letters that is no word, such as a DNA sequence.
	maxTermByteCount = 60
	// An everyday word is offered only if the pages define it or use it this often.
	minEverydayOccurrenceCount = 4
)

// fragmentEndPattern matches a phrase that needs the words after it, such as "the museum's".
var fragmentEndPattern = regexp.MustCompile(`(?:['’]s|including)$`)

// Finder suggests terms. It is safe for concurrent use.
type Finder struct {
	dictionary *lexicon.Lexicon
}

// NewFinder returns a Finder.
func NewFinder(dictionary *lexicon.Lexicon) *Finder {
	return &Finder{dictionary: dictionary}
}

// SuggestTerms returns the key terms in reading order, and the lists, of passage, or of pages if passage is empty.
func (f *Finder) SuggestTerms(pages []studyengine.Page, passage string) (terms []string, lists [][]string) {
	document := textanalysis.AnalyzePages(pages)
	definitions := document.FindDefinitions()
	keyTerms := f.selectKeyTerms(document.FindKeyTerms(definitions, f.dictionary), definitions)
	scope, maxTermCount := document, maxSuggestedTermCount
	if passage != "" {
		scope, maxTermCount = textanalysis.AnalyzePages([]studyengine.Page{{Text: passage}}), studyengine.MaxAidTermCount
	}

	positions := map[string]int{}
	var scopeWords []textanalysis.Word
	for _, sentence := range scope.Sentences {
		scopeWords = append(scopeWords, sentence.Words...)
	}
	scopeStems := textanalysis.JoinStems(scopeWords)
	for _, term := range keyTerms {
		position := strings.Index(scopeStems, joinTermStems(term.Text))
		if position >= 0 && len(term.Text) <= maxTermByteCount && len(terms) < maxTermCount {
			terms, positions[term.Text] = append(terms, term.Text), position
		}
	}
	slices.SortStableFunc(terms, func(first, second string) int { return positions[first] - positions[second] })
	return terms, selectBestLists(scope, keyTerms)
}

// selectKeyTerms returns the defined terms, then the other terms that are worth memorising.
func (f *Finder) selectKeyTerms(keyTerms []textanalysis.KeyTerm, definitions []textanalysis.Definition) []textanalysis.KeyTerm {
	isDefined := map[string]bool{}
	for _, definition := range definitions {
		isDefined[definition.Key] = true
	}
	var definedTerms, otherTerms []textanalysis.KeyTerm
	for _, term := range keyTerms {
		words := textanalysis.SplitWords(term.Text)
		isEveryday := len(words) == 1 && textanalysis.MeasureRarity(words[0], f.dictionary) < textanalysis.SpecialistRarity
		isIncidental := isEveryday && len(term.SentenceIndexes) < minEverydayOccurrenceCount
		switch {
		case isDefined[term.Key]:
			definedTerms = append(definedTerms, term)
		case !isIncidental && !fragmentEndPattern.MatchString(term.Text):
			otherTerms = append(otherTerms, term)
		}
	}
	return append(definedTerms, otherTerms...)
}

// GetInitial returns the first letter or digit of term in lower case and without its accent, or "" if it has none.
func GetInitial(term string) string {
	for _, word := range textanalysis.SplitWords(term) {
		for _, character := range word.Folded {
			return string(character)
		}
	}
	return ""
}

func joinTermStems(term string) string {
	return textanalysis.JoinStems(textanalysis.SplitWords(term))
}
