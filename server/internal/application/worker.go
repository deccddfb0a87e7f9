package application

import (
	"context"
)

// RunWorker runs the background jobs until ctx ends.
func RunWorker(ctx context.Context, backends *Backends) error {
	if err := backends.pingRedis(ctx); err != nil {
		return err
	}
	<-ctx.Done()
	return nil
}
