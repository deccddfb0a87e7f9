package extraction

import (
	"image"

	"dogear/server/internal/extraction/recognition"
)

const (
	// maxRereadConfidence selects the words that are recognised a second time.
	maxRereadConfidence = 0.95
	// rereadPitch gives thin letters, ligatures and quotation marks steps of their own.
	rereadPitch = 21.0
	// romanEnumeratorStretch gives each "i" of "(iii)" two steps. With fewer the model confidently omits one.
	romanEnumeratorStretch = 1.3
	// contextRatio is the margin around such a word, in line heights.
	contextRatio = 1.2
)

// rereadIfDoubtful recognises a doubtful word of line again, wider, and combines the two results.
func (e *Engine) rereadIfDoubtful(gray *image.Gray, decoder recognition.Decoder, line *recognizedLine, word recognition.Word) (recognition.Word, error) {
	text, stretch := word.Readings[0].Text, computeStretch(line.naturalPitch, rereadPitch)
	if recognition.IsRomanEnumerator(text) {
		stretch = romanEnumeratorStretch
	} else if decoder.EstimateConfidence(word) >= maxRereadConfidence || recognition.HasScripts(text) {
		return word, nil
	}
	lattice, err := e.recognizeWord(gray, line, word, stretch)
	if err != nil {
		return word, err
	}
	return decoder.Revise(word, lattice), nil
}

func (e *Engine) recognizeWord(gray *image.Gray, line *recognizedLine, word recognition.Word, stretch float64) (recognition.Lattice, error) {
	start, end := line.window.convertToDistance(word.SpanStartX), line.window.convertToDistance(word.SpanEndX)
	margin := contextRatio * line.Height
	window := newStripWindow(line.TextLine, max(start-margin, line.window.start), min(end+margin, line.window.end), stretch)
	strip := window.sampleStrip(gray, line.TextLine)
	lattice, err := e.recognizeStrip(strip, recognition.StripHeight)
	if err != nil {
		return nil, err
	}
	recognition.RestoreDashes(lattice, strip)
	return lattice[window.convertToStep(start):window.convertToStep(end)], nil
}
