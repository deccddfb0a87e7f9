package pdfdocument

import (
	"fmt"
	"image"
	"math"

	"github.com/klippa-app/go-pdfium/enums"
	"github.com/klippa-app/go-pdfium/references"
	"github.com/klippa-app/go-pdfium/requests"
)

// Page is a rendered page with its text layer. All coordinates are pixels of Image, from its top left corner.
type Page struct {
	Image *image.RGBA
	// Characters are in content order, with the spaces and line breaks that PDFium infers.
	Characters []Character
	// ImageBoxes are the bounds of the bitmaps that the page draws.
	ImageBoxes []Box
	// ForegroundImageBoxes are those of ImageBoxes that are drawn after most of the text, and so over it.
	ForegroundImageBoxes []Box
}

// Point is a position in pixels.
type Point struct{ X, Y float64 }

// Box is an axis-aligned rectangle in pixels.
type Box struct{ Left, Top, Right, Bottom float64 }

// ImageCoverage returns the share of the page, from 0 to 1, under its largest bitmap. It is near 1 for a scan.
func (p *Page) ImageCoverage() float64 {
	largestArea := 0
	for _, box := range p.ImageBoxes {
		visible := image.Rect(int(box.Left), int(box.Top), int(box.Right), int(box.Bottom)).Intersect(p.Image.Rect)
		largestArea = max(largestArea, visible.Dx()*visible.Dy())
	}
	return float64(largestArea) / float64(p.Image.Rect.Dx()*p.Image.Rect.Dy())
}

// ReadPage renders a page at MaxLongEdge and reads its text layer.
func (d *Document) ReadPage(pageIndex int) (*Page, error) {
	rendered, err := d.RenderPage(pageIndex, MaxLongEdge)
	if err != nil {
		return nil, err
	}
	page := d.selectPage(pageIndex)
	toPixels, err := d.measureTransform(page, rendered.Rect.Size())
	if err != nil {
		return nil, fmt.Errorf("measure PDF page: pageIndex=%d: %w", pageIndex, err)
	}
	characters, err := d.readCharacters(page, toPixels)
	if err != nil {
		return nil, fmt.Errorf("read PDF characters: pageIndex=%d: %w", pageIndex, err)
	}
	imageBoxes, foregroundBoxes, err := d.findImageBoxes(page, toPixels)
	if err != nil {
		return nil, fmt.Errorf("find PDF images: pageIndex=%d: %w", pageIndex, err)
	}
	return &Page{Image: rendered, Characters: characters, ImageBoxes: imageBoxes, ForegroundImageBoxes: foregroundBoxes}, nil
}

// transform is the affine map (x, y) -> origin + x·xAxis + y·yAxis.
type transform struct{ origin, xAxis, yAxis Point }

func (t transform) mapVector(x, y float64) Point {
	return Point{X: x*t.xAxis.X + y*t.yAxis.X, Y: x*t.xAxis.Y + y*t.yAxis.Y}
}

func (t transform) mapPoint(x, y float64) Point {
	vector := t.mapVector(x, y)
	return Point{X: t.origin.X + vector.X, Y: t.origin.Y + vector.Y}
}

func (t transform) mapBox(left, top, right, bottom float64) Box {
	first, second := t.mapPoint(left, top), t.mapPoint(right, bottom)
	return Box{
		Left: math.Min(first.X, second.X), Top: math.Min(first.Y, second.Y),
		Right: math.Max(first.X, second.X), Bottom: math.Max(first.Y, second.Y),
	}
}

// measureTransform returns the map from page space, which ignores rotation and the crop box, to an image of size.
func (d *Document) measureTransform(page requests.Page, size image.Point) (transform, error) {
	// FPDF_PageToDevice rounds to integers, so it is sampled on a larger device and at distant points.
	const magnification, distance = 100, 1000
	var samples [3]Point
	for index, pagePoint := range [3]Point{{0, 0}, {distance, 0}, {0, distance}} {
		response, err := d.instance.FPDF_PageToDevice(&requests.FPDF_PageToDevice{
			Page: page, SizeX: size.X * magnification, SizeY: size.Y * magnification, PageX: pagePoint.X, PageY: pagePoint.Y,
		})
		if err != nil {
			return transform{}, err
		}
		samples[index] = Point{X: float64(response.DeviceX) / magnification, Y: float64(response.DeviceY) / magnification}
	}
	origin := samples[0]
	return transform{
		origin: origin,
		xAxis:  Point{X: (samples[1].X - origin.X) / distance, Y: (samples[1].Y - origin.Y) / distance},
		yAxis:  Point{X: (samples[2].X - origin.X) / distance, Y: (samples[2].Y - origin.Y) / distance},
	}, nil
}

func (d *Document) findImageBoxes(page requests.Page, toPixels transform) (boxes, foregroundBoxes []Box, err error) {
	counted, err := d.instance.FPDFPage_CountObjects(&requests.FPDFPage_CountObjects{Page: page})
	if err != nil {
		return nil, nil, err
	}
	textCount := 0
	var precedingTextCounts []int
	for index := range counted.Count {
		object, err := d.instance.FPDFPage_GetObject(&requests.FPDFPage_GetObject{Page: page, Index: index})
		if err != nil {
			return nil, nil, err
		}
		contentType, err := d.getContentType(object.PageObject)
		if err != nil {
			return nil, nil, err
		}
		if contentType == enums.FPDF_PAGEOBJ_TEXT {
			textCount++
		}
		if contentType != enums.FPDF_PAGEOBJ_IMAGE {
			continue
		}
		bounds, err := d.instance.FPDFPageObj_GetBounds(&requests.FPDFPageObj_GetBounds{PageObject: object.PageObject})
		if err != nil {
			return nil, nil, err
		}
		boxes = append(boxes, toPixels.mapBox(float64(bounds.Left), float64(bounds.Top), float64(bounds.Right), float64(bounds.Bottom)))
		precedingTextCounts = append(precedingTextCounts, textCount)
	}
	for index, box := range boxes {
		if 2*precedingTextCounts[index] > textCount {
			foregroundBoxes = append(foregroundBoxes, box)
		}
	}
	return boxes, foregroundBoxes, nil
}

// getContentType returns the type of object, or of its content if it is a form that holds one object.
func (d *Document) getContentType(object references.FPDF_PAGEOBJECT) (enums.FPDF_PAGEOBJ, error) {
	typed, err := d.instance.FPDFPageObj_GetType(&requests.FPDFPageObj_GetType{PageObject: object})
	if err != nil {
		return enums.FPDF_PAGEOBJ_UNKNOWN, err
	}
	if typed.Type != enums.FPDF_PAGEOBJ_FORM {
		return typed.Type, nil
	}
	counted, err := d.instance.FPDFFormObj_CountObjects(&requests.FPDFFormObj_CountObjects{PageObject: object})
	if err != nil || counted.Count != 1 {
		return typed.Type, err
	}
	child, err := d.instance.FPDFFormObj_GetObject(&requests.FPDFFormObj_GetObject{PageObject: object})
	if err != nil {
		return typed.Type, err
	}
	return d.getContentType(child.PageObject)
}
