package llm

import (
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

func readStream(status int, body string) (string, error) {
	var text strings.Builder
	response := &http.Response{StatusCode: status, Body: io.NopCloser(strings.NewReader(body))}
	err := readResponse(response, func(chunk string) { text.WriteString(chunk) })
	return text.String(), err
}

func FuzzReadResponse(f *testing.F) {
	f.Add(true, "data: {\"choices\":[{\"delta\":{\"content\":\"Hi\"},\"finish_reason\":\"length\"}]}\r\n\r\ndata: [DONE]\r\n")
	f.Add(true, ": ping\n\ndata: {\"error\":\"text\"}\n\n")
	f.Add(false, `{"error":{"type":"exceed_context_size_error"}}`)
	f.Fuzz(func(t *testing.T, isOK bool, body string) {
		status := http.StatusBadRequest
		if isOK {
			status = http.StatusOK
		}

		text, err := readStream(status, body)

		require.True(t, utf8.ValidString(text))
		if !isOK || !strings.Contains(body, "[DONE]") {
			require.Error(t, err)
		}
	})
}

func FuzzReadResponse_ReturnsContent(f *testing.F) {
	f.Add("one\n\ndata: [DONE]\n", uint8(2))
	f.Add(strings.Repeat("<", 50), uint8(255))
	f.Fuzz(func(t *testing.T, content string, repeatCount uint8) {
		content = strings.Repeat(strings.ToValidUTF8(content, ""), int(repeatCount))
		encoded, err := json.Marshal(content)
		require.NoError(t, err)

		text, err := readStream(http.StatusOK, `data: {"choices":[{"delta":{"content":`+string(encoded)+"}}]}\n\ndata: [DONE]\n\n")

		require.NoError(t, err)
		require.Equal(t, content, text)
	})
}
