package builtindrafter

import (
	"fmt"
	"slices"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

const (
	definitionPriority  = 2.3
	explanationPriority = 2
	factPriority        = 1
	// An answer outside these bounds is too thin or too long to recall.
	minAnswerStemCount = 2
	maxAnswerLength    = 28
)

// question is an open question with the words of its sentence that answer it.
type question struct {
	prompt string
	// topic is the part of the sentence that prompt repeats.
	topic  phrase
	answer phrase
}

// questionRules each report false for a sentence that is not of their form.
var questionRules = []struct {
	ask      func(*source, phrase) (question, bool)
	priority float64
}{
	{askForReason, explanationPriority},
	{askForContrast, explanationPriority},
	{askForMethod, explanationPriority},
	{askForOutcome, explanationPriority},
	{askForCondition, explanationPriority},
	{askForClaim, explanationPriority},
	{askForIdentity, explanationPriority},
	{askForMeansOrPlace, factPriority},
	{askForAchievement, factPriority},
	{askForComplement, factPriority},
	{askForFunction, factPriority},
}

func draftOpenQuestions(s *source) []candidate {
	candidates := slices.Concat(draftDefinitionQuestions(s), draftComparisonQuestions(s), draftListQuestions(s))
	for _, statement := range s.listExpositoryStatements() {
		for _, rule := range questionRules {
			if asked, isAsked := rule.ask(s, statement.tokens); isAsked && s.isWorthAsking(asked) &&
				(rule.priority > factPriority || s.hasTechnicalSubject(statement.tokens)) {
				candidates = append(candidates, s.newCandidate(statement, rule.priority, asked.toItem(studyengine.ItemModeTyping)))
				break
			}
		}
	}
	return candidates
}

// hasTechnicalSubject keeps plain facts to the vocabulary that the pages teach.
func (s *source) hasTechnicalSubject(tokens phrase) bool {
	parsed, _ := parseClause(tokens)
	return slices.ContainsFunc(findNounChunks(parsed.subject), func(chunk nounChunk) bool {
		_, isDefined := s.definitionByKey[chunk.words.getKey()]
		return isDefined || len(chunk.words) > 1 && !vagueNouns[chunk.words.getLast().lower] || s.isScientificWord(chunk.words.getLast()) ||
			s.isMechanism(chunk.words)
	})
}

// wordingWords show that a sentence is about a name, a guess or the book, and not about the subject.
var wordingWords = textanalysis.NewWordSet(`
	called defined refer refers term termed known said must may might perhaps probably studied involve involves`)

// isWorthAsking reports whether the question is about something central, and its answer is new, whole and short enough.
func (s *source) isWorthAsking(q question) bool {
	return (s.namesCentralTerm(q.topic) || q.topic.containsName() && s.namesCentralTerm(q.answer)) &&
		!splitTokens(q.prompt).containsAny(wordingWords) && !s.hasUnintroducedReference(q.topic) && !containsFigure(q.topic) &&
		addsInformation(q.prompt, q.answer, minAnswerStemCount) && len(q.answer) <= maxAnswerLength && isWholeAnswer(q.answer) && !s.isGarbled(q.answer)
}

func isWholeAnswer(answer phrase) bool {
	isBareCount := len(answer) == 2 && parseCount(answer[0]) > 0
	return !isBareCount && !answer.refersToContext() && !answer.startsWith("no") && answer.findWords(":") < 0 && !answer.containsSymbol() &&
		!hasDemonstrative(answer) && answer.hasBalancedQuotes() && !answer.getLast().isFunctionWord() && !answer.containsAny(evasiveWords)
}

// evasiveWords show that an answer announces its content and does not give it.
var evasiveWords = textanalysis.NewWordSet(`various several diverse reasons ways purposes variety`)

func (q question) toItem(mode studyengine.ItemMode) studyengine.Item {
	return studyengine.Item{Mode: mode, Prompt: q.prompt, AnswerKey: formatSentence(q.answer)}
}

func draftDefinitionQuestions(s *source) []candidate {
	var candidates []candidate
	for _, defined := range s.listPageDefinitions() {
		asked := question{prompt: fmt.Sprintf("What is meant by “%s”?", defined.term), answer: defined.meaning}
		if defined.copula != "" && (defined.copula == "are") == defined.term.isPlural() {
			asked.prompt = fmt.Sprintf("What %s %s?", defined.copula, defined.subject)
		}
		candidates = append(candidates, s.newCandidate(defined.statement, definitionPriority, asked.toItem(studyengine.ItemModeTyping)))
	}
	return candidates
}

// buildQuestion puts questionWord before the inverted statement.
func (s *source) buildQuestion(questionWord string, statement, answer phrase) (question, bool) {
	parsed, isParsed := parseClause(statement)
	if !isParsed || !parsed.isSimple() || parsed.verb.lower == "would" || parsed.verb.lower == "will" || !s.isSelfContained(statement) ||
		statement[len(statement)-1].hasTag("RB", "CC", "DT") && len(parsed.rest) < 3 {
		return question{}, false
	}
	inverted, isInverted := s.formatInverted(parsed)
	isTautology := len(parsed.rest) > 0 && parsed.rest.joinLower() == parsed.subject.joinLower()
	isComplete := !isTautology && statement.getLast().tag != "CC" && (len(parsed.rest) > 0 || !beForms[parsed.verb.lower]) && !parsed.subject.containsAny(quantifiers) && !parsed.subject.startsWith("one")
	return question{prompt: questionWord + " " + inverted + "?", topic: statement, answer: answer}, isInverted && isComplete && s.isAnchored(parsed)
}

// isAnchored is false for a past event without a name or a date, which could be any of several, and for
// a name in the present tense, as in "Britain exports cloth", which belongs to an example.
func (s *source) isAnchored(parsed clause) bool {
	if words := slices.Concat(parsed.setting, parsed.subject, parsed.rest); parsed.verb.tag == "VBD" {
		return (s.isAboutCentralTerm(parsed.subject) || isPersonName(parsed.subject)) && (words.containsName() || findOnlyMatch(words, yearPattern) >= 0)
	}
	isNamedActor := parsed.subject.isName() && parsed.subject.containsName() && !parsed.subject.startsWith("the")
	return s.isAboutCentralTerm(parsed.subject) && !isNamedActor
}

var (
	reasonMarkers  = []string{"because", ", since", "in order to", "so that"}
	reasonOpenings = []string{"because", "due to", "owing to"}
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
		// "..., so the energy is negative" concludes one derivation.
		asked, isAsked := s.buildQuestion("Why", result, reason)
		return asked, isAsked && !result.startsWith("the")
	}
	for _, marker := range reasonMarkers {
		if index := tokens.findWords(marker); index > 0 && givesReason(tokens[:index], tokens[index:]) && !hedgeWords[tokens[index-1].lower] &&
			(marker != "so that" || tokens[index-1].text != ",") {
			statement := tokens[:index].trimPunctuation()
			asked, isAsked := s.buildQuestion("Why", statement, cutAtClauseEnd(tokens[index:].trimPunctuation()))
			return asked, isAsked && tokens.findWords("was to") < 0 && tokens.findWords("is to") < 0 && (marker != "in order to" || isDeliberateAct(statement))
		}
	}
	return question{}, false
}

