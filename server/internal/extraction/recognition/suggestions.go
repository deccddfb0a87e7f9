package recognition

import "math"

const (
	maxSuggestionCount = 3
	// A rival needs this share of the best reading's probability to be worth a look. A rival that
	// is a more plausible word, such as a book's term, needs far less.
	minRivalShare          = 0.1
	minPlausibleRivalShare = 0.001
	minCostSaving          = 1.5
	// extraPriorWeight makes up for the ranking's caution: it leaves a rare or unknown word as it
	// is unless the evidence is clear, because that word may be a technical term.
	extraPriorWeight = 0.5
)

// Suggest returns up to three replacements for the first of readings, likeliest first, and whether
// the first replacement is likelier than that reading.
func (d Decoder) Suggest(readings []Reading) (suggestions []string, isFirstLikelier bool) {
	best := readings[0]
	bestCost := d.computeCost(best.Text, wordPosition{})
	for _, rival := range readings[1:] {
		share, costSaving := rival.Probability/best.Probability, bestCost-d.computeCost(rival.Text, wordPosition{})
		isMorePlausible := costSaving >= minCostSaving && share >= minPlausibleRivalShare
		if len(suggestions) == maxSuggestionCount || (share < minRivalShare && !isMorePlausible) {
			continue
		}
		if len(suggestions) == 0 {
			isFirstLikelier = share*math.Exp(extraPriorWeight*costSaving) > 1
		}
		suggestions = append(suggestions, rival.Text)
	}
	return suggestions, isFirstLikelier
}
