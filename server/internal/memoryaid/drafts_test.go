package memoryaid_test

import (
	"context"
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/application"
	"dogear/server/internal/extraction"
	"dogear/server/internal/jobqueue"
	"dogear/server/internal/memoryaid"
	"dogear/server/internal/model"
	"dogear/server/internal/ratelimit"
	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/builtinaid"
)

const (
	osmosisText   = "Osmosis is the spreading of water through a membrane."
	diffusionText = "Diffusion is the net movement of particles."
)

type stubEngine func(ctx context.Context) error

func (e stubEngine) DraftAid(ctx context.Context, _ studyengine.AidRequest) (studyengine.Aid, error) {
	return studyengine.Aid{Body: "A draft"}, e(ctx)
}

func getDraftPath(draftID uuid.UUID) string {
	return "/memory-aid-drafts/" + draftID.String()
}

func (f fixture) startDraft() uuid.UUID {
	f.user.CreatePage(f.chapterID, osmosisText, true)
	return f.user.StartAidDraft(f.chapterID)
}

func (f fixture) runJob(draftID uuid.UUID, engine studyengine.AidDrafter) {
	f.t.Helper()
	job := jobqueue.Job{ID: draftID, UserID: f.user.User.ID}
	require.NoError(f.t, memoryaid.NewDrafter(f.server.Backends.DB, engine).HandleJob(f.t.Context(), job))
}

func (f fixture) getDraft(draftID uuid.UUID) api.MemoryAidDraft {
	return apitest.Decode[api.MemoryAidDraft](f.user.Get(getDraftPath(draftID)))
}

func TestDraft_QuotesApprovedPagesOnly(t *testing.T) {
	f := newFixture(t)
	f.user.CreatePage(f.chapterID, diffusionText, false)
	draftID := f.startDraft()

	f.runJob(draftID, builtinaid.Drafter{})

	pairs := f.getDraft(draftID).Text.Pairs
	assert.Equal(t, []string{osmosisText, ""}, []string{pairs[0].Meaning, pairs[1].Meaning})
	assert.Empty(t, f.listAids())
}

func TestStartDraft_RefusesChapterWithoutApprovedPage(t *testing.T) {
	f := newFixture(t)
	f.user.CreatePage(f.chapterID, osmosisText, false)

	f.user.Put(getDraftPath(uuid.New()), apitest.BuildAidDraftRequest(f.chapterID)).RequireError(api.ErrorCodePageNotApproved)
}

func TestStartDraft_RefusesTermWithoutLetters(t *testing.T) {
	f := newFixture(t)
	request := apitest.BuildAidDraftRequest(f.chapterID)
	request.Terms[0] = " ?! "

	f.user.Put(getDraftPath(uuid.New()), request).RequireError(api.ErrorCodeInvalidRequest)
}

func TestStartDraft_SharesTheStudyEngineLimit(t *testing.T) {
	f := newFixture(t)
	// One event of a far slower limit under the same key leaves no room for a day.
	slowLimit := ratelimit.StudyEngineCalls
	slowLimit.Count, slowLimit.Period = 1, 24*time.Hour
	require.NoError(t, f.server.Backends.Limiter.Consume(t.Context(), slowLimit, f.user.User.ID.String(), 1))

	f.user.Put(getDraftPath(uuid.New()), apitest.BuildAidDraftRequest(f.chapterID)).RequireError(api.ErrorCodeRateLimited)
}

func TestSuggestTerms_ReadsApprovedPagesOnly(t *testing.T) {
	f := newFixture(t)
	f.user.CreatePage(f.chapterID, osmosisText, true)
	f.user.CreatePage(f.chapterID, diffusionText, false)

	suggestions := apitest.Decode[api.MemoryAidTerms](f.user.Post("/memory-aid-terms", apitest.JSON{"chapterId": f.chapterID}))

	assert.Contains(t, suggestions.Terms, "osmosis")
	assert.NotContains(t, suggestions.Terms, "diffusion")
	f.user.Post("/memory-aid-terms", apitest.JSON{"chapterId": f.chapterID, "passage": diffusionText}).RequireError(api.ErrorCodePageNotApproved)
}

func TestDraft_FailsIfApprovalIsWithdrawnBeforeTheJobRuns(t *testing.T) {
	f := newFixture(t)
	draftID := f.startDraft()
	f.user.SendPageText(f.user.ListPages()[0], "Edited", false).RequireStatus(http.StatusOK)

	f.runJob(draftID, builtinaid.Drafter{})

	assert.Equal(t, new(api.ErrorCodePageNotApproved), f.getDraft(draftID).FailureCode)
}

func TestDraft_ReportsEngineFailure(t *testing.T) {
	f := newFixture(t)
	draftID := f.startDraft()

	f.runJob(draftID, stubEngine(func(context.Context) error { return errors.New("endpoint is down") }))

	assert.Equal(t, api.MemoryAidDraft{Status: api.MemoryAidDraftStatusFailed, FailureCode: new(api.ErrorCodeDraftFailed)}, f.getDraft(draftID))
}

func TestDeleteDraft_CancelsTheRunningEngine(t *testing.T) {
	f := newFixture(t)
	draftID := f.startDraft()

	f.runJob(draftID, stubEngine(func(ctx context.Context) error {
		f.user.Delete(getDraftPath(draftID)).RequireStatus(http.StatusNoContent)
		<-ctx.Done()
		assert.ErrorIs(t, ctx.Err(), context.Canceled)
		return ctx.Err()
	}))

	f.user.Get(getDraftPath(draftID)).RequireError(api.ErrorCodeNotFound)
}

func TestDraft_StoresNothingAfterItsChapterIsDeleted(t *testing.T) {
	f := newFixture(t)
	draftID := f.startDraft()

	f.runJob(draftID, stubEngine(func(context.Context) error {
		f.user.Delete("/chapters/" + f.chapterID.String()).RequireStatus(http.StatusNoContent)
		return nil
	}))

	var drafts []model.MemoryAidDraft
	require.NoError(t, f.server.Backends.DB.Query(t.Context()).Find(&drafts, "id = ?", draftID).Error)
	assert.Empty(t, drafts)
}

func TestReconcile_DeletesExpiredDrafts(t *testing.T) {
	f := newFixture(t)
	draftID := f.startDraft()

	require.NoError(t, application.Reconcile(t.Context(), f.server.Backends, time.Now().Add(time.Hour)))

	f.user.Get(getDraftPath(draftID)).RequireError(api.ErrorCodeNotFound)
}

func TestWorker_CompletesDraftThatRedisLost(t *testing.T) {
	f := newFixture(t)
	draftID := f.startDraft()
	require.NoError(t, f.server.Backends.Redis.FlushAll(t.Context()).Err())

	f.server.StartWorker(t, apitest.NewStubEngine(extraction.Result{}))

	isComplete := func() bool { return f.getDraft(draftID).Status == api.MemoryAidDraftStatusComplete }
	require.Eventually(t, isComplete, time.Minute, 20*time.Millisecond)
}
