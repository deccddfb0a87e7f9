package builtindrafter

import (
	"slices"
	"strings"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

const (
	// meaningOpeningLength is how many tokens of a meaning hold its head noun and that noun's modifiers.
	meaningOpeningLength = 4
	// maxNamingLength is the length past which "called X" is an aside and not the point of its sentence.
	maxNamingLength = 26
)

// definition is a statement that says what a concept is.
type definition struct {
	statement sentence
	key       string
	term      phrase
	// subject is term with its article.
	subject phrase
	// meaning is set for "Osmosis is ...", and empty for "... is called osmosis".
	meaning phrase
}

// opinionWords show that "X is a ..." judges or ranks X and does not define it.
var opinionWords = textanalysis.NewWordSet(`
	important good great bad major key main only same very most more less critical crucial essential big huge serious
	example result reason issue challenge bit little lot matter must subject member home common popular significant`)

// findDefinition applies the definition patterns of textanalysis to one clause, and checks the match against its grammar.
func (s *source) findDefinition(statement sentence) (definition, bool) {
	page := studyengine.Page{Text: formatSentence(statement.tokens)}
	matches := textanalysis.AnalyzePages([]studyengine.Page{page}).FindDefinitions()
	if len(matches) == 0 {
		return definition{}, false
	}
	tokens, termTokens := statement.tokens, splitTokens(matches[0].Term)
	start, meaningStart := tokens.findWords(termTokens.joinLower()), tokens.findWords(splitTokens(matches[0].Meaning).joinLower())
	if start < 0 || meaningStart < 0 {
		return definition{}, false
	}
	end := start + len(termTokens)
	found := definition{statement: statement, key: matches[0].Key, term: tokens[start:end], subject: tokens[start:end]}
	if tokens.getToken(start-1).tag == "DT" {
		found.subject = tokens[start-1 : end]
	}
	if meaningStart < end {
		return found, found.isNaming(tokens[end:])
	}
	found.meaning = cutAtSecondPredicate(tokens[meaningStart:])
	return found, s.isConceptDefinition(found) && found.statesClass()
}

// cutAtSecondPredicate drops "and contains cells" from "the outer layer and contains cells".
func cutAtSecondPredicate(meaning phrase) phrase {
	if index := slices.IndexFunc(meaning, token.isFiniteVerb); meaning.getToken(index-1).lower == "and" {
		return meaning[:index-1].trimPunctuation()
	}
	return meaning
}

// statesClass rejects "is controlled by hormones", "is the next layer" and a value in a worked example.
func (d definition) statesClass() bool {
	isAdjective := d.meaning.getToken(0).isAdjective() && d.meaning.getToken(1).hasTag(",", "IN", "TO", "")
	isParticiple := strings.HasSuffix(d.term.joinLower(), "ied")
	isVagueTerm := vagueNouns[d.term[0].lower] && (d.term.getToken(1).lower == "of" || d.term.isName()) || isParticiple
	isArgument := d.meaning.findWords(", because") >= 0
	// "Tajikistan is the Land of the Tajiks" renames, where "Sheng is a cant" classifies.
	isRenaming := d.term.isName() && d.term.containsName() && d.meaning.startsWith("the")
	return !isArgument && !isAdjective && !isVagueTerm && !isRenaming && !d.meaning.getToken(0).hasTag("VBN", "VBD") &&
		!d.getMeaningOpening().containsAny(sequenceWords) && d.term[0].lower != "new" && !d.meaning.refersToContext()
}

// isNaming rejects "known as a centre of trade", which describes, and "called A and B", which names two things.
func (d definition) isNaming(following phrase) bool {
	tokens := d.statement.tokens
	parsed, _ := parseClause(tokens)
	isOneOfSeveral := following.startsWith("and") || following.startsWith(", the")
	isNickname := parsed.subject.isName() || tokens.findWords("would") >= 0
	return !isNickname && d.term[len(d.term)-1].isNoun() && !d.term.isName() && !isOneOfSeveral && len(tokens) <= maxNamingLength &&
		!d.term.containsAny(vagueNouns) && !d.term.containsAny(opinionWords) &&
		!tokens.containsAny(contextWords) && !pronouns[tokens[0].lower] && tokens.findWords(", they are") < 0 &&
		tokens.findWords(", which is called") < 0 && tokens[0].lower != "such"
}

func (s *source) isConceptDefinition(d definition) bool {
	opening := d.getMeaningOpening()
	isRanking := slices.ContainsFunc(opening, func(token token) bool { return token.hasTag("JJS", "RBS", "JJR") })
	isGerund := len(d.term) == 1 && strings.HasSuffix(d.term[0].lower, "ing")
	isVague := len(d.term) == 1 && vagueNouns[d.term[0].lower] && d.subject[0].lower != "a" && d.subject[0].lower != "an"
	isIdentified := d.subject[0].lower != "the" || s.isSpecific(d.subject) && (len(d.term) > 1 || s.isSpecialistTerm(d.term))
	// "Scholars refer to X as Y" does not define scholars.
	isReport := d.statement.tokens.findWords("refer to") > 0 && d.meaning.findWords("as") > 0
	// "X is the oxidant, not the fuel" contrasts.
	isContrast := d.meaning.findWords(", not") >= 0
	// "X is a strengthening of that conjecture" points back.
	isDependent := d.meaning.findWords("of that") >= 0
	// "A masterpiece of the period is a 10th-century ewer" gives an instance.
	isInstance := digitPattern.MatchString(opening.String()) && articles[d.subject[0].lower]
	return !isInstance && !isDependent && !isReport && !isContrast && (isGerund || isNounPhrase(d.term)) && isIdentified &&
		!isVague && !isRanking && !d.statement.isExample && !isPersonName(d.subject) &&
		!opening.containsAny(opinionWords) && !opinionWords[d.term[0].lower] && !d.term.containsAny(sequenceWords)
}

func (d definition) getMeaningOpening() phrase {
	return d.meaning[:min(len(d.meaning), meaningOpeningLength)]
}

// listPageDefinitions returns the page's first definition of each term.
func (s *source) listPageDefinitions() []definition {
	var definitions []definition
	for _, next := range s.definitions {
		if next.statement.PageIndex == s.pageIndex && !slices.ContainsFunc(definitions, func(other definition) bool { return other.key == next.key }) {
			definitions = append(definitions, next)
		}
	}
	return definitions
}

func (s *source) addDefinition(found definition) {
	s.definitions = append(s.definitions, found)
	if _, isDefined := s.definitionByKey[found.key]; !isDefined {
		s.definitionByKey[found.key] = found
	}
}
