package builtingrader

import (
	"slices"
	"strings"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

// faultKind is a reason to fail an answer, whatever words it shares with the source.
type faultKind int

const (
	faultNone faultKind = iota
	faultRepeatedQuestion
	faultKeywordList
	faultContradiction
	faultWrongNumber
	faultWrongTerm
	faultNoExample
)

type fault struct {
	kind faultKind
	// sourceClause is the part of the source that the answer contradicts.
	sourceClause clause
	// replaced is set for faultWrongTerm.
	replaced substitution
}

// rejectsPoint reports whether the fault undoes the answer's match with a key point.
func (f fault) rejectsPoint(keyPoint point) bool {
	switch f.kind {
	case faultRepeatedQuestion, faultKeywordList:
		return true
	case faultContradiction, faultWrongNumber, faultWrongTerm:
		return measureMatchedShare(keyPoint.terms, f.sourceClause.terms) >= minAlignedShare
	default:
		return false
	}
}

func (a *assessment) findFault() fault {
	switch {
	case a.repeatsQuestion():
		return fault{kind: faultRepeatedQuestion}
	case a.isKeywordList():
		return fault{kind: faultKeywordList}
	}
	if sourceClause, isFound := a.findWrongNumber(); isFound {
		return fault{kind: faultWrongNumber, sourceClause: sourceClause}
	}
	if sourceClause, isFound := a.findContradiction(); isFound {
		return fault{kind: faultContradiction, sourceClause: sourceClause}
	}
	if found, isFound := a.findSubstitution(); isFound {
		return found
	}
	if a.lacksOwnExample() {
		return fault{kind: faultNoExample}
	}
	return fault{}
}

// minRepeatedShare is how much of the prompt an answer must hold to repeat it, and not to choose from it.
const minRepeatedShare = 0.75

func (a *assessment) repeatsQuestion() bool {
	isOnlyPrompt := len(a.answer.terms) > 0 && len(subtractTerms(a.answer.terms, a.prompt.terms)) == 0
	// The answer to "Does A come before B?" may rightly be a sentence of the prompt's words.
	isExpectedSentence := len(subtractTerms(a.source.terms, a.prompt.terms)) == 0 && a.measureCopiedShare() == 1
	return isOnlyPrompt && !isExpectedSentence && measureMatchedShare(a.prompt.terms, a.answer.terms) >= minRepeatedShare
}

const (
	minListedWordCount = 3
	// minUnlinkedWordCount is the length from which English needs a function word.
	minUnlinkedWordCount = 6
	// Prose has about 45% function words.
	maxListFunctionWordShare = 0.1
	minListSourceShare       = 0.75
	// maxListCopiedShare tells scattered words from a terse phrase of the source.
	maxListCopiedShare = 0.7
	// maxShuffledCopiedShare is what chance leaves of the source's word pairs.
	maxShuffledCopiedShare = 0.25
)

// isKeywordList reports whether the answer strings the source's words together without making a statement.
func (a *assessment) isKeywordList() bool {
	words := slices.DeleteFunc(slices.Clone(a.answer.words), func(word textanalysis.Word) bool { return word.Folded == "and" || word.Folded == "or" })
	expectedWords := textanalysis.SplitWords(a.request.GetExpectedAnswer())
	isExpectedProse := !a.rubric.isList && len(textanalysis.ListContentStems(expectedWords)) >= minListedWordCount
	if !isExpectedProse || len(words) < minListedWordCount {
		return false
	}
	functionWordCount, sourceWordCount := 0, 0
	spellings := map[string]bool{}
	for _, word := range slices.Concat(a.source.words, a.prompt.words) {
		spellings[word.Folded] = true
	}
	for _, word := range words {
		if word.IsStopWord {
			functionWordCount++
		}
		if spellings[word.Folded] {
			sourceWordCount++
		}
	}
	wordCount, copiedShare := float64(len(words)), a.measureCopiedShare()
	if float64(functionWordCount) > maxListFunctionWordShare*wordCount {
		return sourceWordCount == len(words) && len(words) > minUnlinkedWordCount && copiedShare <= maxShuffledCopiedShare
	}
	separatorCount := strings.Count(a.request.Answer, ",") + strings.Count(a.request.Answer, ";") + strings.Count(strings.TrimSpace(a.request.Answer), "\n")
	isSeparated := 2*(separatorCount+1) >= len(words) && separatorCount >= 2
	if isSeparated || len(words) >= minUnlinkedWordCount {
		return copiedShare < 1 && (isSeparated || float64(sourceWordCount) >= minListSourceShare*wordCount)
	}
	return sourceWordCount == len(words) && copiedShare < maxListCopiedShare
}

// measureCopiedShare returns the share of the answer's adjacent word pairs that are adjacent in the source too.
func (a *assessment) measureCopiedShare() float64 {
	isSourcePair := map[[2]string]bool{}
	for index := 1; index < len(a.source.words); index++ {
		isSourcePair[[2]string{a.source.words[index-1].Stem, a.source.words[index].Stem}] = true
	}
	copiedCount := 0
	for index := 1; index < len(a.answer.words); index++ {
		if isSourcePair[[2]string{a.answer.words[index-1].Stem, a.answer.words[index].Stem}] {
			copiedCount++
		}
	}
	return float64(copiedCount) / float64(max(1, len(a.answer.words)-1))
}

// minExampleTermCount is how many words of the learner's own it takes to describe a situation.
const minExampleTermCount = 2

// lacksOwnExample is true when an apply item has no single right answer and the answer only restates the idea.
func (a *assessment) lacksOwnExample() bool {
	return a.request.Item.Mode == studyengine.ItemModeApply && a.request.Item.AnswerKey == "" &&
		len(subtractTerms(a.answer.terms, slices.Concat(a.source.terms, a.prompt.terms))) < minExampleTermCount
}
