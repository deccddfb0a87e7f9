// Package liveupdate tells a user's connected devices to pull the change feed. Any process
// publishes the user's id to Redis, and every API process forwards it to that user's WebSockets.
package liveupdate

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	redisChannel   = "dogear:changes"
	publishTimeout = time.Second
)

// Publisher announces committed changes.
type Publisher struct {
	client redis.UniversalClient
}

// NewPublisher returns a Publisher on client.
func NewPublisher(client redis.UniversalClient) *Publisher {
	return &Publisher{client: client}
}

// NotifyChange only logs a failure: the change is committed, and the next pull finds it.
func (p *Publisher) NotifyChange(ctx context.Context, userID uuid.UUID) {
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	if err := p.client.Publish(ctx, redisChannel, userID.String()).Err(); err != nil {
		slog.WarnContext(ctx, "publish live update failed", "user_id", userID, "error", err)
	}
}
