package textlayer

import (
	"image"
	"math"
	"slices"
	"unicode"

	"dogear/server/internal/extraction/layout"
	"dogear/server/internal/pdfdocument"
)

const (
	// maxBaselineShiftEms allows for raised and lowered characters, and is less than a line.
	maxBaselineShiftEms = 0.75
	// maxSameSizeShiftEms replaces it between glyphs of one size, and parts a numerator from its line.
	maxSameSizeShiftEms = 0.45
	// maxGlyphGapEms and maxGlyphOverlapEms bound the step to the next glyph of a line. An accent
	// is drawn back over its letter.
	maxGlyphGapEms     = 1.5
	maxGlyphOverlapEms = 1.2
	// maxLineSizeRatio parts a drop capital from its line.
	maxLineSizeRatio = 1.9
	// maxAngleDifference, in radians, is the rounding error of two glyphs in one direction.
	maxAngleDifference = 0.1
	// minSpaceEms is the narrowest space in justified text. Kerning stays below it.
	minSpaceEms = 0.14
	// minStatedSpaceEms is the gap below which a space character takes no room, as after a ligature.
	minStatedSpaceEms = 0.03
	// maxTrackingEms is the widest letter spacing of a heading.
	maxTrackingEms = 0.45
	// minTrackedGlyphCount glyphs show whether a line is letter-spaced.
	minTrackedGlyphCount = 5
)

// glyph is a painted character in a frame that is rotated with it, so that its text runs along x.
type glyph struct {
	pdfdocument.Character
	start, end, baseline float64
	// followsSpace is true after a space that the document states, not one that PDFium inferred.
	followsSpace         bool
	followsInferredSpace bool
}

// textLine is a run of glyphs on one baseline, with the size and baseline of most of them.
type textLine struct {
	glyphs             []glyph
	fontSize, baseline float64
}

// readGlyphs returns the visible characters within the page's crop box.
func readGlyphs(page *pdfdocument.Page) []glyph {
	var glyphs []glyph
	followsSpace, followsInferredSpace := false, false
	for _, character := range page.Characters {
		character = decodeMathCharacter(character)
		box := character.Box
		center := image.Pt(int((box.Left+box.Right)/2), int((box.Top+box.Bottom)/2))
		switch {
		case unicode.IsSpace(character.Rune):
			followsSpace = followsSpace || !character.IsGenerated
			followsInferredSpace = character.IsGenerated && character.Rune == ' '
		case !character.IsInvisible && character.FontSize >= 1 && center.In(page.Image.Rect) && !isZeroWidth(character.Rune):
			item := newGlyph(character)
			item.followsSpace, item.followsInferredSpace = followsSpace, followsInferredSpace
			glyphs, followsSpace, followsInferredSpace = append(glyphs, item), false, false
		}
	}
	return glyphs
}

func isZeroWidth(character rune) bool { return character == '\u200b' || character == '\ufeff' }

func newGlyph(character pdfdocument.Character) glyph {
	box := character.Box
	origin := rotatePoint(character.Origin.X, character.Origin.Y, -character.Angle)
	end := origin.X
	for _, corner := range [][2]float64{{box.Left, box.Top}, {box.Right, box.Top}, {box.Right, box.Bottom}, {box.Left, box.Bottom}} {
		end = max(end, rotatePoint(corner[0], corner[1], -character.Angle).X)
	}
	return glyph{Character: character, start: origin.X, end: end, baseline: origin.Y}
}

func rotatePoint(x, y, angle float64) layout.Point {
	sine, cosine := math.Sincos(angle)
	return layout.Point{X: x*cosine - y*sine, Y: x*sine + y*cosine}
}

// getGap returns the distance between two glyphs, in either writing direction.
func getGap(previous, next glyph) float64 {
	return max(next.start-previous.end, previous.start-next.end)
}

// groupIntoLines splits glyphs wherever the next one does not continue the baseline.
func groupIntoLines(glyphs []glyph) []textLine {
	var lines []textLine
	start := 0
	for index := 1; index <= len(glyphs); index++ {
		if index == len(glyphs) || !continuesLine(glyphs[index-1], glyphs[index]) {
			lines = append(lines, newTextLine(glyphs[start:index]))
			start = index
		}
	}
	return lines
}

