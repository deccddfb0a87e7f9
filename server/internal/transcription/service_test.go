package transcription_test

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
	"dogear/server/internal/config"
	"dogear/server/internal/extraction"
	"dogear/server/internal/speech"
	"dogear/server/internal/transcription"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 20 * time.Millisecond
)

var recording = []byte("audio")

type fixture struct {
	*testing.T
	server    *apitest.Server
	client    *apitest.Client
	chapterID uuid.UUID
}

func createFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.Start(t)
	client := server.SignIn(t)
	return fixture{t, server, client, client.CreateChapter(client.CreateBook().ID).ID}
}

func (f fixture) startWorker(transcriber transcription.Transcriber) {
	f.server.StartWorker(f, apitest.NewStubEngine(extraction.Result{}), func(options *application.WorkerOptions) {
		options.Transcriber = transcriber
	})
}

func (f fixture) waitForOutcome(id uuid.UUID) (outcome api.Transcription) {
	require.Eventually(f, func() bool {
		outcome = apitest.Decode[api.Transcription](f.client.Get("/transcriptions/" + id.String()))
		return outcome.Status != api.TranscriptionStatusPending
	}, waitTimeout, pollInterval)
	return outcome
}

func respondWith(text string, err error) apitest.StubTranscriber {
	return func(context.Context, speech.Request) (string, error) { return text, err }
}

func TestTranscription_GivesEngineRecordingAndApprovedTextOnly(t *testing.T) {
	f := createFixture(t)
	f.client.CreatePage(f.chapterID, "Approved.", true)
	f.client.CreatePage(f.chapterID, "Unchecked.", false)
	f.startWorker(apitest.StubTranscriber(func(_ context.Context, request speech.Request) (string, error) {
		assert.Equal(t, speech.Request{Recording: recording, PageTexts: []string{"Approved."}, IsRecitation: true}, request)
		return "Water moves", nil
	}))

	id := f.client.CreateTranscription(f.chapterID, recording).ID

	assert.Equal(t, api.Transcription{ID: id, Status: api.TranscriptionStatusDone, Text: "Water moves"}, f.waitForOutcome(id))
}

func TestTranscription_NamesCauseOfFailureAndDeletesRecording(t *testing.T) {
	for code, cause := range map[api.ErrorCode]error{
		api.ErrorCodeRecordingTooLong:    speech.ErrRecordingTooLong,
		api.ErrorCodeRecordingUnreadable: speech.ErrUnreadableRecording,
		api.ErrorCodeTranscriptionFailed: errors.New("endpoint returned status=500"),
	} {
		t.Run(string(code), func(t *testing.T) {
			f := createFixture(t)
			f.startWorker(respondWith("", cause))

			outcome := f.waitForOutcome(f.client.CreateTranscription(f.chapterID, recording).ID)

			assert.Equal(t, &code, outcome.ErrorCode)
			assert.Empty(t, f.server.ReconcileAndListKeys(t, time.Now()))
		})
	}
}

func TestTranscription_RunsAfterRedisLostItsJob(t *testing.T) {
	f := createFixture(t)
	id := f.client.CreateTranscription(f.chapterID, recording).ID
	require.NoError(t, f.server.Backends.Redis.FlushAll(t.Context()).Err())

	f.startWorker(respondWith("Water moves", nil))

	assert.Equal(t, "Water moves", f.waitForOutcome(id).Text)
}

func TestDeleteTranscription_StopsEngineAndDeletesRecording(t *testing.T) {
	f := createFixture(t)
	contexts := make(chan context.Context, 1)
	f.startWorker(apitest.StubTranscriber(func(ctx context.Context, _ speech.Request) (string, error) {
		contexts <- ctx
		<-ctx.Done()
		return "", ctx.Err()
	}))
	path := "/transcriptions/" + f.client.CreateTranscription(f.chapterID, recording).ID.String()
	engineContext := <-contexts

	f.client.Delete(path).RequireStatus(http.StatusNoContent)

	require.Eventually(t, func() bool { return engineContext.Err() != nil }, waitTimeout, pollInterval)
	f.client.Get(path).RequireError(api.ErrorCodeNotFound)
	assert.Empty(t, f.server.ReconcileAndListKeys(t, time.Now()))
}

func TestReconcile_DeletesAbandonedTranscriptionAfterAnHour(t *testing.T) {
	f := createFixture(t)
	f.client.CreateTranscription(f.chapterID, recording)

	assert.Len(t, f.server.ReconcileAndListKeys(t, time.Now().Add(59*time.Minute)), 1)
	assert.Empty(t, f.server.ReconcileAndListKeys(t, time.Now().Add(61*time.Minute)))
}

func TestTranscription_IsUnavailableWithoutSpeechModel(t *testing.T) {
	f := createFixture(t)
	isAvailable := func() bool { return apitest.Decode[api.SpeechStatus](f.client.Get("/transcribe/status")).IsAvailable }
	require.True(t, isAvailable())

	f.startWorker(speech.NewTranscriber(config.Speech{ModelDirectory: t.TempDir()}))

	require.Eventually(t, func() bool { return !isAvailable() }, waitTimeout, pollInterval)
	outcome := f.waitForOutcome(f.client.CreateTranscription(f.chapterID, recording).ID)
	assert.Equal(t, new(api.ErrorCodeSpeechUnavailable), outcome.ErrorCode)
}

func TestCreateTranscription_RefusesBadInput(t *testing.T) {
	f := createFixture(t)

	f.client.Post("/transcribe", apitest.BuildRecordingForm(t, f.chapterID, make([]byte, 10<<20+1))).RequireError(api.ErrorCodeRecordingTooLong)
	unknownPurpose := apitest.BuildForm(t, apitest.JSON{"chapterId": f.chapterID, "purpose": "song"}, recording)
	f.client.Post("/transcribe", unknownPurpose).RequireError(api.ErrorCodeInvalidRequest)
}
