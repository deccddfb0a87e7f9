package pdfdocument

import (
	"context"
	"errors"
	"fmt"
	"image"
	"io"
	"slices"

	"github.com/klippa-app/go-pdfium"
	"github.com/klippa-app/go-pdfium/enums"
	pdfiumerrors "github.com/klippa-app/go-pdfium/errors"
	"github.com/klippa-app/go-pdfium/references"
	"github.com/klippa-app/go-pdfium/requests"
)

// MaxLongEdge is the long edge, in pixels, of a page that is rendered for reading.
const MaxLongEdge = 2000

var (
	// ErrPassword means that the document is locked and the password is missing or wrong.
	ErrPassword = errors.New("PDF password is missing or incorrect")
	// ErrDamaged means that the file is not a PDF that PDFium can parse.
	ErrDamaged = errors.New("PDF is damaged or unsupported")
)

// Document is an open PDF. It is not safe for concurrent use. Page indexes start at 0.
type Document struct {
	instance  pdfium.Pdfium
	source    *sourceReader
	reference references.FPDF_DOCUMENT
	pageCount int
	cancel    context.CancelFunc
	// stopKill unregisters the callback that kills instance, and returns false if it has already started.
	stopKill func() bool
}

// Open parses source, which is read on demand and must stay open until Close. When ctx ends or documentTimeout
// passes, the running method and all later ones return an error.
func (e *Engine) Open(ctx context.Context, source io.ReadSeeker, password string) (*Document, error) {
	byteCount, err := source.Seek(0, io.SeekEnd)
	if err != nil {
		return nil, fmt.Errorf("measure PDF: %w", err)
	}
	if byteCount == 0 {
		return nil, fmt.Errorf("%w: byteCount=0", ErrDamaged)
	}
	instance, err := e.pool.GetInstanceWithContext(ctx)
	if err != nil {
		return nil, fmt.Errorf("start PDFium instance: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, documentTimeout)
	document := &Document{
		instance: instance,
		source:   &sourceReader{ReadSeeker: source},
		cancel:   cancel,
		stopKill: context.AfterFunc(ctx, func() { _ = instance.Kill() }),
	}
	if err := document.source.explain(document.load(byteCount, password)); err != nil {
		document.Close()
		return nil, err
	}
	return document, nil
}

func (d *Document) load(byteCount int64, password string) error {
	opened, err := d.instance.OpenDocument(&requests.OpenDocument{
		FileReader: d.source, FileReaderSize: byteCount, Password: &password,
	})
	switch {
	case errors.Is(err, pdfiumerrors.ErrPassword):
		return ErrPassword
	case errors.Is(err, pdfiumerrors.ErrFormat), errors.Is(err, pdfiumerrors.ErrSecurity):
		return fmt.Errorf("%w: %w", ErrDamaged, err)
	case err != nil:
		return fmt.Errorf("open PDF: %w", err)
	}
	counted, err := d.instance.FPDF_GetPageCount(&requests.FPDF_GetPageCount{Document: opened.Document})
	if err != nil {
		return fmt.Errorf("count PDF pages: %w", err)
	}
	if counted.PageCount == 0 {
		return fmt.Errorf("%w: pageCount=0", ErrDamaged)
	}
	d.reference, d.pageCount = opened.Document, counted.PageCount
	return nil
}

// Close discards the document's sandbox.
func (d *Document) Close() {
	if d.stopKill() {
		_ = d.instance.Close() // The sandbox is discarded even when PDFium's own clean-up fails.
	}
	d.cancel()
}

// PageCount returns the number of pages, which is at least 1.
func (d *Document) PageCount() int {
	return d.pageCount
}

// PageLabel returns the label that the document defines for a page, such as "xix", or "" if it defines none.
func (d *Document) PageLabel(pageIndex int) string {
	response, err := d.instance.FPDF_GetPageLabel(&requests.FPDF_GetPageLabel{Document: d.reference, Page: pageIndex})
	if err != nil { // go-pdfium reports a missing label as an error.
		return ""
	}
	return response.Label
}

// PageLabels returns PageLabel for pageCount pages from firstPageIndex on.
func (d *Document) PageLabels(firstPageIndex, pageCount int) ([]string, error) {
	labels := make([]string, pageCount)
	for offset := range labels {
		labels[offset] = d.PageLabel(firstPageIndex + offset)
	}
	return labels, d.source.explain(nil)
}

// RenderPage draws a page on white, as a viewer shows it, with a long edge of longEdge pixels up to MaxLongEdge.
func (d *Document) RenderPage(pageIndex, longEdge int) (*image.RGBA, error) {
	longEdge = min(longEdge, MaxLongEdge)
	response, err := d.instance.RenderPageInPixels(&requests.RenderPageInPixels{
		Page: d.selectPage(pageIndex), Width: longEdge, Height: longEdge, RenderFlags: enums.FPDF_RENDER_FLAG_ANNOT,
	})
	if errors.Is(err, pdfiumerrors.ErrPage) {
		err = fmt.Errorf("%w: %w", ErrDamaged, err)
	}
	if err := d.source.explain(err); err != nil {
		return nil, fmt.Errorf("render PDF page: pageIndex=%d: %w", pageIndex, err)
	}
	defer response.Cleanup()
	sandboxImage, isRGBA := response.Result.RenderedImage.(*image.RGBA)
	if !isRGBA {
		return nil, fmt.Errorf("render PDF page: image type=%T, expected *image.RGBA", response.Result.RenderedImage)
	}
	rendered := *sandboxImage
	rendered.Pix = slices.Clone(rendered.Pix) // The original pixels are sandbox memory, which Cleanup frees.
	if response.Result.HasTransparency {
		compositeOnWhite(&rendered)
	}
	return &rendered, nil
}

// compositeOnWhite makes rendered opaque. PDFium's colours are not premultiplied by alpha.
func compositeOnWhite(rendered *image.RGBA) {
	for pixel := range slices.Chunk(rendered.Pix, 4) {
		alpha := int(pixel[3])
		for channel := range 3 {
			pixel[channel] = uint8((int(pixel[channel])*alpha + 255*(255-alpha)) / 255)
		}
		pixel[3] = 255
	}
}

// WriteUnlockedCopy writes pageCount pages, from firstPageIndex on, as a PDF with no password and no page labels.
func (d *Document) WriteUnlockedCopy(output io.Writer, firstPageIndex, pageCount int) error {
	return d.source.explain(d.copyPages(output, firstPageIndex, pageCount))
}

func (d *Document) copyPages(output io.Writer, firstPageIndex, pageCount int) error {
	created, err := d.instance.FPDF_CreateNewDocument(&requests.FPDF_CreateNewDocument{})
	if err != nil {
		return fmt.Errorf("create PDF: %w", err)
	}
	pageIndexes := make([]int, pageCount)
	for offset := range pageIndexes {
		pageIndexes[offset] = firstPageIndex + offset
	}
	_, err = d.instance.FPDF_ImportPagesByIndex(&requests.FPDF_ImportPagesByIndex{
		Source: d.reference, Destination: created.Document, PageIndices: pageIndexes,
	})
	if err != nil {
		return fmt.Errorf("%w: copy pages: firstPageIndex=%d pageCount=%d: %w", ErrDamaged, firstPageIndex, pageCount, err)
	}
	if _, err := d.instance.FPDF_SaveAsCopy(&requests.FPDF_SaveAsCopy{Document: created.Document, FileWriter: output}); err != nil {
		return fmt.Errorf("write PDF: %w", err)
	}
	return nil
}

func (d *Document) selectPage(pageIndex int) requests.Page {
	return requests.Page{ByIndex: &requests.PageByIndex{Document: d.reference, Index: pageIndex}}
}
