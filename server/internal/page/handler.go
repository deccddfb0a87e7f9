package page

import (
	"context"

	"dogear/server/internal/api"
	"dogear/server/internal/auth"
	"dogear/server/internal/database"
	"dogear/server/internal/model"
	"dogear/server/internal/upload"
)

var photoLimit = upload.Limit{ByteCount: 15 << 20, ErrorCode: api.ErrorCodeImageTooLarge}

// PageHandler serves the page and extraction routes.
type PageHandler struct {
	service *Service
}

// NewHandler returns a PageHandler.
func NewHandler(service *Service) *PageHandler {
	return &PageHandler{service: service}
}

// UploadPage implements POST /pages.
func (h *PageHandler) UploadPage(ctx context.Context, request api.UploadPageRequestObject) (api.UploadPageResponseObject, error) {
	form, err := upload.ReadForm(request.Body)
	if err != nil {
		return nil, err
	}
	photo := PhotoUpload{
		PageID:    form.GetID("id"),
		ChapterID: form.GetID("chapterId"),
		ImportID:  form.GetID("importId"),
		SortOrder: form.GetInteger("sortOrder", model.MaxSortOrder),
	}
	spool, err := form.SpoolFile(photoLimit)
	if err != nil {
		return nil, err
	}
	defer spool.Close()
	photo.File = spool.NewReader()
	page, err := h.service.UploadPhoto(ctx, auth.GetUserID(ctx), photo)
	if err != nil {
		return nil, err
	}
	return api.UploadPage200JSONResponse{PageJSONResponse: api.PageJSONResponse(page.ToAPI())}, nil
}

// RetakePage implements POST /pages/{id}/image.
func (h *PageHandler) RetakePage(ctx context.Context, request api.RetakePageRequestObject) (api.RetakePageResponseObject, error) {
	form, err := upload.ReadForm(request.Body)
	if err != nil {
		return nil, err
	}
	extractionID := form.GetID("extractionId")
	spool, err := form.SpoolFile(photoLimit)
	if err != nil {
		return nil, err
	}
	defer spool.Close()
	page, err := h.service.RetakePhoto(ctx, auth.GetUserID(ctx), request.ID, extractionID, spool.NewReader())
	if err != nil {
		return nil, err
	}
	return api.RetakePage200JSONResponse{PageJSONResponse: api.PageJSONResponse(page.ToAPI())}, nil
}

// UpdatePage implements PATCH /pages/{id}.
func (h *PageHandler) UpdatePage(ctx context.Context, request api.UpdatePageRequestObject) (api.UpdatePageResponseObject, error) {
	edit := database.Edit{UserID: auth.GetUserID(ctx), RecordID: request.ID, IdempotencyKey: request.Params.IdempotencyKey}
	page, err := h.service.UpdatePage(ctx, edit, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdatePage200JSONResponse{PageJSONResponse: api.PageJSONResponse(page.ToAPI())}, nil
}

// SavePageText implements PUT /pages/{id}/text.
func (h *PageHandler) SavePageText(ctx context.Context, request api.SavePageTextRequestObject) (api.SavePageTextResponseObject, error) {
	edit := database.Edit{UserID: auth.GetUserID(ctx), RecordID: request.ID, IdempotencyKey: request.Params.IdempotencyKey}
	page, err := h.service.SavePageText(ctx, edit, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.SavePageText200JSONResponse{PageJSONResponse: api.PageJSONResponse(page.ToAPI())}, nil
}

// RerunPageOcr implements POST /pages/{id}/ocr.
func (h *PageHandler) RerunPageOcr(ctx context.Context, request api.RerunPageOcrRequestObject) (api.RerunPageOcrResponseObject, error) {
	page, err := h.service.RerunOCR(ctx, auth.GetUserID(ctx), request.ID, request.Body.ExtractionID)
	if err != nil {
		return nil, err
	}
	return api.RerunPageOcr200JSONResponse{PageJSONResponse: api.PageJSONResponse(page.ToAPI())}, nil
}

// DeletePage implements DELETE /pages/{id}.
func (h *PageHandler) DeletePage(ctx context.Context, request api.DeletePageRequestObject) (api.DeletePageResponseObject, error) {
	if err := h.service.DeletePage(ctx, auth.GetUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.DeletePage204Response{}, nil
}

// GetExtraction implements GET /extractions/{id}.
func (h *PageHandler) GetExtraction(ctx context.Context, request api.GetExtractionRequestObject) (api.GetExtractionResponseObject, error) {
	record, err := h.service.GetExtraction(ctx, auth.GetUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetExtraction200JSONResponse(record.ToAPI()), nil
}
