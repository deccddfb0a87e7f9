package builtingrader

import (
	"regexp"
	"slices"
	"strings"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

const (
	// relatedMatch is the credit for a synonym, or for a word of the same family.
	relatedMatch = 0.6
	// minFamilyPrefixLength is the shared beginning that makes "reusable" and "reusability" one family.
	minFamilyPrefixLength = 5
	// minMisspeltLength is the length from which a word one edit away is taken for a misspelling.
	minMisspeltLength = 5
	// minTwiceMisspeltLength is the same for two edits.
	minTwiceMisspeltLength = 8
)

// term is a content word.
type term struct {
	textanalysis.Word
	// weight is the word's rarity.
	weight float64
	// isListed is false for a word that the dictionary lacks, which may be misspelt.
	isListed bool
	// groups are the word's thesaurus groups.
	groups []int
}

// clause is a part of a sentence that states one thing.
type clause struct {
	text  string
	words []textanalysis.Word
	terms []term
}

// text is an analysed prompt, answer or source.
type text struct {
	words []textanalysis.Word
	// terms has each content word once.
	terms   []term
	clauses []clause
}

// qualifiers are the stop words that can be the point of an answer.
var qualifiers = textanalysis.NewWordSet(`once only before after most each both all same`)

var clauseBoundaryPattern = regexp.MustCompile(
	`[;:] |,? (?:(?:but|whereas|because|so that|so it|so they|although) )|, (?:and|so|while|which|since|then) `)

func (g *Grader) analyzeText(raw string) text {
	var analyzed text
	for _, sentence := range analyzeDocument(raw).Sentences {
		for _, part := range clauseBoundaryPattern.Split(sentence.GetProse(), -1) {
			next := g.analyzeClause(part)
			analyzed.clauses = append(analyzed.clauses, next)
			analyzed.words = append(analyzed.words, next.words...)
			analyzed.terms = append(analyzed.terms, next.terms...)
		}
	}
	analyzed.terms = removeRepeats(analyzed.terms)
	return analyzed
}

func analyzeDocument(raw string) *textanalysis.Document {
	return textanalysis.AnalyzePages([]studyengine.Page{{Text: raw}})
}

func (g *Grader) analyzeClause(raw string) clause {
	analyzed := clause{text: strings.Trim(raw, " .,;:\n"), words: textanalysis.SplitWords(raw)}
	for index := range analyzed.words {
		word := &analyzed.words[index]
		if value, isNumber := readNumber(raw, *word); isNumber {
			word.Stem = value
		}
		if !word.IsStopWord || qualifiers[word.Folded] {
			analyzed.terms = append(analyzed.terms, term{
				Word:     *word,
				weight:   textanalysis.MeasureRarity(*word, g.dictionary),
				isListed: g.dictionary.Contains(word.Folded),
				groups:   groupsByStem[word.Stem],
			})
		}
	}
	analyzed.terms = removeRepeats(analyzed.terms)
	return analyzed
}

// listImpliedTerms returns the terms of source that answer has in a form that is not a term: a compound
// written as two words ("post-fix"), or "one" for "1".
func listImpliedTerms(answer, source text) []term {
	isWritten := map[string]bool{}
	for index, word := range answer.words {
		if isNumber(word) {
			isWritten[word.Stem] = true
		}
		if index > 0 {
			isWritten[answer.words[index-1].Folded+word.Folded] = true
		}
	}
	return slices.DeleteFunc(slices.Clone(source.terms), func(next term) bool { return !isWritten[next.Folded] })
}

func removeRepeats(terms []term) []term {
	isSeen := map[string]bool{}
	return slices.DeleteFunc(slices.Clone(terms), func(next term) bool {
		wasSeen := isSeen[next.Stem]
		isSeen[next.Stem] = true
		return wasSeen
	})
}

func containsStem(terms []term, stem string) bool {
	return slices.ContainsFunc(terms, func(other term) bool { return other.Stem == stem })
}

// subtractTerms returns the terms whose stem is not in others.
func subtractTerms(terms, others []term) []term {
	return slices.DeleteFunc(slices.Clone(terms), func(next term) bool { return containsStem(others, next.Stem) })
}

// measureMatchedShare returns the weighted share of terms that have a match in others.
func measureMatchedShare(terms, others []term) float64 {
	matchedWeight, totalWeight := 0.0, 0.0
	for _, next := range terms {
		matchedWeight += next.weight * findBestMatch(next, others)
		totalWeight += next.weight
	}
	if totalWeight == 0 {
		return 0
	}
	return matchedWeight / totalWeight
}

func findBestMatch(target term, others []term) float64 {
	if containsStem(others, target.Stem) || slices.ContainsFunc(others, func(other term) bool { return isMisspelling(target, other) }) {
		return 1
	}
	if slices.ContainsFunc(others, func(other term) bool { return isRelated(target, other) }) {
		return relatedMatch
	}
	return 0
}

// isMisspelling reports whether one word is in the dictionary and the other is a near miss of it.
func isMisspelling(first, second term) bool {
	length, maxEditCount := min(len(first.Folded), len(second.Folded)), 1
	if length >= minTwiceMisspeltLength {
		maxEditCount++
	}
	return first.isListed != second.isListed && length >= minMisspeltLength &&
		areWithinEdits(first.Folded, second.Folded, maxEditCount) && canSubstitute(first, second)
}

func isRelated(first, second term) bool {
	// Two words that the dictionary lacks may be a misspelling or two technical terms.
	isNearMiss := !first.isListed && !second.isListed && len(first.Folded) >= minMisspeltLength && areWithinEdits(first.Folded, second.Folded, 1)
	return (isNearMiss || sharesGroup(first.groups, second.groups) || isSameFamily(first.Stem, second.Stem)) && canSubstitute(first, second)
}

func canSubstitute(first, second term) bool {
	return !isNumber(first.Word) && !isNumber(second.Word) && !areOpposites(first.Stem, second.Stem)
}

// isSameFamily reports whether the shorter stem, but for its last letter, begins the longer.
func isSameFamily(first, second string) bool {
	shorterLength := min(len(first), len(second))
	prefixLength := countCommonPrefix(first, second)
	return prefixLength >= minFamilyPrefixLength && prefixLength >= shorterLength-1
}

func countCommonPrefix(first, second string) int {
	length := 0
	for length < min(len(first), len(second)) && first[length] == second[length] {
		length++
	}
	return length
}

// areWithinEdits reports whether at most maxEditCount insertions, deletions, substitutions and transpositions join the words.
func areWithinEdits(first, second string, maxEditCount int) bool {
	prefixLength := countCommonPrefix(first, second)
	first, second = first[prefixLength:], second[prefixLength:]
	if first == "" || second == "" || maxEditCount == 0 {
		return len(first)+len(second) <= maxEditCount
	}
	maxEditCount--
	isTransposed := len(first) > 1 && len(second) > 1 && first[0] == second[1] && first[1] == second[0]
	return areWithinEdits(first[1:], second[1:], maxEditCount) || areWithinEdits(first[1:], second, maxEditCount) ||
		areWithinEdits(first, second[1:], maxEditCount) || isTransposed && areWithinEdits(first[2:], second[2:], maxEditCount)
}

func containsAnyWord(words []textanalysis.Word, set map[string]bool) bool {
	return slices.ContainsFunc(words, func(word textanalysis.Word) bool { return set[word.Folded] })
}

func collectTrigrams(terms []term) map[[3]rune]bool {
	trigrams := map[[3]rune]bool{}
	for _, next := range terms {
		letters := []rune(" " + next.Folded + " ")
		for index := 3; index <= len(letters); index++ {
			trigrams[[3]rune(letters[index-3:index])] = true
		}
	}
	return trigrams
}
