// Package tutor answers questions about a chapter's approved pages and saves the conversations.
//
// A turn runs detached from its request and saves its text to the answer's row as it goes. The
// response only follows that row, so any API process can resume it.
package tutor

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/database"
	"dogear/server/internal/model"
	"dogear/server/internal/ratelimit"
	"dogear/server/internal/studyengine"
	"dogear/server/internal/usertext"
)

const maxTitleLength = 120

// QuestionSuggester proposes first questions about pages.
type QuestionSuggester interface {
	SuggestQuestions(pages []studyengine.Page) []string
}

// Dependencies holds what a Service needs.
type Dependencies struct {
	DB        *database.DB
	Limiter   *ratelimit.Limiter
	Engine    studyengine.Tutor
	Suggester QuestionSuggester
}

// Service starts, follows and stops turns.
type Service struct {
	Dependencies
	generator *generator
}

// NewService returns a service, which the caller must Close.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies, generator: newGenerator(dependencies.DB, dependencies.Engine)}
}

// Close ends the turns that this process generates, keeping their text, and waits for them.
func (s *Service) Close() {
	s.generator.close()
}

// Turn is a stored turn with its session.
type Turn struct {
	Session  model.TutorSession
	Question model.TutorMessage
	Answer   model.TutorMessage
	// saved signals each write to the answer's row. It is nil unless this request started the turn.
	saved <-chan struct{}
}

// OpenTurn starts the turn of request, or returns it unchanged if its turnId is already stored.
func (s *Service) OpenTurn(ctx context.Context, userID uuid.UUID, request api.TutorTurnRequest) (Turn, error) {
	turn, err := findTurn(ctx, s.DB, userID, request.TurnID)
	if apperror.GetCode(err) != api.ErrorCodeNotFound {
		return turn, err
	}
	request.Question = strings.TrimSpace(usertext.Normalize(request.Question))
	if request.Question == "" {
		return Turn{}, apperror.New(api.ErrorCodeInvalidRequest, "question is blank")
	}
	sources, err := s.loadSources(ctx, userID, request.ChapterID, request.PageIds)
	if err != nil {
		return Turn{}, err
	}

	var engineRequest *studyengine.TutorRequest
	err = s.DB.RunUserTransaction(ctx, userID, func(tx *database.UserTransaction) (err error) {
		// A concurrent request with the same turnId may have stored it since the first check.
		if err := tx.FindRecord(request.TurnID, &model.TutorMessage{}); apperror.GetCode(err) != api.ErrorCodeNotFound {
			return err
		}
		turn, engineRequest, err = s.createTurn(tx, request, sources)
		return err
	})
	if err != nil {
		return Turn{}, err
	}
	if engineRequest == nil {
		return findTurn(ctx, s.DB, userID, request.TurnID)
	}
	turn.saved = s.generator.start(turn.Answer, *engineRequest)
	return turn, nil
}

func (s *Service) createTurn(tx *database.UserTransaction, request api.TutorTurnRequest, sources sources) (Turn, *studyengine.TutorRequest, error) {
	session, err := saveSession(tx, request)
	if err != nil {
		return Turn{}, nil, err
	}
	earlierMessages, err := listLatestMessages(tx, session.ID)
	if err != nil {
		return Turn{}, nil, err
	}
	question := model.TutorMessage{
		SyncedRecord: model.SyncedRecord{ID: getQuestionID(request.TurnID)},
		SessionID:    session.ID,
		TurnID:       request.TurnID,
		Role:         api.TutorRoleUser,
		Text:         request.Question,
		Status:       api.TutorMessageStatusComplete,
	}
	if len(earlierMessages) > 0 {
		question.TurnIndex = earlierMessages[len(earlierMessages)-1].TurnIndex + 1
	}
	answer := model.TutorMessage{
		SyncedRecord:       model.SyncedRecord{ID: request.TurnID},
		SessionID:          session.ID,
		TurnID:             request.TurnID,
		TurnIndex:          question.TurnIndex,
		Role:               api.TutorRoleAssistant,
		Status:             api.TutorMessageStatusPartial,
		Engine:             api.StudyEngine(s.Engine.GetName()),
		SearchedPageCount:  len(sources.pages),
		UncheckedPageCount: sources.uncheckedPageCount,
		HeartbeatAt:        new(time.Now()),
	}
	// Only a turn of this session can be replaced.
	if slices.ContainsFunc(earlierMessages, func(message model.TutorMessage) bool {
		return message.TurnID == model.GetOrZero(request.ReplacedTurnID)
	}) {
		answer.ReplacedTurnID = request.ReplacedTurnID
	}
	if err := tx.CreateRecord(&question); err != nil {
		return Turn{}, nil, err
	}
	if err := tx.CreateRecord(&answer); err != nil {
		return Turn{}, nil, err
	}
	engineRequest := buildEngineRequest(request, sources.pages, earlierMessages)
	return Turn{Session: session, Question: question, Answer: answer}, &engineRequest, nil
}

// saveSession creates the session at its first turn, and records each turn's pages and depth.
func saveSession(tx *database.UserTransaction, request api.TutorTurnRequest) (model.TutorSession, error) {
	if err := tx.FindRecord(request.ChapterID, &model.Chapter{}); err != nil {
		return model.TutorSession{}, err
	}
	session := model.TutorSession{
		SyncedRecord: model.SyncedRecord{ID: request.SessionID},
		ChapterID:    request.ChapterID,
		Title:        usertext.Truncate(usertext.NormalizeLine(request.Question), maxTitleLength),
		PageIDs:      request.PageIds,
		Depth:        request.Depth,
	}
	if err := tx.CreateRecord(&session); err != nil {
		return session, err
	}
	if session.ChapterID != request.ChapterID {
		return session, apperror.New(api.ErrorCodeInvalidRequest, "sessionId=%s is not in chapterId=%s", session.ID, request.ChapterID)
	}
	session.PageIDs, session.Depth = request.PageIds, request.Depth
	return session, tx.UpdateRecord(&session)
}

// StopTurn ends a turn with the text saved so far, and returns an ended turn's answer unchanged.
// The process that generates it notices at its next save.
func (s *Service) StopTurn(ctx context.Context, userID, turnID uuid.UUID) (model.TutorMessage, error) {
	return endAnswer(ctx, s.DB, userID, turnID, func(*model.TutorMessage) {})
}

// SuggestQuestions returns first questions about the chosen approved pages.
func (s *Service) SuggestQuestions(ctx context.Context, userID, chapterID uuid.UUID, pageIDs []uuid.UUID) ([]string, error) {
	sources, err := s.loadSources(ctx, userID, chapterID, pageIDs)
	if err != nil {
		return nil, err
	}
	return s.Suggester.SuggestQuestions(sources.pages), nil
}

// DeleteSession deletes a session with its messages, which also ends a running turn.
func (s *Service) DeleteSession(ctx context.Context, userID, sessionID uuid.UUID) error {
	return s.DB.DeleteRecord(ctx, userID, sessionID, &model.TutorSession{})
}
