package extraction_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/extraction/extractiontest"
	"dogear/server/internal/extraction/typesettest"
	"dogear/server/internal/worderror"
)

// maxLayoutErrorRate allows a few misread words, but no line out of order.
const maxLayoutErrorRate = 0.03

func TestExtractImage_OrdersPhotographedPages(t *testing.T) {
	engine := extractiontest.NewEngine(t)
	for _, kind := range []string{"margin notes", "labelled diagram", "table", "ruled table", "sidebar", "drop capital", "running header"} {
		t.Run(kind, func(t *testing.T) {
			sample := typesettest.SampleKinds[kind]()

			result, err := engine.ExtractImage(t.Context(), sample.Photograph(typesettest.HandHeld).Image, nil)

			require.NoError(t, err)
			assert.LessOrEqual(t, worderror.ComputeRate(strings.Join(sample.Paragraphs, " "), result.Text), maxLayoutErrorRate, result.Text)
			assert.Equal(t, sample.PageLabel, result.PageLabel)
		})
	}
}
