package pdfimport

import (
	"context"
	"crypto/sha256"
	"fmt"

	"github.com/google/uuid"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/database"
	"dogear/server/internal/model"
	"dogear/server/internal/pdfdocument"
	"dogear/server/internal/upload"
)

const maxPagesPerImport = 50

// stagedRange is the unlocked copy of a range, with the labels that copying drops.
type stagedRange struct {
	fileKey string
	labels  []string
}

// ConfirmRange creates a page for each page of selection, and replaces the upload with an unlocked copy of them,
// which the workers can open without the password. Sent again, it changes nothing.
func (s *Service) ConfirmRange(ctx context.Context, userID, importID uuid.UUID, selection api.PdfRange) error {
	if selection.PageCount > maxPagesPerImport {
		return apperror.New(api.ErrorCodePdfRangeInvalid, "pageCount=%d exceeds maxPagesPerImport=%d", selection.PageCount, maxPagesPerImport)
	}
	if record, err := findImport(s.db.Query(ctx), userID, importID); err != nil || record.IsConfirmed {
		return err
	}
	staged, err := s.stageRange(ctx, userID, importID, selection)
	if err != nil {
		// A concurrent copy of this request may have replaced the upload while it was being read.
		if record, findErr := findImport(s.db.Query(ctx), userID, importID); findErr == nil && record.IsConfirmed {
			return nil
		}
		return err
	}
	defer s.files.DiscardStagedFiles(ctx, staged.fileKey)
	if err := s.pages.ConsumeDailyLimit(ctx, userID, selection.PageCount); err != nil {
		return err
	}
	var created []model.Extraction
	err = s.db.RunUserTransaction(ctx, userID, func(tx *database.UserTransaction) error {
		record, err := findImport(tx.Query(), userID, importID)
		if err != nil || record.IsConfirmed {
			return err
		}
		if created, err = s.createPages(tx, record, selection, staged.labels); err != nil {
			return err
		}
		return s.replaceUpload(tx, record, staged.fileKey)
	})
	if err == nil {
		s.pages.EnqueueExtractions(ctx, created)
	}
	return err
}

func (s *Service) stageRange(ctx context.Context, userID, importID uuid.UUID, selection api.PdfRange) (stagedRange, error) {
	var staged stagedRange
	unlockedCopy, err := upload.CreateSpoolFile()
	if err != nil {
		return staged, err
	}
	defer unlockedCopy.Close()
	err = s.readUpload(ctx, userID, importID, model.GetOrZero(selection.Password), func(document *pdfdocument.Document) (err error) {
		if err := checkRange(document, selection.FirstPageIndex, selection.PageCount); err != nil {
			return err
		}
		if staged.labels, err = readLabels(document, selection.FirstPageIndex, selection.PageCount); err != nil {
			return err
		}
		return document.WriteUnlockedCopy(unlockedCopy, selection.FirstPageIndex, selection.PageCount)
	})
	if err != nil {
		return staged, err
	}
	staged.fileKey, err = s.files.StageFile(ctx, model.MediaTypePDF, unlockedCopy.NewReader())
	return staged, err
}

func (s *Service) createPages(tx *database.UserTransaction, record model.PDFImport, selection api.PdfRange, labels []string) ([]model.Extraction, error) {
	created := make([]model.Extraction, len(labels))
	for offset, label := range labels {
		pageIndex := selection.FirstPageIndex + offset
		page := model.Page{
			SyncedRecord: model.SyncedRecord{ID: uuid.New()},
			ChapterID:    *record.ChapterID,
			ImportID:     record.ID,
			PDFPageIndex: &offset,
			FileName:     record.FileName,
			SourceHash:   fmt.Sprintf("%x", sha256.Sum256(fmt.Appendf(nil, "%s:%d", record.FileHash, pageIndex))),
			SortOrder:    min(selection.FirstSortOrder+offset, model.MaxSortOrder),
			PageLabel:    label,
			// A label that only repeats the position says nothing, so the printed number may replace it.
			IsLabelFixed: label != formatPosition(pageIndex),
		}
		var err error
		if created[offset], err = s.pages.CreatePage(tx, &page); err != nil {
			return nil, err
		}
	}
	return created, nil
}

func (s *Service) replaceUpload(tx *database.UserTransaction, record model.PDFImport, copyKey string) error {
	if err := s.files.DetachFile(tx, record.FileKey); err != nil {
		return err
	}
	if err := s.files.AttachFiles(tx, model.MediaOwner{PDFImportID: &record.ID}, copyKey); err != nil {
		return err
	}
	return markConfirmed(tx, record.ID, copyKey)
}
