package recognition

import (
	"image"
	"slices"
)

const (
	// maxInkValue separates ink from paper in a strip whose contrast is normalised.
	maxInkValue = 140
	// inkMarginRatio is the share of a strip, at the top and at the bottom, that may hold the
	// descenders and ascenders of the adjacent lines.
	inkMarginRatio = 0.2
	// baselineRadius is the distance in pixels over which the baseline is measured.
	baselineRadius = 160
	// minBodyDensity is the share of the densest row's ink that the rows of the x-height reach.
	minBodyDensity = 0.45
)

// rowRange is a run of strip rows; bottom is exclusive.
type rowRange struct{ top, bottom int }

// findBody returns the rows between the x-height and the baseline, around centerX.
func findBody(strip *image.Gray, centerX int) rowRange {
	counts := countInkByRow(strip, centerX-baselineRadius, centerX+baselineRadius)
	minCount := int(minBodyDensity * float64(slices.Max(counts)))
	body := rowRange{top: slices.IndexFunc(counts, func(count int) bool { return count >= minCount })}
	for y, count := range counts {
		if count >= minCount {
			body.bottom = y + 1
		}
	}
	return body
}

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
