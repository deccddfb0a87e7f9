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
	// linePitch is the width in strip pixels that a character gets. Time is linear in it, and near
	// two steps a character the model starts to omit letters and commas.
	linePitch = 17.0
	// compactHeight is the height in pixels of the model's input. The model halves it four times, so
	// 32 takes two thirds of the time of 48, and 33 nearly as long as 40.
	compactHeight = 32
	// A page whose sample lines stay below minClearPageLikelihood is small or blurred, and needs more
	// steps and the full height.
	unclearLinePitch       = 19.5
	minClearPageLikelihood = 0.975
	// minLinePitch is the pitch below which a line in narrower type than the rest is recognised again.
	minLinePitch = 14.5
	// The pitchSampleCount longest lines are recognised first, at sampleStretch, to measure the page's pitch.
	pitchSampleCount = 2
	sampleStretch    = 0.85
	// endPaddingRatio extends each line, in line heights: detection often stops short of a hyphen
	// or a quotation mark.
	endPaddingRatio = 0.2
)

// stripScale is the size at which the model sees a line.
type stripScale struct {
	stretch float64
	height  int
}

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
	page.lines = removeInventedLines(lines, page.lengths)
	if page.isEnglish = isEnglish(page.lines, words); !page.isEnglish {
		page.removeLexiconCorrections()
		return page, nil
	}
	page.decoder.Lexicon = e.lexicon.WithTerms(slices.Concat(bookTerms, findPageTerms(page.lines, words)))
	return page, processLines(ctx, page.lines, func(line *recognizedLine) error {
		return e.rereadDoubtfulWords(detected.gray, line, page.decoder)
	})
}

func (p recognizedPage) removeLexiconCorrections() {
	for _, line := range p.lines {
		for index, word := range line.words {
			line.words[index] = recognition.Decoder{}.Revise(word)
		}
	}
}

func (e *Engine) recognizeLines(ctx context.Context, page detectedPage, decoder recognition.Decoder) ([]*recognizedLine, error) {
	// With the longest lines first, the cores finish together.
	lines := make([]*recognizedLine, len(page.lines))
	for index, line := range sortLongestFirst(page.lines) {
		lines[index] = &recognizedLine{TextLine: line}
	}
	recognizeBatch := func(batch []*recognizedLine, scale stripScale) error {
		return processLines(ctx, batch, func(line *recognizedLine) error { return e.recognizeLine(page.gray, line, scale, decoder) })
	}
	sample := lines[:min(pitchSampleCount, len(lines))]
	if err := recognizeBatch(sample, stripScale{stretch: sampleStretch, height: compactHeight}); err != nil {
		return nil, err
	}
	return lines, recognizeBatch(lines[len(sample):], choosePageScale(sample))
}

func choosePageScale(sample []*recognizedLine) stripScale {
	meanPitch, meanLikelihood := 0.0, 0.0
	for _, line := range sample {
		meanPitch += line.naturalPitch / float64(len(sample))
		meanLikelihood += line.characterLikelihood / float64(len(sample))
	}
	if meanLikelihood < minClearPageLikelihood {
		return stripScale{stretch: computeStretch(meanPitch, unclearLinePitch), height: recognition.StripHeight}
	}
	return stripScale{stretch: computeStretch(meanPitch, linePitch), height: compactHeight}
}

func (e *Engine) recognizeLine(gray *image.Gray, line *recognizedLine, scale stripScale, decoder recognition.Decoder) error {
	padding := endPaddingRatio * line.Height
	line.window = newStripWindow(line.TextLine, -padding, line.ComputeLength()+padding, scale.stretch)
	strip := line.window.sampleStrip(gray, line.TextLine)
	lattice, err := e.recognizer.Recognize(recognition.CompactStrip(strip, scale.height))
	if err != nil {
		return err
	}
	pitch := lattice.MeasurePitch()
	line.naturalPitch = pitch / scale.stretch
	if widerStretch := computeStretch(line.naturalPitch, linePitch); pitch < minLinePitch && widerStretch > scale.stretch {
		return e.recognizeLine(gray, line, stripScale{stretch: widerStretch, height: scale.height}, decoder)
	}
	line.characterLikelihood = lattice.MeasureCharacterLikelihood()
	line.isForeignScript = lattice.IsForeignScript()
	line.words = decoder.Decode(lattice, strip)
	return nil
}

// processLines calls process for every line, on all cores.
func processLines(ctx context.Context, lines []*recognizedLine, process func(*recognizedLine) error) error {
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(runtime.GOMAXPROCS(0))
	for _, line := range lines {
		group.Go(func() error {
			if err := ctx.Err(); err != nil {
				return err
			}
			return process(line)
		})
	}
	return group.Wait()
}
