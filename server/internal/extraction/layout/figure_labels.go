package layout

import (
	"slices"
	"strings"
	"unicode/utf8"
)

const (
	// maxLabelWordCount is the longest line of a label, such as an axis title or a legend entry.
	maxLabelWordCount = 6
	// maxAttachedGapEms is the widest space between a heading or a short line and the text it belongs to.
	maxAttachedGapEms = 2.2
	// labelClusterEms is the distance within which a label makes its neighbours labels too.
	labelClusterEms = 4
	// maxFigureHeightEms is how far above its caption a figure reaches.
	maxFigureHeightEms = 30
	// maxRowGapEms is the widest space between two rows of a table.
	maxRowGapEms = 2.5
	// maxFragmentLength characters on their own are a speck or part of a drawing that was read as text.
	maxFragmentLength = 2
)

// removeFigureLabels leaves out short blocks that stand apart from the text and belong to a
// figure: they are near a drawing, above a figure's caption, or near other labels.
func (a *analysis) removeFigureLabels(blocks []*block) []*block {
	candidates, text := partition(blocks, func(b *block) bool { return a.isShort(b) && !isGridCell(b, blocks) })
	for {
		attached, detached := partition(candidates, func(b *block) bool { return a.isAttachedToText(b, text) })
		if len(attached) == 0 {
			break
		}
		candidates, text = detached, append(text, attached...)
	}

	labels, others := partition(candidates, func(b *block) bool { return isAboveFigureCaption(b, text) || a.ink.isNearDrawing(b) })
	for index := 0; index < len(labels); index++ {
		var near []*block
		near, others = partition(others, func(b *block) bool { return b.getGap(labels[index].rectangle) <= labelClusterEms*a.bodySize })
		labels = append(labels, near...)
	}
	fragments, others := partition(others, func(b *block) bool { return a.isFragment(b, blocks) })
	a.leaveOut(LeftOutFigureLabel, collectLines(labels)...)
	a.leaveOut(LeftOutFragment, collectLines(fragments)...)
	return append(text, others...)
}

// isShort reports whether item could be a label by its words and size alone.
func (a *analysis) isShort(item *block) bool {
	words := collectWords(item.lines)
	isTitle := a.isLargePrint(item.fontSize) && countCharacters(item.lines) > maxFragmentLength+1 && hasLetter(item.lines[0].text)
	isSentence := len(words) >= minProseLineCount && endsSentence(getLast(item.lines).text)
	return item.kind == ParagraphBody && !isTitle && !isSentence && !isProse(item.lines) &&
		!slices.ContainsFunc(item.lines, func(l *textLine) bool {
			isItem := startsWithListMarker(l) && !a.isSmallPrint(l.fontSize)
			return isItem || l.isMonospace() || divisionPattern.MatchString(l.text) ||
				len(filter(l.words, func(w *word) bool { return hasLetter(w.Text) })) > maxLabelWordCount
		})
}

// isAttachedToText reports whether item is a heading, a short line or a note of one of the blocks of text.
func (a *analysis) isAttachedToText(item *block, text []*block) bool {
	return slices.ContainsFunc(text, func(other *block) bool {
		if item.getGap(other.rectangle) > maxAttachedGapEms*a.bodySize || !hasLetter(item.lines[0].text) {
			return false
		}
		if other.kind == ParagraphCaption {
			return item.top > other.top && item.top-other.bottom < a.bodySize && a.isSameSize(item.fontSize, other.fontSize) ||
				item.left > other.left && isWithin(item.top, other.top, topToleranceEms*item.fontSize)
		}
		isTableHeading := other.getOverlapX(item.rectangle) > 0 && item.getWidth() > other.getWidth() && isGridCell(other, text)
		isAligned := isTableHeading || isWithin(item.left, other.left, 2*a.bodySize) || isWithin(item.getCenterX(), other.getCenterX(), a.bodySize) && item.top < other.top
		return isAligned && item.fontSize >= smallPrintRatio*smallPrintRatio*other.fontSize && countCharacters(item.lines) > maxFragmentLength
	})
}

// isGridCell reports whether item is in a table: it has a neighbour in its row, and both have a
// neighbour in the next or the previous row. The tick labels of a chart form no such grid.
func isGridCell(item *block, blocks []*block) bool {
	lines := collectLines(blocks)
	line := item.lines[0]
	findRowMates := func(cell *textLine) []*textLine {
		return filter(lines, func(l *textLine) bool {
			return l != cell && l.getOverlapY(cell.rectangle) > 0 && getRatio(l.fontSize, cell.fontSize) <= estimatedSizeRatio &&
				(l.getWidthInEms() < 2*minProseLineEms || cell.getWidthInEms() < minProseLineEms && isWithin(l.top, cell.top, cell.fontSize/10))
		})
	}
	rowMates := findRowMates(line)
	return len(rowMates) > 0 && slices.ContainsFunc(lines, func(columnMate *textLine) bool {
		gap := -columnMate.getOverlapY(line.rectangle)
		if columnMate == line || columnMate.getOverlapX(line.rectangle) <= 0 || gap > maxRowGapEms*line.fontSize {
			return false
		}
		return slices.ContainsFunc(findRowMates(columnMate), func(diagonal *textLine) bool {
			return slices.ContainsFunc(rowMates, func(l *textLine) bool { return l != diagonal && l.getOverlapX(diagonal.rectangle) > 0 })
		})
	})
}

// isAboveFigureCaption reports whether the first block of text under item is the caption of a figure.
func isAboveFigureCaption(item *block, text []*block) bool {
	below := sortBy(filter(text, func(b *block) bool {
		return b.top > item.top && b.getOverlapX(item.rectangle) > 0
	}), getTop)
	return len(below) > 0 && below[0].kind == ParagraphCaption && below[0].top-item.bottom <= maxFigureHeightEms*below[0].fontSize &&
		!strings.HasPrefix(strings.ToLower(below[0].lines[0].text), "tab")
}

// isFragment reports whether item is a few recognised characters with no text in their row.
func (a *analysis) isFragment(item *block, blocks []*block) bool {
	isTiny := !slices.ContainsFunc(item.lines, func(l *textLine) bool {
		return utf8.RuneCountInString(trimPunctuation(l.text)) > maxFragmentLength
	})
	return !a.page.IsTextLayer && isTiny && len(blocks) > 1 && !a.isLargePrint(item.fontSize/largePrintRatio)
}
