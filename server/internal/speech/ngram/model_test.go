package ngram

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var (
	general = Estimate([][]string{{"the", "cat", "sat"}, {"the", "wall", "fell"}}, 2)
	chapter = Estimate([][]string{{"the", "cell", "wall"}, {"the", "cell", "membrane"}}, 3)
)

func TestInterpolate_SumsToOneAfterEveryHistory(t *testing.T) {
	mixture := Interpolate(general, chapter, 0.3)
	words := append(mixture.ListWords(), sentenceStart, sentenceEnd)

	for _, history := range [][2]string{{"", ""}, {"", "the"}, {"the", "cell"}, {"cat", "wall"}} {
		sum := 0.0
		for _, word := range words {
			sum += mixture.getProbability(gram{history[0], history[1], word})
		}
		assert.InDelta(t, 1, sum, 1e-9, "history=%v", history)
	}
}

func TestWriteARPA_ListsOnlyOrdersInUse(t *testing.T) {
	var arpa strings.Builder

	require.NoError(t, Estimate([][]string{{"a", "a"}}, 1).WriteARPA(&arpa))

	assert.Equal(t, "\\data\\\nngram 1=3\n\n\\1-grams:\n-0.6021 </s>\n-0.6021 <s>\n-0.3010 a\n\n\\end\\\n", arpa.String())
}

func TestReadSphinxTrie_RefusesOtherFormats(t *testing.T) {
	for _, content := range []string{"\\data\\", trieHeader + strings.Repeat("\x01", 2*unigramOffset)} {
		_, err := ReadSphinxTrie([]byte(content))

		assert.Error(t, err)
	}
}
