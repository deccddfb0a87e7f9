package extraction

import (
	"strings"
	"unicode/utf16"

	"golang.org/x/text/unicode/norm"

	"dogear/server/internal/extraction/layout"
)

const paragraphSeparator = "\n\n"

// assembleResult joins the analysed paragraphs into one text. assessWord gives each word its final
// spelling, confidence and suggestions.
func assembleResult(page layout.Page, analysis layout.Result, assessWord func(layout.ParagraphWord) Word) *Result {
	result := &Result{Image: page.Image, PageLabel: analysis.PageLabel, IsTextLayer: page.IsTextLayer}
	var text strings.Builder
	offset, separator := 0, ""
	for _, paragraph := range analysis.Paragraphs {
		for _, paragraphWord := range paragraph.Words {
			word := assessWord(paragraphWord)
			word.Text = norm.NFC.String(word.Text)
			word.IsHeading = paragraph.Kind == layout.ParagraphHeading
			for _, source := range paragraphWord.Sources {
				word.Boxes = append(word.Boxes, normalizeBox(page, page.Lines[source.Line].Words[source.Word].Box))
			}
			word.Start = offset + len(separator)
			word.End = word.Start + len(utf16.Encode([]rune(word.Text)))
			text.WriteString(separator + word.Text)
			result.Words = append(result.Words, word)
			offset, separator = word.End, " "
		}
		separator = paragraphSeparator
	}
	result.Text = text.String()
	for _, line := range analysis.LeftOutLines {
		result.LeftOutLines = append(result.LeftOutLines,
			LeftOutLine{Text: norm.NFC.String(line.Text), Kind: line.Kind, Box: normalizeBox(page, line.Box)})
	}
	return result
}

func normalizeBox(page layout.Page, box layout.Quadrilateral) Quadrilateral {
	var normalized Quadrilateral
	for index, corner := range box {
		normalized[2*index] = float32(min(max(corner.X/page.Width, 0), 1))
		normalized[2*index+1] = float32(min(max(corner.Y/page.Height, 0), 1))
	}
	return normalized
}
