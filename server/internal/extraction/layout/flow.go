package layout

import "slices"

// maxInterruptionCount paragraphs and table rows may stand between the two parts of a sentence.
const maxInterruptionCount = 40

// arrangeFlow returns the text with its sentences whole, then sidebars, then footnotes.
func (a *analysis) arrangeFlow(paragraphs []*block) []*block {
	footnotes, rest := partition(paragraphs, func(b *block) bool { return b.kind == ParagraphFootnote })
	sidebars, text := partition(rest, func(b *block) bool { return b.kind == ParagraphSidebar && !b.isFloating })
	return slices.Concat(a.joinContinuations(text), a.joinContinuations(sidebars), a.joinContinuations(footnotes))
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
	if endsSentence(last.text) || paragraph.kind == ParagraphTableRow || paragraph.kind == ParagraphCode {
		return -1
	}
	fillsLine := len(paragraph.lines) > 1 && last.getWidth() >= fullLineRatio*paragraph.lines[len(paragraph.lines)-2].getWidth() ||
		len(paragraph.lines) == 1 && last.getWidthInEms() >= minProseLineEms && paragraph.kind != ParagraphHeading
	for index, next := range following[:min(len(following), maxInterruptionCount)] {
		first := next.lines[0]
		isSameText := a.isSameSize(paragraph.fontSize, next.fontSize) && next.isFloating == paragraph.isFloating &&
			(next.kind == paragraph.kind || next.kind == ParagraphBody) && !startsWithListMarker(first)
		switch {
		case isSameText && startsInLowerCase(first.text) && (fillsLine || index == 0 && next.top > last.top && paragraph.kind != ParagraphHeading):
			return index
		case isSameText && fillsLine && next.kind == ParagraphBody && paragraph.kind == ParagraphBody && (index > 0 || first.top < last.bottom+last.fontSize/2) &&
			isProse(paragraph.lines) && (first.left < next.left+minIndentEms*first.fontSize || !endsSentence(first.text) && first.top > last.top):
			return index
		case !fillsLine || paragraph.isFloating || !a.canInterrupt(next, paragraph):
			return -1
		}
	}
	return -1
}

// canInterrupt reports whether item is of a kind that is printed in the middle of paragraph.
func (a *analysis) canInterrupt(item, paragraph *block) bool {
	isPullQuote := item.fontSize > paragraph.fontSize && len(item.lines) > 1
	isOtherSize := getRatio(item.fontSize, paragraph.fontSize) > 1/smallPrintRatio
	return item.isFloating || item.kind == ParagraphTableRow && len(item.lines) > 2 ||
		isOtherSize && item.kind != ParagraphCode && (item.kind != ParagraphHeading || isPullQuote)
}
