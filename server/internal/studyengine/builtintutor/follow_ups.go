package builtintutor

import (
	"regexp"
	"slices"
	"strings"

	"dogear/server/internal/studyengine"
)

const (
	simplerDefinitionCount = 3
	// minSimplerCoverageShare keeps a shorter sentence only if it matches nearly as well as the best.
	minSimplerCoverageShare = 0.9
	// minRelatedCoverage admits a sentence as further detail on a query.
	minRelatedCoverage = 0.5
	minClauseWordCount = 4
	// contextRadius is the number of sentences shown on each side of a regenerated answer's lead.
	contextRadius = 2
)

var moreCounts = countByDepth{brief: 2, standard: 3, detailed: 5}

// composeSimpler gives the shortest sentence that answers, clause by clause, then the pages'
// definitions of its terms.
func (c *composer) composeSimpler(asked resolvedQuestion) answer {
	found := c.findAnswer(asked.query)
	var candidates []int
	switch {
	case asked.isAboutLastAnswer:
		candidates = c.listLastCitedSentences()
	case found.isCovered:
		candidates = takeFirst(c.rankSentences(found, intentDefinition), 1)
	}
	if len(candidates) == 0 && len(asked.query.Terms) == 0 {
		candidates = c.selectSummaryPoints(c.document.Sentences, nil, summaryCounts.brief)
	}
	if len(candidates) == 0 {
		return c.composeRefusal(found)
	}
	composed := answer{title: "Put simply", boldStems: c.selectBoldStems(found)}
	composed.addSection(section{layout: layoutClauses, sentenceIndexes: c.addAntecedents([]int{c.findShortest(candidates, found)})})
	c.addDefinitions(&composed, simplerDefinitionCount)
	return composed
}

// findShortest returns the shortest candidate that stands alone and matches about as well as the
// first. A definition is never swapped for a shorter mention of its term.
func (c *composer) findShortest(candidates []int, found finding) int {
	coverages := map[int]float64{}
	for _, match := range found.Matches {
		coverages[match.SentenceIndex] = match.Coverage
	}
	shortest := candidates[0]
	if len(found.query.Terms) <= 1 {
		return shortest
	}
	for _, definition := range c.getDefinitions() {
		if definition.SentenceIndex == shortest {
			return shortest
		}
	}
	for _, candidate := range candidates[1:] {
		sentence := c.document.Sentences[candidate]
		isComparable := coverages[candidate] >= minSimplerCoverageShare*coverages[candidates[0]] && sentence.IsStatement() && !sentence.RefersBack()
		if isComparable && len(sentence.Words) < len(c.document.Sentences[shortest].Words) {
			shortest = candidate
		}
	}
	return shortest
}

var (
	// An aside has a space inside it, unlike "(G1)" or the "(x)" of a formula.
	asidePattern          = regexp.MustCompile(` \(\pL{2,}[^()]* [^()]*\)`)
	clauseBoundaryPattern = regexp.MustCompile(`[;:] |, (?:while|whereas|but|so|which|because|although) `)
)

// splitClauses removes the asides of a sentence and splits it before each further clause.
func splitClauses(text string) []string {
	text = asidePattern.ReplaceAllString(text, "")
	var clauses []string
	start := 0
	for _, boundary := range clauseBoundaryPattern.FindAllStringIndex(text, -1) {
		clause, rest := text[start:boundary[0]+1], text[boundary[0]+2:]
		if len(strings.Fields(clause)) >= minClauseWordCount && len(strings.Fields(rest)) >= minClauseWordCount {
			clauses = append(clauses, clause)
			start = boundary[0] + 2
		}
	}
	return append(clauses, text[start:])
}

// composeMore continues the last answer with sentences that the session has not shown.
func (c *composer) composeMore(asked resolvedQuestion) answer {
	cited := c.listCitedSentences(c.request.History)
	if len(asked.query.Terms) == 0 {
		composed := c.composeSummary(asked.query, cited)
		composed.title = "More from " + c.describePages()
		return replaceIfEmpty(composed)
	}
	found := c.findAnswer(asked.query)
	if !found.isCovered {
		return c.composeRefusal(found)
	}
	lead := c.rankSentences(found, intentDefinition)[0]
	if lastCited := c.listLastCitedSentences(); asked.isAboutLastAnswer && len(lastCited) > 0 {
		lead = lastCited[0]
	}
	var rest, mentions []int
	for next := lead; c.document.IsSameParagraph(lead, next); next++ {
		rest = append(rest, next)
	}
	for _, match := range found.Matches {
		if match.Coverage >= minRelatedCoverage || c.document.IsSameParagraph(lead, match.SentenceIndex) {
			mentions = append(mentions, match.SentenceIndex)
		}
	}
	slices.Sort(mentions)
	unseen := slices.DeleteFunc(removeAll(slices.Concat(rest, mentions), cited), c.isLeadIn)
	composed := answer{title: "More from your pages", boldStems: c.selectBoldStems(found)}
	composed.addSection(section{sentenceIndexes: c.addAntecedents(takeFirst(unseen, c.getCount(moreCounts)))})
	return replaceIfEmpty(composed)
}

func replaceIfEmpty(composed answer) answer {
	if len(composed.sections) > 0 {
		return composed
	}
	return newNoteAnswer("That’s everything", "The chosen pages say no more about this.")
}

// composeAlternative answers Regenerate when the usual answer is the one being replaced: a summary
// takes other points, and any other answer shows its best sentence in context.
func (c *composer) composeAlternative(asked resolvedQuestion, usual answer) answer {
	shown := usual.listSentenceIndexes()
	alternative := answer{boldStems: usual.boldStems}
	if asked.intent == intentSummary {
		alternative = c.composeSummary(asked.query, shown)
	} else {
		lead := shown[0]
		surrounding := []int{lead}
		for sentenceIndex := lead - contextRadius; sentenceIndex <= lead+contextRadius; sentenceIndex++ {
			if c.document.IsSameParagraph(lead, sentenceIndex) {
				surrounding = append(surrounding, sentenceIndex)
			}
		}
		alternative.title = "Page " + c.getPageLabel(c.document.Sentences[lead].PageIndex) + ", in context"
		alternative.addSection(section{sentenceIndexes: surrounding})
	}
	if len(removeAll(alternative.listSentenceIndexes(), shown)) > 0 {
		return alternative
	}
	usual.sections = slices.Insert(usual.sections, 0, section{note: "I looked again, and this is still the best that the chosen pages have."})
	return usual
}

func (c *composer) listCitedSentences(turns []studyengine.Turn) []int {
	var sentenceIndexes []int
	for _, turn := range turns {
		for _, citation := range turn.Citations {
			if sentenceIndex, isFound := c.document.FindCitedSentence(citation); isFound {
				sentenceIndexes = append(sentenceIndexes, sentenceIndex)
			}
		}
	}
	return sentenceIndexes
}

func (c *composer) listLastCitedSentences() []int {
	return c.listCitedSentences(c.request.History[max(0, len(c.request.History)-1):])
}

// moveCitedLast puts the sentences that the session has shown after the others.
func (c *composer) moveCitedLast(sentenceIndexes []int) []int {
	return moveToFront(sentenceIndexes, removeAll(sentenceIndexes, c.listCitedSentences(c.request.History)))
}
