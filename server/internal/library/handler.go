package library

import (
	"context"

	"dogear/server/internal/api"
	"dogear/server/internal/auth"
	"dogear/server/internal/database"
)

// LibraryHandler implements the operations tagged library.
type LibraryHandler struct {
	service *Service
}

// NewHandler returns a handler on service.
func NewHandler(service *Service) *LibraryHandler {
	return &LibraryHandler{service: service}
}

// LookUpBook implements GET /books/lookup.
func (h *LibraryHandler) LookUpBook(ctx context.Context, request api.LookUpBookRequestObject) (api.LookUpBookResponseObject, error) {
	entry, err := h.service.LookUpISBN(ctx, request.Params.Isbn)
	if err != nil {
		return nil, err
	}
	return api.LookUpBook200JSONResponse(entry), nil
}

// GetCover implements GET /covers/{isbn}.
func (h *LibraryHandler) GetCover(ctx context.Context, request api.GetCoverRequestObject) (api.GetCoverResponseObject, error) {
	cover, err := h.service.OpenCover(ctx, request.Isbn)
	if err != nil {
		return nil, err
	}
	image := api.ImageImageJpegResponse{Body: cover.Body, ContentLength: cover.ByteCount}
	return api.GetCover200ImageJpegResponse{ImageImageJpegResponse: image}, nil
}

// CreateBook implements PUT /books/{id}.
func (h *LibraryHandler) CreateBook(ctx context.Context, request api.CreateBookRequestObject) (api.CreateBookResponseObject, error) {
	book, err := h.service.CreateBook(ctx, auth.GetUserID(ctx), request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateBook200JSONResponse{BookJSONResponse: api.BookJSONResponse(book.ToAPI())}, nil
}

// UpdateBook implements PATCH /books/{id}.
func (h *LibraryHandler) UpdateBook(ctx context.Context, request api.UpdateBookRequestObject) (api.UpdateBookResponseObject, error) {
	edit := database.Edit{UserID: auth.GetUserID(ctx), RecordID: request.ID, IdempotencyKey: request.Params.IdempotencyKey}
	book, err := h.service.UpdateBook(ctx, edit, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateBook200JSONResponse{BookJSONResponse: api.BookJSONResponse(book.ToAPI())}, nil
}

// DeleteBook implements DELETE /books/{id}.
func (h *LibraryHandler) DeleteBook(ctx context.Context, request api.DeleteBookRequestObject) (api.DeleteBookResponseObject, error) {
	if err := h.service.DeleteBook(ctx, auth.GetUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.DeleteBook204Response{}, nil
}

// CreateChapter implements PUT /chapters/{id}.
func (h *LibraryHandler) CreateChapter(ctx context.Context, request api.CreateChapterRequestObject) (api.CreateChapterResponseObject, error) {
	chapter, err := h.service.CreateChapter(ctx, auth.GetUserID(ctx), request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateChapter200JSONResponse{ChapterJSONResponse: api.ChapterJSONResponse(chapter.ToAPI())}, nil
}

// UpdateChapter implements PATCH /chapters/{id}.
func (h *LibraryHandler) UpdateChapter(ctx context.Context, request api.UpdateChapterRequestObject) (api.UpdateChapterResponseObject, error) {
	edit := database.Edit{UserID: auth.GetUserID(ctx), RecordID: request.ID, IdempotencyKey: request.Params.IdempotencyKey}
	chapter, err := h.service.UpdateChapter(ctx, edit, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateChapter200JSONResponse{ChapterJSONResponse: api.ChapterJSONResponse(chapter.ToAPI())}, nil
}

// DeleteChapter implements DELETE /chapters/{id}.
func (h *LibraryHandler) DeleteChapter(ctx context.Context, request api.DeleteChapterRequestObject) (api.DeleteChapterResponseObject, error) {
	if err := h.service.DeleteChapter(ctx, auth.GetUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.DeleteChapter204Response{}, nil
}

// CreateWordCorrection implements PUT /word-corrections/{id}.
func (h *LibraryHandler) CreateWordCorrection(ctx context.Context, request api.CreateWordCorrectionRequestObject) (api.CreateWordCorrectionResponseObject, error) {
	correction, err := h.service.CreateWordCorrection(ctx, auth.GetUserID(ctx), request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateWordCorrection200JSONResponse(correction.ToAPI()), nil
}

// DeleteWordCorrection implements DELETE /word-corrections/{id}.
func (h *LibraryHandler) DeleteWordCorrection(ctx context.Context, request api.DeleteWordCorrectionRequestObject) (api.DeleteWordCorrectionResponseObject, error) {
	if err := h.service.DeleteWordCorrection(ctx, auth.GetUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.DeleteWordCorrection204Response{}, nil
}
