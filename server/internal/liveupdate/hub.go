package liveupdate

import (
	"context"
	"sync"

	"github.com/redis/go-redis/v9"
)

// signalChannel holds at most one pending signal, since one pull fetches any number of changes.
type signalChannel chan struct{}

func (s signalChannel) sendSignal() {
	select {
	case s <- struct{}{}:
	default:
	}
}

// Hub distributes the announcements of one Redis subscription to this process's connections.
type Hub struct {
	subscription *redis.PubSub
	closed       chan struct{}

	mutex            sync.Mutex
	channelsByUserID map[string]map[signalChannel]bool
}

// StartHub subscribes to Redis, and subscribes again whenever the connection drops.
func StartHub(ctx context.Context, client redis.UniversalClient) *Hub {
	hub := &Hub{
		subscription:     client.Subscribe(ctx, redisChannel),
		closed:           make(chan struct{}),
		channelsByUserID: map[string]map[signalChannel]bool{},
	}
	go func() {
		for message := range hub.subscription.ChannelWithSubscriptions() {
			hub.forwardMessage(message)
		}
	}()
	return hub
}

// Close ends the subscription and every WebSocket.
func (h *Hub) Close() error {
	close(h.closed)
	return h.subscription.Close()
}

func (h *Hub) forwardMessage(message any) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	switch message := message.(type) {
	case *redis.Message:
		h.signalUser(message.Payload)
	case *redis.Subscription:
		// Announcements made while unsubscribed are lost, so every device pulls.
		for userID := range h.channelsByUserID {
			h.signalUser(userID)
		}
	}
}

func (h *Hub) signalUser(userID string) {
	for channel := range h.channelsByUserID[userID] {
		channel.sendSignal()
	}
}

func (h *Hub) addChannel(userID string) signalChannel {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.channelsByUserID[userID] == nil {
		h.channelsByUserID[userID] = map[signalChannel]bool{}
	}
	channel := make(signalChannel, 1)
	h.channelsByUserID[userID][channel] = true
	return channel
}

func (h *Hub) removeChannel(userID string, channel signalChannel) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.channelsByUserID[userID], channel)
	if len(h.channelsByUserID[userID]) == 0 {
		delete(h.channelsByUserID, userID)
	}
}
