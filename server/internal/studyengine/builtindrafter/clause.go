package builtindrafter

import (
	"slices"
	"strings"

	"dogear/server/internal/lexicon"
	"dogear/server/internal/studyengine/textanalysis"
)

const (
	maxSubjectLength = 10
	maxSettingLength = 7
	// maxQuestionLength keeps a question readable at a glance, in tokens.
	maxQuestionLength = 22
)

// clause is a statement split at its finite verb.
type clause struct {
	// setting is an opening phrase such as "in plants", or empty.
	setting phrase
	subject phrase
	adverb  phrase
	verb    token
	rest    phrase
}

var (
	settingPrepositions = textanalysis.NewWordSet(`in during at on under within inside throughout after before by around`)
	articles            = textanalysis.NewWordSet(`a an the`)
	beForms             = textanalysis.NewWordSet(`is are was were`)
	clauseJoiners       = textanalysis.NewWordSet(`, ; : — – but while whereas although though which because if when`)
)

// parseClause reports false unless tokens open with a simple subject and its verb.
func parseClause(tokens phrase) (clause, bool) {
	var parsed clause
	if settingPrepositions[tokens.getToken(0).lower] {
		// The setting ends at a comma, or at the subject's article: "during exercise the heart".
		end := 2
		for end < len(tokens) && tokens[end].text != "," && (!articles[tokens[end].lower] || !tokens[end-1].hasTag("NN", "NNS", "NNP", "CD")) {
			end++
		}
		if end >= min(len(tokens), maxSettingLength+1) || slices.ContainsFunc(tokens[:end], token.isVerb) {
			return parsed, false
		}
		parsed.setting, tokens = tokens[:end], tokens[end:].trimPunctuation()
	}
	verbIndex := slices.IndexFunc(tokens, token.isFiniteVerb)
	if verbIndex < 1 {
		return parsed, false
	}
	parsed.subject, parsed.verb, parsed.rest = tokens[:verbIndex], tokens[verbIndex], tokens[verbIndex+1:]
	if last := verbIndex - 1; tokens[last].tag == "RB" {
		parsed.subject, parsed.adverb = tokens[:last], tokens[last:verbIndex]
	}
	if parsed.subject.getToken(len(parsed.subject)-1).text == "," {
		// An apposition, as in "the aorta, the largest artery, carries".
		if name, aside, _ := parsed.subject.cutAround(","); aside.findWords(",") < 0 && len(aside) > 1 && name.findWords("and") < 0 {
			parsed.subject = name
		}
	}
	return parsed, len(parsed.subject) <= maxSubjectLength && isNounPhrase(parsed.subject) && !parsed.disagreesInNumber()
}

// disagreesInNumber shows that the subject or the verb was tagged wrongly.
func (c clause) disagreesInNumber() bool {
	if c.verb.tag == "VBP" {
		return !c.subject.isPlural()
	}
	return c.verb.tag == "VBZ" && c.verb.lower != "is" && len(findNounChunks(c.subject)) == 1 && c.subject.isPlural()
}

func isNounPhrase(tokens phrase) bool {
	if len(tokens) == 0 || !tokens[len(tokens)-1].isNoun() || tokens[0].hasTag("IN", "CC", "TO", "VBG") {
		return false
	}
	for index, token := range tokens {
		isNominal := token.isNoun() || token.isAdjective() || token.hasTag("CD", "CC", "POS", "VBN", "VBG")
		isPreposition := token.tag == "IN" && !subordinators[token.lower]
		isArticle := token.tag == "DT" && !tokens.getToken(index-1).isNoun()
		isAbbreviationStop := token.text == "." && tokens.getToken(index-1).isCapitalized()
		// In "strings transmit tension", a verb was tagged as a noun.
		followsPlural := token.isNoun() && tokens.getToken(index-1).tag == "NNS" && !token.isCapitalized()
		if followsPlural || !isNominal && !isPreposition && !isArticle && !isAbbreviationStop {
			return false
		}
	}
	return true
}

var subordinators = textanalysis.NewWordSet(`that if because while although though since whether whereas unless as so`)

