package layout_test

import (
	"image"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dogear/server/internal/extraction/layout"
	"dogear/server/internal/extraction/typesettest"
	"dogear/server/internal/lexicon/lexicontest"
)

func getParagraphTexts(result layout.Result) []string {
	var texts []string
	for _, paragraph := range result.Paragraphs {
		var words []string
		for _, word := range paragraph.Words {
			words = append(words, word.Text)
		}
		texts = append(texts, strings.Join(words, " "))
	}
	return texts
}

func getParagraphKinds(result layout.Result) []layout.ParagraphKind {
	var kinds []layout.ParagraphKind
	for _, paragraph := range result.Paragraphs {
		kinds = append(kinds, paragraph.Kind)
	}
	return kinds
}

func TestAnalyze_ReadsEachKindOfPage(t *testing.T) {
	for kind, createSample := range typesettest.SampleKinds {
		t.Run(kind, func(t *testing.T) {
			t.Parallel()
			sample := createSample()
			for source, page := range map[string]layout.Page{
				"text layer": sample.ToLayoutPage(true),
				"scan":       sample.ToLayoutPage(false),
				"photo":      sample.Photograph(typesettest.HandHeld).ToLayoutPage(false),
			} {
				if kind == "cut-off facing page" && page.IsTextLayer {
					continue // No border cuts a text layer.
				}
				result := layout.Analyze(page, lexicontest.Load(t))

				leftOutKinds := map[string]layout.LeftOutKind{}
				for _, line := range result.LeftOutLines {
					leftOutKinds[line.Text] = line.Kind
				}
				assert.Equal(t, sample.Paragraphs, getParagraphTexts(result), source)
				assert.Equal(t, sample.LeftOutKinds, leftOutKinds, source)
				assert.Equal(t, sample.PageLabel, result.PageLabel, source)
			}
		})
	}
}

func TestAnalyze_MarksHeadings(t *testing.T) {
	result := layout.Analyze(typesettest.NewRunningHeaderSample().ToLayoutPage(false), lexicontest.Load(t))

	body, heading := layout.ParagraphBody, layout.ParagraphHeading
	assert.Equal(t, []layout.ParagraphKind{body, body, heading, body, body}, getParagraphKinds(result))
}

func TestAnalyze_FindsABoldHeadingByItsStrokes(t *testing.T) {
	page := typesettest.NewPage(900, 600)
	frame := &typesettest.Frame{Left: 100, Top: 200, Width: 600}
	page.AddParagraph(frame, typesettest.Style{FontSize: 24, IsBold: true}, "Measuring the speed of a stream with an orange")
	page.AddParagraph(frame, typesettest.Style{FontSize: 24}, strings.Repeat("Count the seconds until it passes the mark. ", 5))

	result := layout.Analyze(page.ToLayoutPage(false), lexicontest.Load(t))

	assert.Equal(t, []layout.ParagraphKind{layout.ParagraphHeading, layout.ParagraphBody}, getParagraphKinds(result))
}

func TestAnalyze_SplitsCellsAtARule(t *testing.T) {
	page := typesettest.NewPage(900, 600)
	page.AddLine(100, 300, typesettest.Style{FontSize: 24}, "Upper")
	ruleX := page.Lines[0].Words[0].Box[1].X + 6
	page.DrawPolyline(image.Pt(int(ruleX), 280), image.Pt(int(ruleX), 380))
	page.AddLine(100, 332, typesettest.Style{FontSize: 24}, "bend")
	page.AddParagraph(&typesettest.Frame{Left: ruleX + 8, Top: 300, Width: 180}, typesettest.Style{FontSize: 24}, "Steep banks of bare rock")

	result := layout.Analyze(page.ToLayoutPage(true), lexicontest.Load(t))

	assert.Equal(t, []string{"Upper bend Steep banks of bare rock"}, getParagraphTexts(result))
}

func TestAnalyze_SplitsLinesThatCrossAGutter(t *testing.T) {
	sample := typesettest.NewColumnsSample(2)
	page := sample.ToLayoutPage(false)
	lineIndexes := map[float64]int{}
	var merged []layout.Line
	for _, line := range page.Lines {
		top := line.Words[0].Box[0].Y
		if index, isFound := lineIndexes[top]; isFound {
			merged[index].Words = append(merged[index].Words, line.Words...)
		} else {
			lineIndexes[top], merged = len(merged), append(merged, line)
		}
	}
	require.Less(t, len(merged), len(page.Lines))
	page.Lines = merged

	assert.Equal(t, sample.Paragraphs, getParagraphTexts(layout.Analyze(page, lexicontest.Load(t))))
}

