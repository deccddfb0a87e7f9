package layout

import (
	"slices"
	"unicode"
	"unicode/utf8"
)

const (
	// maxWordGapEms is the widest space in a loosely justified line, or after a list marker.
	maxWordGapEms = 3.5
	// maxWordOverlapEms is how far the boxes of two parts of a line may overlap.
	maxWordOverlapEms = 1
	// baselineToleranceEms is less than half the distance between two lines.
	baselineToleranceEms = 0.5
	// maxInlineSizeRatio allows for a note mark or a bullet within a line.
	maxInlineSizeRatio = 1.7
	// maxLooseColumnEms is the widest column in which justification makes such spaces.
	maxLooseColumnEms = 24
	// minDropCapitalRatio is the height of a capital two lines deep against the text beside it.
	minDropCapitalRatio = 1.8
)

// joinCollinearLines joins the lines that continue each other on one baseline, across gutters too.
func joinCollinearLines(lines []*textLine) []*textLine {
	var joined []*textLine
	for _, line := range sortBy(lines, getLeft) {
		bestIndex := -1
		for index, candidate := range joined {
			if isCollinear(candidate, line) && (bestIndex < 0 || candidate.right > joined[bestIndex].right) {
				bestIndex = index
			}
		}
		if bestIndex < 0 {
			joined = append(joined, line)
		} else {
			joined[bestIndex] = joinLines(joined[bestIndex], line)
		}
	}
	return joined
}

func isCollinear(left, right *textLine) bool {
	fontSize := max(left.fontSize, right.fontSize)
	gap := right.left - left.right
	return gap >= -maxWordOverlapEms*fontSize && gap <= maxWordGapEms*fontSize &&
		isWithin(getLast(left.words).getCenterY(), right.words[0].getCenterY(), baselineToleranceEms*fontSize) &&
		(getRatio(left.fontSize, right.fontSize) <= maxInlineSizeRatio || isListMarker(left.text))
}

// joinLooseLines joins the parts of each line of a narrow justified column, whose spaces can be
// wider than a gutter: together they start and end where the line above or below does.
func joinLooseLines(lines []*textLine) []*textLine {
	lines = sortBy(lines, getCenterY)
	for index := 0; index < len(lines); index++ {
		full := lines[index]
		if full.getWidthInEms() < minProseLineEms || full.getWidthInEms() > maxLooseColumnEms {
			continue
		}
		tolerance := edgeToleranceEms * full.fontSize
		adjacent := filter(lines, func(l *textLine) bool {
			return l != full && l.getOverlapX(full.rectangle) > 0 && isWithin(l.getCenterY(), full.getCenterY(), adjacentLineEms*full.fontSize)
		})
		for _, parts := range groupIntoBands(adjacent, full.fontSize) {
			bounds := uniteBounds(parts)
			areWords := getShare(parts, func(l *textLine) bool { return hasLetter(l.text) }) == 1
			if len(parts) > 1 && areWords && isWithin(bounds.left, full.left, tolerance) && isWithin(bounds.right, full.right, tolerance) {
				first := parts[0]
				*first = *joinLines(sortBy(parts, getLeft)...)
				lines = slices.DeleteFunc(lines, func(l *textLine) bool { return slices.Contains(parts[1:], l) })
				index = slices.Index(lines, full)
			}
		}
	}
	return lines
}

// attachDropCapitals makes each drop capital the start of the first line beside it.
func (a *analysis) attachDropCapitals(lines []*textLine) []*textLine {
	for _, capital := range filter(lines, isSingleCapital) {
		besideLines := sortBy(filter(lines, func(l *textLine) bool {
			return capital.fontSize >= minDropCapitalRatio*l.fontSize && l.getOverlapY(capital.rectangle) > l.fontSize/2 &&
				l.left > capital.getCenterX() && l.left-capital.right < 2*l.fontSize && len(l.words) > 1
		}), getTop)
		if len(besideLines) == 0 {
			continue
		}
		// The lines beside the capital are not indented paragraphs: they start at its margin.
		for _, line := range besideLines {
			line.words[0].left, line.left = capital.left, capital.left
		}
		*besideLines[0] = *a.prependCapital(capital.words[0], besideLines[0])
		lines = slices.DeleteFunc(lines, func(l *textLine) bool { return l == capital })
	}
	return lines
}

func isSingleCapital(line *textLine) bool {
	letter := trimPunctuation(line.text)
	character, size := utf8.DecodeRuneInString(letter)
	return len(line.words) == 1 && size == len(letter) && unicode.IsUpper(character)
}

func (a *analysis) prependCapital(capital *word, line *textLine) *textLine {
	first := line.words[0]
	letter, rest := trimPunctuation(capital.Text), trimPunctuation(first.Text)
	isOwnWord := (letter == "A" || letter == "I" || letter == "O") && a.lexicon.Contains(rest) && !a.lexicon.Contains(letter+rest)
	if isOwnWord {
		capital.rectangle, capital.fontSize = first.rectangle, first.fontSize
		return newTextLine(slices.Concat([]*word{capital}, line.words))
	}
	first.Text, first.sources = capital.Text+first.Text, slices.Concat(capital.sources, first.sources)
	return newTextLine(line.words)
}
