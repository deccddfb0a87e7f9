// Package textlayer turns the characters of a PDF page into the lines that package layout orders,
// and decides whether they can stand in for OCR.
package textlayer

import (
	"dogear/server/internal/extraction/layout"
	"dogear/server/internal/lexicon"
	"dogear/server/internal/pdfdocument"
)

// Read returns the lines of page. isUsable is false when the page must go to OCR instead: it has
// no text, it is a scan, or its fonts map to the wrong characters.
func Read(page *pdfdocument.Page, words *lexicon.Lexicon) (result layout.Page, isUsable bool) {
	glyphs := removeDotLeaders(readGlyphs(page))
	restoreSmallCapitals(glyphs)
	if isScan(page, glyphs) {
		return layout.Page{}, false
	}
	size := page.Image.Rect.Size()
	result = layout.Page{Width: float64(size.X), Height: float64(size.Y), Image: page.Image, IsTextLayer: true}
	textsByFont := map[string][]string{}
	for _, line := range groupIntoLines(glyphs) {
		var lineWords []layout.Word
		for _, wordGlyphs := range splitIntoWords(line) {
			word := buildWord(wordGlyphs, line)
			fontName := wordGlyphs[len(wordGlyphs)/2].FontName
			textsByFont[fontName] = append(textsByFont[fontName], word.Text)
			lineWords = append(lineWords, word)
		}
		result.Lines = append(result.Lines, layout.Line{Words: lineWords})
	}
	if hasBrokenEncoding(textsByFont, words) {
		return layout.Page{}, false
	}
	removeOverprintedWords(result.Lines)
	resolveUnknownGlyphs(result.Lines, words)
	return result, true
}
