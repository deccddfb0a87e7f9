package aidterms_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/lexicon/lexicontest"
	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/aidterms"
	"dogear/server/internal/studyengine/studyenginetest"
)

func TestSuggestTerms_OffersDefinedTerms(t *testing.T) {
	terms, _ := aidterms.NewFinder(lexicontest.Load(t)).SuggestTerms(studyenginetest.MembranePages, "")

	assert.Subset(t, terms, []string{"diffusion", "osmosis", "active transport"})
}

func TestSuggestTerms_KeepsToThePassage(t *testing.T) {
	passage := "Osmosis is the diffusion of water across a selectively permeable membrane."

	terms, _ := aidterms.NewFinder(lexicontest.Load(t)).SuggestTerms(studyenginetest.MembranePages, passage)

	assert.Equal(t, []string{"osmosis", "diffusion"}, terms[:2])
	assert.NotContains(t, terms, "active transport")
}

func TestSuggestTerms_FindsLists(t *testing.T) {
	finder := aidterms.NewFinder(lexicontest.Load(t))
	for text, expected := range map[string][][]string{
		"Mitosis passes through prophase, metaphase, anaphase, and telophase in turn.": {{"prophase", "metaphase", "anaphase", "telophase"}},
		"Inputs:\n\n• Land: the soil. It is fixed.\n\n• Labour\n\n• The capital stock": {{"Land", "Labour", "capital stock"}},
		"However, the cell swells, and it bursts.":                                     nil,
	} {
		_, lists := finder.SuggestTerms([]studyengine.Page{{Text: text}}, "")

		assert.Equal(t, expected, lists, text)
	}
}

func TestDescribeTerms_PrefersTheDefinition(t *testing.T) {
	terms := aidterms.DescribeTerms(studyengine.AidRequest{Pages: studyenginetest.MembranePages, Terms: []string{"Active Transport"}})

	assert.Equal(t, "Active transport is the movement of a substance against its concentration gradient.", terms[0].Meaning)
}

func TestDescribeTerms_GivesNoMeaningToAbsentTerm(t *testing.T) {
	terms := aidterms.DescribeTerms(studyengine.AidRequest{Pages: studyenginetest.MembranePages, Terms: []string{"inflation"}})

	assert.Empty(t, terms[0].Meaning)
}
