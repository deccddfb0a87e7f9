package catalogimport

import (
	"bytes"
	"context"
	"fmt"
	"image/jpeg"
	"io"
	"io/fs"
	"regexp"
	"strconv"

	"gorm.io/gorm/clause"

	"dogear/server/internal/database"
	"dogear/server/internal/model"
)

// coverNamePattern matches a cover id with an optional size, as in "0008231856-M.jpg".
var coverNamePattern = regexp.MustCompile(`(?i)^(\d{1,18})(?:-[SML])?\.jpe?g$`)

// ObjectWriter stores cover images.
type ObjectWriter interface {
	Put(ctx context.Context, key, contentType string, body io.ReadSeeker) error
}

// CoverCounts reports what ImportCovers did.
type CoverCounts struct {
	CoverCount int
	// SkippedFileCount counts the files that are not JPEG images named by a cover id.
	SkippedFileCount int
}

// ImportCovers copies the covers in directory and its subdirectories to the object store.
func ImportCovers(ctx context.Context, db *database.DB, objects ObjectWriter, directory fs.FS) (CoverCounts, error) {
	var counts CoverCounts
	err := fs.WalkDir(directory, ".", func(path string, file fs.DirEntry, err error) error {
		if err != nil || file.IsDir() {
			return err
		}
		cover, isCoverName := parseCoverName(file.Name())
		if !isCoverName {
			counts.SkippedFileCount++
			return nil
		}
		content, err := fs.ReadFile(directory, path)
		if err != nil {
			return err
		}
		if _, err := jpeg.DecodeConfig(bytes.NewReader(content)); err != nil {
			counts.SkippedFileCount++
			return nil
		}
		if err := storeCover(ctx, db, objects, cover, content); err != nil {
			return fmt.Errorf("store cover path=%q: %w", path, err)
		}
		counts.CoverCount++
		return nil
	})
	return counts, err
}

func parseCoverName(fileName string) (model.CatalogCover, bool) {
	match := coverNamePattern.FindStringSubmatch(fileName)
	if match == nil {
		return model.CatalogCover{}, false
	}
	id, err := strconv.ParseInt(match[1], 10, 64)
	// 0 is the CoverID of entries without a cover.
	return model.CatalogCover{ID: id}, err == nil && id > 0
}

// storeCover writes the object first, so that no lookup returns the URL of a missing file.
func storeCover(ctx context.Context, db *database.DB, objects ObjectWriter, cover model.CatalogCover, content []byte) error {
	if err := objects.Put(ctx, cover.GetObjectKey(), "image/jpeg", bytes.NewReader(content)); err != nil {
		return err
	}
	return db.Query(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&cover).Error
}
