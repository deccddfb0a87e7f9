package builtinaid

import (
	"math/rand/v2"
	"slices"
	"strings"
	"sync"

	"dogear/server/internal/studyengine/aidterms"
	"dogear/server/internal/studyengine/textanalysis"
)

const (
	// minResemblance is the score of two shared opening sounds.
	minResemblance = 2
	// resemblanceJitter lets nearly equal cues take turns between drafts.
	resemblanceJitter = 0.6
)

// cue is something that can be pictured. The last word of its phrase carries the sound.
type cue struct {
	phrase, word, sounds string
}

// image is the imagery for one term.
type image struct {
	term aidterms.Term
	cue  cue
	// echoedWord is the word of the term that cue resembles, or empty if it resembles none.
	echoedWord string
	// prop pictures propWord, a word of the term or of its meaning. Both may be empty.
	prop, propWord string
}

var getCues = sync.OnceValue(func() []cue {
	var cues []cue
	for _, phrase := range splitList(cuePhrases) {
		word := phrase[strings.LastIndexByte(phrase, ' ')+1:]
		cues = append(cues, cue{phrase: phrase, word: word, sounds: spellBySound(strings.ToLower(word))})
	}
	return cues
})

var getPropsByStem = sync.OnceValue(func() map[string]string {
	props := map[string]string{}
	for prop, words := range propWords {
		for _, word := range textanalysis.SplitWords(words) {
			props[word.Stem] = prop
		}
	}
	return props
})

// chooseImages gives each term a cue and a prop that no other term has.
func chooseImages(terms []aidterms.Term, random *rand.Rand) []image {
	stemCounts := map[string]int{}
	for _, term := range terms {
		for _, stem := range textanalysis.ListContentStems(textanalysis.SplitWords(term.Text)) {
			stemCounts[stem]++
		}
	}
	images := make([]image, len(terms))
	isUsed := map[string]bool{}
	for index, term := range terms {
		chosen := image{term: term}
		chosen.cue, chosen.echoedWord = chooseCue(listDistinctiveWords(term.Text, stemCounts), isUsed, random)
		chosen.prop, chosen.propWord = chooseProp(chosen, isUsed)
		isUsed[chosen.cue.phrase], isUsed[chosen.prop] = true, true
		images[index] = chosen
	}
	return images
}

// listDistinctiveWords leaves out a word that other terms share, as in "active transport" and "passive transport".
func listDistinctiveWords(term string, stemCounts map[string]int) []textanalysis.Word {
	words := textanalysis.SplitWords(term)
	distinctive := slices.DeleteFunc(slices.Clone(words), func(word textanalysis.Word) bool { return stemCounts[word.Stem] != 1 })
	if len(distinctive) == 0 {
		return words
	}
	return distinctive
}

func chooseCue(words []textanalysis.Word, isUsed map[string]bool, random *rand.Rand) (best cue, echoedWord string) {
	bestScore := -1.0
	for wordIndex, word := range words {
		sounds := spellBySound(word.Folded)
		for _, candidate := range getCues() {
			resemblance := scoreResemblance(sounds, candidate.sounds)
			// The first word leads to the rest of a term, so a later one has to be a much better match.
			score := resemblance/(1+1.25*float64(wordIndex)) + resemblanceJitter*random.Float64()
			isTermItself := len(words) == 1 && strings.TrimSuffix(word.Folded, "s") == candidate.word
			if score > bestScore && !isUsed[candidate.phrase] && !isTermItself {
				best, bestScore, echoedWord = candidate, score, ""
				if resemblance >= minResemblance {
					echoedWord = word.Text
				}
			}
		}
	}
	return best, echoedWord
}

// chooseProp pictures the first word of the meaning that has a prop, the term's own words aside.
func chooseProp(chosen image, isUsed map[string]bool) (prop, propWord string) {
	if !chosen.term.IsSubject {
		return "", ""
	}
	termStems := textanalysis.ListContentStems(textanalysis.SplitWords(chosen.term.Text))
	for _, word := range textanalysis.SplitWords(chosen.term.Meaning) {
		prop, isFound := getPropsByStem()[word.Stem]
		if isFound && !isUsed[prop] && !slices.Contains(termStems, word.Stem) && !strings.Contains(prop, chosen.cue.word) {
			return prop, strings.ToLower(word.Text)
		}
	}
	return "", ""
}

// describeProp returns a phrase to append to a clause about the cue, or "" if there is no prop.
func (i image) describeProp(variation int) string {
	if i.prop == "" {
		return ""
	}
	return ", " + selectCyclic(propParticiples, variation) + " " + i.prop
}

var propParticiples = splitList(`clutching, waving, dragging, balancing, hugging, brandishing, twirling`)
