// Package googleauth verifies Google ID tokens.
package googleauth

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"time"

	"google.golang.org/api/idtoken"
	"google.golang.org/api/option"
)

const keyFetchTimeout = 10 * time.Second

var googleIssuers = []string{"https://accounts.google.com", "accounts.google.com"}

// ErrKeysUnavailable reports that Google's public keys could not be fetched, so the token may be valid.
var ErrKeysUnavailable = errors.New("public keys unavailable")

// Identity holds the claims of a verified ID token.
type Identity struct {
	Subject         string
	Email           string
	IsEmailVerified bool
	Name            string
}

// Verifier accepts the ID tokens that Google issued to one of the app's OAuth clients.
type Verifier struct {
	validator *idtoken.Validator
	clientIDs []string
}

// NewVerifier returns a Verifier that fetches Google's public keys through transport.
func NewVerifier(ctx context.Context, clientIDs []string, transport http.RoundTripper) (*Verifier, error) {
	// idtoken skips the audience check for an empty audience.
	if len(clientIDs) == 0 || slices.Contains(clientIDs, "") {
		return nil, fmt.Errorf("GOOGLE_CLIENT_IDS=%q, expected one or more non-empty ids", clientIDs)
	}
	client := &http.Client{Transport: keyTransport{transport}, Timeout: keyFetchTimeout}
	validator, err := idtoken.NewValidator(ctx, option.WithHTTPClient(client))
	if err != nil {
		return nil, fmt.Errorf("create ID token validator: %w", err)
	}
	return &Verifier{validator: validator, clientIDs: clientIDs}, nil
}

// VerifyIDToken checks the signature, expiry, audience and issuer of token.
func (v *Verifier) VerifyIDToken(ctx context.Context, token string) (Identity, error) {
	unverified, err := idtoken.ParsePayload(token)
	if err != nil {
		return Identity{}, fmt.Errorf("parse ID token: %w", err)
	}
	if !slices.Contains(v.clientIDs, unverified.Audience) {
		return Identity{}, fmt.Errorf("ID token has unknown audience=%q", unverified.Audience)
	}
	// idtoken does not check the issuer.
	if !slices.Contains(googleIssuers, unverified.Issuer) {
		return Identity{}, fmt.Errorf("ID token has unknown issuer=%q", unverified.Issuer)
	}
	payload, err := v.validator.Validate(ctx, token, unverified.Audience)
	if err != nil {
		return Identity{}, fmt.Errorf("validate ID token: %w", err)
	}
	identity := Identity{Subject: payload.Subject}
	identity.Email, _ = payload.Claims["email"].(string)
	identity.IsEmailVerified, _ = payload.Claims["email_verified"].(bool)
	identity.Name, _ = payload.Claims["name"].(string)
	return identity, nil
}

// keyTransport marks failed key fetches, which idtoken reports like invalid tokens.
type keyTransport struct {
	base http.RoundTripper
}

func (t keyTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	response, err := t.base.RoundTrip(request)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrKeysUnavailable, err)
	}
	if response.StatusCode != http.StatusOK {
		_ = response.Body.Close()
		return nil, fmt.Errorf("%w: status=%d", ErrKeysUnavailable, response.StatusCode)
	}
	return response, nil
}
