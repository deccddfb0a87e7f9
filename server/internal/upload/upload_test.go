package upload_test

import (
	"bytes"
	"io"
	"mime/multipart"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/upload"
)

const closingBoundary = "--boundary--\r\n"

var limit = upload.Limit{ByteCount: 4, ErrorCode: api.ErrorCodePdfTooLarge}

func buildPart(name, value string) string {
	return "--boundary\r\nContent-Disposition: form-data; name=\"" + name + "\"\r\n\r\n" + value + "\r\n"
}

func readUpload(body string, destination io.Writer) (string, error) {
	form, err := upload.ReadForm(multipart.NewReader(strings.NewReader(body), "boundary"))
	if err != nil {
		return "", err
	}
	fileName := form.GetText("fileName")
	return fileName, form.CopyFile(destination, limit)
}

func TestCopyFile_AcceptsFileAtLimit(t *testing.T) {
	var file bytes.Buffer
	fileName, err := readUpload(buildPart("fileName", "caf\xE9")+buildPart("file", "1234")+closingBoundary, &file)
	require.NoError(t, err)
	assert.Equal(t, "caf\uFFFD", fileName)
	assert.Equal(t, "1234", file.String())
}

func TestCopyFile_NamesCauseOfRefusal(t *testing.T) {
	field, file := buildPart("fileName", "a"), buildPart("file", "12")
	for name, testCase := range map[string]struct {
		body         string
		expectedCode api.ErrorCode
	}{
		"file past limit":    {field + buildPart("file", "12345") + closingBoundary, api.ErrorCodePdfTooLarge},
		"no file":            {field + closingBoundary, api.ErrorCodeInvalidRequest},
		"field after file":   {file + field + closingBoundary, api.ErrorCodeInvalidRequest},
		"oversized field":    {buildPart("fileName", strings.Repeat("a", 5000)) + file + closingBoundary, api.ErrorCodeInvalidRequest},
		"too many fields":    {strings.Repeat(field, 20) + file + closingBoundary, api.ErrorCodeInvalidRequest},
		"dropped connection": {field + file, api.ErrorCodeServiceUnavailable},
	} {
		_, err := readUpload(testCase.body, io.Discard)
		assert.Equal(t, testCase.expectedCode, apperror.GetCode(err), name)
	}
}
