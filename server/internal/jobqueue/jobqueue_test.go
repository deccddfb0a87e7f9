package jobqueue_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/jobqueue"
)

const queue = "test"

func enqueueJob(t *testing.T) (*redis.Client, jobqueue.Job) {
	t.Helper()
	connection := redis.NewClient(&redis.Options{Addr: miniredis.RunT(t).Addr()})
	t.Cleanup(func() { assert.NoError(t, connection.Close()) })
	job := jobqueue.Job{ID: uuid.New(), UserID: uuid.New()}
	require.NoError(t, jobqueue.NewClient(connection).Enqueue(t.Context(), queue, job))
	return connection, job
}

func countPendingTasks(t *testing.T, connection *redis.Client) int {
	t.Helper()
	tasks, err := asynq.NewInspectorFromRedisClient(connection).ListPendingTasks(queue)
	require.NoError(t, err)
	return len(tasks)
}

func TestEnqueue_IgnoresWaitingJob(t *testing.T) {
	connection, job := enqueueJob(t)
	require.NoError(t, jobqueue.NewClient(connection).Enqueue(t.Context(), queue, job))
	assert.Equal(t, 1, countPendingTasks(t, connection))
}

func TestEnqueue_RestoresArchivedJob(t *testing.T) {
	connection, job := enqueueJob(t)
	require.NoError(t, asynq.NewInspectorFromRedisClient(connection).ArchiveTask(queue, job.ID.String()))
	require.NoError(t, jobqueue.NewClient(connection).Enqueue(t.Context(), queue, job))
	assert.Equal(t, 1, countPendingTasks(t, connection))
}

func TestEnqueue_IgnoresWaitingJobAfterRedisLostItsData(t *testing.T) {
	connection, job := enqueueJob(t)
	client := jobqueue.NewClient(connection)
	require.NoError(t, client.Enqueue(t.Context(), queue, job))
	require.NoError(t, connection.FlushAll(t.Context()).Err())

	require.NoError(t, client.Enqueue(t.Context(), queue, job))
	require.NoError(t, client.Enqueue(t.Context(), queue, job))

	assert.Equal(t, 1, countPendingTasks(t, connection))
}

// startTask leaves job in Redis as asynq does when a worker takes it. Its lease cannot be shortened any other way.
func startTask(t *testing.T, connection *redis.Client, job jobqueue.Job, leaseExpiry time.Time) {
	t.Helper()
	const keyPrefix = "asynq:{" + queue + "}:"
	require.NoError(t, connection.LMove(t.Context(), keyPrefix+"pending", keyPrefix+"active", "RIGHT", "LEFT").Err())
	require.NoError(t, connection.ZAdd(t.Context(), keyPrefix+"lease", redis.Z{Score: float64(leaseExpiry.Unix()), Member: job.ID.String()}).Err())
}

func TestReplaceOrphanedTasks_EnqueuesOneCopyAfterLeaseExpires(t *testing.T) {
	connection, job := enqueueJob(t)
	startTask(t, connection, job, time.Now().Add(-time.Second))

	for range 2 {
		require.NoError(t, jobqueue.NewClient(connection).ReplaceOrphanedTasks(t.Context()))
	}

	assert.Equal(t, 1, countPendingTasks(t, connection))
}

func TestReplaceOrphanedTasks_IgnoresRunningTask(t *testing.T) {
	connection, job := enqueueJob(t)
	startTask(t, connection, job, time.Now().Add(time.Hour))
	require.NoError(t, jobqueue.NewClient(connection).ReplaceOrphanedTasks(t.Context()))
	assert.Zero(t, countPendingTasks(t, connection))
}

func TestPool_RetriesFailedJob(t *testing.T) {
	connection, job := enqueueJob(t)
	ctx, stop := context.WithCancel(t.Context())
	var handledJobs []jobqueue.Job
	pool := jobqueue.Pool{Queues: []jobqueue.Queue{queue}, Concurrency: 1, Handle: func(_ context.Context, job jobqueue.Job) error {
		if handledJobs = append(handledJobs, job); len(handledJobs) == 1 {
			return errors.New("first attempt fails")
		}
		stop()
		return nil
	}}
	require.NoError(t, pool.Run(ctx, connection))
	assert.Equal(t, []jobqueue.Job{job, job}, handledJobs)
}
