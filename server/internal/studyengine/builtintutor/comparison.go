package builtintutor

import (
	"maps"
	"slices"
	"strings"

	"dogear/server/internal/studyengine/retrieval"
	"dogear/server/internal/studyengine/textanalysis"
)

var (
	sideCounts   = countByDepth{brief: 1, standard: 1, detailed: 3}
	sharedCounts = countByDepth{brief: 0, standard: 1, detailed: 2}
)

// composeComparison describes each side under its own heading, then adds the sentences that
// name both.
func (c *composer) composeComparison(asked question) answer {
	names := completeSharedNoun(asked.comparedTexts)
	var sides [2]finding
	var rankings [2][]int
	for side, name := range names {
		if sides[side] = c.findAnswer(retrieval.ParseQuery(name)); sides[side].isCovered {
			rankings[side] = c.rankSentences(sides[side], intentDefinition)
		}
	}
	if !sides[0].isCovered && !sides[1].isCovered {
		return c.composeRefusal(c.search(asked.query))
	}
	shared := slices.DeleteFunc(slices.Clone(rankings[0]), func(sentenceIndex int) bool { return !slices.Contains(rankings[1], sentenceIndex) })

	composed := answer{title: "Side by side", boldStems: map[string]bool{}}
	sharedCount := c.getCount(sharedCounts)
	for side, name := range names {
		maps.Copy(composed.boldStems, sides[side].MatchedStems)
		if !sides[side].isCovered {
			composed.addSection(section{heading: textanalysis.Capitalize(name), note: "The chosen pages don’t cover this."})
			continue
		}
		own := slices.DeleteFunc(slices.Clone(rankings[side]), func(sentenceIndex int) bool {
			return slices.Contains(shared, sentenceIndex) && !sides[side].isSubjectOf(c.document.Sentences[sentenceIndex])
		})
		if len(own) == 0 {
			sharedCount = max(sharedCount, 1)
		}
		composed.addSection(section{heading: textanalysis.Capitalize(name), sentenceIndexes: c.addAntecedents(takeFirst(own, c.getCount(sideCounts)))})
	}
	shared = removeAll(shared, composed.listSentenceIndexes())
	composed.addSection(section{heading: "Both", sentenceIndexes: c.addAntecedents(takeFirst(shared, sharedCount))})
	return composed
}

// adjectiveEndings mark a word that needs a noun after it.
var adjectiveEndings = []string{"ive", "al", "ic", "ple", "ed", "ary", "ous"}

// completeSharedNoun turns "active" and "passive transport" into "active transport" and
// "passive transport".
func completeSharedNoun(names [2]string) [2]string {
	first, second := textanalysis.SplitWords(names[0]), textanalysis.SplitWords(names[1])
	isAdjective := len(first) == 1 && slices.ContainsFunc(adjectiveEndings, func(ending string) bool {
		return strings.HasSuffix(first[0].Folded, ending)
	})
	if isAdjective && len(second) == 2 && !second[0].IsStopWord {
		names[0] += " " + second[1].Text
	}
	return names
}
