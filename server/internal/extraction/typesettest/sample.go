package typesettest

import "dogear/server/internal/extraction/layout"

// The samples' page, in pixels.
const (
	pageWidth, pageHeight = 1100, 1400
	textLeft, textTop     = 120, 190
	textWidth             = 860
	gutterWidth           = 36
	columnWidth           = (textWidth - gutterWidth) / 2
	// blockGap is the space around a heading, a table or a figure.
	blockGap = 26
)

var (
	bodyStyle    = Style{FontSize: 24, Alignment: AlignJustified, IndentEms: 1.5}
	flushStyle   = Style{FontSize: 24, Alignment: AlignJustified}
	plainStyle   = Style{FontSize: 24}
	smallStyle   = Style{FontSize: 19}
	headingStyle = Style{FontSize: 31, IsBold: true}
	titleStyle   = Style{FontSize: 44, IsBold: true}
)

// Sample is a page of one kind, with the result that extraction must give.
type Sample struct {
	*Page
	// Paragraphs are in reading order.
	Paragraphs []string
	PageLabel  string
	// LeftOutKinds maps the text of each line that must be left out to its kind.
	LeftOutKinds map[string]layout.LeftOutKind
}

// SampleKinds maps the name of each kind of page to the function that typesets it.
var SampleKinds = map[string]func() Sample{
	"two columns":          func() Sample { return NewColumnsSample(2) },
	"three columns":        func() Sample { return NewColumnsSample(3) },
	"running header":       NewRunningHeaderSample,
	"running footer":       NewRunningFooterSample,
	"two facing pages":     NewSpreadSample,
	"cut-off facing page":  NewCutOffPageSample,
	"margin notes":         NewMarginNotesSample,
	"sidebar":              NewSidebarSample,
	"pull quote":           NewPullQuoteSample,
	"footnotes":            NewFootnotesSample,
	"labelled diagram":     NewDiagramSample,
	"table":                NewTableSample,
	"table of text":        NewTextTableSample,
	"ruled table":          NewRuledTableSample,
	"flow chart":           NewFlowChartSample,
	"displayed formula":    NewFormulaSample,
	"slide":                NewSlideSample,
	"list":                 NewListSample,
	"drop capital":         NewDropCapitalSample,
	"banded table":         NewBandedTableSample,
	"wide table":           NewWideTableSample,
	"multiple choice":      NewChoicesSample,
	"fractions":            NewFractionSample,
	"box in a sentence":    NewBoxSample,
	"chart":                NewChartSample,
	"margin number":        NewMarginNumberSample,
	"stamped footer":       NewStampedFooterSample,
	"partly tinted column": NewPartlyTintedColumnSample,
	"interrupted columns":  NewInterruptedColumnsSample,
	"two-column box":       NewTwoColumnBoxSample,
	"prominent header":     NewProminentHeaderSample,
	"inset table":          NewInsetTableSample,
	"code":                 NewCodeSample,
}

func newSample(width, height int) Sample {
	return Sample{Page: NewPage(width, height), LeftOutKinds: map[string]layout.LeftOutKind{}}
}

func newTextFrame() *Frame { return &Frame{Left: textLeft, Top: textTop, Width: textWidth} }

// addText prints paragraphs, and expects them next.
func (s *Sample) addText(frame *Frame, style Style, paragraphs ...string) {
	for _, paragraph := range paragraphs {
		s.AddParagraph(frame, style, paragraph)
	}
	s.expect(paragraphs...)
}

// addSpacedText is addText with blockGap above and below.
func (s *Sample) addSpacedText(frame *Frame, style Style, paragraphs ...string) {
	frame.Top += blockGap
	s.addText(frame, style, paragraphs...)
	frame.Top += blockGap
}

// addLeftOutLine prints a line that is not part of the text.
func (s *Sample) addLeftOutLine(left, top float64, kind layout.LeftOutKind, text string) {
	s.AddLine(left, top, smallStyle, text)
	s.LeftOutKinds[text] = kind
}

func (s *Sample) expect(paragraphs ...string) { s.Paragraphs = append(s.Paragraphs, paragraphs...) }
