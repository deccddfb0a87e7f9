package extraction_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/extraction/typesettest"
)

var listItems = []string{"Water crosses the membrane freely.", "Salts need a channel or a pump.", "Proteins leave in small vesicles."}

// photographList prints markers[i] before listItems[i], too far from it to be detected with it.
func photographList(markers ...string) *typesettest.Page {
	page, style := typesettest.NewPage(1280, 320), typesettest.Style{FontSize: bodyFontSize}
	for index, item := range listItems {
		top := 90 + 45*float64(index)
		page.AddLine(140, top, style, markers[index])
		page.AddLine(190, top, style, item)
	}
	return page.Photograph(typesettest.HandHeld)
}

func TestExtractImage_FindsListMarkersThatTheDetectorMisses(t *testing.T) {
	for printed, expected := range map[string]string{"•": "•", "–": "-"} {
		t.Run(printed, func(t *testing.T) {
			result := extractImage(t, photographList(printed, printed, printed).Image)
			assert.Equal(t, expected+" "+strings.Join(listItems, "\n\n"+expected+" "), result.Text)
		})
	}
}

func TestExtractImage_IgnoresASingleSpeckBeforeALine(t *testing.T) {
	assert.NotContains(t, extractImage(t, photographList("", "•", "").Image).Text, "•")
}
