package builtindrafter

import (
	"fmt"
	"regexp"
	"slices"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

const (
	// A topic sentence outside these bounds says too little, or holds its own details. In tokens.
	minTopicSentenceLength = 6
	maxTopicSentenceLength = 30
	// minSupportingCount applies to a claim that is not plainly the topic sentence of its paragraph.
	minSupportingCount = 2
	minClaimStemCount  = 4
	// supportBonus is the score for each sentence that takes up the claim.
	supportBonus = 0.5
)

// draftTopicSentencePrompts asks for the details behind the claim that opens a passage.
func draftTopicSentencePrompts(s *source) []candidate {
	var candidates []candidate
	for _, passage := range s.listPassages() {
		first := passage.sentences[0]
		claim := cutAtClauseEnd(first.tokens)
		supportingCount := countSupportingSentences(claim, passage.sentences[1:])
		if supportingCount == 0 || first.IsListItem || !s.isExplainableClaim(claim) {
			continue
		}
		score := supportBonus * float64(supportingCount)
		if first.IsParagraphStart && isGeneralization(claim) {
			score += explanationPriority
		} else if supportingCount < minSupportingCount || !s.statesLastingTruth(claim) || !keepsToSubject(claim, passage) {
			continue
		}
		opening := "A friend who is new to the subject reads"
		if found, isFound := s.findLesson(passage); isFound {
			opening += fmt.Sprintf(", in the lesson on “%s”", found.title)
		}
		candidates = append(candidates, s.newSectionCandidate(passage, score, studyengine.Item{
			Mode:   studyengine.ItemModeTeaching,
			Prompt: fmt.Sprintf("%s: “%s” Explain it in your own words, with supporting details.", opening, formatSentence(claim)),
		}))
	}
	return candidates
}

// keepsToSubject reports whether the second sentence of passage continues with the subject of claim.
func keepsToSubject(claim phrase, passage section) bool {
	parsed, _ := parseClause(claim)
	return countSupportingSentences(parsed.subject, passage.sentences[1:2]) > 0
}

// statesLastingTruth is true for a short claim about a central term that is not one step of a story or an example.
func (s *source) statesLastingTruth(claim phrase) bool {
	parsed, isParsed := parseClause(claim)
	isDefining := beForms[parsed.verb.lower] && articles[parsed.rest.getToken(0).lower]
	isGeneral := parsed.verb.tag != "VBD" && (!parsed.subject.startsWith("the") || parsed.subject.findWords("of a") < 0 && len(parsed.subject) > 2)
	return isParsed && len(claim) <= maxQuestionLength && s.namesCentralTerm(parsed.subject) && (isGeneralization(claim) || isGeneral && !isDefining)
}

// generalizationStems show that a sentence sums up, judges or explains, so that details follow it.
var generalizationStems = textanalysis.ListContentStems(textanalysis.SplitWords(`
	advance affect argue basis cause challenge change common complex concept contribute controversial criticism crucial
	decline depend develop differ difference different diverse diversity dominate effect enable essential evidence explain explanation
	factor framework fundamental impact important improve increase influence influential necessary numerous
	promote realize reason reform regard reject role significant struggle suffer theory threaten transform
	variety various vary vital widespread characterise characterize critical favor favour oppose opposition rooted revolutionise
	revolutionize consequence advantage ensure determine require weaken strengthen encourage emphasise emphasize`))

func isGeneralization(claim phrase) bool {
	return slices.ContainsFunc(claim, func(word token) bool {
		return !word.isCapitalized() && containsAnyStem(generalizationStems, word.stems)
	})
}

// bareFactWords show that a sentence only names, locates or adds something.
var bareFactWords = textanalysis.NewWordSet(`example examples instance refers referred likewise drawn called named name located situated born also his her son daughter wife husband`)

var strayWordsPattern = regexp.MustCompile(`[A-Z]{4,} [A-Z]{4,}|[‹›•�]`)

// isExplainableClaim rejects a sentence that reports one figure, name or event, and so leaves nothing to explain.
func (s *source) isExplainableClaim(tokens phrase) bool {
	verbIndex := slices.IndexFunc(tokens, token.isFiniteVerb)
	if len(tokens) < minTopicSentenceLength || len(tokens) > maxTopicSentenceLength || verbIndex < 1 || tokens.getLast().hasTag("WRB", "IN", "CC", "WDT") {
		return false
	}
	hasFigure := containsFigure(tokens) || slices.ContainsFunc(tokens, func(word token) bool { return monthNames[word.lower] && word.isCapitalized() })
	// "X is important" gives too little to explain, and "X because Y" explains itself.
	isOpen := len(tokens[verbIndex:].listStems()) >= minClaimStemCount && tokens.findWords("because") < 0 && tokens.findWords(":") < 0
	// The words of a key-word box run into the first sentence below it.
	hasStrayWords := strayWordsPattern.MatchString(tokens.String())
	// "Brazil is a large and diverse country" only describes its subject.
	isPortrait := tokens[:verbIndex].isName() && beForms[tokens[verbIndex].lower] && articles[tokens.getToken(verbIndex+1).lower] && remarkNouns[tokens.getLast().lower]
	return isOpen && !isPortrait && !hasStrayWords && !tokens.getLast().isQuote() && !hasFigure && !tokens.containsAny(bareFactWords) && s.namesCentralTerm(tokens) && s.isQuotable(tokens)
}

// isQuotable is isSelfContained for a sentence that is only quoted, and so can have any grammar.
func (s *source) isQuotable(tokens phrase) bool {
	subject := tokens
	if verbIndex := slices.IndexFunc(tokens, token.isFiniteVerb); verbIndex > 0 {
		subject = tokens[:verbIndex]
	}
	return !tokens.refersToContext() && !tokens.containsAny(sequenceWords) && !hasDemonstrative(tokens) && !hasBareReference(tokens) && !tokens.containsAny(pronouns) &&
		tokens.hasBalancedQuotes() && !s.isGarbled(tokens) && (s.isSpecific(subject) || subject.startsWith("there")) && !s.hasUnintroducedReference(subject)
}

// countSupportingSentences counts the sentences that take up a word of claim, or refer back.
func countSupportingSentences(claim phrase, sentences []sentence) int {
	return len(slices.DeleteFunc(slices.Clone(sentences), func(next sentence) bool {
		return !next.RefersBack() && !next.isExample && !containsAnyStem(next.tokens.listStems(), claim.listStems())
	}))
}
