package typesettest

import (
	"image"
	"image/color"
	"math"

	"dogear/server/internal/extraction/layout"
)

// Distortion is what a hand-held camera adds to a page. The zero value adds nothing.
type Distortion struct {
	// RotationDegrees turns the page clockwise.
	RotationDegrees float64
	// Keystone is how much wider the bottom of the page is than its top, as a share of its width.
	Keystone float64
	// Curl is how far the lines bend down towards the right edge, as a share of the page's width.
	Curl float64
	// Shadow, from 0 to 1, darkens the page towards its right edge.
	Shadow float64
	// Glare, from 0 to 1, bleaches a spot in the upper half of the page.
	Glare float64
}

// HandHeld is the distortion of an ordinary photo of an open book.
var HandHeld = Distortion{RotationDegrees: 2.5, Keystone: 0.08, Curl: 0.03, Shadow: 0.45, Glare: 0.35}

// Photograph returns a copy of the page, its image and its word boxes, with distortion applied.
func (p *Page) Photograph(distortion Distortion) *Page {
	size := p.Image.Rect.Size()
	camera := camera{Distortion: distortion, width: float64(size.X), height: float64(size.Y)}
	camera.sine, camera.cosine = math.Sincos(distortion.RotationDegrees * math.Pi / 180)

	photo := &Page{Image: image.NewRGBA(p.Image.Rect)}
	for y := range size.Y {
		for x := range size.X {
			source := camera.unproject(layout.Point{X: float64(x), Y: float64(y)})
			photo.Image.SetRGBA(x, y, camera.illuminate(p.sampleColor(source), source))
		}
	}
	for _, line := range p.Lines {
		var words []layout.Word
		for _, word := range line.Words {
			for index, corner := range word.Box {
				word.Box[index] = camera.project(corner)
			}
			words = append(words, word)
		}
		photo.Lines = append(photo.Lines, layout.Line{Words: words})
	}
	return photo
}

// Highlight draws a yellow marker over bounds.
func (p *Page) Highlight(bounds image.Rectangle) {
	for y := bounds.Min.Y; y < bounds.Max.Y; y++ {
		for x := bounds.Min.X; x < bounds.Max.X; x++ {
			pixel := p.Image.RGBAAt(x, y)
			pixel.B /= 3
			p.Image.SetRGBA(x, y, pixel)
		}
	}
}

// sampleColor interpolates the image at point. Beyond its border the paper goes on.
func (p *Page) sampleColor(point layout.Point) (channels [3]float64) {
	left, top := math.Floor(point.X), math.Floor(point.Y)
	for _, offset := range [4]image.Point{{0, 0}, {1, 0}, {0, 1}, {1, 1}} {
		weight := (1 - math.Abs(point.X-left-float64(offset.X))) * (1 - math.Abs(point.Y-top-float64(offset.Y)))
		pixel := color.RGBA{R: math.MaxUint8, G: math.MaxUint8, B: math.MaxUint8}
		if position := image.Pt(int(left), int(top)).Add(offset); position.In(p.Image.Rect) {
			pixel = p.Image.RGBAAt(position.X, position.Y)
		}
		channels[0] += weight * float64(pixel.R)
		channels[1] += weight * float64(pixel.G)
		channels[2] += weight * float64(pixel.B)
	}
	return channels
}

type camera struct {
	Distortion
	width, height, sine, cosine float64
}

// project maps a point of the page to the photo.
func (c camera) project(point layout.Point) layout.Point {
	x := point.X - c.width/2
	y := point.Y - c.height/2 + c.getCurlOffset(x)
	x *= 1 + c.Keystone*y/c.height
	return layout.Point{X: c.width/2 + x*c.cosine - y*c.sine, Y: c.height/2 + x*c.sine + y*c.cosine}
}

// unproject is the inverse of project.
func (c camera) unproject(point layout.Point) layout.Point {
	dx, dy := point.X-c.width/2, point.Y-c.height/2
	y := dy*c.cosine - dx*c.sine
	x := (dx*c.cosine + dy*c.sine) / (1 + c.Keystone*y/c.height)
	return layout.Point{X: c.width/2 + x, Y: c.height/2 + y - c.getCurlOffset(x)}
}

func (c camera) getCurlOffset(centeredX float64) float64 {
	share := centeredX/c.width + 0.5
	return c.Curl * c.width * share * share * share
}

func (c camera) illuminate(channels [3]float64, point layout.Point) color.RGBA {
	const glareRadius = 0.15
	share := min(max(point.X/c.width, 0), 1)
	brightness := 1 - c.Shadow*share*share
	dx, dy := (point.X/c.width-0.4)/glareRadius, (point.Y/c.height-0.3)/glareRadius
	glare := c.Glare / (1 + dx*dx + dy*dy)
	light := func(value float64) uint8 { return uint8(value*brightness*(1-glare) + math.MaxUint8*glare) }
	return color.RGBA{R: light(channels[0]), G: light(channels[1]), B: light(channels[2]), A: math.MaxUint8}
}
