package builtindrafter

import (
	"fmt"
	"slices"
	"strings"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

const (
	maxListEntryCount = 7
	// maxInlineEntryLength separates an entry of "a, b and c" from a clause, in tokens.
	maxInlineEntryLength = 6
)

// countedList is a list whose introduction says how many entries it has.
type countedList struct {
	sentence     sentence
	introduction phrase
	// countIndex is the index of the number word in introduction.
	countIndex int
	entries    []string
	passage    string
}

// findCountedLists finds "X has three parts:" followed by three entries, in its sentence or as list items.
func (s *source) findCountedLists() []countedList {
	var lists []countedList
	for _, sentence := range s.pageStatements {
		introduction, rest, _ := sentence.tokens.cutAround(":")
		countIndex := slices.IndexFunc(introduction, func(word token) bool { return parseCount(word) > 0 })
		if countIndex < 0 || introduction.containsAny(contextWords) || introduction.containsAny(pronouns) ||
			hasBareReference(introduction) || len(introduction) > maxQuestionLength {
			continue
		}
		entries, lastIndex := splitInlineList(rest), sentence.Index
		for len(rest) == 0 && lastIndex < s.pageStatements[len(s.pageStatements)-1].Index && s.sentences[lastIndex+1].IsListItem {
			lastIndex++
			entries = append(entries, strings.TrimRight(s.sentences[lastIndex].Text, ".,;"))
		}
		if len(entries) == parseCount(introduction[countIndex]) {
			lists = append(lists, countedList{sentence, introduction, countIndex, entries, s.getPassage(sentence.passageStartIndex, lastIndex)})
		}
	}
	return lists
}

// splitInlineList returns the entries of "a, b and c", or nil if tokens are not such a list.
func splitInlineList(tokens phrase) []string {
	var entries []string
	start := 0
	for index := range len(tokens) + 1 {
		if word := tokens.getToken(index).lower; word != "," && word != ";" && word != "and" && word != "" {
			continue
		}
		entry := tokens[start:index]
		if len(entry) > maxInlineEntryLength || slices.ContainsFunc(entry, token.isFiniteVerb) {
			return nil
		}
		if len(entry) > 0 {
			entries = append(entries, entry.String())
		}
		start = index + 1
	}
	if len(entries) > maxListEntryCount {
		return nil
	}
	return entries
}

func draftListQuestions(s *source) []candidate {
	var candidates []candidate
	for _, list := range s.findCountedLists() {
		prompt := fmt.Sprintf("%s. Name all %s.", textanalysis.Capitalize(list.introduction.String()), list.introduction[list.countIndex].lower)
		switch {
		case list.countIndex == 0:
			prompt = fmt.Sprintf("Which %s?", list.introduction)
		case len(list.entries) == 2:
			prompt = textanalysis.Capitalize(list.introduction.String()) + ". Name both."
		}
		next := s.newCandidate(list.sentence, definitionPriority, studyengine.Item{
			Mode:      studyengine.ItemModeTyping,
			Prompt:    prompt,
			AnswerKey: textanalysis.Capitalize(strings.Join(list.entries, studyengine.ListSeparator)),
		})
		next.Passage = list.passage
		candidates = append(candidates, next)
	}
	return candidates
}
