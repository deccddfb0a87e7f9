package retrieval

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/lexicon/lexicontest"
	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/studyenginetest"
	"dogear/server/internal/studyengine/textanalysis"
)

func indexText(t *testing.T, text string) *Index {
	return NewIndex(textanalysis.AnalyzePages([]studyengine.Page{{Text: text}}), lexicontest.Load(t))
}

func TestSearch_RanksTheAnsweringSentenceFirst(t *testing.T) {
	for name, testCase := range map[string]struct{ text, question, expected string }{
		"date":       {"The bridge was built of stone. The bridge was built in 1850.", "When was the bridge built?", "1850"},
		"quantity":   {"The heart has chambers that fill. The heart has four chambers in all.", "How many chambers has the heart?", "four"},
		"antecedent": {"The liver stores sugar. It weighs 1.5 kg.\n\nThe brain weighs 1.3 kg.", "How much does the liver weigh?", "1.5"},
		"heading":    {"Veins\n\nTheir walls are thin.\n\nArteries\n\nTheir walls are thick.", "What are the walls of arteries like?", "thick"},
		"misspelt":   {"Ribosomes build proteins. Lysosomes digest proteins.", "What do lysosmes do to proteins?", "digest"},
		"dialect":    {"Plasma is a liquid. Haemoglobin carries oxygen.", "What is hemoglobin?", "oxygen"},
	} {
		t.Run(name, func(t *testing.T) {
			index := indexText(t, testCase.text)

			matches := index.Search(ParseQuery(testCase.question)).Matches

			require.NotEmpty(t, matches)
			assert.Contains(t, index.Document.Sentences[matches[0].SentenceIndex].Text, testCase.expected)
		})
	}
}

func TestSearch_DoesNotTreatAnotherDictionaryWordAsAMisspelling(t *testing.T) {
	result := indexText(t, "The desert is dry.").Search(ParseQuery("What is a dessert?"))

	assert.Empty(t, result.Matches)
}

func TestSearch_RatesAQuestionWithAbsentTermsAsUnanswerable(t *testing.T) {
	index := NewIndex(textanalysis.AnalyzePages(studyenginetest.MembranePages), lexicontest.Load(t))

	assert.Less(t, index.Search(ParseQuery("How do chloroplasts capture light in a cell?")).Answerability, 0.2)
}

func TestFittedModels_HaveAWeightForEveryFeature(t *testing.T) {
	index, query := indexText(t, "Cells divide."), ParseQuery("Do cells divide?")

	for _, feature := range index.ListRankingFeatures(query, fittedModels.WordStatistics)[0] {
		assert.Contains(t, fittedModels.Ranking, feature.Name, "run cmd/fitretrieval")
	}
	for _, feature := range index.ListAnswerabilityFeatures(query, fittedModels.WordStatistics, fittedModels.Ranking) {
		assert.Contains(t, fittedModels.Answerability, feature.Name, "run cmd/fitretrieval")
	}
}
