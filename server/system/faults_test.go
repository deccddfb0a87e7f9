//go:build system && linux

package system_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/model"
)

// TestFaults runs its cases in turn on one stack, so each also shows that the earlier faults left no damage.
func TestFaults(t *testing.T) {
	stack := startStack(t)
	runCase := func(name string, check func(f fixture)) {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, stack)
			defer f.deleteAccount()
			check(f)
			f.checkLiveUpdate()
		})
	}
	for _, fault := range []fault{killAPI, killRedis, stopObjectStore, stopPostgreSQL, killWorker} {
		runCase(fault.name+" during an import", func(f fixture) { f.checkImport(fault) })
		runCase(fault.name+" during a sync", func(f fixture) { f.checkSync(fault) })
	}
	runCase("worker killed during a page's last attempt", fixture.checkFailedPageRetry)

	t.Run("no file outlives the accounts", func(t *testing.T) {
		// A file that was staged when its process died is due for deletion an hour later.
		_, err := stack.ConnectDatabase(t).Exec(t.Context(), "UPDATE file_deletions SET due_at = due_at - interval '1 hour'")
		require.NoError(t, err)
		waitUntilBucketIsEmpty(t, stack)
	})
}

func (f fixture) checkImport(fault fault) {
	earlierWrites := append(f.buildPDFWrites(0, osmosisText, nucleusText), f.buildPhotoWrite(2, membraneText))
	laterWrites := slices.Concat([]write{f.buildPhotoWrite(3, osmosisText)}, f.buildPDFWrites(4, membraneText))
	cursor := f.ListChanges(0).Cursor

	f.sendThroughFault(fault, earlierWrites, laterWrites)

	restartTime := time.Now()
	pages := f.waitForPages(5)
	f.t.Logf("every page was read %.1f s after the restart", time.Since(restartTime).Seconds())
	f.assertPagesAreRead(pages, osmosisText, nucleusText, membraneText, osmosisText, membraneText)
	// A page changes once when it is created and once when it is read.
	f.assertWritesApplyOnce(slices.Concat(earlierWrites, laterWrites), cursor+2*int64(len(pages)))
}

func (f fixture) checkSync(fault fault) {
	const approvedText = membraneText + " " + osmosisText
	pages := f.importPDF(buildPDF(membraneText, nucleusText), 2)
	page, deletedPage := pages[0], pages[1]
	itemID, errorEntryID := uuid.New(), uuid.New()
	attempt := apitest.BuildAttempt(itemID, "The cell wall.")
	chapterPath, errorEntryPath := "/chapters/"+f.chapter.ID.String(), "/error-entries/"+errorEntryID.String()
	earlierWrites := []write{
		f.buildTextWrite(page.ID, page.Revision, "A draft", false),
		f.buildTextWrite(page.ID, page.Revision+1, approvedText, true),
	}
	laterWrites := []write{
		newWrite(f.t, http.MethodPatch, chapterPath, apitest.JSON{"title": "First title"}),
		newWrite(f.t, http.MethodDelete, "/pages/"+deletedPage.ID.String(), nil),
		newWrite(f.t, http.MethodPut, "/practice-items/"+itemID.String(), apitest.BuildPracticeItem(f.chapter.ID)),
		newWrite(f.t, http.MethodPost, "/attempts", attempt),
		newWrite(f.t, http.MethodPatch, "/attempts/"+attempt.ID.String(), apitest.JSON{"score": 40}),
		newWrite(f.t, http.MethodPut, errorEntryPath, api.NewErrorEntry{AttemptID: attempt.ID, CreatedAt: time.Now()}),
		newWrite(f.t, http.MethodPatch, errorEntryPath, apitest.JSON{"note": "Membrane, not wall"}),
		newWrite(f.t, http.MethodPut, "/review-states/"+uuid.NewString(), apitest.BuildReviewState(itemID)),
		newWrite(f.t, http.MethodPatch, chapterPath, apitest.JSON{"title": "Second title"}),
	}
	cursor := f.ListChanges(0).Cursor

	f.sendThroughFault(fault, earlierWrites, laterWrites)

	draftedItems := f.waitForItems(page.ID)
	writes := slices.Concat(earlierWrites, laterWrites)
	f.assertWritesApplyOnce(writes, cursor+int64(len(writes)+len(draftedItems)))
	changes := f.ListChanges(cursor)
	assert.Equal(f.t, approvedText, requireOne(f.t, changes.Pages).EditedText)
	assert.Equal(f.t, api.PageStatusApproved, requireOne(f.t, changes.Pages).Status)
	assert.Equal(f.t, deletedPage.ID, requireOne(f.t, changes.Deletions).ID)
	assert.Equal(f.t, "Second title", requireOne(f.t, changes.Chapters).Title)
	assert.Len(f.t, *changes.PracticeItems, 1+len(draftedItems))
	assert.Equal(f.t, attempt.ConfirmedText, requireOne(f.t, changes.Attempts).ConfirmedText)
	assert.Equal(f.t, new(40), requireOne(f.t, changes.Attempts).Score)
	assert.Equal(f.t, "Membrane, not wall", requireOne(f.t, changes.ErrorEntries).Note)
	assert.Equal(f.t, itemID, requireOne(f.t, changes.ReviewStates).ItemID)
}

