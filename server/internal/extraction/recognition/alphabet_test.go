package recognition

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSelectClassesDropsOnlyTheForeignClassWithTheLowestBias(t *testing.T) {
	characters := slices.Concat([]rune{blank, 'a'}, slices.Repeat([]rune{foreign}, foreignClassCount+1))
	biases := make([]float32, len(characters))
	biases[1], biases[2] = -2, -1

	classes := selectClasses(characters, biases)

	assert.Len(t, classes, len(characters)-1)
	assert.NotContains(t, classes, 2)
}
