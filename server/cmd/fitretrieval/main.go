// Command fitretrieval fits the models of package retrieval to a file in the SQuAD 1.1 format
// and writes them to standard output. Run it after changing a feature:
//
//	go run ./cmd/fitretrieval train-v1.1.json > models.json
//	mv models.json internal/studyengine/retrieval/
package main

import (
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"os"
	"slices"

	"dogear/server/internal/lexicon"
	"dogear/server/internal/studyengine/retrieval"
)

func main() {
	if err := run(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "fitretrieval:", err)
		os.Exit(1)
	}
}

func run(arguments []string) error {
	if len(arguments) != 1 {
		return errors.New("usage: fitretrieval SQUAD_FILE")
	}
	dictionary, err := lexicon.LoadFromNodeModules()
	if err != nil {
		return err
	}
	articles, err := readArticles(arguments[0])
	if err != nil {
		return err
	}
	cases := drawTrainingCases(articles, dictionary)
	models := retrieval.Models{WordStatistics: measureWordStatistics(articles), Ranking: fitWeights(listRankingExamples(cases))}
	models.Answerability = fitWeights(listAnswerabilityExamples(cases, models.Ranking))
	return json.NewEncoder(os.Stdout).Encode(models)
}

func listRankingExamples(cases []trainingCase) []example {
	var examples []example
	for _, trainingCase := range cases {
		if !trainingCase.isAnswerable {
			continue
		}
		featuresBySentence := trainingCase.index.ListRankingFeatures(trainingCase.query, trainingCase.statistics)
		expected, isCandidate := featuresBySentence[trainingCase.answerSentenceIndex]
		if !isCandidate {
			continue
		}
		delete(featuresBySentence, trainingCase.answerSentenceIndex)
		examples = append(examples, newExample(expected, slices.Collect(maps.Values(featuresBySentence))...))
	}
	return examples
}

// listAnswerabilityExamples states logistic regression as a choice between answering, which has
// the features, and refusing, which has none.
func listAnswerabilityExamples(cases []trainingCase, ranking retrieval.Weights) []example {
	var examples []example
	for _, trainingCase := range cases {
		features := trainingCase.index.ListAnswerabilityFeatures(trainingCase.query, trainingCase.statistics, ranking)
		switch {
		case features == nil:
		case trainingCase.isAnswerable:
			examples = append(examples, newExample(features, nil))
		default:
			examples = append(examples, newExample(nil, features))
		}
	}
	return examples
}
