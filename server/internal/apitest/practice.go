package apitest

import (
	"time"

	"github.com/google/uuid"

	"dogear/server/internal/api"
)

// BuildPracticeItem returns an open question that has an answer key and no source page.
func BuildPracticeItem(chapterID uuid.UUID) api.NewPracticeItem {
	return api.NewPracticeItem{
		ChapterID:     chapterID,
		Mode:          api.PracticeModeTyping,
		Prompt:        "What controls entry to a cell?",
		AnswerKey:     new("The cell membrane."),
		SourcePageIds: []uuid.UUID{},
		CreatedAt:     time.Now(),
	}
}

// BuildAttempt returns a typed answer that has no score.
func BuildAttempt(itemID uuid.UUID, answer string) api.NewAttempt {
	return api.NewAttempt{
		ID:            uuid.New(),
		ItemID:        itemID,
		Mode:          api.PracticeModeTyping,
		RawInput:      answer,
		ConfirmedText: answer,
		LocalDate:     "2026-03-01",
		CreatedAt:     time.Now(),
	}
}

// BuildReviewState returns the schedule of an item after its first pass.
func BuildReviewState(itemID uuid.UUID) api.NewReviewState {
	return api.NewReviewState{ItemID: itemID, Ease: 2.5, IntervalDays: 1, Repetitions: 1, DueAt: "2026-03-02"}
}

// CreatePracticeItem stores item.
func (c *Client) CreatePracticeItem(item api.NewPracticeItem) api.PracticeItem {
	c.t.Helper()
	return Decode[api.PracticeItem](c.Put("/practice-items/"+uuid.NewString(), item))
}

// CreateAttempt stores an answer that has no score.
func (c *Client) CreateAttempt(itemID uuid.UUID, answer string) api.Attempt {
	c.t.Helper()
	return Decode[api.Attempt](c.Post("/attempts", BuildAttempt(itemID, answer)))
}

// CreateErrorEntry puts an attempt in the error notebook.
func (c *Client) CreateErrorEntry(attemptID uuid.UUID) api.ErrorEntry {
	c.t.Helper()
	return Decode[api.ErrorEntry](c.Put("/error-entries/"+uuid.NewString(), api.NewErrorEntry{AttemptID: attemptID, CreatedAt: time.Now()}))
}

// CreateReviewState stores an item's schedule.
func (c *Client) CreateReviewState(itemID uuid.UUID) api.ReviewState {
	c.t.Helper()
	return Decode[api.ReviewState](c.Put("/review-states/"+uuid.NewString(), BuildReviewState(itemID)))
}
