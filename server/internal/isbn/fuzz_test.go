package isbn_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"dogear/server/internal/isbn"
)

func FuzzParse(f *testing.F) {
	for _, seed := range []string{"ISBN 0-306-40615-2", "978 0306406157 (paperback)", "080442957x", "９７８０３０６４０６１５７"} {
		f.Add(seed, uint8(12))
	}
	f.Fuzz(func(t *testing.T, text string, digitIndex uint8) {
		digits, err := isbn.Parse(text)
		if err != nil {
			require.Contains(t, []error{isbn.ErrMalformed, isbn.ErrCheckDigit}, err)
			return
		}
		require.Regexp(t, `^97[89]\d{10}$`, digits)
		reparsed, err := isbn.Parse(digits)
		require.NoError(t, err)
		require.Equal(t, digits, reparsed)

		mistyped := []byte(digits)
		mistyped[digitIndex%13] = '0' + (mistyped[digitIndex%13]-'0'+1)%10
		_, err = isbn.Parse(string(mistyped))
		require.Error(t, err, "mistyped=%s", mistyped)
	})
}
