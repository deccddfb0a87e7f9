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
	// minLessonStemCount is higher, because a section often opens with an announcement.
	minLessonStemCount = 24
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
	return append(candidates, draftHeadingPrompts(s)...)
}

func (s *source) newTopicCandidate(about section, priority float64) candidate {
	return s.newSectionCandidate(about, priority, studyengine.Item{
		Mode:   studyengine.ItemModeTeaching,
		Prompt: fmt.Sprintf("A friend who is new to the subject asks you about %s. Explain the main ideas in your own words.", about.topic),
	})
}

// draftHeadingPrompts asks for the opening of each section whose text takes up its heading.
func draftHeadingPrompts(s *source) []candidate {
	var candidates []candidate
	for _, heading := range s.pageStatements {
		if !heading.IsHeading || heading.role != roleExposition {
			continue
		}
		opening := section{topic: s.parseTitle(heading), sentences: s.listParagraphOpening(s.skipSignposts(heading.Index + 1))}
		if opening.topic != nil && opening.isTeachable() && opening.countStems() >= minLessonStemCount && s.takesUpTitle(opening) {
			candidates = append(candidates, s.newSectionCandidate(opening, factPriority, studyengine.Item{
				Mode:   studyengine.ItemModeTeaching,
				Prompt: fmt.Sprintf("A friend who is new to the subject missed the lesson on “%s”. Explain the main ideas in your own words.", opening.topic),
			}))
		}
	}
	return candidates
}

// furnitureWords mark a heading that names a part of a book and no subject.
var furnitureWords = textanalysis.NewWordSet(`
	chapter section part unit lesson book introduction summary conclusion conclusions overview review exercise exercises
	question questions activity example examples note notes references contents figure table objectives preface box source
	hint tip caution warning answer solution step glossary`)

const maxTitleLength = 7

// parseTitle returns a heading without its number, or nil unless it names a subject by itself.
func (s *source) parseTitle(heading sentence) phrase {
	text := removeHeadingNumber(heading.Text)
	if text == strings.ToUpper(text) {
		text = s.restoreCase(text)
	}
	title := splitTokens(text)
	hasOnlyWords := !slices.ContainsFunc(title, func(word token) bool { return len(word.stems) == 0 && !titleJoiners[word.lower] })
	stems := title.listStems()
	isGeneric := len(stems) == 1 && (vagueNouns[title.getLast().lower] || s.termWeights[stems[0]] < minTopicWeight && !s.isSpecialistTerm(title))
	if len(stems) == 0 || len(title) > maxTitleLength || !hasOnlyWords || isGeneric || title.containsAny(furnitureWords) || title.containsSymbol() ||
		len(title.getLast().stems) == 0 || title.startsWith("a") || title.startsWith("an") || len(title[0].stems) == 0 && !title.startsWith("the") {
		return nil
	}
	return title
}

var titleJoiners = textanalysis.NewWordSet(`the a an of and in on for to between 's ’s`)

// restoreCase writes a heading in capitals as the pages write its words inside a sentence.
func (s *source) restoreCase(heading string) string {
	words := strings.Fields(heading)
	for index, word := range words {
		lower := strings.ToLower(word)
		switch capitalized := textanalysis.Capitalize(lower); {
		case s.innerSpellings[lower]:
			words[index] = lower
		case s.innerSpellings[capitalized]:
			words[index] = capitalized
		case !s.innerSpellings[word]:
			words[index] = lower
		}
	}
	return textanalysis.Capitalize(strings.Join(words, " "))
}

var comparisonWords = textanalysis.NewWordSet(`same similar above earlier final examples`)

// aspectNouns say which side of a subject a heading is about. The text need not repeat them.
var aspectNouns = textanalysis.NewWordSet(`
	nature origin origins rise growth spread role importance structure meaning concept development making`)

// takesUpTitle reports whether the section's sentences have each phrase of its title, and open with one. The labels of a
// figure, and the playful title of a box, fail this test.
func (s *source) takesUpTitle(opening section) bool {
	var keys []string
	start := 0
	for end := range len(opening.topic) + 1 {
		if word := opening.topic.getToken(end); len(word.stems) == 0 || aspectNouns[word.lower] && opening.topic.getToken(end+1).lower == "of" {
			if end > start {
				keys = append(keys, opening.topic[start:end].getKey())
			}
			start = end + 1
		}
	}
	text, first := opening.getKey(), opening.sentences[0].tokens
	// A one-word title is taken up as a subject. A graph's axis, "Cotton", is only mentioned.
	if parsed, _ := parseClause(first); len(opening.topic) == 1 && s.isEverydayWord(opening.topic[0]) && parsed.subject.getKey() != opening.topic.getKey() {
		return false
	}
	// "The same techniques are used" compares with an earlier section.
	return !first.containsAny(comparisonWords) && countSupportingSentences(opening.topic, opening.sentences[1:]) > 0 &&
		!slices.ContainsFunc(keys, func(key string) bool { return !containsKey(text, key) }) &&
		slices.ContainsFunc(keys, func(key string) bool {
			return containsKey(opening.sentences[0].key, key) || refersToTitle(first, opening.topic)
		})
}

// refersToTitle is true for "These volcanoes ..." under the heading "Composite Volcanoes".
func refersToTitle(opening, title phrase) bool {
	return (opening.startsWith("this") || opening.startsWith("these")) && containsAnyStem(opening.getToken(1).stems, title.listStems())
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

// skipSignposts returns the index of the first sentence from index on that states subject matter by itself. A
// section often opens with a question, or with what the reader already knows.
func (s *source) skipSignposts(index int) int {
	for nextIndex := index; nextIndex < min(len(s.sentences), index+maxTeachingSentenceCount) && !s.sentences[nextIndex].IsHeading; nextIndex++ {
		if next := s.sentences[nextIndex]; next.isExpository() && (nextIndex == index || !next.RefersBack()) {
			return nextIndex
		}
	}
	return index
}

// listParagraphOpening returns the statements from firstIndex on that fit a teaching passage.
func (s *source) listParagraphOpening(firstIndex int) []sentence {
	var sentences []sentence
	for _, next := range s.sentences[firstIndex:min(len(s.sentences), firstIndex+maxTeachingSentenceCount)] {
		if !next.isExpository() || next.PageIndex != s.pageIndex || next.IsParagraphStart && len(sentences) > 0 {
			break
		}
		sentences = append(sentences, next)
	}
	return sentences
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
