package extraction

import (
	"context"
	"image"
	"runtime"
	"slices"

	"golang.org/x/sync/errgroup"

	"dogear/server/internal/extraction/detection"
	"dogear/server/internal/extraction/recognition"
)

const (
	// endPaddingRatio extends each line, in line heights: detection often stops short of a hyphen
	// or a quotation mark.
	endPaddingRatio = 0.2
	// unclearContrast is for every strip above compactHeight, and so for unclear print. At full
	// contrast the model reads more of its noise as strokes.
	unclearContrast = 0.6
)

// recognizedPage is a page's legible lines before layout analysis.
type recognizedPage struct {
	lines     []*recognizedLine
	lengths   textLengths
	isEnglish bool
	decoder   recognition.Decoder
}

// recognizedLine is a text line with its words.
type recognizedLine struct {
	detection.TextLine
	window stripWindow
	words  []recognition.Word
	// naturalPitch is the character pitch in a strip that is not stretched.
	naturalPitch        float64
	characterLikelihood float64
	isForeignScript     bool
}

func (e *Engine) recognizePage(ctx context.Context, detected detectedPage, bookTerms []string) (recognizedPage, error) {
	words := e.lexicon.WithTerms(bookTerms)
	lines, err := e.recognizeLines(ctx, detected, recognition.Decoder{Lexicon: words})
	if err != nil {
		return recognizedPage{}, err
	}
	page := recognizedPage{lengths: measureTextLengths(lines)}
	if page.lines, err = e.addDropCapitals(detected.gray, removeInventedLines(lines, page.lengths)); err != nil {
		return recognizedPage{}, err
	}
	addListMarkers(detected.gray, page.lines)
	if page.isEnglish = isEnglish(page.lines, words); page.isEnglish {
		page.decoder = recognition.Decoder{
			Lexicon: e.lexicon.WithTerms(slices.Concat(bookTerms, findPageTerms(page.lines, words))),
			Style:   measureStyle(page.lines, words),
		}
		return page, nil
	}
	// The lexicon's corrections are wrong in another language.
	return page, processInParallel(ctx, page.lines, func(line *recognizedLine) error {
		for index, word := range line.words {
			line.words[index] = page.decoder.Revise(word)
		}
		return nil
	})
}

func (e *Engine) recognizeLines(ctx context.Context, page detectedPage, decoder recognition.Decoder) ([]*recognizedLine, error) {
	// With the longest lines first, the cores finish together.
	lines := make([]*recognizedLine, len(page.lines))
	for index, line := range sortLongestFirst(page.lines) {
		lines[index] = &recognizedLine{TextLine: line}
	}
	recognizeBatch := func(batch []*recognizedLine, scale stripScale) error {
		return processInParallel(ctx, batch, func(line *recognizedLine) error { return e.recognizeLine(page.gray, line, scale, decoder) })
	}
	sampleStart := findTypicalLineIndex(lines)
	sampleEnd := min(sampleStart+pitchSampleCount, len(lines))
	sample := lines[sampleStart:sampleEnd]
	if err := recognizeBatch(sample, stripScale{stretch: sampleStretch, height: compactHeight}); err != nil {
		return nil, err
	}
	return lines, recognizeBatch(slices.Concat(lines[:sampleStart], lines[sampleEnd:]), choosePageScale(sample))
}

func (e *Engine) recognizeLine(gray *image.Gray, line *recognizedLine, scale stripScale, decoder recognition.Decoder) error {
	padding := endPaddingRatio * line.Height
	// A short line is padded anyway, so it may as well keep its natural width.
	naturalWidth := (line.ComputeLength() + 2*padding) / line.Height * recognition.StripHeight
	scale.stretch = max(scale.stretch, min(1, recognition.MinInputWidth/naturalWidth))
	line.window = newStripWindow(line.TextLine, -padding, line.ComputeLength()+padding, scale.stretch)
	strip := line.window.sampleStrip(gray, line.TextLine)
	lattice, err := e.recognizeStrip(strip, scale.height)
	if err != nil {
		return err
	}
	line.naturalPitch = lattice.MeasurePitch() / scale.stretch
	line.characterLikelihood = lattice.MeasureCharacterLikelihood()
	line.isForeignScript = lattice.IsForeignScript()
	if retryScale, isNeeded := chooseRetryScale(line, scale); isNeeded {
		return e.recognizeLine(gray, line, retryScale, decoder)
	}
	line.words = decoder.Decode(lattice, strip)
	return nil
}

func (e *Engine) recognizeStrip(strip *image.Gray, height int) (recognition.Lattice, error) {
	input := recognition.CompactStrip(strip, height)
	if height > compactHeight {
		input = recognition.ScaleContrast(input, unclearContrast)
	}
	return e.recognizer.Recognize(input)
}

// processInParallel calls process for every item, on all cores.
func processInParallel[Item any](ctx context.Context, items []Item, process func(Item) error) error {
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(runtime.GOMAXPROCS(0))
	for _, item := range items {
		group.Go(func() error {
			if err := ctx.Err(); err != nil {
				return err
			}
			return process(item)
		})
	}
	return group.Wait()
}
