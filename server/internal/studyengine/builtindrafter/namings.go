package builtindrafter

import (
	"slices"
	"strings"

	"dogear/server/internal/studyengine/textanalysis"
)

// naming is the part of a statement that introduces a term: "... is called osmosis" or "channels called aquaporins".
type naming struct {
	// before is the statement up to the naming words.
	before phrase
	// subject is the term with its article.
	subject phrase
	// start and end delimit the term in the statement's tokens, with any quotation marks.
	start, end int
	// isPredicate is true for "X is called Y", and false for "an X called Y".
	isPredicate bool
	// isAlias is true for "also called", which gives a second name.
	isAlias bool
}

var (
	namingVerbs   = []string{"called as", "called", "known as", "termed as", "termed", "referred to as"}
	namingAdverbs = textanalysis.NewWordSet(`also sometimes often commonly usually generally collectively together simply`)
)

// findNaming reports false unless tokens name exactly one thing.
func findNaming(tokens phrase) (naming, bool) {
	for _, verb := range namingVerbs {
		verbIndex := tokens.findWords(verb)
		if verbIndex < 1 {
			continue
		}
		named := naming{before: tokens[:verbIndex]}
		for last := named.before.getLast(); beForms[last.lower] || namingAdverbs[last.lower] && (!named.isPredicate || last.lower == "also"); last = named.before.getLast() {
			named.isAlias = named.isAlias || last.lower == "also" || last.lower == "sometimes"
			named.isPredicate = named.isPredicate || beForms[last.lower]
			named.before = named.before[:len(named.before)-1]
		}
		named.before = named.before.trimPunctuation()
		subjectStart := verbIndex + len(strings.Fields(verb))
		if named.start = subjectStart; articles[tokens.getToken(subjectStart).lower] {
			named.start++
		}
		named.end = findTermEnd(tokens, named.start)
		named.subject = tokens[subjectStart:named.end].removeQuotes()
		// "called A and B" and "called A, B or C" name several things.
		following := tokens[named.end:]
		isOneOfSeveral := following.startsWith("and") && !following.getToken(1).isFiniteVerb() && following.getToken(1).tag != "PRP" ||
			following.startsWith(",") && following.getToken(1).isNoun()
			// In "distance or depth perception", the first name lacks its noun.
		isOneOfSeveral = isOneOfSeveral || following.startsWith("or") && findTermEnd(following, 1)-1 > named.end-named.start
		// In "Newton's law" and "phenol-(ethanol)", the name goes on.
		isCutShort := following.getToken(0).tag == "POS" || following.startsWith("-") && !following[0].hasSpaceBefore
		return named, !isOneOfSeveral && !isCutShort && isTerm(named.getTerm())
	}
	return naming{}, false
}

func (n naming) getTerm() phrase {
	return n.subject.removeArticle()
}

// findTermEnd returns the index after the term that begins at start.
func findTermEnd(tokens phrase, start int) int {
	if tokens.getToken(start).isQuote() {
		return start + slices.IndexFunc(tokens[start+1:], token.isQuote) + 2
	}
	end := start
	for ; end < len(tokens); end++ {
		word := tokens[end]
		isInnerOf := word.lower == "of" && len(tokens.getToken(end+1).stems) > 0
		isVerb := end > start && tokens[end-1].isNoun() && word.isVerb()
		if isVerb || len(word.stems) == 0 && !isInnerOf {
			break
		}
	}
	return end
}

var figureWords = textanalysis.NewWordSet(`curve diagram graph figure fig table`)

func (s sentence) canOpenPassage() bool {
	return !s.RefersBack() && !s.tokens.containsAny(sequenceWords) && !s.tokens.containsAny(figureWords)
}

// listNamedPassages returns the passages that describe something and end in "This process is called X".
func (s *source) listNamedPassages() []section {
	const maxReferenceLength = 4
	var sections []section
	for _, statement := range s.listExpositoryStatements() {
		named, isFound := findNaming(statement.tokens)
		isReference := statement.clauseStart == 0 && named.before.startsWith("this") && len(named.before) <= maxReferenceLength &&
			!slices.ContainsFunc(named.before, token.isVerb)
		if !isFound || !isReference || !named.isPredicate || named.isAlias || s.isGarbled(named.subject) {
			continue
		}
		firstIndex := statement.Index
		for !s.sentences[firstIndex].IsParagraphStart && s.sentences[firstIndex-1].isExpository() && statement.Index-firstIndex < maxTeachingSentenceCount-2 {
			firstIndex--
		}
		for firstIndex < statement.Index && !s.sentences[firstIndex].canOpenPassage() {
			firstIndex++
		}
		if firstIndex < statement.Index {
			sections = append(sections, section{topic: named.subject, sentences: s.sentences[firstIndex : statement.Index+1]})
		}
	}
	return sections
}

// areAliases reports whether a sentence gives both as names of one thing, with "also called", "or" or brackets.
func (s *source) areAliases(first, second phrase) bool {
	firstKey, secondKey := first.getKey(), second.getKey()
	return slices.ContainsFunc(s.sentences, func(other sentence) bool {
		if !containsKey(other.key, firstKey) || !containsKey(other.key, secondKey) {
			return false
		}
		named, _ := findNaming(other.tokens)
		text := strings.ToLower(other.Text)
		return named.isAlias || isGlossedBy(text, first, second) || isGlossedBy(text, second, first)
	})
}

func isGlossedBy(lowerText string, term, gloss phrase) bool {
	return slices.ContainsFunc([]string{" or ", ", or ", " (", " (or "}, func(separator string) bool {
		return strings.Contains(lowerText, strings.ToLower(term.String()+separator+gloss.String()))
	})
}
