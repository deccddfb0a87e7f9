package model

import "fmt"

// CatalogEntry is an edition in the book catalogue. AuthorKey and CoverID are zero when unknown.
type CatalogEntry struct {
	ISBN      string `gorm:"primaryKey"`
	Title     string
	AuthorKey string
	CoverID   int64
}

// CatalogAuthor gives the name behind a CatalogEntry's AuthorKey.
type CatalogAuthor struct {
	Key  string `gorm:"primaryKey"`
	Name string
}

// CatalogCover records that the object store holds a cover.
type CatalogCover struct {
	ID int64 `gorm:"autoIncrement:false"`
}

// GetObjectKey returns the cover's key in the object store.
func (c CatalogCover) GetObjectKey() string {
	return fmt.Sprintf("covers/%d.jpg", c.ID)
}
