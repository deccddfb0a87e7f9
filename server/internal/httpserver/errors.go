package httpserver

import (
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
)

// writeError is the only function that turns an error into a response. It records err for the log.
func writeError(c *gin.Context, err error) {
	_ = c.Error(err)
	c.Abort()
	if c.Writer.Written() {
		return
	}
	// A file response sets these before its first read, which can fail.
	c.Writer.Header().Del("Content-Length")
	c.Writer.Header().Del("Content-Type")
	if c.Request.Context().Err() != nil {
		// The client left, or its body exceeded the read timeout. One that is still there retries on 408.
		c.Status(http.StatusRequestTimeout)
		return
	}

	codedError, ok := errors.AsType[*apperror.Error](err)
	if !ok {
		codedError = apperror.New(api.ErrorCodeInternalError, "internal error")
	}
	status := apperror.GetHTTPStatus(codedError.Code)
	if status == http.StatusUnauthorized {
		c.Header("WWW-Authenticate", "Bearer")
	}
	if codedError.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(codedError.RetryAfter.Seconds()))))
	}
	c.JSON(status, api.Error{Code: codedError.Code, Message: codedError.Message})
}

// writeMalformedRequestError drops the decoder's error, whose text can quote the request.
func writeMalformedRequestError(c *gin.Context, _ error) {
	writeError(c, apperror.New(api.ErrorCodeInvalidRequest, "a parameter or the body cannot be decoded"))
}
