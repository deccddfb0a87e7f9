package application

import (
	"dogear/server/internal/config"
	"dogear/server/internal/lexicon"
	"dogear/server/internal/llm"
	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/builtindrafter"
	"dogear/server/internal/studyengine/builtingrader"
	"dogear/server/internal/studyengine/builtintutor"
	"dogear/server/internal/studyengine/llmtutor"
)

// StudyEngines holds one implementation of each study job.
type StudyEngines struct {
	Tutor studyengine.Tutor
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
	engines.Tutor = llmtutor.New(client, dictionary)
	return engines, nil
}
