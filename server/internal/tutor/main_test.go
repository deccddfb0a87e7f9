package tutor_test

import (
	"bufio"
	"bytes"
	"context"
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/application"
	"dogear/server/internal/database"
	"dogear/server/internal/database/databasetest"
	"dogear/server/internal/model"
	"dogear/server/internal/studyengine"
)

const osmosisText = "Osmosis is the diffusion of water. It needs no energy."

func TestMain(m *testing.M) {
	databasetest.Main(m)
}

// fixture is a signed-in user with one chapter.
type fixture struct {
	t         testing.TB
	server    *apitest.Server
	user      *apitest.Client
	chapterID uuid.UUID
	sessionID uuid.UUID
	pageCount int
}

func newFixture(t testing.TB, overrides ...func(*application.APIOptions)) *fixture {
	t.Helper()
	server := apitest.Start(t, overrides...)
	user := server.SignIn(t)
	return &fixture{t: t, server: server, user: user, chapterID: user.CreateChapter(user.CreateBook().ID).ID, sessionID: uuid.New()}
}

func (f *fixture) addPage(status api.PageStatus, text string) uuid.UUID {
	f.t.Helper()
	f.pageCount++
	page := model.Page{
		SyncedRecord:           model.SyncedRecord{ID: uuid.New()},
		ChapterID:              f.chapterID,
		SortOrder:              f.pageCount,
		Status:                 status,
		EditedText:             text,
		LatestExtractionStatus: api.ExtractionStatusComplete,
	}
	require.NoError(f.t, f.server.Backends.DB.RunUserTransaction(f.t.Context(), f.user.User.ID, func(tx *database.UserTransaction) error {
		return tx.CreateRecord(&page)
	}))
	return page.ID
}

func (f *fixture) newRequest(question string) api.TutorTurnRequest {
	return api.TutorTurnRequest{
		TurnID:    uuid.New(),
		SessionID: f.sessionID,
		ChapterID: f.chapterID,
		PageIds:   []uuid.UUID{},
		Depth:     api.TutorDepthStandard,
		Question:  question,
	}
}

// ask streams a new turn to its end and returns the answer.
func (f *fixture) ask(question string) api.TutorMessage {
	f.t.Helper()
	_, answer := f.openStream(f.server, f.newRequest(question)).readToEnd()
	return answer
}

func (f *fixture) listMessages() []api.TutorMessage {
	f.t.Helper()
	return model.GetOrZero(f.user.ListChanges(0).TutorMessages)
}

// stream is an open response of POST /tutor/turn.
type stream struct {
	t        testing.TB
	response *http.Response
	lines    *bufio.Scanner
}

func (f *fixture) openStream(server *apitest.Server, request api.TutorTurnRequest) *stream {
	f.t.Helper()
	body, err := json.Marshal(request)
	require.NoError(f.t, err)
	httpRequest, err := http.NewRequestWithContext(f.t.Context(), http.MethodPost, server.URL+"/tutor/turn", bytes.NewReader(body))
	require.NoError(f.t, err)
	httpRequest.Header.Set("Authorization", "Bearer "+f.user.Token)
	httpRequest.Header.Set("Content-Type", "application/json")
	response, err := http.DefaultClient.Do(httpRequest)
	require.NoError(f.t, err)
	f.t.Cleanup(func() { response.Body.Close() })
	require.Equal(f.t, http.StatusOK, response.StatusCode)
	return &stream{t: f.t, response: response, lines: bufio.NewScanner(response.Body)}
}

func (s *stream) readEvent() api.TutorEvent {
	s.t.Helper()
	for s.lines.Scan() {
		if data, isData := strings.CutPrefix(s.lines.Text(), "data: "); isData {
			var event api.TutorEvent
			require.NoError(s.t, json.Unmarshal([]byte(data), &event))
			return event
		}
	}
	require.FailNow(s.t, "the stream ended before its done event", "error=%v", s.lines.Err())
	return api.TutorEvent{}
}

func (s *stream) readToken() string {
	s.t.Helper()
	for {
		if event := s.readEvent(); event.Type == api.TutorEventTypeToken {
			return *event.Text
		}
	}
}

func (s *stream) readToEnd() (text string, answer api.TutorMessage) {
	s.t.Helper()
	for {
		event := s.readEvent()
		text += model.GetOrZero(event.Text)
		if event.Type == api.TutorEventTypeDone {
			return text, *event.Answer
		}
	}
}

// scriptedEngine answers with a function of the test.
type scriptedEngine func(ctx context.Context, request studyengine.TutorRequest, writer studyengine.AnswerWriter) error

func (scriptedEngine) GetName() studyengine.EngineName { return studyengine.EngineLanguageModel }

func (answer scriptedEngine) AnswerQuestion(ctx context.Context, request studyengine.TutorRequest, writer studyengine.AnswerWriter) error {
	return answer(ctx, request, writer)
}

func withEngine(engine scriptedEngine) func(*application.APIOptions) {
	return func(options *application.APIOptions) { options.StudyEngines.Tutor = engine }
}

// recordRequests wraps the configured engine, and sends each request that it receives to requests.
func recordRequests(requests chan<- studyengine.TutorRequest) func(*application.APIOptions) {
	return func(options *application.APIOptions) {
		engine := options.StudyEngines.Tutor
		withEngine(func(ctx context.Context, request studyengine.TutorRequest, writer studyengine.AnswerWriter) error {
			requests <- request
			return engine.AnswerQuestion(ctx, request, writer)
		})(options)
	}
}
