// Package objectstore keeps files in a bucket of any S3-compatible server.
package objectstore

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/config"
)

const (
	responseHeaderTimeout = 30 * time.Second
	// maxAttemptCount is low because every caller retries on its own schedule.
	maxAttemptCount = 2
)

// Store reads and writes one bucket. A missing key is not_found; any other failure is service_unavailable.
type Store struct {
	client *s3.Client
	bucket string
}

// Object is a stored file. The caller closes Body.
type Object struct {
	Body      io.ReadCloser
	ByteCount int64
}

// New returns a Store for an existing bucket. It makes no request.
func New(settings config.ObjectStore) *Store {
	client := s3.New(s3.Options{
		BaseEndpoint:     &settings.Endpoint,
		Region:           settings.Region,
		Credentials:      credentials.NewStaticCredentialsProvider(settings.AccessKeyID, settings.SecretAccessKey, ""),
		UsePathStyle:     true,
		RetryMaxAttempts: maxAttemptCount,
		// Many S3-compatible servers reject the checksum trailers that the SDK adds by default.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
		HTTPClient: awshttp.NewBuildableClient().WithTransportOptions(func(transport *http.Transport) {
			transport.ResponseHeaderTimeout = responseHeaderTimeout
		}),
	})
	return &Store{client: client, bucket: settings.Bucket}
}

// Put stores body, from its current offset, under key.
func (s *Store) Put(ctx context.Context, key, contentType string, body io.ReadSeeker) error {
	_, err := s.client.PutObject(ctx, &s3.PutObjectInput{Bucket: &s.bucket, Key: &key, ContentType: &contentType, Body: body})
	if err != nil {
		return wrapUnavailable(err)
	}
	return nil
}

// Get streams the object under key.
func (s *Store) Get(ctx context.Context, key string) (Object, error) {
	output, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &s.bucket, Key: &key})
	if err != nil {
		return Object{}, convertReadError(err, key)
	}
	return Object{Body: output.Body, ByteCount: aws.ToInt64(output.ContentLength)}, nil
}

// Delete removes the object under key. Deleting a missing object succeeds.
func (s *Store) Delete(ctx context.Context, key string) error {
	if _, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &s.bucket, Key: &key}); err != nil {
		return wrapUnavailable(err)
	}
	return nil
}

// Ping checks that the bucket answers.
func (s *Store) Ping(ctx context.Context) error {
	if _, err := s.client.HeadBucket(ctx, &s3.HeadBucketInput{Bucket: &s.bucket}); err != nil {
		return wrapUnavailable(err)
	}
	return nil
}

func convertReadError(err error, key string) error {
	if responseError, ok := errors.AsType[*awshttp.ResponseError](err); ok && responseError.HTTPStatusCode() == http.StatusNotFound {
		return apperror.Wrap(fmt.Errorf("key=%s: %w", key, err), api.ErrorCodeNotFound, "object not found")
	}
	return wrapUnavailable(err)
}

func wrapUnavailable(err error) error {
	return apperror.Wrap(err, api.ErrorCodeServiceUnavailable, "object store is unavailable")
}
