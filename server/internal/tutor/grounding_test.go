package tutor_test

import (
	"context"
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/studyengine"
)

func TestTurn_GivesTheEngineOnlyTheUsersChosenApprovedPages(t *testing.T) {
	t.Parallel()
	requests := make(chan studyengine.TutorRequest, 1)
	f, otherUser := newFixture(t, recordRequests(requests)), newFixture(t)
	unapprovedID := f.addPage(api.PageStatusNeedsReview, "Unapproved text.")
	chosenID := f.addPage(api.PageStatusApproved, osmosisText)
	f.addPage(api.PageStatusApproved, "Text that was not chosen.")
	request := f.newRequest("What is osmosis?")
	request.PageIds = []uuid.UUID{unapprovedID, chosenID, otherUser.addPage(api.PageStatusApproved, "Another user's text.")}

	f.openStream(f.server, request).readToEnd()

	assert.Equal(t, []studyengine.Page{{ID: chosenID.String(), Label: "2", Text: osmosisText}}, (<-requests).Pages)
}

func TestTurn_WithholdsAnEarlierAnswerWhosePageIsNoLongerApproved(t *testing.T) {
	t.Parallel()
	requests := make(chan studyengine.TutorRequest, 2)
	f := newFixture(t, recordRequests(requests))
	pageID := f.addPage(api.PageStatusApproved, osmosisText)
	f.addPage(api.PageStatusApproved, "Cells divide.")
	f.ask("What is osmosis?")
	<-requests
	edit := apitest.JSON{"baseRevision": 0, "text": osmosisText + " Edited.", "approved": false, "flaggedWords": []string{}}
	apitest.Decode[api.Page](f.user.Put(fmt.Sprintf("/pages/%s/text", pageID), edit))

	f.ask("Tell me more")

	assert.NotContains(t, fmt.Sprint(<-requests), "diffusion")
}

func TestTurn_RefusesAChapterWithoutApprovedText(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addPage(api.PageStatusNeedsReview, osmosisText)
	f.addPage(api.PageStatusApproved, " ")

	f.user.Post("/tutor/turn", f.newRequest("What is osmosis?")).RequireError(api.ErrorCodePageNotApproved)

	assert.Empty(t, f.listMessages())
}

func TestTurn_DropsCitationsThatTheApprovedTextDoesNotHold(t *testing.T) {
	t.Parallel()
	f := newFixture(t, withEngine(func(_ context.Context, request studyengine.TutorRequest, writer studyengine.AnswerWriter) error {
		writer.AddCitation(studyengine.Citation{Number: 1, PageID: request.Pages[0].ID, Quote: "An invented quote."})
		writer.AddCitation(studyengine.Citation{Number: 2, PageID: "an invented page", Quote: "It needs no energy."})
		writer.AddCitation(studyengine.Citation{Number: 3, PageID: request.Question, Quote: "Unapproved text."})
		writer.AddCitation(studyengine.Citation{Number: 4, PageID: request.Pages[0].ID, Quote: "It needs no energy."})
		writer.WriteText("Answer [^1][^2][^3][^4]")
		return nil
	}))
	approvedID := f.addPage(api.PageStatusApproved, osmosisText)
	unapprovedID := f.addPage(api.PageStatusNeedsReview, "Unapproved text.")

	answer := f.ask(unapprovedID.String())

	assert.Equal(t, []api.Citation{{Number: 4, PageID: approvedID, Quote: "It needs no energy."}}, answer.Citations)
}

func TestTurn_ReportsWhatARefusalSearched(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addPage(api.PageStatusApproved, osmosisText)
	f.addPage(api.PageStatusNeedsReview, "Mitosis is the division of a nucleus.")
	f.addPage(api.PageStatusFailed, "")

	answer := f.ask("What is mitosis?")

	assert.Empty(t, answer.Citations)
	assert.Equal(t, []int{1, 2}, []int{answer.SearchedPageCount, answer.UncheckedPageCount})
}

func TestSuggestions_ComeFromApprovedPagesOnly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.addPage(api.PageStatusApproved, osmosisText)
	f.addPage(api.PageStatusNeedsReview, "Mitosis is the division of a nucleus.")

	suggestions := apitest.Decode[api.TutorSuggestions](f.user.Post("/tutor/suggestions", apitest.JSON{"chapterId": f.chapterID, "pageIds": []string{}}))

	require.Contains(t, suggestions.Questions, "What is osmosis?")
	assert.NotContains(t, fmt.Sprint(suggestions.Questions), "itosis")
}

func TestTutorRoutes_HideAnotherUsersRecords(t *testing.T) {
	t.Parallel()
	owner, other := newFixture(t), newFixture(t)
	owner.addPage(api.PageStatusApproved, osmosisText)
	other.addPage(api.PageStatusApproved, osmosisText)
	answer := owner.ask("What is osmosis?")
	withTurn, withSession := other.newRequest("Why?"), other.newRequest("Why?")
	withTurn.TurnID, withSession.SessionID = answer.ID, owner.sessionID

	for _, request := range []api.TutorTurnRequest{owner.newRequest("Why?"), withTurn, withSession} {
		other.user.Post("/tutor/turn", request).RequireError(api.ErrorCodeNotFound)
	}
	other.user.Post(fmt.Sprintf("/tutor/turn/%s/stop", answer.ID), nil).RequireError(api.ErrorCodeNotFound)
	other.user.Delete(fmt.Sprintf("/tutor/sessions/%s", owner.sessionID)).RequireError(api.ErrorCodeNotFound)
	other.user.Post("/tutor/suggestions", apitest.JSON{"chapterId": owner.chapterID, "pageIds": []string{}}).RequireError(api.ErrorCodeNotFound)
}
