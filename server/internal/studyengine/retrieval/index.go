package retrieval

import (
	"cmp"
	"math"
	"strings"

	"dogear/server/internal/lexicon"
	"dogear/server/internal/studyengine/textanalysis"
)

const (
	// variantMatchStrength is the credit for a related form or a misspelling of a term.
	variantMatchStrength = 0.7
	// minVariantLength keeps short stems, which have many unrelated neighbours, exact.
	minVariantLength = 4
	// minSharedPrefixLength relates "conquer" to "conquest" but not "contract" to "contrast".
	minSharedPrefixLength = 6
)

// Index is an inverted index of a document's sentences.
type Index struct {
	Document   *textanalysis.Document
	dictionary *lexicon.Lexicon
	// sentenceIndexesByStem lists each sentence once for a stem, in reading order.
	sentenceIndexesByStem map[string][]int
}

// NewIndex indexes document. The lexicon tells rare words from common ones.
func NewIndex(document *textanalysis.Document, dictionary *lexicon.Lexicon) *Index {
	sentenceIndexesByStem := map[string][]int{}
	for _, sentence := range document.Sentences {
		for _, word := range sentence.Words {
			indexes := sentenceIndexesByStem[word.Stem]
			if !word.IsStopWord && (len(indexes) == 0 || indexes[len(indexes)-1] != sentence.Index) {
				sentenceIndexesByStem[word.Stem] = append(indexes, sentence.Index)
			}
		}
	}
	return &Index{Document: document, dictionary: dictionary, sentenceIndexesByStem: sentenceIndexesByStem}
}

// termMatches records where one term of a query occurs.
type termMatches struct {
	word textanalysis.Word
	// rarity is the term's rarity in general English.
	rarity float64
	// recurrence is the chance that the answering paragraph repeats the term.
	recurrence float64
	// specificity is the term's rarity in the document.
	specificity float64
	// weight combines the three.
	weight float64
	// Each map gives the strength of the match: 1 for the term's stem, less for a variant.
	byStem      map[string]float64
	bySentence  map[int]float64
	byParagraph map[int]float64
	byPage      map[int]float64
	byHeading   map[string]float64
	// isParaphrased holds the sentences that have a paraphrase of the term.
	isParaphrased map[int]bool
}

func (x *Index) matchTerm(word textanalysis.Word, statistics WordStatistics) termMatches {
	matches := termMatches{
		word:          word,
		rarity:        cmp.Or(statistics.Rarity[word.Stem], x.estimateRarity(word)),
		recurrence:    cmp.Or(statistics.Recurrence[word.Stem], estimateRecurrence(word)),
		byStem:        x.findMatchingStems(word),
		bySentence:    map[int]float64{},
		byParagraph:   map[int]float64{},
		byPage:        map[int]float64{},
		byHeading:     map[string]float64{},
		isParaphrased: map[int]bool{},
	}
	for stem, strength := range matches.byStem {
		for _, sentenceIndex := range x.sentenceIndexesByStem[stem] {
			sentence := &x.Document.Sentences[sentenceIndex]
			raiseValue(matches.bySentence, sentenceIndex, strength)
			raiseValue(matches.byParagraph, sentence.ParagraphIndex, strength)
			raiseValue(matches.byPage, sentence.PageIndex, strength)
			if sentence.IsHeading {
				raiseValue(matches.byHeading, sentence.Text, strength)
			}
		}
	}
	for _, stem := range statistics.Paraphrases[word.Stem] {
		for _, sentenceIndex := range x.sentenceIndexesByStem[stem] {
			matches.isParaphrased[sentenceIndex] = true
		}
	}
	// The inverse document frequency is scaled to at most 1, so that the models hold for any
	// number of pages. The offset keeps it meaningful for a document of a few sentences.
	sentenceCount := float64(len(x.Document.Sentences) + smallDocumentOffset)
	matches.specificity = math.Log(sentenceCount/float64(max(len(matches.bySentence), 1))) / math.Log(sentenceCount)
	matches.weight = matches.specificity * math.Sqrt(matches.rarity*matches.recurrence)
	return matches
}

const smallDocumentOffset = 10

// estimateRarity stands in for a stem without statistics, which is therefore rather rare.
func (x *Index) estimateRarity(word textanalysis.Word) float64 {
	return (1 + textanalysis.MeasureRarity(word, x.dictionary)) / 2
}

// Recurrence of a stem without statistics: a name or a number can hardly be paraphrased.
const (
	nameRecurrence = 0.9
	wordRecurrence = 0.7
)

func estimateRecurrence(word textanalysis.Word) float64 {
	if isName(word) || word.IsNumber() {
		return nameRecurrence
	}
	return wordRecurrence
}

// isName reports whether word has a capital that its position does not explain.
func isName(word textanalysis.Word) bool {
	return word.IsCapitalized() && !word.IsStopWord && word.ByteStart > 0
}

func raiseValue[Key comparable](values map[Key]float64, key Key, value float64) {
	values[key] = max(values[key], value)
}

func (x *Index) findMatchingStems(word textanalysis.Word) map[string]float64 {
	strengths := map[string]float64{}
	_, isInDocument := x.sentenceIndexesByStem[word.Stem]
	if isInDocument {
		strengths[word.Stem] = 1
	}
	if word.IsNumber() || len(word.Stem) < minVariantLength {
		return strengths
	}
	// A dictionary word one edit away is another word: "alkane" is not a misspelt "alkene".
	mayBeMisspelled := !isInDocument && !x.dictionary.Contains(word.Folded)
	for stem := range x.sentenceIndexesByStem {
		if stem == word.Stem || len(stem) < minVariantLength || stem[0] != word.Stem[0] {
			continue
		}
		if isRelatedForm(word.Stem, stem) || mayBeMisspelled && isOneEditApart(word.Stem, stem) ||
			!isInDocument && foldDialect(word.Stem) == foldDialect(stem) {
			strengths[stem] = variantMatchStrength
		}
	}
	return strengths
}

// maxSuffixLength is the most by which related stems differ after their shared prefix.
const maxSuffixLength = 3

// isRelatedForm reports whether two stems differ only in a short suffix.
func isRelatedForm(first, second string) bool {
	sharedLength := countSharedPrefix(first, second)
	isPrefix := sharedLength == min(len(first), len(second))
	return (isPrefix || sharedLength >= minSharedPrefixLength) && max(len(first), len(second))-sharedLength <= maxSuffixLength
}

// isOneEditApart reports whether one insertion, deletion, substitution or transposition turns
// first into second.
func isOneEditApart(first, second string) bool {
	sharedLength := countSharedPrefix(first, second)
	first, second = first[sharedLength:], second[sharedLength:]
	if first == "" || second == "" {
		return len(first)+len(second) == 1
	}
	isTransposed := len(first) > 1 && len(second) > 1 && first[0] == second[1] && first[1] == second[0] && first[2:] == second[2:]
	return isTransposed || first[1:] == second[1:] || first[1:] == second || first == second[1:]
}

func countSharedPrefix(first, second string) int {
	length := 0
	for length < min(len(first), len(second)) && first[length] == second[length] {
		length++
	}
	return length
}

// dialectReplacer maps the stems of British and American spellings to one form.
var dialectReplacer = strings.NewReplacer("our", "or", "ae", "e", "oe", "e", "ph", "f", "ter", "tr", "ber", "br", "z", "s")

func foldDialect(stem string) string {
	return strings.TrimSuffix(dialectReplacer.Replace(stem), "is")
}
