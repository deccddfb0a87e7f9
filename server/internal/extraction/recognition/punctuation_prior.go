package recognition

import (
	"regexp"
	"strings"
)

const (
	// looseDashCost is for a hyphen or a dash with a space on one side only.
	looseDashCost = 3.0
	// quotationBonus favours a double quotation mark, which the model often omits or reads as a single one.
	quotationBonus = 0.6
	// singleQuotationCost is for a single quotation mark on a page that does not use them, where it
	// is usually a speck or half of a double one.
	singleQuotationCost = 1.5
	// nestedQuotationCost is for a single quotation mark beside a double one, which is usually one
	// of the double mark's own strokes.
	nestedQuotationCost = 3.0
)

var (
	finalDashPattern   = regexp.MustCompile(`\pL[-—]$`)
	initialDashPattern = regexp.MustCompile(`^["']?[-—]\pL`)
	// singleQuotationPattern excludes the apostrophe of a plural's possessive.
	singleQuotationPattern = regexp.MustCompile(`^\W*'|[^s]'\W*$`)
	// misplacedMarkPattern matches a number's sign beside a letter, and a stop on both sides of a quotation mark.
	misplacedMarkPattern = regexp.MustCompile(`[$£¥#§±]\W?\pL|\pL[%°]\W*$|[.,]["']+[.,]$`)
)

// computePunctuationCost prices punctuation that is plausible only elsewhere in a line, or on another page.
func (d Decoder) computePunctuationCost(text string, position wordPosition) float64 {
	if strings.TrimFunc(text, isAlphanumeric) == "" {
		return 0
	}
	cost := chargeUnless(!misplacedMarkPattern.MatchString(text), oddPunctuationCost) +
		chargeUnless(position.isLineEnd || !finalDashPattern.MatchString(text), looseDashCost) +
		chargeUnless((position.isLineStart && strings.HasPrefix(text, "—")) || !initialDashPattern.MatchString(text), looseDashCost) +
		chargeUnless(!strings.Contains(text, `"'`) && !strings.Contains(text, `'"`), nestedQuotationCost)
	if d.Style.UsesSingleQuotes {
		return cost
	}
	return cost + chargeUnless(!singleQuotationPattern.MatchString(text), singleQuotationCost) -
		quotationBonus*float64(min(strings.Count(text, `"`), 2))
}
