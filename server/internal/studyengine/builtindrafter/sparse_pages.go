package builtindrafter

import (
	"fmt"
	"slices"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

const (
	// A topic sentence outside these bounds says too little, or holds its own details. In tokens.
	minTopicSentenceLength = 6
	maxTopicSentenceLength = 30
	minDetailSentenceCount = 2
	minClaimStemCount      = 4
	// supportBonus is the score for each sentence that takes up the claim.
	supportBonus = 0.5
)

// draftSparsePagePrompts serves dense prose, which has few definitions and headings. It skips a
// sentence that answers an item in selected.
func draftSparsePagePrompts(s *source, selected []candidate) []candidate {
	return slices.DeleteFunc(draftTopicSentencePrompts(s), func(next candidate) bool {
		return slices.ContainsFunc(selected, func(other candidate) bool {
			return other.sentenceIndex == next.sentenceIndex || other.Mode == next.Mode
		})
	})
}

// draftTopicSentencePrompts asks for the details behind a statement that opens a paragraph.
func draftTopicSentencePrompts(s *source) []candidate {
	var candidates []candidate
	for _, statement := range s.listExpositoryStatements() {
		claim := cutAtAfterthought(cutAtClauseEnd(statement.tokens))
		if !statement.IsParagraphStart || statement.IsListItem || statement.RefersBack() || !s.isExplainableClaim(claim) {
			continue
		}
		paragraph := s.listParagraphOpening(statement.Index)
		if len(paragraph) <= minDetailSentenceCount {
			continue
		}
		if supportingCount := countSupportingSentences(claim, paragraph[1:]); supportingCount > 0 {
			candidates = append(candidates, s.newSectionCandidate(section{sentences: paragraph}, supportBonus*float64(supportingCount), studyengine.Item{
				Mode:   studyengine.ItemModeTeaching,
				Prompt: fmt.Sprintf("A friend who is new to the subject reads: “%s” Explain it in your own words, with supporting details.", formatSentence(claim)),
			}))
		}
	}
	return candidates
}

// generalizationStems show that a sentence sums up, judges or explains, so that details follow it.
var generalizationStems = textanalysis.ListContentStems(textanalysis.SplitWords(`
	advance affect argue basis cause challenge change common complex concept contribute controversial criticism crucial
	decline depend develop differ difference different diverse diversity dominate effect enable essential evidence explain explanation
	factor framework fundamental impact important improve increase influence influential necessary numerous
	promote realize reason reform regard reject role significant struggle suffer theory threaten transform
	variety various vary vital widespread characterise characterize critical favor favour oppose opposition rooted revolutionise
	revolutionize consequence advantage ensure determine require weaken strengthen encourage emphasise emphasize`))

func isGeneralization(claim phrase) bool {
	return slices.ContainsFunc(claim, func(word token) bool {
		return !word.isCapitalized() && containsAnyStem(generalizationStems, word.stems)
	})
}

// bareFactWords show that a sentence only names, locates or adds something.
var bareFactWords = textanalysis.NewWordSet(`example drawn called named name located situated born also his her son daughter wife husband`)

// isExplainableClaim rejects a sentence that reports one figure, name or event, and so leaves nothing to explain.
func (s *source) isExplainableClaim(tokens phrase) bool {
	if len(tokens) < minTopicSentenceLength || len(tokens) > maxTopicSentenceLength || tokens.findWords("because") >= 0 ||
		tokens[len(tokens)-1].hasTag("WRB", "IN", "CC", "WDT") {
		return false
	}
	parsed, _ := parseClause(tokens)
	// "The inscription shows" continues a story.
	isParticular := len(parsed.subject) == 2 && parsed.subject.startsWith("the") && !parsed.subject.isName()
	// "X is important" gives too little to explain.
	if len(parsed.rest.listStems()) < minClaimStemCount || isParticular || parsed.subject.startsWith("some") || parsed.rest.startsWith("not") {
		return false
	}
	hasFigure := containsFigure(tokens) || slices.ContainsFunc(tokens, func(word token) bool { return monthNames[word.lower] && word.isCapitalized() })
	return isGeneralization(tokens[len(tokens)-len(parsed.rest)-1:]) && !hasFigure && !tokens.containsAny(bareFactWords) && !tokens.containsAny(figureWords) &&
		tokens.findWords("not only") < 0 && tokens.findWords("as well") < 0 && s.isSelfContained(tokens) &&
		s.namesCentralTerm(parsed.subject) && !s.hasUnintroducedReference(parsed.subject)
}

// countSupportingSentences counts the sentences that take up a word of claim, or refer back.
func countSupportingSentences(claim phrase, sentences []sentence) int {
	return len(slices.DeleteFunc(slices.Clone(sentences), func(next sentence) bool {
		return !next.RefersBack() && !next.isExample && !containsAnyStem(next.tokens.listStems(), claim.listStems())
	}))
}
