package memoryaid

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/chaptertext"
	"dogear/server/internal/database"
	"dogear/server/internal/model"
	"dogear/server/internal/studyengine"
)

// loadApprovedPages returns the only page text that an engine may read. It is page_not_approved if
// there is none, or if passage is not in it.
func loadApprovedPages(ctx context.Context, db *database.DB, userID, chapterID uuid.UUID, passage string) ([]studyengine.Page, error) {
	pages, err := chaptertext.ListApprovedPages(db.Query(ctx).Where("chapter_id = ?", chapterID), userID)
	if err != nil {
		return nil, err
	}
	isSource := func(page studyengine.Page) bool {
		return strings.TrimSpace(page.Text) != "" && strings.Contains(page.Text, passage)
	}
	if !slices.ContainsFunc(pages, isSource) {
		return nil, apperror.New(api.ErrorCodePageNotApproved, "no approved page of chapterId=%s has the requested text", chapterID)
	}
	return pages, nil
}

func insertDraft(tx *database.UserTransaction, draft model.MemoryAidDraft) error {
	if err := tx.Query().Clauses(clause.OnConflict{DoNothing: true}).Create(&draft).Error; err != nil {
		return fmt.Errorf("insert draft id=%s: %w", draft.ID, err)
	}
	return nil
}

func findDraft(ctx context.Context, db *database.DB, userID, draftID uuid.UUID) (model.MemoryAidDraft, error) {
	var draft model.MemoryAidDraft
	err := db.Query(ctx).Take(&draft, "user_id = ? AND id = ?", userID, draftID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return draft, newDraftNotFoundError(draftID)
	}
	if err != nil {
		return draft, fmt.Errorf("find draft id=%s: %w", draftID, err)
	}
	return draft, nil
}

func listPendingDrafts(ctx context.Context, db *database.DB) ([]model.MemoryAidDraft, error) {
	var drafts []model.MemoryAidDraft
	if err := db.Query(ctx).Select("id", "user_id").Find(&drafts, "status = ?", api.MemoryAidDraftStatusPending).Error; err != nil {
		return nil, fmt.Errorf("list pending drafts: %w", err)
	}
	return drafts, nil
}

// storeDraftResult stores nothing if the draft was deleted.
func storeDraftResult(ctx context.Context, db *database.DB, draft model.MemoryAidDraft) error {
	err := db.Query(ctx).Model(&draft).Where("user_id = ? AND status = ?", draft.UserID, api.MemoryAidDraftStatusPending).
		Select("status", "text", "failure_code").Updates(draft).Error
	if err != nil {
		return fmt.Errorf("store result of draft id=%s: %w", draft.ID, err)
	}
	return nil
}

func failDraft(ctx context.Context, db *database.DB, draft model.MemoryAidDraft, code api.ErrorCode) error {
	draft.Status, draft.FailureCode = api.MemoryAidDraftStatusFailed, code
	return storeDraftResult(ctx, db, draft)
}

func deleteDraft(ctx context.Context, db *database.DB, userID, draftID uuid.UUID) error {
	result := db.Query(ctx).Delete(&model.MemoryAidDraft{}, "user_id = ? AND id = ?", userID, draftID)
	if result.Error != nil {
		return fmt.Errorf("delete draft id=%s: %w", draftID, result.Error)
	}
	if result.RowsAffected == 0 {
		return newDraftNotFoundError(draftID)
	}
	return nil
}

func deleteDraftsBefore(ctx context.Context, db *database.DB, cutoff time.Time) error {
	if err := db.Query(ctx).Delete(&model.MemoryAidDraft{}, "created_at < ?", cutoff).Error; err != nil {
		return fmt.Errorf("delete drafts before cutoff=%s: %w", cutoff, err)
	}
	return nil
}

func newDraftNotFoundError(draftID uuid.UUID) error {
	return apperror.New(api.ErrorCodeNotFound, "draft id=%s not found", draftID)
}
