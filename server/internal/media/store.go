package media

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/model"
)

func scheduleDeletion(query *gorm.DB, key string, delay time.Duration) error {
	err := query.Exec("INSERT INTO file_deletions (key, due_at) VALUES (?, now() + make_interval(secs => ?))", key, delay.Seconds()).Error
	if err != nil {
		return fmt.Errorf("schedule deletion of key=%s: %w", key, err)
	}
	return nil
}

func resetDueTime(query *gorm.DB, keys []string) error {
	if err := query.Exec("UPDATE file_deletions SET due_at = now() WHERE key IN ?", keys).Error; err != nil {
		return fmt.Errorf("reset due time of keys=%v: %w", keys, err)
	}
	return nil
}

func listDueKeys(query *gorm.DB, limit int) ([]string, error) {
	var keys []string
	if err := query.Table("file_deletions").Where("due_at <= now()").Order("due_at").Limit(limit).Pluck("key", &keys).Error; err != nil {
		return nil, fmt.Errorf("list due file deletions: %w", err)
	}
	return keys, nil
}

func completeDeletion(query *gorm.DB, key string) error {
	if err := query.Exec("DELETE FROM file_deletions WHERE key = ?", key).Error; err != nil {
		return fmt.Errorf("complete deletion of key=%s: %w", key, err)
	}
	return nil
}

func attachFile(query *gorm.DB, file model.MediaFile) error {
	result := query.Exec("DELETE FROM file_deletions WHERE key = ? AND due_at > clock_timestamp()", file.Key)
	if result.Error != nil {
		return fmt.Errorf("cancel deletion of key=%s: %w", file.Key, result.Error)
	}
	if result.RowsAffected == 0 {
		return fmt.Errorf("attach key=%s: file is not staged", file.Key)
	}
	if err := query.Create(&file).Error; err != nil {
		return fmt.Errorf("attach key=%s: %w", file.Key, err)
	}
	return nil
}

func deleteFile(query *gorm.DB, userID uuid.UUID, key string) error {
	if err := query.Delete(&model.MediaFile{}, "user_id = ? AND key = ?", userID, key).Error; err != nil {
		return fmt.Errorf("detach key=%s: %w", key, err)
	}
	return nil
}

func selectImages(query *gorm.DB) *gorm.DB {
	return query.Where("COALESCE(page_id, chapter_id, attempt_id) IS NOT NULL")
}

func checkOwnership(query *gorm.DB, userID uuid.UUID, key string) error {
	var fileCount int64
	if err := query.Model(&model.MediaFile{}).Where("user_id = ? AND key = ?", userID, key).Count(&fileCount).Error; err != nil {
		return fmt.Errorf("find media key=%s: %w", key, err)
	}
	if fileCount == 0 {
		return apperror.New(api.ErrorCodeNotFound, "media key=%s not found", key)
	}
	return nil
}
