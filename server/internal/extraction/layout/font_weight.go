package layout

import (
	"image"
	"slices"
)

const (
	// minBoldStrokeRatio is the width of a bold stroke against the strokes of the lines around it.
	// Typefaces have 1.4 or more, and focus changes it by up to a fifth.
	minBoldStrokeRatio = 1.33
	// weightNeighborCount lines above and below a line share its light and focus.
	weightNeighborCount = 6
)

// markBoldLines marks the recognised lines whose words all have thick strokes.
func markBoldLines(pageImage image.Image, lines []*textLine) {
	if pageImage == nil {
		return
	}
	strokeWidths := map[*word]float64{}
	for _, item := range collectWords(lines) {
		strokeWidths[item] = measureStrokeWidth(pageImage, item.Box)
	}
	getStrokeWidth := func(words []*word) float64 {
		return getWeightedMedian(words, func(w *word) float64 { return strokeWidths[w] }, (*word).countCharacters)
	}
	lines = sortBy(lines, getCenterY)
	for index, line := range lines {
		neighbors := lines[max(0, index-weightNeighborCount):min(len(lines), index+weightNeighborCount+1)]
		minWidth := minBoldStrokeRatio * getStrokeWidth(collectWords(neighbors))
		// Each half is measured, so that a bold term at the start does not mark the line.
		half := len(line.words) / 2
		isBold := getStrokeWidth(line.words[half:]) > minWidth && getStrokeWidth(line.words[:max(half, 1)]) > minWidth
		for _, item := range line.words {
			item.IsBold = isBold
		}
	}
}

// measureStrokeWidth returns the median width, in pixels, of the strokes that cross the middle of box.
func measureStrokeWidth(pageImage image.Image, box Quadrilateral) float64 {
	origin := pageImage.Bounds().Min
	start, end := box.getLeftCenter(), box.getRightCenter()
	samples := make([]float64, min(int(box.getWidth()), pageImage.Bounds().Dx())+1)
	for index := range samples {
		share := float64(index) / float64(len(samples))
		samples[index] = getBrightness(pageImage, origin.X+int(start.X+share*(end.X-start.X)), origin.Y+int(start.Y+share*(end.Y-start.Y)))
	}
	ink, paper := slices.Min(samples), slices.Max(samples)

	// Summing the darkness of a stroke's pixels measures it to a fraction of a pixel.
	const minDarkness = 0.25
	var widths []float64
	width := 0.0
	for _, sample := range append(samples, paper) {
		if darkness := (paper - sample) / max(paper-ink, 1); darkness >= minDarkness {
			width += darkness
		} else if width > 0 {
			widths, width = append(widths, width), 0
		}
	}
	return getMedian(widths, func(value float64) float64 { return value })
}
