package layout

import (
	"image"
	"slices"
)

const (
	// ruleReach is how far a rule runs above and below the middle of a line, in heights of the line.
	// No letter does.
	ruleReach = 0.75
	// ruleOverhangEms is how far a rule runs past one end of a line. An underline does not.
	ruleOverhangEms = 1
	// ruleProbeEms of a line's length are probed for a rule, at ruleSampleCount points.
	ruleProbeEms    = 5
	ruleSampleCount = 16
	// minPhotoBorderRatio is a step in brightness that no shadow makes between two lines.
	minPhotoBorderRatio = 1.08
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
	// A rule is the only row under the line whose brightest pixel is dark.
	darkest, brightest := 255.0, 0.0
	for _, ends := range sampleRowsBelow(pageImage, line, maxDepth) {
		rowBrightness := min(getLast(ends[0]), getLast(ends[1]))
		darkest, brightest = min(darkest, rowBrightness), max(brightest, rowBrightness)
	}
	return brightest-darkest > minInkContrast*brightest
}

// hasBorderBelow reports whether the border of a cell runs between line and the text that starts at
// lowerTop. Unlike a rule, it may be faint, white, or a change of tint.
func (a *analysis) hasBorderBelow(line *textLine, lowerTop float64) bool {
	minRatio := minPhotoBorderRatio
	if a.page.IsTextLayer {
		minRatio = minExactShadeRatio
	}
	// At a border one row is darker throughout than another. One sample may be on a vertical rule.
	darkest, brightest := [2]float64{255, 255}, [2]float64{}
	for _, ends := range sampleRowsBelow(a.page.Image, line, lowerTop+line.fontSize/4-line.getCenterY()) {
		for end, samples := range ends {
			darkest[end], brightest[end] = min(darkest[end], samples[ruleSampleCount-2]), max(brightest[end], samples[1])
		}
	}
	return brightest[0] > minRatio*darkest[0] || brightest[1] > minRatio*darkest[1]
}

// sampleRowsBelow samples each row of pixels under line, down to maxDepth from its middle. A
// photographed rule curves with the text, so a row is sampled near each end of the line.
func sampleRowsBelow(pageImage image.Image, line *textLine, maxDepth float64) (rows [][2][]float64) {
	if pageImage == nil {
		return nil
	}
	first, last := line.words[0].Box, getLast(line.words).Box
	overhang, length := ruleOverhangEms*line.fontSize, min(line.getWidth(), ruleProbeEms*line.fontSize)
	for depth := line.fontSize / 3; depth < maxDepth; depth++ {
		rows = append(rows, [2][]float64{
			sampleRow(pageImage, first.getLeftCenter(), first.getAngle(), rectangle{-overhang, depth, length, depth}),
			sampleRow(pageImage, last.getRightCenter(), last.getAngle(), rectangle{-length, depth, overhang, depth}),
		})
	}
	return rows
}

// sampleRow returns brightnesses along row in ascending order. The coordinates of row start at anchor
// and are turned by angle. Each sample is the darker of two pixels, which allows for a slight curve.
func sampleRow(pageImage image.Image, anchor Point, angle float64, row rectangle) []float64 {
	origin := pageImage.Bounds().Min
	samples := make([]float64, ruleSampleCount)
	for index := range samples {
		offset := rotatePoint(Point{row.left + row.getWidth()*float64(index)/(ruleSampleCount-1), row.top}, angle)
		x, y := origin.X+int(anchor.X+offset.X), origin.Y+int(anchor.Y+offset.Y)
		samples[index] = min(getBrightness(pageImage, x, y), getBrightness(pageImage, x, y+1))
	}
	slices.Sort(samples)
	return samples
}
