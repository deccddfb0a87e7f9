// Package layout turns the lines of one page, from OCR or from a PDF text layer, into paragraphs
// in reading order. docs/page-layout.md gives the method.
package layout

import "image"

// Point is a position in image pixels, from the top left.
type Point struct{ X, Y float64 }

// Quadrilateral holds the top-left, top-right, bottom-right and bottom-left corners of a word,
// as the word is read.
type Quadrilateral [4]Point

// Word is a run of characters without a space.
type Word struct {
	Text string
	Box  Quadrilateral
	// IsBold and IsMonospace are set only in a text layer.
	IsBold      bool
	IsMonospace bool
}

// Line is a run of words on one baseline, from left to right. It may be part of a printed line,
// or cross a gutter: Analyze joins and splits lines.
type Line struct {
	Words []Word
}

// Page is the input of Analyze.
type Page struct {
	// Width and Height are the size of the upright page image in pixels.
	Width, Height float64
	Lines         []Line
	// Image is the upright page image, in which Analyze finds figures, rules and panels. With a nil
	// Image it uses the lines alone.
	Image image.Image
	// IsTextLayer is true when texts and boxes are exact: no hyphen is missing, every box is as
	// high as its font size, and no line is cut by the image border.
	IsTextLayer bool
}

// WordIndex identifies Page.Lines[Line].Words[Word].
type WordIndex struct{ Line, Word int }

// ParagraphWord is a word of the output.
type ParagraphWord struct {
	Text string
	// Sources holds one input word, or more for a rejoined hyphenated word or a drop capital.
	Sources []WordIndex
	// IsInFormula marks a part of a stacked formula, such as a fraction, whose meaning the text loses.
	IsInFormula bool
}

// ParagraphKind is the role of a paragraph on its page.
type ParagraphKind string

// Paragraph kinds. A table row and a code line are each a paragraph.
const (
	ParagraphBody     ParagraphKind = "body"
	ParagraphHeading  ParagraphKind = "heading"
	ParagraphListItem ParagraphKind = "list_item"
	ParagraphTableRow ParagraphKind = "table_row"
	ParagraphCode     ParagraphKind = "code"
	ParagraphFormula  ParagraphKind = "formula"
	ParagraphCaption  ParagraphKind = "caption"
	ParagraphSidebar  ParagraphKind = "sidebar"
	ParagraphFootnote ParagraphKind = "footnote"
)

// Paragraph is a non-empty run of words.
type Paragraph struct {
	Kind  ParagraphKind
	Words []ParagraphWord
}

// LeftOutKind is the reason why a line is not part of the text. The values are those of the API.
type LeftOutKind string

// Kinds of left-out line.
const (
	LeftOutHeader      LeftOutKind = "header"
	LeftOutFooter      LeftOutKind = "footer"
	LeftOutFigureLabel LeftOutKind = "figure_label"
	LeftOutFacingPage  LeftOutKind = "facing_page"
	LeftOutFragment    LeftOutKind = "fragment"
)

// LeftOutLine is a line that is not part of the text, kept so that the learner can restore it.
type LeftOutLine struct {
	Kind LeftOutKind
	Text string
	Box  Quadrilateral
}

// Result is the output of Analyze. Every input word is in one paragraph or one left-out line.
type Result struct {
	Paragraphs   []Paragraph
	LeftOutLines []LeftOutLine
	// PageLabel is the printed page number ("227", "xix"), or empty.
	PageLabel string
}
