// Package pronunciation gives the phones of a textbook's words: from the CMU dictionary where it has them, and
// otherwise by analogy with its entries.
package pronunciation

import (
	"regexp"
	"slices"
	"strings"
	"sync"
	"unicode"
)

const (
	// maxInitialismLength is the length up to which an unlisted word may be spelt out, as "atp" is.
	maxInitialismLength = 4
	// The shortest parts of a compound such as "bi" + "layer".
	minHeadLength = 2
	minTailLength = 4
)

// partPattern matches a number or a run of letters.
var partPattern = regexp.MustCompile(`\d+(?:,\d{3})*(?:\.\d+)?|[a-z']+`)

// letterNames is indexed from 'a'.
var letterNames = strings.Split("EY,B IY,S IY,D IY,IY,EH F,JH IY,EY CH,AY,JH EY,K EY,EH L,EH M,EH N,OW,P IY,K Y UW,"+
	"AA R,EH S,T IY,Y UW,V IY,D AH B AH L Y UW,EH K S,W AY,Z IY", ",")

// Dictionary is safe for concurrent use.
type Dictionary struct {
	// entries holds each word's pronunciations, as phones separated by spaces.
	entries    map[string][]string
	getAnalogy func() *analogyIndex
}

// Parse reads a dictionary whose lines are "word PHONE ..." or "word(2) PHONE ...".
func Parse(content string) *Dictionary {
	entries := map[string][]string{}
	for line := range strings.Lines(content) {
		if label, phones, hasPhones := strings.Cut(strings.TrimSpace(line), " "); hasPhones {
			word, _, _ := strings.Cut(label, "(")
			entries[word] = append(entries[word], phones)
		}
	}
	return &Dictionary{entries: entries, getAnalogy: sync.OnceValue(func() *analogyIndex { return newAnalogyIndex(entries) })}
}

// Pronounce returns the ways to say a lower-case word such as "cell", "phospholipid", "1.5" or "h2o". A word
// without an ASCII letter or digit has none.
func (d *Dictionary) Pronounce(word string) []string {
	if listed, isListed := d.entries[word]; isListed {
		return listed
	}
	var first, second []string
	for _, part := range partPattern.FindAllString(word, -1) {
		if alternatives := d.pronouncePart(part); len(alternatives) > 0 {
			first, second = append(first, alternatives[0]), append(second, alternatives[len(alternatives)-1])
		}
	}
	if len(first) == 0 {
		return nil
	}
	return slices.Compact([]string{strings.Join(first, " "), strings.Join(second, " ")})
}

func (d *Dictionary) pronouncePart(part string) []string {
	var alternatives []string
	if unicode.IsDigit(rune(part[0])) {
		for _, reading := range readNumber(part) {
			alternatives = append(alternatives, d.pronouncePhrase(reading))
		}
		return alternatives
	}
	letters := strings.ReplaceAll(part, "'", "")
	if len(letters) <= maxInitialismLength {
		alternatives = append(alternatives, spellOut(letters))
	}
	if listed, isListed := d.entries[part]; isListed {
		alternatives = append(alternatives, listed[0])
	} else if strings.ContainsAny(letters, "aeiouy") {
		alternatives = append(alternatives, d.getAnalogy().guessPhones(letters), d.pronounceCompound(letters))
	}
	return slices.DeleteFunc(alternatives, func(phones string) bool { return phones == "" })
}

// pronounceCompound returns an empty string unless word is two listed words. Analogy blurs the joint between them.
func (d *Dictionary) pronounceCompound(word string) string {
	for length := minHeadLength; length <= len(word)-minTailLength; length++ {
		if heads, tails := d.entries[word[:length]], d.entries[word[length:]]; heads != nil && tails != nil {
			return heads[0] + " " + tails[0]
		}
	}
	return ""
}

func (d *Dictionary) pronouncePhrase(phrase string) string {
	var phones []string
	for word := range strings.FieldsSeq(phrase) {
		phones = append(phones, d.Pronounce(word)[0])
	}
	return strings.Join(phones, " ")
}

func spellOut(letters string) string {
	names := make([]string, len(letters))
	for index, letter := range letters {
		names[index] = letterNames[letter-'a']
	}
	return strings.Join(names, " ")
}
