package changefeed_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/changefeed"
	"dogear/server/internal/database"
	"dogear/server/internal/database/databasetest"
	"dogear/server/internal/model"
)

func createBooks(t testing.TB, userID uuid.UUID, bookCount int) error {
	return databasetest.Open(t).RunUserTransaction(t.Context(), userID, func(tx *database.UserTransaction) error {
		for range bookCount {
			if err := tx.CreateRecord(&model.Book{SyncedRecord: model.SyncedRecord{ID: uuid.New()}, Title: "Biology"}); err != nil {
				return err
			}
		}
		return nil
	})
}

func TestListChanges_ReturnsEveryRecordType(t *testing.T) {
	client := apitest.Start(t).SignIn(t)
	book := client.CreateBook()
	chapter := client.CreateChapter(book.ID)
	correction := client.CreateWordCorrection(book.ID)

	assert.Equal(t, api.ChangeSet{
		Cursor:          correction.ChangeSequence,
		Books:           &[]api.Book{book},
		Chapters:        &[]api.Chapter{chapter},
		WordCorrections: &[]api.WordCorrection{correction},
	}, client.ListChanges(0))
}

func TestListChanges_ReturnsOnlyCurrentStateOfRecordsAfterCursor(t *testing.T) {
	client := apitest.Start(t).SignIn(t)
	path := "/books/" + client.CreateBook().ID.String()
	client.CreateBook()
	cursor := client.ListChanges(0).Cursor
	client.Patch(path, apitest.JSON{"title": "Botany"}).RequireStatus(http.StatusOK)
	renamed := apitest.Decode[api.Book](client.Patch(path, apitest.JSON{"title": "Zoology"}))

	assert.Equal(t, api.ChangeSet{Cursor: renamed.ChangeSequence, Books: &[]api.Book{renamed}}, client.ListChanges(cursor))
}

func TestListChanges_ReportsOnlyRootOfDeletion(t *testing.T) {
	client := apitest.Start(t).SignIn(t)
	book := client.CreateBook()
	client.CreateChapter(book.ID)
	client.CreateWordCorrection(book.ID)

	client.Delete("/books/" + book.ID.String()).RequireStatus(http.StatusNoContent)

	expected := api.ChangeSet{Cursor: 4, Deletions: &[]api.Deletion{{ID: book.ID, RecordType: api.RecordTypeBooks}}}
	assert.Equal(t, expected, client.ListChanges(0))
}

func TestListChanges_OmitsRecordsOfOtherUsers(t *testing.T) {
	server := apitest.Start(t)
	otherClient, client := server.SignIn(t), server.SignIn(t)
	otherClient.CreateBook()
	book := client.CreateBook()

	assert.Equal(t, &[]api.Book{book}, client.ListChanges(0).Books)
}

func TestListChanges_PaginatesAcrossRecordTypes(t *testing.T) {
	client := apitest.Start(t).SignIn(t)
	client.CreateChapter(client.CreateBook().ID)
	require.NoError(t, createBooks(t, client.User.ID, changefeed.MaxChangeCount))

	first := client.ListChanges(0)
	second := client.ListChanges(first.Cursor)

	assert.True(t, first.HasMore)
	assert.Len(t, *first.Chapters, 1)
	assert.Len(t, *first.Books, changefeed.MaxChangeCount-1)
	assert.False(t, second.HasMore)
	assert.Len(t, *second.Books, 2)
}

func TestListChanges_PaginatesLongTexts(t *testing.T) {
	const itemCount = 12
	client := apitest.Start(t).SignIn(t)
	item := apitest.BuildPracticeItem(client.CreateChapter(client.CreateBook().ID).ID)
	item.PassageText = strings.Repeat("細", 50_000)
	for range itemCount {
		client.CreatePracticeItem(item)
	}

	first := client.ListChanges(0)
	second := client.ListChanges(first.Cursor)

	assert.True(t, first.HasMore)
	assert.False(t, second.HasMore)
	assert.Len(t, append(*first.PracticeItems, *second.PracticeItems...), itemCount)
}

func TestListChanges_MissesNoRecordDuringConcurrentWrites(t *testing.T) {
	const writerCount, writeCount = 4, 25
	userID := databasetest.CreateUser(t)
	service := changefeed.NewService(databasetest.Open(t))
	var writers errgroup.Group
	writers.SetLimit(writerCount)
	writeResult := make(chan error, 1)
	go func() {
		for range writerCount * writeCount {
			writers.Go(func() error { return createBooks(t, userID, 1) })
		}
		writeResult <- writers.Wait()
	}()

	var cursor int64
	bookCount := 0
	for isFinalPull := false; !isFinalPull; {
		isFinalPull = len(writeResult) > 0
		set, err := service.ListChanges(t.Context(), userID, cursor)
		require.NoError(t, err)
		cursor = set.Cursor
		bookCount += len(model.GetOrZero(set.Books))
	}

	require.NoError(t, <-writeResult)
	assert.Equal(t, writerCount*writeCount, bookCount)
}

func BenchmarkListChanges(b *testing.B) {
	service := changefeed.NewService(databasetest.Open(b))
	for name, bookCount := range map[string]int{"1 record": 1, "10000 records": 10_000} {
		userID := databasetest.CreateUser(b)
		require.NoError(b, createBooks(b, userID, bookCount))
		b.Run(name, func(b *testing.B) {
			for b.Loop() {
				_, err := service.ListChanges(b.Context(), userID, 0)
				require.NoError(b, err)
			}
		})
	}
}
