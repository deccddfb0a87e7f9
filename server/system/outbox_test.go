//go:build system && linux

package system_test

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"slices"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/apitest"
	"dogear/server/internal/systemtest"
)

// The delay doubles as the app's does, from a shorter start.
const (
	firstRetryDelay = 250 * time.Millisecond
	maxRetryDelay   = 4 * time.Second
)

// retriedStatuses leaves out 500, after five of which the app suspends a write. An outage must not cause it.
var retriedStatuses = []int{
	http.StatusRequestTimeout, http.StatusTooManyRequests, http.StatusBadGateway, http.StatusServiceUnavailable, http.StatusGatewayTimeout,
}

// write is a request that is the same every time that it is sent.
type write struct {
	method         string
	path           string
	idempotencyKey string
	contentType    string
	body           []byte
}

// newWrite encodes body as JSON unless it is nil or an apitest.RawBody.
func newWrite(t *testing.T, method, path string, body any) write {
	t.Helper()
	result := write{method: method, path: path, idempotencyKey: uuid.NewString()}
	var err error
	if form, isForm := body.(apitest.RawBody); isForm {
		result.contentType = form.ContentType
		result.body, err = io.ReadAll(form.Content)
	} else if body != nil {
		result.contentType = "application/json"
		result.body, err = json.Marshal(body)
	}
	require.NoError(t, err)
	return result
}

// outbox sends writes as the app does: in order, each until it is acknowledged. Like a load balancer, it takes the APIs in turn.
type outbox struct {
	token        string
	apis         []*systemtest.Process
	requestCount int
	failureCount atomic.Int32
}

// sendAll returns an error for a response that the app would not retry.
func (o *outbox) sendAll(ctx context.Context, writes []write) error {
	ctx, cancel := context.WithTimeout(ctx, systemtest.WaitTimeout)
	defer cancel()
	for _, write := range writes {
		if err := o.sendUntilAcknowledged(ctx, write); err != nil {
			return fmt.Errorf("%s %s: %w", write.method, write.path, err)
		}
	}
	return nil
}

func (o *outbox) sendUntilAcknowledged(ctx context.Context, write write) error {
	for delay := firstRetryDelay; ; delay = min(2*delay, maxRetryDelay) {
		status, body, err := o.sendOnce(ctx, write)
		if err == nil && status < http.StatusMultipleChoices {
			return nil
		}
		if err == nil && !slices.Contains(retriedStatuses, status) {
			return fmt.Errorf("status=%d body=%s", status, body)
		}
		o.failureCount.Add(1)
		select {
		case <-time.After(delay):
		case <-ctx.Done():
			return fmt.Errorf("%w after status=%d body=%s", ctx.Err(), status, body)
		}
	}
}

func (o *outbox) sendOnce(ctx context.Context, write write) (status int, body []byte, err error) {
	baseURL := o.apis[o.requestCount%len(o.apis)].URL
	o.requestCount++
	request, err := http.NewRequestWithContext(ctx, write.method, baseURL+write.path, bytes.NewReader(write.body))
	if err != nil {
		return 0, nil, err
	}
	request.Header.Set("Authorization", "Bearer "+o.token)
	request.Header.Set("Idempotency-Key", write.idempotencyKey)
	request.Header.Set("Content-Type", write.contentType)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return 0, nil, err
	}
	defer response.Body.Close()
	body, err = io.ReadAll(response.Body)
	return response.StatusCode, body, err
}
