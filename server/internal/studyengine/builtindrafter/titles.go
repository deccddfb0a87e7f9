package builtindrafter

import (
	"slices"
	"strings"

	"dogear/server/internal/studyengine/textanalysis"
)

const maxTitleLength = 9

// furnitureWords mark a heading that names a part of a book and no subject.
var furnitureWords = textanalysis.NewWordSet(`
	chapter section part unit lesson book introduction summary conclusion conclusions overview review exercise exercises
	question questions activity example examples note notes references contents figure table objectives preface box source
	hint tip caution warning answer solution step glossary`)

// aspectNouns say which side of a subject a heading is about. The text need not repeat them.
var aspectNouns = textanalysis.NewWordSet(`
	nature origin origins rise growth spread role importance structure meaning concept development making`)

// genericTitleWords could head a section of any chapter.
var genericTitleWords = textanalysis.NewWordSet(`
	advantages disadvantages merits demerits limitations features characteristics benefits objectives functions scope significance
	preparing career basic concepts key points main general other new different strategies consequences causes background context`)

// parseTitle returns a heading without its number, or nil unless it names a subject by itself.
func (s *source) parseTitle(heading sentence) phrase {
	text := removeHeadingNumber(heading.Text)
	if text == strings.ToUpper(text) {
		text = s.restoreCase(text)
	}
	title := splitTokens(text).trimPunctuation()
	isSpecific := slices.ContainsFunc(listTitleWords(title), func(word token) bool { return !vagueNouns[word.lower] && !genericTitleWords[word.lower] })
	if !isSpecific || len(title) > maxTitleLength || !title[0].isCapitalized() || title.containsAny(furnitureWords) || title.containsAny(addressWords) ||
		title.containsSymbol() || containsFigure(title) || strayWordsPattern.MatchString(text) || !title.hasBalancedQuotes() {
		return nil
	}
	// "The Economic" and "Of a Table" are halves of a heading, and "A Farmer's Day" heads a story.
	last := title.getLast()
	isWhole := (len(last.stems) > 0 || last.isQuote() || last.text == "?" || last.text == ")") && !fragmentOpenings[title[0].lower]
	if !isWhole {
		return nil
	}
	return title
}

var (
	// addressWords mark a heading that speaks to the reader, points at the text or gives a credit.
	addressWords     = textanalysis.NewWordSet(`you your let this these credit courtesy`)
	fragmentOpenings = textanalysis.NewWordSet(`a an of and or in on for to with`)
)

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

func listTitleWords(title phrase) phrase {
	return slices.DeleteFunc(slices.Clone(title), func(word token) bool { return len(word.stems) == 0 || aspectNouns[word.lower] })
}

// measureSharedWords returns the share of the title's words that sentences have, from 0 to 1.
func measureSharedWords(title phrase, sentences []sentence) float64 {
	words, text := listTitleWords(title), section{sentences: sentences}.getKey()
	shared := slices.DeleteFunc(slices.Clone(words), func(word token) bool { return !containsKey(text, phrase{word}.getKey()) })
	return float64(len(shared)) / float64(max(1, len(words)))
}
