package tutor_test

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/application"
	"dogear/server/internal/lexicon/lexicontest"
	"dogear/server/internal/llm/llmtest"
	"dogear/server/internal/model"
	"dogear/server/internal/ratelimit"
	"dogear/server/internal/studyengine"
)

func newOsmosisFixture(t *testing.T, overrides ...func(*application.APIOptions)) *fixture {
	t.Parallel()
	f := newFixture(t, overrides...)
	f.addPage(api.PageStatusApproved, osmosisText)
	return f
}

// writeUntilCancelled writes text, waits for the turn to be cancelled, and then closes cancelled.
func writeUntilCancelled(text string, cancelled chan<- struct{}) func(*application.APIOptions) {
	return withEngine(func(ctx context.Context, _ studyengine.TutorRequest, writer studyengine.AnswerWriter) error {
		writer.WriteText(text)
		<-ctx.Done()
		close(cancelled)
		return ctx.Err()
	})
}

func TestTurn_StreamsTheTextThenTheCitedAnswer(t *testing.T) {
	f := newOsmosisFixture(t)

	text, answer := f.openStream(f.server, f.newRequest("Summarise this page")).readToEnd()

	assert.Equal(t, answer.Text, text)
	assert.Equal(t, api.TutorMessageStatusComplete, answer.Status)
	assert.Equal(t, api.StudyEngineBuiltIn, *answer.Engine)
	assert.Equal(t, "Osmosis is the diffusion of water.", answer.Citations[0].Quote)
}

func TestTurn_PublishesTheSessionAndBothMessages(t *testing.T) {
	f := newOsmosisFixture(t)

	answer := f.ask("What is\nosmosis?")

	changes := f.user.ListChanges(0)
	assert.Equal(t, "What is osmosis?", (*changes.TutorSessions)[0].Title)
	assert.Equal(t, "What is\nosmosis?", (*changes.TutorMessages)[0].Text)
	assert.Equal(t, answer, (*changes.TutorMessages)[1])
}

func TestTurn_ResolvesAFollowUpFromTheSavedSession(t *testing.T) {
	f := newOsmosisFixture(t)
	f.addPage(api.PageStatusApproved, "A pump is a protein. It needs much energy.")
	f.ask("What is osmosis?")

	assert.Equal(t, "It needs no energy.", f.ask("Does it need energy?").Citations[0].Quote)
}

func TestTurn_ResumesOnAnotherProcessAtTheClientsOffset(t *testing.T) {
	released := make(chan struct{})
	f := newOsmosisFixture(t, withEngine(func(_ context.Context, _ studyengine.TutorRequest, writer studyengine.AnswerWriter) error {
		writer.WriteText("𝛼 rays ")
		<-released
		writer.WriteText("are helium.")
		return nil
	}))
	request := f.newRequest("What are they?")
	dropped := f.openStream(f.server, request)
	require.Equal(t, "𝛼 rays ", dropped.readToken())
	require.NoError(t, dropped.response.Body.Close())

	request.Offset = new(8)
	resumed := f.openStream(apitest.Start(t), request)
	close(released)
	text, answer := resumed.readToEnd()

	assert.Equal(t, "are helium.", text)
	assert.Equal(t, "𝛼 rays are helium.", answer.Text)
}

func TestTurn_RunsOnceForConcurrentRequestsWithOneID(t *testing.T) {
	requests := make(chan studyengine.TutorRequest, 4)
	f := newOsmosisFixture(t, recordRequests(requests))
	request := f.newRequest("What is osmosis?")

	statuses := make(chan int)
	for range cap(requests) {
		go func() { statuses <- f.user.Post("/tutor/turn", request).Status }()
	}
	for range cap(requests) {
		assert.Equal(t, http.StatusOK, <-statuses)
	}

	assert.Len(t, requests, 1)
	assert.Len(t, f.listMessages(), 2)
}

func TestTurn_EndsAsPartialWhenItsProcessHasDied(t *testing.T) {
	f := newOsmosisFixture(t)
	request := f.newRequest("What is osmosis?")
	f.openStream(f.server, request).readToEnd()
	abandoned := model.TutorMessage{Text: "Osmo", Status: api.TutorMessageStatusPartial, HeartbeatAt: new(time.Now().Add(-time.Minute))}
	require.NoError(t, f.server.Backends.DB.Query(t.Context()).Where("id = ?", request.TurnID).Updates(&abandoned).Error)

	text, answer := f.openStream(f.server, request).readToEnd()

	assert.Equal(t, "Osmo", text)
	assert.Equal(t, api.TutorMessageStatusPartial, answer.Status)
	assert.Equal(t, api.ErrorCodeTutorFailed, *answer.FailureCode)
}

func TestTurn_KeepsTheTextBeforeAnEngineError(t *testing.T) {
	f := newOsmosisFixture(t, withEngine(func(_ context.Context, _ studyengine.TutorRequest, writer studyengine.AnswerWriter) error {
		writer.WriteText("Osmo\x00sis")
		return errors.New("connection reset")
	}))

	answer := f.ask("What is osmosis?")

	assert.Equal(t, "Osmosis", answer.Text)
	assert.Equal(t, api.TutorMessageStatusPartial, answer.Status)
	assert.Equal(t, api.ErrorCodeTutorFailed, *answer.FailureCode)
}

