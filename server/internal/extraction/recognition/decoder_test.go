package recognition

import (
	"cmp"
	"image"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/lexicon/lexicontest"
)

const clearProbability = 0.999

// buildLattice gives each character of text a step and a blank. A "*" takes the next of unclearSteps.
func buildLattice(text string, unclearSteps ...Step) Lattice {
	var lattice Lattice
	for _, character := range text {
		step := Step{{character, clearProbability}}
		if character == '*' {
			step, unclearSteps = slices.Clone(unclearSteps[0]), unclearSteps[1:]
			slices.SortFunc(step, func(a, b Candidate) int { return cmp.Compare(b.Probability, a.Probability) })
		}
		lattice = append(lattice, step, Step{{blank, clearProbability}})
	}
	return lattice
}

// decodeLattice uses an all-black strip, which shows no gaps, so that the lattice alone decides.
func decodeLattice(decoder Decoder, lattice Lattice) []Word {
	return decoder.Decode(lattice, image.NewGray(image.Rect(0, 0, len(lattice)*StepWidth, StripHeight)))
}

func spellWords(words []Word) string {
	texts := make([]string, len(words))
	for index, word := range words {
		texts[index] = word.Readings[0].Text
	}
	return strings.Join(texts, " ")
}

func TestDecode_ChoosesThePlausibleSpelling(t *testing.T) {
	weakSpace := Step{{blank, 0.88}, {space, 0.12}}
	for name, test := range map[string]struct {
		lattice  Lattice
		expected string
	}{
		"known word over an unknown one":     {buildLattice("in t*e cell", Step{{'b', 0.8}, {'h', 0.2}}), "in the cell"},
		"clear technical term":               {buildLattice("an aquaporin opens"), "an aquaporin opens"},
		"digit within a number":              {buildLattice("row 1,4*0 metres", Step{{'o', 0.7}, {'0', 0.3}}), "row 1,400 metres"},
		"capital within an acronym":          {buildLattice("the G*S map", Step{{'l', 0.7}, {'I', 0.3}}), "the GIS map"},
		"comma before a lower-case word":     {buildLattice("salts. which dissolve"), "salts, which dissolve"},
		"full stop after an abbreviation":    {buildLattice("salts etc. dissolve"), "salts etc. dissolve"},
		"weak space between known words":     {buildLattice("the name*of it", weakSpace), "the name of it"},
		"no weak space within a known word":  {buildLattice("the mem*brane is", weakSpace), "the membrane is"},
		"space after a comma":                {buildLattice("cells,tissues and organs"), "cells, tissues and organs"},
		"no space inside punctuation":        {buildLattice(`he said : " No ! "`), `he said: "No!"`},
		"two apostrophes as a quotation":     {buildLattice("teach him,'' he said"), `teach him," he said`},
		"beginning of a word at a line end":  {buildLattice("a corner and rec*g-", Step{{'o', 0.9}, {'a', 0.1}}), "a corner and recog-"},
		"acronym that starts with a word":    {buildLattice("makes AT* from sugar", Step{{'P', 0.6}, {blank, 0.4}}), "makes ATP from sugar"},
		"no capital in mid-sentence":         {buildLattice("it *as wet", Step{{'W', 0.6}, {'w', 0.4}}), "it was wet"},
		"speck after a short common word":    {buildLattice("it was* wet", Step{{'.', 0.7}, {blank, 0.3}}), "it was wet"},
		"quotation stroke read as a comma":   {buildLattice("it is there.', He left"), `it is there." He left`},
		"no space after a closed dash":       {buildLattice("one thing— liberty"), "one thing—liberty"},
		"comma after a year":                 {buildLattice("in 1972. the rules"), "in 1972, the rules"},
		"full stop of an enumerator":         {buildLattice("3. add the salt"), "3. add the salt"},
		"comma between thousands":            {buildLattice("about 40*000 cells", Step{{'.', 0.7}, {',', 0.3}}), "about 40,000 cells"},
		"identifier in camel case":           {buildLattice("call getBa*ance now", Step{{'1', 0.7}, {'l', 0.3}}), "call getBalance now"},
		"digit that looks like a plural":     {buildLattice("in 196* it", Step{{'s', 0.8}, {'5', 0.2}}), "in 1965 it"},
		"degree sign in a coordinate":        {buildLattice("at 8*41'N today", Step{{'°', 0.9}, {blank, 0.1}}), "at 8°41'N today"},
		"doubled letter across a blank step": {buildLattice("a cell wall"), "a cell wall"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, spellWords(decodeLattice(Decoder{Lexicon: lexicontest.Load(t)}, test.lattice)))
		})
	}
}

