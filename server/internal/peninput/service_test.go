package peninput_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/application"
	"dogear/server/internal/extraction/extractiontest"
	"dogear/server/internal/handwriting"
	"dogear/server/internal/handwriting/handwritingtest"
)

const day = 24 * time.Hour

type fixture struct {
	server    *apitest.Server
	client    *apitest.Client
	chapterID uuid.UUID
}

func createFixture(t *testing.T) fixture {
	t.Helper()
	engine := extractiontest.NewEngine(t)
	server := apitest.Start(t, func(options *application.APIOptions) {
		options.Handwriting = handwriting.NewReader(engine.GetRecognizer(), engine.GetLexicon())
	})
	return signIn(t, server)
}

func signIn(t *testing.T, server *apitest.Server) fixture {
	t.Helper()
	client := server.SignIn(t)
	return fixture{server, client, client.CreateChapter(client.CreateBook().ID).ID}
}

func (f fixture) buildAttempt(drawingKey string) api.NewAttempt {
	attempt := apitest.BuildAttempt(f.client.CreatePracticeItem(apitest.BuildPracticeItem(f.chapterID)).ID, "Atrium")
	attempt.DrawingKey = &drawingKey
	return attempt
}

func (f fixture) submitAttempt(attempt api.NewAttempt) api.Attempt {
	return apitest.Decode[api.Attempt](f.client.Post("/attempts", attempt))
}

func TestRecognizeHandwriting_UsesChapterSpelling(t *testing.T) {
	f := createFixture(t)
	f.client.CreatePage(f.chapterID, "A muscle needs ATP.", true)

	response := f.client.Post("/handwriting", api.PenInput{ChapterID: f.chapterID, Strokes: handwritingtest.Write(t, "needs atp", 10, 10)})

	assert.Equal(t, "Needs ATP", apitest.Decode[api.Handwriting](response).Text)
}

func TestPenInput_RefusesBadStrokes(t *testing.T) {
	f := createFixture(t)
	for _, path := range []string{"/handwriting", "/drawings"} {
		for _, strokes := range [][][][]float64{{}, {{}}, {{{1}}}, {{{1, 1e9}}}} {
			f.client.Post(path, api.PenInput{ChapterID: f.chapterID, Strokes: strokes}).RequireError(api.ErrorCodeInvalidRequest)
		}
		shading := [][][]float64{slices.Repeat([][]float64{{0, 0}, {300, 300}}, 300)}
		f.client.Post(path, api.PenInput{ChapterID: f.chapterID, Strokes: shading}).RequireError(api.ErrorCodeInkLimitReached)
	}
}

func TestDrawing_LastsAsLongAsItsAttempt(t *testing.T) {
	f := createFixture(t)
	key := f.client.CreateDrawing(f.chapterID)
	attempt := f.buildAttempt(key)
	f.submitAttempt(attempt)

	assert.Equal(t, &key, f.submitAttempt(attempt).DrawingKey, "a repeated request keeps the drawing")
	assert.Equal(t, []string{key}, f.server.ReconcileAndListKeys(t, time.Now().Add(365*day)))
	f.client.Get("/media/" + key).RequireStatus(http.StatusOK)

	f.client.Delete("/practice-items/" + attempt.ItemID.String()).RequireStatus(http.StatusNoContent)
	assert.Empty(t, f.server.ReconcileAndListKeys(t, time.Now()))
}

func TestDrawing_ExpiresUnlessSubmitted(t *testing.T) {
	f := createFixture(t)
	key := f.client.CreateDrawing(f.chapterID)

	assert.Len(t, f.server.ReconcileAndListKeys(t, time.Now().Add(29*day)), 1)
	assert.Empty(t, f.server.ReconcileAndListKeys(t, time.Now().Add(31*day)))
	assert.Nil(t, f.submitAttempt(f.buildAttempt(key)).DrawingKey)
}

func TestDrawing_IsDeletedWithItsChapter(t *testing.T) {
	f := createFixture(t)
	f.client.CreateDrawing(f.chapterID)

	f.client.Delete("/chapters/" + f.chapterID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.server.ReconcileAndListKeys(t, time.Now()))
}

func TestDrawing_IsNotTakenOverByAnotherUser(t *testing.T) {
	owner := createFixture(t)
	otherUser := signIn(t, owner.server)
	key := owner.client.CreateDrawing(owner.chapterID)

	assert.Nil(t, otherUser.submitAttempt(otherUser.buildAttempt(key)).DrawingKey)
	assert.Equal(t, &key, owner.submitAttempt(owner.buildAttempt(key)).DrawingKey)
}
