package httpserver_test

import (
	"context"
	"image"
	"maps"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/extraction"
)

// These tests run the reconciliation, so they are not parallel.

// accountTables outlive the deletion of all data. They hold no text or file of the learner's.
var accountTables = []string{"idempotency_keys", "sessions", "tombstones"}

// countUserRows returns the user's row count in every table that has a user_id column.
func countUserRows(t *testing.T, server *apitest.Server, userID uuid.UUID) map[string]int64 {
	t.Helper()
	var tables []string
	require.NoError(t, server.Backends.DB.Query(t.Context()).Table("information_schema.columns").
		Where("table_schema = 'public' AND column_name = 'user_id'").Pluck("table_name", &tables).Error)
	rowCounts := map[string]int64{}
	for _, table := range tables {
		var rowCount int64
		require.NoError(t, server.Backends.DB.Query(t.Context()).Table(table).Where("user_id = ?", userID).Count(&rowCount).Error)
		rowCounts[table] = rowCount
	}
	return rowCounts
}

func listTablesWithRows(t *testing.T, server *apitest.Server, userID uuid.UUID) []string {
	t.Helper()
	rowCounts := countUserRows(t, server, userID)
	maps.DeleteFunc(rowCounts, func(_ string, rowCount int64) bool { return rowCount == 0 })
	return slices.Sorted(maps.Keys(rowCounts))
}

// fillAccount returns a user with a row in every table, and fails if a table is left empty.
func fillAccount(t *testing.T, server *apitest.Server) fixture {
	t.Helper()
	account := createFixture(t, server)
	client := account.client
	client.Delete("/books/" + client.CreateBook().ID.String()).RequireStatus(http.StatusNoContent)
	confirmedImportPath := client.UploadPDF(account.chapterID, onePagePDF)
	client.Post(confirmedImportPath+"/pages", api.PdfRange{PageCount: 1}).RequireStatus(http.StatusNoContent)
	for table, rowCount := range countUserRows(t, server, client.User.ID) {
		require.Positive(t, rowCount, "the fixture has no row in table=%s", table)
	}
	return account
}

func TestDeleteAccount_LeavesNoRow(t *testing.T) {
	server := apitest.Start(t)
	client := fillAccount(t, server).client

	client.Delete("/account").RequireStatus(http.StatusNoContent)

	assert.Empty(t, listTablesWithRows(t, server, client.User.ID))
}

func TestDeleteAccount_DeletesPendingEmailCode(t *testing.T) {
	server := apitest.Start(t)
	client := server.SignIn(t)
	client.Post("/auth/email/request", apitest.JSON{"email": client.User.Email}).RequireStatus(http.StatusNoContent)

	client.Delete("/account").RequireStatus(http.StatusNoContent)

	var codeCount int64
	require.NoError(t, server.Backends.DB.Query(t.Context()).Table("email_codes").Where("email = ?", client.User.Email).Count(&codeCount).Error)
	assert.Zero(t, codeCount)
}

func TestDeleteAccount_EndsOtherSessions(t *testing.T) {
	server := apitest.Start(t)
	client := server.SignIn(t)
	secondDevice := server.SignInAs(t, client.User.Email)

	client.Delete("/account").RequireStatus(http.StatusNoContent)

	secondDevice.Get("/changes?cursor=0").RequireError(api.ErrorCodeAccountDeleted)
}

func TestDeleteAccountData_LeavesOnlyTheAccount(t *testing.T) {
	server := apitest.Start(t)
	client := fillAccount(t, server).client

	client.Delete("/account/data").RequireStatus(http.StatusNoContent)

	assert.Equal(t, accountTables, listTablesWithRows(t, server, client.User.ID))
}

func TestDeletion(t *testing.T) {
	for _, path := range []string{"/account", "/account/data"} {
		t.Run(path+" leaves only another user's rows and files", func(t *testing.T) {
			server := apitest.Start(t)
			otherUserID := fillAccount(t, server).client.User.ID
			expectedKeys := server.ReconcileAndListKeys(t, time.Now())
			expectedRowCounts := countUserRows(t, server, otherUserID)

			fillAccount(t, server).client.Delete(path).RequireStatus(http.StatusNoContent)

			assert.ElementsMatch(t, expectedKeys, server.ReconcileAndListKeys(t, time.Now()))
			assert.Equal(t, expectedRowCounts, countUserRows(t, server, otherUserID))
		})

		t.Run(path+" deletes the files after a storage outage", func(t *testing.T) {
			server := apitest.Start(t)
			client := fillAccount(t, server).client

			server.ObjectStore.SetUnavailable(true)
			client.Delete(path).RequireStatus(http.StatusNoContent)
			server.ObjectStore.SetUnavailable(false)

			assert.Empty(t, server.ReconcileAndListKeys(t, time.Now()))
		})

		t.Run(path+" keeps no file of a job that is running", func(t *testing.T) {
			server := apitest.Start(t)
			client := server.SignIn(t)
			client.UploadPhoto(client.CreateChapter(client.CreateBook().ID).ID)
			deleteWhileReading := func(context.Context, image.Image, []string) (*extraction.Result, error) {
				client.Delete(path).RequireStatus(http.StatusNoContent)
				// A turned image makes the job store new files.
				return &extraction.Result{Image: image.NewGray(image.Rect(0, 0, 80, 60)), Text: "Osmosis"}, nil
			}

			require.NoError(t, server.RunExtractions(t.Context(), client, apitest.StubEngine(deleteWhileReading)))

			assert.Empty(t, server.ReconcileAndListKeys(t, time.Now()))
		})
	}
}

func TestDeletePage_RefusesUploadThatArrivesLater(t *testing.T) {
	client := apitest.Start(t).SignIn(t)
	chapter, pageID := client.CreateChapter(client.CreateBook().ID), uuid.New()

	client.Delete("/pages/" + pageID.String()).RequireStatus(http.StatusNoContent)

	client.SendPhoto(chapter.ID, apitest.BuildJPEG(t, 60, 80), apitest.JSON{"id": pageID}).RequireError(api.ErrorCodeRecordDeleted)
	assert.Empty(t, client.ListPages())
}

func TestDeletePage_DoesNotBlockUnknownIDForAnotherUser(t *testing.T) {
	server := apitest.Start(t)
	client, pageID := server.SignIn(t), uuid.New()
	chapter := client.CreateChapter(client.CreateBook().ID)

	server.SignIn(t).Delete("/pages/" + pageID.String()).RequireStatus(http.StatusNoContent)

	client.SendPhoto(chapter.ID, apitest.BuildJPEG(t, 60, 80), apitest.JSON{"id": pageID}).RequireStatus(http.StatusOK)
}
