// Package detection finds the text lines of an image, straight or curved, and samples each one
// into a straight strip.
package detection

import (
	"fmt"
	"image"
	"math"
	"path/filepath"
	"runtime"
	"slices"
	"sync"

	"dogear/server/internal/onnxmodel"
)

const (
	modelFileName   = "ch_PP-OCRv4_det_infer.onnx"
	modelOutputName = "sigmoid_0.tmp_0"
	// inputEdgeMultiple is the model's total stride.
	inputEdgeMultiple = 32
	// inputLongEdge is enough for the body text of a book's page.
	inputLongEdge = 1280
	// A page whose median line is lower than minLineHeight input pixels is detected again, at the
	// scale that gives enlargedLineHeight.
	minLineHeight          = 14.0
	enlargedLineHeight     = 21.0
	minSmallPrintLineCount = 8
	// regionMarginRatio, in line heights, takes in a page number that the first pass missed.
	regionMarginRatio = 4
	// maxInputPixelCount bounds the model's memory.
	maxInputPixelCount = 2_200_000
)

// The model's input normalisation, per channel.
var (
	channelMeans      = [3]float32{0.485, 0.456, 0.406}
	channelDeviations = [3]float32{0.229, 0.224, 0.225}
)

// Detector runs the PP-OCRv4 text detection model.
type Detector struct {
	model *onnxmodel.Model
	// runMutex keeps one page's activations in memory at a time. One run already uses every core.
	runMutex sync.Mutex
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
	return d.detectInRegion(page, page.Rect, computePageScale(page))
}

// RefineSmallPrint returns lines, the result of DetectLines, unless they are small print. There the
// model loses words and merges lines, so the text's region is detected again, enlarged.
func (d *Detector) RefineSmallPrint(page *image.Gray, lines []TextLine) ([]TextLine, error) {
	if len(lines) < minSmallPrintLineCount || computeMedianHeight(lines)*computePageScale(page) >= minLineHeight {
		return lines, nil
	}
	region := findTextRegion(lines).Intersect(page.Rect)
	largerScale := min(enlargedLineHeight/computeMedianHeight(lines), math.Sqrt(maxInputPixelCount/float64(region.Dx()*region.Dy())))
	return d.detectInRegion(page, region, largerScale)
}

func (d *Detector) detectInRegion(page *image.Gray, region image.Rectangle, scale float64) ([]TextLine, error) {
	width, height := roundToInputEdge(float64(region.Dx())*scale), roundToInputEdge(float64(region.Dy())*scale)
	input := createInput(resizeRegion(page, region, image.Pt(width, height)))
	d.runMutex.Lock()
	probabilities, err := d.model.Run(input, 1, 3, int64(height), int64(width))
	d.runMutex.Unlock()
	if err != nil {
		return nil, fmt.Errorf("detect lines: %w", err)
	}
	cells := cellGrid{
		origin:   Point{X: float64(region.Min.X), Y: float64(region.Min.Y)},
		cellSize: Point{X: float64(region.Dx()) / float64(width), Y: float64(region.Dy()) / float64(height)},
	}
	components := findComponents(probabilityMap{values: probabilities, width: width, height: height})
	return fitLines(joinFragments(components, fitLines(components, cells)), cells), nil
}

func computePageScale(page *image.Gray) float64 {
	return inputLongEdge / float64(max(page.Rect.Dx(), page.Rect.Dy()))
}

func computeMedianHeight(lines []TextLine) float64 {
	heights := make([]float64, len(lines))
	for index, line := range lines {
		heights[index] = line.Height
	}
	slices.Sort(heights)
	return heights[len(heights)/2]
}

func findTextRegion(lines []TextLine) image.Rectangle {
	var region image.Rectangle
	for _, line := range lines {
		for _, point := range line.Centerline {
			center := image.Pt(int(point.X), int(point.Y))
			region = region.Union(image.Rectangle{Min: center, Max: center}.Inset(-int(line.Height)))
		}
	}
	return region.Inset(-int(regionMarginRatio * computeMedianHeight(lines)))
}

func roundToInputEdge(length float64) int {
	return max(1, int(math.Round(length/inputEdgeMultiple))) * inputEdgeMultiple
}

func createInput(pixels []float32) []float32 {
	input := make([]float32, 3*len(pixels))
	for channel, mean := range channelMeans {
		offset, factor := 255*mean, 1/(255*channelDeviations[channel])
		for index, value := range pixels {
			input[channel*len(pixels)+index] = (value - offset) * factor
		}
	}
	return input
}