func TestDecode_PrefersABookTerm(t *testing.T) {
	lattice := buildLattice("an aquap*rin opens", Step{{'e', 0.8}, {'o', 0.2}})
	decoder := Decoder{Lexicon: lexicontest.Load(t).WithTerms([]string{"aquaporin"})}
	assert.Equal(t, "an aquaporin opens", spellWords(decodeLattice(decoder, lattice)))
}

func TestDecode_CorrectsNothingWithoutALexicon(t *testing.T) {
	lattice := buildLattice("in t*e cell", Step{{'b', 0.8}, {'h', 0.2}})
	assert.Equal(t, "in tbe cell", spellWords(decodeLattice(Decoder{}, lattice)))
}

func TestDecode_KeepsSingleQuotationMarksOnAPageThatUsesThem(t *testing.T) {
	lattice := buildLattice("a *cell wall", Step{{'\'', 0.6}, {'"', 0.4}})
	decoder := Decoder{Lexicon: lexicontest.Load(t), Style: Style{UsesSingleQuotes: true}}
	assert.Equal(t, "a 'cell wall", spellWords(decodeLattice(decoder, lattice)))
}

func TestDecode_TrustsAnUnknownWordAmongManyOthers(t *testing.T) {
	lattice := buildLattice("in *get nisi", Step{{'e', 0.97}, {blank, 0.03}})
	decoder := Decoder{Lexicon: lexicontest.Load(t), Style: Style{UnknownWordShare: 0.3}}
	assert.Greater(t, decoder.EstimateConfidence(decodeLattice(decoder, lattice)[1]), 0.9)
}

func TestDecode_DoubtsOnlyTheWordsBesideAnUncertainSpace(t *testing.T) {
	lattice := buildLattice("the work*place is", Step{{blank, 0.85}, {space, 0.15}})
	words := decodeLattice(Decoder{Lexicon: lexicontest.Load(t)}, lattice)
	assert.Greater(t, words[0].SpacingProbability, 0.99)
	assert.Less(t, words[1].SpacingProbability, 0.9)
}

func TestEstimateConfidence_WeighsARivalByItsKind(t *testing.T) {
	estimateAgainst := func(rivalText string) float64 {
		readings := []Reading{{Text: "sea-cow", Probability: 0.8}, {Text: rivalText, Probability: 0.2}}
		return Decoder{}.EstimateConfidence(Word{Readings: readings, SpacingProbability: 1})
	}
	assert.InDelta(t, 1, estimateAgainst("sea—cow"), 1e-9)
	assert.Less(t, estimateAgainst("Sea-cow"), estimateAgainst("sea—cow"))
	assert.Less(t, estimateAgainst("sea-crow"), estimateAgainst("Sea-cow"))
	assert.Less(t, estimateAgainst("sea-cow,"), estimateAgainst("seacow"))
}

func TestEstimateConfidence_DoubtsAFaintOpeningQuoteMoreThanAFaintComma(t *testing.T) {
	estimate := func(text string) float64 {
		readings := []Reading{{Text: text, Probability: 0.8}, {Text: "cell", Probability: 0.2}}
		return Decoder{}.EstimateConfidence(Word{Readings: readings, SpacingProbability: 1})
	}
	assert.Less(t, estimate("'cell"), estimate("cell,"))
}

