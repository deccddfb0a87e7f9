// Package isbn parses ISBNs as they are printed or typed.
package isbn

import (
	"errors"
	"regexp"
	"strconv"
	"strings"

	"golang.org/x/text/unicode/norm"
)

var (
	// ErrMalformed reports text that is not an ISBN of 10 or 13 digits.
	ErrMalformed = errors.New("isbn does not have the form of an ISBN-10 or ISBN-13")
	// ErrCheckDigit reports a well-formed ISBN with a mistyped digit.
	ErrCheckDigit = errors.New("isbn has a wrong check digit")
)

var (
	// Separators, and a qualifier such as "(paperback)".
	ignoredPattern = regexp.MustCompile(`\(.*\)|[\s\p{Z}\p{Pd}\p{Cf}−:.]`)
	isbn10Pattern  = regexp.MustCompile(`^(?:E?ISBN(?:10)?)?(\d{9}[\dX])$`)
	isbn13Pattern  = regexp.MustCompile(`^(?:E?ISBN(?:13)?)?(97[89]\d{10})$`)
)

// Parse returns the 13 digits of an ISBN such as "ISBN 0-306-40615-2" or "978 0306406157".
func Parse(text string) (string, error) {
	compact := ignoredPattern.ReplaceAllString(strings.ToUpper(norm.NFKC.String(text)), "")

	if match := isbn13Pattern.FindStringSubmatch(compact); match != nil {
		digits := match[1]
		if digits[12:] != computeCheckDigit13(digits[:12]) {
			return "", ErrCheckDigit
		}
		return digits, nil
	}
	if match := isbn10Pattern.FindStringSubmatch(compact); match != nil {
		digits := match[1]
		if digits[9:] != computeCheckDigit10(digits[:9]) {
			return "", ErrCheckDigit
		}
		prefixed := "978" + digits[:9]
		return prefixed + computeCheckDigit13(prefixed), nil
	}
	return "", ErrMalformed
}

func computeCheckDigit10(digits string) string {
	sum := 0
	for index, digit := range digits {
		sum += (index + 1) * int(digit-'0')
	}
	if sum%11 == 10 {
		return "X"
	}
	return strconv.Itoa(sum % 11)
}

func computeCheckDigit13(digits string) string {
	weights := [2]int{1, 3}
	sum := 0
	for index, digit := range digits {
		sum += weights[index%2] * int(digit-'0')
	}
	return strconv.Itoa((10 - sum%10) % 10)
}
