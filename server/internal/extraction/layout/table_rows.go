package layout

import (
	"slices"
	"unicode"
)

const (
	// rowPitchRatio times the pitch of the lines within a cell parts two rows.
	rowPitchRatio = 1.18
	// minSpacedRowShare of the steps between lines are wide in a table that parts all rows by space.
	minSpacedRowShare = 0.2
	// maxLineOverlapEms is how far two lines of one cell may overlap.
	maxLineOverlapEms = 0.15
	// minBorderCount borders, above minRuledRowShare of the rows, are more than those of a header and a total.
	minBorderCount   = 2
	minRuledRowShare = 0.5
	// minBorderedCellShare of a row's cells show its border: others span rows, or lie in glare.
	minBorderedCellShare = 0.5
	// maxHeaderRowCount lines above the first border are the table's header.
	maxHeaderRowCount = 3
)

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
	if hasProse(cells) && a.hasAlignedCells(columns) && !slices.ContainsFunc(cells, isStackOfValues) && !a.hasRuledRows(cells) {
		for _, band := range groupIntoBands(cells, bandToleranceEms*a.bodySize) {
			rows = append(rows, collectLines(band))
		}
	} else {
		rows = a.groupLinesIntoRows(collectLines(cells), columnIndexes)
	}
	rows = splitTightRows(rows)
	blocks := make([]*block, len(rows))
	for index, row := range rows {
		lines := sortBy(sortBy(row, getTop), func(l *textLine) float64 { return float64(columnIndexes[l]) })
		blocks[index] = newBlock(orderCellLines(lines, columnIndexes), ParagraphTableRow)
	}
	return blocks
}

// isStackOfValues reports whether item is the numbers of several rows, and so not one cell.
func isStackOfValues(item *block) bool {
	return len(filter(item.lines, func(l *textLine) bool { return len(l.words) == 1 && unicode.IsDigit(rune(l.text[0])) })) > max(1, len(item.lines)/2)
}

// groupLinesIntoRows finds the rows of a table by its borders if most rows have one, by the space
// between them if there is any, and otherwise by what the cells hold.
func (a *analysis) groupLinesIntoRows(lines []*textLine, columnIndexes map[*textLine]int) [][]*textLine {
	fontSize := getMedianFontSize(lines)
	textRows, gaps := measureTextRows(lines)
	// The lines of a cell that is centred vertically stand between those of its neighbours.
	isInterleaved := func(gap float64) bool { return gap < -maxLineOverlapEms*fontSize }
	cellPitchEms := min(a.linePitchEms, defaultLinePitchEms)
	if len(gaps) > 0 {
		cellPitchEms = min(max(cellPitchEms, 1+slices.Min(gaps)/fontSize), defaultLinePitchEms*rowPitchRatio)
	}
	isWide := func(gap float64) bool { return gap+fontSize > rowPitchRatio*cellPitchEms*fontSize }
	isSpaced := len(filter(gaps, isWide)) >= 2 && getShare(gaps, isWide) >= minSpacedRowShare

	rows := []tableRow{{lines: textRows[0]}}
	for index, textRow := range textRows[1:] {
		previous := getLast(rows).lines
		hasBorder := a.hasBorderBetween(textRows[index], textRow)
		if hasBorder || isWide(gaps[index]) || repeatsValue(textRow, previous) ||
			!isSpaced && !isInterleaved(gaps[index]) && startsTableRow(sortBy(textRow, getLeft), previous, columnIndexes) {
			rows = append(rows, tableRow{hasTopBorder: hasBorder})
		}
		rows[len(rows)-1].lines = slices.Concat(getLast(rows).lines, textRow)
	}
	return mergeContinuedRows(rows, columnIndexes)
}

// tableRow is a row of a table, or a further paragraph in some of its cells.
type tableRow struct {
	lines        []*textLine
	hasTopBorder bool
}

