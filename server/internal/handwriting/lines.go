package handwriting

import (
	"cmp"
	"math"
	"slices"
)

// Lengths in letter heights.
const (
	// maxMarkHeight tells dots, bars and punctuation from letters.
	maxMarkHeight = 0.4
	// maxLineOffset is how far above or below the ink beside it a letter of the same line can be.
	maxLineOffset = 0.95
)

// maxFragmentDeviation is in standard deviations of the height of a line's ink.
const maxFragmentDeviation = 3.6

type textLine struct {
	strokes []Stroke
	inks    []moments
}

// getOffset returns the vertical distance from point to the line. Nearby ink counts most, so a line may slope.
func (l *textLine) getOffset(point Point, letterHeight float64) float64 {
	var weightSum, weightedY float64
	for _, ink := range l.inks {
		distance := (ink.centre.X - point.X) / letterHeight
		weight := ink.length / (9 + distance*distance)
		weightSum += weight
		weightedY += weight * ink.centre.Y
	}
	return math.Abs(point.Y-weightedY/weightSum) / letterHeight
}

// splitLines groups strokes into lines from top to bottom, in whatever order they were written.
func splitLines(strokes []Stroke) [][]Stroke {
	letterHeight := measureLetterHeight(strokes)
	if letterHeight == 0 {
		return nil
	}
	// Long strokes go first, since they show best where a line is.
	byLength := slices.SortedStableFunc(slices.Values(strokes), func(first, second Stroke) int {
		return cmp.Compare(measureMoments(second).length, measureMoments(first).length)
	})
	var lines []*textLine
	for _, stroke := range byLength {
		ink := measureMoments(stroke)
		line, offset := findNearestLine(lines, ink.centre, letterHeight)
		isMark := measureBounds(stroke).getHeight() < maxMarkHeight*letterHeight && ink.length < 2*letterHeight
		if line == nil || (offset > maxLineOffset && !isMark) {
			line = &textLine{}
			lines = append(lines, line)
		}
		line.strokes, line.inks = append(line.strokes, stroke), append(line.inks, ink)
	}
	groups := mergeFragments(lines, letterHeight)
	sortFromTop(groups)
	return groups
}

// mergeFragments gives a line the ascenders and descenders that were written as strokes of their own.
func mergeFragments(lines []*textLine, letterHeight float64) [][]Stroke {
	slices.SortStableFunc(lines, func(first, second *textLine) int {
		return cmp.Compare(measureMoments(second.strokes...).length, measureMoments(first.strokes...).length)
	})
	var kept []*textLine
	for _, line := range lines {
		nearest, offset := findNearestLine(kept, measureMoments(line.strokes...).centre, letterHeight)
		if nearest != nil && offset*letterHeight < maxFragmentDeviation*math.Sqrt(measureMoments(nearest.strokes...).getResidualVariance()) {
			nearest.strokes = append(nearest.strokes, line.strokes...)
		} else {
			kept = append(kept, line)
		}
	}
	groups := make([][]Stroke, len(kept))
	for index, line := range kept {
		groups[index] = line.strokes
	}
	return groups
}

func findNearestLine(lines []*textLine, point Point, letterHeight float64) (nearest *textLine, offset float64) {
	offset = math.Inf(1)
	for _, line := range lines {
		if lineOffset := line.getOffset(point, letterHeight); lineOffset < offset {
			nearest, offset = line, lineOffset
		}
	}
	return nearest, offset
}

func sortFromTop(groups [][]Stroke) {
	slices.SortStableFunc(groups, func(first, second []Stroke) int {
		return cmp.Compare(measureMoments(first...).centre.Y, measureMoments(second...).centre.Y)
	})
}
