// Package ratelimit enforces rate limits in Redis, so that they hold across processes.
package ratelimit

import (
	"context"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
)

// Limit allows Count events at once, and refills evenly at Count per Period.
type Limit struct {
	// Name prefixes the Redis key and names the limit in the refusal.
	Name      string
	Count     int
	Period    time.Duration
	ErrorCode api.ErrorCode
}

// StudyEngineCalls limits a user's tutor turns, gradings and drafts together.
var StudyEngineCalls = Limit{Name: "study_engine_calls", Count: 120, Period: time.Minute, ErrorCode: api.ErrorCodeRateLimited}

// Limiter counts events per limit and subject.
type Limiter struct {
	limiter *redis_rate.Limiter
}

// NewLimiter returns a Limiter that keeps its counters in client.
func NewLimiter(client redis.UniversalClient) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(client)}
}

// Consume counts eventCount events for subject. If they exceed the limit, it counts none and
// returns limit.ErrorCode. If Redis fails, it returns service_unavailable.
func (l *Limiter) Consume(ctx context.Context, limit Limit, subject string, eventCount int) error {
	rate := redis_rate.Limit{Rate: limit.Count, Burst: limit.Count, Period: limit.Period}
	result, err := l.limiter.AllowN(ctx, limit.Name+":"+subject, rate, eventCount)
	if err != nil {
		return apperror.Wrap(err, api.ErrorCodeServiceUnavailable, "rate limit %s is unavailable", limit.Name)
	}
	if result.Allowed < eventCount {
		refusal := apperror.New(limit.ErrorCode, "%s exceeds limit=%d per %s", limit.Name, limit.Count, limit.Period)
		refusal.RetryAfter = result.RetryAfter
		return refusal
	}
	return nil
}
