package ngram

import (
	"bytes"
	"encoding/binary"
	"errors"
	"fmt"
	"math"
	"math/bits"
	"slices"
	"strings"
)

// The layout of a trigram model in CMU Sphinx's binary format (ngram_model_trie.c, lm_trie.c). No pocketsphinx
// program exports its general model as text.
const (
	trieHeader           = "Trie Language Model\x03"
	quantizationBitCount = 16
	quantizationBytes    = 4 << quantizationBitCount
	// quantizationOffset follows the three n-gram counts and the quantization type.
	quantizationOffset = len(trieHeader) + 4*4
	unigramOffset      = quantizationOffset + 3*quantizationBytes
	// unigramBytes holds a probability, a back-off weight and the index of the first bigram that ends in the word.
	unigramBytes = 12
	logBase      = 1.0001
)

// An n-gram that general English uses less often is left out, since pocketsphinx parses the model on every run.
const (
	minUnigramFrequency = 1e-6
	minBigramFrequency  = 6e-7
)

// ReadSphinxTrie returns the frequent unigrams and bigrams of a binary trigram model, such as en-us.lm.bin.
func ReadSphinxTrie(content []byte) (*Model, error) {
	if !bytes.HasPrefix(content, []byte(trieHeader)) || len(content) < unigramOffset {
		return nil, errors.New("language model is not a binary trigram model of CMU Sphinx")
	}
	readInteger := func(offset int) int { return int(binary.LittleEndian.Uint32(content[offset:])) }
	readProbability := func(offset int) float64 {
		return math.Pow(logBase, float64(math.Float32frombits(binary.LittleEndian.Uint32(content[offset:]))))
	}
	readBits := func(offset, bitOffset, bitCount int) int {
		return int(binary.LittleEndian.Uint64(content[offset+bitOffset/8:]) >> (bitOffset % 8) & (1<<bitCount - 1)) //nolint:gosec // bitCount is at most 32.
	}

	wordCount, bigramCount, trigramCount := readInteger(len(trieHeader)), readInteger(len(trieHeader)+4), readInteger(len(trieHeader)+8)
	wordBitCount := bits.Len(uint(wordCount))
	bigramBitCount := wordBitCount + 2*quantizationBitCount + bits.Len(uint(trigramCount))
	bigramOffset := unigramOffset + (wordCount+1)*unigramBytes
	wordsOffset := bigramOffset + getArrayBytes(bigramCount, bigramBitCount) + getArrayBytes(trigramCount, wordBitCount+quantizationBitCount) + 4
	words := strings.Split(string(content[min(wordsOffset, len(content)):]), "\x00")
	if len(words) <= wordCount || slices.Contains(words[:wordCount], "") {
		return nil, errors.New("language model is truncated")
	}

	model := newModel()
	frequencies := make([]float64, wordCount)
	for index, word := range words[:wordCount] {
		frequencies[index] = readProbability(unigramOffset + index*unigramBytes)
		if frequencies[index] >= minUnigramFrequency || word == sentenceStart {
			model.probabilities[1][gram{"", "", word}] = frequencies[index]
		}
		if word == sentenceStart { // It is never predicted, but occurs about as often as the commonest words.
			frequencies[index] = 0.05
		}
	}
	for index, word := range words[:wordCount] {
		entryOffset := unigramOffset + index*unigramBytes
		firstBigram, endBigram := readInteger(entryOffset+8), readInteger(entryOffset+unigramBytes+8)
		if firstBigram > endBigram || endBigram > bigramCount {
			return nil, fmt.Errorf("language model has bigrams %d to %d, outside bigramCount=%d", firstBigram, endBigram, bigramCount)
		}
		for bigram := firstBigram; bigram < endBigram; bigram++ {
			previous := readBits(bigramOffset, bigram*bigramBitCount, wordBitCount)
			if previous >= wordCount {
				return nil, fmt.Errorf("language model has word index=%d, outside wordCount=%d", previous, wordCount)
			}
			level := readBits(bigramOffset, bigram*bigramBitCount+wordBitCount+quantizationBitCount, quantizationBitCount)
			probability := readProbability(quantizationOffset + 4*level)
			if frequencies[previous]*probability >= minBigramFrequency && min(frequencies[previous], frequencies[index]) >= minUnigramFrequency {
				model.probabilities[2][gram{"", words[previous], word}] = probability
			}
		}
	}
	model.computeBackoffWeights()
	return model, nil
}

// getArrayBytes includes a final entry and the padding that lets a reader load 64 bits at any entry.
func getArrayBytes(entryCount, entryBitCount int) int {
	return ((entryCount+1)*entryBitCount+7)/8 + 8
}
