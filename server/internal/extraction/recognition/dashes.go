package recognition

import (
	"image"
	"slices"
	"strings"
)

const (
	dashes = "-—"
	// maxThinInkValue is lighter than maxInkValue: blur leaves a hairline grey.
	maxThinInkValue = 185
	// A dash is at least minDashLength pitches long, which no part of a letter is.
	minDashLength = 1.1
	// A dash is thin, and clear of the baseline and of the top of the x-height. Both are in x-heights.
	maxDashHeight = 0.5
	minDashMargin = 0.15
	// A dash with minDashSpace pitches of paper on each side stands between spaces.
	minDashSpace = 0.35
)

// columnRange is a run of strip columns; end is exclusive.
type columnRange struct{ start, end int }

// RestoreDashes adds to lattice, the recognition of strip, the em dashes that the model read as spaces.
func RestoreDashes(lattice Lattice, strip *image.Gray) {
	glyphs := lattice.findGlyphs()
	minLength := int(minDashLength * measurePitch(glyphs))
	for index := 1; index < len(glyphs); index++ {
		left, right := glyphs[index-1], glyphs[index]
		gap := columnRange{start: int(left.getCenterX()), end: int(right.getCenterX())}
		steps := lattice[left.lastStep+1 : right.firstStep]
		if len(steps) == 0 || gap.end-gap.start < 2*minLength || strings.ContainsAny(spellGlyphs(glyphs[index-1:index+1]), dashes+"=+→←") {
			continue
		}
		if bar := findLongestBar(strip, gap); bar.end-bar.start >= minLength {
			copy(steps, slices.Repeat(Lattice{{{Character: blank, Probability: 1}}}, len(steps)))
			steps[len(steps)/2] = Step{{Character: '—', Probability: 1}}
		}
	}
}

// findLongestBar returns the longest run of columns whose only ink is in the middle of the x-height.
func findLongestBar(strip *image.Gray, columns columnRange) columnRange {
	body := findBody(strip, (columns.start+columns.end)/2)
	var longest columnRange
	start := columns.start
	for x := columns.start; x < min(columns.end, strip.Rect.Dx()); x++ {
		if !isDashStroke(findThinInk(strip, x), body) {
			start = x + 1
		} else if x+1-start > longest.end-longest.start {
			longest = columnRange{start: start, end: x + 1}
		}
	}
	return longest
}

// findThinInk returns the rows from the first to the last ink of column x, or an empty range.
func findThinInk(strip *image.Gray, x int) rowRange {
	var ink rowRange
	margin := int(inkMarginRatio * float64(strip.Rect.Dy()))
	for y := margin; y < strip.Rect.Dy()-margin; y++ {
		if strip.Pix[y*strip.Stride+x] < maxThinInkValue {
			if ink.bottom == 0 {
				ink.top = y
			}
			ink.bottom = y + 1
		}
	}
	return ink
}

func isDashStroke(ink, body rowRange) bool {
	xHeight := float64(body.bottom - body.top)
	margin, thickness := min(ink.top-body.top, body.bottom-ink.bottom), ink.bottom-ink.top
	return thickness > 0 && float64(thickness) <= maxDashHeight*xHeight && float64(margin) >= minDashMargin*xHeight
}

// measureDashSpaces sets the spaces around each dash from the ink, because the model often omits them.
func measureDashSpaces(glyphs []glyph, gaps []boundary, strip *image.Gray) {
	minWidth := minDashSpace * measurePitch(glyphs)
	for index, current := range glyphs[:len(glyphs)-1] {
		if !strings.ContainsRune(dashes, current.character) {
			continue
		}
		columns := columnRange{end: int(glyphs[index+1].getCenterX())}
		if index > 0 {
			columns.start = int(glyphs[index-1].getCenterX())
		}
		bar := findLongestBar(strip, columns)
		if bar.end == bar.start {
			continue
		}
		isOpenBefore := index == 0 || float64(countEmptyColumns(strip, bar.start-1, -1)) >= minWidth
		isOpenAfter := float64(countEmptyColumns(strip, bar.end, 1)) >= minWidth
		if isOpenBefore && isOpenAfter {
			gaps[index].logOdds, gaps[index+1].logOdds = certainSpaceLogOdds, certainSpaceLogOdds
		}
	}
}

// countEmptyColumns counts the columns without ink from x on, in direction 1 or -1.
func countEmptyColumns(strip *image.Gray, x, direction int) int {
	count := 0
	for ; x >= 0 && x < strip.Rect.Dx() && findThinInk(strip, x).bottom == 0; x += direction {
		count++
	}
	return count
}
