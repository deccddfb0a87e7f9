package builtinaid

import (
	"regexp"
	"strings"
)

// innerMatchWeight discounts a cue that resembles the middle of a word, which recalls it less readily.
const innerMatchWeight = 0.75

// spellingRules rewrite English spelling so that similar sounds get similar letters. They apply in order.
var spellingRules = []struct {
	pattern     *regexp.Regexp
	replacement string
}{
	{regexp.MustCompile(`[^a-z]`), ""},
	{regexp.MustCompile(`^(?:kn|gn|pn)`), "n"},
	{regexp.MustCompile(`^ps`), "s"},
	{regexp.MustCompile(`^(?:wr|rh)`), "r"},
	{regexp.MustCompile(`^wh`), "w"},
	{regexp.MustCompile(`^x`), "z"},
	{regexp.MustCompile(`mb$`), "m"},
	{regexp.MustCompile(`ph`), "f"},
	{regexp.MustCompile(`igh`), "i"},
	{regexp.MustCompile(`(?:ti|si)on`), "Sn"},
	{regexp.MustCompile(`sch`), "sk"},
	{regexp.MustCompile(`sh`), "S"},
	{regexp.MustCompile(`th`), "T"},
	{regexp.MustCompile(`ch([lr]|em|ond)`), "k$1"},
	{regexp.MustCompile(`t?ch`), "C"},
	{regexp.MustCompile(`s?c([eiy])`), "s$1"},
	{regexp.MustCompile(`ck|c`), "k"},
	{regexp.MustCompile(`qu`), "kw"},
	{regexp.MustCompile(`x`), "ks"},
	{regexp.MustCompile(`d?g(e$|en|er|em|eo|y|ia|ir)`), "j$1"},
	{regexp.MustCompile(`([^aeiou])le$`), "${1}l"},
	{regexp.MustCompile(`([aeiouy][^aeiou]+)e$`), "$1"},
	{regexp.MustCompile(`oo|ue|ew|ui|eu`), "u"},
	{regexp.MustCompile(`ee|ea`), "e"},
	{regexp.MustCompile(`ai|ay`), "a"},
	{regexp.MustCompile(`oa`), "o"},
	{regexp.MustCompile(`(.)y`), "${1}i"},
	{regexp.MustCompile(`(.)z`), "${1}s"},
}

// spellBySound returns a rough phonetic spelling of a lower-case word, one ASCII letter a sound.
func spellBySound(word string) string {
	for _, rule := range spellingRules {
		word = rule.pattern.ReplaceAllString(word, rule.replacement)
	}
	var sounds []byte
	for index := range len(word) {
		if index == 0 || word[index] != word[index-1] {
			sounds = append(sounds, word[index])
		}
	}
	return string(sounds)
}

func isVowel(sound byte) bool {
	return strings.IndexByte("aeiou", sound) >= 0
}

// scoreResemblance measures how well cue recalls word, both spelt by sound. A shared opening counts
// most; a match from a later syllable needs nearly the whole cue, exactly, and scores less.
func scoreResemblance(word, cue string) float64 {
	bestScore := 0.0
	for start := range len(word) {
		if start > 0 && isVowel(word[start]) {
			continue
		}
		score, matchLength := scoreOpening(word[start:], cue)
		if start == 0 {
			bestScore = score
		} else if matchLength >= max(3, len(cue)-1) && strings.HasPrefix(word[start:], cue[:matchLength]) {
			bestScore = max(bestScore, score*innerMatchWeight)
		}
	}
	return bestScore
}

// scoreOpening counts the sounds that open both words. One differing vowel between equal consonants is tolerated.
func scoreOpening(word, cue string) (score float64, matchLength int) {
	limit := min(len(word), len(cue))
	hasDifferentVowel := false
	for ; matchLength < limit; matchLength++ {
		index := matchLength
		isVowelSwap := index > 0 && index+1 < limit && isVowel(word[index]) && isVowel(cue[index]) && word[index+1] == cue[index+1]
		switch {
		case word[index] == cue[index]:
			score++
		case isVowelSwap && !hasDifferentVowel:
			hasDifferentVowel = true
			score -= 0.25
		default:
			return score * (1 + float64(matchLength)/float64(8*len(cue))), matchLength
		}
	}
	return score * 1.125, matchLength
}
