package layout

import "slices"

// minInsetOverlapShare of a block's area lies within the boxes of the text that wraps around it.
const minInsetOverlapShare = 0.3

// findInsets returns the blocks that the text wraps around, with the rest of a table that they start or end.
func findInsets(blocks []*block) (insets, text []*block) {
	insets, text = partition(blocks, func(b *block) bool { return isInset(b, blocks) })
	for index := 0; index < len(insets); index++ {
		if !isGridCell(insets[index], insets) {
			continue
		}
		var cells []*block
		cells, text = partition(text, func(b *block) bool {
			return b.getOverlapX(insets[index].rectangle) > 0 && b.getGap(insets[index].rectangle) <= maxRowGapEms*b.fontSize &&
				b.kind == ParagraphBody && !hasTextLine([]*block{b})
		})
		insets = append(insets, cells...)
	}
	return insets, text
}

// orderInsets returns the rows of insets if they are the cells of a table, and else insets.
func (a *analysis) orderInsets(insets []*block) []*block {
	rows := a.orderTable(groupIntoColumns(insets))
	if len(rows) < minProseTableRowCount {
		return insets
	}
	for _, row := range rows {
		row.isFloating = true
	}
	return rows
}

// insertInsets adds the blocks, sorted from top to bottom, that the text wraps around. In a font
// size of its own one is a pull quote or a box, which is read after the text with its heading.
func (a *analysis) insertInsets(ordered, insets []*block) []*block {
	for index, item := range slices.Backward(insets) {
		isBoxHeading := index+1 < len(insets) && insets[index+1].kind == ParagraphSidebar &&
			item.getGap(insets[index+1].rectangle) <= maxBoxGapEms*item.fontSize
		if !item.isFloating && (isBoxHeading || len(item.lines) > 1 && !a.isBodySize(item.lines)) {
			item.kind = ParagraphSidebar
		}
	}
	for index, item := range insets {
		if index > 0 && item.kind == ParagraphTableRow && insets[index-1].kind == ParagraphTableRow {
			ordered = slices.Insert(ordered, slices.Index(ordered, insets[index-1])+1, item)
		} else {
			ordered = insertBeside(ordered, item)
		}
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
