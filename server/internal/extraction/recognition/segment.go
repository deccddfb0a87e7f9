package recognition

import (
	"image"
	"math"
	"slices"
	"unicode"
)

const (
	// The log odds of a space are a linear function of the model's log odds and of the width of the
	// gap in the ink, in character pitches. The model alone under-predicts spaces.
	spaceBias        = 2.0
	spaceModelWeight = 1.7
	spaceGapWeight   = 6.5
	// Beyond these log odds a gap is decided without the lexicon.
	certainSpaceLogOdds = 5.0
	certainJointLogOdds = -6.5
	// maxJoinedGapCount bounds the search on noise, where every gap is doubtful.
	maxJoinedGapCount = 8
)

// boundary is a gap between two glyphs, or an end of the line, at which a word may start.
type boundary struct {
	glyphIndex int
	step       int
	logOdds    float64
	// startX and endX bound the gap in strip pixels.
	startX, endX float64
}

func getPosition(glyphs []glyph, start, end boundary) wordPosition {
	isLineEnd := end.glyphIndex == len(glyphs)
	return wordPosition{
		isLineStart:       start.glyphIndex == 0,
		isLineEnd:         isLineEnd,
		precedesLowerCase: !isLineEnd && unicode.IsLower(glyphs[end.glyphIndex].character),
	}
}

// chooseSpaces returns the gaps that give the best total of space odds and word priors, with both
// ends of the line.
func (d Decoder) chooseSpaces(glyphs []glyph, gaps []boundary) []boundary {
	candidates := slices.DeleteFunc(gaps, func(gap boundary) bool { return gap.logOdds <= certainJointLogOdds })
	// scores[i] and paths[i] are the best division of the line up to candidates[i].
	scores := make([]float64, len(candidates))
	paths := make([][]boundary, len(candidates))
	paths[0] = candidates[:1]
	for end := 1; end < len(candidates); end++ {
		scores[end] = math.Inf(-1)
		for start := end - 1; start >= max(0, end-maxJoinedGapCount); start-- {
			text := spellGlyphs(glyphs[candidates[start].glyphIndex:candidates[end].glyphIndex])
			position := wordPosition{isLineStart: start == 0, isLineEnd: end == len(candidates)-1}
			cost := d.computeCost(normalizeSpelling(text), position)
			if score := scores[start] - cost + candidates[end].logOdds; score > scores[end] {
				scores[end], paths[end] = score, append(slices.Clone(paths[start]), candidates[end])
			}
			if candidates[start].logOdds >= certainSpaceLogOdds {
				break
			}
		}
	}
	return paths[len(paths)-1]
}

// measureGaps returns the boundary before each glyph, and the one after the last.
func measureGaps(lattice Lattice, glyphs []glyph, strip *image.Gray) []boundary {
	pitch := measurePitch(glyphs)
	gaps := make([]boundary, len(glyphs)+1)
	gaps[0] = boundary{logOdds: certainSpaceLogOdds, endX: max(0, glyphs[0].getCenterX()-pitch/2)}
	gaps[len(glyphs)] = boundary{
		glyphIndex: len(glyphs),
		step:       len(lattice),
		logOdds:    certainSpaceLogOdds,
		startX:     glyphs[len(glyphs)-1].getCenterX() + pitch/2,
	}
	for index := 1; index < len(glyphs); index++ {
		left, right := glyphs[index-1], glyphs[index]
		startX, endX := findWidestGap(strip, int(left.getCenterX()), int(right.getCenterX()))
		modelLogOdds := computeSpaceLogOdds(lattice[left.lastStep : right.firstStep+1])
		gaps[index] = boundary{
			glyphIndex: index,
			step:       min(max(int(math.Round(float64(startX+endX)/2/StepWidth)), left.lastStep+1), right.firstStep),
			logOdds:    spaceBias + spaceModelWeight*modelLogOdds + spaceGapWeight*float64(endX-startX)/pitch,
			startX:     float64(startX),
			endX:       float64(endX),
		}
	}
	return gaps
}

func computeSpaceLogOdds(steps Lattice) float64 {
	noSpaceProbability := 1.0
	for _, step := range steps {
		noSpaceProbability *= 1 - step.getProbability(space)
	}
	return math.Log((1 - noSpaceProbability) / max(noSpaceProbability, minCandidateProbability))
}
