package builtindrafter

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

// A teaching passage says enough to explain, and is short enough to explain in a minute.
const (
	minTeachingSentenceCount = 2
	maxTeachingSentenceCount = 4
	minTeachingStemCount     = 16
)

// section is a run of sentences about one topic.
type section struct {
	// topic is a noun phrase with its article.
	topic     phrase
	sentences []sentence
	// definition is nil unless the first sentence defines the topic.
	definition *definition
}

func (s section) countStems() int {
	count := 0
	for _, next := range s.sentences {
		count += len(next.tokens.listStems())
	}
	return count
}

func (s section) isTeachable() bool {
	return len(s.sentences) >= minTeachingSentenceCount && s.countStems() >= minTeachingStemCount
}

func (s section) getKey() string {
	var keys []string
	for _, next := range s.sentences {
		keys = append(keys, next.key)
	}
	return strings.Join(keys, " . ")
}

func draftTeachingPrompts(s *source) []candidate {
	var candidates []candidate
	for _, next := range slices.Concat(s.listSections(), s.listNamedPassages()) {
		if term := next.topic.removeArticle(); next.isTeachable() && (s.isCentral(term) || !s.isEverydayWord(term.getLast())) {
			candidates = append(candidates, s.newTopicCandidate(next, definitionPriority+s.termWeights[term.getKey()]))
		}
	}
	return append(candidates, draftLessonPrompts(s)...)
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
		sections = append(sections, section{defined.subject, s.listSentencesAbout(defined.term, defined.statement.Index), &defined})
	}
	return sections
}

// listSentencesAbout returns the sentence at firstIndex and the rest of its paragraph, as far as the last sentence that
// mentions its term or continues with a pronoun, and not past the definition of another term.
func (s *source) listSentencesAbout(term phrase, firstIndex int) []sentence {
	const maxPronounIndex = 3
	lastIndex := firstIndex
	for index := firstIndex + 1; index < min(len(s.sentences), firstIndex+maxTeachingSentenceCount); index++ {
		next := s.sentences[index]
		definesOther := slices.ContainsFunc(s.definitions, func(other definition) bool { return other.statement.Index == index })
		if next.IsParagraphStart || !next.isExpository() || definesOther {
			break
		}
		opening := next.tokens[:min(len(next.tokens), maxPronounIndex+1)]
		isContinuation := lastIndex == index-1 && (opening.containsAny(pronouns) || next.RefersBack() || next.isExample)
		if isContinuation || containsTerm(next.tokens, term) {
			lastIndex = index
		}
	}
	return s.sentences[firstIndex : lastIndex+1]
}

// signpostWords show that a sentence guides the reader through the book.
var signpostWords = textanalysis.NewWordSet(`
	we our you your us chapter section discuss discussed discussion studied learnt shall recall eq axis axes`)

// pointerPattern matches a sentence that only points at a figure, a table or a list.
var pointerPattern = regexp.MustCompile(`(?i)\b(?:is|are|been) (?:shown|given|listed|illustrated|described|presented) (?:in|below|above)\b|\bthe following\b|^(?:fig\w*|table)\b`)

// isExpository reports whether the sentence is a whole statement of subject matter.
func (s sentence) isExpository() bool {
	return len(s.tokens) > 0 && s.role == roleExposition && !s.tokens.containsAny(signpostWords) &&
		s.tokens.findWords("=") < 0 && !pointerPattern.MatchString(s.Text) && !strings.HasSuffix(s.Text, ":")
}
