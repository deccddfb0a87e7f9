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
	// posteriorSpaceBias is added for the probabilities alone: a doubtful space that is kept is
	// wrong less often than one that is dropped.
	posteriorSpaceBias = 1.5
	// Beyond these log odds a gap is decided without the lexicon.
	certainSpaceLogOdds = 5.0
	certainJointLogOdds = -6.5
	// maxJoinedGapCount bounds the search on noise, where every gap is doubtful. It is above the
	// length of a long word, which would otherwise be cut.
	maxJoinedGapCount = 24
)

// boundary is a gap between two glyphs, or an end of the line, at which a word may start.
type boundary struct {
	glyphIndex int
	step       int
	logOdds    float64
	// startX and endX bound the gap in strip pixels.
	startX, endX float64
}

// wordSpan is a run of glyphs that may be a word.
type wordSpan struct {
	start, end boundary
	// logWeight combines the word's prior with the odds of the space after it.
	logWeight   float64
	probability float64
}

func getPosition(glyphs []glyph, start, end boundary) wordPosition {
	position := wordPosition{isLineStart: start.glyphIndex == 0, isLineEnd: end.glyphIndex == len(glyphs)}
	if !position.isLineEnd && unicode.IsLower(glyphs[end.glyphIndex].character) {
		position.nextClass = classLowerCase
	}
	position.followsLowerCase = !position.isLineStart && continuesSentence(glyphs[start.glyphIndex-1].character)
	return position
}

func continuesSentence(character rune) bool {
	return unicode.IsLower(character) || character == ','
}

// divideIntoWords returns the spans that give the best total of space odds and word priors.
func (d Decoder) divideIntoWords(glyphs []glyph, gaps []boundary) []wordSpan {
	spans := d.listSpans(glyphs, gaps)
	// By glyph index, the log weight of the best division up to it, and of all divisions before and after it.
	best, forward, backward := map[int]float64{0: 0}, map[int]float64{0: 0}, map[int]float64{len(glyphs): 0}
	bestLastSpans := map[int]wordSpan{}
	for _, span := range spans {
		start, end := span.start.glyphIndex, span.end.glyphIndex
		if bestWeight, isReached := best[end]; !isReached || best[start]+span.logWeight > bestWeight {
			best[end], bestLastSpans[end] = best[start]+span.logWeight, span
		}
		addLogWeight(forward, end, forward[start]+span.logWeight+posteriorSpaceBias)
	}
	for _, span := range slices.Backward(spans) {
		addLogWeight(backward, span.start.glyphIndex, backward[span.end.glyphIndex]+span.logWeight+posteriorSpaceBias)
	}
	var words []wordSpan
	for end := len(glyphs); end > 0; end = bestLastSpans[end].start.glyphIndex {
		span := bestLastSpans[end]
		span.probability = math.Exp(forward[span.start.glyphIndex] + span.logWeight + posteriorSpaceBias + backward[end] - backward[0])
		words = append(words, span)
	}
	slices.Reverse(words)
	return words
}

// listSpans returns every span that crosses no certain space, in the order of their ends.
func (d Decoder) listSpans(glyphs []glyph, gaps []boundary) []wordSpan {
	candidates := slices.DeleteFunc(gaps, func(gap boundary) bool { return gap.logOdds <= certainJointLogOdds })
	var spans []wordSpan
	for endIndex, end := range candidates {
		for _, start := range slices.Backward(candidates[max(0, endIndex-maxJoinedGapCount):endIndex]) {
			text := normalizeSpelling(spellGlyphs(glyphs[start.glyphIndex:end.glyphIndex]))
			position := wordPosition{isLineStart: start.glyphIndex == 0, isLineEnd: end.glyphIndex == len(glyphs)}
			spans = append(spans, wordSpan{start: start, end: end, logWeight: end.logOdds - d.computeCost(text, position)})
			if start.logOdds >= certainSpaceLogOdds {
				break
			}
		}
	}
	return spans
}

// addLogWeight adds a weight to sums[key], both as logarithms.
func addLogWeight(sums map[int]float64, key int, logWeight float64) {
	if sum, isPresent := sums[key]; isPresent {
		logWeight = max(sum, logWeight) + math.Log1p(math.Exp(-math.Abs(sum-logWeight)))
	}
	sums[key] = logWeight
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
