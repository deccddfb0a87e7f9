package builtindrafter

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

const (
	blank = "_____"
	// A gap sentence outside these bounds gives too little to go on, or too much to read. In tokens.
	minGapSentenceLength = 7
	maxGapSentenceLength = 32
	// minGapTermWeight keeps gaps to terms that matter.
	minGapTermWeight = 0.25
)

func draftQuizItems(s *source) []candidate {
	candidates := draftDefinitionQuizItems(s)
	for _, sentence := range s.pageSentences {
		tokens := cutAtClauseEnd(sentence.tokens)
		isListIntroduction := strings.HasSuffix(sentence.Text, ":")
		if len(tokens) < minGapSentenceLength || len(tokens) > maxGapSentenceLength || isListIntroduction || !s.isSelfContained(tokens) {
			continue
		}
		candidates = slices.Concat(candidates, draftTermGaps(s, sentence, tokens), draftNumberGaps(s, sentence, tokens))
	}
	return candidates
}

// draftDefinitionQuizItems asks for each defined term: with choices and as a short answer in turn.
func draftDefinitionQuizItems(s *source) []candidate {
	var candidates []candidate
	for index, definition := range s.listPageDefinitions() {
		sentence := s.sentences[definition.SentenceIndex]
		item := studyengine.Item{Mode: studyengine.ItemModeQuiz, AnswerKey: definition.term.String()}
		clue := cutAtClauseEnd(splitTokens(definition.Meaning))
		if definition.isSubject && !definition.term.isName() {
			item.Prompt = fmt.Sprintf("Which term means “%s”?", clue)
		} else if s.isSelfContained(sentence.tokens) {
			start := sentence.tokens.findWords(definition.term.joinLower())
			item.Prompt = formatGapPrompt(sentence.tokens, start, start+len(definition.term))
		}
		if item.Prompt == "" || len(clue) > maxGapSentenceLength || revealsAnswer(item.Prompt, definition.term) {
			continue
		}
		if index%2 == 0 {
			item.Choices = arrangeChoices(item, s.findWrongTerms(definition.term, sentence))
		}
		next := s.newCandidate(sentence, definitionPriority, item)
		next.topic = definition.Key
		candidates = append(candidates, next)
	}
	return candidates
}

// revealsAnswer reports whether prompt holds the word that distinguishes answer, which is its first.
func revealsAnswer(prompt string, answer phrase) bool {
	stems := answer.listStems()
	return len(stems) == 0 || slices.Contains(splitTokens(prompt).listStems(), stems[0])
}

func draftTermGaps(s *source, sentence sentence, tokens phrase) []candidate {
	var candidates []candidate
	for _, chunk := range findNounChunks(tokens) {
		key, end := chunk.words.getKey(), chunk.start+len(chunk.words)
		if !s.isQuizTerm(chunk.words) || s.termWeights[key] < minGapTermWeight || !isWholeNounPhrase(tokens, chunk) {
			continue
		}
		item := studyengine.Item{Mode: studyengine.ItemModeQuiz, Prompt: formatGapPrompt(tokens, chunk.start, end), AnswerKey: chunk.words.String()}
		if revealsAnswer(item.Prompt, chunk.words) || !s.hasClue(slices.Concat(tokens[:chunk.start], tokens[end:])) {
			continue
		}
		if item.Choices = arrangeChoices(item, s.findWrongTerms(chunk.words, sentence)); item.Choices != nil {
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
	if term.isName() || term.containsAny(sequenceWords) || len(term.listStems()) < len(term) {
		return false
	}
	if slices.ContainsFunc(s.definitions, func(other definition) bool { return other.Key == key }) {
		return true
	}
	return s.repeatedTerms[key] && !vagueNouns[term[len(term)-1].lower] && (len(term) > 1 || s.isSpecialistTerm(term))
}

// isWholeNounPhrase rejects part of a longer phrase, and an entry of a list, where other terms would fit too.
func isWholeNounPhrase(tokens phrase, chunk nounChunk) bool {
	previous, next := tokens.getToken(chunk.start-1), tokens.getToken(chunk.start+len(chunk.words))
	return !previous.hasTag("CC", ",", "POS", "VBN", "VBG", "JJR", "JJS") && previous.lower != "as" && previous.lower != "like" &&
		!next.hasTag("CC", "POS", "JJ", "VBG") && (next.text != "," || chunk.start <= 1)
}

// hasClue reports whether the words around a gap name something that ties the sentence to its subject matter.
func (s *source) hasClue(tokens phrase) bool {
	const minClueStemCount = 4
	return len(tokens.listStems()) >= minClueStemCount && slices.ContainsFunc(findNounChunks(tokens), func(chunk nounChunk) bool {
		return s.termWeights[chunk.words.getKey()] > 0 || chunk.words.isName()
	})
}

var (
	yearPattern     = regexp.MustCompile(`^(?:1\d|20)\d\d$`)
	quantityPattern = regexp.MustCompile(`^[1-9]\d{0,2}(?:\.\d)?$`)
)

// draftNumberGaps asks for the year or the quantity in a sentence that has one number and is about a key term.
func draftNumberGaps(s *source, sentence sentence, tokens phrase) []candidate {
	isNumber := func(word token) bool { return strings.ContainsAny(word.text, "0123456789") }
	index := slices.IndexFunc(tokens, isNumber)
	parsed, _ := parseClause(tokens)
	isAboutTerm := s.repeatedTerms[parsed.subject.getKey()] || parsed.subject.isName()
	if index < 1 || slices.ContainsFunc(tokens[index+1:], isNumber) || !isAboutTerm {
		return nil
	}
	number, previous, next := tokens[index], tokens[index-1], tokens.getToken(index+1)
	item := studyengine.Item{Mode: studyengine.ItemModeQuiz, Prompt: formatGapPrompt(tokens, index, index+1), AnswerKey: number.text}
	switch {
	case yearPattern.MatchString(number.text) && previous.lower == "in" && !next.isNoun():
		item.Prompt = strings.Replace(item.Prompt, gapInstruction, "Fill in the year: ", 1)
	case quantityPattern.MatchString(number.text) && !previous.isNoun() && number.hasSpaceBefore && !next.isCapitalized() && (next.isNoun() || next.text == "%"):
		if item.Choices = arrangeChoices(item, listWrongQuantities(number.text, next)); item.Choices == nil {
			return nil
		}
	default:
		return nil
	}
	gap := s.newCandidate(sentence, 0, item)
	gap.topic = "number " + parsed.subject.getKey()
	return []candidate{gap}
}

const gapInstruction = "Fill in the gap: "

func formatGapPrompt(tokens phrase, start, end int) string {
	gapped := slices.Concat(tokens[:start], phrase{{text: blank, hasSpaceBefore: tokens[start].hasSpaceBefore}}, tokens[end:])
	if article := gapped.getToken(start - 1).lower; article == "a" || article == "an" {
		gapped[start-1].text = "a(n)"
	}
	return gapInstruction + textanalysis.Capitalize(gapped.String()) + "."
}
