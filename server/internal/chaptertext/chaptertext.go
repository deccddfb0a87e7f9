// Package chaptertext reads approved page text, the only text that an engine may receive.
package chaptertext

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/api"
	"dogear/server/internal/database"
	"dogear/server/internal/model"
	"dogear/server/internal/studyengine"
)

// ListApprovedPages returns the user's approved pages that match query, in reading order.
func ListApprovedPages(query *gorm.DB, userID uuid.UUID) ([]studyengine.Page, error) {
	var pages []studyengine.Page
	err := query.Model(&model.Page{}).Select("id, page_label AS label, edited_text AS text").
		Where("user_id = ? AND status = ?", userID, api.PageStatusApproved).Order("sort_order, id").Scan(&pages).Error
	if err != nil {
		return nil, fmt.Errorf("list approved pages of user id=%s: %w", userID, err)
	}
	return pages, nil
}

// ListApprovedTexts returns the text of each approved page of a chapter. It fails like FindRecord unless the user has the chapter.
func ListApprovedTexts(ctx context.Context, db *database.DB, userID, chapterID uuid.UUID) ([]string, error) {
	if err := db.FindRecord(ctx, userID, chapterID, &model.Chapter{}); err != nil {
		return nil, err
	}
	pages, err := ListApprovedPages(db.Query(ctx).Where("chapter_id = ?", chapterID), userID)
	texts := make([]string, len(pages))
	for index, page := range pages {
		texts[index] = page.Text
	}
	return texts, err
}
