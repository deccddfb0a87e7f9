package builtindrafter

import (
	"slices"
	"strings"

	"dogear/server/internal/studyengine/textanalysis"
)

// definition is a textanalysis.Definition whose term is a noun phrase that names a concept.
type definition struct {
	textanalysis.Definition
	term phrase
	// subject is term with its article.
	subject phrase
	// isSubject is true for "Osmosis is ...", and false for "... is called osmosis".
	isSubject bool
	isOnPage  bool
}

// opinionWords show that "X is a ..." judges or ranks X and does not define it.
var opinionWords = textanalysis.NewWordSet(`
	important good great bad major key main only same very most more less critical crucial essential big huge serious
	example result reason problem issue challenge bit little lot matter must subject`)

// meaningOpeningLength is how many tokens of a meaning hold its head noun and that noun's modifiers.
const meaningOpeningLength = 4

func (s *source) collectDefinitions(found []textanalysis.Definition, pageIndex int) {
	for _, plain := range found {
		sentence := s.sentences[plain.SentenceIndex]
		termTokens := splitTokens(strings.ToLower(plain.Term))
		start := sentence.tokens.findWords(termTokens.joinLower())
		if start < 0 {
			continue
		}
		end := start + len(termTokens)
		next := definition{
			Definition: plain,
			term:       sentence.tokens[start:end],
			subject:    sentence.tokens[start:end],
			isSubject:  strings.Index(sentence.Text, plain.Term) < strings.Index(sentence.Text, plain.Meaning),
			isOnPage:   sentence.PageIndex == pageIndex,
		}
		if sentence.tokens.getToken(start-1).tag == "DT" {
			next.subject = sentence.tokens[start-1 : end]
		}
		if s.isConceptDefinition(next, sentence.tokens[end:]) {
			s.definitions = append(s.definitions, next)
		}
	}
}

func (s *source) isConceptDefinition(candidate definition, rest phrase) bool {
	if !candidate.isSubject {
		// "known as a centre of trade" describes, and names nothing.
		return !candidate.term.containsAny(vagueNouns) && !candidate.term.containsAny(opinionWords) &&
			candidate.term[len(candidate.term)-1].isNoun() && !candidate.term.isName()
	}
	opening := rest[:min(len(rest), meaningOpeningLength+1)]
	isRanking := slices.ContainsFunc(opening, func(token token) bool { return token.hasTag("JJS", "RBS", "JJR") })
	isGerund := len(candidate.term) == 1 && candidate.term[0].tag == "VBG"
	return (isGerund || isNounPhrase(candidate.term)) && s.isSpecific(candidate.subject) && !isRanking &&
		!opening.containsAny(opinionWords) && !rest.containsAny(contextWords)
}

// listPageDefinitions returns the page's first definition of each term.
func (s *source) listPageDefinitions() []definition {
	var definitions []definition
	for _, next := range s.definitions {
		if next.isOnPage && !slices.ContainsFunc(definitions, func(other definition) bool { return other.Key == next.Key }) {
			definitions = append(definitions, next)
		}
	}
	return definitions
}

func (p phrase) joinLower() string {
	words := make([]string, len(p))
	for index, token := range p {
		words[index] = token.lower
	}
	return strings.Join(words, " ")
}
