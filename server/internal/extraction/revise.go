package extraction

import (
	"context"
	"image"

	"dogear/server/internal/extraction/layout"
	"dogear/server/internal/extraction/recognition"
)

// wordContext is a recognised word with the words around it in reading order.
type wordContext struct {
	index     layout.WordIndex
	neighbors recognition.Neighbors
}

// reviseInReadingOrder ranks the readings of draft's words again, now that the page's terms, its style
// and each word's neighbours are known, and rereads those that stay doubtful.
func (e *Engine) reviseInReadingOrder(ctx context.Context, gray *image.Gray, page recognizedPage, draft layout.Result) error {
	if !page.isEnglish {
		return nil
	}
	return processInParallel(ctx, listWordContexts(draft), func(current wordContext) error {
		line := page.lines[current.index.Line]
		word, err := e.rereadIfDoubtful(gray, page.decoder, line, page.decoder.ReviseInContext(line.words[current.index.Word], current.neighbors))
		line.words[current.index.Word] = word
		return err
	})
}

func listWordContexts(draft layout.Result) []wordContext {
	var contexts []wordContext
	for _, paragraph := range draft.Paragraphs {
		for wordIndex, word := range paragraph.Words {
			for sourceIndex, source := range word.Sources {
				current := wordContext{index: source}
				if sourceIndex == 0 && wordIndex > 0 {
					current.neighbors.Previous = paragraph.Words[wordIndex-1].Text
				}
				if sourceIndex == len(word.Sources)-1 && wordIndex+1 < len(paragraph.Words) {
					current.neighbors.Next = paragraph.Words[wordIndex+1].Text
				}
				current.neighbors.IsWhole = len(word.Sources) == 1 && wordIndex > 0 && wordIndex+1 < len(paragraph.Words)
				contexts = append(contexts, current)
			}
		}
	}
	return contexts
}
