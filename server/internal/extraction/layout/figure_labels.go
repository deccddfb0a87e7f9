package layout

import (
	"slices"
	"unicode/utf8"
)

const (
	// minPhraseLineWordCount words a line tell running text from a stack of labels.
	minPhraseLineWordCount = 3
	// maxLabelWordCount is the longest line of a label, such as an axis title or a legend entry.
	maxLabelWordCount = 6
	// maxAttachedGapEms is the widest space between a heading or a short line and the text it belongs to.
	maxAttachedGapEms = 2.2
	// maxLeadingEms is the widest space between two lines of one text.
	maxLeadingEms = 0.8
	// labelClusterEms is the distance within which a label makes its neighbours labels too.
	labelClusterEms = 4
	// maxFigureHeightEms is how far from its caption a figure reaches.
	maxFigureHeightEms = 30
	// maxRowGapEms is the widest space between two rows of a table.
	maxRowGapEms = 2.5
	// minDrawnCellShare of a grid's cells are near a drawing when they are its labels.
	minDrawnCellShare = 0.5
	// maxCellRuleDepthEms is the distance from the middle of a cell's last line to its border.
	maxCellRuleDepthEms = 1.1
	// maxFragmentLength characters on their own are a speck or part of a drawing that was read as text.
	maxFragmentLength = 2
)

