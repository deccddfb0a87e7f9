package memoryaid

import (
	"context"

	"dogear/server/internal/api"
	"dogear/server/internal/auth"
	"dogear/server/internal/database"
)

// MemoryAidHandler serves the operations tagged memoryAid.
type MemoryAidHandler struct {
	aids   *Service
	drafts *DraftService
}

// NewHandler returns a MemoryAidHandler.
func NewHandler(aids *Service, drafts *DraftService) *MemoryAidHandler {
	return &MemoryAidHandler{aids: aids, drafts: drafts}
}

// CreateMemoryAid implements PUT /memory-aids/{id}.
func (h *MemoryAidHandler) CreateMemoryAid(ctx context.Context, request api.CreateMemoryAidRequestObject) (api.CreateMemoryAidResponseObject, error) {
	aid, err := h.aids.CreateAid(ctx, auth.GetUserID(ctx), request.ID, *request.Body)
	return api.CreateMemoryAid200JSONResponse(aid.ToAPI()), err
}

// SaveMemoryAidText implements PUT /memory-aids/{id}/text.
func (h *MemoryAidHandler) SaveMemoryAidText(ctx context.Context, request api.SaveMemoryAidTextRequestObject) (api.SaveMemoryAidTextResponseObject, error) {
	edit := database.Edit{UserID: auth.GetUserID(ctx), RecordID: request.ID, IdempotencyKey: request.Params.IdempotencyKey}
	aid, err := h.aids.SaveText(ctx, edit, *request.Body)
	return api.SaveMemoryAidText200JSONResponse(aid.ToAPI()), err
}

// DeleteMemoryAid implements DELETE /memory-aids/{id}.
func (h *MemoryAidHandler) DeleteMemoryAid(ctx context.Context, request api.DeleteMemoryAidRequestObject) (api.DeleteMemoryAidResponseObject, error) {
	return api.DeleteMemoryAid204Response{}, h.aids.DeleteAid(ctx, auth.GetUserID(ctx), request.ID)
}

// SuggestMemoryAidTerms implements POST /memory-aid-terms.
func (h *MemoryAidHandler) SuggestMemoryAidTerms(ctx context.Context, request api.SuggestMemoryAidTermsRequestObject) (api.SuggestMemoryAidTermsResponseObject, error) {
	terms, err := h.drafts.SuggestTerms(ctx, auth.GetUserID(ctx), *request.Body)
	return api.SuggestMemoryAidTerms200JSONResponse(terms), err
}

// StartMemoryAidDraft implements PUT /memory-aid-drafts/{id}.
func (h *MemoryAidHandler) StartMemoryAidDraft(ctx context.Context, request api.StartMemoryAidDraftRequestObject) (api.StartMemoryAidDraftResponseObject, error) {
	draft, err := h.drafts.StartDraft(ctx, auth.GetUserID(ctx), request.ID, *request.Body)
	return api.StartMemoryAidDraft200JSONResponse(draft.ToAPI()), err
}

// GetMemoryAidDraft implements GET /memory-aid-drafts/{id}.
func (h *MemoryAidHandler) GetMemoryAidDraft(ctx context.Context, request api.GetMemoryAidDraftRequestObject) (api.GetMemoryAidDraftResponseObject, error) {
	draft, err := h.drafts.GetDraft(ctx, auth.GetUserID(ctx), request.ID)
	return api.GetMemoryAidDraft200JSONResponse(draft.ToAPI()), err
}

// DeleteMemoryAidDraft implements DELETE /memory-aid-drafts/{id}.
func (h *MemoryAidHandler) DeleteMemoryAidDraft(ctx context.Context, request api.DeleteMemoryAidDraftRequestObject) (api.DeleteMemoryAidDraftResponseObject, error) {
	return api.DeleteMemoryAidDraft204Response{}, h.drafts.DeleteDraft(ctx, auth.GetUserID(ctx), request.ID)
}
