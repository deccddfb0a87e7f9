package recognition

import (
	"regexp"
	"strings"
	"unicode"
)

const (
	openingPunctuation = "(["
	closingPunctuation = ",.;:!?)]"
	quotationMarks     = `"'`

	// digitGapPenalty allows for the wide gaps around a narrow "1": all digits have one width.
	digitGapPenalty = 2.5
	// quotationGapWeight turns the difference of the gaps around a quotation mark, in pitches, into log odds.
	quotationGapWeight = 5.0
	// logOddsAfterColon favours an opening mark there.
	logOddsAfterColon = 2.0
	// After punctuation the model often misses a space; these floors leave the choice to the prior.
	minLogOddsAfterComma       = 0.0
	minLogOddsAfterPunctuation = -2.0
)

// thousandsPattern matches the end of "80,000", whose comma has a wide gap after it.
var thousandsPattern = regexp.MustCompile(`^\d[,.]0\d\d$`)

// applyTypographyRules overrides the model where English typography decides. Old books print a
// space before ";" and inside quotation marks, which a reader does not count as a word break.
func applyTypographyRules(glyphs []glyph, gaps []boundary) {
	isSpace := func(index int) bool { return gaps[index].logOdds > 0 }
	for index := 1; index < len(glyphs); index++ {
		left, right := glyphs[index-1].character, glyphs[index].character
		startsWord := !isSpace(index+1) && isAlphanumeric(glyphs[index+1].character)
		switch {
		case strings.ContainsRune(openingPunctuation, left):
			gaps[index].logOdds = certainJointLogOdds
		case strings.ContainsRune(closingPunctuation, right) && (right != '.' || !startsWord):
			gaps[index].logOdds = certainJointLogOdds
		case left == '—' && index > 1 && !isSpace(index-1):
			gaps[index].logOdds = certainJointLogOdds // A dash has a space on both sides or on neither.
		case unicode.IsDigit(left) && unicode.IsDigit(right):
			gaps[index].logOdds -= digitGapPenalty
		case index > 1 && unicode.IsDigit(right) && thousandsPattern.MatchString(spellGlyphs(glyphs[index-2:min(index+3, len(glyphs))])):
			gaps[index].logOdds = certainJointLogOdds
		case left == '\'' && strings.ContainsRune("st", right) && !startsWord:
			gaps[index].logOdds = certainJointLogOdds // "cell's", "don't".
		case strings.ContainsRune(",;", left) && unicode.IsLetter(right):
			gaps[index].logOdds = max(gaps[index].logOdds, minLogOddsAfterComma)
		case strings.ContainsRune(closingPunctuation+quotationMarks, left) && (unicode.IsLetter(right) || right == '"' || right == '('):
			gaps[index].logOdds = max(gaps[index].logOdds, minLogOddsAfterPunctuation)
		}
	}
	for index, current := range glyphs {
		mayBePossessive := current.character == '\'' && index > 0 && glyphs[index-1].character == 's' && isSpace(index)
		switch {
		case isBetweenWords(glyphs, index) && (current.character == '"' || mayBePossessive):
			// The mark belongs to the word that is nearer in the ink, and the model knows no better.
			leftGap, rightGap := gaps[index].endX-gaps[index].startX, gaps[index+1].endX-gaps[index+1].startX
			gaps[index].logOdds = quotationGapWeight * (leftGap - rightGap) / measurePitch(glyphs)
			if glyphs[index-1].character == ':' {
				gaps[index].logOdds += logOddsAfterColon
			}
			gaps[index+1].logOdds = -gaps[index].logOdds
		case strings.ContainsRune(quotationMarks, current.character) && isSpace(index) && isSpace(index+1) && len(glyphs) > 1:
			gaps[chooseQuotationSide(glyphs, index)].logOdds = certainJointLogOdds
		}
	}
}

func isBetweenWords(glyphs []glyph, index int) bool {
	if index == 0 || index == len(glyphs)-1 {
		return false
	}
	left := glyphs[index-1].character
	return (isAlphanumeric(left) || strings.ContainsRune(closingPunctuation, left)) && unicode.IsLetter(glyphs[index+1].character)
}

// chooseQuotationSide returns the gap to close beside a free-standing quotation mark: the narrower one.
func chooseQuotationSide(glyphs []glyph, index int) int {
	if index == 0 {
		return 1
	}
	if index == len(glyphs)-1 {
		return index
	}
	followsPunctuation := strings.ContainsRune(closingPunctuation, glyphs[index-1].character)
	if followsPunctuation && glyphs[index].firstStep-glyphs[index-1].lastStep < glyphs[index+1].firstStep-glyphs[index].lastStep {
		return index
	}
	return index + 1
}

func isAlphanumeric(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsDigit(character)
}
