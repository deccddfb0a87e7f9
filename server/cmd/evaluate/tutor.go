package main

import (
	"context"
	"fmt"
	"path/filepath"
	"slices"
	"strconv"
	"strings"

	"dogear/server/internal/lexicon"
	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/builtintutor"
)

// questionCase is a line of qa.jsonl.
type questionCase struct {
	ID       string   `json:"id"`
	Pages    []string `json:"pages"`
	Question string   `json:"question"`
	// AnswerText is empty when the pages do not hold the answer.
	AnswerText string `json:"answer_text"`
}

// questionOutput is the output line of one case.
type questionOutput struct {
	ID        string           `json:"id"`
	Citations []citationOutput `json:"citations"`
}

type citationOutput struct {
	PageIndex int    `json:"pageIndex"`
	Quote     string `json:"quote"`
}

type tutorMetrics struct {
	caseCount, rightChoiceCount                       int
	answerableCount, firstQuoteCount, firstThreeCount int
}

func evaluateTutor(ctx context.Context, job run) error {
	cases, err := readJSONLines[questionCase](filepath.Join(job.dataDirectory, "qa.jsonl"))
	if err != nil {
		return err
	}
	dictionary, err := lexicon.LoadFromNodeModules()
	if err != nil {
		return err
	}
	tutor := builtintutor.New(dictionary)
	var metrics tutorMetrics
	for _, questionCase := range cases {
		output, err := answerCase(ctx, tutor, questionCase)
		if err != nil {
			return fmt.Errorf("answer case id=%s: %w", questionCase.ID, err)
		}
		if err := job.cases.Encode(output); err != nil {
			return err
		}
		metrics.addCase(questionCase.AnswerText, output.Citations)
	}
	_, err = fmt.Fprintf(job.report, "Answer in the first quote: %s\nAnswer in the first three quotes: %s\nRightly answered or refused: %s\n",
		formatShare(metrics.firstQuoteCount, metrics.answerableCount),
		formatShare(metrics.firstThreeCount, metrics.answerableCount),
		formatShare(metrics.rightChoiceCount, metrics.caseCount))
	return err
}

// answerCase asks at the default depth, with each page's index as its id.
func answerCase(ctx context.Context, tutor studyengine.Tutor, questionCase questionCase) (questionOutput, error) {
	request := studyengine.TutorRequest{Question: questionCase.Question, Depth: studyengine.DepthStandard}
	for pageIndex, text := range questionCase.Pages {
		request.Pages = append(request.Pages, studyengine.Page{ID: strconv.Itoa(pageIndex), Label: strconv.Itoa(pageIndex + 1), Text: text})
	}
	var answer studyengine.AnswerBuffer
	if err := tutor.AnswerQuestion(ctx, request, &answer); err != nil {
		return questionOutput{}, err
	}
	output := questionOutput{ID: questionCase.ID, Citations: []citationOutput{}}
	for _, citation := range studyengine.FilterVerifiedCitations(answer.Citations, request.Pages) {
		pageIndex := slices.IndexFunc(request.Pages, func(page studyengine.Page) bool { return page.ID == citation.PageID })
		output.Citations = append(output.Citations, citationOutput{PageIndex: pageIndex, Quote: citation.Quote})
	}
	return output, nil
}

func (m *tutorMetrics) addCase(answerText string, citations []citationOutput) {
	isAnswerable := answerText != ""
	m.caseCount++
	if isAnswerable == (len(citations) > 0) {
		m.rightChoiceCount++
	}
	if !isAnswerable {
		return
	}
	m.answerableCount++
	rank := slices.IndexFunc(citations, func(citation citationOutput) bool { return strings.Contains(citation.Quote, answerText) })
	if rank == 0 {
		m.firstQuoteCount++
	}
	if rank >= 0 && rank < 3 {
		m.firstThreeCount++
	}
}
