package changefeed

import (
	"context"

	"dogear/server/internal/api"
	"dogear/server/internal/auth"
)

// ChangeFeedHandler implements the operations tagged changefeed.
type ChangeFeedHandler struct {
	service *Service
}

// NewHandler returns a handler on service.
func NewHandler(service *Service) *ChangeFeedHandler {
	return &ChangeFeedHandler{service: service}
}

// ListChanges implements GET /changes.
func (h *ChangeFeedHandler) ListChanges(ctx context.Context, request api.ListChangesRequestObject) (api.ListChangesResponseObject, error) {
	set, err := h.service.ListChanges(ctx, auth.GetUserID(ctx), request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return api.ListChanges200JSONResponse(set), nil
}
