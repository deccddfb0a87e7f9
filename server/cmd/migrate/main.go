// Command migrate brings the database's schema up to date. Run one instance, before each release starts.
package main

import (
	"context"
	"log/slog"

	"dogear/server/internal/command"
	"dogear/server/internal/config"
	"dogear/server/internal/database"
	"dogear/server/migrations"
)

func main() {
	command.Run(migrateDatabase)
}

func migrateDatabase(ctx context.Context, settings config.Database) error {
	db, err := database.Open(ctx, settings)
	if err != nil {
		return err
	}
	defer db.Close()
	if err := migrations.Apply(ctx, db.Query(ctx)); err != nil {
		return err
	}
	slog.InfoContext(ctx, "schema is up to date")
	return nil
}
