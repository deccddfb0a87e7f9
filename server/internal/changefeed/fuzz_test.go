package changefeed_test

import (
	"log/slog"
	"net/http"
	"net/url"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
	"dogear/server/internal/apitest"
	"dogear/server/internal/application"
	"dogear/server/internal/model"
)

func FuzzListChanges(f *testing.F) {
	const bookCount = 12
	server := apitest.Start(f, func(options *application.APIOptions) { options.RequestLogger = slog.New(slog.DiscardHandler) })
	owner := server.SignIn(f)
	require.NoError(f, createBooks(f, owner.User.ID, bookCount))
	for _, seed := range []string{"0", "7", "13", "-1", "", "1e3", "9223372036854775807", "9223372036854775808"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, cursorText string) {
		client := server.NewClient(t)
		client.Token = owner.Token

		response := client.Get("/changes?cursor=" + url.QueryEscape(cursorText[:min(len(cursorText), 1000)]))

		if response.Status != http.StatusOK {
			response.RequireError(api.ErrorCodeInvalidRequest)
			return
		}
		cursor, err := strconv.ParseInt(cursorText, 10, 64)
		require.NoError(t, err)
		changes := apitest.Decode[api.ChangeSet](response)
		require.EqualValues(t, bookCount, changes.Cursor)
		require.Len(t, model.GetOrZero(changes.Books), int(max(bookCount-cursor, 0)))
	})
}
