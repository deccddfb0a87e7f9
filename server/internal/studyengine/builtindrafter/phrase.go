package builtindrafter

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"dogear/server/internal/studyengine/textanalysis"
)

// token is a word or a punctuation mark.
type token struct {
	text  string
	lower string
	// tag is a Penn Treebank part of speech, such as NNS for a plural noun.
	tag            string
	hasSpaceBefore bool
	// stems are those of its content words: none for "the", two for "long-term".
	stems []string
	// byteStart is the token's offset in the text that was split.
	byteStart int
}

func newToken(word, tag string) token {
	return token{text: word, lower: word, tag: tag, hasSpaceBefore: true}
}

func (t token) isNoun() bool       { return strings.HasPrefix(t.tag, "NN") }
func (t token) isAdjective() bool  { return strings.HasPrefix(t.tag, "JJ") }
func (t token) isVerb() bool       { return strings.HasPrefix(t.tag, "VB") || t.tag == "MD" }
func (t token) isFiniteVerb() bool { return t.hasTag("VBZ", "VBP", "VBD", "MD") }

func (t token) hasTag(tags ...string) bool { return slices.Contains(tags, t.tag) }

func (t token) isCapitalized() bool {
	first, _ := utf8.DecodeRuneInString(t.text)
	return unicode.IsUpper(first)
}

func (t token) isRelative() bool { return t.hasTag("WDT", "WP", "WP$", "WRB") || t.lower == "that" }

func (t token) isFunctionWord() bool { return t.hasTag("DT", "CC", "WDT", "WP", "WRB", "TO") }

var quotes = textanalysis.NewWordSet(`" “ ” ‘ ’ '`)

func (t token) isQuote() bool { return quotes[t.text] }

// symbolPattern matches a variable such as "x", "q₁" or "∆t", and an operator. It spares "a", "A" and "I".
var symbolPattern = regexp.MustCompile(`^(?:[b-zB-HJ-Z]|[a-z][\d₀-₉]+|[A-Za-z][\x{2090}-\x{209C}\x{1D62}-\x{1D6A}]+|[A-GJ-MP-Z][₀-₉]|.*\p{Greek}.*|\p{Sm}|[_*{}^#@\\])$`)

func (t token) isSymbol() bool { return symbolPattern.MatchString(t.text) }

// getSingular returns a regular noun in the singular.
func (t token) getSingular() string {
	switch {
	case t.tag != "NNS":
		return t.lower
	case strings.HasSuffix(t.lower, "ies") && t.lower != "series":
		return strings.TrimSuffix(t.lower, "ies") + "y"
	case strings.HasSuffix(t.lower, "sses"), strings.HasSuffix(t.lower, "xes"):
		return strings.TrimSuffix(t.lower, "es")
	default:
		return strings.TrimSuffix(t.lower, "s")
	}
}

// phrase is a sequence of tokens from one sentence.
type phrase []token

var tokenPattern = regexp.MustCompile(`['’]s\b|\pN+(?:[.,]\pN+)+\pL*|[\pL\pN\pM]+(?:[-–/][\pL\pN\pM]+)*[⁺⁻]?|\S`)

func splitTokens(text string) phrase {
	var tokens phrase
	previousEnd := 0
	for _, span := range tokenPattern.FindAllStringIndex(text, -1) {
		word := text[span[0]:span[1]]
		stems := textanalysis.ListContentStems(textanalysis.SplitWords(word))
		if word == "'s" || word == "’s" {
			stems = nil
		}
		hasSpaceBefore := span[0] > previousEnd || span[0] == 0
		tokens = append(tokens, token{text: word, lower: strings.ToLower(word), hasSpaceBefore: hasSpaceBefore, stems: stems, byteStart: span[0]})
		previousEnd = span[1]
	}
	return tokens
}

func (p phrase) String() string {
	var text strings.Builder
	for index, token := range p {
		if index > 0 && token.hasSpaceBefore {
			text.WriteByte(' ')
		}
		text.WriteString(token.text)
	}
	return text.String()
}

// getToken returns the zero token for an index out of range.
func (p phrase) getToken(index int) token {
	if index < 0 || index >= len(p) {
		return token{}
	}
	return p[index]
}

func (p phrase) getLast() token {
	return p.getToken(len(p) - 1)
}

// findWords returns the index of the space-separated lower-case words, or -1.
func (p phrase) findWords(words string) int {
	expected := strings.Fields(words)
	for index := 0; index+len(expected) <= len(p); index++ {
		if slices.EqualFunc(p[index:index+len(expected)], expected, func(actual token, word string) bool { return actual.lower == word }) {
			return index
		}
	}
	return -1
}

