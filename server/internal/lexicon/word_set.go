package lexicon

import (
	"maps"
	"slices"
	"strings"
)

// wordSet indexes words for exact, prefix and suffix lookups.
type wordSet struct {
	levels      map[string]Level
	sortedWords []string
	// sortedReversals holds each word with its bytes reversed.
	sortedReversals []string
}

func newWordSet(levels map[string]Level) wordSet {
	reversals := make([]string, 0, len(levels))
	for word := range levels {
		reversals = append(reversals, reverseBytes(word))
	}
	slices.Sort(reversals)
	return wordSet{levels: levels, sortedWords: slices.Sorted(maps.Keys(levels)), sortedReversals: reversals}
}

func (s wordSet) hasPrefix(prefix string) bool {
	return containsPrefix(s.sortedWords, prefix)
}

func (s wordSet) hasSuffix(suffix string) bool {
	return containsPrefix(s.sortedReversals, reverseBytes(suffix))
}

func containsPrefix(sorted []string, prefix string) bool {
	index, _ := slices.BinarySearch(sorted, prefix)
	return index < len(sorted) && strings.HasPrefix(sorted[index], prefix)
}

func reverseBytes(text string) string {
	reversed := []byte(text)
	slices.Reverse(reversed)
	return string(reversed)
}
