package extraction

import (
	"cmp"
	"image"
	"math"
	"slices"

	"github.com/kovidgoyal/imaging"

	"dogear/server/internal/extraction/detection"
	"dogear/server/internal/extraction/recognition"
)

const (
	// Up to flipSampleCount of the longest lines vote, from -1 to 1 each, on which way up the page is.
	flipSampleCount = 7
	// decisiveFlipScore ends the vote early.
	decisiveFlipScore = 2.5
)

// detectedPage is a page image with its text lines.
type detectedPage struct {
	image image.Image
	gray  *image.Gray
	lines []detection.TextLine
}

// detectUprightPage turns source by quarter turns until its text is upright.
func (e *Engine) detectUprightPage(source image.Image) (detectedPage, error) {
	page, err := e.detectPage(source)
	if err != nil {
		return detectedPage{}, err
	}
	mainLines, isVertical := selectMainDirection(page.lines)
	isFlipped, err := e.isFlipped(page.gray, mainLines)
	if err != nil {
		return detectedPage{}, err
	}
	// Detection runs again because the model is more precise on upright text.
	switch {
	case isVertical && isFlipped:
		return e.detectPage(imaging.Rotate270(source))
	case isVertical:
		return e.detectPage(imaging.Rotate90(source))
	case isFlipped:
		return e.detectPage(imaging.Rotate180(source))
	default:
		return page, nil
	}
}

func (e *Engine) detectPage(source image.Image) (detectedPage, error) {
	gray := convertToGray(source)
	lines, err := e.detector.DetectLines(gray)
	return detectedPage{image: source, gray: gray, lines: lines}, err
}

// selectMainDirection returns the horizontal or the vertical lines, whichever hold more text.
func selectMainDirection(lines []detection.TextLine) (mainLines []detection.TextLine, isVertical bool) {
	verticalExcess := 0.0
	for _, line := range lines {
		if line.IsVertical() {
			verticalExcess += computeAspectRatio(line)
		} else {
			verticalExcess -= computeAspectRatio(line)
		}
	}
	isVertical = verticalExcess > 0
	return slices.DeleteFunc(slices.Clone(lines), func(line detection.TextLine) bool { return line.IsVertical() != isVertical }), isVertical
}

func (e *Engine) isFlipped(gray *image.Gray, lines []detection.TextLine) (bool, error) {
	longestFirst := sortLongestFirst(lines)
	stripSize := image.Pt(recognition.FlipStripWidth, recognition.StripHeight)
	uprightScore := 0.0
	for _, line := range longestFirst[:min(len(lines), flipSampleCount)] {
		middle := line.ComputeLength() / 2
		halfLength := min(middle, line.Height*recognition.FlipStripWidth/recognition.StripHeight/2)
		score, err := e.flipClassifier.ScoreUpright(line.SampleStrip(gray, middle-halfLength, middle+halfLength, stripSize))
		if err != nil {
			return false, err
		}
		if uprightScore += score; math.Abs(uprightScore) >= decisiveFlipScore {
			break
		}
	}
	return uprightScore < 0, nil
}

// computeAspectRatio is proportional to the number of characters in line.
func computeAspectRatio(line detection.TextLine) float64 {
	return line.ComputeLength() / line.Height
}

func sortLongestFirst(lines []detection.TextLine) []detection.TextLine {
	return slices.SortedFunc(slices.Values(lines), func(a, b detection.TextLine) int {
		return cmp.Compare(computeAspectRatio(b), computeAspectRatio(a))
	})
}
