package builtindrafter

import (
	"fmt"
	"slices"
	"strings"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

const (
	definitionPriority  = 3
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
	{askForMethod, explanationPriority},
	{askForOutcome, explanationPriority},
	{askForComplement, factPriority},
	{askForFunction, factPriority},
}

func draftOpenQuestions(s *source) []candidate {
	candidates := slices.Concat(draftDefinitionQuestions(s), draftListQuestions(s))
	for _, sentence := range s.pageSentences {
		for _, rule := range questionRules {
			if asked, isAsked := rule.ask(s, sentence.tokens); isAsked && asked.isAnswerable() {
				candidates = append(candidates, s.newCandidate(sentence, rule.priority, asked.toItem(studyengine.ItemModeTyping)))
				break
			}
		}
	}
	return candidates
}

func (q question) isAnswerable() bool {
	return addsInformation(q.prompt, q.answer, minAnswerStemCount) && len(q.answer) <= maxAnswerLength && !q.answer.containsAny(contextWords)
}

func (q question) toItem(mode studyengine.ItemMode) studyengine.Item {
	return studyengine.Item{Mode: mode, Prompt: q.prompt, AnswerKey: textanalysis.Capitalize(q.answer.String()) + "."}
}

func draftDefinitionQuestions(s *source) []candidate {
	var candidates []candidate
	for _, definition := range s.listPageDefinitions() {
		item := studyengine.Item{Mode: studyengine.ItemModeTyping, Prompt: fmt.Sprintf("What is meant by “%s”?", definition.term)}
		if definition.isSubject {
			item.Prompt = fmt.Sprintf("What %s %s?", selectBeForm(definition.term), definition.subject)
			item.AnswerKey = textanalysis.Capitalize(definition.Meaning) + "."
		}
		sentence := s.sentences[definition.SentenceIndex]
		// "This is called osmosis" has its meaning in the sentence before.
		if !definition.isSubject && sentence.RefersBack() {
			if sentence.IsParagraphStart {
				continue
			}
			sentence.passageStartIndex = sentence.Index - 1
		}
		candidates = append(candidates, s.newCandidate(sentence, definitionPriority, item))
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
	if !isParsed || !parsed.isSimple() || !s.isSelfContained(statement) || statement[len(statement)-1].hasTag("RB", "CC", "DT") && len(parsed.rest) < 3 {
		return question{}, false
	}
	inverted, isInverted := s.formatInverted(parsed)
	isComplete := len(parsed.rest) > 0 || !beForms[parsed.verb.lower]
	return question{prompt: questionWord + " " + inverted + "?", answer: answer}, isInverted && isComplete
}

var (
	reasonMarkers = []string{"because", ", since", "in order to", "so that", "due to", "as a result of"}
	hedgeWords    = textanalysis.NewWordSet(`partly mainly largely mostly primarily simply only just not perhaps possibly probably`)
)

func askForReason(s *source, tokens phrase) (question, bool) {
	if reason, result, hasComma := tokens.cutAround(","); hasComma && reason.findWords("because") == 0 {
		return s.buildQuestion("Why", result, reason)
	}
	if reason, result, isFound := tokens.cutAround(", so"); isFound && result.findWords("that") != 0 {
		return s.buildQuestion("Why", result, reason)
	}
	for _, marker := range reasonMarkers {
		if index := tokens.findWords(marker); index > 0 && !hedgeWords[tokens[index-1].lower] {
			return s.buildQuestion("Why", tokens[:index].trimPunctuation(), tokens[index:].trimPunctuation())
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
	return question{prompt: fmt.Sprintf("What happens when %s?", condition), answer: outcome}, isFound
}

// splitConditional splits "When A, B" if A is self-contained and both are in the present tense.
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
	_, hasNounSubject := parseClause(outcome)
	isClause := hasNounSubject || outcome.getToken(0).tag == "PRP"
	isNaming := outcome.findWords("called") >= 0 || outcome.findWords("said to") >= 0
	return condition, outcome, isClause && !isNaming && parsed.verb.hasTag("VBZ", "VBP") && s.isSelfContained(condition)
}

// relationEndings close a predicate whose complement is worth recalling: "What does X depend on?"
var relationEndings = []string{
	"consists of", "consist of", "consisted of", "composed of", "made up of", "made of", "depends on", "depend on",
	"caused by", "determined by", "characterized by", "characterised by", "responsible for", "used for", "divided into",
	"converted into", "leads to", "lead to", "led to", "results in", "resulted in", "based on", "derived from",
	"requires", "require", "contains", "contain", "measures", "states", "needs",
}

// maxRelationOffset admits "is usually made of", and no ending that belongs to a later verb.
const maxRelationOffset = 2

func askForComplement(s *source, tokens phrase) (question, bool) {
	parsed, isParsed := parseClause(tokens)
	if !isParsed {
		return question{}, false
	}
	predicate := slices.Concat(phrase{parsed.verb}, parsed.rest)
	for _, ending := range relationEndings {
		offset := predicate.findWords(ending)
		isMainVerb := offset == 0 || offset > 0 && offset <= maxRelationOffset && beForms[parsed.verb.lower] && !predicate[offset].hasTag("VBZ", "VBP")
		if isMainVerb && !predicate[:offset].containsAny(hedgeWords) {
			end := len(tokens) - len(predicate) + offset + len(strings.Fields(ending))
			return s.buildQuestion("What", tokens[:end], cutAtClauseEnd(tokens[end:].trimPunctuation()))
		}
	}
	return question{}, false
}

// cutAtClauseEnd drops a following clause, which the question does not ask for.
func cutAtClauseEnd(tokens phrase) phrase {
	for _, boundary := range []string{";", ", but", ", which", ", while", ", whereas", ", although", ", so"} {
		tokens, _, _ = tokens.cutAround(boundary)
	}
	for index := range tokens {
		if tokens[index:].findWords(", and") != 0 {
			continue
		}
		if _, isClause := parseClause(tokens[index+2:]); isClause || tokens.getToken(index+2).tag == "PRP" {
			return tokens[:index]
		}
	}
	return tokens
}

// functionVerbs say what their subject is for.
var functionVerbs = textanalysis.NewWordSet(`
	absorb allow carry catalyse catalyze collect connect control convert detect digest enable ensure filter generate
	help keep link maintain prevent produce protect provide pump receive reduce regulate release remove secrete send
	separate stop store supply support transfer transmit transport`)

func askForFunction(s *source, tokens phrase) (question, bool) {
	parsed, isParsed := parseClause(tokens)
	if !isParsed || !parsed.verb.hasTag("VBZ", "VBP") || !functionVerbs[findBaseForm(parsed.verb, s.dictionary)] {
		return question{}, false
	}
	isTerm := s.termWeights[parsed.subject.getKey()] > 0 || s.isSpecialistTerm(parsed.subject) && len(findNounChunks(parsed.subject)) == 1
	if !isTerm || !s.isSelfContained(tokens[:len(tokens)-len(parsed.rest)]) {
		return question{}, false
	}
	subject := strings.TrimSpace(parsed.subject.String() + " " + parsed.setting.String())
	answer := slices.Concat(parsed.subject, phrase{parsed.verb}, cutAtClauseEnd(parsed.rest))
	return question{prompt: fmt.Sprintf("What is the role of %s?", subject), answer: answer}, true
}
