package builtindrafter

import (
	"fmt"
	"slices"

	"dogear/server/internal/studyengine"
)

var resultMarkers = []string{", causing", ", leading to", ", resulting in", ", forcing", ", which led to", ", which caused", ", which resulted in"}

// askForResult turns "The harvest failed in Ireland, causing a famine" into "The harvest failed in Ireland. What was the result?".
func askForResult(s *source, tokens phrase) (question, bool) {
	for _, marker := range resultMarkers {
		cause, result, isFound := tokens.cutAround(marker)
		if !isFound || len(cause) > maxQuestionLength || !s.isSelfContained(cause) {
			continue
		}
		parsed, _ := parseClause(cause)
		verb := "is"
		if parsed.verb.tag == "VBD" {
			verb = "was"
		}
		if result.findWords("to") > 0 { // "forcing them to leave" needs its verb.
			result = tokens[len(cause)+1:]
		}
		return question{prompt: fmt.Sprintf("%s What %s the result?", formatSentence(cause), verb), topic: cause, answer: cutAtClauseEnd(result)}, s.isAnchored(parsed)
	}
	return question{}, false
}

// askForContrast turns "Unlike veins, arteries have thick walls" into "How do arteries differ from veins?".
func askForContrast(s *source, tokens phrase) (question, bool) {
	opening, statement, _ := tokens.cutAround(",")
	parsed, isParsed := parseClause(statement)
	if !opening.startsWith("unlike") || !isParsed || !isNounPhrase(opening[1:]) || opening.containsAny(contextWords) || !s.isSpecific(parsed.subject) ||
		parsed.subject.isPlural() != opening[1:].isPlural() || parsed.subject.getToken(0).tag == "DT" != (opening[1].tag == "DT") {
		return question{}, false
	}
	auxiliary := "does"
	if parsed.verb.tag == "VBD" {
		auxiliary = "did"
	} else if parsed.subject.isPlural() {
		auxiliary = "do"
	}
	prompt := fmt.Sprintf("How %s %s differ from %s?", auxiliary, parsed.subject, opening[1:])
	return question{prompt: prompt, topic: slices.Concat(opening, parsed.subject), answer: cutAtClauseEnd(statement)}, true
}

// maxComparedDistance is how many sentences apart two definitions can be for a page to contrast them.
const maxComparedDistance = 3

// draftComparisonQuestions asks for the difference between two neighbouring terms of one kind.
func draftComparisonQuestions(s *source) []candidate {
	var candidates []candidate
	definitions := s.listPageDefinitions()
	for index := 1; index < len(definitions); index++ {
		first, second := definitions[index-1], definitions[index]
		isSameKind := first.term.getLast().lower == second.term.getLast().lower || first.getClass().lower == second.getClass().lower && first.getClass().isNoun()
		if !isSameKind || second.statement.Index-first.statement.Index > maxComparedDistance || isNested(first.term, second.term) {
			continue
		}
		next := s.newCandidate(second.statement, explanationPriority, studyengine.Item{
			Mode:      studyengine.ItemModeTyping,
			Prompt:    fmt.Sprintf("What is the difference between %s and %s?", first.subject, second.subject),
			AnswerKey: first.formatEntry() + " " + second.formatEntry(),
		})
		next.Passage, next.topic = s.getPassage(first.statement.Index, second.statement.Index), "comparison" // One for each page.
		candidates = append(candidates, next)
	}
	return candidates
}
