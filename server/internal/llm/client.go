// Package llm is a client for the chat completions route of a self-hosted OpenAI-compatible
// endpoint, such as llama.cpp, Ollama or vLLM.
package llm

import (
	"bytes"
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"dogear/server/internal/config"
)

// Errors that callers tell apart.
var (
	ErrPromptTooLong   = errors.New("prompt exceeds the context window")
	ErrOutputTruncated = errors.New("output reached max_tokens")
	ErrIdleTimeout     = errors.New("no token arrived within LLM_IDLE_TIMEOUT")
)

// minContextTokenCount leaves room for instructions, a few sentences and an answer.
const minContextTokenCount = 1024

// Role is the author of a message.
type Role string

// The roles of a chat.
const (
	RoleSystem    Role = "system"
	RoleUser      Role = "user"
	RoleAssistant Role = "assistant"
)

// Message is one message of a prompt.
type Message struct {
	Role    Role   `json:"role"`
	Content string `json:"content"`
}

// Request asks for one completion.
type Request struct {
	Messages            []Message
	MaxOutputTokenCount int
	Temperature         float64
}

// Client calls one endpoint. It is safe for concurrent use.
type Client struct {
	settings       config.LanguageModel
	completionsURL string
	httpClient     *http.Client
}

// New validates settings and returns a client. It makes no request.
func New(settings config.LanguageModel) (*Client, error) {
	baseURL, err := url.Parse(settings.BaseURL)
	if err != nil || baseURL.Host == "" || baseURL.Scheme != "http" && baseURL.Scheme != "https" {
		return nil, errors.New("LLM_BASE_URL is not an http or https URL, such as http://127.0.0.1:11434/v1")
	}
	if settings.ContextTokenCount < minContextTokenCount {
		return nil, fmt.Errorf("LLM_CONTEXT_TOKENS=%d, expected at least %d", settings.ContextTokenCount, minContextTokenCount)
	}
	return &Client{
		settings:       settings,
		completionsURL: baseURL.JoinPath("chat/completions").String(),
		// A redirect would send page text to an address that is not in the configuration.
		httpClient: &http.Client{CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }},
	}, nil
}

// StreamText calls onText with each piece of the completion. Cancelling ctx closes the
// connection, which stops the endpoint's generation.
func (c *Client) StreamText(ctx context.Context, request Request, onText func(text string)) error {
	return c.streamCompletion(ctx, request, nil, onText)
}

// CompleteJSON decodes into result a completion that the endpoint constrains to schema, a JSON Schema.
func (c *Client) CompleteJSON(ctx context.Context, request Request, schema json.RawMessage, result any) error {
	format := &responseFormat{Type: "json_schema", JSONSchema: namedSchema{Name: "result", Schema: schema}}
	var output strings.Builder
	if err := c.streamCompletion(ctx, request, format, func(text string) { output.WriteString(text) }); err != nil {
		return err
	}
	if err := json.Unmarshal([]byte(output.String()), result); err != nil {
		return fmt.Errorf("decode completion of %d bytes: %w", output.Len(), err)
	}
	return nil
}

type requestBody struct {
	Model          string          `json:"model,omitempty"`
	Messages       []Message       `json:"messages"`
	MaxTokens      int             `json:"max_tokens"`
	Temperature    float64         `json:"temperature"`
	Stream         bool            `json:"stream"`
	ResponseFormat *responseFormat `json:"response_format,omitempty"`
}

type responseFormat struct {
	Type       string      `json:"type"`
	JSONSchema namedSchema `json:"json_schema"`
}

type namedSchema struct {
	Name   string          `json:"name"`
	Schema json.RawMessage `json:"schema"`
}

func (c *Client) streamCompletion(ctx context.Context, request Request, format *responseFormat, onText func(string)) error {
	// Ollama truncates an oversized prompt without an error, so the check cannot be left to the endpoint.
	promptTokenCount, budget := EstimatePromptTokenCount(request.Messages), c.GetPromptBudget(request.MaxOutputTokenCount)
	if promptTokenCount > budget {
		return fmt.Errorf("promptTokenCount=%d budget=%d: %w", promptTokenCount, budget, ErrPromptTooLong)
	}
	ctx, cancel := context.WithCancelCause(ctx)
	defer cancel(nil)
	idleTimer := time.AfterFunc(c.settings.IdleTimeout, func() { cancel(ErrIdleTimeout) })
	defer idleTimer.Stop()

	response, err := c.postRequest(ctx, requestBody{
		Model:          c.settings.Model,
		Messages:       request.Messages,
		MaxTokens:      request.MaxOutputTokenCount,
		Temperature:    request.Temperature,
		Stream:         true,
		ResponseFormat: format,
	})
	if err == nil {
		defer response.Body.Close()
		err = readResponse(response, func(text string) {
			idleTimer.Reset(c.settings.IdleTimeout)
			if text != "" {
				onText(text)
			}
		})
	}
	if err != nil {
		return fmt.Errorf("stream completion: %w", cmp.Or(context.Cause(ctx), err))
	}
	return nil
}

func (c *Client) postRequest(ctx context.Context, body requestBody) (*http.Response, error) {
	encoded, err := json.Marshal(body)
	if err != nil {
		return nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.completionsURL, bytes.NewReader(encoded))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	if c.settings.APIKey != "" {
		request.Header.Set("Authorization", "Bearer "+c.settings.APIKey)
	}
	return c.httpClient.Do(request)
}
