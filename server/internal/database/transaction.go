package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/model"
)

// UserTransaction is a transaction that holds the lock on one user's row.
type UserTransaction struct {
	UserID         uuid.UUID
	connection     *gorm.DB
	changeSequence int64
}

// RunUserTransaction runs write while holding the lock on the user's row, and commits unless it fails.
// The lock serialises a user's writes, so their change sequences commit in order and a reader of the
// feed cannot skip one. Keep network calls out of write, and query only through tx: a second
// connection taken inside it can exhaust the pool. A missing user is account_deleted.
func (db *DB) RunUserTransaction(ctx context.Context, userID uuid.UUID, write func(tx *UserTransaction) error) error {
	hasChanges := false
	err := db.Query(ctx).Transaction(func(connection *gorm.DB) error {
		user, err := lockUser(connection, userID)
		if err != nil {
			return err
		}
		tx := &UserTransaction{UserID: userID, connection: connection, changeSequence: user.ChangeSequence}
		if err := write(tx); err != nil {
			return err
		}
		hasChanges = tx.changeSequence > user.ChangeSequence
		if !hasChanges {
			return nil
		}
		return connection.Model(&user).Update("change_sequence", tx.changeSequence).Error
	})
	if err == nil && hasChanges {
		db.NotifyChange(ctx, userID)
	}
	return err
}

// NotifyChange tells the user's devices to pull.
func (db *DB) NotifyChange(ctx context.Context, userID uuid.UUID) {
	if db.notifier != nil {
		db.notifier.NotifyChange(context.WithoutCancel(ctx), userID)
	}
}

func lockUser(connection *gorm.DB, userID uuid.UUID) (model.User, error) {
	var user model.User
	// NO KEY UPDATE lets other transactions insert rows that reference the user, such as sessions.
	err := connection.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).
		Select("id", "change_sequence").Take(&user, "id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return user, apperror.New(api.ErrorCodeAccountDeleted, "user id=%s does not exist", userID)
	}
	if err != nil {
		return user, fmt.Errorf("lock user id=%s: %w", userID, err)
	}
	return user, nil
}

// Query starts a statement in the transaction. It is not scoped to the user: add that condition.
func (tx *UserTransaction) Query() *gorm.DB {
	return tx.connection
}

func (tx *UserTransaction) allocateChangeSequence() int64 {
	tx.changeSequence++
	return tx.changeSequence
}
