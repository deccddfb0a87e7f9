package practice_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/application"
	"dogear/server/internal/studyengine"
)

type stubGrader func() studyengine.Grade

func (grade stubGrader) GradeAnswer(context.Context, studyengine.GradingRequest) (studyengine.Grade, error) {
	return grade(), nil
}

func useGrader(grader studyengine.Grader) func(*application.APIOptions) {
	return func(options *application.APIOptions) { options.StudyEngines.Grader = grader }
}

func forbidGrading(t *testing.T) func(*application.APIOptions) {
	t.Helper()
	return useGrader(stubGrader(func() studyengine.Grade {
		t.Error("the grader was called")
		return studyengine.Grade{}
	}))
}

func (f fixture) createPageItem(page api.Page, passage string) api.PracticeItem {
	f.t.Helper()
	item := apitest.BuildPracticeItem(f.chapterID)
	item.Prompt, item.AnswerKey, item.SourcePageIds, item.PassageText = "What is osmosis?", nil, []uuid.UUID{page.ID}, passage
	return f.CreatePracticeItem(item)
}

func (f fixture) createOwnItemAttempt() api.Attempt {
	f.t.Helper()
	return f.CreateAttempt(f.CreatePracticeItem(apitest.BuildPracticeItem(f.chapterID)).ID, "Its membrane.")
}

func (f fixture) sendGradeRequest(attempt api.Attempt) *apitest.Response {
	f.t.Helper()
	return f.Post("/grade", apitest.JSON{"attemptId": attempt.ID})
}

func TestGradeAttempt_StoresTheGradeForEveryDevice(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.createPageItem(f.CreatePage(f.chapterID, osmosisSentence, true), osmosisSentence)

	graded := apitest.Decode[api.Attempt](f.sendGradeRequest(f.CreateAttempt(item.ID, "It is water diffusing.")))

	assert.GreaterOrEqual(t, *graded.Score, studyengine.PassingScore)
	assert.Equal(t, api.GraderBuiltIn, *graded.GradedBy)
	assert.NotEmpty(t, graded.Feedback)
	assert.Equal(t, []api.KeyPoint{{Text: "Osmosis is the diffusion of water", IsCovered: true}}, *graded.KeyPoints)
	assert.Equal(t, []api.Attempt{graded}, *f.ListChanges(0).Attempts)
}

func TestGradeAttempt_NamesTheBuiltInEngineWhenTheEndpointFails(t *testing.T) {
	t.Parallel()
	f := newFixture(t, useGrader(newFailingEngines(t).Grader))

	graded := apitest.Decode[api.Attempt](f.sendGradeRequest(f.createOwnItemAttempt()))

	assert.Equal(t, api.GraderBuiltIn, *graded.GradedBy)
}

func TestGradeAttempt_LeavesAGradedAttemptUnchanged(t *testing.T) {
	t.Parallel()
	f := newFixture(t, forbidGrading(t))
	ownGrade := apitest.Decode[api.Attempt](f.Patch("/attempts/"+f.createOwnItemAttempt().ID.String(), apitest.JSON{"score": 0}))

	assert.Equal(t, api.GraderLearner, *ownGrade.GradedBy)
	assert.Equal(t, ownGrade, apitest.Decode[api.Attempt](f.sendGradeRequest(ownGrade)))
}

func TestGradeAttempt_KeepsAGradeThatTheLearnerGaveMeanwhile(t *testing.T) {
	t.Parallel()
	var f fixture
	var attempt api.Attempt
	f = newFixture(t, useGrader(stubGrader(func() studyengine.Grade {
		f.Patch("/attempts/"+attempt.ID.String(), apitest.JSON{"score": 100})
		return studyengine.Grade{Score: 10, GradedBy: studyengine.EngineBuiltIn}
	})))
	attempt = f.createOwnItemAttempt()

	assert.Equal(t, 100, *apitest.Decode[api.Attempt](f.sendGradeRequest(attempt)).Score)
}

func TestGradeAttempt_RefusesTextThatIsNotApproved(t *testing.T) {
	t.Parallel()
	f := newFixture(t, forbidGrading(t))
	otherUser := f.server.SignIn(t)
	deleted := f.CreatePage(f.chapterID, osmosisSentence, true)
	f.Delete("/pages/" + deleted.ID.String()).RequireStatus(http.StatusNoContent)

	for _, page := range []api.Page{
		f.CreatePage(f.chapterID, osmosisSentence, false),
		f.CreatePage(f.chapterID, enzymeSentence, true),
		otherUser.CreatePage(otherUser.CreateChapter(otherUser.CreateBook().ID).ID, osmosisSentence, true),
		deleted,
	} {
		attempt := f.CreateAttempt(f.createPageItem(page, osmosisSentence).ID, "Water moves.")

		f.sendGradeRequest(attempt).RequireError(api.ErrorCodePageNotApproved)
	}
}

func TestGradeAttempt_RefusesAnItemWithNothingToGradeAgainst(t *testing.T) {
	t.Parallel()
	f := newFixture(t, forbidGrading(t))
	item := f.createPageItem(f.CreatePage(f.chapterID, "", true), "")

	f.sendGradeRequest(f.CreateAttempt(item.ID, "Water moves.")).RequireError(api.ErrorCodeInvalidRequest)
}

func TestGradeAttempt_RefusesPastTheRateLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t, forbidGrading(t))
	attempt := f.createOwnItemAttempt()
	f.exhaustEngineLimit()

	f.sendGradeRequest(attempt).RequireError(api.ErrorCodeRateLimited)
}
