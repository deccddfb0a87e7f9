package layout

// Analyze returns each line of page as a paragraph, in input order.
func Analyze(page Page, _ Lexicon) Result {
	var result Result
	for lineIndex, line := range page.Lines {
		paragraph := Paragraph{Kind: ParagraphBody}
		for wordIndex, word := range line.Words {
			paragraph.Words = append(paragraph.Words, ParagraphWord{Text: word.Text, Sources: []WordIndex{{lineIndex, wordIndex}}})
		}
		if len(paragraph.Words) > 0 {
			result.Paragraphs = append(result.Paragraphs, paragraph)
		}
	}
	return result
}
