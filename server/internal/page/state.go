package page

import (
	"unicode/utf16"

	"dogear/server/internal/api"
	"dogear/server/internal/model"
)

// This file holds every transition of a page's status and text.

// applyPendingExtraction makes record the page's latest extraction. A page that has text keeps it meanwhile.
func applyPendingExtraction(page *model.Page, record model.Extraction) {
	page.LatestExtractionID = record.ID
	page.LatestExtractionStatus = api.ExtractionStatusPending
	page.FailureCode = ""
	if page.ExtractionID == nil && !page.HasLearnerText {
		page.Status = api.PageStatusExtracting
		adoptImage(page, record)
	}
}

// applyCompleteExtraction gives the page the extracted text, unless the learner has saved text: then record is a candidate.
func applyCompleteExtraction(page *model.Page, record model.Extraction) {
	page.LatestExtractionStatus = api.ExtractionStatusComplete
	if page.ImageKey == "" {
		adoptImage(page, record)
	}
	if page.HasLearnerText {
		return
	}
	adoptExtraction(page, record)
	replaceText(page, record.OCRText)
	page.FlaggedWords = listLowConfidenceWords(record)
	page.Status = api.PageStatusNeedsReview
}

// applyFailedExtraction fails a page that has no text, and leaves any other as it was.
func applyFailedExtraction(page *model.Page, record model.Extraction, failureCode api.ErrorCode) {
	page.LatestExtractionStatus = api.ExtractionStatusFailed
	page.FailureCode = failureCode
	if page.ImageKey == "" {
		adoptImage(page, record)
	}
	if page.Status == api.PageStatusExtracting {
		page.Status = api.PageStatusFailed
	}
}

func applyLearnerText(page *model.Page, text string, flaggedWords []string, isApproved bool) {
	replaceText(page, text)
	page.FlaggedWords = flaggedWords
	page.HasLearnerText = true
	page.Status = api.PageStatusNeedsReview
	if isApproved {
		page.Status = api.PageStatusApproved
		page.WasApproved = true
	}
}

func replaceText(page *model.Page, text string) {
	if text != page.EditedText {
		page.EditedText = text
		page.Revision++
	}
}

// adoptExtraction aligns the page with record: it takes everything but the text.
func adoptExtraction(page *model.Page, record model.Extraction) {
	adoptImage(page, record)
	page.ExtractionID = &record.ID
	page.Notices = record.Notices
	page.IsTextLayer = record.IsTextLayer
	if record.PageLabel != "" && !page.IsLabelFixed {
		page.PageLabel = record.PageLabel
	}
}

func adoptImage(page *model.Page, record model.Extraction) {
	if page.ImageKey != record.ImageKey {
		page.Rotation = 0 // The learner's rotation corrected the previous image.
	}
	page.ImageKey, page.ThumbKey, page.SourceHash = record.ImageKey, record.ThumbKey, record.SourceHash
}

func listLowConfidenceWords(record model.Extraction) []string {
	codeUnits := utf16.Encode([]rune(record.OCRText))
	var words []string
	for _, word := range record.Words {
		if model.GetOrZero(word.IsLowConfidence) {
			words = append(words, string(utf16.Decode(codeUnits[word.Start:word.End])))
		}
	}
	return words
}
