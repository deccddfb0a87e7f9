package extraction

import (
	"image"
	"regexp"

	"dogear/server/internal/extraction/detection"
	"dogear/server/internal/extraction/recognition"
)

var capitalPattern = regexp.MustCompile(`^["']?\p{Lu}$`)

// addDropCapitals returns lines with a line for each drop capital that is missing from them.
func (e *Engine) addDropCapitals(gray *image.Gray, lines []*recognizedLine) ([]*recognizedLine, error) {
	textLines := make([]detection.TextLine, len(lines))
	for index, line := range lines {
		textLines[index] = line.TextLine
	}
	for _, slot := range detection.FindDropCapitalSlots(textLines) {
		line := &recognizedLine{TextLine: slot}
		if err := e.recognizeLine(gray, line, stripScale{stretch: 1, height: recognition.StripHeight}, recognition.Decoder{}); err != nil {
			return nil, err
		}
		if len(line.words) == 1 && line.isLegible() && capitalPattern.MatchString(line.words[0].Readings[0].Text) {
			lines = append(lines, line)
		}
	}
	return lines, nil
}
