// Package jobqueue runs background jobs through asynq on Redis. A job only names a database row, which holds its
// input and its state, so that a job that Redis loses can be enqueued again and a job that runs twice does no harm.
package jobqueue

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

// jobTimeout cancels the context of a handler.
const jobTimeout = 5 * time.Minute

// Queue names a Redis queue. Each queue carries one kind of job and is served by one Pool.
type Queue string

// Job identifies the row that a handler works on.
type Job struct {
	ID     uuid.UUID `json:"id"`
	UserID uuid.UUID `json:"userId"`
}

// Client enqueues jobs.
type Client struct {
	client    *asynq.Client
	inspector *asynq.Inspector
}

// NewClient returns a Client that uses connection and does not close it.
func NewClient(connection redis.UniversalClient) *Client {
	return &Client{
		client:    asynq.NewClientFromRedisClient(connection),
		inspector: asynq.NewInspectorFromRedisClient(connection),
	}
}

// Enqueue adds job to queue, unless it is already waiting or running there.
func (c *Client) Enqueue(ctx context.Context, queue Queue, job Job) error {
	payload, err := json.Marshal(job)
	if err != nil {
		return fmt.Errorf("encode job id=%s: %w", job.ID, err)
	}
	_, err = c.client.EnqueueContext(ctx, asynq.NewTask(string(queue), payload),
		asynq.Queue(string(queue)), asynq.TaskID(job.ID.String()), asynq.Timeout(jobTimeout))
	if errors.Is(err, asynq.ErrTaskIDConflict) {
		err = c.restoreIfArchived(queue, job)
	}
	if err != nil {
		return fmt.Errorf("enqueue job id=%s queue=%s: %w", job.ID, queue, err)
	}
	return nil
}

// restoreIfArchived reruns a task that used up its retries, because an archived task keeps its id taken.
func (c *Client) restoreIfArchived(queue Queue, job Job) error {
	task, err := c.inspector.GetTaskInfo(string(queue), job.ID.String())
	if errors.Is(err, asynq.ErrTaskNotFound) { // It finished after the conflict.
		return nil
	}
	if err != nil || task.State != asynq.TaskStateArchived {
		return err
	}
	return c.inspector.RunTask(string(queue), task.ID)
}
