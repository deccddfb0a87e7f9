package builtindrafter

import (
	"cmp"
	"slices"
	"strings"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

const (
	minWrongChoiceCount = 2
	maxWrongChoiceCount = 3
	// minSimilarityCount keeps out a heading or a named term that a learner rules out at a glance.
	minSimilarityCount = 2
)

// arrangeChoices returns the answer shuffled among the best wrong choices, or nil if they are too few.
func arrangeChoices(item studyengine.Item, wrongChoices []string) []string {
	if len(wrongChoices) < minWrongChoiceCount {
		return nil
	}
	choices := append([]string{item.AnswerKey}, wrongChoices[:min(len(wrongChoices), maxWrongChoiceCount)]...)
	return studyengine.ShuffleChoices(item.Prompt, choices)
}

// listTaughtTerms returns each term that the pages define, name or have as a heading. The last two kinds have no meaning.
func (s *source) listTaughtTerms() []definition {
	terms := slices.Clone(s.definitions)
	for _, next := range s.sentences {
		named, isNamed := findNaming(next.tokens)
		subject := named.subject
		if next.IsHeading {
			subject = s.findInProse(splitTokens(removeHeadingNumber(next.Text)).removeArticle())
		}
		found := newDefinition(next, s.lowerTitleCase(subject), nil)
		isListed := slices.ContainsFunc(terms, func(other definition) bool { return other.key == found.key })
		if (isNamed && !named.isAlias || next.IsHeading) && isTerm(found.term) && !isListed && !found.term.containsAny(furnitureWords) && !s.isGarbled(found.term) {
			terms = append(terms, found)
		}
	}
	return terms
}

// findInProse returns a heading as a sentence has it, in that sentence's case and with its tags, or nil.
func (s *source) findInProse(title phrase) phrase {
	words := title.joinLower()
	for _, next := range s.sentences {
		for _, chunk := range findNounChunks(next.tokens) {
			if len(chunk.words) == len(title) && chunk.words.joinLower() == words {
				return chunk.words
			}
		}
	}
	return nil
}

// findWrongTerms returns the taught terms that fit the grammar of the answer and cannot also be right, most similar first.
func (s *source) findWrongTerms(answer definition) []string {
	others := slices.DeleteFunc(slices.Clone(s.getTaughtTerms()), func(other definition) bool {
		return other.term.containsName() || other.term.isPlural() != answer.term.isPlural() || other.meaning == nil &&
			countSimilarities(other, answer) < minSimilarityCount ||

			containsKey(answer.statement.key, other.key) || mayAlsoBeRight(other, answer) || s.areAliases(other.term, answer.term)
	})
	slices.SortStableFunc(others, func(first, second definition) int {
		return cmp.Compare(countSimilarities(second, answer), countSimilarities(first, answer))
	})
	texts := make([]string, len(others))
	for index, other := range others {
		texts[index] = other.term.String()
	}
	return texts
}

// mayAlsoBeRight is true for a longer or shorter form of answer ("forest", "rainforest"), and for a
// term that is defined as a kind of answer or the reverse, as osmosis is a kind of diffusion.
func mayAlsoBeRight(other, answer definition) bool {
	includes := func(whole, part definition) bool {
		wholeHead, partHead := whole.term.getLast().lower, part.term.getLast().lower
		isCompound := wholeHead != partHead && strings.HasSuffix(wholeHead, partHead)
		return isCompound || containsKey(whole.key, part.key) || containsTerm(whole.meaning[:findClassIndex(whole.meaning)+1], part.term)
	}
	return includes(other, answer) || includes(answer, other) || isRewording(other.term, answer.term)
}

// isRewording is true for "soil erosion" and "erosion of soil", and for "magnetic substances" and "soft magnetic materials".
func isRewording(first, second phrase) bool {
	sharesModifier := len(first) > 1 && len(second) > 1 && first[len(first)-2].lower == second[len(second)-2].lower && first[len(first)-2].isAdjective() &&
		(genericNouns[first.getLast().getSingular()] || genericNouns[second.getLast().getSingular()])
	return sharesModifier || !addsInformation(first.String(), second, 1) || !addsInformation(second.String(), first, 1)
}

var genericNouns = textanalysis.NewWordSet(`material substance method technique process system`)

// countSimilarities counts the signs that two terms name the same kind of thing.
func countSimilarities(first, second definition) int {
	const suffixLength = 3
	secondHead, count := second.term.getLast().lower, 0
	for _, isAlike := range []bool{
		containsAnyStem(first.term.listStems(), second.term.listStems()),
		strings.HasSuffix(first.term.getLast().lower, secondHead[max(0, len(secondHead)-suffixLength):]),
		first.statement.PageIndex == second.statement.PageIndex,
		containsAnyStem(first.meaning.listStems(), second.meaning.listStems()),
		len(first.term) == len(second.term),
		first.getClass().lower == second.getClass().lower,
	} {
		if isAlike {
			count++
		}
	}
	return count
}
