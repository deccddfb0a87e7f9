// Package command holds the start-up that the production commands share.
package command

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/redis/go-redis/v9"

	"dogear/server/internal/config"
	"dogear/server/internal/logging"
)

// Run sets up the JSON log, loads Settings from the environment, and calls run with a context that
// SIGINT or SIGTERM cancels. If any step fails, it logs the error and exits with status 1.
func Run[Settings any](run func(ctx context.Context, settings Settings) error) {
	if err := loadAndRun(run); err != nil {
		slog.Error("exiting", "error", err)
		os.Exit(1)
	}
}

func loadAndRun[Settings any](run func(ctx context.Context, settings Settings) error) error {
	logSettings, err := config.Load[config.Log]()
	if err != nil {
		return err
	}
	slog.SetDefault(logging.NewLogger(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: logSettings.Level})))
	redis.SetLogger(redisLogger{})

	settings, err := config.Load[Settings]()
	if err != nil {
		return err
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	return run(ctx, settings)
}

// redisLogger keeps the Redis client's own messages, which are plain text by default, in the JSON log.
type redisLogger struct{}

func (redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	slog.WarnContext(ctx, "redis", "detail", fmt.Sprintf(format, arguments...))
}
