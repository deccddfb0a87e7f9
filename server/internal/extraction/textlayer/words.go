package textlayer

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"dogear/server/internal/extraction/layout"
	"dogear/server/internal/pdfdocument"
)

const (
	// ascentEms is the part of a word's box, one em high, that lies above the baseline.
	ascentEms = 0.78
	// maxScriptSizeRatio, minRaiseEms and minDropEms tell superscripts and subscripts from small capitals.
	maxScriptSizeRatio = 0.9
	minRaiseEms        = 0.15
	minDropEms         = 0.07
)

var (
	boldFontPattern      = regexp.MustCompile(`(?i)bold|black|heavy|demi|-medi(ital)?$|cmbx|sfbx|[-,]bd`)
	monospaceFontPattern = regexp.MustCompile(`(?i)mono($|[^t])|courier|consol|menlo|typewriter|cmtt|sftt|nimbusmon|code`)
	dingbatFontPattern   = regexp.MustCompile(`(?i)wingdings|webdings|dingbats`)

	superscripts = pairRunes("0123456789+-−–=()n,", "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁼⁽⁾ⁿ,")
	subscripts   = pairRunes("0123456789+-−–=()aehijklmnoprstx,", "₀₁₂₃₄₅₆₇₈₉₊₋₋₋₌₍₎ₐₑₕᵢⱼₖₗₘₙₒₚᵣₛₜₓ,")
	// combiningAccents maps the accents that TeX draws as glyphs of their own.
	combiningAccents = pairRunes("`´ˆ˜¯˘˙¨˚˝ˇ¸", "\u0300\u0301\u0302\u0303\u0304\u0306\u0307\u0308\u030a\u030b\u030c\u0327")
)

func pairRunes(keys, values string) map[rune]rune {
	pairs := map[rune]rune{}
	for index, key := range []rune(keys) {
		pairs[key] = []rune(values)[index]
	}
	return pairs
}

type position int

const (
	positionBaseline position = iota
	positionRaised
	positionLowered
)

func getPosition(item glyph, line textLine) position {
	shiftEms := (line.baseline - item.baseline) / line.fontSize
	switch {
	case item.FontSize > maxScriptSizeRatio*line.fontSize:
		return positionBaseline
	case shiftEms >= minRaiseEms:
		return positionRaised
	case shiftEms <= -minDropEms:
		return positionLowered
	default:
		return positionBaseline
	}
}

func buildWord(glyphs []glyph, line textLine) layout.Word {
	start, end := glyphs[0].start, glyphs[0].end
	for _, item := range glyphs {
		start, end = min(start, item.start), max(end, item.end)
	}
	top := line.baseline - ascentEms*line.fontSize
	bottom, angle := top+line.fontSize, glyphs[0].Angle
	fontName := glyphs[len(glyphs)/2].FontName
	return layout.Word{
		Text: buildText(glyphs, line),
		Box: layout.Quadrilateral{
			rotatePoint(start, top, angle), rotatePoint(end, top, angle), rotatePoint(end, bottom, angle), rotatePoint(start, bottom, angle),
		},
		IsBold:      boldFontPattern.MatchString(fontName),
		IsMonospace: monospaceFontPattern.MatchString(fontName),
	}
}

// buildText returns the NFC text of a word, with raised and lowered runs in their Unicode forms.
func buildText(glyphs []glyph, line textLine) string {
	glyphs = attachAccents(glyphs)
	var text strings.Builder
	for start, end := 0, 0; start < len(glyphs); start = end {
		runPosition := getPosition(glyphs[start], line)
		var run []rune
		for end = start; end < len(glyphs) && getPosition(glyphs[end], line) == runPosition; end++ {
			run = append(run, []rune(expandRune(glyphs[end].Rune))...)
		}
		switch runPosition {
		case positionRaised:
			run = mapAllRunes(run, superscripts)
		case positionLowered:
			run = mapAllRunes(run, subscripts)
		}
		text.WriteString(string(run))
	}
	word := text.String()
	if len(glyphs) == 1 && isSymbolCode(glyphs[0]) && glyphs[0].start == line.glyphs[0].start {
		return "•"
	}
	// A soft hyphen is printed only at the end of a line.
	stem := strings.TrimSuffix(word, "\u00ad")
	return norm.NFC.String(strings.ReplaceAll(stem, "\u00ad", "") + word[len(stem):])
}

// isSymbolCode reports whether item is a symbol that its font gives a private code or a letter's.
func isSymbolCode(item glyph) bool {
	return isUnknown(item.Rune) || item.Rune <= unicode.MaxLatin1 && dingbatFontPattern.MatchString(item.FontName)
}

// mapAllRunes returns run in forms if every rune has one, and otherwise unchanged: "19th".
func mapAllRunes(run []rune, forms map[rune]rune) []rune {
	mapped := make([]rune, len(run))
	for index, character := range run {
		form, hasForm := forms[character]
		if !hasForm {
			return run
		}
		mapped[index] = form
	}
	return mapped
}

// expandRune returns the text of one character.
func expandRune(character rune) string {
	switch {
	case character == pdfdocument.LineFinalHyphen:
		return "-"
	case isLigature(character):
		return norm.NFKC.String(string(character))
	default:
		return string(character)
	}
}

// isLigature reports whether character is a Latin ligature or a positional form of an Arabic letter.
func isLigature(character rune) bool {
	return character >= '\ufb00' && character <= '\ufdff' || character >= '\ufe70' && character <= '\ufefc'
}

// attachAccents turns each accent that is drawn over a letter into a combining mark after it.
func attachAccents(glyphs []glyph) []glyph {
	glyphs = slices.Clone(glyphs)
	for index := range glyphs {
		accent := glyphs[index]
		mark, isAccent := combiningAccents[accent.Rune]
		isUnder := func(letterIndex int) bool {
			center := (accent.start + accent.end) / 2
			return letterIndex >= 0 && letterIndex < len(glyphs) && glyphs[letterIndex].start < center && center < glyphs[letterIndex].end
		}
		switch {
		case isAccent && isUnder(index-1):
			glyphs[index].Rune = mark
		case isAccent && isUnder(index+1):
			glyphs[index], glyphs[index+1].Rune = glyphs[index+1], mark
			if glyphs[index].Rune == 'ı' {
				glyphs[index].Rune = 'i'
			}
		}
	}
	return glyphs
}
