// Package textanalysis splits approved pages into sentences and words, and finds their headings,
// definitions and key terms. Its rules are written for English; text in another language is
// still split and matched word by word.
package textanalysis

import (
	"regexp"
	"strings"
	"unicode/utf16"

	"dogear/server/internal/studyengine"
)

const (
	// maxHeadingWordCount separates a heading from a sentence that lacks its full stop.
	maxHeadingWordCount = 10
	// minStatementWordCount separates a statement from a label or a table cell.
	minStatementWordCount = 4
)

// Sentence is a sentence, a heading or a list item.
type Sentence struct {
	// Index is the sentence's index in Document.Sentences.
	Index     int
	PageIndex int
	// ParagraphIndex counts paragraphs through the whole document.
	ParagraphIndex int
	// Text is a substring of the page's text. It excludes the marker of a list item.
	Text string
	// Start and End delimit Text in the page's text, in UTF-16 code units.
	Start, End int
	// Words have byte offsets into Text.
	Words []Word
	// Heading is the nearest heading above the sentence, which may be on an earlier page.
	Heading          string
	IsHeading        bool
	IsListItem       bool
	IsParagraphStart bool
	// IsContinuation marks the rest of a sentence that began on the previous page.
	IsContinuation bool
	refersBack     bool
}

// RefersBack reports whether the sentence depends on the one before it, as one does that opens
// with "It" or "As a result", or that says "cannot do this".
func (s Sentence) RefersBack() bool {
	return s.refersBack
}

// GetProse returns Text without the footnote marker that may follow its full stop.
func (s Sentence) GetProse() string {
	return trailingFootnotePattern.ReplaceAllString(s.Text, "$1")
}

// IsStatement reports whether the sentence is a whole statement: not a heading, a question, an
// exclamation, a caption or a fragment.
func (s Sentence) IsStatement() bool {
	return !s.IsHeading && len(s.Words) >= minStatementWordCount && !startsInLowerCase(s.Text) &&
		hasSentenceEnd(s.Text) && !strings.ContainsAny(s.Text[len(s.Text)-1:], "?!") && !captionPattern.MatchString(s.Text)
}

// Document is the analysis of a list of pages.
type Document struct {
	Pages []studyengine.Page
	// Sentences are in reading order. Each has at least one word.
	Sentences []Sentence
}

var (
	paragraphSeparatorPattern = regexp.MustCompile(`\n\s*\n`)
	captionPattern            = regexp.MustCompile(`^(?i:fig\.?|figure|table|source:) ?[\d(]`)
)

// AnalyzePages splits pages, given in reading order, into sentences and words.
func AnalyzePages(pages []studyengine.Page) *Document {
	builder := documentBuilder{cache: wordCache{}}
	for pageIndex, page := range pages {
		builder.addPage(pageIndex, page.Text)
	}
	return &Document{Pages: pages, Sentences: builder.sentences}
}

// NewCitation returns a citation of the sentence at sentenceIndex.
func (d *Document) NewCitation(number, sentenceIndex int) studyengine.Citation {
	sentence := d.Sentences[sentenceIndex]
	return studyengine.Citation{
		Number:  number,
		PageID:  d.Pages[sentence.PageIndex].ID,
		Quote:   sentence.Text,
		Heading: sentence.Heading,
	}
}

// FindCitedSentence returns the index of the sentence that citation quotes.
func (d *Document) FindCitedSentence(citation studyengine.Citation) (int, bool) {
	for _, sentence := range d.Sentences {
		if sentence.Text == citation.Quote && d.Pages[sentence.PageIndex].ID == citation.PageID {
			return sentence.Index, true
		}
	}
	return 0, false
}

// IsSameParagraph reports whether both indexes name sentences of one paragraph.
func (d *Document) IsSameParagraph(firstIndex, secondIndex int) bool {
	return min(firstIndex, secondIndex) >= 0 && max(firstIndex, secondIndex) < len(d.Sentences) &&
		d.Sentences[firstIndex].ParagraphIndex == d.Sentences[secondIndex].ParagraphIndex
}

// CountUTF16Units returns the length of text as JavaScript measures it.
func CountUTF16Units(text string) int {
	unitCount := 0
	for _, character := range text {
		unitCount += utf16.RuneLen(character)
	}
	return unitCount
}

type documentBuilder struct {
	cache          wordCache
	sentences      []Sentence
	paragraphCount int
	heading        string
}

func (b *documentBuilder) addPage(pageIndex int, text string) {
	firstIndex := len(b.sentences)
	paragraphStart := 0
	for _, separator := range paragraphSeparatorPattern.FindAllStringIndex(text+"\n\n", -1) {
		b.addParagraph(pageIndex, text[paragraphStart:separator[0]], paragraphStart)
		paragraphStart = separator[1]
	}
	convertOffsetsToUTF16(b.sentences[firstIndex:], text)
	for index := firstIndex; index < len(b.sentences); index++ {
		b.classifySentence(index, index == firstIndex)
	}
}

// addParagraph appends sentences whose Start and End are still byte offsets.
func (b *documentBuilder) addParagraph(pageIndex int, paragraph string, paragraphStart int) {
	firstIndex := len(b.sentences)
	for _, span := range SplitSentences(paragraph) {
		markerLength := len(listMarkerPattern.FindString(paragraph[span.Start:span.End]))
		text := paragraph[span.Start+markerLength : span.End]
		words := b.cache.splitWords(text)
		if len(words) == 0 {
			continue
		}
		b.sentences = append(b.sentences, Sentence{
			Index:            len(b.sentences),
			PageIndex:        pageIndex,
			ParagraphIndex:   b.paragraphCount,
			Text:             text,
			Start:            paragraphStart + span.Start + markerLength,
			End:              paragraphStart + span.End,
			Words:            words,
			IsListItem:       markerLength > 0,
			IsParagraphStart: len(b.sentences) == firstIndex,
		})
	}
	b.paragraphCount++
}

func convertOffsetsToUTF16(sentences []Sentence, pageText string) {
	byteOffset, unitOffset := 0, 0
	for index := range sentences {
		sentence := &sentences[index]
		start := unitOffset + CountUTF16Units(pageText[byteOffset:sentence.Start])
		byteOffset, unitOffset = sentence.End, start+CountUTF16Units(sentence.Text)
		sentence.Start, sentence.End = start, unitOffset
	}
}

// classifySentence runs once the whole page is split: a heading needs text after it.
func (b *documentBuilder) classifySentence(index int, isPageStart bool) {
	sentence := &b.sentences[index]
	isFollowedByParagraph := index+1 < len(b.sentences) && b.sentences[index+1].IsParagraphStart
	sentence.IsHeading = sentence.IsParagraphStart && isFollowedByParagraph && !sentence.IsListItem &&
		len(sentence.Words) <= maxHeadingWordCount && !startsInLowerCase(sentence.Text) &&
		(!hasSentenceEnd(sentence.Text) || strings.HasSuffix(sentence.Text, "?")) &&
		!captionPattern.MatchString(sentence.Text)
	if sentence.IsHeading {
		b.heading = sentence.Text
	}
	sentence.Heading = b.heading
	sentence.refersBack = detectBackReference(sentence.Words)
	sentence.IsContinuation = isPageStart && index > 0 && startsInLowerCase(sentence.Text) &&
		!hasSentenceEnd(b.sentences[index-1].Text)
}
