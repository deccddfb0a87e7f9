package llm

import (
	"bufio"
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
)

const (
	maxErrorBodyBytes = 16 << 10
	maxResponseBytes  = 32 << 20
)

type streamChunk struct {
	Choices []struct {
		Delta struct {
			Content string `json:"content"`
		} `json:"delta"`
		FinishReason string `json:"finish_reason"`
	} `json:"choices"`
	Error *endpointError `json:"error"`
}

// endpointError omits the endpoint's message, which may quote the prompt and so must not be logged.
type endpointError struct {
	Type string `json:"type"`
}

// UnmarshalJSON accepts an error object and the bare string that Ollama can send instead.
func (e *endpointError) UnmarshalJSON(encoded []byte) error {
	if !bytes.HasPrefix(encoded, []byte("{")) {
		return nil
	}
	type fields endpointError
	return json.Unmarshal(encoded, (*fields)(e))
}

func (e *endpointError) toError(status int) error {
	if e.Type == "exceed_context_size_error" {
		return ErrPromptTooLong
	}
	return fmt.Errorf("endpoint reported an error: status=%d type=%q", status, e.Type)
}

// readResponse calls onChunk with the content of each chunk. The content is empty for a chunk
// that carries only a role or reasoning.
func readResponse(response *http.Response, onChunk func(text string)) error {
	if response.StatusCode != http.StatusOK {
		var body streamChunk
		if err := json.NewDecoder(io.LimitReader(response.Body, maxErrorBodyBytes)).Decode(&body); err != nil || body.Error == nil {
			body.Error = &endpointError{}
		}
		return body.Error.toError(response.StatusCode)
	}
	var finishErr error
	lines := bufio.NewScanner(io.LimitReader(response.Body, maxResponseBytes))
	lines.Buffer(nil, maxResponseBytes)
	for lines.Scan() {
		data, isData := bytes.CutPrefix(lines.Bytes(), []byte("data:"))
		if !isData {
			continue
		}
		if string(bytes.TrimSpace(data)) == "[DONE]" {
			return finishErr
		}
		var chunk streamChunk
		if err := json.Unmarshal(data, &chunk); err != nil {
			return fmt.Errorf("decode chunk: %w", err)
		}
		if chunk.Error != nil {
			return chunk.Error.toError(response.StatusCode)
		}
		for _, choice := range chunk.Choices {
			onChunk(choice.Delta.Content)
			if choice.FinishReason == "length" {
				finishErr = ErrOutputTruncated
			}
		}
	}
	return errors.Join(errors.New("stream ended before [DONE]"), lines.Err())
}
