package standin

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"sync/atomic"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"

	"dogear/server/internal/config"
)

const bucketName = "dogear"

// ObjectStore is an S3-compatible server with one bucket, kept on disk.
type ObjectStore struct {
	Settings      config.ObjectStore
	server        *httptest.Server
	backend       gofakes3.Backend
	isUnavailable atomic.Bool
}

// StartObjectStore serves the objects in directory, which it creates if missing.
func StartObjectStore(directory string) (*ObjectStore, error) {
	fileSystem, err := s3afero.FsPath(directory, s3afero.FsPathCreateAll)
	if err != nil {
		return nil, fmt.Errorf("open S3 stand-in directory=%q: %w", directory, err)
	}
	backend, err := s3afero.MultiBucket(fileSystem)
	if err != nil {
		return nil, fmt.Errorf("create S3 stand-in: %w", err)
	}
	if err := backend.CreateBucket(bucketName); err != nil && !gofakes3.IsAlreadyExists(err) {
		return nil, fmt.Errorf("create bucket=%q: %w", bucketName, err)
	}
	store := &ObjectStore{backend: backend}
	handler := gofakes3.New(backend).Server()
	store.server = httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if store.isUnavailable.Load() {
			// The S3 client does not retry this status, so a test does not wait for its backoff.
			writer.WriteHeader(http.StatusInsufficientStorage)
			return
		}
		handler.ServeHTTP(writer, request)
	}))
	store.Settings = config.ObjectStore{
		Endpoint:        store.server.URL,
		Region:          "us-east-1",
		Bucket:          bucketName,
		AccessKeyID:     "stand-in",
		SecretAccessKey: "stand-in",
	}
	return store, nil
}

// SetUnavailable makes every request fail, or restores service.
func (s *ObjectStore) SetUnavailable(isUnavailable bool) {
	s.isUnavailable.Store(isUnavailable)
}

// ListKeys returns the key of every object in the bucket.
func (s *ObjectStore) ListKeys() ([]string, error) {
	listing, err := s.backend.ListBucket(bucketName, &gofakes3.Prefix{}, gofakes3.ListBucketPage{})
	if err != nil {
		return nil, fmt.Errorf("list bucket=%q: %w", bucketName, err)
	}
	keys := make([]string, len(listing.Contents))
	for index, object := range listing.Contents {
		keys[index] = object.Key
	}
	return keys, nil
}

// Close stops the server and keeps its objects.
func (s *ObjectStore) Close() {
	s.server.Close()
}
