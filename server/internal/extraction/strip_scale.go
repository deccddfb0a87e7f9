package extraction

import "dogear/server/internal/extraction/recognition"

const (
	// linePitch is the width in strip pixels that a character gets. Time is linear in it, and near
	// two steps a character the model starts to omit letters and commas.
	linePitch = 17.0
	// compactHeight is the height in pixels of the model's input. The model halves it four times, so
	// 32 takes two thirds of the time of 48, and 33 nearly as long as 40.
	compactHeight = 32

	// pitchSampleCount lines are recognised first, at sampleStretch, to measure the page's pitch.
	// longerTextShare of the page's text is in longer lines than those.
	pitchSampleCount = 2
	sampleStretch    = 0.85
	longerTextShare  = 0.3

	// A page whose sample lines all stay below minClearPageLikelihood is small or blurred, and needs
	// more steps and more rows.
	minClearPageLikelihood = 0.98
	unclearLinePitch       = 19.5
	unclearHeight          = 40

	// A line in narrower type than the rest is recognised again if its pitch is below minLinePitch
	// and its scale can grow by minStretchGain.
	minLinePitch   = 14.5
	minStretchGain = 1.15
	// A line below minClearLineLikelihood, often one in italics, is recognised again at the full
	// height. Below minRetriedLineLength, in line heights, rereading single words is cheaper.
	minClearLineLikelihood = 0.9
	minRetriedLineLength   = 16
)

// stripScale is the size at which the model sees a line.
type stripScale struct {
	stretch float64
	height  int
}

// findTypicalLineIndex returns the index in longestFirst of a full line of the running text. The
// very longest lines are often a header or a footnote, in smaller print.
func findTypicalLineIndex(longestFirst []*recognizedLine) int {
	remainingLength := 0.0
	for _, line := range longestFirst {
		remainingLength += longerTextShare * computeAspectRatio(line.TextLine)
	}
	for index, line := range longestFirst {
		if remainingLength -= computeAspectRatio(line.TextLine); remainingLength < 0 {
			return index
		}
	}
	return 0
}

func choosePageScale(sample []*recognizedLine) stripScale {
	meanPitch, bestLikelihood := 0.0, 0.0
	for _, line := range sample {
		meanPitch += line.naturalPitch / float64(len(sample))
		bestLikelihood = max(bestLikelihood, line.characterLikelihood)
	}
	if bestLikelihood < minClearPageLikelihood {
		return stripScale{stretch: computeStretch(meanPitch, unclearLinePitch), height: unclearHeight}
	}
	return stripScale{stretch: computeStretch(meanPitch, linePitch), height: compactHeight}
}

// chooseRetryScale returns a larger scale for a line that was read poorly at scale.
func chooseRetryScale(line *recognizedLine, scale stripScale) (retryScale stripScale, isNeeded bool) {
	widerStretch := computeStretch(line.naturalPitch, linePitch)
	isUnclear := line.characterLikelihood < minClearLineLikelihood && computeAspectRatio(line.TextLine) >= minRetriedLineLength
	switch {
	case line.naturalPitch*scale.stretch < minLinePitch && widerStretch > minStretchGain*scale.stretch:
		return stripScale{stretch: widerStretch, height: scale.height}, true
	case isUnclear && !line.isForeignScript && scale.height < recognition.StripHeight:
		return stripScale{stretch: computeStretch(line.naturalPitch, unclearLinePitch), height: recognition.StripHeight}, true
	default:
		return scale, false
	}
}
