package builtindrafter

import (
	"fmt"
	"slices"
	"strings"

	"dogear/server/internal/lexicon"
	"dogear/server/internal/studyengine"
)

const (
	blank = "_____"
	// A gap sentence outside these bounds gives too little to go on, or too much to read. In tokens.
	minGapSentenceLength = 7
	maxGapSentenceLength = 32
	// minGapTermWeight keeps gaps to terms that matter.
	minGapTermWeight = 0.25
	// minGapSimilarityCount keeps out wrong choices that the rest of the sentence rules out at a glance.
	minGapSimilarityCount = 2
)

func draftQuizItems(s *source) []candidate {
	candidates := draftDefinitionQuizItems(s)
	for _, sentence := range s.pageStatements {
		candidates = append(candidates, draftCountQuestions(s, sentence)...)
		tokens := cutAtAfterthought(cutAtClauseEnd(sentence.tokens))
		isListIntroduction := strings.HasSuffix(sentence.Text, ":")
		if len(tokens) < minGapSentenceLength || len(tokens) > maxGapSentenceLength || isListIntroduction || sentence.isExample || !s.isSelfContained(tokens) {
			continue
		}
		candidates = slices.Concat(candidates, draftTermGaps(s, sentence, tokens), draftNumberGaps(s, sentence, tokens), draftNameGaps(s, sentence, tokens))
	}
	return candidates
}

// cutAtAfterthought drops a trailing phrase such as ", causing floods" or ": one of them".
func cutAtAfterthought(tokens phrase) phrase {
	parsed, _ := parseClause(tokens)
	for index := len(tokens) - len(parsed.rest); index < len(tokens); index++ {
		next := tokens.getToken(index + 1)
		if tokens[index].text == ":" || tokens[index].text == "," && (next.hasTag("VBG", "WRB", "WP") || next.lower == "as") {
			return tokens[:index]
		}
	}
	return tokens
}

// draftDefinitionQuizItems asks for each defined term: with choices and as a short answer in turn.
func draftDefinitionQuizItems(s *source) []candidate {
	var candidates []candidate
	for index, defined := range s.listPageDefinitions() {
		tokens, clue := defined.statement.tokens, cutAtClauseEnd(defined.meaning)
		item := studyengine.Item{Mode: studyengine.ItemModeQuiz, AnswerKey: defined.term.String()}
		if clue.containsAny(pronouns) && defined.statement.clauseStart > 0 {
			continue
		}
		if len(clue) > 0 && !defined.term.isName() {
			item.Prompt = fmt.Sprintf("Which term means “%s”?", clue)
		} else if !defined.term.isName() && s.isSelfContained(tokens) {
			start := tokens.findWords(defined.term.joinLower())
			item.Prompt = formatGapPrompt(tokens, start, start+len(defined.term))
		}
		if item.Prompt == "" || len(clue) > maxGapSentenceLength || revealsAnswer(item.Prompt, defined.term) {
			continue
		}
		if index%2 == 0 {
			item.Choices = arrangeChoices(item, s.findWrongTerms(defined.term, defined.statement, 1))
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

// draftTermGaps blanks a defined term, or the subject, of a general truth. In a narrative, or elsewhere
// in a sentence, several of the pages' terms tend to fit.
func draftTermGaps(s *source, sentence sentence, tokens phrase) []candidate {
	parsed, _ := parseClause(tokens)
	if !parsed.verb.hasTag("VBZ", "VBP") || parsed.rest.startsWith("not") || tokens.findWords("also") >= 0 || parsed.subject.findWords("new") >= 0 {
		return nil
	}
	var candidates []candidate
	for _, chunk := range findNounChunks(tokens) {
		key, end := chunk.words.getKey(), chunk.start+len(chunk.words)
		_, isDefined := s.definitionByKey[key]
		isSubject := key == parsed.subject.getKey()
		isFairGap := isSubject && (isDefined || !chunk.words.containsName()) || isDefined && (len(chunk.words) > 1 || !s.isEverydayWord(chunk.words[0]))
		if !isFairGap || !s.isQuizTerm(chunk.words) || s.termWeights[key] < minGapTermWeight || !isWholeNounPhrase(tokens, chunk) {
			continue
		}
		item := studyengine.Item{Mode: studyengine.ItemModeQuiz, Prompt: formatGapPrompt(tokens, chunk.start, end), AnswerKey: chunk.words.String()}
		if revealsAnswer(item.Prompt, chunk.words) || !s.hasClue(slices.Concat(tokens[:chunk.start], tokens[end:])) {
			continue
		}
		if item.Choices = arrangeChoices(item, s.findWrongTerms(chunk.words, sentence, minGapSimilarityCount)); item.Choices != nil {
			next := s.newCandidate(sentence, s.termWeights[key], item)
			next.topic = key
			candidates = append(candidates, next)
		}
	}
	return candidates
}

// isQuizTerm reports whether term is technical vocabulary of the pages. A name is not: nothing tells
// a person from a place, so its wrong choices would not be plausible.
func (s *source) isQuizTerm(term phrase) bool {
	key := term.getKey()
	if term.isName() || term.containsAny(sequenceWords) || term.containsAny(opinionWords) || len(term.listStems()) < len(term) {
		return false
	}
	if _, isDefined := s.definitionByKey[key]; isDefined {
		return true
	}
	isTechnical := len(term) > 1 && s.termCounts[key] > 1 || s.termCounts[key] > 2 && !s.isEverydayWord(term[0])
	return isTechnical && !vagueNouns[term[len(term)-1].lower]
}

func (s *source) isEverydayWord(word token) bool {
	level, isListed := s.dictionary.GetLevel(word.lower)
	return isListed && level <= lexicon.LevelGeneral
}

// isWholeNounPhrase rejects part of a longer phrase, and an entry of a list, where other terms would fit too.
func isWholeNounPhrase(tokens phrase, chunk nounChunk) bool {
	previous, next := tokens.getToken(chunk.start-1), tokens.getToken(chunk.start+len(chunk.words))
	return !previous.hasTag("CC", ",", "POS", "VBN", "VBG", "JJR", "JJS") && previous.lower != "as" && previous.lower != "like" &&
		!next.hasTag("CC", "POS", "JJ", "VBG") && (next.text != "," || chunk.start <= 1)
}

// hasClue reports whether the words around a gap name something that ties the sentence to its subject matter.
func (s *source) hasClue(tokens phrase) bool {
	const minClueStemCount = 5
	return len(tokens.listStems()) >= minClueStemCount && slices.ContainsFunc(findNounChunks(tokens), func(chunk nounChunk) bool {
		return s.termWeights[chunk.words.getKey()] > 0 || chunk.words.isName()
	})
}

const gapInstruction = "Fill in the gap: "

func formatGapPrompt(tokens phrase, start, end int) string {
	gapped := slices.Concat(tokens[:start], phrase{{text: blank, hasSpaceBefore: tokens[start].hasSpaceBefore}}, tokens[end:])
	if article := gapped.getToken(start - 1).lower; article == "a" || article == "an" {
		gapped[start-1].text = "a(n)"
	}
	return gapInstruction + formatSentence(gapped)
}
