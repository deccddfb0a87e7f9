package layout

import (
	"slices"
	"strings"
	"unicode"
)

// IsRightToLeft reports whether character is of a script that is written from right to left.
func IsRightToLeft(character rune) bool { return unicode.In(character, unicode.Arabic, unicode.Hebrew) }

func isRightToLeftWord(w *word) bool { return strings.ContainsFunc(w.Text, IsRightToLeft) }

// mirrorRightToLeftPage mirrors a page that is mostly in Arabic or Hebrew script, so that the later
// stages meet its words, indents and columns in reading order. It leaves any other page alone.
func mirrorRightToLeftPage(lines []*textLine) []*textLine {
	const minShare = 0.5
	if getShare(collectWords(lines), isRightToLeftWord) < minShare {
		return lines
	}
	mirrored := make([]*textLine, len(lines))
	for index, line := range lines {
		for _, item := range line.words {
			item.left, item.right = -item.right, -item.left
		}
		mirrored[index] = newTextLine(swapLeftToRightRuns(sortBy(line.words, getLeft)))
	}
	return mirrored
}

// swapLeftToRightRuns restores the order of each run of left-to-right words in a mirrored line.
func swapLeftToRightRuns(words []*word) []*word {
	isLeftToRight := func(w *word) bool { return hasLetter(w.Text) && !isRightToLeftWord(w) }
	for start, end := 0, 0; start < len(words); start = max(end, start+1) {
		for end = start; end < len(words) && isLeftToRight(words[end]); {
			end++
		}
		if run := words[start:end]; len(run) > 1 {
			bounds := uniteBounds(run)
			for _, item := range run {
				item.left, item.right = bounds.left+bounds.right-item.right, bounds.left+bounds.right-item.left
			}
			slices.Reverse(run)
		}
	}
	return words
}
