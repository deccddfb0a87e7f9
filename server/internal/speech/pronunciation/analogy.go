package pronunciation

import (
	"index/suffixarray"
	"maps"
	"math"
	"slices"
	"strings"
)

const (
	wordBoundary = "#"
	// maxContextLength is how many letters on each side of a letter are compared.
	maxContextLength = 4
	maxMatchCount    = 200
	// contextGain multiplies the vote of a context for each further letter that it matches.
	contextGain = 4
)

// letterSounds lists what each letter can sound like, besides nothing.
var letterSounds = map[byte][]string{
	'a': {"AE", "AH", "EY", "AA", "AO", "EH", "IH", "ER", "AW", "AY", "OW", "IY"},
	'b': {"B"},
	'c': {"K", "S", "CH", "SH"},
	'd': {"D", "T", "JH"},
	'e': {"EH", "IY", "AH", "IH", "ER", "EY", "AY", "UW", "Y UW", "AA", "OY"},
	'f': {"F", "V"},
	'g': {"G", "JH", "ZH", "F"},
	'h': {"HH"},
	'i': {"IH", "AY", "IY", "AH", "ER", "Y"},
	'j': {"JH", "Y", "HH", "ZH"},
	'k': {"K"},
	'l': {"L", "AH L"},
	'm': {"M", "AH M"},
	'n': {"N", "NG"},
	'o': {"OW", "AA", "AH", "AO", "UW", "UH", "AW", "OY", "ER", "W", "IH"},
	'p': {"P", "F"},
	'q': {"K"},
	'r': {"R", "ER"},
	's': {"S", "Z", "SH", "ZH"},
	't': {"T", "TH", "DH", "SH", "CH"},
	'u': {"AH", "UW", "Y UW", "UH", "Y AH", "Y UH", "W", "ER", "Y ER", "IH"},
	'v': {"V"},
	'w': {"W", "V"},
	'x': {"K S", "G Z", "Z", "K SH"},
	'y': {"IY", "AY", "IH", "Y", "AH", "ER"},
	'z': {"Z", "S", "T S", "ZH"},
}

// analogyIndex finds how the dictionary pronounces a letter among the same neighbours.
type analogyIndex struct {
	spellings *suffixarray.Index
	// sounds has the phones of each byte of spellings.
	sounds []string
}

func newAnalogyIndex(entries map[string][]string) *analogyIndex {
	spellings, sounds := []byte(wordBoundary), []string{""}
	for _, word := range slices.Sorted(maps.Keys(entries)) {
		wordSounds := make([]string, len(word)+1)
		if alignLetters(word, entries[word][0]+" ", wordSounds) {
			spellings, sounds = append(spellings, word+wordBoundary...), append(sounds, wordSounds...)
		}
	}
	return &analogyIndex{spellings: suffixarray.New(spellings), sounds: sounds}
}

// alignLetters writes each letter's phones to sounds, and reports whether letters can spell phones, each of which
// ends in a space.
func alignLetters(letters, phones string, sounds []string) bool {
	if letters == "" {
		return phones == ""
	}
	for _, sound := range letterSounds[letters[0]] {
		rest, isMatch := strings.CutPrefix(phones, sound)
		if isMatch && rest[0] == ' ' && alignLetters(letters[1:], rest[1:], sounds[1:]) {
			sounds[0] = sound
			return true
		}
	}
	sounds[0] = ""
	return letterSounds[letters[0]] != nil && alignLetters(letters[1:], phones, sounds[1:])
}

// guessPhones pronounces a word of lower-case ASCII letters.
func (a *analogyIndex) guessPhones(word string) string {
	bounded := wordBoundary + word + wordBoundary
	var phones []string
	for position := 1; position <= len(word); position++ {
		phones = append(phones, strings.Fields(a.chooseSound(bounded, position))...)
	}
	return strings.Join(slices.Compact(phones), " ")
}

// chooseSound lets every context around bounded[position] vote, the longer ones far more.
func (a *analogyIndex) chooseSound(bounded string, position int) string {
	votes := map[string]float64{}
	for start := max(position-maxContextLength, 0); start <= position; start++ {
		for end := position + 1; end <= min(position+1+maxContextLength, len(bounded)); end++ {
			offsets := a.spellings.Lookup([]byte(bounded[start:end]), maxMatchCount)
			// One is added so that a context with a single example counts for less.
			weight := math.Pow(contextGain, float64(end-start)) / float64(len(offsets)+1)
			for _, offset := range offsets {
				votes[a.sounds[offset+position-start]] += weight
			}
		}
	}
	best := ""
	for _, sound := range letterSounds[bounded[position]] {
		if votes[sound] > votes[best] {
			best = sound
		}
	}
	return best
}
