package usertext_test

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"

	"dogear/server/internal/usertext"
)

func FuzzNormalize(f *testing.F) {
	for _, seed := range []string{"cafe\x00\u0301", " a\u2003\n b ", "caf\xe9", "\u1100\u1161 💧"} {
		f.Add(seed, uint8(3))
	}
	f.Fuzz(func(t *testing.T, text string, maxRuneCount uint8) {
		normalized, line := usertext.Normalize(text), usertext.NormalizeLine(text)
		for _, stored := range []string{normalized, line} {
			require.True(t, utf8.ValidString(stored), "stored=%q", stored)
			require.NotContains(t, stored, "\x00")
			require.True(t, norm.NFC.IsNormalString(stored), "stored=%q", stored)
		}
		require.Equal(t, normalized, usertext.Normalize(normalized))
		require.Equal(t, line, usertext.NormalizeLine(line))
		require.NotRegexp(t, `^ | $|  |[\t\n\r]`, line)

		truncated := usertext.Truncate(line, int(maxRuneCount))
		require.True(t, strings.HasPrefix(line, truncated))
		require.Equal(t, min(utf8.RuneCountInString(line), int(maxRuneCount)), utf8.RuneCountInString(truncated))
	})
}
