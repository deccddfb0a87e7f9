package layout

import (
	"math"
	"slices"
)

const (
	// maxMarginShear is the steepest that a margin leans in a usable photo, as dx/dy.
	maxMarginShear = 0.24
	// marginShearStep moves the ends of a 50-line margin by a quarter of an em.
	marginShearStep = 0.008
	// marginToleranceEms is how far apart two line ends on the same margin may be.
	marginToleranceEms = 0.5
	// shearPenalty makes the least shear win where the margins say little, as on ragged text.
	shearPenalty = 0.6
	// minKeystoneLineCount lines are needed for their ends to show a margin.
	minKeystoneLineCount = 6
)

// keystone holds the lean of a vertical at the left and the right edge of the text, as dx/dy.
type keystone struct {
	bounds                rectangle
	leftShear, rightShear float64
}

// fitKeystone returns the shears that best align the starts and the ends of the lines.
func fitKeystone(lines []*textLine, mapPoint func(Point) Point) keystone {
	var starts, ends []Point
	var boxes []Quadrilateral
	for _, line := range filter(lines, func(l *textLine) bool { return l.getWidthInEms() >= minSlopeSampleEms }) {
		start, end := mapPoint(line.getImageBox().getLeftCenter()), mapPoint(line.getImageBox().getRightCenter())
		starts, ends, boxes = append(starts, start), append(ends, end), append(boxes, Quadrilateral{start, end, end, start})
	}
	if len(boxes) < minKeystoneLineCount {
		return keystone{bounds: rectangle{0, 0, 1, 1}}
	}

	tolerance := marginToleranceEms * getMedianFontSize(lines)
	best, bestScore := keystone{bounds: uniteBounds(boxes).expand(tolerance)}, 0.0
	for leftShear := -maxMarginShear; leftShear <= maxMarginShear; leftShear += marginShearStep {
		for rightShear := -maxMarginShear; rightShear <= maxMarginShear; rightShear += marginShearStep {
			candidate := keystone{best.bounds, leftShear, rightShear}
			score := candidate.scoreAlignment(starts, tolerance) + candidate.scoreAlignment(ends, tolerance)
			score *= 1 - shearPenalty*(math.Abs(leftShear)+math.Abs(rightShear))
			if score > bestScore {
				best, bestScore = candidate, score
			}
		}
	}
	return best
}

// scoreAlignment counts the pairs of points that share a vertical, the closer the more.
func (k keystone) scoreAlignment(points []Point, tolerance float64) float64 {
	positions := make([]float64, len(points))
	for index, point := range points {
		positions[index] = k.correctPoint(point).X
	}
	slices.Sort(positions)
	score := 0.0
	for index, position := range positions {
		for _, next := range positions[index+1:] {
			if next-position > tolerance {
				break
			}
			score += 1 - (next-position)/tolerance
		}
	}
	return score
}

// correctPoint gives point the x at which its vertical crosses the middle of the text.
func (k keystone) correctPoint(point Point) Point {
	const minWidthRatio = 0.25 // The two verticals must not meet within the image.
	dy := point.Y - k.bounds.getCenterY()
	left, right := k.bounds.left+k.leftShear*dy, k.bounds.right+k.rightShear*dy
	widthRatio := max((right-left)/k.bounds.getWidth(), minWidthRatio)
	return Point{k.bounds.left + (point.X-left)/widthRatio, point.Y}
}
