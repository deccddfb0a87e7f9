package layout

import "slices"

const (
	// defaultLinePitchEms, and the bounds on a measured pitch, run from solid to double spacing.
	defaultLinePitchEms = 1.25
	minLinePitchEms     = 1.0
	maxLinePitchEms     = 2.5
	// maxPitchRatio times the page's line pitch is the widest step within a block.
	maxPitchRatio = 1.3
	// exactSizeRatio and estimatedSizeRatio are the ratios within which two lines have the same font
	// size, in a text layer and in OCR.
	exactSizeRatio     = 1.06
	estimatedSizeRatio = 1.25
	// minCodeLineShare of the lines of a recognised block look like code when it is a listing.
	minCodeLineShare = 0.4
	// minProseLineEms is the narrowest newspaper column, about four words.
	minProseLineEms = 9
	// minProseLineCount lines, of which minFullLineShare fill the column, make running text.
	minProseLineCount = 3
	minFullLineShare  = 0.5
)

// block is a stack of lines in one column and one font size, with no extra space between them.
// A table row is a block too: its lines are its cells' lines in reading order.
type block struct {
	rectangle
	lines    []*textLine
	fontSize float64
	kind     ParagraphKind
	// isFloating marks a caption or margin note, which is read after the paragraph that it interrupts.
	isFloating bool
}

func newBlock(lines []*textLine, kind ParagraphKind) *block {
	return &block{rectangle: uniteBounds(lines), lines: lines, fontSize: getMedianFontSize(lines), kind: kind}
}

func collectLines(blocks []*block) []*textLine {
	var lines []*textLine
	for _, item := range blocks {
		lines = append(lines, item.lines...)
	}
	return lines
}

// isProse reports whether lines are running text: wide, and mostly as wide as each other.
func isProse(lines []*textLine) bool {
	if len(lines) < minProseLineCount {
		return false
	}
	typicalWidth := getWeightedMedian(lines, (*textLine).getWidth, (*textLine).getWidth)
	return getShare(lines, func(l *textLine) bool {
		return l.getWidthInEms() >= minProseLineEms && l.getWidth() >= fullLineRatio*typicalWidth
	}) >= minFullLineShare
}

// measureLinePitch returns the usual distance from one baseline to the next, in ems.
func measureLinePitch(lines []*textLine) float64 {
	type step struct{ pitchEms, width float64 }
	var steps []step
	for index, line := range lines {
		if below := findLinesBelow(lines, index, maxLinePitchEms); len(below) > 0 {
			steps = append(steps, step{(below[0].getCenterY() - line.getCenterY()) / line.fontSize, line.getOverlapX(below[0].rectangle)})
		}
	}
	if len(steps) < minProseLineCount {
		return defaultLinePitchEms
	}
	return max(minLinePitchEms, getWeightedMedian(steps, func(s step) float64 { return s.pitchEms }, func(s step) float64 { return s.width }))
}

// findLinesBelow returns the lines directly below lines[index], at most maxPitchEms away. lines is
// sorted from top to bottom.
func findLinesBelow(lines []*textLine, index int, maxPitchEms float64) []*textLine {
	line := lines[index]
	var below []*textLine
	for _, other := range lines[index+1:] {
		pitch := other.getCenterY() - line.getCenterY()
		if pitch > maxPitchEms*line.fontSize {
			break
		}
		isHidden := slices.ContainsFunc(below, func(l *textLine) bool { return l.getOverlapX(other.rectangle) > 0 })
		if pitch > baselineToleranceEms*line.fontSize && line.getOverlapX(other.rectangle) > 0 && !isHidden {
			below = append(below, other)
		}
	}
	return below
}

