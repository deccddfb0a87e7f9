package builtindrafter

import (
	"regexp"
	"slices"
	"strings"

	"dogear/server/internal/studyengine/textanalysis"
)

// minTopicWeight is the weight from which "the X" needs no introduction, because the pages are about X.
const minTopicWeight = 0.5

var (
	// contextWords point outside their sentence: at earlier text, a figure, the author or the reader.
	contextWords = textanalysis.NewWordSet(`
		this these those here former latter aforementioned following previous previously earlier respectively
		i we us our my me you your figure fig table chapter section page appendix shown
		? = … www http https`)
	// sequenceWords tie a sentence to the one before it.
	sequenceWords = textanalysis.NewWordSet(`
		however therefore thus hence instead again then later now another other others same similar further meanwhile
		additional resulting subsequently afterwards eventually finally too remaining next original final`)
	quantifiers = textanalysis.NewWordSet(`some many most several few all each every any no such various certain`)
	monthNames  = textanalysis.NewWordSet(`january february march april may june july august september october november december`)
	pronouns    = textanalysis.NewWordSet(`it its they them their he him his she her itself themselves`)
	// vagueNouns name nothing without the text around them.
	vagueNouns = textanalysis.NewWordSet(`
		result results process method methods symptoms approach system study studies report author authors paper book term terms
		word name problem question answer reason idea point case cases example examples situation thing things way ways time
		times year years day days number numbers part parts type types kind kinds form forms use fact issue issues area areas
		group groups city town museum library university college collection school country region building project program
		programme company team government model data value values step steps stage effect effects difference change changes
		people person work total majority amount level end act phylum genus event period side sides order goal purpose aim job
		rate count counts levels designation one ones lot others`)
)

// diagramLabelPattern matches "S0" and "point B", and spares "O2".
var diagramLabelPattern = regexp.MustCompile(`\b(?:[A-Z][01]|(?:point|curve|line|panel)s? [A-Z])\b`)

// refersToContext reports whether the phrase has a context word or a label of a diagram.
func (p phrase) refersToContext() bool {
	return p.containsAny(contextWords) || diagramLabelPattern.MatchString(p.String())
}

// isSelfContained reports whether tokens, which open a clause, can be understood without the page.
func (s *source) isSelfContained(tokens phrase) bool {
	parsed, isParsed := parseClause(tokens)
	if !isParsed || tokens.refersToContext() || tokens.containsAny(sequenceWords) || !s.isSpecific(parsed.subject) {
		return false
	}
	// "Larry buys a pizza" belongs to a worked example.
	if len(parsed.subject) == 1 && parsed.subject.containsName() && parsed.verb.tag == "VBZ" && parsed.verb.lower != "is" && parsed.verb.lower != "has" {
		return false
	}
	if !tokens.hasBalancedQuotes() || tokens.containsSymbol() || hasDemonstrative(tokens) || s.isGarbled(tokens) {
		return false
	}
	for index, word := range tokens {
		next := tokens.getToken(index + 1)
		isContraction := (next.text == "'" || next.text == "’") && !tokens.getToken(index+2).hasSpaceBefore
		isDangling := pronouns[word.lower] && !refersToSubject(word, tokens.getToken(index-1), parsed.subject)
		if isContraction || isDangling {
			return false
		}
	}
	return !hasBareReference(tokens)
}

// hasDemonstrative is true for "that theory", "such cells", "there" and "as noted above".
func hasDemonstrative(tokens phrase) bool {
	for index, word := range tokens {
		next := tokens.getToken(index + 1)
		if word.lower == "that" && (word.tag == "DT" && !next.isVerb() || tokens.getToken(index-1).tag == "IN" && next.isNoun()) ||
			word.lower == "such" && next.lower != "as" || word.lower == "there" && word.tag != "EX" ||
			(word.lower == "above" || word.lower == "below") && !next.hasTag("DT", "CD", "NN", "JJ") {
			return true
		}
	}
	return false
}

func hasBareReference(tokens phrase) bool {
	for index := range tokens {
		if isBareReference(tokens[index:]) {
			return true
		}
	}
	return false
}

// uniqueNouns take "the" without an introduction.
var uniqueNouns = textanalysis.NewWordSet(`
	sun moon earth world body blood brain heart skin air atmosphere environment economy government internet public past
	future`)

