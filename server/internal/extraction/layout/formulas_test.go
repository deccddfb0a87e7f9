package layout_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/extraction/layout"
	"dogear/server/internal/extraction/typesettest"
	"dogear/server/internal/lexicon/lexicontest"
)

func collectFormulaWords(result layout.Result) []string {
	var texts []string
	for _, paragraph := range result.Paragraphs {
		for _, word := range paragraph.Words {
			if word.IsInFormula {
				texts = append(texts, word.Text)
			}
		}
	}
	return texts
}

func TestAnalyze_MarksTheWordsOfAStackedFormula(t *testing.T) {
	result := layout.Analyze(typesettest.NewFractionSample().ToLayoutPage(true), lexicontest.Load(t))

	assert.Equal(t, []string{"v", "=", "2Q", "2A", "=", "Q", "wd", "(4.2)"}, collectFormulaWords(result))
}

func TestAnalyze_MarksNoWordOfAFormulaOnOneBaseline(t *testing.T) {
	result := layout.Analyze(typesettest.NewFormulaSample().ToLayoutPage(true), lexicontest.Load(t))

	assert.Empty(t, collectFormulaWords(result))
}

func TestAnalyze_KeepsAnInlineFractionInItsSentence(t *testing.T) {
	style := typesettest.Style{FontSize: 24}
	page := typesettest.NewPage(900, 600)
	page.AddLine(100, 300, style, "The river drains about")
	left := page.Lines[0].Words[3].Box[1].X + 8
	page.AddLine(left, 284, style, "1")
	page.AddLine(left, 316, style, "3")
	page.AddLine(left+22, 300, style, "of the whole country.")

	result := layout.Analyze(page.ToLayoutPage(true), lexicontest.Load(t))

	assert.Equal(t, []string{"The river drains about 1 3 of the whole country."}, getParagraphTexts(result))
	assert.Equal(t, []string{"1", "3"}, collectFormulaWords(result))
}

func TestAnalyze_KeepsTheRowsOfATableWithOperators(t *testing.T) {
	page := typesettest.NewPage(900, 600)
	style := typesettest.Style{FontSize: 24}
	page.AddParagraph(&typesettest.Frame{Left: 100, Top: 250, Width: 90}, style, "10\n20\n30")
	page.AddParagraph(&typesettest.Frame{Left: 190, Top: 250, Width: 90}, style, "12\n≤ 15\n18")

	result := layout.Analyze(page.ToLayoutPage(true), lexicontest.Load(t))

	assert.Equal(t, []string{"10 12", "20 ≤ 15", "30 18"}, getParagraphTexts(result))
}

func TestAnalyze_KeepsAFormulaWithinItsColumn(t *testing.T) {
	const paragraph = "Count the seconds until the orange passes the second mark on the bank, and then write the time down."
	style := typesettest.Style{FontSize: 24, Alignment: typesettest.AlignJustified}
	page := typesettest.NewPage(1000, 900)
	left, right := &typesettest.Frame{Left: 100, Top: 300, Width: 380}, &typesettest.Frame{Left: 510, Top: 300, Width: 380}
	page.AddParagraph(left, style, paragraph)
	page.AddParagraph(right, style, paragraph)
	page.AddLine(410, left.Top+30, style, "v =")
	page.AddLine(460, left.Top+13, style, "d")
	page.AddLine(460, left.Top+47, style, "t")
	page.AddLine(510, right.Top+30, style, "d = 10")

	result := layout.Analyze(page.ToLayoutPage(true), lexicontest.Load(t))

	assert.Equal(t, []string{paragraph, "v = d t", paragraph, "d = 10"}, getParagraphTexts(result))
}

func TestAnalyze_MarksNoSentenceWithAnOperatorInAnyScript(t *testing.T) {
	page := typesettest.NewPage(900, 600)
	page.AddLine(100, 300, typesettest.Style{FontSize: 24}, "Скорость потока v = 2 измеряют около моста")
	page.AddLine(100, 330, typesettest.Style{FontSize: 17}, "Данные получены весной после паводка")

	assert.Empty(t, collectFormulaWords(layout.Analyze(page.ToLayoutPage(true), lexicontest.Load(t))))
}
