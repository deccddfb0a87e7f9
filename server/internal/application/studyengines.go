package application

import (
	"time"

	"dogear/server/internal/config"
	"dogear/server/internal/lexicon"
	"dogear/server/internal/llm"
	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/aidterms"
	"dogear/server/internal/studyengine/builtinaid"
	"dogear/server/internal/studyengine/builtindrafter"
	"dogear/server/internal/studyengine/builtingrader"
	"dogear/server/internal/studyengine/builtintutor"
	"dogear/server/internal/studyengine/llmaid"
	"dogear/server/internal/studyengine/llmdrafter"
	"dogear/server/internal/studyengine/llmgrader"
	"dogear/server/internal/studyengine/llmtutor"
)

// After these, the built-in engine takes over from the language model.
const (
	// draftingTimeout leaves the fallback time within a job's timeout.
	draftingTimeout = 4 * time.Minute
	// aidDraftingTimeout is shorter, because the learner is waiting.
	aidDraftingTimeout = 2 * time.Minute
	// gradingTimeout is shorter than the app's timeout for a request.
	gradingTimeout = 25 * time.Second
)

// StudyEngines holds one implementation of each study job.
type StudyEngines struct {
	Tutor      studyengine.Tutor
	AidDrafter studyengine.AidDrafter
	// AidTerms suggests terms, whichever engine drafts from them.
	AidTerms *aidterms.Finder
	// BuiltInTutor suggests first questions, whichever engine answers them.
	BuiltInTutor *builtintutor.Tutor
	ItemDrafter  studyengine.ItemDrafter
	Grader       studyengine.Grader
}

// NewStudyEngines returns the language-model engines if settings name an endpoint, and the built-in
// ones otherwise.
func NewStudyEngines(settings config.LanguageModel, dictionary *lexicon.Lexicon) (StudyEngines, error) {
	builtInTutor := builtintutor.New(dictionary)
	engines := StudyEngines{
		Tutor:        builtInTutor,
		BuiltInTutor: builtInTutor,
		AidDrafter:   builtinaid.Drafter{},
		AidTerms:     aidterms.NewFinder(dictionary),
		ItemDrafter:  builtindrafter.New(dictionary),
		Grader:       builtingrader.New(dictionary),
	}
	if settings.BaseURL == "" {
		return engines, nil
	}
	client, err := llm.New(settings)
	if err != nil {
		return StudyEngines{}, err
	}
	engines.AidDrafter = studyengine.FallbackAidDrafter{Primary: llmaid.New(client), Fallback: engines.AidDrafter, Timeout: aidDraftingTimeout}
	engines.Tutor = llmtutor.New(client, dictionary)
	engines.ItemDrafter = studyengine.FallbackDrafter{Primary: llmdrafter.New(client), Fallback: engines.ItemDrafter, Timeout: draftingTimeout}
	engines.Grader = studyengine.FallbackGrader{Primary: llmgrader.New(client), Fallback: engines.Grader, Timeout: gradingTimeout}
	return engines, nil
}
