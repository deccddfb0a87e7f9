package isbn_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/isbn"
)

func TestParse_AcceptsPrintedAndTypedForms(t *testing.T) {
	for text, expected := range map[string]string{
		"9780306406157":              "9780306406157",
		" 9 780306 406157 ":          "9780306406157",
		"ISBN-13: 978-0-306-40615-7": "9780306406157",
		"978–0–306–40615–7 (pbk.)":   "9780306406157",
		"\u200e978-0306406157":       "9780306406157",
		"９７８０３０６４０６１５７":              "9780306406157",
		"isbn-10: 0-306-40615-2":     "9780306406157",
		"0-8044-2957-x":              "9780804429573",
		"ISBN 1000000001":            "9781000000009",
		"979-10-90636-07-1":          "9791090636071",
	} {
		t.Run(text, func(t *testing.T) {
			digits, err := isbn.Parse(text)
			require.NoError(t, err)
			assert.Equal(t, expected, digits)
		})
	}
}

func TestParse_RejectsWrongCheckDigit(t *testing.T) {
	for _, text := range []string{"9780306406158", "0306406153", "030640615X"} {
		_, err := isbn.Parse(text)
		assert.ErrorIs(t, err, isbn.ErrCheckDigit, text)
	}
}

func TestParse_RejectsOtherText(t *testing.T) {
	for _, text := range []string{"", "Biology", "030640615", "97803064061570", "X306406152", "5012345678900"} {
		_, err := isbn.Parse(text)
		assert.ErrorIs(t, err, isbn.ErrMalformed, text)
	}
}
