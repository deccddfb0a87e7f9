package builtintutor

import (
	"fmt"
	"slices"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

const (
	maxNamedTermCount  = 3
	minNamedTermRarity = 0.6
	maxTopicCount      = 4
)

// composeRefusal says that the pages do not cover the query, which words they lack, and what they
// do cover.
func (c *composer) composeRefusal(found finding) answer {
	if len(found.query.Terms) == 0 {
		return c.composeInvitation("What would you like to know?")
	}
	note := "I couldn’t find the answer in the chosen pages, and I won’t guess."
	var absentWords, presentWords []string
	for _, term := range found.query.Terms {
		// Naming an everyday word, such as "lower", would explain nothing.
		isDistinctive := len(found.query.Terms) == 1 || term.IsCapitalized() ||
			textanalysis.MeasureRarity(term, c.dictionary) >= minNamedTermRarity
		switch {
		case !isDistinctive || aspectWords[term.Folded]:
		case slices.Contains(found.AbsentTerms, term):
			absentWords = append(absentWords, term.Text)
		default:
			presentWords = append(presentWords, term.Text)
		}
	}
	if len(absentWords) > 0 {
		note += " They don’t mention " + formatBoldList(takeFirst(absentWords, maxNamedTermCount), "or") + "."
	}
	composed := newNoteAnswer("Not in your pages", note)
	if len(absentWords) == 0 && len(presentWords) > 0 {
		composed.addSection(section{note: "They do mention " + formatBoldList(takeFirst(presentWords, maxNamedTermCount), "and") +
			". Try asking about that by itself, or in the words of your pages."})
	} else {
		composed.addSection(section{note: c.describeTopics()})
	}
	return composed
}

// composeInvitation answers a message that asks nothing about the pages.
func (c *composer) composeInvitation(title string) answer {
	composed := newNoteAnswer(title, "I can summarise your pages, define or compare their terms, and find the reasons and examples that they give.")
	composed.addSection(section{note: c.describeTopics()})
	return composed
}

func (c *composer) describeTopics() string {
	var topics []string
	for _, term := range takeFirst(c.getKeyTerms(), maxTopicCount) {
		topics = append(topics, term.Text)
	}
	if len(topics) == 0 {
		return ""
	}
	return "You could ask about " + formatBoldList(topics, "or") + "."
}

func newMissingPageAnswer(labels [2]string) answer {
	note := fmt.Sprintf("Page %s isn’t one of the chosen pages. Approve it or choose it, then ask again.", studyengine.EscapeMarkup(labels[0]))
	return newNoteAnswer("Not in your pages", note)
}

func newNoteAnswer(title, note string) answer {
	return answer{title: title, sections: []section{{note: note}}}
}
