package apperror

import (
	"net/http"

	"dogear/server/internal/api"
)

// Clients retry 429 and 5xx by themselves, and suspend a write on any other status.
var statusByCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:     http.StatusBadRequest,
	api.ErrorCodeUnauthorized:       http.StatusUnauthorized,
	api.ErrorCodeAccountDeleted:     http.StatusUnauthorized,
	api.ErrorCodeNotFound:           http.StatusNotFound,
	api.ErrorCodeRecordDeleted:      http.StatusGone,
	api.ErrorCodeRevisionConflict:   http.StatusConflict,
	api.ErrorCodeRequestTooLarge:    http.StatusRequestEntityTooLarge,
	api.ErrorCodeRateLimited:        http.StatusTooManyRequests,
	api.ErrorCodeServiceUnavailable: http.StatusServiceUnavailable,
	api.ErrorCodeInternalError:      http.StatusInternalServerError,

	api.ErrorCodeAgeNotConfirmed:       http.StatusForbidden,
	api.ErrorCodeEmailInvalid:          http.StatusUnprocessableEntity,
	api.ErrorCodeEmailCodeInvalid:      http.StatusUnprocessableEntity,
	api.ErrorCodeEmailCodeLimitReached: http.StatusTooManyRequests,
	api.ErrorCodeEmailNotSent:          http.StatusBadGateway,
	api.ErrorCodeGoogleTokenInvalid:    http.StatusUnprocessableEntity,

	api.ErrorCodeIsbnInvalid:           http.StatusUnprocessableEntity,
	api.ErrorCodeIsbnCheckDigitInvalid: http.StatusUnprocessableEntity,

	api.ErrorCodeImageTooLarge:           http.StatusRequestEntityTooLarge,
	api.ErrorCodeImageTypeUnsupported:    http.StatusUnsupportedMediaType,
	api.ErrorCodeImageCorrupt:            http.StatusUnprocessableEntity,
	api.ErrorCodeImportImageLimitReached: http.StatusUnprocessableEntity,
	api.ErrorCodeDailyPageLimitReached:   http.StatusTooManyRequests,
	api.ErrorCodePageTextTooLong:         http.StatusUnprocessableEntity,
	api.ErrorCodePageMoveAfterApproval:   http.StatusConflict,
	api.ErrorCodePdfTooLarge:             http.StatusRequestEntityTooLarge,
	api.ErrorCodePdfTypeUnsupported:      http.StatusUnsupportedMediaType,
	api.ErrorCodePdfCorrupt:              http.StatusUnprocessableEntity,
	api.ErrorCodePdfPasswordRequired:     http.StatusUnprocessableEntity,
	api.ErrorCodePdfPasswordIncorrect:    http.StatusUnprocessableEntity,
	api.ErrorCodePdfRangeInvalid:         http.StatusUnprocessableEntity,
	api.ErrorCodeExtractionFailed:        http.StatusUnprocessableEntity,

	api.ErrorCodePageNotApproved: http.StatusConflict,
	api.ErrorCodeTutorFailed:     http.StatusBadGateway,
	api.ErrorCodeDraftFailed:     http.StatusBadGateway,

	api.ErrorCodeSpeechUnavailable:   http.StatusConflict,
	api.ErrorCodeRecordingTooLong:    http.StatusRequestEntityTooLarge,
	api.ErrorCodeRecordingUnreadable: http.StatusUnprocessableEntity,
	api.ErrorCodeTranscriptionFailed: http.StatusBadGateway,
	api.ErrorCodeInkLimitReached:     http.StatusUnprocessableEntity,
}

// GetHTTPStatus returns the response status for code.
func GetHTTPStatus(code api.ErrorCode) int {
	if status, ok := statusByCode[code]; ok {
		return status
	}
	return http.StatusInternalServerError
}
