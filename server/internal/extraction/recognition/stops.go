package recognition

import (
	"maps"
	"math"
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"dogear/server/internal/lexicon"
)

// In blurred print the model reads a comma as a full stop, and a semicolon as a colon, because their
// tails are faint. The next word usually tells which is printed.
const (
	// misplacedStopCost is for a full stop before a lower-case word, unless it ends an abbreviation.
	misplacedStopCost = 5.0
	// possibleAbbreviationCost replaces it after a short word that may be an unlisted abbreviation.
	possibleAbbreviationCost = 2.0
	// maxAbbreviationLength is the length of "prof" and "vols".
	maxAbbreviationLength = 4
	// missingStopCost is for a comma, or no mark, before a word that usually starts a sentence.
	missingStopCost = 2.5
	// commaBeforeCapitalCost is for a comma at a paragraph's end, or before a capitalised common word.
	commaBeforeCapitalCost = 1.2
	// stopBetweenNamesCost is for "Iraq. Iran", which is usually part of a list.
	stopBetweenNamesCost = 1.0
	// minLostTailShare is the likelihood of a comma as a share of that of a full stop, in clear print.
	minLostTailShare = 0.02
	// lostTailWeight scales the page's LostTailShare.
	lostTailWeight = 5.0
)

var (
	// The lexicon holds some of these as ordinary words, and lacks the others.
	abbreviations = strings.Fields(`al approx ca cf ch chap co corp cu dept dr ed eds eq esp est etc ff fig figs ft gal hr ibid in inc
		jr lb lbs ltd max min mr mrs no oz pp prof pt qt sec sp spp sq sr st tbsp tsp viz vol vols vs wt yd yr`)
	// sentenceOpeners are seldom capitalised elsewhere, as names and the words of a title are.
	sentenceOpeners = strings.Fields(`A After All Also Although An And Another As At Because Before Both But By During Each Even For From
		He Her Here His How However If In It Its Many Most Now On Once Other Our She Since So Some Such That The Their Then There
		Therefore These They This Those Though Thus To Today We What When Where While Why With Yet You`)

	finalStopPattern = regexp.MustCompile(`^(.*?)(\pL*)\.(["']?[,;:]?)$`)
	// enumeratorPattern matches the "3" of "3." and the "b" of "b.".
	enumeratorPattern = regexp.MustCompile(`^(?:\d{1,2}(?:\.\d+)*|\pL|[ivx]+)$`)
	tailedMarks       = map[string]string{".": ",", ":": ";"}
)

// wordClass is what a word says of the punctuation before it.
type wordClass int

const (
	classUnknown wordClass = iota
	classLowerCase
	classSentenceOpener
	// className is a capitalised word that is not a frequent one.
	className
	// classCapitalized is any other capitalised word, or the end of the paragraph.
	classCapitalized
)

func (d Decoder) classifyWord(text string) wordClass {
	letters := strings.TrimRightFunc(text, unicode.IsPunct)
	switch first, _ := utf8.DecodeRuneInString(text); {
	case unicode.IsLower(first) && !enumeratorPattern.MatchString(letters), text == "a":
		return classLowerCase
	case slices.Contains(sentenceOpeners, letters) && text != "A." && text != "A,":
		return classSentenceOpener
	case unicode.IsUpper(first) && !d.isFrequent(letters):
		return className
	case text == "" || (unicode.IsUpper(first) && text != "I"):
		return classCapitalized
	default:
		return classUnknown
	}
}

func (d Decoder) isFrequent(word string) bool {
	if d.Lexicon == nil {
		return false
	}
	level, _ := d.Lexicon.GetLevel(word)
	return level == lexicon.LevelMostCommon
}

// computeStopCost prices the end of text against the word after it.
func (d Decoder) computeStopCost(text string, position wordPosition) float64 {
	if match := finalStopPattern.FindStringSubmatch(text); match != nil {
		return d.computeFullStopCost(match[1], match[2], match[3], position)
	}
	last, _ := utf8.DecodeLastRuneInString(text)
	switch {
	case position.nextClass == classSentenceOpener && (last == ',' || (unicode.IsLower(last) && !startsWithUpper(text))):
		return missingStopCost
	case position.nextClass == classCapitalized && last == ',' && !startsWithUpper(text):
		return commaBeforeCapitalCost
	default:
		return 0
	}
}

// computeFullStopCost prices the word that consists of prefix, letters, a full stop and suffix.
func (d Decoder) computeFullStopCost(prefix, letters, suffix string, position wordPosition) float64 {
	isEnumerator := position.isLineStart && !position.followsLowerCase && enumeratorPattern.MatchString(prefix+letters)
	isInMidSentence := position.nextClass == classLowerCase || strings.ContainsAny(suffix, ",;:")
	switch {
	case isAbbreviation(prefix, letters), isEnumerator, strings.HasSuffix(prefix, ".."):
		return 0
	case !isInMidSentence:
		return chargeUnless(position.nextClass != className || !startsWithUpper(letters), stopBetweenNamesCost)
	case letters != "" && len(letters) <= maxAbbreviationLength && !d.isFrequent(letters):
		return possibleAbbreviationCost
	default:
		return misplacedStopCost
	}
}

// isAbbreviation is true for "J", "Ph.D" and "etc", but not for the "s" of "1990s".
func isAbbreviation(prefix, letters string) bool {
	previous, _ := utf8.DecodeLastRuneInString(prefix)
	if letters == "" || unicode.IsDigit(previous) {
		return false
	}
	return utf8.RuneCountInString(letters) == 1 || previous == '.' || slices.Contains(abbreviations, strings.ToLower(letters))
}

// addTailedReadings offers a comma for a final full stop, and a semicolon for a final colon.
func (d Decoder) addTailedReadings(likelihoods map[string]float64) {
	original := maps.Clone(likelihoods)
	for text, likelihood := range original {
		if mark, isTailless := tailedMarks[text[len(text)-1:]]; isTailless {
			tailed := text[:len(text)-1] + mark
			// A lost tail seldom leaves no trace, so the gain grows with the tailed mark's own likelihood.
			likelihoods[tailed] += minLostTailShare*likelihood + lostTailWeight*d.Style.LostTailShare*math.Sqrt(likelihood*original[tailed])
		}
	}
}

// MeasureLostTailShare returns how much of the likelihood of the commas among words goes to a full stop.
func MeasureLostTailShare(words []Word) float64 {
	// The prior of one clear comma keeps a page with few commas from an extreme share.
	commaCount, lostSum := 1.0, 0.0
	for _, word := range words {
		stem, hasComma := strings.CutSuffix(word.Readings[0].Text, ",")
		if hasComma && word.position.nextClass == classLowerCase {
			stop, comma := combineLikelihoods(word.lattices, stem+"."), combineLikelihoods(word.lattices, stem+",")
			commaCount, lostSum = commaCount+1, lostSum+stop/(stop+comma)
		}
	}
	return lostSum / commaCount
}
