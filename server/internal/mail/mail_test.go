package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/dev/standin"
	"dogear/server/internal/config"
	"dogear/server/internal/mail"
)

const recipient = "learner@example.com"

func startMailServer(t *testing.T) *standin.Mail {
	t.Helper()
	server, err := standin.StartMail(t.Context(), func(standin.Message) {})
	require.NoError(t, err)
	t.Cleanup(server.Close)
	return server
}

func TestSendText_DeliversSubjectAndBody(t *testing.T) {
	server := startMailServer(t)
	sender, err := mail.NewSender(server.Settings)
	require.NoError(t, err)

	require.NoError(t, sender.SendText(t.Context(), recipient, "Subject line", "Body text"))

	message, _ := server.FindLastMessage(recipient)
	assert.Equal(t, "Subject line", message.Subject)
	assert.Contains(t, message.Body, "Body text")
}

func TestSendText_RefusesPlainTextWhenStartTLSIsRequired(t *testing.T) {
	settings := startMailServer(t).Settings
	settings.Security = "starttls"
	sender, err := mail.NewSender(settings)
	require.NoError(t, err)

	assert.ErrorContains(t, sender.SendText(t.Context(), recipient, "Subject line", "Body text"), "STARTTLS")
}

func TestNewSender_RejectsUnknownSecurity(t *testing.T) {
	_, err := mail.NewSender(config.Mail{Host: "127.0.0.1", Port: 587, Security: "ssl", From: "sign-in@example.com"})

	assert.ErrorContains(t, err, "SMTP_SECURITY")
}
