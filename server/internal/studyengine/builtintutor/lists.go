package builtintutor

import (
	"slices"
	"strings"

	"dogear/server/internal/studyengine/textanalysis"
)

const maxListItemCount = 12

// findListItems returns the items of the list that lead introduces: marked items below it or, for
// a question about a list or a process, as many sentences as it announces ("There are three stages.").
func (c *composer) findListItems(lead int, asked intent) []int {
	sentence := c.document.Sentences[lead]
	var items []int
	if !sentence.IsListItem && (asked == intentList || c.isLeadIn(lead)) {
		for _, next := range takeFirst(c.document.Sentences[lead+1:], maxListItemCount) {
			if !next.IsListItem && (len(items) == 0 || next.IsParagraphStart) {
				break
			}
			if next.IsListItem {
				items = append(items, next.Index)
			}
		}
	}
	if len(items) > 0 || asked != intentList && asked != intentHow {
		return items
	}
	for _, word := range sentence.Words {
		// A colon or "and" after the count means that the sentence names the items itself.
		rest := sentence.Text[word.ByteEnd:]
		itemCount := slices.Index(textanalysis.NumberWords, word.Folded)
		if itemCount > 1 && !strings.Contains(rest, ": ") && !strings.Contains(rest, " and ") && c.document.IsSameParagraph(lead, lead+itemCount) {
			for offset := range itemCount {
				items = append(items, lead+1+offset)
			}
			break
		}
	}
	return items
}

// genusWordCount is how far into a definition its class is looked for: "a tiny vessel whose…".
const genusWordCount = 3

// findKinds returns the definitions that name the query's last term as their class.
func (c *composer) findKinds(found finding) []int {
	class := found.query.Terms[len(found.query.Terms)-1].Stem
	var kinds []int
	for _, definition := range c.getDefinitions() {
		if slices.Contains(textanalysis.ListContentStems(takeFirst(textanalysis.SplitWords(definition.Meaning), genusWordCount)), class) {
			kinds = append(kinds, definition.SentenceIndex)
		}
	}
	return takeFirst(kinds, maxListItemCount)
}
