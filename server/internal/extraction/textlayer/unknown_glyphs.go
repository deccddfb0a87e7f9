package textlayer

import (
	"strings"
	"unicode"

	"dogear/server/internal/extraction/layout"
	"dogear/server/internal/lexicon"
	"dogear/server/internal/pdfdocument"
)

// ligatures are the glyphs that fonts most often leave without a Unicode value.
var ligatures = []string{"fi", "fl", "ff", "ffi", "ffl", "Th", "ti", "tt", "ft"}

// isUnknown reports whether character is a code with no meaning as text, NUL included.
func isUnknown(character rune) bool {
	return character != pdfdocument.LineFinalHyphen &&
		(unicode.In(character, unicode.Cc, unicode.Co, unicode.Cs) || character >= unicode.ReplacementChar && character <= '\uffff')
}

// resolveUnknownGlyphs replaces each unknown code in lines by the ligature that makes its words
// the most common ones, or else by U+FFFD.
func resolveUnknownGlyphs(lines []layout.Line, words *lexicon.Lexicon) {
	textsByCode := map[rune][]*string{}
	for _, line := range lines {
		for index := range line.Words {
			for _, character := range line.Words[index].Text {
				if isUnknown(character) {
					textsByCode[character] = append(textsByCode[character], &line.Words[index].Text)
				}
			}
		}
	}
	for code, texts := range textsByCode {
		// NUL and U+FFFD stand for every unmapped glyph of a font, so each word decides for itself.
		if code == 0 || code == unicode.ReplacementChar {
			for _, text := range texts {
				replaceCode(code, []*string{text}, words)
			}
		} else {
			replaceCode(code, texts, words)
		}
	}
}

func replaceCode(code rune, texts []*string, words *lexicon.Lexicon) {
	replacement, bestScore := string(unicode.ReplacementChar), 0.0
	for _, ligature := range ligatures {
		score := 0.0
		for _, text := range texts {
			if level, isKnown := words.GetLevel(trimToLetters(strings.ReplaceAll(*text, string(code), ligature))); isKnown && trimToLetters(*text) != "" {
				score += 1 / float64(level)
			}
		}
		if score > bestScore {
			replacement, bestScore = ligature, score
		}
	}
	for _, text := range texts {
		*text = strings.ReplaceAll(*text, string(code), replacement)
	}
}

func trimToLetters(text string) string {
	return strings.TrimFunc(text, func(character rune) bool { return !unicode.IsLetter(character) })
}
