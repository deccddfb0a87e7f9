package typesettest

import (
	"image"
	"image/color"

	"dogear/server/internal/extraction/layout"
)

// NewColumnsSample has two or three columns under a title, and a sentence that runs from the first
// into the second.
func NewColumnsSample(columnCount int) Sample {
	sample := newSample(pageWidth, pageHeight)
	title := newTextFrame()
	sample.addSpacedText(title, titleStyle, "How Rivers Shape the Land They Cross")
	width := (textWidth - gutterWidth*float64(columnCount-1)) / float64(columnCount)
	columns := make([]*Frame, columnCount)
	for index := range columns {
		columns[index] = &Frame{Left: textLeft + float64(index)*(width+gutterWidth), Top: title.Top, Width: width}
	}
	sample.addText(columns[0], bodyStyle, sourceText)
	sample.AddParagraph(columns[0], bodyStyle, brokenStart+"\n")
	sample.AddParagraph(columns[1], flushStyle, brokenEnd)
	sample.expect(brokenText)
	sample.addText(columns[1], bodyStyle, erosionText)
	sample.addText(columns[columnCount-1], bodyStyle, bendText, floodText)
	return sample
}

// NewRunningHeaderSample has a numbered header, and a heading within the text.
func NewRunningHeaderSample() Sample {
	sample := newSample(pageWidth, pageHeight)
	sample.addLeftOutLine(textLeft, 110, layout.LeftOutHeader, "142")
	sample.addLeftOutLine(760, 110, layout.LeftOutHeader, "Water and Landscape")
	sample.PageLabel = "142"
	frame := newTextFrame()
	sample.addText(frame, bodyStyle, sourceText, erosionText)
	sample.addSpacedText(frame, headingStyle, "The Lower Course")
	sample.addText(frame, bodyStyle, bendText, floodText)
	return sample
}

// NewRunningFooterSample has a Roman page number in its footer, and a numbered heading at the top.
func NewRunningFooterSample() Sample {
	sample := newSample(pageWidth, pageHeight)
	frame := newTextFrame()
	sample.addSpacedText(frame, headingStyle, "2 Reading This Book")
	sample.addText(frame, bodyStyle, sourceText, erosionText)
	sample.addLeftOutLine(830, 1280, layout.LeftOutFooter, "Preface | xix")
	sample.PageLabel = "xix"
	return sample
}

// NewSpreadSample shows two whole pages, each with its header.
func NewSpreadSample() Sample {
	const width, rightPageLeft = 620, 920
	sample := newSample(1660, 1000)
	sample.addLeftOutLine(textLeft, 110, layout.LeftOutHeader, "58")
	sample.addLeftOutLine(rightPageLeft+width-22, 110, layout.LeftOutHeader, "59")
	sample.PageLabel = "58"
	left, right := &Frame{textLeft, textTop, width}, &Frame{rightPageLeft, textTop, width}
	sample.addText(left, bodyStyle, sourceText, erosionText)
	sample.AddParagraph(left, bodyStyle, brokenStart+"\n")
	sample.AddParagraph(right, flushStyle, brokenEnd)
	sample.expect(brokenText)
	sample.addText(right, bodyStyle, bendText, floodText)
	return sample
}

// NewCutOffPageSample shows the first words of the facing page's lines at the right border.
func NewCutOffPageSample() Sample {
	sample := newSample(pageWidth, pageHeight)
	sample.addText(&Frame{Left: textLeft, Top: 480, Width: 740}, bodyStyle, sourceText, erosionText, bendText)
	facing := &Frame{Left: pageWidth - 200, Top: 490, Width: 200}
	for _, text := range []string{"the lake ne", "was dry in", "and so the", "when the r", "for a long t", "of the valle"} {
		sample.AddParagraph(facing, Style{FontSize: 24, Alignment: AlignRight}, text)
		sample.LeftOutKinds[text] = layout.LeftOutFacingPage
	}
	return sample
}

// NewSlideSample has a title over two bulleted lists.
func NewSlideSample() Sample {
	sample := newSample(1400, 800)
	sample.addText(&Frame{Left: 100, Top: 80, Width: 1200}, Style{FontSize: 60, IsBold: true}, "Dams: Gains and Losses")
	for index, items := range [][]string{
		{"• Water for dry months", "• Power without smoke", "• Fewer sudden floods"},
		{"• Beaches lose their sand", "• Fish cannot swim upstream", "• Valleys are drowned"},
	} {
		frame := &Frame{Left: 100 + 620*float64(index), Top: 230, Width: 560}
		for _, item := range items {
			sample.addSpacedText(frame, Style{FontSize: 36}, item)
		}
	}
	sample.addLeftOutLine(1270, 735, layout.LeftOutFooter, "12")
	sample.PageLabel = "12"
	return sample
}

