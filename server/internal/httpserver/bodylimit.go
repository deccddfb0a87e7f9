package httpserver

import (
	"time"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
)

const (
	megabyte = 1 << 20
	// multipartOverheadBytes covers an upload's boundaries and fields. Its handler limits the file exactly.
	multipartOverheadBytes = 64 << 10
)

type bodyLimit struct {
	maxByteCount int64
	readTimeout  time.Duration
	errorCode    api.ErrorCode
}

var (
	jsonBodyLimit      = bodyLimit{megabyte, time.Minute, api.ErrorCodeRequestTooLarge}
	imageBodyLimit     = bodyLimit{15*megabyte + multipartOverheadBytes, 10 * time.Minute, api.ErrorCodeImageTooLarge}
	recordingBodyLimit = bodyLimit{10*megabyte + multipartOverheadBytes, 10 * time.Minute, api.ErrorCodeRecordingTooLong}
	pdfBodyLimit       = bodyLimit{200*megabyte + multipartOverheadBytes, time.Hour, api.ErrorCodePdfTooLarge}
)

// uploadBodyLimits is keyed by method and OpenAPI path. Any other operation has jsonBodyLimit.
var uploadBodyLimits = map[string]bodyLimit{
	"POST /pages":            imageBodyLimit,
	"POST /pages/{id}/image": imageBodyLimit,
	"POST /imports":          pdfBodyLimit,
	"POST /transcribe":       recordingBodyLimit,
}

func getBodyLimit(methodAndPath string) bodyLimit {
	if limit, ok := uploadBodyLimits[methodAndPath]; ok {
		return limit
	}
	return jsonBodyLimit
}

func (l bodyLimit) buildError() error {
	return apperror.New(l.errorCode, "the body exceeds the limit of %d MB", l.maxByteCount/megabyte)
}
