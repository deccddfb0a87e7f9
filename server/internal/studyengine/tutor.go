package studyengine

import (
	"context"
	"fmt"
	"regexp"
	"strings"
)

// Depth is how much an answer says.
type Depth string

// The depths that a learner can choose.
const (
	DepthBrief    Depth = "brief"
	DepthStandard Depth = "standard"
	DepthDetailed Depth = "detailed"
)

// Turn is an earlier question with its answer.
type Turn struct {
	Question  string
	Answer    string
	Citations []Citation
}

// TutorRequest is one question about approved pages.
type TutorRequest struct {
	// Pages are in reading order.
	Pages    []Page
	Question string
	Depth    Depth
	// History holds the earlier turns of the session, oldest first.
	History []Turn
	// ReplacedAnswer is the text of the answer that the learner asked to regenerate, or empty.
	ReplacedAnswer string
}

// AnswerWriter receives an answer while it is generated.
//
// Answer text is a subset of Markdown: "# " and "## " headings, "- " and "1. " list items,
// **bold**, backslash escapes, and citation markers.
type AnswerWriter interface {
	WriteText(text string)
	// AddCitation is called once for each citation number, best citation first, before the
	// number's marker is written.
	AddCitation(citation Citation)
}

// Tutor answers questions from the pages of a request.
type Tutor interface {
	GetName() EngineName
	// AnswerQuestion writes the answer to writer and returns early when ctx is done.
	AnswerQuestion(ctx context.Context, request TutorRequest, writer AnswerWriter) error
}

// AnswerBuffer is an AnswerWriter that collects the whole answer.
type AnswerBuffer struct {
	Text      string
	Citations []Citation
}

// WriteText appends text to the answer.
func (b *AnswerBuffer) WriteText(text string) { b.Text += text }

// AddCitation appends citation to the answer's citations.
func (b *AnswerBuffer) AddCitation(citation Citation) { b.Citations = append(b.Citations, citation) }

var (
	citationMarkerPattern = regexp.MustCompile(` ?\[\^\d+\]`)
	leadingMarkupPattern  = regexp.MustCompile(`^(?:(\d+)(\. )|(#|- ))`)
	inlineMarkupEscaper   = strings.NewReplacer(`\`, `\\`, `*`, `\*`, `[^`, `[\^`)
)

// FormatCitationMarker returns the marker that stands for a citation in answer text.
func FormatCitationMarker(number int) string {
	return fmt.Sprintf("[^%d]", number)
}

// RemoveCitationMarkers returns answer without its citation markers.
func RemoveCitationMarkers(answer string) string {
	return citationMarkerPattern.ReplaceAllString(answer, "")
}

// EscapeMarkup returns single-line text in a form that answer markup displays literally.
func EscapeMarkup(text string) string {
	return leadingMarkupPattern.ReplaceAllString(inlineMarkupEscaper.Replace(text), `$1\$2$3`)
}
