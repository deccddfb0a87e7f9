package builtintutor_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dogear/server/internal/lexicon/lexicontest"
	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/builtintutor"
	"dogear/server/internal/studyengine/studyenginetest"
)

// askInTurn asks questions as one session and returns the last answer.
func askInTurn(t *testing.T, request studyengine.TutorRequest, questions ...string) studyengine.AnswerBuffer {
	t.Helper()
	var answer studyengine.AnswerBuffer
	for _, question := range questions {
		answer, request.Question = studyengine.AnswerBuffer{}, question
		require.NoError(t, builtintutor.New(lexicontest.Load(t)).AnswerQuestion(t.Context(), request, &answer))
		request.History = append(request.History, studyengine.Turn{Question: question, Answer: answer.Text, Citations: answer.Citations})
	}
	return answer
}

func askChapter(t *testing.T, questions ...string) studyengine.AnswerBuffer {
	t.Helper()
	return askInTurn(t, studyengine.TutorRequest{Pages: studyenginetest.MembranePages, Depth: studyengine.DepthStandard}, questions...)
}

func askText(t *testing.T, text, question string) studyengine.AnswerBuffer {
	t.Helper()
	return askInTurn(t, studyengine.TutorRequest{Pages: []studyengine.Page{{ID: "only", Label: "1", Text: text}}}, question)
}

func TestAnswerQuestion_CitesTheAnsweringSentenceFirst(t *testing.T) {
	for name, testCase := range map[string]struct {
		questions     []string
		expectedQuote string
	}{
		"definition":         {[]string{"What is diffusion?"}, "Diffusion is the net movement"},
		"polite definition":  {[]string{"Could you please define osmosis for me?"}, "Osmosis is the diffusion"},
		"reason":             {[]string{"Why can’t glucose get in?"}, "large and polar"},
		"fact":               {[]string{"Who discovered aquaporins?"}, "Peter Agre"},
		"example":            {[]string{"Give me an example of diffusion"}, "For example, carbon dioxide"},
		"unstated aspect":    {[]string{"What is the function of aquaporins?"}, "passes through channels"},
		"pronoun":            {[]string{"What is diffusion?", "Does it need energy?"}, "It needs no energy"},
		"chained pronoun":    {[]string{"What is osmosis?", "Simpler", "Why does it happen?"}, "because dissolved solutes"},
		"bare question word": {[]string{"What are aquaporins?", "When?"}, "1992"},
		"bare example":       {[]string{"What is diffusion?", "Give me an example"}, "For example, carbon dioxide"},
		"change of subject":  {[]string{"What is diffusion?", "What is active transport?"}, "against its concentration gradient"},
		"named page":         {[]string{"Summarise page 86"}, "Active transport is the movement"},
	} {
		t.Run(name, func(t *testing.T) {
			answer := askChapter(t, testCase.questions...)

			require.NotEmpty(t, answer.Citations, answer.Text)
			assert.Contains(t, answer.Citations[0].Quote, testCase.expectedQuote)
		})
	}
}

func TestAnswerQuestion_NamesThePageAndEmphasisesTheTerm(t *testing.T) {
	answer := askInTurn(t, studyengine.TutorRequest{Pages: studyenginetest.MembranePages, Depth: studyengine.DepthBrief}, "What is osmosis?")

	assert.Equal(t, "# Page 85 explains\n\n**Osmosis** is the diffusion of water across a selectively permeable membrane. [^1]", answer.Text)
}

func TestAnswerQuestion_SaysMoreAtEachDepth(t *testing.T) {
	for _, question := range []string{"What is osmosis?", "Summarise these pages"} {
		previousCount := 0
		for _, depth := range []studyengine.Depth{studyengine.DepthBrief, studyengine.DepthStandard, studyengine.DepthDetailed} {
			answer := askInTurn(t, studyengine.TutorRequest{Pages: studyenginetest.MembranePages, Depth: depth}, question)
			assert.Greater(t, len(answer.Citations), previousCount, "question=%q depth=%s", question, depth)
			previousCount = len(answer.Citations)
		}
	}
}

func TestAnswerQuestion_SummarisesEveryPage(t *testing.T) {
	pageIDs := map[string]bool{}
	for _, citation := range askChapter(t, "Summarise these pages").Citations {
		pageIDs[citation.PageID] = true
	}

	assert.Len(t, pageIDs, len(studyenginetest.MembranePages))
}

func TestAnswerQuestion_SummarisesAPageWithoutAWholeSentence(t *testing.T) {
	answer := askText(t, "the cell membrane controls entry", "Summarise this page")

	require.Len(t, answer.Citations, 1)
	assert.Equal(t, "the cell membrane controls entry", answer.Citations[0].Quote)
}

func TestAnswerQuestion_ComparesUnderOneHeadingForEachSide(t *testing.T) {
	answer := askChapter(t, "What's the difference between active and passive transport?")

	assert.Regexp(t, `(?s)## Active transport\n\n.*against its.*## Passive transport\n\n.*needs no energy`, answer.Text)
}

func TestAnswerQuestion_SaysWhichSideOfAComparisonIsMissing(t *testing.T) {
	assert.Contains(t, askChapter(t, "Compare osmosis and mitosis").Text, "## Mitosis\n\nThe chosen pages don’t cover this.")
}

func TestAnswerQuestion_ListsMarkedItems(t *testing.T) {
	assert.Equal(t, 3, strings.Count(askChapter(t, "List the factors that affect diffusion").Text, "\n- the "))
}

func TestAnswerQuestion_ListsTheAnnouncedSteps(t *testing.T) {
	assert.Regexp(t, `- First.*\n- Next.*\n- Last`, askChapter(t, "How does the sodium pump work?").Text)
}

