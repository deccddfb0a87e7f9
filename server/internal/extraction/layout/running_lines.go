package layout

import (
	"regexp"
	"slices"
	"strings"
)

const (
	// pageMarginShare of the page's height, at the top and the bottom, lies outside the usual margins.
	pageMarginShare = 0.08
	// runningZoneShare of the height holds the running lines of a book with generous margins.
	runningZoneShare = 0.13
	// photoZoneShare replaces it in a photo, where the page does not fill the image.
	photoZoneShare = 0.3
	// minRunningPitchRatio times the line pitch parts a running line from the text.
	minRunningPitchRatio = 1.3
	// minUnmarkedPitchRatio is needed by a header in the style of the text: a heading stands closer.
	minUnmarkedPitchRatio = 1.9
	// maxRunningRowCount allows for a page number under a footer, or a two-line notice.
	maxRunningRowCount = 3
	// maxRunningPartCount allows for a left, a middle and a right part, and a number.
	maxRunningPartCount = 4
	// maxFooterNumberCount allows for the numbers of the page and the chapter.
	maxFooterNumberCount = 2
	// maxStampWordCount is the length of a printer's stamp: "Second printing 2019".
	maxStampWordCount = 3
	// detachedNumberEms parts a page number from a title by more than a section number is.
	detachedNumberEms = 2.5
)

// divisionPattern matches the label of a chapter opening, which looks like a running header.
var divisionPattern = regexp.MustCompile(`^(?i:chapter|part|unit|lesson|section|appendix|lecture|module) ?\w{1,8}\.?$`)

// sectionHeadingPattern matches "12. Notes" and "4.2 Rivers".
var sectionHeadingPattern = regexp.MustCompile(`^\d{1,2}\.[\d.]* \pL`)

// edgeRow is a row of lines at the top or the bottom of the page.
type edgeRow struct {
	*textLine
	parts []*textLine
	kind  LeftOutKind
	// inner is the next row towards the middle of the page.
	inner      *textLine
	innerParts []*textLine
	// outerText is the text of the next row towards the edge, if there is one.
	outerText string
	// edgeShare is the row's distance from the image border, as a share of the image height.
	edgeShare float64
	isInZone  bool
}

// removeRunningLines leaves out the header and the footer, and records the page number in them.
func (a *analysis) removeRunningLines(lines []*textLine) []*textLine {
	rows := a.attachLoneNumbers(a.removeStamps(groupIntoBands(lines, a.bodySize/4)))
	var best pageNumber
	for _, kind := range []LeftOutKind{LeftOutFooter, LeftOutHeader} {
		slices.Reverse(rows)
		runningCount := 0
		for index := 0; index < min(maxRunningRowCount, len(rows)-1); index++ {
			row := a.newEdgeRow(rows[index], rows[index+1], kind)
			if index > 0 {
				row.outerText = joinLines(sortBy(rows[index-1], getLeft)...).text
			}
			number := findPageNumber(row.parts)
			isRunning := a.isRunningRow(row, number, index)
			if !isRunning && (row.edgeShare > pageMarginShare || a.isLargePrint(row.fontSize) || slices.ContainsFunc(row.parts, startsCaption)) {
				break
			}
			if isRunning {
				runningCount = index + 1
				if number.evidence > best.evidence {
					best = number
				}
			}
		}
		a.leaveOut(kind, slices.Concat(rows[:runningCount]...)...)
		rows = rows[runningCount:]
	}
	if a.result.PageLabel == "" {
		a.result.PageLabel = best.text
	}
	// OCR cannot tell the case of these letters, and front matter is mostly numbered in lower case.
	if !a.page.IsTextLayer && strings.Trim(a.result.PageLabel, "XV") == "" {
		a.result.PageLabel = strings.ToLower(a.result.PageLabel)
	}
	return sortBy(slices.Concat(rows...), getCenterY)
}

// removeStamps leaves out the outermost rows that hold only a few recognised letters of a stamp,
// a logo or the page's edge, which would hide the header or footer behind them.
func (a *analysis) removeStamps(rows [][]*textLine) [][]*textLine {
	const maxStampLength = 3
	isPrinted := func(l *textLine) bool {
		share := l.getImageBox().getBounds().getCenterY() / a.page.Height
		return l.countCharacters() > maxStampLength || loneNumberPattern.MatchString(l.text) || min(share, 1-share) > pageMarginShare
	}
	for range 2 {
		for !a.page.IsTextLayer && len(rows) > 1 && !slices.ContainsFunc(rows[0], isPrinted) {
			a.leaveOut(LeftOutFragment, rows[0]...)
			rows = rows[1:]
		}
		slices.Reverse(rows)
	}
	return rows
}

