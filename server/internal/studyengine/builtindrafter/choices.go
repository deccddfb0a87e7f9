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

// quizTerm is a term with what comparing it with another needs.
type quizTerm struct {
	words phrase
	key   string
	// articleBalance is its uses with an article minus those without. It tells countable things
	// ("the aorta") from processes and substances ("osmosis").
	articleBalance int
	// meaningStems and classStems come from its definition, and from that definition's opening.
	meaningStems, classStems []string
}

func (s *source) newQuizTerm(words phrase) quizTerm {
	term := quizTerm{words: words, key: words.getKey()}
	if defined, isDefined := s.definitionByKey[term.key]; isDefined {
		term.articleBalance = len(defined.subject) - len(defined.term)
		term.meaningStems, term.classStems = defined.meaning.listStems(), defined.getMeaningOpening().listStems()
	}
	return term
}

func (s *source) collectQuizTerms() []quizTerm {
	var terms []quizTerm
	indexByText := map[string]int{}
	for _, other := range s.sentences {
		for _, chunk := range findNounChunks(other.tokens) {
			if !s.isQuizTerm(chunk.words) {
				continue
			}
			text := chunk.words.joinLower()
			if _, isSeen := indexByText[text]; !isSeen {
				indexByText[text], terms = len(terms), append(terms, s.newQuizTerm(chunk.words))
			}
			switch term := &terms[indexByText[text]]; {
			case term.meaningStems != nil: // Its definition shows the usage.
			case other.tokens.getToken(chunk.start-1).hasTag("DT", "PRP$"):
				term.articleBalance++
			default:
				term.articleBalance--
			}
		}
	}
	return terms
}

// findWrongTerms returns the pages' terms that fit the grammar of answerWords and cannot also be
// right, most plausible first. minSimilarityCount is a lower bound on countSimilarities.
func (s *source) findWrongTerms(answerWords phrase, about sentence, minSimilarityCount float64) []string {
	if answerWords.isName() {
		return nil
	}
	answer, text := s.newQuizTerm(answerWords), answerWords.joinLower()
	if index := slices.IndexFunc(s.quizTerms, func(term quizTerm) bool { return term.key == answer.key && term.words.joinLower() == text }); index >= 0 {
		answer = s.quizTerms[index]
	}
	statementKey := about.tokens.getKey()
	var ranked []quizTerm
	scoreByKey := map[string]float64{}
	for _, term := range s.quizTerms {
		fitsGrammar := term.words.isPlural() == answerWords.isPlural() && (term.articleBalance > 0) == (answer.articleBalance > 0)
		similarityCount := countSimilarities(term, answer)
		if fitsGrammar && similarityCount >= minSimilarityCount && !containsKey(statementKey, term.key) && !mayAlsoBeRight(term, answer) {
			ranked, scoreByKey[term.key] = append(ranked, term), s.termWeights[term.key]+similarityCount
		}
	}
	slices.SortStableFunc(ranked, func(first, second quizTerm) int { return cmp.Compare(scoreByKey[second.key], scoreByKey[first.key]) })
	var selected []phrase
	var texts []string
	for _, next := range ranked {
		if len(selected) < maxWrongChoiceCount && !slices.ContainsFunc(selected, func(other phrase) bool { return isNested(other, next.words) }) {
			selected, texts = append(selected, next.words), append(texts, next.words.String())
		}
	}
	return texts
}

func (t quizTerm) getHead() string {
	return t.words[len(t.words)-1].lower
}

// mayAlsoBeRight is true for a longer or shorter form of answer ("forest", "rainforest"), and for a
// term that is defined as a kind of answer or the reverse, as osmosis is a kind of diffusion.
func mayAlsoBeRight(term, answer quizTerm) bool {
	includes := func(whole, part quizTerm) bool {
		isCompound := whole.getHead() != part.getHead() && strings.HasSuffix(whole.getHead(), part.getHead())
		return isCompound || containsKey(whole.key, part.key) || containsKey(strings.Join(whole.classStems, " "), part.key)
	}
	return includes(term, answer) || includes(answer, term)
}

// countSimilarities counts the signs that term is the same kind of thing as answer.
func countSimilarities(term, answer quizTerm) float64 {
	const suffixLength = 3
	count := 0.0
	for _, isAlike := range []bool{
		containsAnyStem(term.words.listStems(), answer.words.listStems()),
		strings.HasSuffix(term.getHead(), answer.getHead()[max(0, len(answer.getHead())-suffixLength):]),
		len(term.words) == len(answer.words),
		term.meaningStems != nil,
		containsAnyStem(term.meaningStems, answer.meaningStems),
		containsAnyStem(term.classStems, answer.classStems),
	} {
		if isAlike {
			count++
		}
	}
	return count
}
