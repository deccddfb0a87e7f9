// Package retrieval finds the sentences of a document that answer a question, and estimates
// whether the document answers it at all. Both are linear models over named features; the
// command fitretrieval fits their weights.
package retrieval

import (
	"regexp"
	"slices"
	"strings"

	"dogear/server/internal/studyengine/textanalysis"
)

// maxTermCount bounds the work for a very long question.
const maxTermCount = 40

// AnswerType is the kind of fact that a question asks for.
type AnswerType int

// The answer types that a sentence's wording can reveal.
const (
	AnswerTypeAny AnswerType = iota
	AnswerTypeDate
	AnswerTypeQuantity
	AnswerTypePerson
	AnswerTypePlace
	AnswerTypeCause
	AnswerTypeName
)

// Query is a question reduced to what retrieval uses.
type Query struct {
	// Terms are the question's content words, one for each stem, in order.
	Terms      []textanalysis.Word
	AnswerType AnswerType
	// words are all the words of the question.
	words []textanalysis.Word
}

// framingWords shape a question without naming its subject.
var framingWords = textanalysis.NewWordSet(`
	name named called call term kind kinds type sort example happen happens happened please explain describe
	tell mean meant according something someone thing things get gets got exactly actually really`)

var answerTypeRules = []struct {
	answerType AnswerType
	pattern    *regexp.Regexp
}{
	{AnswerTypeQuantity, regexp.MustCompile(`\bhow (many|much|long|old|far|big|large|tall|high|fast|often|deep|wide)\b|` +
		`\b(what|which) (is |was )?(the )?(percent\w*|number|amount|size|age|proportion|population|temperature)\b`)},
	{AnswerTypeDate, regexp.MustCompile(`^(\w+ )?when (is|was|were|did|do|does|will|had|has|are)\b|\bwhen\W*$|` +
		`\b(what|which) (years?|century|decade|date|day|month)\b`)},
	{AnswerTypeCause, regexp.MustCompile(`\bwhy\b|\bhow come\b|\bwhat (cause[sd]|reason)\b|\bthe (reason|purpose)\b`)},
	{AnswerTypePerson, regexp.MustCompile(`^(\w+ )?(who|whom|whose)\b|\bwhom?\W*$`)},
	{AnswerTypePlace, regexp.MustCompile(`^(\w+ )?where\b|\bwhere\W*$|\b(what|which) (city|country|state|town|region)\b`)},
	{AnswerTypeName, regexp.MustCompile(`\b(called|name|term|known as|word for|referred to)\b`)},
}

// ParseQuery returns the query for question.
func ParseQuery(question string) Query {
	query := Query{words: textanalysis.SplitWords(question), AnswerType: detectAnswerType(question)}
	return query.WithTerms(query.words)
}

// WithTerms returns a query that also holds the content words among words.
func (q Query) WithTerms(words []textanalysis.Word) Query {
	q.Terms = slices.Clone(q.Terms)
	for _, word := range words {
		if !word.IsStopWord && !framingWords[word.Folded] && !q.HasStem(word.Stem) && len(q.Terms) < maxTermCount {
			q.Terms = append(q.Terms, word)
		}
	}
	return q
}

// WithOnlyTerms returns a query whose terms are the content words among words.
func (q Query) WithOnlyTerms(words []textanalysis.Word) Query {
	q.Terms = nil
	return q.WithTerms(words)
}

// HasStem reports whether one of the query's terms has stem.
func (q Query) HasStem(stem string) bool {
	return slices.ContainsFunc(q.Terms, func(term textanalysis.Word) bool { return term.Stem == stem })
}

func detectAnswerType(question string) AnswerType {
	lowerCaseQuestion := strings.ToLower(strings.TrimSpace(question))
	for _, rule := range answerTypeRules {
		if rule.pattern.MatchString(lowerCaseQuestion) {
			return rule.answerType
		}
	}
	return AnswerTypeAny
}

var (
	yearPattern = regexp.MustCompile(`^(1\d{3}|20\d\d)s?$`)
	dateWords   = textanalysis.NewWordSet(`
		january february march april june july august september october november december century centuries bc bce ago`)
	quantityWords = textanalysis.NewWordSet(`
		two three four five six seven eight nine ten eleven twelve fifteen twenty thirty forty fifty hundred hundreds
		thousand thousands million millions billion half third quarter dozen twice percent`)
	placeWords  = textanalysis.NewWordSet(`in at near from to`)
	causeWords  = textanalysis.NewWordSet(`because due since so therefore thus hence reason cause causes caused result order owing`)
	namingWords = textanalysis.NewWordSet(`called known termed named referred term name`)
)

// hasAnswerType reports whether sentence holds a word of the type that the query asks for,
// other than the query's own words.
func (q Query) hasAnswerType(sentence textanalysis.Sentence) bool {
	for index, word := range sentence.Words {
		var isMatch bool
		switch q.AnswerType {
		case AnswerTypeAny:
			return false
		case AnswerTypeDate:
			isMatch = isYear(word) || dateWords[word.Folded]
		case AnswerTypeQuantity:
			isMatch = word.IsNumber() && !isYear(word) || quantityWords[word.Folded]
		case AnswerTypePerson:
			isMatch = isName(word)
		case AnswerTypePlace:
			isMatch = isName(word) && index > 0 && (placeWords[sentence.Words[index-1].Folded] || sentence.Words[index-1].Folded == "the")
		case AnswerTypeCause:
			isMatch = causeWords[word.Folded]
		case AnswerTypeName:
			isMatch = namingWords[word.Folded]
		}
		if isMatch && !q.HasStem(word.Stem) {
			return true
		}
	}
	return false
}

func isYear(word textanalysis.Word) bool {
	return word.IsNumber() && yearPattern.MatchString(word.Text)
}