// attachLoneNumbers merges two of the outermost rows at each end if one is a number that stands
// beside the other, half a line off: the slope of a curved page is uncertain between the two.
func (a *analysis) attachLoneNumbers(rows [][]*textLine) [][]*textLine {
	isLoneNumber := func(row []*textLine) bool { return len(row) == 1 && numberPattern.MatchString(row[0].text) }
	maxGap := a.bodySize
	if a.page.IsTextLayer {
		maxGap /= 2
	}
	for range 2 {
		for index := 0; index < min(maxRunningRowCount-1, len(rows)-2); index++ {
			outer, inner := uniteBounds(rows[index]), uniteBounds(rows[index+1])
			if (isLoneNumber(rows[index]) || isLoneNumber(rows[index+1])) &&
				outer.getOverlapX(inner) < -detachedNumberEms*a.bodySize && -outer.getOverlapY(inner) < maxGap {
				rows = slices.Replace(rows, index, index+2, slices.Concat(rows[index], rows[index+1]))
				break
			}
		}
		slices.Reverse(rows)
	}
	return rows
}

func (a *analysis) newEdgeRow(parts, innerParts []*textLine, kind LeftOutKind) edgeRow {
	parts = sortBy(parts, getLeft)
	row := edgeRow{textLine: joinLines(parts...), parts: parts, kind: kind, innerParts: innerParts, inner: joinLines(sortBy(innerParts, getLeft)...)}
	row.edgeShare = row.getImageBox().getBounds().getCenterY() / a.page.Height
	if kind == LeftOutFooter {
		row.edgeShare = 1 - row.edgeShare
	}
	row.isInZone = row.edgeShare <= runningZoneShare || !a.page.IsTextLayer && row.edgeShare <= photoZoneShare
	return row
}

// isRunningRow reports whether row, with outerRowCount rows between it and the edge, is a header
// or a footer.
func (a *analysis) isRunningRow(row edgeRow, number pageNumber, outerRowCount int) bool {
	isDetached := row.fontSize-row.getOverlapY(row.inner.rectangle) >= minRunningPitchRatio*a.linePitchEms*min(row.fontSize, a.bodySize)
	// OCR takes a short title for bold too often for that to outweigh a page number.
	isProminent := a.isLargePrint(row.fontSize) || a.page.IsTextLayer && row.isBold() && !a.isSmallPrint(row.fontSize)
	isSentence := endsSentence(row.text) && !isUpperCase(row.text)
	isInMargin := row.edgeShare <= pageMarginShare
	switch {
	case row.getHeight() < uniteBounds(row.parts).getHeight()/3, len(row.parts) > maxRunningPartCount, a.isTableRow(row),
		slices.ContainsFunc(row.parts, func(l *textLine) bool { return l.isDisplayedFormula }):
		return false
	case number.evidence == numberAlone && len(row.parts) == 1:
		// A large number above the text opens a chapter.
		return row.kind == LeftOutFooter && (isDetached || outerRowCount == 0) || row.fontSize < minDropCapitalRatio*a.bodySize && outerRowCount <= 1
	case slices.ContainsFunc(row.parts, startsCaption), row.kind == LeftOutFooter && isFootnoteRow(row, number):
		return false
	case outerRowCount > 0 && row.kind == LeftOutFooter && (isStartOfNote(row) || !isDetached && startsInLowerCase(row.text) && !isNotice(row.text)),
		outerRowCount > 0 && row.kind == LeftOutHeader && sectionHeadingPattern.MatchString(row.text):
		return false
	case outerRowCount > 0 && !isInMargin:
		// A printer's stamp may stand under the footer.
		return row.kind == LeftOutFooter && row.isInZone && number.evidence > numberMissing && !isSentence && isDetached &&
			len(filter(row.words, func(w *word) bool { return hasDigit(w.Text) })) <= maxFooterNumberCount
	case isInMargin && isDetached && !isSentence && (row.kind == LeftOutFooter && hasDigit(row.text) || strings.Contains(row.text, " | ")):
		// No heading ends a page or has a separator, so its style does not count.
		return true
	case number.evidence >= numberDetached && row.kind == LeftOutHeader && a.isLargePrint(row.fontSize/largePrintRatio):
		return false
	case number.evidence >= numberDetached:
		return isDetached || isUpperCase(row.text) || a.isSmallPrint(row.fontSize) && !isSentence
	case number.evidence == numberAttached && !isProminent && !isSentence && (isDetached || isUpperCase(row.text)):
		return row.isInZone || !a.page.IsTextLayer
	case !isDetached:
		return false
	case row.kind == LeftOutFooter:
		isStamp := len(row.words) <= maxStampWordCount && !isSentence && row.top-row.inner.bottom > maxAttachedGapEms*row.fontSize
		return !isProminent && (isInMargin && (!isSentence || isNotice(row.text)) ||
			row.isInZone && a.isSmallPrint(row.fontSize) && (isNotice(row.text) || len(row.parts) > 1 || isStamp))
	default:
		return a.isUnnumberedHeader(row, isProminent || row.isBold() && !a.isSmallPrint(row.fontSize), isSentence)
	}
}

