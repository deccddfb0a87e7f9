package detection

import (
	"image"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestResizeRegion_CopiesARegionAtItsOwnSize(t *testing.T) {
	page := &image.Gray{Pix: []uint8{1, 2, 3, 4, 5, 6, 7, 8, 9}, Stride: 3, Rect: image.Rect(0, 0, 3, 3)}
	assert.Equal(t, []float32{5, 6, 8, 9}, resizeRegion(page, image.Rect(1, 1, 3, 3), image.Pt(2, 2)))
}

func TestResizeRegion_AveragesEveryPixelInAReduction(t *testing.T) {
	page := &image.Gray{Pix: []uint8{200, 0, 0, 200}, Stride: 4, Rect: image.Rect(0, 0, 4, 1)}
	assert.InDeltaSlice(t, []float32{200 * 2.5 / 6}, resizeRegion(page, page.Rect, image.Pt(1, 1)), 0.01)
}

func TestResizeRegion_InterpolatesInAnEnlargement(t *testing.T) {
	page := &image.Gray{Pix: []uint8{0, 100}, Stride: 2, Rect: image.Rect(0, 0, 2, 1)}
	assert.InDeltaSlice(t, []float32{0, 25, 75, 100}, resizeRegion(page, page.Rect, image.Pt(4, 1)), 0.01)
}
