package httpserver

import (
	"fmt"
	"log/slog"
	"net/http"
	"net/netip"
	"runtime/debug"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"dogear/server/internal/auth"
	"dogear/server/internal/logging"
)

const (
	requestIDHeader = "X-Request-Id"
	userIDLogKey    = "user_id"
)

func identifyRequest(c *gin.Context) {
	requestID := uuid.NewString()
	c.Header(requestIDHeader, requestID)
	ctx := logging.WithRequestID(c.Request.Context(), requestID)
	if address, err := netip.ParseAddr(c.ClientIP()); err == nil {
		ctx = auth.WithClientAddress(ctx, address)
	}
	c.Request = c.Request.WithContext(ctx)
}

// logRequest logs the route's pattern instead of the URL, and no header or body.
func logRequest(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		c.Next()

		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("duration_ms", time.Since(startTime).Milliseconds()),
		}
		if userID := c.GetString(userIDLogKey); userID != "" {
			attributes = append(attributes, slog.String(userIDLogKey, userID))
		}
		if err := c.Errors.Last(); err != nil {
			attributes = append(attributes, slog.String("error", err.Error()))
		}
		logger.LogAttrs(c.Request.Context(), selectLogLevel(c), "request", attributes...)
	}
}

func selectLogLevel(c *gin.Context) slog.Level {
	switch {
	case c.Writer.Status() >= http.StatusInternalServerError:
		return slog.LevelError
	case strings.HasPrefix(c.FullPath(), "/health/"), c.Request.Method == http.MethodOptions:
		return slog.LevelDebug
	default:
		return slog.LevelInfo
	}
}

// recoverPanic replaces gin.Recovery, which logs request headers and answers without an error code.
func recoverPanic(c *gin.Context) {
	defer func() {
		if value := recover(); value != nil {
			writeError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
		}
	}()
	c.Next()
}

func setSecurityHeaders(c *gin.Context) {
	// The app keeps its own copies and clears them at sign-out, which an HTTP cache would outlive.
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}
