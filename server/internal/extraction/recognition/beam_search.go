package recognition

import (
	"cmp"
	"slices"
	"strings"
	"unicode/utf8"
)

const (
	beamWidth = 16
	// minRelativeProbability drops spellings too unlikely for any prior to promote.
	minRelativeProbability = 3e-4
)

// prefixProbability splits the probability of a prefix by the kind of its last step.
type prefixProbability struct{ endingInGap, endingInCharacter float64 }

func (p prefixProbability) getTotal() float64 {
	return p.endingInGap + p.endingInCharacter
}

type beam map[string]prefixProbability

// searchSpellings returns the likeliest spellings of the lattice as one word (CTC prefix beam search).
func (l Lattice) searchSpellings() []string {
	current := beam{"": {endingInGap: 1}}
	for _, step := range l {
		current = current.advance(step)
	}
	return current.selectBest()
}

func (b beam) advance(step Step) beam {
	next := beam{}
	prefixes := b.selectBest()
	minProbability := minRelativeProbability * b[prefixes[0]].getTotal() * step[0].Probability
	for _, prefix := range prefixes {
		probability := b[prefix]
		lastCharacter, _ := utf8.DecodeLastRuneInString(prefix)
		next.add(prefix, probability.getTotal()*step.getGapProbability(), 0)
		for _, candidate := range step {
			if !isPrintable(candidate.Character) || probability.getTotal()*candidate.Probability < minProbability {
				continue
			}
			extending := probability.getTotal()
			if candidate.Character == lastCharacter {
				// A repeated label is a new character only after a gap.
				extending = probability.endingInGap
				next.add(prefix, 0, probability.endingInCharacter*candidate.Probability)
			}
			next.add(prefix+string(candidate.Character), 0, extending*candidate.Probability)
		}
	}
	return next
}

func (b beam) add(prefix string, endingInGap, endingInCharacter float64) {
	probability := b[prefix]
	b[prefix] = prefixProbability{probability.endingInGap + endingInGap, probability.endingInCharacter + endingInCharacter}
}

func (b beam) selectBest() []string {
	bestTotal := 0.0
	for _, probability := range b {
		bestTotal = max(bestTotal, probability.getTotal())
	}
	var prefixes []string
	for prefix, probability := range b {
		if probability.getTotal() >= bestTotal*minRelativeProbability {
			prefixes = append(prefixes, prefix)
		}
	}
	slices.SortFunc(prefixes, func(first, second string) int {
		return cmp.Or(cmp.Compare(b[second].getTotal(), b[first].getTotal()), strings.Compare(first, second))
	})
	return prefixes[:min(len(prefixes), beamWidth)]
}
