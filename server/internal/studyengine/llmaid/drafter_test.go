package llmaid_test

import (
	"strings"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/llm"
	"dogear/server/internal/llm/llmtest"
	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/llmaid"
	"dogear/server/internal/studyengine/studyenginetest"
)

// draftAid answers the model's calls with outputs in turn, repeating the last.
func draftAid(t *testing.T, aidType studyengine.AidType, outputs ...string) (studyengine.Aid, error) {
	t.Helper()
	var callCount atomic.Int64
	client, err := llm.New(llmtest.Start(t, func(call *llmtest.Call) {
		call.WriteText(outputs[min(int(callCount.Add(1)), len(outputs))-1])
		call.Finish("stop")
	}))
	require.NoError(t, err)
	request := studyengine.AidRequest{Type: aidType, Pages: studyenginetest.MembranePages, Terms: []string{"osmosis", "inflation"}, Places: []string{"Gate"}}
	return llmaid.New(client).DraftAid(t.Context(), request)
}

func TestDraftAid_RetriesAcrosticWithWrongInitials(t *testing.T) {
	aid, err := draftAid(t, studyengine.AidTypeMnemonic,
		`{"parts":[{"text":"eat"},{"text":"ice"}]}`, `{"parts":[{"text":"order"},{"text":"ice."}]}`)

	require.NoError(t, err)
	assert.Equal(t, "Order ice.", aid.Body)
}

func TestDraftAid_FailsIfStoryNeverNamesItsTerms(t *testing.T) {
	_, err := draftAid(t, studyengine.AidTypeStory, `{"parts":[{"text":"Osmosis wades in."},{"text":"The end."}]}`)

	assert.ErrorContains(t, err, "parts[1]")
}

func TestDraftAid_TakesMeaningsFromThePages(t *testing.T) {
	aid, err := draftAid(t, studyengine.AidTypeAssociation, `{"parts":[{"text":"Moss."},{"text":"A balloon.","meaning":"Invented"}]}`)

	require.NoError(t, err)
	assert.Equal(t, []studyengine.AidPair{
		{Term: "osmosis", Cue: "Moss.", Meaning: "Osmosis is the diffusion of water across a selectively permeable membrane."},
		{Term: "inflation", Cue: "A balloon."},
	}, aid.Pairs)
}

func TestDraftAid_KeepsTheLearnersPlaces(t *testing.T) {
	aid, err := draftAid(t, studyengine.AidTypePalace, `{"parts":[{"place":"Door","text":"Moss grows."},{"place":"Hall","text":"A balloon pops"}]}`)

	require.NoError(t, err)
	assert.Equal(t, []studyengine.AidLocus{{Place: "Gate", Item: "Moss grows: osmosis"}, {Place: "Hall", Item: "A balloon pops: inflation"}}, aid.Loci)
}

func TestDraftAid_OmitsMeaningsThatExceedTheContext(t *testing.T) {
	settings := llmtest.Start(t, func(call *llmtest.Call) {
		assert.Contains(t, call.GetPromptText(), "Osmosis is short")
		assert.NotContains(t, call.GetPromptText(), "Diffusion is")
		call.WriteText(`{"parts":[{"text":"Moss."},{"text":"A fuse."}]}`)
		call.Finish("stop")
	})
	settings.ContextTokenCount = 1024
	client, err := llm.New(settings)
	require.NoError(t, err)
	pages := []studyengine.Page{{Text: "Osmosis is short here. Diffusion is the number " + strings.Repeat("7", 900) + "."}}

	_, err = llmaid.New(client).DraftAid(t.Context(), studyengine.AidRequest{Type: studyengine.AidTypeAssociation, Pages: pages, Terms: []string{"osmosis", "diffusion"}})

	require.NoError(t, err)
}
