// Package llmtest runs a local chat completions endpoint that replays the wire format of llama.cpp.
package llmtest

import (
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/config"
	"dogear/server/internal/llm"
)

// Call is one request to the endpoint, with the means to answer it.
type Call struct {
	Request *http.Request
	Writer  http.ResponseWriter
	Body    struct {
		Model          string          `json:"model"`
		Messages       []llm.Message   `json:"messages"`
		MaxTokens      int             `json:"max_tokens"`
		Temperature    float64         `json:"temperature"`
		ResponseFormat json.RawMessage `json:"response_format"`
	}
}

// Start serves each request with respond until the test ends, and returns the endpoint's settings.
func Start(tb testing.TB, respond func(call *Call)) config.LanguageModel {
	tb.Helper()
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		call := &Call{Request: request, Writer: writer}
		assert.Equal(tb, "/v1/chat/completions", request.URL.Path)
		assert.NoError(tb, json.NewDecoder(request.Body).Decode(&call.Body))
		respond(call)
	}))
	tb.Cleanup(func() {
		server.CloseClientConnections()
		server.Close()
	})
	return config.LanguageModel{BaseURL: server.URL + "/v1", ContextTokenCount: 4096, IdleTimeout: time.Minute}
}

// WriteLine sends one line of the event stream.
func (c *Call) WriteLine(line string) {
	fmt.Fprint(c.Writer, line, "\n\n")
	c.Writer.(http.Flusher).Flush()
}

// WriteText sends one chunk for each of texts.
func (c *Call) WriteText(texts ...string) {
	for _, text := range texts {
		content, _ := json.Marshal(text)
		c.WriteLine(fmt.Sprintf(`data: {"choices":[{"finish_reason":null,"delta":{"content":%s}}]}`, content))
	}
}

// Finish ends the stream with reason, which is "stop" or "length".
func (c *Call) Finish(reason string) {
	c.WriteLine(fmt.Sprintf(`data: {"choices":[{"finish_reason":%q,"delta":{}}]}`, reason))
	c.WriteLine("data: [DONE]")
}

// RefuseLongPrompt answers as llama.cpp does when the prompt exceeds its context window.
func (c *Call) RefuseLongPrompt() {
	http.Error(c.Writer, `{"error":{"code":400,"type":"exceed_context_size_error"}}`, http.StatusBadRequest)
}

// GetPromptText returns the content of every message, joined.
func (c *Call) GetPromptText() string {
	text := ""
	for _, message := range c.Body.Messages {
		text += message.Content + "\n"
	}
	return text
}
