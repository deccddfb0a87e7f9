package studyengine

import (
	"cmp"
	"context"
	"strings"
)

// ItemMode is the kind of answer that an item asks for.
type ItemMode string

// The modes that engines draft and grade. A typing item is an open question, which the learner may
// also answer by speaking or by hand.
const (
	ItemModeTyping   ItemMode = "typing"
	ItemModeQuiz     ItemMode = "quiz"
	ItemModeTeaching ItemMode = "teaching"
	ItemModeApply    ItemMode = "apply"
	ItemModeDrawing  ItemMode = "drawing"
	ItemModeExact    ItemMode = "exact"
)

// ListSeparator joins the entries of an answer key that is a list, such as a drawing's labels.
const ListSeparator = "; "

// Item is a practice prompt about one page.
type Item struct {
	Mode   ItemMode
	Prompt string
	// Passage is the part of the page that answers Prompt, verbatim.
	Passage string
	// Choices is set for a multiple-choice quiz item, and holds AnswerKey exactly once.
	Choices []string
	// AnswerKey is the expected answer. When it is empty, Passage is.
	AnswerKey string
}

// ItemRequest asks for items about one approved page.
type ItemRequest struct {
	Page Page
	// ChapterPages are the chapter's approved pages in reading order, Page among them.
	ChapterPages []Page
}

// ItemDrafter writes practice items.
type ItemDrafter interface {
	// DraftItems returns the items in the order in which to practise them.
	DraftItems(ctx context.Context, request ItemRequest) ([]Item, error)
}

// GradingRequest is an answer to an item.
type GradingRequest struct {
	Item Item
	// Pages are the item's approved source pages. An item that the learner wrote may have none.
	Pages  []Page
	Answer string
}

// GetExpectedAnswer returns the item's answer key, or else its passage, or else the text of its pages.
func (r GradingRequest) GetExpectedAnswer() string {
	pageTexts := make([]string, len(r.Pages))
	for index, page := range r.Pages {
		pageTexts[index] = page.Text
	}
	return cmp.Or(strings.TrimSpace(r.Item.AnswerKey), strings.TrimSpace(r.Item.Passage), strings.TrimSpace(strings.Join(pageTexts, "\n\n")))
}

// KeyPoint is one thing that a full answer says.
type KeyPoint struct {
	Text      string
	IsCovered bool
}

// PassingScore is the lowest score that passes.
const PassingScore = 70

// Grade is the assessment of an answer.
type Grade struct {
	// Score is from 0 to 100.
	Score     int
	Feedback  string
	KeyPoints []KeyPoint
	GradedBy  EngineName
}

// Grader grades answers.
type Grader interface {
	GradeAnswer(ctx context.Context, request GradingRequest) (Grade, error)
}
