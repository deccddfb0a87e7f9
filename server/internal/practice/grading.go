package practice

import (
	"context"

	"github.com/google/uuid"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/chaptertext"
	"dogear/server/internal/database"
	"dogear/server/internal/model"
	"dogear/server/internal/ratelimit"
	"dogear/server/internal/studyengine"
	"dogear/server/internal/usertext"
)

// GradeAttempt fills the score of an attempt that has none, and returns any other unchanged.
func (s *Service) GradeAttempt(ctx context.Context, userID, attemptID uuid.UUID) (model.Attempt, error) {
	var attempt model.Attempt
	if err := s.db.FindRecord(ctx, userID, attemptID, &attempt); err != nil || attempt.Score != nil {
		return attempt, err
	}
	request, err := s.buildGradingRequest(ctx, attempt)
	if err != nil {
		return attempt, err
	}
	if err := s.limiter.Consume(ctx, ratelimit.StudyEngineCalls, userID.String(), 1); err != nil {
		return attempt, err
	}
	grade, err := s.grader.GradeAnswer(ctx, request)
	if err != nil {
		return attempt, apperror.Wrap(err, api.ErrorCodeServiceUnavailable, "grade attempt id=%s", attemptID)
	}
	err = s.db.RunUserTransaction(ctx, userID, func(tx *database.UserTransaction) error {
		// The learner, or another device's request, may have graded it meanwhile.
		if err := tx.FindRecord(attemptID, &attempt); err != nil || attempt.Score != nil {
			return err
		}
		attempt.Score, attempt.GradedBy = &grade.Score, api.Grader(grade.GradedBy)
		attempt.Feedback = usertext.Normalize(grade.Feedback)
		for _, point := range grade.KeyPoints {
			attempt.KeyPoints = append(attempt.KeyPoints, api.KeyPoint{Text: usertext.Normalize(point.Text), IsCovered: point.IsCovered})
		}
		return tx.UpdateRecord(&attempt)
	})
	return attempt, err
}

// buildGradingRequest refuses an item unless its pages are approved and still hold its passage.
func (s *Service) buildGradingRequest(ctx context.Context, attempt model.Attempt) (studyengine.GradingRequest, error) {
	var item model.PracticeItem
	if err := s.db.FindRecord(ctx, attempt.UserID, attempt.ItemID, &item); err != nil {
		return studyengine.GradingRequest{}, err
	}
	request := studyengine.GradingRequest{
		Item:   studyengine.Item{Mode: studyengine.ItemMode(item.Mode), Prompt: item.Prompt, Passage: item.PassageText, AnswerKey: item.AnswerKey},
		Answer: attempt.ConfirmedText,
	}
	for index, pageID := range item.SourcePageIDs {
		pages, err := chaptertext.ListApprovedPages(s.db.Query(ctx).Where("id = ?", pageID), attempt.UserID)
		if err != nil {
			return request, err
		}
		if len(pages) == 0 || (index == 0 && !containsPassage(pages[0].Text, item.PassageText)) {
			return request, apperror.New(api.ErrorCodePageNotApproved, "page id=%s is not approved with the passage of item id=%s", pageID, item.ID)
		}
		request.Pages = append(request.Pages, pages...)
	}
	if request.GetExpectedAnswer() == "" {
		return request, apperror.New(api.ErrorCodeInvalidRequest, "item id=%s has no answerKey, passageText or page text to grade against", item.ID)
	}
	return request, nil
}
