package aidterms

import (
	"regexp"
	"slices"
	"strings"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

const (
	minListItemCount = 3
	maxItemWordCount = 6
)

const enumerationItem = `(?:(?:the|an?) )?[\pL-]+(?: [\pL-]+){0,2}`

var (
	// enumerationPattern matches "prophase, metaphase and anaphase". Its first and last groups may hold extra words.
	enumerationPattern  = regexp.MustCompile(`(` + enumerationItem + `)((?:, ` + enumerationItem + `?)+?),? (?:and|or) (` + enumerationItem + `)`)
	announcementPattern = regexp.MustCompile(`: |\bthree\b`)
	articlePattern      = regexp.MustCompile(`^(?i:the|an?) `)
	labelEndPattern     = regexp.MustCompile(`[:;,(]|\.(?: |$)| [–—-] `)
)

// findLists returns the bulleted lists and the enumerations inside sentences. Three phrases with a
// comma and an "and" are often clauses, so they count only if announced or mostly key terms.
func findLists(document *textanalysis.Document, countKeyTerms func(list []string) int) [][]string {
	var lists [][]string
	var items []string
	for _, sentence := range document.Sentences {
		if sentence.IsListItem {
			items = append(items, removeArticle(labelEndPattern.Split(sentence.Text, 2)[0]))
		} else if sentence.IsParagraphStart {
			lists, items = append(lists, items), nil
		}
		enumeration := parseEnumeration(sentence.Text)
		if len(enumeration) > minListItemCount || announcementPattern.MatchString(sentence.Text) || countKeyTerms(enumeration) > 1 {
			lists = append(lists, enumeration)
		}
	}
	return slices.DeleteFunc(append(lists, items), func(list []string) bool { return !isMemorableList(list) })
}

func parseEnumeration(sentence string) []string {
	if !strings.Contains(sentence, ", ") { // Far cheaper than the pattern.
		return nil
	}
	match := enumerationPattern.FindStringSubmatch(sentence)
	if match == nil {
		return nil
	}
	var innerItems []string
	wordLimit := 1
	for _, item := range strings.Split(match[2], ", ")[1:] {
		words := strings.Fields(removeArticle(item))
		if slices.ContainsFunc(words, isStopWord) {
			return nil
		}
		innerItems, wordLimit = append(innerItems, strings.Join(words, " ")), max(wordLimit, len(words))
	}
	// Nothing marks where the outer items begin and end, so the length of the inner ones is the guide.
	firstWords := strings.Fields(match[1])
	slices.Reverse(firstWords)
	firstWords = takeContentWords(firstWords, wordLimit)
	slices.Reverse(firstWords)
	lastWords := takeContentWords(strings.Fields(removeArticle(match[3])), maxItemWordCount)
	if len(lastWords) > wordLimit+1 {
		return nil
	}
	return slices.Concat([]string{strings.Join(firstWords, " ")}, innerItems, []string{strings.Join(lastWords, " ")})
}

func takeContentWords(words []string, maxWordCount int) []string {
	if stopIndex := slices.IndexFunc(words, isStopWord); stopIndex >= 0 {
		words = words[:stopIndex]
	}
	return words[:min(len(words), maxWordCount)]
}

func isStopWord(text string) bool {
	key := textanalysis.MakePhraseKey(textanalysis.SplitWords(text))
	return key == "" || key == "includ"
}

func removeArticle(text string) string {
	return articlePattern.ReplaceAllString(strings.TrimSpace(text), "")
}

func isMemorableList(items []string) bool {
	isUnusable := func(item string) bool {
		return GetInitial(item) == "" || len(item) > maxTermByteCount || len(strings.Fields(item)) > maxItemWordCount
	}
	distinctCount := len(slices.Compact(slices.Sorted(slices.Values(items))))
	return distinctCount == len(items) && len(items) >= minListItemCount && len(items) <= studyengine.MaxAidTermCount &&
		!slices.ContainsFunc(items, isUnusable)
}

// selectBestLists prefers long lists of key terms, and drops a list that starts like a better one.
func selectBestLists(document *textanalysis.Document, keyTerms []textanalysis.KeyTerm) [][]string {
	isKeyTerm := map[string]bool{}
	for _, term := range keyTerms {
		isKeyTerm[term.Key] = true
	}
	countKeyTerms := func(list []string) int {
		count := 0
		for _, item := range list {
			if isKeyTerm[textanalysis.MakePhraseKey(textanalysis.SplitWords(item))] {
				count++
			}
		}
		return count
	}
	scoreList := func(list []string) int { return len(list) + countKeyTerms(list) }
	lists := findLists(document, countKeyTerms)
	slices.SortStableFunc(lists, func(first, second []string) int { return scoreList(second) - scoreList(first) })
	var selected [][]string
	for _, list := range lists {
		isRepeat := slices.ContainsFunc(selected, func(other []string) bool { return slices.Equal(other[:2], list[:2]) })
		if !isRepeat && len(selected) < maxSuggestedListCount {
			selected = append(selected, list)
		}
	}
	return selected
}
