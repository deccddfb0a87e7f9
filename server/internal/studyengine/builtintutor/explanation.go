package builtintutor

import (
	"cmp"
	"maps"
	"regexp"
	"slices"
	"strings"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/retrieval"
	"dogear/server/internal/studyengine/textanalysis"
)

const (
	// minAnswerability is below one half because a wrong refusal hides the answer, while a wrong
	// answer is a quote that the learner can judge.
	minAnswerability = 0.4
	// fullCoverage allows for rounding in a sum of weights.
	fullCoverage = 0.999
	// minSupportProbability admits a further sentence that might be the answer instead.
	minSupportProbability = 0.01
	// maxTopicTermCount separates "What is active transport?" from a question about a fact.
	maxTopicTermCount = 3
	maxBoldTermCount  = 4
)

var (
	matchCounts      = countByDepth{brief: 1, standard: 3, detailed: 5}
	followingCounts  = countByDepth{brief: 0, standard: 1, detailed: 3}
	definitionCounts = countByDepth{brief: 0, standard: 0, detailed: 3}
)

// aspectWords name a side of a subject. Pages describe that side without using the word.
var aspectWords = textanalysis.NewWordSet(`
	function functions role purpose job point importance important matter matters work works use uses used useful
	main need needed occur occurs types stages steps parts ways features properties different made know`)

// finding is the outcome of searching the pages for a query.
type finding struct {
	retrieval.Result
	query     retrieval.Query
	isCovered bool
}

// findAnswer searches for query and, if the pages lack part of it, again without its aspect words.
func (c *composer) findAnswer(query retrieval.Query) finding {
	found := c.search(query)
	subjectTerms := slices.DeleteFunc(slices.Clone(query.Terms), func(term textanalysis.Word) bool { return aspectWords[term.Folded] })
	if found.isCovered && len(found.AbsentTerms) == 0 || len(subjectTerms) == len(query.Terms) || len(subjectTerms) == 0 || len(subjectTerms) > maxTopicTermCount {
		return found
	}
	return c.search(query.WithOnlyTerms(subjectTerms))
}

func (c *composer) search(query retrieval.Query) finding {
	result := c.index.Search(query)
	isCovered := len(result.Matches) > 0 && (result.Answerability >= minAnswerability || result.Matches[0].Coverage >= fullCoverage)
	return finding{Result: result, query: query, isCovered: isCovered}
}

// composeExplanation answers a question about a fact, a reason, a process, a list or a term.
func (c *composer) composeExplanation(asked question) answer {
	found := c.findAnswer(asked.query)
	if !found.isCovered {
		return c.composeRefusal(found)
	}
	ranked := c.rankSentences(found, asked.intent)
	lead := ranked[0]
	composed := answer{boldStems: c.selectBoldStems(found), ranked: takeFirst(ranked, c.getCount(matchCounts))}

	items := c.findListItems(lead, asked.intent)
	passage := []int{lead}
	if len(items) == 0 {
		passage = append(passage, c.findFollowingSentences(lead, asked.intent)...)
		for next := slices.Max(passage) + 1; slices.Contains(composed.ranked, next) && c.document.IsSameParagraph(lead, next); next++ {
			passage = append(passage, next)
		}
	}
	composed.addSection(section{sentenceIndexes: c.addAntecedents(passage)})
	composed.addSection(section{layout: layoutList, sentenceIndexes: items})
	related := removeAll(composed.ranked, composed.listSentenceIndexes())
	composed.addSection(section{heading: "Related", sentenceIndexes: c.addAntecedents(related)})
	c.addDefinitions(&composed, c.getCount(definitionCounts))
	return composed
}

