package extraction

import (
	"image"

	"dogear/server/internal/extraction/recognition"
)

const (
	// maxRereadProbability selects the words that are recognised a second time.
	maxRereadProbability = 0.8
	// rereadPitch gives thin letters, ligatures and quotation marks steps of their own.
	rereadPitch = 25.0
	// contextRatio is the margin around such a word, in line heights.
	contextRatio = 0.5
)

// rereadDoubtfulWords recognises each doubtful word again, wider, and combines the two results.
func (e *Engine) rereadDoubtfulWords(gray *image.Gray, line *recognizedLine, decoder recognition.Decoder) error {
	for index, word := range line.words {
		if word.Readings[0].Probability < minConfidence {
			// The lexicon now holds the page's own terms.
			word = decoder.Revise(word)
		}
		if word.Readings[0].Probability < maxRereadProbability && !recognition.HasScripts(word.Readings[0].Text) {
			lattice, err := e.recognizeWord(gray, line, word)
			if err != nil {
				return err
			}
			word = decoder.Revise(word, lattice)
		}
		line.words[index] = word
	}
	return nil
}

func (e *Engine) recognizeWord(gray *image.Gray, line *recognizedLine, word recognition.Word) (recognition.Lattice, error) {
	start, end := line.window.convertToDistance(word.SpanStartX), line.window.convertToDistance(word.SpanEndX)
	margin := contextRatio * line.Height
	window := newStripWindow(line.TextLine, max(start-margin, line.window.start), min(end+margin, line.window.end),
		computeStretch(line.naturalPitch, rereadPitch))
	lattice, err := e.recognizer.Recognize(window.sampleStrip(gray, line.TextLine))
	if err != nil {
		return nil, err
	}
	return lattice[window.convertToStep(start):window.convertToStep(end)], nil
}
