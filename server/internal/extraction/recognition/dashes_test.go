package recognition

import (
	"image"
	"image/draw"
	"testing"

	"github.com/stretchr/testify/assert"
)

// The rows of the x-height in drawStrip's strips.
const bodyTop, bodyBottom = 16, 34

// drawStrip returns the strip of buildLattice(text), with a block for each letter, and marks.
func drawStrip(text string, marks ...image.Rectangle) *image.Gray {
	const pitch = 2 * StepWidth
	strip := image.NewGray(image.Rect(0, 0, len(text)*pitch, StripHeight))
	draw.Draw(strip, strip.Rect, image.White, image.Point{}, draw.Src)
	for index, character := range text {
		if isAlphanumeric(character) {
			marks = append(marks, image.Rect(index*pitch-2, bodyTop, index*pitch+10, bodyBottom))
		}
	}
	for _, mark := range marks {
		draw.Draw(strip, mark, image.Black, image.Point{}, draw.Src)
	}
	return strip
}

func TestDecode_ReadsADashFromTheInk(t *testing.T) {
	for name, test := range map[string]struct {
		text     string
		mark     image.Rectangle
		expected string
	}{
		"em dash read as spaces":   {"grit  the rest", image.Rect(60, 24, 92, 27), "grit—the rest"},
		"underline in a wide gap":  {"grit  the rest", image.Rect(60, 35, 92, 38), "grit the rest"},
		"spaced dash read as none": {"grit-the rest", image.Rect(65, 24, 71, 27), "grit - the rest"},
		"hyphen":                   {"grit-the rest", image.Rect(61, 24, 75, 27), "grit-the rest"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, spellWords(Decoder{}.Decode(buildLattice(test.text), drawStrip(test.text, test.mark))))
		})
	}
}
