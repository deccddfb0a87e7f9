package extraction_test

import (
	"image"
	"image/color"
	"testing"

	"github.com/kovidgoyal/imaging"
	"github.com/stretchr/testify/assert"

	"dogear/server/internal/extraction"
	"dogear/server/internal/extraction/typesettest"
)

func TestExtractImage_NamesTheCauseOfMissingText(t *testing.T) {
	drawing := typesettest.NewPage(1280, 320)
	drawing.FillRectangle(image.Rect(300, 80, 520, 240), color.Gray{Y: 120})
	drawing.DrawPolyline(image.Pt(600, 240), image.Pt(750, 70), image.Pt(900, 240), image.Pt(600, 240))
	for kind, test := range map[string]struct {
		source   image.Image
		expected extraction.Notice
	}{
		"blank page in shadow": {typesettest.NewPage(1280, 320).Photograph(typesettest.Distortion{Shadow: 0.5}).Image, extraction.NoticeBlank},
		"single pixel":         {typesettest.NewPage(1, 1).Image, extraction.NoticeBlank},
		"drawing":              {drawing.Image, extraction.NoticePicture},
		"out of focus":         {imaging.Blur(typesetPassage(passage, bodyFontSize).Image, 6), extraction.NoticeBlurred},
	} {
		t.Run(kind, func(t *testing.T) {
			result := extractImage(t, test.source)
			assert.Equal(t, []extraction.Notice{test.expected}, result.Notices)
			assert.Empty(t, result.Text)
		})
	}
}

func TestExtractImage_DoesNotRotateAnIllegiblePage(t *testing.T) {
	source := imaging.Rotate90(imaging.Blur(typesetPassage(passage, bodyFontSize).Image, 6))

	assert.Same(t, source, extractImage(t, source).Image)
}

func TestExtractImage_DoesNotCorrectAnotherLanguageToEnglish(t *testing.T) {
	const german = "Die Zelle ist von einer Membran umgeben, durch die Wasser und kleine Teilchen nach innen und " +
		"wieder hinaus gelangen, wenn sich dort eine andere Menge an Salz befindet als davor."
	result := extractImage(t, typesetPassage(german, bodyFontSize).Image)
	assert.Equal(t, []extraction.Notice{extraction.NoticeNotEnglish}, result.Notices)
	assert.Equal(t, german, result.Text)
}
