package layout

import (
	"regexp"
	"slices"
	"strings"
)

// sideMarginShare of the image's width, on the left and the right, may hold a page number.
const sideMarginShare = 0.16

// numberEvidence ranks the ways in which a page number is printed, from the least certain.
type numberEvidence int

const (
	numberMissing  numberEvidence = iota
	numberAttached                // "The Cell 227"
	numberDetached                // "227 | The Cell"
	numberAlone                   // "227", "- 227 -", "Page 227 of 300"
)

type pageNumber struct {
	text     string
	evidence numberEvidence
}

// numberExpression matches 1 to 1899, which excludes recent years, and Roman numerals up to 89.
const numberExpression = `([1-9]\d{0,2}|0\d|1[0-8]\d\d|l?x{0,3}(?:ix|iv|v?i{0,3})|L?X{0,3}(?:IX|IV|V?I{0,3}))`

var (
	loneNumberPattern = regexp.MustCompile(
		`^[^\pL\d]*(?i:page ?|p\. ?|seite )?` + numberExpression + `(?: ?(?:of|/) ?\d+)?(?: ?\| ?P ?a ?g ?e)?[^\pL\d]*$`)
	namedNumberPattern   = regexp.MustCompile(`\b(?i:page) (\d{1,4})\b`)
	numberPattern        = regexp.MustCompile(`^` + numberExpression + `$`)
	gluedLeadingPattern  = regexp.MustCompile(`^(\d+)(?:[|•·]|\p{Lu}\pL\pL)`)
	gluedTrailingPattern = regexp.MustCompile(`[|•·](\d+)$`)
	separatorPattern     = regexp.MustCompile(`^[|•·■◆/–—]$`)
	// countedNounPattern matches a word whose number is not the page's.
	countedNounPattern = regexp.MustCompile(
		`^(?i:chapter|part|unit|lesson|section|appendix|lecture|module|book|vol(ume)?|no|issue|figure|table|week|step|version)[.,]?$`)
)

// findPageNumber returns the most certain page number in a row whose parts run from left to right.
func findPageNumber(parts []*textLine) pageNumber {
	for _, part := range parts {
		if match := loneNumberPattern.FindStringSubmatch(part.text); match != nil && match[1] != "" {
			return pageNumber{match[1], numberAlone}
		}
	}
	row := joinLines(parts...)
	if match := namedNumberPattern.FindStringSubmatch(row.text); match != nil && !endsSentence(row.text) {
		return pageNumber{match[1], numberDetached}
	}
	second, penultimate := row.words[min(1, len(row.words)-1)], row.words[max(0, len(row.words)-2)]
	leading := readEndNumber(row.words[0], second, gluedLeadingPattern)
	trailing := readEndNumber(getLast(row.words), penultimate, gluedTrailingPattern)
	if trailing.evidence == numberAttached && countedNounPattern.MatchString(penultimate.Text) || leading.evidence >= trailing.evidence {
		return leading
	}
	return trailing
}

// readEndNumber reads the word at one end of a row, beside neighbor. gluedPattern finds a number
// whose space OCR missed.
func readEndNumber(end, neighbor *word, gluedPattern *regexp.Regexp) pageNumber {
	text := strings.Trim(end.Text, "|•·")
	if match := gluedPattern.FindStringSubmatch(end.Text); match != nil {
		text = match[1]
	}
	switch {
	case text == "" || text == "I" || !numberPattern.MatchString(text):
		return pageNumber{}
	case separatorPattern.MatchString(neighbor.Text) || strings.ContainsAny(end.Text, "|•·") ||
		-end.getOverlapX(neighbor.rectangle) >= detachedNumberEms*neighbor.fontSize:
		return pageNumber{text, numberDetached}
	default:
		return pageNumber{text, numberAttached}
	}
}

// removeMarginNumber leaves out and records a page number that is printed in a side margin: the
// only number there, with no text next to it.
func (a *analysis) removeMarginNumber(lines []*textLine) []*textLine {
	text := filter(lines, func(l *textLine) bool { return l.getWidthInEms() >= minProseLineEms })
	if a.result.PageLabel != "" || len(text) == 0 {
		return lines
	}
	textBounds := uniteBounds(text)
	numbers, others := partition(lines, func(l *textLine) bool {
		share := l.getImageBox().getBounds().getCenterX() / a.page.Width
		return lineNumberPattern.MatchString(l.text) && l.getOverlapX(textBounds) < 0 && min(share, 1-share) <= sideMarginShare
	})
	if len(numbers) != 1 || numbers[0].fontSize >= minDropCapitalRatio*a.bodySize ||
		slices.ContainsFunc(others, func(l *textLine) bool { return l.getGap(numbers[0].rectangle) < a.bodySize }) {
		return lines
	}
	a.result.PageLabel = numbers[0].text
	a.leaveOut(LeftOutFooter, numbers...)
	return others
}
