package recognition

import (
	"math"
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"dogear/server/internal/lexicon"
)

// A cost is a negative natural logarithm of a prior weight: a spelling that costs 2.3 more than
// another needs ten times its likelihood to win. The costs are far smaller than true word
// frequencies would give, because the model has already learned much of English spelling.
const (
	costPerLevel = 0.05 // Per lexicon level above the most common: 3 for the rarest words.
	numberCost   = 1.0
	// thousandsStopCost is for "40.000", whose comma has lost its tail.
	thousandsStopCost = 2.5
	// fragmentCost is for the beginning or the end of a word that a line break may have cut.
	fragmentCost = 2.5
	// shortWordCost is for one or two letters that are not a common word: an initial, a variable, a unit.
	shortWordCost = 3.0
	// operatorCost is for "=" or "+" between spaces, which print has about as often as none.
	operatorCost = 0.5
	// Names and acronyms are missing from the lexicon far more often than lower-case words.
	unknownNameCost = 3.2
	unknownWordCost = 5.5
	// unknownWordCost holds where usualUnknownShare of a page's words are unknown. It falls as that
	// share grows, in a technical text or a Latin quotation, down to minUnknownWordCost.
	usualUnknownShare  = 0.01
	minUnknownWordCost = 2.5
	// acronymCost is for capitals among lower-case words, where "ATP" is as likely as "AT".
	acronymCost = 2.5
	// misplacedCapitalCost is for a capital in mid-sentence: "w" and "W" differ only in size.
	misplacedCapitalCost = 1.0
	// missingCapitalCost is for a sentence that starts without one.
	missingCapitalCost = 1.5
	// mixedCaseCost is added for "GlS", and mixedDigitCost for "1o0".
	mixedCaseCost  = 4.0
	mixedDigitCost = 6.0
	// camelCaseCost is for a name or an identifier made of words, such as "BankAccount".
	camelCaseCost = 3.0
	// compoundCost is for each joint in "well-known" or "and/or".
	compoundCost = 0.5
	// oddPunctuationCost is for punctuation that English does not put in that position.
	oddPunctuationCost = 4.5
	// addressCost is for a whole web or email address, whose parts follow no rule.
	addressCost = 3.0
	// romanEnumeratorCost favours "(iii)" at the start of a line over a word in brackets, such as "(it)".
	romanEnumeratorCost = -2.5
	// An unknown word costs more for each letter beyond longWordLength: it may be several words.
	longWordLength     = 12
	costPerExtraLetter = 0.5
)

var (
	// corePattern matches letters and digits, with the apostrophes between them.
	corePattern            = regexp.MustCompile(`[\pL\d]+(?:'\pL+)?`)
	leadingPattern         = regexp.MustCompile(`^(?:[(\["']{0,3}[$£¥#§±<>~@+-]?|—|\.\.\.)$`)
	trailingPattern        = regexp.MustCompile(`^(?:[%°®™+]?["']{0,2}[)\]]{0,2}(?:\.\.\.|\.?[,;:]|[.?!])?(?:["']{1,2}[)\]]?[.,;:]?|[)\]][.,;:]?)?—?|-)$`)
	jointPattern           = regexp.MustCompile(`^(?:[-/&=+×]|[.,;:?!]?["')]?(?:—|--)["']?|\.\.\.|\.-|://)$`)
	symbolWordPattern      = regexp.MustCompile(`^(?:[-—•&±←/|*§©%]|\.\.\.)$`)
	operatorPattern        = regexp.MustCompile(`^[=+×÷<>≈≠≤≥→⇋]$`)
	scriptPattern          = regexp.MustCompile("[" + raisedCharacters + loweredCharacters + "]")
	addressPattern         = regexp.MustCompile(`^\(?(?:https?://|www\.|[\w.]+@)\w`)
	acronymPattern         = regexp.MustCompile(`^\p{Lu}{2,6}$|^\p{Lu}{3,6}s$`)
	capitalizedPattern     = regexp.MustCompile(`^\p{Lu}\p{Ll}`)
	camelCasePattern       = regexp.MustCompile(`^\pL\p{Ll}+(?:\p{Lu}\p{Ll}{2,})+$`)
	camelPartPattern       = regexp.MustCompile(`\pL\p{Ll}+`)
	romanEnumeratorPattern = regexp.MustCompile(`^\(?x?(?:i[vx]|v?i{1,3}|[vx])\)$`)
	numberPattern          = regexp.MustCompile(`^\d+(?:st|nd|rd|th|0s|'[sNESW])?$`)
)

// wordPosition is what the prior knows of a word's surroundings.
type wordPosition struct {
	isLineStart, isLineEnd bool
	// isWhole is true where the word is known not to be a fragment.
	isWhole   bool
	nextClass wordClass
	// followsLowerCase is true after a lower-case letter or a comma, and so in mid-sentence.
	followsLowerCase bool
	startsSentence   bool
}

// IsRomanEnumerator reports whether text is a list's marker such as "(iii)" or "iv)".
func IsRomanEnumerator(text string) bool {
	return romanEnumeratorPattern.MatchString(text)
}

