package builtintutor

import (
	"fmt"

	"dogear/server/internal/studyengine"
)

const (
	maxNamedTermCount = 3
	maxTopicCount     = 4
)

// composeRefusal says that the pages do not cover the query, which words they lack, and what they
// do cover.
func (c *composer) composeRefusal(found finding) answer {
	if len(found.query.Terms) == 0 {
		return c.composeInvitation("What would you like to know?")
	}
	note := "I couldn’t find the answer in the chosen pages, and I won’t guess."
	var absentWords []string
	for _, term := range found.AbsentTerms {
		if !aspectWords[term.Folded] {
			absentWords = append(absentWords, term.Text)
		}
	}
	if len(absentWords) > 0 {
		note += " They don’t mention " + formatBoldList(takeFirst(absentWords, maxNamedTermCount), "or") + "."
	}
	composed := newNoteAnswer("Not in your pages", note)
	composed.addSection(section{note: c.describeTopics()})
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
