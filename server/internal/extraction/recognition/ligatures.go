package recognition

import (
	"image"
	"maps"
	"regexp"
	"strings"
	"unicode"
)

// The model often reads the ligature "fl" as one "f". The likelihood of "flour" is therefore a
// multiple of that of "four", which depends on the number of tall stems in the image.
const (
	twoStemFactor = 20.0
	oneStemFactor = 0.005
	// unclearStemFactor applies to italic and blurred letters.
	unclearStemFactor = 0.1

	// ascenderRatio is how far a tall stem reaches above the x-height, in x-heights.
	ascenderRatio = 0.3
	vowels        = "aeiouy"
	// tallLetters may stand before an "f", where their stem would be counted.
	tallLetters = "bdfhklt(["
)

var lostLigaturePattern = regexp.MustCompile("f[" + vowels + "]")

// measureLigatureFactor returns the largest factor of any "f" before a vowel in the glyphs of one
// word, which starts at startX.
func measureLigatureFactor(glyphs []glyph, startX float64, strip *image.Gray) float64 {
	factor := 0.0
	for index := 0; index+1 < len(glyphs); index++ {
		if glyphs[index].character != 'f' || !strings.ContainsRune(vowels, glyphs[index+1].character) {
			continue
		}
		stemCount := 0
		if index == 0 {
			stemCount = countTallStems(strip, int(startX), int(glyphs[1].getCenterX()))
		} else if previous := glyphs[index-1]; !unicode.IsUpper(previous.character) && !strings.ContainsRune(tallLetters, previous.character) {
			stemCount = countTallStems(strip, int(previous.getCenterX()), int(glyphs[index+1].getCenterX()))
		}
		switch stemCount {
		case 1:
			factor = max(factor, oneStemFactor)
		case 2:
			factor = max(factor, twoStemFactor)
		default:
			factor = max(factor, unclearStemFactor)
		}
	}
	return factor
}

// countTallStems counts the runs of columns that are ink from the ascenders down to the baseline.
func countTallStems(strip *image.Gray, startX, endX int) int {
	body := findBody(strip, startX)
	margin := int(ascenderRatio * float64(body.bottom-body.top))
	stemCount, wasStem := 0, false
	for x := startX; x < min(endX, strip.Rect.Dx()); x++ {
		isStem := true
		for y := max(0, body.top-margin); y < body.bottom-margin; y++ {
			isStem = isStem && strip.Pix[y*strip.Stride+x] < maxInkValue
		}
		if isStem && !wasStem {
			stemCount++
		}
		wasStem = isStem
	}
	return stemCount
}

// addLigatureReadings credits each known "fl" word with factor times the likelihood of its
// spelling without the "l".
func (d Decoder) addLigatureReadings(likelihoods map[string]float64, factor float64) {
	if d.Lexicon == nil {
		return
	}
	for text, likelihood := range maps.Clone(likelihoods) {
		for _, bounds := range lostLigaturePattern.FindAllStringIndex(text, -1) {
			restored := text[:bounds[0]] + "fl" + text[bounds[0]+1:]
			if d.Lexicon.Contains(strings.TrimFunc(restored, unicode.IsPunct)) {
				likelihoods[restored] += likelihood * factor / (1 + factor)
				likelihoods[text] /= 1 + factor
			}
		}
	}
}
