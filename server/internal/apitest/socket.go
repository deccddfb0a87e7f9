package apitest

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
)

// socketReadTimeout only ends a failing test.
const socketReadTimeout = 2 * time.Minute

// Socket is a device's connection to GET /live.
type Socket struct {
	connection *websocket.Conn
	t          testing.TB
}

// OpenSocket connects and sends the client's token. Like a phone, it sends an Origin header that no setting lists.
func (c *Client) OpenSocket() *Socket {
	c.t.Helper()
	socketURL := "ws" + strings.TrimPrefix(c.baseURL, "http") + "/live"
	connection, response, err := websocket.DefaultDialer.DialContext(c.t.Context(), socketURL, http.Header{"Origin": {"https://phone.example"}})
	require.NoError(c.t, err)
	require.NoError(c.t, response.Body.Close())
	c.t.Cleanup(func() { _ = connection.Close() })
	require.NoError(c.t, connection.WriteJSON(JSON{"token": c.Token}))
	return &Socket{connection: connection, t: c.t}
}

// RequireChanged fails the test unless the next message tells the device to pull.
func (s *Socket) RequireChanged() {
	s.t.Helper()
	message, err := s.readMessage()
	require.NoError(s.t, err)
	require.JSONEq(s.t, `{"type": "changed"}`, string(message))
}

// RequireRefusal fails the test unless the server closes the socket with the expected code instead of a message.
func (s *Socket) RequireRefusal(expected api.ErrorCode) {
	s.t.Helper()
	_, err := s.readMessage()
	require.Equal(s.t, &websocket.CloseError{Code: websocket.ClosePolicyViolation, Text: string(expected)}, err)
}

func (s *Socket) readMessage() ([]byte, error) {
	if err := s.connection.SetReadDeadline(time.Now().Add(socketReadTimeout)); err != nil {
		return nil, err
	}
	_, message, err := s.connection.ReadMessage()
	return message, err
}
