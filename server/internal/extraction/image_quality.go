package extraction

import (
	"image"
	"slices"

	"github.com/kovidgoyal/imaging"
)

const (
	// thumbnailEdge is small enough to average out sensor noise, and large enough to show strokes.
	thumbnailEdge = 800
	tileEdge      = 12
	// borderShare of each side is ignored: it may show the page's edge and the table.
	borderShare = 0.12
	// minMarkContrast is the range of grey levels in a tile that holds more than paper and shadow.
	minMarkContrast = 28
	// maxBlankMarkShare allows for specks and a page number.
	maxBlankMarkShare = 0.005
	// minSharpness is the step between adjacent pixels, as a share of their tile's range, that the
	// edges of a focused image reach.
	minSharpness = 0.45
)

// imageQuality describes an image without regard to its text.
type imageQuality struct {
	isBlank bool
	isSharp bool
}

func measureImageQuality(gray *image.Gray) imageQuality {
	thumbnail := convertToGray(imaging.Fit(gray, thumbnailEdge, thumbnailEdge, imaging.Box))
	width, height := thumbnail.Rect.Dx(), thumbnail.Rect.Dy()
	borderX, borderY := int(borderShare*float64(width)), int(borderShare*float64(height))
	tileCount := 0
	var sharpnesses []float64
	for top := borderY; top+tileEdge < height-borderY; top += tileEdge {
		for left := borderX; left+tileEdge < width-borderX; left += tileEdge {
			tileCount++
			if contrast, largestStep := measureTile(thumbnail, left, top); contrast >= minMarkContrast {
				sharpnesses = append(sharpnesses, float64(largestStep)/float64(contrast))
			}
		}
	}
	if float64(len(sharpnesses)) <= maxBlankMarkShare*float64(tileCount) {
		return imageQuality{isBlank: true}
	}
	slices.Sort(sharpnesses)
	return imageQuality{isSharp: sharpnesses[len(sharpnesses)/2] >= minSharpness}
}

// measureTile returns a tile's range of grey levels and its largest step between adjacent pixels.
func measureTile(gray *image.Gray, left, top int) (contrast, largestStep int) {
	getValue := func(x, y int) int { return int(gray.Pix[y*gray.Stride+x]) }
	darkest, lightest := 255, 0
	for y := top; y < top+tileEdge; y++ {
		for x := left; x < left+tileEdge; x++ {
			value, right, below := getValue(x, y), getValue(x+1, y), getValue(x, y+1)
			darkest, lightest = min(darkest, value), max(lightest, value)
			largestStep = max(largestStep, value-right, right-value, value-below, below-value)
		}
	}
	return lightest - darkest, largestStep
}
