package transcription_test

import (
	"testing"

	"dogear/server/internal/database/databasetest"
)

func TestMain(m *testing.M) {
	databasetest.Main(m)
}
