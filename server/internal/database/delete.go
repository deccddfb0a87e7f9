package database

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/model"
)

// DeleteRecord deletes the record with id from the table of emptyRecord, with its descendants, and adds the deletion
// to the change feed. Deleting a deleted or unknown id succeeds. Another user's is not_found.
func (tx *UserTransaction) DeleteRecord(id uuid.UUID, emptyRecord model.Record) error {
	recordType := emptyRecord.GetRecordType()
	result := tx.connection.Scopes(matchRecord(tx.UserID, id)).Delete(emptyRecord)
	if result.Error != nil {
		return fmt.Errorf("delete %s id=%s: %w", recordType, id, result.Error)
	}
	if result.RowsAffected == 0 {
		return tx.deleteMissingRecord(id, emptyRecord)
	}
	result = selectTombstone(tx.connection, tx.UserID, id, recordType).Update("change_sequence", tx.allocateChangeSequence())
	if result.Error != nil {
		return fmt.Errorf("publish tombstone of %s id=%s: %w", recordType, id, result.Error)
	}
	if result.RowsAffected == 0 {
		return fmt.Errorf("table of %s lacks the trigger insert_tombstone('%s')", recordType, recordType)
	}
	return nil
}

// DeleteRecord runs UserTransaction.DeleteRecord in a transaction of its own.
func (db *DB) DeleteRecord(ctx context.Context, userID, id uuid.UUID, emptyRecord model.Record) error {
	return db.RunUserTransaction(ctx, userID, func(tx *UserTransaction) error {
		return tx.DeleteRecord(id, emptyRecord)
	})
}

// deleteMissingRecord leaves a tombstone, because the request that creates the record may still be running, as a
// photo's upload can be. No device has pulled that record, so the tombstone stays out of the feed.
func (tx *UserTransaction) deleteMissingRecord(id uuid.UUID, emptyRecord model.Record) error {
	recordType := emptyRecord.GetRecordType()
	var otherUserRecordCount int64
	if err := tx.connection.Model(emptyRecord).Where("id = ?", id).Count(&otherUserRecordCount).Error; err != nil {
		return fmt.Errorf("find owner of %s id=%s: %w", recordType, id, err)
	}
	if otherUserRecordCount > 0 {
		return apperror.New(api.ErrorCodeNotFound, "%s id=%s not found", recordType, id)
	}
	tombstone := model.Tombstone{UserID: tx.UserID, RecordID: id, RecordType: recordType}
	if err := tx.connection.Clauses(clause.OnConflict{DoNothing: true}).Create(&tombstone).Error; err != nil {
		return fmt.Errorf("insert tombstone of %s id=%s: %w", recordType, id, err)
	}
	return nil
}
