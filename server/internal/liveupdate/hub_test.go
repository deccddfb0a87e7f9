package liveupdate

import (
	"testing"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
)

func newUnsubscribedHub() *Hub {
	return &Hub{channelsByUserID: map[string]map[signalChannel]bool{}}
}

func TestHub_SignalsOnlyAnnouncedUser(t *testing.T) {
	hub, userID := newUnsubscribedHub(), uuid.NewString()
	signals, otherSignals := hub.addChannel(userID), hub.addChannel(uuid.NewString())

	hub.forwardMessage(&redis.Message{Payload: userID})

	assert.Len(t, signals, 1)
	assert.Empty(t, otherSignals)
}

func TestHub_CoalescesSignalsOfSlowConnection(t *testing.T) {
	hub, userID := newUnsubscribedHub(), uuid.NewString()
	signals := hub.addChannel(userID)

	for range 3 {
		hub.forwardMessage(&redis.Message{Payload: userID})
	}

	assert.Len(t, signals, 1)
}

func TestHub_SignalsEveryUserAfterResubscribing(t *testing.T) {
	hub := newUnsubscribedHub()
	signals := hub.addChannel(uuid.NewString())

	hub.forwardMessage(&redis.Subscription{Kind: "subscribe"})

	assert.Len(t, signals, 1)
}
