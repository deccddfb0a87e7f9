package account

import (
	"context"
	"errors"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/googleauth"
	"dogear/server/internal/model"
	"dogear/server/internal/usertext"
)

// SignInWithGoogle starts a session for the token's Google account. On first use that account joins
// the one with the same address if Google has verified the address, and is otherwise created.
func (s *Service) SignInWithGoogle(ctx context.Context, idToken string, isAgeConfirmed bool) (api.Session, error) {
	if err := requireAgeConfirmation(isAgeConfirmed); err != nil {
		return api.Session{}, err
	}
	identity, err := s.google.VerifyIDToken(ctx, idToken)
	if errors.Is(err, googleauth.ErrKeysUnavailable) {
		return api.Session{}, apperror.Wrap(err, api.ErrorCodeServiceUnavailable, "Google does not answer")
	}
	if err != nil {
		return api.Session{}, apperror.Wrap(err, api.ErrorCodeGoogleTokenInvalid, "idToken is invalid or expired")
	}

	user := model.User{
		AuthSubject:   "google:" + identity.Subject,
		GoogleSubject: &identity.Subject,
		DisplayName:   usertext.NormalizeLine(identity.Name),
	}
	// An unverified address is not stored: its real owner would later sign in to this account.
	if email, err := normalizeEmail(identity.Email); err == nil && identity.IsEmailVerified {
		user.Email = &email
	}
	return s.startSession(ctx, user)
}
