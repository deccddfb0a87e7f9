// Package handwriting reads pen strokes with the line recogniser of page extraction. docs/recognition.md gives the
// method.
package handwriting

import (
	"context"
	"fmt"
	"math"
	"runtime"
	"slices"
	"strings"

	"golang.org/x/sync/errgroup"

	"dogear/server/internal/extraction"
	"dogear/server/internal/extraction/recognition"
	"dogear/server/internal/lexicon"
	"dogear/server/internal/onnxmodel"
)

const (
	// These bound the work of one request. maxInkLength is in canvas points.
	maxLineCount   = 40
	maxStrokeCount = 2000
	maxInkLength   = 200_000
	// minLabelEvidence is how much better, in nats, a label's words must fit its image than no text does.
	minLabelEvidence = 4
)

// ErrTooMuchInk is returned for strokes past a limit.
var ErrTooMuchInk = fmt.Errorf("strokes exceed maxLineCount=%d, maxStrokeCount=%d or maxInkLength=%d", maxLineCount, maxStrokeCount, maxInkLength)

// stripStyles are read separately and then combined, since the model errs differently on each.
var stripStyles = []stripStyle{
	{inkDeviation: 7, crossingSpacing: 9, penWidth: 2.2, slant: 0.3},
	{inkDeviation: 9, crossingSpacing: 10, penWidth: 3, slant: 0.35},
	{inkDeviation: 6, crossingSpacing: 7.5, penWidth: 1.7, slant: 0.15},
}

// Reader is safe for concurrent use.
type Reader struct {
	recognizer *recognition.Recognizer
	lexicon    *lexicon.Lexicon
}

// NewReader returns a Reader that does not close recognizer.
func NewReader(recognizer *recognition.Recognizer, dictionary *lexicon.Lexicon) *Reader {
	return &Reader{recognizer: recognizer, lexicon: dictionary}
}

// OpenReader loads a recogniser of its own, for a process that has no extraction engine.
func OpenReader(paths extraction.Config, dictionary *lexicon.Lexicon) (*Reader, error) {
	if err := onnxmodel.LoadRuntime(paths.RuntimeLibraryPath); err != nil {
		return nil, err
	}
	recognizer, err := recognition.NewRecognizer(paths.ModelDirectory)
	if err != nil {
		return nil, err
	}
	return NewReader(recognizer, dictionary), nil
}

// Close frees the recogniser of a Reader from OpenReader.
func (r *Reader) Close() error {
	return r.recognizer.Close()
}

type reading struct {
	words []string
	// evidence is the log-ratio of the words' score to that of no text.
	evidence float64
}

// ReadText returns the words of one or more handwritten lines. It favours the words of pageTexts.
func (r *Reader) ReadText(ctx context.Context, strokes []Stroke, pageTexts []string) (string, error) {
	if exceedsInkLimit(strokes) {
		return "", ErrTooMuchInk
	}
	prior := newWordPrior(pageTexts, r.lexicon)
	readings, err := r.readLines(ctx, splitLines(strokes), prior)
	var words []string
	for _, line := range readings {
		words = append(words, line.words...)
	}
	return prior.vocabulary.RestoreCase(words), err
}

// ReadLabels returns the texts in a drawing, from top to bottom. strokes are in the points of a phone's screen.
func (r *Reader) ReadLabels(ctx context.Context, strokes []Stroke, pageTexts []string) ([]string, error) {
	if exceedsInkLimit(strokes) {
		return nil, ErrTooMuchInk
	}
	prior := newWordPrior(pageTexts, r.lexicon)
	readings, err := r.readLines(ctx, findLabelCandidates(strokes), prior)
	labels := []string{}
	for _, candidate := range readings {
		// A circle reads as "o" and an arrowhead as "v".
		hasWord := slices.ContainsFunc(candidate.words, func(word string) bool { return len(word) > 1 })
		if hasWord && candidate.evidence >= minLabelEvidence {
			labels = append(labels, prior.vocabulary.RestoreCase(candidate.words))
		}
	}
	return labels, err
}

func exceedsInkLimit(strokes []Stroke) bool {
	return len(strokes) > maxStrokeCount || measureMoments(strokes...).length > maxInkLength
}

func (r *Reader) readLines(ctx context.Context, lines [][]Stroke, prior *wordPrior) ([]reading, error) {
	if len(lines) > maxLineCount {
		return nil, ErrTooMuchInk
	}
	views := make([][]view, len(lines))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(runtime.GOMAXPROCS(0))
	for lineIndex, line := range lines {
		normalized := normalizeLine(line)
		views[lineIndex] = make([]view, len(stripStyles))
		for styleIndex, style := range stripStyles {
			group.Go(func() error {
				if err := ctx.Err(); err != nil {
					return err
				}
				lattice, err := r.recognizer.Recognize(renderStrip(normalized, style))
				views[lineIndex][styleIndex] = newView(lattice, prior)
				return err
			})
		}
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	readings := make([]reading, len(lines))
	for index := range lines {
		readings[index] = chooseReading(views[index], prior)
	}
	return readings, nil
}

// view is the recognition of a line in one stripStyle.
type view struct {
	steps []stepWeights
	texts []string
}

func newView(lattice recognition.Lattice, prior *wordPrior) view {
	steps := weighSteps(lattice)
	return view{steps: steps, texts: searchReadings(steps, prior)}
}

// chooseReading scores the texts of each view against all the views.
func chooseReading(views []view, prior *wordPrior) reading {
	scoreText := func(text string) float64 {
		score := -prior.getTextCost(text)
		for _, current := range views {
			score += computeLogWeight(current.steps, text) / float64(len(views))
		}
		return score
	}
	bestText, bestScore := "", math.Inf(-1)
	for _, current := range views {
		for _, text := range current.texts {
			if score := scoreText(text); score > bestScore {
				bestText, bestScore = text, score
			}
		}
	}
	return reading{words: strings.Fields(bestText), evidence: bestScore - scoreText("")}
}
