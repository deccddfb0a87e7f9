package recognition

import (
	"maps"
	"regexp"
	"slices"
	"strings"
	"unicode"
)

const (
	// minNeighborSearchCost limits the search for lexicon neighbours to rare and unknown words.
	minNeighborSearchCost = 2.0
	// ligatureShare is the likelihood of "flour" as a share of that of "four": the model often
	// reads the ligature "fl" as one "f".
	ligatureShare = 0.1
)

var (
	// The model often emits one label per stroke of a double quotation mark, and per half of a dash.
	doubledQuotationPattern = regexp.MustCompile(`""+|''`)
	doubledDashPattern      = regexp.MustCompile(`[-—]*—[-—]*`)
	// lostLigaturePattern matches an "f" that may be "fl".
	lostLigaturePattern = regexp.MustCompile(`f[aeiouy]`)
)

// listSpellings returns the distinct spellings of word that are worth scoring.
func (d Decoder) listSpellings(word Word) []string {
	var spellings []string
	for _, lattice := range word.lattices {
		literal := spellGlyphs(lattice.findGlyphs())
		spellings = slices.Concat(spellings, []string{literal}, lattice.searchSpellings(), d.listNeighborSpellings(literal, word.position))
	}
	slices.Sort(spellings)
	return slices.DeleteFunc(slices.Compact(spellings), func(spelling string) bool { return spelling == "" })
}

// listNeighborSpellings returns the lexicon's neighbours of spelling, in its case and with its punctuation.
func (d Decoder) listNeighborSpellings(spelling string, position wordPosition) []string {
	var neighborSpellings []string
	for _, bounds := range corePattern.FindAllStringIndex(spelling, -1) {
		core := spelling[bounds[0]:bounds[1]]
		if d.Lexicon == nil || d.computeCoreCost(core, position) < minNeighborSearchCost {
			continue
		}
		for _, neighbor := range d.Lexicon.FindNeighbors(core) {
			neighborSpellings = append(neighborSpellings, spelling[:bounds[0]]+copyCase(core, neighbor)+spelling[bounds[1]:])
		}
	}
	return neighborSpellings
}

// addLigatureReadings credits each known "fl" word with a share of its spelling without the "l".
func (d Decoder) addLigatureReadings(likelihoods map[string]float64) {
	for text, likelihood := range maps.Clone(likelihoods) {
		for _, bounds := range lostLigaturePattern.FindAllStringIndex(text, -1) {
			restored := text[:bounds[0]] + "fl" + text[bounds[0]+1:]
			if d.Lexicon != nil && d.Lexicon.Contains(strings.TrimFunc(restored, unicode.IsPunct)) {
				likelihoods[restored] += ligatureShare * likelihood
			}
		}
	}
}

func copyCase(model, word string) string {
	letters := []rune(word)
	switch {
	case len(model) > 1 && model == strings.ToUpper(model):
		return strings.ToUpper(word)
	case startsWithUpper(model) && len(letters) > 0:
		letters[0] = unicode.ToUpper(letters[0])
	}
	return string(letters)
}

func normalizeSpelling(spelling string) string {
	spelling = doubledQuotationPattern.ReplaceAllString(spelling, `"`)
	return doubledDashPattern.ReplaceAllString(spelling, "—")
}
