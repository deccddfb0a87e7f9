package builtintutor

import (
	"slices"

	"dogear/server/internal/studyengine/retrieval"
	"dogear/server/internal/studyengine/textanalysis"
)

const (
	// minAnswerability is the probability from which the tutor answers.
	minAnswerability = 0.5
	// fullCoverage allows for rounding in a sum of weights.
	fullCoverage = 0.999
)

// aspectWords name a side of a subject. Pages describe that side without using the word.
var aspectWords = textanalysis.NewWordSet(`
	function functions role purpose job point importance important matter matters work works use uses used useful
	main need needed occur occurs types stages steps parts ways features properties different made know`)

// finding is the outcome of searching the pages for a query.
type finding struct {
	retrieval.Result
	query     retrieval.Query
	isCovered bool
}

// findAnswer searches for query and, if the pages lack part of it, again without its aspect words.
func (c *composer) findAnswer(query retrieval.Query) finding {
	found := c.search(query)
	subjectTerms := slices.DeleteFunc(slices.Clone(query.Terms), func(term textanalysis.Word) bool { return aspectWords[term.Folded] })
	if found.isCovered && len(found.AbsentTerms) == 0 || len(subjectTerms) == len(query.Terms) || len(subjectTerms) == 0 || len(subjectTerms) > maxTopicTermCount {
		return found
	}
	return c.search(query.WithOnlyTerms(subjectTerms))
}

func (c *composer) search(query retrieval.Query) finding {
	result := c.index.Search(query)
	isCovered := len(result.Matches) > 0 && (result.Answerability >= minAnswerability || result.Matches[0].Coverage >= fullCoverage)
	return finding{Result: result, query: query, isCovered: isCovered}
}

func (f finding) countMatchedStems(words []textanalysis.Word) int {
	matched := map[string]bool{}
	for _, word := range words {
		if f.MatchedStems[word.Stem] {
			matched[word.Stem] = true
		}
	}
	return len(matched)
}

// isPhraseOf reports whether the query's terms stand together in sentence.
func (f finding) isPhraseOf(sentence textanalysis.Sentence) bool {
	runLength := 0
	for _, stem := range textanalysis.ListContentStems(sentence.Words) {
		if runLength++; !f.MatchedStems[stem] {
			runLength = 0
		}
		if runLength == len(f.query.Terms) {
			return true
		}
	}
	return false
}

func (f finding) isSamePhrase(words []textanalysis.Word) bool {
	termCount := len(f.query.Terms)
	return len(textanalysis.ListContentStems(words)) == termCount && f.countMatchedStems(words) == termCount
}

// isSubjectOf reports whether sentence opens with the topic, and not with a longer term that
// ends in it: "Facilitated diffusion needs…" is not about diffusion.
func (f finding) isSubjectOf(sentence textanalysis.Sentence) bool {
	for _, word := range takeFirst(sentence.Words, subjectWordCount) {
		if !word.IsStopWord {
			return f.MatchedStems[word.Stem]
		}
	}
	return false
}
