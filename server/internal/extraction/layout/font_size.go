package layout

import (
	"math"
	"strings"
	"unicode"
)

const (
	// advanceHalfWeightCount is the number of characters at which their widths say as much about
	// the font size as the height of the line does.
	advanceHalfWeightCount = 12
	// bodySizeTolerance is the ratio within which two lines count towards the same font size.
	bodySizeTolerance = 1.06
	// exactBodySizeTolerance replaces it in a text layer, whose sizes are only rounded.
	exactBodySizeTolerance = 1.03
	// minBodyShare of a page's characters are in the body's size, even where footnotes outweigh it.
	minBodyShare = 0.3
	// smallPrintRatio and largePrintRatio bound the body's size: notes are set at least one point
	// smaller, and headings two points larger.
	smallPrintRatio = 0.93
	largePrintRatio = 1.15
)

// estimateFontSizes sets the font size of recognised words. A detected line's height varies with
// its ascenders and descenders, so it is combined with the width of the line's characters.
func estimateFontSizes(lines []*textLine) {
	sizePerHeight := getWeightedMedian(lines,
		func(l *textLine) float64 { return estimateSizeFromAdvances(l) / l.fontSize }, (*textLine).countCharacters)
	for _, line := range lines {
		weight := line.countCharacters() / (line.countCharacters() + advanceHalfWeightCount)
		line.fontSize = math.Pow(estimateSizeFromAdvances(line), weight) * math.Pow(line.fontSize*sizePerHeight, 1-weight)
		for _, item := range line.words {
			item.fontSize = line.fontSize
		}
	}
}

func estimateSizeFromAdvances(line *textLine) float64 {
	width, advanceEms := 0.0, 0.0
	for _, item := range line.words {
		width += item.Box.getWidth()
		for _, character := range item.Text {
			advanceEms += getTypicalAdvance(character)
		}
	}
	return max(width/advanceEms, 1)
}

// getTypicalAdvance returns the width of character in ems, averaged over common text faces.
func getTypicalAdvance(character rune) float64 {
	switch {
	case strings.ContainsRune("ijl.,:;'’‘!|", character):
		return 0.27
	case strings.ContainsRune("ftrI()[]-/", character):
		return 0.34
	case strings.ContainsRune("mwMW—%", character):
		return 0.82
	case unicode.IsUpper(character):
		return 0.68
	case strings.ContainsRune("acesz", character):
		return 0.45
	default:
		return 0.52
	}
}

// findBodySize returns the largest font size that holds minBodyShare of the characters.
func findBodySize(lines []*textLine) float64 {
	var bodyLines []*textLine
	minCount := minBodyShare * countCharacters(lines)
	for _, line := range sortBy(lines, func(l *textLine) float64 { return -l.fontSize }) {
		bodyLines = filter(lines, func(l *textLine) bool { return getRatio(l.fontSize, line.fontSize) <= bodySizeTolerance })
		if countCharacters(bodyLines) >= minCount {
			return getMedianFontSize(bodyLines)
		}
	}
	return getMedianFontSize(lines)
}

func countCharacters(lines []*textLine) float64 {
	count := 0.0
	for _, line := range lines {
		count += line.countCharacters()
	}
	return count
}

func (a *analysis) isSmallPrint(fontSize float64) bool { return fontSize < smallPrintRatio*a.bodySize }
func (a *analysis) isLargePrint(fontSize float64) bool { return fontSize > largePrintRatio*a.bodySize }

// isBodySize reports whether most of lines are in the size of the running text.
func (a *analysis) isBodySize(lines []*textLine) bool {
	tolerance := bodySizeTolerance
	if a.page.IsTextLayer {
		tolerance = exactBodySizeTolerance
	}
	return getRatio(getMedianFontSize(lines), a.bodySize) <= tolerance
}
