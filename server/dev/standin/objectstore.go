package standin

import (
	"fmt"
	"net/http/httptest"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"

	"dogear/server/internal/config"
)

const bucketName = "dogear"

// ObjectStore is an S3-compatible server with one bucket, kept on disk.
type ObjectStore struct {
	Settings config.ObjectStore
	server   *httptest.Server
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
	server := httptest.NewServer(gofakes3.New(backend).Server())
	settings := config.ObjectStore{
		Endpoint:        server.URL,
		Region:          "us-east-1",
		Bucket:          bucketName,
		AccessKeyID:     "stand-in",
		SecretAccessKey: "stand-in",
	}
	return &ObjectStore{Settings: settings, server: server}, nil
}

// Close stops the server and keeps its objects.
func (s *ObjectStore) Close() {
	s.server.Close()
}