func TestEstimateConfidence_TrustsAnUnknownNameMoreThanAnUnknownWord(t *testing.T) {
	estimate := func(text string) float64 {
		word := Word{Readings: []Reading{{Text: text, Probability: 0.7}}, SpacingProbability: 1}
		return Decoder{Lexicon: lexicontest.Load(t)}.EstimateConfidence(word)
	}
	assert.Greater(t, estimate("Schwerner"), 0.98)
	assert.Less(t, estimate("schwerner"), 0.9)
}

func TestDecode_KeepsALongWordWhoseGapsAreAllDoubtful(t *testing.T) {
	const text = "simultaneously"
	doubtfulGaps := slices.Repeat([]Step{{{blank, 0.99}, {space, 0.01}}}, len(text)-1)
	lattice := buildLattice(strings.Join(strings.Split(text, ""), "*"), doubtfulGaps...)
	assert.Equal(t, text, spellWords(decodeLattice(Decoder{Lexicon: lexicontest.Load(t)}, lattice)))
}

func TestRevise_LowersConfidenceWhenLatticesDisagree(t *testing.T) {
	decoder := Decoder{Lexicon: lexicontest.Load(t)}
	word := decodeLattice(decoder, buildLattice("form"))[0]
	revised := decoder.Revise(word, buildLattice("farm"))
	assert.Greater(t, word.Readings[0].Probability, 0.95)
	assert.Less(t, revised.Readings[0].Probability, 0.6)
}

func TestJoinWords_RanksTheWholeWord(t *testing.T) {
	head := Word{Readings: []Reading{{Text: "mem-", Likelihood: 1}}}
	tail := Word{Readings: []Reading{{Text: "crane", Likelihood: 0.6}, {Text: "brane", Likelihood: 0.4}}}
	assert.Equal(t, "membrane", Decoder{Lexicon: lexicontest.Load(t)}.JoinWords(head, tail, false).Readings[0].Text)
}

func TestSuggest_PrefersAKnownWordToAnUnknownOne(t *testing.T) {
	readings := []Reading{{Text: "cormer", Probability: 0.4}, {Text: "corner", Probability: 0.2}}
	suggestions, isFirstLikelier := Decoder{Lexicon: lexicontest.Load(t)}.Suggest(readings)
	assert.Equal(t, []string{"corner"}, suggestions)
	assert.True(t, isFirstLikelier)
}

func TestSuggest_OffersABookTermThatTheModelDidNotList(t *testing.T) {
	decoder := Decoder{Lexicon: lexicontest.Load(t).WithTerms([]string{"aquaporin"})}
	suggestions, _ := decoder.Suggest(decodeLattice(decoder, buildLattice("aquaparin"))[0].Readings)
	assert.Contains(t, suggestions, "aquaporin")
}

func TestSuggest_KeepsACommonWordAsTheLikelier(t *testing.T) {
	readings := []Reading{{Text: "form", Probability: 0.5}, {Text: "from", Probability: 0.3}}
	suggestions, isFirstLikelier := Decoder{Lexicon: lexicontest.Load(t)}.Suggest(readings)
	assert.Equal(t, []string{"from"}, suggestions)
	assert.False(t, isFirstLikelier)
}

func TestSuggest_OmitsUnlikelyPunctuationVariants(t *testing.T) {
	readings := []Reading{{Text: "Kloos,", Probability: 0.8}, {Text: "Kloos.", Probability: 0.02}}
	suggestions, _ := Decoder{Lexicon: lexicontest.Load(t)}.Suggest(readings)
	assert.Empty(t, suggestions)
}

func TestComputeLikelihood_SumsOverAlignments(t *testing.T) {
	step := Step{{'a', 0.5}, {blank, 0.5}}
	assert.InDelta(t, 0.75, Lattice{step, step}.ComputeLikelihood("a"), 1e-3)
}
