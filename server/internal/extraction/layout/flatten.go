package layout

import "math"

const (
	// slopeRadiusEms is the distance over which the slope of the lines is averaged: a page curves
	// within a few words near the spine.
	slopeRadiusEms = 2.5
	// slopeGridSize is the number of cells along each side of the slope field.
	slopeGridSize = 40
	// minSlopeSampleEms is the shortest line whose direction is reliable. That of a shorter one, such as
	// a table's cell, is biased towards the image's axis.
	minSlopeSampleEms = 5
)

// flattenLines moves the words into coordinates in which lines are horizontal and margins vertical.
func flattenLines(lines []*textLine, isTextLayer bool) []*textLine {
	angle := getMedianAngle(lines)
	mapPoint := func(point Point) Point { return rotatePoint(point, -angle) }
	if !isTextLayer {
		field := fitSlopeField(lines, mapPoint)
		rotate := mapPoint
		straighten := func(point Point) Point { return field.straightenPoint(rotate(point)) }
		perspective := fitKeystone(lines, straighten)
		mapPoint = func(point Point) Point { return perspective.correctPoint(straighten(point)) }
	}

	flattened := make([]*textLine, len(lines))
	for index, line := range lines {
		for _, item := range line.words {
			start, end := mapPoint(item.Box.getLeftCenter()), mapPoint(item.Box.getRightCenter())
			centerY := (start.Y + end.Y) / 2
			item.rectangle = rectangle{min(start.X, end.X), centerY - item.fontSize/2, max(start.X, end.X), centerY + item.fontSize/2}
		}
		flattened[index] = newTextLine(line.words)
	}
	return flattened
}

func rotatePoint(point Point, angle float64) Point {
	sine, cosine := math.Sincos(angle)
	return Point{point.X*cosine - point.Y*sine, point.X*sine + point.Y*cosine}
}

// slopeField holds the slope of the text lines at the nodes of a grid over the text.
type slopeField struct {
	bounds rectangle
	slopes [slopeGridSize + 1][slopeGridSize + 1]float64
}

type slopeSample struct {
	rectangle
	slope float64
}

// fitSlopeField averages the slopes of the words around each node. The kernel has a heavy tail, so
// that a node inside a figure takes the slope of the nearest text.
func fitSlopeField(lines []*textLine, mapPoint func(Point) Point) *slopeField {
	var samples []slopeSample
	for _, item := range collectWords(filter(lines, func(l *textLine) bool { return l.getWidthInEms() >= minSlopeSampleEms })) {
		start, end := mapPoint(item.Box.getLeftCenter()), mapPoint(item.Box.getRightCenter())
		if end.X-start.X > math.Abs(end.Y-start.Y) {
			samples = append(samples, slopeSample{Quadrilateral{start, end, end, start}.getBounds(), (end.Y - start.Y) / (end.X - start.X)})
		}
	}
	if len(samples) == 0 {
		return &slopeField{bounds: rectangle{0, 0, 1, 1}}
	}
	radius := slopeRadiusEms * getMedianFontSize(lines)
	field := &slopeField{bounds: uniteBounds(samples).expand(radius)}
	for row := range field.slopes {
		y := field.bounds.top + field.bounds.getHeight()*float64(row)/slopeGridSize
		for column := range field.slopes[row] {
			x := field.bounds.left + field.bounds.getWidth()*float64(column)/slopeGridSize
			slopeSum, weightSum := 0.0, 0.0
			for _, sample := range samples {
				dx, dy := (sample.getCenterX()-x)/radius, (sample.getCenterY()-y)/radius
				falloff := 1 + dx*dx + dy*dy
				weight := sample.getWidth() / (falloff * falloff * falloff)
				slopeSum, weightSum = slopeSum+weight*sample.slope, weightSum+weight
			}
			field.slopes[row][column] = slopeSum / weightSum
		}
	}
	return field
}

// getSlope interpolates the field at point.
func (f *slopeField) getSlope(point Point) float64 {
	locate := func(fraction float64) (int, float64) {
		position := min(max(fraction, 0), 1) * slopeGridSize
		index := min(int(position), slopeGridSize-1)
		return index, position - float64(index)
	}
	column, dx := locate((point.X - f.bounds.left) / f.bounds.getWidth())
	row, dy := locate((point.Y - f.bounds.top) / f.bounds.getHeight())
	upper, lower := &f.slopes[row], &f.slopes[row+1]
	return (1-dy)*((1-dx)*upper[column]+dx*upper[column+1]) + dy*((1-dx)*lower[column]+dx*lower[column+1])
}

// straightenPoint gives point the y at which its line crosses the middle of the text.
func (f *slopeField) straightenPoint(point Point) Point {
	step := (f.bounds.getCenterX() - point.X) / slopeGridSize
	y := point.Y
	for index := range slopeGridSize {
		y += step * f.getSlope(Point{point.X + step*(float64(index)+0.5), y})
	}
	return Point{point.X, y}
}
