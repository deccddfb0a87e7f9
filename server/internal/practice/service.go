// Package practice stores practice items, attempts, error entries and review states, drafts items
// from approved pages, and grades answers.
package practice

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/database"
	"dogear/server/internal/media"
	"dogear/server/internal/model"
	"dogear/server/internal/ratelimit"
	"dogear/server/internal/studyengine"
	"dogear/server/internal/usertext"
)

// Service implements the operations on practice records.
type Service struct {
	db      *database.DB
	limiter *ratelimit.Limiter
	grader  studyengine.Grader
}

// NewService returns a Service.
func NewService(db *database.DB, limiter *ratelimit.Limiter, grader studyengine.Grader) *Service {
	return &Service{db: db, limiter: limiter, grader: grader}
}

// CreateItem stores an item that a device made. Its pages need not be approved, or exist any more.
func (s *Service) CreateItem(ctx context.Context, userID, id uuid.UUID, input api.NewPracticeItem) (model.PracticeItem, error) {
	item := model.PracticeItem{
		SyncedRecord:  newDeviceRecord(id, input.CreatedAt),
		ChapterID:     input.ChapterID,
		Mode:          input.Mode,
		SourcePageIDs: input.SourcePageIds,
		PassageText:   usertext.Normalize(input.PassageText),
		PassageStart:  input.PassageStart,
		PassageEnd:    input.PassageEnd,
	}
	wording := api.PracticeItemUpdate{Prompt: &input.Prompt, Choices: input.Choices, AnswerKey: input.AnswerKey}
	if err := applyWording(&item, wording); err != nil {
		return item, err
	}
	err := s.db.CreateChildRecord(ctx, userID, input.ChapterID, &model.Chapter{}, &item)
	return item, err
}

// UpdateItem changes the fields that update holds.
func (s *Service) UpdateItem(ctx context.Context, edit database.Edit, update api.PracticeItemUpdate) (model.PracticeItem, error) {
	var item model.PracticeItem
	err := s.db.EditRecord(ctx, edit, &item, func(*database.UserTransaction) error {
		return applyWording(&item, update)
	})
	return item, err
}

func applyWording(item *model.PracticeItem, update api.PracticeItemUpdate) error {
	if update.Prompt != nil {
		item.Prompt = usertext.Normalize(*update.Prompt)
	}
	if update.AnswerKey != nil {
		item.AnswerKey = usertext.Normalize(*update.AnswerKey)
	}
	if update.Choices != nil {
		item.Choices = nil
		for _, choice := range *update.Choices {
			item.Choices = append(item.Choices, usertext.Normalize(choice))
		}
	}
	wrongChoices := slices.DeleteFunc(slices.Clone(item.Choices), func(choice string) bool { return choice == item.AnswerKey })
	if matchCount := len(item.Choices) - len(wrongChoices); len(item.Choices) > 0 && matchCount != 1 {
		return apperror.New(api.ErrorCodeInvalidRequest, "answerKey equals %d of the %d choices, expected 1", matchCount, len(item.Choices))
	}
	return nil
}

// DeleteItem deletes an item with its attempts, error entries and review state.
func (s *Service) DeleteItem(ctx context.Context, userID, id uuid.UUID) error {
	return s.db.DeleteRecord(ctx, userID, id, &model.PracticeItem{})
}

// CreateAttempt stores an answer, graded on the device or not graded yet.
func (s *Service) CreateAttempt(ctx context.Context, userID uuid.UUID, input api.NewAttempt) (model.Attempt, error) {
	attempt := model.Attempt{
		SyncedRecord:     newDeviceRecord(input.ID, input.CreatedAt),
		ItemID:           input.ItemID,
		Mode:             input.Mode,
		RawInput:         usertext.Normalize(input.RawInput),
		ConfirmedText:    usertext.Normalize(input.ConfirmedText),
		DrawingKey:       usertext.Normalize(model.GetOrZero(input.DrawingKey)),
		Score:            input.Score,
		GradedBy:         model.GetOrZero(input.GradedBy),
		Diff:             normalizeDiff(model.GetOrZero(input.Diff)),
		LocalDate:        input.LocalDate,
		UTCOffsetMinutes: input.UtcOffsetMinutes,
	}
	// Every device does date arithmetic on it.
	if _, err := time.Parse(time.DateOnly, input.LocalDate); err != nil {
		return attempt, apperror.Wrap(err, api.ErrorCodeInvalidRequest, "localDate=%s is not a date", input.LocalDate)
	}
	err := s.db.RunUserTransaction(ctx, userID, func(tx *database.UserTransaction) error {
		var item model.PracticeItem
		if err := tx.FindRecord(input.ItemID, &item); err != nil {
			return err
		}
		attempt.ChapterID = item.ChapterID
		return createAttemptRecord(tx, &attempt)
	})
	return attempt, err
}

