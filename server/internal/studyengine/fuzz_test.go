package studyengine_test

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"dogear/server/internal/lexicon/lexicontest"
	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/aidterms"
	"dogear/server/internal/studyengine/builtindrafter"
	"dogear/server/internal/studyengine/builtingrader"
	"dogear/server/internal/studyengine/builtintutor"
	"dogear/server/internal/studyengine/studyenginetest"
	"dogear/server/internal/usertext"
)

// fuzzPage calls check with a page of any text that the server could store, and with a text that the learner typed.
func fuzzPage(f *testing.F, check func(t *testing.T, page studyengine.Page, typedText string)) {
	for _, page := range studyenginetest.MembranePages {
		f.Add(page.Text, "What is osmosis?")
	}
	f.Add("İ ﬁbre is 10² Å wide because the éa is not.", "Compare İ and éa")
	f.Fuzz(func(t *testing.T, pageText, typedText string) {
		page := studyengine.Page{ID: "page", Label: "1", Text: usertext.Normalize(pageText)}
		if strings.TrimSpace(page.Text) == "" {
			t.Skip()
		}
		check(t, page, usertext.Normalize(typedText))
	})
}

func FuzzBuiltInTutor(f *testing.F) {
	tutor := builtintutor.New(lexicontest.Load(f))
	fuzzPage(f, func(t *testing.T, page studyengine.Page, question string) {
		var answer studyengine.AnswerBuffer
		request := studyengine.TutorRequest{Pages: []studyengine.Page{page}, Question: question, Depth: studyengine.DepthStandard}

		require.NoError(t, tutor.AnswerQuestion(t.Context(), request, &answer))

		require.True(t, answer.Text != "" && utf8.ValidString(answer.Text), "text=%q", answer.Text)
		require.Equal(t, answer.Citations, studyengine.FilterVerifiedCitations(answer.Citations, request.Pages))
	})
}

func FuzzBuiltInDrafter(f *testing.F) {
	drafter, finder := builtindrafter.New(lexicontest.Load(f)), aidterms.NewFinder(lexicontest.Load(f))
	fuzzPage(f, func(t *testing.T, page studyengine.Page, _ string) {
		items, err := drafter.DraftItems(t.Context(), studyengine.ItemRequest{Page: page, ChapterPages: []studyengine.Page{page}})
		terms, _ := finder.SuggestTerms([]studyengine.Page{page}, "")

		require.NoError(t, err)
		for _, item := range items {
			require.Contains(t, page.Text, item.Passage)
			require.True(t, utf8.ValidString(item.Passage+" "+item.Prompt+" "+item.AnswerKey), "item=%q", item)
		}
		require.True(t, utf8.ValidString(strings.Join(terms, " ")), "terms=%q", terms)
	})
}

func FuzzBuiltInGrader(f *testing.F) {
	grader := builtingrader.New(lexicontest.Load(f))
	fuzzPage(f, func(t *testing.T, page studyengine.Page, answer string) {
		item := studyengine.Item{Mode: studyengine.ItemModeTyping, Prompt: "What does the page say?", Passage: page.Text}

		grade, err := grader.GradeAnswer(t.Context(), studyengine.GradingRequest{Item: item, Pages: []studyengine.Page{page}, Answer: answer})

		require.NoError(t, err)
		require.True(t, grade.Score >= 0 && grade.Score <= 100, "score=%d", grade.Score)
		require.True(t, utf8.ValidString(grade.Feedback), "feedback=%q", grade.Feedback)
	})
}
