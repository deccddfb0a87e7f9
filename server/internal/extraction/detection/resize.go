package detection

import (
	"image"
	"math"
)

// kernel holds the weights of the source pixels, from firstIndex on, that make one output pixel.
type kernel struct {
	firstIndex int
	weights    []float32
}

// resizeRegion returns region of page at size, in row-major order. It filters one channel, where
// the imaging package filters four and takes a fifth as long as the model.
func resizeRegion(page *image.Gray, region image.Rectangle, size image.Point) []float32 {
	resized := make([]float32, size.X*size.Y)
	columnKernels := createKernels(region.Dx(), size.X)
	row := make([]float32, region.Dx())
	for y, rowKernel := range createKernels(region.Dy(), size.Y) {
		clear(row)
		for index, weight := range rowKernel.weights {
			offset := page.PixOffset(region.Min.X, region.Min.Y+rowKernel.firstIndex+index)
			for x, value := range page.Pix[offset : offset+len(row)] {
				row[x] += weight * float32(value)
			}
		}
		for x, columnKernel := range columnKernels {
			for index, weight := range columnKernel.weights {
				resized[y*size.X+x] += weight * row[columnKernel.firstIndex+index]
			}
		}
	}
	return resized
}

// createKernels returns a triangle filter for each output pixel. In a reduction the filter widens,
// so that every source pixel counts.
func createKernels(sourceLength, outputLength int) []kernel {
	spacing := float64(sourceLength) / float64(outputLength)
	radius := max(spacing, 1)
	kernels := make([]kernel, outputLength)
	for outputIndex := range kernels {
		center := (float64(outputIndex)+0.5)*spacing - 0.5
		firstIndex, lastIndex := max(0, int(math.Ceil(center-radius))), min(sourceLength-1, int(center+radius))
		weights, weightSum := make([]float32, lastIndex-firstIndex+1), float32(0)
		for index := range weights {
			weights[index] = float32(radius - math.Abs(float64(firstIndex+index)-center))
			weightSum += weights[index]
		}
		for index := range weights {
			weights[index] /= weightSum
		}
		kernels[outputIndex] = kernel{firstIndex: firstIndex, weights: weights}
	}
	return kernels
}
