package builtintutor

import (
	"regexp"
	"strings"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

const maxSuggestionCount = 4

// pluralPattern matches "enzymes" and "bacteria", and not "osmosis" or "nucleus".
var pluralPattern = regexp.MustCompile(`(?:[^isu]s|ria|ae)$`)

// SuggestQuestions returns first questions that pages answer: a summary, then questions about
// their main terms.
func (t *Tutor) SuggestQuestions(pages []studyengine.Page) []string {
	composer := t.newComposer(studyengine.TutorRequest{Pages: pages})
	questions := []string{"Summarise these pages"}
	if len(pages) == 1 {
		questions = []string{"Summarise this page"}
	}
	suggestedStems := map[string]bool{}
	for _, term := range composer.listSuggestibleTerms() {
		stems := strings.Fields(term.Key)
		if len(questions) == maxSuggestionCount {
			break
		}
		if suggestedStems[stems[len(stems)-1]] {
			continue
		}
		question := composer.phraseQuestion(term)
		if composer.findAnswer(parseQuestion(question).query).isCovered {
			questions = append(questions, question)
			for _, stem := range stems {
				suggestedStems[stem] = true
			}
		}
	}
	return questions
}

// listSuggestibleTerms returns the defined key terms, then the others that recur.
func (c *composer) listSuggestibleTerms() []textanalysis.KeyTerm {
	var defined, recurring []textanalysis.KeyTerm
	for _, term := range takeFirst(c.getKeyTerms(), maxSummaryTerms) {
		if _, isDefined := c.findDefinition(term.Key); isDefined {
			defined = append(defined, term)
		} else if len(term.SentenceIndexes) > 1 && !strings.HasSuffix(term.Text, "ing") {
			recurring = append(recurring, term)
		}
	}
	return append(defined, recurring...)
}

// phraseQuestion asks "What is…?" only where a definition shows the term's article and number.
func (c *composer) phraseQuestion(term textanalysis.KeyTerm) string {
	definition, isDefined := c.findDefinition(term.Key)
	if !isDefined {
		return "What do my pages say about “" + term.Text + "”?"
	}
	name := definition.Term
	if strings.HasPrefix(c.document.Sentences[definition.SentenceIndex].Text, name) {
		name = term.Text
	}
	verb := "is"
	if pluralPattern.MatchString(name) && !strings.Contains(c.document.Sentences[definition.SentenceIndex].Text, definition.Term+" is ") {
		verb = "are"
	}
	return strings.Join(strings.Fields("What "+verb+" "+definition.Article+" "+name+"?"), " ")
}
