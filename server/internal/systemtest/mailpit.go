//go:build system && linux

package systemtest

import (
	"context"
	"crypto/x509"
	"encoding/pem"
	"net/http/httptest"
	"net/url"
	"os"
	"path/filepath"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"
)

const (
	smtpUsername = "dogear"
	smtpPassword = "a-password-for-system-tests"
)

var emailCodePattern = regexp.MustCompile(`\b\d{6}\b`)

// launchMailpit requires STARTTLS and a password. It returns the process and the API's settings for it.
func (s *Stack) launchMailpit(t testing.TB) (*Process, []string) {
	t.Helper()
	httpPort, smtpPort := s.allocatePort(t), s.allocatePort(t)
	certificatePath, keyPath := writeLoopbackCertificate(t)
	baseURL := "http://" + formatAddress(httpPort)
	process := s.launchProcess(t, &Process{
		Name: "mailpit",
		URL:  baseURL,
		commandLine: []string{
			"mailpit", "--listen", formatAddress(httpPort), "--smtp", formatAddress(smtpPort),
			"--disable-version-check", "--smtp-disable-rdns",
			"--smtp-require-starttls", "--smtp-tls-cert", certificatePath, "--smtp-tls-key", keyPath,
		},
		environment: []string{"MP_SMTP_AUTH=" + smtpUsername + ":" + smtpPassword},
		checkReadiness: func(ctx context.Context) error {
			_, err := fetchBody(ctx, baseURL+"/readyz")
			return err
		},
	})
	return process, []string{
		"SMTP_HOST=" + loopbackHost,
		"SMTP_PORT=" + smtpPort,
		"SMTP_USERNAME=" + smtpUsername,
		"SMTP_PASSWORD=" + smtpPassword,
		"SMTP_FROM=Dogear <sign-in@example.com>",
		"SSL_CERT_FILE=" + certificatePath,
	}
}

// writeLoopbackCertificate writes httptest's self-signed certificate for 127.0.0.1, and its key, as PEM files.
func writeLoopbackCertificate(t testing.TB) (certificatePath, keyPath string) {
	t.Helper()
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	key, err := x509.MarshalPKCS8PrivateKey(server.TLS.Certificates[0].PrivateKey)
	require.NoError(t, err)
	directory := t.TempDir()
	certificatePath, keyPath = filepath.Join(directory, "certificate.pem"), filepath.Join(directory, "key.pem")
	require.NoError(t, os.WriteFile(certificatePath, pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: server.Certificate().Raw}), 0o600))
	require.NoError(t, os.WriteFile(keyPath, pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: key}), 0o600))
	return certificatePath, keyPath
}

// readEmailCode returns the code in the latest message to email.
func (s *Stack) readEmailCode(t testing.TB, email string) string {
	t.Helper()
	text, err := fetchBody(t.Context(), s.mail.URL+"/view/latest.txt?query="+url.QueryEscape("to:"+email))
	require.NoError(t, err)
	code := emailCodePattern.FindString(text)
	require.NotEmpty(t, code, "text=%q", text)
	return code
}