func (f fixture) checkFailedPageRetry() {
	resumeWorkers := f.pauseWorkers()
	require.NoError(f.t, f.newOutbox().sendAll(f.t.Context(), f.buildPDFWrites(0, osmosisText)))
	// As if the page had crashed three workers already.
	_, err := f.stack.ConnectDatabase(f.t).Exec(f.t.Context(), "UPDATE extractions SET attempt_count = 3 WHERE user_id = $1", f.User.ID)
	require.NoError(f.t, err)
	unlockUser := f.lockUser()
	resumeWorkers()
	worker := f.waitForLockWaiter(f.stack.Workers)
	worker.Kill(f.t)
	killTime := time.Now()
	unlockUser()
	defer worker.Start(f.t)

	page := f.waitForPages(1)[0]
	f.t.Logf("the other worker took the job over %.1f s after the kill", time.Since(killTime).Seconds())
	require.Equal(f.t, api.PageStatusFailed, page.Status)

	f.Post("/pages/"+page.ID.String()+"/ocr", apitest.JSON{"extractionId": uuid.New()}).RequireStatus(http.StatusOK)
	f.assertPagesAreRead(f.waitForPages(1), osmosisText)
}

// assertWritesApplyOnce checks the number of changes, also after a device that lost every response sends writes again.
func (f fixture) assertWritesApplyOnce(writes []write, expectedCursor int64) {
	f.t.Helper()
	changes := f.ListChanges(0)
	assert.Equal(f.t, expectedCursor, changes.Cursor)
	require.NoError(f.t, f.newOutbox().sendAll(f.t.Context(), writes))
	assert.Equal(f.t, changes, f.ListChanges(0))
}

func (f fixture) buildPhotoWrite(sortOrder int, text string) write {
	return newWrite(f.t, http.MethodPost, "/pages", apitest.BuildPhotoForm(f.t, f.chapter.ID, buildPhoto(f.t, text), apitest.JSON{"sortOrder": sortOrder}))
}

func (f fixture) buildPDFWrites(firstSortOrder int, pageTexts ...string) []write {
	importID := uuid.New()
	selection := api.PdfRange{PageCount: len(pageTexts), FirstSortOrder: firstSortOrder}
	return []write{
		newWrite(f.t, http.MethodPost, "/imports", apitest.BuildPDFForm(f.t, importID, f.chapter.ID, buildPDF(pageTexts...))),
		newWrite(f.t, http.MethodPost, "/imports/"+importID.String()+"/pages", selection),
	}
}

func (f fixture) buildTextWrite(pageID uuid.UUID, baseRevision int, text string, isApproved bool) write {
	body := api.PageTextWrite{BaseRevision: baseRevision, Text: text, Approved: isApproved, FlaggedWords: []string{}}
	return newWrite(f.t, http.MethodPut, "/pages/"+pageID.String()+"/text", body)
}

func requireOne[Record any](t *testing.T, records *[]Record) Record {
	t.Helper()
	require.Len(t, model.GetOrZero(records), 1)
	return (*records)[0]
}
