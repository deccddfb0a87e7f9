package layout

import "slices"

const (
	// minAlignedCellShare of a table's blocks start level with a block in another column.
	minAlignedCellShare = 0.75
	// minProseTableRowCount level starts do not happen by chance in columns of running text.
	minProseTableRowCount = 3
	// minSharedLineShare of the lines of a table of short cells have words in two or more columns.
	minSharedLineShare = 0.4
	// maxCellSizeRatio tells a column of cells from margin notes, which are in smaller print.
	maxCellSizeRatio = 1.1
	// minIndexLineCount lines in equally wide columns of text are an index or a list, not a table.
	minIndexLineCount = 18
	// rowPitchRatio times the pitch of the lines within a cell parts two rows.
	rowPitchRatio = 1.18
	// minSpacedRowShare of the steps between lines are wide in a table that parts all rows by space.
	minSpacedRowShare = 0.2
)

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
	case len(textRows) == 1:
		return true
	case isList(columnLines[0]) && len(filter(columnLines, isList)) > 1, isIndex(columnLines):
		return false
	case slices.ContainsFunc(blocks, func(b *block) bool { return b.kind == ParagraphCaption }):
		return false
	case len(columns) == 2 && getShare(columns[0], isHeading) == 1 && hasProse(columns[1]) && columns[0][0].lines[0].isBold():
		return false
	case hasProse(blocks):
		return hasOneFontSize(columnLines) && a.hasAlignedCells(columns) || hasColumnOfValues(columnLines, len(textRows))
	default:
		return getShare(textRows, func(row []*textLine) bool { return len(row) > 1 }) >= minSharedLineShare || a.hasAlignedCells(columns)
	}
}

func hasOneFontSize(columns [][]*textLine) bool {
	fontSize := getMedianFontSize(slices.Concat(columns...))
	return !slices.ContainsFunc(columns, func(lines []*textLine) bool { return getRatio(getMedianFontSize(lines), fontSize) > maxCellSizeRatio })
}

// hasAlignedCells reports whether the blocks of columns start in rows.
func (a *analysis) hasAlignedCells(columns [][]*block) bool {
	blocks := slices.Concat(columns...)
	rowCount, cellCount := 0, 0
	for _, band := range groupIntoBands(blocks, bandToleranceEms*a.bodySize) {
		cells := groupIntoColumns(band)
		bounds, tolerance := uniteBounds(band), topToleranceEms*a.bodySize
		isAligned := func(cell []*block) bool {
			cellBounds := uniteBounds(cell)
			return len(cell) <= 2 &&
				(isWithin(cellBounds.top, bounds.top, tolerance) || isWithin(cellBounds.getCenterY(), bounds.getCenterY(), tolerance))
		}
		if len(cells) > 1 && getShare(cells, isAligned) == 1 {
			rowCount, cellCount = rowCount+1, cellCount+len(band)
		}
	}
	return rowCount >= minProseTableRowCount && float64(cellCount) >= minAlignedCellShare*float64(len(blocks))
}

