package detection

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

// createParagraph returns lines that are 20 pixels high and 24 apart, and start at lefts.
func createParagraph(lefts ...float64) []TextLine {
	lines := make([]TextLine, len(lefts))
	for index, left := range lefts {
		y := 100 + 24*float64(index)
		lines[index] = TextLine{Centerline: []Point{{X: left, Y: y}, {X: 600, Y: y}}, Height: 20}
	}
	return lines
}

func TestFindDropCapitalSlots_SpansTheLinesThatWrap(t *testing.T) {
	expected := []TextLine{{Centerline: []Point{{X: 100, Y: 124}, {X: 160, Y: 124}}, Height: 68}}
	assert.Equal(t, expected, FindDropCapitalSlots(createParagraph(160, 160, 160, 100, 100)))
}

func TestFindDropCapitalSlots_IgnoresOtherIndents(t *testing.T) {
	detectedCapital := TextLine{Centerline: []Point{{X: 100, Y: 112}, {X: 155, Y: 112}}, Height: 44}
	for name, lines := range map[string][]TextLine{
		"first-line indent": createParagraph(140, 100, 100),
		"hanging indent":    createParagraph(100, 140, 140, 100),
		"detected capital":  append(createParagraph(160, 160, 100), detectedCapital),
	} {
		t.Run(name, func(t *testing.T) {
			assert.Empty(t, FindDropCapitalSlots(lines))
		})
	}
}
