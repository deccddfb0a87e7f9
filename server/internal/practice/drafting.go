package practice

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/chaptertext"
	"dogear/server/internal/database"
	"dogear/server/internal/jobqueue"
	"dogear/server/internal/model"
	"dogear/server/internal/ratelimit"
	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
	"dogear/server/internal/usertext"
)

const draftingConcurrency = 2

// Drafter brings a page's items up to date with its approved text.
type Drafter struct {
	db      *database.DB
	limiter *ratelimit.Limiter
	engine  studyengine.ItemDrafter
}

// NewDrafter returns a Drafter.
func NewDrafter(db *database.DB, limiter *ratelimit.Limiter, engine studyengine.ItemDrafter) *Drafter {
	return &Drafter{db: db, limiter: limiter, engine: engine}
}

// NewPool returns the workers that run HandleJob.
func (d *Drafter) NewPool() jobqueue.Pool {
	return jobqueue.Pool{Queues: []jobqueue.Queue{draftingQueue}, Concurrency: draftingConcurrency, Handle: d.HandleJob}
}

// HandleJob drafts the items of the page that job names. It starts again if the page changes
// meanwhile, because the queue ignores a job whose id is already running.
func (d *Drafter) HandleJob(ctx context.Context, job jobqueue.Job) error {
	for {
		page, isPending, err := findPendingPage(d.db.Query(ctx), job)
		if err != nil || !isPending {
			return err
		}
		drafts, err := d.draftItems(ctx, page)
		if err != nil {
			return err
		}
		err = d.db.RunUserTransaction(ctx, job.UserID, func(tx *database.UserTransaction) error {
			return completeDraft(tx, page, drafts)
		})
		if err != nil && apperror.GetCode(err) != api.ErrorCodeAccountDeleted {
			return err
		}
	}
}

// completeDraft stores nothing, and leaves the draft pending, if page has changed since it was read.
func completeDraft(tx *database.UserTransaction, page model.Page, drafts []studyengine.Item) error {
	current, isPending, err := findPendingPage(tx.Query(), jobqueue.Job{ID: page.ID, UserID: page.UserID})
	if err != nil || !isPending || current.ChangeSequence != page.ChangeSequence {
		return err
	}
	if page.Status == api.PageStatusApproved {
		if err := storeItems(tx, page, drafts); err != nil {
			return err
		}
	}
	return deletePendingDraft(tx, page.ID)
}

func (d *Drafter) draftItems(ctx context.Context, page model.Page) ([]studyengine.Item, error) {
	chapterPages, err := chaptertext.ListApprovedPages(d.db.Query(ctx).Where("chapter_id = ?", page.ChapterID), page.UserID)
	index := slices.IndexFunc(chapterPages, func(approved studyengine.Page) bool { return approved.ID == page.ID.String() })
	if err != nil || index < 0 {
		return nil, err
	}
	if err := d.limiter.Consume(ctx, ratelimit.StudyEngineCalls, page.UserID.String(), 1); err != nil {
		return nil, err
	}
	drafts, err := d.engine.DraftItems(ctx, studyengine.ItemRequest{Page: chapterPages[index], ChapterPages: chapterPages})
	if err != nil {
		return nil, fmt.Errorf("draft items of page id=%s: %w", page.ID, err)
	}
	return drafts, nil
}

// storeItems marks the page's items whose passage is gone, and adds the drafts about other passages.
func storeItems(tx *database.UserTransaction, page model.Page, drafts []studyengine.Item) error {
	items, err := listPageItems(tx, page)
	if err != nil {
		return err
	}
	for index := range items {
		item := &items[index]
		if isSourceChanged := !containsPassage(page.EditedText, item.PassageText); isSourceChanged != item.IsSourceChanged {
			item.IsSourceChanged = isSourceChanged
			if err := tx.UpdateRecord(item); err != nil {
				return err
			}
		}
	}
	for _, draft := range drafts {
		item, isOnPage := buildItem(page, draft)
		isCovered := slices.ContainsFunc(items, func(stored model.PracticeItem) bool {
			return stored.Mode == item.Mode && stored.PassageText == item.PassageText
		})
		if !isOnPage || isCovered {
			continue
		}
		// The id derives from the mode and the passage, so a deleted item does not come back in other words.
		if err := tx.CreateRecord(&item); err != nil && apperror.GetCode(err) != api.ErrorCodeRecordDeleted {
			return err
		}
	}
	return nil
}

// buildItem reports false for a draft whose passage is not on the page.
func buildItem(page model.Page, draft studyengine.Item) (model.PracticeItem, bool) {
	textBefore, _, isFound := strings.Cut(page.EditedText, draft.Passage)
	passageStart := textanalysis.CountUTF16Units(textBefore)
	identity := string(draft.Mode) + " " + usertext.NormalizeLine(draft.Passage)
	item := model.PracticeItem{
		SyncedRecord:  model.SyncedRecord{ID: uuid.NewSHA1(page.ID, []byte(identity))},
		ChapterID:     page.ChapterID,
		Mode:          api.PracticeMode(draft.Mode),
		SourcePageIDs: []uuid.UUID{page.ID},
		PassageText:   draft.Passage,
		PassageStart:  &passageStart,
		PassageEnd:    new(passageStart + textanalysis.CountUTF16Units(draft.Passage)),
	}
	err := applyWording(&item, api.PracticeItemUpdate{Prompt: &draft.Prompt, Choices: &draft.Choices, AnswerKey: &draft.AnswerKey})
	return item, err == nil && isFound && draft.Passage != ""
}

// containsPassage ignores differences in white space, such as a paragraph that the learner rejoined.
func containsPassage(pageText, passage string) bool {
	return strings.Contains(usertext.NormalizeLine(pageText), usertext.NormalizeLine(passage))
}
