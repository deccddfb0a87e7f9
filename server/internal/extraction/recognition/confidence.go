package recognition

import (
	"strings"
	"unicode"
	"unicode/utf8"
)

// A word's doubt is the probability of its alternatives, each weighted by how often its kind turns
// out to be right. The weights and oddsPerSquaredDoubt follow a maximum-likelihood fit to labelled pages.
const (
	// The model omits faint characters far more often than it invents them.
	longerRivalWeight      = 1.6
	sameLengthRivalWeight  = 1.1
	fewerLettersWeight     = 0.6
	fewerPunctuationWeight = 0.25
	// The exception is an opening single quotation mark, which may be a speck.
	speckRivalWeight = 1.0
	caseRivalWeight  = 0.8
	// The unlisted weights apply to the probability that no reading is right. The prior inflates it
	// for a name, which the lexicon lacks.
	unlistedWordWeight = 0.9
	unlistedNameWeight = 0.25
	spacingWeight      = 2.1

	oddsPerSquaredDoubt = 2.2
)

// EstimateConfidence returns the calibrated probability that word's first reading is right.
func (d Decoder) EstimateConfidence(word Word) float64 {
	best := word.Readings[0].Text
	doubt, unlistedProbability := spacingWeight*(1-word.SpacingProbability), 1.0
	for _, reading := range word.Readings {
		doubt += getRivalWeight(best, reading.Text) * reading.Probability
		unlistedProbability -= reading.Probability
	}
	if d.isUnknownName(best) {
		doubt += unlistedNameWeight * unlistedProbability
	} else {
		doubt += unlistedWordWeight * unlistedProbability
	}
	return 1 / (1 + oddsPerSquaredDoubt*doubt*doubt)
}

func getRivalWeight(best, rival string) float64 {
	// The length of a dash is not worth the learner's check.
	best, rival = strings.ReplaceAll(best, "—", "-"), strings.ReplaceAll(rival, "—", "-")
	switch extraLength := utf8.RuneCountInString(rival) - utf8.RuneCountInString(best); {
	case rival == best:
		return 0
	case strings.EqualFold(rival, best):
		return caseRivalWeight
	case extraLength > 0:
		return longerRivalWeight
	case extraLength == 0:
		return sameLengthRivalWeight
	case "'"+rival == best:
		return speckRivalWeight
	case removePunctuation(rival) == removePunctuation(best):
		return fewerPunctuationWeight
	default:
		return fewerLettersWeight
	}
}

func (d Decoder) isUnknownName(text string) bool {
	letters := strings.TrimFunc(text, unicode.IsPunct)
	return startsWithUpper(letters) && (d.Lexicon == nil || !d.Lexicon.Contains(letters))
}

func removePunctuation(text string) string {
	return strings.Join(strings.FieldsFunc(text, unicode.IsPunct), "")
}