// mergeContinuedRows joins each row that only continues cells to the row above it.
func mergeContinuedRows(rows []tableRow, columnIndexes map[*textLine]int) [][]*textLine {
	hasTopBorder := func(row tableRow) bool { return row.hasTopBorder }
	hasFirstCell := func(lines []*textLine) bool {
		return slices.ContainsFunc(lines, func(l *textLine) bool { return columnIndexes[l] == 0 })
	}
	borderCount := len(filter(rows, hasTopBorder))
	rowCount := len(filter(rows[1:], func(row tableRow) bool { return hasFirstCell(row.lines) }))
	isRuled := borderCount >= minBorderCount && float64(borderCount) >= minRuledRowShare*float64(rowCount)
	headerEnd := slices.IndexFunc(rows[:min(len(rows), maxHeaderRowCount+1)], hasTopBorder)

	merged := [][]*textLine{rows[0].lines}
	for index, row := range rows[1:] {
		previous := getLast(merged)
		cellCount, previousCellCount := len(groupIntoColumns(row.lines)), len(groupIntoColumns(previous))
		var isContinuation bool
		switch {
		case isRuled || index+1 < headerEnd:
			// Between two borders, only a full row under another is a row of its own.
			isContinuation = !hasFirstCell(row.lines) || !hasFirstCell(previous) || cellCount < max(2, previousCellCount)
		case index <= maxHeaderRowCount && !hasFirstCell(previous) && continuesHeadings(row.lines, previous):
			isContinuation = true
		default:
			isContinuation = !hasFirstCell(row.lines) && cellCount < max(2, previousCellCount-1)
		}
		if row.hasTopBorder || !isContinuation || repeatsValue(row.lines, previous) {
			merged = append(merged, nil)
		}
		merged[len(merged)-1] = slices.Concat(getLast(merged), row.lines)
	}
	return merged
}

// continuesHeadings reports whether lines stand directly under previous and neither holds a number, as
// in column headings that are aligned at the bottom.
func continuesHeadings(lines, previous []*textLine) bool {
	return uniteBounds(lines).top-uniteBounds(previous).bottom < edgeToleranceEms*lines[0].fontSize &&
		!slices.ContainsFunc(slices.Concat(previous, lines), func(l *textLine) bool { return hasDigit(l.text) })
}

// splitTightRows splits rows where several cells start with a capital after a little extra space, or
// on every line.
func splitTightRows(rows [][]*textLine) [][]*textLine {
	const minExtraGapEms = 0.12
	var split [][]*textLine
	for _, row := range rows {
		fontSize := getMedianFontSize(row)
		textRows, gaps := measureTextRows(row)
		startsCells := func(textRow []*textLine) bool { return len(textRow) > 1 && getShare(textRow, startsCell) == 1 }
		if len(textRows) >= minProseTableRowCount && len(row) == len(textRows)*len(groupIntoColumns(row)) && getShare(textRows, startsCells) == 1 {
			split = append(split, textRows...)
			continue
		}
		split = append(split, textRows[0])
		for index, textRow := range textRows[1:] {
			if gaps[index] >= max(0, slices.Min(gaps))+minExtraGapEms*fontSize && slices.Min(gaps) > -maxLineOverlapEms*fontSize && startsCells(textRow) {
				split = append(split, nil)
			}
			split[len(split)-1] = append(getLast(split), textRow...)
		}
	}
	return split
}

// measureTextRows groups lines by baseline, and returns the gap under each group but the last.
func measureTextRows(lines []*textLine) (textRows [][]*textLine, gaps []float64) {
	textRows = groupIntoBands(lines, getMedianFontSize(lines)/2)
	for index, textRow := range textRows[1:] {
		gaps = append(gaps, uniteBounds(textRow).top-uniteBounds(textRows[index]).bottom)
	}
	return textRows, gaps
}

// hasBorderBetween reports whether a border runs under the lines of upperRow, above lowerRow.
func (a *analysis) hasBorderBetween(upperRow, lowerRow []*textLine) bool {
	lowerTop := uniteBounds(lowerRow).top
	return getShare(upperRow, func(l *textLine) bool { return a.hasBorderBelow(l, lowerTop) }) >= minBorderedCellShare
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
	firstLines := groupIntoBands(previousRow, previousRow[0].fontSize/2)[0]
	if len(textRow) > 1 && getShare(textRow, startsCell) <= getShare(firstLines, startsCell)/2 && slices.ContainsFunc(firstLines, startsCell) {
		return false
	}
	if len(textRow) >= previousCellCount && previousCellCount > 1 {
		return true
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
