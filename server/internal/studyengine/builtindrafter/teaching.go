package builtindrafter

import (
	"cmp"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

// A teaching passage is short enough to explain in a minute.
const (
	minTeachingSentenceCount = 2
	maxTeachingSentenceCount = 4
)

// section is a run of sentences about one topic.
type section struct {
	// topic is a noun phrase with its article.
	topic     phrase
	sentences []sentence
	// definition is nil unless the first sentence defines the topic.
	definition *definition
}

func draftTeachingPrompts(s *source) []candidate {
	var candidates []candidate
	for _, next := range s.listSections() {
		priority, instruction := s.termWeights[next.topic.getKey()], "Explain the main ideas in your own words."
		aspects := s.listAspects(next)
		switch {
		case len(next.sentences) < minTeachingSentenceCount:
			continue
		case next.definition != nil:
			priority += definitionPriority
		case len(aspects) < aspectCount || next.topic.isName():
			continue
		default:
			// A chapter returns to its topic many times, so the prompt has to say which passage it means.
			instruction = fmt.Sprintf("Explain in your own words, covering %s.", strings.Join(aspects, " and "))
		}
		candidates = append(candidates, s.newSectionCandidate(next, priority, studyengine.Item{
			Mode:   studyengine.ItemModeTeaching,
			Prompt: fmt.Sprintf("A friend who is new to the subject asks you about %s. %s", next.topic, instruction),
		}))
	}
	return append(candidates, draftHeadingPrompts(s)...)
}

// furnitureWords mark a heading that names a part of a book and no subject.
var furnitureWords = textanalysis.NewWordSet(`
	chapter section part unit lesson book introduction summary conclusion conclusions overview review exercise exercises
	question questions activity example examples note notes references contents figure table objectives preface`)

const maxHeadingLength = 7

// draftHeadingPrompts asks for the opening of each section whose text takes up its heading.
func draftHeadingPrompts(s *source) []candidate {
	var candidates []candidate
	for _, heading := range s.pageStatements {
		title := splitTokens(strings.TrimLeft(heading.Text, "0123456789. "))
		if !heading.IsHeading || len(title) > maxHeadingLength || title.containsAny(furnitureWords) || title.containsAny(contextWords) {
			continue
		}
		opening := section{topic: title}
		for _, next := range s.sentences[heading.Index+1 : min(len(s.sentences), heading.Index+1+maxTeachingSentenceCount)] {
			if len(next.tokens) == 0 || next.IsParagraphStart && len(opening.sentences) > 0 {
				break
			}
			opening.sentences = append(opening.sentences, next)
		}
		isOnTopic := slices.ContainsFunc(opening.sentences, func(next sentence) bool { return containsAnyStem(next.tokens.listStems(), title.listStems()) })
		if len(opening.sentences) >= minTeachingSentenceCount && isOnTopic {
			candidates = append(candidates, s.newSectionCandidate(opening, factPriority, studyengine.Item{
				Mode:   studyengine.ItemModeTeaching,
				Prompt: fmt.Sprintf("A friend who is new to the subject missed the lesson on “%s”. Explain the main ideas in your own words.", title),
			}))
		}
	}
	return candidates
}

const aspectCount = 2

// listAspects returns the section's weightiest technical terms other than its topic.
func (s *source) listAspects(about section) []string {
	var terms []phrase
	for _, sentence := range about.sentences {
		for _, chunk := range findNounChunks(sentence.tokens) {
			term := chunk.words
			isTechnical := s.isQuizTerm(term)
			isRepeated := isNested(term, about.topic) || slices.ContainsFunc(terms, func(other phrase) bool { return isNested(term, other) })
			if isTechnical && !isRepeated {
				start := chunk.start
				if articles[sentence.tokens.getToken(start-1).lower] {
					start--
				}
				terms = append(terms, sentence.tokens[start:chunk.start+len(term)])
			}
		}
	}
	slices.SortStableFunc(terms, func(first, second phrase) int {
		return cmp.Compare(s.termWeights[second.getKey()], s.termWeights[first.getKey()])
	})
	var aspects []string
	for _, term := range terms[:min(len(terms), aspectCount)] {
		aspects = append(aspects, term.String())
	}
	return aspects
}

func (s *source) newSectionCandidate(about section, priority float64, item studyengine.Item) candidate {
	next := s.newCandidate(about.sentences[0], priority, item)
	next.Passage = s.getPassage(about.sentences[0].Index, about.sentences[len(about.sentences)-1].Index)
	next.topic = about.topic.getKey()
	return next
}

// listSections returns a section for each definition, and for each paragraph that opens on a key term and returns to it.
func (s *source) listSections() []section {
	var sections []section
	for _, defined := range s.listPageDefinitions() {
		if defined.meaning != nil {
			first := s.sentences[defined.statement.Index]
			sections = append(sections, section{defined.subject, s.listSentencesAbout(defined.term, first), &defined})
		}
	}
	for _, statement := range s.pageStatements {
		parsed, isParsed := parseClause(statement.tokens)
		if !statement.IsParagraphStart || !isParsed || !s.isSpecific(parsed.subject) || statement.tokens.containsAny(contextWords) {
			continue
		}
		term := parsed.subject
		if articles[term[0].lower] {
			term = term[1:]
		}
		isTopic := len(term) <= maxTopicLength && (s.termCounts[term.getKey()] > 1 || s.isSpecialistTerm(term)) &&
			!expertPattern.MatchString(term[len(term)-1].lower)
		if isTopic && !term[0].hasTag("DT", "CD", "JJS", "JJR") && !term.containsAny(quantifiers) {
			sections = append(sections, section{parsed.subject, s.listSentencesAbout(term, s.sentences[statement.Index]), nil})
		}
	}
	return sections
}

// expertPattern matches the people who study a topic, and are not the topic.
var expertPattern = regexp.MustCompile(`(?:ists|orians|scholars|researchers|critics|experts)$`)

// maxTopicLength admits "principle of faunal succession".
const maxTopicLength = 4

// listSentencesAbout returns first and the rest of its paragraph, as far as the last sentence that
// mentions term or continues with a pronoun, and not past the definition of another term.
func (s *source) listSentencesAbout(term phrase, first sentence) []sentence {
	lastIndex := first.Index
	for index := first.Index + 1; index < min(len(s.sentences), first.Index+maxTeachingSentenceCount); index++ {
		next := s.sentences[index]
		definesOther := slices.ContainsFunc(s.definitions, func(other definition) bool {
			return other.statement.Index == index && other.meaning != nil && other.key != term.getKey()
		})
		if next.IsParagraphStart || len(next.tokens) == 0 || definesOther {
			break
		}
		opening := next.tokens[:min(len(next.tokens), meaningOpeningLength)]
		isContinuation := lastIndex == index-1 && (opening.containsAny(pronouns) || next.RefersBack() || next.isExample)
		if isContinuation || containsTerm(next.tokens, term) {
			lastIndex = index
		}
	}
	return s.sentences[first.Index : lastIndex+1]
}
