package model

import (
	"time"

	"github.com/google/uuid"

	"dogear/server/internal/api"
)

// User is an account. It can be signed in to by its Email, its GoogleSubject, or both.
type User struct {
	ID             uuid.UUID
	AuthSubject    string
	Email          *string
	GoogleSubject  *string
	DisplayName    string
	AgeConfirmed   bool
	ChangeSequence int64
	CreatedAt      time.Time
}

// ToAPI returns the user's API representation.
func (u User) ToAPI() api.User {
	return api.User{ID: u.ID, Email: GetOrZero(u.Email), DisplayName: u.DisplayName, CreatedAt: u.CreatedAt.UTC()}
}

// Session is one signed-in device. Deleting the row revokes its token.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	CreatedAt time.Time
	ExpiresAt time.Time
}

// EmailCode is the sign-in code that was last sent to an address.
type EmailCode struct {
	Email              string `gorm:"primaryKey"`
	CodeHash           []byte
	FailedAttemptCount int
	ExpiresAt          time.Time
}
