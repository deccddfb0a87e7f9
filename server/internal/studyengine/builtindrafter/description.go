package builtindrafter

import (
	"slices"

	"dogear/server/internal/studyengine/textanalysis"
)

// maxClassIndex is how far into a description its head noun can be: "a thin, flexible outer layer".
const maxClassIndex = 6

// findClassIndex returns the index of the head of the noun phrase that opens tokens, or -1.
func findClassIndex(tokens phrase) int {
	classIndex := -1
	for index, word := range tokens[:min(len(tokens), maxClassIndex+1)] {
		switch {
		case word.isNoun():
			classIndex = index
		case word.tag == "POS":
			classIndex = -1
		case classIndex >= 0:
			return classIndex
		case !word.isAdjective() && !word.hasTag("DT", "VBN", "VBG", "RB", "RBS", "RBR", "CD", "CC", ",") || index == 0 && word.tag == "VBN" &&
			!tokens.getToken(1).isNoun():
			return -1
		}
	}
	return classIndex
}

// isDescription reports whether tokens name a class and then narrow it, as "a vessel that carries blood"
// does, without being a clause themselves.
func isDescription(tokens phrase) bool {
	classIndex := findClassIndex(tokens)
	if classIndex < 0 || tokens[classIndex].tag == "NNP" || tokens[0].tag == "CD" || wordingWords[tokens[0].lower] || quantifiers[tokens[0].lower] &&
		tokens[0].lower != "any" || tokens[len(tokens)-1].isFunctionWord() {
		return false
	}
	narrowing := tokens[classIndex+1:]
	// "A set of rules that the parties" was cut before its verb.
	if index := slices.IndexFunc(narrowing, token.isRelative); index >= 0 && !slices.ContainsFunc(narrowing[index:], token.isVerb) && articles[narrowing.getToken(index+1).lower] {
		return false
	}
	if verbIndex := slices.IndexFunc(narrowing, token.isFiniteVerb); verbIndex >= 0 {
		// "The time a person takes" omits "that".
		hasSubordinateVerb := slices.ContainsFunc(narrowing[:verbIndex], token.isRelative) || narrowing[0].hasTag("DT", "PRP")
		// The tagger takes "a process carried out by" for a past tense.
		isParticiple := narrowing[verbIndex].tag == "VBD" && !beForms[narrowing[verbIndex].lower] && narrowing.getToken(verbIndex+1).hasTag("IN", "TO", "RP")
		return hasSubordinateVerb || isParticiple
	}
	return slices.ContainsFunc(narrowing, func(word token) bool { return word.hasTag("IN", "TO", "VBN", "VBG") || word.isRelative() })
}

var asideOpenings = textanalysis.NewWordSet(`
	which but while whereas although though so such like including as e i for namely usually often`)

// trimMeaning drops what follows a description: a second predicate, examples or an aside.
func trimMeaning(meaning phrase) phrase {
	for index, word := range meaning {
		next := meaning.getToken(index + 1)
		isSecondPredicate := word.lower == "and" && (next.isFiniteVerb() || next.hasTag("PRP", "PRP$")) && !slices.ContainsFunc(meaning[:index], token.isRelative)
		// After a second dash, the description goes on.
		isClosingDash := (word.text == "—" || word.text == "–") && meaning[index+1:].findWords(word.text) < 0 && meaning[:index].findWords(word.text) < 0
		isAside := word.text == ":" || isClosingDash || word.text == ";" || word.lower == "whereas" ||
			word.lower == "while" && articles[next.lower] ||
			word.text == "," && (asideOpenings[next.lower] || next.lower == "and" && meaning[:index].findWords(",") < 0 && !meaning.getToken(index+2).hasTag("VBN", "VBG", "VBD"))
		// In "added at one end, usually called the rear, and removed at the other", the description goes on too.
		isInterruption := word.text == "," && namingAdverbs[next.lower] && meaning[index+1:].findWords(", and") > 0
		if (isSecondPredicate || isAside && !isInterruption) && (word.text != ":" || !meaning.getToken(index-1).isVerb()) && isDescription(meaning[:index].trimPunctuation()) {
			return meaning[:index].trimPunctuation()
		}
	}
	return meaning
}
