package apperror

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
)

func TestStatusByCode_CoversEveryErrorCode(t *testing.T) {
	specification, err := api.GetSpec()
	require.NoError(t, err)

	for _, code := range specification.Components.Schemas["ErrorCode"].Value.Enum {
		assert.Contains(t, statusByCode, api.ErrorCode(code.(string)))
	}
}
