package recognition

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/lexicon/lexicontest"
)

func TestReviseInContext_ChoosesTheStopByTheNextWord(t *testing.T) {
	likelyStop, likelyComma := Step{{'.', 0.6}, {',', 0.4}}, Step{{',', 0.7}, {'.', 0.3}}
	for name, test := range map[string]struct {
		lattice        Lattice
		next, expected string
	}{
		"comma before a lower-case word":     {buildLattice("century."), "the", "century,"},
		"comma after a short name":           {buildLattice("Asia*", likelyStop), "using", "Asia,"},
		"comma between names":                {buildLattice("Iraq*", likelyStop), "Iran", "Iraq,"},
		"full stop after an abbreviation":    {buildLattice("Inc*", likelyStop), "and", "Inc."},
		"full stop before a sentence opener": {buildLattice("cell*", likelyComma), "The", "cell."},
		"faint stop before an opener":        {buildLattice("cell*", Step{{blank, 0.9}, {'.', 0.1}}), "The", "cell."},
		"full stop at a paragraph's end":     {buildLattice("cell*", likelyComma), "", "cell."},
		"clear comma before an opener":       {buildLattice("thinking,"), "Why", "thinking,"},
	} {
		t.Run(name, func(t *testing.T) {
			decoder := Decoder{Lexicon: lexicontest.Load(t)}
			revised := decoder.ReviseInContext(decodeLattice(decoder, test.lattice)[0], Neighbors{Next: test.next})
			assert.Equal(t, test.expected, revised.Readings[0].Text)
		})
	}
}

func TestMeasureLostTailShare_GrowsWithTheCommasReadAsFullStops(t *testing.T) {
	measure := func(text string) float64 {
		return MeasureLostTailShare(decodeLattice(Decoder{Lexicon: lexicontest.Load(t)}, buildLattice(text)))
	}
	assert.InDelta(t, 0, measure("salts, sugars, acids, and water"), 0.01)
	assert.InDelta(t, 0.5, measure("salts. sugars. acids, and water"), 0.01)
}
