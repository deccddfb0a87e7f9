package account_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/application"
	"dogear/server/internal/model"
)

// wrongCode has seven digits, so it never equals a generated code.
const wrongCode = "0000000"

func requestCode(client *apitest.Client, email string) *apitest.Response {
	return client.Post("/auth/email/request", apitest.JSON{"email": email})
}

func receiveCode(t *testing.T, server *apitest.Server, email string) string {
	t.Helper()
	requestCode(server.NewClient(t), email).RequireStatus(http.StatusNoContent)
	message, isFound := server.Mail.FindLastMessage(email)
	require.True(t, isFound)
	return message.SignInCode
}

func verifyCode(t *testing.T, server *apitest.Server, email, code string) *apitest.Response {
	t.Helper()
	return server.NewClient(t).Post("/auth/email/verify", apitest.JSON{"email": email, "code": code, "ageConfirmed": true})
}

func signInByEmail(t *testing.T, server *apitest.Server, email string) api.Session {
	t.Helper()
	return apitest.Decode[api.Session](verifyCode(t, server, email, receiveCode(t, server, email)))
}

func countUsers(t *testing.T, server *apitest.Server, email string) (userCount int64) {
	t.Helper()
	require.NoError(t, server.Backends.DB.Query(t.Context()).Model(&model.User{}).Where("email = ?", email).Count(&userCount).Error)
	return userCount
}

func TestVerifyEmailCode_CreatesEmptyAccount(t *testing.T) {
	server, email := apitest.Start(t), apitest.NewEmail()

	session := signInByEmail(t, server, email)

	client := server.NewClient(t)
	client.Token = session.Token
	assert.Equal(t, email, session.User.Email)
	assert.Equal(t, api.ChangeSet{}, client.ListChanges(0))
}

func TestVerifyEmailCode_IgnoresCaseAndSurroundingSpacesOfAddress(t *testing.T) {
	server, email := apitest.Start(t), apitest.NewEmail()
	firstSession := signInByEmail(t, server, email)

	response := verifyCode(t, server, " "+strings.ToUpper(email)+"\u00a0\u200b", receiveCode(t, server, email))

	assert.Equal(t, firstSession.User, apitest.Decode[api.Session](response).User)
}

func TestVerifyEmailCode_AcceptsCodeWithSeparators(t *testing.T) {
	server, email := apitest.Start(t), apitest.NewEmail()
	code := receiveCode(t, server, email)

	verifyCode(t, server, email, " "+code[:3]+" - "+code[3:]+"\n").RequireStatus(http.StatusOK)
}

func TestVerifyEmailCode_RejectsUsedCode(t *testing.T) {
	server, email := apitest.Start(t), apitest.NewEmail()
	code := receiveCode(t, server, email)
	verifyCode(t, server, email, code).RequireStatus(http.StatusOK)

	verifyCode(t, server, email, code).RequireError(api.ErrorCodeEmailCodeInvalid)
}

func TestVerifyEmailCode_AcceptsCodeAfterNineMinutes(t *testing.T) {
	server, email := apitest.Start(t), apitest.NewEmail()
	code := receiveCode(t, server, email)

	server.AdvanceClock(9 * time.Minute)

	verifyCode(t, server, email, code).RequireStatus(http.StatusOK)
}

func TestVerifyEmailCode_RejectsCodeAfterTenMinutes(t *testing.T) {
	server, email := apitest.Start(t), apitest.NewEmail()
	code := receiveCode(t, server, email)

	server.AdvanceClock(10 * time.Minute)

	verifyCode(t, server, email, code).RequireError(api.ErrorCodeEmailCodeInvalid)
}

func TestVerifyEmailCode_RejectsCodeOfAnotherAddress(t *testing.T) {
	server := apitest.Start(t)
	code := receiveCode(t, server, apitest.NewEmail())

	verifyCode(t, server, apitest.NewEmail(), code).RequireError(api.ErrorCodeEmailCodeInvalid)
}

func TestVerifyEmailCode_AcceptsFifthAttempt(t *testing.T) {
	server, email := apitest.Start(t), apitest.NewEmail()
	code := receiveCode(t, server, email)
	for range 4 {
		verifyCode(t, server, email, wrongCode).RequireError(api.ErrorCodeEmailCodeInvalid)
	}

	verifyCode(t, server, email, code).RequireStatus(http.StatusOK)
}

func TestVerifyEmailCode_RejectsSixthAttemptAfterParallelFailures(t *testing.T) {
	server, email := apitest.Start(t), apitest.NewEmail()
	code := receiveCode(t, server, email)
	var attempts sync.WaitGroup
	for range 5 {
		attempts.Go(func() { verifyCode(t, server, email, wrongCode) })
	}
	attempts.Wait()

	verifyCode(t, server, email, code).RequireError(api.ErrorCodeEmailCodeInvalid)
}

