package builtindrafter

import (
	"slices"

	"dogear/server/internal/studyengine"
)

// isAgent reports whether chunk is the full name of a person who did something.
func (s *source) isAgent(tokens phrase, chunk nounChunk) bool {
	previous, next := tokens.getToken(chunk.start-1), tokens.getToken(chunk.start+len(chunk.words))
	isWholeName := !next.hasTag("POS", "CC") && next.lower != "of" && !next.isCapitalized() && next.text != "."
	isActing := previous.lower == "by" || (chunk.start == 0 || previous.text == ",") && next.tag == "VBD"
	hasSurname := slices.ContainsFunc(chunk.words, func(word token) bool { return !s.dictionary.Contains(word.lower) })
	return isPersonName(chunk.words) && isWholeName && isActing && hasSurname
}

// draftNameGaps asks who achieved a milestone, if the pages name enough other people.
func draftNameGaps(s *source, statement sentence, tokens phrase) []candidate {
	if parsed, _ := parseClause(tokens); !isMilestone(parsed) || parsed.rest.startsWith("that") {
		return nil
	}
	var candidates []candidate
	for _, chunk := range findNounChunks(tokens) {
		end := chunk.start + len(chunk.words)
		if !s.isAgent(tokens, chunk) || !s.hasClue(slices.Concat(tokens[:chunk.start], tokens[end:])) {
			continue
		}
		item := studyengine.Item{Mode: studyengine.ItemModeQuiz, Prompt: formatGapPrompt(tokens, chunk.start, end), AnswerKey: chunk.words.String()}
		if item.Choices = arrangeChoices(item, s.listOtherAgents(statement)); item.Choices != nil && !revealsAnswer(item.Prompt, chunk.words) {
			next := s.newCandidate(statement, 0, item)
			next.topic = chunk.words.getKey()
			candidates = append(candidates, next)
		}
	}
	return candidates
}

// listOtherAgents returns names that share no word with each other or with the sentence.
func (s *source) listOtherAgents(about sentence) []string {
	var names []string
	usedStems := slices.Concat(splitTokens(about.Text).listStems(), about.tokens.listStems())
	for _, other := range s.sentences {
		for _, chunk := range findNounChunks(other.tokens) {
			if s.isAgent(other.tokens, chunk) && !containsAnyStem(usedStems, chunk.words.listStems()) {
				names, usedStems = append(names, chunk.words.String()), append(usedStems, chunk.words.listStems()...)
			}
		}
	}
	return studyengine.ShuffleChoices(about.Text, names)
}
