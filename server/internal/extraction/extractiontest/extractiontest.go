// Package extractiontest provides the real extraction engine to tests.
package extractiontest

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"dogear/server/internal/extraction"
)

var createEngineOnce = sync.OnceValues(func() (*extraction.Engine, error) {
	config, err := extraction.FindNodeModulesConfig()
	if err != nil {
		return nil, err
	}
	return extraction.NewEngine(config)
})

// NewEngine returns an engine on the models in node_modules. All tests of one binary share it,
// so a test must not close it.
func NewEngine(tb testing.TB) *extraction.Engine {
	tb.Helper()
	engine, err := createEngineOnce()
	require.NoError(tb, err)
	return engine
}