func continuesLine(previous, next glyph) bool {
	fontSize := max(previous.FontSize, next.FontSize)
	isDropCapital := previous.FontSize > maxLineSizeRatio*next.FontSize && unicode.IsUpper(previous.Rune) && unicode.IsLetter(next.Rune)
	// The characters of a line in mixed directions jump back and forth.
	isRightToLeft := layout.IsRightToLeft(previous.Rune) || layout.IsRightToLeft(next.Rune)
	maxShiftEms := maxBaselineShiftEms
	if min(previous.FontSize, next.FontSize) > maxScriptSizeRatio*fontSize {
		maxShiftEms = maxSameSizeShiftEms
	}
	return math.Abs(next.Angle-previous.Angle) <= maxAngleDifference && !isDropCapital &&
		math.Abs(next.baseline-previous.baseline) <= maxShiftEms*fontSize &&
		(isRightToLeft || getGap(previous, next) <= maxGlyphGapEms*fontSize && previous.start-next.end <= maxGlyphOverlapEms*fontSize)
}

func newTextLine(glyphs []glyph) textLine {
	sizes := make([]float64, len(glyphs))
	for index, item := range glyphs {
		sizes[index] = item.FontSize
	}
	// The upper quartile is the text's size even in a formula that is half indexes.
	slices.Sort(sizes)
	line := textLine{glyphs: glyphs, fontSize: sizes[len(sizes)*3/4]}
	var baselines []float64
	for _, item := range glyphs {
		if item.FontSize >= line.fontSize {
			baselines = append(baselines, item.baseline)
		}
	}
	slices.Sort(baselines)
	line.baseline = baselines[len(baselines)/2]
	if isInScaledCapitals(line) {
		line.fontSize = glyphs[slices.IndexFunc(glyphs, isLetter)].FontSize
	}
	return line
}

// splitIntoWords splits a line at its spaces. Many documents state none and only leave a gap.
func splitIntoWords(line textLine) [][]glyph {
	tracking := measureTracking(line)
	minGap := tracking + minSpaceEms*line.fontSize
	var words [][]glyph
	start, previous := 0, line.glyphs[0]
	for index, next := range line.glyphs[1:] {
		gap := getGap(previous, next)
		// The box of an "f" overhangs the space after it. A stated space needs a gap only after a ligature.
		isStatedSpace := next.followsSpace && (gap > minStatedSpaceEms*line.fontSize || !isLigature(previous.Rune))
		isInferredSpace := next.followsInferredSpace && tracking < minStatedSpaceEms*line.fontSize &&
			previous.Rune == 'f' && previous.FontSize == next.FontSize
		if gap >= minGap || isStatedSpace || isInferredSpace || endsNoteMark(line, index+1) {
			words, start = append(words, line.glyphs[start:index+1]), index+1
		}
		// An accent is narrower than its letter, so the gap after it is measured from the letter.
		if gap > -minSpaceEms*line.fontSize || next.end > previous.end {
			previous = next
		}
	}
	return append(words, line.glyphs[start:])
}

// measureTracking returns the extra space between the letters of a letter-spaced line, or 0.
func measureTracking(line textLine) float64 {
	var gaps []float64
	for index, next := range line.glyphs[1:] {
		if previous := line.glyphs[index]; unicode.IsLetter(previous.Rune) && unicode.IsLetter(next.Rune) {
			gaps = append(gaps, getGap(previous, next))
		}
	}
	if len(gaps) < minTrackedGlyphCount-1 {
		return 0
	}
	slices.Sort(gaps)
	if tracking := gaps[len(gaps)/3]; tracking > 0 && tracking <= maxTrackingEms*line.fontSize {
		return tracking
	}
	return 0
}

// endsNoteMark reports whether a raised number opens the line and a word follows it at index, as
// in a footnote. The one or two letters of an isotope, "¹⁴C", are no word.
func endsNoteMark(line textLine, index int) bool {
	const minWordLength = 3
	isRaised := func(item glyph) bool { return getPosition(item, line) == positionRaised }
	isNotLetter := func(item glyph) bool { return !unicode.IsLetter(item.Rune) || item.followsSpace }
	return index+minWordLength <= len(line.glyphs) && !isRaised(line.glyphs[index]) &&
		!slices.ContainsFunc(line.glyphs[:index], func(item glyph) bool { return !isRaised(item) }) &&
		!slices.ContainsFunc(line.glyphs[index:index+minWordLength], isNotLetter)
}
