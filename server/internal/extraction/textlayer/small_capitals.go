package textlayer

import (
	"slices"
	"strings"
	"unicode"
)

const (
	// minHeightRatio is how much a small capital differs in height from the lower-case letter: it is
	// taller than an "a" and shorter than a "b". Weight and width leave the height alone.
	minHeightRatio = 1.05
	// minLetterCount occurrences of a letter in a font show its usual height.
	minLetterCount = 3
	// maxInitialSizeRatio allows for small capitals at two thirds of the font size.
	maxInitialSizeRatio = 1.5
)

type fontLetter struct {
	fontName string
	letter   rune
}

// restoreSmallCapitals turns small capitals, which fonts map to lower case, into capitals, so that
// "ᴅɴᴀ" is read as "DNA" and not as "dna".
func restoreSmallCapitals(glyphs []glyph) {
	heights := map[fontLetter][]float64{}
	for _, item := range glyphs {
		key := fontLetter{item.FontName, item.Rune}
		heights[key] = append(heights[key], item.InkHeight/item.FontSize)
	}
	for _, values := range heights {
		slices.Sort(values)
	}
	isUnusual := func(index int) bool {
		item := glyphs[index]
		values := heights[fontLetter{item.FontName, item.Rune}]
		if !unicode.IsLower(item.Rune) || item.FontName == "" || len(values) < minLetterCount || isInLigature(glyphs, index) {
			return false
		}
		height, usualHeight := item.InkHeight/item.FontSize, values[len(values)/2]
		if strings.ContainsRune("acemnorsuvwxz", item.Rune) {
			return height > minHeightRatio*usualHeight
		}
		return usualHeight > minHeightRatio*height
	}

	for start, end := 0, 0; start < len(glyphs); start = max(end, start+1) {
		unusualCount := 0
		for end = start; end < len(glyphs) && unicode.IsLower(glyphs[end].Rune) && (end == start || isSameWord(glyphs[end-1], glyphs[end])); end++ {
			if isUnusual(end) {
				unusualCount++
			}
		}
		if unusualCount == 0 || 2*unusualCount < end-start || end-start < 2 {
			continue
		}
		for index := start; index < end; index++ {
			if isPlural := index == end-1 && glyphs[index].Rune == 's' && !isUnusual(index); !isPlural {
				glyphs[index].Rune = unicode.ToUpper(glyphs[index].Rune)
			}
		}
	}
}

func isSameWord(previous, next glyph) bool {
	return !next.followsSpace && continuesLine(previous, next) && getGap(previous, next) < minSpaceEms*next.FontSize
}

// isInLigature reports whether glyphs[index] shares its box with a neighbour, as the letters of a ligature do.
func isInLigature(glyphs []glyph, index int) bool {
	return index > 0 && glyphs[index-1].Origin == glyphs[index].Origin ||
		index+1 < len(glyphs) && glyphs[index+1].Origin == glyphs[index].Origin
}

// isInScaledCapitals reports whether line imitates small capitals with a smaller font, so that only
// its initials are in its true size.
func isInScaledCapitals(line textLine) bool {
	first := slices.IndexFunc(line.glyphs, isLetter)
	isInitial := func(item glyph) bool { return item.FontSize*maxScriptSizeRatio > line.fontSize }
	return first >= 0 && isInitial(line.glyphs[first]) && line.glyphs[first].FontSize <= maxInitialSizeRatio*line.fontSize &&
		!slices.ContainsFunc(line.glyphs, func(item glyph) bool {
			return isInitial(item) && unicode.IsLower(item.Rune) || getPosition(item, line) != positionBaseline
		})
}

func isLetter(item glyph) bool { return unicode.IsLetter(item.Rune) }
