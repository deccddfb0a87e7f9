package textanalysis

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/kljensen/snowball/english"
	"golang.org/x/text/unicode/norm"
)

// Word is one word of a text.
type Word struct {
	// Text is the word as written.
	Text string
	// Folded is the word in lower case, without accents or a possessive ending.
	Folded string
	// Stem is shared by the inflections of a word: "grew" and "growing" have the stem "grow".
	Stem string
	// ByteStart and ByteEnd delimit the word in the text that was split.
	ByteStart, ByteEnd int
	// IsStopWord marks a function word, such as "the" or "not".
	IsStopWord bool
}

// IsCapitalized reports whether the word starts with an upper-case letter.
func (w Word) IsCapitalized() bool {
	first, _ := utf8.DecodeRuneInString(w.Text)
	return unicode.IsUpper(first)
}

// IsNumber reports whether the word starts with a digit.
func (w Word) IsNumber() bool {
	first, _ := utf8.DecodeRuneInString(w.Text)
	return unicode.IsDigit(first)
}

// SplitWords returns the words of text. Hyphens split words; "1.5" and "cell's" are one word each.
func SplitWords(text string) []Word {
	return wordCache{}.splitWords(text)
}

// ListContentStems returns the stems of the words that are not stop words, in order.
func ListContentStems(words []Word) []string {
	var stems []string
	for _, word := range words {
		if !word.IsStopWord {
			stems = append(stems, word.Stem)
		}
	}
	return stems
}

// JoinStems returns the stems of words with a space on both sides of each, so that a substring match is a match of whole words.
func JoinStems(words []Word) string {
	var stems strings.Builder
	for _, word := range words {
		stems.WriteString(" " + word.Stem)
	}
	return stems.String() + " "
}

// wordCache holds the analysis of each distinct spelling, since stemming dominates the cost.
type wordCache map[string]Word

func (cache wordCache) splitWords(text string) []Word {
	words := make([]Word, 0, strings.Count(text, " ")+1)
	for start := 0; start < len(text); {
		first, size := utf8.DecodeRuneInString(text[start:])
		if !isWordRune(first) {
			start += size
			continue
		}
		end := start + size
		if !isIdeograph(first) {
			end = findWordEnd(text, start)
		}
		word, isCached := cache[text[start:end]]
		if !isCached {
			word = analyzeWord(text[start:end])
			cache[word.Text] = word
		}
		word.ByteStart, word.ByteEnd = start, end
		words = append(words, word)
		start = end
	}
	return words
}

func findWordEnd(text string, start int) int {
	var previous rune
	for offset, current := range text[start:] {
		if isWordRune(current) && !isIdeograph(current) {
			previous = current
			continue
		}
		_, size := utf8.DecodeRuneInString(text[start+offset:])
		next, _ := utf8.DecodeRuneInString(text[start+offset+size:])
		isApostrophe := (current == '\'' || current == '’') && unicode.IsLetter(next)
		isDigitSeparator := (current == '.' || current == ',') && unicode.IsDigit(previous) && unicode.IsDigit(next)
		if !isApostrophe && !isDigitSeparator {
			return start + offset
		}
	}
	return len(text)
}

func isWordRune(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsNumber(character) || unicode.IsMark(character)
}

// isIdeograph reports whether character belongs to a script that has no spaces between words.
func isIdeograph(character rune) bool {
	return character > unicode.MaxLatin1 && unicode.In(character, unicode.Han, unicode.Hiragana, unicode.Katakana)
}

func analyzeWord(text string) Word {
	folded := foldWord(text)
	isAcronym := len(text) > 1 && text == strings.ToUpper(text) && acronymStopWords[folded]
	baseForm, isIrregular := irregularBaseForms[folded]
	if !isIrregular {
		baseForm = folded
	}
	return Word{
		Text:       text,
		Folded:     folded,
		Stem:       english.Stem(baseForm, true),
		IsStopWord: stopWords[folded] && !isAcronym,
	}
}

func foldWord(text string) string {
	folded := strings.Map(func(character rune) rune {
		switch {
		case character == '’':
			return '\''
		case character == ',' || unicode.Is(unicode.Mn, character):
			return -1
		default:
			return unicode.ToLower(character)
		}
	}, norm.NFKD.String(text))
	return strings.TrimSuffix(folded, "'s")
}
