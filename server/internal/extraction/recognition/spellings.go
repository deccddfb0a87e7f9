package recognition

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
)

const (
	// minClearLikelihood is the likelihood from which a common word needs no search for rivals.
	minClearLikelihood = 0.98
	// minNeighborSearchCost limits the search for lexicon neighbours to rare and unknown words.
	minNeighborSearchCost = 2.0
)

var (
	// The model often emits one label per stroke of a double quotation mark, and per half of a dash.
	doubledQuotationPattern = regexp.MustCompile(`""+|''`)
	// The second stroke of a closing quotation mark after a stop also comes out as a comma.
	commaStrokePattern = regexp.MustCompile(`(\pL{2}[.,!?])["'],$`)
	doubledDashPattern = regexp.MustCompile(`[-—]*—[-—]*|--+`)
)

// listSpellings returns the distinct spellings of word that are worth scoring.
func (d Decoder) listSpellings(word Word) []string {
	var spellings []string
	for _, lattice := range word.lattices {
		literal := spellGlyphs(lattice.findGlyphs())
		spellings = append(spellings, literal)
		if lattice.ComputeLikelihood(literal) < minClearLikelihood || d.computeCost(literal, word.position) >= minNeighborSearchCost {
			spellings = slices.Concat(spellings, lattice.searchSpellings(), d.listNeighborSpellings(literal, word.position))
		}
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
	if !strings.ContainsAny(spelling, `"'-—`) {
		return spelling
	}
	spelling = doubledQuotationPattern.ReplaceAllString(spelling, `"`)
	spelling = commaStrokePattern.ReplaceAllString(spelling, `$1"`)
	return doubledDashPattern.ReplaceAllString(spelling, "—")
}
