package builtindrafter

import (
	"cmp"
	"slices"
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
	takesArticle := s.takesArticle(answer)
	isSeen := map[string]bool{}
	for _, other := range s.sentences {
		for _, chunk := range findNounChunks(other.tokens) {
			term, key := chunk.words, chunk.words.getKey()
			if isSeen[key] || term.isPlural() != answer.isPlural() || answer.isName() {
				continue
			}
			isSeen[key] = true
			if s.isQuizTerm(term) && s.takesArticle(term) == takesArticle && !s.mayAlsoBeRight(term, answer, about) {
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

// mayAlsoBeRight is true for a term of the same statement, a longer or shorter form of answer, and
// a term that is defined through answer or the reverse, as osmosis is through diffusion.
func (s *source) mayAlsoBeRight(term, answer phrase, about sentence) bool {
	termHead, answerHead := term[len(term)-1].lower, answer[len(answer)-1].lower
	// "forest" and "rainforest"
	isCompoundOfOther := termHead != answerHead && (strings.HasSuffix(termHead, answerHead) || strings.HasSuffix(answerHead, termHead))
	if isCompoundOfOther || isNested(term, answer) || containsTerm(about.tokens, term) {
		return true
	}
	termDefinition, _ := s.getDefinition(term)
	answerDefinition, _ := s.getDefinition(answer)
	return containsTerm(termDefinition.getMeaningOpening(), answer) || containsTerm(answerDefinition.getMeaningOpening(), term)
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
	termDefinition, isDefined := s.getDefinition(term)
	answerDefinition, _ := s.getDefinition(answer)
	score := s.termWeights[term.getKey()]
	for _, isAlike := range []bool{
		containsAnyStem(term.listStems(), answer.listStems()),
		strings.HasSuffix(termHead, answerHead[max(0, len(answerHead)-suffixLength):]),
		len(term) == len(answer),
		isDefined,
		containsAnyStem(termDefinition.meaning.listStems(), answerDefinition.meaning.listStems()),
		containsAnyStem(termDefinition.getMeaningOpening().listStems(), answerDefinition.getMeaningOpening().listStems()),
	} {
		if isAlike {
			score++
		}
	}
	return score
}

// takesArticle tells countable things ("the aorta") from processes and substances ("osmosis").
func (s *source) takesArticle(term phrase) bool {
	if defined, isDefined := s.getDefinition(term); isDefined {
		return len(defined.subject) > len(defined.term)
	}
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
