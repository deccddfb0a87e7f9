package pronunciation

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

var dictionary = Parse(`two T UW
read R IY D
read(2) R EH D
o OW
bi B AY
phosphate F AA S F EY T
phospho F AA S F OW
lipid L IH P IH D
`)

func TestPronounce(t *testing.T) {
	for word, expected := range map[string][]string{
		"read":         {"R IY D", "R EH D"},
		"phospholipid": {"F AA S F OW L IH P IH D"},
		"h2o":          {"EY CH T UW OW"},
		"pcr":          {"P IY S IY AA R"},
		"細胞":           nil,
	} {
		assert.Equal(t, expected, dictionary.Pronounce(word), word)
	}
}

func TestPronounce_OffersCompoundOfListedWords(t *testing.T) {
	assert.Contains(t, dictionary.Pronounce("bilipid"), "B AY L IH P IH D")
}

func TestReadNumber(t *testing.T) {
	for text, expected := range map[string][]string{
		"0.85":        {"zero point eight five"},
		"1905":        {"nineteen oh five", "one thousand nine hundred five"},
		"12,340":      {"twelve thousand three hundred forty", "twelve thousand three hundred and forty"},
		"10000000000": {"one zero zero zero zero zero zero zero zero zero zero"},
	} {
		assert.Equal(t, expected, readNumber(text), text)
	}
}
