package aidterms

import (
	"regexp"
	"slices"
	"strings"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

const (
	// maxMeaningWordCount excludes a sentence that is too long to memorise.
	maxMeaningWordCount = 40
	// maxSubjectWordIndex admits an article and an adjective before a sentence's subject.
	maxSubjectWordIndex = 2
	// minMeaningScore excludes a sentence that only mentions the term in passing.
	minMeaningScore = -30
)

// copulaPattern matches the stems after a term that a clause defines, as in "and a ventricle is a chamber".
var copulaPattern = regexp.MustCompile(`^(?:is|are) (?:an?|the) `)

// Term is a chosen term with what the pages say about it.
type Term struct {
	Text string
	// Meaning is a whole sentence of the pages, unchanged, or empty.
	Meaning string
	// IsDefined reports whether Meaning defines the term.
	IsDefined bool
	// IsSubject reports whether Meaning defines the term or opens with it.
	IsSubject bool
}

// match is a sentence that holds the term at termIndex.
type match struct {
	termIndex int
	sentence  textanalysis.Sentence
	// wordIndex is the index of the term's first word in the sentence.
	wordIndex    int
	isDefinition bool
	score        int
}

// DescribeTerms finds a sentence for each term of request. Terms share one only if it defines them all.
func DescribeTerms(request studyengine.AidRequest) []Term {
	matches := findMatches(request)
	slices.SortStableFunc(matches, func(first, second match) int { return second.score - first.score })
	terms := make([]Term, len(request.Terms))
	for index, text := range request.Terms {
		terms[index].Text = text
	}
	isUsed := map[string]bool{}
	for _, best := range matches {
		term := &terms[best.termIndex]
		if term.Meaning == "" && best.score >= minMeaningScore && (best.isDefinition || !isUsed[best.sentence.Text]) {
			term.Meaning, term.IsDefined = best.sentence.GetProse(), best.isDefinition
			term.IsSubject = best.isDefinition || best.wordIndex <= maxSubjectWordIndex
			isUsed[best.sentence.Text] = true
		}
	}
	return terms
}

func findMatches(request studyengine.AidRequest) []match {
	document := textanalysis.AnalyzePages(request.Pages)
	definedStems := map[int]string{}
	for _, definition := range document.FindDefinitions() {
		definedStems[definition.SentenceIndex] = joinTermStems(definition.Term)
	}
	termStems := make([]string, len(request.Terms))
	for index, term := range request.Terms {
		termStems[index] = joinTermStems(term)
	}

	var matches []match
	for _, sentence := range document.Sentences {
		if !sentence.IsStatement() || len(sentence.Words) > maxMeaningWordCount {
			continue
		}
		sentenceStems := textanalysis.JoinStems(sentence.Words)
		for termIndex, stems := range termStems {
			stemsBefore, stemsAfter, isFound := strings.Cut(sentenceStems, stems)
			if !isFound {
				continue
			}
			found := match{termIndex: termIndex, sentence: sentence, wordIndex: strings.Count(stemsBefore, " ")}
			opensClause := strings.HasSuffix(stemsBefore, " and a") || strings.HasSuffix(stemsBefore, " and an")
			found.isDefinition = definedStems[sentence.Index] == stems || opensClause && copulaPattern.MatchString(stemsAfter)
			found.score = scoreMatch(found, request.Passage)
			matches = append(matches, found)
		}
	}
	return matches
}

// scoreMatch prefers a definition, then a short sentence that stands alone, is in passage, and names the term early.
func scoreMatch(found match, passage string) int {
	words := found.sentence.Words
	score := -2*found.wordIndex - len(words)/4
	if found.isDefinition {
		score += 200
	}
	if found.sentence.RefersBack() {
		score -= 40
	}
	// After a content word, the term may be part of another one, as "blood" is of "red blood cell".
	if found.wordIndex > 0 && !words[found.wordIndex-1].IsStopWord {
		score -= 10
	}
	if strings.Contains(passage, found.sentence.Text) {
		score += 20
	}
	return score
}
