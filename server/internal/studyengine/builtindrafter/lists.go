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
	maxListEntryCount = 7
	// maxListItemWordCount separates a list of names from a list of explanations.
	maxListItemWordCount = 12
	// maxInlineEntryLength separates an entry of "a, b and c" from a clause, in tokens.
	maxInlineEntryLength = 6
)

var listEntryEndPattern = regexp.MustCompile(`[.,;]*(?: and| or)?[.,;]*$`)

// countedList is a list whose introduction says how many entries it has.
type countedList struct {
	sentence     sentence
	introduction phrase
	// countIndex is the index of the number word in introduction.
	countIndex int
	entries    []string
	passage    string
}

var (
	listOpenings      = []string{":", "—", "–", "namely", ", i . e", ", viz"}
	listAnnouncements = []string{"these are", "they are"}
)

// findCountedLists finds "X has three parts" followed by three entries: in its sentence, in the next one or as list items.
func (s *source) findCountedLists() []countedList {
	var lists []countedList
	for _, statement := range s.pageStatements {
		introduction, rest := splitListIntroduction(statement.tokens)
		countIndex := slices.IndexFunc(introduction, func(word token) bool { return parseCount(word) > 0 })
		if countIndex < 0 || statement.role != roleExposition || !s.isListIntroduction(introduction, countIndex) {
			continue
		}
		entries, lastIndex := splitInlineList(rest), statement.Index
		if len(rest) == 0 {
			entries, lastIndex = s.listFollowingEntries(statement.Index)
		}
		if len(entries) == parseCount(introduction[countIndex]) {
			lists = append(lists, countedList{statement, introduction, countIndex, entries, s.getPassage(statement.passageStartIndex, lastIndex)})
		}
	}
	return lists
}

func splitListIntroduction(tokens phrase) (introduction, rest phrase) {
	for _, opening := range listOpenings {
		if introduction, rest, isFound := tokens.cutAround(opening); isFound {
			return introduction, rest
		}
	}
	return tokens, nil
}

var categoryNouns = textanalysis.NewWordSet(`
	types kinds forms classes categories groups branches components divisions factors methods reasons ways levels`)

// incidentalListWords mark a list of relatives, or of the parts of something that an earlier sentence names.
var incidentalListWords = textanalysis.NewWordSet(`sons daughters wives brothers sisters entire`)

// isListIntroduction reports whether tokens stand alone, and say of what they count the members.
func (s *source) isListIntroduction(tokens phrase, countIndex int) bool {
	isOpenEnded := tokens.getLast().isNoun() && tokens.getLast().lower != "things" || countIndex == 0
	isExistential := (tokens.startsWith("there are") || tokens.startsWith("there were")) && !tokens.refersToContext() &&
		!tokens.containsAny(pronouns) && !tokens.containsAny(sequenceWords) && !hasBareReference(tokens)
	counted := findNounChunks(tokens[countIndex+1:])
	isTaught := len(counted) > 0 && (s.isCentral(counted[0].words) || counted[0].words.containsAny(partNouns) || counted[0].words.containsAny(categoryNouns))
	return isTaught && !tokens.containsAny(incidentalListWords) && !tokens.containsAny(signpostWords) && isOpenEnded && len(tokens) <= maxQuestionLength && s.namesCentralTerm(tokens) &&
		(isExistential || s.isSelfContained(tokens))
}

// listFollowingEntries returns the list items after the sentence at index, or the entries of a following "These are a, b and c".
func (s *source) listFollowingEntries(index int) (entries []string, lastIndex int) {
	following := s.sentences[index+1 : s.pageStatements[len(s.pageStatements)-1].Index+1]
	if len(following) > 0 && slices.ContainsFunc(listAnnouncements, following[0].tokens.startsWith) {
		return splitInlineList(following[0].tokens[2:].trimPunctuation()), index + 1
	}
	for _, next := range following {
		if !next.IsListItem || len(next.Words) > maxListItemWordCount {
			break
		}
		entries = append(entries, listEntryEndPattern.ReplaceAllString(next.Text, ""))
	}
	return entries, index + len(entries)
}

// splitInlineList returns the entries of "a, b and c", or nil if tokens are not such a list.
func splitInlineList(tokens phrase) []string {
	var entries []string
	start := 0
	for index := range len(tokens) + 1 {
		word := tokens.getToken(index).lower
		// Without a comma before it, "or" gives a second name: "a wall or pericarp".
		isLastSeparator := word == "and" || word == "and/or" || word == "or" && index == start
		if word != "," && word != ";" && word != "" && !isLastSeparator {
			continue
		}
		entry := tokens[start:index]
		if len(entry) > maxInlineEntryLength || slices.ContainsFunc(entry, token.isFiniteVerb) || digitPattern.MatchString(entry.String()) ||
			entry.containsAny(sequenceWords) || entry.containsAny(wordingWords) || entry.containsAny(contextWords) || entry.containsAny(evasiveWords) {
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
