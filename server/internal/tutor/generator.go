package tutor

import (
	"context"
	"fmt"
	"log/slog"
	"runtime/debug"
	"strings"
	"sync"
	"time"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/database"
	"dogear/server/internal/model"
	"dogear/server/internal/studyengine"
)

const (
	turnTimeout = 5 * time.Minute
	// saveInterval is also how long generation outlives a Stop.
	saveInterval = 100 * time.Millisecond
	saveTimeout  = 10 * time.Second
)

// generator runs turns in the background.
type generator struct {
	db      *database.DB
	engine  studyengine.Tutor
	ctx     context.Context
	cancel  context.CancelFunc
	running sync.WaitGroup
}

func newGenerator(db *database.DB, engine studyengine.Tutor) *generator {
	ctx, cancel := context.WithCancel(context.Background())
	return &generator{db: db, engine: engine, ctx: ctx, cancel: cancel}
}

func (g *generator) close() {
	g.cancel()
	g.running.Wait()
}

// start generates answer and returns a channel that signals each write to its row.
func (g *generator) start(answer model.TutorMessage, request studyengine.TutorRequest) <-chan struct{} {
	run := &generation{db: g.db, answer: answer, pages: request.Pages, saved: make(chan struct{}, 1)}
	ctx, cancel := context.WithTimeout(g.ctx, turnTimeout)
	engineErrors := make(chan error, 1)
	g.running.Go(func() { engineErrors <- g.callEngine(ctx, request, run) })
	g.running.Go(func() {
		defer cancel()
		run.saveUntilEnd(engineErrors)
	})
	return run.saved
}

// callEngine turns a panic into an error: no HTTP middleware recovers in this goroutine.
func (g *generator) callEngine(ctx context.Context, request studyengine.TutorRequest, writer studyengine.AnswerWriter) (err error) {
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
		}
	}()
	return g.engine.AnswerQuestion(ctx, request, writer)
}

// generation is one running turn. It is the engine's studyengine.AnswerWriter.
type generation struct {
	db    *database.DB
	pages []studyengine.Page
	saved chan struct{}

	mutex  sync.Mutex
	answer model.TutorMessage
}

func (g *generation) WriteText(text string) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	// The text is not normalised further: clients hold offsets into it.
	g.answer.Text += strings.ReplaceAll(text, "\x00", "")
}

func (g *generation) AddCitation(citation studyengine.Citation) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.answer.Citations = append(g.answer.Citations, verifyCitations([]studyengine.Citation{citation}, g.pages)...)
}

func (g *generation) getAnswer() model.TutorMessage {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return g.answer
}

// saveUntilEnd returns when the engine does, or when the turn was ended elsewhere.
func (g *generation) saveUntilEnd(engineErrors <-chan error) {
	defer g.signalSave()
	ticker := time.NewTicker(saveInterval)
	defer ticker.Stop()
	for {
		select {
		case engineErr := <-engineErrors:
			g.saveOutcome(engineErr)
			return
		case <-ticker.C:
			if !g.saveText() {
				return
			}
			g.signalSave()
		}
	}
}

// saveText reports whether to go on. After a database error the next save tries again.
func (g *generation) saveText() bool {
	ctx, cancel := context.WithTimeout(context.Background(), saveTimeout)
	defer cancel()
	answer := g.getAnswer()
	isGenerating, err := saveProgress(ctx, g.db, answer)
	if err != nil {
		slog.WarnContext(ctx, "save tutor progress", "turn_id", answer.ID, "error", err)
	}
	return isGenerating || err != nil
}

func (g *generation) saveOutcome(engineErr error) {
	ctx, cancel := context.WithTimeout(context.Background(), saveTimeout)
	defer cancel()
	generated := g.getAnswer()
	if engineErr != nil {
		slog.ErrorContext(ctx, "generate tutor answer", "turn_id", generated.ID, "error", engineErr)
	}
	_, err := endAnswer(ctx, g.db, generated.UserID, generated.ID, func(answer *model.TutorMessage) {
		answer.Text, answer.Citations = generated.Text, generated.Citations
		if engineErr == nil {
			answer.Status = api.TutorMessageStatusComplete
		} else {
			markFailed(answer)
		}
	})
	if code := apperror.GetCode(err); err != nil && code != api.ErrorCodeRecordDeleted && code != api.ErrorCodeAccountDeleted {
		slog.ErrorContext(ctx, "save tutor answer", "turn_id", generated.ID, "error", err)
	}
}

func (g *generation) signalSave() {
	select {
	case g.saved <- struct{}{}:
	default:
	}
}
