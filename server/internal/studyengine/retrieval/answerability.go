package retrieval

import (
	"math"

	"dogear/server/internal/studyengine/textanalysis"
)

// termLocations name where a term's nearest occurrence is, relative to the best sentence.
var termLocations = []string{"sentence", "paragraph", "document", "absent"}

// listAnswerabilityFeatures describes whether the first of the ranked matches answers the query.
func (q *matchedQuery) listAnswerabilityFeatures(matches []Match) []Feature {
	best := q.document.Sentences[matches[0].SentenceIndex]
	paragraphProbability, rivalCoverage := 0.0, 0.0
	for _, match := range matches {
		if q.document.IsSameParagraph(best.Index, match.SentenceIndex) {
			paragraphProbability += match.Probability
		} else {
			rivalCoverage = max(rivalCoverage, match.Coverage)
		}
	}
	features := append(q.listRankingFeatures(best), []Feature{
		{"bias", 1},
		{"bestProbability", matches[0].Probability},
		{"paragraphProbability", paragraphProbability},
		{"rivalCoverage", rivalCoverage},
		{"queryWeight", math.Log1p(q.totalWeight)},
		{"documentSize", math.Log(float64(len(q.document.Sentences) + smallDocumentOffset))},
		{"isFactExpected", toNumber(q.AnswerType == AnswerTypeDate || q.AnswerType == AnswerTypeQuantity)},
		{"isNameExpected", toNumber(q.AnswerType == AnswerTypePerson || q.AnswerType == AnswerTypePlace)},
		{"isWordingExpected", toNumber(q.AnswerType == AnswerTypeName)},
	}...)
	for _, location := range termLocations {
		features = append(features, q.listLocationFeatures(best, location)...)
	}
	return features
}

// listLocationFeatures sums the properties of the terms that are at location.
func (q *matchedQuery) listLocationFeatures(best textanalysis.Sentence, location string) []Feature {
	var termCount, nameCount, numberCount, rarity, specificity, surprise, maxSurprise float64
	for _, term := range q.matches {
		if locateTerm(term, best) != location {
			continue
		}
		termCount++
		nameCount += toNumber(isName(term.word)) * term.specificity
		numberCount += toNumber(term.word.IsNumber())
		rarity += term.rarity * term.specificity
		specificity += term.specificity
		// How unexpected it would be for the answering paragraph to lack the term.
		termSurprise := -math.Log(1-term.recurrence) * term.specificity
		surprise += termSurprise
		maxSurprise = max(maxSurprise, termSurprise)
	}
	return []Feature{
		{location + "Terms", math.Log1p(termCount)},
		{location + "Names", math.Log1p(nameCount)},
		{location + "Numbers", math.Log1p(numberCount)},
		{location + "Rarity", math.Log1p(rarity)},
		{location + "Specificity", math.Log1p(specificity)},
		{location + "Surprise", math.Log1p(surprise)},
		{location + "MaxSurprise", maxSurprise},
	}
}

func locateTerm(term termMatches, best textanalysis.Sentence) string {
	switch {
	case term.bySentence[best.Index] > 0:
		return "sentence"
	case term.byParagraph[best.ParagraphIndex] > 0 || term.byHeading[best.Heading] > 0:
		return "paragraph"
	case len(term.bySentence) > 0:
		return "document"
	default:
		return "absent"
	}
}
