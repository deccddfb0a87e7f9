// Package handwritingtest writes text as pen strokes, for tests.
package handwritingtest

import (
	_ "embed"
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"
)

// letters.json holds each letter's strokes, with the ascender at y = 0 and the baseline at y = 17. The end-to-end
// tests read it too.
//
//go:embed letters.json
var lettersJSON []byte

const (
	letterSpacing = 3
	spaceWidth    = 8
	scale         = 2
)

// Write returns the strokes of lower-case text whose top left corner is at left, top.
func Write(tb testing.TB, text string, left, top float64) [][][]float64 {
	tb.Helper()
	var letters map[string][][][]float64
	require.NoError(tb, json.Unmarshal(lettersJSON, &letters))
	var strokes [][][]float64
	for _, letter := range text {
		width := 0.0
		if letter == ' ' {
			width = spaceWidth
		}
		for _, points := range letters[string(letter)] {
			var stroke [][]float64
			for _, point := range points {
				stroke = append(stroke, []float64{left + scale*point[0], top + scale*point[1]})
				width = max(width, point[0])
			}
			strokes = append(strokes, stroke)
		}
		left += scale * (width + letterSpacing)
	}
	return strokes
}
