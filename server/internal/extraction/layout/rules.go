package layout

import "image"

const (
	// ruleReach is how far a rule runs above and below the middle of a line, in heights of the line.
	// No letter does.
	ruleReach = 0.75
	// ruleOverhangEms is how far a rule runs past one end of a line. An underline does not.
	ruleOverhangEms = 1
	// ruleSampleEms is the distance between the pixels that are sampled along a rule.
	ruleSampleEms = 0.3
)

// hasVerticalRule reports whether a rule, such as the border of a cell, runs between two words.
func hasVerticalRule(pageImage image.Image, left, right Quadrilateral) bool {
	if pageImage == nil {
		return false
	}
	origin := pageImage.Bounds().Min
	start, end := left.getRightCenter(), right.getLeftCenter()
	down := Point{right[3].X - right[0].X, right[3].Y - right[0].Y}
	stepCount := min(int(getDistance(start, end)), pageImage.Bounds().Dx())
	// A rule is the only column of the gap whose brightest pixel is dark.
	darkest, brightest := 255.0, 0.0
	for step := 1; step < stepCount; step++ {
		share := float64(step) / float64(stepCount)
		columnBrightness := 0.0
		for offset := -ruleReach; offset <= ruleReach; offset += ruleReach / 4 {
			x, y := start.X+share*(end.X-start.X)+offset*down.X, start.Y+share*(end.Y-start.Y)+offset*down.Y
			columnBrightness = max(columnBrightness, getBrightness(pageImage, origin.X+int(x), origin.Y+int(y)))
		}
		darkest, brightest = min(darkest, columnBrightness), max(brightest, columnBrightness)
	}
	return brightest-darkest > minInkContrast*brightest
}

// hasHorizontalRule reports whether a rule, such as the border of a cell, runs between two lines.
func hasHorizontalRule(pageImage image.Image, upper, lower *textLine) bool {
	return hasRuleBelow(pageImage, upper, lower.top+lower.fontSize/4-upper.getCenterY())
}

// hasRuleBelow reports whether a rule runs under line, at most maxDepth pixels from its middle.
func hasRuleBelow(pageImage image.Image, line *textLine, maxDepth float64) bool {
	if pageImage == nil {
		return false
	}
	origin, box := pageImage.Bounds().Min, line.getImageBox()
	start, end := box.getLeftCenter(), box.getRightCenter()
	width := max(getDistance(start, end), 1)
	along := Point{(end.X - start.X) / width, (end.Y - start.Y) / width}
	measureRow := func(depth, firstDistance, lastDistance float64) (brightness float64) {
		for distance := firstDistance; distance <= lastDistance; distance += ruleSampleEms * line.fontSize {
			x, y := start.X+distance*along.X-depth*along.Y, start.Y+distance*along.Y+depth*along.X
			brightness = max(brightness, getBrightness(pageImage, origin.X+int(x), origin.Y+int(y)))
		}
		return brightness
	}
	// A rule is the only row under the line whose brightest pixel is dark.
	overhang := ruleOverhangEms * line.fontSize
	length := min(width, minProseLineEms*line.fontSize)
	darkest, brightest := 255.0, 0.0
	for depth := line.fontSize / 3; depth < maxDepth; depth++ {
		rowBrightness := min(measureRow(depth, -overhang, length), measureRow(depth, width-length, width+overhang))
		darkest, brightest = min(darkest, rowBrightness), max(brightest, rowBrightness)
	}
	return brightest-darkest > minInkContrast*brightest
}
