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
	if hasProse(cells) && a.hasAlignedCells(columns) && !slices.ContainsFunc(cells, isStackOfValues) {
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

// groupLinesIntoRows finds the rows of a table of short cells, by the space between them if there
// is any, and otherwise by what the cells hold.
func (a *analysis) groupLinesIntoRows(lines []*textLine, columnIndexes map[*textLine]int) [][]*textLine {
	fontSize := getMedianFontSize(lines)
	textRows, gaps := measureTextRows(lines)
	cellPitchEms := min(a.linePitchEms, defaultLinePitchEms)
	if len(gaps) > 0 {
		cellPitchEms = min(max(cellPitchEms, 1+slices.Min(gaps)/fontSize), defaultLinePitchEms*rowPitchRatio)
	}
	isWide := func(gap float64) bool { return gap+fontSize > rowPitchRatio*cellPitchEms*fontSize }
	isSpaced := len(filter(gaps, isWide)) >= 2 && getShare(gaps, isWide) >= minSpacedRowShare

	rows := [][]*textLine{textRows[0]}
	for index, textRow := range textRows[1:] {
		if isWide(gaps[index]) || repeatsValue(textRow, getLast(rows)) || a.isRuledOff(textRows[index], textRow) ||
			!isSpaced && startsTableRow(sortBy(textRow, getLeft), getLast(rows), columnIndexes) {
			rows = append(rows, nil)
		}
		rows[len(rows)-1] = append(getLast(rows), textRow...)
	}
	return rows
}

// splitTightRows splits rows where several cells start with a capital after a little extra space.
func splitTightRows(rows [][]*textLine) [][]*textLine {
	const minExtraGapEms = 0.12
	var split [][]*textLine
	for _, row := range rows {
		fontSize := getMedianFontSize(row)
		textRows, gaps := measureTextRows(row)
		split = append(split, textRows[0])
		for index, textRow := range textRows[1:] {
			if gaps[index] >= slices.Min(gaps)+minExtraGapEms*fontSize && len(textRow) > 1 && getShare(textRow, startsCell) == 1 {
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

// isRuledOff reports whether a rule runs under every line of upperRow, above lowerRow.
func (a *analysis) isRuledOff(upperRow, lowerRow []*textLine) bool {
	return getShare(upperRow, func(l *textLine) bool { return hasHorizontalRule(a.page.Image, l, lowerRow[0]) }) == 1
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
