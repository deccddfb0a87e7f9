package builtindrafter

import (
	"fmt"
	"slices"
	"strings"

	"dogear/server/internal/studyengine/textanalysis"
)

// These close a predicate whose complement is worth recalling: "What does X depend on?"
var (
	activeRelations = []string{
		"consists of", "consist of", "consisted of", "depends on", "depend on",
		"measures",
	}
	passiveRelations = []string{
		"composed of", "made up of", "caused by", "determined by",
		"used for", "divided into", "converted into", "derived from",
	}
	// listRelations are asked about only when several things follow.
	listRelations = []string{"contains", "contain", "includes", "include", "comprises", "comprise"}
)

func askForComplement(s *source, tokens phrase) (question, bool) {
	parsed, isParsed := parseClause(tokens)
	if !isParsed || !isTermOrProperty(parsed.subject) || tokens.findWords(":") >= 0 || tokens.findWords(";") >= 0 ||
		beForms[parsed.verb.lower] && parsed.verb.tag == "VBD" && !parsed.subject.isName() {
		return question{}, false
	}
	start, relations := len(tokens)-len(parsed.rest)-1, activeRelations
	if complementStart, isPassive := findBeComplement(tokens, parsed); isPassive {
		start, relations = complementStart, passiveRelations
	} else if len(splitInlineList(parsed.rest)) >= minLabelCount && s.hasListableMembers(parsed.subject) && !parsed.rest.isName() {
		relations = slices.Concat(relations, listRelations)
	}
	for _, relation := range relations {
		end := start + len(strings.Fields(relation))
		if !tokens[start:].startsWith(relation) {
			continue
		}
		return s.buildQuestion("What", tokens[:end], cutAtClauseEnd(tokens[end:].trimPunctuation()))
	}
	return question{}, false
}

// isTermOrProperty is true for "diffusion" and "the rate of diffusion".
func isTermOrProperty(subject phrase) bool {
	head, complement, hasComplement := subject.cutAround("of")
	isProperty := hasComplement && (propertyNouns[head.getLast().getSingular()] || head.containsAny(classNouns)) && isTerm(complement.removeArticle())
	return isProperty || isTerm(subject.removeArticle())
}

var classNouns = textanalysis.NewWordSet(`
	advantages applications benefits causes components effects factors features functions methods properties risks sources
	symptoms types uses`)

// hasListableMembers is true for "the causes of inflation" and for a key term, and false for "items on show".
func (s *source) hasListableMembers(subject phrase) bool {
	return len(subject) > 1 && !subject.isName() && (subject.containsAny(classNouns) || s.termWeights[subject.getKey()] > 0)
}

// findBeComplement returns the index in tokens of what follows "is", "is usually" or "can be".
func findBeComplement(tokens phrase, parsed clause) (int, bool) {
	index, hasBe := len(tokens)-len(parsed.rest), beForms[parsed.verb.lower]
	for ; tokens.getToken(index).lower == "be" || tokens.getToken(index).tag == "RB" && tokens[index].lower != "not"; index++ {
		hasBe = hasBe || tokens[index].lower == "be"
	}
	return index, hasBe
}

var (
	meansParticiples = textanalysis.NewWordSet(`
		produced formed made measured calculated obtained created controlled detected treated transmitted prevented estimated
		determined extracted generated regulated elected chosen appointed funded`)
	meansPrepositions = textanalysis.NewWordSet(`by through using when via`)
	placeParticiples  = textanalysis.NewWordSet(`found located situated stored produced made formed absorbed digested`)
	placePrepositions = textanalysis.NewWordSet(`in inside within near beneath between`)
)

// askForMeansOrPlace asks "How is X produced?" or "Where is X stored?".
func askForMeansOrPlace(s *source, tokens phrase) (question, bool) {
	parsed, isParsed := parseClause(tokens)
	index, isPassive := findBeComplement(tokens, parsed)
	if !isParsed || !isPassive || parsed.verb.tag == "VBD" || !isTermOrProperty(parsed.subject) || hasCoordinatedVerb(parsed) {
		return question{}, false
	}
	// "The mills are located in" speaks of particular ones.
	isGeneral := !parsed.subject.containsName() && (!parsed.subject.startsWith("the") || !parsed.subject.isPlural())
	switch participle, preposition := tokens.getToken(index).lower, tokens.getToken(index+1).lower; {
	case meansParticiples[participle] && meansPrepositions[preposition] && len(cutAtClauseEnd(tokens[index+1:]).listStems()) >= minMethodStemCount:
		return s.buildQuestion("How", tokens[:index+1], cutAtClauseEnd(tokens[index+1:]))
	case placeParticiples[participle] && isGeneral && placePrepositions[preposition] && tokens.getToken(index+2).hasTag("DT", "NNP"):
		return s.buildQuestion("Where", tokens[:index+1], cutAtClauseEnd(tokens[index+1:]))
	default:
		return question{}, false
	}
}