// NewMarginNumberSample has its page number halfway down the outer margin.
func NewMarginNumberSample() Sample {
	sample := newSample(pageWidth, pageHeight)
	sample.addText(newTextFrame(), bodyStyle, sourceText, erosionText, bendText, floodText, deltaText, damText)
	sample.addLeftOutLine(1020, 600, layout.LeftOutFooter, "196")
	sample.PageLabel = "196"
	return sample
}

// NewStampedFooterSample has a printer's stamp under its footer.
func NewStampedFooterSample() Sample {
	sample := newSample(pageWidth, pageHeight)
	sample.addText(newTextFrame(), bodyStyle, sourceText, erosionText)
	sample.addLeftOutLine(textLeft, 1240, layout.LeftOutFooter, "72")
	sample.addLeftOutLine(760, 1240, layout.LeftOutFooter, "Water and Landscape")
	sample.addLeftOutLine(480, 1320, layout.LeftOutFooter, "Third printing")
	sample.PageLabel = "72"
	return sample
}

// NewPartlyTintedColumnSample has two columns, of which the second is mostly a tinted box.
func NewPartlyTintedColumnSample() Sample {
	sample := newSample(pageWidth, pageHeight)
	sample.addText(&Frame{Left: textLeft, Top: textTop, Width: columnWidth}, bodyStyle, sourceText, erosionText, bendText)
	right := &Frame{Left: textLeft + columnWidth + gutterWidth, Top: textTop, Width: columnWidth}
	sample.FillRectangle(image.Rect(int(right.Left)-10, textTop-10, textLeft+textWidth+10, 640), color.RGBA{R: 205, G: 225, B: 250, A: 255})
	sample.addText(right, bodyStyle, floodText, deltaText)
	right.Top = 670
	sample.addText(right, bodyStyle, damText)
	sample.addSpacedText(&Frame{Left: textLeft, Top: right.Top + blockGap, Width: textWidth}, bodyStyle, brokenText)
	return sample
}

// NewInterruptedColumnsSample has two columns that each run on past a box that spans them.
func NewInterruptedColumnsSample() Sample {
	const boxTop, lowerTop = 460, 620
	sample := newSample(pageWidth, pageHeight)
	sample.addText(&Frame{Left: textLeft, Top: textTop, Width: columnWidth}, bodyStyle, sourceText)
	sample.AddParagraph(&Frame{Left: textLeft, Top: lowerTop, Width: columnWidth}, bodyStyle, brokenStart+"\n")
	right := &Frame{Left: textLeft + columnWidth + gutterWidth, Top: textTop, Width: columnWidth}
	sample.AddParagraph(right, flushStyle, brokenEnd)
	sample.expect(brokenText)
	right.Top = lowerTop
	sample.addText(right, bodyStyle, floodText)
	sample.addText(&Frame{Left: textLeft, Top: boxTop, Width: textWidth}, smallStyle, damText)
	return sample
}

// NewTwoColumnBoxSample has a box with two columns of small print under two columns of text.
func NewTwoColumnBoxSample() Sample {
	const rightLeft, boxTop = textLeft + columnWidth + gutterWidth, 520
	sample := newSample(pageWidth, pageHeight)
	sample.addText(&Frame{Left: textLeft, Top: textTop, Width: columnWidth}, bodyStyle, sourceText)
	sample.addText(&Frame{Left: rightLeft, Top: textTop, Width: columnWidth}, bodyStyle, erosionText)
	sample.addText(&Frame{Left: textLeft, Top: boxTop, Width: columnWidth}, smallStyle, damText)
	sample.addText(&Frame{Left: rightLeft, Top: boxTop, Width: columnWidth}, smallStyle, deltaText)
	return sample
}

// NewProminentHeaderSample has a running header and a footer in the style of a heading.
func NewProminentHeaderSample() Sample {
	const header, footer = "Rivers | Erosion", "Water and Landscape 17"
	sample := newSample(pageWidth, pageHeight)
	sample.AddLine(textLeft, 70, headingStyle, header)
	sample.AddLine(textLeft, 1310, headingStyle, footer)
	sample.LeftOutKinds[header], sample.LeftOutKinds[footer] = layout.LeftOutHeader, layout.LeftOutFooter
	sample.PageLabel = "17"
	sample.addText(newTextFrame(), bodyStyle, sourceText, erosionText)
	return sample
}
