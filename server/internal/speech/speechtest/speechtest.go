// Package speechtest makes recordings with ffmpeg, for tests.
package speechtest

import (
	_ "embed"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

// SpokenText is what Recording says.
const SpokenText = "The phospholipid bilayer is not 25 nanometres thick"

// Recording is synthesised speech in the phone's format: AAC in MP4, 16 kHz mono.
//
//go:embed bilayer.m4a
var Recording []byte

// Generate returns a FLAC file from an ffmpeg source filter such as "anullsrc=duration=2".
func Generate(tb testing.TB, sourceFilter string) []byte {
	tb.Helper()
	path := filepath.Join(tb.TempDir(), "generated.flac")
	output, err := exec.CommandContext(tb.Context(), "ffmpeg", "-f", "lavfi", "-i", sourceFilter, path).CombinedOutput() //nolint:gosec // A test's constant.
	require.NoError(tb, err, "output=%s", output)
	content, err := os.ReadFile(path)
	require.NoError(tb, err)
	return content
}
