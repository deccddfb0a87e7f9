package transcription

import (
	"context"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/auth"
	"dogear/server/internal/upload"
)

var recordingLimit = upload.Limit{ByteCount: 10 << 20, ErrorCode: api.ErrorCodeRecordingTooLong}

// TranscriptionHandler serves the transcription routes.
type TranscriptionHandler struct {
	service *Service
}

// NewHandler returns a TranscriptionHandler.
func NewHandler(service *Service) *TranscriptionHandler {
	return &TranscriptionHandler{service: service}
}

// CreateTranscription implements POST /transcribe.
func (h *TranscriptionHandler) CreateTranscription(
	ctx context.Context, request api.CreateTranscriptionRequestObject,
) (api.CreateTranscriptionResponseObject, error) {
	form, err := upload.ReadForm(request.Body)
	if err != nil {
		return nil, err
	}
	chapterID, purpose := form.GetID("chapterId"), api.TranscriptionPurpose(form.GetText("purpose"))
	if !purpose.Valid() {
		return nil, apperror.New(api.ErrorCodeInvalidRequest, "field purpose must be answer or recitation and precede the file")
	}
	recording, err := form.SpoolFile(recordingLimit)
	if err != nil {
		return nil, err
	}
	defer recording.Close()
	record, err := h.service.CreateTranscription(ctx, auth.GetUserID(ctx), chapterID, purpose, recording.NewReader())
	if err != nil {
		return nil, err
	}
	return api.CreateTranscription200JSONResponse(record.ToAPI()), nil
}

// GetTranscription implements GET /transcriptions/{id}.
func (h *TranscriptionHandler) GetTranscription(
	ctx context.Context, request api.GetTranscriptionRequestObject,
) (api.GetTranscriptionResponseObject, error) {
	record, err := h.service.GetTranscription(ctx, auth.GetUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetTranscription200JSONResponse(record.ToAPI()), nil
}

// DeleteTranscription implements DELETE /transcriptions/{id}.
func (h *TranscriptionHandler) DeleteTranscription(
	ctx context.Context, request api.DeleteTranscriptionRequestObject,
) (api.DeleteTranscriptionResponseObject, error) {
	if err := h.service.DeleteTranscription(ctx, auth.GetUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.DeleteTranscription204Response{}, nil
}

// GetSpeechStatus implements GET /transcribe/status.
func (h *TranscriptionHandler) GetSpeechStatus(ctx context.Context, _ api.GetSpeechStatusRequestObject) (api.GetSpeechStatusResponseObject, error) {
	isAvailable, err := h.service.IsAvailable(ctx)
	if err != nil {
		return nil, err
	}
	return api.GetSpeechStatus200JSONResponse{IsAvailable: isAvailable}, nil
}
