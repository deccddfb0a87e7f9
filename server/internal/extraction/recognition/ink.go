package recognition

import "image"

const (
	// maxInkValue separates ink from paper in a strip whose contrast is normalised.
	maxInkValue = 140
	// inkMarginRatio is the share of a strip, at the top and at the bottom, that may hold the
	// descenders and ascenders of the adjacent lines.
	inkMarginRatio = 0.2
)

// findWidestGap returns the longest run of columns without ink between startX and endX.
func findWidestGap(strip *image.Gray, startX, endX int) (gapStart, gapEnd int) {
	gapStart, gapEnd = (startX+endX)/2, (startX+endX)/2
	runStart := startX
	for x := startX; x < min(endX, strip.Rect.Dx()); x++ {
		if hasInkInColumn(strip, x) {
			runStart = x + 1
		} else if x+1-runStart > gapEnd-gapStart {
			gapStart, gapEnd = runStart, x+1
		}
	}
	return gapStart, gapEnd
}

func hasInkInColumn(strip *image.Gray, x int) bool {
	margin := int(inkMarginRatio * float64(strip.Rect.Dy()))
	for y := margin; y < strip.Rect.Dy()-margin; y++ {
		if strip.Pix[y*strip.Stride+x] < maxInkValue {
			return true
		}
	}
	return false
}

func countInkByRow(strip *image.Gray, startX, endX int) []int {
	counts := make([]int, strip.Rect.Dy())
	for y := range counts {
		for x := max(0, startX); x < min(endX, strip.Rect.Dx()); x++ {
			if strip.Pix[y*strip.Stride+x] < maxInkValue {
				counts[y]++
			}
		}
	}
	return counts
}
