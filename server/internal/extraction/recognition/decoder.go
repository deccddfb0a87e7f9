package recognition

import (
	"cmp"
	"image"
	"math"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"dogear/server/internal/lexicon"
)

const (
	// The right spelling may be none of the candidates. That chance has a weight of its own, which
	// grows as the image gets less clear, so that an implausible word can be doubtful without a rival.
	clearUnlistedWeight   = 0.0002
	unclearUnlistedWeight = 0.004
	// characterBonus offsets, per character, the model's tendency to omit a faint one.
	characterBonus  = 1.1
	maxReadingCount = 8
	// maxRevisionProbability selects the words whose readings are ranked a second time.
	maxRevisionProbability = 0.97
)

// Reading is one way to spell a word.
type Reading struct {
	Text string
	// Probability is the posterior probability that Text is what is printed.
	Probability float64
	// Likelihood is the evidence of the image alone.
	Likelihood float64
}

// Word is a run of characters between spaces.
type Word struct {
	// Readings has at least one element, likeliest first.
	Readings []Reading
	// StartX and EndX bound the word's ink in strip pixels.
	StartX, EndX float64
	// SpanStartX and SpanEndX also take in half of the space on each side.
	SpanStartX, SpanEndX float64
	// SpacingProbability is the posterior probability that spaces bound the word, and none is within it.
	SpacingProbability float64

	position       wordPosition
	ligatureFactor float64
	// lattices holds the word's steps from each time that it was recognised.
	lattices []Lattice
}

// GetLiteralReading returns the reading that the image alone favours.
func (w Word) GetLiteralReading() Reading {
	return findLiteralReading(w.Readings)
}

// Decoder turns lattices into words.
type Decoder struct {
	// Lexicon may be nil, for text that is not English.
	Lexicon *lexicon.Lexicon
	Style   Style
}

// Style is what a first reading shows of a page's habits. The zero value suits most pages.
type Style struct {
	// UnknownWordShare is the share of the clear lower-case words that the lexicon lacks.
	UnknownWordShare float64
	UsesSingleQuotes bool
	// LostTailShare is the result of MeasureLostTailShare.
	LostTailShare float64
}

// Neighbors are the words around a word in its paragraph. Each is empty where there is none.
type Neighbors struct {
	Previous, Next string
	// IsWhole is false for a word that a line break or a page break may have cut.
	IsWhole bool
}

// Decode returns the words of one line from left to right. lattice is the recognition of strip,
// which has dark text on white.
func (d Decoder) Decode(lattice Lattice, strip *image.Gray) []Word {
	RestoreDashes(lattice, strip)
	glyphs := lattice.findGlyphs()
	if len(glyphs) == 0 {
		return nil
	}
	gaps := measureGaps(lattice, glyphs, strip)
	markScripts(lattice, glyphs, gaps, strip)
	applyTypographyRules(glyphs, gaps)
	measureDashSpaces(glyphs, gaps, strip)
	spans := d.divideIntoWords(glyphs, gaps)

	words := make([]Word, len(spans))
	for index, span := range spans {
		start, end := span.start, span.end
		words[index] = d.Revise(Word{
			StartX:             start.endX,
			EndX:               end.startX,
			SpanStartX:         float64(start.step * StepWidth),
			SpanEndX:           float64(end.step * StepWidth),
			SpacingProbability: span.probability,
			position:           getPosition(glyphs, start, end),
			ligatureFactor:     measureLigatureFactor(glyphs[start.glyphIndex:end.glyphIndex], start.endX, strip),
		}, lattice[start.step:end.step])
	}
	return words
}

// Revise ranks the readings of word again, with the lattices of any further images of it.
func (d Decoder) Revise(word Word, lattices ...Lattice) Word {
	word.lattices = slices.Concat(word.lattices, lattices)
	if len(word.lattices) == 0 {
		return word // A list marker is found in the ink alone.
	}
	likelihoods := map[string]float64{}
	for _, spelling := range d.listSpellings(word) {
		likelihoods[normalizeSpelling(spelling)] += combineLikelihoods(word.lattices, spelling)
	}
	d.addLigatureReadings(likelihoods, word.ligatureFactor)
	d.addTailedReadings(likelihoods)
	word.Readings = d.weighReadings(likelihoods, word.position)
	return word
}

