package typesettest

import (
	"image"
	"image/color"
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

// NewBandedTableSample has rows that only their tint parts, with cells that are centred vertically.
func NewBandedTableSample() Sample {
	const rowHeight, cellWidth = 69, 280
	sample := newSample(pageWidth, pageHeight)
	frame := newTextFrame()
	sample.addText(frame, bodyStyle, sourceText)
	frame.Top += blockGap
	for rowIndex, row := range [][]string{
		{"Name of\nStation", "Gauge", "Highest\nFlood"},
		{"Harbour", "Float and\nChain", "March"},
		{"High\nBridge", "Painted Post", "Late\nNovember"},
		{"Old Mill", "Radar", "Early\nJanuary"},
	} {
		top := int(frame.Top)
		sample.FillRectangle(image.Rect(textLeft, top, textLeft+textWidth, top+rowHeight), color.Gray{Y: uint8(200 + 35*(rowIndex%2))})
		for index, text := range row {
			textHeight := (1 + linePitchEms*float64(strings.Count(text, "\n"))) * plainStyle.FontSize
			cell := &Frame{Left: float64(textLeft + index*cellWidth), Top: frame.Top + (rowHeight-textHeight)/2, Width: cellWidth}
			sample.AddParagraph(cell, Style{FontSize: 24, Alignment: AlignCenter}, text)
		}
		sample.expect(strings.ReplaceAll(strings.Join(row, " "), "\n", " "))
		frame.Top += rowHeight
	}
	sample.addSpacedText(frame, bodyStyle, deltaText)
	return sample
}

// NewWideTableSample has a table whose first column lies in the margin of the text.
func NewWideTableSample() Sample {
	sample := newSample(pageWidth, pageHeight)
	frame := &Frame{Left: 420, Top: textTop, Width: 560}
	sample.addText(frame, bodyStyle, sourceText, erosionText)
	frame.Top += blockGap
	for _, row := range [][]string{
		{"Upper course", "Waterfalls, rapids and narrow valleys"},
		{"Middle course", "Bends, cliffs and beaches of gravel"},
		{"Lower course", "Natural banks, marshes and deltas"},
	} {
		sample.AddLine(textLeft, frame.Top, smallStyle, row[0])
		sample.AddParagraph(frame, smallStyle, row[1])
		sample.expect(strings.Join(row, " "))
		frame.Top += blockGap
	}
	sample.addText(frame, bodyStyle, bendText, floodText)
	return sample
}

// NewChoicesSample has answers that are listed across the page, and answers that are listed down it.
func NewChoicesSample() Sample {
	sample := newSample(pageWidth, pageHeight)
	frame := newTextFrame()
	sample.addText(frame, plainStyle, "1. Which of these landforms does a river build where it meets the sea?")
	frame.Top += blockGap
	sample.addTable(frame, 0, [][]string{{"(a) A delta", "(b) A gorge"}, {"(c) A spring", "(d) A glacier"}})
	sample.addSpacedText(frame, plainStyle, "2. Which of these materials does slow water carry over the longest way?")
	right := &Frame{Left: textLeft + textWidth/2, Top: frame.Top, Width: columnWidth}
	sample.addText(frame, plainStyle, "(a) Gravel", "(b) Sand")
	sample.addText(right, plainStyle, "(c) Clay", "(d) Stones")
	return sample
}

// NewInsetTableSample has a table that a paragraph wraps around.
func NewInsetTableSample() Sample {
	sample := newSample(pageWidth, pageHeight)
	frame := &Frame{Left: textLeft, Top: textTop, Width: columnWidth}
	sample.AddParagraph(frame, flushStyle, brokenStart+"\n")
	frame.Width = textWidth
	sample.AddParagraph(frame, flushStyle, brokenEnd)
	sample.expect(brokenText)
	sample.addTable(&Frame{Left: 600, Top: textTop + 8, Width: 380}, blockGap/2, [][]string{
		{"High Bridge", "12"}, {"Old Mill", "35"}, {"Harbour", "140"},
	})
	sample.addText(frame, bodyStyle, floodText)
	return sample
}
