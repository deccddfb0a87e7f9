package extraction

import (
	"image"

	"dogear/server/internal/extraction/layout"
)

// Result is the text of one page.
type Result struct {
	// Image is the page turned upright. All boxes refer to it. An image that needed no turn is the
	// same value that was passed in.
	Image image.Image
	// Text is in NFC, with a blank line between paragraphs.
	Text         string
	Words        []Word
	LeftOutLines []LeftOutLine
	// PageLabel is the printed page number ("227", "xix"), or empty.
	PageLabel   string
	Notices     []Notice
	IsTextLayer bool
}

// Quadrilateral holds x and y of the top-left, top-right, bottom-right and bottom-left corners,
// as fractions of the image's width and height.
type Quadrilateral [8]float32

// Word is a run of Result.Text between white space, with its punctuation.
type Word struct {
	Text string
	// Start and End are offsets into Result.Text in UTF-16 code units.
	Start, End int
	// Boxes has two elements for a word that was hyphenated across lines.
	Boxes []Quadrilateral
	// Confidence is the estimated probability that Text is right.
	Confidence      float32
	IsLowConfidence bool
	IsHeading       bool
	// Suggestions are up to three replacements for a low-confidence word, likeliest first.
	Suggestions []string
	// IsSuggestionLikelier is true when the first suggestion is likelier than Text.
	IsSuggestionLikelier bool
}

// LeftOutLine is a line that is on the page but not in Result.Text.
type LeftOutLine struct {
	Text string
	Kind layout.LeftOutKind
	Box  Quadrilateral
}

// Notice is a problem with the page as a whole. The values are those of the API.
type Notice string

// Notices.
const (
	NoticeBlank      Notice = "blank"
	NoticeBlurred    Notice = "blurred"
	NoticeNotEnglish Notice = "not_english"
	NoticePicture    Notice = "picture"
)
