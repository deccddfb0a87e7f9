package builtindrafter

import (
	"fmt"
	"slices"

	"dogear/server/internal/studyengine"
)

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
		// "The money raised by equity shares" and "... by preference shares" differ only as their terms do.
		isDistinct := addsInformation(first.formatEntry()+" "+second.term.String(), second.meaning, 1)
		if !isSameKind || !isDistinct || second.statement.Index-first.statement.Index > maxComparedDistance || isNested(first.term, second.term) {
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
