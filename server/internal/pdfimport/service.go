// Package pdfimport keeps an uploaded PDF while the learner unlocks it and chooses a range, then turns that range
// into pages. A password is used for one request and never stored.
package pdfimport

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/database"
	"dogear/server/internal/model"
	"dogear/server/internal/pdfdocument"
	"dogear/server/internal/upload"
	"dogear/server/internal/usertext"
)

const (
	// retentionPeriod is how long an upload waits for its range.
	retentionPeriod   = 24 * time.Hour
	maxFileNameLength = 255
	// signatureSearchByteCount is how far into a file PDF readers look for the signature.
	signatureSearchByteCount = 1024
)

// Files stores the PDFs.
type Files interface {
	StageFile(ctx context.Context, mediaType model.MediaType, body io.ReadSeeker) (string, error)
	AttachFiles(tx *database.UserTransaction, owner model.MediaOwner, keys ...string) error
	DiscardStagedFiles(ctx context.Context, keys ...string)
	DetachFile(tx *database.UserTransaction, key string) error
	OpenSeekable(ctx context.Context, userID uuid.UUID, key string) (io.ReadSeeker, error)
}

// Pages creates pages and queues their extraction.
type Pages interface {
	ConsumeDailyLimit(ctx context.Context, userID uuid.UUID, pageCount int) error
	CreatePage(tx *database.UserTransaction, page *model.Page) (model.Extraction, error)
	EnqueueExtractions(ctx context.Context, records []model.Extraction)
}

// Service implements the operations on PDF imports.
type Service struct {
	db    *database.DB
	files Files
	pages Pages
	pdfs  pdfdocument.Opener
}

// NewService returns a Service.
func NewService(db *database.DB, files Files, pages Pages, pdfs pdfdocument.Opener) *Service {
	return &Service{db: db, files: files, pages: pages, pdfs: pdfs}
}

// Upload is a PDF that a device sent.
type Upload struct {
	ImportID  uuid.UUID
	ChapterID uuid.UUID
	FileName  string
	File      *io.SectionReader
}

// UploadPDF stores a PDF until its range is confirmed or retentionPeriod passes. Sent again, it changes nothing.
func (s *Service) UploadPDF(ctx context.Context, userID uuid.UUID, pdf Upload) error {
	if _, err := findImport(s.db.Query(ctx), userID, pdf.ImportID); apperror.GetCode(err) != api.ErrorCodeNotFound {
		return err
	}
	if err := checkSignature(pdf.File); err != nil {
		return err
	}
	fileHash, err := upload.HashFile(pdf.File)
	if err != nil {
		return err
	}
	fileKey, err := s.files.StageFile(ctx, model.MediaTypePDF, pdf.File)
	if err != nil {
		return err
	}
	defer s.files.DiscardStagedFiles(ctx, fileKey)
	return s.db.RunUserTransaction(ctx, userID, func(tx *database.UserTransaction) error {
		if err := tx.FindRecord(pdf.ChapterID, &model.Chapter{}); err != nil {
			return err
		}
		isNew, err := insertImport(tx, model.PDFImport{
			ID:        pdf.ImportID,
			ChapterID: &pdf.ChapterID,
			FileName:  usertext.Truncate(usertext.NormalizeLine(pdf.FileName), maxFileNameLength),
			FileHash:  fileHash,
			FileKey:   fileKey,
			ExpiresAt: time.Now().Add(retentionPeriod),
		})
		if err != nil || !isNew {
			return err
		}
		return s.files.AttachFiles(tx, model.MediaOwner{PDFImportID: &pdf.ImportID}, fileKey)
	})
}

func checkSignature(file io.ReaderAt) error {
	header, err := io.ReadAll(io.NewSectionReader(file, 0, signatureSearchByteCount))
	if err != nil {
		return fmt.Errorf("read PDF header: %w", err)
	}
	if !bytes.Contains(header, []byte("%PDF-")) {
		return apperror.New(api.ErrorCodePdfTypeUnsupported, "file has no PDF signature in its first %d bytes", signatureSearchByteCount)
	}
	return nil
}

// DeleteImport discards an upload. It leaves a confirmed import alone, because its pages need the file.
func (s *Service) DeleteImport(ctx context.Context, userID, importID uuid.UUID) error {
	return s.db.RunUserTransaction(ctx, userID, func(tx *database.UserTransaction) error {
		record, err := findImport(tx.Query(), userID, importID)
		if err != nil || record.IsConfirmed {
			return err
		}
		return deleteImport(tx, importID)
	})
}

// DeleteUnusedPDFs queues the deletion of uploads that expired before now, and of copies that no page needs any more.
func DeleteUnusedPDFs(ctx context.Context, db *database.DB, now time.Time) error {
	if err := detachRenderedCopies(db.Query(ctx)); err != nil {
		return err
	}
	return deleteExpiredImports(db.Query(ctx), now)
}
