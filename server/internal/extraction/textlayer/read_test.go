package textlayer_test

import (
	"bytes"
	"image"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/extraction/layout"
	"dogear/server/internal/extraction/textlayer"
	"dogear/server/internal/lexicon/lexicontest"
	"dogear/server/internal/pdfdocument"
	"dogear/server/internal/pdfdocument/pdftest"
)

const (
	fontSize, advance = 20.0, 10.0
	sentence          = "The membrane of a cell lets small molecules through and keeps the larger ones inside, where they are needed."
)

// pageBuilder writes characters of one advance, as PDFium would report them.
type pageBuilder struct {
	page        pdfdocument.Page
	x, baseline float64
}

func newPageBuilder() *pageBuilder {
	return &pageBuilder{page: pdfdocument.Page{Image: image.NewRGBA(image.Rect(0, 0, 1500, 600))}, x: 100, baseline: 300}
}

func (b *pageBuilder) write(text string, options ...func(*pdfdocument.Character)) *pageBuilder {
	for _, value := range text {
		character := pdfdocument.Character{
			Rune:      value,
			Box:       pdfdocument.Box{Left: b.x, Top: b.baseline - fontSize, Right: b.x + advance, Bottom: b.baseline},
			Origin:    pdfdocument.Point{X: b.x, Y: b.baseline},
			FontSize:  fontSize,
			FontName:  "Serif",
			InkHeight: fontSize / 2,
		}
		for _, option := range options {
			option(&character)
		}
		b.page.Characters, b.x = append(b.page.Characters, character), b.x+advance
	}
	return b
}

func (b *pageBuilder) move(distance float64) *pageBuilder {
	b.x += distance
	return b
}

func raise(character *pdfdocument.Character) {
	character.FontSize, character.InkHeight = 0.7*fontSize, 0.7*character.InkHeight
	character.Origin.Y -= 0.4 * fontSize
}

func lower(character *pdfdocument.Character) {
	character.FontSize, character.InkHeight = 0.7*fontSize, 0.7*character.InkHeight
	character.Origin.Y += 0.2 * fontSize
}

func markGenerated(character *pdfdocument.Character) { character.IsGenerated = true }

func scaleHeight(factor float64) func(*pdfdocument.Character) {
	return func(character *pdfdocument.Character) { character.InkHeight *= factor }
}

func setFont(name string) func(*pdfdocument.Character) {
	return func(character *pdfdocument.Character) { character.FontName = name }
}

func readText(t *testing.T, page *pdfdocument.Page) string {
	t.Helper()
	layoutPage, isUsable := textlayer.Read(page, lexicontest.Load(t))
	require.True(t, isUsable)
	var words []string
	for _, paragraph := range layout.Analyze(layoutPage, lexicontest.Load(t)).Paragraphs {
		for _, word := range paragraph.Words {
			words = append(words, word.Text)
		}
	}
	return strings.Join(words, " ")
}

func isUsable(t *testing.T, page *pdfdocument.Page) bool {
	t.Helper()
	_, isUsable := textlayer.Read(page, lexicontest.Load(t))
	return isUsable
}

func TestRead_BuildsWords(t *testing.T) {
	tracked := newPageBuilder()
	for _, letter := range "PART ONE" {
		tracked.write(string(letter)).move(0.25 * fontSize)
	}
	for expected, builder := range map[string]*pageBuilder{
		"a fibre":               newPageBuilder().write("a \ufb01bre"),
		"a caf\u00e9":           newPageBuilder().write("a cafe\u0301"),
		"für uns":               newPageBuilder().write("f¨").move(-advance).write("ur uns"),
		"about 10² cells":       newPageBuilder().write("about 10").write("2", raise).write(" cells"),
		"the Ca²⁺ ion":          newPageBuilder().write("the Ca").write("2+", raise).write(" ion"),
		"pure H₂O":              newPageBuilder().write("pure H").write("2", lower).write("O"),
		"the 19th century":      newPageBuilder().write("the 19").write("th", raise).write(" century"),
		"³ See the table":       newPageBuilder().write("3", raise).write("See the table"),
		"no space stated":       newPageBuilder().write("no").move(5).write("space").move(5).write("stated"),
		"wall of muscle":        newPageBuilder().write("wall of").write(" ", markGenerated).move(-advance).write("muscle"),
		"PART ONE":              tracked,
		"The first floor":       newPageBuilder().write("\x0fe \x1crst \x1door"),
		"a null \ufffdqq code":  newPageBuilder().write("a null \x00qq code"),
		"• a bullet":            newPageBuilder().write("\uf0b7 a bullet"),
		"and dand ann DNA dna":  newPageBuilder().write("and dand ann ").write("d", scaleHeight(0.8)).write("na", scaleHeight(1.2)).write(" dna"),
		"• a dingbat":           newPageBuilder().write("z", setFont("Wingdings-Regular")).write(" a dingbat"),
		"so α = 2":              newPageBuilder().write("so ").write("\uf061 \uf03d", setFont("SymbolMT")).write(" 2"),
		"the sum ∑ x":           newPageBuilder().write("the sum ").write("P", setFont("CMEX10"), scaleHeight(0.2)).write(" x"),
		"printed twice":         newPageBuilder().write("printed twice").move(1 - 13*advance).write("printed twice"),
		"within the crop box":   newPageBuilder().write("within the crop box").move(2000).write("beyond"),
		"Rivers 12":             newPageBuilder().write("Rivers. . . . . . . 12"),
		"and so on . . . .":     newPageBuilder().write("and so on . . . ."),
		"hyphenation is hidden": newPageBuilder().write("hyphen\u00adation is hidden"),
	} {
		t.Run(expected, func(t *testing.T) {
			assert.Equal(t, expected, readText(t, &builder.page))
		})
	}
}

