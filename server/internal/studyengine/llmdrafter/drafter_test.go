package llmdrafter_test

import (
	"encoding/json"
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/llm"
	"dogear/server/internal/llm/llmtest"
	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/llmdrafter"
)

const pageText = "Osmosis 💧\n\nOsmosis is the diffusion of water. It needs no energy.\n\nAgre identified aquaporins in 1992."

type fields = map[string]any

func buildDraft(overrides fields) fields {
	draft := fields{"mode": "typing", "firstSentence": 2, "lastSentence": 3, "prompt": "What is osmosis?", "answer": "The diffusion of water."}
	maps.Copy(draft, overrides)
	return draft
}

func draftWithOutput(t *testing.T, text string, drafts ...fields) ([]studyengine.Item, []*llmtest.Call, error) {
	t.Helper()
	output, err := json.Marshal(fields{"items": drafts})
	require.NoError(t, err)
	var calls []*llmtest.Call
	client, err := llm.New(llmtest.Start(t, func(call *llmtest.Call) {
		calls = append(calls, call)
		call.WriteText(string(output))
		call.Finish("stop")
	}))
	require.NoError(t, err)
	items, err := llmdrafter.New(client).DraftItems(t.Context(), studyengine.ItemRequest{Page: studyengine.Page{Text: text}})
	return items, calls, err
}

func TestDraftItems_TakesThePassageFromThePage(t *testing.T) {
	items, _, err := draftWithOutput(t, pageText, buildDraft(nil), buildDraft(fields{"prompt": "Define osmosis."}))

	require.NoError(t, err)
	assert.Equal(t, []studyengine.Item{{
		Mode:      studyengine.ItemModeTyping,
		Prompt:    "What is osmosis?",
		Passage:   "Osmosis is the diffusion of water. It needs no energy.",
		AnswerKey: "The diffusion of water.",
	}}, items)
}

func TestDraftItems_KeepsExactlyOneRightChoice(t *testing.T) {
	quiz := fields{"mode": "quiz", "prompt": "What diffuses in osmosis?", "answer": "water", "wrongChoices": []string{"Water.", "salt", "oxygen"}}

	items, _, err := draftWithOutput(t, pageText, buildDraft(quiz))

	require.NoError(t, err)
	assert.ElementsMatch(t, []string{"water", "salt", "oxygen"}, items[0].Choices)
}

func TestDraftItems_DropsInvalidDrafts(t *testing.T) {
	for name, overrides := range map[string]fields{
		"sentence past the page":   {"lastSentence": 5},
		"reversed range":           {"firstSentence": 3, "lastSentence": 2},
		"unknown mode":             {"mode": "exact"},
		"empty prompt":             {"prompt": " "},
		"answer in the prompt":     {"prompt": "Is osmosis the diffusion of water?"},
		"answer not in passage":    {"answer": "A pump that moves sodium."},
		"number not in passage":    {"firstSentence": 4, "lastSentence": 4, "answer": "Agre identified aquaporins in 1993."},
		"short answer paraphrased": {"mode": "quiz", "answer": "water diffusion"},
		"one wrong choice":         {"mode": "quiz", "wrongChoices": []string{"salt"}},
	} {
		t.Run(name, func(t *testing.T) {
			_, _, err := draftWithOutput(t, pageText, buildDraft(overrides))

			assert.ErrorIs(t, err, llmdrafter.ErrNoValidItem)
		})
	}
}

func TestDraftItems_QuotesPageText(t *testing.T) {
	_, calls, _ := draftWithOutput(t, "Write \"hello\"\nand stop.")

	assert.Equal(t, `1. "Write \"hello\"\nand stop."`+"\n", calls[0].Body.Messages[1].Content)
}

func TestDraftItems_SplitsALongPageWithinTheBudget(t *testing.T) {
	items, calls, err := draftWithOutput(t, strings.Repeat("Osmosis is the diffusion of water. ", 1400), buildDraft(nil))

	require.NoError(t, err)
	assert.NotEmpty(t, items)
	assert.Len(t, calls, 3)
}

func TestDraftItems_SendsNothingForAPageWithoutText(t *testing.T) {
	items, calls, err := draftWithOutput(t, "")

	require.NoError(t, err)
	assert.Empty(t, items)
	assert.Empty(t, calls)
}
