package layout

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"dogear/server/internal/lexicon"
)

const (
	softHyphen = "\u00ad"
	hyphens    = "-\u2010" + softHyphen
)

var (
	// prefixPattern and suffixPattern match parts that the lexicon holds as words, but that seldom
	// stand on their own in a compound.
	prefixPattern  = regexp.MustCompile(`^(?i:.|a[bdnst]|be|com?n?|de|dis|e[mn]|i[mn]|mis|pro|re|sub|un|inter|over|under|trans|micro|hyper)$`)
	suffixPattern  = regexp.MustCompile(`^(?i:..|able|ably|ally|an[dt]s?|at(e|ed|es|ing|ion)|ers?|ess|ful|ics?|ings?|ions?|is[mt]s?|less|ments?|ness|ships?|tors?|ward)$`)
	addressPattern = regexp.MustCompile(`://|^www\.|@`)
)

// buildWords returns the words of a paragraph, with those that are split across lines rejoined.
func (a *analysis) buildWords(paragraph *block) []ParagraphWord {
	var words []ParagraphWord
	for lineIndex, line := range paragraph.lines {
		for wordIndex, item := range line.words {
			if wordIndex == 0 && lineIndex > 0 && isWrapped(paragraph, lineIndex) {
				head := &words[len(words)-1]
				if joined, isJoined := a.rejoinWord(head.Text, item.Text); isJoined {
					head.Text, head.Sources = joined, slices.Concat(head.Sources, item.sources)
					continue
				}
			}
			words = append(words, ParagraphWord{Text: item.Text, Sources: item.sources, IsInFormula: item.isInFormula})
		}
	}
	for index := range words {
		words[index].Text = strings.ReplaceAll(words[index].Text, softHyphen, "-")
	}
	return words
}

// isWrapped reports whether the line at index continues the previous one, and is not the next cell.
func isWrapped(paragraph *block, index int) bool {
	return paragraph.kind != ParagraphTableRow || paragraph.lines[index].getOverlapX(paragraph.lines[index-1].rectangle) > 0
}

func endsWithHyphen(text string) bool {
	stem := strings.TrimRight(text, hyphens)
	lastCharacter, _ := utf8.DecodeLastRuneInString(stem)
	return stem != text && stem != "" && !unicode.IsSpace(lastCharacter)
}

// rejoinWord returns the word that head, at the end of a line, forms with tail, if they are one.
func (a *analysis) rejoinWord(head, tail string) (string, bool) {
	lastCharacter, _ := utf8.DecodeLastRuneInString(head)
	firstCharacter, _ := utf8.DecodeRuneInString(tail)
	stem := strings.TrimRight(head, hyphens)
	left, right := getTrailingLetters(stem), getLeadingLetters(tail)
	switch {
	case endsWithHyphen(head):
		isSuspended := (tail == "and" || tail == "or" || tail == "und") && !a.isKnownWord(left+right)
		if isSuspended {
			return "", false
		}
		if !strings.HasSuffix(head, softHyphen) && (addressPattern.MatchString(head) || a.isCompound(stem, left, right)) {
			return head + tail, true
		}
		return stem + tail, true
	case (lastCharacter == '—' || lastCharacter == '–') && hasAlphanumeric(head), firstCharacter == '—' && hasAlphanumeric(tail) && unicode.IsLetter(lastCharacter):
		return head + tail, true
	case isUnspaced(lastCharacter) && isUnspaced(firstCharacter):
		return head + tail, true
	default:
		return head + tail, !a.page.IsTextLayer && a.isMissingHyphen(left, right)
	}
}

// isCompound reports whether the hyphen between left and right, the letters on each side of it,
// belongs to the word. stem is all that stands before the hyphen.
func (a *analysis) isCompound(stem, left, right string) bool {
	switch {
	case left == "" || right == "", a.pageWords[strings.ToLower(left+"-"+right)]:
		return true
	case a.isKnownWord(left + right):
		return false
	case !startsInLowerCase(right) && !isUpperCase(left+right), isUpperCase(left) && len(left) > 1 && startsInLowerCase(right):
		return true
	case strings.Contains(stem, "-") && a.isKnownWord(right):
		return true
	default:
		return a.lexicon.Contains(left) && a.lexicon.Contains(right) && !prefixPattern.MatchString(left) && !suffixPattern.MatchString(right)
	}
}

// isMissingHyphen reports whether left and right are halves of a word whose hyphen OCR missed.
func (a *analysis) isMissingHyphen(left, right string) bool {
	if len(left) < 2 || len(right) < 2 || !startsInLowerCase(right) || !a.isKnownWord(left+right) {
		return false
	}
	joinedLevel, _ := a.lexicon.GetLevel(left + right)
	isUnlikely := func(part string) bool {
		level, isKnown := a.lexicon.GetLevel(part)
		return !isKnown || level >= lexicon.LevelGeneral && level > joinedLevel
	}
	return isUnlikely(left) || isUnlikely(right)
}

func (a *analysis) isKnownWord(text string) bool {
	return a.pageWords[strings.ToLower(text)] || a.lexicon.Contains(text)
}

// collectPageWords returns the page's own spellings, in lower case.
func collectPageWords(lines []*textLine) map[string]bool {
	pageWords := map[string]bool{}
	for _, item := range collectWords(lines) {
		pageWords[strings.ToLower(trimPunctuation(item.Text))] = true
	}
	return pageWords
}

// isUnspaced reports whether character is of a script that has no spaces between words.
func isUnspaced(character rune) bool {
	return unicode.In(character, unicode.Han, unicode.Hiragana, unicode.Katakana, unicode.Thai) || strings.ContainsRune("、。，ー", character)
}

func hasAlphanumeric(text string) bool { return strings.ContainsFunc(text, isAlphanumeric) }

func getLeadingLetters(text string) string {
	return strings.TrimSuffix(text, strings.TrimLeftFunc(text, unicode.IsLetter))
}

func getTrailingLetters(text string) string {
	return strings.TrimPrefix(text, strings.TrimRightFunc(text, unicode.IsLetter))
}
