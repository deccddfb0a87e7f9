package builtingrader

import (
	_ "embed"
	"slices"
	"strings"

	"dogear/server/internal/studyengine/textanalysis"
)

// thesaurusText has a group of synonyms on each line, or two opposite groups around a "|". It holds
// general vocabulary only: a subject's own terms have to be used as the page uses them.
//
//go:embed thesaurus.txt
var thesaurusText string

// groupsByStem numbers the groups so that the opposite of group n is group -n.
var groupsByStem = parseThesaurus(thesaurusText)

func parseThesaurus(lines string) map[string][]int {
	groups := map[string][]int{}
	for index, line := range strings.Split(lines, "\n") {
		synonyms, opposites, _ := strings.Cut(line, "|")
		for group, words := range map[int]string{index + 1: synonyms, -index - 1: opposites} {
			for _, word := range textanalysis.SplitWords(words) {
				groups[word.Stem] = append(groups[word.Stem], group)
			}
		}
	}
	return groups
}

func areSynonyms(firstStem, secondStem string) bool {
	return sharesGroup(groupsByStem[firstStem], groupsByStem[secondStem])
}

func sharesGroup(first, second []int) bool {
	return slices.ContainsFunc(first, func(group int) bool { return slices.Contains(second, group) })
}

// opposingPrefixes turn a word into its opposite when one replaces the other.
var opposingPrefixes = [][2]string{
	{"un", ""}, {"non", ""}, {"im", ""}, {"in", ""}, {"ir", ""}, {"dis", ""}, {"de", ""}, {"an", ""},
	{"hyper", "hypo"}, {"endo", "exo"}, {"intra", "extra"}, {"intra", "inter"}, {"homo", "hetero"}, {"micro", "macro"},
	{"in", "ex"}, {"im", "ex"}, {"over", "under"}, {"pre", "post"}, {"mono", "poly"}, {"uni", "multi"}, {"pro", "anti"},
}

// minPrefixedStemLength keeps "input" from being the opposite of "put".
const minPrefixedStemLength = 5

func areOpposites(firstStem, secondStem string) bool {
	for _, prefixes := range opposingPrefixes {
		if differsByPrefix(firstStem, secondStem, prefixes) || differsByPrefix(secondStem, firstStem, prefixes) {
			return true
		}
	}
	return slices.ContainsFunc(groupsByStem[firstStem], func(group int) bool { return slices.Contains(groupsByStem[secondStem], -group) })
}

func differsByPrefix(firstStem, secondStem string, prefixes [2]string) bool {
	firstRoot, hasFirstPrefix := strings.CutPrefix(firstStem, prefixes[0])
	secondRoot, hasSecondPrefix := strings.CutPrefix(secondStem, prefixes[1])
	return hasFirstPrefix && hasSecondPrefix && firstRoot == secondRoot && len(firstRoot) >= minPrefixedStemLength
}
