package handwriting

import "slices"

const (
	// Lengths in canvas points. A finger writes letters of about 15 to 60.
	minLabelHeight = 8
	maxLabelHeight = 80
	// minLeaderLength is the length from which a stroke that hardly bends is a line or an arrow's shaft.
	minLeaderLength = 48
	minStraightness = 0.85
	// maxLetterGap is in heights of the label.
	maxLetterGap = 0.9
)

// findLabelCandidates groups the letter-sized strokes of a drawing that stand side by side. Only reading a group
// shows whether it is text.
func findLabelCandidates(strokes []Stroke) [][]Stroke {
	var groups [][]Stroke
	for _, stroke := range strokes {
		if isShape(stroke) {
			continue
		}
		// A label is written in one go, so the latest group is the likeliest.
		index := len(groups) - 1
		for index >= 0 && !isAdjacent(measureBounds(groups[index]...), measureBounds(stroke)) {
			index--
		}
		if index < 0 {
			groups = append(groups, []Stroke{stroke})
		} else {
			groups[index] = append(groups[index], stroke)
		}
	}
	groups = slices.DeleteFunc(groups, func(group []Stroke) bool {
		bounds := measureBounds(group...)
		return bounds.getHeight() < minLabelHeight || bounds.getWidth() < bounds.getHeight()
	})
	sortFromTop(groups)
	return groups
}

func isShape(stroke Stroke) bool {
	span := stroke[0].getDistance(stroke[len(stroke)-1])
	isLeader := span >= minLeaderLength && span >= minStraightness*measureMoments(stroke).length
	return isLeader || measureBounds(stroke).getHeight() > maxLabelHeight
}

func isAdjacent(label, stroke box) bool {
	height := max(label.getHeight(), stroke.getHeight())
	horizontalGap, verticalGap := label.getGaps(stroke)
	isMark := stroke.getHeight() < maxMarkHeight*height
	return horizontalGap <= maxLetterGap*height && (verticalGap == 0 || (isMark && verticalGap < height/2))
}
