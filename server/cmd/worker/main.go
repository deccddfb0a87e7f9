// Command worker runs the background jobs.
package main

import (
	"context"

	"dogear/server/internal/application"
	"dogear/server/internal/command"
	"dogear/server/internal/config"
)

type settings struct {
	Backends config.Backends
}

func main() {
	command.Run(runWorker)
}

func runWorker(ctx context.Context, settings settings) error {
	backends, err := application.OpenBackends(ctx, settings.Backends)
	if err != nil {
		return err
	}
	defer backends.Close()
	return application.RunWorker(ctx, backends)
}
