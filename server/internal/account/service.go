// Package account signs users in with an email code or a Google ID token, and manages their sessions.
package account

import (
	"context"
	"time"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/database"
	"dogear/server/internal/googleauth"
	"dogear/server/internal/ratelimit"
)

// MailSender delivers sign-in codes.
type MailSender interface {
	SendText(ctx context.Context, recipient, subject, body string) error
}

// GoogleVerifier checks Google ID tokens.
type GoogleVerifier interface {
	VerifyIDToken(ctx context.Context, token string) (googleauth.Identity, error)
}

// Dependencies holds what a Service needs.
type Dependencies struct {
	DB      *database.DB
	Limiter *ratelimit.Limiter
	Mail    MailSender
	Google  GoogleVerifier
	// Secret signs session tokens and keys the hashes of email codes.
	Secret []byte
	Now    func() time.Time
}

// Service implements the rules of accounts.
type Service struct {
	store   store
	limiter *ratelimit.Limiter
	mail    MailSender
	google  GoogleVerifier
	secret  []byte
	now     func() time.Time
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		store:   store{db: dependencies.DB},
		limiter: dependencies.Limiter,
		mail:    dependencies.Mail,
		google:  dependencies.Google,
		secret:  dependencies.Secret,
		now:     dependencies.Now,
	}
}

// requireAgeConfirmation runs first in every sign-in, so that a refusal reads and stores nothing.
func requireAgeConfirmation(isAgeConfirmed bool) error {
	if !isAgeConfirmed {
		return apperror.New(api.ErrorCodeAgeNotConfirmed, "ageConfirmed is false")
	}
	return nil
}
