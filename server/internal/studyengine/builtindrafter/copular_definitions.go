package builtindrafter

import "slices"

// minFullMeaningStemCount is the length from which "An X is a ..." is a definition whatever its words.
const minFullMeaningStemCount = 5

// parseCopularDefinition reads "Osmosis is the diffusion of water". Most sentences of this form only remark on their subject.
func (s *source) parseCopularDefinition(statement sentence) (definition, bool) {
	tokens := removeField(statement.tokens)
	index := slices.IndexFunc(tokens, func(word token) bool { return word.lower == "is" || word.lower == "are" })
	if index < 1 || statement.role != roleExposition || statement.isExample {
		return definition{}, false
	}
	meaning := tokens[index+1:]
	// In "Natural fibres are those which grow", the pronoun stands for "the fibres".
	if meaning.startsWith("those") && meaning.getToken(1).isRelative() && index > 1 {
		meaning = slices.Concat(phrase{newToken("the", "DT"), tokens[index-1]}, meaning[1:])
	}
	found := newDefinition(statement, tokens[:index], trimMeaning(meaning))
	// "The mass of an object is the amount of matter in it" defines mass.
	quantity, owner, isQuantity := tokens[:index].cutAround("of a")
	if isQuantity = isQuantity && isTerm(owner) && found.meaning.startsWith("the") && quantityNouns[found.getClass().lower]; isQuantity {
		found.term, found.key = quantity.removeArticle(), quantity.getKey()
	}
	found.copula = tokens[index].lower
	isClassified := articles[found.meaning.getToken(0).lower] || found.meaning.startsWith("any")
	if found.copula == "are" {
		isClassified = found.getClass().tag == "NNS" || isClassified && !found.subject.startsWith("the")
	}
	// What follows ", which" adds to a description and does not narrow it.
	essence, _, _ := found.meaning.cutAround(", which")
	if !isTerm(found.term) || !isClassified || !isDescription(essence) || found.isRemark() ||
		containsFigure(found.meaning) && !quantityNouns[found.getClass().lower] {
		return definition{}, false
	}
	return found, isQuantity && !found.term.containsName() || s.readsAsDefinition(found)
}

// readsAsDefinition asks for more evidence from the meaning, the less technical the term looks.
func (s *source) readsAsDefinition(found definition) bool {
	hasDefiningClass := found.hasDefiningClass()
	relativeIndex := slices.IndexFunc(found.meaning, token.isRelative)
	hasRestriction := relativeIndex > 0 && found.meaning[relativeIndex-1].text != ","
	// "A paper instructing a bank" and "a slab of rock" narrow their class. "A staple food for most people" does not.
	narrowing := found.meaning.getToken(findClassIndex(found.meaning) + 1)
	isFull := addsInformation(found.term.String(), found.meaning, minFullMeaningStemCount) &&
		(narrowing.hasTag("VBN", "VBG", "VBD") || narrowing.lower == "of") && !found.meaning.containsName()
	isGeneric := !found.subject.startsWith("the")
	switch {
	case found.term.containsName():
		return hasDefiningClass && s.isCentral(found.term) && !isPersonName(found.term) && !found.meaning.startsWith("the")
	case isGeneric && len(found.subject) > len(found.term) && articles[found.meaning[0].lower] && (isFull || hasRestriction):
		return true
	case s.isSpecialistTerm(found.term) || s.isInHeading(found.term) && len(found.term) == 1:
		return hasDefiningClass || hasRestriction || isFull && s.isCentral(found.term) && found.meaning.findWords(",") < 0 && !found.meaning.startsWith("the")
	case len(found.term) > 1:
		return hasDefiningClass && (hasRestriction || addsInformation(found.term.String(), found.meaning, minFullMeaningStemCount-1)) ||
			hasRestriction && isGeneric && s.isCentral(found.term)
	default:
		return isGeneric && s.isCentral(found.term) && (hasDefiningClass || hasRestriction && len(found.subject) > 1)
	}
}

// isRemark is true for "X is an important tool", "X is a result of Y" and "X is the oxidant, not the fuel".
func (d definition) isRemark() bool {
	opening := d.meaning[:findClassIndex(d.meaning)+1]
	isRanking := slices.ContainsFunc(opening, func(word token) bool { return word.hasTag("JJS", "RBS", "JJR", "RBR", "RB", "CD") })
	return isRanking || opening.containsAny(opinionWords) || opening.containsAny(sequenceWords) || opening.containsAny(ordinalWords) ||
		remarkNouns[d.getClass().getSingular()] || d.meaning.findWords("because") >= 0 || d.meaning.containsAny(summingWords) ||
		d.meaning.findWords("due to") >= 0 ||
		d.meaning.findWords(", not") >= 0 || d.meaning.findWords("and not") >= 0 ||
		d.meaning.findWords("large number") >= 0 || d.meaning.findWords("role") >= 0 || partNouns[d.meaning.getLast().lower] && d.meaning.containsAny(opinionWords)
}
