package recognition

import (
	"image"
	"slices"
)

const (
	// paperRadius is the distance in pixels over which the paper's brightness is averaged: short
	// enough to follow the edge of a shadow, of glare or of a highlighter stroke.
	paperRadius = 12
	// inkShare is the share of a strip's pixels that become black.
	inkShare = 0.02
	// minInkDepth, as a share of the paper's brightness, keeps noise from being amplified into letters.
	minInkDepth = 0.2
)

// NormalizeContrast changes strip, in place, to black text on evenly white paper.
func NormalizeContrast(strip *image.Gray) {
	if isLightOnDark(strip) {
		for index, value := range strip.Pix {
			strip.Pix[index] = 255 - value
		}
	}
	paper := estimatePaper(strip)
	for row := range slices.Chunk(strip.Pix, strip.Stride) {
		for x, value := range row {
			row[x] = uint8(min(255, 255*int(value)/paper[x]))
		}
	}
	inkDepth := int(max(255-findQuantile(strip.Pix, inkShare), 255*minInkDepth))
	for index, value := range strip.Pix {
		strip.Pix[index] = uint8(max(0, 255-255*int(255-value)/inkDepth))
	}
}

// ScaleContrast returns a copy of strip whose distances from middle grey are multiplied by factor.
func ScaleContrast(strip *image.Gray, factor float64) *image.Gray {
	const middleGray = 128
	scaled := image.NewGray(strip.Rect)
	for index, value := range strip.Pix {
		scaled.Pix[index] = uint8(middleGray + factor*(float64(value)-middleGray))
	}
	return scaled
}

// isLightOnDark reports whether the middle rows, which hold the letters, are lighter than the edges.
func isLightOnDark(strip *image.Gray) bool {
	quarter := strip.Rect.Dy() / 4 * strip.Stride
	middle, edges := strip.Pix[quarter:3*quarter], slices.Concat(strip.Pix[:quarter], strip.Pix[3*quarter:])
	background := findQuantile(edges, 0.5)
	const extremeShare, minDominance = 0.1, 2
	return findQuantile(middle, 1-extremeShare)-background > minDominance*(background-findQuantile(middle, extremeShare))
}

// estimatePaper returns the brightness of the paper in each column.
func estimatePaper(strip *image.Gray) []int {
	lightest := make([]uint8, strip.Stride)
	for row := range slices.Chunk(strip.Pix, strip.Stride) {
		for x, value := range row {
			lightest[x] = max(lightest[x], value, 1)
		}
	}
	paper := make([]int, len(lightest))
	for x := range paper {
		window := lightest[max(0, x-paperRadius):min(len(lightest), x+paperRadius+1)]
		for _, value := range window {
			paper[x] += int(value)
		}
		paper[x] /= len(window)
	}
	return paper
}

func findQuantile(pixels []uint8, share float64) float64 {
	var histogram [256]int
	for _, value := range pixels {
		histogram[value]++
	}
	count := 0
	for value, valueCount := range histogram {
		if count += valueCount; float64(count) > share*float64(len(pixels)) {
			return float64(value)
		}
	}
	return 255
}
