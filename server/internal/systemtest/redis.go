//go:build system && linux

package systemtest

import (
	"context"
	"net"
	"testing"
)

// launchRedis turns persistence off, so Redis loses everything when it stops.
func (s *Stack) launchRedis(t testing.TB) *Process {
	t.Helper()
	port := s.allocatePort(t)
	return s.launchProcess(t, &Process{
		Name:        "redis",
		URL:         "redis://" + formatAddress(port),
		commandLine: []string{"redis-server", "--bind", loopbackHost, "--port", port, "--save", ""},
		checkReadiness: func(ctx context.Context) error {
			connection, err := new(net.Dialer).DialContext(ctx, "tcp", formatAddress(port))
			if err != nil {
				return err
			}
			return connection.Close()
		},
	})
}
