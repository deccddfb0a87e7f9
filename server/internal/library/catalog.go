package library

import (
	"context"
	"errors"

	"dogear/server/internal/api"
	"dogear/server/internal/apperror"
	"dogear/server/internal/isbn"
	"dogear/server/internal/model"
	"dogear/server/internal/objectstore"
)

// LookUpISBN returns the catalogue's entry for an ISBN as it is printed or typed.
func (s *Service) LookUpISBN(ctx context.Context, typedISBN string) (api.CatalogEntry, error) {
	digits, err := parseISBN(typedISBN)
	if err != nil {
		return api.CatalogEntry{}, err
	}
	edition, isFound, err := s.catalog.findEdition(ctx, digits)
	if err != nil {
		return api.CatalogEntry{}, err
	}
	if !isFound {
		return api.CatalogEntry{}, apperror.New(api.ErrorCodeNotFound, "the catalogue has no entry for isbn")
	}
	return api.CatalogEntry{
		Isbn:     digits,
		Title:    edition.Title,
		Author:   edition.Author,
		CoverURL: model.BuildCoverURL(digits, edition.hasCover()),
	}, nil
}

// OpenCover streams the cover of a 13-digit ISBN. The caller closes its Body.
func (s *Service) OpenCover(ctx context.Context, digits string) (objectstore.Object, error) {
	edition, _, err := s.catalog.findEdition(ctx, digits)
	if err != nil {
		return objectstore.Object{}, err
	}
	if !edition.hasCover() {
		return objectstore.Object{}, apperror.New(api.ErrorCodeNotFound, "the catalogue has no cover for isbn")
	}
	return s.objects.Get(ctx, model.CatalogCover{ID: *edition.CoverID}.GetObjectKey())
}

func parseISBN(typedISBN string) (string, error) {
	digits, err := isbn.Parse(typedISBN)
	if errors.Is(err, isbn.ErrCheckDigit) {
		return "", apperror.New(api.ErrorCodeIsbnCheckDigitInvalid, "%v", err)
	}
	if err != nil {
		return "", apperror.New(api.ErrorCodeIsbnInvalid, "%v", err)
	}
	return digits, nil
}
