package extraction

import (
	"image"

	"dogear/server/internal/extraction/layout"
	"dogear/server/internal/extraction/recognition"
)

// wordHeightRatio is the height of a word's box as a share of its line's band.
const wordHeightRatio = 0.8

func createLayoutPage(pageImage image.Image, lines []*recognizedLine) layout.Page {
	size := pageImage.Bounds().Size()
	page := layout.Page{Width: float64(size.X), Height: float64(size.Y), Image: pageImage}
	for _, line := range lines {
		var layoutLine layout.Line
		for _, word := range line.words {
			layoutLine.Words = append(layoutLine.Words, layout.Word{Text: word.Readings[0].Text, Box: line.mapBox(word)})
		}
		page.Lines = append(page.Lines, layoutLine)
	}
	return page
}

// mapBox maps a word's columns in the strip back along the line's curve.
func (l *recognizedLine) mapBox(word recognition.Word) layout.Quadrilateral {
	start, end := l.window.convertToDistance(word.StartX), l.window.convertToDistance(word.EndX)
	halfHeight := l.Height * wordHeightRatio / 2
	return layout.Quadrilateral{
		layout.Point(l.MapPoint(start, -halfHeight)), layout.Point(l.MapPoint(end, -halfHeight)),
		layout.Point(l.MapPoint(end, halfHeight)), layout.Point(l.MapPoint(start, halfHeight)),
	}
}
