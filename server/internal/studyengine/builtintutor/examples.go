package builtintutor

import (
	"regexp"
	"slices"

	"dogear/server/internal/studyengine/retrieval"
)

// maxExampleDistance is how many sentences after a mention of the topic its example may come.
const maxExampleDistance = 2

var (
	exampleCounts     = countByDepth{brief: 1, standard: 2, detailed: 4}
	exampleCuePattern = regexp.MustCompile(`(?i)\b(?:examples?|for instance|such as|e\.g\.|including|imagine|consider|suppose|this is (?:why|how))`)
)

// composeExamples shows the sentences near the topic that announce an example.
func (c *composer) composeExamples(query retrieval.Query) answer {
	found := c.findAnswer(query)
	if !found.isCovered {
		return c.composeRefusal(found)
	}
	ranked := c.rankSentences(found, intentDefinition)
	var examples []int
	for _, mention := range ranked {
		for next := mention; next <= mention+maxExampleDistance && c.document.IsSameParagraph(mention, next); next++ {
			if exampleCuePattern.MatchString(c.document.Sentences[next].Text) && !slices.Contains(examples, next) {
				examples = append(examples, next)
			}
		}
	}
	composed := answer{boldStems: c.selectBoldStems(found)}
	if len(examples) == 0 {
		mentions := c.removeDefinitions(ranked)
		if len(mentions) == 0 {
			return newNoteAnswer("No example given", "The chosen pages give no example of this.")
		}
		composed.title = "Where it appears"
		composed.addSection(section{
			note:            "The chosen pages don’t call anything an example of this, but they mention it here:",
			sentenceIndexes: c.addAntecedents(takeFirst(c.moveCitedLast(mentions), c.getCount(exampleCounts))),
		})
		return composed
	}
	examples = takeFirst(c.moveCitedLast(examples), c.getCount(exampleCounts))
	composed.title = "Examples from your pages"
	if len(examples) == 1 {
		composed.title = "An example from page " + c.getPageLabel(c.document.Sentences[examples[0]].PageIndex)
	}
	composed.addSection(section{sentenceIndexes: c.addAntecedents(examples)})
	return composed
}

func (c *composer) removeDefinitions(sentenceIndexes []int) []int {
	var definitionIndexes []int
	for _, definition := range c.getDefinitions() {
		definitionIndexes = append(definitionIndexes, definition.SentenceIndex)
	}
	return removeAll(sentenceIndexes, definitionIndexes)
}
