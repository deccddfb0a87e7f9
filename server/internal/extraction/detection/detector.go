// Package detection finds the text lines of an image, straight or curved, and samples each one
// into a straight strip.
package detection

import (
	"fmt"
	"image"
	"math"
	"path/filepath"
	"runtime"

	"github.com/kovidgoyal/imaging"

	"dogear/server/internal/onnxmodel"
)

const (
	modelFileName   = "ch_PP-OCRv4_det_infer.onnx"
	modelOutputName = "sigmoid_0.tmp_0"
	// inputEdgeMultiple is the model's total stride.
	inputEdgeMultiple = 32
	// inputLongEdge keeps the lines of a dense magazine page apart.
	inputLongEdge = 1280
)

// The model's input normalisation, per channel.
var (
	channelMeans      = [3]float32{0.485, 0.456, 0.406}
	channelDeviations = [3]float32{0.229, 0.224, 0.225}
)

// Detector runs the PP-OCRv4 text detection model.
type Detector struct {
	model *onnxmodel.Model
}

// NewDetector opens the model in modelDirectory.
func NewDetector(modelDirectory string) (*Detector, error) {
	model, err := onnxmodel.Open(onnxmodel.Spec{
		Path:        filepath.Join(modelDirectory, modelFileName),
		InputName:   "x",
		OutputName:  modelOutputName,
		ThreadCount: runtime.GOMAXPROCS(0),
	})
	if err != nil {
		return nil, err
	}
	return &Detector{model: model}, nil
}

// Close frees the model.
func (d *Detector) Close() error {
	return d.model.Close()
}

// DetectLines returns the text lines of page, in no particular order.
func (d *Detector) DetectLines(page *image.Gray) ([]TextLine, error) {
	size := page.Bounds().Size()
	scale := inputLongEdge / float64(max(size.X, size.Y))
	width, height := roundToInputEdge(float64(size.X)*scale), roundToInputEdge(float64(size.Y)*scale)

	probabilities, err := d.model.Run(createInput(page, width, height), 1, 3, int64(height), int64(width))
	if err != nil {
		return nil, fmt.Errorf("detect lines: %w", err)
	}
	components := findComponents(probabilityMap{values: probabilities, width: width, height: height})
	cellSize := Point{X: float64(size.X) / float64(width), Y: float64(size.Y) / float64(height)}
	return fitLines(components, cellSize), nil
}

func roundToInputEdge(length float64) int {
	return max(1, int(math.Round(length/inputEdgeMultiple))) * inputEdgeMultiple
}

func createInput(page *image.Gray, width, height int) []float32 {
	resized := imaging.AsNRGBA(imaging.Resize(page, width, height, imaging.Linear))
	pixelCount := width * height
	input := make([]float32, 3*pixelCount)
	for channel, mean := range channelMeans {
		for index := range pixelCount {
			input[channel*pixelCount+index] = (float32(resized.Pix[4*index])/255 - mean) / channelDeviations[channel]
		}
	}
	return input
}