// givesReason is false for "because of its size" after a general statement, which names a factor and explains nothing.
func givesReason(statement, reason phrase) bool {
	parsed, _ := parseClause(statement)
	return (!reason.startsWith("because of") || parsed.verb.tag == "VBD") && !slices.ContainsFunc(reason, token.isQuote)
}

// isDeliberateAct is true for "the Romans built aqueducts". After any other clause, "in order to" gives a condition and no reason.
func isDeliberateAct(tokens phrase) bool {
	parsed, _ := parseClause(tokens)
	return parsed.verb.tag == "VBD" && !beForms[parsed.verb.lower] && parsed.subject.isName() && !slices.ContainsFunc(parsed.rest, token.isVerb)
}

// minMethodStemCount keeps out "How does science begin?", which has many answers, and "By trading", which says little.
const minMethodStemCount = 3

func askForMethod(s *source, tokens phrase) (question, bool) {
	index := tokens.findWords("by")
	if index < 1 || tokens.getToken(index+1).tag != "VBG" || tokens[:index].findWords("that") >= 0 ||
		len(tokens[:index].listStems()) < minMethodStemCount {
		return question{}, false
	}
	asked, isAsked := s.buildQuestion("How", tokens[:index].trimPunctuation(), cutAtClauseEnd(tokens[index:]))
	isPhrase := !slices.ContainsFunc(asked.answer, token.isFiniteVerb) && addsInformation(asked.prompt, asked.answer, minMethodStemCount)
	return asked, isAsked && isPhrase && (s.hasTechnicalSubject(tokens) || tokens[:index].containsName()) && !tokens.containsAny(wordingWords)
}

