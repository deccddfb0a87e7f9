package memoryaid

import (
	"context"
	"log/slog"
	"time"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/database"
	"dogear/server/internal/jobqueue"
	"dogear/server/internal/model"
	"dogear/server/internal/studyengine"
	"dogear/server/internal/usertext"
)

const draftingQueue jobqueue.Queue = "aid_drafting"

const (
	draftingConcurrency = 2
	// stopPollInterval bounds how long an engine keeps running after its draft is deleted.
	stopPollInterval = 250 * time.Millisecond
)

// Drafter runs the drafting jobs.
type Drafter struct {
	db     *database.DB
	engine studyengine.AidDrafter
}

// NewDrafter returns a Drafter.
func NewDrafter(db *database.DB, engine studyengine.AidDrafter) *Drafter {
	return &Drafter{db: db, engine: engine}
}

// NewPool returns the workers that run HandleJob.
func (d *Drafter) NewPool() jobqueue.Pool {
	return jobqueue.Pool{Queues: []jobqueue.Queue{draftingQueue}, Concurrency: draftingConcurrency, Handle: d.HandleJob}
}

// HandleJob completes or fails the draft that job names. An engine's failure is final, since the learner is waiting.
func (d *Drafter) HandleJob(ctx context.Context, job jobqueue.Job) error {
	draft, err := findDraft(ctx, d.db, job.UserID, job.ID)
	if apperror.GetCode(err) == api.ErrorCodeNotFound {
		return nil
	}
	if err != nil || draft.Status != api.MemoryAidDraftStatusPending {
		return err
	}
	pages, err := loadApprovedPages(ctx, d.db, draft.UserID, draft.ChapterID, model.GetOrZero(draft.Request.Passage))
	if apperror.GetCode(err) == api.ErrorCodePageNotApproved {
		return failDraft(ctx, d.db, draft, api.ErrorCodePageNotApproved)
	}
	if err != nil {
		return err
	}
	aid, err := d.runEngine(ctx, draft, pages)
	if err != nil {
		slog.WarnContext(ctx, "aid drafting ended without a result", "draft_id", draft.ID, "error", err)
		return failDraft(ctx, d.db, draft, api.ErrorCodeDraftFailed)
	}
	draft.Status, draft.Text = api.MemoryAidDraftStatusComplete, new(convertAid(aid))
	return storeDraftResult(ctx, d.db, draft)
}

func (d *Drafter) runEngine(ctx context.Context, draft model.MemoryAidDraft, pages []studyengine.Page) (studyengine.Aid, error) {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	go jobqueue.RunPeriodically(ctx, "draft stop check", stopPollInterval, func(ctx context.Context) error {
		_, err := findDraft(ctx, d.db, draft.UserID, draft.ID)
		if apperror.GetCode(err) == api.ErrorCodeNotFound {
			cancel()
		}
		return err
	})
	return d.engine.DraftAid(ctx, studyengine.AidRequest{
		Type:      studyengine.AidType(draft.Request.Type),
		Pages:     pages,
		Terms:     draft.Request.Terms,
		Passage:   model.GetOrZero(draft.Request.Passage),
		Places:    model.GetOrZero(draft.Request.Places),
		Variation: draft.Request.Variation,
	})
}

// The limits of MemoryAidText in the OpenAPI file, in characters.
const (
	maxLineLength      = 200
	maxParagraphLength = 1000
	maxBodyLength      = 10_000
)

// convertAid truncates an engine's output, so that the learner can save it.
func convertAid(aid studyengine.Aid) api.MemoryAidText {
	text := api.MemoryAidText{
		Title:       usertext.Truncate(aid.Title, maxLineLength),
		Body:        usertext.Truncate(aid.Body, maxBodyLength),
		Terms:       aid.Terms,
		IsGenerated: true,
	}
	for _, pair := range aid.Pairs {
		cue, meaning := usertext.Truncate(pair.Cue, maxParagraphLength), usertext.Truncate(pair.Meaning, maxParagraphLength)
		text.Pairs = append(text.Pairs, api.MemoryAidPair{Term: pair.Term, Cue: cue, Meaning: meaning})
	}
	for order, locus := range aid.Loci {
		place, item := usertext.Truncate(locus.Place, maxLineLength), usertext.Truncate(locus.Item, maxParagraphLength)
		text.Loci = append(text.Loci, api.Locus{Order: order, Place: place, Item: item})
	}
	return normalizeText(text)
}
