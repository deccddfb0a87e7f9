package textanalysis

import (
	"cmp"
	"math"
	"slices"
	"strings"

	"dogear/server/internal/lexicon"
)

const (
	maxKeyTermWordCount = 3
	// A heading or a definition counts as this many further occurrences of a term.
	headingOccurrenceBonus    = 3
	definitionOccurrenceBonus = 2
	// maxNestedShare drops a term that mostly occurs inside one longer term, as "plasma" does
	// inside "plasma membrane".
	maxNestedShare = 0.7
)

// KeyTerm is a noun phrase that the document is about.
type KeyTerm struct {
	// Text is the term as first written, in lower case unless it is a name.
	Text string
	// Key is the term's MakePhraseKey.
	Key   string
	Score float64
	// SentenceIndexes has one entry for each occurrence, in reading order.
	SentenceIndexes []int
}

// SpecialistRarity is the least rarity of a word outside the 11,000 most frequent.
const SpecialistRarity = 0.8

// MeasureRarity returns how rare word is in general English, from 0.4 for the most frequent
// words to 1 for a word that the lexicon lacks.
func MeasureRarity(word Word, dictionary *lexicon.Lexicon) float64 {
	level, isKnown := dictionary.GetLevel(word.Folded)
	switch {
	case !isKnown:
		return 1
	case level <= lexicon.LevelMostCommon:
		return 0.4
	case level <= lexicon.LevelCommon:
		return 0.6
	case level <= lexicon.LevelGeneral:
		return SpecialistRarity
	default:
		return 0.9
	}
}

// FindKeyTerms returns the document's key terms, most important first. definitions is the
// result of FindDefinitions.
func (d *Document) FindKeyTerms(definitions []Definition, dictionary *lexicon.Lexicon) []KeyTerm {
	candidates := d.collectPhrases()
	for _, definition := range definitions {
		if candidate, isFound := candidates[definition.Key]; isFound {
			candidate.bonusCount += definitionOccurrenceBonus
			candidate.isNoun = true
		}
	}
	markNestedPhrases(candidates)

	var terms []KeyTerm
	for key, candidate := range candidates {
		if score := candidate.calculateScore(dictionary); score > 0 {
			terms = append(terms, KeyTerm{
				Text:            candidate.formatText(dictionary),
				Key:             key,
				Score:           score,
				SentenceIndexes: candidate.sentenceIndexes,
			})
		}
	}
	slices.SortFunc(terms, func(first, second KeyTerm) int {
		return cmp.Or(cmp.Compare(second.Score, first.Score), cmp.Compare(first.Key, second.Key))
	})
	return terms
}

// phrase is a sequence of content words that may be a key term.
type phrase struct {
	words           []Word
	text            string
	sentenceIndexes []int
	bonusCount      int
	// isNoun is set once the phrase was seen where only a noun phrase can stand.
	isNoun   bool
	isNested bool
	// hasReliableCase is set once text comes from inside a sentence, where a capital marks a name.
	hasReliableCase bool
}

func (d *Document) collectPhrases() map[string]*phrase {
	phrases := map[string]*phrase{}
	for sentenceIndex := range d.Sentences {
		sentence := &d.Sentences[sentenceIndex]
		for start := range sentence.Words {
			key := sentence.Words[start].Stem
			for end := start + 1; end <= start+maxKeyTermWordCount && extendsPhrase(sentence, start, end-1); end++ {
				if end > start+1 {
					key += " " + sentence.Words[end-1].Stem
				}
				candidate := phrases[key]
				if candidate == nil {
					candidate = &phrase{}
					phrases[key] = candidate
				}
				candidate.addOccurrence(sentence, start, end)
			}
		}
	}
	return phrases
}

// extendsPhrase reports whether the word at wordIndex belongs to the phrase that begins at start.
func extendsPhrase(sentence *Sentence, start, wordIndex int) bool {
	if wordIndex >= len(sentence.Words) {
		return false
	}
	word := sentence.Words[wordIndex]
	if word.IsStopWord || word.IsNumber() || len(word.Text) == 1 || vagueTermWords[word.Folded] {
		return false
	}
	if wordIndex == start {
		return true
	}
	separator := sentence.Text[sentence.Words[wordIndex-1].ByteEnd:word.ByteStart]
	return separator == " " || separator == "-"
}

func (p *phrase) addOccurrence(sentence *Sentence, start, end int) {
	words := sentence.Words[start:end]
	if !p.hasReliableCase {
		p.words, p.text = words, sentence.Text[words[0].ByteStart:words[len(words)-1].ByteEnd]
		p.hasReliableCase = start > 0 && !sentence.IsHeading
	}
	p.sentenceIndexes = append(p.sentenceIndexes, sentence.Index)
	isDelimited := !extendsPhrase(sentence, start, end)
	if sentence.IsHeading && isDelimited {
		p.bonusCount += headingOccurrenceBonus
	}
	if isDelimited && start > 0 && nounPrecedingWords[sentence.Words[start-1].Folded] {
		p.isNoun = true
	}
}

func markNestedPhrases(phrases map[string]*phrase) {
	for key, longer := range phrases {
		_, withoutFirst, hasSeveralWords := strings.Cut(key, " ")
		if !hasSeveralWords || !longer.isNoun || longer.countOccurrences() < 2 {
			continue
		}
		for _, shorterKey := range []string{withoutFirst, key[:strings.LastIndexByte(key, ' ')]} {
			shorter := phrases[shorterKey]
			if float64(len(longer.sentenceIndexes)) > maxNestedShare*float64(len(shorter.sentenceIndexes)) {
				shorter.isNested = true
			}
		}
	}
}

func (p *phrase) countOccurrences() int {
	return len(p.sentenceIndexes) + p.bonusCount
}

// calculateScore returns 0 for a phrase that is not a key term.
func (p *phrase) calculateScore(dictionary *lexicon.Lexicon) float64 {
	lastWord := p.words[len(p.words)-1].Folded
	if !p.isNoun || p.isNested || strings.HasSuffix(lastWord, "ed") && !strings.HasSuffix(lastWord, "eed") {
		return 0
	}
	rarity := 0.0
	for _, word := range p.words {
		rarity = max(rarity, MeasureRarity(word, dictionary))
	}
	if p.countOccurrences() == 1 && (rarity < SpecialistRarity || len(p.words) > 1) {
		return 0
	}
	return rarity * math.Cbrt(float64(len(p.words))) * math.Log(0.5+float64(p.countOccurrences()))
}

func (p *phrase) formatText(dictionary *lexicon.Lexicon) string {
	if p.hasReliableCase {
		return p.text
	}
	return LowerCommonWords(p.text, dictionary)
}

// LowerCommonWords returns text from a heading or a sentence's start as it would be written
// inside a sentence. Names, which the lexicon lacks, and acronyms keep their capitals.
func LowerCommonWords(text string, dictionary *lexicon.Lexicon) string {
	var lowered strings.Builder
	offset := 0
	for _, word := range SplitWords(text) {
		isAcronym := len(word.Text) > 1 && len(word.Text) <= maxAcronymLength && word.Text == strings.ToUpper(word.Text)
		if word.IsStopWord || dictionary.Contains(word.Folded) && !isAcronym {
			lowered.WriteString(text[offset:word.ByteStart] + strings.ToLower(word.Text))
			offset = word.ByteEnd
		}
	}
	return lowered.String() + text[offset:]
}

const maxAcronymLength = 4
