package pdftest

import (
	"bytes"
	"image/jpeg"
	"testing"

	"github.com/stretchr/testify/require"
)

// RenderJPEG returns page as a JPEG whose long edge has longEdge pixels, like a perfect photo of it.
func RenderJPEG(t testing.TB, page Page, longEdge int) []byte {
	t.Helper()
	document, err := Opener{}.Open(t.Context(), bytes.NewReader(Build(page)), "")
	require.NoError(t, err)
	defer document.Close()
	rendered, err := document.RenderPage(0, longEdge)
	require.NoError(t, err)
	var photo bytes.Buffer
	require.NoError(t, jpeg.Encode(&photo, rendered, nil))
	return photo.Bytes()
}
