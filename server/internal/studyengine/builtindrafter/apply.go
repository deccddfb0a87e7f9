package builtindrafter

import (
	"fmt"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

// processNouns open the definition of something that can be seen at work in a situation.
var processNouns = textanalysis.NewWordSet(`
	process movement tendency ability act action practice method technique strategy principle effect change transfer
	diffusion flow loss increase decrease reaction response situation condition state phenomenon behaviour behavior
	exchange conversion bias cost approach agreement belief relationship interaction attitude`)

// mechanismNouns name a part of a body or a machine, which can fail.
var mechanismNouns = textanalysis.NewWordSet(`
	artery chamber component device enzyme gland hormone membrane muscle nerve organ organelle protein pump tissue valve vessel`)

// mechanismVerbs say what such a part does.
var mechanismVerbs = textanalysis.NewWordSet(`
	absorb carry control digest filter prevent protect pump regulate secrete send stop supply transmit transport`)

// draftApplyPrompts asks for a prediction, for the effect of a failure, or for the learner's own example.
func draftApplyPrompts(s *source) []candidate {
	var candidates []candidate
	for _, statement := range s.listExpositoryStatements() {
		if asked, isAsked := askForPrediction(s, statement.tokens); isAsked && s.isWorthAsking(asked) {
			candidates = append(candidates, s.newCandidate(statement, definitionPriority, asked.toItem(studyengine.ItemModeApply)))
		}
	}
	for _, defined := range s.listPageDefinitions() {
		item := studyengine.Item{Mode: studyengine.ItemModeApply}
		_, function, _ := defined.meaning.cutAround("that")
		switch {
		case defined.term.containsName() || defined.meaning.containsName():
			continue
		case s.isMechanism(defined.term) && mechanismVerbs[findBaseForm(function.getToken(0), s.dictionary)]:
			item.Prompt, item.AnswerKey = formatFailurePrompt(defined.subject), formatSentence(defined.statement.tokens)
		case s.hasExamples(defined):
			item.Prompt = fmt.Sprintf("Describe a real-life example of %s, and explain what makes it one.", defined.subject)
		default:
			continue
		}
		candidates = append(candidates, s.newCandidate(defined.statement, explanationPriority, item))
	}
	return candidates
}

// hasExamples reports whether a learner can find instances of a term. A word that the dictionary lacks is too specialised for that.
func (s *source) hasExamples(defined definition) bool {
	class := defined.getClass().getSingular()
	next := s.sentences[min(defined.statement.Index+1, len(s.sentences)-1)]
	isIllustrated := next.isExample && !next.IsParagraphStart && !propertyNouns[class]
	agreesInNumber := defined.term.isPlural() == (defined.getClass().tag == "NNS")
	return (processNouns[class] || isIllustrated) && agreesInNumber && !defined.subject.startsWith("the") &&
		s.dictionary.Contains(defined.term.getLast().lower) && s.isCentral(defined.term)
}

// isMechanism reports whether term names a part of a body or a machine, by its head noun or its definition.
func (s *source) isMechanism(term phrase) bool {
	return mechanismNouns[term.getLast().getSingular()] || mechanismNouns[s.definitionByKey[term.getKey()].getClass().getSingular()]
}

func askForPrediction(s *source, tokens phrase) (question, bool) {
	if condition, outcome, isFound := s.splitConditional(tokens, "if"); isFound {
		return question{prompt: fmt.Sprintf("Suppose that %s. What would you expect to follow?", condition), topic: condition, answer: outcome}, true
	}
	parsed, isFunction := s.parseFunction(tokens, mechanismVerbs)
	return question{prompt: formatFailurePrompt(parsed.subject), topic: parsed.subject, answer: cutAtClauseEnd(tokens)}, isFunction && s.isMechanism(parsed.subject)
}

func formatFailurePrompt(subject phrase) string {
	return fmt.Sprintf("Suppose that %s stopped working. What would go wrong, and why?", subject)
}