func askForOutcome(s *source, tokens phrase) (question, bool) {
	condition, outcome, isFound := s.splitConditional(tokens, "when")
	prompt := fmt.Sprintf("What happens when %s?", condition)
	return question{prompt: prompt, topic: condition, answer: outcome}, isFound && describesChange(condition) &&
		addsInformation(prompt, outcome, minAnswerStemCount+1)
}

var changeStems = textanalysis.ListContentStems(textanalysis.SplitWords(`
	rise fall increase decrease decline shrink expand contract exceed heat cool burn dissolve react collide combine mix`))

// describesChange reports whether the verb of a clause is a change that has one predictable effect.
func describesChange(tokens phrase) bool {
	parsed, _ := parseClause(tokens)
	return containsAnyStem(changeStems, slices.Concat(parsed.verb.stems, parsed.rest.getToken(0).stems))
}

var onsetVerbs = textanalysis.NewWordSet(`occur happen arise exist form result develop`)

// askForCondition turns "Inflation occurs when ..." into "When does inflation occur?".
func askForCondition(s *source, tokens phrase) (question, bool) {
	event, condition, isFound := tokens.cutAround("when")
	parsed, _ := parseClause(event)
	if !isFound || !parsed.verb.hasTag("VBZ", "VBP") || !onsetVerbs[findBaseForm(parsed.verb, s.dictionary)] || len(parsed.rest) > 0 ||
		!isTerm(parsed.subject.removeArticle()) {
		return question{}, false
	}
	return s.buildQuestion("When", event, cutAtClauseEnd(tokens[len(tokens)-len(condition)-1:]))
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
	if hasSubject && (!claimed.subject.isName() || claimed.subject.startsWith("the")) && isTerm(claimed.subject.removeArticle()) &&
		s.isSpecific(claimed.subject) && !claimed.subject.containsAny(quantifiers) && parsed.subject.isName() {
		opening = slices.Concat(opening, phrase{newToken("about", "IN")}, claimed.subject)
	} else if isDated := len(parsed.setting)+len(parsed.rest) > 0 && isPersonName(parsed.subject); !isDated && !parsed.subject.containsAny(doctrineNouns) {
		return question{}, false
	}
	return s.buildQuestion("What", opening, claim)
}

var doctrineNouns = textanalysis.NewWordSet(`law principle theorem theory hypothesis conjecture rule doctrine postulate`)

// splitConditional splits "When A, B" if it states a general truth. "When the lever is pressed" describes one apparatus.
func (s *source) splitConditional(tokens phrase, conjunction string) (condition, outcome phrase, isFound bool) {
	opening, outcome, hasComma := tokens.cutAround(",")
	if !hasComma || opening.findWords(conjunction) != 0 || len(opening) > maxQuestionLength {
		return nil, nil, false
	}
	condition, outcome = opening[1:], cutAtClauseEnd(outcome)
	if outcome.startsWith("then") {
		outcome = outcome[1:]
	}
	parsed, _ := parseClause(condition)
	isGeneral := parsed.verb.hasTag("VBZ", "VBP") && !parsed.rest.startsWith("to") && !digitPattern.MatchString(tokens.String()) &&
		(!parsed.subject.startsWith("the") || parsed.subject.findWords("of") > 0 && parsed.subject.findWords("of the") < 0) && !parsed.subject.isName() &&
		!parsed.subject.containsAny(quantifiers)
	result, hasNounSubject := parseClause(outcome)
	isEvent := hasNounSubject && !beForms[result.verb.lower] || hasNounSubject && result.rest.getToken(0).tag == "VBN" ||
		refersToSubject(outcome.getToken(0), opening[0], parsed.subject) && outcome.getToken(1).isFiniteVerb() && !beForms[outcome[1].lower]
	isNaming := outcome.containsAny(wordingWords) || outcome.findWords("if") >= 0 || outcome.findWords("means") >= 0
	return condition, outcome, isGeneral && isEvent && !isNaming && !s.isBareSubject(result.subject) && parsed.isSimple() && s.isSelfContained(condition)
}
