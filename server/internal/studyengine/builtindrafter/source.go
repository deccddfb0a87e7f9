package builtindrafter

import (
	"regexp"
	"slices"
	"strings"
	"sync"

	"github.com/jdkato/prose/v3/tag"

	"dogear/server/internal/lexicon"
	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

// source is a page with the pages around it.
type source struct {
	dictionary *lexicon.Lexicon
	pageText   string
	pageIndex  int
	// sentences and definitions cover every page.
	sentences   []sentence
	definitions []definition
	// definitionByKey has the first definition of each term.
	definitionByKey map[string]definition
	// pageStatements are the independent clauses of the page that items are drafted from.
	pageStatements []sentence
	// getTaughtTerms caches listTaughtTerms.
	getTaughtTerms func() []definition
	// termWeights rates each key term, by its key, from 0 to 1.
	termWeights map[string]float64
	// headingKeys has the key of each heading.
	headingKeys map[string]bool
	// innerSpellings holds every word as it is written inside a sentence, where a capital marks a name.
	innerSpellings map[string]bool
}

func analyzeSource(pages []studyengine.Page, pageIndex int, dictionary *lexicon.Lexicon, tagger *tag.Tagger) *source {
	document := textanalysis.AnalyzePages(pages)
	s := &source{
		dictionary:      dictionary,
		pageText:        pages[pageIndex].Text,
		pageIndex:       pageIndex,
		definitionByKey: map[string]definition{},
		termWeights:     map[string]float64{},
		headingKeys:     map[string]bool{},
		innerSpellings:  listInnerSpellings(document),
	}
	s.getTaughtTerms = sync.OnceValue(s.listTaughtTerms)
	terms := document.FindKeyTerms(document.FindDefinitions(), dictionary)
	for _, term := range terms {
		s.termWeights[term.Key] = term.Score / terms[0].Score
	}
	for _, plain := range document.Sentences {
		s.sentences = append(s.sentences, s.analyzeSentence(plain, tagger))
		if plain.IsHeading {
			s.headingKeys[splitTokens(removeHeadingNumber(plain.Text)).getKey()] = true
		}
	}
	assignRoles(s.sentences)
	for _, whole := range s.sentences {
		for _, statement := range splitStatements(whole) {
			if found, isFound := s.findDefinition(statement); isFound {
				s.addDefinition(found)
			}
			if statement.PageIndex == pageIndex {
				s.addPageStatement(statement)
			}
		}
	}
	return s
}

// headingNumberPattern matches "4.2 ", "(B) " and "iv. ".
var headingNumberPattern = regexp.MustCompile(`^(?:[\d.]+|\(?(?:\pL|[ivxIVX]+)[.)])\s+`)

func removeHeadingNumber(heading string) string {
	return headingNumberPattern.ReplaceAllString(heading, "")
}

// listExpositoryStatements returns the page's statements of subject matter, without its examples.
func (s *source) listExpositoryStatements() []sentence {
	return slices.DeleteFunc(slices.Clone(s.pageStatements), func(next sentence) bool {
		return len(next.tokens) == 0 || next.role != roleExposition || next.isExample || strings.HasSuffix(next.Text, ":")
	})
}

func (s *source) addPageStatement(statement sentence) {
	if len(s.pageStatements) > 0 {
		statement = s.resolveSubjectPronoun(statement, s.pageStatements[len(s.pageStatements)-1])
	}
	s.pageStatements = append(s.pageStatements, statement)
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

// getPassage returns the page's text from the sentence at firstIndex to the one at lastIndex.
func (s *source) getPassage(firstIndex, lastIndex int) string {
	start, end := 0, 0
	for _, sentence := range s.sentences[s.pageStatements[0].Index : lastIndex+1] {
		offset := end + strings.Index(s.pageText[end:], sentence.Text)
		if sentence.Index == firstIndex {
			start = offset
		}
		end = offset + len(sentence.Text)
	}
	return s.pageText[start:end]
}

// paragraphStartBonus reflects that a paragraph's first sentence usually states its topic.
const paragraphStartBonus = 0.2

// newCandidate returns an item about one sentence. Its score is priority plus the weight of the sentence's best term.
func (s *source) newCandidate(about sentence, priority float64, item studyengine.Item) candidate {
	item.Passage = strings.TrimSpace(about.Text[about.clauseStart:about.clauseEnd])
	if about.passageStartIndex < about.Index {
		item.Passage = s.getPassage(about.passageStartIndex, about.Index)
	}
	importance := 0.0
	for _, chunk := range findNounChunks(about.tokens) {
		importance = max(importance, s.termWeights[chunk.words.getKey()])
	}
	if about.IsParagraphStart {
		importance += paragraphStartBonus
	}
	return candidate{Item: item, sentenceIndex: about.Index, score: priority + importance}
}
