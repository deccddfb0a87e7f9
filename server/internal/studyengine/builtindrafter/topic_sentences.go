package builtindrafter

import (
	"fmt"
	"regexp"
	"slices"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

const (
	// A topic sentence outside these bounds says too little, or holds its own details. In tokens.
	minTopicSentenceLength = 6
	maxTopicSentenceLength = 30
	minDetailSentenceCount = 2
	// supportBonus is the score for each sentence that takes up the claim.
	supportBonus = 0.5
)

// draftTopicSentencePrompts asks for the details behind a statement that opens a paragraph. It serves
// dense prose, which has few definitions and headings. It skips a sentence that answers an item in selected.
func draftTopicSentencePrompts(s *source, selected []candidate) []candidate {
	var candidates []candidate
	for _, statement := range s.pageStatements {
		claim := cutAtAfterthought(cutAtClauseEnd(statement.tokens))
		isAsked := slices.ContainsFunc(selected, func(other candidate) bool { return other.sentenceIndex == statement.Index })
		if isAsked || !statement.IsParagraphStart || statement.IsListItem || !s.isExplainableClaim(claim) {
			continue
		}
		paragraph := s.listParagraphOpening(statement.Index)
		supportingCount := countSupportingSentences(claim, paragraph[1:])
		if len(paragraph[1:]) >= minDetailSentenceCount && supportingCount > 0 {
			candidates = append(candidates, s.newSectionCandidate(section{sentences: paragraph}, supportBonus*float64(supportingCount), studyengine.Item{
				Mode:   studyengine.ItemModeTeaching,
				Prompt: fmt.Sprintf("A friend who is new to the subject reads: “%s” Explain it in your own words, with supporting details.", formatSentence(claim)),
			}))
		}
	}
	return candidates
}

// bareFactWords show that a sentence only names, locates, dates or adds something.
var bareFactWords = textanalysis.NewWordSet(`called named located situated born headquartered also currently home largest`)

// isExplainableClaim rejects a sentence that reports one figure, name or date, and so leaves nothing to explain.
func (s *source) isExplainableClaim(tokens phrase) bool {
	if len(tokens) < minTopicSentenceLength || len(tokens) > maxTopicSentenceLength || tokens[len(tokens)-1].hasTag("WRB", "IN", "CC", "WDT") {
		return false
	}
	hasFigure := slices.ContainsFunc(tokens, func(word token) bool {
		return digitPattern.MatchString(word.text) && !periodPattern.MatchString(word.text) || monthNames[word.lower] && word.isCapitalized()
	})
	return !hasFigure && !tokens.containsAny(bareFactWords) && tokens.findWords("not only") < 0 && s.isSelfContained(tokens)
}

// periodPattern matches a decade or a century's ordinal.
var periodPattern = regexp.MustCompile(`^(?:\d{4}s|\d\d?th)$`)

// countSupportingSentences counts the sentences that take up a word of claim, or refer back.
func countSupportingSentences(claim phrase, sentences []sentence) int {
	return len(slices.DeleteFunc(slices.Clone(sentences), func(next sentence) bool {
		return !next.RefersBack() && !next.isExample && !containsAnyStem(next.tokens.listStems(), claim.listStems())
	}))
}

// listParagraphOpening returns the statements from firstIndex on that fit a teaching passage.
func (s *source) listParagraphOpening(firstIndex int) []sentence {
	var sentences []sentence
	for _, next := range s.sentences[firstIndex:min(len(s.sentences), firstIndex+maxTeachingSentenceCount)] {
		if len(next.tokens) == 0 || next.PageIndex != s.pageIndex || next.IsParagraphStart && len(sentences) > 0 {
			break
		}
		sentences = append(sentences, next)
	}
	return sentences
}
