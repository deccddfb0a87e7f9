package objectstore_test

import (
	"bytes"
	"io"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/dev/standin"
	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/objectstore"
)

const key = "object"

func storeObject(t *testing.T, byteCount int) (*objectstore.Store, *standin.ObjectStore, []byte) {
	t.Helper()
	server, err := standin.StartObjectStore(t.TempDir())
	require.NoError(t, err)
	t.Cleanup(server.Close)
	content := make([]byte, byteCount)
	_, _ = rand.NewChaCha8([32]byte{}).Read(content)
	store := objectstore.New(server.Settings)
	require.NoError(t, store.Put(t.Context(), key, "application/pdf", bytes.NewReader(content)))
	return store, server, content
}

func TestGet_ReturnsStoredContent(t *testing.T) {
	store, _, expected := storeObject(t, 100)
	object, err := store.Get(t.Context(), key)
	require.NoError(t, err)
	defer object.Body.Close()
	content, err := io.ReadAll(object.Body)
	require.NoError(t, err)
	assert.Equal(t, expected, content)
	assert.EqualValues(t, 100, object.ByteCount)
}

func TestDelete_IsIdempotentAndLeavesNotFound(t *testing.T) {
	store, _, _ := storeObject(t, 100)
	require.NoError(t, store.Delete(t.Context(), key))
	require.NoError(t, store.Delete(t.Context(), key))
	_, getErr := store.Get(t.Context(), key)
	_, openErr := store.OpenSeekable(t.Context(), key)
	assert.Equal(t, api.ErrorCodeNotFound, apperror.GetCode(getErr))
	assert.Equal(t, api.ErrorCodeNotFound, apperror.GetCode(openErr))
}

func TestOpenSeekable_ReadsAcrossBlocksToEnd(t *testing.T) {
	for _, byteCount := range []int{1 << 20, 1<<20 + 1} {
		store, _, expected := storeObject(t, byteCount)
		reader, err := store.OpenSeekable(t.Context(), key)
		require.NoError(t, err)
		_, err = reader.Seek(500_000, io.SeekStart)
		require.NoError(t, err)
		content, err := io.ReadAll(reader)
		require.NoError(t, err)
		assert.True(t, bytes.Equal(expected[500_000:], content), "byteCount=%d", byteCount)
	}
}

func TestOpenSeekable_ReportsOutageDuringRead(t *testing.T) {
	store, server, _ := storeObject(t, 100)
	reader, err := store.OpenSeekable(t.Context(), key)
	require.NoError(t, err)
	server.SetUnavailable(true)
	_, err = io.ReadAll(reader)
	assert.Equal(t, api.ErrorCodeServiceUnavailable, apperror.GetCode(err))
}
