package recognition

import "image"

// Lengths are in x-heights.
const (
	// A marker has paper on both sides, which the end of a line in the next column lacks.
	minSpaceBeforeMarker = 1.2
	minSpaceAfterMarker  = 0.4
	minMarkerWidth       = 0.3
	maxMarkerWidth       = 2.4
	// maxMarkerOffset is the distance from the middle of the x-height to the middle of a marker.
	maxMarkerOffset = 0.35
	// A bullet is filled, about as wide as high, and at most maxBulletHeight high.
	maxBulletHeight      = 1.15
	maxBulletAspectRatio = 1.6
	minBulletFillShare   = 0.65
)

// FindListMarker returns the bullet or the dash that stands alone before textStartX in strip, which
// is not stretched and also shows the start of the text.
func FindListMarker(strip *image.Gray, textStartX int) (marker Word, isFound bool) {
	body := findBody(strip, textStartX+baselineRadius)
	xHeight := float64(body.bottom - body.top)
	columns, rows := findMarkBefore(strip, textStartX, int(minSpaceAfterMarker*xHeight))
	width, height := float64(columns.end-columns.start)/xHeight, float64(rows.bottom-rows.top)/xHeight
	offset := float64(rows.top+rows.bottom-body.top-body.bottom) / 2 / xHeight
	if width < minMarkerWidth || width > maxMarkerWidth || max(offset, -offset) > maxMarkerOffset ||
		float64(countEmptyColumns(strip, columns.start-1, -1)) < minSpaceBeforeMarker*xHeight {
		return Word{}, false
	}
	marker = Word{StartX: float64(columns.start), EndX: float64(columns.end), SpacingProbability: 1}
	switch {
	case width > maxBulletAspectRatio*height && height <= maxDashHeight:
		marker.Readings = []Reading{{Text: "-", Probability: 1, Likelihood: 1}}
	case height <= maxBulletHeight && max(width/height, height/width) <= maxBulletAspectRatio && measureFillShare(strip, columns, rows) >= minBulletFillShare:
		marker.Readings = []Reading{{Text: "•", Probability: 1, Likelihood: 1}}
	}
	return marker, marker.Readings != nil
}

// findMarkBefore returns the bounds of the nearest ink to the left of x that minSpace empty columns follow.
func findMarkBefore(strip *image.Gray, x, minSpace int) (columnRange, rowRange) {
	for x >= 0 && countEmptyColumns(strip, x, -1) < minSpace {
		x--
	}
	x -= countEmptyColumns(strip, x, -1)
	columns, rows := columnRange{start: x + 1, end: x + 1}, rowRange{top: strip.Rect.Dy()}
	for ; x >= 0; x-- {
		ink := findThinInk(strip, x)
		if ink.bottom == 0 {
			break
		}
		columns.start, rows = x, rowRange{top: min(rows.top, ink.top), bottom: max(rows.bottom, ink.bottom)}
	}
	return columns, rows
}

func measureFillShare(strip *image.Gray, columns columnRange, rows rowRange) float64 {
	inkCount := 0
	for y := rows.top; y < rows.bottom; y++ {
		for _, value := range strip.Pix[y*strip.Stride:][columns.start:columns.end] {
			if value < maxThinInkValue {
				inkCount++
			}
		}
	}
	return float64(inkCount) / float64((columns.end-columns.start)*(rows.bottom-rows.top))
}
