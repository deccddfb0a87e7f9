package handwriting

import (
	"cmp"
	"math"
	"slices"
)

// Point is a position on the canvas. Y grows downwards.
type Point struct{ X, Y float64 }

// Stroke is the path of the pen from touching the canvas to leaving it. It has at least one point.
type Stroke []Point

// NewStrokes converts [x, y] pairs, and leaves out empty strokes.
func NewStrokes(coordinates [][][]float64) []Stroke {
	var strokes []Stroke
	for _, pairs := range coordinates {
		stroke := make(Stroke, len(pairs))
		for index, pair := range pairs {
			stroke[index] = Point{pair[0], pair[1]}
		}
		if len(stroke) > 0 {
			strokes = append(strokes, slices.Compact(stroke))
		}
	}
	return strokes
}

func (p Point) getDistance(other Point) float64 { return math.Hypot(p.X-other.X, p.Y-other.Y) }

func (p Point) interpolate(other Point, share float64) Point {
	return Point{p.X + share*(other.X-p.X), p.Y + share*(other.Y-p.Y)}
}

// smooth rounds the corners between samples (Chaikin's algorithm), as the app does when it draws the stroke.
func (s Stroke) smooth() Stroke {
	smoothed := Stroke{s[0]}
	for index := 1; index < len(s); index++ {
		smoothed = append(smoothed, s[index-1].interpolate(s[index], 0.25), s[index-1].interpolate(s[index], 0.75))
	}
	return append(smoothed, s[len(s)-1])
}

type box struct{ left, top, right, bottom float64 }

func (b box) getWidth() float64  { return b.right - b.left }
func (b box) getHeight() float64 { return b.bottom - b.top }

// getGaps returns the horizontal and the vertical distance to other, each zero where the two overlap.
func (b box) getGaps(other box) (horizontal, vertical float64) {
	return max(other.left-b.right, b.left-other.right, 0), max(other.top-b.bottom, b.top-other.bottom, 0)
}

func measureBounds(strokes ...Stroke) box {
	bounds := box{math.Inf(1), math.Inf(1), math.Inf(-1), math.Inf(-1)}
	for _, stroke := range strokes {
		for _, point := range stroke {
			bounds = box{min(bounds.left, point.X), min(bounds.top, point.Y), max(bounds.right, point.X), max(bounds.bottom, point.Y)}
		}
	}
	return bounds
}

// segment joins two consecutive points of a stroke. A dot is one segment of no length.
type segment struct{ start, end Point }

func listSegments(strokes ...Stroke) []segment {
	var segments []segment
	for _, stroke := range strokes {
		for index := min(1, len(stroke)-1); index < len(stroke); index++ {
			segments = append(segments, segment{stroke[max(index-1, 0)], stroke[index]})
		}
	}
	return segments
}

// moments describes where the ink lies, whatever the pen's speed.
type moments struct {
	length                           float64
	centre                           Point
	varianceX, varianceY, covariance float64
}

// getResidualVariance returns the vertical variance about the regression line.
func (m moments) getResidualVariance() float64 {
	if m.varianceX == 0 {
		return m.varianceY
	}
	return max(m.varianceY-m.covariance*m.covariance/m.varianceX, 0)
}

func measureMoments(strokes ...Stroke) moments {
	const dotLength = 1e-6
	var length, sumX, sumY, sumXX, sumYY, sumXY float64
	for _, part := range listSegments(strokes...) {
		weight, middle := part.start.getDistance(part.end)+dotLength, part.start.interpolate(part.end, 0.5)
		deltaX, deltaY := part.end.X-part.start.X, part.end.Y-part.start.Y
		length += weight
		sumX += weight * middle.X
		sumY += weight * middle.Y
		sumXX += weight * (middle.X*middle.X + deltaX*deltaX/12)
		sumYY += weight * (middle.Y*middle.Y + deltaY*deltaY/12)
		sumXY += weight * (middle.X*middle.Y + deltaX*deltaY/12)
	}
	centre := Point{sumX / length, sumY / length}
	return moments{
		length:     length,
		centre:     centre,
		varianceX:  max(sumXX/length-centre.X*centre.X, 0),
		varianceY:  max(sumYY/length-centre.Y*centre.Y, 0),
		covariance: sumXY/length - centre.X*centre.Y,
	}
}

// measureLetterHeight returns the height of the stroke that has half of the ink in lower strokes.
func measureLetterHeight(strokes []Stroke) float64 {
	byHeight := slices.SortedFunc(slices.Values(strokes), func(first, second Stroke) int {
		return cmp.Compare(measureBounds(first).getHeight(), measureBounds(second).getHeight())
	})
	remainingLength := measureMoments(strokes...).length / 2
	for _, stroke := range byHeight {
		if remainingLength -= measureMoments(stroke).length; remainingLength <= 0 {
			return measureBounds(stroke).getHeight()
		}
	}
	return 0
}

func transformStrokes(strokes []Stroke, transform func(Point) Point) []Stroke {
	transformed := make([]Stroke, len(strokes))
	for strokeIndex, stroke := range strokes {
		transformed[strokeIndex] = make(Stroke, len(stroke))
		for index, point := range stroke {
			transformed[strokeIndex][index] = transform(point)
		}
	}
	return transformed
}
