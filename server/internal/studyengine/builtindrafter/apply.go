package builtindrafter

import (
	"fmt"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

// processNouns open the definition of something that can be seen at work in a situation.
var processNouns = textanalysis.NewWordSet(`
	process movement tendency ability act action practice method technique strategy principle effect change transfer
	diffusion flow loss increase decrease reaction response force situation condition state phenomenon behaviour behavior
	use exchange conversion bias cost approach when`)

// mechanismVerbs describe a part of a body or a machine, which can fail.
var mechanismVerbs = textanalysis.NewWordSet(`
	absorb carry control digest filter prevent protect pump regulate secrete send stop supply transmit transport`)

// draftApplyPrompts asks for a prediction, for the explanation of a case, or for the learner's own example.
func draftApplyPrompts(s *source) []candidate {
	var candidates []candidate
	for _, statement := range s.pageStatements {
		if asked, isAsked := askForPrediction(s, statement.tokens); isAsked && asked.isAnswerable() {
			candidates = append(candidates, s.newCandidate(statement, definitionPriority, asked.toItem(studyengine.ItemModeApply)))
		}
	}
	for _, defined := range s.listPageDefinitions() {
		item := studyengine.Item{Mode: studyengine.ItemModeApply}
		_, function, _ := defined.meaning.cutAround("that")
		switch {
		case defined.term.isName():
			continue
		case defined.getMeaningOpening().containsAny(processNouns):
			item.Prompt = fmt.Sprintf("Describe a situation of your own that involves %s, and explain what makes it an example.", defined.subject)
		case mechanismVerbs[findBaseForm(function.getToken(0), s.dictionary)]:
			item.Prompt, item.AnswerKey = formatFailurePrompt(defined.subject), formatSentence(defined.statement.tokens)
		default:
			continue
		}
		candidates = append(candidates, s.newCandidate(defined.statement, explanationPriority, item))
	}
	return candidates
}

func askForPrediction(s *source, tokens phrase) (question, bool) {
	if condition, outcome, isFound := s.splitConditional(tokens, "if"); isFound {
		return question{prompt: fmt.Sprintf("Suppose that %s. What would you expect to follow?", condition), answer: outcome}, true
	}
	parsed, isFunction := s.parseFunction(tokens, mechanismVerbs)
	return question{prompt: formatFailurePrompt(parsed.subject), answer: cutAtClauseEnd(tokens)}, isFunction
}

func formatFailurePrompt(subject phrase) string {
	return fmt.Sprintf("Suppose that %s stopped working. What would go wrong, and why?", subject)
}
