package main

import (
	"context"
	"fmt"
	"math"
	"path/filepath"

	"dogear/server/internal/lexicon"
	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/builtingrader"
)

// gradingCase is a line of grading.jsonl.
type gradingCase struct {
	ID              string  `json:"id"`
	Question        string  `json:"question"`
	ReferenceAnswer string  `json:"reference_answer"`
	StudentAnswer   string  `json:"student_answer"`
	HumanScore      float64 `json:"human_score"`
}

// gradingOutput is the output line of one case.
type gradingOutput struct {
	ID    string `json:"id"`
	Score int    `json:"score"`
}

func evaluateGrading(ctx context.Context, job run) error {
	cases, err := readJSONLines[gradingCase](filepath.Join(job.dataDirectory, "grading.jsonl"))
	if err != nil {
		return err
	}
	dictionary, err := lexicon.LoadFromNodeModules()
	if err != nil {
		return err
	}
	grader := builtingrader.New(dictionary)
	var scores, humanScores []float64
	for _, next := range cases {
		grade, err := grader.GradeAnswer(ctx, next.buildRequest(next.StudentAnswer))
		if err != nil {
			return fmt.Errorf("grade case id=%s: %w", next.ID, err)
		}
		if err := job.cases.Encode(gradingOutput{ID: next.ID, Score: grade.Score}); err != nil {
			return err
		}
		scores, humanScores = append(scores, float64(grade.Score)), append(humanScores, next.HumanScore)
	}
	passCount, pairCount, err := countUnrelatedPasses(ctx, grader, cases)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(job.report, "Pearson r: %.3f\nBalanced accuracy: %.1f%%\nAnswers to another question that pass: %s\n",
		calculateCorrelation(scores, humanScores), 100*calculateBalancedAccuracy(scores, humanScores), formatShare(passCount, pairCount))
	return err
}

func (c gradingCase) buildRequest(answer string) studyengine.GradingRequest {
	item := studyengine.Item{Mode: studyengine.ItemModeTyping, Prompt: c.Question, AnswerKey: c.ReferenceAnswer}
	return studyengine.GradingRequest{Item: item, Answer: answer}
}

// countUnrelatedPasses grades every answer against every question but its own.
func countUnrelatedPasses(ctx context.Context, grader studyengine.Grader, cases []gradingCase) (passCount, pairCount int, err error) {
	isAsked := map[string]bool{}
	for _, asked := range cases {
		if isAsked[asked.Question] {
			continue
		}
		isAsked[asked.Question] = true
		for _, answered := range cases {
			if answered.Question == asked.Question {
				continue
			}
			grade, err := grader.GradeAnswer(ctx, asked.buildRequest(answered.StudentAnswer))
			if err != nil {
				return 0, 0, fmt.Errorf("grade answer id=%s against question id=%s: %w", answered.ID, asked.ID, err)
			}
			pairCount++
			if grade.Score >= studyengine.PassingScore {
				passCount++
			}
		}
	}
	return passCount, pairCount, nil
}

// calculateCorrelation returns Pearson's r.
func calculateCorrelation(first, second []float64) float64 {
	var firstSum, secondSum, productSum, firstSquareSum, secondSquareSum float64
	for index := range first {
		firstSum += first[index]
		secondSum += second[index]
		productSum += first[index] * second[index]
		firstSquareSum += first[index] * first[index]
		secondSquareSum += second[index] * second[index]
	}
	count := float64(len(first))
	return (count*productSum - firstSum*secondSum) /
		math.Sqrt((count*firstSquareSum-firstSum*firstSum)*(count*secondSquareSum-secondSum*secondSum))
}

// calculateBalancedAccuracy returns the mean of the agreement on the answers that the humans passed and on those they failed.
func calculateBalancedAccuracy(scores, humanScores []float64) float64 {
	caseCounts, agreementCounts := map[bool]float64{}, map[bool]float64{}
	for index, humanScore := range humanScores {
		isPassing := humanScore >= studyengine.PassingScore
		caseCounts[isPassing]++
		if isPassing == (scores[index] >= studyengine.PassingScore) {
			agreementCounts[isPassing]++
		}
	}
	return (agreementCounts[true]/caseCounts[true] + agreementCounts[false]/caseCounts[false]) / 2
}
