//go:build system && linux

package systemtest

import (
	"context"
	"errors"
	"os/exec"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"dogear/server/internal/extraction"
	"dogear/server/internal/nodemodules"
)

// findOutputDirectory returns a directory that outlasts the test, so that later runs neither link nor compile PDFium again.
func findOutputDirectory(t testing.TB) string {
	t.Helper()
	nodeModulesDirectory, err := nodemodules.FindDirectory()
	require.NoError(t, err)
	return filepath.Join(filepath.Dir(nodeModulesDirectory), ".dev", "system")
}

func (s *Stack) buildCommands(t testing.TB) {
	t.Helper()
	output, err := exec.CommandContext(t.Context(), "go", "build", "-buildvcs=false", "-o", s.outputDirectory+"/",
		"dogear/server/cmd/api", "dogear/server/cmd/worker", "dogear/server/cmd/migrate").CombinedOutput()
	require.NoError(t, err, "output=%s", output)
}

func (s *Stack) migrateDatabase(t testing.TB) {
	t.Helper()
	s.describeCommand(t, "migrate", "migrate", CommandOptions{}).runToCompletion(t)
}

func (s *Stack) launchAPI(t testing.TB, name string, options CommandOptions, mailEnvironment []string) *Process {
	t.Helper()
	port := s.allocatePort(t)
	options.Environment = slices.Concat(mailEnvironment, []string{
		"LISTEN_HOST=" + loopbackHost,
		"PORT=" + port,
		"TRUSTED_PROXIES=" + loopbackHost,
		"SESSION_SECRET=a session secret for system tests only",
		"GOOGLE_CLIENT_IDS=unused",
	}, options.Environment)
	process := s.describeCommand(t, name, "api", options)
	process.URL = "http://" + formatAddress(port)
	process.checkReadiness = func(ctx context.Context) error {
		_, err := fetchBody(ctx, process.URL+"/health/ready")
		return err
	}
	return s.launchProcess(t, process)
}

func (s *Stack) launchWorker(t testing.TB, name string, options CommandOptions) *Process {
	t.Helper()
	process := s.describeCommand(t, name, "worker", options)
	process.checkReadiness = func(context.Context) error {
		if !strings.Contains(process.ReadLog(), "waiting for jobs") {
			return errors.New("worker has not logged its start")
		}
		return nil
	}
	return s.launchProcess(t, process)
}

// describeCommand returns a process of a production command, with the settings that the API and the worker share.
func (s *Stack) describeCommand(t testing.TB, name, command string, options CommandOptions) *Process {
	t.Helper()
	paths, err := extraction.FindNodeModulesConfig()
	require.NoError(t, err)
	return &Process{
		Name:        name,
		commandLine: slices.Concat(options.Wrapper, []string{filepath.Join(s.outputDirectory, command)}),
		environment: slices.Concat([]string{
			"DATABASE_URL=" + s.PostgreSQL.URL + "&application_name=" + name,
			"REDIS_URL=" + s.Redis.URL,
			"S3_ENDPOINT=" + s.ObjectStore.URL,
			"S3_BUCKET=" + bucketName,
			"S3_ACCESS_KEY_ID=" + accessKeyID,
			"S3_SECRET_ACCESS_KEY=" + secretAccessKey,
			"PDF_CACHE_DIRECTORY=" + filepath.Join(s.outputDirectory, "pdfium"),
			"OCR_MODEL_DIRECTORY=" + paths.ModelDirectory,
			"ONNX_RUNTIME_LIBRARY_PATH=" + paths.RuntimeLibraryPath,
			"LEXICON_DIRECTORY=" + paths.LexiconDirectory,
		}, options.Environment),
	}
}
