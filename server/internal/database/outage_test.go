package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/database"
	"dogear/server/internal/database/databasetest"
)

const closeOwnConnection = "SELECT pg_terminate_backend(pg_backend_pid())"

func TestQuery_ReportsClosedConnectionAsUnavailable(t *testing.T) {
	err := databasetest.Open(t).Query(t.Context()).Exec(closeOwnConnection).Error

	assert.Equal(t, api.ErrorCodeServiceUnavailable, apperror.GetCode(err))
}

func TestScan_ReportsClosedConnectionAsUnavailable(t *testing.T) {
	var isTerminated bool
	err := databasetest.Open(t).Query(t.Context()).Raw(closeOwnConnection).Scan(&isTerminated).Error

	assert.Equal(t, api.ErrorCodeServiceUnavailable, apperror.GetCode(err), "error=%v", err)
}

func TestRunUserTransaction_ReportsCommitOnClosedConnectionAsUnavailable(t *testing.T) {
	err := databasetest.Open(t).RunUserTransaction(t.Context(), databasetest.CreateUser(t), func(tx *database.UserTransaction) error {
		tx.Query().Exec(closeOwnConnection)
		return nil
	})

	assert.Equal(t, api.ErrorCodeServiceUnavailable, apperror.GetCode(err), "error=%v", err)
}

func TestQuery_ReportsInvalidStatementAsInternalError(t *testing.T) {
	err := databasetest.Open(t).Query(t.Context()).Exec("SELECT FROM missing_table").Error

	assert.Equal(t, api.ErrorCodeInternalError, apperror.GetCode(err))
}
