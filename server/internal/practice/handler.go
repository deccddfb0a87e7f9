package practice

import (
	"context"

	"dogear/server/internal/api"
	"dogear/server/internal/auth"
	"dogear/server/internal/database"
)

// PracticeHandler implements the operations tagged practice.
type PracticeHandler struct {
	service *Service
}

// NewHandler returns a handler on service.
func NewHandler(service *Service) *PracticeHandler {
	return &PracticeHandler{service: service}
}

// CreatePracticeItem implements PUT /practice-items/{id}.
func (h *PracticeHandler) CreatePracticeItem(ctx context.Context, request api.CreatePracticeItemRequestObject) (api.CreatePracticeItemResponseObject, error) {
	item, err := h.service.CreateItem(ctx, auth.GetUserID(ctx), request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreatePracticeItem200JSONResponse{PracticeItemJSONResponse: api.PracticeItemJSONResponse(item.ToAPI())}, nil
}

// UpdatePracticeItem implements PATCH /practice-items/{id}.
func (h *PracticeHandler) UpdatePracticeItem(ctx context.Context, request api.UpdatePracticeItemRequestObject) (api.UpdatePracticeItemResponseObject, error) {
	edit := database.Edit{UserID: auth.GetUserID(ctx), RecordID: request.ID, IdempotencyKey: request.Params.IdempotencyKey}
	item, err := h.service.UpdateItem(ctx, edit, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdatePracticeItem200JSONResponse{PracticeItemJSONResponse: api.PracticeItemJSONResponse(item.ToAPI())}, nil
}

// DeletePracticeItem implements DELETE /practice-items/{id}.
func (h *PracticeHandler) DeletePracticeItem(ctx context.Context, request api.DeletePracticeItemRequestObject) (api.DeletePracticeItemResponseObject, error) {
	if err := h.service.DeleteItem(ctx, auth.GetUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.DeletePracticeItem204Response{}, nil
}

// CreateAttempt implements POST /attempts.
func (h *PracticeHandler) CreateAttempt(ctx context.Context, request api.CreateAttemptRequestObject) (api.CreateAttemptResponseObject, error) {
	attempt, err := h.service.CreateAttempt(ctx, auth.GetUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateAttempt200JSONResponse{AttemptJSONResponse: api.AttemptJSONResponse(attempt.ToAPI())}, nil
}

// UpdateAttempt implements PATCH /attempts/{id}.
func (h *PracticeHandler) UpdateAttempt(ctx context.Context, request api.UpdateAttemptRequestObject) (api.UpdateAttemptResponseObject, error) {
	edit := database.Edit{UserID: auth.GetUserID(ctx), RecordID: request.ID, IdempotencyKey: request.Params.IdempotencyKey}
	attempt, err := h.service.SetOwnGrade(ctx, edit, request.Body.Score)
	if err != nil {
		return nil, err
	}
	return api.UpdateAttempt200JSONResponse{AttemptJSONResponse: api.AttemptJSONResponse(attempt.ToAPI())}, nil
}

// GradeAttempt implements POST /grade.
func (h *PracticeHandler) GradeAttempt(ctx context.Context, request api.GradeAttemptRequestObject) (api.GradeAttemptResponseObject, error) {
	attempt, err := h.service.GradeAttempt(ctx, auth.GetUserID(ctx), request.Body.AttemptID)
	if err != nil {
		return nil, err
	}
	return api.GradeAttempt200JSONResponse{AttemptJSONResponse: api.AttemptJSONResponse(attempt.ToAPI())}, nil
}

// CreateErrorEntry implements PUT /error-entries/{id}.
func (h *PracticeHandler) CreateErrorEntry(ctx context.Context, request api.CreateErrorEntryRequestObject) (api.CreateErrorEntryResponseObject, error) {
	entry, err := h.service.CreateErrorEntry(ctx, auth.GetUserID(ctx), request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateErrorEntry200JSONResponse{ErrorEntryJSONResponse: api.ErrorEntryJSONResponse(entry.ToAPI())}, nil
}

// UpdateErrorEntry implements PATCH /error-entries/{id}.
func (h *PracticeHandler) UpdateErrorEntry(ctx context.Context, request api.UpdateErrorEntryRequestObject) (api.UpdateErrorEntryResponseObject, error) {
	edit := database.Edit{UserID: auth.GetUserID(ctx), RecordID: request.ID, IdempotencyKey: request.Params.IdempotencyKey}
	entry, err := h.service.UpdateErrorEntry(ctx, edit, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateErrorEntry200JSONResponse{ErrorEntryJSONResponse: api.ErrorEntryJSONResponse(entry.ToAPI())}, nil
}

// CreateReviewState implements PUT /review-states/{id}.
func (h *PracticeHandler) CreateReviewState(ctx context.Context, request api.CreateReviewStateRequestObject) (api.CreateReviewStateResponseObject, error) {
	state, err := h.service.CreateReviewState(ctx, auth.GetUserID(ctx), request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateReviewState200JSONResponse{ReviewStateJSONResponse: api.ReviewStateJSONResponse(state.ToAPI())}, nil
}

// UpdateReviewState implements PATCH /review-states/{id}.
func (h *PracticeHandler) UpdateReviewState(ctx context.Context, request api.UpdateReviewStateRequestObject) (api.UpdateReviewStateResponseObject, error) {
	edit := database.Edit{UserID: auth.GetUserID(ctx), RecordID: request.ID, IdempotencyKey: request.Params.IdempotencyKey}
	state, err := h.service.UpdateReviewState(ctx, edit, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateReviewState200JSONResponse{ReviewStateJSONResponse: api.ReviewStateJSONResponse(state.ToAPI())}, nil
}
