package upload_test

import (
	"bytes"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
)

func FuzzReadForm(f *testing.F) {
	f.Add(buildPart("fileName", "caf\xE9") + buildPart("file", "1234") + closingBoundary)
	f.Add(buildPart("fileName", "a") + buildPart("file", "12345"))
	f.Fuzz(func(t *testing.T, body string) {
		var file bytes.Buffer

		fileName, err := readUpload(body, &file)

		if err != nil {
			require.NotEqual(t, api.ErrorCodeInternalError, apperror.GetCode(err))
			return
		}
		require.True(t, utf8.ValidString(fileName))
		require.LessOrEqual(t, int64(file.Len()), limit.ByteCount)
	})
}
