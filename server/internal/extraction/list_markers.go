package extraction

import (
	"image"
	"slices"
	"strings"

	"dogear/server/internal/extraction/detection"
	"dogear/server/internal/extraction/recognition"
)

const (
	// A marker is searched for within markerSearchLength before a line, in line heights. The strip
	// also takes markerTextLength of the text, which gives its contrast and its x-height.
	markerSearchLength = 3.0
	markerTextLength   = 5.0
	// minMarkerCount keeps a single speck from becoming a list.
	minMarkerCount = 2
)

// addListMarkers starts each line with the bullet or the dash before it, which the detector often misses.
func addListMarkers(gray *image.Gray, lines []*recognizedLine) {
	missedMarkers := map[*recognizedLine]recognition.Word{}
	markerCounts := map[string]int{}
	for _, line := range lines {
		firstText := line.words[0].Readings[0].Text
		if strings.Trim(firstText, "•-—*") == "" {
			markerCounts[firstText]++
		} else if marker, isFound := findMissedMarker(gray, line, lines); isFound {
			missedMarkers[line] = marker
			markerCounts[marker.Readings[0].Text]++
		}
	}
	for line, marker := range missedMarkers {
		if markerCounts[marker.Readings[0].Text] >= minMarkerCount {
			line.words = slices.Insert(line.words, 0, marker)
		}
	}
}

// findMissedMarker returns the marker before line, in the columns of line's own strip.
func findMissedMarker(gray *image.Gray, line *recognizedLine, lines []*recognizedLine) (recognition.Word, bool) {
	textStart := line.window.convertToDistance(line.words[0].StartX)
	window := newStripWindow(line.TextLine, textStart-markerSearchLength*line.Height, textStart+markerTextLength*line.Height, 1)
	marker, isFound := recognition.FindListMarker(window.sampleStrip(gray, line.TextLine), int(window.convertToX(textStart)))
	if !isFound {
		return marker, false
	}
	start, end := window.convertToDistance(marker.StartX), window.convertToDistance(marker.EndX)
	marker.StartX, marker.EndX = line.window.convertToX(start), line.window.convertToX(end)
	return marker, !isOnAnyOtherLine(line.MapPoint((start+end)/2, 0), line, lines)
}

func isOnAnyOtherLine(point detection.Point, line *recognizedLine, lines []*recognizedLine) bool {
	return slices.ContainsFunc(lines, func(other *recognizedLine) bool { return other != line && other.Contains(point) })
}