func TestVerifyEmailCode_CreatesNoAccountWithoutAgeConfirmation(t *testing.T) {
	server, email := apitest.Start(t), apitest.NewEmail()
	body := apitest.JSON{"email": email, "code": receiveCode(t, server, email), "ageConfirmed": false}

	server.NewClient(t).Post("/auth/email/verify", body).RequireError(api.ErrorCodeAgeNotConfirmed)

	assert.Zero(t, countUsers(t, server, email))
}

func TestRequestEmailCode_ResetsFailedAttempts(t *testing.T) {
	server, email := apitest.Start(t), apitest.NewEmail()
	receiveCode(t, server, email)
	for range 5 {
		verifyCode(t, server, email, wrongCode).RequireError(api.ErrorCodeEmailCodeInvalid)
	}

	verifyCode(t, server, email, receiveCode(t, server, email)).RequireStatus(http.StatusOK)
}

func TestRequestEmailCode_StoresOnlyHashOfCode(t *testing.T) {
	server, email := apitest.Start(t), apitest.NewEmail()
	code := receiveCode(t, server, email)

	var stored model.EmailCode
	require.NoError(t, server.Backends.DB.Query(t.Context()).Take(&stored, "email = ?", email).Error)

	assert.Len(t, code, 6)
	assert.NotContains(t, string(stored.CodeHash), code)
}

func TestRequestEmailCode_RejectsInvalidAddress(t *testing.T) {
	server := apitest.Start(t)
	for _, email := range []string{
		"", "learner", "learner@", "learner@example", "two words@example.com", "a@example.com, b@example.com",
		"Learner <a@example.com>", "a@example.com\r\nBcc: b@example.com", "a\x00@example.com",
		strings.Repeat("a", 250) + "@example.com",
	} {
		t.Run(fmt.Sprintf("%.30q", email), func(t *testing.T) {
			requestCode(server.NewClient(t), email).RequireError(api.ErrorCodeEmailInvalid)
		})
	}
}

func TestRequestEmailCode_LimitsCodesPerAddress(t *testing.T) {
	server, email := apitest.Start(t), apitest.NewEmail()
	for range 5 {
		receiveCode(t, server, email)
	}

	response := requestCode(server.NewClient(t), strings.ToUpper(email))

	response.RequireError(api.ErrorCodeEmailCodeLimitReached)
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
}

func exhaustClientLimit(client *apitest.Client) {
	for range 30 {
		requestCode(client, apitest.NewEmail()).RequireStatus(http.StatusNoContent)
	}
}

func TestRequestEmailCode_LimitsCodesPerClientWhateverItsForwardedHeader(t *testing.T) {
	client := apitest.Start(t).NewClient(t)
	exhaustClientLimit(client)

	response := requestCode(client.WithHeader("X-Forwarded-For", "192.0.2.1"), apitest.NewEmail())

	response.RequireError(api.ErrorCodeEmailCodeLimitReached)
}

func TestRequestEmailCode_CountsClientsBehindTrustedProxyByIPv6Prefix(t *testing.T) {
	client := apitest.Start(t, func(options *application.APIOptions) {
		options.Settings.HTTP.TrustedProxies = []string{"127.0.0.1"}
	}).NewClient(t)
	exhaustClientLimit(client.WithHeader("X-Forwarded-For", "2001:db8:0:1::1"))

	samePrefix := requestCode(client.WithHeader("X-Forwarded-For", "2001:db8:0:1::2"), apitest.NewEmail())
	otherPrefix := requestCode(client.WithHeader("X-Forwarded-For", "2001:db8:0:2::1"), apitest.NewEmail())

	samePrefix.RequireError(api.ErrorCodeEmailCodeLimitReached)
	otherPrefix.RequireStatus(http.StatusNoContent)
}

func TestRequestEmailCode_ReportsUnreachableMailServer(t *testing.T) {
	server := apitest.Start(t)
	server.Mail.Close()

	requestCode(server.NewClient(t), apitest.NewEmail()).RequireError(api.ErrorCodeEmailNotSent)
}

func TestRequestEmailCode_SendsNothingWhileLimitsAreUnavailable(t *testing.T) {
	server, email := apitest.Start(t), apitest.NewEmail()
	server.Redis.FailCommands("ERR unavailable")

	requestCode(server.NewClient(t), email).RequireError(api.ErrorCodeServiceUnavailable)

	_, isSent := server.Mail.FindLastMessage(email)
	assert.False(t, isSent)
}
