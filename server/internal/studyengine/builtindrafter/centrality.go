package builtindrafter

import (
	"slices"
	"strings"

	"dogear/server/internal/lexicon"
	"dogear/server/internal/studyengine/textanalysis"
)

const (
	// The pages dwell on a term that one sentence in sentencesPerMention has, or that maxRequiredMentionCount have.
	sentencesPerMention     = 25
	maxRequiredMentionCount = 3
)

// countMentions returns the number of sentences that have term.
func (s *source) countMentions(term phrase) int {
	key, count := term.getKey(), 0
	for _, other := range s.sentences {
		if containsKey(other.key, key) {
			count++
		}
	}
	return count
}

// isCentral reports whether the pages dwell on term.
func (s *source) isCentral(term phrase) bool {
	return s.countMentions(term) >= min(maxRequiredMentionCount, 1+len(s.sentences)/sentencesPerMention) || s.isInHeading(term)
}

// isInHeading reports whether a heading is term.
func (s *source) isInHeading(term phrase) bool {
	return s.headingKeys[term.getKey()]
}

// namesCentralTerm reports whether tokens mention something specific that the pages dwell on.
func (s *source) namesCentralTerm(tokens phrase) bool {
	return slices.ContainsFunc(findNounChunks(tokens), func(chunk nounChunk) bool {
		// Pages about arteries are about a coronary artery too.
		isCentralKind := len(chunk.words) > 1 && s.isScientificWord(chunk.words.getLast()) && s.isCentral(chunk.words[len(chunk.words)-1:])
		return isCentralKind || s.isCentral(chunk.words) && (len(chunk.words) > 1 || !vagueNouns[chunk.words[0].lower])
	})
}

// namesCentralName reports whether tokens name a person, an institution or an event that the pages dwell on. A
// single word is more often a place, which says little.
func (s *source) namesCentralName(tokens phrase) bool {
	return slices.ContainsFunc(findNounChunks(tokens), func(chunk nounChunk) bool {
		return chunk.words[0].isCapitalized() && (len(chunk.words) > 1 || !chunk.words.containsName()) && s.isCentral(chunk.words[max(0, len(chunk.words)-2):])
	})
}

// isAboutCentralTerm reports whether the head of a noun phrase is central. "The rate of diffusion" is about diffusion.
func (s *source) isAboutCentralTerm(nounPhrase phrase) bool {
	head, complement, _ := nounPhrase.cutAround("of")
	return s.namesCentralTerm(head) || propertyNouns[head.getLast().getSingular()] && s.namesCentralTerm(complement)
}

var propertyNouns = textanalysis.NewWordSet(`
	rate size amount number level value price speed temperature pressure volume mass shape strength growth`)

func (s *source) isSpecialistTerm(term phrase) bool {
	return slices.ContainsFunc(textanalysis.SplitWords(term.String()), func(word textanalysis.Word) bool {
		return len(word.Text) > 2 && !word.IsNumber() && textanalysis.MeasureRarity(word, s.dictionary) >= textanalysis.SpecialistRarity
	})
}

// isGarbled reports whether tokens have a word that neither the dictionary nor another sentence has, as a misreading does.
func (s *source) isGarbled(tokens phrase) bool {
	if len(s.sentences) < sentencesPerMention {
		return false
	}
	return slices.ContainsFunc(tokens, func(word token) bool {
		isUnlisted := slices.ContainsFunc(textanalysis.SplitWords(word.text), func(part textanalysis.Word) bool {
			return !part.IsNumber() && !part.IsStopWord && !part.IsCapitalized() && !s.dictionary.Contains(part.Folded)
		})
		return isUnlisted && len(word.stems) > 0 && s.countMentions(phrase{word}) < 2
	})
}

func (s *source) isEverydayWord(word token) bool {
	level, isListed := s.dictionary.GetLevel(word.lower)
	return isListed && level <= lexicon.LevelGeneral
}

// isScientificWord is true for "lysosome" and, if the pages dwell on it, "ventricle". It is false for a person, such as
// "trader", and for a command or an abbreviation, such as "gcc".
func (s *source) isScientificWord(word token) bool {
	const minLength = 5
	isCentralTerm := s.isSpecialistTerm(phrase{word}) && s.isCentral(phrase{word}) && !strings.HasSuffix(word.getSingular(), "er")
	return len(word.text) >= minLength && (isCentralTerm || !s.isEverydayWord(word))
}
