package practice_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/application"
	"dogear/server/internal/database/databasetest"
	"dogear/server/internal/jobqueue"
	"dogear/server/internal/practice"
	"dogear/server/internal/ratelimit"
	"dogear/server/internal/studyengine"
)

func TestMain(m *testing.M) {
	databasetest.Main(m)
}

const (
	osmosisSentence = "Osmosis is the diffusion of water."
	enzymeSentence  = "An enzyme is a protein that speeds up a reaction."
)

// fixture is a signed-in user with a chapter.
type fixture struct {
	*apitest.Client
	t         *testing.T
	server    *apitest.Server
	chapterID uuid.UUID
}

func newFixture(t *testing.T, overrides ...func(*application.APIOptions)) fixture {
	t.Helper()
	server := apitest.Start(t, overrides...)
	client := server.SignIn(t)
	return fixture{Client: client, t: t, server: server, chapterID: client.CreateChapter(client.CreateBook().ID).ID}
}

type stubDrafter func(request studyengine.ItemRequest) []studyengine.Item

func (draft stubDrafter) DraftItems(_ context.Context, request studyengine.ItemRequest) ([]studyengine.Item, error) {
	return draft(request), nil
}

// newPassageDrafter returns an engine that asks prompt about each of passages, whatever the page says.
func newPassageDrafter(prompt string, passages ...string) stubDrafter {
	return func(studyengine.ItemRequest) []studyengine.Item {
		var items []studyengine.Item
		for _, passage := range passages {
			items = append(items, studyengine.Item{Mode: studyengine.ItemModeTyping, Prompt: prompt, Passage: passage})
		}
		return items
	}
}

func (f fixture) runDraftJob(page api.Page, engine studyengine.ItemDrafter) error {
	drafter := practice.NewDrafter(f.server.Backends.DB, f.server.Backends.Limiter, engine)
	return drafter.HandleJob(f.t.Context(), jobqueue.Job{ID: page.ID, UserID: f.User.ID})
}

// draftItems runs the page's drafting job, and returns all the user's items.
func (f fixture) draftItems(page api.Page, engine studyengine.ItemDrafter) []api.PracticeItem {
	f.t.Helper()
	require.NoError(f.t, f.runDraftJob(page, engine))
	return f.listItems()
}

func (f fixture) listItems() []api.PracticeItem {
	f.t.Helper()
	if items := f.ListChanges(0).PracticeItems; items != nil {
		return *items
	}
	return nil
}

func (f fixture) saveText(page api.Page, text string, isApproved bool) {
	f.t.Helper()
	f.SendPageText(f.GetPage(page.ID), text, isApproved).RequireStatus(http.StatusOK)
}

func (f fixture) exhaustEngineLimit() {
	f.t.Helper()
	// A longer period keeps the limit from refilling during the test.
	limit := ratelimit.StudyEngineCalls
	limit.Period *= 60
	require.NoError(f.t, f.server.Backends.Limiter.Consume(f.t.Context(), limit, f.User.ID.String(), limit.Count))
}