// rankSentences returns the sentences worth showing for a covered finding, best first.
func (c *composer) rankSentences(found finding, asked intent) []int {
	isAboutTopic := len(found.query.Terms) <= maxTopicTermCount && (asked == intentDefinition || asked == intentHow ||
		len(found.query.Terms) == 1 && found.query.AnswerType == retrieval.AnswerTypeAny)
	if isAboutTopic {
		if ranked := c.rankTopicSentences(found); len(ranked) > 0 {
			return ranked
		}
	}
	var ranked []int
	for rank, match := range found.Matches {
		if rank == 0 || match.Probability >= minSupportProbability {
			ranked = append(ranked, match.SentenceIndex)
		}
	}
	if asked == intentWhy && len(found.query.Terms) <= maxTopicTermCount {
		// A short question matches many sentences about equally; one that gives a reason should lead.
		if index := slices.IndexFunc(takeFirst(ranked, matchCounts.standard), c.givesReason); index > 0 {
			return moveToFront(ranked, ranked[index:index+1])
		}
	}
	return ranked
}

var reasonPattern = regexp.MustCompile(`(?i)\b(?:because|due to|so that|, since|the reason|caused by|this is why)\b`)

func (c *composer) givesReason(sentenceIndex int) bool {
	return reasonPattern.MatchString(c.document.Sentences[sentenceIndex].Text)
}

// Scores of a sentence as the description of a topic.
const (
	definitionScore     = 4
	subjectScore        = 2
	sectionOpeningScore = 1.5
	statementScore      = 1
	// subjectWordCount is how far into a sentence its subject is looked for.
	subjectWordCount = 3
)

// rankTopicSentences orders the sentences that name the whole topic by how well they introduce it.
// The fitted ranking cannot: to it they all match equally.
func (c *composer) rankTopicSentences(found finding) []int {
	scores := map[int]float64{}
	for _, match := range found.Matches {
		sentence := c.document.Sentences[match.SentenceIndex]
		opensSection := sentence.Index > 0 && c.document.Sentences[sentence.Index-1].IsHeading &&
			found.countMatchedStems(c.document.Sentences[sentence.Index-1].Words) >= len(found.query.Terms)
		if match.Coverage < found.Matches[0].Coverage*fullCoverage && !opensSection || len(found.AbsentTerms) > 0 {
			continue
		}
		// The probability breaks ties.
		scores[sentence.Index] = match.Probability
		if opensSection {
			scores[sentence.Index] += sectionOpeningScore
		}
		if found.isSubjectOf(sentence) {
			scores[sentence.Index] += subjectScore
		}
		if sentence.IsStatement() {
			scores[sentence.Index] += statementScore
		}
	}
	for _, definition := range c.getDefinitions() {
		if termWords := textanalysis.SplitWords(definition.Term); found.isSamePhrase(termWords) {
			scores[definition.SentenceIndex] += definitionScore
		}
	}
	ranked := sortByScore(scores)
	if len(ranked) == 0 {
		return nil
	}
	// A lead-in such as "There are three kinds:" says nothing without its list.
	return append(ranked[:1], slices.DeleteFunc(ranked[1:], c.isLeadIn)...)
}

func (c *composer) isLeadIn(sentenceIndex int) bool {
	return strings.HasSuffix(c.document.Sentences[sentenceIndex].Text, ":")
}

func sortByScore(scores map[int]float64) []int {
	return slices.SortedFunc(maps.Keys(scores), func(first, second int) int {
		return cmp.Or(cmp.Compare(scores[second], scores[first]), first-second)
	})
}

func (f finding) countMatchedStems(words []textanalysis.Word) int {
	matched := map[string]bool{}
	for _, word := range words {
		if f.MatchedStems[word.Stem] {
			matched[word.Stem] = true
		}
	}
	return len(matched)
}

func (f finding) isSamePhrase(words []textanalysis.Word) bool {
	termCount := len(f.query.Terms)
	return len(textanalysis.ListContentStems(words)) == termCount && f.countMatchedStems(words) == termCount
}

// isSubjectOf reports whether sentence opens with the topic, and not with a longer term that
// ends in it: "Facilitated diffusion needs…" is not about diffusion.
func (f finding) isSubjectOf(sentence textanalysis.Sentence) bool {
	for _, word := range takeFirst(sentence.Words, subjectWordCount) {
		if !word.IsStopWord {
			return f.MatchedStems[word.Stem]
		}
	}
	return false
}

