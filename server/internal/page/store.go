package page

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/database"
	"dogear/server/internal/model"
)

func countImportPages(tx *database.UserTransaction, importID uuid.UUID) (int64, error) {
	var pageCount int64
	err := tx.Query().Model(&model.Page{}).Where("user_id = ? AND import_id = ?", tx.UserID, importID).Count(&pageCount).Error
	if err != nil {
		return 0, fmt.Errorf("count pages of importId=%s: %w", importID, err)
	}
	return pageCount, nil
}

func findExtraction(query *gorm.DB, userID, id uuid.UUID) (model.Extraction, error) {
	var record model.Extraction
	err := query.Take(&record, "user_id = ? AND id = ?", userID, id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return record, apperror.New(api.ErrorCodeNotFound, "extraction id=%s not found", id)
	}
	if err != nil {
		return record, fmt.Errorf("find extraction id=%s: %w", id, err)
	}
	return record, nil
}

func hasExtraction(query *gorm.DB, page model.Page, id uuid.UUID) (bool, error) {
	var matchCount int64
	err := query.Model(&model.Extraction{}).Where("user_id = ? AND page_id = ? AND id = ?", page.UserID, page.ID, id).Count(&matchCount).Error
	if err != nil {
		return false, fmt.Errorf("find extraction id=%s: %w", id, err)
	}
	return matchCount > 0, nil
}

func insertExtraction(tx *database.UserTransaction, record *model.Extraction) error {
	record.UserID = tx.UserID
	result := tx.Query().Clauses(clause.OnConflict{DoNothing: true}).Create(record)
	if result.Error != nil {
		return fmt.Errorf("create extraction id=%s: %w", record.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.New(api.ErrorCodeInvalidRequest, "extractionId=%s is already in use", record.ID)
	}
	return nil
}

func updateExtraction(tx *database.UserTransaction, record model.Extraction) error {
	if err := tx.Query().Model(&record).Where("user_id = ?", tx.UserID).Select("*").Omit("id").Updates(&record).Error; err != nil {
		return fmt.Errorf("update extraction id=%s: %w", record.ID, err)
	}
	return nil
}

func selectPendingExtractions(query *gorm.DB) *gorm.DB {
	return query.Model(&model.Extraction{}).Where("status = 'pending'")
}

func countPendingExtractions(tx *database.UserTransaction) (int64, error) {
	var pendingCount int64
	if err := selectPendingExtractions(tx.Query()).Where("user_id = ?", tx.UserID).Count(&pendingCount).Error; err != nil {
		return 0, fmt.Errorf("count pending extractions: %w", err)
	}
	return pendingCount, nil
}

func failPendingExtractions(tx *database.UserTransaction, pageID uuid.UUID) error {
	err := selectPendingExtractions(tx.Query()).Where("user_id = ? AND page_id = ?", tx.UserID, pageID).
		Update("status", api.ExtractionStatusFailed).Error
	if err != nil {
		return fmt.Errorf("supersede extractions of page id=%s: %w", pageID, err)
	}
	return nil
}

// listPendingExtractions returns the ids and queues of all users' pending extractions, oldest first.
func listPendingExtractions(query *gorm.DB) ([]model.Extraction, error) {
	var records []model.Extraction
	if err := selectPendingExtractions(query).Select("id", "user_id", "queue").Order("created_at").Find(&records).Error; err != nil {
		return nil, fmt.Errorf("list pending extractions: %w", err)
	}
	return records, nil
}

// addAttempts changes the attempt count of a pending extraction and returns it, or not_found if it is not pending.
func addAttempts(query *gorm.DB, userID, id uuid.UUID, increment int) (model.Extraction, error) {
	var record model.Extraction
	result := selectPendingExtractions(query).Model(&record).Clauses(clause.Returning{}).Where("user_id = ? AND id = ?", userID, id).
		Update("attempt_count", gorm.Expr("attempt_count + ?", increment))
	if result.Error != nil {
		return record, fmt.Errorf("count attempt of extraction id=%s: %w", id, result.Error)
	}
	if result.RowsAffected == 0 {
		return record, apperror.New(api.ErrorCodeNotFound, "extraction id=%s is not pending", id)
	}
	return record, nil
}

// findPDFKey returns the key of the PDF that page is rendered from, or "" if it no longer exists.
func findPDFKey(query *gorm.DB, page model.Page) (string, error) {
	var key string
	err := query.Model(&model.PDFImport{}).Where("user_id = ? AND id = ?", page.UserID, page.ImportID).Select("file_key").Scan(&key).Error
	if err != nil {
		return "", fmt.Errorf("find PDF of page id=%s: %w", page.ID, err)
	}
	return key, nil
}

// listBookTexts returns the latest approved texts and word corrections of the book that holds page.
func listBookTexts(query *gorm.DB, page model.Page, maxPageCount, maxCorrectionCount int) ([]string, error) {
	var texts []string
	err := query.Raw(`
		WITH book AS (SELECT book_id AS id FROM chapters WHERE user_id = @user AND id = @chapter)
		(SELECT pages.edited_text FROM pages JOIN chapters ON chapters.id = pages.chapter_id
		 WHERE chapters.book_id = (SELECT id FROM book) AND pages.status = 'approved'
		 ORDER BY pages.change_sequence DESC LIMIT @pages)
		UNION ALL
		(SELECT correction FROM word_corrections WHERE book_id = (SELECT id FROM book)
		 ORDER BY change_sequence DESC LIMIT @corrections)`,
		map[string]any{"user": page.UserID, "chapter": page.ChapterID, "pages": maxPageCount, "corrections": maxCorrectionCount},
	).Scan(&texts).Error
	if err != nil {
		return nil, fmt.Errorf("list book texts for page id=%s: %w", page.ID, err)
	}
	return texts, nil
}
