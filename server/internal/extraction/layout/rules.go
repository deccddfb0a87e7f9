package layout

import "image"

const (
	// ruleReach is how far a rule runs above and below the middle of a line, in heights of the line.
	// No letter does.
	ruleReach = 0.75
	// ruleOverhangEms is how far a rule runs past one end of a line. An underline does not.
	ruleOverhangEms = 1
	// ruleProbeEms of a line's length are probed for a rule, at ruleSampleCount points.
	ruleProbeEms    = 5
	ruleSampleCount = 16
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
	// A photographed rule curves with the text, so it is probed near each end of the line.
	first, last := line.words[0].Box, getLast(line.words).Box
	overhang, length := ruleOverhangEms*line.fontSize, min(line.getWidth(), ruleProbeEms*line.fontSize)
	// A rule is the only row under the line whose brightest pixel is dark.
	darkest, brightest := 255.0, 0.0
	for depth := line.fontSize / 3; depth < maxDepth; depth++ {
		rowBrightness := min(
			measureRow(pageImage, first.getLeftCenter(), first.getAngle(), rectangle{-overhang, depth, length, depth}),
			measureRow(pageImage, last.getRightCenter(), last.getAngle(), rectangle{-length, depth, overhang, depth}))
		darkest, brightest = min(darkest, rowBrightness), max(brightest, rowBrightness)
	}
	return brightest-darkest > minInkContrast*brightest
}

// measureRow returns the highest brightness along row, whose coordinates start at anchor and are
// turned by angle. Each sample is the darker of two pixels, which allows for a slight curve.
func measureRow(pageImage image.Image, anchor Point, angle float64, row rectangle) (brightness float64) {
	origin := pageImage.Bounds().Min
	for index := range ruleSampleCount {
		offset := rotatePoint(Point{row.left + row.getWidth()*float64(index)/(ruleSampleCount-1), row.top}, angle)
		x, y := origin.X+int(anchor.X+offset.X), origin.Y+int(anchor.Y+offset.Y)
		brightness = max(brightness, min(getBrightness(pageImage, x, y), getBrightness(pageImage, x, y+1)))
	}
	return brightness
}
