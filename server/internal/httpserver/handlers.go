package httpserver

import (
	"dogear/server/internal/account"
	"dogear/server/internal/changefeed"
	"dogear/server/internal/health"
	"dogear/server/internal/library"
)

// Handlers joins the features' handlers into the generated server interface.
type Handlers struct {
	*health.HealthHandler
	*account.AccountHandler
	*changefeed.ChangeFeedHandler
	*library.LibraryHandler
}
