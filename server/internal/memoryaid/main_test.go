package memoryaid_test

import (
	"testing"

	"github.com/google/uuid"

	"dogear/server/internal/apitest"
	"dogear/server/internal/database/databasetest"
)

func TestMain(m *testing.M) {
	databasetest.Main(m)
}

// fixture is a signed-in user with one chapter.
type fixture struct {
	t         *testing.T
	server    *apitest.Server
	user      *apitest.Client
	chapterID uuid.UUID
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.Start(t)
	user := server.SignIn(t)
	return fixture{t: t, server: server, user: user, chapterID: user.CreateChapter(user.CreateBook().ID).ID}
}
