package layout

import (
	"slices"
	"strings"
)

// minPullQuoteWordCount is longer than most headings.
const minPullQuoteWordCount = 8

// markFootnotes marks the small print at the foot of each column, from its first note mark down.
// A note continued from the previous page has no mark: it counts if a marked note follows it or the
// text above it breaks off in mid-sentence.
func (a *analysis) markFootnotes(blocks []*block) {
	isBody := func(b *block) bool { return b.kind == ParagraphBody && !a.isNotePrint(b) }
	for _, item := range sortBy(blocks, getTop) {
		if item.kind != ParagraphBody || !a.isNotePrint(item) {
			continue
		}
		sameColumn := sortBy(filter(blocks, func(b *block) bool { return b != item && b.getOverlapX(item.rectangle) > 0 }), getTop)
		above, below := partition(sameColumn, func(b *block) bool { return b.top < item.top })
		if !slices.ContainsFunc(above, isBody) || isTableCaption(getLast(above)) || slices.ContainsFunc(below, isBody) ||
			item.lines[0].getWidthInEms() < minProseLineEms && isGridCell(item, blocks) {
			continue
		}
		previous := getLast(above)
		isContinuation := isBody(previous) && isProse(previous.lines) && item.top-previous.bottom < maxWordGapEms*a.bodySize &&
			(!endsSentence(getLast(previous.lines).text) || startsInLowerCase(item.lines[0].text))
		if hasNoteMark(item) || previous.kind == ParagraphFootnote || isContinuation {
			item.kind = ParagraphFootnote
		}
	}
}

// isNotePrint reports whether item is in small print, or opens with a raised number. In a text
// layer, a note mark and any size below the body's will do. OCR misjudges
// the size of a short note, so a bare number and any size below the body's will do there.
func (a *analysis) isNotePrint(item *block) bool {
	mark := item.lines[0].words[0].Text
	return a.isSmallPrint(item.fontSize) || strings.Trim(mark, "⁰¹²³⁴⁵⁶⁷⁸⁹") == "" ||
		a.page.IsTextLayer && item.fontSize*exactBodySizeTolerance < a.bodySize && hasNoteMark(item) ||
		!a.page.IsTextLayer && item.fontSize < a.bodySize && lineNumberPattern.MatchString(mark) && !isProse(item.lines) && endsSentence(getLast(item.lines).text)
}

func hasNoteMark(item *block) bool {
	return len(item.lines[0].words) > 1 && footnoteStartPattern.MatchString(item.lines[0].text)
}

// markPullQuotes marks as a sidebar each sentence in large print that has running text above it.
// A lead paragraph has none, and a heading has no full stop.
func (a *analysis) markPullQuotes(blocks []*block) {
	for _, item := range blocks {
		lastText := getLast(item.lines).text
		isSentence := len(collectWords(item.lines)) >= minPullQuoteWordCount &&
			(endsSentence(lastText) && !strings.HasSuffix(lastText, "?") && !strings.HasSuffix(lastText, ":") || strings.HasSuffix(lastText, "”"))
		if item.kind != ParagraphBody || !a.isLargePrint(item.fontSize/bodySizeTolerance) || len(item.lines) < 2 || !isSentence {
			continue
		}
		if slices.ContainsFunc(blocks, func(b *block) bool { return b.top < item.top && isProse(b.lines) && a.isBodySize(b.lines) }) {
			item.kind = ParagraphSidebar
		}
	}
}
