// Package httpserver serves the API: it authenticates, limits, validates and logs each request,
// then calls the feature that implements its operation.
package httpserver

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/auth"
	"dogear/server/internal/config"
)

// Authenticator resolves a session token.
type Authenticator interface {
	Authenticate(ctx context.Context, token string) (auth.Principal, error)
}

// Options holds everything that the router serves.
type Options struct {
	Settings      config.HTTP
	Logger        *slog.Logger
	Authenticator Authenticator
	Handlers      Handlers
	// LiveUpdates serves the WebSocket at /live, which authenticates by its first message.
	LiveUpdates http.Handler
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the API's handler. Routes added to it later are logged and follow the CORS
// settings, but are neither authenticated nor validated.
func NewRouter(options Options) (*gin.Engine, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}

	router := gin.New()
	// Without the fallback, a handler's context lacks the request's values and cancellation.
	router.ContextWithFallback = true
	router.RedirectTrailingSlash = false
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	// Gin trusts every proxy by default, which would let a client choose its own address.
	if err := router.SetTrustedProxies(options.Settings.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(identifyRequest, logRequest(options.Logger), recoverPanic, setSecurityHeaders)

	// Registered before CORS: a phone's WebSocket sends an Origin header that no setting lists.
	router.GET("/live", gin.WrapH(options.LiveUpdates))

	if err := useCORS(router, options.Settings.CORSAllowedOrigins); err != nil {
		return nil, err
	}
	router.NoRoute(func(c *gin.Context) {
		writeError(c, apperror.New(api.ErrorCodeNotFound, "no such route"))
	})

	server := api.NewStrictHandlerWithOptions(options.Handlers, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeMalformedRequestError,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	api.RegisterHandlersWithOptions(router.Group("", guardOperation(operations, options.Authenticator)), server, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeMalformedRequestError(c, err) },
	})
	return router, nil
}

func useCORS(router *gin.Engine, allowedOrigins []string) error {
	if len(allowedOrigins) == 0 {
		return nil
	}
	settings := cors.Config{
		AllowOrigins:  allowedOrigins,
		AllowMethods:  []string{http.MethodGet, http.MethodHead, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders:  []string{"Authorization", "Cache-Control", "Content-Type", "Idempotency-Key", "Last-Event-ID", "X-Requested-With"},
		ExposeHeaders: []string{"Retry-After", requestIDHeader},
		MaxAge:        time.Hour,
	}
	if err := settings.Validate(); err != nil {
		return fmt.Errorf("parse CORS_ALLOWED_ORIGINS: %w", err)
	}
	router.Use(cors.New(settings))
	return nil
}

// copyContext gives the handler a context of its own. Gin reuses the original for a later request,
// while goroutines of database/sql and net/http may still be reading it.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) { return next(c.Copy(), request) }
}
