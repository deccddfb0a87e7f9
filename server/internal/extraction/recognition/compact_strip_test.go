package recognition

import (
	"image"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCompactStripCropsTheMarginAndScalesTheRows(t *testing.T) {
	strip := image.NewGray(image.Rect(0, 0, 1, StripHeight))
	for y := range strip.Pix {
		strip.Pix[y] = uint8(y)
	}

	compact := CompactStrip(strip, 32)

	assert.Equal(t, image.Pt(1, 32), compact.Rect.Size())
	assert.IsIncreasing(t, compact.Pix)
	assert.EqualValues(t, croppedRowCount, compact.Pix[0])
	assert.EqualValues(t, StripHeight-1-croppedRowCount, compact.Pix[31])
}
