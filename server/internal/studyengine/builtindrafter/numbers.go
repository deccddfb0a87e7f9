package builtindrafter

import (
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

var (
	yearPattern     = regexp.MustCompile(`^(?:1\d|20)\d\d$`)
	quantityPattern = regexp.MustCompile(`^(?:[3-9]|[1-9]\d{1,2})(?:\.\d)?$`)
)

// parseCount returns the value of a word from "two" to "twenty", or 0.
func parseCount(word token) int {
	if count := slices.Index(textanalysis.NumberWords, word.lower); count > 1 {
		return count
	}
	return 0
}

// draftCountQuestions turns "The heart has four chambers" into "How many chambers does the heart have?".
func draftCountQuestions(s *source, statement sentence) []candidate {
	introduction, _, _ := statement.tokens.cutAround(":")
	parsed, isParsed := parseClause(introduction)
	countWords := textanalysis.NumberWords
	count := parseCount(parsed.rest.getToken(0))
	if !isParsed || count == 0 || beForms[parsed.verb.lower] || introduction.containsAny(incidentalListWords) || !s.isSelfContained(introduction) {
		return nil
	}
	chunks := findNounChunks(parsed.rest)
	if len(chunks) != 1 || chunks[0].start != 1 || len(chunks[0].words) != len(parsed.rest)-1 ||
		!s.isCentral(chunks[0].words) && !partNouns[chunks[0].words.getLast().lower] {
		return nil
	}
	parsed.rest = nil
	inverted, isInverted := s.formatInverted(parsed)
	item := studyengine.Item{Mode: studyengine.ItemModeQuiz, Prompt: fmt.Sprintf("How many %s %s?", chunks[0].words, inverted), AnswerKey: countWords[count]}
	nearbyCounts := slices.Concat(countWords[max(2, count-2):count], countWords[count+1:min(len(countWords), count+4)])
	if item.Choices = arrangeChoices(item, studyengine.ShuffleChoices(item.Prompt, nearbyCounts)); !isInverted || item.Choices == nil {
		return nil
	}
	return []candidate{s.newCandidate(statement, factPriority, item)}
}

// milestoneStems name the events whose year or author is worth remembering.
var milestoneStems = textanalysis.ListContentStems(textanalysis.SplitWords(`
	abolish adopt annex coin conquer crown declare defeat discover enact establish formed founded independence invade invent
	partition passed proclaim prove ratify rebellion revolution signed treaty unify war`))

// isMilestone reports whether the verb or the subject of a clause names such an event.
func isMilestone(parsed clause) bool {
	predicate := phrase{parsed.verb}
	if beForms[parsed.verb.lower] {
		predicate = parsed.rest[:min(len(parsed.rest), 2)]
	}
	if parsed.rest.startsWith("away") {
		return false
	}
	isBoundary := parsed.verb.lower == "began" || parsed.verb.lower == "started" || parsed.verb.lower == "ended" || parsed.rest.startsWith("signed")
	return containsAnyStem(milestoneStems, predicate.listStems()) || isBoundary && containsAnyStem(milestoneStems, parsed.subject.listStems())
}

// isLastingProperty is true for a present fact about a key term, and false for a statistic about a place or a company.
func (s *source) isLastingProperty(parsed clause) bool {
	return parsed.verb.hasTag("VBZ", "VBP") && s.termWeights[parsed.subject.getKey()] > 0 && isTerm(parsed.subject.removeArticle()) &&
		parsed.isSimple() && !slices.ContainsFunc(parsed.subject, token.isCapitalized)
}

// draftNumberGaps asks for the only year of a milestone, or the only quantity in a property of a key term.
func draftNumberGaps(s *source, statement sentence, tokens phrase) []candidate {
	parsed, _ := parseClause(tokens)
	isDatedMilestone := isMilestone(parsed) && parsed.verb.tag == "VBD" && s.namesCentralName(tokens) && !s.hasUnintroducedReference(tokens) &&
		!parsed.rest.startsWith("that") && len(tokens) <= maxQuestionLength
	item := studyengine.Item{Mode: studyengine.ItemModeQuiz}
	if index := findOnlyMatch(tokens, yearPattern); index > 0 && isDatedMilestone && introducesYear(tokens[:index]) &&
		!tokens.getToken(index+1).hasTag("NN", "NNS", "CC") {
		item.Prompt = strings.Replace(formatGapPrompt(tokens, index, index+1), gapInstruction, "Fill in the year: ", 1)
		item.AnswerKey = tokens[index].text
	} else if index := findOnlyMatch(tokens, digitPattern); s.isLastingProperty(parsed) && isQuantity(tokens, index) {
		item.Prompt, item.AnswerKey = formatGapPrompt(tokens, index, index+1), tokens[index].text
		if item.Choices = arrangeChoices(item, listWrongQuantities(item.AnswerKey, tokens[index+1])); item.Choices == nil {
			return nil
		}
	} else {
		return nil
	}
	gap := s.newCandidate(statement, 0, item)
	gap.topic = "number" // One for each page.
	return []candidate{gap}
}

var digitPattern = regexp.MustCompile(`\d`)

// findOnlyMatch returns the index of the token that matches pattern, or -1 unless exactly one does.
func findOnlyMatch(tokens phrase, pattern *regexp.Regexp) int {
	isMatch := func(word token) bool { return pattern.MatchString(word.text) }
	index := slices.IndexFunc(tokens, isMatch)
	if slices.ContainsFunc(tokens[index+1:], isMatch) {
		return -1
	}
	return index
}

// introducesYear is true after "in" or "in March". A year after "by" or "since" dates a statistic, and no event.
func introducesYear(before phrase) bool {
	last := before[len(before)-1]
	return last.lower == "in" || monthNames[last.lower] && before.getToken(len(before)-2).lower == "in"
}

func isQuantity(tokens phrase, index int) bool {
	number, unit := tokens.getToken(index), tokens.getToken(index+1)
	return index > 0 && quantityPattern.MatchString(number.text) && number.hasSpaceBefore && !tokens[index-1].isNoun() &&
		!unit.isCapitalized() && (unit.tag == "NNS" || unit.text == "%" || unit.lower == "percent")
}

// listWrongQuantities returns multiples of number. Which ones depends on the number, so that the
// right choice is not always the middle value.
func listWrongQuantities(number string, unit token) []string {
	const maxPercentage = 100
	value, err := strconv.ParseFloat(number, 64)
	if err != nil {
		return nil
	}
	_, decimals, _ := strings.Cut(number, ".")
	isPercentage := unit.text == "%" || strings.HasPrefix(unit.lower, "per")
	var quantities []string
	for _, factor := range studyengine.ShuffleChoices(number, []float64{0.2, 0.4, 0.6, 1.5, 2, 3}) {
		text := strconv.FormatFloat(value*factor, 'f', len(decimals), 64)
		if value*factor >= 1.5 && text != number && !slices.Contains(quantities, text) && (!isPercentage || value*factor < maxPercentage) {
			quantities = append(quantities, text)
		}
	}
	return quantities
}

// periodPattern matches a year, a decade or an ordinal.
var periodPattern = regexp.MustCompile(`^(?:(?:1\d|20)\d\ds?|\d+(?:st|nd|rd|th))$`)

// containsFigure reports whether tokens have a number that is not a date, as the sentences of a calculation do.
func containsFigure(tokens phrase) bool {
	return slices.ContainsFunc(tokens, func(word token) bool {
		return digitPattern.MatchString(word.text[:1]) && !periodPattern.MatchString(word.text)
	})
}
