// Package builtingrader grades an answer by the key points of the expected answer that it covers.
// docs/grading.md describes the method.
package builtingrader

import (
	"context"
	"math"
	"slices"

	"dogear/server/internal/lexicon"
	"dogear/server/internal/studyengine"
)

const (
	// passingEvidence and fullEvidence are the values of measureEvidence that score 70 and 100. A right
	// answer in the learner's own words shares only part of its vocabulary with the expected one.
	passingEvidence = 0.16
	fullEvidence    = 0.65
	// trigramWeight is the share of recall that is measured on character trigrams.
	trigramWeight = 0.3
	// promptTermWeight is what an expected word counts for when the prompt has it too.
	promptTermWeight = 0.1
	// passingPointShare is the share of a list's entries, or of a page's main sentences, that scores 70.
	passingPointShare = 0.6
	// minPointCoverage is the share of a key point's words from which the point counts as covered.
	minPointCoverage = 0.3
	// minCoveredShare is the share of key points without which no answer passes.
	minCoveredShare = 0.5
	// maxFaultyScore caps an answer that has a fault.
	maxFaultyScore = 40
	// maxIncompleteScore caps an answer that covers too few key points.
	maxIncompleteScore = 65
	maxScore           = 100
)

// Grader implements studyengine.Grader. It is safe for concurrent use.
type Grader struct {
	dictionary *lexicon.Lexicon
}

// New returns a Grader.
func New(dictionary *lexicon.Lexicon) *Grader {
	return &Grader{dictionary: dictionary}
}

// assessment is the comparison of an answer with the expected one.
type assessment struct {
	request studyengine.GradingRequest
	prompt  text
	answer  text
	// source is the expected answer together with the item's passage.
	source text
	// expectsNegation is true when the expected answer is negative and the prompt is not.
	expectsNegation bool
	rubric          rubric
	// coverages has the matched share of each of the rubric's points.
	coverages []float64
	fault     fault
}

// GradeAnswer implements studyengine.Grader.
func (g *Grader) GradeAnswer(_ context.Context, request studyengine.GradingRequest) (studyengine.Grade, error) {
	a := g.assessAnswer(request)
	grade := studyengine.Grade{Score: a.calculateScore(), GradedBy: studyengine.EngineBuiltIn}
	for index, point := range a.rubric.points {
		grade.KeyPoints = append(grade.KeyPoints, studyengine.KeyPoint{Text: point.text, IsCovered: a.isCovered(index)})
	}
	grade.Feedback = a.writeFeedback(grade.Score)
	return grade, nil
}

func (g *Grader) assessAnswer(request studyengine.GradingRequest) *assessment {
	expected := request.GetExpectedAnswer()
	a := &assessment{
		request: request,
		prompt:  g.analyzeText(request.Item.Prompt),
		answer:  g.analyzeText(request.Answer),
		source:  g.analyzeText(expected),
	}
	a.expectsNegation = a.source.hasNegation() && !a.prompt.hasNegation()
	if request.Item.AnswerKey != "" {
		a.source = g.analyzeText(expected + "\n\n" + request.Item.Passage)
	}
	a.answer.terms = removeRepeats(slices.Concat(a.answer.terms, listImpliedTerms(a.answer, a.source)))
	a.rubric = g.buildRubric(request, a.prompt)
	for _, point := range a.rubric.points {
		a.coverages = append(a.coverages, measureMatchedShare(a.rubric.discountSharedTerms(point), a.answer.terms))
	}
	a.fault = a.findFault()
	return a
}

func (a *assessment) isCovered(pointIndex int) bool {
	isVague := len(a.rubric.points) == 1 && a.restsOnOneWord()
	return a.coverages[pointIndex] >= minPointCoverage && !isVague && !a.fault.rejectsPoint(a.rubric.points[pointIndex])
}

func (a *assessment) countCoveredPoints() int {
	count := 0
	for index := range a.rubric.points {
		if a.isCovered(index) {
			count++
		}
	}
	return count
}

// listExpectedTerms returns the words of all the key points.
func (a *assessment) listExpectedTerms() []term {
	var terms []term
	for _, point := range a.rubric.points {
		terms = append(terms, point.terms...)
	}
	return removeRepeats(terms)
}

func (a *assessment) measureRecall() float64 {
	terms := a.listExpectedTerms()
	for _, given := range subtractTerms(a.prompt.terms, terms) {
		if containsStem(a.source.terms, given.Stem) {
			given.weight *= promptTermWeight
			terms = append(terms, given)
		}
	}
	stated := a.answer.terms
	if a.expectsNegation {
		terms = append(terms, negationTerm)
		if a.answer.hasNegation() {
			stated = append(slices.Clip(stated), negationTerm)
		}
	}
	return measureMatchedShare(terms, stated)
}

// measureTrigramRecall gives credit for parts of words, such as "runtime" for "running time".
func (a *assessment) measureTrigramRecall() float64 {
	expected, stated := collectTrigrams(a.listExpectedTerms()), collectTrigrams(a.answer.terms)
	matchCount := 0
	for trigram := range expected {
		if stated[trigram] {
			matchCount++
		}
	}
	return float64(matchCount) / float64(max(1, len(expected)))
}

// measureEvidence scales recall by relevance, since a long answer on another subject matches some words by chance.
func (a *assessment) measureEvidence() float64 {
	recall := a.measureRecall()
	recall += trigramWeight * max(0, a.measureTrigramRecall()-recall)
	relevance := measureMatchedShare(a.answer.terms, slices.Concat(a.source.terms, a.prompt.terms))
	return recall * math.Sqrt(relevance)
}

// restsOnOneWord is true for "something to do with blood" against "a chamber that receives blood".
func (a *assessment) restsOnOneWord() bool {
	const maxOneWordTermCount = 2
	expected, matchCount := a.listExpectedTerms(), 0
	for _, next := range expected {
		if findBestMatch(next, a.answer.terms) > 0 {
			matchCount++
		}
	}
	return matchCount == 1 && len(expected) > maxOneWordTermCount
}

func (a *assessment) calculateScore() int {
	if len(a.rubric.points) == 0 {
		return 0
	}
	coveredShare := float64(a.countCoveredPoints()) / float64(len(a.rubric.points))
	score := mapToScore(a.measureEvidence(), passingEvidence, fullEvidence)
	if a.rubric.isCountedByPoint {
		score = mapToScore(coveredShare, passingPointShare, 1)
	}
	switch {
	case a.fault.kind == faultRepeatedQuestion:
		return 0
	case a.fault.kind != faultNone:
		return min(score, maxFaultyScore)
	case coveredShare < minCoveredShare || a.restsOnOneWord():
		return min(score, maxIncompleteScore)
	}
	return score
}

// mapToScore is linear from 0 to the passing score at passingValue, and from there to 100 at fullValue.
func mapToScore(value, passingValue, fullValue float64) int {
	if value < passingValue {
		return int(studyengine.PassingScore * value / passingValue)
	}
	excess := min(1, (value-passingValue)/(fullValue-passingValue))
	return studyengine.PassingScore + int(math.Round((maxScore-studyengine.PassingScore)*excess))
}
