package builtindrafter

import (
	"fmt"
	"slices"
	"strings"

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
		verb := "is"
		if parsed, _ := parseClause(cause); parsed.verb.tag == "VBD" {
			verb = "was"
		}
		if result.findWords("to") > 0 { // "forcing them to leave" needs its verb.
			result = tokens[len(cause)+1:]
		}
		return question{prompt: fmt.Sprintf("%s What %s the result?", formatSentence(cause), verb), answer: cutAtClauseEnd(result)}, true
	}
	return question{}, false
}

// askForContrast turns "Unlike veins, arteries have thick walls" into "How do arteries differ from veins?".
func askForContrast(s *source, tokens phrase) (question, bool) {
	opening, statement, _ := tokens.cutAround(",")
	parsed, isParsed := parseClause(statement)
	if !opening.startsWith("unlike") || !isParsed || !isNounPhrase(opening[1:]) || opening.containsAny(contextWords) || !s.isSpecific(parsed.subject) {
		return question{}, false
	}
	auxiliary := "does"
	if parsed.verb.tag == "VBD" {
		auxiliary = "did"
	} else if parsed.subject.isPlural() {
		auxiliary = "do"
	}
	return question{prompt: fmt.Sprintf("How %s %s differ from %s?", auxiliary, parsed.subject, opening[1:]), answer: cutAtClauseEnd(statement)}, true
}

var consequenceOpenings = []string{"as a result ,", "as a consequence ,", "consequently ,", "for this reason ,", "because of this ,", "therefore ,"}

// draftConsequenceQuestions asks why a sentence that opens with "As a result" is so. The sentence before it answers.
func draftConsequenceQuestions(s *source) []candidate {
	var candidates []candidate
	for index, statement := range s.pageStatements {
		openingIndex := slices.IndexFunc(consequenceOpenings, statement.tokens.startsWith)
		if openingIndex < 0 || index == 0 || statement.IsParagraphStart {
			continue
		}
		cause := s.sentences[s.pageStatements[index-1].Index]
		if _, isParsed := parseClause(cause.tokens); !isParsed {
			continue
		}
		consequence := statement.tokens[len(strings.Fields(consequenceOpenings[openingIndex])):]
		if asked, isAsked := s.buildQuestion("Why", cutAtClauseEnd(consequence), cause.tokens); isAsked && asked.isAnswerable() && cause.Index < statement.Index {
			statement.passageStartIndex = cause.Index
			candidates = append(candidates, s.newCandidate(statement, explanationPriority, asked.toItem(studyengine.ItemModeTyping)))
		}
	}
	return candidates
}
