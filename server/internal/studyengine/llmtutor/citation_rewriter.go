package llmtutor

import (
	"regexp"
	"strconv"
	"strings"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

var (
	// referencePattern matches "[S3, S7]", a marker that the model wrote by itself, and any other caret.
	referencePattern = regexp.MustCompile(` ?\[(?:S\d+(?:[,;–-] ?S?\d+)*|\^\d+)\]|\^`)
	// openReferencePattern matches an ending that the next chunk may turn into a reference.
	openReferencePattern = regexp.MustCompile(` ?(?:\[[S^\d,;– -]{0,80})?$`)
	labelPattern         = regexp.MustCompile(`\d+`)
)

// citationRewriter turns the model's references into citations while its text streams. It drops
// a reference to a sentence that the prompt did not hold, and one that the end of the text cuts off.
type citationRewriter struct {
	document *textanalysis.Document
	// sentenceIndexes holds the index of the sentence that has label S1, then S2, and so on.
	sentenceIndexes []int
	writer          studyengine.AnswerWriter
	numbersByLabel  map[int]int
	pendingText     string
	hasWritten      bool
}

func newCitationRewriter(document *textanalysis.Document, sentenceIndexes []int, writer studyengine.AnswerWriter) *citationRewriter {
	return &citationRewriter{document: document, sentenceIndexes: sentenceIndexes, writer: writer, numbersByLabel: map[int]int{}}
}

func (r *citationRewriter) writeText(text string) {
	text = r.pendingText + text
	pendingStart := openReferencePattern.FindStringIndex(text)[0]
	r.pendingText = text[pendingStart:]
	text = referencePattern.ReplaceAllStringFunc(text[:pendingStart], r.rewriteReference)
	if !r.hasWritten {
		text = strings.TrimLeft(text, " \n")
	}
	if text != "" {
		r.hasWritten = true
		r.writer.WriteText(text)
	}
}

func (r *citationRewriter) rewriteReference(reference string) string {
	if reference == "^" { // Unescaped, it could form a marker once a reference beside it is dropped.
		return `\^`
	}
	if strings.Contains(reference, "^") {
		return ""
	}
	markers := ""
	for _, digits := range labelPattern.FindAllString(reference, -1) {
		label, err := strconv.Atoi(digits)
		if err != nil || label < 1 || label > len(r.sentenceIndexes) {
			continue
		}
		if r.numbersByLabel[label] == 0 {
			r.numbersByLabel[label] = len(r.numbersByLabel) + 1
			r.writer.AddCitation(r.document.NewCitation(r.numbersByLabel[label], r.sentenceIndexes[label-1]))
		}
		markers += studyengine.FormatCitationMarker(r.numbersByLabel[label])
	}
	if markers == "" {
		return ""
	}
	return " " + markers
}
