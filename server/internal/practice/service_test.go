package practice_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
)

func TestUpdateItem_RefusesChoicesWithoutExactlyOneAnswerKey(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := "/practice-items/" + f.CreatePracticeItem(apitest.BuildPracticeItem(f.chapterID)).ID.String()

	for _, choices := range [][]string{{"wall", "nucleus"}, {"membrane", "membrane"}} {
		f.Patch(path, apitest.JSON{"answerKey": "membrane", "choices": choices}).RequireError(api.ErrorCodeInvalidRequest)
	}
}

func TestCreateAttempt_KeepsTheGradeWhenTheDeviceResends(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	attempt := apitest.BuildAttempt(f.CreatePracticeItem(apitest.BuildPracticeItem(f.chapterID)).ID, "Its membrane.")
	graded := apitest.Decode[api.Attempt](f.sendGradeRequest(apitest.Decode[api.Attempt](f.Post("/attempts", attempt))))

	assert.Equal(t, graded, apitest.Decode[api.Attempt](f.Post("/attempts", attempt)))
}

func TestCreateAttempt_KeepsTheDevicesTimeAndDiff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	attempt := apitest.BuildAttempt(f.CreatePracticeItem(apitest.BuildPracticeItem(f.chapterID)).ID, "wall\x00")
	attempt.CreatedAt = time.Date(2026, 3, 1, 9, 0, 0, 0, time.UTC)
	attempt.Diff = &[]api.DiffToken{{Token: "membrane", Kind: api.DiffTokenKindChanged, AnswerToken: new("wall\x00")}}

	f.Post("/attempts", attempt).RequireStatus(http.StatusOK)

	stored := (*f.ListChanges(0).Attempts)[0]
	assert.Equal(t, attempt.CreatedAt, stored.CreatedAt)
	assert.Equal(t, []api.DiffToken{{Token: "membrane", Kind: api.DiffTokenKindChanged, AnswerToken: new("wall")}}, *stored.Diff)
}

func TestCreateAttempt_LimitsTheAnswerTo10000Characters(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	itemID := f.CreatePracticeItem(apitest.BuildPracticeItem(f.chapterID)).ID

	f.Post("/attempts", apitest.BuildAttempt(itemID, strings.Repeat("é", 10_000))).RequireStatus(http.StatusOK)
	f.Post("/attempts", apitest.BuildAttempt(itemID, strings.Repeat("é", 10_001))).RequireError(api.ErrorCodeInvalidRequest)
}

func TestCreateAttempt_RefusesAnImpossibleDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	attempt := apitest.BuildAttempt(f.CreatePracticeItem(apitest.BuildPracticeItem(f.chapterID)).ID, "Its membrane.")
	attempt.LocalDate = "2026-02-30"

	f.Post("/attempts", attempt).RequireError(api.ErrorCodeInvalidRequest)
}

func TestUpdateErrorEntry_ChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := "/error-entries/" + f.CreateErrorEntry(f.createOwnItemAttempt().ID).ID.String()
	f.Patch(path, apitest.JSON{"note": "Not the wall"}).RequireStatus(http.StatusOK)

	entry := apitest.Decode[api.ErrorEntry](f.Patch(path, apitest.JSON{"resolved": true}))

	assert.Equal(t, "Not the wall", entry.Note)
	assert.True(t, entry.Resolved)
}

func TestDelete_CascadesToAnItemsHistory(t *testing.T) {
	t.Parallel()
	for name, getPath := range map[string]func(attempt api.Attempt) string{
		"item":    func(attempt api.Attempt) string { return "/practice-items/" + attempt.ItemID.String() },
		"chapter": func(attempt api.Attempt) string { return "/chapters/" + attempt.ChapterID.String() },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			attempt := f.createOwnItemAttempt()
			f.CreateErrorEntry(attempt.ID)
			f.CreateReviewState(attempt.ItemID)

			f.Delete(getPath(attempt)).RequireStatus(http.StatusNoContent)

			changes := f.ListChanges(0)
			for _, records := range []any{changes.PracticeItems, changes.Attempts, changes.ErrorEntries, changes.ReviewStates} {
				assert.Empty(t, records)
			}
			f.Put("/review-states/"+uuid.NewString(), apitest.BuildReviewState(attempt.ItemID)).RequireError(api.ErrorCodeRecordDeleted)
		})
	}
}

func TestDeletePage_KeepsItsItemsAndTheirHistory(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	page := f.CreatePage(f.chapterID, osmosisSentence, true)
	f.CreateAttempt(f.createPageItem(page, osmosisSentence).ID, "Water moves.")

	f.Delete("/pages/" + page.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Len(t, f.listItems(), 1)
	assert.Len(t, *f.ListChanges(0).Attempts, 1)
}
