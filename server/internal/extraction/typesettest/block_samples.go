package typesettest

import (
	"image"
	"strings"
)

// NewTableSample has a table of numbers under two columns of text.
func NewTableSample() Sample {
	sample := newSample(pageWidth, pageHeight)
	left := &Frame{Left: textLeft, Top: textTop, Width: columnWidth}
	sample.addText(left, bodyStyle, sourceText, erosionText)
	sample.addText(&Frame{Left: textLeft + columnWidth + gutterWidth, Top: textTop, Width: columnWidth}, bodyStyle, bendText, floodText)
	sample.addTable(&Frame{Left: textLeft, Top: left.Top + 3*blockGap, Width: textWidth}, 0, [][]string{
		{"Station", "Width", "Depth", "Speed"},
		{"High Bridge", "12", "0.8", "2.4"},
		{"Old Mill", "35", "1.9", "1.3"},
		{"Harbour", "140", "4.5", "0.6"},
	})
	return sample
}

// NewTextTableSample has a table whose cells run over several lines.
func NewTextTableSample() Sample {
	sample := newSample(pageWidth, pageHeight)
	frame := newTextFrame()
	sample.addText(frame, bodyStyle, sourceText)
	frame.Top += blockGap
	sample.addTable(frame, blockGap, [][]string{
		{"Upper course", "The valley is steep and narrow, and the bed is full of large rocks.", "Waterfalls and rapids are common."},
		{"Middle course", "The valley widens and the river begins to swing from side to side.", "Bends cut cliffs into the hills."},
		{"Lower course", "The land is almost level and the water is deep and brown with mud.", "Floods build up natural banks."},
	})
	sample.addText(frame, bodyStyle, deltaText)
	return sample
}

// NewRuledTableSample has rows that only rules part, and short cells beside long ones.
func NewRuledTableSample() Sample {
	const padding = 10
	columnEdges := []int{textLeft, 330, 480, textLeft + textWidth}
	sample := newSample(pageWidth, pageHeight)
	frame := newTextFrame()
	sample.addText(frame, bodyStyle, sourceText)
	tableTop := int(frame.Top) + blockGap
	rowTop := tableTop
	for _, row := range [][]string{
		{"Station", "Gauge", "Record of floods"},
		{"High Bridge", "Yes", "The water rose over the road in two winters, and each time it fell again within a day of the end of the rain."},
		{"Old Mill", "No", "The miller cut a mark into the wall after every flood, and the highest of them is level with the upper window."},
		{"Harbour", "Yes", "A high tide holds the river back, so the streets beside the quay can flood even in a month without any rain."},
	} {
		sample.DrawPolyline(image.Pt(textLeft, rowTop), image.Pt(textLeft+textWidth, rowTop))
		rowBottom := rowTop
		for index, text := range row {
			cell := &Frame{Left: float64(columnEdges[index] + padding), Top: float64(rowTop + padding/2), Width: float64(columnEdges[index+1] - columnEdges[index] - 2*padding)}
			sample.AddParagraph(cell, plainStyle, text)
			rowBottom = max(rowBottom, int(cell.Top))
		}
		rowTop = rowBottom
		sample.expect(strings.Join(row, " "))
	}
	sample.DrawPolyline(image.Pt(textLeft, rowTop), image.Pt(textLeft+textWidth, rowTop))
	for _, x := range columnEdges {
		sample.DrawPolyline(image.Pt(x, tableTop), image.Pt(x, rowTop))
	}
	frame.Top = float64(rowTop)
	sample.addSpacedText(frame, bodyStyle, deltaText)
	return sample
}

func (s *Sample) addTable(frame *Frame, rowGap float64, rows [][]string) {
	for _, row := range rows {
		cellWidth, top := frame.Width/float64(len(row)), frame.Top
		for index, text := range row {
			cell := &Frame{Left: frame.Left + cellWidth*float64(index), Top: top, Width: cellWidth - gutterWidth}
			s.AddParagraph(cell, plainStyle, text)
			frame.Top = max(frame.Top, cell.Top+rowGap)
		}
		s.expect(strings.Join(row, " "))
	}
}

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
