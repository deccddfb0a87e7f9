package page

import (
	"context"
	"io"

	"github.com/google/uuid"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/database"
	"dogear/server/internal/model"
)

const maxPhotosPerImport = 20

// PhotoUpload is a photo that becomes a new page.
type PhotoUpload struct {
	PageID    uuid.UUID
	ChapterID uuid.UUID
	ImportID  uuid.UUID
	SortOrder int
	File      *io.SectionReader
}

// UploadPhoto creates a page and queues its extraction. Sent again, it returns the stored page.
func (s *Service) UploadPhoto(ctx context.Context, userID uuid.UUID, photo PhotoUpload) (model.Page, error) {
	var page model.Page
	if err := s.db.FindRecord(ctx, userID, photo.PageID, &page); apperror.GetCode(err) != api.ErrorCodeNotFound {
		return page, err
	}
	staged, err := s.stagePhoto(ctx, photo.File)
	if err != nil {
		return page, err
	}
	defer s.files.DiscardStagedFiles(ctx, staged.listKeys()...)
	if err := s.ConsumeDailyLimit(ctx, userID, 1); err != nil {
		return page, err
	}
	var created []model.Extraction
	err = s.db.RunUserTransaction(ctx, userID, func(tx *database.UserTransaction) error {
		// A concurrent copy of this request may have committed since the first lookup.
		if err := tx.FindRecord(photo.PageID, &page); apperror.GetCode(err) != api.ErrorCodeNotFound {
			return err
		}
		if err := checkPhotoTarget(tx, photo); err != nil {
			return err
		}
		page = model.Page{
			SyncedRecord: model.SyncedRecord{ID: photo.PageID},
			ChapterID:    photo.ChapterID,
			ImportID:     photo.ImportID,
			SortOrder:    photo.SortOrder,
			SourceHash:   staged.sourceHash,
			ImageKey:     staged.imageKey,
			ThumbKey:     staged.thumbKey,
		}
		record, err := s.CreatePage(tx, &page)
		if err != nil {
			return err
		}
		created = append(created, record)
		return s.files.AttachFiles(tx, model.MediaOwner{PageID: &page.ID}, staged.listKeys()...)
	})
	if err == nil {
		s.EnqueueExtractions(ctx, created)
	}
	return page, err
}

func checkPhotoTarget(tx *database.UserTransaction, photo PhotoUpload) error {
	if err := tx.FindRecord(photo.ChapterID, &model.Chapter{}); err != nil {
		return err
	}
	pageCount, err := countImportPages(tx, photo.ImportID)
	if err == nil && pageCount >= maxPhotosPerImport {
		return apperror.New(api.ErrorCodeImportImageLimitReached, "importId=%s has maxPhotosPerImport=%d pages", photo.ImportID, maxPhotosPerImport)
	}
	return err
}

// RetakePhoto queues an extraction of a new photo of the page. Sent again, it changes nothing.
func (s *Service) RetakePhoto(ctx context.Context, userID, pageID, extractionID uuid.UUID, file *io.SectionReader) (model.Page, error) {
	page, isRepeat, err := s.findRepeat(ctx, userID, pageID, extractionID)
	if err != nil || isRepeat {
		return page, err
	}
	staged, err := s.stagePhoto(ctx, file)
	if err != nil {
		return page, err
	}
	defer s.files.DiscardStagedFiles(ctx, staged.listKeys()...)
	return s.restartExtraction(ctx, userID, pageID, extractionID, &staged)
}
