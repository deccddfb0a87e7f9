package database

import (
	"context"
	"errors"
	"fmt"
	"reflect"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/model"
)

// FindRecord loads the user's record with id into record. A deleted id is record_deleted; an unknown
// id, or another user's, is not_found.
func (db *DB) FindRecord(ctx context.Context, userID, id uuid.UUID, record model.Record) error {
	return findRecord(db.Query(ctx), userID, id, record)
}

// FindRecord is DB.FindRecord inside the transaction. Use it to check a new record's parent too.
func (tx *UserTransaction) FindRecord(id uuid.UUID, record model.Record) error {
	return findRecord(tx.connection, tx.UserID, id, record)
}

// CreateRecord inserts record under its client-chosen id. If the user already has that id, it loads
// the stored record into record and changes nothing. It fails like FindRecord for any other used id.
func (tx *UserTransaction) CreateRecord(record model.Record) error {
	columns := record.GetSyncedRecord()
	if err := checkNotDeleted(tx.connection, tx.UserID, columns.ID, record.GetRecordType()); err != nil {
		return err
	}
	columns.UserID = tx.UserID
	columns.ChangeSequence = tx.changeSequence + 1
	result := tx.connection.Clauses(clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoNothing: true}).Create(record)
	if result.Error != nil {
		return fmt.Errorf("create %s id=%s: %w", record.GetRecordType(), columns.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return tx.FindRecord(columns.ID, record)
	}
	tx.allocateChangeSequence()
	return nil
}

// UpdateRecord writes every column of a record that this transaction loaded, zero values included.
func (tx *UserTransaction) UpdateRecord(record model.Record) error {
	columns := record.GetSyncedRecord()
	columns.ChangeSequence = tx.allocateChangeSequence()
	result := tx.connection.Model(record).Scopes(matchRecord(tx.UserID, columns.ID)).
		Select("*").Omit("id", "user_id").Updates(record)
	if result.Error != nil {
		return fmt.Errorf("update %s id=%s: %w", record.GetRecordType(), columns.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return explainMissingRecord(tx.connection, tx.UserID, columns.ID, record.GetRecordType())
	}
	return nil
}

// DeleteRecord deletes the record with id from the table of emptyRecord, with its descendants, and
// adds the deletion to the change feed. Deleting a deleted record succeeds.
func (tx *UserTransaction) DeleteRecord(id uuid.UUID, emptyRecord model.Record) error {
	recordType := emptyRecord.GetRecordType()
	result := tx.connection.Scopes(matchRecord(tx.UserID, id)).Delete(emptyRecord)
	if result.Error != nil {
		return fmt.Errorf("delete %s id=%s: %w", recordType, id, result.Error)
	}
	if result.RowsAffected == 0 {
		err := explainMissingRecord(tx.connection, tx.UserID, id, recordType)
		if apperror.GetCode(err) == api.ErrorCodeRecordDeleted {
			return nil
		}
		return err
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

func findRecord(connection *gorm.DB, userID, id uuid.UUID, record model.Record) error {
	// GORM would add a primary key that record already holds to the conditions.
	reflect.ValueOf(record).Elem().SetZero()
	err := connection.Scopes(matchRecord(userID, id)).Take(record).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return explainMissingRecord(connection, userID, id, record.GetRecordType())
	}
	if err != nil {
		return fmt.Errorf("find %s id=%s: %w", record.GetRecordType(), id, err)
	}
	return nil
}

func explainMissingRecord(connection *gorm.DB, userID, id uuid.UUID, recordType api.RecordType) error {
	if err := checkNotDeleted(connection, userID, id, recordType); err != nil {
		return err
	}
	return apperror.New(api.ErrorCodeNotFound, "%s id=%s not found", recordType, id)
}

func checkNotDeleted(connection *gorm.DB, userID, id uuid.UUID, recordType api.RecordType) error {
	var tombstoneCount int64
	if err := selectTombstone(connection, userID, id, recordType).Count(&tombstoneCount).Error; err != nil {
		return fmt.Errorf("find tombstone of %s id=%s: %w", recordType, id, err)
	}
	if tombstoneCount > 0 {
		return apperror.New(api.ErrorCodeRecordDeleted, "%s id=%s was deleted", recordType, id)
	}
	return nil
}

func selectTombstone(connection *gorm.DB, userID, id uuid.UUID, recordType api.RecordType) *gorm.DB {
	return connection.Model(&model.Tombstone{}).Where("user_id = ? AND record_type = ? AND record_id = ?", userID, recordType, id)
}

func matchRecord(userID, id uuid.UUID) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where("user_id = ? AND id = ?", userID, id)
	}
}
