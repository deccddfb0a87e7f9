// Package standin runs loopback replacements for Redis, S3, SMTP and Google. The development
// server and the tests point the real adapters at them.
package standin

import (
	"fmt"
	"time"

	"github.com/alicebob/miniredis/v2"

	"dogear/server/internal/config"
)

const (
	anyLoopbackPort = "127.0.0.1:0"
	expiryInterval  = time.Second
)

// Redis is an in-memory Redis server.
type Redis struct {
	Settings config.Redis
	server   *miniredis.Miniredis
	closed   chan struct{}
}

// StartRedis starts a Redis server whose keys expire in real time.
func StartRedis() (*Redis, error) {
	server := miniredis.NewMiniRedis()
	if err := server.StartAddr(anyLoopbackPort); err != nil {
		return nil, fmt.Errorf("start Redis stand-in: %w", err)
	}
	redis := &Redis{Settings: config.Redis{URL: "redis://" + server.Addr()}, server: server, closed: make(chan struct{})}
	go redis.expireKeys()
	return redis, nil
}

// expireKeys advances the TTLs, which miniredis never does by itself.
func (r *Redis) expireKeys() {
	ticker := time.NewTicker(expiryInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ticker.C:
			r.server.FastForward(expiryInterval)
		case <-r.closed:
			return
		}
	}
}

// FailCommands makes every command return message as an error. An empty message restores service.
func (r *Redis) FailCommands(message string) {
	r.server.SetError(message)
}

// Close stops the server.
func (r *Redis) Close() {
	close(r.closed)
	r.server.Close()
}
