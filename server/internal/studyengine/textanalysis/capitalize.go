package textanalysis

import (
	"unicode"
	"unicode/utf8"
)

// Capitalize returns text as it would open a sentence. A word such as "pH" keeps its case.
func Capitalize(text string) string {
	first, size := utf8.DecodeRuneInString(text)
	if second, _ := utf8.DecodeRuneInString(text[size:]); text == "" || unicode.IsUpper(second) {
		return text
	}
	return string(unicode.ToUpper(first)) + text[size:]
}
