package typesettest

import (
	"image"
	"strings"
)

// NewListSample has numbered items with a hanging indent and no space between them.
func NewListSample() Sample {
	sample := newSample(pageWidth, pageHeight)
	frame := newTextFrame()
	sample.addText(frame, bodyStyle, sourceText, "To find the speed of a stream, work in pairs:")
	sample.addText(frame, Style{FontSize: 24, IndentEms: -1.2},
		"1. Mark two points on the bank that are ten paces apart, and check that nothing blocks the water between them",
		"2. Drop an orange into the middle of the stream",
		"3. Count the seconds until it passes the second point, and repeat the test three times to find the mean",
	)
	sample.addSpacedText(frame, bodyStyle, erosionText)
	return sample
}

// NewDropCapitalSample opens a chapter with a capital three lines deep.
func NewDropCapitalSample() Sample {
	const (
		capitalWidth = 96
		besideText   = "oving water wears away the rock beneath it. Stones that roll along\nthe bed grind against each " +
			"other, so they become smaller and\nrounder with every mile that they travel towards the sea, until the\n"
		belowText = "largest of them is no more than a grain of sand."
	)
	sample := newSample(pageWidth, pageHeight)
	frame := newTextFrame()
	sample.addSpacedText(frame, titleStyle, "Erosion")
	sample.AddLine(textLeft, frame.Top-4, Style{FontSize: 104}, "M")
	beside := &Frame{Left: textLeft + capitalWidth, Top: frame.Top, Width: textWidth - capitalWidth}
	sample.AddParagraph(beside, flushStyle, besideText)
	frame.Top = beside.Top
	sample.AddParagraph(frame, flushStyle, belowText)
	sample.expect("M" + strings.ReplaceAll(besideText, "\n", " ") + belowText)
	sample.addText(frame, bodyStyle, bendText)
	return sample
}

// NewCodeSample has a listing, whose lines must not run together.
func NewCodeSample() Sample {
	sample := newSample(pageWidth, pageHeight)
	frame := newTextFrame()
	sample.addText(frame, bodyStyle, brokenText)
	frame.Top += blockGap
	for _, line := range []struct {
		indentEms float64
		text      string
	}{
		{0, "def measure_flow(steps):"},
		{2.4, "total = 0"},
		{2.4, "for speed, depth in steps:"},
		{4.8, "total += speed * depth"},
		{2.4, "return total"},
	} {
		sample.addText(frame, Style{FontSize: 22, IsMonospace: true, IndentEms: line.indentEms}, line.text)
	}
	sample.addSpacedText(frame, bodyStyle, floodText)
	return sample
}

// NewFormulaSample has a numbered formula on a line of its own, within a sentence.
func NewFormulaSample() Sample {
	const formula, number = "Q = w × d × v", "(4.1)"
	sample := newSample(pageWidth, pageHeight)
	frame := newTextFrame()
	sample.addText(frame, bodyStyle, sourceText, "The flow of a stream through a straight channel is given by")
	frame.Top += blockGap
	sample.AddLine(460, frame.Top, plainStyle, formula)
	sample.AddParagraph(frame, Style{FontSize: 24, Alignment: AlignRight}, number)
	sample.expect(formula + " " + number)
	sample.addSpacedText(frame, flushStyle, "where the three factors are the width, the depth and the mean speed of the water, all measured at one point.")
	sample.addText(frame, bodyStyle, floodText)
	return sample
}

// NewFractionSample has a numbered formula with two fractions, within a sentence.
func NewFractionSample() Sample {
	const shift = 17
	sample := newSample(pageWidth, pageHeight)
	frame := newTextFrame()
	sample.addText(frame, bodyStyle, sourceText, "The mean speed of a stream in a straight channel is given by")
	top := frame.Top + 2*blockGap
	sample.AddLine(420, top, plainStyle, "v =")
	sample.AddLine(530, top, plainStyle, "=")
	for left, fraction := range map[int][]string{470: {"2Q", "2A"}, 566: {"Q", "wd"}} {
		sample.AddLine(float64(left), top-shift, plainStyle, fraction[0])
		sample.DrawPolyline(image.Pt(left, int(top)+12), image.Pt(left+34, int(top)+12))
		sample.AddLine(float64(left), top+shift, plainStyle, fraction[1])
	}
	frame.Top = top
	sample.AddParagraph(frame, Style{FontSize: 24, Alignment: AlignRight}, "(4.2)")
	sample.expect("v = 2Q 2A = Q wd (4.2)")
	sample.addSpacedText(frame, flushStyle, "where the area of the cross section is the product of the width and the depth, both measured at one point.")
	return sample
}
