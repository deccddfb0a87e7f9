package media_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/database"
	"dogear/server/internal/model"
	"dogear/server/internal/pdfdocument/pdftest"
)

func createPage(t *testing.T, server *apitest.Server) (*apitest.Client, api.Chapter, api.Page) {
	t.Helper()
	user := server.SignIn(t)
	chapter := user.CreateChapter(user.CreateBook().ID)
	return user, chapter, user.UploadPhoto(chapter.ID)
}

func stageFile(t *testing.T, server *apitest.Server) string {
	t.Helper()
	key, err := server.Backends.Media.StageFile(t.Context(), model.MediaTypeJPEG, strings.NewReader("content"))
	require.NoError(t, err)
	return key
}

func TestGetMedia_ServesOwnersImage(t *testing.T) {
	user, _, page := createPage(t, apitest.Start(t))
	response := user.Get("/media/" + *page.ThumbKey)
	response.RequireStatus(http.StatusOK)
	assert.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
	assert.Equal(t, "image/jpeg", http.DetectContentType(response.Body))
}

func TestGetMedia_HidesAnotherUsersImage(t *testing.T) {
	server := apitest.Start(t)
	_, _, page := createPage(t, server)
	server.SignIn(t).Get("/media/" + *page.ImageKey).RequireError(api.ErrorCodeNotFound)
}

func TestGetMedia_DoesNotServePDF(t *testing.T) {
	server := apitest.Start(t)
	user := server.SignIn(t)
	user.UploadPDF(user.CreateChapter(user.CreateBook().ID).ID, pdftest.Locked)
	user.Get("/media/" + server.ReconcileAndListKeys(t, time.Now())[0]).RequireError(api.ErrorCodeNotFound)
}

func TestGetMedia_RefusesMalformedKey(t *testing.T) {
	apitest.Start(t).SignIn(t).Get("/media/a%00b").RequireError(api.ErrorCodeInvalidRequest)
}

func TestDeletion_CascadesToFilesOfOneUser(t *testing.T) {
	for _, owner := range []string{"chapter", "book", "account"} {
		t.Run(owner, func(t *testing.T) {
			server := apitest.Start(t)
			_, _, keptPage := createPage(t, server)
			user, chapter, _ := createPage(t, server)
			user.UploadPDF(chapter.ID, pdftest.Locked)

			switch owner {
			case "chapter":
				user.Delete("/chapters/" + chapter.ID.String()).RequireStatus(http.StatusNoContent)
			case "book":
				user.Delete("/books/" + chapter.BookID.String()).RequireStatus(http.StatusNoContent)
			default:
				require.NoError(t, server.Backends.DB.Query(t.Context()).Delete(&model.User{ID: user.User.ID}).Error)
			}
			assert.ElementsMatch(t, []string{*keptPage.ImageKey, *keptPage.ThumbKey}, server.ReconcileAndListKeys(t, time.Now()))
		})
	}
}

func TestDeletion_OutlastsStorageOutage(t *testing.T) {
	server := apitest.Start(t)
	user, _, page := createPage(t, server)
	server.ObjectStore.SetUnavailable(true)
	user.Delete("/pages/" + page.ID.String()).RequireStatus(http.StatusNoContent)
	require.Error(t, server.Backends.Media.DeleteDueFiles(t.Context()))

	server.ObjectStore.SetUnavailable(false)
	assert.Empty(t, server.ReconcileAndListKeys(t, time.Now()))
}

func TestStageFile_IsDeletedOnlyAfterStagingTimeout(t *testing.T) {
	server := apitest.Start(t)
	key := stageFile(t, server)
	assert.Equal(t, []string{key}, server.ReconcileAndListKeys(t, time.Now()))

	require.NoError(t, server.Backends.DB.Query(t.Context()).Exec("UPDATE file_deletions SET due_at = due_at - interval '1 hour'").Error)
	assert.Empty(t, server.ReconcileAndListKeys(t, time.Now()))
}

func TestAttachFiles_RefusesFileWhoseDeletionIsDue(t *testing.T) {
	server := apitest.Start(t)
	user, _, page := createPage(t, server)
	key := stageFile(t, server)
	server.Backends.Media.DiscardStagedFiles(t.Context(), key)

	err := server.Backends.DB.RunUserTransaction(t.Context(), user.User.ID, func(tx *database.UserTransaction) error {
		return server.Backends.Media.AttachFiles(tx, model.MediaOwner{PageID: &page.ID}, key)
	})
	assert.ErrorContains(t, err, "not staged")
}
