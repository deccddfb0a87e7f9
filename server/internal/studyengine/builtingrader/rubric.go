package builtingrader

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

const (
	// maxPointCount is the most that an answer is expected to cover. A longer source is cut to its main sentences.
	maxPointCount = 6
	// maxEntryWordCount separates an entry of a list from a clause.
	maxEntryWordCount = 6
	// sharedTermWeight is what a word counts for in a point when another point has it too.
	sharedTermWeight = 0.3
)

// point is a part of the expected answer.
type point struct {
	text string
	// terms are its content words that the prompt does not give away.
	terms []term
}

// rubric is what an answer is graded against.
type rubric struct {
	points []point
	// isList is true when the points are names or labels, so that a bare list is a full answer.
	isList bool
	// isCountedByPoint is true when the score is the share of points covered, whatever their length.
	isCountedByPoint bool
}

// discountSharedTerms returns the terms of keyPoint, with less weight on those that do not tell it from the other points.
func (r rubric) discountSharedTerms(keyPoint point) []term {
	terms := slices.Clone(keyPoint.terms)
	for index, next := range terms {
		if slices.ContainsFunc(r.points, func(other point) bool { return other.text != keyPoint.text && containsStem(other.terms, next.Stem) }) {
			terms[index].weight *= sharedTermWeight
		}
	}
	return terms
}

func (g *Grader) buildRubric(request studyengine.GradingRequest, prompt text) rubric {
	expected := request.GetExpectedAnswer()
	isDrawing := request.Item.Mode == studyengine.ItemModeDrawing
	if isDrawing && request.Item.AnswerKey == "" {
		return rubric{points: g.buildPoints(g.listKeyTerms(expected), prompt), isList: true, isCountedByPoint: true}
	}
	if entries := splitList(expected, isDrawing); len(entries) > 2 || isDrawing {
		return rubric{points: g.buildPoints(entries, prompt), isList: true, isCountedByPoint: true}
	} else if len(entries) == 2 {
		return rubric{points: g.buildPoints(entries, prompt), isList: true}
	}
	var parts []string
	for _, clause := range g.analyzeText(expected).clauses {
		parts = append(parts, clause.text)
	}
	if len(parts) > maxPointCount {
		return rubric{points: g.buildPoints(g.selectMainSentences(expected), prompt), isCountedByPoint: true}
	}
	return rubric{points: g.buildPoints(parts, prompt)}
}

// buildPoints leaves out the parts that only repeat the prompt, unless all do, as the answer to "A or B?" does.
func (g *Grader) buildPoints(parts []string, prompt text) []point {
	var newPoints, allPoints []point
	for _, part := range parts {
		analyzed := g.analyzeClause(part)
		if newTerms := subtractTerms(analyzed.terms, prompt.terms); len(newTerms) > 0 {
			newPoints = append(newPoints, point{text: textanalysis.Capitalize(analyzed.text), terms: newTerms})
		}
		terms := analyzed.terms
		if len(terms) == 0 { // "No", "Both"
			for _, word := range analyzed.words {
				terms = append(terms, term{Word: word, weight: 1, isListed: true})
			}
		}
		allPoints = append(allPoints, point{text: textanalysis.Capitalize(analyzed.text), terms: terms})
	}
	if len(newPoints) == 0 {
		return allPoints
	}
	return newPoints
}

var (
	entrySeparatorPattern = regexp.MustCompile(`\s*(?:[;\n]|, )\s*(?:and )?`)
	// Outside a drawing's labels, a list without semicolons may end in "and" without a comma.
	proseSeparatorPattern = regexp.MustCompile(`\s*[;\n]\s*|,? and |, `)
	clauseWords           = textanalysis.NewWordSet(`is are was were it they because that which when if by can to then`)
)

// splitList returns the entries of an expected answer that is a list, or nil.
func splitList(expected string, isDrawing bool) []string {
	pattern := proseSeparatorPattern
	if isDrawing || strings.Contains(expected, ";") {
		pattern = entrySeparatorPattern
	}
	entries := slices.DeleteFunc(pattern.Split(expected, -1), func(entry string) bool { return entry == "" })
	isProse := slices.ContainsFunc(entries, func(entry string) bool {
		words := textanalysis.SplitWords(entry)
		return len(words) > maxEntryWordCount || slices.ContainsFunc(words, func(word textanalysis.Word) bool { return clauseWords[word.Folded] })
	})
	if isProse && !isDrawing {
		return nil
	}
	return entries
}

func (g *Grader) listKeyTerms(source string) []string {
	document := analyzeDocument(source)
	var texts []string
	for _, keyTerm := range document.FindKeyTerms(document.FindDefinitions(), g.dictionary) {
		texts = append(texts, keyTerm.Text)
	}
	if len(texts) == 0 {
		return []string{source}
	}
	return texts[:min(len(texts), maxPointCount)]
}

// selectMainSentences returns the statements that define terms or hold the most key terms, in reading order.
func (g *Grader) selectMainSentences(source string) []string {
	document := analyzeDocument(source)
	definitions := document.FindDefinitions()
	scores := make([]float64, len(document.Sentences))
	for _, keyTerm := range document.FindKeyTerms(definitions, g.dictionary) {
		// A term counts most where it is introduced.
		for rank, sentenceIndex := range keyTerm.SentenceIndexes {
			scores[sentenceIndex] += keyTerm.Score / float64(rank+1)
		}
	}
	for _, definition := range definitions {
		scores[definition.SentenceIndex] *= 2
	}
	sentences := slices.DeleteFunc(slices.Clone(document.Sentences), func(sentence textanalysis.Sentence) bool {
		return !sentence.IsStatement() || strings.HasSuffix(sentence.Text, ":")
	})
	if len(sentences) == 0 {
		sentences = slices.Clone(document.Sentences)
	}
	slices.SortStableFunc(sentences, func(first, second textanalysis.Sentence) int {
		return cmp.Compare(scores[second.Index], scores[first.Index])
	})
	sentences = sentences[:min(len(sentences), maxPointCount)]
	slices.SortFunc(sentences, func(first, second textanalysis.Sentence) int { return cmp.Compare(first.Index, second.Index) })
	texts := make([]string, len(sentences))
	for index, sentence := range sentences {
		texts[index] = sentence.GetProse()
	}
	return texts
}
