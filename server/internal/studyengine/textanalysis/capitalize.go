package textanalysis

import (
	"strings"
	"unicode"
	"unicode/utf8"
)

// Capitalize returns text as it would open a sentence. A first word that has a capital, such as "pH", keeps its case.
func Capitalize(text string) string {
	if firstWord, _, _ := strings.Cut(text, " "); text == "" || strings.ContainsFunc(firstWord, unicode.IsUpper) {
		return text
	}
	first, size := utf8.DecodeRuneInString(text)
	return string(unicode.ToUpper(first)) + text[size:]
}
