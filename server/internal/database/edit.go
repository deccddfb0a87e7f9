package database

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"dogear/server/internal/model"
)

// idempotencyKeyRetentionDays bounds how long after a lost response a device's retry is recognised.
const idempotencyKeyRetentionDays = 90

// Edit identifies one client write to an existing record.
type Edit struct {
	UserID   uuid.UUID
	RecordID uuid.UUID
	// IdempotencyKey is the request's Idempotency-Key header.
	IdempotencyKey uuid.UUID
}

// EditRecord loads a record into record, calls mutate to change it, and stores it, in one user
// transaction. If the edit's key was already applied, it only loads the record, so a retry cannot
// undo a later write from another device.
func (db *DB) EditRecord(ctx context.Context, edit Edit, record model.Record, mutate func(tx *UserTransaction) error) error {
	return db.RunUserTransaction(ctx, edit.UserID, func(tx *UserTransaction) error {
		if err := tx.FindRecord(edit.RecordID, record); err != nil {
			return err
		}
		isFirstUse, err := tx.ClaimIdempotencyKey(edit.IdempotencyKey)
		if err != nil || !isFirstUse {
			return err
		}
		if err := mutate(tx); err != nil {
			return err
		}
		return tx.UpdateRecord(record)
	})
}

// ClaimIdempotencyKey reports whether key is new. A transaction that fails releases its claim.
func (tx *UserTransaction) ClaimIdempotencyKey(key uuid.UUID) (bool, error) {
	result := tx.connection.Exec(`
		WITH expired AS (
			DELETE FROM idempotency_keys WHERE user_id = ? AND applied_at < now() - make_interval(days => ?)
		)
		INSERT INTO idempotency_keys (user_id, key, applied_at) VALUES (?, ?, now()) ON CONFLICT DO NOTHING`,
		tx.UserID, idempotencyKeyRetentionDays, tx.UserID, key)
	if result.Error != nil {
		return false, fmt.Errorf("claim idempotency key=%s: %w", key, result.Error)
	}
	return result.RowsAffected == 1, nil
}
