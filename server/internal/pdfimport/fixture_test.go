package pdfimport_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/page"
	"dogear/server/internal/pdfdocument/pdftest"
)

// fixture is a signed-in user with an empty chapter.
type fixture struct {
	*apitest.Client
	t       *testing.T
	server  *apitest.Server
	chapter api.Chapter
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.Start(t)
	user := server.SignIn(t)
	return fixture{Client: user, t: t, server: server, chapter: user.CreateChapter(user.CreateBook().ID)}
}

// buildPDF returns a PDF whose pages are narrow, so that they render quickly.
func buildPDF(pageCount int, catalogEntries string) []byte {
	pages := make([]pdftest.Page, pageCount)
	for index := range pages {
		pages[index] = pdftest.NewTextPage(fmt.Sprintf("Index %d", index))
		pages[index].Entries = "/MediaBox [0 0 198 792]"
	}
	return pdftest.BuildWithCatalog(catalogEntries, pages...)
}

// importRange uploads file, confirms selection and returns the path of the import.
func (f fixture) importRange(file []byte, selection api.PdfRange) string {
	f.t.Helper()
	path := f.UploadPDF(f.chapter.ID, file)
	f.Post(path+"/pages", selection).RequireStatus(http.StatusNoContent)
	return path
}

func (f fixture) extractPages(engine page.Engine) []api.Page {
	f.t.Helper()
	require.NoError(f.t, f.server.RunExtractions(f.t.Context(), f.Client, engine))
	return f.ListPages()
}

// listKeysAfter returns the keys in the bucket after a reconciliation that runs delay from now.
func (f fixture) listKeysAfter(delay time.Duration) []string {
	f.t.Helper()
	return f.server.ReconcileAndListKeys(f.t, time.Now().Add(delay))
}
