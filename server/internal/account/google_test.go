package account_test

import (
	"errors"
	"maps"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/dev/standin"
	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/application"
)

func signIDToken(t *testing.T, google *standin.Google, email string, overrides jwt.MapClaims) string {
	t.Helper()
	claims := google.BuildClaims(email, "Test learner")
	maps.Copy(claims, overrides)
	idToken, err := google.SignIDToken(claims)
	require.NoError(t, err)
	return idToken
}

func postIDToken(t *testing.T, server *apitest.Server, idToken string) *apitest.Response {
	t.Helper()
	return server.NewClient(t).Post("/auth/google", apitest.JSON{"idToken": idToken, "ageConfirmed": true})
}

func signInByGoogle(t *testing.T, server *apitest.Server, email string, overrides jwt.MapClaims) api.User {
	t.Helper()
	return apitest.Decode[api.Session](postIDToken(t, server, signIDToken(t, server.Google, email, overrides))).User
}

func TestSignInWithGoogle_CreatesAccountFromClaims(t *testing.T) {
	server, email := apitest.Start(t), apitest.NewEmail()

	user := signInByGoogle(t, server, email, nil)

	assert.Equal(t, email, user.Email)
	assert.Equal(t, "Test learner", user.DisplayName)
}

func TestSignInWithGoogle_JoinsEmailAccountThroughVerifiedAddress(t *testing.T) {
	server, email := apitest.Start(t), apitest.NewEmail()
	emailUser := signInByEmail(t, server, email).User

	assert.Equal(t, emailUser.ID, signInByGoogle(t, server, email, nil).ID)
}

func TestSignInWithGoogle_KeepsUnverifiedAddressApartFromExistingAccount(t *testing.T) {
	server, email := apitest.Start(t), apitest.NewEmail()
	emailUser := signInByEmail(t, server, email).User

	assert.NotEqual(t, emailUser.ID, signInByGoogle(t, server, email, jwt.MapClaims{"email_verified": false}).ID)
}

func TestSignInWithGoogle_KeepsUnverifiedAddressApartFromLaterAccount(t *testing.T) {
	server, email := apitest.Start(t), apitest.NewEmail()
	googleUser := signInByGoogle(t, server, email, jwt.MapClaims{"email_verified": false})

	assert.NotEqual(t, googleUser.ID, signInByEmail(t, server, email).User.ID)
}

func TestSignInWithGoogle_FindsJoinedAccountAfterAddressChange(t *testing.T) {
	server, email := apitest.Start(t), apitest.NewEmail()
	emailUser := signInByEmail(t, server, email).User
	signInByGoogle(t, server, email, nil)

	user := signInByGoogle(t, server, email, jwt.MapClaims{"email": apitest.NewEmail()})

	assert.Equal(t, emailUser.ID, user.ID)
}

func TestSignInWithGoogle_CreatesOneAccountForSimultaneousSignIns(t *testing.T) {
	server, email := apitest.Start(t), apitest.NewEmail()
	idToken := signIDToken(t, server.Google, email, nil)

	var signIns sync.WaitGroup
	for range 6 {
		signIns.Go(func() { assert.Equal(t, http.StatusOK, postIDToken(t, server, idToken).Status) })
	}
	signIns.Wait()

	assert.EqualValues(t, 1, countUsers(t, server, email))
}

func TestSignInWithGoogle_CreatesNoAccountWithoutAgeConfirmation(t *testing.T) {
	server, email := apitest.Start(t), apitest.NewEmail()
	body := apitest.JSON{"idToken": signIDToken(t, server.Google, email, nil), "ageConfirmed": false}

	server.NewClient(t).Post("/auth/google", body).RequireError(api.ErrorCodeAgeNotConfirmed)

	assert.Zero(t, countUsers(t, server, email))
}

func TestSignInWithGoogle_RejectsInvalidClaims(t *testing.T) {
	server := apitest.Start(t)
	for name, overrides := range map[string]jwt.MapClaims{
		"another audience": {"aud": "another-app"},
		"empty audience":   {"aud": ""},
		"another issuer":   {"iss": "https://example.com"},
		"expired":          {"exp": time.Now().Add(-time.Minute).Unix()},
	} {
		t.Run(name, func(t *testing.T) {
			idToken := signIDToken(t, server.Google, apitest.NewEmail(), overrides)
			postIDToken(t, server, idToken).RequireError(api.ErrorCodeGoogleTokenInvalid)
		})
	}
}

func TestSignInWithGoogle_RejectsTokenSignedByAnotherKey(t *testing.T) {
	otherGoogle, err := standin.NewGoogle()
	require.NoError(t, err)

	response := postIDToken(t, apitest.Start(t), signIDToken(t, otherGoogle, apitest.NewEmail(), nil))

	response.RequireError(api.ErrorCodeGoogleTokenInvalid)
}

func TestSignInWithGoogle_RejectsMalformedToken(t *testing.T) {
	postIDToken(t, apitest.Start(t), "not-a-token").RequireError(api.ErrorCodeGoogleTokenInvalid)
}

type failingTransport struct{}

func (failingTransport) RoundTrip(*http.Request) (*http.Response, error) {
	return nil, errors.New("connection refused")
}

func TestSignInWithGoogle_ReportsUnreachableGoogleAsRetryable(t *testing.T) {
	server := apitest.Start(t, func(options *application.APIOptions) { options.GoogleTransport = failingTransport{} })

	response := postIDToken(t, server, signIDToken(t, server.Google, apitest.NewEmail(), nil))

	response.RequireError(api.ErrorCodeServiceUnavailable)
}
