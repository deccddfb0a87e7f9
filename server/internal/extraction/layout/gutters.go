package layout

import (
	"slices"
	"sort"
)

const (
	// narrowGutterEms parts a margin note from the text. It is no wider than a space, so
	// minNarrowGutterSupport other lines must confirm it.
	narrowGutterEms        = 0.35
	minNarrowGutterSupport = 7
	// wideGutterEms parts columns and table cells. Spaces after full stops are as wide, but seldom
	// line up in minWideGutterSupport other lines.
	wideGutterEms        = 0.8
	minWideGutterSupport = 2
	// openGapEms parts two runs of words unless a line directly above or below spans the gap.
	openGapEms = 1.6
	// gutterSearchEms is how far a gutter is traced up and down: about ten lines.
	gutterSearchEms = 13
	// edgeToleranceEms is how far from a column's edge its lines may start or end.
	edgeToleranceEms = 0.3
	// adjacentLineEms is the distance within which a line is directly above or below another.
	adjacentLineEms = 1.8
	// narrowSpaceRatio and wideSpaceRatio times the line's usual space are needed as well: justified
	// lines have wide spaces, and so have the tight word boxes of OCR.
	narrowSpaceRatio = 1.2
	wideSpaceRatio   = 1.7
	// maxSpaceEms bounds the usual space, which in a table row is the gutter itself.
	maxSpaceEms = 0.75
	// maxSupportSizeRatio keeps the gutter under a large heading from splitting it at a space.
	maxSupportSizeRatio = 1.45
	// sideBySideSizeRatio is a change of font size at a gap that shows two separate texts.
	sideBySideSizeRatio = 1.2
)

// splitAtGutters splits lines wherever they cross from one column or table cell to the next.
func (a *analysis) splitAtGutters(lines []*textLine) []*textLine {
	pageWords := sortBy(collectWords(lines), getCenterY)
	var parts []*textLine
	for _, line := range lines {
		start, spaceEms := 0, measureSpace(line)
		for index := 1; index <= len(line.words); index++ {
			if index == len(line.words) || a.isGutter(line.words[start:index], line.words[index:], spaceEms, pageWords) {
				parts = append(parts, newTextLine(slices.Clone(line.words[start:index])))
				start = index
			}
		}
	}
	return parts
}

// measureSpace returns the usual space between the words of line, in ems.
func measureSpace(line *textLine) float64 {
	var gaps []float64
	for index, item := range line.words[1:] {
		if gapEms := (item.left - line.words[index].right) / line.fontSize; gapEms < openGapEms {
			gaps = append(gaps, gapEms)
		}
	}
	if len(gaps) < minProseLineCount {
		return 0
	}
	return min(getMedian(gaps, func(gapEms float64) float64 { return gapEms }), maxSpaceEms)
}

// isGutter reports whether the gap between leftWords and rightWords parts two texts. pageWords
// is sorted from top to bottom.
func (a *analysis) isGutter(leftWords, rightWords []*word, spaceEms float64, pageWords []*word) bool {
	left, right := getLast(leftWords), rightWords[0]
	fontSize := min(left.fontSize, right.fontSize)
	gap := rectangle{left.right, right.top, right.left, right.bottom}
	gapEms := gap.getWidth() / fontSize
	isSeparateInput := left.sources[0].Line != right.sources[0].Line
	switch {
	case gapEms < narrowGutterEms, gapEms < min(narrowSpaceRatio*spaceEms, wideGutterEms) && !isSeparateInput:
		return false
	case gap.getWidth() > maxWordGapEms*max(left.fontSize, right.fontSize), hasVerticalRule(a.page.Image, left.Box, right.Box):
		return true
	case len(leftWords) == 1 && isMarkerOf(left, right), len(leftWords) == 2 && startsCaption(newTextLine(leftWords)),
		left.IsMonospace && right.IsMonospace && gapEms < openGapEms:
		return false
	}

	if gapEms >= wideGutterEms && (gapEms >= wideSpaceRatio*spaceEms || isSeparateInput) {
		strip := traceStrip(gap, wideGutterEms*fontSize, pageWords)
		if strip.countSupport(gap, pageWords) >= minWideGutterSupport || gapEms >= openGapEms && strip.passesAdjacentLines(gap) {
			return true
		}
		// After a short line the strip may follow a river of spaces, so trace the next column's edge too.
		edge := rectangle{gap.right - wideGutterEms*fontSize, gap.top, gap.right, gap.bottom}
		if traceStrip(edge, narrowGutterEms*fontSize, pageWords).countSupport(edge, pageWords) >= minNarrowGutterSupport {
			return true
		}
	}
	strip := traceStrip(gap, narrowGutterEms*fontSize/2, pageWords)
	if isSeparateInput && getRatio(left.fontSize, right.fontSize) >= sideBySideSizeRatio && isText(leftWords) && isText(rightWords) {
		return true
	}
	return strip.passesAdjacentLines(gap) && strip.countSupport(gap, pageWords) >= minNarrowGutterSupport &&
		(isSeparateInput || strip.countDividedLines(gap, pageWords) > 0)
}