func TestRead_GivesScaledCapitalsTheSizeOfTheirInitial(t *testing.T) {
	shrink := func(character *pdfdocument.Character) { character.FontSize *= 0.7 }
	builder := newPageBuilder().write("R").write("IVERS AND LAKES", shrink)

	page, _ := textlayer.Read(&builder.page, lexicontest.Load(t))

	box := page.Lines[0].Words[0].Box
	assert.InDelta(t, fontSize, box[3].Y-box[0].Y, 0.01)
}

func TestRead_AcceptsAnyLanguage(t *testing.T) {
	for language, text := range map[string]string{
		"German":  "Die Zellmembran lässt kleine Moleküle hindurch und hält größere im Inneren zurück, wo sie gebraucht werden.",
		"Czech":   "Buněčná membrána propouští malé molekuly a větší zadržuje uvnitř, kde jsou právě potřeba.",
		"Russian": "Мембрана клетки пропускает малые молекулы и удерживает крупные внутри, где они нужны.",
		"Chinese": "细胞膜让小分子通过，并把较大的分子留在需要它们的地方。",
	} {
		t.Run(language, func(t *testing.T) {
			assert.Equal(t, text, readText(t, &newPageBuilder().write(text).page))
		})
	}
}

func TestRead_OrdersRightToLeftText(t *testing.T) {
	const text = "קרום התא מעביר DNA and RNA אל הגרעין"
	builder := newPageBuilder()
	for _, word := range slices.Backward([]string{"קרום", "התא", "מעביר", "DNA and RNA", "אל", "הגרעין"}) {
		if word == "DNA and RNA" {
			builder.write(word).move(advance)
			continue
		}
		// PDFium reports the letters of a right-to-left word in reading order.
		width := advance * float64(len([]rune(word)))
		builder.move(width - advance)
		for _, letter := range word {
			builder.write(string(letter)).move(-2 * advance)
		}
		builder.move(width + 2*advance)
	}

	assert.Equal(t, text, readText(t, &builder.page))
}

func TestRead_RefusesAPageWithoutText(t *testing.T) {
	assert.False(t, isUsable(t, &newPageBuilder().page))
}

func TestRead_RefusesABrokenEncoding(t *testing.T) {
	for name, mapRune := range map[string]func(rune) rune{
		"shifted":     func(character rune) rune { return character - 29 },
		"private use": func(character rune) rune { return 0xe000 + character },
		"subset ids":  func(character rune) rune { return '!' + rune(strings.IndexRune("Thembranofcltsugdkpi,wy.", character)) },
	} {
		t.Run(name, func(t *testing.T) {
			builder := newPageBuilder()
			for word := range strings.FieldsSeq(sentence) {
				builder.write(strings.Map(mapRune, word)).move(advance)
			}

			assert.False(t, isUsable(t, &builder.page))
		})
	}
}

func TestRead_TellsAScanFromTextOnAPicture(t *testing.T) {
	const (
		picture = "q 612 0 0 792 0 0 cm BI /W 1 /H 1 /CS /G /BPC 8 /F /AHx ID F0> EI Q "
		stamp   = "BT /Regular 9 Tf 72 20 Td (Digitised by the county library service) Tj ET "
	)
	text := pdftest.NewTextPage("The membrane lets small molecules through", "and keeps larger ones inside.").Content + " "
	engine, err := pdfdocument.NewEngine("")
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, engine.Close()) })

	for name, testCase := range map[string]struct {
		content  string
		isUsable bool
	}{
		"text on a picture":    {picture + text, true},
		"text under a picture": {text + picture, false},
		"invisible text":       {picture + "3 Tr " + text, false},
		"stamped outlines":     {"72 300 400 100 re f " + stamp, false},
		"stamped blank page":   {stamp, true},
		"stamped scan":         {picture + stamp, false},
	} {
		t.Run(name, func(t *testing.T) {
			document, err := engine.Open(t.Context(), bytes.NewReader(pdftest.Build(pdftest.Page{Content: testCase.content})), "")
			require.NoError(t, err)
			defer document.Close()
			page, err := document.ReadPage(0)
			require.NoError(t, err)

			assert.Equal(t, testCase.isUsable, isUsable(t, page))
		})
	}
}
