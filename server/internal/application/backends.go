// Package application wires the features to their backends. The production commands, the
// development server and the tests all start the API and the worker through it.
package application

import (
	"context"
	"errors"
	"fmt"

	"github.com/redis/go-redis/v9"

	"dogear/server/internal/config"
	"dogear/server/internal/database"
	"dogear/server/internal/jobqueue"
	"dogear/server/internal/liveupdate"
	"dogear/server/internal/media"
	"dogear/server/internal/objectstore"
	"dogear/server/internal/ratelimit"
)

// Backends holds the connections that the API and the worker share.
type Backends struct {
	// DB announces every committed change to the user's devices.
	DB      *database.DB
	Redis   *redis.Client
	Objects *objectstore.Store
	Limiter *ratelimit.Limiter
	Jobs    *jobqueue.Client
	Media   *media.Service
}

// OpenBackends connects to PostgreSQL. Redis and the object store connect on first use.
func OpenBackends(ctx context.Context, settings config.Backends) (*Backends, error) {
	redisOptions, err := redis.ParseURL(settings.Redis.URL)
	if err != nil {
		// The parser's error quotes the URL, which can hold a password.
		return nil, errors.New("REDIS_URL is not a valid redis:// or rediss:// URL")
	}
	redisOptions.ContextTimeoutEnabled = true

	db, err := database.Open(ctx, settings.Database)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL: %w", err)
	}
	redisClient := redis.NewClient(redisOptions)
	objects := objectstore.New(settings.ObjectStore)
	return &Backends{
		DB:      db.WithNotifier(liveupdate.NewPublisher(redisClient)),
		Redis:   redisClient,
		Objects: objects,
		Limiter: ratelimit.NewLimiter(redisClient),
		Jobs:    jobqueue.NewClient(redisClient),
		Media:   media.NewService(db, objects),
	}, nil
}

// Close closes the connections.
func (b *Backends) Close() error {
	return errors.Join(b.Redis.Close(), b.DB.Close())
}

func (b *Backends) pingRedis(ctx context.Context) error {
	return b.Redis.Ping(ctx).Err()
}
