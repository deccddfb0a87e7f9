package extraction

import (
	"bytes"
	"errors"
	"fmt"
	"image"
	"image/color"
	"io"
	"slices"

	"github.com/kovidgoyal/imaging"
)

const (
	// MaxPixelCount is the largest image that DecodeImage accepts.
	MaxPixelCount = 50_000_000
	// MaxEdgeLength is the JPEG format's own limit. Scaling down needs memory in proportion to an edge.
	MaxEdgeLength = 65_535
	// maxImageEdge bounds memory. At 3,000 pixels a page, footnotes are still about 25 pixels high.
	maxImageEdge = 3000
)

// Errors of ReadImageHeader and DecodeImage. None of them goes away on a retry.
var (
	ErrUnsupportedImage = errors.New("image format is not JPEG, PNG or WebP")
	ErrCorruptImage     = errors.New("image data is corrupt")
	ErrImageTooLarge    = errors.New("image is too large")
)

var supportedImageFormats = []string{"jpeg", "png", "webp"}

// ImageHeader is what a file says about its image before it is decoded.
type ImageHeader struct {
	Format     string
	PixelCount int
}

// ReadImageHeader validates the format and the size from the header alone.
func ReadImageHeader(file io.Reader) (ImageHeader, error) {
	config, format, err := image.DecodeConfig(file)
	if !slices.Contains(supportedImageFormats, format) {
		return ImageHeader{}, fmt.Errorf("read image header: format=%q: %w", format, ErrUnsupportedImage)
	}
	if err != nil {
		return ImageHeader{}, fmt.Errorf("read image header: %w: %w", ErrCorruptImage, err)
	}
	if max(config.Width, config.Height) > MaxEdgeLength || config.Width*config.Height > MaxPixelCount {
		return ImageHeader{}, fmt.Errorf("read image header: width=%d height=%d exceeds MaxPixelCount=%d or MaxEdgeLength=%d: %w",
			config.Width, config.Height, MaxPixelCount, MaxEdgeLength, ErrImageTooLarge)
	}
	return ImageHeader{Format: format, PixelCount: config.Width * config.Height}, nil
}

// DecodeImage returns an image scaled down to at most maxImageEdge pixels, with transparency composited on white.
// A JPEG has its EXIF orientation and its colour profile applied.
func DecodeImage(content []byte) (image.Image, error) {
	header, err := ReadImageHeader(bytes.NewReader(content))
	if err != nil {
		return nil, err
	}
	var decoded image.Image
	if header.Format == "jpeg" {
		// The default backends include an ImageMagick subprocess.
		decoded, err = imaging.Decode(bytes.NewReader(content), imaging.Backends(imaging.GO_IMAGE))
	} else {
		// imaging would decode every frame of an animation and inflate a PNG's colour profile, with no bound on memory.
		decoded, _, err = image.Decode(bytes.NewReader(content))
	}
	if err != nil {
		return nil, fmt.Errorf("decode image: %w: %w", ErrCorruptImage, err)
	}
	if size := decoded.Bounds().Size(); max(size.X, size.Y) > maxImageEdge {
		decoded = imaging.Fit(decoded, maxImageEdge, maxImageEdge, imaging.Linear)
	}
	return imaging.PasteOntoBackground(decoded, color.White), nil
}
