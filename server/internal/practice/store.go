package practice

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/database"
	"dogear/server/internal/jobqueue"
	"dogear/server/internal/model"
)

// listPageItems returns the items whose passage is from page.
func listPageItems(tx *database.UserTransaction, page model.Page) ([]model.PracticeItem, error) {
	var items []model.PracticeItem
	err := tx.Query().Where("user_id = ? AND chapter_id = ? AND source_page_ids ->> 0 = ?", tx.UserID, page.ChapterID, page.ID.String()).
		Find(&items).Error
	if err != nil {
		return nil, fmt.Errorf("list items of page id=%s: %w", page.ID, err)
	}
	return items, nil
}

func listPendingDrafts(query *gorm.DB) ([]model.PendingItemDraft, error) {
	var drafts []model.PendingItemDraft
	if err := query.Find(&drafts).Error; err != nil {
		return nil, fmt.Errorf("list pending item drafts: %w", err)
	}
	return drafts, nil
}

func findPendingPage(query *gorm.DB, job jobqueue.Job) (page model.Page, isPending bool, err error) {
	result := query.Where("user_id = ? AND id = ?", job.UserID, job.ID).
		Where("EXISTS (SELECT FROM pending_item_drafts WHERE page_id = pages.id)").Find(&page)
	if result.Error != nil {
		return page, false, fmt.Errorf("find pending item draft of page id=%s: %w", job.ID, result.Error)
	}
	return page, result.RowsAffected == 1, nil
}

func deletePendingDraft(tx *database.UserTransaction, pageID uuid.UUID) error {
	if err := tx.Query().Delete(&model.PendingItemDraft{}, "user_id = ? AND page_id = ?", tx.UserID, pageID).Error; err != nil {
		return fmt.Errorf("delete pending item draft of page id=%s: %w", pageID, err)
	}
	return nil
}
