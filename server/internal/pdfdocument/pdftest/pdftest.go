// Package pdftest writes small PDF files for tests and benchmarks.
package pdftest

import (
	"bytes"
	_ "embed"
	"fmt"
	"strings"
)

// Password opens Locked.
const Password = "correct horse"

var (
	// Locked has two pages, "First locked page" and "Second locked page", and needs Password.
	//
	//go:embed locked.pdf
	Locked []byte
	// OwnerLocked has the same pages. It opens without a password, and its permissions forbid copying.
	//
	//go:embed owner-locked.pdf
	OwnerLocked []byte
)

// Page describes a US Letter page, 612 by 792 points.
type Page struct {
	// Content is a content stream. The fonts /Regular and /Bold are available.
	Content string
	// Entries are added to the page dictionary, for example "/Rotate 90".
	Entries string
}

// NewTextPage returns a page with lines in 12-point Helvetica. The first baseline starts at (72, 720).
func NewTextPage(lines ...string) Page {
	escaper := strings.NewReplacer(`\`, `\\`, "(", `\(`, ")", `\)`)
	var content strings.Builder
	for _, line := range lines {
		fmt.Fprintf(&content, "(%s) Tj T* ", escaper.Replace(line))
	}
	return Page{Content: "BT /Regular 12 Tf 15 TL 72 720 Td " + content.String() + "ET"}
}

// Build returns a PDF of pages.
func Build(pages ...Page) []byte {
	return BuildWithCatalog("", pages...)
}

// BuildWithCatalog returns a PDF of pages with catalogEntries, such as /PageLabels, in its catalog dictionary.
func BuildWithCatalog(catalogEntries string, pages ...Page) []byte {
	const resources = "<</Font <</Regular <</Type/Font/Subtype/Type1/BaseFont/Helvetica>>" +
		" /Bold <</Type/Font/Subtype/Type1/BaseFont/Helvetica-Bold>>>>>>"
	objects := []string{"<</Type/Catalog/Pages 2 0 R " + catalogEntries + ">>", ""}
	var pageReferences strings.Builder
	for _, page := range pages {
		objectNumber := len(objects) + 1
		fmt.Fprintf(&pageReferences, "%d 0 R ", objectNumber)
		objects = append(objects,
			fmt.Sprintf("<</Type/Page/Parent 2 0 R/Resources %s/Contents %d 0 R %s>>", resources, objectNumber+1, page.Entries),
			fmt.Sprintf("<</Length %d>>\nstream\n%s\nendstream", len(page.Content), page.Content))
	}
	objects[1] = fmt.Sprintf("<</Type/Pages/MediaBox[0 0 612 792]/Count %d/Kids[%s]>>", len(pages), &pageReferences)
	return serializeObjects(objects)
}

func serializeObjects(objects []string) []byte {
	file := bytes.NewBufferString("%PDF-1.7\n")
	var crossReferences strings.Builder
	for index, object := range objects {
		fmt.Fprintf(&crossReferences, "%010d 00000 n \n", file.Len())
		fmt.Fprintf(file, "%d 0 obj\n%s\nendobj\n", index+1, object)
	}
	fmt.Fprintf(file, "xref\n0 %d\n0000000000 65535 f \n%strailer\n<</Size %[1]d/Root 1 0 R>>\nstartxref\n%[3]d\n%%%%EOF\n",
		len(objects)+1, &crossReferences, file.Len())
	return file.Bytes()
}
