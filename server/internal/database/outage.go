package database

import (
	"context"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
)

// outageSQLStates are admin_shutdown, crash_shutdown, cannot_connect_now, too_many_connections, disk_full, and
// read_only_sql_transaction, which a former primary returns after a failover.
var outageSQLStates = []string{"57P01", "57P02", "57P03", "53300", "53100", "25006"}

// outageDialector makes every query report an outage as service_unavailable. Devices retry that without limit,
// whereas they suspend a write after five internal errors.
type outageDialector struct {
	postgres.Dialector
}

// Initialize also translates the errors of Scan and Rows, which GORM does not pass to Translate.
func (d outageDialector) Initialize(db *gorm.DB) error {
	if err := d.Dialector.Initialize(db); err != nil {
		return err
	}
	return db.Callback().Row().After("gorm:row").Register("translate_outage", func(query *gorm.DB) {
		query.Error = d.Translate(query.Error)
	})
}

// Translate implements gorm.ErrorTranslator.
func (outageDialector) Translate(err error) error {
	if isOutage(err) {
		return apperror.Wrap(err, api.ErrorCodeServiceUnavailable, "PostgreSQL is unavailable")
	}
	return err
}

func isOutage(err error) bool {
	if errors.Is(err, context.Canceled) {
		return false
	}
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.Contains(outageSQLStates, serverError.Code)
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, driver.ErrBadConn) || errors.Is(err, pgconn.ErrConnClosed)
}
