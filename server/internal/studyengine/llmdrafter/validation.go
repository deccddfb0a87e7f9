package llmdrafter

import (
	"slices"
	"strings"
	"unicode/utf16"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

const (
	maxTextByteCount        = 600
	maxPassageSentenceCount = 8
	maxShortAnswerWordCount = 4
	maxWrongChoiceCount     = 3
	// minGroundedShare is how many of an open answer's content words its passage must hold.
	minGroundedShare = 0.5
)

// draft is an item as the model wrote it.
type draft struct {
	Mode          studyengine.ItemMode `json:"mode"`
	FirstSentence int                  `json:"firstSentence"`
	LastSentence  int                  `json:"lastSentence"`
	Prompt        string               `json:"prompt"`
	Answer        string               `json:"answer"`
	WrongChoices  []string             `json:"wrongChoices"`
}

// toItem reports false for a draft that is malformed, gives its answer away, or is not supported by its passage.
func (d draft) toItem(pageText string, batch []textanalysis.Sentence) (studyengine.Item, bool) {
	item := studyengine.Item{Mode: d.Mode, Prompt: strings.TrimSpace(d.Prompt), AnswerKey: strings.TrimSpace(d.Answer)}
	isInBatch := d.FirstSentence >= 1 && d.FirstSentence <= d.LastSentence && d.LastSentence <= len(batch)
	if !isInBatch || d.LastSentence-d.FirstSentence >= maxPassageSentenceCount || !isValidText(item.Prompt) {
		return item, false
	}
	item.Passage = string(utf16.Decode(utf16.Encode([]rune(pageText))[batch[d.FirstSentence-1].Start:batch[d.LastSentence-1].End]))
	if d.Mode == studyengine.ItemModeTeaching {
		item.AnswerKey = ""
		return item, true
	}
	if !isValidText(item.AnswerKey) || containsWords(item.Prompt, item.AnswerKey) || measureGroundedShare(item) < minGroundedShare {
		return item, false
	}
	switch d.Mode {
	case studyengine.ItemModeTyping, studyengine.ItemModeApply, studyengine.ItemModeDrawing:
		return item, true
	case studyengine.ItemModeQuiz:
		return addChoices(item, d.WrongChoices)
	default:
		return item, false
	}
}

func addChoices(item studyengine.Item, wrongChoices []string) (studyengine.Item, bool) {
	if len(wrongChoices) == 0 {
		// The device compares a short answer letter for letter.
		return item, len(strings.Fields(item.AnswerKey)) <= maxShortAnswerWordCount && containsWords(item.Passage, item.AnswerKey)
	}
	choices := []string{item.AnswerKey}
	for _, choice := range wrongChoices {
		if isValidText(choice) && !slices.ContainsFunc(choices, func(other string) bool { return joinStems(other) == joinStems(choice) }) {
			choices = append(choices, strings.TrimSpace(choice))
		}
	}
	item.Choices = studyengine.ShuffleChoices(item.Prompt, choices[:min(len(choices), maxWrongChoiceCount+1)])
	return item, len(choices) > 2
}

func isValidText(text string) bool {
	return len(text) <= maxTextByteCount && len(textanalysis.SplitWords(text)) > 0
}

func joinStems(text string) string {
	return textanalysis.JoinStems(textanalysis.SplitWords(text))
}

func containsWords(text, words string) bool {
	return strings.Contains(joinStems(text), joinStems(words))
}

// measureGroundedShare returns the share of the answer's content words that the passage or the prompt holds.
// It is 0 if the answer has a number that neither does.
func measureGroundedShare(item studyengine.Item) float64 {
	source := joinStems(item.Passage + " " + item.Prompt)
	wordCount, groundedCount := 0, 0
	for _, word := range textanalysis.SplitWords(item.AnswerKey) {
		isGrounded := strings.Contains(source, " "+word.Stem+" ")
		if word.IsNumber() && !isGrounded {
			return 0
		}
		if !word.IsStopWord {
			wordCount++
		}
		if !word.IsStopWord && isGrounded {
			groundedCount++
		}
	}
	return float64(groundedCount) / float64(max(1, wordCount))
}

func isRepeated(item studyengine.Item, items []studyengine.Item) bool {
	return slices.ContainsFunc(items, func(other studyengine.Item) bool {
		return other.Mode == item.Mode && (other.Passage == item.Passage || other.Prompt == item.Prompt)
	})
}
