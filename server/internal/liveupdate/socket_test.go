package liveupdate_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/apitest"
	"dogear/server/internal/application"
)

// readTimeout only ends a failing test.
const readTimeout = 30 * time.Second

func openSocket(t *testing.T, server *apitest.Server, token string) *websocket.Conn {
	t.Helper()
	socketURL := "ws" + strings.TrimPrefix(server.URL, "http") + "/live"
	connection, response, err := websocket.DefaultDialer.DialContext(t.Context(), socketURL, http.Header{"Origin": {"https://phone.example"}})
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(readTimeout)))
	require.NoError(t, connection.WriteJSON(apitest.JSON{"token": token}))
	return connection
}

func requireChangedMessage(t *testing.T, connection *websocket.Conn) {
	t.Helper()
	_, message, err := connection.ReadMessage()
	require.NoError(t, err)
	require.JSONEq(t, `{"type": "changed"}`, string(message))
}

func assertClosedAsUnauthorized(t *testing.T, connection *websocket.Conn) {
	t.Helper()
	_, _, err := connection.ReadMessage()
	assert.Equal(t, &websocket.CloseError{Code: websocket.ClosePolicyViolation, Text: "unauthorized"}, err)
}

func TestSocket_SignalsOnConnectWhateverTheCORSSettings(t *testing.T) {
	server := apitest.Start(t, func(options *application.APIOptions) {
		options.Settings.HTTP.CORSAllowedOrigins = []string{"https://preview.example"}
	})

	requireChangedMessage(t, openSocket(t, server, server.SignIn(t).Token))
}

func TestSocket_SignalsEveryDeviceOfUserAfterChange(t *testing.T) {
	server := apitest.Start(t)
	phone := server.SignIn(t)
	tablet := server.SignInAs(t, phone.User.Email)
	phoneSocket, tabletSocket := openSocket(t, server, phone.Token), openSocket(t, server, tablet.Token)
	requireChangedMessage(t, phoneSocket)
	requireChangedMessage(t, tabletSocket)

	phone.CreateBook()

	requireChangedMessage(t, phoneSocket)
	requireChangedMessage(t, tabletSocket)
}

func TestSocket_ClosesOnInvalidToken(t *testing.T) {
	assertClosedAsUnauthorized(t, openSocket(t, apitest.Start(t), "not-a-token"))
}

func TestSocket_ClosesInsteadOfSignallingAfterSignOut(t *testing.T) {
	server := apitest.Start(t)
	phone := server.SignIn(t)
	tablet := server.SignInAs(t, phone.User.Email)
	phoneSocket := openSocket(t, server, phone.Token)
	requireChangedMessage(t, phoneSocket)
	phone.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	tablet.CreateBook()

	assertClosedAsUnauthorized(t, phoneSocket)
}

func TestWrite_SucceedsWhileRedisIsUnavailable(t *testing.T) {
	server := apitest.Start(t)
	client := server.SignIn(t)
	server.Redis.FailCommands("ERR unavailable")

	client.CreateBook()

	assert.Len(t, *client.ListChanges(0).Books, 1)
}