// hasColumnOfValues reports whether one column has a short entry on most lines, in the size of the
// others: the numbers beside the entries of a table of contents or a price list.
func hasColumnOfValues(columns [][]*textLine, textRowCount int) bool {
	fontSize := getMedianFontSize(slices.Concat(columns...))
	return len(filter(columns, isProse)) <= 1 && slices.ContainsFunc(columns, func(lines []*textLine) bool {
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

// buildTableRows returns one block for each row of the table, with its cells from left to right.
func (a *analysis) buildTableRows(columns [][]*block) []*block {
	columnIndexes := map[*textLine]int{}
	for index, column := range columns {
		for _, line := range collectLines(column) {
			columnIndexes[line] = index
		}
	}
	cells := slices.Concat(columns...)
	var rows [][]*textLine
	if hasProse(cells) && a.hasAlignedCells(columns) {
		for _, band := range groupIntoBands(cells, bandToleranceEms*a.bodySize) {
			rows = append(rows, collectLines(band))
		}
	} else {
		rows = a.groupLinesIntoRows(collectLines(cells), columnIndexes)
	}
	blocks := make([]*block, len(rows))
	for index, row := range rows {
		lines := sortBy(sortBy(row, getTop), func(l *textLine) float64 { return float64(columnIndexes[l]) })
		blocks[index] = newBlock(orderCellLines(lines, columnIndexes), ParagraphTableRow)
	}
	return blocks
}

// groupLinesIntoRows finds the rows of a table of short cells, by the space between them if there
// is any, and otherwise by what the cells hold.
func (a *analysis) groupLinesIntoRows(lines []*textLine, columnIndexes map[*textLine]int) [][]*textLine {
	fontSize := getMedianFontSize(lines)
	textRows := groupIntoBands(lines, fontSize/2)
	gaps := make([]float64, len(textRows)-1)
	for index := range gaps {
		gaps[index] = uniteBounds(textRows[index+1]).top - uniteBounds(textRows[index]).bottom
	}
	cellPitchEms := min(a.linePitchEms, defaultLinePitchEms)
	if len(gaps) > 0 {
		cellPitchEms = min(max(cellPitchEms, 1+slices.Min(gaps)/fontSize), defaultLinePitchEms*rowPitchRatio)
	}
	isWide := func(gap float64) bool { return gap+fontSize > rowPitchRatio*cellPitchEms*fontSize }
	isSpaced := len(filter(gaps, isWide)) >= 2 && getShare(gaps, isWide) >= minSpacedRowShare

	rows := [][]*textLine{textRows[0]}
	for index, textRow := range textRows[1:] {
		if isWide(gaps[index]) || repeatsValue(textRow, getLast(rows)) ||
			!isSpaced && startsTableRow(sortBy(textRow, getLeft), getLast(rows), columnIndexes) {
			rows = append(rows, nil)
		}
		rows[len(rows)-1] = append(getLast(rows), textRow...)
	}
	return rows
}

// repeatsValue reports whether textRow has a number under a number of previousRow: a cell holds one.
func repeatsValue(textRow, previousRow []*textLine) bool {
	isValue := func(l *textLine) bool { return !hasLetter(l.text) }
	return len(textRow) > 1 && slices.ContainsFunc(filter(textRow, isValue), func(value *textLine) bool {
		return slices.ContainsFunc(filter(previousRow, isValue), func(l *textLine) bool { return l.getOverlapX(value.rectangle) > 0 })
	})
}

// startsTableRow reports whether the lines of textRow start a row of a table without space between
// rows. The lines that continue cells leave other cells empty, or start in lower case.
func startsTableRow(textRow, previousRow []*textLine, columnIndexes map[*textLine]int) bool {
	previousCellCount := len(groupIntoColumns(previousRow))
	if len(textRow) >= previousCellCount && previousCellCount > 1 {
		isLowerCase := func(l *textLine) bool { return startsInLowerCase(l.text) }
		return getShare(textRow, isLowerCase) < 1 || isLowerCase(previousRow[0])
	}
	hasValue := slices.ContainsFunc(textRow, func(l *textLine) bool { return !hasLetter(l.text) })
	return hasValue && len(textRow) > 1 || columnIndexes[textRow[0]] == 0 && !startsInLowerCase(textRow[0].text)
}

// orderCellLines reorders the lines of each cell, where a heading that spans columns has merged
// several cells into one: they are read from left to right.
func orderCellLines(lines []*textLine, columnIndexes map[*textLine]int) []*textLine {
	var ordered []*textLine
	for start, end := 0, 0; start < len(lines); start = end {
		for end = start + 1; end < len(lines) && columnIndexes[lines[end]] == columnIndexes[lines[start]]; {
			end++
		}
		for _, cell := range groupIntoColumns(lines[start:end]) {
			ordered = append(ordered, slices.Concat(groupIntoBands(sortBy(cell, getLeft), cell[0].fontSize/2)...)...)
		}
	}
	return ordered
}