// formatInverted returns the clause in the word order of a question: "does the heart pump blood".
func (s *source) formatInverted(parsed clause) (string, bool) {
	auxiliary, verb := parsed.verb.lower, ""
	isPerfect := (auxiliary == "has" || auxiliary == "have" || auxiliary == "had") &&
		slices.ContainsFunc(parsed.rest[:min(2, len(parsed.rest))], func(next token) bool { return next.tag == "VBN" })
	isEmphatic := strings.HasPrefix(auxiliary, "d") && parsed.rest.getToken(0).lower == "not"
	rest := parsed.rest.String()
	switch {
	case auxiliary == "cannot":
		auxiliary, rest = "can", "not "+rest
	case beForms[auxiliary] || parsed.verb.tag == "MD" || isPerfect || isEmphatic:
	default:
		// A second verb would have to change form too: "swells and bursts".
		if verb = findBaseForm(parsed.verb, s.dictionary); verb == "" || hasCoordinatedVerb(parsed) {
			return "", false
		}
		auxiliary = map[string]string{"VBZ": "does", "VBP": "do", "VBD": "did"}[parsed.verb.tag]
	}
	words := strings.Fields(strings.Join([]string{auxiliary, parsed.subject.String(), parsed.adverb.String(), verb, rest, parsed.setting.String()}, " "))
	words = slices.DeleteFunc(words, func(word string) bool { return word == "also" })
	return strings.Join(words, " "), len(words) <= maxQuestionLength
}

func hasCoordinatedVerb(parsed clause) bool {
	for index, word := range parsed.rest {
		if word.tag == "CC" && (index == 0 || parsed.rest.getToken(index+1).isVerb() || parsed.rest.getToken(index+1).tag == "RB") {
			return true
		}
	}
	return false
}

// isSimple reports whether the clause holds no second clause.
func (c clause) isSimple() bool {
	return !c.rest.containsAny(clauseJoiners) && (!slices.ContainsFunc(c.rest, token.isFiniteVerb) || c.rest.findWords("that") > 0)
}

var invariantPastForms = textanalysis.NewWordSet(`put set cut let hit cost spread split shut`)

// findBaseForm returns the infinitive of a finite verb, or "" if it is unknown.
func findBaseForm(verb token, dictionary *lexicon.Lexicon) string {
	switch {
	case verb.lower == "has" || verb.lower == "had":
		return "have"
	case verb.tag == "VBP" || invariantPastForms[verb.lower]:
		return verb.lower
	}
	stem := getStem(verb.lower)
	// The longer form comes first: "secretes" is "secrete", not "secret".
	for _, form := range []string{
		strings.TrimSuffix(verb.lower, "s"), strings.TrimSuffix(verb.lower, "es"), strings.TrimSuffix(verb.lower, "ies") + "y",
		strings.TrimSuffix(verb.lower, "d"), strings.TrimSuffix(verb.lower, "ed"), strings.TrimSuffix(verb.lower, "ied") + "y",
		stem, stem + "e",
	} {
		level, isWord := dictionary.GetLevel(form)
		if isWord && level <= lexicon.LevelGeneral && form != verb.lower && getStem(form) == stem && !strings.HasSuffix(form, "sse") {
			return form
		}
	}
	return ""
}

func getStem(word string) string {
	if words := textanalysis.SplitWords(word); len(words) == 1 {
		return words[0].Stem
	}
	return ""
}

// nounChunk is a noun with the modifiers before it, without its article.
type nounChunk struct {
	words phrase
	// start is the index of the first word in the sentence's tokens.
	start int
}

func findNounChunks(tokens phrase) []nounChunk {
	var chunks []nounChunk
	for start := 0; start < len(tokens); start++ {
		end := start
		for index := start; tokens.getToken(index).isNoun() || tokens.getToken(index).tag == "JJ"; index++ {
			if tokens[index].isNoun() {
				end = index + 1
			}
		}
		if end > start {
			chunks = append(chunks, nounChunk{words: tokens[start:end], start: start})
			start = end
		}
	}
	return chunks
}
