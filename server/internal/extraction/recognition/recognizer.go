// Package recognition reads one straight line of text: a Recognizer turns the image into a Lattice
// of character probabilities, and a Decoder turns that into words.
package recognition

import (
	"fmt"
	"image"
	"path/filepath"

	"dogear/server/internal/onnxmodel"
)

const (
	// StripHeight is the height in pixels of the images that the model was trained on.
	StripHeight = 48
	// StepWidth is the width in strip pixels of one step of a Lattice.
	StepWidth = 8
	// MinInputWidth is the narrowest input that the model reads reliably; narrower strips are padded.
	MinInputWidth = 160

	modelFileName   = "ch_PP-OCRv4_rec_infer.onnx"
	keysFileName    = "ppocr_keys_v1.txt"
	modelOutputName = "softmax_11.tmp_0"
)

// Recognizer runs the PP-OCRv4 line recognition model. Each call uses one thread, and calls may
// run concurrently.
type Recognizer struct {
	model *onnxmodel.Model
	// classCharacters maps each output class to its character, or to foreign outside the alphabet.
	classCharacters []rune
}

// NewRecognizer opens the model in modelDirectory. Call onnxmodel.LoadRuntime first.
func NewRecognizer(modelDirectory string) (*Recognizer, error) {
	classCharacters, err := loadClassCharacters(filepath.Join(modelDirectory, keysFileName))
	if err != nil {
		return nil, err
	}
	recognizer := &Recognizer{}
	recognizer.model, err = onnxmodel.Open(onnxmodel.Spec{
		Path:        filepath.Join(modelDirectory, modelFileName),
		InputName:   "x",
		OutputName:  modelOutputName,
		ThreadCount: 1,
		IsQuantized: true,
		SelectClasses: func(biases []float32) []int {
			classes := selectClasses(classCharacters, biases)
			for _, class := range classes {
				recognizer.classCharacters = append(recognizer.classCharacters, classCharacters[class])
			}
			return classes
		},
	})
	if err != nil {
		return nil, err
	}
	return recognizer, nil
}

// Close frees the model.
func (r *Recognizer) Close() error {
	return r.model.Close()
}

// Recognize returns the character probabilities of strip, which is 32 to StripHeight pixels high.
func (r *Recognizer) Recognize(strip *image.Gray) (Lattice, error) {
	stepCount := (strip.Rect.Dx() + StepWidth - 1) / StepWidth
	inputWidth := max(stepCount*StepWidth, MinInputWidth)
	output, err := r.model.Run(createInput(strip, inputWidth), 1, 3, int64(strip.Rect.Dy()), int64(inputWidth))
	if err != nil {
		return nil, fmt.Errorf("recognize line: %w", err)
	}
	classCount := len(r.classCharacters)
	lattice := make(Lattice, stepCount)
	for index := range lattice {
		lattice[index] = newStep(output[index*classCount:(index+1)*classCount], r.classCharacters)
	}
	return lattice, nil
}

// createInput scales pixels to [-1, 1] in three equal channels. The padding on the right is zero,
// as in the model's training.
func createInput(strip *image.Gray, inputWidth int) []float32 {
	channelLength := strip.Rect.Dy() * inputWidth
	input := make([]float32, 3*channelLength)
	for y := range strip.Rect.Dy() {
		for x := range min(strip.Rect.Dx(), inputWidth) {
			input[y*inputWidth+x] = float32(strip.Pix[y*strip.Stride+x])/127.5 - 1
		}
	}
	copy(input[channelLength:], input[:channelLength])
	copy(input[2*channelLength:], input[:channelLength])
	return input
}
