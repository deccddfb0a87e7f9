package builtindrafter

import (
	"cmp"
	"slices"
	"strings"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

const minTermGapStemCount = 6

// draftTermGaps blanks the key term that a self-contained sentence is about, and offers other key terms of the same kind.
func draftTermGaps(s *source) []candidate {
	var candidates []candidate
	terms := s.listSubjectTerms()
	for _, statement := range s.listExpositoryStatements() {
		tokens := cutAtAfterthought(cutAtClauseEnd(statement.tokens))
		chunk, isFound := s.findKeySubject(tokens)
		if !isFound || !s.determinesSubject(tokens, chunk) {
			continue
		}
		item := studyengine.Item{Mode: studyengine.ItemModeQuiz, Prompt: formatGapPrompt(tokens, chunk.start, chunk.start+len(chunk.words)), AnswerKey: chunk.words.String()}
		if item.Choices = arrangeChoices(item, s.listSimilarTerms(statement, chunk.words, terms)); item.Choices != nil {
			candidates = append(candidates, s.newCandidate(statement, 0, item))
		}
	}
	return candidates
}

// determinesSubject reports whether the rest of a sentence states a lasting fact in enough detail, without a word of subject.
func (s *source) determinesSubject(tokens phrase, subject nounChunk) bool {
	predicate := tokens[subject.start+len(subject.words):]
	isHedged := tokens.containsAny(wordingWords) || tokens.containsAny(opinionWords) || tokens.findWords("also") >= 0
	return len(tokens) <= maxGapSentenceLength && predicate.getToken(0).hasTag("VBZ", "VBP") && !isHedged && s.isSelfContained(tokens) &&
		len(predicate.listStems()) >= minTermGapStemCount && !containsAnyStem(predicate.listStems(), subject.words.listStems()) && !s.hasUnintroducedReference(predicate)
}

// findKeySubject reports false unless the whole subject of tokens is a key term.
func (s *source) findKeySubject(tokens phrase) (nounChunk, bool) {
	parsed, isParsed := parseClause(tokens)
	for _, chunk := range s.listTermChunks(parsed.subject) {
		if isParsed && len(parsed.setting) == 0 && len(chunk.words) == len(parsed.subject.removeArticle()) {
			return chunk, s.isKeyTerm(chunk.words)
		}
	}
	return nounChunk{}, false
}

// listSubjectTerms returns the terms that the pages define or name, and the key terms that a sentence has as its subject.
func (s *source) listSubjectTerms() []definition {
	terms := slices.DeleteFunc(slices.Clone(s.getTaughtTerms()), func(taught definition) bool { return taught.statement.IsHeading })
	for _, next := range s.sentences {
		chunk, isFound := s.findKeySubject(next.tokens)
		found := newDefinition(next, chunk.words, nil)
		if isFound && next.role == roleExposition && !slices.ContainsFunc(terms, func(other definition) bool { return other.key == found.key }) {
			terms = append(terms, found)
		}
	}
	return terms
}

// listSimilarTerms returns the terms that fit the grammar of answer and that its sentence does not have, most similar first.
func (s *source) listSimilarTerms(about sentence, answer phrase, terms []definition) []string {
	right := newDefinition(about, answer, nil)
	if defined, isDefined := s.definitionByKey[right.key]; isDefined {
		right.meaning = defined.meaning
	}
	others := slices.DeleteFunc(slices.Clone(terms), func(other definition) bool {
		return other.term.isPlural() != answer.isPlural() || other.term.containsName() != answer.containsName() || countSimilarities(other, right) < minSimilarityCount ||
			containsKey(about.key, other.key) || mayAlsoBeRight(other, right) || s.areAliases(other.term, answer)
	})
	slices.SortStableFunc(others, func(first, second definition) int {
		return cmp.Compare(countSimilarities(second, right), countSimilarities(first, right))
	})
	var texts []string
	for _, other := range others {
		texts = append(texts, other.term.String())
	}
	return texts
}

// draftNamedTermGaps blanks the term in "... is called X" where the grammar is too involved for a definition. A
// sentence that opens with "Such" or "These" is quoted with the one before it.
func draftNamedTermGaps(s *source) []candidate {
	var candidates []candidate
	for _, statement := range s.listExpositoryStatements() {
		tokens := cutAtClauseEnd(statement.tokens)
		named, isFound := findNaming(tokens)
		if !isFound || named.isAlias || statement.clauseStart > 0 || len(tokens) > maxGapSentenceLength || !s.isWorthNaming(named.getTerm()) {
			continue
		}
		if _, hasSecondNaming := findNaming(tokens[named.end:]); hasSecondNaming || tokens.getToken(named.end).lower == "or" {
			continue
		}
		prompt, clue, firstIndex := formatGapPrompt(tokens, named.start, named.end), slices.Concat(named.before, tokens[named.end:]), statement.passageStartIndex
		isClear := s.isQuotable(clue)
		if demonstratives[tokens[0].lower] && !statement.IsParagraphStart && firstIndex > s.pageStatements[0].Index {
			previous := s.sentences[statement.Index-1]
			isClear = previous.isLessonProse() && !previous.isWorking() && !previous.pointsBack() && len(previous.tokens) <= maxGapSentenceLength &&
				s.isQuotable(previous.tokens) && !tokens[1:].refersToContext()
			prompt = strings.Replace(prompt, gapInstruction, gapInstruction+formatSentence(previous.tokens)+" ", 1)
			clue, firstIndex = slices.Concat(previous.tokens, clue), previous.Index
		}
		if !isClear || !s.hasClue(clue) || statement.isWorking() || revealsAnswer(prompt, named.getTerm()) {
			continue
		}
		next := s.newCandidate(statement, 0, studyengine.Item{Mode: studyengine.ItemModeQuiz, Prompt: prompt, AnswerKey: named.getTerm().String()})
		next.Passage = s.getPassage(firstIndex, statement.Index)
		candidates = append(candidates, next)
	}
	return candidates
}

var demonstratives = textanalysis.NewWordSet(`this these such`)

// isWorthNaming is false for an everyday word, and for a name that the pages give in passing.
func (s *source) isWorthNaming(term phrase) bool {
	isTechnical := len(term) > 1 || s.isSpecialistTerm(term) || abstractEndingPattern.MatchString(term[0].lower)
	return (s.isCentral(term) || isTechnical && !term.containsName()) && !s.isGarbled(term) && !digitPattern.MatchString(term.String())
}
