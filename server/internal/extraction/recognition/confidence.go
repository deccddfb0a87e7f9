package recognition

import "strings"

// The posterior overstates doubt, and by how much depends on the kind of rival. Each weight is the
// measured share of a rival's probability that turns out to be an error.
const (
	// The model is unsure of the case of most letters whose capital has the same shape, and rarely wrong.
	caseRivalWeight  = 0.15
	otherRivalWeight = 0.6
	// unlistedWeight applies to the probability that no reading is right.
	unlistedWeight = 0.9
)

// EstimateConfidence returns the calibrated probability that the first of readings is right.
func EstimateConfidence(readings []Reading) float64 {
	// The length of a dash is not worth the learner's check.
	foldDashes := func(text string) string { return strings.ReplaceAll(text, "—", "-") }
	bestText := foldDashes(readings[0].Text)
	errorProbability, unlistedProbability := 0.0, 1.0
	for _, reading := range readings {
		unlistedProbability -= reading.Probability
		switch text := foldDashes(reading.Text); {
		case text == bestText:
		case strings.EqualFold(text, bestText):
			errorProbability += caseRivalWeight * reading.Probability
		default:
			errorProbability += otherRivalWeight * reading.Probability
		}
	}
	return 1 - errorProbability - unlistedWeight*max(0, unlistedProbability)
}