func (p phrase) startsWith(words string) bool {
	return p[:min(len(p), strings.Count(words, " ")+1)].findWords(words) == 0
}

// joinLower returns the phrase in the form that findWords takes.
func (p phrase) joinLower() string {
	words := make([]string, len(p))
	for index, token := range p {
		words[index] = token.lower
	}
	return strings.Join(words, " ")
}

// cutAround splits the phrase at the first occurrence of words.
func (p phrase) cutAround(words string) (before, after phrase, isFound bool) {
	index := p.findWords(words)
	if index < 0 {
		return p, nil, false
	}
	return p[:index].trimPunctuation(), p[index+len(strings.Fields(words)):].trimPunctuation(), true
}

func (p phrase) containsAny(words map[string]bool) bool {
	return slices.ContainsFunc(p, func(token token) bool { return words[token.lower] })
}

var separators = textanalysis.NewWordSet(`, ; : . ! — – -`)

func (p phrase) trimPunctuation() phrase {
	for separators[p.getToken(0).text] {
		p = p[1:]
	}
	for separators[p.getLast().text] {
		p = p[:len(p)-1]
	}
	return p
}

func (p phrase) removeArticle() phrase {
	if articles[p.getToken(0).lower] {
		return p[1:]
	}
	return p
}

func (p phrase) removeQuotes() phrase {
	var kept phrase
	for index, word := range p {
		if previous := p.getToken(index - 1); previous.isQuote() {
			word.hasSpaceBefore = word.hasSpaceBefore || previous.hasSpaceBefore
		}
		if !word.isQuote() {
			kept = append(kept, word)
		}
	}
	return kept.trimPunctuation()
}

func (p phrase) hasBalancedQuotes() bool {
	text := p.String()
	return strings.Count(text, `"`)%2 == 0 && strings.Count(text, "“") == strings.Count(text, "”") && strings.Count(text, "‘") <= strings.Count(text, "’")
}

// containsSymbol reports whether the phrase has a variable or an operator. The initial in "J. Watson" is neither.
func (p phrase) containsSymbol() bool {
	for index, word := range p {
		if word.isSymbol() && p.getToken(index+1).text != "." {
			return true
		}
	}
	return false
}

// removeBrackets drops asides and reference numbers, and reports false if the brackets are unbalanced
// or part of a formula, as in "(n + 1)2".
func (p phrase) removeBrackets() (phrase, bool) {
	var kept phrase
	depth := 0
	for index, token := range p {
		switch {
		case token.text == ")" && digitPattern.MatchString(p.getToken(index+1).text) && !p[index+1].hasSpaceBefore:
			return nil, false
		case token.text == "(" || token.text == "[":
			depth++
		case token.text == ")" || token.text == "]":
			depth--
		case depth == 0:
			kept = append(kept, token)
		}
	}
	return kept, depth == 0
}

func (p phrase) listStems() []string {
	var stems []string
	for _, token := range p {
		stems = append(stems, token.stems...)
	}
	return stems
}

// getKey returns the key under which textanalysis knows the phrase as a term.
func (p phrase) getKey() string {
	return strings.Join(p.listStems(), " ")
}

// isPlural reports whether the noun phrase's head is plural.
func (p phrase) isPlural() bool {
	head := p
	if index := slices.IndexFunc(p, func(word token) bool { return word.tag == "IN" }); index > 0 {
		head = p[:index]
	}
	return head.getLast().hasTag("NNS", "NNPS") || head.findWords("and") > 0
}

// isName reports whether the phrase ends in a proper noun.
func (p phrase) isName() bool {
	return p.getLast().isCapitalized()
}

// containsName reports whether a word has the capital of a proper noun. An acronym such as "DNA" is not one.
func (p phrase) containsName() bool {
	return slices.ContainsFunc(p, func(word token) bool { return word.isCapitalized() && word.text != strings.ToUpper(word.text) })
}

func containsAnyStem(stems, others []string) bool {
	return slices.ContainsFunc(others, func(stem string) bool { return slices.Contains(stems, stem) })
}

func formatSentence(tokens phrase) string {
	return textanalysis.Capitalize(tokens.String()) + "."
}

func containsKey(outerKey, innerKey string) bool {
	return strings.Contains(" "+outerKey+" ", " "+innerKey+" ")
}

func containsTerm(tokens, term phrase) bool {
	return containsKey(tokens.getKey(), term.getKey())
}

func isNested(first, second phrase) bool {
	return containsTerm(first, second) || containsTerm(second, first)
}
