// Package builtintutor answers questions by selecting and arranging sentences of the pages.
// It adds headings and short notes, and never a fact.
package builtintutor

import (
	"context"
	"slices"
	"strings"
	"sync"

	"dogear/server/internal/lexicon"
	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/retrieval"
	"dogear/server/internal/studyengine/textanalysis"
)

// Tutor is the built-in studyengine.Tutor. It is safe for concurrent use.
type Tutor struct {
	dictionary *lexicon.Lexicon
}

// New returns a tutor that takes word frequencies from dictionary.
func New(dictionary *lexicon.Lexicon) *Tutor {
	return &Tutor{dictionary: dictionary}
}

// GetName returns studyengine.EngineBuiltIn.
func (*Tutor) GetName() studyengine.EngineName {
	return studyengine.EngineBuiltIn
}

// AnswerQuestion writes the whole answer at once and never fails.
func (t *Tutor) AnswerQuestion(_ context.Context, request studyengine.TutorRequest, writer studyengine.AnswerWriter) error {
	asked := parseQuestion(request.Question)
	pages, isFound := selectNamedPages(request.Pages, asked.pageLabels)
	request.Pages = pages
	composer := t.newComposer(request)

	composed := newMissingPageAnswer(asked.pageLabels)
	if isFound {
		composed = composer.composeAnswer(composer.resolveReferences(asked))
	}
	composer.writeAnswer(composed, writer)
	return nil
}

// selectNamedPages narrows pages to the range that a question names, if it names one.
func selectNamedPages(pages []studyengine.Page, labels [2]string) ([]studyengine.Page, bool) {
	if labels[0] == "" {
		return pages, true
	}
	var indexes []int
	for index, page := range pages {
		if strings.EqualFold(page.Label, labels[0]) || strings.EqualFold(page.Label, labels[1]) {
			indexes = append(indexes, index)
		}
	}
	if len(indexes) == 0 {
		return nil, false
	}
	return pages[slices.Min(indexes) : slices.Max(indexes)+1], true
}

// composer holds the analysis behind one answer.
type composer struct {
	request        studyengine.TutorRequest
	dictionary     *lexicon.Lexicon
	document       *textanalysis.Document
	index          *retrieval.Index
	getDefinitions func() []textanalysis.Definition
	getKeyTerms    func() []textanalysis.KeyTerm
}

func (t *Tutor) newComposer(request studyengine.TutorRequest) *composer {
	document := textanalysis.AnalyzePages(request.Pages)
	getDefinitions := sync.OnceValue(document.FindDefinitions)
	return &composer{
		request:        request,
		dictionary:     t.dictionary,
		document:       document,
		index:          retrieval.NewIndex(document, t.dictionary),
		getDefinitions: getDefinitions,
		getKeyTerms: sync.OnceValue(func() []textanalysis.KeyTerm {
			return document.FindKeyTerms(getDefinitions(), t.dictionary)
		}),
	}
}

func (c *composer) composeAnswer(asked resolvedQuestion) answer {
	composed := c.composeForIntent(asked)
	if len(composed.listSentenceIndexes()) > 0 && c.request.ReplacedAnswer == c.formatAnswer(composed) {
		return c.composeAlternative(asked, composed)
	}
	return composed
}

func (c *composer) composeForIntent(asked resolvedQuestion) answer {
	switch asked.intent {
	case intentGreeting:
		return c.composeInvitation("Ask me about your pages")
	case intentThanks:
		return c.composeInvitation("You’re welcome")
	case intentPractice:
		return newNoteAnswer("Ready to test yourself?", "The Practise tab asks you questions from these pages, and marks your answers.")
	case intentSummary:
		return c.composeSummary(asked.query, nil)
	case intentKeyTerms:
		return c.composeKeyTerms()
	case intentSimpler:
		return c.composeSimpler(asked)
	case intentMore:
		return c.composeMore(asked)
	case intentExample:
		return c.composeExamples(asked.query)
	case intentComparison:
		return c.composeComparison(asked.question)
	default:
		return c.composeExplanation(asked.question)
	}
}

// countByDepth is a number of sentences for each depth.
type countByDepth struct{ brief, standard, detailed int }

func (c *composer) getCount(counts countByDepth) int {
	switch c.request.Depth {
	case studyengine.DepthBrief:
		return counts.brief
	case studyengine.DepthDetailed:
		return counts.detailed
	default:
		return counts.standard
	}
}

func takeFirst[Element any](elements []Element, count int) []Element {
	return slices.Clip(elements[:min(count, len(elements))])
}
