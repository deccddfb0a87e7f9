package tutor

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/database"
	"dogear/server/internal/model"
)

// maxHistoryTurnCount bounds the history that an engine receives.
const maxHistoryTurnCount = 30

func getQuestionID(turnID uuid.UUID) uuid.UUID {
	return uuid.NewSHA1(turnID, []byte("question"))
}

func findTurn(ctx context.Context, db *database.DB, userID, turnID uuid.UUID) (Turn, error) {
	var turn Turn
	if err := db.FindRecord(ctx, userID, turnID, &turn.Answer); err != nil {
		return Turn{}, err
	}
	if turn.Answer.Role != api.TutorRoleAssistant {
		return Turn{}, apperror.New(api.ErrorCodeInvalidRequest, "turnId=%s is the id of a question", turnID)
	}
	if err := db.FindRecord(ctx, userID, getQuestionID(turnID), &turn.Question); err != nil {
		return Turn{}, err
	}
	return turn, db.FindRecord(ctx, userID, turn.Answer.SessionID, &turn.Session)
}

// listChapterPages returns the chapter's pages in reading order, with the columns that grounding needs.
func listChapterPages(ctx context.Context, db *database.DB, userID, chapterID uuid.UUID) ([]model.Page, error) {
	var pages []model.Page
	err := db.Query(ctx).Select("id", "status", "page_label", "edited_text").
		Where("user_id = ? AND chapter_id = ?", userID, chapterID).Order("sort_order, id").Find(&pages).Error
	if err != nil {
		return nil, fmt.Errorf("list pages of chapterId=%s: %w", chapterID, err)
	}
	return pages, nil
}

// listLatestMessages returns the session's latest turns, oldest first, each question before its answer.
func listLatestMessages(tx *database.UserTransaction, sessionID uuid.UUID) ([]model.TutorMessage, error) {
	var messages []model.TutorMessage
	err := tx.Query().Where("user_id = ? AND session_id = ?", tx.UserID, sessionID).
		Order("turn_index DESC, role = 'user'").Limit(2 * maxHistoryTurnCount).Find(&messages).Error
	if err != nil {
		return nil, fmt.Errorf("list messages of sessionId=%s: %w", sessionID, err)
	}
	slices.Reverse(messages)
	return messages, nil
}

// saveProgress stores the answer's text and citations and renews its heartbeat, outside the change
// feed. It reports false if the turn was stopped or deleted.
func saveProgress(ctx context.Context, db *database.DB, answer model.TutorMessage) (bool, error) {
	answer.HeartbeatAt = new(time.Now())
	result := db.Query(ctx).Model(&answer).Where("user_id = ? AND heartbeat_at IS NOT NULL", answer.UserID).
		Select("text", "citations", "heartbeat_at").Updates(&answer)
	if result.Error != nil {
		return false, fmt.Errorf("save answer id=%s: %w", answer.ID, result.Error)
	}
	return result.RowsAffected == 1, nil
}

// endAnswer applies setOutcome to an answer that is still generating, and publishes it. Once the
// answer has text, the turn that it replaces is deleted. An ended answer is returned unchanged.
func endAnswer(ctx context.Context, db *database.DB, userID, turnID uuid.UUID, setOutcome func(*model.TutorMessage)) (model.TutorMessage, error) {
	var answer model.TutorMessage
	err := db.RunUserTransaction(ctx, userID, func(tx *database.UserTransaction) error {
		// saveProgress does not take the user's lock. Without the row's, text that it stored, and a
		// stream sent, after this read would be overwritten.
		if err := tx.Query().Exec("SELECT FROM tutor_messages WHERE user_id = ? AND id = ? FOR UPDATE", userID, turnID).Error; err != nil {
			return fmt.Errorf("lock answer id=%s: %w", turnID, err)
		}
		if err := tx.FindRecord(turnID, &answer); err != nil || !answer.IsGenerating() {
			return err
		}
		setOutcome(&answer)
		answer.HeartbeatAt = nil
		if err := tx.UpdateRecord(&answer); err != nil || answer.ReplacedTurnID == nil || answer.Text == "" {
			return err
		}
		if err := tx.DeleteRecord(getQuestionID(*answer.ReplacedTurnID), &model.TutorMessage{}); err != nil {
			return err
		}
		return tx.DeleteRecord(*answer.ReplacedTurnID, &model.TutorMessage{})
	})
	return answer, err
}

// markFailed keeps the answer's text, if it has any, as partial.
func markFailed(answer *model.TutorMessage) {
	answer.FailureCode = api.ErrorCodeTutorFailed
	if answer.Text == "" {
		answer.Status = api.TutorMessageStatusFailed
	}
}
