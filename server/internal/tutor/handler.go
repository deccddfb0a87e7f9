package tutor

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"

	"dogear/server/internal/api"
	"dogear/server/internal/auth"
	"dogear/server/internal/model"
)

// TutorHandler implements the operations tagged tutor.
type TutorHandler struct {
	service *Service
}

// NewHandler returns a handler on service.
func NewHandler(service *Service) *TutorHandler {
	return &TutorHandler{service: service}
}

// StreamTutorTurn implements POST /tutor/turn.
func (h *TutorHandler) StreamTutorTurn(ctx context.Context, request api.StreamTutorTurnRequestObject) (api.StreamTutorTurnResponseObject, error) {
	turn, err := h.service.OpenTurn(ctx, auth.GetUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return eventStream(func(send sendEventFunc) error {
		return h.service.followTurn(ctx, turn, model.GetOrZero(request.Body.Offset), send)
	}), nil
}

// StopTutorTurn implements POST /tutor/turn/{id}/stop.
func (h *TutorHandler) StopTutorTurn(ctx context.Context, request api.StopTutorTurnRequestObject) (api.StopTutorTurnResponseObject, error) {
	answer, err := h.service.StopTurn(ctx, auth.GetUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.StopTutorTurn200JSONResponse(answer.ToAPI()), nil
}

// SuggestTutorQuestions implements POST /tutor/suggestions.
func (h *TutorHandler) SuggestTutorQuestions(ctx context.Context, request api.SuggestTutorQuestionsRequestObject) (api.SuggestTutorQuestionsResponseObject, error) {
	questions, err := h.service.SuggestQuestions(ctx, auth.GetUserID(ctx), request.Body.ChapterID, request.Body.PageIds)
	if err != nil {
		return nil, err
	}
	return api.SuggestTutorQuestions200JSONResponse{Questions: questions}, nil
}

// DeleteTutorSession implements DELETE /tutor/sessions/{id}.
func (h *TutorHandler) DeleteTutorSession(ctx context.Context, request api.DeleteTutorSessionRequestObject) (api.DeleteTutorSessionResponseObject, error) {
	if err := h.service.DeleteSession(ctx, auth.GetUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.DeleteTutorSession204Response{}, nil
}

// eventStream is a response that writes server-sent events until the function returns.
type eventStream func(send sendEventFunc) error

// VisitStreamTutorTurnResponse implements api.StreamTutorTurnResponseObject. An error after the
// first event only ends the stream, which the client takes as a drop since `done` is missing.
func (stream eventStream) VisitStreamTutorTurnResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "text/event-stream; charset=utf-8")
	// nginx buffers a response unless told otherwise.
	writer.Header().Set("X-Accel-Buffering", "no")
	return stream(func(event api.TutorEvent) error {
		encoded, err := json.Marshal(event)
		if err != nil {
			return err
		}
		if _, err := fmt.Fprintf(writer, "data: %s\n\n", encoded); err != nil {
			return err
		}
		return http.NewResponseController(writer).Flush()
	})
}
