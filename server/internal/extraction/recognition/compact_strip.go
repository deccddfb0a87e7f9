package recognition

import "image"

// croppedRowCount rows at the top and at the bottom of a strip hold only the line's margin.
const croppedRowCount = 3

// CompactStrip returns strip, which is StripHeight pixels high, at height and with the same width.
// The model reads a lower strip faster and, in clear print, nearly as well.
func CompactStrip(strip *image.Gray, height int) *image.Gray {
	if height == StripHeight {
		return strip
	}
	compact := image.NewGray(image.Rect(0, 0, strip.Rect.Dx(), height))
	rowSpacing := float64(StripHeight-2*croppedRowCount) / float64(height)
	for y := range height {
		position := croppedRowCount + (float64(y)+0.5)*rowSpacing - 0.5
		top := int(position)
		fraction := position - float64(top)
		upper, lower := strip.Pix[top*strip.Stride:], strip.Pix[(top+1)*strip.Stride:]
		for x := range compact.Stride {
			compact.Pix[y*compact.Stride+x] = uint8(float64(upper[x])*(1-fraction) + float64(lower[x])*fraction + 0.5)
		}
	}
	return compact
}
