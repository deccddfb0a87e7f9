package extraction

import (
	"image"

	"github.com/kovidgoyal/imaging"
)

// convertToGray returns the luma of source (ITU-R BT.601), with bounds that start at the origin.
func convertToGray(source image.Image) *image.Gray {
	gray := image.NewGray(image.Rectangle{Max: source.Bounds().Size()})
	if decodedJPEG, isYCbCr := source.(*image.YCbCr); isYCbCr {
		for y := range gray.Rect.Dy() {
			copy(gray.Pix[y*gray.Stride:(y+1)*gray.Stride], decodedJPEG.Y[y*decodedJPEG.YStride:])
		}
		return gray
	}
	channels := imaging.AsRGBData8(source)
	for index := range gray.Pix {
		red, green, blue := int(channels[3*index]), int(channels[3*index+1]), int(channels[3*index+2])
		gray.Pix[index] = uint8((299*red + 587*green + 114*blue) / 1000)
	}
	return gray
}
