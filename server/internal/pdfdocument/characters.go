package pdfdocument

import (
	"errors"
	"math"
	"unicode"
	"unicode/utf16"

	"github.com/klippa-app/go-pdfium/enums"
	"github.com/klippa-app/go-pdfium/references"
	"github.com/klippa-app/go-pdfium/requests"
)

const (
	// LineFinalHyphen is the rune that PDFium substitutes for a hyphen at the end of a line.
	LineFinalHyphen = '\u0002'
	// maxCharacterCount bounds the work on one page. It is twice the limit of a page's text.
	maxCharacterCount = 100_000
)

// ErrTooManyCharacters means that a page's text layer exceeds maxCharacterCount.
var ErrTooManyCharacters = errors.New("PDF page exceeds maxCharacterCount=100000")

// Character is one character of a text layer. For white space, only Rune and IsGenerated are set.
type Character struct {
	Rune rune
	// Box spans the glyph's advance and the font's ascent and descent, so the boxes of a word have one height.
	Box Box
	// Origin is the start of the glyph on its baseline.
	Origin Point
	// Angle is the writing direction in radians, clockwise from the image's x axis.
	Angle float64
	// FontSize is the em size in pixels.
	FontSize float64
	// InkHeight is the height of the glyph's outline in pixels.
	InkHeight float64
	FontName  string
	// FontWeight is about 400 for regular and 700 for bold, or 0 if the font states none.
	FontWeight int
	// IsGenerated marks white space that PDFium inferred from the positions of the glyphs.
	IsGenerated bool
	// IsInvisible marks text that is not painted, as in the hidden layer of a scan.
	IsInvisible bool
	// IsUnmapped marks a glyph whose font has no Unicode value for it, so that Rune is unreliable.
	IsUnmapped bool
}

func (d *Document) readCharacters(page requests.Page, toPixels transform) ([]Character, error) {
	loaded, err := d.instance.FPDFText_LoadPage(&requests.FPDFText_LoadPage{Page: page})
	if err != nil {
		return nil, err
	}
	textPage := loaded.TextPage
	defer func() { _, _ = d.instance.FPDFText_ClosePage(&requests.FPDFText_ClosePage{TextPage: textPage}) }()
	counted, err := d.instance.FPDFText_CountChars(&requests.FPDFText_CountChars{TextPage: textPage})
	if err != nil {
		return nil, err
	}
	if counted.Count > maxCharacterCount {
		return nil, ErrTooManyCharacters
	}
	characters := make([]Character, 0, max(counted.Count, 0))
	for index := range counted.Count {
		character, err := d.readCharacter(textPage, index, toPixels)
		if err != nil {
			return nil, err
		}
		characters = appendCharacter(characters, character)
	}
	return characters, nil
}

// appendCharacter joins the two halves of a UTF-16 surrogate pair, which PDFium reports separately.
func appendCharacter(characters []Character, character Character) []Character {
	if len(characters) > 0 {
		previous := &characters[len(characters)-1]
		if joined := utf16.DecodeRune(previous.Rune, character.Rune); joined != unicode.ReplacementChar {
			previous.Rune = joined
			return characters
		}
	}
	return append(characters, character)
}

func (d *Document) readCharacter(textPage references.FPDF_TEXTPAGE, index int, toPixels transform) (Character, error) {
	code, err := d.instance.FPDFText_GetUnicode(&requests.FPDFText_GetUnicode{TextPage: textPage, Index: index})
	if err != nil {
		return Character{}, err
	}
	character := Character{Rune: rune(min(code.Unicode, unicode.MaxRune))}
	if unicode.IsSpace(character.Rune) {
		generated, err := d.instance.FPDFText_IsGenerated(&requests.FPDFText_IsGenerated{TextPage: textPage, Index: index})
		if err != nil {
			return Character{}, err
		}
		character.IsGenerated = generated.IsGenerated
		return character, nil
	}
	if err := d.readGeometry(textPage, index, toPixels, &character); err != nil {
		return Character{}, err
	}
	d.readStyle(textPage, index, &character)
	return character, nil
}

func (d *Document) readGeometry(textPage references.FPDF_TEXTPAGE, index int, toPixels transform, character *Character) error {
	box, boxErr := d.instance.FPDFText_GetLooseCharBox(&requests.FPDFText_GetLooseCharBox{TextPage: textPage, Index: index})
	origin, originErr := d.instance.FPDFText_GetCharOrigin(&requests.FPDFText_GetCharOrigin{TextPage: textPage, Index: index})
	matrix, matrixErr := d.instance.FPDFText_GetMatrix(&requests.FPDFText_GetMatrix{TextPage: textPage, Index: index})
	size, sizeErr := d.instance.FPDFText_GetFontSize(&requests.FPDFText_GetFontSize{TextPage: textPage, Index: index})
	ink, inkErr := d.instance.FPDFText_GetCharBox(&requests.FPDFText_GetCharBox{TextPage: textPage, Index: index})
	if err := errors.Join(boxErr, inkErr, originErr, matrixErr, sizeErr); err != nil {
		return err
	}
	forward := toPixels.mapVector(float64(matrix.Matrix.A), float64(matrix.Matrix.B))
	upward := toPixels.mapVector(float64(matrix.Matrix.C), float64(matrix.Matrix.D))
	character.Box = toPixels.mapBox(float64(box.Rect.Left), float64(box.Rect.Top), float64(box.Rect.Right), float64(box.Rect.Bottom))
	inkBox := toPixels.mapBox(ink.Left, ink.Top, ink.Right, ink.Bottom)
	character.InkHeight = inkBox.Bottom - inkBox.Top
	character.Origin = toPixels.mapPoint(origin.X, origin.Y)
	character.Angle = math.Atan2(forward.Y, forward.X)
	character.FontSize = math.Abs(size.FontSize) * math.Hypot(upward.X, upward.Y)
	return nil
}

// readStyle sets the properties that the document states. go-pdfium reports an absent property as an error.
func (d *Document) readStyle(textPage references.FPDF_TEXTPAGE, index int, character *Character) {
	if font, err := d.instance.FPDFText_GetFontInfo(&requests.FPDFText_GetFontInfo{TextPage: textPage, Index: index}); err == nil {
		character.FontName = font.FontName
	}
	if weight, err := d.instance.FPDFText_GetFontWeight(&requests.FPDFText_GetFontWeight{TextPage: textPage, Index: index}); err == nil {
		character.FontWeight = max(weight.FontWeight, 0)
	}
	if mapping, err := d.instance.FPDFText_HasUnicodeMapError(&requests.FPDFText_HasUnicodeMapError{TextPage: textPage, Index: index}); err == nil {
		character.IsUnmapped = mapping.HasUnicodeMapError
	}
	object, err := d.instance.FPDFText_GetTextObject(&requests.FPDFText_GetTextObject{TextPage: textPage, Index: index})
	if err != nil {
		return
	}
	if mode, err := d.instance.FPDFTextObj_GetTextRenderMode(&requests.FPDFTextObj_GetTextRenderMode{PageObject: object.TextObject}); err == nil {
		character.IsInvisible = mode.TextRenderMode == enums.FPDF_TEXTRENDERMODE_INVISIBLE
	}
}
