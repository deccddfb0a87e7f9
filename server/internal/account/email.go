package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"math/big"
	netmail "net/mail"
	"net/netip"
	"strings"
	"time"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/model"
	"dogear/server/internal/ratelimit"
)

const (
	emailCodeLifetime     = 10 * time.Minute
	maxFailedAttemptCount = 5
	emailCodeValueCount   = 1_000_000
	// maxEmailBytes is the longest address that SMTP carries (RFC 5321).
	maxEmailBytes = 254
	// A subscriber controls a whole IPv6 /64, so it counts as one client address.
	ipv6ClientPrefixBits = 64

	emailSubjectFormat = "%s is your Dogear code"
	emailBodyFormat    = "Your Dogear sign-in code is %s\n\nIt works once, for %.0f minutes.\nIf you did not ask for it, you can ignore this email.\n"
)

var (
	codesPerEmailLimit  = ratelimit.Limit{Name: "email_codes_per_email", Count: 5, Period: time.Hour, ErrorCode: api.ErrorCodeEmailCodeLimitReached}
	codesPerClientLimit = ratelimit.Limit{Name: "email_codes_per_client", Count: 30, Period: time.Hour, ErrorCode: api.ErrorCodeEmailCodeLimitReached}
)

// SendEmailCode emails a new code, which replaces the address's previous one. Its result does not
// reveal whether the address has an account.
func (s *Service) SendEmailCode(ctx context.Context, typedEmail string, clientAddress netip.Addr) error {
	email, err := normalizeEmail(typedEmail)
	if err != nil {
		return err
	}
	if err := s.limiter.Consume(ctx, codesPerClientLimit, formatClientSubject(clientAddress), 1); err != nil {
		return err
	}
	if err := s.limiter.Consume(ctx, codesPerEmailLimit, hex.EncodeToString(s.hashValues("email", email)), 1); err != nil {
		return err
	}

	number, err := rand.Int(rand.Reader, big.NewInt(emailCodeValueCount))
	if err != nil {
		return fmt.Errorf("generate email code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	now := s.now()
	emailCode := model.EmailCode{Email: email, CodeHash: s.hashValues("code", email, code), ExpiresAt: now.Add(emailCodeLifetime)}
	if err := s.store.replaceEmailCode(ctx, emailCode, now); err != nil {
		return err
	}

	subject := fmt.Sprintf(emailSubjectFormat, code)
	body := fmt.Sprintf(emailBodyFormat, code, emailCodeLifetime.Minutes())
	if err := s.mail.SendText(ctx, email, subject, body); err != nil {
		return apperror.Wrap(err, api.ErrorCodeEmailNotSent, "the mail server did not accept the message")
	}
	return nil
}

// SignInWithEmailCode consumes the code and starts a session, creating the account if it is new.
func (s *Service) SignInWithEmailCode(ctx context.Context, typedEmail, typedCode string, isAgeConfirmed bool) (api.Session, error) {
	if err := requireAgeConfirmation(isAgeConfirmed); err != nil {
		return api.Session{}, err
	}
	email, err := normalizeEmail(typedEmail)
	if err != nil {
		return api.Session{}, err
	}
	isConsumed, err := s.store.consumeEmailCode(ctx, email, s.hashValues("code", email, normalizeCode(typedCode)), s.now())
	if err != nil {
		return api.Session{}, err
	}
	if !isConsumed {
		return api.Session{}, apperror.New(api.ErrorCodeEmailCodeInvalid, "the code is invalid or expired")
	}
	localPart, _, _ := strings.Cut(email, "@")
	return s.startSession(ctx, model.User{AuthSubject: "email:" + email, Email: &email, DisplayName: localPart})
}

// hashValues is keyed, because an unkeyed hash of six digits is reversed by trying them all.
func (s *Service) hashValues(values ...string) []byte {
	hash := hmac.New(sha256.New, s.secret)
	hash.Write([]byte(strings.Join(values, "\x00")))
	return hash.Sum(nil)
}

func normalizeEmail(typedEmail string) (string, error) {
	// Lower case can allow a composition that upper case does not have.
	email := norm.NFC.String(strings.ToLower(norm.NFC.String(strings.TrimFunc(typedEmail, isInvisible))))
	address, err := netmail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	// ParseAddress also accepts "Name <address>", invisible characters and a domain without a dot.
	if err != nil || address.Address != email || strings.ContainsFunc(email, isInvisible) || !strings.Contains(domain, ".") || len(email) > maxEmailBytes {
		return "", apperror.New(api.ErrorCodeEmailInvalid, "email is not a valid address")
	}
	return email, nil
}

// normalizeCode accepts a code as it is typed or pasted: "123 456", "123-456" or in full-width digits.
func normalizeCode(typedCode string) string {
	return strings.Map(func(character rune) rune {
		if isInvisible(character) || unicode.Is(unicode.Dash, character) {
			return -1
		}
		return character
	}, norm.NFKC.String(typedCode))
}

func isInvisible(character rune) bool {
	return unicode.IsSpace(character) || unicode.In(character, unicode.Cc, unicode.Cf)
}

func formatClientSubject(address netip.Addr) string {
	if address = address.Unmap(); address.Is6() {
		return netip.PrefixFrom(address, ipv6ClientPrefixBits).Masked().String()
	}
	return address.String()
}
