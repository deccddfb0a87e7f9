package migrations_test

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dogear/server/internal/database/databasetest"
	"dogear/server/internal/model"
	"dogear/server/migrations"
)

func TestMain(m *testing.M) {
	databasetest.Main(m)
}

func executeFile(t *testing.T, connection *gorm.DB, path string) {
	t.Helper()
	statements, err := os.ReadFile(filepath.Clean(path))
	require.NoError(t, err)
	require.NoError(t, connection.Exec(string(statements)).Error)
}

// resetSchema empties the package's database and applies its first migrationCount migrations.
func resetSchema(t *testing.T, migrationCount int) *gorm.DB {
	t.Helper()
	connection := databasetest.Open(t).Query(t.Context())
	require.NoError(t, connection.Exec(`DROP SCHEMA public CASCADE; CREATE SCHEMA public;
		CREATE TABLE schema_migrations (id varchar(255) PRIMARY KEY)`).Error)
	paths, err := filepath.Glob("*.sql")
	require.NoError(t, err)
	for _, path := range paths[:migrationCount] {
		executeFile(t, connection, path)
		require.NoError(t, connection.Exec("INSERT INTO schema_migrations VALUES (?)", strings.TrimSuffix(path, ".sql")).Error)
	}
	return connection
}

func TestApply_KeepsPageStoredAtMigration0006(t *testing.T) {
	connection := resetSchema(t, 6)
	executeFile(t, connection, "testdata/rows_at_0006.sql")

	require.NoError(t, migrations.Apply(t.Context(), connection))

	var page model.Page
	require.NoError(t, connection.Where("NOT was_moved").Take(&page).Error)
	assert.Equal(t, "Ca²⁺ enters the cell.", page.EditedText)
}
