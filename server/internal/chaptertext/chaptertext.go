// Package chaptertext reads the text that guides the recognition of a learner's speech and handwriting.
package chaptertext

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"dogear/server/internal/api"
	"dogear/server/internal/database"
	"dogear/server/internal/model"
)

// ListApprovedTexts returns the text of each approved page of one of the user's chapters.
func ListApprovedTexts(ctx context.Context, db *database.DB, userID, chapterID uuid.UUID) ([]string, error) {
	if err := db.FindRecord(ctx, userID, chapterID, &model.Chapter{}); err != nil {
		return nil, err
	}
	var texts []string
	err := db.Query(ctx).Model(&model.Page{}).
		Where("user_id = ? AND chapter_id = ? AND status = ?", userID, chapterID, api.PageStatusApproved).
		Order("sort_order").Pluck("edited_text", &texts).Error
	if err != nil {
		return nil, fmt.Errorf("list approved texts of chapterId=%s: %w", chapterID, err)
	}
	return texts, nil
}
