package builtingrader

import (
	"slices"
	"strconv"
	"strings"

	"dogear/server/internal/studyengine/textanalysis"
)

var largeNumberWords = map[string]string{
	"thirty": "30", "forty": "40", "fifty": "50", "sixty": "60", "seventy": "70", "eighty": "80", "ninety": "90",
	"hundred": "100", "thousand": "1000", "million": "1000000", "billion": "1000000000",
}

// readNumber returns the value of a word of raw in one spelling: "three" and "3.0" are "3", and "−5" is "-5".
func readNumber(raw string, word textanalysis.Word) (string, bool) {
	if index := slices.Index(textanalysis.NumberWords, word.Folded); index >= 0 {
		return strconv.Itoa(index), true
	}
	if !word.IsNumber() {
		value, isNumber := largeNumberWords[word.Folded]
		return value, isNumber
	}
	// The unfolded text, since folding makes "10²" into "102".
	value := strings.ToLower(strings.ReplaceAll(word.Text, ",", ""))
	if strings.Contains(value, ".") {
		value = strings.TrimSuffix(strings.TrimRight(value, "0"), ".")
	}
	if before := " " + raw[:word.ByteStart]; strings.HasSuffix(before, " -") || strings.HasSuffix(before, "−") {
		value = "-" + value
	}
	return value, true
}

// isNumber is true for a word whose stem readNumber has replaced.
func isNumber(word textanalysis.Word) bool {
	return word.Stem != "" && strings.ContainsAny(word.Stem[:1], "-0123456789")
}

// quantity is a number with the stems of the words on either side of it.
type quantity struct {
	word           textanalysis.Word
	previous, next string
	clause         clause
}

// maxQuantityCount bounds the comparisons for a table of numbers.
const maxQuantityCount = 60

func listQuantities(analyzed text) []quantity {
	var quantities []quantity
	for _, clause := range analyzed.clauses {
		for index, word := range clause.words {
			if !isNumber(word) || len(quantities) == maxQuantityCount {
				continue
			}
			found := quantity{word: word, clause: clause}
			if index > 0 {
				found.previous = clause.words[index-1].Stem
			}
			if index+1 < len(clause.words) {
				found.next = clause.words[index+1].Stem
			}
			quantities = append(quantities, found)
		}
	}
	return quantities
}

func (q quantity) hasPositionOf(other quantity) bool {
	return q.previous+q.next != "" && q.previous == other.previous && q.next == other.next
}

// findWrongNumber returns the source clause with a number in whose position the answer has another.
func (a *assessment) findWrongNumber() (clause, bool) {
	sourceQuantities := listQuantities(a.source)
	for _, stated := range listQuantities(a.answer) {
		isGiven := containsValue(a.source, stated) || containsValue(a.prompt, stated)
		for _, source := range sourceQuantities {
			if !isGiven && a.replacesNumber(stated, source) || isGiven && movesNumber(stated, source, sourceQuantities) {
				return source.clause, true
			}
		}
	}
	return clause{}, false
}

func containsValue(analyzed text, number quantity) bool {
	return slices.ContainsFunc(analyzed.words, func(word textanalysis.Word) bool { return word.Stem == number.word.Stem })
}

// replacesNumber reports whether stated, which the source lacks, stands for source, which the answer lacks.
func (a *assessment) replacesNumber(stated, source quantity) bool {
	const maxBareNumberTermCount = 2
	switch {
	case containsValue(a.answer, source):
		return false
	case stated.next != "" && stated.next == source.next:
		return true
	// "one" is often a pronoun, so only its position can show that it is a count.
	case stated.word.Folded == "one" || source.word.Folded == "one":
		return false
	default:
		return len(stated.clause.terms) <= maxBareNumberTermCount ||
			measureMatchedShare(stated.clause.terms, slices.Concat(source.clause.terms, a.prompt.terms)) >= minAlignedShare/2
	}
}

// movesNumber reports whether stated has exactly the position of a source number with another value.
func movesNumber(stated, source quantity, sourceQuantities []quantity) bool {
	return stated.hasPositionOf(source) && !slices.ContainsFunc(sourceQuantities, func(other quantity) bool {
		return other.word.Stem == stated.word.Stem && (stated.hasPositionOf(other) || stated.next == other.next)
	})
}
