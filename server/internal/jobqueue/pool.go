package jobqueue

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"os"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	// pollInterval bounds the pickup delay of an idle pool. asynq's default is one second.
	pollInterval      = 50 * time.Millisecond
	retryPollInterval = time.Second
	maxRetryDelay     = time.Minute
	// shutdownTimeout is how long running jobs may finish before they return to their queue.
	shutdownTimeout = 8 * time.Second
)

// Pool is a set of workers for one kind of job, so that a backlog of one kind delays no other.
type Pool struct {
	// Queues are in strict order of priority, highest first.
	Queues      []Queue
	Concurrency int
	// Handle runs a job. After an error, the job is retried with exponential backoff.
	Handle func(ctx context.Context, job Job) error
}

// Run handles jobs until ctx ends, then waits for the running ones for up to shutdownTimeout.
func (p Pool) Run(ctx context.Context, connection redis.UniversalClient) error {
	priorityByQueue := map[string]int{}
	for index, queue := range p.Queues {
		priorityByQueue[string(queue)] = len(p.Queues) - index
	}
	server := asynq.NewServerFromRedisClient(connection, asynq.Config{
		Concurrency:              p.Concurrency,
		Queues:                   priorityByQueue,
		StrictPriority:           true,
		TaskCheckInterval:        pollInterval,
		DelayedTaskCheckInterval: retryPollInterval,
		RetryDelayFunc:           getRetryDelay,
		ShutdownTimeout:          shutdownTimeout,
		ErrorHandler:             asynq.ErrorHandlerFunc(logJobError),
		Logger:                   asynqLogger{},
		LogLevel:                 asynq.WarnLevel,
	})
	if err := server.Start(asynq.HandlerFunc(p.handleTask)); err != nil {
		return fmt.Errorf("start pool: queues=%v: %w", p.Queues, err)
	}
	<-ctx.Done()
	server.Shutdown()
	return nil
}

func (p Pool) handleTask(ctx context.Context, task *asynq.Task) error {
	var job Job
	if err := json.Unmarshal(task.Payload(), &job); err != nil {
		return fmt.Errorf("decode job: %w: %w", err, asynq.SkipRetry)
	}
	return p.Handle(ctx, job)
}

func getRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	return min(time.Second<<min(retryCount, 10), maxRetryDelay)
}

func logJobError(ctx context.Context, task *asynq.Task, err error) {
	jobID, _ := asynq.GetTaskID(ctx)
	slog.ErrorContext(ctx, "job failed", "queue", task.Type(), "job_id", jobID, "error", err)
}

// RunPeriodically calls run at once and then every interval, until ctx ends. It logs run's errors under name.
func RunPeriodically(ctx context.Context, name string, interval time.Duration, run func(ctx context.Context) error) {
	ticker := time.NewTicker(interval)
	defer ticker.Stop()
	for {
		if err := run(ctx); err != nil && ctx.Err() == nil {
			slog.ErrorContext(ctx, "periodic task failed", "task", name, "error", err)
		}
		select {
		case <-ticker.C:
		case <-ctx.Done():
			return
		}
	}
}

// asynqLogger sends asynq's own messages to slog.
type asynqLogger struct{}

func (asynqLogger) Debug(values ...any) { slog.Debug("asynq", "detail", fmt.Sprint(values...)) }
func (asynqLogger) Info(values ...any)  { slog.Info("asynq", "detail", fmt.Sprint(values...)) }
func (asynqLogger) Warn(values ...any)  { slog.Warn("asynq", "detail", fmt.Sprint(values...)) }
func (asynqLogger) Error(values ...any) { slog.Error("asynq", "detail", fmt.Sprint(values...)) }

func (l asynqLogger) Fatal(values ...any) {
	l.Error(values...)
	os.Exit(1)
}
