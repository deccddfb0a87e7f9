// Package ngram builds the back-off language model that pocketsphinx decodes with.
package ngram

import (
	"bufio"
	"cmp"
	"io"
	"maps"
	"math"
	"slices"
	"strconv"
)

const (
	sentenceStart = "<s>"
	sentenceEnd   = "</s>"
	maxOrder      = 3
	// discount is subtracted from each count of a text, and goes to the shorter history.
	discount = 0.5
	// minLeftoverProbability keeps a back-off weight finite when rounding leaves no probability over.
	minLeftoverProbability = 1e-6
)

// gram holds one to maxOrder words, right-aligned: the last element is the predicted word.
type gram [maxOrder]string

func (g gram) getOrder() int {
	return maxOrder - slices.IndexFunc(g[:], func(word string) bool { return word != "" })
}

func (g gram) getHistory() gram { return gram{"", g[0], g[1]} }

func (g gram) dropFirstWord() gram {
	g[maxOrder-g.getOrder()] = ""
	return g
}

// Model gives the probability of a word after a history.
type Model struct {
	// probabilities is indexed by order, from 1.
	probabilities  [maxOrder + 1]map[gram]float64
	backoffWeights map[gram]float64
}

func newModel() *Model {
	model := &Model{backoffWeights: map[gram]float64{}}
	for order := range model.probabilities {
		model.probabilities[order] = map[gram]float64{}
	}
	return model
}

// Estimate returns the model of sentences with n-grams up to order, by absolute discounting.
func Estimate(sentences [][]string, order int) *Model {
	model := newModel()
	for length := 1; length <= order; length++ {
		counts := countGrams(sentences, length)
		historyCounts, followerCounts := map[gram]float64{}, map[gram]float64{}
		for key, count := range counts {
			historyCounts[key.getHistory()] += count
			followerCounts[key.getHistory()]++
		}
		for key, count := range counts {
			history := key.getHistory()
			if length > 1 {
				count += discount * (followerCounts[history]*model.getProbability(key.dropFirstWord()) - 1)
				model.backoffWeights[history] = discount * followerCounts[history] / historyCounts[history]
			}
			model.probabilities[length][key] = count / historyCounts[history]
		}
	}
	return model
}

func countGrams(sentences [][]string, length int) map[gram]float64 {
	counts := map[gram]float64{}
	for _, sentence := range sentences {
		words := slices.Concat([]string{sentenceStart}, sentence, []string{sentenceEnd})
		for end := length; end <= len(words); end++ {
			var key gram
			copy(key[maxOrder-length:], words[end-length:end])
			counts[key]++
		}
	}
	return counts
}

// Interpolate returns the mixture in which second has secondWeight, from 0 to 1.
func Interpolate(first, second *Model, secondWeight float64) *Model {
	mixture := newModel()
	for order := 1; order <= maxOrder; order++ {
		mixture.probabilities[order] = make(map[gram]float64, len(first.probabilities[order]))
		for _, source := range []*Model{first, second} {
			for key := range source.probabilities[order] {
				mixture.probabilities[order][key] = (1-secondWeight)*first.getProbability(key) + secondWeight*second.getProbability(key)
			}
		}
	}
	mixture.computeBackoffWeights()
	return mixture
}

// ListWords returns the vocabulary, without the sentence markers.
func (m *Model) ListWords() []string {
	words := make([]string, 0, len(m.probabilities[1]))
	for key := range m.probabilities[1] {
		if word := key[maxOrder-1]; word != sentenceStart && word != sentenceEnd {
			words = append(words, word)
		}
	}
	slices.Sort(words)
	return words
}

func (m *Model) getProbability(key gram) float64 {
	order := key.getOrder()
	if probability, isListed := m.probabilities[order][key]; isListed || order == 1 {
		return probability
	}
	return cmp.Or(m.backoffWeights[key.getHistory()], 1) * m.getProbability(key.dropFirstWord())
}

// computeBackoffWeights makes the probabilities after each history sum to 1.
func (m *Model) computeBackoffWeights() {
	for order := 2; order <= maxOrder; order++ {
		listedSums, shorterSums := map[gram]float64{}, map[gram]float64{}
		for key, probability := range m.probabilities[order] {
			listedSums[key.getHistory()] += probability
			shorterSums[key.getHistory()] += m.getProbability(key.dropFirstWord())
		}
		for history, listedSum := range listedSums {
			m.backoffWeights[history] = max(1-listedSum, minLeftoverProbability) / max(1-shorterSums[history], minLeftoverProbability)
		}
	}
}

// WriteARPA writes the model in the ARPA text format.
func (m *Model) WriteARPA(destination io.Writer) error {
	highestOrder := maxOrder
	for len(m.probabilities[highestOrder]) == 0 {
		highestOrder--
	}
	// A bufio.Writer keeps its first error, which Flush returns.
	writer := bufio.NewWriter(destination)
	write := func(text string) { _, _ = writer.WriteString(text) }
	write("\\data\\\n")
	for order := 1; order <= highestOrder; order++ {
		write("ngram " + strconv.Itoa(order) + "=" + strconv.Itoa(len(m.probabilities[order])) + "\n")
	}
	for order := 1; order <= highestOrder; order++ {
		write("\n\\" + strconv.Itoa(order) + "-grams:\n")
		for _, key := range slices.SortedFunc(maps.Keys(m.probabilities[order]), compareGrams) {
			write(formatLogarithm(m.probabilities[order][key]))
			for _, word := range key[maxOrder-order:] {
				write(" " + word)
			}
			if order < highestOrder {
				write(" " + formatLogarithm(cmp.Or(m.backoffWeights[key], 1)))
			}
			write("\n")
		}
	}
	write("\n\\end\\\n")
	return writer.Flush()
}

func compareGrams(first, second gram) int { return slices.Compare(first[:], second[:]) }

func formatLogarithm(value float64) string {
	const logarithmOfZero = -99
	return strconv.FormatFloat(max(math.Log10(value), logarithmOfZero), 'f', 4, 64)
}
