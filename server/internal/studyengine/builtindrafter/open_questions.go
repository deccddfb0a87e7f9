package builtindrafter

import (
	"fmt"
	"slices"
	"strings"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

const (
	definitionPriority  = 2.3
	explanationPriority = 2
	factPriority        = 1
	// An answer outside these bounds is too thin or too long to recall.
	minAnswerStemCount = 2
	maxAnswerLength    = 40
)

// question is an open question with the words of its sentence that answer it.
type question struct {
	prompt string
	answer phrase
}

// questionRules each report false for a sentence that is not of their form.
var questionRules = []struct {
	ask      func(*source, phrase) (question, bool)
	priority float64
}{
	{askForReason, explanationPriority},
	{askForResult, explanationPriority},
	{askForContrast, explanationPriority},
	{askForMethod, explanationPriority},
	{askForOutcome, explanationPriority},
	{askForCondition, explanationPriority},
	{askForClaim, explanationPriority},
	{askForIdentity, explanationPriority},
	{askForMeansOrPlace, factPriority},
	{askForAchievement, factPriority},
	{askForEffect, factPriority},
	{askForComplement, factPriority},
	{askForFunction, factPriority},
}

func draftOpenQuestions(s *source) []candidate {
	candidates := slices.Concat(draftDefinitionQuestions(s), draftListQuestions(s), draftConsequenceQuestions(s))
	for _, sentence := range s.pageStatements {
		for _, rule := range questionRules {
			if asked, isAsked := rule.ask(s, sentence.tokens); isAsked && asked.isAnswerable() {
				if rule.priority > factPriority || s.hasRecurringSubject(sentence.tokens) {
					candidates = append(candidates, s.newCandidate(sentence, rule.priority, asked.toItem(studyengine.ItemModeTyping)))
				}
				break
			}
		}
	}
	return candidates
}

// hasRecurringSubject reports whether a plain fact is about something that matters to the pages.
func (s *source) hasRecurringSubject(tokens phrase) bool {
	parsed, _ := parseClause(tokens)
	return slices.ContainsFunc(findNounChunks(parsed.subject), func(chunk nounChunk) bool {
		isCode := digitPattern.MatchString(chunk.words.String())
		return !isCode && (s.termCounts[chunk.words.getKey()] > 1 || !chunk.words.isName() && s.isSpecialistTerm(chunk.words))
	})
}

func (q question) isAnswerable() bool {
	return addsInformation(q.prompt, q.answer, minAnswerStemCount) && len(q.answer) <= maxAnswerLength &&
		!q.answer.refersToContext() && !q.answer.startsWith("no")
}

func (q question) toItem(mode studyengine.ItemMode) studyengine.Item {
	return studyengine.Item{Mode: mode, Prompt: q.prompt, AnswerKey: formatSentence(q.answer)}
}

func draftDefinitionQuestions(s *source) []candidate {
	var candidates []candidate
	for _, defined := range s.listPageDefinitions() {
		asked := question{prompt: fmt.Sprintf("What is meant by “%s”?", defined.term), answer: defined.statement.tokens}
		if defined.meaning != nil {
			asked = question{prompt: fmt.Sprintf("What %s %s?", selectBeForm(defined.term), defined.subject), answer: cutAtClauseEnd(defined.meaning)}
		}
		if asked.isAnswerable() {
			candidates = append(candidates, s.newCandidate(defined.statement, definitionPriority, asked.toItem(studyengine.ItemModeTyping)))
		}
	}
	return candidates
}

func selectBeForm(subject phrase) string {
	if subject.isPlural() {
		return "are"
	}
	return "is"
}

// buildQuestion puts questionWord before the inverted statement.
func (s *source) buildQuestion(questionWord string, statement, answer phrase) (question, bool) {
	parsed, isParsed := parseClause(statement)
	if !isParsed || !parsed.isSimple() || parsed.verb.lower == "would" || !s.isSelfContained(statement) ||
		statement[len(statement)-1].hasTag("RB", "CC", "DT") && len(parsed.rest) < 3 {
		return question{}, false
	}
	inverted, isInverted := s.formatInverted(parsed)
	isComplete := len(parsed.rest) > 0 || !beForms[parsed.verb.lower]
	return question{prompt: questionWord + " " + inverted + "?", answer: answer}, isInverted && isComplete
}

var (
	reasonMarkers  = []string{"because", ", since", "in order to", "so that", "due to", "as a result of"}
	reasonOpenings = []string{"because", "due to", "owing to", "as a result of", "in order to"}
	hedgeWords     = textanalysis.NewWordSet(`partly mainly largely mostly primarily simply only just not perhaps possibly probably`)
)

func askForReason(s *source, tokens phrase) (question, bool) {
	if reason, result, hasComma := tokens.cutAround(","); hasComma && slices.ContainsFunc(reasonOpenings, reason.startsWith) {
		return s.buildQuestion("Why", result, reason)
	}
	if reason, result, isFound := tokens.cutAround(", so"); isFound && result.findWords("that") != 0 && !subordinators[reason.getToken(0).lower] {
		if cause, isParsed := parseClause(reason); isParsed && result.startsWith("it") && len(findNounChunks(reason)) == 1 {
			result = slices.Concat(cause.subject, result[1:])
		}
		return s.buildQuestion("Why", result, reason)
	}
	for _, marker := range reasonMarkers {
		if index := tokens.findWords(marker); index > 0 && !hedgeWords[tokens[index-1].lower] && (marker != "so that" || tokens[index-1].text != ",") {
			asked, isAsked := s.buildQuestion("Why", tokens[:index].trimPunctuation(), cutAtClauseEnd(tokens[index:].trimPunctuation()))
			if isAsked && !strings.Contains(asked.prompt, "due to") && tokens.findWords("was to") < 0 && tokens.findWords("is to") < 0 {
				return asked, true
			}
		}
	}
	return question{}, false
}

func askForMethod(s *source, tokens phrase) (question, bool) {
	index := tokens.findWords("by")
	if index < 1 || tokens.getToken(index+1).tag != "VBG" {
		return question{}, false
	}
	return s.buildQuestion("How", tokens[:index].trimPunctuation(), tokens[index:])
}

func askForOutcome(s *source, tokens phrase) (question, bool) {
	condition, outcome, isFound := s.splitConditional(tokens, "when")
	verb := "happens"
	if slices.ContainsFunc(condition, func(word token) bool { return word.tag == "VBD" }) {
		verb, isFound = "happened", isFound && outcome.getToken(0).tag != "PRP"
	}
	return question{prompt: fmt.Sprintf("What %s when %s?", verb, condition), answer: cutAtClauseEnd(outcome)}, isFound
}

func askForCondition(s *source, tokens phrase) (question, bool) {
	index := tokens.findWords("when")
	if parsed, _ := parseClause(tokens); index < 1 || !parsed.verb.hasTag("VBZ", "VBP") || parsed.subject.isName() || tokens[:index].findWords("that") >= 0 ||
		tokens[index-1].hasTag(",", "RB", "JJ") {
		return question{}, false
	}
	return s.buildQuestion("When", tokens[:index], cutAtClauseEnd(tokens[index:]))
}

var claimVerbs = textanalysis.NewWordSet(`
	argue assert believe claim conclude demonstrate discover hold observe predict propose prove realise realize say show
	state suggest`)

// askForClaim turns "Harvey showed that ..." into "What did Harvey show about ...?".
func askForClaim(s *source, tokens phrase) (question, bool) {
	opening, claim, isFound := tokens.cutAround("that")
	parsed, isParsed := parseClause(opening)
	if !isFound || !isParsed || !claimVerbs[findBaseForm(parsed.verb, s.dictionary)] || len(parsed.rest) > 0 && parsed.rest[0].tag != "IN" {
		return question{}, false
	}
	claimed, hasSubject := parseClause(claim)
	if hasSubject && s.isSpecific(claimed.subject) && !claimed.subject.containsAny(quantifiers) && parsed.subject.isName() {
		opening = slices.Concat(opening, phrase{newToken("about", "IN")}, claimed.subject)
	} else if isDated := len(parsed.setting)+len(parsed.rest) > 0 && isPersonName(parsed.subject); !isDated && !parsed.subject.containsAny(doctrineNouns) {
		return question{}, false
	}
	return s.buildQuestion("What", opening, claim)
}

var doctrineNouns = textanalysis.NewWordSet(`law principle theorem theory hypothesis conjecture rule doctrine postulate`)

// splitConditional splits "When A, B" if A is self-contained.
func (s *source) splitConditional(tokens phrase, conjunction string) (condition, outcome phrase, isFound bool) {
	opening, outcome, hasComma := tokens.cutAround(",")
	if !hasComma || opening.findWords(conjunction) != 0 || len(opening) > maxQuestionLength {
		return nil, nil, false
	}
	condition = opening[1:]
	if outcome.findWords("then") == 0 {
		outcome = outcome[1:]
	}
	parsed, _ := parseClause(condition)
	isHypothetical := conjunction == "if" && (parsed.verb.tag == "VBD" || beForms[parsed.verb.lower] && parsed.rest.startsWith("to"))
	_, hasNounSubject := parseClause(outcome)
	isClause := hasNounSubject || outcome.getToken(0).tag == "PRP"
	isNaming := outcome.findWords("called") >= 0 || outcome.findWords("said to") >= 0
	return condition, outcome, isClause && !isNaming && !isHypothetical && s.isSelfContained(condition)
}
