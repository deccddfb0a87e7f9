package layout

import (
	"math"
	"slices"
)

const (
	// minAlignedLineShare of the lines of a real inset share their left edge or their centre.
	minAlignedLineShare = 0.6
	// maxBrokenLineCount keeps a whole column from being taken for the ends of lines.
	maxBrokenLineCount = 12
	// maxMendShiftEms is how far a crease shifts the two parts of a line against each other.
	maxMendShiftEms = 1.1
)

// mendBrokenLines puts back the ends of lines that a crease or glare has parted from their starts.
// They form a block inside the paragraph, like an inset, but one that starts in mid-sentence or has
// no straight edge.
func mendBrokenLines(blocks []*block) []*block {
	for _, fragment := range slices.Clone(blocks) {
		hostIndex := slices.IndexFunc(blocks, func(host *block) bool {
			spanningLines := filter(host.lines, func(l *textLine) bool { return l.right > fragment.getCenterX() })
			return len(spanningLines) >= minProseLineCount && isProse(host.lines) && isInset(fragment, []*block{host}) && fragment.left > host.left
		})
		if hostIndex < 0 || fragment.kind != ParagraphBody || len(fragment.lines) > maxBrokenLineCount || !looksBroken(fragment) {
			continue
		}
		fragment.lines = filter(fragment.lines, func(line *textLine) bool { return !appendToNearestLine(blocks[hostIndex], line) })
		if len(fragment.lines) == 0 {
			blocks = slices.DeleteFunc(blocks, func(b *block) bool { return b == fragment })
		} else {
			*fragment = *newBlock(fragment.lines, fragment.kind)
		}
	}
	return blocks
}

func looksBroken(fragment *block) bool {
	isAligned := func(getPosition func(*textLine) float64) bool {
		median := getMedian(fragment.lines, getPosition)
		return getShare(fragment.lines, func(l *textLine) bool {
			return isWithin(getPosition(l), median, marginToleranceEms*fragment.fontSize)
		}) >= minAlignedLineShare
	}
	return startsInLowerCase(fragment.lines[0].text) ||
		len(fragment.lines) >= minProseLineCount && !isAligned(getLeft) && !isAligned((*textLine).getCenterX)
}

// appendToNearestLine appends part to the line of host that ends level with it, if there is one.
func appendToNearestLine(host *block, part *textLine) bool {
	getShift := func(l *textLine) float64 { return math.Abs(getLast(l.words).getCenterY() - part.words[0].getCenterY()) }
	candidates := filter(host.lines, func(l *textLine) bool {
		return l.right < part.left+maxWordOverlapEms*l.fontSize && getShift(l) <= maxMendShiftEms*l.fontSize
	})
	if len(candidates) == 0 {
		return false
	}
	nearest := sortBy(candidates, getShift)[0]
	*nearest = *joinLines(nearest, part)
	return true
}
