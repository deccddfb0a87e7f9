package builtingrader

import (
	"slices"
	"strconv"
	"strings"

	"dogear/server/internal/studyengine/textanalysis"
)

var (
	smallNumberWords = strings.Fields(`zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
		fifteen sixteen seventeen eighteen nineteen twenty`)
	largeNumberWords = map[string]string{
		"thirty": "30", "forty": "40", "fifty": "50", "sixty": "60", "seventy": "70", "eighty": "80", "ninety": "90",
		"hundred": "100", "thousand": "1000", "million": "1000000", "billion": "1000000000",
	}
)

// readNumber returns the value of a word of raw in one spelling: "three" and "3.0" are "3", and "−5" is "-5".
func readNumber(raw string, word textanalysis.Word) (string, bool) {
	if index := slices.Index(smallNumberWords, word.Folded); index >= 0 {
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

func listQuantities(analyzed text) []quantity {
	var quantities []quantity
	for _, clause := range analyzed.clauses {
		for index, word := range clause.words {
			if !isNumber(word) {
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

// countSharedNeighbors returns on how many sides the two numbers have the same word.
func (q quantity) countSharedNeighbors(other quantity) int {
	count := 0
	if q.previous != "" && q.previous == other.previous {
		count++
	}
	if q.next != "" && q.next == other.next {
		count++
	}
	return count
}

// findWrongNumber returns the source clause with a number in whose position the answer has another.
func (a *assessment) findWrongNumber() (clause, bool) {
	statedQuantities, sourceQuantities := listQuantities(a.answer), listQuantities(a.source)
	for _, stated := range statedQuantities {
		// bestAgreement is -1 when neither the source nor the prompt has the value at all.
		bestAgreement := -1
		for _, source := range slices.Concat(sourceQuantities, listQuantities(a.prompt)) {
			if source.word.Stem == stated.word.Stem {
				bestAgreement = max(bestAgreement, stated.countSharedNeighbors(source))
			}
		}
		for _, source := range sourceQuantities {
			sharedCount := stated.countSharedNeighbors(source)
			isOmitted := !slices.ContainsFunc(statedQuantities, func(other quantity) bool { return other.word.Stem == source.word.Stem })
			// "one" is often a pronoun, so only its position can show that it is a count.
			isAboutSameThing := stated.word.Folded != "one" && source.word.Folded != "one" &&
				(len(stated.clause.terms) <= 2 || measureTopicShare(stated.clause.terms, slices.Concat(source.clause.terms, a.prompt.terms)) >= minAlignedShare/2)
			isReplaced := bestAgreement < 0 && isOmitted && (isAboutSameThing || stated.next != "" && stated.next == source.next)
			isSwapped := bestAgreement >= 0 && sharedCount > bestAgreement && stated.next == source.next && source.word.Stem != stated.word.Stem && sharedCount == 2
			if isReplaced || isSwapped {
				return source.clause, true
			}
		}
	}
	return clause{}, false
}