// createAttemptRecord keeps the answer, without a drawing, if its drawing has expired or is not the user's.
func createAttemptRecord(tx *database.UserTransaction, attempt *model.Attempt) error {
	if attempt.DrawingKey == "" {
		return tx.CreateRecord(attempt)
	}
	hasDrawing, err := media.HasUnsubmittedDrawing(tx, attempt.DrawingKey)
	if err != nil {
		return err
	}
	if !hasDrawing {
		attempt.DrawingKey = ""
	}
	if err := tx.CreateRecord(attempt); err != nil {
		return err
	}
	return media.AttachDrawing(tx, *attempt)
}

func normalizeDiff(diff []api.DiffToken) []api.DiffToken {
	for index, token := range diff {
		diff[index].Token = usertext.Normalize(token.Token)
		diff[index].AnswerToken = model.OmitZero(usertext.Normalize(model.GetOrZero(token.AnswerToken)))
	}
	return diff
}

// SetOwnGrade replaces an attempt's score with the learner's own.
func (s *Service) SetOwnGrade(ctx context.Context, edit database.Edit, score int) (model.Attempt, error) {
	var attempt model.Attempt
	err := s.db.EditRecord(ctx, edit, &attempt, func(*database.UserTransaction) error {
		attempt.Score, attempt.GradedBy = &score, api.GraderLearner
		return nil
	})
	return attempt, err
}

// CreateErrorEntry puts an attempt in the error notebook.
func (s *Service) CreateErrorEntry(ctx context.Context, userID, id uuid.UUID, input api.NewErrorEntry) (model.ErrorEntry, error) {
	entry := model.ErrorEntry{SyncedRecord: newDeviceRecord(id, input.CreatedAt), AttemptID: input.AttemptID}
	err := s.db.RunUserTransaction(ctx, userID, func(tx *database.UserTransaction) error {
		var attempt model.Attempt
		if err := tx.FindRecord(input.AttemptID, &attempt); err != nil {
			return err
		}
		entry.ItemID = attempt.ItemID
		return tx.CreateRecord(&entry)
	})
	return entry, err
}

// UpdateErrorEntry changes the fields that update holds.
func (s *Service) UpdateErrorEntry(ctx context.Context, edit database.Edit, update api.ErrorEntryUpdate) (model.ErrorEntry, error) {
	var entry model.ErrorEntry
	err := s.db.EditRecord(ctx, edit, &entry, func(*database.UserTransaction) error {
		if update.Note != nil {
			entry.Note = usertext.Normalize(*update.Note)
		}
		if update.Resolved != nil {
			entry.IsResolved = *update.Resolved
		}
		if update.IsDismissed != nil {
			entry.IsDismissed = *update.IsDismissed
		}
		return nil
	})
	return entry, err
}

// CreateReviewState stores the first copy of an item's schedule.
func (s *Service) CreateReviewState(ctx context.Context, userID, id uuid.UUID, input api.NewReviewState) (model.ReviewState, error) {
	state := model.ReviewState{
		SyncedRecord: model.SyncedRecord{ID: id},
		ItemID:       input.ItemID,
		Ease:         input.Ease,
		IntervalDays: input.IntervalDays,
		Repetitions:  input.Repetitions,
		DueDate:      input.DueAt,
	}
	err := s.db.CreateChildRecord(ctx, userID, input.ItemID, &model.PracticeItem{}, &state)
	return state, err
}

// UpdateReviewState replaces the copy of an item's schedule.
func (s *Service) UpdateReviewState(ctx context.Context, edit database.Edit, update api.ReviewStateUpdate) (model.ReviewState, error) {
	var state model.ReviewState
	err := s.db.EditRecord(ctx, edit, &state, func(*database.UserTransaction) error {
		state.Ease, state.IntervalDays, state.Repetitions, state.DueDate = update.Ease, update.IntervalDays, update.Repetitions, update.DueAt
		return nil
	})
	return state, err
}

// newDeviceRecord keeps the device's createdAt, which orders records that were made offline.
func newDeviceRecord(id uuid.UUID, createdAt time.Time) model.SyncedRecord {
	return model.SyncedRecord{ID: id, CreatedAt: createdAt.Truncate(time.Microsecond)}
}
