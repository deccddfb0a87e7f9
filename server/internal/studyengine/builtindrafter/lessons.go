package builtindrafter

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

// sectionNumberPattern matches "4.2 " and "3. ".
var sectionNumberPattern = regexp.MustCompile(`^\d+\.[\d.]*\s`)

// lesson is a heading that names a subject, with the text below it.
type lesson struct {
	heading sentence
	title   phrase
}

const (
	// maxOpeningDistance is how many sentences after its heading a passage still opens the lesson.
	maxOpeningDistance = 6
	// maxSubjectDistance replaces it for a passage whose first sentence has the whole title.
	maxSubjectDistance = 14
)

// draftLessonPrompts asks for the opening of a lesson, or for one of its labelled points.
func draftLessonPrompts(s *source) []candidate {
	var candidates []candidate
	for _, passage := range s.listPassages() {
		found, isFound := s.findLesson(passage)
		if !isFound {
			continue
		}
		request := "Explain the main ideas in your own words."
		distance := passage.sentences[0].Index - found.heading.Index
		if label := readLabel(passage.sentences[0]); addsInformation(found.title.String(), label, 1) {
			request = fmt.Sprintf("Explain the point “%s” in your own words.", textanalysis.Capitalize(label.String()))
			passage.topic = label
		} else if found.isIntroducedBy(passage) {
			passage.topic = found.title
		} else {
			continue
		}
		next := s.newSectionCandidate(passage, 0, studyengine.Item{
			Mode:   studyengine.ItemModeTeaching,
			Prompt: fmt.Sprintf("A friend who is new to the subject missed the lesson on “%s”. %s", found.title, request),
		})
		// The best passage has the title's words, and comes early.
		next.score = measureSharedWords(found.title, passage.sentences) + 1/float64(1+distance)
		candidates = append(candidates, next)
	}
	return candidates
}

// isIntroducedBy reports whether passage gives the lesson's main ideas. The further it is from the heading, the more
// of the title its first sentence needs.
func (l lesson) isIntroducedBy(passage section) bool {
	first := passage.sentences[0]
	distance, share := first.Index-l.heading.Index, measureSharedWords(l.title, passage.sentences[:1])
	switch {
	case len(l.title) == 1: // The subject is broad, so the passage has to open with it.
		return distance <= maxSubjectDistance && first.PageIndex == l.heading.PageIndex && (share == 1 || distance == 1 && titlePronouns[first.tokens[0].lower])
	case distance == 1:
		return true
	case first.IsListItem || first.PageIndex != l.heading.PageIndex && !first.IsParagraphStart:
		return false
	case distance <= maxOpeningDistance:
		return share >= 0.5 || measureSharedWords(l.title, passage.sentences) == 1
	default:
		return distance <= maxSubjectDistance && share == 1 && first.PageIndex == l.heading.PageIndex
	}
}

// readLabel returns "foreign collaboration" for a paragraph that opens with "(ii) Foreign collaboration:", or nil.
func readLabel(first sentence) phrase {
	label, _, hasColon := first.tokens.cutAround(":")
	isDateline := label.String() == strings.ToUpper(label.String())
	if !hasColon || !first.IsParagraphStart || isDateline || len(label) > maxTitleLength || label.containsAny(furnitureWords) || label.refersToContext() ||
		label.containsAny(beForms) || label.containsAny(pronouns) || containsFigure(label) {
		return nil
	}
	return label
}

// findLesson returns the lesson that passage belongs to, which may have begun on an earlier page.
func (s *source) findLesson(passage section) (lesson, bool) {
	isNearest := true
	for _, heading := range slices.Backward(s.sentences[:passage.sentences[0].Index]) {
		if !heading.isTitle() || !s.opensText(heading) {
			continue
		}
		found := lesson{heading, s.parseTitle(heading)}
		isNumbered := sectionNumberPattern.MatchString(heading.Text)
		// Past another heading, which may be that of a box, only the passage's words show that it belongs.
		share := measureSharedWords(found.title, passage.sentences)
		if s.isTopical(found) && (share == 1 || isNearest && (share >= 0.5 || passage.sentences[0].Index == heading.Index+1 || (isNumbered || share > 0 || found.title.containsAny(classNouns)) && readLabel(passage.sentences[0]) != nil)) {
			return found, true
		}
		if isNumbered {
			break
		}
		isNearest = false
	}
	return lesson{}, false
}

