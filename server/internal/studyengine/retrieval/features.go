package retrieval

import (
	"math"
	"slices"

	"dogear/server/internal/studyengine/textanalysis"
)

// Feature is one input of a linear model.
type Feature struct {
	Name  string
	Value float64
}

// proximityWindowWordCount is the width of the window in which terms count as close together.
const proximityWindowWordCount = 10

// matchedQuery is a query with the occurrences of its terms in one document.
type matchedQuery struct {
	Query
	document    *textanalysis.Document
	matches     []termMatches
	totalWeight float64
	// wordPairs holds the stems of each pair of adjacent words in the question.
	wordPairs map[[2]string]bool
}

func (x *Index) matchQuery(query Query, statistics WordStatistics) *matchedQuery {
	matched := &matchedQuery{Query: query, document: x.Document, wordPairs: map[[2]string]bool{}}
	for _, term := range query.Terms {
		matches := x.matchTerm(term, statistics)
		matched.matches = append(matched.matches, matches)
		matched.totalWeight += matches.weight
	}
	for index := 1; index < len(query.words); index++ {
		matched.wordPairs[[2]string{query.words[index-1].Stem, query.words[index].Stem}] = true
	}
	return matched
}

// measureCoverage returns the weighted mean of getStrength over the query's terms.
func (q *matchedQuery) measureCoverage(getStrength func(term *termMatches) float64) float64 {
	coveredWeight := 0.0
	for index := range q.matches {
		coveredWeight += q.matches[index].weight * getStrength(&q.matches[index])
	}
	return coveredWeight / q.totalWeight
}

// measureNeighborGain returns the coverage that a sentence of the same paragraph adds.
func (q *matchedQuery) measureNeighborGain(sentenceIndex, neighborIndex int) float64 {
	if !q.document.IsSameParagraph(sentenceIndex, neighborIndex) {
		return 0
	}
	return q.measureCoverage(func(term *termMatches) float64 {
		return max(0, term.bySentence[neighborIndex]-term.bySentence[sentenceIndex])
	})
}

// measureSentenceCoverage counts a term in the section's heading as half present: the sentences
// under a heading seldom repeat it.
func (q *matchedQuery) measureSentenceCoverage(sentence textanalysis.Sentence) float64 {
	return q.measureCoverage(func(term *termMatches) float64 {
		return max(term.bySentence[sentence.Index], term.byHeading[sentence.Heading]/2)
	})
}

// listRankingFeatures describes how well sentence answers the query.
func (q *matchedQuery) listRankingFeatures(sentence textanalysis.Sentence) []Feature {
	coverage := q.measureSentenceCoverage(sentence)
	matchedWeight := coverage * q.totalWeight
	previousGain := q.measureNeighborGain(sentence.Index, sentence.Index-1)
	contentPairCount, mixedPairCount := q.countSharedPairs(sentence)
	hasAnswerType := q.hasAnswerType(sentence)
	isTyped := func(answerTypes ...AnswerType) float64 {
		return toNumber(hasAnswerType && slices.Contains(answerTypes, q.AnswerType))
	}
	paragraphCoverage := q.measureCoverage(func(term *termMatches) float64 {
		return max(term.byParagraph[sentence.ParagraphIndex], term.byHeading[sentence.Heading])
	})
	return []Feature{
		{"coverage", coverage},
		{"coverageRoot", math.Sqrt(coverage)},
		{"matchedWeight", math.Log1p(matchedWeight)},
		{"matchedTermShare", q.measureTermShare(sentence)},
		{"exactFormCoverage", q.measureExactFormCoverage(sentence)},
		{"paraphraseGain", q.measureCoverage(func(term *termMatches) float64 {
			return toNumber(term.isParaphrased[sentence.Index]) * (1 - term.bySentence[sentence.Index])
		})},
		{"numberCoverage", q.measureCoverage(func(term *termMatches) float64 {
			return term.bySentence[sentence.Index] * toNumber(term.word.IsNumber())
		})},
		{"nameCoverage", q.measureCoverage(func(term *termMatches) float64 {
			return term.bySentence[sentence.Index] * toNumber(isName(term.word))
		})},
		{"paragraphNameCoverage", q.measureCoverage(func(term *termMatches) float64 {
			return term.byParagraph[sentence.ParagraphIndex] * toNumber(isName(term.word))
		})},
		{"proximityCoverage", q.measureProximityCoverage(sentence)},
		{"contentPairs", math.Log1p(contentPairCount)},
		{"mixedPairs", math.Log1p(mixedPairCount)},
		{"previousSentenceGain", previousGain},
		{"antecedentGain", previousGain * toNumber(sentence.RefersBack())},
		{"nextSentenceGain", q.measureNeighborGain(sentence.Index, sentence.Index+1)},
		{"earlierTextGain", q.measureEarlierTextGain(sentence)},
		{"paragraphCoverage", paragraphCoverage},
		{"paragraphWeight", math.Log1p(paragraphCoverage * q.totalWeight)},
		{"pageCoverage", q.measureCoverage(func(term *termMatches) float64 { return term.byPage[sentence.PageIndex] })},
		{"hasDate", isTyped(AnswerTypeDate)},
		{"hasQuantity", isTyped(AnswerTypeQuantity)},
		{"hasProperName", isTyped(AnswerTypePerson, AnswerTypePlace)},
		{"hasCueWord", isTyped(AnswerTypeCause, AnswerTypeName)},
		{"length", math.Log(float64(len(sentence.Words)))},
		{"isParagraphStart", toNumber(sentence.IsParagraphStart)},
	}
}

