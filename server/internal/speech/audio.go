package speech

import (
	"bytes"
	"context"
	"encoding/binary"
	"errors"
	"fmt"
	"math"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strconv"
	"time"
)

const (
	ffmpegProgram = "ffmpeg"
	// inputFormats leaves out playlists, which would make ffmpeg open other files or addresses.
	inputFormats = "mov,matroska,aac,ogg,mp3,flac,wav"
	wavFileName  = "speech.wav"
	sampleRate   = 16000
	// durationTolerance allows for a recorder that stops a moment after MaxDuration.
	durationTolerance = 3 * time.Second

	frameSampleCount = sampleRate / 50
	// Speech has at least minSpeechFrameCount frames that exceed both minSpeechAmplitude (-54 dBFS) and the
	// background by minSpeechToNoiseRatio (8 dB).
	minSpeechFrameCount   = 6
	minSpeechAmplitude    = 65
	minSpeechToNoiseRatio = 2.5
)

// decodeRecording returns the recording's samples in mono at sampleRate.
func decodeRecording(ctx context.Context, directory string, recording []byte) ([]int16, error) {
	// MP4 keeps its index at the end, so ffmpeg needs a file that it can seek in.
	path := filepath.Join(directory, "recording")
	if err := os.WriteFile(path, recording, 0o600); err != nil {
		return nil, fmt.Errorf("write recording: %w", err)
	}
	maxSeconds := int((MaxDuration + durationTolerance).Seconds())
	output, err := exec.CommandContext(ctx, ffmpegProgram, "-nostdin", "-loglevel", "quiet", //nolint:gosec // path is generated.
		"-protocol_whitelist", "file", "-format_whitelist", inputFormats, "-i", path,
		"-vn", "-t", strconv.Itoa(maxSeconds+1), "-ac", "1", "-ar", strconv.Itoa(sampleRate), "-f", "s16le", "-").Output()
	if exitErr, isExit := errors.AsType[*exec.ExitError](err); isExit && exitErr.Exited() {
		return nil, ErrUnreadableRecording
	}
	if err != nil {
		return nil, fmt.Errorf("run ffmpeg: %w", err)
	}
	samples := make([]int16, len(output)/2)
	if len(samples) > maxSeconds*sampleRate {
		return nil, ErrRecordingTooLong
	}
	return samples, binary.Read(bytes.NewReader(output), binary.LittleEndian, samples)
}

// containsSpeech tells speech from silence and steady noise, in which recognisers invent words.
func containsSpeech(samples []int16) bool {
	var amplitudes []float64
	for frame := range slices.Chunk(samples, frameSampleCount) {
		energy := 0.0
		for _, sample := range frame {
			energy += float64(sample) * float64(sample)
		}
		// A microphone that is starting up sends zeros, which are not the background.
		if energy > 0 {
			amplitudes = append(amplitudes, math.Sqrt(energy/float64(len(frame))))
		}
	}
	if len(amplitudes) < minSpeechFrameCount {
		return false
	}
	slices.Sort(amplitudes)
	background, peak := amplitudes[len(amplitudes)/10], amplitudes[len(amplitudes)-minSpeechFrameCount]
	return peak >= max(minSpeechAmplitude, minSpeechToNoiseRatio*background)
}

const wavHeaderBytes = 44

func writeWAV(path string, samples []int16) error {
	dataBytes := uint32(2 * len(samples)) //nolint:gosec // MaxDuration bounds it.
	var content bytes.Buffer
	for _, field := range []any{
		[]byte("RIFF"), wavHeaderBytes - 8 + dataBytes, []byte("WAVEfmt "), uint32(16),
		// PCM, one channel, the sample and byte rates, the bytes and bits of a sample.
		uint16(1), uint16(1), uint32(sampleRate), uint32(2 * sampleRate), uint16(2), uint16(16),
		[]byte("data"), dataBytes, samples,
	} {
		if err := binary.Write(&content, binary.LittleEndian, field); err != nil {
			return fmt.Errorf("encode WAV: %w", err)
		}
	}
	return os.WriteFile(path, content.Bytes(), 0o600)
}
