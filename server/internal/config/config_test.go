package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/config"
)

func setAPIEnvironment(t *testing.T, sessionSecret string) {
	t.Setenv("SMTP_HOST", "mail.example.com")
	t.Setenv("SMTP_FROM", "sign-in@example.com")
	t.Setenv("GOOGLE_CLIENT_IDS", "ios-client,android-client")
	t.Setenv("SESSION_SECRET", sessionSecret)
}

func TestLoad_ReadsAPISettings(t *testing.T) {
	secret := strings.Repeat("s", 32)
	setAPIEnvironment(t, secret)

	settings, err := config.Load[config.API]()

	require.NoError(t, err)
	assert.Equal(t, config.SessionSecret(secret), settings.SessionSecret)
	assert.Equal(t, []string{"ios-client", "android-client"}, settings.Google.ClientIDs)
}

func TestLoad_NamesEveryMissingVariable(t *testing.T) {
	setAPIEnvironment(t, "")
	t.Setenv("GOOGLE_CLIENT_IDS", "")

	_, err := config.Load[config.API]()

	assert.ErrorContains(t, err, "SESSION_SECRET")
	assert.ErrorContains(t, err, "GOOGLE_CLIENT_IDS")
}

func TestLoad_RejectsShortSessionSecretWithoutQuotingIt(t *testing.T) {
	setAPIEnvironment(t, "hunter2")

	_, err := config.Load[config.API]()

	require.ErrorContains(t, err, "expected at least 32")
	assert.NotContains(t, err.Error(), "hunter2")
}
