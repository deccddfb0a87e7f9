package layout_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/extraction/layout"
	"dogear/server/internal/extraction/typesettest"
	"dogear/server/internal/lexicon/lexicontest"
)

func TestAnalyze_KeepsTheOrderOfLinesThatACreaseBreaks(t *testing.T) {
	const lostWordCount = 2
	text := strings.Repeat("stones that roll along the river bed grind against each other and become smaller ", 8)
	sheet := typesettest.NewPage(1100, 700)
	sheet.AddParagraph(&typesettest.Frame{Left: 120, Top: 200, Width: 860}, typesettest.Style{FontSize: 24}, text)
	page := sheet.ToLayoutPage(false)
	cutIndexes := map[int]int{2: 8, 3: 7, 4: 6}
	var expected []string
	for index, line := range slices.Clone(page.Lines) {
		if cut, isBroken := cutIndexes[index]; isBroken {
			start, end := line.Words[:cut], line.Words[cut+lostWordCount:]
			page.Lines[index].Words = start
			page.Lines = append(page.Lines, layout.Line{Words: end})
			line.Words = slices.Concat(start, end)
		}
		for _, word := range line.Words {
			expected = append(expected, word.Text)
		}
	}

	assert.Equal(t, []string{strings.Join(expected, " ")}, getParagraphTexts(layout.Analyze(page, lexicontest.Load(t))))
}
