package handwriting

import (
	"cmp"
	"maps"
	"math"
	"slices"
	"strings"
	"unicode"

	"dogear/server/internal/extraction/recognition"
)

// alphabet holds the characters that a reading can contain. Index 0 is the CTC blank.
const alphabet = "\x00 abcdefghijklmnopqrstuvwxyz0123456789'."

const (
	blankIndex = 0
	spaceIndex = 1
)

const (
	beamWidth = 100
	// sharpness flattens the model's probabilities, which are overconfident on handwriting.
	sharpness = 0.6
	// minLetterWeight lets a word supply a letter that the model missed.
	minLetterWeight = 1e-3
	// minSpaceWeight and skippedSpaceWeight let the words overrule the model's spaces.
	minSpaceWeight     = 0.03
	skippedSpaceWeight = 0.1
	// characterGain offsets the model's tendency to leave out joined letters.
	characterGain = 4.0
	readingCount  = 12
)

// stepWeights holds the weight of each character of alphabet at one step.
type stepWeights [len(alphabet)]float64

// weighSteps folds case, and counts punctuation as the blank.
func weighSteps(lattice recognition.Lattice) []stepWeights {
	steps := make([]stepWeights, len(lattice))
	for stepIndex, candidates := range lattice {
		weights := &steps[stepIndex]
		for _, candidate := range candidates {
			index := strings.IndexRune(alphabet, unicode.ToLower(candidate.Character))
			weights[max(index, blankIndex)] += candidate.Probability
			if index > 0 && unicode.IsPunct(candidate.Character) {
				weights[blankIndex] += candidate.Probability
			}
		}
		for index, probability := range weights {
			weights[index] = max(math.Pow(probability, sharpness), minLetterWeight)
		}
		weights[blankIndex] += skippedSpaceWeight * weights[spaceIndex]
		weights[spaceIndex] = max(weights[spaceIndex], minSpaceWeight)
	}
	return steps
}

// hypothesis is a prefix of a reading. Its weights are split by the kind of the last step.
type hypothesis struct {
	text                             string
	endingInBlank, endingInCharacter float64
	// finishedCost is the prior cost of the words before the last space, and cost adds the unfinished word.
	finishedCost, cost float64
	score              float64
}

// searchReadings returns the likeliest texts of steps (CTC prefix beam search with a word prior).
func searchReadings(steps []stepWeights, prior *wordPrior) []string {
	beam := []*hypothesis{{endingInBlank: 1}}
	for _, weights := range steps {
		beam = advanceBeam(beam, weights, prior)
	}
	for _, candidate := range beam {
		candidate.score += candidate.cost - prior.getTextCost(candidate.text)
	}
	slices.SortFunc(beam, compareHypotheses)
	readings := make([]string, min(len(beam), readingCount))
	for index := range readings {
		readings[index] = strings.TrimSpace(beam[index].text)
	}
	return readings
}

func advanceBeam(beam []*hypothesis, weights stepWeights, prior *wordPrior) []*hypothesis {
	next := make(map[string]*hypothesis, 4*len(beam))
	for _, current := range beam {
		kept := *current
		kept.endingInBlank = (current.endingInBlank + current.endingInCharacter) * weights[blankIndex]
		kept.endingInCharacter = current.endingInCharacter * weights[current.getLastIndex()]
		next[kept.text] = &kept
	}
	for _, current := range beam {
		word := current.text[strings.LastIndexByte(current.text, ' ')+1:]
		for index := spaceIndex; index < len(alphabet); index++ {
			character := alphabet[index : index+1]
			if _, isChapterPrefix := prior.prefixCosts[word+character]; (weights[index] <= minLetterWeight && !isChapterPrefix) || word+character == " " {
				continue
			}
			extended := next[current.text+character]
			if extended == nil {
				extended = current.extend(word, character, prior)
				next[extended.text] = extended
			}
			weight := current.endingInBlank
			if index != current.getLastIndex() { // A repeated label is a new character only after a blank.
				weight += current.endingInCharacter
			}
			extended.endingInCharacter += weight * weights[index] * characterGain
		}
	}
	for _, candidate := range next {
		candidate.score = math.Log(candidate.endingInBlank+candidate.endingInCharacter) - candidate.cost
	}
	return slices.SortedFunc(maps.Values(next), compareHypotheses)[:min(len(next), beamWidth)]
}

func (h *hypothesis) getLastIndex() int {
	if h.text == "" {
		return blankIndex
	}
	return strings.IndexByte(alphabet, h.text[len(h.text)-1])
}

func (h *hypothesis) extend(word, character string, prior *wordPrior) *hypothesis {
	if character == " " {
		cost := h.finishedCost + prior.getWordCost(word)
		return &hypothesis{text: h.text + character, finishedCost: cost, cost: cost}
	}
	return &hypothesis{text: h.text + character, finishedCost: h.finishedCost, cost: h.finishedCost + prior.getPrefixCost(word+character)}
}

func compareHypotheses(first, second *hypothesis) int {
	if first.score != second.score {
		return cmp.Compare(second.score, first.score)
	}
	return strings.Compare(first.text, second.text)
}

// computeLogWeight sums the weight of every alignment of text with steps (the CTC forward algorithm).
func computeLogWeight(steps []stepWeights, text string) float64 {
	// Index i holds the weight of the first i characters.
	endingInBlank, endingInCharacter := make([]float64, len(text)+1), make([]float64, len(text)+1)
	endingInBlank[0] = 1
	for _, weights := range steps {
		for count := len(text); count > 0; count-- {
			entering := endingInBlank[count-1]
			if count > 1 && text[count-1] != text[count-2] {
				entering += endingInCharacter[count-1]
			}
			endingInBlank[count] = (endingInBlank[count] + endingInCharacter[count]) * weights[blankIndex]
			endingInCharacter[count] = (endingInCharacter[count] + entering*characterGain) * weights[strings.IndexByte(alphabet, text[count-1])]
		}
		endingInBlank[0] *= weights[blankIndex]
	}
	return math.Log(endingInBlank[len(text)] + endingInCharacter[len(text)])
}
