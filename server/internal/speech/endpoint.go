package speech

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"os"
	"path/filepath"
	"regexp"
	"strings"

	"dogear/server/internal/config"
	"dogear/server/internal/spelling"
)

const (
	// maxPromptTermCount keeps the prompt within the 224 tokens that Whisper reads.
	maxPromptTermCount = 40
	maxResponseBytes   = 1 << 20
)

// annotationPattern matches Whisper's notes on sounds, such as "[BLANK_AUDIO]".
var annotationPattern = regexp.MustCompile(`\[[^\]]*\]`)

// endpointClient follows no redirect, which would send the recording to an address that is not in the configuration.
var endpointClient = &http.Client{CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }}

// endpoint calls a server with the interface of whisper.cpp's /inference.
type endpoint struct {
	settings config.Speech
}

func (e endpoint) decodeSpeech(ctx context.Context, directory string, request Request) (string, error) {
	httpRequest, err := e.buildRequest(ctx, filepath.Join(directory, wavFileName), request.PageTexts)
	if err != nil {
		return "", fmt.Errorf("build transcription request: %w", err)
	}
	response, err := endpointClient.Do(httpRequest)
	if err != nil {
		return "", fmt.Errorf("call transcription endpoint: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return "", fmt.Errorf("transcription endpoint returned status=%d", response.StatusCode)
	}
	return parseEndpointResponse(response.Body)
}

func parseEndpointResponse(content io.Reader) (string, error) {
	var body struct {
		Text *string `json:"text"`
	}
	if err := json.NewDecoder(io.LimitReader(content, maxResponseBytes)).Decode(&body); err != nil || body.Text == nil {
		return "", errors.New(`transcription endpoint returned no JSON field "text"`)
	}
	return strings.Join(strings.Fields(annotationPattern.ReplaceAllString(*body.Text, " ")), " "), nil
}

// buildRequest prompts with the chapter's terms, not its sentences, which Whisper would continue.
func (e endpoint) buildRequest(ctx context.Context, wavPath string, pageTexts []string) (*http.Request, error) {
	wav, err := os.ReadFile(wavPath)
	if err != nil {
		return nil, err
	}
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	file, err := form.CreateFormFile("file", wavFileName)
	if err != nil {
		return nil, err
	}
	_, err = file.Write(wav)
	prompt := strings.Join(spelling.NewVocabulary(pageTexts).ListTerms(maxPromptTermCount), ", ")
	if err := errors.Join(err, form.WriteField("prompt", prompt), form.WriteField("language", "en"), form.Close()); err != nil {
		return nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, e.settings.EndpointURL, &body)
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", form.FormDataContentType())
	if e.settings.EndpointAPIKey != "" {
		request.Header.Set("Authorization", "Bearer "+e.settings.EndpointAPIKey)
	}
	return request, nil
}
