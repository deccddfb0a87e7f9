package layout

import (
	"slices"
	"strings"
)

const (
	// minIndentEms is the smallest first-line indent.
	minIndentEms = 0.6
	// raggedSlackEms is the space, beyond the next word's width, that ragged text leaves at a line's end.
	raggedSlackEms = 1.5
	// maxHeadingLineCount lines in large or bold print are a heading, and more are a lead paragraph.
	maxHeadingLineCount = 3
	// maxHeadingWordCount is the longest heading that only its standing alone marks as one.
	maxHeadingWordCount = 10
)

// splitIntoParagraphs splits each block of text into one block for each paragraph, list item and
// code line.
func (a *analysis) splitIntoParagraphs(blocks []*block) []*block {
	var paragraphs []*block
	for _, item := range blocks {
		start := 0
		for index := 1; index <= len(item.lines); index++ {
			if index == len(item.lines) || item.kind != ParagraphTableRow && startsParagraph(item, start, index) {
				paragraph := newBlock(item.lines[start:index:index], item.kind)
				paragraph.isFloating = item.isFloating
				if item.kind == ParagraphBody {
					paragraph.kind = a.classifyParagraph(paragraph, item)
				}
				paragraphs = append(paragraphs, paragraph)
				start = index
			}
		}
	}
	return paragraphs
}

// startsParagraph reports whether item.lines[index] ends the paragraph that began at line start.
func startsParagraph(item *block, start, index int) bool {
	previous, line := item.lines[index-1], item.lines[index]
	isCentered := isWithin(previous.getCenterX(), line.getCenterX(), minIndentEms*line.fontSize)
	freeWidth := measureFreeWidth(item, index-1, isCentered)
	isFinished := endsSentence(previous.text)
	slackEms := raggedSlackEms
	if isFinished {
		slackEms = minIndentEms
	}
	endsShort := freeWidth > line.words[0].getWidth()+slackEms*line.fontSize
	isItem := startsWithListMarker(item.lines[start]) || item.kind == ParagraphFootnote

	switch {
	case item.kind == ParagraphCode, isCode(previous) && isCode(line) && !isTypewritten(item):
		return true
	case startsWithListMarker(line):
		isBullet := !enumeratorPattern.MatchString(line.words[0].Text) && !strings.ContainsAny(line.words[0].Text, "-–—→")
		return isBullet || endsShort || isFinished || isItem && line.left < item.lines[start].left+minIndentEms*line.fontSize
	case item.kind == ParagraphFootnote && footnoteStartPattern.MatchString(line.text) && (isFinished || endsShort):
		return true
	case startsInLowerCase(line.text) && !isCode(line) && !isCode(previous), endsWithHyphen(previous.text):
		return endsShort && (isFinished || !isCentered && endsFarShort(previous, line))
	case endsShort:
		return isFinished || !isCentered || len(item.lines) > maxHeadingLineCount && isProse(item.lines[index:]) || previous.isBold() != line.isBold()
	case previous.isBold() != line.isBold() && (index-start == 1 && previous.isBold() || isFinished):
		return true
	case !isFinished:
		return false
	case line.left-previous.left > minIndentEms*line.fontSize:
		return index-start > 1 || !isItem && !hasHangingIndent(item, index)
	default:
		return index-start > 1 && previous.left-line.left > minIndentEms*line.fontSize && isWithin(line.left, item.lines[start].left, minIndentEms*line.fontSize)
	}
}

// measureFreeWidth returns the room that item.lines[index] leaves in its column. The margins are
// those of the lines around it, because text that wraps around a figure changes its width.
func measureFreeWidth(item *block, index int, isCentered bool) float64 {
	const windowLineCount = 4
	line := item.lines[index]
	start := max(0, index-1)
	if len(item.lines) <= windowLineCount {
		start = 0
	}
	column := uniteBounds(item.lines[start:min(len(item.lines), start+windowLineCount)])
	isJustified := len(item.lines) > windowLineCount && line.getWidthInEms() >= minProseLineEms &&
		isWithin(line.right, item.lines[index+1].right, edgeToleranceEms*line.fontSize)
	switch {
	case isJustified:
		return 0
	case isCentered:
		return column.getWidth() - line.getWidth()
	default:
		return column.right - line.right
	}
}

// hasHangingIndent reports whether the line after item.lines[index] keeps its indent.
func hasHangingIndent(item *block, index int) bool {
	line := item.lines[index]
	return index+1 < len(item.lines) && isWithin(item.lines[index+1].left, line.left, minIndentEms*line.fontSize)
}

func isCode(line *textLine) bool { return line.isMonospace() || hasCodeSyntax(line) }

// isTypewritten reports whether item is running text in a monospaced font.
func isTypewritten(item *block) bool {
	return isProse(item.lines) && endsSentence(getLast(item.lines).text) &&
		!slices.ContainsFunc(item.lines, hasCodeSyntax)
}

// classifyParagraph returns the kind of a paragraph of the body, which is part of parent.
func (a *analysis) classifyParagraph(paragraph, parent *block) ParagraphKind {
	first, last := paragraph.lines[0], getLast(paragraph.lines)
	isProminent := a.isLargePrint(paragraph.fontSize) || first.isBold() && last.isBold()
	standsAlone := len(paragraph.lines) == 1 && first == parent.lines[0] && len(first.words) <= maxHeadingWordCount &&
		!endsSentence(first.text) && !startsInLowerCase(first.text) && hasLetter(first.text) && !a.isSmallPrint(first.fontSize)
	switch {
	case len(paragraph.lines) == 1 && isCode(first):
		return ParagraphCode
	case len(paragraph.lines) == 1 && isFormula(first) && countPlainWords(first) == 0 && !startsWithListMarker(first):
		return ParagraphFormula
	case isProminent && len(paragraph.lines) <= maxHeadingLineCount && !bulletPattern.MatchString(first.words[0].Text):
		return ParagraphHeading
	case startsWithListMarker(first):
		return ParagraphListItem
	case standsAlone:
		return ParagraphHeading
	default:
		return ParagraphBody
	}
}

// endsFarShort reports whether previous leaves much more room than the first word of next needs, as
// an item on a slide or a line of verse does.
func endsFarShort(previous, next *textLine) bool {
	return next.right-previous.right > next.words[0].getWidth()+maxWordGapEms*next.fontSize
}
