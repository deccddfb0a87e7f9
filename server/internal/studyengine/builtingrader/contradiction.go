package builtingrader

import (
	"cmp"
	"slices"
	"strings"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

// minAlignedShare is the overlap from which two clauses are taken to be about the same thing.
const minAlignedShare = 0.6

var (
	negators    = textanalysis.NewWordSet(`not no never cannot cant dont doesnt didnt isnt arent wont neither none nothing false untrue`)
	denialWords = textanalysis.NewWordSet(`false untrue`)
	// limitWords make "not only" and "no more than" something other than a negation.
	limitWords = textanalysis.NewWordSet(`only just more less fewer`)
	truthWords = textanalysis.NewWordSet(`true case`)
	// implicitNegators can stand for "not" in a paraphrase, so a clause that has one has no clear polarity.
	implicitNegators = textanalysis.NewWordSet(`
		without lack lacks lacking avoid avoids avoiding prevent prevents preventing stop stops stopped block blocks blocked unable
		fail fails failed free instead rather unless except only too impossible absent absence missing non nor eliminates
		eliminate zero little few hardly rarely until unlike`)
)

// findContradiction returns a source clause that an answer clause matches in words and reverses in meaning.
func (a *assessment) findContradiction() (clause, bool) {
	// "Suppose X stopped working" is rightly answered by negating what X does.
	if a.request.Item.Mode == studyengine.ItemModeApply && containsAnyWord(a.prompt.words, implicitNegators) {
		return clause{}, false
	}
	for _, stated := range a.answer.clauses {
		aligned := a.listAlignedClauses(stated)
		if len(aligned) > 0 && !slices.ContainsFunc(aligned, func(source clause) bool { return !a.reversesMeaning(stated, source) }) &&
			!a.affirmsClause(aligned[0]) {
			return aligned[0], true
		}
	}
	return clause{}, false
}

// affirmsClause reports whether a clause of the answer states source. Another that seems to deny it is then about something else.
func (a *assessment) affirmsClause(source clause) bool {
	return slices.ContainsFunc(a.answer.clauses, func(stated clause) bool {
		return measureTopicShare(source.terms, stated.terms) >= minAlignedShare && !a.reversesMeaning(stated, source)
	})
}

// listAlignedClauses returns the source clauses that tie for the most overlap with stated.
func (a *assessment) listAlignedClauses(stated clause) []clause {
	var aligned []clause
	bestOverlap := 0.0
	for _, source := range a.listCandidateClauses(stated) {
		statedShare, sourceShare := measureTopicShare(stated.terms, source.terms), measureTopicShare(source.terms, stated.terms)
		contextShare := measureTopicShare(stated.terms, slices.Concat(source.terms, a.prompt.terms))
		isAligned := sourceShare >= minAlignedShare && contextShare >= minAlignedShare || statedShare == 1 && len(stated.terms) > 1
		switch overlap := statedShare + sourceShare; {
		case !isAligned || overlap < bestOverlap:
		case overlap > bestOverlap:
			aligned, bestOverlap = []clause{source}, overlap
		default:
			aligned = append(aligned, source)
		}
	}
	return aligned
}

// maxCandidateCount bounds the full comparisons of a clause with a long source.
const maxCandidateCount = 6

// listCandidateClauses returns the source clauses that share the most stems with stated.
func (a *assessment) listCandidateClauses(stated clause) []clause {
	if len(a.source.clauses) <= maxCandidateCount {
		return a.source.clauses
	}
	isStated := map[string]bool{}
	for _, next := range stated.terms {
		isStated[next.Stem] = true
	}
	overlaps, indexes := make([]float64, len(a.source.clauses)), make([]int, len(a.source.clauses))
	for index, source := range a.source.clauses {
		indexes[index] = index
		for _, next := range source.terms {
			if isStated[next.Stem] {
				overlaps[index] += 1/float64(len(source.terms)) + 1/float64(len(stated.terms))
			}
		}
	}
	slices.SortStableFunc(indexes, func(first, second int) int { return cmp.Compare(overlaps[second], overlaps[first]) })
	candidates := make([]clause, maxCandidateCount)
	for rank := range candidates {
		candidates[rank] = a.source.clauses[indexes[rank]]
	}
	return candidates
}

// measureTopicShare returns the share of terms that others match or oppose.
func measureTopicShare(terms, others []term) float64 {
	matchCount := 0
	for _, next := range terms {
		if findBestMatch(next, others) > 0 || negators[next.Folded] || hasOpposite(next, others) {
			matchCount++
		}
	}
	return float64(matchCount) / float64(max(1, len(terms)))
}

func hasOpposite(target term, others []term) bool {
	return slices.ContainsFunc(others, func(other term) bool { return areOpposites(target.Stem, other.Stem) })
}

func (a *assessment) reversesMeaning(stated, source clause) bool {
	isNegated := isNegative(stated, source) != isNegative(source, stated)
	positive := stated
	if isNegative(stated, source) {
		positive = source
	}
	if isNegated && containsAnyWord(positive.words, implicitNegators) {
		return false
	}
	// "not small" agrees with "large".
	return isNegated != (replacesWithOpposite(stated, source) || swapsDirection(stated, source) || swapsRoles(stated, source))
}

func isNegator(word textanalysis.Word) bool {
	return negators[word.Folded] || strings.HasSuffix(word.Folded, "n't")
}

// negationTerm stands for every way to say "not", which is part of what a negative source expects.
var negationTerm = term{Word: textanalysis.Word{Folded: "not", Stem: "not"}, weight: 0.6, isListed: true}

func (t text) hasNegation() bool {
	return slices.ContainsFunc(t.words, func(word textanalysis.Word) bool {
		return isNegator(word) || word.Folded == "without" || word.Stem == "avoid"
	})
}

// negationScopeLength is how many words after a negator it can apply to.
const negationScopeLength = 6

// isNegative reports whether target negates something that other also speaks of. "X, not Y" does not negate X.
func isNegative(target, other clause) bool {
	isNegated, isDenied := false, false
	for index, word := range target.words {
		scope := target.words[index+1 : min(len(target.words), index+1+negationScopeLength)]
		switch {
		case !isNegator(word) || len(scope) > 0 && limitWords[scope[0].Folded]:
		// "It is false that", "It is not the case that" and "... is not true" deny the whole clause.
		case denialWords[word.Folded] || len(scope) == 0 || containsAnyWord(scope[:min(2, len(scope))], truthWords):
			isDenied = true
		default:
			isNegated = isNegated || negatesSharedTerm(scope, target, other)
		}
	}
	return isNegated != isDenied
}

func negatesSharedTerm(scope []textanalysis.Word, target, other clause) bool {
	return slices.ContainsFunc(target.terms, func(next term) bool {
		isInScope := slices.ContainsFunc(scope, func(scoped textanalysis.Word) bool { return scoped.Stem == next.Stem })
		return isInScope && (findBestMatch(next, other.terms) > 0 || hasOpposite(next, subtractTerms(other.terms, target.terms)))
	})
}

// replacesWithOpposite reports whether stated has the opposite of a source word in place of that word.
func replacesWithOpposite(stated, source clause) bool {
	for _, sourceWord := range subtractWords(source.words, stated.words) {
		for _, statedWord := range subtractWords(stated.words, source.words) {
			if areOpposites(sourceWord.Stem, statedWord.Stem) && !slices.ContainsFunc(stated.words, func(word textanalysis.Word) bool {
				return areSynonyms(word.Stem, sourceWord.Stem)
			}) {
				return true
			}
		}
	}
	return false
}

func subtractWords(words, others []textanalysis.Word) []textanalysis.Word {
	return slices.DeleteFunc(slices.Clone(words), func(word textanalysis.Word) bool {
		return slices.ContainsFunc(others, func(other textanalysis.Word) bool { return other.Stem == word.Stem })
	})
}

// swapsDirection reports whether "from A to B" became "from B to A".
func swapsDirection(stated, source clause) bool {
	statedOrigin, statedDestination := findDirection(stated)
	origin, destination := findDirection(source)
	isOnlyIn := func(terms, present, absent []term) bool {
		return measureMatchedShare(subtractTerms(present, absent), terms) > 0 && measureMatchedShare(subtractTerms(absent, present), terms) == 0
	}
	return isOnlyIn(statedOrigin, destination, origin) && isOnlyIn(statedDestination, origin, destination)
}

// findDirection returns the terms between "from" and "to", and those after "to".
func findDirection(target clause) (origin, destination []term) {
	var current *[]term
	for _, word := range target.words {
		switch {
		case word.Folded == "from" && current == nil:
			current = &origin
		case (word.Folded == "to" || word.Folded == "into" || word.Folded == "towards") && current != nil:
			current = &destination
		case current != nil && !word.IsStopWord:
			*current = append(*current, term{Word: word, weight: 1, isListed: true})
		}
	}
	return origin, destination
}
