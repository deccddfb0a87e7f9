package peninput

import (
	"context"

	"dogear/server/internal/api"
	"dogear/server/internal/auth"
)

// PenInputHandler serves the handwriting and drawing routes.
type PenInputHandler struct {
	service *Service
}

// NewHandler returns a PenInputHandler.
func NewHandler(service *Service) *PenInputHandler {
	return &PenInputHandler{service: service}
}

// RecognizeHandwriting implements POST /handwriting.
func (h *PenInputHandler) RecognizeHandwriting(
	ctx context.Context, request api.RecognizeHandwritingRequestObject,
) (api.RecognizeHandwritingResponseObject, error) {
	text, err := h.service.RecognizeHandwriting(ctx, auth.GetUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.RecognizeHandwriting200JSONResponse{Text: text}, nil
}

// CreateDrawing implements POST /drawings.
func (h *PenInputHandler) CreateDrawing(ctx context.Context, request api.CreateDrawingRequestObject) (api.CreateDrawingResponseObject, error) {
	drawing, err := h.service.CreateDrawing(ctx, auth.GetUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateDrawing200JSONResponse(drawing), nil
}
