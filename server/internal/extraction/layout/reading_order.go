package layout

import "slices"

const (
	// bandToleranceEms is how far the blocks of two successive bands may overlap.
	bandToleranceEms = 0.25
	// minTextLineEms is wider than most cells of a table, and as wide as one of three columns.
	minTextLineEms = 14
	// maxOverlappingBlockCount bounds a search of cubic cost. More blocks than this are a map, not a text.
	maxOverlappingBlockCount = 100
)

// orderBlocks returns blocks in reading order by cutting the page recursively: into columns where
// a gutter runs through the whole region, otherwise into sections one above the other.
func (a *analysis) orderBlocks(blocks []*block) []*block {
	if len(blocks) <= 1 {
		return blocks
	}
	sections := groupIntoSections(groupIntoBands(blocks, bandToleranceEms*a.bodySize))
	if len(sections) > 1 {
		if ordered := a.orderAcrossInterruption(sections); ordered != nil {
			return ordered
		}
		var ordered []*block
		for _, section := range sections {
			ordered = append(ordered, a.orderBlocks(section)...)
		}
		return ordered
	}
	if columns := groupIntoColumns(blocks); len(columns) > 1 {
		return a.orderColumns(columns)
	}
	return a.orderOverlappingBlocks(blocks)
}

// groupIntoSections merges successive bands that share a gutter: a gap that happens to fall at the
// same height in every column does not end the columns.
func groupIntoSections(bands [][]*block) [][]*block {
	var sections [][]*block
	for start := 0; start < len(bands); {
		end := moveEndToWidestGap(bands, start, findSectionEnd(bands, start))
		sections = append(sections, slices.Concat(bands[start:end]...))
		start = end
	}
	for index := len(sections) - 1; index > 0; index-- {
		if startsLaterColumn(sections[index-1], sections[index]) {
			sections = slices.Replace(sections, index-1, index+1, slices.Concat(sections[index-1], sections[index]))
		}
	}
	return sections
}

// startsLaterColumn reports whether upper is the top of the second or third column of text in lower,
// beside a picture at the top of the first.
func startsLaterColumn(upper, lower []*block) bool {
	columns := filter(groupIntoColumns(slices.Concat(upper, lower)), hasProse)
	return len(columns) > 1 && uniteBounds(upper).left > uniteBounds(columns[0]).right &&
		getMedianFontSize(collectLines(upper)) <= largePrintRatio*getMedianFontSize(collectLines(lower))
}

func findSectionEnd(bands [][]*block, start int) int {
	end, hasColumns := start+1, false
	for index := start; index < len(bands); index++ {
		isDivided := len(groupIntoColumns(bands[index])) > 1
		columns := groupIntoColumns(slices.Concat(bands[start : index+1]...))
		switch {
		case len(columns) == 1 && (hasColumns || isDivided):
			return end
		case hasColumns && index > start && changesColumns(slices.Concat(bands[start:index]...), bands[index]):
			return end
		case isDivided && index > start && !hasColumns && changesColumns(bands[index], slices.Concat(bands[start:index]...)):
			return end
		case isDivided:
			end, hasColumns = index+1, true
		case hasColumns && !introducesNextBand(bands, index):
			end = index + 1
		}
	}
	return end
}

// moveEndToWidestGap gives the last bands of a section to the next one, where they fit the columns
// of both and a wider gap parts them from their own.
func moveEndToWidestGap(bands [][]*block, start, end int) int {
	if end == len(bands) || len(groupIntoColumns(bands[end])) == 1 {
		return end
	}
	getGapAbove := func(index int) float64 { return uniteBounds(bands[index]).top - uniteBounds(bands[index-1]).bottom }
	bestEnd := end
	for index := end - 1; index > start; index-- {
		moved := slices.Concat(bands[index:end]...)
		if len(groupIntoColumns(slices.Concat(moved, bands[end]))) == 1 || changesColumns(moved, bands[end]) {
			break
		}
		if getGapAbove(index) > getGapAbove(bestEnd) {
			bestEnd = index
		}
	}
	return bestEnd
}

// changesColumns reports whether added does not belong to the columns of blocks: it is a table
// under columns of text or the reverse, it is columns in another size, it stands in their gutter as a centred heading does, or it
// spans columns of a table.
func changesColumns(blocks, added []*block) bool {
	if len(groupIntoColumns(added)) > 1 {
		return isTableAcross(added, blocks) || isTableAcross(blocks, added) || changesFontSize(blocks, added)
	}
	columns := groupIntoColumns(blocks)
	bounds := uniteBounds(added)
	overlapped := filter(columns, func(column []*block) bool { return uniteBounds(column).getOverlapX(bounds) > 0 })
	if len(overlapped) == 0 {
		return uniteBounds(blocks).getOverlapX(bounds) > 0
	}
	return !slices.ContainsFunc(columns, hasProse) && len(overlapped) > 1
}

// changesFontSize reports whether added is columns of text that all differ in size from the columns of
// text in blocks, as those of a box do.
func changesFontSize(blocks, added []*block) bool {
	textColumns := filter(groupIntoColumns(blocks), hasProse)
	return len(textColumns) > 1 && getShare(groupIntoColumns(added), func(column []*block) bool {
		fontSize := getMedianFontSize(collectLines(column))
		return hasProse(column) && !slices.ContainsFunc(textColumns, func(text []*block) bool {
			return getRatio(getMedianFontSize(collectLines(text)), fontSize) <= maxCellSizeRatio
		})
	}) == 1
}

// isTableAcross reports whether cells are a table whose columns subdivide two or more columns of text.
func isTableAcross(cells, text []*block) bool {
	cellColumns, textColumns := groupIntoColumns(cells), filter(groupIntoColumns(text), hasTextLine)
	coveredColumns := filter(textColumns, func(column []*block) bool { return uniteBounds(column).getOverlapX(uniteBounds(cells)) > 0 })
	return len(coveredColumns) > 1 && len(cellColumns) > len(coveredColumns) && !slices.ContainsFunc(cellColumns, hasTextLine)
}

func hasTextLine(blocks []*block) bool {
	return hasProse(blocks) || slices.ContainsFunc(collectLines(blocks), func(l *textLine) bool { return l.getWidthInEms() >= minTextLineEms })
}

func hasProse(blocks []*block) bool {
	return slices.ContainsFunc(blocks, func(b *block) bool { return isProse(b.lines) })
}

// introducesNextBand reports whether bands[index] is one line that is closer to the next band than
// to the previous one, as a heading under the columns is.
func introducesNextBand(bands [][]*block, index int) bool {
	if index+1 == len(bands) || len(collectLines(bands[index])) > 1 {
		return false
	}
	bounds := uniteBounds(bands[index])
	return uniteBounds(bands[index+1]).top-bounds.bottom < bounds.top-uniteBounds(bands[index-1]).bottom
}

// orderOverlappingBlocks orders blocks that no straight cut parts. It takes out the one that stands
// across the gutter, or else the smallest, and orders the rest.
func (a *analysis) orderOverlappingBlocks(blocks []*block) []*block {
	if len(blocks) > maxOverlappingBlockCount {
		return sortBy(blocks, getTop)
	}
	sorted := sortBy(blocks, (*block).getArea)
	index := max(0, slices.IndexFunc(sorted, func(b *block) bool { return bridgesColumns(b, blocks) }))
	item := sorted[index]
	return a.insertInsets(a.orderBlocks(slices.Delete(sorted, index, index+1)), []*block{item})
}

func bridgesColumns(item *block, blocks []*block) bool {
	return len(groupIntoColumns(filter(blocks, func(b *block) bool { return b != item }))) > 1
}
