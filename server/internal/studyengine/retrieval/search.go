package retrieval

import (
	"cmp"
	_ "embed"
	"encoding/json"
	"fmt"
	"math"
	"slices"

	"dogear/server/internal/studyengine/textanalysis"
)

// Weights holds the weight of each feature of a linear model, by name.
type Weights map[string]float64

// Models holds everything that is fitted.
type Models struct {
	// Ranking scores sentences; a softmax turns the scores into probabilities.
	Ranking Weights `json:"ranking"`
	// Answerability is a logistic model of whether the document holds the answer.
	Answerability Weights `json:"answerability"`
	WordStatistics
}

// WordStatistics describes the stems that questions on many subjects use.
type WordStatistics struct {
	// Rarity is the inverse document frequency in general text, scaled to at most 1.
	Rarity map[string]float64 `json:"rarity"`
	// Recurrence is the share of the questions with the stem whose answering paragraph has it too.
	// It is low for "located", which questions use and texts do not.
	Recurrence map[string]float64 `json:"recurrence"`
	// Paraphrases lists the stems that an answer tends to have instead: "require" for "need".
	Paraphrases map[string][]string `json:"paraphrases"`
}

//go:embed models.json
var modelsJSON []byte

var fittedModels = mustParseModels(modelsJSON)

func mustParseModels(encoded []byte) Models {
	var models Models
	if err := json.Unmarshal(encoded, &models); err != nil {
		panic(fmt.Sprintf("parse embedded models.json: %v", err))
	}
	return models
}

// Match is a sentence that may answer a query.
type Match struct {
	SentenceIndex int
	// Probability is the chance that this sentence holds the answer, if any sentence does.
	Probability float64
	// Coverage is the weighted share of the query's terms that the sentence holds.
	Coverage float64
}

// Result is the outcome of a search.
type Result struct {
	// Matches are sorted by descending probability. A heading is never a match.
	Matches []Match
	// Answerability is the probability that the document answers the query.
	Answerability float64
	// AbsentTerms are the query's terms that occur nowhere in the document.
	AbsentTerms []textanalysis.Word
	// MatchedStems are the document's stems that match a term, variants included.
	MatchedStems map[string]bool
}

// Search ranks the document's sentences for query.
func (x *Index) Search(query Query) Result {
	matched := x.matchQuery(query, fittedModels.WordStatistics)
	result := Result{Matches: matched.rankSentences(fittedModels.Ranking), MatchedStems: map[string]bool{}}
	if len(result.Matches) > 0 {
		score := fittedModels.Answerability.score(matched.listAnswerabilityFeatures(result.Matches))
		result.Answerability = 1 / (1 + math.Exp(-score))
	}
	for _, term := range matched.matches {
		if len(term.byStem) == 0 {
			result.AbsentTerms = append(result.AbsentTerms, term.word)
		}
		for stem := range term.byStem {
			result.MatchedStems[stem] = true
		}
	}
	return result
}

// ListRankingFeatures returns the features of each candidate sentence by its index, for fitting.
func (x *Index) ListRankingFeatures(query Query, statistics WordStatistics) map[int][]Feature {
	matched := x.matchQuery(query, statistics)
	features := map[int][]Feature{}
	for _, sentence := range matched.listCandidates() {
		features[sentence.Index] = matched.listRankingFeatures(sentence)
	}
	return features
}

// ListAnswerabilityFeatures returns the features of the sentence that ranking puts first, for
// fitting. It returns nil when no sentence is a candidate.
func (x *Index) ListAnswerabilityFeatures(query Query, statistics WordStatistics, ranking Weights) []Feature {
	matched := x.matchQuery(query, statistics)
	matches := matched.rankSentences(ranking)
	if len(matches) == 0 {
		return nil
	}
	return matched.listAnswerabilityFeatures(matches)
}

// listCandidates returns the sentences whose paragraph or heading holds a term of the query.
func (q *matchedQuery) listCandidates() []textanalysis.Sentence {
	var candidates []textanalysis.Sentence
	for _, sentence := range q.document.Sentences {
		isNearTerm := slices.ContainsFunc(q.matches, func(term termMatches) bool {
			return term.byParagraph[sentence.ParagraphIndex] > 0 || term.byHeading[sentence.Heading] > 0
		})
		if isNearTerm && !sentence.IsHeading {
			candidates = append(candidates, sentence)
		}
	}
	return candidates
}

func (q *matchedQuery) rankSentences(ranking Weights) []Match {
	var matches []Match
	total := 0.0
	for _, sentence := range q.listCandidates() {
		odds := math.Exp(ranking.score(q.listRankingFeatures(sentence)))
		total += odds
		matches = append(matches, Match{SentenceIndex: sentence.Index, Probability: odds, Coverage: q.measureSentenceCoverage(sentence)})
	}
	for index := range matches {
		matches[index].Probability /= total
	}
	slices.SortStableFunc(matches, func(first, second Match) int { return cmp.Compare(second.Probability, first.Probability) })
	return matches
}

func (w Weights) score(features []Feature) float64 {
	sum := 0.0
	for _, feature := range features {
		sum += w[feature.Name] * feature.Value
	}
	return sum
}
