package main

import (
	"context"
	"embed"
	"fmt"
	"strings"

	"dogear/server/internal/application"
	"dogear/server/internal/catalogimport"
)

// sampleISBNs are the editions in sampleDump. The last one has no cover.
var sampleISBNs = []string{"9780000000002", "9780000000019", "9780000000026"}

//go:embed catalog/dump.txt
var sampleDump string

//go:embed catalog/covers
var sampleCovers embed.FS

func importSampleCatalog(ctx context.Context, backends *application.Backends) error {
	if _, err := catalogimport.ImportDump(ctx, backends.DB, strings.NewReader(sampleDump)); err != nil {
		return fmt.Errorf("import sample catalogue: %w", err)
	}
	if _, err := catalogimport.ImportCovers(ctx, backends.DB, backends.Objects, sampleCovers); err != nil {
		return fmt.Errorf("import sample covers: %w", err)
	}
	return nil
}
