package builtingrader

import (
	"slices"
	"strings"

	"dogear/server/internal/studyengine/textanalysis"
)

// An answer that omits more than one word in maxOmissionInterval is a paraphrase, whose new words may be synonyms that the thesaurus lacks.
const maxOmissionInterval = 3

// substitution is a word of the source with the word that the answer has in its position.
type substitution struct {
	expected, stated term
}

// findSubstitution returns a fault if the answer repeats a source clause with another term in place of one of its own.
func (a *assessment) findSubstitution() (fault, bool) {
	for _, stated := range a.answer.clauses {
		aligned := a.listAlignedClauses(stated)
		isStatedBySource := slices.ContainsFunc(aligned, func(source clause) bool {
			return len(listUnmatchedTerms(stated.terms, slices.Concat(source.terms, a.prompt.terms))) == 0
		})
		if len(aligned) == 0 || isStatedBySource {
			continue
		}
		if replaced, isFound := findReplacedTerm(stated, aligned[0], a.prompt); isFound && a.namesAnotherThing(replaced, stated) {
			return fault{kind: faultWrongTerm, sourceClause: aligned[0], replaced: replaced}, true
		}
	}
	return fault{}, false
}

// findReplacedTerm reports false unless stated has exactly one new term, between the neighbours of a term that it lacks.
func findReplacedTerm(stated, source clause, prompt text) (substitution, bool) {
	added := listUnmatchedTerms(stated.terms, slices.Concat(source.terms, prompt.terms))
	missing := listUnmatchedTerms(source.terms, slices.Concat(stated.terms, prompt.terms))
	if len(added) != 1 || isNumber(added[0].Word) || len(missing) > max(1, len(source.terms)/maxOmissionInterval) {
		return substitution{}, false
	}
	previous, next := stated.getNeighbors(added[0])
	for _, expected := range missing {
		if expectedPrevious, expectedNext := source.getNeighbors(expected); previous == expectedPrevious && next == expectedNext {
			return substitution{expected: expected, stated: added[0]}, true
		}
	}
	return substitution{}, false
}

func listUnmatchedTerms(terms, others []term) []term {
	return slices.DeleteFunc(slices.Clone(terms), func(next term) bool { return findBestMatch(next, others) > 0 })
}

var articles = textanalysis.NewWordSet(`a an the`)

// listStems returns the stems of the clause's words, without articles.
func (c clause) listStems() []string {
	var stems []string
	for _, word := range c.words {
		if !articles[word.Folded] {
			stems = append(stems, word.Stem)
		}
	}
	return stems
}

// getNeighbors returns the stems before and after the first use of target. One is empty at an end of the clause.
func (c clause) getNeighbors(target term) (previous, next string) {
	stems := c.listStems()
	index := slices.Index(stems, target.Stem)
	return strings.Join(stems[max(0, index-1):index], ""), strings.Join(stems[index+1:min(len(stems), index+2)], "")
}

// namesAnotherThing tells a wrong term from a synonym: both words are names or technical terms, or the pages use
// the stated word between the same neighbours, about something else.
func (a *assessment) namesAnotherThing(replaced substitution, stated clause) bool {
	isTechnical := func(next term) bool { return next.weight >= textanalysis.SpecialistRarity && len(next.groups) == 0 }
	areNames := replaced.expected.IsCapitalized() && replaced.stated.IsCapitalized() && replaced.expected.ByteStart > 0
	if areNames || isTechnical(replaced.expected) && isTechnical(replaced.stated) && replaced.stated.isListed {
		return true
	}
	stems := stated.listStems()
	index := slices.Index(stems, replaced.stated.Stem)
	const frameLength = 3
	before, after := stems[max(0, index+1-frameLength):index+1], stems[index:min(len(stems), index+frameLength)]
	return slices.ContainsFunc(a.listContextClauses(), func(other clause) bool {
		otherStems := other.listStems()
		return len(before) == frameLength && containsRun(otherStems, before) || len(after) == frameLength && containsRun(otherStems, after)
	})
}

// listContextClauses returns the clauses of the source and the sentences of its pages.
func (a *assessment) listContextClauses() []clause {
	clauses := slices.Clone(a.source.clauses)
	for _, sentence := range textanalysis.AnalyzePages(a.request.Pages).Sentences {
		clauses = append(clauses, clause{words: sentence.Words})
	}
	return clauses
}

func containsRun(stems, run []string) bool {
	for index := 0; index+len(run) <= len(stems); index++ {
		if slices.Equal(stems[index:index+len(run)], run) {
			return true
		}
	}
	return false
}
