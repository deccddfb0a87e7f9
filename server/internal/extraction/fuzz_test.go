package extraction_test

import (
	"bytes"
	"errors"
	"image"
	"image/jpeg"
	"image/png"
	"math"
	"os"
	"path/filepath"
	"slices"
	"testing"
	"unicode/utf16"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"

	"dogear/server/internal/extraction"
	"dogear/server/internal/extraction/extractiontest"
	"dogear/server/internal/extraction/textlayer"
	"dogear/server/internal/pageimage"
	"dogear/server/internal/pdfdocument"
)

// maxFuzzedPixelCount keeps one input from taking seconds.
const maxFuzzedPixelCount = 100_000

func FuzzDecodeImage(f *testing.F) {
	for _, name := range []string{"cmyk.jpg", "lossy.webp"} {
		content, err := os.ReadFile(filepath.Join("testdata", name))
		require.NoError(f, err)
		f.Add(content)
	}
	var plainJPEG, transparentPNG, thinPNG bytes.Buffer
	require.NoError(f, errors.Join(
		jpeg.Encode(&plainJPEG, image.NewGray(image.Rect(0, 0, 16, 8)), nil),
		png.Encode(&transparentPNG, image.NewNRGBA(image.Rect(0, 0, 4, 2))),
		png.Encode(&thinPNG, image.NewGray(image.Rect(0, 0, 7000, 1))),
	))
	const quarterTurnEXIF = "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"
	f.Add(slices.Insert(plainJPEG.Bytes(), 2, []byte(quarterTurnEXIF)...))
	f.Add(transparentPNG.Bytes())
	f.Add(thinPNG.Bytes())

	f.Fuzz(func(t *testing.T, content []byte) {
		header, _, _ := image.DecodeConfig(bytes.NewReader(content))
		pixelCount := header.Width * header.Height
		if pixelCount > maxFuzzedPixelCount && pixelCount <= extraction.MaxPixelCount {
			t.Skip()
		}
		decoded, err := extraction.DecodeImage(content)
		if err != nil {
			refusals := []error{extraction.ErrUnsupportedImage, extraction.ErrCorruptImage, extraction.ErrImageTooLarge}
			require.True(t, slices.ContainsFunc(refusals, func(refusal error) bool { return errors.Is(err, refusal) }), "error=%v", err)
			return
		}
		bounds := decoded.Bounds()
		require.False(t, bounds.Empty())
		require.LessOrEqual(t, bounds.Dx()*bounds.Dy(), pixelCount)
		_, _, _, alpha := decoded.At(bounds.Min.X, bounds.Min.Y).RGBA()
		require.EqualValues(t, math.MaxUint16, alpha)
		thumbnail, err := pageimage.EncodeThumbnail(decoded)
		require.NoError(t, err)
		_, err = jpeg.Decode(bytes.NewReader(thumbnail))
		require.NoError(t, err)
	})
}

// typesetCharacters sets text on lines. Each byte of moves changes the position, size or direction at one character.
func typesetCharacters(text string, moves []byte) []pdfdocument.Character {
	var characters []pdfdocument.Character
	x, baseline, fontSize, angle := 20.0, 40.0, 10.0, 0.0
	for index, value := range []rune(text) {
		if value == '\n' {
			x, baseline = 20, baseline+1.2*fontSize
		}
		if index < len(moves) {
			switch amount := float64(moves[index]>>3) - 16; moves[index] % 8 {
			case 1:
				x += 8 * amount
			case 2:
				baseline += amount * math.Abs(amount)
			case 3:
				fontSize = 17 + amount
			case 4:
				angle = amount * math.Pi / 16
			}
		}
		box := pdfdocument.Box{Left: x, Top: baseline - fontSize, Right: x + fontSize/2, Bottom: baseline}
		characters = append(characters, pdfdocument.Character{
			Rune: value, Box: box, Origin: pdfdocument.Point{X: x, Y: baseline}, Angle: angle, FontSize: fontSize, InkHeight: fontSize / 2,
		})
		x = box.Right
	}
	return characters
}

func FuzzExtractPDFPage(f *testing.F) {
	engine := extractiontest.NewEngine(f)
	pageImage := image.NewRGBA(image.Rect(0, 0, 400, 500))
	for index := range pageImage.Pix {
		pageImage.Pix[index] = math.MaxUint8
	}
	f.Add("Page 227 of 300\n\n\nThe Cell\n\nWater crosses the mem\u0002\nbrane of a ﬁbre.\n• one 💧\n• two\n", bytes.Repeat([]byte{0}, 40))
	f.Add("xix | Preface\n\nThe cafe\u0301 has a well-\nknown name.\nשלום עולם\n", []byte{0, 0, 0, 0xf9, 0, 0, 0x83, 0x7a})

	f.Fuzz(func(t *testing.T, text string, moves []byte) {
		page := &pdfdocument.Page{Image: pageImage, Characters: typesetCharacters(text, moves)}
		if _, isUsable := textlayer.Read(page, engine.GetLexicon()); !isUsable {
			t.Skip()
		}
		result, err := engine.ExtractPDFPage(t.Context(), page, nil)
		require.NoError(t, err)

		storedTexts := []string{result.Text, result.PageLabel}
		for _, line := range result.LeftOutLines {
			storedTexts = append(storedTexts, line.Text)
		}
		for _, stored := range storedTexts {
			require.True(t, utf8.ValidString(stored) && norm.NFC.IsNormalString(stored), "stored=%q", stored)
			require.NotContains(t, stored, "\x00")
		}
		codeUnits := utf16.Encode([]rune(result.Text))
		for _, word := range result.Words {
			require.NotEmpty(t, word.Text)
			require.Equal(t, word.Text, string(utf16.Decode(codeUnits[word.Start:word.End])))
			for _, box := range word.Boxes {
				require.True(t, slices.Min(box[:]) >= 0 && slices.Max(box[:]) <= 1, "box=%v", box)
			}
		}
	})
}
