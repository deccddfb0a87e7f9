// Package extraction reads the text of a photographed, scanned or born-digital page.
// docs/extraction.md gives the method.
package extraction

import (
	"context"
	"errors"
	"fmt"
	"image"

	"dogear/server/internal/extraction/detection"
	"dogear/server/internal/extraction/layout"
	"dogear/server/internal/extraction/recognition"
	"dogear/server/internal/extraction/textlayer"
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
	detected, err := e.detectUprightPage(source)
	if err != nil {
		return nil, err
	}
	if detected.lines, err = e.detector.RefineSmallPrint(detected.gray, detected.lines); err != nil {
		return nil, err
	}
	recognized, err := e.recognizePage(ctx, detected, bookTerms)
	if err != nil {
		return nil, err
	}
	words := e.lexicon.WithTerms(bookTerms)
	// A first analysis gives each word its neighbours, and spares the left-out lines a second recognition.
	draft := layout.Analyze(createLayoutPage(detected.image, recognized.lines), words)
	if err := e.reviseInReadingOrder(ctx, detected.gray, recognized, draft); err != nil {
		return nil, err
	}
	page := createLayoutPage(detected.image, recognized.lines)
	analysis := layout.Analyze(page, words)
	flagThreshold := recognized.computeFlagThreshold(analysis)
	result := assembleResult(page, analysis, func(word layout.ParagraphWord) Word { return recognized.assessWord(word, flagThreshold) })
	result.Notices = recognized.findNotices(detected.gray, len(result.Words) > 0)
	if len(result.Words) == 0 && len(result.LeftOutLines) == 0 {
		// The orientation of illegible lines is a guess.
		result.Image = source
	}
	return result, nil
}

// ExtractPDFPage reads the page's text layer if it is born-digital and plausible, and else its image.
func (e *Engine) ExtractPDFPage(ctx context.Context, pdfPage *pdfdocument.Page, bookTerms []string) (*Result, error) {
	words := e.lexicon.WithTerms(bookTerms)
	page, isUsable := textlayer.Read(pdfPage, words)
	if !isUsable {
		return e.ExtractImage(ctx, pdfPage.Image, bookTerms)
	}
	result := assembleResult(page, layout.Analyze(page, words), assessTextLayerWord)
	if len(result.Words) == 0 {
		result.Notices = []Notice{diagnoseTextlessImage(convertToGray(pdfPage.Image))}
	}
	return result, nil
}