// computeCost returns how implausible text is as one word of a page.
func (d Decoder) computeCost(text string, position wordPosition) float64 {
	// Most spellings are plain words, and the patterns below take most of the decoder's time.
	if text != "" && strings.TrimFunc(text, unicode.IsLower) == "" {
		return d.computeSpellingCost(text, position) + chargeUnless(position.nextClass != classSentenceOpener, missingStopCost)
	}
	if position.isLineStart && IsRomanEnumerator(text) {
		return romanEnumeratorCost
	}
	if addressPattern.MatchString(text) {
		return addressCost
	}
	text = scriptPattern.ReplaceAllString(text, "")
	cores := corePattern.FindAllStringIndex(text, -1)
	if len(cores) == 0 {
		if operatorPattern.MatchString(text) {
			return operatorCost
		}
		return shortWordCost + chargeUnless(symbolWordPattern.MatchString(text), oddPunctuationCost)
	}
	leading, trailing := text[:cores[0][0]], text[cores[len(cores)-1][1]:]
	cost := chargeUnless(leadingPattern.MatchString(leading), oddPunctuationCost) +
		chargeUnless(trailingPattern.MatchString(trailing), oddPunctuationCost)
	cost += d.computePunctuationCost(text, position) + d.computeStopCost(text, position)
	if position.followsLowerCase && capitalizedPattern.MatchString(text) {
		cost += misplacedCapitalCost
	}
	for index, bounds := range cores {
		core := text[bounds[0]:bounds[1]]
		cost += d.computeCoreCost(core, wordPosition{
			isLineStart:      position.isLineStart && bounds[0] == 0,
			isLineEnd:        position.isLineEnd && index == len(cores)-1 && (trailing == "" || trailing == "-"),
			isWhole:          position.isWhole,
			nextClass:        position.nextClass,
			followsLowerCase: position.followsLowerCase,
		})
		if index > 0 {
			previous := cores[index-1]
			cost += computeJointCost(text[previous[0]:previous[1]], text[previous[1]:bounds[0]], core)
		}
	}
	return cost
}

func computeJointCost(left, joint, right string) float64 {
	switch {
	case joint == "." && right == "000":
		return thousandsStopCost
	case numberPattern.MatchString(left) && numberPattern.MatchString(right) && (len(joint) == 1 || joint == "°"):
		return -numberCost // "1,400.5" and "8°41" are one number.
	case joint == "." && len(left) == 1 && len(right) == 1:
		return -shortWordCost // "e.g." and "U.S." are one abbreviation.
	case jointPattern.MatchString(joint):
		return compoundCost
	default:
		return oddPunctuationCost
	}
}

func (d Decoder) computeCoreCost(core string, position wordPosition) float64 {
	switch {
	case numberPattern.MatchString(core):
		return numberCost
	case strings.ContainsFunc(core, unicode.IsDigit):
		return mixedDigitCost
	case d.isCamelCase(core):
		return camelCaseCost
	case !hasRegularCase(core):
		return d.computeSpellingCost(core, position) + mixedCaseCost
	default:
		return d.computeSpellingCost(core, position)
	}
}

func (d Decoder) computeSpellingCost(core string, position wordPosition) float64 {
	if d.Lexicon == nil {
		return fragmentCost
	}
	cost := max(minUnknownWordCost, unknownWordCost-math.Log(max(1, d.Style.UnknownWordShare/usualUnknownShare)))
	if startsWithUpper(core) {
		cost = min(cost, unknownNameCost)
	}
	cost += costPerExtraLetter * float64(max(0, len(core)-longWordLength))
	level, isKnown := d.Lexicon.GetLevel(core)
	if isKnown {
		cost = costPerLevel * float64(level-lexicon.LevelMostCommon)
	}
	if isShortForm(core, isKnown && level <= lexicon.LevelCommon) {
		cost = shortWordCost
	}
	isAmongLowerCase := position.followsLowerCase || position.nextClass == classLowerCase
	if isAmongLowerCase && acronymPattern.MatchString(core) && level != lexicon.LevelTerm {
		cost = acronymCost
	}
	if position.isWhole {
		return cost
	}
	if (position.isLineEnd && d.Lexicon.HasPrefix(core)) || (position.isLineStart && !startsWithUpper(core) && d.Lexicon.HasSuffix(core)) {
		cost = min(cost, fragmentCost)
	}
	return cost
}

func (d Decoder) isCamelCase(core string) bool {
	return d.Lexicon != nil && camelCasePattern.MatchString(core) &&
		!slices.ContainsFunc(camelPartPattern.FindAllString(core, -1), func(part string) bool { return !d.Lexicon.Contains(part) })
}

// isShortForm reports whether core is one or two letters, but not a common word.
func isShortForm(core string, isCommon bool) bool {
	length := utf8.RuneCountInString(core)
	return (length == 1 && !slices.Contains([]string{"a", "A", "I"}, core)) || (length == 2 && !isCommon)
}

// hasRegularCase reports whether core is in lower case, capitalised, in upper case, or an acronym's plural.
func hasRegularCase(core string) bool {
	core = strings.TrimSuffix(core, "'s")
	_, firstSize := utf8.DecodeRuneInString(core)
	return !strings.ContainsFunc(core[firstSize:], unicode.IsUpper) || !strings.ContainsFunc(core, unicode.IsLower) ||
		acronymPattern.MatchString(core)
}

func startsWithUpper(text string) bool {
	first, _ := utf8.DecodeRuneInString(text)
	return unicode.IsUpper(first)
}

func chargeUnless(isPlausible bool, cost float64) float64 {
	if isPlausible {
		return 0
	}
	return cost
}
