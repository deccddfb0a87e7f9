package builtintutor

import (
	"cmp"
	"regexp"
	"strings"

	"dogear/server/internal/studyengine/retrieval"
	"dogear/server/internal/studyengine/textanalysis"
)

// intent is what a question asks the tutor to do.
type intent int

const (
	intentFact intent = iota
	intentGreeting
	intentThanks
	intentPractice
	intentSummary
	intentKeyTerms
	intentSimpler
	intentMore
	intentExample
	intentComparison
	intentList
	intentWhy
	intentHow
	intentDefinition
)

// question is a parsed question.
type question struct {
	intent intent
	// query holds the subject of the question, without the words that state its intent.
	query retrieval.Query
	// comparedTexts are the two sides of a comparison, as the learner wrote them.
	comparedTexts [2]string
	// pageLabels are the first and the last page that the question names, or empty.
	pageLabels [2]string
	// hasPronoun marks a question that may refer to the previous one.
	hasPronoun bool
}

const (
	materialPattern = `(?:all )?(?:(?:this|these|the|my|that) )?(?:whole |main )?(?:pages?|chapter|section|text|passage|material|notes)`
	topicPattern    = `(?: (?:of|on|about|for|in|from))?(?: ` + materialPattern + `)?(?: (?P<topic>.+))?$`
	lengthPattern   = `(?: in (?:a few|\w+) (?:words|sentences?|lines|points|bullets?(?: points)?)| for me| briefly)`
)

// intentRules are tried in order. The group "topic" replaces the question as the query; "first"
// and "second" are the sides of a comparison.
var intentRules = []struct {
	intent  intent
	pattern *regexp.Regexp
}{
	{intentGreeting, compileRule(`(?:hi|hello|hey|help|what can you do|who are you)(?: there)?$`)},
	{intentThanks, compileRule(`(?:(?:ok|okay|great|thanks|thank you|cheers|got it|i see|that helps|a lot)[, ]*)+$`)},
	{intentPractice, compileRule(`(?:test|quiz) me\b|(?:ask|give|make) me (?:an? |some )?(?:questions?|quiz|flashcards)\b`)},
	{intentKeyTerms, compileRule(`(?:what are |list |give me |show me |define )?(?:all )?(?:the )?` +
		`(?:(?:key|main|important) (?:terms|words|concepts|definitions)|keywords|vocabulary|glossary)` + topicPattern)},
	{intentSummary, compileRule(`(?:(?:give me |write |i need )?(?:an? |the )?(?:short |brief |quick )?` +
		`(?:summari[sz]e|summary|sum (?:it |this )?up|overview|recap|tl;?dr)|` +
		`(?:what(?: is| are|'s) |list |give me )?(?:the )?(?:main|key|most important) (?:points?|ideas?|facts|things|takeaways?))` + topicPattern)},
	{intentSummary, compileRule(`(?:what(?: is| are|'s) (?:this|it|` + materialPattern + `)(?: all)? about|` +
		`what (?:do|does) ` + materialPattern + ` (?:say|cover)|(?:explain|describe|go through) ` + materialPattern + `|` +
		`what (?:do i need to|should i) (?:know|remember|learn)(?: for (?:the|my) (?:exam|test))?)$`)},
	{intentSimpler, compileRule(`(?:(?:explain|say|make|put) (?:it |that |this )?)?(?:again |a bit |even )?` +
		`(?:simpler|more simply|simply|easier|simplify(?: it| that| this)?|in (?:simple|simpler|plain|easier) (?:terms|words|english)|` +
		`like i(?:'m| am) (?:five|5))$|(?:i (?:still )?(?:don'?t|do not) (?:understand|get)(?: it| that| this)?|` +
		`what does (?:that|this|it) mean|eli5|huh)$`)},
	{intentSimpler, compileRule(`(?:explain |what is |what are )?(?P<topic>.+?),? ` +
		`(?:simply|in (?:simple|simpler|plain) (?:terms|words|english)|like i(?:'m| am) (?:five|5))$`)},
	{intentMore, compileRule(`(?:(?:tell me |say |explain |give me |go into )?more(?: details?)?|go on|go deeper|continue|elaborate|expand|` +
		`what else|anything else)(?: (?:about|on) (?P<topic>.+))?$`)},
	{intentExample, compileRule(`(?:(?:give|show)(?: me)? |what(?: is| are|'s) |is there |are there |name |list |for )?` +
		`(?:(?:an? |another |some |any |one |the )?examples?|another(?: one)?)(?: (?:of|for) (?P<topic>.+))?$`)},
	{intentComparison, compileRule(`(?:.*\b(?:differences?|similarit(?:y|ies)) between|compare(?: and contrast)?|contrast|distinguish(?: between)?)` +
		` (?P<first>.+?) (?:and|with|to|from|vs\.?|versus) (?P<second>.+)$`)},
	{intentComparison, compileRule(`how (?:is|are|does|do) (?P<first>.+?) (?:differ|different|compare|similar) (?:from|to|with|than) (?P<second>.+)$`)},
	{intentComparison, compileRule(`how (?:are|do) (?P<first>.+?) and (?P<second>.+?) (?:differ|different|compare|similar)$`)},
	{intentComparison, compileRule(`(?P<first>\S+(?: \S+){0,2}) (?:vs\.?|versus) (?P<second>\S+(?: \S+){0,2})$`)},
	{intentList, compileRule(`(?:list|enumerate|name (?:all|the))(?: all)? (?P<topic>.+)$`)},
	{intentList, compileRule(`(?:name|what are|which are) (?P<topic>them|they)$`)},
	{intentList, compileRule(`(?:what|which) (?:are|were) (?:all )?(?:the )?(?:\w+ ){0,2}` +
		`(?:types|kinds|stages|steps|phases|parts|components|factors|ways|causes|features|properties|functions|uses)\b`)},
	{intentWhy, compileRule(`(?:explain |tell me )?(?:why|how come|what causes)\b`)},
	{intentHow, compileRule(`how (?:does|do) (?P<topic>.+) work$`)},
	{intentHow, compileRule(`(?:explain |describe |tell me )?(?:how(?: (?:do|does|did|is|are|was|were|can|to)\b|$)|what happens)`)},
	{intentDefinition, compileRule(`what (?:does|do) (?P<topic>.+) (?:mean|do)$`)},
	{intentDefinition, compileRule(`(?:define|explain|describe|(?:tell|teach) me about|(?:what|how) about|i (?:don'?t|do not) (?:understand|get)|` +
		`what (?:do|does) ` + materialPattern + ` say about|(?:what(?: is|'s) the )?(?:meaning|definition) of|what(?: is|'s) meant by|` +
		`(?:what|who)(?: is| are| was| were|'s|s)) (?P<topic>.+)$`)},
}

