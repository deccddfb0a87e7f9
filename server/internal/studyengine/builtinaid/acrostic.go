package builtinaid

import (
	"math/rand/v2"
	"slices"
	"strings"

	"dogear/server/internal/studyengine/aidterms"
	"dogear/server/internal/studyengine/textanalysis"
)

// sentencePatterns lists, by word count, sequences of the word classes in acrosticWords. A
// semicolon separates two clauses. The last pattern of each count fits any initials.
var sentencePatterns = map[int][]string{
	2:  {"VO"},
	3:  {"NVO", "SVO"},
	4:  {"SVQO", "SDVO", "NVQO", "ASVO"},
	5:  {"SVOPL", "ASDVO", "SDVQO", "ASVQO"},
	6:  {"ASVOPL", "SVQOPL", "SDVOPL", "ASDVQO"},
	7:  {"SVOCSVO", "ASVQOPL", "ASDVOPL", "SDVQOPL", "ASVO;SVO"},
	8:  {"ASVOCSVO", "SVQOCSVO", "SVOCASVO", "SVOCSVQO", "ASDVQOPL", "ASVO;ASVO"},
	9:  {"ASVOCASVO", "ASVQOCSVO", "SVQOCSVQO", "SVOCASVQO", "SVOCSVOPL", "SVOPLCSVO", "ASVQO;ASVO"},
	10: {"ASVQOCASVO", "ASVOCASVQO", "SVOCASDVQO", "ASDVQOCSVO", "ASVOCSVOPL", "ASVOPLCSVO", "ASVQO;ASVQO"},
}

// writeAcrostic returns a sentence whose words start with the initials of terms.
func writeAcrostic(terms []string, variation int, random *rand.Rand) string {
	var sentence strings.Builder
	var words []string
	for _, class := range choosePattern(terms, variation) {
		if class == ';' {
			sentence.WriteRune(class)
			continue
		}
		term := terms[len(words)]
		word := textanalysis.SplitWords(term)[0].Text // A number, or a word of another script, stands for itself.
		if candidates := listCandidateWords(class, term); len(candidates) > 0 {
			word = chooseWord(candidates, words, term, class == 'V', variation, random)
		}
		words = append(words, word)
		sentence.WriteString(" " + word)
	}
	return textanalysis.Capitalize(strings.TrimSpace(sentence.String())) + "."
}

// choosePattern falls back on two separate clauses only if no connective has the initial needed.
func choosePattern(terms []string, variation int) string {
	patterns := sentencePatterns[len(terms)]
	var fitting []string
	for _, pattern := range patterns {
		isFitting := !strings.Contains(pattern, ";")
		for index, class := range pattern {
			isFitting = isFitting && len(listCandidateWords(class, terms[index])) > 0
		}
		if isFitting {
			fitting = append(fitting, pattern)
		}
	}
	if len(fitting) == 0 {
		return patterns[len(patterns)-1]
	}
	return selectCyclic(fitting, variation)
}

// chooseWord avoids usedWords, and favours a word that shares the term's first two letters. A verb
// cycles with variation instead, so that consecutive sentences differ.
func chooseWord(candidates, usedWords []string, term string, isVerb bool, variation int, random *rand.Rand) string {
	unused := slices.DeleteFunc(slices.Clone(candidates), func(word string) bool { return slices.Contains(usedWords, word) })
	if len(unused) == 0 {
		unused = candidates
	}
	if isVerb {
		return selectCyclic(unused, variation)
	}
	closer := slices.DeleteFunc(slices.Clone(unused), func(word string) bool {
		return !strings.HasPrefix(strings.ToLower(term), strings.ToLower(word[:2]))
	})
	weighted := slices.Concat(unused, closer, closer, closer)
	return weighted[random.IntN(len(weighted))]
}

func listCandidateWords(class rune, term string) []string {
	initial := aidterms.GetInitial(term)
	return slices.DeleteFunc(strings.Fields(acrosticWords[class]), func(word string) bool {
		return !strings.HasPrefix(strings.ToLower(word), initial)
	})
}
