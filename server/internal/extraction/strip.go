package extraction

import (
	"image"
	"math"

	"dogear/server/internal/extraction/detection"
	"dogear/server/internal/extraction/recognition"
)

const (
	// bandRatio enlarges a detected line, which often clips ascenders and the tails of commas.
	bandRatio = 1.1
	// A strip's width is scaled within the range of aspect ratios that the model tolerates.
	minStretch = 0.6
	maxStretch = 1.4
)

// stripWindow is the part of a line that a strip shows.
type stripWindow struct {
	// start and end are distances along the line's centreline, in page pixels.
	start, end float64
	stepCount  int
}

func newStripWindow(line detection.TextLine, start, end, stretch float64) stripWindow {
	width := (end - start) / line.Height * recognition.StripHeight * stretch
	return stripWindow{start: start, end: end, stepCount: int(math.Ceil(width / recognition.StepWidth))}
}

// computeStretch returns the horizontal scale that turns naturalPitch into targetPitch.
func computeStretch(naturalPitch, targetPitch float64) float64 {
	return min(max(targetPitch/naturalPitch, minStretch), maxStretch)
}

func (w stripWindow) convertToDistance(stripX float64) float64 {
	return w.start + stripX/float64(w.stepCount*recognition.StepWidth)*(w.end-w.start)
}

func (w stripWindow) convertToX(distance float64) float64 {
	return (distance - w.start) / (w.end - w.start) * float64(w.stepCount*recognition.StepWidth)
}

func (w stripWindow) convertToStep(distance float64) int {
	return int(math.Round(w.convertToX(distance) / recognition.StepWidth))
}

// sampleStrip returns the window of line, straight and in black on white.
func (w stripWindow) sampleStrip(gray *image.Gray, line detection.TextLine) *image.Gray {
	line.Height *= bandRatio
	strip := line.SampleStrip(gray, w.start, w.end, image.Pt(w.stepCount*recognition.StepWidth, recognition.StripHeight))
	recognition.NormalizeContrast(strip)
	return strip
}
