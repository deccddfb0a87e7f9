package recognition

import (
	"image"
	"strings"
	"unicode"
)

const (
	plainCharacters   = "0123456789+-"
	raisedCharacters  = "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻"
	loweredCharacters = "₀₁₂₃₄₅₆₇₈₉"

	// A raised character ends at least this far above the baseline, in x-heights. A plain hyphen
	// already ends about half an x-height above it.
	minRise       = 0.4
	minHyphenRise = 0.8
	// A lowered digit starts at least this far below the top of the x-height, and ends this far
	// below the baseline. An old-style numeral descends too, but starts at the top.
	minDigitDrop = 0.15
)

// HasScripts reports whether text holds a superscript or a subscript.
func HasScripts(text string) bool {
	return strings.ContainsAny(text, raisedCharacters+loweredCharacters)
}

// markScripts changes raised and lowered digits and signs, which the model reads as plain ones,
// into superscripts and subscripts, in both glyphs and lattice.
func markScripts(lattice Lattice, glyphs []glyph, gaps []boundary, strip *image.Gray) {
	for index, current := range glyphs {
		plainIndex := strings.IndexRune(plainCharacters, current.character)
		if plainIndex < 0 || len(glyphs) == 1 {
			continue
		}
		body := findBody(strip, int(current.getCenterX()))
		extent, hasInk := findInkExtent(strip, int(gaps[index].endX), int(gaps[index+1].startX), body)
		if !hasInk {
			continue
		}
		xHeight := float64(body.bottom - body.top)
		rise, drop := float64(body.bottom-extent.bottom)/xHeight, float64(extent.top-body.top)/xHeight
		isDigit := plainIndex < len([]rune(loweredCharacters))
		followsCharacter := index > 0 && gaps[index].logOdds < certainSpaceLogOdds
		isRaised := rise >= minHyphenRise || (rise >= minRise && current.character != '-')
		switch {
		case isRaised && (isDigit || followsCharacter):
			glyphs[index] = lattice.replaceGlyph(current, []rune(raisedCharacters)[plainIndex])
		case isDigit && followsCharacter && !unicode.IsDigit(glyphs[index-1].character) && drop >= minDigitDrop && -rise >= minDigitDrop:
			glyphs[index] = lattice.replaceGlyph(current, []rune(loweredCharacters)[plainIndex])
		}
	}
}

// replaceGlyph relabels a glyph's character in its own steps.
func (l Lattice) replaceGlyph(current glyph, replacement rune) glyph {
	for _, step := range l[current.firstStep : current.lastStep+1] {
		for index := range step {
			if step[index].Character == current.character {
				step[index].Character = replacement
			}
		}
	}
	current.character = replacement
	return current
}

// findInkExtent returns the rows of the marks that touch body, which excludes the adjacent lines.
func findInkExtent(strip *image.Gray, startX, endX int, body rowRange) (rowRange, bool) {
	counts := countInkByRow(strip, startX, endX)
	extent := rowRange{top: body.bottom}
	for y := max(0, body.top-(body.bottom-body.top)/3); y < body.bottom; y++ {
		if counts[y] > 0 {
			extent = rowRange{top: min(extent.top, y), bottom: y + 1}
		}
	}
	for extent.bottom > 0 && extent.bottom < len(counts) && counts[extent.bottom] > 0 {
		extent.bottom++
	}
	return extent, extent.bottom > 0
}
