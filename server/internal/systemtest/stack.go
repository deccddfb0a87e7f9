//go:build system && linux

// Package systemtest runs the production commands as child processes, against a PostgreSQL cluster, Redis, SeaweedFS
// and Mailpit of their own. Every process listens on loopback only, and ends with the test.
package systemtest

import (
	"cmp"
	"fmt"
	"net/http"
	"path/filepath"
	"sync/atomic"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
)

// CommandOptions configures the processes of one production command.
type CommandOptions struct {
	ProcessCount int
	// Wrapper precedes the command line, such as {"taskset", "-c", "0,1"}. It must exec the command, not fork it.
	Wrapper []string
	// Environment holds NAME=value settings, which override the stack's.
	Environment []string
}

// Options configures a Stack.
type Options struct {
	API    CommandOptions
	Worker CommandOptions
}

// Stack is a running deployment.
type Stack struct {
	APIs        []*Process
	Workers     []*Process
	PostgreSQL  *Process
	Redis       *Process
	ObjectStore *Process

	mail            *Process
	processes       []*Process
	outputDirectory string
	allocatedPorts  map[string]bool
	clientCount     atomic.Uint32
}

// Start builds the commands, migrates an empty database, and runs everything until the test ends.
func Start(t testing.TB, options Options) *Stack {
	t.Helper()
	requirePrograms(t)
	stack := &Stack{outputDirectory: findOutputDirectory(t), allocatedPorts: map[string]bool{}}
	var mailEnvironment []string
	stack.ObjectStore = stack.launchSeaweedFS(t)
	stack.Redis = stack.launchRedis(t)
	stack.mail, mailEnvironment = stack.launchMailpit(t)
	stack.PostgreSQL = stack.launchPostgreSQL(t)
	stack.buildCommands(t)
	stack.WaitUntilReady(t)

	stack.migrateDatabase(t)
	for index := range options.API.ProcessCount {
		stack.APIs = append(stack.APIs, stack.launchAPI(t, fmt.Sprint("api-", index), options.API, mailEnvironment))
	}
	for index := range options.Worker.ProcessCount {
		stack.Workers = append(stack.Workers, stack.launchWorker(t, fmt.Sprint("worker-", index), options.Worker))
	}
	stack.WaitUntilReady(t)
	return stack
}

// WaitUntilReady waits until every process answers. It fails the test if one has exited.
func (s *Stack) WaitUntilReady(t testing.TB) {
	t.Helper()
	for _, process := range s.processes {
		process.waitUntilReady(t)
	}
}

// launchProcess starts process without waiting for it, and ends it with the test.
func (s *Stack) launchProcess(t testing.TB, process *Process) *Process {
	t.Helper()
	directory := t.TempDir()
	process.directory = cmp.Or(process.directory, directory)
	process.logPath = filepath.Join(directory, "output.log")
	process.stopSignal = cmp.Or(process.stopSignal, syscall.SIGTERM)
	process.launch(t)
	s.processes = append(s.processes, process)
	t.Cleanup(func() {
		if t.Failed() {
			t.Logf("end of the log of process=%s:\n%s", process.Name, process.readLogTail())
		}
		if process.IsRunning() {
			process.Stop(t)
		}
	})
	return process
}

// NewClient returns a client of the first API that is not signed in. Each has a client address of its own, as if a proxy
// had forwarded its requests, so that clients do not share the limit on email codes.
func (s *Stack) NewClient(t testing.TB) *apitest.Client {
	return apitest.NewClient(t, s.APIs[0].URL).WithHeader("X-Forwarded-For", fmt.Sprintf("2001:db8:%x::1", s.clientCount.Add(1)))
}

// SignIn returns a client of a new user, who signed in with an emailed code.
func (s *Stack) SignIn(t testing.TB) *apitest.Client {
	t.Helper()
	client, email := s.NewClient(t), apitest.NewEmail()
	client.Post("/auth/email/request", apitest.JSON{"email": email}).RequireStatus(http.StatusNoContent)
	// The last API verifies a code that the first one sent.
	verifier := client.WithBaseURL(s.APIs[len(s.APIs)-1].URL)
	session := apitest.Decode[api.Session](
		verifier.Post("/auth/email/verify", apitest.JSON{"email": email, "code": s.readEmailCode(t, email), "ageConfirmed": true}))
	require.Equal(t, email, session.User.Email)
	client.Token, client.User = session.Token, session.User
	return client
}
