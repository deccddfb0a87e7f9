package layout

import (
	"slices"
	"strings"
	"unicode/utf8"
)

// word is an input word. Its rectangle is one font size high.
type word struct {
	rectangle
	Word
	sources     []WordIndex
	fontSize    float64
	isInFormula bool
	// isPlain marks a word of a language, as opposed to a symbol or a variable.
	isPlain bool
}

// textLine is a run of words on one baseline.
type textLine struct {
	rectangle
	words    []*word
	fontSize float64
	text     string
	// isDisplayedFormula marks a formula whose parts stand on several baselines, outside any sentence.
	isDisplayedFormula bool
}

// readLines copies the lines of page, without empty words and lines. Until flattenLines has run,
// rectangles are in image pixels.
func readLines(page Page) []*textLine {
	var lines []*textLine
	for lineIndex, line := range page.Lines {
		var words []*word
		for wordIndex, source := range line.Words {
			if source.Text != "" {
				words = append(words, &word{
					rectangle: source.Box.getBounds(),
					Word:      source,
					sources:   []WordIndex{{lineIndex, wordIndex}},
					fontSize:  max(source.Box.getHeight(), 1),
					isPlain:   plainWordPattern.MatchString(source.Text),
				})
			}
		}
		if len(words) > 0 {
			lines = append(lines, newTextLine(words))
		}
	}
	return lines
}

func newTextLine(words []*word) *textLine {
	texts := make([]string, len(words))
	for index, item := range words {
		texts[index] = item.Text
	}
	line := &textLine{rectangle: uniteBounds(words), words: words, text: strings.Join(texts, " ")}
	line.fontSize = getWeightedMedian(words, func(w *word) float64 { return w.fontSize }, (*word).countCharacters)
	centerY := getWeightedMedian(words, getCenterY, (*word).countCharacters)
	line.top, line.bottom = centerY-line.fontSize/2, centerY+line.fontSize/2
	return line
}

func joinLines(lines ...*textLine) *textLine { return newTextLine(collectWords(lines)) }

func collectWords(lines []*textLine) []*word {
	var words []*word
	for _, line := range lines {
		words = append(words, line.words...)
	}
	return words
}

func (w *word) countCharacters() float64     { return float64(utf8.RuneCountInString(w.Text)) }
func (l *textLine) countCharacters() float64 { return float64(utf8.RuneCountInString(l.text)) }

// getWidthInEms returns the width of the line in units of its font size.
func (l *textLine) getWidthInEms() float64 { return l.getWidth() / l.fontSize }

// isBold reports whether every word with a letter is bold.
func (l *textLine) isBold() bool {
	return hasLetter(l.text) && !slices.ContainsFunc(l.words, func(w *word) bool { return !w.IsBold && hasLetter(w.Text) })
}

func (l *textLine) isMonospace() bool {
	return !slices.ContainsFunc(l.words, func(w *word) bool { return !w.IsMonospace })
}

// getImageBox returns the box from the line's first word to its last, in image pixels.
func (l *textLine) getImageBox() Quadrilateral {
	first, last := l.words[0].Box, getLast(l.words).Box
	return Quadrilateral{first[0], last[1], last[2], first[3]}
}

// getAngle returns the direction of the line in the image, in radians.
func (l *textLine) getAngle() float64 {
	return getWeightedMedian(l.words, func(w *word) float64 { return w.Box.getAngle() }, (*word).countCharacters)
}

// getMedianFontSize returns the font size of the median character of lines.
func getMedianFontSize(lines []*textLine) float64 {
	return getWeightedMedian(lines, func(l *textLine) float64 { return l.fontSize }, (*textLine).countCharacters)
}
