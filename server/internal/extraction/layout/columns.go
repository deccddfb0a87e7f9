package layout

import "slices"

const (
	// maxMarginWidthRatio of the text column's width is the widest margin column. Columns of one text
	// are equally wide.
	maxMarginWidthRatio = 0.62
	// maxBoxWidthRatio replaces it for a column that is also in another font size.
	maxBoxWidthRatio = 0.85
	// maxBoxGapEms is the widest space between two paragraphs of one sidebar.
	maxBoxGapEms = 1.2
	// maxMarginNoteWordCount parts a margin note, which belongs to a paragraph, from a sidebar.
	maxMarginNoteWordCount = 45
	// topToleranceEms is how far apart the tops of two blocks in one row may be.
	topToleranceEms = 0.6
	// minAlignedShare of the blocks in the margin start level with a block of the text when they are
	// its headings or terms.
	minAlignedShare = 0.7
)

// orderColumns orders blocks that stand side by side: as a table, as a text with margins, or as
// columns that are read one after the other.
func (a *analysis) orderColumns(columns [][]*block) []*block {
	if rows := a.orderTable(columns); rows != nil {
		return rows
	}
	if ordered := a.orderAroundTable(slices.Concat(columns...)); ordered != nil {
		return ordered
	}
	isOnPanel := func(column []*block) bool {
		return a.isOnPanel(collectLines(column)) &&
			!slices.ContainsFunc(column, func(b *block) bool { return isProse(b.lines) && !a.isOnPanel(b.lines) })
	}
	textWidth := 0.0
	for _, column := range columns {
		if isProse(collectLines(column)) && !isOnPanel(column) && !isCaption(column) {
			textWidth = max(textWidth, uniteBounds(column).getWidth())
		}
	}
	isNarrow := func(column []*block) bool {
		widthRatio := maxMarginWidthRatio
		if !a.isBodySize(collectLines(column)) {
			widthRatio = maxBoxWidthRatio
		}
		return uniteBounds(column).getWidth() < widthRatio*textWidth
	}

	var ordered []*block
	var margins [][]*block
	for start, end := 0, 0; start < len(columns); start = end {
		for end = start + 1; end < len(columns) && isNarrow(columns[start]) && isNarrow(columns[end]); {
			end++
		}
		group := columns[start:end]
		switch rows := a.orderTable(group); {
		case len(group) > 1 && rows != nil:
			ordered = append(ordered, rows...)
		case isNarrow(group[0]) && !a.isBodyText(slices.Concat(group...)), textWidth > 0 && (isOnPanel(group[0]) || isCaption(group[0])):
			margins = append(margins, group...)
		default:
			for _, column := range group {
				ordered = append(ordered, a.orderBlocks(column)...)
			}
		}
	}
	for _, margin := range margins {
		ordered = a.insertMargin(ordered, a.orderBlocks(margin))
	}
	return ordered
}

func isCaption(column []*block) bool {
	return !slices.ContainsFunc(column, func(b *block) bool { return b.kind != ParagraphCaption })
}

// isBodyText reports whether a narrow column is part of the text all the same: it is prose in the
// body's size that starts or ends in mid-sentence.
func (a *analysis) isBodyText(column []*block) bool {
	lines := sortBy(collectLines(column), getTop)
	return isProse(lines) && a.isBodySize(lines) &&
		(startsInLowerCase(lines[0].text) || !endsSentence(getLast(lines).text))
}

// insertMargin adds the blocks of a margin column to the ordered blocks of the text beside it.
func (a *analysis) insertMargin(ordered, margin []*block) []*block {
	lines := collectLines(margin)
	areLineNumbers := getShare(lines, func(l *textLine) bool { return lineNumberPattern.MatchString(l.text) }) == 1
	if areLineNumbers && len(lines) >= minProseLineCount && !slices.ContainsFunc(margin, func(b *block) bool { return b.fontSize > a.bodySize }) {
		a.leaveOut(LeftOutFragment, lines...)
		return ordered
	}
	isSmall := a.isSmallPrint(getMedianFontSize(lines))
	findAlignedIndex := func(item *block) int {
		return slices.IndexFunc(ordered, func(b *block) bool {
			return b.left > item.right && isWithin(b.top, item.top, topToleranceEms*item.fontSize)
		})
	}
	areHeadings := !isSmall && !isProse(lines) && getShare(margin, func(b *block) bool { return findAlignedIndex(b) >= 0 }) >= minAlignedShare
	areNotes := (isSmall || len(lines) <= minProseLineCount*len(margin) && len(margin) <= 2) && !a.isOnPanel(lines) &&
		!hasBox(margin)

	followsCaption := false
	for marginIndex, item := range margin {
		followsCaption = item.kind == ParagraphCaption ||
			followsCaption && isSmall && item.top-margin[marginIndex-1].bottom <= maxBoxGapEms*item.fontSize
		switch index := findAlignedIndex(item); {
		case areHeadings && index >= 0 && !followsCaption:
			ordered = slices.Insert(ordered, index, item)
		case followsCaption || areNotes || areHeadings:
			if item.kind == ParagraphBody {
				item.kind = ParagraphSidebar
			}
			item.isFloating = true
			ordered = insertBeside(ordered, item)
		default:
			item.kind = ParagraphSidebar
			ordered = append(ordered, item)
		}
	}
	return ordered
}

// hasBox reports whether margin holds a text of its own: one that is long, or that has a heading.
func hasBox(margin []*block) bool {
	wordCount := 0
	for index, item := range margin {
		continuesPrevious := index > 0 && item.top-margin[index-1].bottom <= maxBoxGapEms*item.fontSize
		if !continuesPrevious {
			wordCount = 0
		}
		wordCount += len(collectWords(item.lines))
		hasHeading := index > 0 && margin[index-1].kind == ParagraphHeading && item.top-margin[index-1].bottom <= maxAttachedGapEms*item.fontSize ||
			continuesPrevious && len(margin[index-1].lines) == 1 && len(item.lines) >= minProseLineCount
		if item.kind != ParagraphCaption && (wordCount > maxMarginNoteWordCount || hasHeading) {
			return true
		}
	}
	return false
}
