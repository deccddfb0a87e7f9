package handwriting

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	"math"
)

const (
	// Lengths in canvas points.
	sketchPenWidth = 3
	sketchMargin   = 20
	minSketchSize  = 200
	// sketchPixelCount is the longer side of a sketch's image.
	sketchPixelCount = 900
	sketchQuality    = 90
)

// EncodeSketch returns a JPEG of strokes in black on white, cropped to the ink.
func EncodeSketch(strokes []Stroke) ([]byte, error) {
	bounds := measureBounds(strokes...)
	width, height := max(bounds.getWidth()+2*sketchMargin, minSketchSize), max(bounds.getHeight()+2*sketchMargin, minSketchSize)
	scale := sketchPixelCount / max(width, height)
	left, top := (bounds.left+bounds.right-width)/2, (bounds.top+bounds.bottom-height)/2
	placed := transformStrokes(strokes, func(point Point) Point { return Point{(point.X - left) * scale, (point.Y - top) * scale} })
	for index, stroke := range placed {
		placed[index] = stroke.smooth().smooth()
	}
	sketch := drawStrokes(placed, int(math.Ceil(width*scale)), int(math.Ceil(height*scale)), sketchPenWidth*scale)
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, sketch, &jpeg.Options{Quality: sketchQuality}); err != nil {
		return nil, fmt.Errorf("encode sketch: %w", err)
	}
	return encoded.Bytes(), nil
}

// drawStrokes draws with a round pen, anti-aliased.
func drawStrokes(strokes []Stroke, width, height int, penWidth float64) *image.Gray {
	canvas := image.NewGray(image.Rect(0, 0, width, height))
	for index := range canvas.Pix {
		canvas.Pix[index] = math.MaxUint8
	}
	for _, part := range listSegments(strokes...) {
		stampCount := math.Ceil(part.start.getDistance(part.end) / max(penWidth/6, 0.4))
		for stamp := 0.0; stamp <= stampCount; stamp++ {
			drawDisc(canvas, part.start.interpolate(part.end, stamp/max(stampCount, 1)), penWidth/2)
		}
	}
	return canvas
}

func drawDisc(canvas *image.Gray, centre Point, radius float64) {
	area := image.Rect(int(centre.X-radius-1), int(centre.Y-radius-1), int(centre.X+radius+2), int(centre.Y+radius+2)).Intersect(canvas.Rect)
	for y := area.Min.Y; y < area.Max.Y; y++ {
		for x := area.Min.X; x < area.Max.X; x++ {
			coverage := min(max(radius+0.5-centre.getDistance(Point{float64(x) + 0.5, float64(y) + 0.5}), 0), 1)
			offset := canvas.PixOffset(x, y)
			canvas.Pix[offset] = min(canvas.Pix[offset], uint8(math.MaxUint8*(1-coverage)))
		}
	}
}
