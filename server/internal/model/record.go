// Package model declares the database rows that features share, and their API representations.
package model

import (
	"time"

	"github.com/google/uuid"

	"dogear/server/internal/api"
)

// SyncedRecord holds the columns of every row that devices keep a copy of.
// database.UserTransaction sets all of them but ID.
type SyncedRecord struct {
	ID             uuid.UUID
	UserID         uuid.UUID
	ChangeSequence int64
	CreatedAt      time.Time
	UpdatedAt      time.Time
}

// GetSyncedRecord gives generic code access to the embedded columns.
func (r *SyncedRecord) GetSyncedRecord() *SyncedRecord {
	return r
}

// Record is a pointer to a model that embeds SyncedRecord.
type Record interface {
	GetSyncedRecord() *SyncedRecord
	// GetRecordType returns the argument of the table's insert_tombstone trigger.
	GetRecordType() api.RecordType
}

// Tombstone marks a deleted record for good. The insert_tombstone trigger creates that of a stored record.
type Tombstone struct {
	UserID     uuid.UUID
	RecordID   uuid.UUID
	RecordType api.RecordType
	// ChangeSequence is nil for a record that was deleted with an ancestor, or before it was stored.
	ChangeSequence *int64
}

// ToAPI returns the tombstone's API representation.
func (t Tombstone) ToAPI() api.Deletion {
	return api.Deletion{ID: t.RecordID, RecordType: t.RecordType}
}

// OmitZero returns nil for the zero value, so that an optional API field is absent.
func OmitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

// GetOrZero returns the value of an optional API field, or the zero value if it is absent.
func GetOrZero[T any](pointer *T) T {
	if pointer == nil {
		var zero T
		return zero
	}
	return *pointer
}
