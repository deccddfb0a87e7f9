package recognition

import (
	"fmt"
	"image"
	"path/filepath"
	"slices"

	"dogear/server/internal/onnxmodel"
)

const (
	// FlipStripWidth is the width in pixels of the images that a FlipClassifier reads.
	FlipStripWidth = 192

	flipModelFileName   = "ch_ppocr_mobile_v2.0_cls_infer.onnx"
	flipModelOutputName = "softmax_0.tmp_0"
)

// FlipClassifier tells upright text from upside-down text.
type FlipClassifier struct {
	model *onnxmodel.Model
}

// NewFlipClassifier opens the model in modelDirectory.
func NewFlipClassifier(modelDirectory string) (*FlipClassifier, error) {
	model, err := onnxmodel.Open(onnxmodel.Spec{
		Path:        filepath.Join(modelDirectory, flipModelFileName),
		InputName:   "x",
		OutputName:  flipModelOutputName,
		ThreadCount: 1,
	})
	if err != nil {
		return nil, err
	}
	return &FlipClassifier{model: model}, nil
}

// Close frees the model.
func (c *FlipClassifier) Close() error {
	return c.model.Close()
}

// ScoreUpright returns a score from -1 (upside down) to 1 (upright). The strip is classified both
// ways up, which cancels the model's bias towards upright.
func (c *FlipClassifier) ScoreUpright(strip *image.Gray) (float64, error) {
	input := createInput(strip, FlipStripWidth)
	flippedInput := slices.Clone(input)
	slices.Reverse(flippedInput)
	output, err := c.model.Run(slices.Concat(input, flippedInput), 2, 3, StripHeight, FlipStripWidth)
	if err != nil {
		return 0, fmt.Errorf("classify line orientation: %w", err)
	}
	// Each input yields the probabilities of upright and of upside down.
	return float64(output[0] - output[2]), nil
}