func (a *analysis) isUnnumberedHeader(row edgeRow, isProminent, isSentence bool) bool {
	// A heading never stands above the second half of a sentence.
	interruptsSentence := startsInLowerCase(row.inner.text) && row.inner.getWidthInEms() >= minProseLineEms &&
		!startsWithListMarker(row.inner) && !isCode(row.inner) && a.isSameSize(row.inner.fontSize, a.bodySize)
	pitchRatio := (row.inner.getCenterY() - row.getCenterY()) / (a.linePitchEms * a.bodySize)
	switch {
	case len(row.parts) > 1 && row.edgeShare <= runningZoneShare && a.isSmallPrint(row.fontSize),
		len(row.parts) > 1 && row.edgeShare <= pageMarginShare && !a.isLargePrint(row.fontSize/largePrintRatio):
		return true
	case isSentence:
		// A browser prints the page's address in the header.
		return row.isInZone && isNotice(row.text) && a.isSmallPrint(row.fontSize)
	case interruptsSentence && !a.isLargePrint(row.fontSize/bodySizeTolerance):
		return true
	case startsInLowerCase(row.text) && row.isInZone && pitchRatio >= minUnmarkedPitchRatio && !isCode(row.textLine):
		return row.fontSize < minDropCapitalRatio*a.bodySize
	case len(row.parts) > 1 && !a.isLargePrint(row.fontSize):
		return row.isInZone || a.isSmallPrint(row.fontSize)
	case isProminent:
		return false
	case row.edgeShare <= pageMarginShare && a.page.IsTextLayer,
		row.isInZone && len(row.words) > maxHeadingWordCount && pitchRatio >= minUnmarkedPitchRatio && !startsInLowerCase(row.inner.text):
		return true
	default:
		return row.isInZone && !divisionPattern.MatchString(row.text) &&
			(a.isSmallPrint(row.fontSize) || isNotice(row.text) || !a.page.IsTextLayer && (isUpperCase(row.text) || pitchRatio >= minUnmarkedPitchRatio))
	}
}

// isTableRow reports whether row is the first or last row of a table: the next row is close, and
// each part of row stands over or under one part of it. A number beside words is not a column: it
// is the page number above a margin note.
func (a *analysis) isTableRow(row edgeRow) bool {
	if len(row.parts) > 1 && len(row.innerParts) > maxRunningPartCount && -row.getOverlapY(row.inner.rectangle) < row.fontSize {
		return true
	}
	isTwoLineHeader := len(row.parts) == 2 && row.edgeShare <= pageMarginShare
	if len(row.parts) < 2 || len(row.innerParts) != len(row.parts) || isTwoLineHeader || -row.getOverlapY(row.inner.rectangle) > 2*row.fontSize {
		return false
	}
	columns := groupIntoColumns(slices.Concat(row.parts, row.innerParts))
	for index, inner := range sortBy(row.innerParts, getLeft) {
		if numberPattern.MatchString(row.parts[index].text) && hasLetter(inner.text) {
			return false
		}
	}
	return len(columns) == len(row.parts) &&
		slices.ContainsFunc(row.innerParts, func(l *textLine) bool { return l.getWidthInEms() < minProseLineEms })
}

// isFootnoteRow tells "49 See Smith, 17." from "220 Arthur Smith".
func isFootnoteRow(row edgeRow, number pageNumber) bool {
	if !footnoteStartPattern.MatchString(row.text) || isUpperCase(row.text) || number.evidence == numberAlone {
		return false
	}
	return number.evidence == numberMissing || endsSentence(row.text) || strings.Contains(row.text, "://") ||
		footnoteStartPattern.MatchString(row.inner.text) && -row.getOverlapY(row.inner.rectangle) < maxAttachedGapEms*row.inner.fontSize
}

// isStartOfNote reports whether row starts an unmarked note, whose sentence goes on in the row under it.
func isStartOfNote(row edgeRow) bool {
	return len(row.words) > maxHeadingWordCount && startsInLowerCase(row.outerText) && !isNotice(row.text+row.outerText)
}

var noticePattern = regexp.MustCompile(`(?i)©|copyright|rights reserved|www\.|https?:|doi|licen[cs]e|downloaded`)

func isNotice(text string) bool { return noticePattern.MatchString(text) }
