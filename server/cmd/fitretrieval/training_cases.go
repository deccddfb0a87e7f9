package main

import (
	"encoding/json"
	"fmt"
	"math/rand/v2"
	"os"
	"slices"
	"strings"

	"dogear/server/internal/lexicon"
	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/retrieval"
	"dogear/server/internal/studyengine/textanalysis"
)

const (
	foldCount               = 4
	minPageLength           = 1600
	answerablePerDocument   = 10
	unanswerablePerDocument = 6
)

// documentPageCounts gives the size of each document that is drawn from an article.
var documentPageCounts = []int{1, 2, 5, 5, 5, 12}

type squadArticle struct{ Paragraphs []squadParagraph }

type squadParagraph struct {
	Context string
	Qas     []struct {
		Question string
		Answers  []struct {
			Text        string
			AnswerStart int `json:"answer_start"`
		}
	}
}

type trainingPage struct {
	text      string
	questions []trainingQuestion
}

type trainingQuestion struct {
	text, answer string
	// answerOffset is in UTF-16 code units of the page's text.
	answerOffset int
}

type trainingCase struct {
	index               *retrieval.Index
	query               retrieval.Query
	isAnswerable        bool
	answerSentenceIndex int
	// statistics come from the articles of the other folds, so that the weights trust them only
	// as far as they hold for unseen text.
	statistics retrieval.WordStatistics
}

func readArticles(path string) ([]squadArticle, error) {
	encoded, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	var file struct{ Data []squadArticle }
	if err := json.Unmarshal(encoded, &file); err != nil {
		return nil, fmt.Errorf("parse %s: %w", path, err)
	}
	return file.Data, nil
}

// drawTrainingCases draws runs of consecutive pages from each article. A question about another
// page of the same article is unanswerable, unless its answer also occurs in the run.
func drawTrainingCases(articles []squadArticle, dictionary *lexicon.Lexicon) []trainingCase {
	random := rand.New(rand.NewPCG(1, 1))
	foldSize := (len(articles) + foldCount - 1) / foldCount
	var cases []trainingCase
	for start := 0; start < len(articles); start += foldSize {
		end := min(start+foldSize, len(articles))
		statistics := measureWordStatistics(slices.Concat(articles[:start], articles[end:]))
		for _, article := range articles[start:end] {
			for _, drawn := range drawArticleCases(groupIntoPages(article.Paragraphs), dictionary, random) {
				drawn.statistics = statistics
				cases = append(cases, drawn)
			}
		}
	}
	return cases
}

func drawArticleCases(pages []trainingPage, dictionary *lexicon.Lexicon, random *rand.Rand) []trainingCase {
	var cases []trainingCase
	for _, pageCount := range documentPageCounts {
		if pageCount < len(pages) {
			start := random.IntN(len(pages) - pageCount + 1)
			otherPages := slices.Concat(pages[:start], pages[start+pageCount:])
			cases = append(cases, drawCases(pages[start:start+pageCount], otherPages, dictionary, random)...)
		}
	}
	return cases
}

func groupIntoPages(paragraphs []squadParagraph) []trainingPage {
	var pages []trainingPage
	var page trainingPage
	for _, paragraph := range paragraphs {
		for _, question := range paragraph.Qas {
			answer := question.Answers[0]
			textBeforeAnswer := page.text + string([]rune(paragraph.Context)[:answer.AnswerStart])
			page.questions = append(page.questions, trainingQuestion{
				text:         question.Question,
				answer:       answer.Text,
				answerOffset: textanalysis.CountUTF16Units(textBeforeAnswer),
			})
		}
		page.text += paragraph.Context + "\n\n"
		if len(page.text) >= minPageLength && len(page.questions) > 0 {
			pages, page = append(pages, page), trainingPage{}
		}
	}
	return pages
}

func drawCases(pages, otherPages []trainingPage, dictionary *lexicon.Lexicon, random *rand.Rand) []trainingCase {
	enginePages := make([]studyengine.Page, len(pages))
	for pageIndex, page := range pages {
		enginePages[pageIndex].Text = page.text
	}
	index := retrieval.NewIndex(textanalysis.AnalyzePages(enginePages), dictionary)

	var cases []trainingCase
	for range answerablePerDocument {
		pageIndex := random.IntN(len(pages))
		question := pages[pageIndex].drawQuestion(random)
		cases = append(cases, trainingCase{
			index:        index,
			query:        retrieval.ParseQuery(question.text),
			isAnswerable: true,
			answerSentenceIndex: slices.IndexFunc(index.Document.Sentences, func(sentence textanalysis.Sentence) bool {
				return sentence.PageIndex == pageIndex && sentence.End > question.answerOffset
			}),
		})
	}
	for range unanswerablePerDocument {
		question := otherPages[random.IntN(len(otherPages))].drawQuestion(random)
		if !slices.ContainsFunc(pages, func(page trainingPage) bool { return strings.Contains(page.text, question.answer) }) {
			cases = append(cases, trainingCase{index: index, query: retrieval.ParseQuery(question.text)})
		}
	}
	return cases
}

func (p trainingPage) drawQuestion(random *rand.Rand) trainingQuestion {
	return p.questions[random.IntN(len(p.questions))]
}
