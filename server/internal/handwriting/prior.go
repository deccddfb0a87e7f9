package handwriting

import (
	"math"
	"regexp"
	"strings"

	"dogear/server/internal/lexicon"
	"dogear/server/internal/spelling"
)

// A cost is the negative natural logarithm of a word's prior weight.
const (
	// chapterWordCost is for a word that the chapter uses once. It falls with the logarithm of the count.
	chapterWordCost = 3.0
	countGain       = 0.6
	lexiconWordCost = 6.5
	costPerLevel    = 0.1
	numberCost      = 7.0
	unknownWordCost = 10.0
	// unknownCharacterCost is added for each character of a number or an unknown word.
	unknownCharacterCost = 1.0
)

var numberPattern = regexp.MustCompile(`^\d[\d.,]*%?$`)

// wordPrior prices lower-case words. It knows no word order, so it cannot complete the chapter's sentences.
type wordPrior struct {
	vocabulary spelling.Vocabulary
	lexicon    *lexicon.Lexicon
	// prefixCosts holds the lowest cost of a chapter's word that starts with the key.
	prefixCosts map[string]float64
}

func newWordPrior(pageTexts []string, dictionary *lexicon.Lexicon) *wordPrior {
	prior := &wordPrior{vocabulary: spelling.NewVocabulary(pageTexts), lexicon: dictionary, prefixCosts: map[string]float64{}}
	for word := range prior.vocabulary.Counts {
		cost := prior.getWordCost(word)
		for length := 1; length <= len(word); length++ {
			if lowest, isSet := prior.prefixCosts[word[:length]]; !isSet || cost < lowest {
				prior.prefixCosts[word[:length]] = cost
			}
		}
	}
	return prior
}

func (p *wordPrior) getWordCost(word string) float64 {
	if count := p.vocabulary.Counts[word]; count > 0 {
		return max(chapterWordCost-countGain*math.Log(float64(count)), 1)
	}
	if level, isListed := p.lexicon.GetLevel(word); isListed && (len(word) > 1 || word == "a" || word == "i") {
		return lexiconWordCost + costPerLevel*float64(level-lexicon.LevelMostCommon)
	}
	return getUnlistedCost(word)
}

// getPrefixCost estimates the cost of a word that is not finished.
func (p *wordPrior) getPrefixCost(prefix string) float64 {
	if cost, isChapterPrefix := p.prefixCosts[prefix]; isChapterPrefix || prefix == "" {
		return cost
	}
	if p.lexicon.HasPrefix(prefix) {
		return lexiconWordCost + 2
	}
	return getUnlistedCost(prefix)
}

func (p *wordPrior) getTextCost(text string) float64 {
	cost := 0.0
	for word := range strings.FieldsSeq(text) {
		cost += p.getWordCost(word)
	}
	return cost
}

func getUnlistedCost(word string) float64 {
	if numberPattern.MatchString(word) {
		return numberCost + unknownCharacterCost*float64(len(word))
	}
	return unknownWordCost + unknownCharacterCost*float64(len(word))
}
