// Package usertext converts text from users and files to the form that the database stores.
package usertext

import (
	"strings"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
)

// Normalize returns text in NFC, without NUL and invalid UTF-8, which PostgreSQL cannot store.
func Normalize(text string) string {
	return norm.NFC.String(strings.ToValidUTF8(strings.ReplaceAll(text, "\x00", ""), "\uFFFD"))
}

// NormalizeLine is Normalize for a one-line field: it also trims white space and collapses its runs.
func NormalizeLine(text string) string {
	return strings.Join(strings.Fields(Normalize(text)), " ")
}

// NormalizeRequiredLine is NormalizeLine, with invalid_request when the result is empty.
func NormalizeRequiredLine(fieldName, text string) (string, error) {
	line := NormalizeLine(text)
	if line == "" {
		return "", apperror.New(api.ErrorCodeInvalidRequest, "%s is blank", fieldName)
	}
	return line, nil
}

// Truncate returns at most the first maxRuneCount runes of text.
func Truncate(text string, maxRuneCount int) string {
	if utf8.RuneCountInString(text) <= maxRuneCount {
		return text
	}
	return string([]rune(text)[:maxRuneCount])
}
