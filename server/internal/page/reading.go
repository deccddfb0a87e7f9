package page

import (
	"context"
	"errors"
	"image"
	"io"
	"maps"
	"math"
	"regexp"
	"slices"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/extraction"
	"dogear/server/internal/model"
	"dogear/server/internal/pdfdocument"
	"dogear/server/internal/usertext"
)

// The book's terms come from its latest pages and corrections, so that a job's cost does not grow with the book.
const (
	maxTermPageCount       = 100
	maxTermCorrectionCount = 5000
)

var termPattern = regexp.MustCompile(`\pL[\pL\pM]+(?:['’-][\pL\pM]+)*`)

// reading is the outcome of running the engine on a page: a result or a failure.
type reading struct {
	result  *extraction.Result
	failure error
	// newImage is set when the extraction's image is not stored yet: a rendered PDF page, or a photo turned upright.
	newImage image.Image
}

// readPage returns an error only for a failed database query. Any other problem is the reading's failure.
func (e *Extractor) readPage(ctx context.Context, page model.Page, record model.Extraction) (reading, error) {
	texts, err := listBookTexts(e.db.Query(ctx), page, maxTermPageCount, maxTermCorrectionCount)
	if err != nil {
		return reading{}, err
	}
	bookTerms := findTerms(texts)
	var outcome reading
	if record.ImageKey != "" {
		outcome = e.readStoredImage(ctx, record, bookTerms)
	} else {
		pdfKey, err := findPDFKey(e.db.Query(ctx), page)
		if err != nil {
			return reading{}, err
		}
		outcome = e.readPDFPage(ctx, page, pdfKey, bookTerms)
	}
	if outcome.failure == nil {
		outcome.failure = checkTextLength(outcome.result.Text)
	}
	return outcome, nil
}

func findTerms(texts []string) []string {
	terms := map[string]struct{}{}
	for _, text := range texts {
		for _, term := range termPattern.FindAllString(text, -1) {
			terms[term] = struct{}{}
		}
	}
	return slices.Collect(maps.Keys(terms))
}

func (e *Extractor) readStoredImage(ctx context.Context, record model.Extraction, bookTerms []string) reading {
	source, err := e.loadImage(ctx, record)
	if err != nil {
		return reading{failure: err}
	}
	result, err := e.engine.ExtractImage(ctx, source, bookTerms)
	if err == nil && result.Image != source {
		return reading{result: result, newImage: result.Image}
	}
	return reading{result: result, failure: err}
}

func (e *Extractor) loadImage(ctx context.Context, record model.Extraction) (image.Image, error) {
	object, err := e.files.OpenImage(ctx, record.UserID, record.ImageKey)
	if err != nil {
		return nil, err
	}
	defer object.Body.Close()
	content, err := io.ReadAll(object.Body)
	if err != nil {
		return nil, apperror.Wrap(err, api.ErrorCodeServiceUnavailable, "download of key=%s was interrupted", record.ImageKey)
	}
	decoded, err := extraction.DecodeImage(content)
	return decoded, convertImageError(err)
}

func (e *Extractor) readPDFPage(ctx context.Context, page model.Page, pdfKey string, bookTerms []string) reading {
	rendered, err := e.renderPDFPage(ctx, page, pdfKey)
	if err != nil {
		return reading{failure: err}
	}
	result, err := e.engine.ExtractPDFPage(ctx, rendered, bookTerms)
	if err != nil { // With its image, the learner can still type the page in.
		return reading{failure: err, newImage: rendered.Image}
	}
	return reading{result: result, newImage: result.Image}
}

func (e *Extractor) renderPDFPage(ctx context.Context, page model.Page, pdfKey string) (*pdfdocument.Page, error) {
	if page.PDFPageIndex == nil {
		return nil, errors.New("page has neither an image nor a pdfPageIndex")
	}
	file, err := e.files.OpenSeekable(ctx, page.UserID, pdfKey)
	if err != nil {
		return nil, err
	}
	document, err := e.pdfs.Open(ctx, file, "")
	if err != nil {
		return nil, err
	}
	defer document.Close()
	return document.ReadPage(*page.PDFPageIndex)
}

// copyResult fills record with what the engine read.
func copyResult(record *model.Extraction, result *extraction.Result) {
	record.ImageWidth, record.ImageHeight = result.Image.Bounds().Dx(), result.Image.Bounds().Dy()
	record.OCRText = result.Text
	record.PageLabel = usertext.Truncate(result.PageLabel, model.MaxPageLabelLength)
	record.IsTextLayer = result.IsTextLayer
	for _, notice := range result.Notices {
		record.Notices = append(record.Notices, api.PageNotice(notice))
	}
	for _, word := range result.Words {
		record.Words = append(record.Words, convertWord(word))
	}
	for _, line := range result.LeftOutLines {
		record.LeftOutLines = append(record.LeftOutLines,
			api.LeftOutLine{Text: line.Text, Kind: api.LeftOutLineKind(line.Kind), Box: convertBox(line.Box)})
	}
}

func convertWord(word extraction.Word) api.ExtractedWord {
	converted := api.ExtractedWord{
		Start:                word.Start,
		End:                  word.End,
		Boxes:                make([]api.Quadrilateral, len(word.Boxes)),
		Confidence:           roundFraction(word.Confidence),
		IsLowConfidence:      model.OmitZero(word.IsLowConfidence),
		IsHeading:            model.OmitZero(word.IsHeading),
		IsSuggestionLikelier: model.OmitZero(word.IsSuggestionLikelier),
	}
	for index, box := range word.Boxes {
		converted.Boxes[index] = convertBox(box)
	}
	if len(word.Suggestions) > 0 {
		converted.Suggestions = &word.Suggestions
	}
	return converted
}

func convertBox(box extraction.Quadrilateral) api.Quadrilateral {
	converted := make(api.Quadrilateral, len(box))
	for index, coordinate := range box {
		converted[index] = roundFraction(coordinate)
	}
	return converted
}

// roundFraction keeps four decimals, a fifth of a pixel in 2,000, which halves the JSON that a device stores.
func roundFraction(fraction float32) float32 {
	return float32(math.Round(float64(fraction)*1e4) / 1e4)
}
