//go:build system && linux

package systemtest

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"testing"
	"time"
)

const (
	// WaitTimeout only ends a failing test.
	WaitTimeout  = 3 * time.Minute
	probeTimeout = 5 * time.Second
	pollInterval = 50 * time.Millisecond
)

// WaitUntil polls isMet. Unlike require.Eventually, it does so in the test's goroutine, so isMet can fail the test.
func WaitUntil(t testing.TB, condition string, isMet func() bool) {
	t.Helper()
	ticks, timeout := time.Tick(pollInterval), time.After(WaitTimeout)
	for !isMet() {
		select {
		case <-ticks:
		case <-timeout:
			t.Fatalf("condition=%q is not met after WaitTimeout=%s", condition, WaitTimeout)
		}
	}
}

// fetchBody returns the body of a successful GET request.
func fetchBody(ctx context.Context, url string) (string, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, url, nil)
	if err != nil {
		return "", err
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return "", err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	if err == nil && response.StatusCode >= http.StatusMultipleChoices {
		err = fmt.Errorf("get url=%s: status=%d body=%s", url, response.StatusCode, body)
	}
	return string(body), err
}
