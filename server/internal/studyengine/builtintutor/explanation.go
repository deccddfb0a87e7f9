package builtintutor

import (
	"cmp"
	"maps"
	"slices"
	"strings"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

const (
	// maxTopicTermCount separates "What is active transport?" from a question about a fact.
	maxTopicTermCount = 3
	maxBoldTermCount  = 4
)

var (
	matchCounts      = countByDepth{brief: 1, standard: 3, detailed: 5}
	followingCounts  = countByDepth{brief: 0, standard: 1, detailed: 3}
	definitionCounts = countByDepth{brief: 0, standard: 0, detailed: 3}
)

// composeExplanation answers a question about a fact, a reason, a process, a list or a term.
func (c *composer) composeExplanation(asked question) answer {
	found := c.findAnswer(asked.query)
	if !found.isCovered {
		return c.composeRefusal(found)
	}
	ranked := c.rankSentences(found, asked.intent)
	lead := ranked[0]
	composed := answer{boldStems: c.selectBoldStems(found), ranked: takeFirst(ranked, c.getCount(matchCounts))}

	items := c.findListItems(lead, asked.intent)
	if asked.intent == intentList && len(items) == 0 {
		if kinds := c.findKinds(found); len(kinds) > 1 {
			composed.addSection(section{layout: layoutList, sentenceIndexes: kinds})
			return composed
		}
	}
	passage := []int{lead}
	if len(items) == 0 {
		passage = append(passage, c.findFollowingSentences(lead, asked.intent)...)
		for next := slices.Max(passage) + 1; slices.Contains(composed.ranked, next) && c.document.IsSameParagraph(lead, next); next++ {
			passage = append(passage, next)
		}
	}
	composed.addSection(section{sentenceIndexes: c.addAntecedents(passage)})
	composed.addSection(section{layout: layoutList, sentenceIndexes: items})
	related := removeAll(composed.ranked, composed.listSentenceIndexes())
	composed.addSection(section{heading: "Related", sentenceIndexes: c.addAntecedents(related)})
	c.addDefinitions(&composed, c.getCount(definitionCounts))
	return composed
}

// findFollowingSentences returns the sentences after lead that carry its explanation on.
func (c *composer) findFollowingSentences(lead int, asked intent) []int {
	var following []int
	for next := lead + 1; len(following) < c.getCount(followingCounts) && c.document.IsSameParagraph(lead, next); next++ {
		isExplanation := asked != intentFact && c.document.Sentences[next].RefersBack() || asked == intentHow
		if !isExplanation && c.request.Depth != studyengine.DepthDetailed {
			break
		}
		following = append(following, next)
	}
	return following
}

// addAntecedents appends the sentences without which the selected ones are incomplete: the one
// that an opening "It" refers to, and the other half of a sentence that spans two pages.
func (c *composer) addAntecedents(selected []int) []int {
	completed := slices.Clone(selected)
	for _, sentenceIndex := range selected {
		sentence := c.document.Sentences[sentenceIndex]
		if sentence.IsContinuation || sentence.RefersBack() && c.document.IsSameParagraph(sentenceIndex-1, sentenceIndex) {
			completed = append(completed, sentenceIndex-1)
		}
		if next := sentenceIndex + 1; next < len(c.document.Sentences) && c.document.Sentences[next].IsContinuation {
			completed = append(completed, next)
		}
	}
	return completed
}

// addDefinitions appends the pages' definitions of the terms that the answer uses.
func (c *composer) addDefinitions(composed *answer, maxCount int) {
	if maxCount == 0 {
		return
	}
	shown := composed.listSentenceIndexes()
	var usedKeys []string
	for _, sentenceIndex := range shown {
		usedKeys = append(usedKeys, textanalysis.MakePhraseKey(c.document.Sentences[sentenceIndex].Words))
	}
	usedText := " " + strings.Join(usedKeys, " | ") + " "

	var selected []int
	isDefined := map[string]bool{}
	for _, definition := range c.getDefinitions() {
		isNeeded := !isDefined[definition.Key] && strings.Contains(usedText, " "+definition.Key+" ")
		isDefined[definition.Key] = true
		if isNeeded && !slices.Contains(shown, definition.SentenceIndex) && len(selected) < maxCount {
			selected = append(selected, definition.SentenceIndex)
			composed.boldKeys = append(composed.boldKeys, definition.Key)
		}
	}
	composed.addSection(section{heading: "Words to know", layout: layoutList, sentenceIndexes: selected})
}

// selectBoldStems returns the stems of the query's rarest terms and of their variants.
func (c *composer) selectBoldStems(found finding) map[string]bool {
	terms := slices.Clone(found.query.Terms)
	slices.SortStableFunc(terms, func(first, second textanalysis.Word) int {
		return cmp.Compare(textanalysis.MeasureRarity(second, c.dictionary), textanalysis.MeasureRarity(first, c.dictionary))
	})
	boldStems := maps.Clone(found.MatchedStems)
	for _, term := range terms[min(maxBoldTermCount, len(terms)):] {
		delete(boldStems, term.Stem)
	}
	return boldStems
}
