package textlayer

import (
	"math"
	"slices"

	"dogear/server/internal/extraction/layout"
)

// maxOverprintShiftEms is the offset of a shadow, or of the copies that imitate a bold font.
const maxOverprintShiftEms = 0.12

// removeOverprintedWords keeps one copy of each word that is printed several times at one position.
func removeOverprintedWords(lines []layout.Line) {
	positionsByText := map[string][]layout.Point{}
	for index := range lines {
		lines[index].Words = slices.DeleteFunc(lines[index].Words, func(word layout.Word) bool {
			top, bottom := word.Box[0], word.Box[3]
			maxShift := maxOverprintShiftEms * math.Hypot(bottom.X-top.X, bottom.Y-top.Y)
			isCopy := slices.ContainsFunc(positionsByText[word.Text], func(position layout.Point) bool {
				return math.Abs(position.X-top.X) <= maxShift && math.Abs(position.Y-top.Y) <= maxShift
			})
			if !isCopy {
				positionsByText[word.Text] = append(positionsByText[word.Text], top)
			}
			return isCopy
		})
	}
}
