package database

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
)

const maintenanceDatabaseName = "postgres"

// CreateIfMissing creates the database that databaseURL names, unless it exists.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	return runMaintenance(ctx, databaseURL, func(connection *pgx.Conn, name string) error {
		var exists bool
		err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
		if err != nil || exists {
			return err
		}
		_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()+" TEMPLATE template0 ENCODING 'UTF8'")
		return err
	})
}

// Drop deletes the database that databaseURL names, and closes its connections.
func Drop(ctx context.Context, databaseURL string) error {
	return runMaintenance(ctx, databaseURL, func(connection *pgx.Conn, name string) error {
		_, err := connection.Exec(ctx, "DROP DATABASE "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)")
		return err
	})
}

// runMaintenance calls run with a connection to the same server's maintenance database.
func runMaintenance(ctx context.Context, databaseURL string, run func(connection *pgx.Conn, name string) error) error {
	settings, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse database URL: %w", err)
	}
	name := settings.Database
	settings.Database = maintenanceDatabaseName
	connection, err := pgx.ConnectConfig(ctx, settings)
	if err != nil {
		return fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	defer func() { _ = connection.Close(ctx) }()
	if err := run(connection, name); err != nil {
		return fmt.Errorf("database=%q: %w", name, err)
	}
	return nil
}
