package liveupdate

import (
	"context"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/auth"
)

const (
	tokenTimeout    = 10 * time.Second
	writeTimeout    = 10 * time.Second
	maxMessageBytes = 4 << 10
	// pingInterval is below the 60 s after which common proxies close an idle connection.
	pingInterval = 45 * time.Second
	pongTimeout  = 2 * pingInterval
)

// Authenticator resolves a session token.
type Authenticator interface {
	Authenticate(ctx context.Context, token string) (auth.Principal, error)
}

// SocketHandler serves the WebSocket. The client's first message holds its token, which keeps
// the token out of URLs. A refusal closes the socket with the error code as the reason.
type SocketHandler struct {
	hub           *Hub
	authenticator Authenticator
	upgrader      websocket.Upgrader
}

// NewSocketHandler returns a handler that forwards the signals of hub.
func NewSocketHandler(hub *Hub, authenticator Authenticator) *SocketHandler {
	// No cookie authenticates the socket, so another origin gains nothing by opening it.
	upgrader := websocket.Upgrader{CheckOrigin: func(*http.Request) bool { return true }}
	return &SocketHandler{hub: hub, authenticator: authenticator, upgrader: upgrader}
}

func (h *SocketHandler) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	connection, err := h.upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has written the error response.
	}
	defer connection.Close()
	connection.SetReadLimit(maxMessageBytes)

	err = h.sendSignals(request.Context(), connection)
	closeMessage := websocket.FormatCloseMessage(websocket.CloseGoingAway, "")
	if code := apperror.GetCode(err); code == api.ErrorCodeUnauthorized || code == api.ErrorCodeAccountDeleted {
		closeMessage = websocket.FormatCloseMessage(websocket.ClosePolicyViolation, string(code))
	}
	// This fails when the peer has already gone, which needs no handling.
	_ = connection.WriteControl(websocket.CloseMessage, closeMessage, time.Now().Add(writeTimeout))
}

func (h *SocketHandler) sendSignals(ctx context.Context, connection *websocket.Conn) error {
	token, err := readToken(connection)
	if err != nil {
		return err
	}
	principal, err := h.authenticator.Authenticate(ctx, token)
	if err != nil {
		return err
	}
	signals := h.hub.addChannel(principal.UserID.String())
	defer h.hub.removeChannel(principal.UserID.String(), signals)
	signals.sendSignal()

	disconnected := watchDisconnect(connection)
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	for err == nil {
		select {
		case <-signals:
			err = h.sendChanged(ctx, connection, token)
		case <-pingTicker.C:
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case <-disconnected:
			return nil
		case <-h.hub.closed:
			return nil
		}
	}
	return err
}

// sendChanged authenticates again, so that a revoked session learns nothing of later activity.
func (h *SocketHandler) sendChanged(ctx context.Context, connection *websocket.Conn, token string) error {
	if _, err := h.authenticator.Authenticate(ctx, token); err != nil {
		return err
	}
	if err := connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return connection.WriteMessage(websocket.TextMessage, []byte(`{"type":"changed"}`))
}

func readToken(connection *websocket.Conn) (string, error) {
	if err := connection.SetReadDeadline(time.Now().Add(tokenTimeout)); err != nil {
		return "", err
	}
	var message struct {
		Token string `json:"token"`
	}
	err := connection.ReadJSON(&message)
	return message.Token, err
}

// watchDisconnect reads control frames, and closes its result when the peer leaves or stops answering pings.
func watchDisconnect(connection *websocket.Conn) <-chan struct{} {
	disconnected := make(chan struct{})
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	go func() {
		defer close(disconnected)
		err := extendDeadline("")
		for err == nil {
			_, _, err = connection.NextReader()
		}
	}()
	return disconnected
}