// ReviseInContext is Revise for a word whose neighbours are known, also across line breaks.
func (d Decoder) ReviseInContext(word Word, neighbors Neighbors) Word {
	previous, _ := utf8.DecodeLastRuneInString(neighbors.Previous)
	word.position.followsLowerCase = continuesSentence(previous)
	// A word that was read in lower case is no evidence of a sentence's end: the stop may end an abbreviation.
	word.position.startsSentence = strings.ContainsRune(".!?", previous) && startsWithUpper(word.Readings[0].Text)
	word.position.nextClass = d.classifyWord(neighbors.Next)
	word.position.isWhole = neighbors.IsWhole
	last, _ := utf8.DecodeLastRuneInString(word.Readings[0].Text)
	if word.Readings[0].Probability >= maxRevisionProbability && unicode.IsLetter(last) && word.position.nextClass != classSentenceOpener {
		return word
	}
	return d.Revise(word)
}

// JoinWords returns the word whose parts, head and tail, are on two lines. It cannot be revised.
func (d Decoder) JoinWords(head, tail Word, keepsHyphen bool) Word {
	likelihoods := map[string]float64{}
	for _, first := range head.Readings {
		if !keepsHyphen {
			first.Text = strings.TrimRight(first.Text, "-")
		}
		for _, second := range tail.Readings {
			likelihoods[normalizeSpelling(first.Text+second.Text)] += first.Likelihood * second.Likelihood
		}
	}
	position := wordPosition{followsLowerCase: head.position.followsLowerCase, nextClass: tail.position.nextClass}
	return Word{Readings: d.weighReadings(likelihoods, position), SpacingProbability: head.SpacingProbability * tail.SpacingProbability, position: position}
}

// combineLikelihoods is the power mean with exponent 1/2. Unlike a product it keeps a spelling
// that only one lattice supports, so that a disagreement lowers the confidence.
func combineLikelihoods(lattices []Lattice, spelling string) float64 {
	rootMean := 0.0
	for _, lattice := range lattices {
		rootMean += math.Sqrt(lattice.ComputeLikelihood(spelling)) / float64(len(lattices))
	}
	return rootMean * rootMean
}

// weighReadings applies the prior, and returns the likeliest readings.
func (d Decoder) weighReadings(likelihoods map[string]float64, position wordPosition) []Reading {
	readings := make([]Reading, 0, len(likelihoods))
	for text, likelihood := range likelihoods {
		readings = append(readings, Reading{Text: text, Likelihood: likelihood})
	}
	slices.SortFunc(readings, func(a, b Reading) int { return strings.Compare(a.Text, b.Text) })
	literal := findLiteralReading(readings)
	totalWeight := clearUnlistedWeight + unclearUnlistedWeight*max(0, 1-literal.Likelihood)
	for index, reading := range readings {
		extraLength := utf8.RuneCountInString(reading.Text) - utf8.RuneCountInString(literal.Text)
		cost := d.computeCost(reading.Text, position) + chargeUnless(!position.startsSentence || startsWithUpper(reading.Text), missingCapitalCost)
		readings[index].Probability = reading.Likelihood * math.Exp(characterBonus*float64(extraLength)-cost)
		totalWeight += readings[index].Probability
	}
	for index := range readings {
		readings[index].Probability /= totalWeight
	}
	slices.SortStableFunc(readings, func(a, b Reading) int { return cmp.Compare(b.Probability, a.Probability) })
	return readings[:min(len(readings), maxReadingCount)]
}

func findLiteralReading(readings []Reading) Reading {
	return slices.MaxFunc(readings, func(a, b Reading) int { return cmp.Compare(a.Likelihood, b.Likelihood) })
}
