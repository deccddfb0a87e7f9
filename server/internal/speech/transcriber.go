// Package speech turns a recording into text, with pocketsphinx or a configured endpoint.
// docs/recognition.md gives the method.
package speech

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"time"

	"dogear/server/internal/config"
)

// MaxDuration is the longest recording that is transcribed.
const MaxDuration = 3 * time.Minute

// The errors that the recording or the installation causes.
var (
	ErrUnavailable         = errors.New("speech recognition is unavailable")
	ErrUnreadableRecording = errors.New("recording is not a supported audio file")
	ErrRecordingTooLong    = fmt.Errorf("recording exceeds maxDuration=%s", MaxDuration)
)

// Request is one recording and what it is about.
type Request struct {
	// Recording is an AAC, MP4, WebM, Ogg, MP3, FLAC or WAV file.
	Recording []byte
	// PageTexts is the approved text of the chapter.
	PageTexts []string
	// IsRecitation favours the chapter's phrases. Otherwise only its single words are favoured.
	IsRecitation bool
}

// decoder recognises the file wavFileName in directory, where it may write files of its own.
type decoder interface {
	decodeSpeech(ctx context.Context, directory string, request Request) (string, error)
}

// Transcriber is safe for concurrent use.
type Transcriber struct {
	decoder decoder
	// unavailableErr is set if a program or a model is missing.
	unavailableErr error
}

// NewTranscriber never fails, so that a server without the programs still runs. See CheckAvailability.
func NewTranscriber(settings config.Speech) *Transcriber {
	transcriber := &Transcriber{}
	var decoderErr error
	if settings.EndpointURL != "" {
		transcriber.decoder = endpoint{settings}
	} else {
		transcriber.decoder, decoderErr = findPocketsphinx(settings.ModelDirectory)
	}
	_, ffmpegErr := exec.LookPath(ffmpegProgram)
	if err := errors.Join(ffmpegErr, decoderErr); err != nil {
		transcriber.unavailableErr = fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	return transcriber
}

// CheckAvailability returns ErrUnavailable, with what is missing, if Transcribe cannot work.
func (t *Transcriber) CheckAvailability() error {
	return t.unavailableErr
}

// Transcribe returns the spoken words. Silence gives an empty text.
func (t *Transcriber) Transcribe(ctx context.Context, request Request) (string, error) {
	if t.unavailableErr != nil {
		return "", t.unavailableErr
	}
	directory, err := os.MkdirTemp("", "dogear-speech-")
	if err != nil {
		return "", fmt.Errorf("create working directory: %w", err)
	}
	defer os.RemoveAll(directory)

	samples, err := decodeRecording(ctx, directory, request.Recording)
	if err != nil || !containsSpeech(samples) {
		return "", err
	}
	if err := writeWAV(filepath.Join(directory, wavFileName), samples); err != nil {
		return "", err
	}
	return t.decoder.decodeSpeech(ctx, directory, request)
}
