package builtintutor

import (
	"fmt"
	"math"
	"slices"
	"strings"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/retrieval"
	"dogear/server/internal/studyengine/textanalysis"
)

// Factors on a sentence's score as a summary point.
const (
	definitionFactor     = 1.5
	sectionOpeningFactor = 1.6
	paragraphStartFactor = 1.3
	dependentFactor      = 0.4
	nonStatementFactor   = 0.05
	// Each chosen sentence scales down its terms and its paragraph, so that the next says something else.
	repeatedTermFactor      = 0.35
	repeatedParagraphFactor = 0.5
	// typicalWordCount is the length up to which a sentence is not penalised.
	typicalWordCount = 20
	maxSummaryTerms  = 60
)

var (
	summaryCounts = countByDepth{brief: 2, standard: 4, detailed: 8}
	keyTermCounts = countByDepth{brief: 3, standard: 6, detailed: 10}
)

// composeSummary lists the main points of the pages, or of one topic if the query names one.
func (c *composer) composeSummary(query retrieval.Query, excluded []int) answer {
	composed := answer{title: "Summary of " + c.describePages()}
	candidates, pointCount := c.document.Sentences, c.getCount(summaryCounts)
	if len(query.Terms) > 0 {
		found := c.findAnswer(query)
		if !found.isCovered {
			return c.composeRefusal(found)
		}
		composed.title, composed.boldStems, candidates = "Summary", c.selectBoldStems(found), c.listTopicSentences(found)
	} else {
		// A longer selection gets a longer summary: twice the points for 16 times the pages.
		pointCount = int(float64(pointCount) * math.Pow(float64(len(c.document.Pages)), 0.25))
		for _, term := range takeFirst(c.getKeyTerms(), pointCount) {
			composed.boldKeys = append(composed.boldKeys, term.Key)
		}
	}
	points := c.selectSummaryPoints(candidates, excluded, pointCount)
	if len(points) == 0 && len(excluded) == 0 {
		return newNoteAnswer(composed.title, "The chosen pages have no sentences to summarise.")
	}
	c.addPointSections(&composed, c.addAntecedents(points))
	return composed
}

// listTopicSentences returns the sentences that name the topic or lie under a heading that does,
// from its introduction on. Under "Diffusion and osmosis", the text before that is about diffusion.
func (c *composer) listTopicSentences(found finding) []textanalysis.Sentence {
	introduction := c.document.Sentences[c.rankSentences(found, intentDefinition)[0]]
	var sentences []textanalysis.Sentence
	for _, match := range found.Matches {
		sentence := c.document.Sentences[match.SentenceIndex]
		isBefore := sentence.Heading == introduction.Heading && sentence.ParagraphIndex < introduction.ParagraphIndex
		isInTopic := match.Coverage >= found.Matches[0].Coverage/2 || sentence.ParagraphIndex == introduction.ParagraphIndex
		if isInTopic && (!isBefore || found.countMatchedStems(sentence.Words) > 0) {
			sentences = append(sentences, sentence)
		}
	}
	return sentences
}

// selectSummaryPoints greedily picks the sentences that hold the most key terms not yet covered.
func (c *composer) selectSummaryPoints(candidates []textanalysis.Sentence, excluded []int, count int) []int {
	terms := takeFirst(c.getKeyTerms(), maxSummaryTerms)
	termScores := make([]float64, len(terms))
	termIndexesBySentence := map[int][]int{}
	for termIndex, term := range terms {
		termScores[termIndex] = term.Score
		for _, sentenceIndex := range slices.Compact(slices.Clone(term.SentenceIndexes)) {
			termIndexesBySentence[sentenceIndex] = append(termIndexesBySentence[sentenceIndex], termIndex)
		}
	}
	factors := c.calculateSummaryFactors(candidates)
	for _, sentenceIndex := range excluded {
		delete(factors, sentenceIndex)
	}

	var points []int
	for len(points) < count {
		best, bestScore := -1, 0.0
		for _, sentence := range candidates {
			score := 1.0
			for _, termIndex := range termIndexesBySentence[sentence.Index] {
				score += termScores[termIndex]
			}
			if score *= factors[sentence.Index]; score > bestScore {
				best, bestScore = sentence.Index, score
			}
		}
		// A fragment or a label is a point only on a page that has nothing better.
		isFiller := best >= 0 && !c.document.Sentences[best].IsStatement() && len(points) > 0 && c.document.Sentences[points[0]].IsStatement()
		if best < 0 || isFiller {
			break
		}
		points = append(points, best)
		delete(factors, best)
		for _, termIndex := range termIndexesBySentence[best] {
			termScores[termIndex] *= repeatedTermFactor
		}
		for sentenceIndex := range factors {
			if c.document.IsSameParagraph(best, sentenceIndex) {
				factors[sentenceIndex] *= repeatedParagraphFactor
			}
		}
	}
	return points
}

