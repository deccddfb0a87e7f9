package detection

import (
	"cmp"
	"math"
	"slices"
)

// The model often misses a drop capital, but the lines around it show where it is. All values are
// in heights of the line beside the capital's top.
const (
	minWrappedLineLength = 6
	// positionTolerance is how far the detected start of a line may be from its true one.
	positionTolerance = 0.6
	// maxExtraIndent allows for a first line that is set closer to the capital than the others.
	maxExtraIndent = 2
	// maxLinePitch is the widest step from one line of a paragraph to the next.
	maxLinePitch = 1.8
	// A capital is two to five lines deep, and about as wide.
	maxCapitalLineCount = 5
	maxCapitalWidth     = 6
)

// FindDropCapitalSlots returns a line for each empty rectangle at the top left corner of a
// paragraph, around which its first lines wrap. Most hold a drop capital, some a picture or nothing.
func FindDropCapitalSlots(lines []TextLine) []TextLine {
	var slots []TextLine
	for _, line := range lines {
		slot, isFound := findSlotBeside(line, lines)
		if isFound && !slices.ContainsFunc(lines, slot.containsMiddleOf) {
			slots = append(slots, slot)
		}
	}
	return slots
}

func findSlotBeside(first TextLine, lines []TextLine) (slot TextLine, isFound bool) {
	if first.ComputeLength() < minWrappedLineLength*first.Height {
		return TextLine{}, false
	}
	var starts []Point
	for _, line := range lines {
		start := first.convertToLineHeights(line.Centerline[0])
		if start.X > -maxCapitalWidth && start.X < maxExtraIndent && start.Y > -maxLinePitch && line.ComputeLength() >= minWrappedLineLength*first.Height {
			starts = append(starts, start)
		}
	}
	slices.SortFunc(starts, func(a, b Point) int { return cmp.Compare(a.Y, b.Y) })
	if starts[0].Y < -positionTolerance {
		return TextLine{}, false // A line directly above makes this an indent within a paragraph.
	}
	for index := 1; index < min(len(starts), maxCapitalLineCount+1) && starts[index].Y-starts[index-1].Y < maxLinePitch; index++ {
		if starts[index].X > -positionTolerance {
			continue
		}
		depth, width := starts[index-1].Y*first.Height, -starts[index].X*first.Height
		centerline := []Point{first.MapPoint(-width, depth/2), first.MapPoint(0, depth/2)}
		return TextLine{Centerline: centerline, Height: depth + first.Height}, index > 1
	}
	return TextLine{}, false
}

// convertToLineHeights returns how far point is along and below the start of l.
func (l TextLine) convertToLineHeights(point Point) Point {
	start, normal := l.getFrame(0)
	offset := point.addScaled(start, -1)
	return Point{X: -offset.computeDot(normal.getNormal()) / l.Height, Y: offset.computeDot(normal) / l.Height}
}

func (l TextLine) containsMiddleOf(other TextLine) bool {
	position := l.convertToLineHeights(other.MapPoint(other.ComputeLength()/2, 0))
	return position.X > 0 && position.X*l.Height < l.ComputeLength() && math.Abs(position.Y) < 0.5
}
