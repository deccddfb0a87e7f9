package extraction

import (
	"context"
	"image"

	"dogear/server/internal/extraction/layout"
	"dogear/server/internal/extraction/recognition"
)

const (
	// maxRereadConfidence selects the words that are recognised a second time.
	maxRereadConfidence = 0.88
	// rereadPitch gives thin letters, ligatures and quotation marks steps of their own.
	rereadPitch = 25.0
	// contextRatio is the margin around such a word, in line heights.
	contextRatio = 0.5
)

// rereadDoubtfulWords recognises each doubtful word of draft's paragraphs again, wider, and combines
// the two results.
func (e *Engine) rereadDoubtfulWords(ctx context.Context, gray *image.Gray, page recognizedPage, draft layout.Result) error {
	if !page.isEnglish {
		return nil
	}
	var indexes []layout.WordIndex
	for _, paragraph := range draft.Paragraphs {
		for _, word := range paragraph.Words {
			indexes = append(indexes, word.Sources...)
		}
	}
	return processInParallel(ctx, indexes, func(index layout.WordIndex) error {
		line := page.lines[index.Line]
		word := line.words[index.Word]
		if recognition.EstimateConfidence(word.Readings) >= maxRereadConfidence || recognition.HasScripts(word.Readings[0].Text) {
			return nil
		}
		lattice, err := e.recognizeWord(gray, line, word)
		if err != nil {
			return err
		}
		line.words[index.Word] = page.decoder.Revise(word, lattice)
		return nil
	})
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
