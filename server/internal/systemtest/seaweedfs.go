//go:build system && linux

package systemtest

import (
	"context"
	"fmt"
	"os"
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
	// probeKey stays in the bucket: a probe that timed out could still write it after a deletion.
	probeKey = "readiness-probe"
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
	for _, component := range []string{"master", "volume", "filer"} {
		commandLine = append(commandLine, fmt.Sprintf("-%s.port=%s", component, s.allocatePort(t)))
	}
	for _, component := range []string{"master", "volume", "filer", "s3"} {
		grpcPort := s.allocatePort(t)
		commandLine = append(commandLine, fmt.Sprintf("-%s.port.grpc=%s", component, grpcPort))
		// No flag moves this socket file, and SeaweedFS does not always remove it.
		t.Cleanup(func() { _ = os.Remove(fmt.Sprintf("/tmp/seaweedfs-%s-grpc-%s.sock", component, grpcPort)) })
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
	bucket := new(bucketName)
	if _, err := client.HeadBucket(ctx, &s3.HeadBucketInput{Bucket: bucket}); err != nil {
		if _, err := client.CreateBucket(ctx, &s3.CreateBucketInput{Bucket: bucket}); err != nil {
			return err
		}
	}
	_, err := client.PutObject(ctx, &s3.PutObjectInput{Bucket: bucket, Key: new(probeKey), Body: strings.NewReader("ready")})
	return err
}

// ListObjectKeys returns the first 1,000 keys that the API and the workers have stored.
func (s *Stack) ListObjectKeys(t testing.TB) []string {
	t.Helper()
	output, err := newS3Client(s.ObjectStore.URL).ListObjectsV2(t.Context(), &s3.ListObjectsV2Input{Bucket: new(bucketName)})
	require.NoError(t, err)
	var keys []string
	for _, object := range output.Contents {
		if *object.Key != probeKey {
			keys = append(keys, *object.Key)
		}
	}
	return keys
}