func TestAnswerQuestion_JoinsASentenceThatSpansTwoPages(t *testing.T) {
	assert.Contains(t, askChapter(t, "Why does a plant cell survive?").Text, "because its wall pushes back against the swelling.")
}

func TestAnswerQuestion_SimplerSplitsClausesAndDefinesTerms(t *testing.T) {
	assert.Contains(t, askChapter(t, "Which molecules cross the membrane freely?", "Simpler").Text, "\n- while ions and glucose need")
	assert.Contains(t, askChapter(t, "What is osmosis?", "Simpler").Text, "## Words to know\n\n- **Diffusion** is")
}

func TestAnswerQuestion_MoreAddsUnseenSentences(t *testing.T) {
	assert.Contains(t, askChapter(t, "What is osmosis?", "Tell me more").Citations[0].Quote, "Water keeps moving")
}

func TestAnswerQuestion_MoreEndsWhenNothingIsLeft(t *testing.T) {
	request := studyengine.TutorRequest{Pages: []studyengine.Page{{ID: "only", Text: "Osmosis is the diffusion of water."}}}

	assert.Contains(t, askInTurn(t, request, "What is osmosis?", "More").Text, "say no more about this")
}

func TestAnswerQuestion_RegeneratesADifferentAnswer(t *testing.T) {
	for _, question := range []string{"What is osmosis?", "Summarise these pages"} {
		first := askChapter(t, question)

		second := askInTurn(t, studyengine.TutorRequest{Pages: studyenginetest.MembranePages, ReplacedAnswer: first.Text}, question)

		assert.NotEqual(t, first.Citations, second.Citations)
		assert.NotEmpty(t, second.Citations)
	}
}

func TestAnswerQuestion_RefusesWhatThePagesDoNotCover(t *testing.T) {
	for question, expectedText := range map[string]string{
		"What is photosynthesis?":               "They don’t mention **photosynthesis**.",
		"What is the function of the ribosome?": "They don’t mention **ribosome**.",
		"Summarise page 12":                     "Page 12 isn’t one of the chosen pages.",
	} {
		answer := askChapter(t, question)

		assert.Contains(t, answer.Text, expectedText)
		assert.Empty(t, answer.Citations, question)
	}
}

func TestAnswerQuestion_EscapesMarkupInPageText(t *testing.T) {
	assert.Contains(t, askText(t, "Python writes a power as 2**3 [^1] in code.", "How does Python write a power?").Text, `2\*\*3 [\^1]`)
}

func TestAnswerQuestion_QuotesOnlyThePagesForAnyInput(t *testing.T) {
	words := []string{
		"what is", "why", "it", "simpler", "more", "compare", "and", "example of", "list", "summarise", "key terms", "page 1",
		"cell", "Osmosis", "is the", "three", "It", "called", ".", ":", "?", "\n\n", "•", "é", "**",
	}
	drawText := rapid.Map(rapid.SliceOfN(rapid.SampledFrom(words), 0, 30), func(drawn []string) string { return strings.Join(drawn, " ") })
	drawQuestion := rapid.Map(rapid.SliceOfN(rapid.SampledFrom(words), 0, 4), func(drawn []string) string { return strings.Join(drawn, " ") })
	rapid.Check(t, func(check *rapid.T) {
		pages := []studyengine.Page{{ID: "a", Label: "1", Text: drawText.Draw(check, "a")}, {ID: "b", Label: "2", Text: drawText.Draw(check, "b")}}

		answer := askInTurn(t, studyengine.TutorRequest{Pages: pages}, rapid.SliceOfN(drawQuestion, 1, 3).Draw(check, "questions")...)

		require.Equal(check, answer.Citations, studyengine.FilterVerifiedCitations(answer.Citations, pages))
		require.Contains(check, answer.Text, "\n\n", "expected a title and a body")
	})
}

func TestSuggestQuestions_AsksForASummaryThenAboutDefinedTerms(t *testing.T) {
	questions := builtintutor.New(lexicontest.Load(t)).SuggestQuestions(studyenginetest.MembranePages)

	assert.Equal(t, "Summarise these pages", questions[0])
	assert.ElementsMatch(t, []string{"What are aquaporins?", "What is diffusion?", "What is osmosis?"}, questions[1:])
}

func TestAnswerQuestion_AddsTheSentenceThatAReferenceDependsOn(t *testing.T) {
	answer := askText(t, "Oxygen slips through the membrane. Sodium ions cannot do this because of their charge.", "Why can't sodium ions pass?")

	assert.Contains(t, answer.Text, "Oxygen slips through the membrane. **Sodium ions** cannot")
}

func TestAnswerQuestion_ListsTheTermsThatAreDefinedAsKindsOfTheTopic(t *testing.T) {
	text := "An artery is a vessel that carries blood away.\n\nBlood is red.\n\nA vein is a vessel that returns blood."

	assert.Regexp(t, `- An artery.*\n- A vein`, askText(t, text, "What are the types of blood vessel?").Text)
}

func TestAnswerQuestion_PointsARequestForATestToPractice(t *testing.T) {
	assert.Contains(t, askChapter(t, "Quiz me on osmosis").Text, "Practise tab")
}

func TestAnswerQuestion_SaysWhenThereIsNothingToSummarise(t *testing.T) {
	assert.Contains(t, askText(t, "", "Summarise").Text, "no sentences to summarise")
}

func TestAnswerQuestion_SaysWhenASummaryHasNoMorePoints(t *testing.T) {
	pages := []studyengine.Page{{ID: "only", Label: "1", Text: "Water crosses the membrane."}}

	assert.Contains(t, askInTurn(t, studyengine.TutorRequest{Pages: pages}, "Summarise", "More").Text, "That’s everything")
}
