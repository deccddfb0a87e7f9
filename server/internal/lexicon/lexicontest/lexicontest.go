// Package lexicontest loads the real lexicon for tests.
package lexicontest

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"dogear/server/internal/lexicon"
)

var loadOnce = sync.OnceValues(lexicon.LoadFromNodeModules)

// Load returns the lexicon in node_modules. It is read once per test binary.
func Load(tb testing.TB) *lexicon.Lexicon {
	tb.Helper()
	words, err := loadOnce()
	require.NoError(tb, err)
	return words
}
