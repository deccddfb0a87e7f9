// Package upload reads multipart requests whose fields precede one file, without holding the file in memory.
package upload

import (
	"errors"
	"io"
	"mime/multipart"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
)

const (
	fileFieldName     = "file"
	maxFieldCount     = 16
	maxFieldByteCount = 4096
)

// Limit is the largest accepted file, and the code of the refusal.
type Limit struct {
	ByteCount int64
	ErrorCode api.ErrorCode
}

// Form is a request that has been read up to its file. The getters collect their errors, which CopyFile returns.
type Form struct {
	valuesByName map[string]string
	file         io.Reader
	fieldError   error
}

// ReadForm reads the fields that precede the part named "file".
func ReadForm(body *multipart.Reader) (*Form, error) {
	form := &Form{valuesByName: map[string]string{}}
	for range maxFieldCount {
		part, err := body.NextPart()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return nil, apperror.Wrap(err, api.ErrorCodeInvalidRequest, "multipart body is malformed")
		}
		if part.FormName() == fileFieldName {
			form.file = part
			return form, nil
		}
		value, err := io.ReadAll(io.LimitReader(part, maxFieldByteCount+1))
		if err != nil || len(value) > maxFieldByteCount {
			return nil, apperror.Wrap(err, api.ErrorCodeInvalidRequest, "field is incomplete or exceeds maxFieldByteCount=%d", maxFieldByteCount)
		}
		form.valuesByName[part.FormName()] = string(value)
	}
	return nil, apperror.New(api.ErrorCodeInvalidRequest, "multipart body has no part named %q", fileFieldName)
}

// GetText returns a required field as valid UTF-8.
func (f *Form) GetText(name string) string {
	value, ok := f.valuesByName[name]
	if !ok {
		f.rejectField(name, "text")
	}
	return strings.ToValidUTF8(value, "\uFFFD")
}

// GetID returns a required UUID field.
func (f *Form) GetID(name string) uuid.UUID {
	id, err := uuid.Parse(f.valuesByName[name])
	if err != nil || id == uuid.Nil {
		f.rejectField(name, "a UUID")
	}
	return id
}

// GetInteger returns a required field from 0 to maxValue.
func (f *Form) GetInteger(name string, maxValue int) int {
	value, err := strconv.Atoi(f.valuesByName[name])
	if err != nil || value < 0 || value > maxValue {
		f.rejectField(name, "an integer from 0 to "+strconv.Itoa(maxValue))
	}
	return value
}

func (f *Form) rejectField(name, expectation string) {
	if f.fieldError == nil {
		f.fieldError = apperror.New(api.ErrorCodeInvalidRequest, "field %s must be %s and precede the file", name, expectation)
	}
}

// CopyFile writes the file to destination. It first returns the error of any field that was invalid.
func (f *Form) CopyFile(destination io.Writer, limit Limit) error {
	if f.fieldError != nil {
		return f.fieldError
	}
	byteCount, err := io.Copy(destination, io.LimitReader(f.file, limit.ByteCount+1))
	if err != nil { // A dropped connection or a full disk; the client sends the file again.
		return apperror.Wrap(err, api.ErrorCodeServiceUnavailable, "upload was interrupted at byteCount=%d", byteCount)
	}
	if byteCount > limit.ByteCount {
		return apperror.New(limit.ErrorCode, "the file exceeds the limit of %d MB", limit.ByteCount>>20)
	}
	return nil
}

// SpoolFile is CopyFile into a temporary file, which the caller closes.
func (f *Form) SpoolFile(limit Limit) (*SpoolFile, error) {
	spool, err := CreateSpoolFile()
	if err != nil {
		return nil, err
	}
	if err := f.CopyFile(spool, limit); err != nil {
		return nil, errors.Join(err, spool.Close())
	}
	return spool, nil
}
