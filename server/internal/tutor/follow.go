package tutor

import (
	"context"
	"strings"
	"time"
	"unicode/utf16"

	"dogear/server/internal/api"
	"dogear/server/internal/model"
	"dogear/server/internal/studyengine/textanalysis"
)

const (
	// pollInterval paces a stream whose turn another request started.
	pollInterval = 150 * time.Millisecond
	// pingInterval is well below the time after which the app takes silence for a drop.
	pingInterval = 5 * time.Second
	// heartbeatTimeout allows for a slow save and for clock skew between API processes.
	heartbeatTimeout = 20 * time.Second
)

type sendEventFunc func(event api.TutorEvent) error

// followTurn sends the turn's records, the answer's text after offset as it is saved, and finally
// the ended answer. offset counts UTF-16 code units.
func (s *Service) followTurn(ctx context.Context, turn Turn, offset int, send sendEventFunc) error {
	answer := turn.Answer
	start := api.TutorEvent{Type: api.TutorEventTypeStart, Session: new(turn.Session.ToAPI()), Question: new(turn.Question.ToAPI())}
	start.Engine = &answer.Engine
	if err := send(start); err != nil {
		return err
	}
	poll, ping := time.NewTicker(pollInterval), time.NewTicker(pingInterval)
	defer poll.Stop()
	defer ping.Stop()
	for {
		var err error
		if offset, err = sendText(answer.Text, offset, send); err != nil {
			return err
		}
		if !answer.IsGenerating() {
			return send(api.TutorEvent{Type: api.TutorEventTypeDone, Answer: new(answer.ToAPI())})
		}
		select {
		case <-ctx.Done():
			return nil
		case <-ping.C:
			err = send(api.TutorEvent{Type: api.TutorEventTypePing})
		case <-turn.saved:
			answer, err = s.reloadAnswer(ctx, answer)
		case <-poll.C:
			answer, err = s.reloadAnswer(ctx, answer)
		}
		if err != nil {
			return err
		}
	}
}

// reloadAnswer also ends an answer whose process has stopped renewing its heartbeat.
func (s *Service) reloadAnswer(ctx context.Context, known model.TutorMessage) (model.TutorMessage, error) {
	var answer model.TutorMessage
	if err := s.DB.FindRecord(ctx, known.UserID, known.ID, &answer); err != nil {
		return answer, err
	}
	if answer.IsGenerating() && time.Since(*answer.HeartbeatAt) > heartbeatTimeout {
		return endAnswer(ctx, s.DB, answer.UserID, answer.ID, markFailed)
	}
	return answer, nil
}

// sendText sends text after offset, a line an event, and returns the new offset.
func sendText(text string, offset int, send sendEventFunc) (int, error) {
	units := utf16.Encode([]rune(text))
	for line := range strings.Lines(string(utf16.Decode(units[min(offset, len(units)):]))) {
		if err := send(api.TutorEvent{Type: api.TutorEventTypeToken, Text: &line, Offset: new(offset)}); err != nil {
			return offset, err
		}
		offset += textanalysis.CountUTF16Units(line)
	}
	return offset, nil
}