func (q *matchedQuery) measureTermShare(sentence textanalysis.Sentence) float64 {
	matchedCount := 0.0
	for _, term := range q.matches {
		matchedCount += term.bySentence[sentence.Index]
	}
	return matchedCount / float64(len(q.matches))
}

func (q *matchedQuery) measureExactFormCoverage(sentence textanalysis.Sentence) float64 {
	return q.measureCoverage(func(term *termMatches) float64 {
		return toNumber(term.bySentence[sentence.Index] > 0 &&
			slices.ContainsFunc(sentence.Words, func(word textanalysis.Word) bool { return word.Folded == term.word.Folded }))
	})
}

// measureEarlierTextGain returns the coverage that the paragraph adds before the previous sentence.
func (q *matchedQuery) measureEarlierTextGain(sentence textanalysis.Sentence) float64 {
	return q.measureCoverage(func(term *termMatches) float64 {
		for distance := 0; distance <= maxContextSentenceCount && q.document.IsSameParagraph(sentence.Index, sentence.Index-distance); distance++ {
			if strength := term.bySentence[sentence.Index-distance]; strength > 0 {
				return strength * toNumber(distance > 1)
			}
		}
		return 0
	})
}

const maxContextSentenceCount = 6

// measureProximityCoverage returns the best coverage of any short window of the sentence.
func (q *matchedQuery) measureProximityCoverage(sentence textanalysis.Sentence) float64 {
	windowWeights := make([]float64, len(sentence.Words))
	for _, term := range q.matches {
		if term.bySentence[sentence.Index] == 0 {
			continue
		}
		lastMatchIndex := -proximityWindowWordCount
		for index, word := range sentence.Words {
			if term.byStem[word.Stem] > 0 {
				lastMatchIndex = index
			}
			if index-lastMatchIndex < proximityWindowWordCount {
				windowWeights[index] += term.weight
			}
		}
	}
	return slices.Max(windowWeights) / q.totalWeight
}

// countSharedPairs counts the question's pairs of adjacent words that sentence repeats: pairs of
// two content words, and pairs of a content word and a stop word.
func (q *matchedQuery) countSharedPairs(sentence textanalysis.Sentence) (contentPairCount, mixedPairCount float64) {
	counted := map[[2]string]bool{}
	for index := 1; index < len(sentence.Words); index++ {
		first, second := sentence.Words[index-1], sentence.Words[index]
		pair := [2]string{first.Stem, second.Stem}
		if first.IsStopWord && second.IsStopWord || !q.wordPairs[pair] || counted[pair] {
			continue
		}
		counted[pair] = true
		if first.IsStopWord || second.IsStopWord {
			mixedPairCount++
		} else {
			contentPairCount++
		}
	}
	return contentPairCount, mixedPairCount
}

func toNumber(condition bool) float64 {
	if condition {
		return 1
	}
	return 0
}
