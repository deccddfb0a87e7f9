package layout

import (
	"image"
	"image/color"
)

const (
	// inkCellEms is the side of the squares in which the image is searched for ink.
	inkCellEms = 0.5
	// minInkContrast is the range of brightness within a cell, relative to its brightest pixel, that
	// ink gives and that paper texture, shadows and show-through do not.
	minInkContrast = 0.3
	// drawingSearchEms is how far from its label a drawing or its leader line starts.
	drawingSearchEms = 3.5
	// minDrawingCellCount rows and columns of cells hold ink in a drawing. A rule fills only one or two.
	minDrawingCellCount = 4
	// minRuleShare of the cells of a row or column hold ink where a rule or a frame crosses the window.
	minRuleShare = 0.8
	// minPictureShare of all cells hold ink in a photograph or a dense drawing.
	minPictureShare = 0.4
)

// inkMap finds the ink of an image that is not text. It reads a cell of the image on first use.
type inkMap struct {
	image    image.Image
	cellSize int
	hasInk   map[image.Point]bool
}

func newInkMap(pageImage image.Image, lines []*textLine) *inkMap {
	fontSize := getMedianFontSize(lines)
	ink := &inkMap{image: pageImage, cellSize: max(2, int(inkCellEms*fontSize)), hasInk: map[image.Point]bool{}}
	if pageImage == nil {
		return ink
	}
	for _, item := range collectWords(lines) {
		cells := ink.findCells(item.Box.getBounds().expand(item.fontSize / 4))
		for y := cells.Min.Y; y < cells.Max.Y; y++ {
			for x := cells.Min.X; x < cells.Max.X; x++ {
				ink.hasInk[image.Pt(x, y)] = false
			}
		}
	}
	return ink
}

// findCells returns the range of cells that bounds, in image pixels, touches.
func (m *inkMap) findCells(bounds rectangle) image.Rectangle {
	pixels := image.Rect(int(bounds.left), int(bounds.top), int(bounds.right), int(bounds.bottom))
	pixels = pixels.Intersect(image.Rectangle{Max: m.image.Bounds().Size()})
	return image.Rectangle{Min: pixels.Min.Div(m.cellSize), Max: pixels.Max.Div(m.cellSize).Add(image.Pt(1, 1))}
}

// isNearDrawing reports whether there is ink around item other than text, rules and frames.
func (m *inkMap) isNearDrawing(item *block) bool {
	if m.image == nil {
		return false
	}
	bounds := item.lines[0].getImageBox().getBounds().unite(getLast(item.lines).getImageBox().getBounds())
	cells := m.findCells(bounds.expand(drawingSearchEms / inkCellEms * float64(m.cellSize)))
	var inkCells []image.Point
	rowCounts, columnCounts := map[int]float64{}, map[int]float64{}
	for y := cells.Min.Y; y < cells.Max.Y; y++ {
		for x := cells.Min.X; x < cells.Max.X; x++ {
			if cell := image.Pt(x, y); m.readCell(cell) {
				inkCells = append(inkCells, cell)
				rowCounts[y]++
				columnCounts[x]++
			}
		}
	}
	if float64(len(inkCells)) >= minPictureShare*float64(cells.Dx()*cells.Dy()) {
		return true
	}
	rows, columns := map[int]bool{}, map[int]bool{}
	for _, cell := range inkCells {
		if rowCounts[cell.Y] < minRuleShare*float64(cells.Dx()) && columnCounts[cell.X] < minRuleShare*float64(cells.Dy()) {
			rows[cell.Y], columns[cell.X] = true, true
		}
	}
	return len(rows) >= minDrawingCellCount && len(columns) >= minDrawingCellCount
}

func (m *inkMap) readCell(cell image.Point) bool {
	if hasInk, isKnown := m.hasInk[cell]; isKnown {
		return hasInk
	}
	origin := m.image.Bounds().Min.Add(cell.Mul(m.cellSize))
	pixels := image.Rectangle{Min: origin, Max: origin.Add(image.Pt(m.cellSize, m.cellSize))}.Intersect(m.image.Bounds())
	darkest, brightest := 255.0, 0.0
	for y := pixels.Min.Y; y < pixels.Max.Y; y++ {
		for x := pixels.Min.X; x < pixels.Max.X; x++ {
			brightness := getBrightness(m.image, x, y)
			darkest, brightest = min(darkest, brightness), max(brightest, brightness)
		}
	}
	m.hasInk[cell] = brightest-darkest > minInkContrast*brightest
	return m.hasInk[cell]
}

func getBrightness(pageImage image.Image, x, y int) float64 {
	gray, _ := color.GrayModel.Convert(pageImage.At(x, y)).(color.Gray)
	return float64(gray.Y)
}
