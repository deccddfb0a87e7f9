package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/application"
	"dogear/server/internal/model"
)

const (
	authenticatedPath = "/changes?cursor=0"
	day               = 24 * time.Hour
)

func TestSignOut_RevokesToken(t *testing.T) {
	client := apitest.Start(t).SignIn(t)

	client.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	client.Get(authenticatedPath).RequireError(api.ErrorCodeUnauthorized)
}

func TestSignOut_KeepsOtherDevicesSignedIn(t *testing.T) {
	server := apitest.Start(t)
	phone := server.SignIn(t)
	tablet := server.SignInAs(t, phone.User.Email)

	phone.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	tablet.Get(authenticatedPath).RequireStatus(http.StatusOK)
}

func TestAuthenticate_RejectsSessionIdleFor180Days(t *testing.T) {
	server := apitest.Start(t)
	client := server.SignIn(t)

	server.AdvanceClock(180 * day)

	client.Get(authenticatedPath).RequireError(api.ErrorCodeUnauthorized)
}

func TestAuthenticate_RenewsSessionInUse(t *testing.T) {
	server := apitest.Start(t)
	client := server.SignIn(t)
	server.AdvanceClock(179 * day)
	client.Get(authenticatedPath).RequireStatus(http.StatusOK)

	server.AdvanceClock(179 * day)

	client.Get(authenticatedPath).RequireStatus(http.StatusOK)
}

func TestAuthenticate_ReportsDeletedAccount(t *testing.T) {
	server := apitest.Start(t)
	client := server.SignIn(t)

	require.NoError(t, server.Backends.DB.Query(t.Context()).Delete(&model.User{ID: client.User.ID}).Error)

	client.Get(authenticatedPath).RequireError(api.ErrorCodeAccountDeleted)
}

func TestAuthenticate_RejectsTokenSignedWithAnotherSecret(t *testing.T) {
	otherServer := apitest.Start(t, func(options *application.APIOptions) {
		options.Settings.SessionSecret = []byte(strings.Repeat("x", 32))
	})
	client := apitest.Start(t).NewClient(t)

	client.Token = otherServer.SignIn(t).Token

	client.Get(authenticatedPath).RequireError(api.ErrorCodeUnauthorized)
}

func TestAuthenticate_RejectsUnsignedToken(t *testing.T) {
	const algorithmNoneHeader = "eyJhbGciOiJub25lIn0"
	client := apitest.Start(t).SignIn(t)

	client.Token = algorithmNoneHeader + "." + strings.Split(client.Token, ".")[1] + "."

	client.Get(authenticatedPath).RequireError(api.ErrorCodeUnauthorized)
}
