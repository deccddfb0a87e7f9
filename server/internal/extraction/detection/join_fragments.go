package detection

import (
	"math"
	"slices"
)

// The model often breaks a line at a wide space or a crease. Recognised apart, the fragments would
// each read the edge of the other. All values are in line heights, between the ends of the bands.
const (
	// maxFragmentGap is below the narrowest gutter between columns.
	maxFragmentGap     = 0.4
	maxFragmentOverlap = 1.5
	maxFragmentOffset  = 0.35
	// maxFragmentHeightRatio keeps a drop capital or a heading apart from the text beside it.
	maxFragmentHeightRatio = 1.5
)

// joinFragments merges the components whose lines continue one another. lines[i] is the line of
// components[i].
func joinFragments(components []component, lines []TextLine) []component {
	successors := slices.Repeat([]int{-1}, len(lines))
	hasPredecessor := make([]bool, len(lines))
	for index, line := range lines {
		for otherIndex, other := range lines {
			if otherIndex != index && !hasPredecessor[otherIndex] && line.isContinuedBy(other) {
				successors[index], hasPredecessor[otherIndex] = otherIndex, true
				break
			}
		}
	}
	var joined []component
	for first := range components {
		if hasPredecessor[first] {
			continue
		}
		var cells component
		for index := first; index >= 0; index = successors[index] {
			cells = append(cells, components[index]...)
		}
		joined = append(joined, cells)
	}
	return joined
}

func (l TextLine) isContinuedBy(next TextLine) bool {
	height := min(l.Height, next.Height)
	if max(l.Height, next.Height) > maxFragmentHeightRatio*height || l.IsVertical() || next.IsVertical() {
		return false
	}
	end, normal := l.getFrame(l.ComputeLength())
	step := next.Centerline[0].addScaled(end, -1)
	gap, offset := -step.computeDot(normal.getNormal())/height, step.computeDot(normal)/height
	isFurtherRight := next.Centerline[0].X > l.Centerline[0].X
	return isFurtherRight && gap > -maxFragmentOverlap && gap < maxFragmentGap && math.Abs(offset) < maxFragmentOffset
}
