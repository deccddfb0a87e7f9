package media

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"dogear/server/internal/database"
	"dogear/server/internal/model"
)

// HasUnsubmittedDrawing reports whether key is a drawing of the user that no attempt owns.
func HasUnsubmittedDrawing(tx *database.UserTransaction, key string) (bool, error) {
	var fileCount int64
	if err := selectUnsubmittedDrawing(tx, key).Count(&fileCount).Error; err != nil {
		return false, fmt.Errorf("find drawing key=%s: %w", key, err)
	}
	return fileCount > 0, nil
}

// AttachDrawing makes the attempt's drawing last as long as the attempt.
func AttachDrawing(tx *database.UserTransaction, attempt model.Attempt) error {
	owner := map[string]any{"attempt_id": attempt.ID, "chapter_id": nil, "expires_at": nil}
	if err := selectUnsubmittedDrawing(tx, attempt.DrawingKey).Updates(owner).Error; err != nil {
		return fmt.Errorf("attach drawing key=%s: %w", attempt.DrawingKey, err)
	}
	return nil
}

func selectUnsubmittedDrawing(tx *database.UserTransaction, key string) *gorm.DB {
	return tx.Query().Model(&model.MediaFile{}).Where("user_id = ? AND key = ? AND expires_at IS NOT NULL", tx.UserID, key)
}

// DetachExpiredDrawings queues the deletion of the drawings that were never submitted.
func (s *Service) DetachExpiredDrawings(ctx context.Context, now time.Time) error {
	if err := s.db.Query(ctx).Delete(&model.MediaFile{}, "expires_at <= ?", now).Error; err != nil {
		return fmt.Errorf("detach expired drawings: %w", err)
	}
	return nil
}
