package main

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"time"

	"dogear/server/dev/standin"
	"dogear/server/internal/application"
	"dogear/server/internal/config"
)

const maxConnectionCount = 10

// environment holds the settings of the real backends and of the stand-ins that replace the others.
type environment struct {
	backendSettings config.Backends
	apiOptions      application.APIOptions
	google          *standin.Google
	// mail is nil when SMTP_HOST is set.
	mail          *standin.Mail
	stopFunctions []func()
}

func startEnvironment(ctx context.Context, settings devSettings) (*environment, error) {
	e := &environment{
		backendSettings: config.Backends{Database: config.Database{URL: settings.DatabaseURL, MaxConnectionCount: maxConnectionCount}},
		apiOptions:      application.APIOptions{Settings: config.API{HTTP: settings.HTTP}, RequestLogger: slog.Default(), Now: time.Now},
	}
	err := errors.Join(
		e.loadSessionSecret(settings.DataDirectory),
		e.setUpRedis(),
		e.setUpObjectStore(filepath.Join(settings.DataDirectory, "objects")),
		e.setUpMail(ctx),
		e.setUpGoogle(),
	)
	if err != nil {
		e.stopStandIns()
		return nil, err
	}
	return e, nil
}

func (e *environment) stopStandIns() {
	for _, stop := range e.stopFunctions {
		stop()
	}
}

// loadSessionSecret generates a random secret once, so that sessions survive a restart.
func (e *environment) loadSessionSecret(dataDirectory string) error {
	path := filepath.Join(dataDirectory, "session-secret")
	secret, err := os.ReadFile(path)
	if errors.Is(err, fs.ErrNotExist) {
		secret = []byte(rand.Text() + rand.Text())
		err = errors.Join(os.MkdirAll(dataDirectory, 0o700), os.WriteFile(path, secret, 0o600))
	}
	if err != nil {
		return fmt.Errorf("load session secret: %w", err)
	}
	return e.apiOptions.Settings.SessionSecret.UnmarshalText(secret)
}

func (e *environment) setUpRedis() (err error) {
	if os.Getenv("REDIS_URL") != "" {
		e.backendSettings.Redis, err = config.Load[config.Redis]()
		return err
	}
	redis, err := standin.StartRedis()
	if err != nil {
		return err
	}
	e.backendSettings.Redis = redis.Settings
	e.stopFunctions = append(e.stopFunctions, redis.Close)
	return nil
}

func (e *environment) setUpObjectStore(directory string) (err error) {
	if os.Getenv("S3_ENDPOINT") != "" {
		e.backendSettings.ObjectStore, err = config.Load[config.ObjectStore]()
		return err
	}
	objectStore, err := standin.StartObjectStore(directory)
	if err != nil {
		return err
	}
	e.backendSettings.ObjectStore = objectStore.Settings
	e.stopFunctions = append(e.stopFunctions, objectStore.Close)
	return nil
}

func (e *environment) setUpMail(ctx context.Context) (err error) {
	if os.Getenv("SMTP_HOST") != "" {
		e.apiOptions.Settings.Mail, err = config.Load[config.Mail]()
		return err
	}
	e.mail, err = standin.StartMail(ctx, func(message standin.Message) {
		fmt.Printf("Sign-in code for %s: %s\n", message.Recipient, message.SignInCode)
	})
	if err != nil {
		return err
	}
	e.apiOptions.Settings.Mail = e.mail.Settings
	e.stopFunctions = append(e.stopFunctions, e.mail.Close)
	return nil
}

// setUpGoogle always creates the stand-in, because the test login uses it even beside the real Google.
func (e *environment) setUpGoogle() (err error) {
	if e.google, err = standin.NewGoogle(); err != nil {
		return err
	}
	if os.Getenv("GOOGLE_CLIENT_IDS") != "" {
		e.apiOptions.GoogleTransport = http.DefaultTransport
		e.apiOptions.Settings.Google, err = config.Load[config.Google]()
		return err
	}
	e.apiOptions.GoogleTransport = e.google
	e.apiOptions.Settings.Google = e.google.Settings
	return nil
}
