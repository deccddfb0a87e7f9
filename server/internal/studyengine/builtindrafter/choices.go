package builtindrafter

import (
	"cmp"
	"slices"
	"strconv"
	"strings"

	"dogear/server/internal/studyengine"
)

const (
	minWrongChoiceCount = 2
	maxWrongChoiceCount = 3
)

// arrangeChoices returns the answer shuffled among the best wrong choices, or nil if they are too few.
func arrangeChoices(item studyengine.Item, wrongChoices []string) []string {
	if len(wrongChoices) < minWrongChoiceCount {
		return nil
	}
	choices := append([]string{item.AnswerKey}, wrongChoices[:min(len(wrongChoices), maxWrongChoiceCount)]...)
	return studyengine.ShuffleChoices(item.Prompt, choices)
}

// findWrongTerms returns the pages' terms that fit the grammar of answer and cannot also be right,
// most plausible first.
func (s *source) findWrongTerms(answer phrase, about sentence) []string {
	type rankedTerm struct {
		term  phrase
		score float64
	}
	var ranked []rankedTerm
	isSeen := map[string]bool{}
	for _, other := range s.sentences {
		for _, chunk := range findNounChunks(other.tokens) {
			term, key := chunk.words, chunk.words.getKey()
			if isSeen[key] || term.isPlural() != answer.isPlural() || answer.isName() {
				continue
			}
			isSeen[key] = true
			if s.isQuizTerm(term) && !s.mayAlsoBeRight(term, answer, about) {
				ranked = append(ranked, rankedTerm{term, s.measurePlausibility(term, answer)})
			}
		}
	}
	slices.SortStableFunc(ranked, func(first, second rankedTerm) int { return cmp.Compare(second.score, first.score) })
	var selected []phrase
	var texts []string
	for _, next := range ranked {
		if !slices.ContainsFunc(selected, func(other phrase) bool { return isNested(other, next.term) }) {
			selected, texts = append(selected, next.term), append(texts, next.term.String())
		}
	}
	return texts
}

// mayAlsoBeRight is true for a term of the same sentence, a longer or shorter form of answer, and
// a term that is defined through answer or the reverse, as osmosis is through diffusion.
func (s *source) mayAlsoBeRight(term, answer phrase, about sentence) bool {
	if isNested(term, answer) || containsTerm(splitTokens(about.Text), term) {
		return true
	}
	return slices.ContainsFunc(s.definitions, func(other definition) bool {
		tokens := s.sentences[other.SentenceIndex].tokens
		return other.Key == answer.getKey() && containsTerm(tokens, term) || other.Key == term.getKey() && containsTerm(tokens, answer)
	})
}

func containsTerm(tokens, term phrase) bool {
	return strings.Contains(" "+tokens.getKey()+" ", " "+term.getKey()+" ")
}

func isNested(first, second phrase) bool {
	return containsTerm(first, second) || containsTerm(second, first)
}

// measurePlausibility counts the signs that term is the same kind of thing as answer.
func (s *source) measurePlausibility(term, answer phrase) float64 {
	const suffixLength = 3
	termHead, answerHead := term[len(term)-1].lower, answer[len(answer)-1].lower
	score := s.termWeights[term.getKey()]
	for _, isAlike := range []bool{
		containsAnyStem(term.listStems(), answer.listStems()),
		strings.HasSuffix(termHead, answerHead[max(0, len(answerHead)-suffixLength):]),
		len(term) == len(answer),
		s.takesArticle(term) == s.takesArticle(answer),
		s.takesArticle(term) == s.takesArticle(answer) && slices.ContainsFunc(s.definitions, func(other definition) bool { return other.Key == term.getKey() }),
	} {
		if isAlike {
			score++
		}
	}
	return score
}

// takesArticle tells countable things ("the aorta") from processes and substances ("osmosis").
func (s *source) takesArticle(term phrase) bool {
	words, balance := term.joinLower(), 0
	for _, other := range s.sentences {
		if index := other.tokens.findWords(words); other.tokens.getToken(index-1).hasTag("DT", "PRP$") {
			balance++
		} else if index >= 0 {
			balance--
		}
	}
	return balance > 0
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
