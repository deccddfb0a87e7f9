package builtindrafter

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
)

// definition is a statement that says what a concept is.
type definition struct {
	statement sentence
	key       string
	term      phrase
	// subject is term with its article.
	subject phrase
	meaning phrase
	// copula is "is" or "are" for "Osmosis is ...", and empty for a wording that marks term as a term.
	copula string
}

// definitionRules each report false for a statement that is not of their form.
var definitionRules = []func(*source, sentence) (definition, bool){
	(*source).parseExplicitDefinition,
	(*source).parseNamedDescription,
	(*source).parseGlossaryEntry,
	(*source).parseCopularDefinition,
}

func (s *source) findDefinition(statement sentence) (definition, bool) {
	// "... are haploids or diploids, respectively" names two things.
	if statement.role == roleExercise || statement.tokens.findWords("respectively") >= 0 {
		return definition{}, false
	}
	// A definition stands by itself even where it sums up the sentences before it.
	if summingWords[statement.tokens.getToken(0).lower] {
		statement.tokens = statement.tokens[1:].trimPunctuation()
	}
	for _, parse := range definitionRules {
		if found, isFound := parse(s, statement); isFound {
			found.subject, found.term = s.lowerTitleCase(found.subject), s.lowerTitleCase(found.term)
			return found, isTerm(found.term) && s.isUnambiguous(found) && s.isInformative(found) && !s.isGarbled(found.term)
		}
	}
	return definition{}, false
}

// lowerTitleCase writes a term that its definition prints in capitals, "Isotopes", as the other sentences write it.
func (s *source) lowerTitleCase(term phrase) phrase {
	lowered := slices.Clone(term)
	for index, word := range term {
		if !articles[word.lower] && !s.innerSpellings[word.lower] {
			return term
		}
		lowered[index].text = word.lower
	}
	return lowered
}

func newDefinition(statement sentence, subject, meaning phrase) definition {
	subject = subject.removeQuotes()
	term := subject.removeArticle()
	return definition{statement: statement, key: term.getKey(), term: term, subject: subject, meaning: meaning}
}

var definingVerbs = []string{
	"can be defined as", "may be defined as", "is defined as", "are defined as", "refers to", "refer to", "means",
}

// parseExplicitDefinition reads "Osmosis refers to ..." and "Osmosis is defined as ...".
func (s *source) parseExplicitDefinition(statement sentence) (definition, bool) {
	for _, verb := range definingVerbs {
		subject, meaning, isFound := removeField(statement.tokens).cutAround(verb)
		if !isFound {
			continue
		}
		if subject.startsWith("the term") {
			subject = subject[2:]
		}
		found := newDefinition(statement, subject, trimMeaning(meaning.removeQuotes()))
		// "Scholars refer to X as Y" does not define scholars.
		isReport := verb == "refer to" && (meaning.findWords("as") > 0 || !s.isCentral(found.term))
		return found, !isReport && isDescription(found.meaning) && (verb != "means" || s.isCentral(found.term) && !found.term.containsName())
	}
	return definition{}, false
}

// parseNamedDescription reads "The diffusion of water is called osmosis" and "When A happens, it is called B".
func (s *source) parseNamedDescription(statement sentence) (definition, bool) {
	named, isFound := findNaming(statement.tokens)
	if !isFound || !named.isPredicate || named.isAlias {
		return definition{}, false
	}
	found := newDefinition(statement, named.subject, replaceDemonstrative(removeField(named.before)))
	if condition, pronoun, _ := named.before.cutAround(","); condition.startsWith("when") && pronoun.joinLower() == "it" {
		found.meaning = condition
		return found, s.isSelfContained(condition[1:])
	}
	// "The area inside the folds" needs the sentence that introduced the folds.
	const maxBriefStemCount = 4
	isBrief := len(found.meaning.listStems()) <= maxBriefStemCount
	isGeneral := statement.role == roleExposition && !hasBareReference(found.meaning) &&
		(!isBrief || !s.hasUnintroducedReference(found.meaning[min(1, len(found.meaning)):]))
	return found, isDescription(found.meaning) && isGeneral && !found.isRemark() &&
		statement.tokens[:named.start].findWords(",") < len(named.before)-len(found.meaning)
}

// replaceDemonstrative turns "those animals which lay eggs" into "the animals which lay eggs": the relative clause says which.
func replaceDemonstrative(description phrase) phrase {
	if (description.startsWith("those") || description.startsWith("this")) && slices.ContainsFunc(description, token.isRelative) {
		return slices.Concat(phrase{newToken("the", "DT")}, description[1:])
	}
	return description
}

