// Package apitest runs the real API for tests: the production wiring on the package's database,
// with stand-ins of its own for Redis, S3, SMTP and Google. TestMain must call databasetest.Main.
package apitest

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/dev/standin"
	"dogear/server/internal/api"
	"dogear/server/internal/application"
	"dogear/server/internal/config"
	"dogear/server/internal/database/databasetest"
	"dogear/server/internal/lexicon/lexicontest"
	"dogear/server/internal/logging"
	"dogear/server/internal/pdfdocument/pdftest"
)

// maxConnectionCount is low because every running test has a pool.
const maxConnectionCount = 3

// Generating an RSA key is slow, so the tests of a package share one.
var getGoogle = sync.OnceValues(standin.NewGoogle)

// Server is a running API.
type Server struct {
	URL         string
	Backends    *application.Backends
	Redis       *standin.Redis
	ObjectStore *standin.ObjectStore
	Mail        *standin.Mail
	Google      *standin.Google

	studyEngines application.StudyEngines
	clockOffset  atomic.Int64
}

// Start runs an API until the test ends. Each override can change its options.
func Start(t testing.TB, overrides ...func(*application.APIOptions)) *Server {
	t.Helper()
	server := &Server{}
	server.startStandIns(t)

	databaseSettings := databasetest.GetSettings(t)
	databaseSettings.MaxConnectionCount = maxConnectionCount
	backends, err := application.OpenBackends(t.Context(), config.Backends{
		Database:    databaseSettings,
		Redis:       server.Redis.Settings,
		ObjectStore: server.ObjectStore.Settings,
	})
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, backends.Close()) })
	server.Backends = backends

	studyEngines, err := application.NewStudyEngines(config.LanguageModel{}, lexicontest.Load(t))
	require.NoError(t, err)
	options := application.APIOptions{
		Settings: config.API{
			Mail:          server.Mail.Settings,
			Google:        server.Google.Settings,
			SessionSecret: config.SessionSecret("a session secret for tests, and no other use"),
		},
		GoogleTransport: server.Google,
		PDFs:            pdftest.Opener{},
		StudyEngines:    studyEngines,
		Handwriting:     stubReader{},
		RequestLogger:   logging.NewLogger(slog.NewTextHandler(t.Output(), nil)),
		Now:             func() time.Time { return time.Now().Add(time.Duration(server.clockOffset.Load())) },
	}
	for _, override := range overrides {
		override(&options)
	}
	server.studyEngines = options.StudyEngines
	server.serveAPI(t, options)
	return server
}

func (s *Server) startStandIns(t testing.TB) {
	t.Helper()
	var err error
	s.Google, err = getGoogle()
	require.NoError(t, err)

	s.Redis, err = standin.StartRedis()
	require.NoError(t, err)
	t.Cleanup(s.Redis.Close)

	s.ObjectStore, err = standin.StartObjectStore(t.TempDir())
	require.NoError(t, err)
	t.Cleanup(s.ObjectStore.Close)

	s.Mail, err = standin.StartMail(t.Context(), func(standin.Message) {})
	require.NoError(t, err)
	t.Cleanup(s.Mail.Close)
}

func (s *Server) serveAPI(t testing.TB, options application.APIOptions) {
	t.Helper()
	handler, err := application.NewAPI(t.Context(), s.Backends, options)
	require.NoError(t, err)

	// httptest does not wait for WebSocket handlers, which would log after the test has ended.
	var runningHandlers sync.WaitGroup
	httpServer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		runningHandlers.Add(1)
		defer runningHandlers.Done()
		handler.Router.ServeHTTP(writer, request)
	}))
	t.Cleanup(func() {
		httpServer.Close()
		assert.NoError(t, handler.Close())
		runningHandlers.Wait()
	})
	s.URL = httpServer.URL
}

// AdvanceClock moves the API's clock forward. Rate limits follow Redis's clock instead.
func (s *Server) AdvanceClock(duration time.Duration) {
	s.clockOffset.Add(int64(duration))
}

// NewClient returns a client that is not signed in.
func (s *Server) NewClient(t testing.TB) *Client {
	return NewClient(t, s.URL)
}

// SignIn returns a client of a new user.
func (s *Server) SignIn(t testing.TB) *Client {
	t.Helper()
	return s.SignInAs(t, NewEmail())
}

// SignInAs returns a client with a new session of the user with email, like a second device.
func (s *Server) SignInAs(t testing.TB, email string) *Client {
	t.Helper()
	idToken, err := s.Google.SignIDToken(s.Google.BuildClaims(email, "Test learner"))
	require.NoError(t, err)
	client := s.NewClient(t)
	session := Decode[api.Session](client.Post("/auth/google", JSON{"idToken": idToken, "ageConfirmed": true}))
	client.Token, client.User = session.Token, session.User
	return client
}

// NewEmail returns an address that no other test uses.
func NewEmail() string {
	return uuid.NewString() + "@example.com"
}
