// Package jobqueue runs background jobs through asynq on Redis. A job only names a database row, which holds its
// input and its state, so that a job that Redis loses can be enqueued again and a job that runs twice does no harm.
package jobqueue

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	// jobTimeout cancels the context of a handler.
	jobTimeout = 5 * time.Minute
	// maxActiveTaskCount is how many running tasks of a queue are checked for an expired lease.
	maxActiveTaskCount  = 1000
	replacementIDSuffix = ":replacement"
)

// Queue names a Redis queue. Each queue carries one kind of job and is served by one Pool.
type Queue string

// Job identifies the row that a handler works on.
type Job struct {
	ID     uuid.UUID `json:"id"`
	UserID uuid.UUID `json:"userId"`
}

// Client enqueues jobs.
type Client struct {
	connection redis.UniversalClient
	inspector  *asynq.Inspector
}

// NewClient returns a Client that uses connection and does not close it.
func NewClient(connection redis.UniversalClient) *Client {
	return &Client{connection: connection, inspector: asynq.NewInspectorFromRedisClient(connection)}
}

// Enqueue adds job to queue, unless it is already waiting or running there.
func (c *Client) Enqueue(ctx context.Context, queue Queue, job Job) error {
	payload, err := json.Marshal(job)
	if err != nil {
		return fmt.Errorf("encode job id=%s: %w", job.ID, err)
	}
	return c.enqueueTask(ctx, string(queue), job.ID.String(), payload)
}

// ReplaceOrphanedTasks enqueues a copy of each task whose worker has stopped renewing its 30-second lease.
// asynq itself waits another 30 to 90 seconds, and then runs the original too, which does no harm.
func (c *Client) ReplaceOrphanedTasks(ctx context.Context) error {
	queues, err := c.inspector.Queues()
	if err != nil {
		return fmt.Errorf("list queues: %w", err)
	}
	for _, queue := range queues {
		tasks, err := c.inspector.ListActiveTasks(queue, asynq.PageSize(maxActiveTaskCount))
		if err != nil {
			return fmt.Errorf("list active tasks of queue=%s: %w", queue, err)
		}
		for _, task := range tasks {
			// A copy gets no copy, or a job that crashes every worker would multiply.
			if !task.IsOrphaned || strings.HasSuffix(task.ID, replacementIDSuffix) {
				continue
			}
			if err := c.enqueueTask(ctx, queue, task.ID+replacementIDSuffix, task.Payload); err != nil {
				return err
			}
		}
	}
	return nil
}

func (c *Client) enqueueTask(ctx context.Context, queue, taskID string, payload []byte) error {
	// An asynq.Client registers a queue only once. A kept one would not do so again after Redis has lost its data,
	// and the inspector finds no task in a queue that is not registered.
	_, err := asynq.NewClientFromRedisClient(c.connection).EnqueueContext(ctx, asynq.NewTask(queue, payload),
		asynq.Queue(queue), asynq.TaskID(taskID), asynq.Timeout(jobTimeout))
	if errors.Is(err, asynq.ErrTaskIDConflict) {
		err = c.restoreIfArchived(queue, taskID)
	}
	if err != nil {
		return fmt.Errorf("enqueue task id=%s queue=%s: %w", taskID, queue, err)
	}
	return nil
}

// restoreIfArchived reruns a task that used up its retries, because an archived task keeps its id taken.
func (c *Client) restoreIfArchived(queue, taskID string) error {
	task, err := c.inspector.GetTaskInfo(queue, taskID)
	if errors.Is(err, asynq.ErrTaskNotFound) { // It finished after the conflict.
		return nil
	}
	if err != nil || task.State != asynq.TaskStateArchived {
		return err
	}
	return c.inspector.RunTask(queue, taskID)
}
