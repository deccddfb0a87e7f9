package layout

func getLast[T any](items []T) T { return items[len(items)-1] }

func partition[T any](items []T, isMatch func(T) bool) (matches, others []T) {
	for _, item := range items {
		if isMatch(item) {
			matches = append(matches, item)
		} else {
			others = append(others, item)
		}
	}
	return matches, others
}

func filter[T any](items []T, isMatch func(T) bool) []T {
	var matches []T
	for _, item := range items {
		if isMatch(item) {
			matches = append(matches, item)
		}
	}
	return matches
}

// getShare returns the fraction of items that match, or 0 for no items.
func getShare[T any](items []T, isMatch func(T) bool) float64 {
	return float64(len(filter(items, isMatch))) / float64(max(len(items), 1))
}

// getWeightedMedian returns the median of getValue, or 0 for no items.
func getWeightedMedian[T any](items []T, getValue, getWeight func(T) float64) float64 {
	remainingWeight := 0.0
	for _, item := range items {
		remainingWeight += getWeight(item) / 2
	}
	median := 0.0
	for _, item := range sortBy(items, getValue) {
		median = getValue(item)
		if remainingWeight -= getWeight(item); remainingWeight <= 0 {
			break
		}
	}
	return median
}

// getMedian returns the median of getValue, or 0 for no items.
func getMedian[T any](items []T, getValue func(T) float64) float64 {
	return getWeightedMedian(items, getValue, func(T) float64 { return 1 })
}
