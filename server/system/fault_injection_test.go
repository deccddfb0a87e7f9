//go:build system && linux

package system_test

import (
	"slices"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"dogear/server/internal/systemtest"
)

// outageFailureCount is how many failed requests an outage lasts, unless the writes succeed in spite of it.
const outageFailureCount = 5

// inFlight holds an API and a worker that are each inside a transaction.
type inFlight struct {
	api    *systemtest.Process
	worker *systemtest.Process
}

// fault ends one process.
type fault struct {
	name         string
	selectTarget func(stack *systemtest.Stack, busy inFlight) *systemtest.Process
	endProcess   func(process *systemtest.Process, t testing.TB)
}

var (
	killAPI = fault{
		name:         "API killed",
		selectTarget: func(_ *systemtest.Stack, busy inFlight) *systemtest.Process { return busy.api },
		endProcess:   (*systemtest.Process).Kill,
	}
	killWorker = fault{
		name:         "worker killed",
		selectTarget: func(_ *systemtest.Stack, busy inFlight) *systemtest.Process { return busy.worker },
		endProcess:   (*systemtest.Process).Kill,
	}
	killRedis = fault{
		name:         "Redis killed",
		selectTarget: func(stack *systemtest.Stack, _ inFlight) *systemtest.Process { return stack.Redis },
		endProcess:   (*systemtest.Process).Kill,
	}
	stopObjectStore = fault{
		name:         "storage stopped",
		selectTarget: func(stack *systemtest.Stack, _ inFlight) *systemtest.Process { return stack.ObjectStore },
		endProcess:   (*systemtest.Process).Stop,
	}
	stopPostgreSQL = fault{
		name:         "PostgreSQL stopped",
		selectTarget: func(stack *systemtest.Stack, _ inFlight) *systemtest.Process { return stack.PostgreSQL },
		endProcess:   (*systemtest.Process).Stop,
	}
)

// sendThroughFault injects fault between two lists of writes, at the same point in every run: a job of earlierWrites and
// the request of the first of laterWrites are both waiting for the lock on the user's row. It returns when the target
// runs again and every write is acknowledged.
func (f fixture) sendThroughFault(fault fault, earlierWrites, laterWrites []write) {
	f.t.Helper()
	device := f.newOutbox()
	resumeWorkers := f.pauseWorkers()
	require.NoError(f.t, device.sendAll(f.t.Context(), earlierWrites))
	unlockUser := f.lockUser()
	resumeWorkers()
	busy := inFlight{worker: f.waitForLockWaiter(f.stack.Workers)}
	sendResult := make(chan error, 1)
	go func() { sendResult <- device.sendAll(f.t.Context(), laterWrites) }()
	busy.api = f.waitForLockWaiter(f.stack.APIs)

	target := fault.selectTarget(f.stack, busy)
	fault.endProcess(target, f.t)
	unlockUser()
	systemtest.WaitUntil(f.t, "the writes are acknowledged or have failed repeatedly", func() bool {
		return len(sendResult) > 0 || device.failureCount.Load() >= outageFailureCount
	})
	target.Start(f.t)

	require.NoError(f.t, <-sendResult)
	f.stack.WaitUntilReady(f.t)
	f.t.Logf("the device retried failureCount=%d requests", device.failureCount.Load())
}

func (f fixture) newOutbox() *outbox {
	return &outbox{token: f.Token, apis: f.stack.APIs}
}

// pauseWorkers keeps new jobs in their queues until resume is called or the test ends.
func (f fixture) pauseWorkers() (resume func()) {
	signalWorkers := func(signal syscall.Signal) {
		for _, worker := range f.stack.Workers {
			worker.SendSignal(f.t, signal)
		}
	}
	signalWorkers(syscall.SIGSTOP)
	resume = func() { signalWorkers(syscall.SIGCONT) }
	f.t.Cleanup(resume)
	return resume
}

// lockUser blocks every transaction that writes the user's records.
func (f fixture) lockUser() (unlock func()) {
	f.t.Helper()
	connection := f.stack.ConnectDatabase(f.t)
	transaction, err := connection.Begin(f.t.Context())
	require.NoError(f.t, err)
	_, err = transaction.Exec(f.t.Context(), "SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE", f.User.ID)
	require.NoError(f.t, err)
	return func() { _ = connection.Close(f.t.Context()) } // It fails if PostgreSQL has stopped, which also unlocks.
}

// waitForLockWaiter returns the first of candidates that waits for a lock in PostgreSQL.
func (f fixture) waitForLockWaiter(candidates []*systemtest.Process) *systemtest.Process {
	f.t.Helper()
	const query = "SELECT array(SELECT application_name FROM pg_stat_activity WHERE wait_event_type = 'Lock')"
	connection := f.stack.ConnectDatabase(f.t)
	var index int
	systemtest.WaitUntil(f.t, "a process waits for the user's lock", func() bool {
		var waiterNames []string
		require.NoError(f.t, connection.QueryRow(f.t.Context(), query).Scan(&waiterNames))
		index = slices.IndexFunc(candidates, func(process *systemtest.Process) bool { return slices.Contains(waiterNames, process.Name) })
		return index >= 0
	})
	return candidates[index]
}
