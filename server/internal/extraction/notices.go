package extraction

import (
	"image"
	"slices"
)

const (
	// minLegibleLikelihood is the mean likelihood per character below which a line is illegible.
	minLegibleLikelihood = 0.75
	// minLegibleShare is the share of the detected text, by length, that a usable page has legible.
	minLegibleShare = 0.6
	// Lengths are in line heights. An illegible line shorter than minProseLength, about three
	// words, is usually texture in a picture, and so is a page with less than minPageTextLength.
	minProseLength    = 8
	minPageTextLength = 40
)

// textLengths sums the lengths of a page's lines, in line heights, by how they were read.
type textLengths struct {
	total, legible, foreignScript float64
}

func measureTextLengths(lines []*recognizedLine) textLengths {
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
	return lengths
}

func (l textLengths) isLegible() bool {
	return l.legible >= minLegibleShare*l.total
}

func (l *recognizedLine) isLegible() bool {
	return l.characterLikelihood >= minLegibleLikelihood
}

// removeInventedLines drops illegible lines, except the long ones of a legible page: those are
// real text under glare or a crease, and the learner must see their flags.
func removeInventedLines(lines []*recognizedLine, lengths textLengths) []*recognizedLine {
	return slices.DeleteFunc(lines, func(line *recognizedLine) bool {
		isDamagedProse := lengths.isLegible() && computeAspectRatio(line.TextLine) >= minProseLength
		return len(line.words) == 0 || line.isForeignScript || (!line.isLegible() && !isDamagedProse)
	})
}

// findNotices names the cause of missing or doubtful text. hasText is false when no word is left
// after layout analysis.
func (p recognizedPage) findNotices(gray *image.Gray, hasText bool) []Notice {
	switch {
	case p.lengths.total >= minPageTextLength && !p.lengths.isLegible():
		// The model also reads blurred Latin letters as Chinese characters.
		if p.lengths.foreignScript > p.lengths.total/2 && measureImageQuality(gray).isSharp {
			return []Notice{NoticeNotEnglish}
		}
		return []Notice{NoticeBlurred}
	case !p.isEnglish:
		return []Notice{NoticeNotEnglish}
	case !hasText:
		return []Notice{diagnoseTextlessImage(gray)}
	default:
		return nil
	}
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
