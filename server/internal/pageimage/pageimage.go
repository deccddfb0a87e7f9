// Package pageimage encodes the JPEG files that the app shows for a page.
package pageimage

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"

	"github.com/kovidgoyal/imaging"
)

const (
	// ThumbnailLongEdge fills a third of a phone's width at three pixels a point.
	ThumbnailLongEdge = 480
	thumbnailQuality  = 70
	// imageQuality is above the app's 80, because OCR reads this encoding and it is often the second.
	imageQuality = 88
)

// Encode returns source as a JPEG at its full size.
func Encode(source image.Image) ([]byte, error) {
	return encodeJPEG(source, imageQuality)
}

// EncodeThumbnail returns source as a JPEG with a long edge of at most ThumbnailLongEdge.
func EncodeThumbnail(source image.Image) ([]byte, error) {
	return encodeJPEG(imaging.Fit(source, ThumbnailLongEdge, ThumbnailLongEdge, imaging.Box), thumbnailQuality)
}

// IsDisplayable reports whether content, which decodes to decoded, is a JPEG that every device shows as the same
// pixels, so that it needs no second lossy encoding. EXIF can hold an orientation, and a location too.
func IsDisplayable(content []byte, decoded image.Image) bool {
	header, err := jpeg.DecodeConfig(bytes.NewReader(content))
	return err == nil &&
		header.ColorModel != color.CMYKModel &&
		image.Pt(header.Width, header.Height) == decoded.Bounds().Size() &&
		!bytes.Contains(content, []byte("Exif\x00\x00"))
}

func encodeJPEG(source image.Image, quality int) ([]byte, error) {
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, source, &jpeg.Options{Quality: quality}); err != nil {
		return nil, fmt.Errorf("encode JPEG: bounds=%v: %w", source.Bounds(), err)
	}
	return encoded.Bytes(), nil
}
