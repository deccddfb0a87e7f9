// Package llmtutor answers questions with a language model. The model sees numbered sentences
// and cites them by number, so every quote comes from the pages and none from the model.
package llmtutor

import (
	"cmp"
	"context"
	"errors"

	"dogear/server/internal/lexicon"
	"dogear/server/internal/llm"
	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/retrieval"
	"dogear/server/internal/studyengine/textanalysis"
)

const (
	answerTemperature = 0.2
	// A regenerated answer should differ from the one that it replaces.
	regenerationTemperature = 0.8
	// maxAttemptCount includes the retries with a halved prompt, for an endpoint whose context
	// window is smaller than configured.
	maxAttemptCount = 5
)

var errEmptyAnswer = errors.New("completion has no text")

// Tutor is the language-model studyengine.Tutor. It is safe for concurrent use.
type Tutor struct {
	client     *llm.Client
	dictionary *lexicon.Lexicon
}

// New returns a tutor that calls client and ranks sentences with dictionary.
func New(client *llm.Client, dictionary *lexicon.Lexicon) *Tutor {
	return &Tutor{client: client, dictionary: dictionary}
}

// GetName returns studyengine.EngineLanguageModel.
func (*Tutor) GetName() studyengine.EngineName {
	return studyengine.EngineLanguageModel
}

// AnswerQuestion streams the model's answer to writer.
func (t *Tutor) AnswerQuestion(ctx context.Context, request studyengine.TutorRequest, writer studyengine.AnswerWriter) error {
	document := textanalysis.AnalyzePages(request.Pages)
	ranked := rankSentences(retrieval.NewIndex(document, t.dictionary), request)
	completion := llm.Request{
		MaxOutputTokenCount: min(depthSettings[request.Depth].maxTokenCount, t.client.GetPromptBudget(0)/3),
		Temperature:         answerTemperature,
	}
	if request.ReplacedAnswer != "" {
		completion.Temperature = regenerationTemperature
	}
	budget := t.client.GetPromptBudget(completion.MaxOutputTokenCount)
	for attemptCount := 1; ; attemptCount++ {
		built := buildPrompt(document, ranked, request, budget)
		completion.Messages = built.messages
		rewriter := newCitationRewriter(document, built.sentenceIndexes, writer)
		err := t.client.StreamText(ctx, completion, rewriter.writeText)
		switch {
		case errors.Is(err, llm.ErrPromptTooLong) && !rewriter.hasWritten && attemptCount < maxAttemptCount:
			budget = llm.EstimatePromptTokenCount(built.messages) / 2
		case !rewriter.hasWritten:
			return cmp.Or(err, errEmptyAnswer)
		case errors.Is(err, llm.ErrOutputTruncated):
			writer.WriteText("…")
			return nil
		default:
			return err
		}
	}
}
