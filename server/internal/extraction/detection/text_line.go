package detection

import (
	"image"
	"math"
	"slices"
)

// Point is a position or a vector in image pixels.
type Point struct{ X, Y float64 }

func (p Point) addScaled(vector Point, factor float64) Point {
	return Point{X: p.X + vector.X*factor, Y: p.Y + vector.Y*factor}
}

func (p Point) computeDot(other Point) float64 {
	return p.X*other.X + p.Y*other.Y
}

// getNormal returns the vector that points from the top to the bottom of text that runs along p.
func (p Point) getNormal() Point {
	return Point{X: -p.Y, Y: p.X}
}

// TextLine is a band around a line of text, with a margin on every side.
type TextLine struct {
	// Centerline has at least two points, equally spaced, from left to right or from top to bottom.
	Centerline []Point
	Height     float64
}

// ComputeLength returns the length of the centreline in pixels.
func (l TextLine) ComputeLength() float64 {
	return l.computeSpacing() * float64(len(l.Centerline)-1)
}

// IsVertical reports whether the line is closer to vertical than to horizontal.
func (l TextLine) IsVertical() bool {
	chord := l.Centerline[len(l.Centerline)-1].addScaled(l.Centerline[0], -1)
	return math.Abs(chord.Y) > math.Abs(chord.X)
}

// Contains reports whether point is within the band.
func (l TextLine) Contains(point Point) bool {
	return slices.ContainsFunc(l.Centerline, func(center Point) bool { return math.Hypot(point.X-center.X, point.Y-center.Y) < l.Height/2 })
}

// MapPoint returns the image position at distance along the centreline and offset below it.
// A distance beyond either end continues in a straight line.
func (l TextLine) MapPoint(distance, offset float64) Point {
	center, normal := l.getFrame(distance)
	return center.addScaled(normal, offset)
}

// SampleStrip returns the band between the distances start and end as a straight image.
func (l TextLine) SampleStrip(page *image.Gray, start, end float64, size image.Point) *image.Gray {
	strip := image.NewGray(image.Rectangle{Max: size})
	rowSpacing := l.Height / float64(size.Y)
	for x := range size.X {
		center, normal := l.getFrame(start + (float64(x)+0.5)/float64(size.X)*(end-start))
		for y := range size.Y {
			offset := (float64(y)+0.5)*rowSpacing - l.Height/2
			strip.Pix[y*strip.Stride+x] = sampleBilinear(page, center.addScaled(normal, offset))
		}
	}
	return strip
}

func (l TextLine) computeSpacing() float64 {
	return math.Hypot(l.Centerline[1].X-l.Centerline[0].X, l.Centerline[1].Y-l.Centerline[0].Y)
}

func (l TextLine) getFrame(distance float64) (center, normal Point) {
	position := distance / l.computeSpacing()
	index := min(max(int(position), 0), len(l.Centerline)-2)
	segment := l.Centerline[index+1].addScaled(l.Centerline[index], -1)
	normal = Point{}.addScaled(segment.getNormal(), 1/math.Hypot(segment.X, segment.Y))
	return l.Centerline[index].addScaled(segment, position-float64(index)), normal
}

// sampleBilinear repeats the border pixels outside the image.
func sampleBilinear(page *image.Gray, point Point) uint8 {
	lastX, lastY := page.Rect.Dx()-1, page.Rect.Dy()-1
	x, y := math.Floor(point.X-0.5), math.Floor(point.Y-0.5)
	fractionX, fractionY := point.X-0.5-x, point.Y-0.5-y
	left, right := min(max(int(x), 0), lastX), min(max(int(x)+1, 0), lastX)
	upperRow, lowerRow := page.Pix[min(max(int(y), 0), lastY)*page.Stride:], page.Pix[min(max(int(y)+1, 0), lastY)*page.Stride:]
	upper := float64(upperRow[left])*(1-fractionX) + float64(upperRow[right])*fractionX
	lower := float64(lowerRow[left])*(1-fractionX) + float64(lowerRow[right])*fractionX
	return uint8(upper*(1-fractionY) + lower*fractionY + 0.5)
}
