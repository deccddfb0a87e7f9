package typesettest

import (
	"image"
	"image/color"

	"dogear/server/internal/extraction/layout"
)

// NewMarginNotesSample has a note in small print beside two of its paragraphs.
func NewMarginNotesSample() Sample {
	const noteWidth, noteGap = 170, 22
	sample := newSample(pageWidth, pageHeight)
	frame := &Frame{Left: textLeft + noteWidth + noteGap, Top: textTop, Width: textWidth - noteWidth - noteGap}
	for _, item := range []struct{ paragraph, note string }{
		{sourceText, "The source is the highest point of a river."},
		{erosionText, ""},
		{bendText, "A wide bend is called a meander."},
		{floodText, ""},
	} {
		margin := &Frame{Left: textLeft, Top: frame.Top + 4, Width: noteWidth}
		sample.addText(frame, bodyStyle, item.paragraph)
		if item.note != "" {
			sample.addText(margin, smallStyle, item.note)
		}
	}
	return sample
}

// NewSidebarSample has a tinted box to the left of the text.
func NewSidebarSample() Sample {
	sample := newSample(pageWidth, pageHeight)
	sample.addText(&Frame{Left: 440, Top: textTop, Width: 540}, bodyStyle, sourceText, erosionText, bendText)
	sample.FillRectangle(image.Rect(textLeft, textTop, 400, 600), color.RGBA{R: 205, G: 225, B: 250, A: 255})
	box := &Frame{Left: textLeft + 15, Top: textTop + 15, Width: 250}
	sample.addText(box, Style{FontSize: 21, IsBold: true}, "Did you know?")
	box.Top += blockGap / 2
	sample.addText(box, Style{FontSize: 21}, damText)
	return sample
}

// NewPullQuoteSample has a quotation in large print in the middle of a sentence.
func NewPullQuoteSample() Sample {
	const quote = "Every forecast of a flood depends on one figure, and it is measured by hand."
	sample := newSample(pageWidth, pageHeight)
	frame := newTextFrame()
	sample.addText(frame, bodyStyle, sourceText)
	sample.AddParagraph(frame, bodyStyle, brokenStart+"\n")
	quoteFrame := &Frame{Left: 220, Top: frame.Top + blockGap, Width: 660}
	sample.AddParagraph(quoteFrame, Style{FontSize: 36, Alignment: AlignCenter}, quote)
	frame.Top = quoteFrame.Top + blockGap
	sample.AddParagraph(frame, flushStyle, brokenEnd)
	sample.expect(brokenText)
	sample.addText(frame, bodyStyle, floodText)
	sample.expect(quote)
	return sample
}

// NewFootnotesSample has a footnote under each of two columns, the first in mid-sentence.
func NewFootnotesSample() Sample {
	sample := newSample(pageWidth, pageHeight)
	left := &Frame{Left: textLeft, Top: textTop, Width: columnWidth}
	right := &Frame{Left: textLeft + columnWidth + gutterWidth, Top: textTop, Width: columnWidth}
	sample.addText(left, bodyStyle, sourceText)
	sample.AddParagraph(left, bodyStyle, brokenStart+"\n")
	sample.AddParagraph(right, flushStyle, brokenEnd)
	sample.expect(brokenText)
	sample.addText(right, bodyStyle, floodText)
	sample.addSpacedText(left, smallStyle, "1 Some rivers rise in a lake or flow out from under a glacier instead.")
	sample.addSpacedText(right, smallStyle, "2 The oldest records of floods were cut into the stone steps of temples.")
	return sample
}

// NewDiagramSample has a labelled drawing and its caption in the middle of a sentence.
func NewDiagramSample() Sample {
	const caption = "Figure 4.2 A channel in cross section."
	sample := newSample(pageWidth, pageHeight)
	frame := newTextFrame()
	sample.AddParagraph(frame, bodyStyle, brokenStart+"\n")
	sample.DrawPolyline(image.Pt(330, 400), image.Pt(430, 580), image.Pt(600, 610), image.Pt(770, 410))
	sample.DrawPolyline(image.Pt(355, 445), image.Pt(740, 445))
	sample.addLeftOutLine(215, 420, layout.LeftOutFigureLabel, "Outer bank")
	sample.addLeftOutLine(500, 385, layout.LeftOutFigureLabel, "Water level")
	sample.addLeftOutLine(730, 510, layout.LeftOutFigureLabel, "Sand bar")
	sample.addLeftOutLine(470, 630, layout.LeftOutFigureLabel, "Bed")
	sample.AddLine(380, 700, smallStyle, caption)
	frame.Top = 770
	sample.AddParagraph(frame, flushStyle, brokenEnd)
	sample.expect(brokenText, caption)
	sample.addText(frame, bodyStyle, floodText)
	return sample
}

