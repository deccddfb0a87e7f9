package page

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"io"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/extraction"
	"dogear/server/internal/model"
	"dogear/server/internal/pageimage"
	"dogear/server/internal/upload"
)

// The API decodes two ordinary photos at a time, or one of over 25 megapixels, which bounds its memory.
const (
	maxDecodingPixelCount = extraction.MaxPixelCount
	minReservedPixelCount = maxDecodingPixelCount / 2
)

// encodedImage holds the JPEG files of a page.
type encodedImage struct {
	image     io.ReadSeeker
	thumbnail io.ReadSeeker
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

func (s *Service) stagePhoto(ctx context.Context, file *io.SectionReader) (stagedPhoto, error) {
	encoded, err := s.convertPhoto(ctx, file)
	if err != nil {
		return stagedPhoto{}, err
	}
	sourceHash, err := upload.HashFile(file)
	if err != nil {
		return stagedPhoto{}, err
	}
	staged, err := stageImage(ctx, s.files, encoded)
	return stagedPhoto{stagedImage: staged, sourceHash: sourceHash}, err
}

// convertPhoto decodes the whole photo, so that a damaged file is refused while the device still has it.
// The file is in memory only while it is decoded.
func (s *Service) convertPhoto(ctx context.Context, file *io.SectionReader) (encodedImage, error) {
	header, err := extraction.ReadImageHeader(io.NewSectionReader(file, 0, file.Size()))
	if err != nil {
		return encodedImage{}, convertImageError(err)
	}
	reservedPixelCount := int64(max(header.PixelCount, minReservedPixelCount))
	if err := s.decodingPixels.Acquire(ctx, reservedPixelCount); err != nil {
		return encodedImage{}, fmt.Errorf("wait to decode photo: %w", err)
	}
	defer s.decodingPixels.Release(reservedPixelCount)

	content := make([]byte, file.Size())
	if _, err := file.ReadAt(content, 0); err != nil {
		return encodedImage{}, fmt.Errorf("read photo: %w", err)
	}
	decoded, err := extraction.DecodeImage(content)
	if err != nil {
		return encodedImage{}, convertImageError(err)
	}
	if !pageimage.IsDisplayable(content, decoded) {
		return encodeImage(decoded)
	}
	thumbnail, err := pageimage.EncodeThumbnail(decoded)
	return encodedImage{image: file, thumbnail: bytes.NewReader(thumbnail)}, err
}

func convertImageError(err error) error {
	switch {
	case err == nil:
		return nil
	case errors.Is(err, extraction.ErrUnsupportedImage):
		return apperror.Wrap(err, api.ErrorCodeImageTypeUnsupported, "file is not a JPEG, PNG or WebP image")
	case errors.Is(err, extraction.ErrImageTooLarge):
		return apperror.Wrap(err, api.ErrorCodeImageTooLarge,
			"image exceeds maxPixelCount=%d or maxEdgeLength=%d", extraction.MaxPixelCount, extraction.MaxEdgeLength)
	default:
		return apperror.Wrap(err, api.ErrorCodeImageCorrupt, "image cannot be decoded")
	}
}

func encodeImage(source image.Image) (encodedImage, error) {
	fullSize, imageErr := pageimage.Encode(source)
	thumbnail, thumbnailErr := pageimage.EncodeThumbnail(source)
	return encodedImage{image: bytes.NewReader(fullSize), thumbnail: bytes.NewReader(thumbnail)}, errors.Join(imageErr, thumbnailErr)
}

func stageImage(ctx context.Context, files Files, encoded encodedImage) (stagedImage, error) {
	imageKey, err := files.StageFile(ctx, model.MediaTypeJPEG, encoded.image)
	if err != nil {
		return stagedImage{}, err
	}
	thumbKey, err := files.StageFile(ctx, model.MediaTypeJPEG, encoded.thumbnail)
	if err != nil {
		files.DiscardStagedFiles(ctx, imageKey)
		return stagedImage{}, err
	}
	return stagedImage{imageKey: imageKey, thumbKey: thumbKey}, nil
}
