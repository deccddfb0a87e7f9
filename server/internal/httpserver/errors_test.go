package httpserver

import (
	"context"
	"errors"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
)

const internalErrorBody = `{"code": "internal_error", "message": "internal error"}`

func recordResponse(ctx context.Context, handler gin.HandlerFunc) *httptest.ResponseRecorder {
	router := gin.New()
	router.GET("/", recoverPanic, handler)
	recorder := httptest.NewRecorder()
	router.ServeHTTP(recorder, httptest.NewRequestWithContext(ctx, http.MethodGet, "/", nil))
	return recorder
}

func TestRecoverPanic_AnswersInternalError(t *testing.T) {
	response := recordResponse(t.Context(), func(*gin.Context) { panic("private detail") })

	assert.Equal(t, http.StatusInternalServerError, response.Code)
	assert.JSONEq(t, internalErrorBody, response.Body.String())
}

func TestWriteError_ReplacesHeadersOfUnsentFile(t *testing.T) {
	response := recordResponse(t.Context(), func(c *gin.Context) {
		c.Header("Content-Type", "image/jpeg")
		c.Header("Content-Length", "5000")
		writeError(c, errors.New("read object"))
	})

	assert.Contains(t, response.Header().Get("Content-Type"), "application/json")
	assert.NotEqual(t, "5000", response.Header().Get("Content-Length"))
}

func TestWriteError_AnswersRetryableStatusToInterruptedRequest(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	response := recordResponse(ctx, func(c *gin.Context) { writeError(c, ctx.Err()) })

	assert.Equal(t, http.StatusRequestTimeout, response.Code)
}
