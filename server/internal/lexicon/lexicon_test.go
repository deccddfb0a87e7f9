package lexicon_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/lexicon"
	"dogear/server/internal/lexicon/lexicontest"
)

func TestGetLevel_RanksFrequentWordsLower(t *testing.T) {
	words := lexicontest.Load(t)
	frequentLevel, _ := words.GetLevel("water")
	rareLevel, _ := words.GetLevel("osmosis")
	assert.Equal(t, lexicon.LevelMostCommon, frequentLevel)
	assert.Greater(t, rareLevel, frequentLevel)
}

func TestContains_AcceptsPrintedForms(t *testing.T) {
	for _, word := range []string{"Membrane", "colour", "color", "cell’s", "don't", "I"} {
		assert.True(t, lexicontest.Load(t).Contains(word), word)
	}
}

func TestWithTerms_AddsTermsWithoutChangingTheReceiver(t *testing.T) {
	words := lexicontest.Load(t)
	assert.True(t, words.WithTerms([]string{"Aquaporin"}).Contains("aquaporin"))
	assert.False(t, words.Contains("aquaporin"))
}

func TestHasPrefix_MatchesOnlyWordBeginnings(t *testing.T) {
	words := lexicon.New([]string{"membrane"})
	assert.True(t, words.HasPrefix("Memb"))
	assert.False(t, words.HasPrefix("brane"))
}

func TestHasSuffix_MatchesOnlyWordEndings(t *testing.T) {
	words := lexicon.New([]string{"membrane"})
	assert.True(t, words.HasSuffix("brane"))
	assert.False(t, words.HasSuffix("memb"))
}

func TestFindNeighbors_ReturnsWordsOneEditAway(t *testing.T) {
	words := lexicon.New([]string{"four", "flour", "our", "foul", "floor"})
	assert.Equal(t, []string{"flour", "foul", "our"}, words.FindNeighbors("four"))
}

func TestLoad_NamesTheMissingFile(t *testing.T) {
	_, err := lexicon.Load(t.TempDir())
	assert.ErrorContains(t, err, "english-words-70.json")
}