// parseGlossaryEntry reads "Osmosis: the diffusion of water".
func (s *source) parseGlossaryEntry(statement sentence) (definition, bool) {
	index := slices.IndexFunc(statement.tokens, func(word token) bool { return word.text == ":" || word.text == "–" || word.text == "—" })
	if index < 1 || !statement.IsParagraphStart || !articles[statement.tokens.getToken(index+1).lower] {
		return definition{}, false
	}
	meaning := slices.Clone(statement.tokens[index+1:])
	meaning[0].text = meaning[0].lower
	found := newDefinition(statement, statement.tokens[:index], trimMeaning(meaning))
	// "Latitude: the temperature falls towards the poles" labels a remark.
	isRestricted := slices.ContainsFunc(meaning, token.isRelative) && !meaning.startsWith("the")
	isClassified := !meaning.startsWith("a number") && (isRestricted || found.hasDefiningClass() && !slices.ContainsFunc(meaning, token.isFiniteVerb))
	return found, isTerm(found.term) && isDescription(meaning) && isClassified && !found.term.containsAny(furnitureWords) && !found.term.isName()
}

// removeField drops an opening such as "In economics,".
func removeField(tokens phrase) phrase {
	if field, rest, isFound := tokens.cutAround(","); isFound && field.startsWith("in") && isTerm(field[1:].removeArticle()) && !field.containsName() {
		return rest
	}
	return tokens
}

// maxTermLength is the length of "law of diminishing returns", in tokens.
const maxTermLength = 4

// isTerm reports whether words can be the name of a concept.
func isTerm(words phrase) bool {
	if len(words) == 0 || len(words) > maxTermLength || words.containsAny(sequenceWords) || words.containsAny(opinionWords) || words.containsAny(ordinalWords) {
		return false
	}
	for index, word := range words {
		isInnerOf := word.lower == "of" && index > 0 && index < len(words)-1 && !vagueNouns[words[0].lower] && !relationalNouns[words[0].lower]
		if !isInnerOf && (len(word.stems) == 0 || word.isSymbol() || digitPattern.MatchString(word.text[:1]) || parseCount(word) > 0 || word.hasTag("RB", "JJS") || quantifiers[word.lower]) {
			return false
		}
	}
	head := words.getLast()
	if relationalNouns[head.lower] && head.tag == "NNS" || words.containsAny(wordParts) {
		return false
	}
	return !head.hasTag("VBD", "VBN", "JJ", "JJR") && (len(words) > 1 || !vagueNouns[head.lower] && !relationalNouns[head.lower]) || len(words) == 1 &&
		scientificEndingPattern.MatchString(head.lower)
}

// isUnambiguous rejects an everyday word that the pages give a special sense in passing: "What is meant by “top”?".
func (s *source) isUnambiguous(d definition) bool {
	isTopic := s.termWeights[d.key] >= minTopicWeight && s.countMentions(d.term) > 1
	return len(d.subject.removeArticle()) > 1 || s.isSpecialistTerm(d.term) || s.isInHeading(d.term) || isTopic ||
		abstractEndingPattern.MatchString(d.term[0].lower)
}

// isInformative rejects a meaning that is circular, too long to recall, or tied to a figure or an example.
func (s *source) isInformative(d definition) bool {
	const maxMeaningLength = 32
	minStemCount := 3
	// "A mixture of different gases" does not say which, and "a database on the relational model" repeats its term.
	if d.meaning.findWords("different") >= 0 || !addsInformation(d.meaning.String(), d.term, 1) {
		minStemCount++
	} else if d.hasDefiningClass() && s.isSpecialistTerm(d.term) { // "Osmosis is the diffusion of water."
		minStemCount--
	}
	return addsInformation(d.term.String(), d.meaning, minStemCount) && len(d.meaning) <= maxMeaningLength &&
		!d.meaning.refersToContext() && !d.meaning.containsSymbol() && !hasDemonstrative(d.meaning) && d.meaning.hasBalancedQuotes() &&
		d.meaning.findWords(":") < 0 && !containsTerm(d.meaning, d.term) && !strings.HasSuffix(d.statement.Text, ":") && !d.meaning.containsAny(evasiveWords)
}

// formatEntry returns the definition as a sentence.
func (d definition) formatEntry() string {
	return formatSentence(slices.Concat(d.subject, phrase{newToken(cmp.Or(d.copula, "means"), "VBZ")}, d.meaning))
}

var actionEndingPattern = regexp.MustCompile(`...(?:ing|tion|sion|val)$`)

func (d definition) hasDefiningClass() bool {
	class := d.getClass().getSingular()
	// "The breaking of" and "the removal of" name an action.
	isAction := d.meaning.startsWith("the") && d.meaning.getToken(findClassIndex(d.meaning)+1).lower == "of" && actionEndingPattern.MatchString(class)
	return definingNouns[class] || processNouns[class] || isAction
}

// getClass returns the head noun of the meaning: "vessel" in "a tiny vessel that carries blood".
func (d definition) getClass() token {
	return d.meaning.getToken(findClassIndex(d.meaning))
}

// listPageDefinitions returns the page's definitions of terms that no earlier sentence defines.
func (s *source) listPageDefinitions() []definition {
	return slices.DeleteFunc(slices.Clone(s.definitions), func(next definition) bool { return next.statement.PageIndex != s.pageIndex })
}

func (s *source) addDefinition(found definition) {
	if _, isDefined := s.definitionByKey[found.key]; !isDefined {
		s.definitions = append(s.definitions, found)
		s.definitionByKey[found.key] = found
	}
}
