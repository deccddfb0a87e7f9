package builtindrafter

import (
	"fmt"
	"slices"
	"strings"

	"dogear/server/internal/studyengine"
)

const (
	blank               = "_____"
	shortAnswerInterval = 3
	// A gap sentence outside these bounds gives too little to go on, or too much to read. In tokens.
	minGapSentenceLength = 7
	maxGapSentenceLength = 32
)

func draftQuizItems(s *source) []candidate {
	candidates := slices.Concat(draftDefinitionQuizItems(s), draftNamedProcessQuestions(s))
	for _, statement := range s.listExpositoryStatements() {
		candidates = append(candidates, draftCountQuestions(s, statement)...)
		tokens := cutAtAfterthought(cutAtClauseEnd(statement.tokens))
		if len(tokens) >= minGapSentenceLength && len(tokens) <= maxGapSentenceLength && s.isSelfContained(tokens) {
			candidates = slices.Concat(candidates, draftNamingGaps(s, statement, tokens), draftNumberGaps(s, statement, tokens), draftNameGaps(s, statement, tokens))
		}
	}
	return candidates
}

// cutAtAfterthought drops a trailing phrase such as ", causing floods" or ": one of them".
func cutAtAfterthought(tokens phrase) phrase {
	parsed, _ := parseClause(tokens)
	for index := len(tokens) - len(parsed.rest); index < len(tokens); index++ {
		next := tokens.getToken(index + 1)
		if tokens[index].text == ":" || tokens[index].text == "," && (next.hasTag("VBG", "WRB", "WP") || next.lower == "as") &&
			!strings.HasSuffix(tokens[index-1].lower, "ing") {
			return tokens[:index]
		}
	}
	return tokens
}

// draftDefinitionQuizItems asks for each defined term: twice with choices, if there are enough, and then as a short answer.
func draftDefinitionQuizItems(s *source) []candidate {
	var candidates []candidate
	for index, defined := range s.listPageDefinitions() {
		item := studyengine.Item{Mode: studyengine.ItemModeQuiz, Prompt: fmt.Sprintf("Which term means “%s”?", defined.meaning), AnswerKey: defined.term.String()}
		// In "..., and diastole is the phase in which it relaxes", the pronoun points at the first clause.
		isDependent := defined.statement.clauseStart > 0 && defined.meaning.containsAny(pronouns)
		// "A tropical crop grown in dry areas" is true of cotton, and of other crops too.
		isLoose := defined.copula != "" && !defined.hasDefiningClass() && !slices.ContainsFunc(defined.meaning, token.isRelative)
		if isDependent || isLoose || defined.term.containsName() || revealsAnswer(item.Prompt, defined.term) {
			continue
		}
		if (index+1)%shortAnswerInterval != 0 {
			item.Choices = arrangeChoices(item, s.findWrongTerms(defined))
		}
		next := s.newCandidate(defined.statement, definitionPriority, item)
		next.topic = defined.key
		candidates = append(candidates, next)
	}
	return candidates
}

// revealsAnswer reports whether prompt holds the word that distinguishes answer, which is its first.
func revealsAnswer(prompt string, answer phrase) bool {
	stems := answer.listStems()
	return len(stems) == 0 || slices.Contains(splitTokens(prompt).listStems(), stems[0])
}

// draftNamingGaps blanks the term in "... an instrument called the voltmeter". The noun before it makes one answer right.
func draftNamingGaps(s *source, statement sentence, tokens phrase) []candidate {
	named, isFound := findNaming(tokens)
	term := named.getTerm()
	if !isFound || named.isPredicate || named.isAlias || !named.before.getLast().isNoun() || tokens.getToken(named.end).lower == "or" ||
		named.before.containsAny(ordinalWords) ||
		!s.isCentral(term) && (term.containsName() || s.isEverydayWord(term.getLast())) || s.isGarbled(term) || digitPattern.MatchString(term.String()) {
		return nil
	}
	item := studyengine.Item{Mode: studyengine.ItemModeQuiz, Prompt: formatGapPrompt(tokens, named.start, named.end), AnswerKey: term.String()}
	if _, hasSecondNaming := findNaming(tokens[named.end:]); hasSecondNaming || revealsAnswer(item.Prompt, term) ||
		!s.hasClue(slices.Concat(named.before, tokens[named.end:])) {
		return nil
	}
	next := s.newCandidate(statement, explanationPriority, item)
	next.topic = term.getKey()
	return []candidate{next}
}

// draftNamedProcessQuestions turns "Water enters the roots. This process is called uptake." into
// "Water enters the roots. What is this process called?".
func draftNamedProcessQuestions(s *source) []candidate {
	var candidates []candidate
	for _, named := range s.listNamedPassages() {
		description := named.sentences[len(named.sentences)-2]
		naming, _ := findNaming(named.sentences[len(named.sentences)-1].tokens)
		prompt := fmt.Sprintf("%s What is %s called?", formatSentence(description.tokens), naming.before)
		if len(description.tokens) > maxGapSentenceLength || description.isExample || !s.isSelfContained(description.tokens) ||
			s.hasUnintroducedReference(description.tokens) || !s.hasClue(description.tokens) || revealsAnswer(prompt, naming.getTerm()) {
			continue
		}
		item := studyengine.Item{Mode: studyengine.ItemModeQuiz, Prompt: prompt, AnswerKey: naming.getTerm().String()}
		next := s.newCandidate(description, explanationPriority, item)
		next.Passage, next.topic = s.getPassage(description.Index, description.Index+1), naming.getTerm().getKey()
		candidates = append(candidates, next)
	}
	return candidates
}

// hasClue reports whether the words around a gap name something that ties the sentence to its subject matter.
func (s *source) hasClue(tokens phrase) bool {
	const minClueStemCount = 5
	return len(tokens.listStems()) >= minClueStemCount && (s.namesCentralTerm(tokens) || tokens.containsName())
}

const gapInstruction = "Fill in the gap: "

func formatGapPrompt(tokens phrase, start, end int) string {
	gapped := slices.Concat(tokens[:start], phrase{{text: blank, hasSpaceBefore: tokens[start].hasSpaceBefore}}, tokens[end:])
	if article := gapped.getToken(start - 1).lower; article == "a" || article == "an" {
		gapped[start-1].text = "a(n)"
	}
	return gapInstruction + formatSentence(gapped)
}
