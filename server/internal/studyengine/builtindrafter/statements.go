package builtindrafter

import (
	"regexp"
	"slices"
	"strings"

	"github.com/jdkato/prose/v3/tag"

	"dogear/server/internal/studyengine/textanalysis"
)

// sentence adds a grammatical analysis to a sentence of the document, or to one independent clause of it.
type sentence struct {
	textanalysis.Sentence
	// tokens read as they would inside another sentence: without the opening capital, an opening
	// "However,", asides in brackets and the full stop. They are empty unless it is a statement.
	tokens phrase
	// key is the MakePhraseKey of the whole sentence.
	key  string
	role role
	// isExample marks a sentence that opened with "For example".
	isExample bool
	// passageStartIndex is the sentence's own index, or that of the earlier one that its subject came from.
	passageStartIndex int
	// clauseStart and clauseEnd delimit the statement in Text, in bytes.
	clauseStart, clauseEnd int
}

var (
	exampleOpenings   = []string{"for example ,", "for instance ,"}
	discourseOpenings = []string{
		"however ,", "in addition ,", "in fact ,", "moreover ,", "furthermore ,", "in general ,", "in contrast ,",
		"by contrast ,", "on the other hand ,", "also ,", "additionally ,", "similarly ,", "indeed ,", "of course ,",
		"in short ,", "in summary ,", "in other words ,", "in turn ,", "in particular ,", "in practice ,", "after all ,", "but",
		"basically ,", "generally ,", "broadly ,", "simply put ,", "in simple terms ,", "conversely ,", "likewise ,", "typically ,",
		"as mentioned earlier", "conventionally ,", "recall that", "note that",
		"remember that", "we know that", "you know that", "we have learnt that", "you have learnt that",
	}
)

func (s *source) analyzeSentence(plain textanalysis.Sentence, tagger *tag.Tagger) sentence {
	analyzed := sentence{Sentence: plain, key: textanalysis.MakePhraseKey(plain.Words), passageStartIndex: plain.Index, clauseEnd: len(plain.Text)}
	tokens, isBalanced := splitTokens(plain.GetProse()).removeBrackets()
	if !plain.IsStatement() || !isBalanced || len(tokens) == 0 || plain.Words[0].IsNumber() {
		return analyzed
	}
	if !s.opensWithName(tokens) {
		tokens[0].text = tokens[0].lower
	}
	s.tagTokens(tokens, tagger)
	for _, opening := range slices.Concat(exampleOpenings, discourseOpenings) {
		if before, after, isFound := tokens.cutAround(opening); isFound && len(before) == 0 {
			tokens, analyzed.isExample = after, slices.Contains(exampleOpenings, opening)
		}
	}
	analyzed.tokens = tokens.trimPunctuation()
	return analyzed
}

// scientificEndingPattern marks a word that the dictionary lacks as a common noun.
var scientificEndingPattern = regexp.MustCompile(`(?:sis|ase|ose|ide|ism|tion|ium|[^aeiou]{2}in)$`)

func (s *source) opensWithName(tokens phrase) bool {
	first, second := tokens[0], tokens.getToken(1)
	words := textanalysis.SplitWords(first.text)
	switch {
	case len(words) == 0 || len(words) == 1 && words[0].IsStopWord || settingPrepositions[first.lower]:
		return false
	case textanalysis.Capitalize(first.lower) != first.text || second.isCapitalized() || second.text == ".":
		return true
	case s.innerSpellings[first.lower] || s.innerSpellings[first.text]:
		return !s.innerSpellings[first.lower]
	default:
		isCommonNoun := second.lower == "are" || scientificEndingPattern.MatchString(first.lower) && second.lower == "is"
		return !isCommonNoun && !s.dictionary.Contains(words[0].Folded)
	}
}

// maxListEntryLength is how far back a comma shows that ", and" closes a list.
const maxListEntryLength = 3

var clauseSeparators = []string{";", ", and", ", but", ", while", ", whereas"}

// splitStatements returns the independent clauses of a sentence.
func splitStatements(whole sentence) []sentence {
	for index := range whole.tokens {
		for _, separator := range clauseSeparators {
			if !whole.tokens[index:].startsWith(separator) {
				continue
			}
			first, rest := whole, whole
			first.tokens, rest.tokens = whole.tokens[:index], whole.tokens[index+len(strings.Fields(separator)):]
			_, isClause := parseClause(rest.tokens)
			endsList := whole.tokens[max(0, index-maxListEntryLength):index].findWords(",") >= 0
			if !endsList && (isClause || rest.tokens.getToken(0).tag == "PRP") && slices.ContainsFunc(first.tokens, token.isFiniteVerb) {
				first.clauseEnd, rest.clauseStart = whole.tokens[index].byteStart, rest.tokens[0].byteStart
				rest.IsParagraphStart = false
				return append([]sentence{first}, splitStatements(rest)...)
			}
		}
	}
	return []sentence{whole}
}

// resolveSubjectPronoun replaces an opening "It", "They", "He" or "Its" with the subject of the previous statement.
func (s *source) resolveSubjectPronoun(current, previous sentence) sentence {
	pronoun := current.tokens.getToken(0).lower
	antecedent, isParsed := parseClause(previous.tokens)
	if !pronouns[pronoun] || current.ParagraphIndex != previous.ParagraphIndex || !isParsed || !s.isSpecific(antecedent.subject) {
		return current
	}
	subject := antecedent.subject
	isPersonal := pronoun == "he" || pronoun == "she"
	// In "It is clear that" and "It takes time to", the pronoun refers to nothing.
	isImpersonal := pronoun == "it" && (current.tokens.findWords("that") > 0 || current.tokens.findWords("to") > 0)
	isPlural := pronoun == "they" || pronoun == "their"
	isTopic := s.termWeights[subject.getKey()] > 0 || len(findNounChunks(subject)) == 1 && subject.isPlural()
	if isImpersonal || subject.isPlural() != isPlural || isPersonal != isPersonName(subject) || !isPersonal && !isTopic {
		return current
	}
	switch parsed, _ := parseClause(current.tokens); pronoun {
	case "it", "they", "he", "she":
		current.tokens = slices.Concat(subject, current.tokens[1:])
	case "its", "their":
		if len(parsed.subject) < 2 || parsed.subject.findWords("of") > 0 {
			return current
		}
		current.tokens = slices.Concat(phrase{newToken("the", "DT")}, parsed.subject[1:], phrase{newToken("of", "IN")}, subject,
			current.tokens[len(parsed.subject):])
	default:
		return current
	}
	current.passageStartIndex, current.clauseStart = previous.passageStartIndex, 0
	return current
}

// isPersonName reports whether tokens are two or three capitalised words without an article.
func isPersonName(tokens phrase) bool {
	words := slices.DeleteFunc(slices.Clone(tokens), func(word token) bool { return word.text == "." })
	return len(words) >= 2 && len(words) <= 3 && !tokens.containsAny(placeWords) &&
		!slices.ContainsFunc(words, func(word token) bool {
			return !word.isCapitalized() || word.text == strings.ToUpper(word.text) && len(word.text) > 1
		})
}

// placeWords mark a name as that of a place or an institution.
var placeWords = textanalysis.NewWordSet(`
	north south east west northern southern eastern western central new united great lake mount river city san los saint
	university college company corporation street empire war act`)
