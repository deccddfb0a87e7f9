package liveupdate_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/application"
)

func TestSocket_SignalsOnConnectWhateverTheCORSSettings(t *testing.T) {
	server := apitest.Start(t, func(options *application.APIOptions) {
		options.Settings.HTTP.CORSAllowedOrigins = []string{"https://preview.example"}
	})

	server.SignIn(t).OpenSocket().RequireChanged()
}

func TestSocket_SignalsEveryDeviceOfUserAfterChange(t *testing.T) {
	server := apitest.Start(t)
	phone := server.SignIn(t)
	tablet := server.SignInAs(t, phone.User.Email)
	phoneSocket, tabletSocket := phone.OpenSocket(), tablet.OpenSocket()
	phoneSocket.RequireChanged()
	tabletSocket.RequireChanged()

	phone.CreateBook()

	phoneSocket.RequireChanged()
	tabletSocket.RequireChanged()
}

func TestSocket_ClosesOnInvalidToken(t *testing.T) {
	client := apitest.Start(t).NewClient(t)
	client.Token = "not-a-token"

	client.OpenSocket().RequireRefusal(api.ErrorCodeUnauthorized)
}

func TestSocket_ClosesInsteadOfSignallingAfterSignOut(t *testing.T) {
	server := apitest.Start(t)
	phone := server.SignIn(t)
	tablet := server.SignInAs(t, phone.User.Email)
	phoneSocket := phone.OpenSocket()
	phoneSocket.RequireChanged()
	phone.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	tablet.CreateBook()

	phoneSocket.RequireRefusal(api.ErrorCodeUnauthorized)
}

func TestWrite_SucceedsWhileRedisIsUnavailable(t *testing.T) {
	server := apitest.Start(t)
	client := server.SignIn(t)
	server.Redis.FailCommands("ERR unavailable")

	client.CreateBook()

	assert.Len(t, *client.ListChanges(0).Books, 1)
}
