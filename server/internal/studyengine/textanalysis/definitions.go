package textanalysis

import (
	"regexp"
	"slices"
	"strings"
)

// maxTermWordCount is the length of the longest term that a definition can name.
const maxTermWordCount = 4

// Definition is a sentence that says what a term is.
type Definition struct {
	// Term is written as in the sentence, without its article.
	Term string
	// Key is the term's MakePhraseKey.
	Key string
	// Article is the lower-case article before the term in the sentence, or empty.
	Article string
	// Meaning is the part of the sentence that describes the term.
	Meaning       string
	SentenceIndex int
}

const (
	articleGroup = `(?:(?P<article>(?i:an?|the)) )?`
	termGroup    = `["“‘]?(?P<term>[\pL\pN][\pL\pN'’ -]{1,50}?)["”’]?`
	openingGroup = `^(?:(?:In|For) [^,]{1,30}, )?`
	asideGroup   = `(?: \([^()]{1,40}\)|, (?:or|also) [^,]{1,40},)?`
)

// definitionRule matches one way of wording a definition. Its pattern runs only on sentences
// that hold one of cues, which is far cheaper to test.
type definitionRule struct {
	cues    []string
	pattern *regexp.Regexp
}

var definitionRules = []definitionRule{
	{
		// "Osmosis is the diffusion of water."
		cues: []string{" is a ", " is an ", " is any ", " is the ", " is when ", " are a ", " are an ", " are any ", " are the ", " are when ", " defined as ", " refer", " means ", " describes "},
		pattern: regexp.MustCompile(openingGroup + articleGroup + termGroup + asideGroup +
			` (?:(?:is|are) defined as |refers? to |means |describes |(?:is|are) (?P<opening>an? |the |any |when ))` +
			`(?P<meaning>.{8,})`),
	},
	{
		// "Enzymes are proteins that speed up reactions."
		cues: []string{" that ", " which "},
		pattern: regexp.MustCompile(openingGroup + articleGroup + termGroup + asideGroup +
			` (?:is|are) (?P<meaning>(?:[\pL-]+,? ){1,3}(?:that|which|in which) .{8,})`),
	},
	{
		// "The diffusion of water is called osmosis."
		cues: []string{" called ", " known as ", " termed ", " referred to as "},
		pattern: regexp.MustCompile(`^(?P<meaning>.{4,}?),? (?:(?:is|are) )?(?:also |often |sometimes |commonly )?` +
			`(?:called|known as|termed|referred to as) ` + articleGroup + termGroup +
			`(?:[.,;:]| \(| (?:or|and|that|which|because|in|is|are|to) |$)`),
	},
}

// glossaryEntryPattern matches "Osmosis: the diffusion of water".
var glossaryEntryPattern = regexp.MustCompile(`^` + termGroup + `(?::| [–—]) (?P<meaning>(?i:an?|the) .{8,})`)

// vagueTermWords show that a sentence's subject is not the name of a concept.
var vagueTermWords = NewWordSet(`
	result results reason answer problem goal aim purpose example examples following point idea fact thing way
	difference figure table note first second third last next main important best chapter section book called known`)

// FindDefinitions returns the document's definitions in reading order.
func (d *Document) FindDefinitions() []Definition {
	var definitions []Definition
	for _, sentence := range d.Sentences {
		if sentence.IsHeading || strings.HasSuffix(sentence.Text, "?") {
			continue
		}
		for _, pattern := range listCandidatePatterns(sentence) {
			if definition, isFound := matchDefinition(pattern, sentence); isFound {
				definitions = append(definitions, definition)
				break
			}
		}
	}
	return definitions
}

// MakePhraseKey returns a key that is equal for the inflections of a phrase.
func MakePhraseKey(words []Word) string {
	return strings.Join(ListContentStems(words), " ")
}

func listCandidatePatterns(sentence Sentence) []*regexp.Regexp {
	var patterns []*regexp.Regexp
	hasCue := func(cue string) bool { return strings.Contains(sentence.Text, cue) }
	for _, rule := range definitionRules {
		if slices.ContainsFunc(rule.cues, hasCue) {
			patterns = append(patterns, rule.pattern)
		}
	}
	if (sentence.IsParagraphStart || sentence.IsListItem) && strings.ContainsAny(sentence.Text, ":–—") {
		patterns = append(patterns, glossaryEntryPattern)
	}
	return patterns
}

func matchDefinition(pattern *regexp.Regexp, sentence Sentence) (Definition, bool) {
	match := pattern.FindStringSubmatch(sentence.Text)
	if match == nil {
		return Definition{}, false
	}
	groups := map[string]string{}
	for index, name := range pattern.SubexpNames() {
		groups[name] = match[index]
	}
	termWords := SplitWords(groups["term"])
	return Definition{
		Term:          groups["term"],
		Key:           MakePhraseKey(termWords),
		Article:       strings.ToLower(groups["article"]),
		Meaning:       strings.TrimRight(groups["opening"]+groups["meaning"], "."),
		SentenceIndex: sentence.Index,
	}, isConceptName(termWords)
}

func isConceptName(words []Word) bool {
	if len(words) == 0 || len(words) > maxTermWordCount || words[0].IsNumber() {
		return false
	}
	for index, word := range words {
		isInnerOf := word.Folded == "of" && index > 0 && index < len(words)-1
		if word.IsStopWord && !isInnerOf || vagueTermWords[word.Folded] {
			return false
		}
	}
	return true
}