// calculateSummaryFactors rates each candidate's form and position, whatever its terms.
func (c *composer) calculateSummaryFactors(candidates []textanalysis.Sentence) map[int]float64 {
	factors := map[int]float64{}
	for _, sentence := range candidates {
		factor := typicalWordCount / float64(max(len(sentence.Words), typicalWordCount))
		switch {
		case !sentence.IsStatement() || strings.HasSuffix(sentence.Text, ":"):
			factor *= nonStatementFactor
		case sentence.RefersBack() || sentence.IsListItem:
			factor *= dependentFactor
		case sentence.Index == 0 || c.document.Sentences[sentence.Index-1].IsHeading:
			factor *= sectionOpeningFactor
		case sentence.IsParagraphStart:
			factor *= paragraphStartFactor
		}
		factors[sentence.Index] = factor
	}
	for _, definition := range c.getDefinitions() {
		factors[definition.SentenceIndex] *= definitionFactor
	}
	return factors
}

// addPointSections lists points under the pages' own headings, where there are several and they
// do not outweigh the points.
func (c *composer) addPointSections(composed *answer, points []int) {
	var sections []section
	for _, sentenceIndex := range slices.Sorted(slices.Values(points)) {
		heading := c.document.Sentences[sentenceIndex].Heading
		if len(sections) == 0 || sections[len(sections)-1].heading != heading {
			sections = append(sections, section{heading: heading, layout: layoutList})
		}
		last := &sections[len(sections)-1]
		last.sentenceIndexes = append(last.sentenceIndexes, sentenceIndex)
	}
	if len(sections) == 1 || len(sections) >= len(points) || c.request.Depth == studyengine.DepthBrief {
		sections = []section{{layout: layoutList, sentenceIndexes: points}}
	}
	for _, pointSection := range sections {
		composed.addSection(pointSection)
	}
}

// composeKeyTerms lists the main terms, each in the sentence that defines or first uses it.
func (c *composer) composeKeyTerms() answer {
	composed := answer{title: "Key terms"}
	var sentenceIndexes []int
	for _, term := range takeFirst(c.getKeyTerms(), c.getCount(keyTermCounts)) {
		composed.boldKeys = append(composed.boldKeys, term.Key)
		if definition, isDefined := c.findDefinition(term.Key); isDefined {
			sentenceIndexes = append(sentenceIndexes, definition.SentenceIndex)
		} else if index := slices.IndexFunc(term.SentenceIndexes, c.isStatement); index >= 0 {
			sentenceIndexes = append(sentenceIndexes, term.SentenceIndexes[index])
		}
	}
	if len(sentenceIndexes) == 0 {
		return c.composeSummary(retrieval.Query{}, nil)
	}
	composed.addSection(section{layout: layoutList, sentenceIndexes: c.addAntecedents(sentenceIndexes)})
	return composed
}

func (c *composer) isStatement(sentenceIndex int) bool {
	return c.document.Sentences[sentenceIndex].IsStatement()
}

func (c *composer) findDefinition(key string) (textanalysis.Definition, bool) {
	for _, definition := range c.getDefinitions() {
		if definition.Key == key {
			return definition, true
		}
	}
	return textanalysis.Definition{}, false
}

func (c *composer) describePages() string {
	if len(c.document.Pages) == 1 {
		return "page " + c.getPageLabel(0)
	}
	return fmt.Sprintf("%d pages", len(c.document.Pages))
}
