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

const maxYear = 9999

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
	// JSON has no other years, so one such record would fail every later read of the user's feed.
	if year := columns.CreatedAt.UTC().Year(); year < 0 || year > maxYear {
		return apperror.New(api.ErrorCodeInvalidRequest, "createdAt has year=%d in UTC, expected 0 to %d", year, maxYear)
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

// CreateChildRecord runs CreateRecord in a transaction of its own. It fails like FindRecord unless the user has
// parentID, which it loads into parent.
func (db *DB) CreateChildRecord(ctx context.Context, userID, parentID uuid.UUID, parent, record model.Record) error {
	return db.RunUserTransaction(ctx, userID, func(tx *UserTransaction) error {
		if err := tx.FindRecord(parentID, parent); err != nil {
			return err
		}
		return tx.CreateRecord(record)
	})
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
