// Package migrations holds the numbered SQL files that define the schema, and applies them.
// A released file is never edited: a schema change is a new file with the next number.
package migrations

import (
	"context"
	"embed"
	"fmt"
	"strings"

	"github.com/go-gormigrate/gormigrate/v2"
	"gorm.io/gorm"
)

//go:embed *.sql
var sqlFiles embed.FS

// Apply runs the pending migrations in file name order, all in one transaction. It fails if the
// database has a migration that this build lacks. It takes no lock, so run one instance at a time.
func Apply(ctx context.Context, connection *gorm.DB) error {
	migrations, err := readMigrations()
	if err != nil {
		return err
	}
	options := &gormigrate.Options{
		TableName:                 "schema_migrations",
		UseTransaction:            true,
		ValidateUnknownMigrations: true,
	}
	if err := gormigrate.New(connection.WithContext(ctx), options, migrations).Migrate(); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

func readMigrations() ([]*gormigrate.Migration, error) {
	entries, err := sqlFiles.ReadDir(".")
	if err != nil {
		return nil, fmt.Errorf("list migrations: %w", err)
	}
	migrations := make([]*gormigrate.Migration, 0, len(entries))
	for _, entry := range entries {
		statements, err := sqlFiles.ReadFile(entry.Name())
		if err != nil {
			return nil, fmt.Errorf("read migration %s: %w", entry.Name(), err)
		}
		migrations = append(migrations, &gormigrate.Migration{
			ID: strings.TrimSuffix(entry.Name(), ".sql"),
			Migrate: func(tx *gorm.DB) error {
				if err := tx.Exec(string(statements)).Error; err != nil {
					return fmt.Errorf("%s: %w", entry.Name(), err)
				}
				return nil
			},
		})
	}
	return migrations, nil
}
