package builtintutor

import (
	"slices"
	"strings"

	"dogear/server/internal/studyengine/textanalysis"
)

const (
	// maxContextTurnCount is how far back a chain of follow-ups is traced.
	maxContextTurnCount = 8
	// maxFollowUpTermCount separates a follow-up from a question with a subject of its own.
	maxFollowUpTermCount = 3
)

// subjectlessIntents leave the subject of the conversation as it was.
var subjectlessIntents = []intent{intentGreeting, intentThanks, intentPractice}

// resolvedQuestion is a question whose query includes what it refers to in earlier turns.
type resolvedQuestion struct {
	question
	// subject is what "it" would mean in the next question, if an earlier turn settled that.
	subject []textanalysis.Word
	// isAboutLastAnswer marks a bare "simpler" or "more".
	isAboutLastAnswer bool
}

func (c *composer) resolveReferences(asked question) resolvedQuestion {
	var previous resolvedQuestion
	if asked.hasPronoun || len(asked.query.Terms) <= 1 {
		history := c.request.History
		for _, turn := range history[max(0, len(history)-maxContextTurnCount):] {
			if earlier := parseQuestion(turn.Question); !slices.Contains(subjectlessIntents, earlier.intent) {
				previous = c.resolveAgainst(earlier, previous)
			}
		}
	}
	return c.resolveAgainst(asked, previous)
}

func (c *composer) resolveAgainst(asked question, previous resolvedQuestion) resolvedQuestion {
	resolved := resolvedQuestion{question: asked}
	hasOwnSubject := slices.ContainsFunc(asked.query.Terms, func(term textanalysis.Word) bool { return !aspectWords[term.Folded] })
	switch {
	case asked.intent == intentSummary && !asked.hasPronoun, asked.intent == intentKeyTerms:
	case !hasOwnSubject && (asked.intent == intentSimpler || asked.intent == intentMore):
		resolved.query, resolved.subject, resolved.isAboutLastAnswer = previous.query, previous.subject, true
	case !hasOwnSubject && !asked.hasPronoun && asked.intent != intentExample:
		// "Why?" asks about the whole previous question.
		resolved.query, resolved.subject = asked.query.WithTerms(previous.query.Terms), previous.subject
	case !hasOwnSubject, asked.hasPronoun && len(asked.query.Terms) <= maxFollowUpTermCount:
		resolved.subject = c.findSubject(previous)
		resolved.query = asked.query.WithTerms(resolved.subject)
		for side, text := range asked.comparedTexts {
			if pronounPattern.MatchString(text) {
				resolved.comparedTexts[side] = joinWords(resolved.subject)
			}
		}
	}
	return resolved
}

// findSubject returns the key term that previous asked about, else all its terms.
func (c *composer) findSubject(previous resolvedQuestion) []textanalysis.Word {
	if len(previous.subject) > 0 {
		return previous.subject
	}
	terms := previous.query.Terms
	if len(terms) <= 1 || previous.intent == intentDefinition && len(terms) <= maxTopicTermCount {
		return terms
	}
	// A question names its subject before its object, so the earliest key term wins, then the longest.
	for start := range terms {
		for end := min(start+maxTopicTermCount, len(terms)); end > start; end-- {
			key := textanalysis.MakePhraseKey(terms[start:end])
			if slices.ContainsFunc(c.getKeyTerms(), func(term textanalysis.KeyTerm) bool { return term.Key == key }) {
				return terms[start:end]
			}
		}
	}
	return terms
}

func joinWords(words []textanalysis.Word) string {
	texts := make([]string, len(words))
	for index, word := range words {
		texts[index] = word.Text
	}
	return strings.Join(texts, " ")
}
