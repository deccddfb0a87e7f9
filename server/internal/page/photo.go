package page

import (
	"bytes"
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"image"

	"github.com/google/uuid"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/database"
	"dogear/server/internal/extraction"
	"dogear/server/internal/model"
	"dogear/server/internal/pageimage"
)

const (
	maxPhotosPerImport = 20
	// maxConcurrentDecodeCount bounds the API's memory: a 50-megapixel image decodes to 200 MB.
	maxConcurrentDecodeCount = 2
)

// PhotoUpload is a photo that becomes a new page.
type PhotoUpload struct {
	PageID    uuid.UUID
	ChapterID uuid.UUID
	ImportID  uuid.UUID
	SortOrder int
	Content   []byte
}

// stagedImage is an image and its thumbnail that are stored but not yet attached to a page.
type stagedImage struct {
	imageKey string
	thumbKey string
}

func (i stagedImage) listKeys() []string {
	return []string{i.imageKey, i.thumbKey}
}

type stagedPhoto struct {
	stagedImage
	sourceHash string
}

// UploadPhoto creates a page and queues its extraction. Sent again, it returns the stored page.
func (s *Service) UploadPhoto(ctx context.Context, userID uuid.UUID, photo PhotoUpload) (model.Page, error) {
	var page model.Page
	if err := s.db.FindRecord(ctx, userID, photo.PageID, &page); apperror.GetCode(err) != api.ErrorCodeNotFound {
		return page, err
	}
	staged, err := s.stagePhoto(ctx, photo.Content)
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
func (s *Service) RetakePhoto(ctx context.Context, userID, pageID, extractionID uuid.UUID, content []byte) (model.Page, error) {
	page, isRepeat, err := s.findRepeat(ctx, userID, pageID, extractionID)
	if err != nil || isRepeat {
		return page, err
	}
	staged, err := s.stagePhoto(ctx, content)
	if err != nil {
		return page, err
	}
	defer s.files.DiscardStagedFiles(ctx, staged.listKeys()...)
	return s.restartExtraction(ctx, userID, pageID, extractionID, &staged)
}

func (s *Service) stagePhoto(ctx context.Context, content []byte) (stagedPhoto, error) {
	encoded, err := s.convertPhoto(ctx, content)
	if err != nil {
		return stagedPhoto{}, err
	}
	staged, err := stageImage(ctx, s.files, encoded)
	return stagedPhoto{stagedImage: staged, sourceHash: fmt.Sprintf("%x", sha256.Sum256(content))}, err
}

// encodedImage holds the JPEG files of a page.
type encodedImage struct {
	image     []byte
	thumbnail []byte
}

// convertPhoto decodes the whole photo, so that a damaged file is refused while the device still has it.
func (s *Service) convertPhoto(ctx context.Context, content []byte) (encodedImage, error) {
	if err := s.decodeSlots.Acquire(ctx, 1); err != nil {
		return encodedImage{}, fmt.Errorf("wait to decode photo: %w", err)
	}
	defer s.decodeSlots.Release(1)
	decoded, err := decodeImage(content)
	if err != nil {
		return encodedImage{}, err
	}
	if !pageimage.IsDisplayable(content, decoded) {
		return encodeImage(decoded)
	}
	thumbnail, err := pageimage.EncodeThumbnail(decoded)
	return encodedImage{image: content, thumbnail: thumbnail}, err
}

func decodeImage(content []byte) (image.Image, error) {
	decoded, err := extraction.DecodeImage(content)
	switch {
	case err == nil:
		return decoded, nil
	case errors.Is(err, extraction.ErrUnsupportedImage):
		return nil, apperror.Wrap(err, api.ErrorCodeImageTypeUnsupported, "file is not a JPEG, PNG or WebP image")
	case errors.Is(err, extraction.ErrImageTooLarge):
		return nil, apperror.Wrap(err, api.ErrorCodeImageTooLarge, "image exceeds maxPixelCount=%d", extraction.MaxPixelCount)
	default:
		return nil, apperror.Wrap(err, api.ErrorCodeImageCorrupt, "image cannot be decoded")
	}
}

func encodeImage(source image.Image) (encodedImage, error) {
	fullSize, imageErr := pageimage.Encode(source)
	thumbnail, thumbnailErr := pageimage.EncodeThumbnail(source)
	return encodedImage{image: fullSize, thumbnail: thumbnail}, errors.Join(imageErr, thumbnailErr)
}

func stageImage(ctx context.Context, files Files, encoded encodedImage) (stagedImage, error) {
	imageKey, err := files.StageFile(ctx, model.MediaTypeJPEG, bytes.NewReader(encoded.image))
	if err != nil {
		return stagedImage{}, err
	}
	thumbKey, err := files.StageFile(ctx, model.MediaTypeJPEG, bytes.NewReader(encoded.thumbnail))
	if err != nil {
		files.DiscardStagedFiles(ctx, imageKey)
		return stagedImage{}, err
	}
	return stagedImage{imageKey: imageKey, thumbKey: thumbKey}, nil
}
