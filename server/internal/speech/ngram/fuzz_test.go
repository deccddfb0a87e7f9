package ngram

import (
	"encoding/binary"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

// The fuzzer chooses the counts and everything after the quantisation tables, which are 768 KB of zeros.
func FuzzReadSphinxTrie(f *testing.F) {
	unigrams := binary.LittleEndian.AppendUint32(make([]byte, 3*unigramBytes-4), 1)
	f.Add(uint8(2), uint8(1), uint8(0), slices.Concat(unigrams, make([]byte, 32), []byte("<s>\x00cell\x00")))
	f.Fuzz(func(t *testing.T, wordCount, bigramCount, trigramCount uint8, arrays []byte) {
		content := append(make([]byte, unigramOffset), arrays...)
		copy(content, trieHeader)
		for index, count := range []uint8{wordCount, bigramCount, trigramCount} {
			content[len(trieHeader)+4*index] = count
		}

		model, err := ReadSphinxTrie(content)

		if err == nil {
			require.LessOrEqual(t, len(model.ListWords()), int(wordCount))
			require.LessOrEqual(t, len(model.probabilities[2]), int(bigramCount))
		}
	})
}
