package builtingrader

import (
	"slices"

	"dogear/server/internal/studyengine/textanalysis"
)

var (
	// orderingWords are the function words whose two sides cannot be exchanged.
	orderingWords = textanalysis.NewWordSet(`than into before after`)
	// symmetricStems relate their two sides in the same way.
	symmetricStems = textanalysis.ListContentStems(textanalysis.SplitWords(`
		equal equivalent similar different combine react mix join meet connect link relate correlate plus times multiplied`))
)

// swapsRoles reports whether "A attacks B" became "B attacks A", or "A turns X into Y" became "A turns Y into X".
func swapsRoles(stated, source clause) bool {
	for sourceIndex, pivot := range source.words {
		statedIndex := slices.IndexFunc(stated.words, func(word textanalysis.Word) bool { return word.Stem == pivot.Stem })
		if statedIndex < 0 || pivot.IsStopWord && !orderingWords[pivot.Folded] || slices.Contains(symmetricStems, pivot.Stem) {
			continue
		}
		sourceLeft, sourceLink, sourceRight := splitAround(source.words, sourceIndex)
		statedLeft, statedLink, statedRight := splitAround(stated.words, statedIndex)
		// Another link, as in "B is attacked by A", reverses the relation as well.
		if sourceLink == statedLink && exchangesSides(sourceLeft, sourceRight, statedLeft, statedRight) && !isCoordinated(source.words, sourceIndex) {
			return true
		}
	}
	return false
}

// splitAround returns the content stems on either side of the word at index, and the function word that links it to the right side.
func splitAround(words []textanalysis.Word, index int) (left []string, link string, right []string) {
	if index+1 < len(words) && words[index+1].IsStopWord && !articles[words[index+1].Folded] {
		link = words[index+1].Folded
	}
	return textanalysis.ListContentStems(words[:index]), link, textanalysis.ListContentStems(words[index+1:])
}

// exchangesSides reports whether the words next to the pivot crossed over, both ways.
func exchangesSides(sourceLeft, sourceRight, statedLeft, statedRight []string) bool {
	if len(sourceLeft) == 0 || len(sourceRight) == 0 || len(statedLeft) == 0 || len(statedRight) == 0 {
		return false
	}
	isOnlyIn := func(stem string, present, absent []string) bool {
		return slices.Contains(present, stem) && !slices.Contains(absent, stem)
	}
	return isOnlyIn(sourceLeft[len(sourceLeft)-1], statedRight, statedLeft) && isOnlyIn(sourceRight[0], statedLeft, statedRight) &&
		isOnlyIn(statedLeft[len(statedLeft)-1], sourceRight, sourceLeft) && isOnlyIn(statedRight[0], sourceLeft, sourceRight)
}

var conjunctions = textanalysis.NewWordSet(`and or`)

// isCoordinated reports whether the word at index is near an "and", and so may be an entry of a list, whose order is free.
func isCoordinated(words []textanalysis.Word, index int) bool {
	const maxDistance = 3
	return containsAnyWord(words[max(0, index-maxDistance):min(len(words), index+maxDistance+1)], conjunctions)
}
