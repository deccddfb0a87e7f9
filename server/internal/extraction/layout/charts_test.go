package layout_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/extraction/layout"
	"dogear/server/internal/extraction/typesettest"
	"dogear/server/internal/lexicon/lexicontest"
)

func TestAnalyze_KeepsATableWhoseNumbersFallLikeAnAxis(t *testing.T) {
	testCases := map[string]struct {
		leftColumn, rightColumn string
		expectedRows            []string
	}{
		"down to zero": {
			"4\n3\n2\n1\n0", "Excellent\nGood\nFair\nPoor\nFail",
			[]string{"4 Excellent", "3 Good", "2 Fair", "1 Poor", "0 Fail"},
		},
		"in the last column": {
			"Gold\nSilver\nBronze\nIron", "4\n3\n2\n1",
			[]string{"Gold 4", "Silver 3", "Bronze 2", "Iron 1"},
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			page := typesettest.NewPage(900, 900)
			style := typesettest.Style{FontSize: 24}
			page.AddParagraph(&typesettest.Frame{Left: 100, Top: 350, Width: 150}, style, testCase.leftColumn)
			page.AddParagraph(&typesettest.Frame{Left: 270, Top: 350, Width: 150}, style, testCase.rightColumn)

			result := layout.Analyze(page.ToLayoutPage(true), lexicontest.Load(t))

			assert.Equal(t, testCase.expectedRows, getParagraphTexts(result))
		})
	}
}
