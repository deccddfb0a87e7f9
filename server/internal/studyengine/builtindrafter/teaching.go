package builtindrafter

import (
	"fmt"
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
		if len(next.sentences) >= minTeachingSentenceCount {
			candidates = append(candidates, s.newTopicCandidate(next, definitionPriority+s.termWeights[next.topic.getKey()]))
		}
	}
	return append(candidates, draftHeadingPrompts(s)...)
}

// furnitureWords mark a heading that names a part of a book and no subject.
var furnitureWords = textanalysis.NewWordSet(`
	chapter section part unit lesson book introduction summary conclusion conclusions overview review exercise exercises
	question questions activity example examples note notes references contents figure table objectives preface`)

// scenarioOpenings start a worked example, whose details are not the section's main ideas.
var scenarioOpenings = textanalysis.NewWordSet(`consider suppose imagine say let`)

const maxHeadingLength = 7

// draftHeadingPrompts asks for the opening of each section whose text takes up its heading.
func draftHeadingPrompts(s *source) []candidate {
	var candidates []candidate
	for _, heading := range s.pageStatements {
		title := splitTokens(strings.TrimLeft(heading.Text, "0123456789. "))
		if !heading.IsHeading || len(title) > maxHeadingLength || title.containsAny(furnitureWords) || title.containsAny(contextWords) {
			continue
		}
		opening := section{topic: title, sentences: s.listParagraphOpening(heading.Index + 1)}
		isOnTopic := slices.ContainsFunc(opening.sentences, func(next sentence) bool { return containsAnyStem(next.tokens.listStems(), title.listStems()) })
		if len(opening.sentences) >= minTeachingSentenceCount && isOnTopic && !scenarioOpenings[opening.sentences[0].tokens[0].lower] {
			candidates = append(candidates, s.newSectionCandidate(opening, factPriority, studyengine.Item{
				Mode:   studyengine.ItemModeTeaching,
				Prompt: fmt.Sprintf("A friend who is new to the subject missed the lesson on “%s”. Explain the main ideas in your own words.", title),
			}))
		}
	}
	return candidates
}

func (s *source) newTopicCandidate(about section, priority float64) candidate {
	return s.newSectionCandidate(about, priority, studyengine.Item{
		Mode:   studyengine.ItemModeTeaching,
		Prompt: fmt.Sprintf("A friend who is new to the subject asks you about %s. Explain the main ideas in your own words.", about.topic),
	})
}

func (s *source) newSectionCandidate(about section, priority float64, item studyengine.Item) candidate {
	next := s.newCandidate(about.sentences[0], priority, item)
	next.Passage = s.getPassage(about.sentences[0].Index, about.sentences[len(about.sentences)-1].Index)
	next.topic = about.topic.getKey()
	return next
}

// listSections returns a section for each definition.
func (s *source) listSections() []section {
	var sections []section
	for _, defined := range s.listPageDefinitions() {
		if defined.meaning != nil {
			first := s.sentences[defined.statement.Index]
			sections = append(sections, section{defined.subject, s.listSentencesAbout(defined.term, first), &defined})
		}
	}
	return sections
}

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
