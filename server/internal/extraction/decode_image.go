package extraction

import (
	"bytes"
	"errors"
	"fmt"
	"image"
	"image/color"
	"slices"

	"github.com/kovidgoyal/imaging"
)

const (
	// MaxPixelCount is the largest image that DecodeImage accepts.
	MaxPixelCount = 50_000_000
	// maxImageEdge bounds memory. At 3,000 pixels a page, footnotes are still about 25 pixels high.
	maxImageEdge = 3000
)

// Errors of CheckImage and DecodeImage. None of them goes away on a retry.
var (
	ErrUnsupportedImage = errors.New("image format is not JPEG, PNG or WebP")
	ErrCorruptImage     = errors.New("image data is corrupt")
	ErrImageTooLarge    = errors.New("image is too large")
)

var supportedImageFormats = []string{"jpeg", "png", "webp"}

// CheckImage validates the format and the pixel count from the header alone, and returns the MIME type.
func CheckImage(content []byte) (string, error) {
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	if !slices.Contains(supportedImageFormats, format) {
		return "", fmt.Errorf("check image: format=%q: %w", format, ErrUnsupportedImage)
	}
	if err != nil {
		return "", fmt.Errorf("check image: %w: %w", ErrCorruptImage, err)
	}
	if header.Width*header.Height > MaxPixelCount {
		return "", fmt.Errorf("check image: width=%d height=%d exceeds MaxPixelCount=%d: %w",
			header.Width, header.Height, MaxPixelCount, ErrImageTooLarge)
	}
	return "image/" + format, nil
}

// DecodeImage returns an opaque sRGB image with the EXIF orientation applied and transparency
// composited on white, scaled down to at most maxImageEdge pixels.
func DecodeImage(content []byte) (image.Image, error) {
	if _, err := CheckImage(content); err != nil {
		return nil, err
	}
	// The default backends include an ImageMagick subprocess.
	decoded, err := imaging.Decode(bytes.NewReader(content), imaging.Backends(imaging.GO_IMAGE), imaging.Background(color.White))
	if err != nil {
		return nil, fmt.Errorf("decode image: %w: %w", ErrCorruptImage, err)
	}
	if size := decoded.Bounds().Size(); max(size.X, size.Y) > maxImageEdge {
		decoded = imaging.Fit(decoded, maxImageEdge, maxImageEdge, imaging.Linear)
	}
	return decoded, nil
}
