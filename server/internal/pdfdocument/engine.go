// Package pdfdocument reads PDF files with PDFium, compiled to WebAssembly. Each open document has its own sandbox
// with no file system, a memory limit and a timeout.
package pdfdocument

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"time"

	"github.com/klippa-app/go-pdfium"
	"github.com/klippa-app/go-pdfium/webassembly"
	"github.com/tetratelabs/wazero"
	"github.com/tetratelabs/wazero/api"
	"github.com/tetratelabs/wazero/experimental"
)

const (
	// maxOpenDocumentCount bounds the engine's memory. Further calls to Open wait.
	maxOpenDocumentCount = 4
	// maxSandboxPageCount is 512 MB in 64 KB WebAssembly pages, enough to decode a 100-megapixel scan.
	maxSandboxPageCount = 8192
	// documentTimeout is the longest time that a document stays open.
	documentTimeout = time.Minute
)

// Opener is the part of Engine that features use.
type Opener interface {
	Open(ctx context.Context, source io.ReadSeeker, password string) (*Document, error)
}

// Engine opens documents. It is safe for concurrent use.
type Engine struct {
	pool  pdfium.Pool
	cache wazero.CompilationCache
}

// NewEngine compiles PDFium, which takes seconds unless cacheDirectory holds an earlier compilation.
// An empty cacheDirectory selects a subdirectory of os.UserCacheDir.
func NewEngine(cacheDirectory string) (*Engine, error) {
	if cacheDirectory == "" {
		userCacheDirectory, err := os.UserCacheDir()
		if err != nil {
			return nil, fmt.Errorf("find default cacheDirectory: %w", err)
		}
		cacheDirectory = filepath.Join(userCacheDirectory, "dogear", "pdfium")
	}
	cache, err := wazero.NewCompilationCacheWithDir(cacheDirectory)
	if err != nil {
		return nil, fmt.Errorf("open compilation cache: cacheDirectory=%s: %w", cacheDirectory, err)
	}
	pool, err := webassembly.Init(webassembly.Config{
		MaxTotal: maxOpenDocumentCount,
		FSConfig: wazero.NewFSConfig(), // The default mounts the host's root directory.
		RuntimeConfig: wazero.NewRuntimeConfig().
			WithCoreFeatures(api.CoreFeaturesV2 | experimental.CoreFeaturesExceptionHandling).
			WithCompilationCache(cache).
			WithMemoryLimitPages(maxSandboxPageCount).
			WithCloseOnContextDone(true), // Without it, Kill cannot interrupt a page that never finishes.
		Stdout: io.Discard,
		Stderr: io.Discard,
	})
	if err != nil {
		return nil, fmt.Errorf("start PDFium: %w", err)
	}
	return &Engine{pool: pool, cache: cache}, nil
}

// Close releases the compiled module. Every document must be closed first.
func (e *Engine) Close() error {
	return errors.Join(e.pool.Close(), e.cache.Close(context.Background()))
}