// removeFigureLabels leaves out short blocks that stand apart from the text and belong to a
// figure: they are near a drawing, above a figure's caption, or near other labels.
func (a *analysis) removeFigureLabels(blocks []*block) []*block {
	short, text := partition(blocks, func(b *block) bool { return a.isShort(b) && !isPageTitle(b, blocks) })
	chartAreas := findChartAreas(blocks)
	chartLabels, short := partition(short, func(b *block) bool {
		return slices.ContainsFunc(chartAreas, func(area rectangle) bool { return area.unite(b.rectangle) == area }) &&
			(!hasLetter(b.lines[0].text) || !a.isAttachedToText(b, text))
	})
	// A grid is a table, unless it is part of a captioned drawing: a flow chart, or a chart's values.
	cells, candidates := partition(short, func(b *block) bool { return isGridCell(b, blocks) })
	figureCells, tableCells := partition(cells, func(b *block) bool { return a.isBesideFigureCaption(b, text) })
	if getShare(figureCells, a.isDrawnCell) < minDrawnCellShare {
		figureCells, tableCells = nil, cells
	}
	text = append(text, tableCells...)
	for {
		attached, detached := partition(candidates, func(b *block) bool { return a.isAttachedToText(b, text) })
		if len(attached) == 0 {
			break
		}
		candidates, text = detached, append(text, attached...)
	}

	labels, others := partition(candidates, func(b *block) bool { return a.isBesideFigureCaption(b, text) || a.ink.isNearDrawing(b) })
	labels = slices.Concat(labels, figureCells, chartLabels)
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

// isDrawnCell reports whether the ink around cell is a drawing, and not the rules of a table.
func (a *analysis) isDrawnCell(cell *block) bool {
	return a.ink.isNearDrawing(cell) && !hasRuleBelow(a.page.Image, getLast(cell.lines), maxCellRuleDepthEms*cell.fontSize)
}

// isShort reports whether item could be a label by its words and size alone.
func (a *analysis) isShort(item *block) bool {
	words := collectWords(item.lines)
	isTitle := a.isLargePrint(item.fontSize) && countCharacters(item.lines) > maxFragmentLength+1 && hasLetter(item.lines[0].text)
	isSentence := len(words) > 1 && endsSentence(getLast(item.lines).text)
	isPhrase := len(filter(words, func(w *word) bool { return startsInLowerCase(w.Text) })) > maxLabelWordCount && len(words) >= minPhraseLineWordCount*len(item.lines)
	return item.kind == ParagraphBody && !isTitle && !isSentence && !isProse(item.lines) && !isPhrase &&
		!slices.ContainsFunc(item.lines, func(l *textLine) bool {
			isItem := startsWithListMarker(l) && !a.isSmallPrint(l.fontSize)
			isEquation := isFormula(l) && l.getWidthInEms() >= minProseLineEms/2
			return isItem || isEquation || l.isMonospace() || divisionPattern.MatchString(l.text) || sourceNotePattern.MatchString(l.text) ||
				len(filter(l.words, func(w *word) bool { return hasLetter(w.Text) })) > maxLabelWordCount
		})
}

// isPageTitle reports whether item stands above all other blocks and is in larger print. On a slide
// with little text, its size counts as the body's.
func isPageTitle(item *block, blocks []*block) bool {
	return hasLetter(item.lines[0].text) && len(blocks) > 1 && !slices.ContainsFunc(blocks, func(b *block) bool {
		return b != item && (b.top < item.top || b.fontSize*largePrintRatio > item.fontSize)
	})
}

// isAttachedToText reports whether item is a heading, a short line, a note or a neighbouring cell
// of one of the blocks of text.
func (a *analysis) isAttachedToText(item *block, text []*block) bool {
	return slices.ContainsFunc(text, func(other *block) bool {
		isNear := item.getGap(other.rectangle) <= maxAttachedGapEms*a.bodySize
		isSameSize := a.isSameSize(item.fontSize, other.fontSize)
		switch {
		case isTableCaption(other) && item.top > other.top:
			return isNear
		case other.kind == ParagraphCaption:
			return isNear && hasLetter(item.lines[0].text) &&
				(isSameSize && item.top > other.top && item.top-other.bottom < a.bodySize || item.left > other.left && isLevel(item, other))
		case isLevel(item, other):
			return isNear && hasLetter(item.lines[0].text) || isSameSize && item.getGap(other.rectangle) <= minTextLineEms*a.bodySize
		case !isNear || item.getGap(other.rectangle) < -item.fontSize/2 || countCharacters(item.lines) <= maxFragmentLength:
			return false
		case isSameSize && item.getOverlapX(other.rectangle) > 0 && -item.getOverlapY(other.rectangle) < maxLeadingEms*a.bodySize:
			return true
		default:
			isAligned := isWithin(item.left, other.left, 2*a.bodySize) ||
				isWithin(item.getCenterX(), other.getCenterX(), a.bodySize) && item.top < other.top
			return isAligned && hasLetter(item.lines[0].text) && item.fontSize >= smallPrintRatio*smallPrintRatio*other.fontSize
		}
	})
}

// isLevel reports whether two blocks stand side by side with their tops or their middles level.
func isLevel(first, second *block) bool {
	tolerance := edgeToleranceEms * first.fontSize
	return first.getOverlapX(second.rectangle) < 0 &&
		(isWithin(first.top, second.top, tolerance) || isWithin(first.getCenterY(), second.getCenterY(), tolerance))
}

// isGridCell reports whether item is in a table: it has a neighbour in its row, and both are
// aligned with neighbours in the next or the previous row. The ticks and the legend of a chart
// form no such grid.
func isGridCell(item *block, blocks []*block) bool {
	return isInGridOfLines(item, blocks) || isInGridOfBlocks(item, blocks)
}

// isInGridOfBlocks finds the cells of tables with tall rows or long entries: several blocks in the
// column of item are each level with a block of one other column.
func isInGridOfBlocks(item *block, blocks []*block) bool {
	blocks = filter(blocks, func(b *block) bool { return getRatio(b.fontSize, item.fontSize) <= maxCellSizeRatio })
	getColumn := func(cell *block) []*block {
		return filter(blocks, func(b *block) bool { return isAligned(b.rectangle, cell.rectangle, edgeToleranceEms*cell.fontSize) })
	}
	column := getColumn(item)
	return slices.ContainsFunc(blocks, func(rowNeighbor *block) bool {
		if !isLevel(item, rowNeighbor) || item.getGap(rowNeighbor.rectangle) > minTextLineEms*item.fontSize {
			return false
		}
		otherColumn := getColumn(rowNeighbor)
		return len(filter(column, func(cell *block) bool {
			return slices.ContainsFunc(otherColumn, func(b *block) bool { return isLevel(cell, b) })
		})) >= minProseTableRowCount
	})
}

func isInGridOfLines(item *block, blocks []*block) bool {
	lines := collectLines(blocks)
	findRowNeighbors := func(cell *textLine) []*textLine {
		return filter(lines, func(l *textLine) bool {
			return l != cell && l.getOverlapY(cell.rectangle) > 0 && getRatio(l.fontSize, cell.fontSize) <= estimatedSizeRatio &&
				l.getWidthInEms() < minTextLineEms
		})
	}
	return slices.ContainsFunc(item.lines, func(line *textLine) bool {
		rowNeighbors := findRowNeighbors(line)
		return len(rowNeighbors) > 0 && slices.ContainsFunc(lines, func(columnNeighbor *textLine) bool {
			return isInSameColumn(line, columnNeighbor) && slices.ContainsFunc(findRowNeighbors(columnNeighbor), func(diagonal *textLine) bool {
				return slices.ContainsFunc(rowNeighbors, func(l *textLine) bool { return isInSameColumn(l, diagonal) })
			})
		})
	})
}

// isInSameColumn reports whether two lines of successive rows share an edge or their centre.
func isInSameColumn(first, second *textLine) bool {
	return first != second && -first.getOverlapY(second.rectangle) <= maxRowGapEms*first.fontSize &&
		isAligned(first.rectangle, second.rectangle, marginToleranceEms*first.fontSize)
}

// isAligned reports whether two rectangles share their left edge, their right edge or their centre.
func isAligned(first, second rectangle, tolerance float64) bool {
	return isWithin(first.left, second.left, tolerance) || isWithin(first.right, second.right, tolerance) ||
		isWithin(first.getCenterX(), second.getCenterX(), tolerance)
}

// isBesideFigureCaption reports whether the first block of text under item is the caption of a
// figure. Reports put captions on top, so the block above item counts too.
func (a *analysis) isBesideFigureCaption(item *block, text []*block) bool {
	isFigureCaption := func(b *block) bool {
		return b.kind == ParagraphCaption && -b.getOverlapY(item.rectangle) <= maxFigureHeightEms*b.fontSize && !isTableCaption(b)
	}
	// A caption is often shorter than its figure, so the column is that of the nearest running text.
	column := item.rectangle
	if prose := filter(text, func(b *block) bool { return isProse(b.lines) && b.getOverlapX(item.rectangle) > 0 }); len(prose) > 0 {
		column = sortBy(prose, func(b *block) float64 { return b.getGap(item.rectangle) })[0].rectangle
	}
	sameColumn := sortBy(filter(text, func(b *block) bool { return b.getOverlapX(column) > 0 }), getTop)
	above, below := partition(sameColumn, func(b *block) bool { return b.top < item.top })
	if len(below) > 0 && isFigureCaption(below[0]) {
		return true
	}
	if len(above) == 0 || !isFigureCaption(getLast(above)) {
		return false
	}
	hasNoFigureAbove := len(above) > 1 && getLast(above).top-above[len(above)-2].bottom <= maxAttachedGapEms*a.bodySize
	return hasNoFigureAbove || a.isSmallPrint(item.fontSize)
}

// isFragment reports whether item is a few recognised characters with no text in their row.
func (a *analysis) isFragment(item *block, blocks []*block) bool {
	isTiny := !slices.ContainsFunc(item.lines, func(l *textLine) bool {
		return utf8.RuneCountInString(trimPunctuation(l.text)) > maxFragmentLength
	})
	return !a.page.IsTextLayer && isTiny && len(blocks) > 1 && !a.isLargePrint(item.fontSize/largePrintRatio)
}
