// Package typesettest typesets pages whose text and word boxes are known exactly, and distorts
// them as a camera does. It is for tests only.
package typesettest

import (
	"image"
	"image/color"
	"image/draw"
	"math"
	"strings"

	"golang.org/x/image/font"
	"golang.org/x/image/font/gofont/gobold"
	"golang.org/x/image/font/gofont/gomono"
	"golang.org/x/image/font/gofont/goregular"
	"golang.org/x/image/font/opentype"
	"golang.org/x/image/math/fixed"

	"dogear/server/internal/extraction/layout"
)

const (
	linePitchEms = 1.35
	ascentEms    = 0.78
)

// Alignment places the lines of a paragraph within its frame.
type Alignment int

// Alignments.
const (
	AlignLeft Alignment = iota
	AlignJustified
	AlignCenter
	AlignRight
)

// Style is the look of a paragraph.
type Style struct {
	FontSize    float64
	IsBold      bool
	IsMonospace bool
	Alignment   Alignment
	// IndentEms indents the first line. A negative value indents all other lines.
	IndentEms float64
}

// Frame is a column that fills from the top, in pixels. Each AddParagraph moves Top down.
type Frame struct{ Left, Top, Width float64 }

// Page is an image with the lines that are printed on it.
type Page struct {
	Image *image.RGBA
	Lines []layout.Line
}

// NewPage returns a white page.
func NewPage(width, height int) *Page {
	page := &Page{Image: image.NewRGBA(image.Rect(0, 0, width, height))}
	page.FillRectangle(page.Image.Rect, color.White)
	return page
}

// ToLayoutPage returns the page as a text layer, or as a faultless OCR would report it.
func (p *Page) ToLayoutPage(isTextLayer bool) layout.Page {
	size := p.Image.Rect.Size()
	page := layout.Page{Width: float64(size.X), Height: float64(size.Y), Image: p.Image, IsTextLayer: isTextLayer}
	for _, line := range p.Lines {
		var words []layout.Word
		for _, word := range line.Words {
			word.IsBold, word.IsMonospace = word.IsBold && isTextLayer, word.IsMonospace && isTextLayer
			words = append(words, word)
		}
		page.Lines = append(page.Lines, layout.Line{Words: words})
	}
	return page
}

// FillRectangle paints bounds.
func (p *Page) FillRectangle(bounds image.Rectangle, fill color.Color) {
	draw.Draw(p.Image, bounds, image.NewUniform(fill), image.Point{}, draw.Src)
}

// DrawPolyline draws a black line, two pixels wide, through points.
func (p *Page) DrawPolyline(points ...image.Point) {
	for index, end := range points[1:] {
		start := points[index]
		stepCount := int(math.Hypot(float64(end.X-start.X), float64(end.Y-start.Y))) + 1
		for step := range stepCount {
			point := start.Add(end.Sub(start).Mul(step).Div(stepCount))
			p.FillRectangle(image.Rectangle{Min: point, Max: point.Add(image.Pt(2, 2))}, color.Black)
		}
	}
}

// AddLine prints one line with its top left corner at left, top.
func (p *Page) AddLine(left, top float64, style Style, text string) {
	p.AddParagraph(&Frame{Left: left, Top: top, Width: math.MaxInt32}, style, text)
}

// AddParagraph wraps text into frame. A "\n" in text forces a break and keeps the line justified.
func (p *Page) AddParagraph(frame *Frame, style Style, text string) {
	face := newFace(style)
	isFirstLine := true
	runs := strings.Split(text, "\n")
	for runIndex, run := range runs {
		for words := strings.Fields(run); len(words) > 0; isFirstLine = false {
			indent := max(0, -style.IndentEms*style.FontSize)
			if isFirstLine {
				indent = max(0, style.IndentEms*style.FontSize)
			}
			wordCount := 1
			for wordCount < len(words) && measureText(face, strings.Join(words[:wordCount+1], " ")) <= frame.Width-indent {
				wordCount++
			}
			lineStyle := style
			if style.Alignment == AlignJustified && wordCount == len(words) && runIndex == len(runs)-1 {
				lineStyle.Alignment = AlignLeft
			}
			p.printLine(Frame{frame.Left + indent, frame.Top, frame.Width - indent}, lineStyle, face, words[:wordCount])
			frame.Top, words = frame.Top+linePitchEms*style.FontSize, words[wordCount:]
		}
	}
}

func (p *Page) printLine(frame Frame, style Style, face font.Face, words []string) {
	left, spaceWidth := frame.Left, measureText(face, " ")
	freeWidth := frame.Width - measureText(face, strings.Join(words, " "))
	switch style.Alignment {
	case AlignJustified:
		spaceWidth += min(freeWidth/float64(max(len(words)-1, 1)), style.FontSize)
	case AlignCenter:
		left += freeWidth / 2
	case AlignRight:
		left += freeWidth
	}

	var line layout.Line
	top, bottom := frame.Top, frame.Top+style.FontSize
	for _, text := range words {
		drawer := font.Drawer{Dst: p.Image, Src: image.Black, Face: face, Dot: fixed.P(int(left), int(top+ascentEms*style.FontSize))}
		drawer.DrawString(text)
		right := left + measureText(face, text)
		box := layout.Quadrilateral{{X: left, Y: top}, {X: right, Y: top}, {X: right, Y: bottom}, {X: left, Y: bottom}}
		line.Words = append(line.Words, layout.Word{Text: text, Box: box, IsBold: style.IsBold, IsMonospace: style.IsMonospace})
		left = right + spaceWidth
	}
	p.Lines = append(p.Lines, line)
}

func measureText(face font.Face, text string) float64 {
	return float64(font.MeasureString(face, text)) / float64(fixed.I(1))
}

// newFace panics on an error, which the embedded fonts cannot cause.
func newFace(style Style) font.Face {
	content := goregular.TTF
	switch {
	case style.IsMonospace:
		content = gomono.TTF
	case style.IsBold:
		content = gobold.TTF
	}
	parsed, err := opentype.Parse(content)
	if err != nil {
		panic(err)
	}
	const pointsPerInch = 72 // At this resolution a point is a pixel.
	face, err := opentype.NewFace(parsed, &opentype.FaceOptions{Size: style.FontSize, DPI: pointsPerInch})
	if err != nil {
		panic(err)
	}
	return face
}
