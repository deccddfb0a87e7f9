// Package mail sends plain-text email over SMTP.
package mail

import (
	"context"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"

	"dogear/server/internal/config"
)

const sendTimeout = 10 * time.Second

// Sender delivers messages through one SMTP server. It is safe for concurrent use.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender validates settings. It opens no connection.
func NewSender(settings config.Mail) (*Sender, error) {
	if err := gomail.NewMsg().From(settings.From); err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM=%q: %w", settings.From, err)
	}
	securityOption, err := selectSecurityOption(settings.Security)
	if err != nil {
		return nil, err
	}
	options := []gomail.Option{securityOption, gomail.WithPort(settings.Port), gomail.WithTimeout(sendTimeout)}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password),
		)
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: host=%q: %w", settings.Host, err)
	}
	return &Sender{client: client, from: settings.From}, nil
}

func selectSecurityOption(security string) (gomail.Option, error) {
	switch security {
	case "starttls":
		return gomail.WithTLSPolicy(gomail.TLSMandatory), nil
	case "tls":
		return gomail.WithSSL(), nil
	case "none":
		return gomail.WithTLSPolicy(gomail.NoTLS), nil
	default:
		return nil, fmt.Errorf("SMTP_SECURITY=%q, expected starttls, tls or none", security)
	}
}

// SendText delivers one message on a connection of its own.
func (s *Sender) SendText(ctx context.Context, recipient, subject, body string) error {
	message := gomail.NewMsg()
	if err := message.From(s.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := message.To(recipient); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	message.Subject(subject)
	message.SetBodyString(gomail.TypeTextPlain, body)
	if err := s.client.DialAndSendWithContext(ctx, message); err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}
