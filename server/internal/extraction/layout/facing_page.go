package layout

import (
	"math"
	"slices"
	"strings"
)

const (
	// maxLineAngle is the steepest that a line of the text runs against the median line, on a page
	// that curves into the spine. Steeper lines are axis titles, credits and watermarks.
	maxLineAngle = 35 * math.Pi / 180
	// borderToleranceEms is how far from the image border a line that it cuts may end.
	borderToleranceEms = 0.8
	// minCutLineShare of the lines beside the text touch the border when they are a facing page.
	minCutLineShare = 0.35
	// maxCutWidthRatio keeps a whole column of a tightly cropped photo from counting as cut off.
	maxCutWidthRatio = 0.8
	// fullLineRatio of the typical line's width makes a line one that marks the text's extent.
	fullLineRatio = 0.8
	// minSpeckHeightRatio of the usual line height is below that of any print on the page.
	minSpeckHeightRatio = 0.4
	// minSpineGapEms is wider than a gutter between columns: it holds two inner margins.
	minSpineGapEms = 3
	// maxSpreadWidthRatio is how much perspective can widen one page of a spread against the other.
	maxSpreadWidthRatio = 1.6
)

// removeCutOffPage leaves out the lines of a facing page that the image border cuts.
func (a *analysis) removeCutOffPage(lines []*textLine) []*textLine {
	tolerance := borderToleranceEms * getMedianFontSize(lines)
	touchesLeft := func(l *textLine) bool { return l.left < tolerance }
	touchesRight := func(l *textLine) bool { return l.right > a.page.Width-tolerance }
	getWidth := (*textLine).getWidth

	typicalWidth := getWeightedMedian(lines, getWidth, getWidth)
	fullLines := filter(lines, func(l *textLine) bool { return l.getWidth() >= fullLineRatio*typicalWidth })
	if len(fullLines) == 0 {
		return lines
	}
	extent := uniteBounds(fullLines)
	for _, side := range []struct{ isOutside, touchesBorder func(*textLine) bool }{
		{func(l *textLine) bool { return l.getCenterX() < extent.left }, touchesLeft},
		{func(l *textLine) bool { return l.getCenterX() > extent.right }, touchesRight},
	} {
		outside, inside := partition(lines, side.isOutside)
		if getShare(outside, side.touchesBorder) >= minCutLineShare && getMedian(outside, getWidth) < maxCutWidthRatio*typicalWidth {
			a.leaveOut(LeftOutFacingPage, outside...)
			lines = inside
		}
	}
	return lines
}

// removeRotatedLines leaves out the lines that do not run in the direction of the text.
func (a *analysis) removeRotatedLines(lines []*textLine) []*textLine {
	textAngle := getMedianAngle(lines)
	rotated, upright := partition(lines, func(l *textLine) bool {
		// OCR cannot tell the direction of one or two characters.
		hasDirection := a.page.IsTextLayer || l.countCharacters() > 2
		return hasDirection && math.Abs(math.Remainder(l.getAngle()-textAngle, 2*math.Pi)) > maxLineAngle
	})
	a.leaveOut(LeftOutFragment, rotated...)
	return upright
}

// removeSpecks leaves out the dust and creases that OCR read as tiny characters or lone punctuation.
func (a *analysis) removeSpecks(lines []*textLine) []*textLine {
	getHeight := func(l *textLine) float64 { return l.getImageBox().getHeight() }
	minHeight := minSpeckHeightRatio * getWeightedMedian(lines, getHeight, (*textLine).countCharacters)
	specks, text := partition(lines, func(l *textLine) bool {
		return len(l.words) == 1 && (getHeight(l) < minHeight || strings.Trim(l.text, ".,:;'\"`()|") == "")
	})
	a.leaveOut(LeftOutFragment, specks...)
	return text
}

func getMedianAngle(lines []*textLine) float64 {
	return getWeightedMedian(lines, func(l *textLine) float64 { return l.getAngle() }, (*textLine).countCharacters)
}

// splitSpread returns the lines of the left and the right page if the image shows two whole
// pages, and otherwise all lines as one page.
func splitSpread(lines []*textLine) [][]*textLine {
	bounds := uniteBounds(lines)
	columns := groupIntoColumns(lines)
	if bounds.getWidth() < bounds.getHeight() {
		return [][]*textLine{lines}
	}
	for index := 1; index < len(columns); index++ {
		left, right := slices.Concat(columns[:index]...), slices.Concat(columns[index:]...)
		leftBounds, rightBounds := uniteBounds(left), uniteBounds(right)
		if rightBounds.left-leftBounds.right >= minSpineGapEms*getMedianFontSize(lines) &&
			getRatio(leftBounds.getWidth(), rightBounds.getWidth()) <= maxSpreadWidthRatio &&
			slices.ContainsFunc(columns[:index], isProse) && slices.ContainsFunc(columns[index:], isProse) {
			return [][]*textLine{left, right}
		}
	}
	return [][]*textLine{lines}
}
