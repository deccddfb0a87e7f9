// Package apperror defines the errors that reach API clients, and the HTTP status of each code.
// Any other error is reported as internal_error, with its text in the log only.
package apperror

import (
	"errors"
	"fmt"
	"time"

	"dogear/server/internal/api"
)

// Error is a refusal or failure with a stable code.
type Error struct {
	Code api.ErrorCode
	// Message is sent to the client and logged, so it holds no user text, secret or internal detail.
	Message string
	// Cause is only logged.
	Cause error
	// RetryAfter, when positive, is sent as the Retry-After header.
	RetryAfter time.Duration
}

// New returns an error with code and a formatted message.
func New(code api.ErrorCode, format string, arguments ...any) *Error {
	return Wrap(nil, code, format, arguments...)
}

// Wrap is New with an underlying cause.
func Wrap(cause error, code api.ErrorCode, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...), Cause: cause}
}

func (e *Error) Error() string {
	if e.Cause == nil {
		return fmt.Sprintf("%s: %s", e.Code, e.Message)
	}
	return fmt.Sprintf("%s: %s: %v", e.Code, e.Message, e.Cause)
}

func (e *Error) Unwrap() error {
	return e.Cause
}

// GetCode returns the code of err: internal_error if it has none, and "" if err is nil.
func GetCode(err error) api.ErrorCode {
	if err == nil {
		return ""
	}
	if codedError, ok := errors.AsType[*Error](err); ok {
		return codedError.Code
	}
	return api.ErrorCodeInternalError
}
