package recognition

import (
	"cmp"
	"slices"
	"unicode/utf8"
)

const (
	beamWidth = 16
	// minRelativeProbability drops spellings too unlikely for any prior to promote.
	minRelativeProbability = 3e-4
)

// prefix is the start of a spelling. Its probability is split by the kind of its last step.
type prefix struct {
	text                           string
	endingInGap, endingInCharacter float64
}

func (p prefix) getProbability() float64 {
	return p.endingInGap + p.endingInCharacter
}

// beam holds distinct prefixes.
type beam []prefix

// searchSpellings returns the likeliest spellings of the lattice as one word (CTC prefix beam search).
func (l Lattice) searchSpellings() []string {
	current := beam{{endingInGap: 1}}
	for _, step := range l {
		current = current.advance(step).selectBest()
	}
	spellings := make([]string, len(current))
	for index, best := range current {
		spellings[index] = best.text
	}
	return spellings
}

// advance extends b, which is sorted from the likeliest prefix, by one step.
func (b beam) advance(step Step) beam {
	next := make(beam, 0, 2*beamWidth)
	gapProbability := step.getGapProbability()
	minProbability := minRelativeProbability * b[0].getProbability() * step[0].Probability
	for _, current := range b {
		lastCharacter, _ := utf8.DecodeLastRuneInString(current.text)
		next = next.add(prefix{text: current.text, endingInGap: current.getProbability() * gapProbability})
		for _, candidate := range step {
			if !isPrintable(candidate.Character) || current.getProbability()*candidate.Probability < minProbability {
				continue
			}
			extending := current.getProbability()
			if candidate.Character == lastCharacter {
				// A repeated label is a new character only after a gap.
				extending = current.endingInGap
				next = next.add(prefix{text: current.text, endingInCharacter: current.endingInCharacter * candidate.Probability})
			}
			next = next.add(prefix{text: current.text + string(candidate.Character), endingInCharacter: extending * candidate.Probability})
		}
	}
	return next
}

func (b beam) add(added prefix) beam {
	index := slices.IndexFunc(b, func(current prefix) bool { return current.text == added.text })
	if index < 0 {
		return append(b, added)
	}
	b[index].endingInGap += added.endingInGap
	b[index].endingInCharacter += added.endingInCharacter
	return b
}

func (b beam) selectBest() beam {
	slices.SortFunc(b, func(first, second prefix) int { return cmp.Compare(second.getProbability(), first.getProbability()) })
	minProbability := b[0].getProbability() * minRelativeProbability
	return slices.DeleteFunc(b[:min(len(b), beamWidth)], func(current prefix) bool { return current.getProbability() < minProbability })
}
