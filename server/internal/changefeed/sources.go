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
	newSource(model.Page.ToAPI, func(set *api.ChangeSet, list *[]api.Page) { set.Pages = list }),
	newSource(model.MemoryAid.ToAPI, func(set *api.ChangeSet, list *[]api.MemoryAid) { set.MemoryAids = list }),
	newSource(model.TutorSession.ToAPI, func(set *api.ChangeSet, list *[]api.TutorSession) { set.TutorSessions = list }),
	newSource(model.TutorMessage.ToAPI, func(set *api.ChangeSet, list *[]api.TutorMessage) { set.TutorMessages = list }),
	newSource(model.PracticeItem.ToAPI, func(set *api.ChangeSet, list *[]api.PracticeItem) { set.PracticeItems = list }),
	newSource(model.Attempt.ToAPI, func(set *api.ChangeSet, list *[]api.Attempt) { set.Attempts = list }),
	newSource(model.ErrorEntry.ToAPI, func(set *api.ChangeSet, list *[]api.ErrorEntry) { set.ErrorEntries = list }),
	newSource(model.ReviewState.ToAPI, func(set *api.ChangeSet, list *[]api.ReviewState) { set.ReviewStates = list }),
}
