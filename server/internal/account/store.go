package account

import (
	"context"
	"crypto/hmac"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dogear/server/internal/auth"
	"dogear/server/internal/database"
	"dogear/server/internal/model"
)

type store struct {
	db *database.DB
}

// replaceEmailCode also deletes expired codes, whose addresses may belong to no account.
func (s store) replaceEmailCode(ctx context.Context, code model.EmailCode, now time.Time) error {
	if err := s.db.Query(ctx).Delete(&model.EmailCode{}, "expires_at <= ?", now).Error; err != nil {
		return fmt.Errorf("delete expired email codes: %w", err)
	}
	if err := s.db.Query(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&code).Error; err != nil {
		return fmt.Errorf("store email code: %w", err)
	}
	return nil
}

// consumeEmailCode deletes the address's code if it matches, and otherwise counts a failed attempt.
// The row lock makes parallel attempts count one by one.
func (s store) consumeEmailCode(ctx context.Context, email string, codeHash []byte, now time.Time) (bool, error) {
	isMatch := false
	err := s.db.Query(ctx).Transaction(func(tx *gorm.DB) error {
		var code model.EmailCode
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
			Take(&code, "email = ? AND expires_at > ? AND failed_attempt_count < ?", email, now, maxFailedAttemptCount).Error
		if err != nil {
			return err
		}
		if isMatch = hmac.Equal(code.CodeHash, codeHash); isMatch {
			return tx.Delete(&code).Error
		}
		return tx.Model(&code).Update("failed_attempt_count", code.FailedAttemptCount+1).Error
	})
	if err != nil && !errors.Is(err, gorm.ErrRecordNotFound) {
		return false, fmt.Errorf("consume email code: %w", err)
	}
	return isMatch, nil
}

// findOrCreateUser returns the user with identity's GoogleSubject, else the one with its Email, else
// identity as a new user. A user without a GoogleSubject is linked to that of identity.
func (s store) findOrCreateUser(ctx context.Context, identity model.User) (model.User, error) {
	// Inserting first lets the unique indexes settle two simultaneous first sign-ins.
	if err := s.db.Query(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&identity).Error; err != nil {
		return model.User{}, fmt.Errorf("create user: %w", err)
	}
	var user model.User
	err := s.db.Query(ctx).Take(&user, "google_subject = ?", identity.GoogleSubject).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		err = s.db.Query(ctx).Take(&user, "email = ?", identity.Email).Error
	}
	if err != nil {
		return model.User{}, fmt.Errorf("find user: %w", err)
	}
	if identity.GoogleSubject != nil && user.GoogleSubject == nil {
		if err := s.db.Query(ctx).Model(&user).Update("google_subject", identity.GoogleSubject).Error; err != nil {
			return model.User{}, fmt.Errorf("link Google account to user id=%s: %w", user.ID, err)
		}
	}
	return user, nil
}

// createSession also deletes the user's expired sessions.
func (s store) createSession(ctx context.Context, session model.Session, now time.Time) error {
	if err := s.db.Query(ctx).Delete(&model.Session{}, "user_id = ? AND expires_at <= ?", session.UserID, now).Error; err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	if err := s.db.Query(ctx).Create(&session).Error; err != nil {
		return fmt.Errorf("create session: %w", err)
	}
	return nil
}

// findSessionExpiry returns the zero time for a revoked session.
func (s store) findSessionExpiry(ctx context.Context, principal auth.Principal) (expiresAt time.Time, userExists bool, err error) {
	var row struct{ ExpiresAt *time.Time }
	result := s.db.Query(ctx).Raw(`
		SELECT sessions.expires_at FROM users
		LEFT JOIN sessions ON sessions.user_id = users.id AND sessions.id = ?
		WHERE users.id = ?`, principal.SessionID, principal.UserID).Scan(&row)
	if result.Error != nil {
		return time.Time{}, false, fmt.Errorf("find session: %w", result.Error)
	}
	return model.GetOrZero(row.ExpiresAt), result.RowsAffected > 0, nil
}

func (s store) setSessionExpiry(ctx context.Context, principal auth.Principal, expiresAt time.Time) error {
	if err := s.selectSession(ctx, principal).Update("expires_at", expiresAt).Error; err != nil {
		return fmt.Errorf("renew session: %w", err)
	}
	return nil
}

func (s store) deleteSession(ctx context.Context, principal auth.Principal) error {
	if err := s.selectSession(ctx, principal).Delete(&model.Session{}).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}

func (s store) selectSession(ctx context.Context, principal auth.Principal) *gorm.DB {
	return s.db.Query(ctx).Model(&model.Session{}).Where("id = ? AND user_id = ?", principal.SessionID, principal.UserID)
}
