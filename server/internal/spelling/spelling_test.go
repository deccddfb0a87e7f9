package spelling_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/spelling"
)

func TestSplitWords_KeepsNumbersAndFormulasWhole(t *testing.T) {
	assert.Equal(t, []string{"A", "cell's", "H2O", "is", "1.5", "well", "known"}, spelling.SplitWords("A cell’s H₂O is 1.5—well-known."))
}

func TestRestoreCase_KeepsNamesButNotSentenceCapitals(t *testing.T) {
	vocabulary := spelling.NewVocabulary([]string{"Cells use ATP. Energy interested Darwin."})

	assert.Equal(t, "Energy cells ATP Darwin I", vocabulary.RestoreCase([]string{"energy", "cells", "atp", "darwin", "i"}))
}
