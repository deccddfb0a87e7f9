// Package databasetest gives each test package a migrated PostgreSQL database of its own.
// Tests in a package share it and stay independent by working as a user each.
package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/config"
	"dogear/server/internal/database"
	"dogear/server/internal/model"
	"dogear/server/migrations"
)

const (
	defaultServerURL = "postgres://127.0.0.1:5432/postgres?sslmode=disable"
	// Packages run in parallel, and PostgreSQL allows 100 connections by default.
	maxConnectionCount = 8
)

var (
	packageSettings config.Database
	packageDB       *database.DB
)

// Main creates the package's database on the server that DATABASE_URL names, runs the tests and
// drops the database. Call it from TestMain.
func Main(m *testing.M) {
	exitCode, err := runTests(context.Background(), m)
	if err != nil {
		fmt.Fprintln(os.Stderr, "databasetest:", err)
		os.Exit(1)
	}
	os.Exit(exitCode)
}

func runTests(ctx context.Context, m *testing.M) (int, error) {
	databaseURL, err := buildDatabaseURL()
	if err != nil {
		return 0, err
	}
	if err := database.CreateIfMissing(ctx, databaseURL); err != nil {
		return 0, err
	}
	packageSettings = config.Database{URL: databaseURL, MaxConnectionCount: maxConnectionCount}
	if packageDB, err = database.Open(ctx, packageSettings); err != nil {
		return 0, err
	}
	exitCode := 1
	if err = migrations.Apply(ctx, packageDB.Query(ctx)); err == nil {
		exitCode = m.Run()
	}
	return exitCode, errors.Join(err, packageDB.Close(), database.Drop(ctx, databaseURL))
}

func buildDatabaseURL() (string, error) {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL))
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseURL.Path = "/dogear_test_" + strings.ToLower(rand.Text())
	// A test database need not survive a crash, so commits do not wait for the disk.
	query := databaseURL.Query()
	query.Set("synchronous_commit", "off")
	databaseURL.RawQuery = query.Encode()
	return databaseURL.String(), nil
}

// Open returns the package's database.
func Open(t testing.TB) *database.DB {
	t.Helper()
	require.NotNil(t, packageDB, "TestMain must call databasetest.Main")
	return packageDB
}

// GetSettings returns the settings of the package's database.
func GetSettings(t testing.TB) config.Database {
	t.Helper()
	Open(t)
	return packageSettings
}

// CreateUser inserts a user and returns its id.
func CreateUser(t testing.TB) uuid.UUID {
	t.Helper()
	user := model.User{ID: uuid.New(), AgeConfirmed: true}
	user.AuthSubject = "test:" + user.ID.String()
	require.NoError(t, Open(t).Query(t.Context()).Create(&user).Error)
	return user.ID
}

// CreateChapter inserts a book with one chapter for userID and returns the chapter.
func CreateChapter(t testing.TB, userID uuid.UUID) model.Chapter {
	t.Helper()
	book := model.Book{SyncedRecord: model.SyncedRecord{ID: uuid.New()}, Title: "Biology"}
	chapter := model.Chapter{SyncedRecord: model.SyncedRecord{ID: uuid.New()}, BookID: book.ID, Title: "Cells"}
	err := Open(t).RunUserTransaction(t.Context(), userID, func(tx *database.UserTransaction) error {
		if err := tx.CreateRecord(&book); err != nil {
			return err
		}
		return tx.CreateRecord(&chapter)
	})
	require.NoError(t, err)
	return chapter
}
