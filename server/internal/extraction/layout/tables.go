package layout

import (
	"slices"
	"strings"
)

const (
	// minAlignedCellShare of a table's blocks start level with a block in another column.
	minAlignedCellShare = 0.75
	// minProseTableRowCount level starts do not happen by chance in columns of running text. One fewer
	// will do where the columns differ in width.
	minProseTableRowCount = 3
	// minShortCellShare of a table's blocks have one or two lines.
	minShortCellShare = 0.2
	// maxCellParagraphCount is the mean for a row; more are the paragraphs of two columns of text.
	maxCellParagraphCount = 2
	// minSharedLineShare of the lines of a table of short cells have words in two or more columns.
	minSharedLineShare = 0.4
	// maxCellSizeRatio tells a column of cells from margin notes, which are in smaller print.
	maxCellSizeRatio = 1.1
	// maxColumnWidthRatio allows for the ragged edges of equal columns.
	maxColumnWidthRatio = 1.2
	// minEntryShare of the lines of a column of entries start with a capital. In running text few do.
	minEntryShare = 0.4
	// minIndexLineCount lines in equally wide columns of text are an index or a list, not a table.
	minIndexLineCount = 18
)

// orderTable returns the rows of the table that columns form, with a caption above or below it, or
// nil if they form none.
func (a *analysis) orderTable(columns [][]*block) []*block {
	captions, cells := partition(slices.Concat(columns...), func(b *block) bool { return b.kind == ParagraphCaption })
	columns = groupIntoColumns(cells)
	if len(columns) < 2 || !a.isTable(columns) ||
		slices.ContainsFunc(captions, func(b *block) bool { return b.getOverlapY(uniteBounds(cells)) > 0 }) {
		return nil
	}
	above, below := partition(captions, func(b *block) bool { return b.top < cells[0].top })
	return slices.Concat(above, a.buildTableRows(columns), below)
}

// orderAroundTable orders blocks that are a table with text above or below it, where a column of the
// table lies beside that text and so looks like a margin. It returns nil if they are not.
func (a *analysis) orderAroundTable(blocks []*block) []*block {
	bands := groupIntoBands(blocks, bandToleranceEms*a.bodySize)
	for start, end := 0, 0; start < len(bands); start = end + 1 {
		for end = start; end < len(bands) && len(groupIntoColumns(bands[end])) > 1; {
			end++
		}
		above, below := slices.Concat(bands[:start]...), slices.Concat(bands[end:]...)
		text := slices.Concat(above, below)
		if end == start || len(text) == 0 || len(filter(groupIntoColumns(text), hasTextLine)) > 1 {
			continue
		}
		columns := groupIntoColumns(slices.Concat(bands[start:end]...))
		if rows := a.orderTable(columns); len(rows) >= minProseTableRowCount && getShare(columns, hasTextLine) < 1 {
			return slices.Concat(a.orderBlocks(above), rows, a.orderBlocks(below))
		}
	}
	return nil
}

// isTable reports whether columns are read row by row.
func (a *analysis) isTable(columns [][]*block) bool {
	blocks := slices.Concat(columns...)
	textRows := groupIntoBands(collectLines(blocks), a.bodySize/2)
	columnLines := make([][]*textLine, len(columns))
	for index, column := range columns {
		columnLines[index] = collectLines(column)
	}
	isList := func(lines []*textLine) bool { return len(filter(lines, startsWithListMarker)) >= 2 }
	isHeading := func(b *block) bool { return b.kind == ParagraphHeading }
	switch {
	case len(textRows) == 1, a.hasRuledRows(blocks):
		return true
	case isList(columnLines[0]) && len(filter(columnLines, isList)) > 1:
		return isNextItem(sortBy(columnLines[0], getTop)[0], sortBy(columnLines[1], getTop)[0])
	case isIndex(columnLines):
		return false
	case len(columns) == 2 && getShare(columns[0], isHeading) == 1 && hasProse(columns[1]) && columns[0][0].lines[0].isBold():
		return false
	case a.isTextInColumns(columns):
		return false
	case hasProse(blocks):
		return hasOneFontSize(columnLines) && (a.hasAlignedCells(columns) || hasCapitalizedRows(columnLines)) || hasColumnOfValues(columnLines, len(textRows))
	default:
		return getShare(textRows, func(row []*textLine) bool { return len(row) > 1 }) >= minSharedLineShare || a.hasAlignedCells(columns)
	}
}

// isTextInColumns reports whether columns are equally wide, all hold running text, and have no row of
// headings. Their paragraphs may start level by chance.
func (a *analysis) isTextInColumns(columns [][]*block) bool {
	firstBand := groupIntoBands(slices.Concat(columns...), bandToleranceEms*a.bodySize)[0]
	hasParagraph := slices.ContainsFunc(firstBand, func(b *block) bool { return len(b.lines) > 1 && endsSentence(getLast(b.lines).text) })
	return hasParagraph && getShare(columns, func(column []*block) bool {
		return hasProse(column) && getRatio(uniteBounds(column).getWidth(), uniteBounds(columns[0]).getWidth()) <= maxColumnWidthRatio
	}) == 1
}

