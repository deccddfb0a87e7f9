package builtindrafter

import (
	"slices"
	"strings"

	"github.com/jdkato/prose/v3/tag"

	"dogear/server/internal/studyengine/textanalysis"
)

// presentVerbs are never plural nouns, though the tagger often takes them for one.
var presentVerbs = textanalysis.NewWordSet(`
	occurs happens arises exists consists comprises contains includes involves requires depends refers becomes
	absorbs carries converts secretes protects prevents regulates receives sends provides helps allows`)

// classicalPlurals are plural nouns that the tagger takes for singular ones.
var classicalPlurals = textanalysis.NewWordSet(`spectra phenomena criteria bacteria nuclei fungi stomata mitochondria equilibria`)

// tagTokens corrects the errors that a tagger trained on news makes most in textbooks.
func (s *source) tagTokens(tokens phrase, tagger *tag.Tagger) {
	texts := make([]string, len(tokens))
	for index, token := range tokens {
		texts[index] = strings.ReplaceAll(token.text, "’", "'")
	}
	for index, tagged := range tagger.Tag(texts) {
		tokens[index].tag = tagged.Tag
		switch {
		case tokens[index].lower == "cannot":
			tokens[index].tag = "MD"
		case classicalPlurals[tokens[index].lower]:
			tokens[index].tag = "NNS"
		case presentVerbs[tokens[index].lower]:
			tokens[index].tag = "VBZ"
		case separators[tagged.Tag] && s.dictionary.Contains(tagged.Text):
			tokens[index].tag = "NN"
		}
	}
	retagHeadNouns(tokens)
	s.retagSubject(tokens)
	retagMainVerb(tokens)
}

// retagHeadNouns marks the word that ends a noun phrase: "from the ocean towards", "an isoquant is".
func retagHeadNouns(tokens phrase) {
	for index, word := range tokens {
		previous, next := tokens.getToken(index-1), tokens.getToken(index+1)
		endsPhrase := articles[previous.lower] && (next.tag == "IN" || next.text == ".") || beForms[next.lower] &&
			!slices.ContainsFunc(tokens[:index], token.isFiniteVerb)
		if word.hasTag("JJ", "VB") && len(word.stems) > 0 && endsPhrase {
			tokens[index].tag = "NN"
		}
	}
}

// retagSubject relies on a statement opening with its subject: "Stroke volume is", "Training enlarges", "Monsoon winds blow".
func (s *source) retagSubject(tokens phrase) {
	first, second, third := tokens[0], tokens.getToken(1), tokens.getToken(2)
	isCompound := len(second.stems) > 0 && s.termWeights[tokens[:min(2, len(tokens))].getKey()] > 0
	isBareSubject := second.isFiniteVerb() && first.hasTag("JJ", "VB", "VBG", "RB") && len(first.stems) > 0
	if isBareSubject || first.isFiniteVerb() || first.tag == "VB" && isCompound {
		tokens[0].tag = "NN"
	}
	if isCompound && second.tag == "VBZ" && third.hasTag("NN", "VB", "VBP") && !presentVerbs[second.lower] {
		tokens[1].tag, tokens[2].tag = "NNS", "VBP"
	}
	// "Valves stop"
	if tokens[0].tag == "NN" && second.tag == "VBP" && strings.HasSuffix(first.lower, "s") {
		tokens[0].tag = "NNS"
	}
}

// retagMainVerb finds the verb among the nouns that open a statement.
func retagMainVerb(tokens phrase) {
	hasFiniteVerb := slices.ContainsFunc(tokens, token.isFiniteVerb)
	for index, token := range tokens {
		if token.isFiniteVerb() || subordinators[token.lower] && index > 0 {
			return
		}
		previous, next := tokens.getToken(index-1), tokens.getToken(index+1)
		switch {
		// "The heart pumps blood"
		case token.tag == "NNS" && previous.hasTag("NN", "NNP") && next.hasTag("DT", "JJ", "NN", "NNS", "PRP$", "RB", "RBR", "JJR", "RP") && next.lower != "also":
			tokens[index].tag = "VBZ"
		// "Valves stop the blood"
		case token.hasTag("NN", "VB", "RB", "JJ") && previous.tag == "NNS" && len(token.stems) > 0 && next.hasTag("DT", "PRP$"):
			tokens[index].tag = "VBP"
		// "The Romans built aqueducts"
		case token.tag == "VBN" && previous.isNoun() && next.hasTag("DT", "NN", "NNS", "JJ") && !hasFiniteVerb:
			tokens[index].tag = "VBD"
		default:
			continue
		}
		return
	}
}
