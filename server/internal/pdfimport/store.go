package pdfimport

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/database"
	"dogear/server/internal/model"
)

func findImport(query *gorm.DB, userID, id uuid.UUID) (model.PDFImport, error) {
	var record model.PDFImport
	err := query.Take(&record, "user_id = ? AND id = ?", userID, id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return record, apperror.New(api.ErrorCodeNotFound, "import id=%s not found", id)
	}
	if err != nil {
		return record, fmt.Errorf("find import id=%s: %w", id, err)
	}
	return record, nil
}

// insertImport reports whether record is new. An id that another user holds is not_found.
func insertImport(tx *database.UserTransaction, record model.PDFImport) (bool, error) {
	record.UserID = tx.UserID
	result := tx.Query().Clauses(clause.OnConflict{DoNothing: true}).Create(&record)
	if result.Error != nil {
		return false, fmt.Errorf("create import id=%s: %w", record.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		_, err := findImport(tx.Query(), tx.UserID, record.ID)
		return false, err
	}
	return true, nil
}

func markConfirmed(tx *database.UserTransaction, id uuid.UUID, copyKey string) error {
	err := tx.Query().Model(&model.PDFImport{}).Where("user_id = ? AND id = ?", tx.UserID, id).
		Updates(map[string]any{"is_confirmed": true, "file_key": copyKey, "chapter_id": nil, "file_name": "", "file_hash": ""}).Error
	if err != nil {
		return fmt.Errorf("confirm import id=%s: %w", id, err)
	}
	return nil
}

func deleteImport(tx *database.UserTransaction, id uuid.UUID) error {
	if err := tx.Query().Delete(&model.PDFImport{}, "user_id = ? AND id = ?", tx.UserID, id).Error; err != nil {
		return fmt.Errorf("delete import id=%s: %w", id, err)
	}
	return nil
}

// detachRenderedCopies deletes the file of each confirmed import whose pages all have an image or are deleted.
func detachRenderedCopies(query *gorm.DB) error {
	err := query.Exec(`
		WITH rendered AS (
			UPDATE pdf_imports SET file_key = ''
			WHERE is_confirmed AND file_key <> '' AND NOT EXISTS (
				SELECT FROM pages WHERE import_id = pdf_imports.id AND user_id = pdf_imports.user_id AND image_key = '')
			RETURNING id
		)
		DELETE FROM media_files WHERE pdf_import_id IN (SELECT id FROM rendered)`).Error
	if err != nil {
		return fmt.Errorf("detach rendered PDFs: %w", err)
	}
	return nil
}

// deleteExpiredImports keeps a confirmed import whose pages still need its file, so that a long outage loses no page.
func deleteExpiredImports(query *gorm.DB, now time.Time) error {
	if err := query.Delete(&model.PDFImport{}, "expires_at <= ? AND (NOT is_confirmed OR file_key = '')", now).Error; err != nil {
		return fmt.Errorf("delete expired imports: %w", err)
	}
	return nil
}
