// Package media owns users' files. A file is staged, then attached to its owner in a transaction. Every other outcome,
// a crash included, leaves a row in file_deletions, so no file outlives its owner.
package media

import (
	"context"
	"errors"
	"io"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"dogear/server/internal/database"
	"dogear/server/internal/model"
	"dogear/server/internal/objectstore"
)

const (
	// stagingTimeout is how long a staged file may wait to be attached. It exceeds every request and job timeout.
	stagingTimeout    = time.Hour
	deletionBatchSize = 200
)

// ObjectStore is the bucket that holds the files.
type ObjectStore interface {
	Put(ctx context.Context, key, contentType string, body io.ReadSeeker) error
	Get(ctx context.Context, key string) (objectstore.Object, error)
	OpenSeekable(ctx context.Context, key string) (io.ReadSeeker, error)
	Delete(ctx context.Context, key string) error
}

// Service stores, serves and deletes files.
type Service struct {
	db      *database.DB
	objects ObjectStore
}

// NewService returns a Service.
func NewService(db *database.DB, objects ObjectStore) *Service {
	return &Service{db: db, objects: objects}
}

// StageFile stores body under a new key. The file is deleted unless AttachFiles claims it within stagingTimeout.
func (s *Service) StageFile(ctx context.Context, mediaType model.MediaType, body io.ReadSeeker) (string, error) {
	key := uuid.NewString()
	if err := scheduleDeletion(s.db.Query(ctx), key, stagingTimeout); err != nil {
		return "", err
	}
	if err := s.objects.Put(ctx, key, string(mediaType), body); err != nil {
		return "", err
	}
	return key, nil
}

// AttachFiles makes staged files last as long as owner.
func (s *Service) AttachFiles(tx *database.UserTransaction, owner model.MediaOwner, keys ...string) error {
	for _, key := range keys {
		if err := attachFile(tx.Query(), model.MediaFile{Key: key, UserID: tx.UserID, MediaOwner: owner}); err != nil {
			return err
		}
	}
	return nil
}

// DiscardStagedFiles makes the deletion of keys due now. It ignores attached files, so a caller can defer it.
func (s *Service) DiscardStagedFiles(ctx context.Context, keys ...string) {
	if err := resetDueTime(s.db.Query(context.WithoutCancel(ctx)), keys); err != nil {
		slog.WarnContext(ctx, "staged files remain until stagingTimeout", "error", err)
	}
}

// DetachFile queues the deletion of an attached file.
func (s *Service) DetachFile(tx *database.UserTransaction, key string) error {
	return deleteFile(tx.Query(), tx.UserID, key)
}

// OpenImage streams one of the user's page images or drawings. Any other key is not_found.
func (s *Service) OpenImage(ctx context.Context, userID uuid.UUID, key string) (objectstore.Object, error) {
	if err := checkOwnership(selectImages(s.db.Query(ctx)), userID, key); err != nil {
		return objectstore.Object{}, err
	}
	return s.objects.Get(ctx, key)
}

// OpenSeekable returns random access to one of the user's files, valid until ctx ends.
func (s *Service) OpenSeekable(ctx context.Context, userID uuid.UUID, key string) (io.ReadSeeker, error) {
	if err := checkOwnership(s.db.Query(ctx), userID, key); err != nil {
		return nil, err
	}
	return s.objects.OpenSeekable(ctx, key)
}

// DeleteDueFiles deletes the objects whose deletion is due. After a failure the rest stay queued for the next call.
func (s *Service) DeleteDueFiles(ctx context.Context) error {
	for {
		keys, err := listDueKeys(s.db.Query(ctx), deletionBatchSize)
		if err != nil || len(keys) == 0 {
			return err
		}
		for _, key := range keys {
			if err := s.objects.Delete(ctx, key); err != nil {
				// The key goes to the end of the queue, so that one undeletable object cannot block the others.
				return errors.Join(err, resetDueTime(s.db.Query(ctx), []string{key}))
			}
			if err := completeDeletion(s.db.Query(ctx), key); err != nil {
				return err
			}
		}
	}
}
