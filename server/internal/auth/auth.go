// Package auth carries the identity of a request's sender in its context.
package auth

import (
	"context"
	"net/netip"

	"github.com/google/uuid"
)

// Principal identifies the signed-in user and the session of a request.
type Principal struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
}

type (
	principalKey     struct{}
	clientAddressKey struct{}
)

// WithPrincipal returns a context that carries principal.
func WithPrincipal(ctx context.Context, principal Principal) context.Context {
	return context.WithValue(ctx, principalKey{}, principal)
}

// GetPrincipal returns the request's principal. It panics on a public route, which has none.
func GetPrincipal(ctx context.Context) Principal {
	principal, ok := ctx.Value(principalKey{}).(Principal)
	if !ok {
		panic("auth: context has no principal; the operation must require bearer authentication")
	}
	return principal
}

// GetUserID returns the id of the signed-in user.
func GetUserID(ctx context.Context) uuid.UUID {
	return GetPrincipal(ctx).UserID
}

// WithClientAddress returns a context that carries the client's IP address.
func WithClientAddress(ctx context.Context, address netip.Addr) context.Context {
	return context.WithValue(ctx, clientAddressKey{}, address)
}

// GetClientAddress returns the client's IP address, or the zero address outside a request.
func GetClientAddress(ctx context.Context) netip.Addr {
	address, _ := ctx.Value(clientAddressKey{}).(netip.Addr)
	return address
}
