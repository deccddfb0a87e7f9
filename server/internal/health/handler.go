// Package health serves the liveness and readiness probes.
package health

import (
	"context"
	"time"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
)

const readinessTimeout = 3 * time.Second

// Check reports whether one backend answers.
type Check struct {
	Name string
	Ping func(ctx context.Context) error
}

// HealthHandler implements the operations tagged health.
type HealthHandler struct {
	checks []Check
}

// NewHandler returns a handler that is ready when all checks pass.
func NewHandler(checks ...Check) *HealthHandler {
	return &HealthHandler{checks: checks}
}

// GetLiveness implements GET /health/live.
func (h *HealthHandler) GetLiveness(context.Context, api.GetLivenessRequestObject) (api.GetLivenessResponseObject, error) {
	return api.GetLiveness204Response{}, nil
}

// GetReadiness implements GET /health/ready.
func (h *HealthHandler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	for _, check := range h.checks {
		if err := check.Ping(ctx); err != nil {
			return nil, apperror.Wrap(err, api.ErrorCodeServiceUnavailable, "%s does not answer", check.Name)
		}
	}
	return api.GetReadiness204Response{}, nil
}
