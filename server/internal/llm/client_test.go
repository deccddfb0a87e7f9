package llm_test

import (
	"context"
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/config"
	"dogear/server/internal/llm"
	"dogear/server/internal/llm/llmtest"
)

var greeting = llm.Request{Messages: []llm.Message{{Role: llm.RoleUser, Content: "Hello"}}, MaxOutputTokenCount: 100}

func newClient(t *testing.T, settings config.LanguageModel) *llm.Client {
	t.Helper()
	client, err := llm.New(settings)
	require.NoError(t, err)
	return client
}

func streamGreeting(t *testing.T, settings config.LanguageModel) (string, error) {
	t.Helper()
	var output strings.Builder
	err := newClient(t, settings).StreamText(t.Context(), greeting, func(text string) { output.WriteString(text) })
	return output.String(), err
}

func replayLines(t *testing.T, lines ...string) config.LanguageModel {
	return llmtest.Start(t, func(call *llmtest.Call) {
		for _, line := range lines {
			call.WriteLine(line)
		}
	})
}

const textLine = `data: {"choices":[{"delta":{"content":"Hi"}}]}`

func TestStreamText_SkipsLinesWithoutAnswerText(t *testing.T) {
	text, err := streamGreeting(t, replayLines(t,
		`data: {"choices":[{"delta":{"role":"assistant","content":null}}]}`,
		`: keep-alive`,
		`data: {"choices":[{"delta":{"content":"","reasoning":"Let me think"}}]}`,
		textLine,
		`data: {"choices":[],"usage":{"total_tokens":9}}`,
		`data: [DONE]`,
	))

	require.NoError(t, err)
	assert.Equal(t, "Hi", text)
}

func TestStreamText_FailsAfterDeliveringTheTextBeforeAFault(t *testing.T) {
	for name, lines := range map[string][]string{
		"error without [DONE]": {textLine, `data: {"error":{"type":"server_error"}}`},
		"error before [DONE]":  {textLine, `data: {"error":"runner stopped"}`, `data: [DONE]`},
		"end without [DONE]":   {textLine},
	} {
		t.Run(name, func(t *testing.T) {
			text, err := streamGreeting(t, replayLines(t, lines...))

			assert.Error(t, err)
			assert.Equal(t, "Hi", text)
		})
	}
}

func TestStreamText_ReportsTheStatusWithoutTheEndpointsMessage(t *testing.T) {
	_, err := streamGreeting(t, llmtest.Start(t, func(call *llmtest.Call) {
		http.Error(call.Writer, `{"error":{"type":"server_error","message":"cannot parse Hello"}}`, http.StatusInternalServerError)
	}))

	assert.ErrorContains(t, err, "status=500")
	assert.NotContains(t, err.Error(), "Hello")
}

func TestStreamText_RecognisesARefusedPromptLength(t *testing.T) {
	_, err := streamGreeting(t, llmtest.Start(t, (*llmtest.Call).RefuseLongPrompt))

	assert.ErrorIs(t, err, llm.ErrPromptTooLong)
}

func TestStreamText_RefusesAPromptOverTheBudgetWithoutARequest(t *testing.T) {
	client := newClient(t, llmtest.Start(t, func(*llmtest.Call) { t.Error("unexpected request") }))
	request := llm.Request{Messages: []llm.Message{{Role: llm.RoleUser, Content: strings.Repeat("word ", 3000)}}}

	assert.ErrorIs(t, client.StreamText(t.Context(), request, func(string) {}), llm.ErrPromptTooLong)
}

func TestStreamText_TimesOutWhenNoTokenArrives(t *testing.T) {
	settings := llmtest.Start(t, func(call *llmtest.Call) { <-call.Request.Context().Done() })
	settings.IdleTimeout = 20 * time.Millisecond

	_, err := streamGreeting(t, settings)

	assert.ErrorIs(t, err, llm.ErrIdleTimeout)
}

func TestStreamText_ClosesTheConnectionWhenCancelled(t *testing.T) {
	disconnected := make(chan struct{})
	client := newClient(t, llmtest.Start(t, func(call *llmtest.Call) {
		call.WriteText("Hi")
		<-call.Request.Context().Done()
		close(disconnected)
	}))
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()

	err := client.StreamText(ctx, greeting, func(string) { cancel() })

	assert.ErrorIs(t, err, context.Canceled)
	<-disconnected
}

func TestStreamText_DoesNotFollowARedirect(t *testing.T) {
	target := llmtest.Start(t, func(*llmtest.Call) { t.Error("unexpected request") })

	_, err := streamGreeting(t, llmtest.Start(t, func(call *llmtest.Call) {
		http.Redirect(call.Writer, call.Request, target.BaseURL+"/chat/completions", http.StatusTemporaryRedirect)
	}))

	assert.ErrorContains(t, err, "status=307")
}

func TestCompleteJSON_SendsTheSchemaWhereEndpointsEnforceIt(t *testing.T) {
	client := newClient(t, llmtest.Start(t, func(call *llmtest.Call) {
		assert.JSONEq(t, `{"type":"json_schema","json_schema":{"name":"result","schema":{"type":"object"}}}`, string(call.Body.ResponseFormat))
		call.WriteText(`{"score":`, `80}`)
		call.Finish("stop")
	}))
	var result struct{ Score int }

	require.NoError(t, client.CompleteJSON(t.Context(), greeting, json.RawMessage(`{"type":"object"}`), &result))
	assert.Equal(t, 80, result.Score)
}

func TestCompleteJSON_ReportsOutputThatMaxTokensCut(t *testing.T) {
	client := newClient(t, llmtest.Start(t, func(call *llmtest.Call) {
		call.WriteText(`{"score":`)
		call.Finish("length")
	}))

	assert.ErrorIs(t, client.CompleteJSON(t.Context(), greeting, json.RawMessage(`{}`), &struct{}{}), llm.ErrOutputTruncated)
}

func TestNew_NamesAnInvalidSetting(t *testing.T) {
	_, err := llm.New(config.LanguageModel{BaseURL: "localhost:11434"})

	assert.ErrorContains(t, err, "LLM_BASE_URL")
}
