package page_test

import (
	"bytes"
	"context"
	"errors"
	"image"
	"image/jpeg"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/extraction"
	"dogear/server/internal/page"
)

var failingEngine = apitest.StubEngine(func(context.Context, image.Image, []string) (*extraction.Result, error) {
	return nil, errors.New("inference failed")
})

// fixture is a signed-in user with an empty chapter.
type fixture struct {
	*apitest.Client
	t       *testing.T
	server  *apitest.Server
	chapter api.Chapter
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	return addUser(t, apitest.Start(t))
}

func addUser(t *testing.T, server *apitest.Server) fixture {
	t.Helper()
	user := server.SignIn(t)
	return fixture{Client: user, t: t, server: server, chapter: user.CreateChapter(user.CreateBook().ID)}
}

func newTextEngine(text string) apitest.StubEngine {
	return apitest.NewStubEngine(extraction.Result{Text: text})
}

func buildPath(page api.Page) string {
	return "/pages/" + page.ID.String()
}

// extract runs the pending extractions and returns the new state of subject.
func (f fixture) extract(subject api.Page, engine page.Engine) api.Page {
	f.t.Helper()
	require.NoError(f.t, f.server.RunExtractions(f.t.Context(), f.Client, engine))
	return f.GetPage(subject.ID)
}

// importPage returns a page that needs review and was read as text.
func (f fixture) importPage(text string) api.Page {
	f.t.Helper()
	return f.extract(f.UploadPhoto(f.chapter.ID), newTextEngine(text))
}

func (f fixture) saveText(page api.Page, text string) api.Page {
	f.t.Helper()
	return apitest.Decode[api.Page](f.SendPageText(page, text, false))
}

func (f fixture) approve(page api.Page) api.Page {
	f.t.Helper()
	return apitest.Decode[api.Page](f.SendPageText(page, page.EditedText, true))
}

func (f fixture) update(page api.Page, fields apitest.JSON) api.Page {
	f.t.Helper()
	return apitest.Decode[api.Page](f.Patch(buildPath(page), fields))
}

func (f fixture) sendRerun(page api.Page, extractionID uuid.UUID) *apitest.Response {
	f.t.Helper()
	return f.Post(buildPath(page)+"/ocr", apitest.JSON{"extractionId": extractionID})
}

func (f fixture) rerun(page api.Page) api.Page {
	f.t.Helper()
	return apitest.Decode[api.Page](f.sendRerun(page, uuid.New()))
}

func (f fixture) sendRetake(page api.Page, extractionID uuid.UUID) *apitest.Response {
	f.t.Helper()
	form := apitest.BuildForm(f.t, apitest.JSON{"extractionId": extractionID}, apitest.BuildJPEG(f.t, 90, 120))
	return f.Post(buildPath(page)+"/image", form)
}

func (f fixture) retake(page api.Page) api.Page {
	f.t.Helper()
	return apitest.Decode[api.Page](f.sendRetake(page, uuid.New()))
}

func (f fixture) sendAcceptance(page api.Page, extractionID uuid.UUID, text string) *apitest.Response {
	f.t.Helper()
	write := api.PageTextWrite{BaseRevision: page.Revision, Text: text, FlaggedWords: []string{}, ExtractionID: &extractionID}
	return f.Put(buildPath(page)+"/text", write)
}

func (f fixture) getImageSize(key *string) image.Point {
	f.t.Helper()
	require.NotNil(f.t, key)
	header, err := jpeg.DecodeConfig(bytes.NewReader(f.Get("/media/" + *key).Body))
	require.NoError(f.t, err)
	return image.Pt(header.Width, header.Height)
}