func TestAnalyze_JoinsLinesThatAreDetectedInParts(t *testing.T) {
	sample := typesettest.NewColumnsSample(2)
	page := sample.ToLayoutPage(false)
	var parts []layout.Line
	for index, line := range page.Lines {
		cut := min(index%4, len(line.Words))
		parts = append(parts, layout.Line{Words: line.Words[cut:]}, layout.Line{Words: line.Words[:cut]})
	}
	page.Lines = parts

	assert.Equal(t, sample.Paragraphs, getParagraphTexts(layout.Analyze(page, lexicontest.Load(t))))
}

func TestAnalyze_JoinsALooselyJustifiedLine(t *testing.T) {
	page := typesettest.NewPage(600, 600)
	frame := &typesettest.Frame{Left: 100, Top: 200, Width: 300}
	justified := typesettest.Style{FontSize: 24, Alignment: typesettest.AlignJustified}
	page.AddParagraph(frame, justified, "Stones that roll along the\n")
	page.AddLine(frame.Left, frame.Top, justified, "riverbed")
	page.AddParagraph(frame, typesettest.Style{FontSize: 24, Alignment: typesettest.AlignRight}, "gradually")
	page.AddParagraph(frame, typesettest.Style{FontSize: 24}, "become smaller and rounder.")

	result := layout.Analyze(page.ToLayoutPage(true), lexicontest.Load(t))

	assert.Equal(t, []string{"Stones that roll along the riverbed gradually become smaller and rounder."}, getParagraphTexts(result))
}

func TestAnalyze_ReturnsNothingForAnEmptyPage(t *testing.T) {
	assert.Equal(t, layout.Result{}, layout.Analyze(layout.Page{Width: 100, Height: 100}, lexicontest.Load(t)))
}

func TestAnalyze_ReturnsEveryWordOnce(t *testing.T) {
	words := lexicontest.Load(t)
	blank := typesettest.NewPage(600, 600)
	rapid.Check(t, func(t *rapid.T) {
		page := blank.ToLayoutPage(rapid.Bool().Draw(t, "isTextLayer"))
		page.Lines = rapid.SliceOfN(rapid.Custom(generateLine), 0, 40).Draw(t, "lines")
		expectedCount := 0
		for _, line := range page.Lines {
			expectedCount += len(line.Words)
		}

		result := layout.Analyze(page, words)

		sources := map[layout.WordIndex]bool{}
		for _, paragraph := range result.Paragraphs {
			require.NotEmpty(t, paragraph.Words)
			for _, word := range paragraph.Words {
				for _, source := range word.Sources {
					require.NotContains(t, sources, source)
					sources[source] = true
				}
			}
		}
		for _, line := range result.LeftOutLines {
			expectedCount -= len(strings.Fields(line.Text))
		}
		require.Len(t, sources, expectedCount)
	})
}

// generateLine returns a line on a coarse grid, so that lines often align, touch or coincide.
func generateLine(t *rapid.T) layout.Line {
	left, top := 40*float64(rapid.IntRange(-1, 15).Draw(t, "column")), 12*float64(rapid.IntRange(-1, 50).Draw(t, "row"))
	fontSize := rapid.SampledFrom([]float64{10, 10, 10, 8, 14, 30, 0}).Draw(t, "fontSize")
	texts := rapid.SampledFrom([]string{"water", "flows", "River", "end.", "mem-", "12", "•", "T", "Fig.", "3.", "|", "=", "(1)", "30", "20", "10", "0", "Table"})
	var line layout.Line
	for _, text := range rapid.SliceOfN(texts, 0, 9).Draw(t, "texts") {
		right, bottom := left+fontSize*float64(len(text))/2, top+fontSize
		box := layout.Quadrilateral{{X: left, Y: top}, {X: right, Y: top}, {X: right, Y: bottom}, {X: left, Y: bottom}}
		line.Words, left = append(line.Words, layout.Word{Text: text, Box: box}), right+fontSize/4
	}
	return line
}

func BenchmarkAnalyze(b *testing.B) {
	page := typesettest.NewColumnsSample(3).Photograph(typesettest.HandHeld).ToLayoutPage(false)
	words := lexicontest.Load(b)
	for b.Loop() {
		layout.Analyze(page, words)
	}
}
