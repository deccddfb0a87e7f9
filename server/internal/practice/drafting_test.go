package practice_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/apperror"
	"dogear/server/internal/application"
	"dogear/server/internal/extraction"
	"dogear/server/internal/lexicon/lexicontest"
	"dogear/server/internal/llm/llmtest"
	"dogear/server/internal/studyengine"
)

func (f fixture) waitForItems() {
	f.t.Helper()
	require.Eventually(f.t, func() bool { return len(f.listItems()) > 0 }, time.Minute, 20*time.Millisecond)
}

func TestWorker_DraftsItemsOfAnApprovedPage(t *testing.T) {
	f := newFixture(t)
	page := f.CreatePage(f.chapterID, "💧 Water\n\n"+osmosisSentence, true)
	f.server.StartWorker(t, apitest.NewStubEngine(extraction.Result{}))

	f.waitForItems()

	item := f.listItems()[0]
	assert.Equal(t, "What is osmosis?", item.Prompt)
	assert.Equal(t, []uuid.UUID{page.ID}, item.SourcePageIds)
	assert.Equal(t, osmosisSentence, item.PassageText)
	assert.Equal(t, []int{10, 44}, []int{*item.PassageStart, *item.PassageEnd})
}

func TestWorker_DraftsAfterRedisLostTheJob(t *testing.T) {
	f := newFixture(t)
	f.CreatePage(f.chapterID, osmosisSentence, true)
	require.NoError(t, f.server.Backends.Redis.FlushAll(t.Context()).Err())

	f.server.StartWorker(t, apitest.NewStubEngine(extraction.Result{}))

	f.waitForItems()
}

func TestApprovePage_EnqueuesTheDraftAtOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	page := f.CreatePage(f.chapterID, osmosisSentence, true)

	keys, err := f.server.Backends.Redis.Keys(t.Context(), "*item_drafting*"+page.ID.String()).Result()
	require.NoError(t, err)
	assert.Len(t, keys, 1)
}

func newFailingEngines(t *testing.T) application.StudyEngines {
	t.Helper()
	settings := llmtest.Start(t, func(call *llmtest.Call) { call.Writer.WriteHeader(http.StatusInternalServerError) })
	engines, err := application.NewStudyEngines(settings, lexicontest.Load(t))
	require.NoError(t, err)
	return engines
}

func TestDraftJob_UsesTheBuiltInEngineWhenTheEndpointFails(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	items := f.draftItems(f.CreatePage(f.chapterID, osmosisSentence, true), newFailingEngines(t).ItemDrafter)

	assert.Equal(t, "What is osmosis?", items[0].Prompt)
}

func TestDraftJob_GivesTheEngineOnlyApprovedText(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	approved := f.CreatePage(f.chapterID, osmosisSentence, true)
	unapproved := f.CreatePage(f.chapterID, "Never approved.", false)
	withdrawn := f.CreatePage(f.chapterID, enzymeSentence, true)
	f.saveText(withdrawn, "Edited after approval.", false)
	var requests []studyengine.ItemRequest

	for _, page := range []api.Page{approved, unapproved, withdrawn} {
		f.draftItems(page, stubDrafter(func(request studyengine.ItemRequest) []studyengine.Item {
			requests = append(requests, request)
			return nil
		}))
	}

	require.Len(t, requests, 1)
	assert.Equal(t, osmosisSentence, requests[0].Page.Text)
	assert.Equal(t, []studyengine.Page{requests[0].Page}, requests[0].ChapterPages)
}

func TestDraftJob_DropsADraftWhosePassageIsNotOnThePage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Empty(t, f.draftItems(f.CreatePage(f.chapterID, osmosisSentence, true), newPassageDrafter("Why?", enzymeSentence, "")))
}

func TestDraftJob_StartsAgainWhenThePageIsApprovedWithOtherTextMeanwhile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	page := f.CreatePage(f.chapterID, osmosisSentence, true)

	items := f.draftItems(page, stubDrafter(func(request studyengine.ItemRequest) []studyengine.Item {
		if request.Page.Text == osmosisSentence {
			f.saveText(page, enzymeSentence, true)
		}
		return newPassageDrafter("Why?", request.Page.Text)(request)
	}))

	require.Len(t, items, 1)
	assert.Equal(t, enzymeSentence, items[0].PassageText)
}

func TestDraftJob_StoresNothingForAPageDeletedMeanwhile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	page := f.CreatePage(f.chapterID, osmosisSentence, true)

	items := f.draftItems(page, stubDrafter(func(request studyengine.ItemRequest) []studyengine.Item {
		f.Delete("/pages/" + page.ID.String()).RequireStatus(http.StatusNoContent)
		return newPassageDrafter("Why?", osmosisSentence)(request)
	}))

	assert.Empty(t, items)
}

func TestDraftJob_KeepsEditedItemsAndAddsNewOnesOnReapproval(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	page, engine := f.CreatePage(f.chapterID, osmosisSentence, true), newPassageDrafter("Why?", osmosisSentence, enzymeSentence)
	edited := apitest.Decode[api.PracticeItem](f.Patch("/practice-items/"+f.draftItems(page, engine)[0].ID.String(), apitest.JSON{"prompt": "Mine"}))

	f.saveText(page, enzymeSentence+" "+osmosisSentence, true)
	items := f.draftItems(page, engine)

	require.Len(t, items, 2)
	assert.Equal(t, edited, items[0])
	assert.Equal(t, enzymeSentence, items[1].PassageText)
}

func TestDraftJob_MarksSourceChangedWhileThePassageIsGone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	page, engine := f.CreatePage(f.chapterID, osmosisSentence, true), newPassageDrafter("Why?", osmosisSentence)
	f.CreateAttempt(f.draftItems(page, engine)[0].ID, "Water moves.")

	f.saveText(page, enzymeSentence, false)
	assert.False(t, f.draftItems(page, engine)[0].IsSourceChanged)
	f.saveText(page, enzymeSentence, true)
	assert.True(t, f.draftItems(page, engine)[0].IsSourceChanged)
	f.saveText(page, "Osmosis is the\n\ndiffusion of water.", true)
	assert.False(t, f.draftItems(page, engine)[0].IsSourceChanged)
	assert.Len(t, *f.ListChanges(0).Attempts, 1)
}

func TestDraftJob_DoesNotRestoreADeletedItemInOtherWords(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	page := f.CreatePage(f.chapterID, osmosisSentence, true)
	f.Delete("/practice-items/" + f.draftItems(page, newPassageDrafter("Why?", osmosisSentence))[0].ID.String()).RequireStatus(http.StatusNoContent)

	f.saveText(page, osmosisSentence+" "+enzymeSentence, true)

	assert.Empty(t, f.draftItems(page, newPassageDrafter("How?", osmosisSentence)))
}

func TestDraftJob_DraftsBesideAFreeRecallItem(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	page := f.CreatePage(f.chapterID, osmosisSentence+" "+enzymeSentence, true)
	f.createPageItem(page, page.EditedText)

	assert.Len(t, f.draftItems(page, newPassageDrafter("Why?", osmosisSentence)), 2)
}

func TestDraftJob_FailsForARetryPastTheRateLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	page := f.CreatePage(f.chapterID, osmosisSentence, true)
	f.exhaustEngineLimit()

	err := f.runDraftJob(page, newPassageDrafter("Why?", osmosisSentence))

	assert.Equal(t, api.ErrorCodeRateLimited, apperror.GetCode(err))
}
