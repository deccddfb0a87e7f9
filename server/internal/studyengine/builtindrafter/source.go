package builtindrafter

import (
	"slices"
	"strings"

	"github.com/jdkato/prose/v3/tag"

	"dogear/server/internal/lexicon"
	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

// sentence adds a grammatical analysis to a sentence of the document.
type sentence struct {
	textanalysis.Sentence
	// tokens read as they would inside another sentence: without the opening capital, an opening
	// "However,", asides in brackets and the full stop. They are empty unless it is a statement.
	tokens phrase
	// isExample marks a sentence that opened with "For example".
	isExample bool
	// passageStartIndex is the sentence's own index, or the previous one if its subject came from there.
	passageStartIndex int
}

// source is a page with the pages around it.
type source struct {
	dictionary *lexicon.Lexicon
	pageText   string
	// sentences covers every page, and pageSentences the page that items are drafted from.
	sentences     []sentence
	pageSentences []sentence
	definitions   []definition
	// termWeights rates each key term, by its key, from 0 to 1.
	termWeights map[string]float64
	// repeatedTerms holds the keys of the key terms that occur more than once.
	repeatedTerms map[string]bool
	// innerSpellings holds every word as it is written inside a sentence, where a capital marks a name.
	innerSpellings map[string]bool
}

func analyzeSource(pages []studyengine.Page, pageIndex int, dictionary *lexicon.Lexicon, tagger *tag.Tagger) *source {
	document := textanalysis.AnalyzePages(pages)
	s := &source{
		dictionary:     dictionary,
		pageText:       pages[pageIndex].Text,
		termWeights:    map[string]float64{},
		repeatedTerms:  map[string]bool{},
		innerSpellings: listInnerSpellings(document),
	}
	definitions := document.FindDefinitions()
	terms := document.FindKeyTerms(definitions, dictionary)
	for _, term := range terms {
		s.termWeights[term.Key] = term.Score / terms[0].Score
		s.repeatedTerms[term.Key] = len(term.SentenceIndexes) > 1
	}
	for _, plain := range document.Sentences {
		s.sentences = append(s.sentences, s.analyzeSentence(plain, tagger))
	}
	s.collectDefinitions(definitions, pageIndex)
	for index := range s.sentences {
		if s.sentences[index].PageIndex == pageIndex {
			s.resolveSubjectPronoun(&s.sentences[index])
			s.pageSentences = append(s.pageSentences, s.sentences[index])
		}
	}
	return s
}

func listInnerSpellings(document *textanalysis.Document) map[string]bool {
	spellings := map[string]bool{}
	for _, sentence := range document.Sentences {
		if sentence.IsStatement() {
			for _, word := range sentence.Words[1:] {
				spellings[word.Text] = true
			}
		}
	}
	return spellings
}

var (
	exampleOpenings   = []string{"for example ,", "for instance ,"}
	discourseOpenings = []string{
		"however ,", "in addition ,", "in fact ,", "moreover ,", "furthermore ,", "in general ,", "in contrast ,",
		"by contrast ,", "on the other hand ,", "also ,", "additionally ,", "similarly ,", "indeed ,", "of course ,",
	}
)

func (s *source) analyzeSentence(plain textanalysis.Sentence, tagger *tag.Tagger) sentence {
	analyzed := sentence{Sentence: plain, passageStartIndex: plain.Index}
	tokens, isBalanced := splitTokens(plain.GetProse()).removeBrackets()
	if !plain.IsStatement() || !isBalanced || len(tokens) == 0 {
		return analyzed
	}
	if !s.opensWithName(tokens) {
		tokens[0].text = tokens[0].lower
	}
	tagTokens(tokens, tagger)
	for _, opening := range slices.Concat(exampleOpenings, discourseOpenings) {
		if before, after, isFound := tokens.cutAround(opening); isFound && len(before) == 0 {
			tokens, analyzed.isExample = after, slices.Contains(exampleOpenings, opening)
		}
	}
	analyzed.tokens = tokens.trimPunctuation()
	return analyzed
}

func (s *source) opensWithName(tokens phrase) bool {
	first := tokens[0]
	words := textanalysis.SplitWords(first.text)
	switch {
	case len(words) == 0 || words[0].IsStopWord:
		return false
	case textanalysis.Capitalize(first.lower) != first.text || tokens.getToken(1).isCapitalized() || tokens.getToken(1).text == ".":
		return true
	case s.innerSpellings[first.lower]:
		return false
	default:
		return s.innerSpellings[first.text] || !s.dictionary.Contains(words[0].Folded)
	}
}

func tagTokens(tokens phrase, tagger *tag.Tagger) {
	texts := make([]string, len(tokens))
	for index, token := range tokens {
		texts[index] = strings.ReplaceAll(token.text, "’", "'")
	}
	for index, tagged := range tagger.Tag(texts) {
		tokens[index].tag = tagged.Tag
	}
	// The tagger was trained on news, and reads "pumps" in "the heart pumps blood" as a noun.
	for index, token := range tokens {
		if token.isFiniteVerb() {
			return
		}
		next := tokens.getToken(index + 1)
		hasObject := next.hasTag("DT", "JJ", "NN", "NNS", "PRP$")
		if token.tag == "NNS" && tokens.getToken(index-1).hasTag("NN", "NNP") && hasObject {
			tokens[index].tag = "VBZ"
			return
		}
	}
}

// resolveSubjectPronoun replaces an opening "It" or "They" with the term that the previous sentence opens with and defines.
func (s *source) resolveSubjectPronoun(current *sentence) {
	pronoun := current.tokens.getToken(0).lower
	if pronoun != "it" && pronoun != "they" || current.IsParagraphStart {
		return
	}
	// "It is clear that" refers to nothing.
	if current.tokens.getToken(2).isAdjective() || current.tokens.findWords("that") > 0 {
		return
	}
	for _, definition := range s.definitions {
		if definition.SentenceIndex == current.Index-1 && definition.isSubject && definition.term.isPlural() == (pronoun == "they") {
			current.tokens = slices.Concat(definition.subject, current.tokens[1:])
			current.passageStartIndex = definition.SentenceIndex
		}
	}
}

// getPassage returns the page's text from the sentence at firstIndex to the one at lastIndex.
func (s *source) getPassage(firstIndex, lastIndex int) string {
	start, end := 0, 0
	for _, sentence := range s.sentences[s.pageSentences[0].Index : lastIndex+1] {
		offset := end + strings.Index(s.pageText[end:], sentence.Text)
		if sentence.Index == firstIndex {
			start = offset
		}
		end = offset + len(sentence.Text)
	}
	return s.pageText[start:end]
}

// listParagraphFrom returns first and the statements that follow it in its paragraph, up to maxCount in all.
func (s *source) listParagraphFrom(first sentence, maxCount int) []sentence {
	end := first.Index + 1
	for end < min(len(s.sentences), first.Index+maxCount) && !s.sentences[end].IsParagraphStart && s.sentences[end].IsStatement() {
		end++
	}
	return s.sentences[first.Index:end]
}

// paragraphStartBonus reflects that a paragraph's first sentence usually states its topic.
const paragraphStartBonus = 0.2

// newCandidate returns an item about one sentence. Its score is priority plus the weight of the sentence's best term.
func (s *source) newCandidate(about sentence, priority float64, item studyengine.Item) candidate {
	item.Passage = s.getPassage(about.passageStartIndex, about.Index)
	importance := 0.0
	for _, chunk := range findNounChunks(about.tokens) {
		importance = max(importance, s.termWeights[chunk.words.getKey()])
	}
	if about.IsParagraphStart {
		importance += paragraphStartBonus
	}
	return candidate{Item: item, sentenceIndex: about.Index, score: priority + importance}
}
