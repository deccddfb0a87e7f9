package standin

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"math/big"
	"net/http"
	"net/http/httptest"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"dogear/server/internal/config"
)

const (
	googleClientID = "stand-in.apps.googleusercontent.com"
	googleKeyID    = "stand-in"
	rsaKeyBits     = 2048
)

// Google signs ID tokens and, as an http.RoundTripper, serves the matching public key to the real validator.
type Google struct {
	Settings config.Google
	key      *rsa.PrivateKey
}

// NewGoogle generates a signing key.
func NewGoogle() (*Google, error) {
	key, err := rsa.GenerateKey(rand.Reader, rsaKeyBits)
	if err != nil {
		return nil, fmt.Errorf("generate Google stand-in key: %w", err)
	}
	return &Google{Settings: config.Google{ClientIDs: []string{googleClientID}}, key: key}, nil
}

// BuildClaims returns the claims of a valid ID token for the verified address email.
func (g *Google) BuildClaims(email, name string) jwt.MapClaims {
	now := time.Now()
	return jwt.MapClaims{
		"iss":            "https://accounts.google.com",
		"aud":            googleClientID,
		"sub":            "stand-in:" + email,
		"email":          email,
		"email_verified": true,
		"name":           name,
		"iat":            now.Unix(),
		"exp":            now.Add(time.Hour).Unix(),
	}
}

// SignIDToken returns an RS256 ID token with claims.
func (g *Google) SignIDToken(claims jwt.MapClaims) (string, error) {
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, claims)
	token.Header["kid"] = googleKeyID
	signedToken, err := token.SignedString(g.key)
	if err != nil {
		return "", fmt.Errorf("sign ID token: %w", err)
	}
	return signedToken, nil
}

// RoundTrip answers any request with the JSON Web Key Set, without network access.
func (g *Google) RoundTrip(*http.Request) (*http.Response, error) {
	publicKey := map[string]string{
		"alg": "RS256",
		"kty": "RSA",
		"kid": googleKeyID,
		"n":   base64.RawURLEncoding.EncodeToString(g.key.N.Bytes()),
		"e":   base64.RawURLEncoding.EncodeToString(big.NewInt(int64(g.key.E)).Bytes()),
	}
	recorder := httptest.NewRecorder()
	if err := json.NewEncoder(recorder).Encode(map[string]any{"keys": []any{publicKey}}); err != nil {
		return nil, fmt.Errorf("encode key set: %w", err)
	}
	return recorder.Result(), nil
}
