package main

import (
	"math"

	"dogear/server/internal/studyengine/retrieval"
	"dogear/server/internal/studyengine/textanalysis"
)

const (
	// minArticleCount keeps only the stems that questions on many subjects use.
	minArticleCount = 12
	// A stem's recurrence starts from priorQuestionCount questions with priorRecurrence.
	priorQuestionCount = 8
	priorRecurrence    = 0.7
	// rarestFrequency is the share of paragraphs at and below which a stem has rarity 1.
	rarestFrequency = 0.0005
)

type stemCounts struct {
	paragraphCount, questionCount, recurrenceCount float64
	articleIndexes                                 map[int]bool
}

func measureWordStatistics(articles []squadArticle) retrieval.WordStatistics {
	countsByStem := map[string]*stemCounts{}
	getCounts := func(stem string) *stemCounts {
		if countsByStem[stem] == nil {
			countsByStem[stem] = &stemCounts{articleIndexes: map[int]bool{}}
		}
		return countsByStem[stem]
	}
	paragraphCount := 0.0
	for articleIndex, article := range articles {
		for _, paragraph := range article.Paragraphs {
			paragraphCount++
			paragraphStems := map[string]float64{}
			for _, stem := range textanalysis.ListContentStems(textanalysis.SplitWords(paragraph.Context)) {
				getCounts(stem).paragraphCount += 1 - paragraphStems[stem]
				paragraphStems[stem] = 1
			}
			for _, question := range paragraph.Qas {
				for _, term := range retrieval.ParseQuery(question.Question).Terms {
					if !term.IsNumber() {
						counts := getCounts(term.Stem)
						counts.questionCount++
						counts.recurrenceCount += paragraphStems[term.Stem]
						counts.articleIndexes[articleIndex] = true
					}
				}
			}
		}
	}
	rarity, recurrence := map[string]float64{}, map[string]float64{}
	for stem, counts := range countsByStem {
		if len(counts.articleIndexes) >= minArticleCount {
			rarity[stem] = roundWeight(min(1, math.Log(counts.paragraphCount/paragraphCount)/math.Log(rarestFrequency)))
			recurrence[stem] = roundWeight((counts.recurrenceCount + priorQuestionCount*priorRecurrence) / (counts.questionCount + priorQuestionCount + 1))
		}
	}
	return retrieval.WordStatistics{Rarity: rarity, Recurrence: recurrence, Paraphrases: findParaphrases(articles, rarity)}
}