var (
	politenessPattern = regexp.MustCompile(`(?i)^(?:(?:please|so|and|but|(?:can|could|would) you),? )+|,? please$|` + lengthPattern + `$`)
	pageRangePattern  = regexp.MustCompile(`(?i)\b(?:pages?|pp?\.) ?(\d+|[ivx]+)(?: ?(?:-|–|to|and) ?(\d+))?\b`)
	pronounPattern    = regexp.MustCompile(`(?i)\b(?:it|its|they|them|their|he|him|his|she|her|this|these|those)\b|\bthat$|^\w+ \w+ that\b`)
	// ownAntecedentPattern matches "What does a cell do when it divides?".
	ownAntecedentPattern = regexp.MustCompile(`(?i)\w+ \w+ \w+,? (?:when|if|as|after|before|because|once|and \w+ \w+) (?:it|they|he|she)\b|\b(?:is it|does it take) (?:\w+ )?(?:that|to|for)\b`)
	materialInPattern    = regexp.MustCompile(`(?i),? ?\b(?:on|in|from|according to) ` + materialPattern + `\b`)
)

func compileRule(pattern string) *regexp.Regexp {
	return regexp.MustCompile(`(?i)^(?:` + pattern + `)`)
}

func parseQuestion(text string) question {
	text = strings.Join(strings.Fields(strings.ReplaceAll(text, "’", "'")), " ")
	text = politenessPattern.ReplaceAllString(strings.TrimRight(text, "?!. "), "")

	var parsed question
	if match := pageRangePattern.FindStringSubmatch(text); match != nil {
		parsed.pageLabels = [2]string{match[1], cmp.Or(match[2], match[1])}
		text = strings.Replace(text, match[0], "this page", 1)
	}
	text = strings.TrimLeft(materialInPattern.ReplaceAllString(text, ""), ", ")

	subject := text
	for _, rule := range intentRules {
		match := rule.pattern.FindStringSubmatch(text)
		if match == nil {
			continue
		}
		parsed.intent = rule.intent
		if topicIndex := rule.pattern.SubexpIndex("topic"); topicIndex >= 0 {
			subject = match[topicIndex]
		} else if firstIndex := rule.pattern.SubexpIndex("first"); firstIndex >= 0 {
			parsed.comparedTexts = [2]string{match[firstIndex], match[rule.pattern.SubexpIndex("second")]}
			subject = parsed.comparedTexts[0] + " and " + parsed.comparedTexts[1]
		} else if rule.intent == intentSummary || rule.intent == intentSimpler {
			subject = ""
		}
		break
	}
	parsed.query = retrieval.ParseQuery(text).WithOnlyTerms(textanalysis.SplitWords(subject))
	parsed.hasPronoun = pronounPattern.MatchString(subject) && !ownAntecedentPattern.MatchString(subject)
	return parsed
}
