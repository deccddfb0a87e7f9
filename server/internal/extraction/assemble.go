package extraction

import (
	"image"
	"strings"
	"unicode/utf16"

	"golang.org/x/text/unicode/norm"

	"dogear/server/internal/extraction/layout"
	"dogear/server/internal/lexicon"
)

func createLayoutPage(pageImage image.Image, lines []recognizedLine) layout.Page {
	size := pageImage.Bounds().Size()
	page := layout.Page{Width: float64(size.X), Height: float64(size.Y), Image: pageImage}
	for _, line := range lines {
		var layoutLine layout.Line
		for _, word := range line {
			layoutLine.Words = append(layoutLine.Words, layout.Word{Text: word.readings[0].Text, Box: word.box})
		}
		page.Lines = append(page.Lines, layoutLine)
	}
	return page
}

func assembleResult(pageImage image.Image, lines []recognizedLine, words *lexicon.Lexicon) *Result {
	var kept []recognizedLine
	for _, line := range lines {
		if len(line) > 0 {
			kept = append(kept, line)
		}
	}
	page := createLayoutPage(pageImage, kept)
	analysis := layout.Analyze(page, words)
	result := &Result{Image: pageImage, PageLabel: analysis.PageLabel}
	var text strings.Builder
	offset, separator := 0, ""
	for _, paragraph := range analysis.Paragraphs {
		for _, source := range paragraph.Words {
			word := Word{Text: norm.NFC.String(source.Text), Confidence: 1, IsHeading: paragraph.Kind == layout.ParagraphHeading}
			for _, index := range source.Sources {
				word.Boxes = append(word.Boxes, normalizeBox(page, kept[index.Line][index.Word].box))
				word.Confidence *= float32(kept[index.Line][index.Word].readings[0].Probability)
			}
			word.IsLowConfidence = word.Confidence < 0.6
			word.Start = offset + len(separator)
			word.End = word.Start + len(utf16.Encode([]rune(word.Text)))
			text.WriteString(separator + word.Text)
			result.Words = append(result.Words, word)
			offset, separator = word.End, " "
		}
		separator = "\n\n"
	}
	result.Text = text.String()
	for _, line := range analysis.LeftOutLines {
		result.LeftOutLines = append(result.LeftOutLines, LeftOutLine{Text: line.Text, Kind: line.Kind, Box: normalizeBox(page, line.Box)})
	}
	if len(result.Words) == 0 {
		result.Notices = []Notice{NoticeBlank}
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
