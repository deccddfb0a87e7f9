// Package database opens PostgreSQL and implements the rules that all synced records follow:
// ownership, change sequences, tombstones and idempotent writes.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"dogear/server/internal/config"
)

const maxConnectionLifetime = 30 * time.Minute

// ChangeNotifier is told after a transaction has added to a user's change feed.
type ChangeNotifier interface {
	NotifyChange(ctx context.Context, userID uuid.UUID)
}

// DB is a bounded pool of PostgreSQL connections.
type DB struct {
	connection *gorm.DB
	pool       *sql.DB
	notifier   ChangeNotifier
}

// Open connects to PostgreSQL and checks that it answers.
func Open(ctx context.Context, settings config.Database) (*DB, error) {
	dialector := outageDialector{postgres.Dialector{Config: &postgres.Config{DSN: settings.URL}}}
	connection, err := gorm.Open(dialector, &gorm.Config{
		TranslateError: true,
		// GORM's log can hold query values, which are users' text. Callers log the returned errors.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
		// PostgreSQL keeps microseconds, so a record equals its stored copy.
		NowFunc: func() time.Time { return time.Now().UTC().Truncate(time.Microsecond) },
	})
	if err != nil {
		return nil, fmt.Errorf("open PostgreSQL: %w", err)
	}
	pool, err := connection.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	pool.SetMaxOpenConns(settings.MaxConnectionCount)
	pool.SetMaxIdleConns(settings.MaxConnectionCount)
	pool.SetConnMaxLifetime(maxConnectionLifetime)

	db := &DB{connection: connection, pool: pool}
	if err := db.Ping(ctx); err != nil {
		return nil, errors.Join(err, db.Close())
	}
	return db, nil
}

// WithNotifier returns a DB on the same pool that reports committed changes to notifier.
func (db *DB) WithNotifier(notifier ChangeNotifier) *DB {
	return &DB{connection: db.connection, pool: db.pool, notifier: notifier}
}

// Query starts a statement outside any transaction. Write synced records through RunUserTransaction.
func (db *DB) Query(ctx context.Context) *gorm.DB {
	return db.connection.WithContext(ctx)
}

// Ping checks that PostgreSQL answers.
func (db *DB) Ping(ctx context.Context) error {
	if err := db.pool.PingContext(ctx); err != nil {
		return fmt.Errorf("ping PostgreSQL: %w", err)
	}
	return nil
}

// Close closes the pool.
func (db *DB) Close() error {
	return db.pool.Close()
}
