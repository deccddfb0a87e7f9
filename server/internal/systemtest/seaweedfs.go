//go:build system && linux

package systemtest

import (
	"context"
	"strings"
	"testing"

	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/stretchr/testify/require"
)

const (
	bucketName      = "dogear"
	accessKeyID     = "system-test"
	secretAccessKey = "a-secret-for-system-tests"
)

func (s *Stack) launchSeaweedFS(t testing.TB) *Process {
	t.Helper()
	port := s.allocatePort(t)
	commandLine := []string{
		"weed", "-logtostderr", "server", "-dir=.", "-ip=" + loopbackHost, "-ip.bind=" + loopbackHost,
		"-master.telemetry=false", "-master.raftHashicorp", "-master.electionTimeout=1s", "-master.volumeSizeLimitMB=1024",
		"-volume.max=30", "-volume.preStopSeconds=0", "-filer.localSocket=filer.sock",
		"-s3", "-s3.port=" + port, "-s3.port.iceberg=0", "-s3.localSocket=s3.sock",
	}
	for _, flag := range []string{"master.port", "master.port.grpc", "volume.port", "volume.port.grpc", "filer.port", "filer.port.grpc", "s3.port.grpc"} {
		commandLine = append(commandLine, "-"+flag+"="+s.allocatePort(t))
	}
	url := "http://" + formatAddress(port)
	return s.launchProcess(t, &Process{
		Name:           "seaweedfs",
		URL:            url,
		commandLine:    commandLine,
		environment:    []string{"AWS_ACCESS_KEY_ID=" + accessKeyID, "AWS_SECRET_ACCESS_KEY=" + secretAccessKey},
		checkReadiness: func(ctx context.Context) error { return prepareBucket(ctx, newS3Client(url)) },
	})
}

func newS3Client(url string) *s3.Client {
	return s3.New(s3.Options{
		BaseEndpoint:     &url,
		Region:           "us-east-1",
		Credentials:      credentials.NewStaticCredentialsProvider(accessKeyID, secretAccessKey, ""),
		UsePathStyle:     true,
		RetryMaxAttempts: 1,
	})
}

// prepareBucket creates the bucket if it is missing, and writes to it: SeaweedFS answers before its volumes accept writes.
func prepareBucket(ctx context.Context, client *s3.Client) error {
	bucket, key := new(bucketName), new("readiness-probe")
	if _, err := client.HeadBucket(ctx, &s3.HeadBucketInput{Bucket: bucket}); err != nil {
		if _, err := client.CreateBucket(ctx, &s3.CreateBucketInput{Bucket: bucket}); err != nil {
			return err
		}
	}
	if _, err := client.PutObject(ctx, &s3.PutObjectInput{Bucket: bucket, Key: key, Body: strings.NewReader("ready")}); err != nil {
		return err
	}
	_, err := client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: bucket, Key: key})
	return err
}

// ListObjectKeys returns the first 1,000 keys in the bucket.
func (s *Stack) ListObjectKeys(t testing.TB) []string {
	t.Helper()
	output, err := newS3Client(s.ObjectStore.URL).ListObjectsV2(t.Context(), &s3.ListObjectsV2Input{Bucket: new(bucketName)})
	require.NoError(t, err)
	keys := make([]string, len(output.Contents))
	for index, object := range output.Contents {
		keys[index] = *object.Key
	}
	return keys
}
