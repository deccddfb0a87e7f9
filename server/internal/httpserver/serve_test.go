package httpserver_test

import (
	"context"
	"errors"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/httpserver"
)

// closeSignallingListener reveals the moment at which a shutdown has begun.
type closeSignallingListener struct {
	net.Listener
	closed chan struct{}
}

func (l closeSignallingListener) Close() error {
	defer close(l.closed)
	return l.Listener.Close()
}

// requestDuringShutdown sends one request, and runs respond as its handler once the shutdown has begun.
func requestDuringShutdown(t *testing.T, shutdownTimeout time.Duration, respond http.HandlerFunc) (string, error) {
	t.Helper()
	tcpListener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	listener := closeSignallingListener{tcpListener, make(chan struct{})}
	ctx, beginShutdown := context.WithCancel(t.Context())
	handler := http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		beginShutdown()
		<-listener.closed
		respond(writer, request)
	})
	serveResult := make(chan error, 1)
	go func() { serveResult <- httpserver.Serve(ctx, listener, handler, shutdownTimeout) }()
	defer func() { assert.NoError(t, <-serveResult) }()

	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, "http://"+listener.Addr().String(), nil)
	require.NoError(t, err)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return "", err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	return string(body), err
}

func TestServe_FinishesRunningRequestOnShutdown(t *testing.T) {
	body, err := requestDuringShutdown(t, time.Minute, func(writer http.ResponseWriter, _ *http.Request) {
		_, _ = io.WriteString(writer, "finished")
	})

	require.NoError(t, err)
	assert.Equal(t, "finished", body)
}

func TestServe_ClosesRequestThatExceedsShutdownTimeout(t *testing.T) {
	_, err := requestDuringShutdown(t, time.Millisecond, func(_ http.ResponseWriter, request *http.Request) {
		<-request.Context().Done()
	})

	assert.Error(t, err)
}

func TestServe_CompressesOnlyJSON(t *testing.T) {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	content := strings.Repeat("0", 10_000)
	handler := http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Content-Type", request.Header.Get("Accept"))
		_, _ = io.WriteString(writer, content)
	})
	serveResult := make(chan error, 1)
	go func() { serveResult <- httpserver.Serve(t.Context(), listener, handler, time.Minute) }()
	t.Cleanup(func() { assert.NoError(t, <-serveResult) })

	for contentType, isCompressed := range map[string]bool{"application/json": true, "image/jpeg": false, "text/event-stream": false} {
		request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, "http://"+listener.Addr().String(), nil)
		require.NoError(t, err)
		request.Header.Set("Accept", contentType)
		response, err := http.DefaultClient.Do(request)
		require.NoError(t, err)
		body, err := io.ReadAll(response.Body)
		require.NoError(t, errors.Join(err, response.Body.Close()))

		assert.Equal(t, isCompressed, response.Uncompressed, contentType)
		assert.Equal(t, content, string(body), contentType)
	}
}
