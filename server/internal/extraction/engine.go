// Package extraction reads the text of a photographed, scanned or born-digital page.
// docs/extraction.md gives the method.
package extraction

import (
	"context"
	"errors"
	"fmt"
	"image"

	"dogear/server/internal/extraction/detection"
	"dogear/server/internal/extraction/recognition"
	"dogear/server/internal/lexicon"
	"dogear/server/internal/onnxmodel"
	"dogear/server/internal/pdfdocument"
)

// Engine holds the models. It is safe for concurrent use, and one page alone uses every core.
type Engine struct {
	detector       *detection.Detector
	flipClassifier *recognition.FlipClassifier
	recognizer     *recognition.Recognizer
	lexicon        *lexicon.Lexicon
}

// NewEngine loads the runtime, the models and the lexicon.
func NewEngine(config Config) (*Engine, error) {
	if err := onnxmodel.LoadRuntime(config.RuntimeLibraryPath); err != nil {
		return nil, err
	}
	detector, detectorErr := detection.NewDetector(config.ModelDirectory)
	flipClassifier, flipClassifierErr := recognition.NewFlipClassifier(config.ModelDirectory)
	recognizer, recognizerErr := recognition.NewRecognizer(config.ModelDirectory)
	words, lexiconErr := lexicon.Load(config.LexiconDirectory)
	if err := errors.Join(detectorErr, flipClassifierErr, recognizerErr, lexiconErr); err != nil {
		return nil, fmt.Errorf("create extraction engine: %w", err)
	}
	return &Engine{detector: detector, flipClassifier: flipClassifier, recognizer: recognizer, lexicon: words}, nil
}

// Close frees the models.
func (e *Engine) Close() error {
	return errors.Join(e.detector.Close(), e.flipClassifier.Close(), e.recognizer.Close())
}

// GetRecognizer returns the line recogniser, so that one process loads its model once.
func (e *Engine) GetRecognizer() *recognition.Recognizer {
	return e.recognizer
}

// GetLexicon returns the English lexicon, so that one process loads it once.
func (e *Engine) GetLexicon() *lexicon.Lexicon {
	return e.lexicon
}

// ExtractImage reads source by OCR. bookTerms are single words of the book's approved pages, which
// extend the lexicon. A page without text gives a Result with a notice, not an error.
func (e *Engine) ExtractImage(ctx context.Context, source image.Image, bookTerms []string) (*Result, error) {
	page, err := e.detectUprightPage(source)
	if err != nil {
		return nil, err
	}
	words := e.lexicon.WithTerms(bookTerms)
	lines, err := e.recognizeLines(ctx, page, words)
	if err != nil {
		return nil, err
	}
	return assembleResult(page.image, lines, words), nil
}

// ExtractPDFPage reads a rendered PDF page.
func (e *Engine) ExtractPDFPage(ctx context.Context, page *pdfdocument.Page, bookTerms []string) (*Result, error) {
	return e.ExtractImage(ctx, page.Image, bookTerms)
}
