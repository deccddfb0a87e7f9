package layout

import "slices"

const (
	// bandToleranceEms is how far the blocks of two successive bands may overlap.
	bandToleranceEms = 0.25
	// minTextLineEms is wider than most cells of a table, and as wide as one of three columns.
	minTextLineEms = 14
	// maxOverlappingBlockCount bounds a search of cubic cost. More blocks than this are a map, not a text.
	maxOverlappingBlockCount = 100
	// minInsetOverlapShare of a block's area lies within the boxes of the text that wraps around it.
	minInsetOverlapShare = 0.3
)

// orderBlocks returns blocks in reading order by cutting the page recursively: into columns where
// a gutter runs through the whole region, otherwise into sections one above the other.
func (a *analysis) orderBlocks(blocks []*block) []*block {
	if len(blocks) <= 1 {
		return blocks
	}
	sections := groupIntoSections(groupIntoBands(blocks, bandToleranceEms*a.bodySize))
	if len(sections) > 1 {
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
// under columns of text or the reverse, it stands in their gutter as a centred heading does, or it
// spans columns of a table.
func changesColumns(blocks, added []*block) bool {
	if len(groupIntoColumns(added)) > 1 {
		return isTableAcross(added, blocks) || isTableAcross(blocks, added)
	}
	columns := groupIntoColumns(blocks)
	bounds := uniteBounds(added)
	overlapped := filter(columns, func(column []*block) bool { return uniteBounds(column).getOverlapX(bounds) > 0 })
	if len(overlapped) == 0 {
		return uniteBounds(blocks).getOverlapX(bounds) > 0
	}
	return !slices.ContainsFunc(columns, hasProse) && len(overlapped) > 1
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

// insertInsets adds the blocks, sorted from top to bottom, that the text wraps around. In a font
// size of its own one is a pull quote or a box, which is read after the text with its heading.
func (a *analysis) insertInsets(ordered, insets []*block) []*block {
	for index, item := range slices.Backward(insets) {
		isBoxHeading := index+1 < len(insets) && insets[index+1].kind == ParagraphSidebar &&
			item.getGap(insets[index+1].rectangle) <= maxBoxGapEms*item.fontSize
		if item.kind != ParagraphCaption && (isBoxHeading || len(item.lines) > 1 && !a.isBodySize(item.lines)) {
			item.kind = ParagraphSidebar
		}
	}
	for _, item := range insets {
		ordered = insertBeside(ordered, item)
	}
	return ordered
}

// isInset reports whether item lies within the boxes of larger blocks.
func isInset(item *block, blocks []*block) bool {
	overlapArea := 0.0
	for _, other := range blocks {
		if other.getArea() > item.getArea() {
			overlapArea += max(0, item.getOverlapX(other.rectangle)) * max(0, item.getOverlapY(other.rectangle))
		}
	}
	return overlapArea >= minInsetOverlapShare*item.getArea()
}

func bridgesColumns(item *block, blocks []*block) bool {
	return len(groupIntoColumns(filter(blocks, func(b *block) bool { return b != item }))) > 1
}

// insertBeside inserts item after the paragraph beside its first line, and after that paragraph's
// earlier notes. If there is none, it goes before or after the nearest paragraph.
func insertBeside(ordered []*block, item *block) []*block {
	// A vertical gap counts for more, because the paragraph beside item may have short lines.
	const verticalWeight = 20
	anchor := item.lines[0].rectangle
	getDistanceTo := func(other *block) float64 {
		return max(0, -other.getOverlapX(anchor)) + verticalWeight*max(0, other.top-anchor.getCenterY(), anchor.getCenterY()-other.bottom)
	}
	text := filter(ordered, func(b *block) bool { return b.kind != ParagraphSidebar && !b.isFloating })
	if len(text) == 0 {
		return append(ordered, item)
	}
	nearest := sortBy(text, getDistanceTo)[0]
	index := slices.Index(ordered, nearest)
	if anchor.bottom > nearest.top {
		for index++; index < len(ordered) && !slices.Contains(text, ordered[index]); {
			index++
		}
	}
	return slices.Insert(ordered, index, item)
}
