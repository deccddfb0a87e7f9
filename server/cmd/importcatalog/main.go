// Command importcatalog fills the book catalogue from Open Library dumps and a directory of covers.
//
//	importcatalog [-covers DIRECTORY] [DUMP_FILE...]
package main

import (
	"compress/gzip"
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"log/slog"
	"os"
	"strings"

	"dogear/server/internal/catalogimport"
	"dogear/server/internal/command"
	"dogear/server/internal/config"
	"dogear/server/internal/database"
	"dogear/server/internal/objectstore"
)

var coverDirectory = flag.String("covers", "", "`directory` of JPEG files named by Open Library cover id")

func main() {
	flag.Parse()
	command.Run(importCatalog)
}

func importCatalog(ctx context.Context, settings config.Database) error {
	if flag.NArg() == 0 && *coverDirectory == "" {
		return errors.New("usage: importcatalog [-covers DIRECTORY] [DUMP_FILE...]")
	}
	db, err := database.Open(ctx, settings)
	if err != nil {
		return err
	}
	defer db.Close()

	if *coverDirectory != "" {
		if err := importCoverDirectory(ctx, db, *coverDirectory); err != nil {
			return fmt.Errorf("import covers directory=%q: %w", *coverDirectory, err)
		}
	}
	for _, path := range flag.Args() {
		if err := importDumpFile(ctx, db, path); err != nil {
			return fmt.Errorf("import dump path=%q: %w", path, err)
		}
	}
	return nil
}

func importDumpFile(ctx context.Context, db *database.DB, path string) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()

	var dump io.Reader = file
	if strings.HasSuffix(path, ".gz") {
		if dump, err = gzip.NewReader(file); err != nil {
			return err
		}
	}
	counts, err := catalogimport.ImportDump(ctx, db, dump)
	if err != nil {
		return err
	}
	if counts.EntryCount+counts.AuthorCount == 0 {
		return fmt.Errorf("no edition or author found, malformed_line_count=%d", counts.MalformedLineCount)
	}
	slog.InfoContext(ctx, "imported dump", "path", path, "entry_count", counts.EntryCount,
		"author_count", counts.AuthorCount, "malformed_line_count", counts.MalformedLineCount)
	return nil
}

func importCoverDirectory(ctx context.Context, db *database.DB, directory string) error {
	settings, err := config.Load[config.ObjectStore]()
	if err != nil {
		return err
	}
	counts, err := catalogimport.ImportCovers(ctx, db, objectstore.New(settings), os.DirFS(directory))
	if err != nil {
		return err
	}
	slog.InfoContext(ctx, "imported covers", "cover_count", counts.CoverCount, "skipped_file_count", counts.SkippedFileCount)
	return nil
}
