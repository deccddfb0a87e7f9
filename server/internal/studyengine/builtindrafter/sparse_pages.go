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

// draftSparsePagePrompts serves dense prose, which has few definitions and headings. It skips a
// sentence that answers an item in selected.
func draftSparsePagePrompts(s *source, selected []candidate) []candidate {
	return slices.DeleteFunc(append(draftTopicSentencePrompts(s), draftSubtopicPrompts(s)...), func(next candidate) bool {
		return slices.ContainsFunc(selected, func(other candidate) bool {
			return other.sentenceIndex == next.sentenceIndex || other.Mode == next.Mode && other.topic == next.topic
		})
	})
}

// draftSubtopicPrompts asks about a subject that one passage dwells on and the other pages hardly mention.
func draftSubtopicPrompts(s *source) []candidate {
	var candidates []candidate
	for _, statement := range s.pageStatements {
		parsed, isParsed := parseClause(statement.tokens)
		chunks := findNounChunks(parsed.subject)
		if !isParsed || len(chunks) != 1 || statement.passageStartIndex < statement.Index || statement.RefersBack() {
			continue
		}
		term := chunks[0].words
		isBareTerm := len(term) == len(parsed.subject) || len(term)+1 == len(parsed.subject) && articles[parsed.subject[0].lower]
		if !isBareTerm || statement.tokens.findWords("also") >= 0 || !s.isSubtopic(term) || !s.isSpecific(parsed.subject) {
			continue
		}
		sentences := s.listSentencesAbout(term, s.sentences[statement.Index])
		mentionCount := len(slices.DeleteFunc(slices.Clone(sentences), func(next sentence) bool {
			return !containsTerm(next.tokens, term) && !pronouns[next.tokens.getToken(0).lower]
		}))
		if mentionCount >= minTeachingSentenceCount && 2*mentionCount >= s.termCounts[term.getKey()] {
			candidates = append(candidates, s.newTopicCandidate(section{topic: parsed.subject, sentences: sentences}, supportBonus*float64(mentionCount-minTeachingSentenceCount)))
		}
	}
	return candidates
}

// isSubtopic is true for a technical term, and for a person who is named more than once.
func (s *source) isSubtopic(term phrase) bool {
	return s.isQuizTerm(term) && !term.containsName() || isPersonName(term) && s.termCounts[term.getKey()] > 1
}

// draftTopicSentencePrompts asks for the details behind a statement that opens a paragraph.
func draftTopicSentencePrompts(s *source) []candidate {
	var candidates []candidate
	for _, statement := range s.pageStatements {
		claim := cutAtAfterthought(cutAtClauseEnd(statement.tokens))
		if !statement.IsParagraphStart || statement.IsListItem || !s.isExplainableClaim(claim) {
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

// generalizationStems show that a sentence sums up, judges or explains, so that details follow it.
var generalizationStems = textanalysis.ListContentStems(textanalysis.SplitWords(`
	advance affect argue basis cause challenge change common complex concept contribute controversial criticism crucial
	decline depend develop differ difference different diverse diversity dominate effect enable essential evidence explain explanation
	factor framework fundamental grow impact important improve increase influence influential marked necessary numerous observe
	promote realize reason reform regard reject role shape significant struggle suffer theory threaten transform useful
	variety various vary vital widespread`))

// bareFactWords show that a sentence only names, locates or adds something.
var bareFactWords = textanalysis.NewWordSet(`called named name located situated born also its their his her`)

// isExplainableClaim rejects a sentence that reports one figure, name or event, and so leaves nothing to explain.
func (s *source) isExplainableClaim(tokens phrase) bool {
	if len(tokens) < minTopicSentenceLength || len(tokens) > maxTopicSentenceLength || tokens[len(tokens)-1].hasTag("WRB", "IN", "CC", "WDT") {
		return false
	}
	hasFigure := slices.ContainsFunc(tokens, func(word token) bool {
		return digitPattern.MatchString(word.text) && !periodPattern.MatchString(word.text) || monthNames[word.lower] && word.isCapitalized()
	})
	isGeneral := slices.ContainsFunc(tokens, func(word token) bool {
		return !word.isCapitalized() && containsAnyStem(generalizationStems, word.stems)
	})
	return isGeneral && !hasFigure && !tokens.containsAny(bareFactWords) && tokens.findWords("not only") < 0 && s.isSelfContained(tokens)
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
