package builtindrafter

import (
	"slices"

	"dogear/server/internal/studyengine/textanalysis"
)

// relativeModifiers pick out a thing by its context, and so are no part of a term.
var relativeModifiers = textanalysis.NewWordSet(`
	large small high low long short old early late recent modern present whole entire particular specific given own single
	general overall actual proper appropriate suitable relevant individual multiple numerous wide broad huge vast simple
	complex normal special initial former latter above respective corresponding related desired required much enough either both
	adequate sufficient considerable substantial extreme heavy severe rapid regular clear better greater higher lower larger smaller`)

// listTermChunks returns the noun chunks of tokens that are whole terms: not "supply" in "supply of money".
func (s *source) listTermChunks(tokens phrase) []nounChunk {
	return slices.DeleteFunc(findNounChunks(tokens), func(chunk nounChunk) bool {
		words := chunk.words
		previous, next := tokens.getToken(chunk.start-1), tokens.getToken(chunk.start+len(words))
		isPartial := next.lower == "of" || next.tag == "POS" || next.text == "-" || previous.text == "-" || next.tag == "CD" ||
			previous.hasTag("VBN", "POS", "NN", "NNP") || previous.tag == "CC" && tokens.getToken(chunk.start-2).isAdjective() ||
			words.isName() && (next.isCapitalized() || previous.isCapitalized() || previous.lower == "of" && tokens.getToken(chunk.start-2).isCapitalized())
		// In "cells release", the tagger took the verb for a noun.
		hasInnerPlural := slices.ContainsFunc(words[:len(words)-1], func(word token) bool { return word.tag == "NNS" })
		return isPartial || hasInnerPlural || !isTerm(words) || words.containsAny(relativeModifiers) || words.containsAny(furnitureWords) ||
			words.refersToContext() || vagueNouns[words.getLast().lower] && len(words) == 1 || s.isGarbled(words)
	})
}

// isKeyTerm reports whether term is subject vocabulary that the pages dwell on.
func (s *source) isKeyTerm(term phrase) bool {
	_, isDefined := s.definitionByKey[term.getKey()]
	if len(term) != 1 {
		return isDefined || len(term) > 1 && s.isCentral(term) && s.countChunks(term) > 1
	}
	word := term[0]
	isConcept := s.isScientificWord(word) && !s.isEverydayWord(word) || abstractEndingPattern.MatchString(word.lower) && s.termWeights[term.getKey()] >= minTopicWeight
	return !term.containsName() && s.isCentral(term) && (isDefined || isConcept || s.isInHeading(term))
}

// countChunks returns the number of sentences that have term as a whole noun chunk.
func (s *source) countChunks(term phrase) int {
	key, count := term.getKey(), 0
	for _, other := range s.sentences {
		if containsKey(other.key, key) && slices.ContainsFunc(findNounChunks(other.tokens), func(chunk nounChunk) bool { return chunk.words.getKey() == key }) {
			count++
		}
	}
	return count
}
