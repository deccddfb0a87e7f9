package layout

import (
	"image"
	"math"
)

const (
	// minTintDifference is the change in a channel's share of the brightness that a pale tint gives.
	minTintDifference = 0.02
	// minExactShadeRatio is the change of brightness on a grey panel in a rendered page. In a photo,
	// shadows reach minPhotoShadeRatio.
	minExactShadeRatio = 1.04
	minPhotoShadeRatio = 2
	// photoTintFactor widens minTintDifference for the uneven light of a photo.
	photoTintFactor = 1.5
)

// backgroundColor holds the red, green and blue of the paper behind some text.
type backgroundColor [3]float64

// measureBackground returns the median colour in the spaces between the words of lines.
func measureBackground(pageImage image.Image, lines []*textLine) (background backgroundColor, isMeasured bool) {
	if pageImage == nil {
		return background, false
	}
	var samples []backgroundColor
	for _, line := range lines {
		for index, item := range line.words[1:] {
			space := getMidpoint(line.words[index].Box.getRightCenter(), item.Box.getLeftCenter())
			red, green, blue, _ := pageImage.At(pageImage.Bounds().Min.X+int(space.X), pageImage.Bounds().Min.Y+int(space.Y)).RGBA()
			samples = append(samples, backgroundColor{float64(red) + 1, float64(green) + 1, float64(blue) + 1})
		}
	}
	for channel := range background {
		background[channel] = getMedian(samples, func(sample backgroundColor) float64 { return sample[channel] })
	}
	return background, len(samples) >= minProseLineCount
}

func (c backgroundColor) getBrightness() float64 { return c[0] + c[1] + c[2] }

// isOnPanel reports whether lines are printed on another colour than most of the page's text.
func (a *analysis) isOnPanel(lines []*textLine) bool {
	background, isMeasured := measureBackground(a.page.Image, lines)
	if !isMeasured {
		return false
	}
	minShadeRatio, minTint := minExactShadeRatio, minTintDifference
	if !a.page.IsTextLayer {
		minShadeRatio, minTint = minPhotoShadeRatio, minTintDifference*photoTintFactor
	}
	tint := 0.0
	for channel := range background {
		tint = max(tint, math.Abs(background[channel]/background.getBrightness()-a.paper[channel]/a.paper.getBrightness()))
	}
	return tint >= minTint || getRatio(background.getBrightness(), a.paper.getBrightness()) >= minShadeRatio
}