// isTitle is true for a heading, and for a numbered question that serves as one: "2.1 Why Do Plants Need Light?".
func (s sentence) isTitle() bool {
	return s.IsHeading || s.IsParagraphStart && subsectionQuestionPattern.MatchString(s.Text)
}

var subsectionQuestionPattern = regexp.MustCompile(`^\d+\.\d[\d.]*\s.*\?$`)

// opensText is false for a running head, which other pages repeat, and for a figure's label, which no prose follows.
func (s *source) opensText(heading sentence) bool {
	next := s.sentences[heading.Index+1]
	isRunningHead := slices.ContainsFunc(s.sentences, func(other sentence) bool {
		return other.IsHeading && other.PageIndex != heading.PageIndex && other.Text == heading.Text
	})
	return !isRunningHead && !next.IsHeading && next.Words[0].IsCapitalized() && len(next.Words) >= minTopicSentenceLength && next.PageIndex == heading.PageIndex
}

// isTopical reports whether the title names a subject by itself, and the text below takes it up.
func (s *source) isTopical(found lesson) bool {
	heading, words := found.heading, listTitleWords(found.title)
	if len(words) == 0 || heading.role != roleExposition || s.continuesHeading(heading) || s.headsSourceBox(heading) {
		return false
	}
	// One word has to be a term: "Kamal" heads a story, and "Cotton" labels an axis.
	if term := s.findInProse(words); len(words) == 1 && (term == nil || term.containsName() || !s.isKeyTerm(term)) {
		return false
	}
	text := section{sentences: s.sentences[heading.Index+1 : min(len(s.sentences), heading.Index+1+maxSubjectDistance)]}
	share := measureSharedWords(found.title, text.sentences)
	switch {
	case removeHeadingNumber(heading.Text) != heading.Text:
		return share >= 0.5
	case s.opensPage(heading): // It may be a running head, such as the title of the book.
		return containsKey(text.getKey(), words.getKey()) && measureSharedWords(found.title, text.sentences[:1]) > 0
	default:
		// "Ocean Land" joins two labels of a figure.
		return share > 0.5 && (len(words) != len(found.title) || len(words) > 2 || containsKey(text.getKey(), words.getKey()) || !found.title.isName())
	}
}

func (s *source) opensPage(heading sentence) bool {
	return heading.Index == 0 || s.sentences[heading.Index-1].PageIndex != heading.PageIndex
}

// headsSourceBox is true below "Source 5" or "Fig. 2", and above an extract with an omission.
func (s *source) headsSourceBox(heading sentence) bool {
	return boxNumberPattern.MatchString(s.sentences[max(0, heading.Index-1)].Text) || omissionPattern.MatchString(s.sentences[heading.Index+1].Text)
}

var boxNumberPattern = regexp.MustCompile(`(?i)^(?:source|activity|example|case study|fig\.?|figure) ?[\dA-Z][\d.]*$`)

var omissionPattern = regexp.MustCompile(`\.\.\.|…`)

// continuesHeading is true for the second line of a heading that wraps.
func (s *source) continuesHeading(heading sentence) bool {
	previous := s.sentences[max(0, heading.Index-1)]
	lastWord := previous.Words[len(previous.Words)-1]
	return previous.Index != heading.Index && previous.IsHeading && previous.PageIndex == heading.PageIndex && removeHeadingNumber(heading.Text) == heading.Text &&
		(lastWord.IsStopWord || len(heading.Words) <= 2 && !lastWord.IsNumber() && removeHeadingNumber(previous.Text) == previous.Text || strings.HasSuffix(previous.Text, "-"))
}