// NewFlowChartSample has labels in a regular grid of boxes, over a caption.
func NewFlowChartSample() Sample {
	const (
		caption                    = "Figure 4.3 The path of water to the sea."
		boxWidth, boxHeight, arrow = 200, 60, 60
		rowPitch                   = 66
	)
	sample := newSample(pageWidth, pageHeight)
	frame := newTextFrame()
	sample.addText(frame, bodyStyle, sourceText)
	for rowIndex, row := range [][]string{{"Rain", "Soil", "Spring"}, {"Snow", "Glacier", "Stream"}} {
		for columnIndex, label := range row {
			left, top := 190+columnIndex*(boxWidth+arrow), int(frame.Top)+3*blockGap+rowIndex*rowPitch
			right, middle, bottom := left+boxWidth, top+boxHeight/2, top+boxHeight
			sample.DrawPolyline(image.Pt(left, top), image.Pt(right, top), image.Pt(right, bottom), image.Pt(left, bottom), image.Pt(left, top))
			if columnIndex > 0 {
				sample.DrawPolyline(image.Pt(left-arrow, middle), image.Pt(left, middle), image.Pt(left-12, middle-8))
			}
			sample.addLeftOutLine(float64(left+20), float64(top+20), layout.LeftOutFigureLabel, label)
		}
	}
	frame.Top += 4*blockGap + 2*rowPitch
	sample.addText(frame, Style{FontSize: 19, Alignment: AlignCenter}, caption)
	sample.addSpacedText(frame, bodyStyle, floodText)
	return sample
}

// NewBoxSample has a tinted box in the size of the text, in the middle of a sentence.
func NewBoxSample() Sample {
	// At this width brokenStart fills its last line.
	const heading, width = "Try It Yourself", 740
	sample := newSample(pageWidth, pageHeight)
	frame := &Frame{Left: textLeft, Top: textTop, Width: width}
	sample.AddParagraph(frame, bodyStyle, brokenStart+"\n")
	top := int(frame.Top) + blockGap
	sample.FillRectangle(image.Rect(textLeft, top, textLeft+width, top+230), color.RGBA{R: 205, G: 225, B: 250, A: 255})
	box := &Frame{Left: textLeft + 40, Top: float64(top + blockGap), Width: width - 80}
	sample.AddParagraph(box, Style{FontSize: 24, IsBold: true}, heading)
	box.Top += blockGap
	sample.AddParagraph(box, flushStyle, damText)
	frame.Top = box.Top + 2*blockGap
	sample.AddParagraph(frame, flushStyle, brokenEnd)
	sample.expect(brokenText)
	sample.addText(frame, bodyStyle, floodText)
	sample.expect(heading, damText)
	return sample
}

// NewChartSample has a chart without a caption, whose legend is level with its ticks.
func NewChartSample() Sample {
	const top, tickPitch = 400, 40
	sample := newSample(pageWidth, pageHeight)
	frame := newTextFrame()
	sample.addText(frame, bodyStyle, sourceText)
	for index, tick := range []string{"400", "300", "200", "100", "0"} {
		sample.addLeftOutLine(250, float64(top+index*tickPitch), layout.LeftOutFigureLabel, tick)
	}
	sample.FillRectangle(image.Rect(400, top+tickPitch, 460, top+4*tickPitch), color.Gray{Y: 210})
	sample.addLeftOutLine(640, top+tickPitch, layout.LeftOutFigureLabel, "Winter flow")
	sample.addLeftOutLine(640, top+2*tickPitch, layout.LeftOutFigureLabel, "Summer flow")
	frame.Top = top + 7*tickPitch
	sample.addText(frame, bodyStyle, floodText)
	return sample
}
