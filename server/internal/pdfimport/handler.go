package pdfimport

import (
	"context"

	"dogear/server/internal/api"
	"dogear/server/internal/auth"
	"dogear/server/internal/model"
	"dogear/server/internal/upload"
)

var pdfLimit = upload.Limit{ByteCount: 200 << 20, ErrorCode: api.ErrorCodePdfTooLarge}

// PDFImportHandler serves the import routes.
type PDFImportHandler struct {
	service *Service
}

// NewHandler returns a PDFImportHandler.
func NewHandler(service *Service) *PDFImportHandler {
	return &PDFImportHandler{service: service}
}

// UploadPdf implements POST /imports.
func (h *PDFImportHandler) UploadPdf(ctx context.Context, request api.UploadPdfRequestObject) (api.UploadPdfResponseObject, error) {
	form, err := upload.ReadForm(request.Body)
	if err != nil {
		return nil, err
	}
	pdf := Upload{ImportID: form.GetID("id"), ChapterID: form.GetID("chapterId"), FileName: form.GetText("fileName")}
	spool, err := form.SpoolFile(pdfLimit)
	if err != nil {
		return nil, err
	}
	defer spool.Close()
	pdf.File = spool.NewReader()
	if err := h.service.UploadPDF(ctx, auth.GetUserID(ctx), pdf); err != nil {
		return nil, err
	}
	return api.UploadPdf204Response{}, nil
}

// DeletePdfImport implements DELETE /imports/{id}.
func (h *PDFImportHandler) DeletePdfImport(ctx context.Context, request api.DeletePdfImportRequestObject) (api.DeletePdfImportResponseObject, error) {
	if err := h.service.DeleteImport(ctx, auth.GetUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.DeletePdfImport204Response{}, nil
}

// GetPdfOutline implements POST /imports/{id}/outline.
func (h *PDFImportHandler) GetPdfOutline(ctx context.Context, request api.GetPdfOutlineRequestObject) (api.GetPdfOutlineResponseObject, error) {
	labels, err := h.service.ListPageLabels(ctx, auth.GetUserID(ctx), request.ID, model.GetOrZero(request.Body.Password))
	if err != nil {
		return nil, err
	}
	return api.GetPdfOutline200JSONResponse{PageLabels: labels}, nil
}

// RenderPdfPreviews implements POST /imports/{id}/previews.
func (h *PDFImportHandler) RenderPdfPreviews(ctx context.Context, request api.RenderPdfPreviewsRequestObject) (api.RenderPdfPreviewsResponseObject, error) {
	password := model.GetOrZero(request.Body.Password)
	previews, err := h.service.RenderPreviews(ctx, auth.GetUserID(ctx), request.ID, password, request.Body.PageIndexes)
	if err != nil {
		return nil, err
	}
	return api.RenderPdfPreviews200JSONResponse(previews), nil
}

// ConfirmPdfRange implements POST /imports/{id}/pages.
func (h *PDFImportHandler) ConfirmPdfRange(ctx context.Context, request api.ConfirmPdfRangeRequestObject) (api.ConfirmPdfRangeResponseObject, error) {
	if err := h.service.ConfirmRange(ctx, auth.GetUserID(ctx), request.ID, *request.Body); err != nil {
		return nil, err
	}
	return api.ConfirmPdfRange204Response{}, nil
}
