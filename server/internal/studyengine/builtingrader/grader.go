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
	// passingEvidence and fullEvidence are the values of assessment.measureEvidence that score 70 and 100.
	// A right answer in the learner's own words shares only part of its vocabulary with the expected one.
	passingEvidence = 0.25
	fullEvidence    = 0.7
	// precisionWeight is the part of the evidence that rewards an answer for keeping to the subject.
	precisionWeight = 0.3
	// minPointCoverage is the share of a key point's words from which the point counts as covered.
	minPointCoverage = 0.3
	// minCoveredShare is the share of key points without which no answer passes.
	minCoveredShare = 0.5
	// maxFaultyScore caps an answer that has a fault.
	maxFaultyScore = 40
	maxScore       = 100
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
	rubric rubric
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
	if request.Item.AnswerKey != "" {
		a.source = g.analyzeText(expected + "\n\n" + request.Item.Passage)
	}
	a.rubric = g.buildRubric(request, a.prompt)
	for _, point := range a.rubric.points {
		a.coverages = append(a.coverages, measureMatchedShare(point.terms, a.answer.terms))
	}
	a.fault = a.findFault()
	return a
}

func (a *assessment) isCovered(pointIndex int) bool {
	return a.coverages[pointIndex] >= minPointCoverage && !a.fault.rejectsPoint(a.rubric.points[pointIndex])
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

func (a *assessment) measureRecall() float64 {
	var terms []term
	for _, point := range a.rubric.points {
		terms = append(terms, point.terms...)
	}
	return measureMatchedShare(removeRepeats(terms), a.answer.terms)
}

func (a *assessment) measurePrecision() float64 {
	return measureMatchedShare(a.answer.terms, slices.Concat(a.source.terms, a.prompt.terms))
}

func (a *assessment) measureEvidence() float64 {
	recall := a.measureRecall()
	return (1-precisionWeight)*recall + precisionWeight*min(a.measurePrecision(), 2*recall)
}

func (a *assessment) calculateScore() int {
	if len(a.rubric.points) == 0 {
		return 0
	}
	coveredShare := float64(a.countCoveredPoints()) / float64(len(a.rubric.points))
	score := mapToScore(a.measureEvidence(), passingEvidence, fullEvidence)
	if a.rubric.isCountedByPoint {
		score = mapToScore(coveredShare, 0.6, 1)
	}
	switch {
	case a.fault.kind == faultRepeatedQuestion:
		return 0
	case a.fault.kind != faultNone:
		return min(score, maxFaultyScore)
	case coveredShare < minCoveredShare:
		return min(score, studyengine.PassingScore-5)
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