// relationalNouns head a subject that reads as a question: "What is the purpose of X?"
var relationalNouns = textanalysis.NewWordSet(`
	purpose function role aim goal objective cause causes source effect result advantage advantages disadvantage benefit
	drawback difference unit basis reason consequence feature characteristic property task`)

// askForIdentity asks for the complement of "The purpose of X is".
func askForIdentity(s *source, tokens phrase) (question, bool) {
	parsed, isParsed := parseClause(tokens)
	if !isParsed || !beForms[parsed.verb.lower] || !parsed.rest.getToken(0).hasTag("DT", "TO", "NN", "NNP", "NNS") && !parsed.rest.startsWith("that") {
		return question{}, false
	}
	subject := parsed.subject
	chunks := findNounChunks(subject)
	isRelational := len(chunks) > 1 && relationalNouns[chunks[0].words.getLast().lower] && subject.startsWith("the") && !subject.containsAny(ordinalWords)
	opening := tokens[:len(tokens)-len(parsed.rest)]
	inverted, isInverted := s.formatInverted(clause{setting: parsed.setting, subject: subject, verb: parsed.verb})
	isAsked := isRelational && isInverted && s.isSelfContained(opening)
	return question{prompt: "What " + inverted + "?", topic: subject, answer: cutAtClauseEnd(parsed.rest)}, isAsked
}

var achievementVerbs = textanalysis.NewWordSet(`develop discover establish invent propose`)

// askForAchievement asks what a named subject discovered or established.
func askForAchievement(s *source, tokens phrase) (question, bool) {
	parsed, isParsed := parseClause(tokens)
	isPastAction := isParsed && parsed.verb.tag == "VBD" && achievementVerbs[findBaseForm(parsed.verb, s.dictionary)]
	// Without a setting, nothing says which of the subject's achievements is meant.
	if !isPastAction || !parsed.subject.isName() || len(parsed.setting) == 0 || !parsed.rest.getToken(0).hasTag("DT", "JJ", "NN", "NNS") {
		return question{}, false
	}
	return s.buildQuestion("What", tokens[:len(tokens)-len(parsed.rest)], cutAtClauseEnd(parsed.rest))
}

// cutAtClauseEnd drops a following clause, which the question does not ask for.
func cutAtClauseEnd(tokens phrase) phrase {
	for _, boundary := range []string{";", ", but", ", which", ", while", ", whereas", ", although", ", though", ", so", "while", "whereas", "—", ", and if", "and its", "namely"} {
		// In "cells, which lack a wall, burst", the clause goes on after the aside.
		if before, after, isFound := tokens.cutAround(boundary); isFound && (boundary != ", which" || after.findWords(",") < 0) {
			tokens = before
		}
	}
	return tokens
}

// functionVerbs say what their subject is for.
var functionVerbs = textanalysis.NewWordSet(`
	absorb allow carry catalyse catalyze collect connect control convert detect digest enable ensure filter
	link maintain prevent protect pump reduce regulate release remove secrete send
	separate stop store supply transfer transmit transport`)

// parseFunction reports false unless tokens say what a named thing does, with one of verbs.
func (s *source) parseFunction(tokens phrase, verbs map[string]bool) (clause, bool) {
	parsed, isParsed := parseClause(tokens)
	if !isParsed || !parsed.verb.hasTag("VBZ", "VBP") || !verbs[findBaseForm(parsed.verb, s.dictionary)] {
		return parsed, false
	}
	if parsed.adverb.startsWith("also") { // A second function is not the subject's role.
		return parsed, false
	}
	term := parsed.subject.removeArticle()
	_, isDefined := s.definitionByKey[term.getKey()]
	hasObject := parsed.rest.getToken(0).hasTag("DT", "JJ", "NN", "NNS") && !parsed.rest.startsWith("no")
	return parsed, isTerm(term) && (isDefined || s.isMechanism(term) || s.isInHeading(term) && s.isScientificWord(term.getLast())) && hasObject && !term.containsName() &&
		s.isSelfContained(tokens[:len(tokens)-len(parsed.rest)])
}

func askForFunction(s *source, tokens phrase) (question, bool) {
	parsed, isFunction := s.parseFunction(tokens, functionVerbs)
	subject := strings.TrimSpace(parsed.subject.String() + " " + parsed.setting.String())
	answer := slices.Concat(parsed.subject, parsed.adverb, phrase{parsed.verb}, cutAtClauseEnd(parsed.rest))
	return question{prompt: fmt.Sprintf("What is the role of %s?", subject), topic: parsed.subject, answer: answer}, isFunction
}
