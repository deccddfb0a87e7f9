package lexicon

import (
	"maps"
	"slices"
	"strings"
)

// wordSet indexes words for exact and for prefix lookups.
type wordSet struct {
	levels      map[string]Level
	sortedWords []string
}

func newWordSet(levels map[string]Level) wordSet {
	return wordSet{levels: levels, sortedWords: slices.Sorted(maps.Keys(levels))}
}

func (s wordSet) hasPrefix(prefix string) bool {
	index, _ := slices.BinarySearch(s.sortedWords, prefix)
	return index < len(s.sortedWords) && strings.HasPrefix(s.sortedWords[index], prefix)
}
