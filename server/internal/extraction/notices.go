package extraction

import (
	"image"
	"slices"
)

const (
	// minLegibleLikelihood is the mean likelihood per character below which a line is noise.
	minLegibleLikelihood = 0.75
	// minLegibleShare is the share of the detected text, by length, that a usable page has legible.
	minLegibleShare = 0.6
	// minPageTextLength, in line heights, is about two lines. Less may be texture in a picture.
	minPageTextLength = 40
)

// textLengths sums the lengths of a page's lines, in line heights, by how they were read.
type textLengths struct {
	total, legible, foreignScript float64
}

// selectLegibleLines drops the lines whose words would be invented.
func selectLegibleLines(lines []*recognizedLine) ([]*recognizedLine, textLengths) {
	var lengths textLengths
	for _, line := range lines {
		length := computeAspectRatio(line.TextLine)
		lengths.total += length
		if line.isForeignScript {
			lengths.foreignScript += length
		} else if line.isLegible() {
			lengths.legible += length
		}
	}
	return slices.DeleteFunc(lines, func(line *recognizedLine) bool { return line.isForeignScript || !line.isLegible() }), lengths
}

func (l *recognizedLine) isLegible() bool {
	return len(l.words) > 0 && l.characterLikelihood >= minLegibleLikelihood
}

// findNotices names the cause of missing or doubtful text. hasText is false when layout analysis
// left every line out.
func (p recognizedPage) findNotices(gray *image.Gray, hasText bool) []Notice {
	hasLines := p.lengths.total >= minPageTextLength
	isLegible := p.lengths.legible >= minLegibleShare*p.lengths.total
	switch {
	case p.lengths.foreignScript > p.lengths.total/2:
		return []Notice{NoticeNotEnglish}
	case hasLines && !isLegible:
		return []Notice{NoticeBlurred}
	case !p.isEnglish:
		return []Notice{NoticeNotEnglish}
	case hasText:
		return nil
	}
	return []Notice{diagnoseTextlessImage(gray)}
}

func diagnoseTextlessImage(gray *image.Gray) Notice {
	switch quality := measureImageQuality(gray); {
	case quality.isBlank:
		return NoticeBlank
	case quality.isSharp:
		return NoticePicture
	default:
		return NoticeBlurred
	}
}
