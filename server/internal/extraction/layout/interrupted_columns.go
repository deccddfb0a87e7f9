package layout

import "slices"

// orderAcrossInterruption orders sections in which columns of text run on past a box, a figure or a
// table that spans them. Only their sentences show it, so it returns nil unless that order joins more.
func (a *analysis) orderAcrossInterruption(sections [][]*block) []*block {
	findTextColumns := func(section []*block) [][]*block { return filter(groupIntoColumns(section), hasProse) }
	hasTextColumns := func(section []*block) bool { return len(findTextColumns(section)) > 1 }
	upperIndex := slices.IndexFunc(sections, hasTextColumns)
	lowerIndex := upperIndex + 1 + slices.IndexFunc(sections[upperIndex+1:], hasTextColumns)
	if upperIndex < 0 || lowerIndex <= upperIndex+1 {
		return nil
	}
	upper, lower := findTextColumns(sections[upperIndex]), findTextColumns(sections[lowerIndex])
	text := slices.Concat(sections[upperIndex], sections[lowerIndex])
	columns := groupIntoColumns(text)
	if len(lower) != len(upper) || len(filter(columns, hasProse)) != len(upper) {
		return nil
	}
	var columnWise [][]*block
	for index := range upper {
		columnWise = append(columnWise, upper[index], lower[index])
	}
	if countBrokenSentences(columnWise) >= countBrokenSentences(slices.Concat(upper, lower)) {
		return nil
	}
	return slices.Concat(
		a.orderBlocks(slices.Concat(sections[:upperIndex]...)),
		a.orderColumns(columns),
		a.orderBlocks(slices.Concat(sections[upperIndex+1:lowerIndex]...)),
		a.orderBlocks(slices.Concat(sections[lowerIndex+1:]...)),
	)
}

// countBrokenSentences returns how often one of columns ends in mid-sentence and the next does not
// start in lower case, or the reverse.
func countBrokenSentences(columns [][]*block) int {
	getLines := func(column []*block) []*textLine {
		return sortBy(collectLines(filter(column, func(b *block) bool { return !b.isFloating })), getTop)
	}
	count := 0
	for index, column := range columns[1:] {
		previous, next := getLines(columns[index]), getLines(column)
		if len(previous) > 0 && len(next) > 0 && endsSentence(getLast(previous).text) == startsInLowerCase(next[0].text) {
			count++
		}
	}
	return count
}
