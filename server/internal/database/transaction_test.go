package database_test

import (
	"context"
	"errors"
	"testing"

	"github.com/go-gormigrate/gormigrate/v2"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/database"
	"dogear/server/internal/database/databasetest"
	"dogear/server/internal/model"
	"dogear/server/migrations"
)

var errWriteFailed = errors.New("write failed")

type notifierFunc func(userID uuid.UUID)

func (f notifierFunc) NotifyChange(_ context.Context, userID uuid.UUID) { f(userID) }

func newBook() *model.Book {
	return &model.Book{SyncedRecord: model.SyncedRecord{ID: uuid.New()}, Title: "Biology"}
}

func TestRunUserTransaction_NotifiesAfterCommit(t *testing.T) {
	db, userID, book := databasetest.Open(t), databasetest.CreateUser(t), newBook()
	var findResults []error
	notifyingDB := db.WithNotifier(notifierFunc(func(notifiedUserID uuid.UUID) {
		findResults = append(findResults, db.FindRecord(t.Context(), notifiedUserID, book.ID, &model.Book{}))
	}))

	err := notifyingDB.RunUserTransaction(t.Context(), userID, func(tx *database.UserTransaction) error { return tx.CreateRecord(book) })

	require.NoError(t, err)
	assert.Equal(t, []error{nil}, findResults)
}

func TestRunUserTransaction_DoesNotNotifyWithoutChange(t *testing.T) {
	userID := databasetest.CreateUser(t)
	chapter := databasetest.CreateChapter(t, userID)
	notificationCount := 0
	db := databasetest.Open(t).WithNotifier(notifierFunc(func(uuid.UUID) { notificationCount++ }))

	err := db.RunUserTransaction(t.Context(), userID, func(tx *database.UserTransaction) error { return tx.CreateRecord(&chapter) })

	require.NoError(t, err)
	assert.Zero(t, notificationCount)
}

func TestRunUserTransaction_RollsBackOnError(t *testing.T) {
	db, userID, book := databasetest.Open(t), databasetest.CreateUser(t), newBook()

	err := db.RunUserTransaction(t.Context(), userID, func(tx *database.UserTransaction) error {
		return errors.Join(tx.CreateRecord(book), errWriteFailed)
	})

	require.ErrorIs(t, err, errWriteFailed)
	assert.Equal(t, api.ErrorCodeNotFound, apperror.GetCode(db.FindRecord(t.Context(), userID, book.ID, &model.Book{})))
}

func TestRunUserTransaction_ReportsDeletedAccount(t *testing.T) {
	err := databasetest.Open(t).RunUserTransaction(t.Context(), uuid.New(), func(*database.UserTransaction) error { return nil })

	assert.Equal(t, api.ErrorCodeAccountDeleted, apperror.GetCode(err))
}

func TestUpdateRecord_DoesNotRecreateDeletedRecord(t *testing.T) {
	db, userID := databasetest.Open(t), databasetest.CreateUser(t)
	chapter := databasetest.CreateChapter(t, userID)
	require.NoError(t, db.DeleteRecord(t.Context(), userID, chapter.BookID, &model.Book{}))

	err := db.RunUserTransaction(t.Context(), userID, func(tx *database.UserTransaction) error { return tx.UpdateRecord(&chapter) })

	assert.Equal(t, api.ErrorCodeRecordDeleted, apperror.GetCode(err))
}

func TestFindRecord_HidesDeletionFromOtherUsers(t *testing.T) {
	db, userID := databasetest.Open(t), databasetest.CreateUser(t)
	chapter := databasetest.CreateChapter(t, userID)
	require.NoError(t, db.DeleteRecord(t.Context(), userID, chapter.ID, &model.Chapter{}))

	err := db.FindRecord(t.Context(), databasetest.CreateUser(t), chapter.ID, &model.Chapter{})

	assert.Equal(t, api.ErrorCodeNotFound, apperror.GetCode(err))
}

func TestEditRecord_AppliesRetryOfFailedEdit(t *testing.T) {
	db, userID := databasetest.Open(t), databasetest.CreateUser(t)
	chapter := databasetest.CreateChapter(t, userID)
	edit := database.Edit{UserID: userID, RecordID: chapter.ID, IdempotencyKey: uuid.New()}
	require.Error(t, db.EditRecord(t.Context(), edit, &chapter, func(*database.UserTransaction) error { return errWriteFailed }))

	err := db.EditRecord(t.Context(), edit, &chapter, func(*database.UserTransaction) error {
		chapter.Title = "Genes"
		return nil
	})

	require.NoError(t, err)
	assert.Equal(t, "Genes", chapter.Title)
}

func TestDeletingUser_LeavesNoRowOfTheirs(t *testing.T) {
	db, userID := databasetest.Open(t), databasetest.CreateUser(t)
	databasetest.CreateChapter(t, userID)
	require.NoError(t, db.DeleteRecord(t.Context(), userID, databasetest.CreateChapter(t, userID).ID, &model.Chapter{}))

	require.NoError(t, db.Query(t.Context()).Delete(&model.User{ID: userID}).Error)

	for _, table := range []string{"books", "chapters", "tombstones"} {
		var rowCount int64
		require.NoError(t, db.Query(t.Context()).Table(table).Where("user_id = ?", userID).Count(&rowCount).Error)
		assert.Zero(t, rowCount, table)
	}
}

func TestApplyMigrations_KeepsDataWhenRepeated(t *testing.T) {
	db, userID := databasetest.Open(t), databasetest.CreateUser(t)
	chapter := databasetest.CreateChapter(t, userID)

	require.NoError(t, migrations.Apply(t.Context(), db.Query(t.Context())))

	assert.NoError(t, db.FindRecord(t.Context(), userID, chapter.ID, &model.Chapter{}))
}

func TestApplyMigrations_RejectsSchemaOfLaterRelease(t *testing.T) {
	db := databasetest.Open(t)
	require.NoError(t, db.Query(t.Context()).Exec("INSERT INTO schema_migrations VALUES ('9999_later')").Error)
	defer db.Query(t.Context()).Exec("DELETE FROM schema_migrations WHERE id = '9999_later'")

	assert.ErrorIs(t, migrations.Apply(t.Context(), db.Query(t.Context())), gormigrate.ErrUnknownPastMigration)
}
