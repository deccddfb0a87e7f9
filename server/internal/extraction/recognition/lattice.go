package recognition

import (
	"cmp"
	"slices"
	"unicode/utf8"
)

const (
	// blank is the CTC label for "no new character at this step".
	blank rune = 0
	space rune = ' '
	// foreign stands for every class outside the alphabet.
	foreign = utf8.RuneError

	// minCandidateProbability is the smallest probability that a Step keeps. It is also the
	// probability assumed for a character that the Step does not list.
	minCandidateProbability = 1e-5
)

// Candidate is a possible label of one step.
type Candidate struct {
	Character   rune
	Probability float64
}

// Step lists the candidates of StepWidth columns of a strip, likeliest first.
type Step []Candidate

// Lattice is the output of the model for one strip, from left to right.
type Lattice []Step

func newStep(classProbabilities []float32, classCharacters []rune) Step {
	var step Step
	for class, probability := range classProbabilities {
		if probability < minCandidateProbability {
			continue
		}
		character := classCharacters[class]
		index := slices.IndexFunc(step, func(candidate Candidate) bool { return candidate.Character == character })
		if index < 0 {
			index, step = len(step), append(step, Candidate{Character: character})
		}
		step[index].Probability += float64(probability)
	}
	slices.SortFunc(step, func(a, b Candidate) int { return cmp.Compare(b.Probability, a.Probability) })
	return step
}

func (s Step) getProbability(character rune) float64 {
	for _, candidate := range s {
		if candidate.Character == character {
			return candidate.Probability
		}
	}
	return minCandidateProbability
}

// getGapProbability returns the probability that the step adds no character to a word.
func (s Step) getGapProbability() float64 {
	return s.getProbability(blank) + s.getProbability(space)
}

// ComputeLikelihood returns the probability that the lattice spells text, spaces aside, summed
// over all alignments (the CTC forward algorithm).
func (l Lattice) ComputeLikelihood(text string) float64 {
	characters := []rune(text)
	// Index i holds the probability of the first i characters, by the kind of the last step.
	endingInGap := make([]float64, len(characters)+1)
	endingInCharacter := make([]float64, len(characters)+1)
	endingInGap[0] = 1
	for _, step := range l {
		gapProbability := step.getGapProbability()
		for count := len(characters); count > 0; count-- {
			reaching := endingInCharacter[count] + endingInGap[count-1]
			if count > 1 && characters[count-1] != characters[count-2] {
				reaching += endingInCharacter[count-1]
			}
			endingInGap[count] = (endingInGap[count] + endingInCharacter[count]) * gapProbability
			endingInCharacter[count] = reaching * step.getProbability(characters[count-1])
		}
		endingInGap[0] *= gapProbability
	}
	return endingInGap[len(characters)] + endingInCharacter[len(characters)]
}
