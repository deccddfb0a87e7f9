package handwriting_test

import (
	"bytes"
	"image/color"
	"image/jpeg"
	"math"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/extraction/extractiontest"
	"dogear/server/internal/handwriting"
	"dogear/server/internal/handwriting/handwritingtest"
)

var pageTexts = []string{"The septum is a wall of muscle. Each atrium receives blood, and uses ATP."}

func newReader(t *testing.T) *handwriting.Reader {
	t.Helper()
	engine := extractiontest.NewEngine(t)
	return handwriting.NewReader(engine.GetRecognizer(), engine.GetLexicon())
}

func readText(t *testing.T, strokes [][][]float64) string {
	t.Helper()
	text, err := newReader(t).ReadText(t.Context(), handwriting.NewStrokes(strokes), pageTexts)
	require.NoError(t, err)
	return text
}

func drawCircle(centreX, centreY, radius float64) [][]float64 {
	var points [][]float64
	for angle := 0.0; angle < 2*math.Pi; angle += 0.2 {
		points = append(points, []float64{centreX + radius*math.Cos(angle), centreY + radius*math.Sin(angle)})
	}
	return points
}

func TestReadText_ReadsLinesFromTopInAnyWritingOrder(t *testing.T) {
	strokes := slices.Concat(handwritingtest.Write(t, "of muscle", 20, 84), handwritingtest.Write(t, "the septum is a wall", 20, 20))

	assert.Equal(t, "The septum is a wall of muscle", readText(t, strokes))
}

func TestReadText_IgnoresSizeSlantAndSlope(t *testing.T) {
	strokes := handwritingtest.Write(t, "each atrium receives blood", 100, 100)
	for _, point := range slices.Concat(strokes...) {
		point[0], point[1] = 9*(point[0]-0.5*point[1]), 9*(point[1]+0.1*point[0])
	}

	assert.Equal(t, "Each atrium receives blood", readText(t, strokes))
}

func TestReadText_ReadsWordsOutsideChapter(t *testing.T) {
	assert.Equal(t, "Never a strong bone", readText(t, handwritingtest.Write(t, "never a strong bone", 20, 20)))
}

func TestReadText_RestoresChapterCapitals(t *testing.T) {
	assert.Equal(t, "Muscle uses ATP", readText(t, handwritingtest.Write(t, "muscle uses atp", 20, 20)))
}

func TestReadText_GivesNoWordsForDotOrDash(t *testing.T) {
	assert.Empty(t, readText(t, [][][]float64{{{5, 5}}}))
	assert.Empty(t, readText(t, [][][]float64{{{5, 5}, {90, 5}}}))
}

func TestReadText_RefusesTooManyLines(t *testing.T) {
	var strokes [][][]float64
	for line := range 41 {
		strokes = append(strokes, handwritingtest.Write(t, "wall", 20, float64(64*line))...)
	}

	_, err := newReader(t).ReadText(t.Context(), handwriting.NewStrokes(strokes), nil)

	assert.ErrorIs(t, err, handwriting.ErrTooMuchInk)
}

func TestReadLabels_SkipsShapesAndArrows(t *testing.T) {
	arrow := [][][]float64{{{150, 60}, {110, 110}}, {{112, 96}, {110, 110}, {124, 106}}}
	shapes := [][][]float64{drawCircle(100, 170, 80), drawCircle(70, 160, 12), drawCircle(100, 160, 12), {{140, 200}, {195, 240}}}
	strokes := slices.Concat(shapes, handwritingtest.Write(t, "septum", 200, 230), arrow, handwritingtest.Write(t, "atrium", 160, 30))

	labels, err := newReader(t).ReadLabels(t.Context(), handwriting.NewStrokes(strokes), pageTexts)

	require.NoError(t, err)
	assert.Equal(t, []string{"Atrium", "Septum"}, labels)
}

func TestEncodeSketch_CentresInkOnWhite(t *testing.T) {
	content, err := handwriting.EncodeSketch(handwriting.NewStrokes([][][]float64{{{500, 700}, {860, 700}}}))
	require.NoError(t, err)

	sketch, err := jpeg.Decode(bytes.NewReader(content))

	require.NoError(t, err)
	assert.Equal(t, [2]int{900, 450}, [2]int{sketch.Bounds().Dx(), sketch.Bounds().Dy()})
	assert.Less(t, sketch.At(450, 225).(color.Gray).Y, uint8(20))
	assert.Greater(t, sketch.At(450, 100).(color.Gray).Y, uint8(240))
}
