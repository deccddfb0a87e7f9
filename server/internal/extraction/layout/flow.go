package layout

import "slices"

const (
	// maxInterruptionCount paragraphs and table rows may stand between the two parts of a sentence.
	maxInterruptionCount = 40
	// minBoxInsetEms is the padding on both sides of a box's text together.
	minBoxInsetEms = 1.5
)

// arrangeFlow returns the text with its sentences whole, then sidebars, then footnotes.
func (a *analysis) arrangeFlow(paragraphs []*block) []*block {
	footnotes, rest := partition(paragraphs, func(b *block) bool { return b.kind == ParagraphFootnote })
	sidebars, text := partition(rest, func(b *block) bool { return b.kind == ParagraphSidebar && !b.isFloating })
	text, boxes := a.removeInterruptingBoxes(text)
	return slices.Concat(a.joinContinuations(text), a.joinContinuations(boxes), a.joinContinuations(sidebars), a.joinContinuations(footnotes))
}

// removeInterruptingBoxes takes the boxes that stand between the two parts of a sentence out of
// paragraphs. A box has sentences of its own, and is narrower than the text or on a panel. A
// figure with a title at the foot of a column is marked as floating instead.
func (a *analysis) removeInterruptingBoxes(paragraphs []*block) (text, boxes []*block) {
	for index, paragraph := range paragraphs {
		if last := getLast(paragraph.lines); paragraph.kind != ParagraphBody || last.getWidthInEms() < minProseLineEms ||
			!fillsLastLine(paragraph) || endsSentence(last.text) {
			continue
		}
		following := paragraphs[index+1:]
		end := slices.IndexFunc(following, func(b *block) bool {
			return !b.isFloating && b.kind != ParagraphHeading && b.kind != ParagraphTableRow && a.isSameSize(b.fontSize, paragraph.fontSize) && a.isOnPanel(b.lines) == a.isOnPanel(paragraph.lines) &&
				b.getWidth() > paragraph.getWidth()-minBoxInsetEms*b.fontSize
		})
		if end < 0 || !startsInLowerCase(following[end].lines[0].text) || startsWithListMarker(following[end].lines[0]) {
			continue
		}
		box := filter(following[:end], func(b *block) bool { return !b.isFloating })
		hasKind := func(kind ParagraphKind) bool {
			return slices.ContainsFunc(box, func(b *block) bool { return b.kind == kind })
		}
		switch {
		case len(box) == 0 || !startsCell(box[0].lines[0]) || hasKind(ParagraphCode) || hasKind(ParagraphFormula):
		case slices.ContainsFunc(box, hasCompleteSentences) && !hasKind(ParagraphTableRow):
			boxes = append(boxes, box...)
		case box[0].kind == ParagraphHeading && following[end].top < paragraph.bottom:
			for _, item := range box {
				item.isFloating = true
			}
		}
	}
	return partition(paragraphs, func(b *block) bool { return !slices.Contains(boxes, b) })
}

func hasCompleteSentences(item *block) bool {
	return len(item.lines) > 1 && endsSentence(getLast(item.lines).text) && !slices.ContainsFunc(item.lines, isFormula)
}

// joinContinuations joins each paragraph that breaks off in mid-sentence with its continuation, in
// the next column or past a figure. What stood between them follows the paragraph.
func (a *analysis) joinContinuations(paragraphs []*block) []*block {
	for index := 0; index < len(paragraphs); {
		offset := a.findContinuation(paragraphs[index], paragraphs[index+1:])
		if offset < 0 {
			index++
			continue
		}
		paragraphs[index].lines = slices.Concat(paragraphs[index].lines, paragraphs[index+1+offset].lines)
		paragraphs = slices.Delete(paragraphs, index+1+offset, index+2+offset)
	}
	return paragraphs
}

// findContinuation returns the index in following of the paragraph that continues paragraph, or -1.
func (a *analysis) findContinuation(paragraph *block, following []*block) int {
	last := getLast(paragraph.lines)
	if endsSentence(last.text) || paragraph.kind == ParagraphTableRow || paragraph.kind == ParagraphCode || paragraph.kind == ParagraphFormula {
		return -1
	}
	isFull := fillsLastLine(paragraph)
	isRunningText := isFull || isProse(paragraph.lines)
	for index, next := range following[:min(len(following), maxInterruptionCount)] {
		first := next.lines[0]
		isSameText := a.isSameSize(paragraph.fontSize, next.fontSize) && next.isFloating == paragraph.isFloating &&
			(next.kind == paragraph.kind || next.kind == ParagraphBody) && !startsWithListMarker(first)
		isNextLine := index == 0 && next.top > last.top && next.top < last.bottom+maxBoxGapEms*last.fontSize
		// A capital continues a sentence only where the layout broke it: at a column's end or a figure.
		isUnindented := first.left < next.left+minIndentEms*first.fontSize
		continuesProse := isFull && isProse(paragraph.lines) && next.kind == ParagraphBody &&
			(isUnindented && (index > 0 || first.top < last.top) || isNextLine && first.top < last.bottom+last.fontSize/2)
		switch {
		case isNextLine && !isProse(paragraph.lines) && endsFarShort(last, first):
			return -1
		case isSameText && startsInLowerCase(first.text) && (isRunningText || isNextLine && paragraph.kind != ParagraphHeading):
			return index
		case isSameText && continuesProse && paragraph.kind == ParagraphBody:
			return index
		case paragraph.isFloating || !isRunningText || !next.isFloating && (!isFull || !canInterrupt(next, paragraph)):
			return -1
		}
	}
	return -1
}

func fillsLastLine(paragraph *block) bool {
	last := getLast(paragraph.lines)
	if len(paragraph.lines) == 1 {
		return last.getWidthInEms() >= minTextLineEms && paragraph.kind != ParagraphHeading
	}
	return last.getWidth() >= fullLineRatio*paragraph.lines[len(paragraph.lines)-2].getWidth()
}

// canInterrupt reports whether item is a table, a box or a quotation that is printed in the middle
// of paragraph. A formula is part of the sentence.
func canInterrupt(item, paragraph *block) bool {
	isPullQuote := item.fontSize > paragraph.fontSize && len(item.lines) > 1
	isOtherSize := getRatio(item.fontSize, paragraph.fontSize) > 1/smallPrintRatio
	isTableRow := item.kind == ParagraphTableRow && len(item.lines) > 1
	return !slices.ContainsFunc(item.lines, isFormula) && (isTableRow || isOtherSize && item.kind != ParagraphCode && (item.kind != ParagraphHeading || isPullQuote))
}
