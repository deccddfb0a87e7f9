package recognition

import "slices"

const (
	// A line of fewer than minPitchGlyphCount characters is assumed to have typicalPitch.
	minPitchGlyphCount = 5
	typicalPitch       = 18
	// letterDistanceShare is the share of distances between characters that span no space.
	letterDistanceShare = 0.85
)

// glyph is a character of the best path, with its steps.
type glyph struct {
	character           rune
	firstStep, lastStep int
}

// findGlyphs returns the likeliest character of each step, with repeats merged and gaps removed.
func (l Lattice) findGlyphs() []glyph {
	var glyphs []glyph
	previous := blank
	for index, step := range l {
		character := step.getBestCharacter()
		switch character {
		case blank:
		case previous:
			glyphs[len(glyphs)-1].lastStep = index
		default:
			glyphs = append(glyphs, glyph{character: character, firstStep: index, lastStep: index})
		}
		previous = character
	}
	return glyphs
}

func (s Step) getBestCharacter() rune {
	for _, candidate := range s {
		if isPrintable(candidate.Character) && candidate.Probability > s.getGapProbability() {
			return candidate.Character
		}
	}
	return blank
}

func isPrintable(character rune) bool {
	return character != blank && character != space && character != foreign
}

func (g glyph) getCenterX() float64 {
	return float64(g.firstStep+g.lastStep+1) * StepWidth / 2
}

func spellGlyphs(glyphs []glyph) string {
	characters := make([]rune, len(glyphs))
	for index, current := range glyphs {
		characters[index] = current.character
	}
	return string(characters)
}

// MeasurePitch returns the typical distance in strip pixels from one character to the next.
func (l Lattice) MeasurePitch() float64 {
	return measurePitch(l.findGlyphs())
}

// measurePitch averages the shorter distances, which leaves out most spaces.
func measurePitch(glyphs []glyph) float64 {
	if len(glyphs) < minPitchGlyphCount {
		return typicalPitch
	}
	distances := make([]float64, len(glyphs)-1)
	for index := range distances {
		distances[index] = glyphs[index+1].getCenterX() - glyphs[index].getCenterX()
	}
	slices.Sort(distances)
	distances = distances[:int(letterDistanceShare*float64(len(distances)))]
	sum := 0.0
	for _, distance := range distances {
		sum += distance
	}
	return sum / float64(len(distances))
}

// MeasureCharacterLikelihood returns the mean probability of the characters of the best path.
func (l Lattice) MeasureCharacterLikelihood() float64 {
	glyphs := l.findGlyphs()
	mean := 0.0
	for _, current := range glyphs {
		peak := 0.0
		for _, step := range l[current.firstStep : current.lastStep+1] {
			peak = max(peak, step.getProbability(current.character))
		}
		mean += peak / float64(len(glyphs))
	}
	return mean
}

// IsForeignScript reports whether most characters are outside the alphabet, as in Chinese text.
func (l Lattice) IsForeignScript() bool {
	foreignCount := 0
	for _, step := range l {
		if step.getProbability(foreign) > 0.5 {
			foreignCount++
		}
	}
	return foreignCount > len(l.findGlyphs())
}
