package transcription

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/api"
	"dogear/server/internal/model"
)

func insertTranscription(query *gorm.DB, record model.Transcription) error {
	if err := query.Create(&record).Error; err != nil {
		return fmt.Errorf("insert transcription id=%s: %w", record.ID, err)
	}
	return nil
}

func findTranscription(query *gorm.DB, userID, id uuid.UUID) (record model.Transcription, isFound bool, err error) {
	result := query.Find(&record, "user_id = ? AND id = ?", userID, id)
	if result.Error != nil {
		return record, false, fmt.Errorf("find transcription id=%s: %w", id, result.Error)
	}
	return record, result.RowsAffected > 0, nil
}

func listPendingTranscriptions(query *gorm.DB) ([]model.Transcription, error) {
	var records []model.Transcription
	if err := query.Order("expires_at").Find(&records, "status = ?", api.TranscriptionStatusPending).Error; err != nil {
		return nil, fmt.Errorf("list pending transcriptions: %w", err)
	}
	return records, nil
}

// saveOutcome changes nothing if the transcription was deleted or has already ended.
func saveOutcome(query *gorm.DB, record model.Transcription) error {
	err := query.Model(&record).Where("status = ?", api.TranscriptionStatusPending).Select("status", "text", "error_code").Updates(record).Error
	if err != nil {
		return fmt.Errorf("save transcription id=%s: %w", record.ID, err)
	}
	return nil
}

func deleteTranscriptions(selection *gorm.DB) error {
	if err := selection.Delete(&model.Transcription{}).Error; err != nil {
		return fmt.Errorf("delete transcriptions: %w", err)
	}
	return nil
}
