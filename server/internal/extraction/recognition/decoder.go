package recognition

import (
	"cmp"
	"math"
	"slices"

	"dogear/server/internal/lexicon"
)

// Reading is one way to spell a word.
type Reading struct {
	Text        string
	Probability float64
}

// Word is a run of characters between spaces.
type Word struct {
	// Readings has at least one element, likeliest first.
	Readings []Reading
	// StartX and EndX bound the word in strip pixels.
	StartX, EndX float64
}

// Decoder turns lattices into words.
type Decoder struct {
	Lexicon *lexicon.Lexicon
}

// Decode returns the words of lattice from left to right.
func (d Decoder) Decode(lattice Lattice) []Word {
	glyphs := lattice.findGlyphs()
	var words []Word
	first, firstStep := 0, 0
	for index, current := range glyphs {
		endStep := len(lattice)
		if index+1 < len(glyphs) {
			sum := 0.0
			for _, step := range lattice[current.lastStep:glyphs[index+1].firstStep] {
				sum += step.getProbability(space)
			}
			if sum < 0.08 {
				continue
			}
			endStep = (current.lastStep + glyphs[index+1].firstStep + 1) / 2
		}
		span := lattice[firstStep:endStep]
		var readings []Reading
		for _, text := range span.searchSpellings() {
			if text != "" {
				readings = append(readings, Reading{Text: text, Probability: span.ComputeLikelihood(text)})
			}
		}
		slices.SortStableFunc(readings, func(a, b Reading) int { return cmp.Compare(b.Probability, a.Probability) })
		words = append(words, Word{
			Readings: readings,
			StartX:   math.Max(0, float64(glyphs[first].firstStep)-0.5) * StepWidth,
			EndX:     (float64(current.lastStep) + 1.5) * StepWidth,
		})
		first, firstStep = index+1, endStep
	}
	return words
}
