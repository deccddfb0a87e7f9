package handwriting

import (
	"image"
	"math"

	"dogear/server/internal/extraction/recognition"
)

const (
	// maxSlope bounds the correction of a line that climbs or falls.
	maxSlope = 0.25
	// minElongation is the ratio of horizontal to vertical variance from which a line's slope is reliable.
	minElongation = 40
	// maxStemSlant is the largest horizontal movement per unit of height of a stroke that counts as a stem.
	maxStemSlant = 1.2
	// minCrossingCount is how often the pen must cross the middle of a line to show its letters' width.
	minCrossingCount = 8
	stripMargin      = 8
	maxStripWidth    = 2400
)

// stripStyle is one way to draw a line. Lengths are in strip pixels.
type stripStyle struct {
	// inkDeviation is the standard deviation of the ink's height.
	inkDeviation float64
	// crossingSpacing is the mean distance between two crossings of the middle of the line.
	crossingSpacing float64
	penWidth        float64
	// slant is the horizontal movement per unit of height that the stems are given.
	slant float64
}

// normalizeLine levels the line, makes its stems upright, and centres it on y = 0.
func normalizeLine(strokes []Stroke) []Stroke {
	ink := measureMoments(strokes...)
	slope := 0.0
	if ink.varianceX > minElongation*ink.getResidualVariance() {
		slope = min(max(ink.covariance/ink.varianceX, -maxSlope), maxSlope)
	}
	level := transformStrokes(strokes, func(point Point) Point {
		return Point{point.X, point.Y - ink.centre.Y - slope*(point.X-ink.centre.X)}
	})
	slant := measureSlant(level)
	upright := transformStrokes(level, func(point Point) Point { return Point{point.X - slant*point.Y, point.Y} })
	for index, stroke := range upright {
		upright[index] = stroke.smooth()
	}
	return upright
}

// measureSlant uses the downward movements, since the upward ones join letters at a flatter angle.
func measureSlant(strokes []Stroke) float64 {
	var sumX, sumY float64
	for _, part := range listSegments(strokes...) {
		if deltaX, deltaY := part.end.X-part.start.X, part.end.Y-part.start.Y; math.Abs(deltaX) < maxStemSlant*deltaY {
			sumX, sumY = sumX+deltaX, sumY+deltaY
		}
	}
	if sumY == 0 {
		return 0
	}
	return sumX / sumY
}

// renderStrip draws a normalised line for the recogniser.
func renderStrip(strokes []Stroke, style stripStyle) *image.Gray {
	bounds := measureBounds(strokes...)
	width, height := max(bounds.getWidth(), 1), max(bounds.getHeight(), 1)
	scaleY := min(style.inkDeviation/math.Sqrt(measureMoments(strokes...).varianceY), (recognition.StripHeight-style.penWidth)/height)
	scaleX := scaleY
	if crossingCount := countCrossings(strokes); crossingCount >= minCrossingCount {
		scaleX = min(max(style.crossingSpacing*float64(crossingCount)/width, scaleY/2), 2*scaleY)
	}
	scaleX = min(scaleX, maxStripWidth/width)
	middleY := (bounds.top + bounds.bottom) / 2
	placed := transformStrokes(strokes, func(point Point) Point {
		y := (point.Y - middleY) * scaleY
		return Point{stripMargin + (point.X-bounds.left)*scaleX - style.slant*y, recognition.StripHeight/2 + y}
	})
	return drawStrokes(placed, int(width*scaleX)+2*stripMargin, recognition.StripHeight, style.penWidth)
}

func countCrossings(strokes []Stroke) int {
	crossingCount := 0
	for _, part := range listSegments(strokes...) {
		if (part.start.Y < 0) != (part.end.Y < 0) {
			crossingCount++
		}
	}
	return crossingCount
}