// hasUnintroducedReference is true for "the lever": an everyday noun with "the" that nothing qualifies or defines.
func (s *source) hasUnintroducedReference(tokens phrase) bool {
	return slices.ContainsFunc(findNounChunks(tokens), func(chunk nounChunk) bool {
		next := tokens.getToken(chunk.start + len(chunk.words))
		_, isDefined := s.definitionByKey[chunk.words.getKey()]
		isIdentified := next.lower == "of" || next.lower == "between" || next.isRelative() || isDefined || chunk.words.containsName() ||
			uniqueNouns[chunk.words.getLast().lower] || s.isMechanism(chunk.words) || !s.isEverydayWord(chunk.words.getLast()) ||
			(len(chunk.words) > 1 || s.isSpecialistTerm(chunk.words)) && s.isCentral(chunk.words)
		return tokens.getToken(chunk.start-1).lower == "the" && !isIdentified
	})
}

// isBareReference reports whether tokens open with a phrase such as "the method" or "the three forms", with nothing to say which.
func isBareReference(tokens phrase) bool {
	nounIndex := 1
	if tokens.getToken(1).tag == "CD" {
		nounIndex++
	}
	next := tokens.getToken(nounIndex + 1)
	isQualified := next.isNoun() || next.hasTag("IN", "WDT", "TO", "VBN")
	return tokens[0].lower == "the" && !isQualified && (vagueNouns[tokens.getToken(nounIndex).lower] || nounIndex > 1 && tokens.getToken(nounIndex).tag == "NNS")
}

// refersToSubject reports whether pronoun can stand for subject. An object pronoun never does.
func refersToSubject(pronoun, previous token, subject phrase) bool {
	switch pronoun.lower {
	case "its", "itself":
		return !subject.isPlural()
	case "their", "themselves":
		return subject.isPlural()
	case "it", "they":
		return (subordinators[previous.lower] || previous.tag == "WRB") && subject.isPlural() == (pronoun.lower == "they")
	case "he", "she":
		return subject.isName()
	default:
		return false
	}
}

// isSpecific reports whether the noun phrase identifies its referent by itself.
func (s *source) isSpecific(nounPhrase phrase) bool {
	chunks := findNounChunks(nounPhrase)
	if len(chunks) == 0 {
		return len(nounPhrase) == 1 && nounPhrase[0].tag == "VBG"
	}
	if nounPhrase.containsAny(sequenceWords) || nounPhrase.containsAny(contextWords) {
		return false
	}
	return slices.ContainsFunc(chunks, func(chunk nounChunk) bool {
		key := chunk.words.getKey()
		isVague := vagueNouns[chunk.words[len(chunk.words)-1].lower]
		isCompound := strings.Contains(key, " ")
		switch {
		case chunk.words.isName():
			return !isVague || len(chunk.words) > 1
		case isVague:
			return isCompound && s.countMentions(chunk.words) > 1 || len(chunk.words) > 2
		case nounPhrase.getToken(chunk.start-1).lower == "the":
			headKey := chunk.words[len(chunk.words)-1:].getKey()
			return s.termWeights[headKey] >= minTopicWeight || uniqueNouns[chunk.words.getLast().lower] || isCompound && s.termWeights[key] > 0 ||
				s.isSpecialistTerm(chunk.words)
		default:
			// Without "the", a noun speaks of things in general.
			return s.termWeights[key] > 0 || isCompound || s.isSpecialistTerm(chunk.words) ||
				len(nounPhrase) == 1 || len(nounPhrase) == 2 && articles[nounPhrase[0].lower]
		}
	})
}

// addsInformation reports whether answer has at least minCount content words that prompt lacks.
func addsInformation(prompt string, answer phrase, minCount int) bool {
	promptStems := splitTokens(prompt).listStems()
	newStems := slices.DeleteFunc(answer.listStems(), func(stem string) bool { return slices.Contains(promptStems, stem) })
	return len(newStems) >= minCount
}

// isBareSubject is true for "the details": "the" and one everyday noun.
func (s *source) isBareSubject(subject phrase) bool {
	return len(subject) == 2 && s.hasUnintroducedReference(subject) && !s.isCentral(subject[1:])
}