func TestTurn_FailsWhenTheEnginePanics(t *testing.T) {
	f := newOsmosisFixture(t, withEngine(func(context.Context, studyengine.TutorRequest, studyengine.AnswerWriter) error {
		panic("index out of range")
	}))

	assert.Equal(t, api.TutorMessageStatusFailed, f.ask("What is osmosis?").Status)
}

func TestStop_OnAnotherProcessKeepsTheTextAndDisconnectsTheLanguageModel(t *testing.T) {
	disconnected := make(chan struct{})
	engines, err := application.NewStudyEngines(llmtest.Start(t, func(call *llmtest.Call) {
		call.WriteText("Water moves [S1].")
		<-call.Request.Context().Done()
		close(disconnected)
	}), lexicontest.Load(t))
	require.NoError(t, err)
	f := newOsmosisFixture(t, func(options *application.APIOptions) { options.StudyEngines = engines })
	request := f.newRequest("What is osmosis?")
	stream := f.openStream(f.server, request)
	stream.readToken()
	otherProcess := apitest.Start(t).NewClient(t)
	otherProcess.Token = f.user.Token

	stopped := apitest.Decode[api.TutorMessage](otherProcess.Post(fmt.Sprintf("/tutor/turn/%s/stop", request.TurnID), nil))

	<-disconnected
	_, answer := stream.readToEnd()
	assert.Equal(t, stopped, answer)
	assert.Equal(t, "Water moves [^1].", answer.Text)
	assert.Equal(t, api.TutorMessageStatusPartial, answer.Status)
	assert.Len(t, answer.Citations, 1)
	assert.Nil(t, answer.FailureCode)
}

func TestStop_LeavesACompleteAnswerUnchanged(t *testing.T) {
	f := newOsmosisFixture(t)
	answer := f.ask("What is osmosis?")

	assert.Equal(t, answer, apitest.Decode[api.TutorMessage](f.user.Post(fmt.Sprintf("/tutor/turn/%s/stop", answer.ID), nil)))
}

func TestRegenerate_ReplacesTheTurn(t *testing.T) {
	f := newOsmosisFixture(t)
	first := f.ask("What is osmosis?")
	request := f.newRequest("What is osmosis?")
	request.ReplacedTurnID = &first.TurnID

	_, second := f.openStream(f.server, request).readToEnd()

	assert.NotEqual(t, first.Text, second.Text)
	messages := f.listMessages()
	require.Len(t, messages, 2)
	assert.Equal(t, second, messages[1])
}

func TestRegenerate_KeepsTheEarlierAnswerWhenItFails(t *testing.T) {
	f := newOsmosisFixture(t, withEngine(func(_ context.Context, request studyengine.TutorRequest, writer studyengine.AnswerWriter) error {
		if request.ReplacedAnswer != "" {
			return errors.New("connection refused")
		}
		writer.WriteText("Water moves.")
		return nil
	}))
	first := f.ask("What is osmosis?")
	request := f.newRequest("What is osmosis?")
	request.ReplacedTurnID = &first.TurnID

	f.openStream(f.server, request).readToEnd()

	assert.Contains(t, f.listMessages(), first)
}

func TestDeleteSession_CancelsItsTurnAndRefusesALateRetry(t *testing.T) {
	cancelled := make(chan struct{})
	f := newOsmosisFixture(t, writeUntilCancelled("Osmo", cancelled))
	request := f.newRequest("What is osmosis?")
	f.openStream(f.server, request).readToken()

	f.user.Delete(fmt.Sprintf("/tutor/sessions/%s", f.sessionID)).RequireStatus(http.StatusNoContent)

	<-cancelled
	assert.Empty(t, f.listMessages())
	f.user.Post("/tutor/turn", request).RequireError(api.ErrorCodeRecordDeleted)
}

func TestDeleteChapter_DeletesItsSessions(t *testing.T) {
	f := newOsmosisFixture(t)
	f.ask("What is osmosis?")

	f.user.Delete(fmt.Sprintf("/chapters/%s", f.chapterID)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.listMessages())
	assert.Empty(t, model.GetOrZero(f.user.ListChanges(0).TutorSessions))
}

func TestTurn_RefusesABlankOrOverlongQuestion(t *testing.T) {
	f := newOsmosisFixture(t)

	for _, question := range []string{" \n", strings.Repeat("a", 10_001)} {
		f.user.Post("/tutor/turn", f.newRequest(question)).RequireError(api.ErrorCodeInvalidRequest)
	}
}

func TestTurn_PastTheRateLimitRefusesANewTurnButResumesAStoredOne(t *testing.T) {
	f := newOsmosisFixture(t)
	stored := f.newRequest("What is osmosis?")
	f.openStream(f.server, stored).readToEnd()
	// A far slower refill keeps the exhausted limit from recovering during the test.
	slowLimit := ratelimit.StudyEngineCalls
	slowLimit.Period = 24 * time.Hour
	require.NoError(t, f.server.Backends.Limiter.Consume(t.Context(), slowLimit, f.user.User.ID.String(), 1))

	f.user.Post("/tutor/turn", f.newRequest("Why?")).RequireError(api.ErrorCodeRateLimited)
	f.user.Post("/tutor/turn", stored).RequireStatus(http.StatusOK)
}
