package extraction

import (
	"context"
	"image"
	"runtime"

	"golang.org/x/sync/errgroup"

	"dogear/server/internal/extraction/detection"
	"dogear/server/internal/extraction/layout"
	"dogear/server/internal/extraction/recognition"
	"dogear/server/internal/lexicon"
)

// wordHeightRatio is the share of a line's band that its letters fill.
const wordHeightRatio = 0.8

// recognizedWord is a word before layout analysis.
type recognizedWord struct {
	readings []recognition.Reading
	box      layout.Quadrilateral
}

type recognizedLine []recognizedWord

func (e *Engine) recognizeLines(ctx context.Context, page detectedPage, words *lexicon.Lexicon) ([]recognizedLine, error) {
	lines := make([]recognizedLine, len(page.lines))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(runtime.GOMAXPROCS(0))
	for index, line := range page.lines {
		group.Go(func() (err error) {
			if err := ctx.Err(); err != nil {
				return err
			}
			lines[index], err = e.recognizeLine(page.gray, line, words)
			return err
		})
	}
	return lines, group.Wait()
}

func (e *Engine) recognizeLine(gray *image.Gray, line detection.TextLine, words *lexicon.Lexicon) (recognizedLine, error) {
	width := int(computeAspectRatio(line)*recognition.StripHeight) + 1
	lattice, err := e.recognizer.Recognize(line.SampleStrip(gray, 0, line.ComputeLength(), image.Pt(width, recognition.StripHeight)))
	if err != nil {
		return nil, err
	}
	scale := line.ComputeLength() / float64(width)
	var recognized recognizedLine
	for _, word := range (recognition.Decoder{Lexicon: words}).Decode(lattice) {
		recognized = append(recognized, recognizedWord{readings: word.Readings, box: mapBox(line, word.StartX*scale, word.EndX*scale)})
	}
	return recognized, nil
}

func mapBox(line detection.TextLine, start, end float64) layout.Quadrilateral {
	halfHeight := line.Height * wordHeightRatio / 2
	return layout.Quadrilateral{
		layout.Point(line.MapPoint(start, -halfHeight)), layout.Point(line.MapPoint(end, -halfHeight)),
		layout.Point(line.MapPoint(end, halfHeight)), layout.Point(line.MapPoint(start, halfHeight)),
	}
}
