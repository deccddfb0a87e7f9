package layout

import "dogear/server/internal/lexicon"

// analysis holds what the stages share while one image is analysed.
type analysis struct {
	page      Page
	lexicon   *lexicon.Lexicon
	pageWords map[string]bool
	ink       *inkMap
	paper     backgroundColor
	// bodySize is the font size of the running text in pixels, and linePitchEms its line spacing.
	bodySize     float64
	linePitchEms float64
	result       Result
}

// Analyze returns the paragraphs of page in reading order, the lines that are not part of the
// text, and the printed page number.
func Analyze(page Page, words *lexicon.Lexicon) Result {
	lines := readLines(page)
	if len(lines) == 0 {
		return Result{}
	}
	if !page.IsTextLayer {
		estimateFontSizes(lines)
		markBoldLines(page.Image, lines)
	}
	a := &analysis{page: page, lexicon: words, pageWords: collectPageWords(lines), ink: newInkMap(page.Image, lines)}
	if !page.IsTextLayer {
		lines = a.removeSpecks(a.removeCutOffPage(lines))
	}
	if lines = a.removeRotatedLines(lines); len(lines) == 0 {
		return a.result
	}
	lines = mirrorRightToLeftPage(flattenLines(lines, page.IsTextLayer))
	lines = a.splitAtGutters(joinCollinearLines(a.attachDropCapitals(lines)))
	lines = joinLooseLines(attachInlineOperands(joinDisplayedFormulas(lines)))

	var paragraphs []*block
	for _, pageLines := range splitSpread(lines) {
		paragraphs = append(paragraphs, a.findParagraphs(sortBy(pageLines, getCenterY))...)
	}
	for _, paragraph := range a.arrangeFlow(paragraphs) {
		a.result.Paragraphs = append(a.result.Paragraphs, Paragraph{Kind: paragraph.kind, Words: a.buildWords(paragraph)})
	}
	return a.result
}

// findParagraphs returns the paragraphs of one printed page, whose lines are sorted from top to bottom.
func (a *analysis) findParagraphs(lines []*textLine) []*block {
	a.bodySize, a.linePitchEms = findBodySize(lines), measureLinePitch(lines)
	a.paper, _ = measureBackground(a.page.Image, lines)
	blocks := a.buildBlocks(a.removeMarginNumber(a.removeRunningLines(lines)))
	if !a.page.IsTextLayer {
		blocks = mendBrokenLines(blocks)
	}
	blocks = a.removeFigureLabels(blocks)
	a.markFootnotes(blocks)
	a.markPullQuotes(blocks)
	footnotes, blocks := partition(blocks, func(b *block) bool { return b.kind == ParagraphFootnote })
	insets, text := findInsets(blocks)

	paragraphs := a.orderBlocks(a.splitIntoParagraphs(text))
	paragraphs = a.insertInsets(paragraphs, a.orderInsets(a.splitIntoParagraphs(sortBy(insets, getTop))))
	for _, column := range groupIntoColumns(footnotes) {
		paragraphs = append(paragraphs, a.splitIntoParagraphs(sortBy(column, getTop))...)
	}
	return paragraphs
}

func (a *analysis) leaveOut(kind LeftOutKind, lines ...*textLine) {
	for _, line := range lines {
		a.result.LeftOutLines = append(a.result.LeftOutLines, LeftOutLine{Kind: kind, Text: line.text, Box: line.getImageBox()})
	}
}
