package main

import (
	"slices"
	"strings"

	"dogear/server/internal/studyengine/retrieval"
	"dogear/server/internal/studyengine/textanalysis"
)

const (
	// A pair counts as a paraphrase if it occurs in minParaphraseArticleCount articles, and
	// minParaphraseLift times as often as chance would have it.
	minParaphraseArticleCount = 5
	minParaphraseLift         = 8
)

// findParaphrases pairs each common stem of a question that the answering sentence lacks with the
// stems that such sentences have instead.
func findParaphrases(articles []squadArticle, commonStems map[string]float64) map[string][]string {
	type stemPair struct{ missing, present string }
	pairCounts, pairArticleCounts := map[stemPair]float64{}, map[stemPair]int{}
	missingCounts, presentCounts := map[string]float64{}, map[string]float64{}
	questionCount := 0.0
	for _, article := range articles {
		isInArticle := map[stemPair]bool{}
		for _, paragraph := range article.Paragraphs {
			for _, question := range paragraph.Qas {
				questionCount++
				query := retrieval.ParseQuery(question.Question)
				sentenceStems := listAnswerSentenceStems(paragraph.Context, question.Answers[0].Text)
				for _, stem := range sentenceStems {
					presentCounts[stem]++
				}
				for _, term := range query.Terms {
					if commonStems[term.Stem] == 0 || slices.Contains(sentenceStems, term.Stem) {
						continue
					}
					missingCounts[term.Stem]++
					for _, stem := range sentenceStems {
						if !query.HasStem(stem) {
							pairCounts[stemPair{term.Stem, stem}]++
							isInArticle[stemPair{term.Stem, stem}] = true
						}
					}
				}
			}
		}
		for pair := range isInArticle {
			pairArticleCounts[pair]++
		}
	}
	paraphrases := map[string][]string{}
	for pair, articleCount := range pairArticleCounts {
		lift := pairCounts[pair] * questionCount / (missingCounts[pair.missing] * presentCounts[pair.present])
		if articleCount >= minParaphraseArticleCount && lift >= minParaphraseLift {
			paraphrases[pair.missing] = append(paraphrases[pair.missing], pair.present)
			slices.Sort(paraphrases[pair.missing])
		}
	}
	return paraphrases
}

// listAnswerSentenceStems returns the distinct stems of the first sentence that holds answer.
func listAnswerSentenceStems(paragraph, answer string) []string {
	for _, span := range textanalysis.SplitSentences(paragraph) {
		if sentence := paragraph[span.Start:span.End]; strings.Contains(sentence, answer) {
			stems := textanalysis.ListContentStems(slices.DeleteFunc(textanalysis.SplitWords(sentence), textanalysis.Word.IsNumber))
			slices.Sort(stems)
			return slices.Compact(stems)
		}
	}
	return nil
}
