package changefeed

import (
	"dogear/server/internal/api"
	"dogear/server/internal/model"
)

// sources has one line for each list of api.ChangeSet.
var sources = []source{
	newSource(model.Tombstone.ToAPI, func(set *api.ChangeSet, list *[]api.Deletion) { set.Deletions = list }),
	newSource(model.Book.ToAPI, func(set *api.ChangeSet, list *[]api.Book) { set.Books = list }),
	newSource(model.Chapter.ToAPI, func(set *api.ChangeSet, list *[]api.Chapter) { set.Chapters = list }),
	newSource(model.WordCorrection.ToAPI, func(set *api.ChangeSet, list *[]api.WordCorrection) { set.WordCorrections = list }),
	newSource(model.Page.ToAPI, func(set *api.ChangeSet, list *[]api.Page) { set.Pages = list }).
		withTextSize("octet_length(edited_text)"),
	newSource(model.MemoryAid.ToAPI, func(set *api.ChangeSet, list *[]api.MemoryAid) { set.MemoryAids = list }).
		withTextSize("pg_column_size(text)"),
	newSource(model.TutorSession.ToAPI, func(set *api.ChangeSet, list *[]api.TutorSession) { set.TutorSessions = list }),
	newSource(model.TutorMessage.ToAPI, func(set *api.ChangeSet, list *[]api.TutorMessage) { set.TutorMessages = list }).
		withTextSize("octet_length(text)"),
	newSource(model.PracticeItem.ToAPI, func(set *api.ChangeSet, list *[]api.PracticeItem) { set.PracticeItems = list }).
		withTextSize("octet_length(passage_text) + octet_length(prompt) + octet_length(answer_key)"),
	newSource(model.Attempt.ToAPI, func(set *api.ChangeSet, list *[]api.Attempt) { set.Attempts = list }).
		withTextSize("octet_length(raw_input) + octet_length(confirmed_text) + COALESCE(pg_column_size(diff), 0)"),
	newSource(model.ErrorEntry.ToAPI, func(set *api.ChangeSet, list *[]api.ErrorEntry) { set.ErrorEntries = list }).
		withTextSize("octet_length(note)"),
	newSource(model.ReviewState.ToAPI, func(set *api.ChangeSet, list *[]api.ReviewState) { set.ReviewStates = list }),
}
