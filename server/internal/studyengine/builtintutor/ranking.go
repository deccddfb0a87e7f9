package builtintutor

import (
	"cmp"
	"maps"
	"regexp"
	"slices"
	"strings"

	"dogear/server/internal/studyengine/retrieval"
	"dogear/server/internal/studyengine/textanalysis"
)

// minSupportProbability admits a further sentence that might be the answer instead.
const minSupportProbability = 0.01

// rankSentences returns the sentences worth showing for a covered finding, best first.
func (c *composer) rankSentences(found finding, asked intent) []int {
	isShort := len(found.query.Terms) <= maxTopicTermCount
	isAboutTopic := isShort && (asked == intentDefinition || asked == intentHow ||
		len(found.query.Terms) == 1 && found.query.AnswerType == retrieval.AnswerTypeAny)
	if isAboutTopic {
		if ranked := c.rankTopicSentences(found); len(ranked) > 0 {
			return ranked
		}
	}
	var ranked []int
	for rank, match := range found.Matches {
		// A short question that one sentence matches in full needs no partial matches beside it.
		isOutclassed := isShort && found.Matches[0].Coverage >= fullCoverage && match.Coverage < fullCoverage &&
			!c.document.IsSameParagraph(found.Matches[0].SentenceIndex, match.SentenceIndex)
		if rank == 0 || match.Probability >= minSupportProbability && !isOutclassed {
			ranked = append(ranked, match.SentenceIndex)
		}
	}
	ranked = removeAll(append(ranked, c.findComplements(found, ranked[0])...), nil)
	if asked == intentWhy && isShort {
		// A short question matches many sentences about equally; one that gives a reason should lead.
		if index := slices.IndexFunc(takeFirst(ranked, matchCounts.standard), c.givesReason); index > 0 {
			return moveToFront(ranked, ranked[index:index+1])
		}
	}
	return ranked
}

// findComplements returns the sentences of lead's paragraph that hold a term that lead lacks.
func (c *composer) findComplements(found finding, lead int) []int {
	leadWords := c.document.Sentences[lead].Words
	var complements []int
	for _, match := range found.Matches {
		if c.document.IsSameParagraph(lead, match.SentenceIndex) &&
			found.countMatchedStems(slices.Concat(leadWords, c.document.Sentences[match.SentenceIndex].Words)) > found.countMatchedStems(leadWords) {
			complements = append(complements, match.SentenceIndex)
		}
	}
	return complements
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
		// "The cell membrane" is not the topic of a sentence that has "membrane" and, later, "cell".
		if !opensSection && !found.isPhraseOf(sentence) {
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
