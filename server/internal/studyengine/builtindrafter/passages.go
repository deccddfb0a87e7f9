package builtindrafter

import (
	"regexp"
	"slices"

	"dogear/server/internal/studyengine/textanalysis"
)

const (
	minPassageStemCount = 20
	// maxFigureSentenceCount is how many sentences of a passage can have numbers before it is a calculation or a statistic.
	maxFigureSentenceCount = 1
)

// listPassages returns each run of the page's sentences that is long enough to teach and can be read alone.
func (s *source) listPassages() []section {
	var passages []section
	for _, first := range s.listExpositoryStatements() {
		passage := section{sentences: s.listFollowingProse(first.Index)}
		// Directly below a heading, "It" and "These" stand for the title.
		followsHeading := first.Index > 0 && s.sentences[first.Index-1].IsHeading && titlePronouns[s.sentences[first.Index].tokens.getToken(0).lower]
		if first.clauseStart == 0 && passage.isTeachable() && passage.countStems() >= minPassageStemCount && (followsHeading || !passage.sentences[0].pointsBack()) {
			passages = append(passages, passage)
		}
	}
	return passages
}

var titlePronouns = textanalysis.NewWordSet(`it they this these`)

// listFollowingProse returns the statements from firstIndex on that fit a teaching passage. It goes on
// into the next paragraph only if the first is too short.
func (s *source) listFollowingProse(firstIndex int) []sentence {
	var passage section
	figureSentenceCount := 0
	for _, next := range s.sentences[firstIndex:min(len(s.sentences), firstIndex+maxTeachingSentenceCount)] {
		if containsFigure(next.tokens) {
			figureSentenceCount++
		}
		isComplete := next.IsParagraphStart && len(passage.sentences) > 0 && (passage.isTeachable() || next.IsListItem || readLabel(next) != nil)
		if isComplete || !next.isLessonProse() || next.isWorking() || next.PageIndex != s.pageIndex || figureSentenceCount > maxFigureSentenceCount {
			break
		}
		passage.sentences = append(passage.sentences, next)
	}
	return passage.sentences
}

// workedExamplePattern matches a reference to a listing or an equation, a function call, and an identifier such as "RollNumber".
var workedExamplePattern = regexp.MustCompile(`\b(?:Program|Equation|Eq\.|Example) \(?\d|\w\(\)|\b[A-Z][a-z]{2,}[A-Z][a-z]`)

// authorPattern matches the author's "we", as in "we now turn to", and spares "we need food".
var authorPattern = regexp.MustCompile(`(?i)\b(?:let us|we (?:\w+ )?(?:will|now|have|had|saw|see|seen|get|find|look|turn|consider|take|use|write|obtain|learn|read|touch|examine|begin))\b`)

var firstPersonWords = textanalysis.NewWordSet(`we our us`)

// isLessonProse is isExpository, except that it allows "we" for people in general.
func (s sentence) isLessonProse() bool {
	s.tokens = slices.DeleteFunc(slices.Clone(s.tokens), func(word token) bool { return firstPersonWords[word.lower] })
	return s.isExpository() && !authorPattern.MatchString(s.Text)
}

// isWorking reports whether the sentence belongs to a derivation, a program or the description of a figure.
func (s sentence) isWorking() bool {
	return s.tokens.containsSymbol() || s.tokens.containsAny(figureWords) || workedExamplePattern.MatchString(s.Text) || diagramLabelPattern.MatchString(s.Text)
}

var continuationWords = textanalysis.NewWordSet(`second secondly third thirdly lastly because so yet nevertheless nonetheless case`)

// lowerCaseEntryPattern matches a list entry that completes an earlier sentence: "(ii) the force on the floor".
var lowerCaseEntryPattern = regexp.MustCompile(`^\(?\w{1,4}\) \p{Ll}`)

// pointsBack reports whether the sentence opens by continuing an argument or a set of instructions.
func (s sentence) pointsBack() bool {
	const openingLength = 3
	opening := s.tokens[:min(len(s.tokens), openingLength)]
	return s.RefersBack() || lowerCaseEntryPattern.MatchString(s.Text) || hasDemonstrative(opening) || opening[0].tag == "VB" || s.isExample || s.tokens.findWords("above") >= 0 ||
		slices.ContainsFunc([]map[string]bool{sequenceWords, pronouns, contextWords, continuationWords}, opening.containsAny)
}