// isNextItem reports whether the enumerator of next follows that of line, as "(b)" follows "(a)" in
// answers that are listed across the page.
func isNextItem(line, next *textLine) bool {
	first, second := trimPunctuation(line.words[0].Text), trimPunctuation(next.words[0].Text)
	return startsWithListMarker(line) && startsWithListMarker(next) &&
		(len(first) == 1 && len(second) == 1 && first[0]+1 == second[0] || first == "i" && second == "ii")
}

// hasRuledRows reports whether blocks stand in rows, most of which have several cells and a border.
func (a *analysis) hasRuledRows(blocks []*block) bool {
	bands := groupIntoBands(blocks, bandToleranceEms*a.bodySize)
	ruledCount := 0
	for index, band := range bands[1:] {
		cells := groupIntoColumns(bands[index])
		lowerTop := uniteBounds(band).top
		if len(cells) > 1 && getShare(cells, func(cell []*block) bool {
			return a.hasBorderBelow(getLast(sortBy(collectLines(cell), getTop)), lowerTop)
		}) == 1 {
			ruledCount++
		}
	}
	return ruledCount >= minBorderCount && float64(ruledCount) > minRuledRowShare*float64(len(bands)-1)
}

func hasOneFontSize(columns [][]*textLine) bool {
	fontSize := getMedianFontSize(slices.Concat(columns...))
	return !slices.ContainsFunc(columns, func(lines []*textLine) bool { return getRatio(getMedianFontSize(lines), fontSize) > maxCellSizeRatio })
}

// hasAlignedCells reports whether the blocks of columns start in rows. Paragraphs in columns of
// text can do so by chance, but a table also has short cells: its headings or its first column.
func (a *analysis) hasAlignedCells(columns [][]*block) bool {
	blocks := slices.Concat(columns...)
	rowCount, cellCount := 0, 0
	for _, band := range groupIntoBands(blocks, bandToleranceEms*a.bodySize) {
		cells := groupIntoColumns(band)
		bounds, tolerance := uniteBounds(band), topToleranceEms*a.bodySize
		isLevelCell := func(cell []*block) bool {
			cellBounds := uniteBounds(cell)
			return isWithin(cellBounds.top, bounds.top, tolerance) || isWithin(cellBounds.getCenterY(), bounds.getCenterY(), tolerance)
		}
		if len(cells) > 1 && getShare(cells, isLevelCell) == 1 && len(band) <= maxCellParagraphCount*len(cells) {
			rowCount, cellCount = rowCount+1, cellCount+len(band)
		}
	}
	minRowCount := minProseTableRowCount
	if getRatio(uniteBounds(columns[0]).getWidth(), uniteBounds(columns[1]).getWidth()) > maxSpreadWidthRatio {
		minRowCount--
	}
	return rowCount >= minRowCount && float64(cellCount) >= minAlignedCellShare*float64(len(blocks)) &&
		getShare(blocks, func(b *block) bool { return len(b.lines) < minProseLineCount }) >= minShortCellShare
}

// hasCapitalizedRows reports whether the capitals that start lines of the first column are level
// with capitals in the other columns. In running text that is rare.
func hasCapitalizedRows(columns [][]*textLine) bool {
	starts := filter(columns[0], startsCell)
	others := filter(slices.Concat(columns[1:]...), startsCell)
	return len(starts) >= minProseTableRowCount && getShare(starts, func(start *textLine) bool {
		levelCount := len(filter(others, func(l *textLine) bool { return isWithin(l.top, start.top, edgeToleranceEms*l.fontSize) }))
		return 2*levelCount >= len(columns)
	}) >= minAlignedCellShare && slices.ContainsFunc(columns, func(lines []*textLine) bool { return !isProse(lines) })
}

func startsCell(line *textLine) bool { return !startsInLowerCase(line.text) }

// hasColumnOfValues reports whether one column has a short entry on most lines, in the size of the
// others: the numbers beside the entries of a table of contents or a price list.
func hasColumnOfValues(columns [][]*textLine, textRowCount int) bool {
	fontSize := getMedianFontSize(slices.Concat(columns...))
	prose := filter(columns, isProse)
	if len(prose) > 1 || len(prose) == 1 && getShare(prose[0], startsCell) < minEntryShare {
		return false
	}
	return slices.ContainsFunc(columns, func(lines []*textLine) bool {
		return float64(len(lines)) >= minAlignedShare*float64(textRowCount) &&
			getRatio(getMedianFontSize(lines), fontSize) <= largePrintRatio &&
			getShare(lines, func(l *textLine) bool { return len(l.words) == 1 || !hasLetter(l.text) }) >= minAlignedShare
	})
}

func isIndex(columns [][]*textLine) bool {
	return !slices.ContainsFunc(columns, func(lines []*textLine) bool {
		bounds := uniteBounds(lines)
		return len(lines) < minIndexLineCount || bounds.getWidth() < minProseLineEms*lines[0].fontSize ||
			getRatio(bounds.getWidth(), uniteBounds(columns[0]).getWidth()) > maxSpreadWidthRatio
	})
}

func isTableCaption(item *block) bool {
	return item.kind == ParagraphCaption && strings.HasPrefix(strings.ToLower(item.lines[0].text), "tab")
}