// buildBlocks chains each line to the one below it where neither has another such neighbour, so
// that a block ends where columns begin. lines is sorted from top to bottom.
func (a *analysis) buildBlocks(lines []*textLine) []*block {
	linesBelow, linesAbove := map[*textLine][]*textLine{}, map[*textLine][]*textLine{}
	for index, line := range lines {
		for _, below := range findLinesBelow(lines, index, maxPitchRatio*a.linePitchEms) {
			if !line.isDisplayedFormula && !below.isDisplayedFormula &&
				a.isSameSize(line.fontSize, below.fontSize) && !hasHorizontalRule(a.page.Image, line, below) {
				linesBelow[line], linesAbove[below] = append(linesBelow[line], below), append(linesAbove[below], line)
			}
		}
	}
	findNext := func(line *textLine) *textLine {
		if next := selectContinuation(line, linesBelow[line]); next != nil && selectContinuation(next, linesAbove[next]) == line {
			return next
		}
		return nil
	}

	var blocks []*block
	isChained := map[*textLine]bool{}
	for _, line := range lines {
		if isChained[line] {
			continue
		}
		chain := []*textLine{line}
		for next := findNext(line); next != nil && !endsAtCaptionEdge(chain, next) && !endsAtCells(chain, next, lines); next = findNext(next) {
			chain, isChained[next] = append(chain, next), true
		}
		item := newBlock(chain, ParagraphBody)
		switch {
		case line.isDisplayedFormula:
			item.kind = ParagraphFormula
		case startsCaption(line):
			item.kind, item.isFloating = ParagraphCaption, true
		case len(chain) > 1 && !a.page.IsTextLayer && getShare(chain, hasCodeSyntax) >= minCodeLineShare:
			item.kind = ParagraphCode
		}
		blocks = append(blocks, item)
	}
	return blocks
}

// endsAtCaptionEdge reports whether next starts a caption under the key to a figure's panels, or
// lines are a caption whose last line is short and ends a sentence.
func endsAtCaptionEdge(lines []*textLine, next *textLine) bool {
	last := getLast(lines)
	return startsCaption(next) && isPanelKey(lines) ||
		startsCaption(lines[0]) && endsSentence(last.text) && last.getWidth() < lines[0].getWidth()/2
}

// endsAtCells reports whether chain spans next and another cell of its row, as a table's heading does,
// or next spans the last line of chain and another cell, as a table's note does.
func endsAtCells(chain []*textLine, next *textLine, lines []*textLine) bool {
	spansRow := func(bounds rectangle, cell *textLine) bool {
		return cell.getWidthInEms() < minTextLineEms && slices.ContainsFunc(lines, func(l *textLine) bool {
			return l.getOverlapY(cell.rectangle) > 0 && l.getOverlapX(cell.rectangle) < 0 && l.getOverlapX(bounds) > l.getWidth()/2 &&
				getRatio(l.fontSize, cell.fontSize) <= maxCellSizeRatio
		})
	}
	return startsCell(next) && (spansRow(uniteBounds(chain), next) || spansRow(next.rectangle, getLast(chain)))
}

// isPanelKey reports whether lines are the letters of a figure's panels, as printed above its caption.
func isPanelKey(lines []*textLine) bool {
	return getShare(collectWords(lines), func(w *word) bool { return w.countCharacters() <= maxFragmentLength }) == 1
}

// selectContinuation returns the one of neighbors that is the same text as line, or nil. Of two, it
// is the left if they are parts of one broken line, or the wider if that wraps around the other.
func selectContinuation(line *textLine, neighbors []*textLine) *textLine {
	if len(neighbors) == 1 {
		return neighbors[0]
	}
	if len(neighbors) != 2 {
		return nil
	}
	neighbors = sortBy(neighbors, getLeft)
	selected, other := neighbors[0], neighbors[1]
	isBroken := startsInLowerCase(selected.text) && startsInLowerCase(other.text) && other.left-selected.right > maxWordGapEms*line.fontSize
	if !isBroken && other.getWidth() > selected.getWidth() {
		selected, other = other, selected
	}
	tolerance := marginToleranceEms * line.fontSize
	sharesMargin := isWithin(selected.left, line.left, tolerance) || isWithin(selected.right, line.right, tolerance)
	isWrapped := other.getWidth() < maxBoxWidthRatio*selected.getWidth() && hasLetter(other.text) &&
		(startsInLowerCase(selected.text) || startsInLowerCase(line.text))
	if sharesMargin && selected.getWidthInEms() >= minProseLineEms && (isBroken || isWrapped) {
		return selected
	}
	return nil
}

func (a *analysis) isSameSize(first, second float64) bool {
	if a.page.IsTextLayer {
		return getRatio(first, second) <= exactSizeRatio
	}
	return getRatio(first, second) <= estimatedSizeRatio
}
