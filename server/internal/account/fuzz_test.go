package account

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
)

func FuzzNormalizeEmail(f *testing.F) {
	for _, seed := range []string{" Ada@Example.com\u200b", "josé@bücher.example", "Ada <ada@example.com>", "a\u200bda@example.com", "J\u030c@example.com", "a@example.com\r\nBcc: b@example.com"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, typedEmail string) {
		email, err := normalizeEmail(typedEmail)
		if err != nil {
			require.Equal(t, api.ErrorCodeEmailInvalid, apperror.GetCode(err))
			return
		}
		require.False(t, strings.ContainsFunc(email, isInvisible), "email=%q", email)
		renormalized, err := normalizeEmail(email)
		require.NoError(t, err)
		require.Equal(t, email, renormalized)

		// The code must go to the address whose account it opens.
		message := gomail.NewMsg()
		require.NoError(t, message.To(email))
		require.Len(t, message.GetTo(), 1)
		require.Equal(t, email, message.GetTo()[0].Address)
	})
}
