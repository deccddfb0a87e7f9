// Package lexicontest loads the real lexicon for tests.
package lexicontest

import (
	"path/filepath"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"dogear/server/internal/lexicon"
	"dogear/server/internal/nodemodules"
)

var loadOnce = sync.OnceValues(func() (*lexicon.Lexicon, error) {
	directory, err := nodemodules.FindDirectory()
	if err != nil {
		return nil, err
	}
	return lexicon.Load(filepath.Join(directory, lexicon.PackageName))
})

// Load returns the lexicon in node_modules. It is read once per test binary.
func Load(tb testing.TB) *lexicon.Lexicon {
	tb.Helper()
	words, err := loadOnce()
	require.NoError(tb, err)
	return words
}
