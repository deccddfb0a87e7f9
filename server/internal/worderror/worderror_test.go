package worderror_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/worderror"
)

func TestSplitWords_FoldsTypography(t *testing.T) {
	assert.Equal(t, []string{`"fibre's"`, "1-2"}, worderror.SplitWords("“ﬁbre’s”\n\n1–2"))
}

func TestCompare_ListsSubstitutedAndInsertedWords(t *testing.T) {
	comparison := worderror.Compare([]string{"a", "b", "c", "d"}, []string{"a", "x", "c", "d", "e"})
	assert.Equal(t, worderror.Comparison{ErrorCount: 2, MisreadIndexes: []int{4, 1}}, comparison)
}

func TestCompare_CountsAnOmittedWordWithoutListingIt(t *testing.T) {
	assert.Equal(t, worderror.Comparison{ErrorCount: 1}, worderror.Compare([]string{"a", "b", "c"}, []string{"a", "c"}))
}

func TestComputeRate_CountsCaseAndPunctuation(t *testing.T) {
	assert.InDelta(t, 0.5, worderror.ComputeRate("The cell wall bends.", "the cell wall bends"), 1e-9)
}
