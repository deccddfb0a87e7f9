package textanalysis

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/clipperhouse/uax29/v2/sentences"
)

// Span delimits part of a string, in bytes.
type Span struct{ Start, End int }

const footnoteMarker = `(?:\d{1,2}(?:,\d{1,2})*|[⁰¹²³⁴-⁹]+|(?:\[[^\[\]]{1,20}\])+)`

var (
	listMarkerPattern       = regexp.MustCompile(`^(?:[•●○◦▪■‣·*–—-]|\(?\d{1,2}[.)]|\(?[a-z]\))\s+`)
	footnoteMarkerPattern   = regexp.MustCompile(`^` + footnoteMarker + ` \p{Lu}`)
	trailingFootnotePattern = regexp.MustCompile(`([\pL)]\.["”]?)` + footnoteMarker + `$`)
	sentenceEndPattern      = regexp.MustCompile(`[.!?…:。！？]["'”’)\]]*` + footnoteMarker + `?$`)
)

// SplitSentences returns the sentences of one paragraph, without surrounding white space.
func SplitSentences(paragraph string) []Span {
	var spans []Span
	segments := sentences.FromString(maskFalseBoundaries(paragraph))
	for segments.Next() {
		segment := paragraph[segments.Start():segments.End()]
		start := segments.End() - len(strings.TrimLeftFunc(segment, unicode.IsSpace))
		if trimmed := strings.TrimSpace(segment); trimmed != "" {
			spans = append(spans, Span{Start: start, End: start + len(trimmed)})
		}
	}
	return spans
}

// maskFalseBoundaries returns a copy of paragraph, of the same length, on which the Unicode
// sentence rules give the boundaries that a reader expects. Those rules end a sentence after
// "Dr." and at every line break, and do not end one before a footnote number.
func maskFalseBoundaries(paragraph string) string {
	masked := []byte(paragraph)
	for index := range len(paragraph) {
		before, after := paragraph[:index], paragraph[index+1:]
		switch paragraph[index] {
		case '\n':
			if startsInLowerCase(after) && !listMarkerPattern.MatchString(after) {
				masked[index] = ' '
			}
		case '.':
			if endsInAbbreviation(before) {
				masked[index] = '_'
			} else if previous, _ := utf8.DecodeLastRuneInString(before); !unicode.IsDigit(previous) {
				markerLength := strings.LastIndexByte(footnoteMarkerPattern.FindString(after), ' ')
				copy(masked[index+1:], strings.Repeat(" ", max(markerLength, 0)))
			}
		}
	}
	return string(masked)
}

// maxAbbreviationLength bounds the backward search for the start of an abbreviation, in bytes.
const maxAbbreviationLength = 8

// endsInAbbreviation reports whether text ends in an abbreviation, an initial or a list number.
func endsInAbbreviation(text string) bool {
	tail := text[max(0, len(text)-maxAbbreviationLength):]
	separatorIndex := strings.LastIndexAny(tail, " \n(")
	lastWord := tail[separatorIndex+1:]
	lastPart := lastWord[strings.LastIndexByte(lastWord, '.')+1:]
	isLineStart := separatorIndex < 0 || tail[separatorIndex] == '\n'
	isListNumber := isLineStart && lastWord != "" && len(lastWord) <= 2 && strings.Trim(lastWord, "0123456789") == ""
	isInitial := len(lastPart) == 1 && unicode.IsUpper(rune(lastPart[0])) && !followsLetterNoun(text[:len(text)-1])
	return isListNumber || isInitial || lastWord == "v" || lastWord == "c" || abbreviations[strings.ToLower(lastWord)]
}

// letterNouns are followed by a capital letter that is a name and not an initial.
var letterNouns = []string{"vitamin ", "type ", "point ", "group ", "war ", "appendix ", "hepatitis "}

func followsLetterNoun(text string) bool {
	for _, noun := range letterNouns {
		if strings.EqualFold(text[max(0, len(text)-len(noun)):], noun) {
			return true
		}
	}
	return false
}

func startsInLowerCase(text string) bool {
	first, _ := utf8.DecodeRuneInString(text)
	return unicode.IsLower(first)
}

// maxSentenceEndLength bounds the search for closing punctuation, in bytes.
const maxSentenceEndLength = 48

func hasSentenceEnd(text string) bool {
	return sentenceEndPattern.MatchString(text[max(0, len(text)-maxSentenceEndLength):])
}
