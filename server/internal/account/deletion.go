package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"dogear/server/internal/database"
	"dogear/server/internal/model"
)

// DeleteAccount deletes the user's row. Foreign keys cascade to every other row, and a trigger queues
// the files for deletion, so it succeeds while the object store is down.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	err := s.store.db.RunUserTransaction(ctx, userID, func(tx *database.UserTransaction) error {
		// A code is keyed by address, because it can precede the account.
		err := tx.Query().Delete(&model.EmailCode{}, "email = (SELECT email FROM users WHERE id = ?)", userID).Error
		if err != nil {
			return err
		}
		return tx.Query().Delete(&model.User{}, "id = ?", userID).Error
	})
	if err != nil {
		return fmt.Errorf("delete user id=%s: %w", userID, err)
	}
	// The user's other devices pull, get account_deleted and clear themselves.
	s.store.db.NotifyChange(ctx, userID)
	return nil
}

// DeleteAllData deletes every book, and with it every record and file. The books' tombstones carry
// the deletion to the user's other devices.
func (s *Service) DeleteAllData(ctx context.Context, userID uuid.UUID) error {
	err := s.store.db.RunUserTransaction(ctx, userID, func(tx *database.UserTransaction) error {
		var bookIDs []uuid.UUID
		if err := tx.Query().Model(&model.Book{}).Where("user_id = ?", userID).Pluck("id", &bookIDs).Error; err != nil {
			return err
		}
		for _, bookID := range bookIDs {
			if err := tx.DeleteRecord(bookID, &model.Book{}); err != nil {
				return err
			}
		}
		// A PDF whose range is confirmed belongs to no chapter.
		return tx.Query().Delete(&model.PDFImport{}, "user_id = ?", userID).Error
	})
	if err != nil {
		return fmt.Errorf("delete data of user id=%s: %w", userID, err)
	}
	return nil
}
