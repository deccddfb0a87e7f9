package media

import (
	"context"

	"dogear/server/internal/api"
	"dogear/server/internal/auth"
)

// MediaHandler serves the media routes.
type MediaHandler struct {
	service *Service
}

// NewHandler returns a MediaHandler.
func NewHandler(service *Service) *MediaHandler {
	return &MediaHandler{service: service}
}

// GetMedia implements GET /media/{key}.
func (h *MediaHandler) GetMedia(ctx context.Context, request api.GetMediaRequestObject) (api.GetMediaResponseObject, error) {
	object, err := h.service.OpenImage(ctx, auth.GetUserID(ctx), request.Key)
	if err != nil {
		return nil, err
	}
	return api.GetMedia200ImageJpegResponse{
		ImageImageJpegResponse: api.ImageImageJpegResponse{Body: object.Body, ContentLength: object.ByteCount},
	}, nil
}
