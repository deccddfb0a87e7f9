package handwriting

import (
	"bytes"
	"encoding/binary"
	"image/jpeg"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

// decodeStrokes reads five bytes a point: x, y, and a byte that starts a new stroke if it is odd.
func decodeStrokes(encoded []byte, scale float64) []Stroke {
	coordinates := [][][]float64{nil}
	for ; len(encoded) >= 5; encoded = encoded[5:] {
		if encoded[4]%2 == 1 {
			coordinates = append(coordinates, nil)
		}
		point := []float64{scale * float64(binary.BigEndian.Uint16(encoded)), scale * float64(binary.BigEndian.Uint16(encoded[2:]))}
		coordinates[len(coordinates)-1] = append(coordinates[len(coordinates)-1], point)
	}
	return NewStrokes(coordinates)
}

func FuzzStrokes(f *testing.F) {
	f.Add([]byte{0, 5, 0, 5, 1}, uint8(0))
	f.Add([]byte{0, 5, 0, 5, 1, 0, 9, 0, 40, 0, 0, 20, 0, 5, 0, 0, 30, 0, 5, 1, 0, 35, 0, 40, 0, 0, 5, 0, 120, 1, 0, 9, 0, 160, 0}, uint8(0))
	f.Fuzz(func(t *testing.T, encoded []byte, divisor uint8) {
		strokes := decodeStrokes(encoded, 1/(1+float64(divisor)))
		if len(strokes) == 0 || exceedsInkLimit(strokes) {
			t.Skip()
		}
		lines := splitLines(strokes)
		if len(lines) > 0 {
			require.ElementsMatch(t, strokes, slices.Concat(lines...))
		}
		for _, group := range slices.Concat(lines, findLabelCandidates(strokes)) {
			strip := renderStrip(normalizeLine(group), stripStyles[0])
			require.LessOrEqual(t, strip.Rect.Dx(), maxStripWidth+2*stripMargin)
			require.Less(t, slices.Min(strip.Pix), uint8(255), "the strip has no ink")
		}

		sketch, err := EncodeSketch(strokes)
		require.NoError(t, err)
		header, err := jpeg.DecodeConfig(bytes.NewReader(sketch))
		require.NoError(t, err)
		require.InDelta(t, sketchPixelCount, max(header.Width, header.Height), 1)
	})
}