// isText reports whether words are more than a mark or a symbol, whose size says little.
func isText(words []*word) bool {
	const minWordLength = 4
	return len(words) > 1 || len(getLeadingLetters(words[0].Text)) >= minWordLength
}

// isMarkerOf reports whether marker is the bullet or number of the item that starts with next.
func isMarkerOf(marker, next *word) bool {
	isNumber := sectionNumberPattern.MatchString(marker.Text) || footnoteStartPattern.MatchString(marker.Text) && !hasLetter(marker.Text)
	return isListMarker(marker.Text) || isNumber && hasLetter(next.Text)
}

// blankStrip is a vertical strip of the page without words.
type blankStrip struct{ rectangle }

// traceStrip extends gap up and down for as long as minWidth of it stays blank.
func traceStrip(gap rectangle, minWidth float64, pageWords []*word) blankStrip {
	centerY, fontSize := gap.getCenterY(), gap.getHeight()
	strip := gap
	trace := func(words []*word, limit float64) float64 {
		for _, item := range words {
			if item.getOverlapX(strip) <= 0 {
				continue
			}
			leftWidth, rightWidth := item.left-strip.left, strip.right-item.right
			switch {
			case max(leftWidth, rightWidth) < minWidth:
				return item.getCenterY()
			case leftWidth > rightWidth:
				strip.right = item.left
			default:
				strip.left = item.right
			}
		}
		return limit
	}
	top, bottom := centerY-gutterSearchEms*fontSize, centerY+gutterSearchEms*fontSize
	above := slices.Clone(findWordsBetween(pageWords, top, gap.top))
	slices.Reverse(above)
	strip.top = trace(above, top) + fontSize/2
	strip.bottom = trace(findWordsBetween(pageWords, gap.bottom, bottom), bottom) - fontSize/2
	return blankStrip{strip}
}

// passesAdjacentLines reports whether the strip runs past the lines directly above and below gap.
func (s blankStrip) passesAdjacentLines(gap rectangle) bool {
	reach := adjacentLineEms * gap.getHeight()
	return s.top < gap.top-reach+gap.getHeight() && s.bottom > gap.bottom+reach-gap.getHeight()
}

// countSupport returns the number of other lines along the strip that start or end where gap does.
func (s blankStrip) countSupport(gap rectangle, pageWords []*word) int {
	words := s.findOtherWords(gap, pageWords)
	return max(
		len(filter(words, func(w *word) bool { return isWithin(w.left, gap.right, edgeToleranceEms*w.fontSize) })),
		len(filter(words, func(w *word) bool { return isWithin(w.right, gap.left, edgeToleranceEms*w.fontSize) })),
		s.countDividedLines(gap, pageWords),
	)
}

// countDividedLines returns the number of other lines with a word close to each side of the strip.
func (s blankStrip) countDividedLines(gap rectangle, pageWords []*word) int {
	reach := maxWordGapEms * gap.getHeight()
	words := s.findOtherWords(gap, pageWords)
	rightWords := filter(words, func(w *word) bool { return w.left >= s.right && w.left < s.right+reach })
	leftWords := filter(words, func(w *word) bool {
		return w.right <= s.left && w.right > s.left-reach &&
			slices.ContainsFunc(rightWords, func(other *word) bool { return other.getOverlapY(w.rectangle) > 0 })
	})
	return len(groupIntoBands(leftWords, gap.getHeight()))
}

func (s blankStrip) findOtherWords(gap rectangle, pageWords []*word) []*word {
	words := slices.Concat(findWordsBetween(pageWords, s.top, gap.top), findWordsBetween(pageWords, gap.bottom, s.bottom))
	return filter(words, func(w *word) bool { return w.fontSize*maxSupportSizeRatio >= gap.getHeight() })
}

// findWordsBetween returns the words whose centres lie between top and bottom.
func findWordsBetween(pageWords []*word, top, bottom float64) []*word {
	search := func(y float64) int {
		return sort.Search(len(pageWords), func(index int) bool { return pageWords[index].getCenterY() >= y })
	}
	return pageWords[search(top):search(max(top, bottom))]
}