// findFollowingSentences returns the sentences after lead that carry its explanation on.
func (c *composer) findFollowingSentences(lead int, asked intent) []int {
	var following []int
	for next := lead + 1; len(following) < c.getCount(followingCounts) && c.document.IsSameParagraph(lead, next); next++ {
		isExplanation := asked != intentFact && c.document.Sentences[next].RefersBack() || asked == intentHow
		if !isExplanation && c.request.Depth != studyengine.DepthDetailed {
			break
		}
		following = append(following, next)
	}
	return following
}

// addAntecedents appends the sentences without which the selected ones are incomplete: the one
// that an opening "It" refers to, and the other half of a sentence that spans two pages.
func (c *composer) addAntecedents(selected []int) []int {
	completed := slices.Clone(selected)
	for _, sentenceIndex := range selected {
		sentence := c.document.Sentences[sentenceIndex]
		if sentence.IsContinuation || sentence.RefersBack() && c.document.IsSameParagraph(sentenceIndex-1, sentenceIndex) {
			completed = append(completed, sentenceIndex-1)
		}
		if next := sentenceIndex + 1; next < len(c.document.Sentences) && c.document.Sentences[next].IsContinuation {
			completed = append(completed, next)
		}
	}
	return completed
}

const maxListItemCount = 12

var itemCountsByWord = map[string]int{"two": 2, "three": 3, "four": 4, "five": 5, "six": 6, "seven": 7}

// findListItems returns the items of the list that lead introduces: marked items below it or, for
// a question about a list or a process, as many sentences as it announces ("There are three stages.").
func (c *composer) findListItems(lead int, asked intent) []int {
	sentence := c.document.Sentences[lead]
	var items []int
	if !sentence.IsListItem && (asked == intentList || c.isLeadIn(lead)) {
		for _, next := range takeFirst(c.document.Sentences[lead+1:], maxListItemCount) {
			if !next.IsListItem && (len(items) == 0 || next.IsParagraphStart) {
				break
			}
			if next.IsListItem {
				items = append(items, next.Index)
			}
		}
	}
	if len(items) > 0 || asked != intentList && asked != intentHow {
		return items
	}
	for _, word := range sentence.Words {
		// A colon or "and" after the count means that the sentence names the items itself.
		rest := sentence.Text[word.ByteEnd:]
		if strings.Contains(rest, ": ") || strings.Contains(rest, " and ") {
			continue
		}
		for next := lead + 1; len(items) < itemCountsByWord[word.Folded] && c.document.IsSameParagraph(lead, next); next++ {
			items = append(items, next)
		}
	}
	return items
}

// addDefinitions appends the pages' definitions of the terms that the answer uses.
func (c *composer) addDefinitions(composed *answer, maxCount int) {
	if maxCount == 0 {
		return
	}
	shown := composed.listSentenceIndexes()
	var usedKeys []string
	for _, sentenceIndex := range shown {
		usedKeys = append(usedKeys, textanalysis.MakePhraseKey(c.document.Sentences[sentenceIndex].Words))
	}
	usedText := " " + strings.Join(usedKeys, " | ") + " "

	var selected []int
	isDefined := map[string]bool{}
	for _, definition := range c.getDefinitions() {
		isNeeded := !isDefined[definition.Key] && strings.Contains(usedText, " "+definition.Key+" ")
		isDefined[definition.Key] = true
		if isNeeded && !slices.Contains(shown, definition.SentenceIndex) && len(selected) < maxCount {
			selected = append(selected, definition.SentenceIndex)
			composed.boldKeys = append(composed.boldKeys, definition.Key)
		}
	}
	composed.addSection(section{heading: "Words to know", layout: layoutList, sentenceIndexes: selected})
}

// selectBoldStems returns the stems of the query's rarest terms and of their variants.
func (c *composer) selectBoldStems(found finding) map[string]bool {
	terms := slices.Clone(found.query.Terms)
	slices.SortStableFunc(terms, func(first, second textanalysis.Word) int {
		return cmp.Compare(textanalysis.MeasureRarity(second, c.dictionary), textanalysis.MeasureRarity(first, c.dictionary))
	})
	boldStems := maps.Clone(found.MatchedStems)
	for _, term := range terms[min(maxBoldTermCount, len(terms)):] {
		delete(boldStems, term.Stem)
	}
	return boldStems
}
