//go:build system && linux

package systemtest

import (
	"context"
	"fmt"
	"os"
	"os/exec"
	"regexp"
	"runtime"
	"slices"
	"strconv"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
)

const reportedLogLineCount = 25

var peakMemoryPattern = regexp.MustCompile(`VmHWM:\s+(\d+) kB`)

// Process is a child process that a test can stop and start again, on the same ports and data.
type Process struct {
	// Name is unique in a Stack. An API or a worker also reports it to PostgreSQL as its application_name.
	Name string
	// URL is where the process serves its clients. A worker has none.
	URL string

	commandLine []string
	environment []string
	// credential is nil unless the process runs as another user.
	credential *syscall.Credential
	// stopSignal requests an orderly shutdown.
	stopSignal     syscall.Signal
	checkReadiness func(ctx context.Context) error

	directory      string
	logPath        string
	logStartOffset int64
	running        *os.Process
	exited         chan struct{}
}

// Start runs the process and waits until it is ready.
func (p *Process) Start(t testing.TB) {
	t.Helper()
	p.launch(t)
	p.waitUntilReady(t)
}

// Stop shuts the process down in order, and waits until it has exited.
func (p *Process) Stop(t testing.TB) {
	t.Helper()
	p.SendSignal(t, p.stopSignal)
	p.waitUntilExited(t)
}

// Kill sends SIGKILL, and waits until the process has exited.
func (p *Process) Kill(t testing.TB) {
	t.Helper()
	p.SendSignal(t, syscall.SIGKILL)
	p.waitUntilExited(t)
}

// SendSignal signals the running process.
func (p *Process) SendSignal(t testing.TB, signal syscall.Signal) {
	t.Helper()
	require.NoError(t, p.running.Signal(signal), "process=%s", p.Name)
}

// GetID returns the id of the running process.
func (p *Process) GetID() int {
	return p.running.Pid
}

// IsRunning reports whether the process has not exited since its last start.
func (p *Process) IsRunning() bool {
	select {
	case <-p.exited:
		return false
	default:
		return true
	}
}

// ReadPeakMegabytes returns the highest resident set size since the start, or since ResetPeakMemory.
func (p *Process) ReadPeakMegabytes(t testing.TB) int {
	t.Helper()
	status, err := os.ReadFile(fmt.Sprintf("/proc/%d/status", p.GetID()))
	require.NoError(t, err, "process=%s", p.Name)
	match := peakMemoryPattern.FindSubmatch(status)
	require.NotNil(t, match, "process=%s has no VmHWM", p.Name)
	kilobytes, err := strconv.Atoi(string(match[1]))
	require.NoError(t, err)
	return kilobytes >> 10
}

// ResetPeakMemory lowers the peak to the current resident set size, as proc_pid_clear_refs(5) describes.
func (p *Process) ResetPeakMemory(t testing.TB) {
	t.Helper()
	require.NoError(t, os.WriteFile(fmt.Sprintf("/proc/%d/clear_refs", p.GetID()), []byte("5"), 0))
}

// ReadLog returns the output of the process since its last start.
func (p *Process) ReadLog() string {
	content, err := os.ReadFile(p.logPath)
	if err != nil {
		return err.Error()
	}
	return string(content[p.logStartOffset:])
}

func (p *Process) launch(t testing.TB) {
	t.Helper()
	logFile, err := os.OpenFile(p.logPath, os.O_CREATE|os.O_WRONLY|os.O_APPEND, 0o600)
	require.NoError(t, err)
	logInfo, err := logFile.Stat()
	require.NoError(t, err)
	p.logStartOffset = logInfo.Size()

	// A process that a subtest starts again outlives that subtest.
	command := p.buildCommand(context.WithoutCancel(t.Context()))
	command.Stdout, command.Stderr = logFile, logFile
	startError, exited := make(chan error), make(chan struct{})
	go func() {
		// Pdeathsig fires when the thread that started the process ends, so that thread is kept until the exit.
		runtime.LockOSThread()
		defer close(exited)
		defer logFile.Close()
		startError <- command.Start()
		_, _ = fmt.Fprintf(logFile, "process exited: error=%v\n", command.Wait())
	}()
	require.NoError(t, <-startError, "process=%s", p.Name)
	p.running, p.exited = command.Process, exited
}

// runToCompletion runs a command that exits by itself, and fails the test unless it succeeds.
func (p *Process) runToCompletion(t testing.TB) {
	t.Helper()
	output, err := p.buildCommand(t.Context()).CombinedOutput()
	require.NoError(t, err, "process=%s output=%s", p.Name, output)
}

func (p *Process) buildCommand(ctx context.Context) *exec.Cmd {
	command := exec.CommandContext(ctx, p.commandLine[0], p.commandLine[1:]...)
	command.Dir = p.directory
	// Nothing else is inherited, so that a setting in the developer's shell cannot point a process at another server.
	command.Env = slices.Concat([]string{"PATH=" + os.Getenv("PATH"), "HOME=" + p.directory, "TMPDIR=" + p.directory}, p.environment)
	// Pdeathsig ends the process when a panic or a timeout skips the test's cleanup.
	command.SysProcAttr = &syscall.SysProcAttr{Credential: p.credential, Pdeathsig: syscall.SIGKILL}
	return command
}

func (p *Process) waitUntilReady(t testing.TB) {
	t.Helper()
	WaitUntil(t, p.Name+" is ready", func() bool {
		require.True(t, p.IsRunning(), "process=%s has exited:\n%s", p.Name, p.readLogTail())
		ctx, cancel := context.WithTimeout(t.Context(), probeTimeout)
		defer cancel()
		return p.checkReadiness(ctx) == nil
	})
}

func (p *Process) waitUntilExited(t testing.TB) {
	t.Helper()
	WaitUntil(t, p.Name+" has exited", func() bool { return !p.IsRunning() })
}

func (p *Process) readLogTail() string {
	lines := slices.Collect(strings.Lines(p.ReadLog()))
	return strings.Join(lines[max(0, len(lines)-reportedLogLineCount):], "")
}
