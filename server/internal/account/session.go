package account

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/auth"
	"dogear/server/internal/model"
)

const (
	// A session ends after this long without a request.
	sessionIdleTimeout = 180 * 24 * time.Hour
	// sessionRenewalInterval keeps most requests from writing to the session's row.
	sessionRenewalInterval = 24 * time.Hour
)

// startSession finds or creates the account of a verified identity, and issues a token for it.
func (s *Service) startSession(ctx context.Context, identity model.User) (api.Session, error) {
	identity.ID = uuid.New()
	identity.AgeConfirmed = true
	user, err := s.store.findOrCreateUser(ctx, identity)
	if err != nil {
		return api.Session{}, err
	}

	now := s.now()
	session := model.Session{ID: uuid.New(), UserID: user.ID, ExpiresAt: now.Add(sessionIdleTimeout)}
	if err := s.store.createSession(ctx, session, now); err != nil {
		return api.Session{}, err
	}
	// The token has no expiry of its own: it is valid while the session's row is.
	claims := jwt.RegisteredClaims{Subject: user.ID.String(), ID: session.ID.String(), IssuedAt: jwt.NewNumericDate(now)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
	if err != nil {
		return api.Session{}, fmt.Errorf("sign session token: %w", err)
	}
	return api.Session{Token: token, User: user.ToAPI()}, nil
}

// Authenticate returns the principal of token. A genuine token whose user no longer exists is
// account_deleted; any other refusal is unauthorized.
func (s *Service) Authenticate(ctx context.Context, token string) (auth.Principal, error) {
	principal, err := s.parseToken(token)
	if err != nil {
		return auth.Principal{}, apperror.New(api.ErrorCodeUnauthorized, "the token is invalid")
	}
	expiresAt, userExists, err := s.store.findSessionExpiry(ctx, principal)
	if err != nil {
		return auth.Principal{}, err
	}
	if !userExists {
		return auth.Principal{}, apperror.New(api.ErrorCodeAccountDeleted, "the account was deleted")
	}
	now := s.now()
	if !now.Before(expiresAt) {
		return auth.Principal{}, apperror.New(api.ErrorCodeUnauthorized, "the session is revoked or expired")
	}
	if renewedExpiry := now.Add(sessionIdleTimeout); renewedExpiry.Sub(expiresAt) > sessionRenewalInterval {
		if err := s.store.setSessionExpiry(ctx, principal, renewedExpiry); err != nil {
			return auth.Principal{}, err
		}
	}
	return principal, nil
}

// RevokeSession signs one device out.
func (s *Service) RevokeSession(ctx context.Context, principal auth.Principal) error {
	return s.store.deleteSession(ctx, principal)
}

func (s *Service) parseToken(token string) (auth.Principal, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.secret, nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()})); err != nil {
		return auth.Principal{}, err
	}
	userID, err := uuid.Parse(claims.Subject)
	if err != nil {
		return auth.Principal{}, err
	}
	sessionID, err := uuid.Parse(claims.ID)
	return auth.Principal{UserID: userID, SessionID: sessionID}, err
}
