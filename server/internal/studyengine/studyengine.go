// Package studyengine declares what the study engines take and return. An engine reads approved
// pages only and touches no database. Each job has a built-in implementation and one that calls
// a language model, in the packages below this one.
package studyengine

import "strings"

// EngineName identifies the implementation that produced a result.
type EngineName string

// The two implementations of every job.
const (
	EngineBuiltIn       EngineName = "built_in"
	EngineLanguageModel EngineName = "language_model"
)

// Page is the approved text of one page. A blank line separates paragraphs, and a heading is a
// paragraph of its own.
type Page struct {
	ID string
	// Label is the page number as the learner knows it, such as "84" or "xix".
	Label string
	Text  string
}

// Citation is a quote from a page that supports part of an answer.
type Citation struct {
	// Number is the number in the answer's citation marker; see FormatCitationMarker.
	Number int
	PageID string
	Quote  string
	// Heading is the heading of the section that holds the quote, or empty.
	Heading string
}

// FilterVerifiedCitations returns the citations whose quote occurs in the text of the cited page.
func FilterVerifiedCitations(citations []Citation, pages []Page) []Citation {
	textByPageID := make(map[string]string, len(pages))
	for _, page := range pages {
		textByPageID[page.ID] = page.Text
	}
	var verified []Citation
	for _, citation := range citations {
		if strings.TrimSpace(citation.Quote) != "" && strings.Contains(textByPageID[citation.PageID], citation.Quote) {
			verified = append(verified, citation)
		}
	}
	return verified
}
