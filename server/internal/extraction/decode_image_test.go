package extraction_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/gif"
	"image/jpeg"
	"image/png"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/extraction"
)

func encodeJPEG(t *testing.T, width, height int) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return content.Bytes()
}

func getGrayValue(decoded image.Image, x, y int) int {
	return int(color.GrayModel.Convert(decoded.At(x, y)).(color.Gray).Y)
}

// Each file in testdata is 32 by 16 pixels, black on the left and white on the right.
func TestDecodeImage_ReadsOtherEncodings(t *testing.T) {
	for _, name := range []string{"cmyk.jpg", "lossy.webp"} {
		t.Run(name, func(t *testing.T) {
			content, err := os.ReadFile(filepath.Join("testdata", name))
			require.NoError(t, err)
			decoded, err := extraction.DecodeImage(content)
			require.NoError(t, err)
			assert.Less(t, getGrayValue(decoded, 4, 8), 50)
			assert.Greater(t, getGrayValue(decoded, 28, 8), 200)
		})
	}
}

func TestDecodeImage_AppliesTheEXIFOrientation(t *testing.T) {
	// An APP1 segment whose only tag is Orientation=6, a quarter turn.
	const exifSegment = "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"
	content := slices.Insert(encodeJPEG(t, 32, 16), 2, []byte(exifSegment)...)
	decoded, err := extraction.DecodeImage(content)
	require.NoError(t, err)
	assert.Equal(t, image.Pt(16, 32), decoded.Bounds().Size())
}

func TestDecodeImage_CompositesTransparencyOnWhite(t *testing.T) {
	transparent := image.NewNRGBA(image.Rect(0, 0, 2, 1))
	transparent.SetNRGBA(0, 0, color.NRGBA{A: 255})
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, transparent))
	decoded, err := extraction.DecodeImage(content.Bytes())
	require.NoError(t, err)
	assert.Equal(t, []int{0, 255}, []int{getGrayValue(decoded, 0, 0), getGrayValue(decoded, 1, 0)})
}

func TestDecodeImage_ScalesDownALargeImage(t *testing.T) {
	decoded, err := extraction.DecodeImage(encodeJPEG(t, 6000, 100))
	require.NoError(t, err)
	assert.Equal(t, image.Pt(3000, 50), decoded.Bounds().Size())
}

func TestDecodeImage_RejectsTooManyPixelsFromTheHeader(t *testing.T) {
	content := encodeJPEG(t, 8, 8)
	sizeOffset := bytes.Index(content, []byte{0xff, 0xc0}) + 5 // The frame header's height and width.
	binary.BigEndian.PutUint16(content[sizeOffset:], 9000)
	binary.BigEndian.PutUint16(content[sizeOffset+2:], 9000)
	_, err := extraction.DecodeImage(content)
	assert.ErrorIs(t, err, extraction.ErrImageTooLarge)
}

func TestDecodeImage_RejectsAnEdgeBeyondTheLimit(t *testing.T) {
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, extraction.MaxEdgeLength+1, 1))))
	_, err := extraction.DecodeImage(content.Bytes())
	assert.ErrorIs(t, err, extraction.ErrImageTooLarge)
}

func TestDecodeImage_RejectsATruncatedFile(t *testing.T) {
	content := encodeJPEG(t, 512, 512)
	_, err := extraction.DecodeImage(content[:len(content)/2])
	assert.ErrorIs(t, err, extraction.ErrCorruptImage)
}

func TestDecodeImage_RejectsOtherFormats(t *testing.T) {
	var gifContent bytes.Buffer
	require.NoError(t, gif.Encode(&gifContent, image.NewGray(image.Rect(0, 0, 8, 8)), nil))
	for _, content := range [][]byte{gifContent.Bytes(), []byte("plain text"), nil} {
		_, err := extraction.DecodeImage(content)
		assert.ErrorIs(t, err, extraction.ErrUnsupportedImage)
	}
}
