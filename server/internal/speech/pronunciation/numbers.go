package pronunciation

import (
	"strconv"
	"strings"
)

// maxCardinalLength is the digit count above which a number is read digit by digit.
const maxCardinalLength = 9

var (
	smallNumberNames = strings.Fields("zero one two three four five six seven eight nine ten eleven twelve thirteen " +
		"fourteen fifteen sixteen seventeen eighteen nineteen")
	// tensNames is indexed from twenty.
	tensNames = strings.Fields("twenty thirty forty fifty sixty seventy eighty ninety")
	scales    = []struct {
		size int
		name string
	}{{1_000_000, "million"}, {1000, "thousand"}, {100, "hundred"}}
)

// readNumber returns the ways to read a number such as "1,200", "1.5" or "1905" in words.
func readNumber(text string) []string {
	whole, fraction, hasFraction := strings.Cut(strings.ReplaceAll(text, ",", ""), ".")
	value, err := strconv.Atoi(whole)
	if err != nil || len(whole) > maxCardinalLength {
		return []string{readDigits(whole + fraction)}
	}
	switch cardinal := readCardinal(value, " "); {
	case hasFraction:
		return []string{cardinal + " point " + readDigits(fraction)}
	case len(text) == 4 && value >= 1100 && value < 2100:
		return []string{readYear(value), cardinal}
	default:
		return []string{cardinal, readCardinal(value, " and ")}
	}
}

// readCardinal puts conjunction before the tens and units, as British English does with "and".
func readCardinal(value int, conjunction string) string {
	for _, scale := range scales {
		if value < scale.size {
			continue
		}
		head := readCardinal(value/scale.size, conjunction) + " " + scale.name
		switch rest := value % scale.size; {
		case rest == 0:
			return head
		case rest < 100:
			return head + conjunction + readCardinal(rest, conjunction)
		default:
			return head + " " + readCardinal(rest, conjunction)
		}
	}
	switch {
	case value < len(smallNumberNames):
		return smallNumberNames[value]
	case value%10 == 0:
		return tensNames[value/10-2]
	default:
		return tensNames[value/10-2] + " " + smallNumberNames[value%10]
	}
}

func readYear(year int) string {
	switch century, rest := readCardinal(year/100, " "), year%100; {
	case rest == 0:
		return century + " hundred"
	case rest < 10:
		return century + " oh " + smallNumberNames[rest]
	default:
		return century + " " + readCardinal(rest, " ")
	}
}

func readDigits(digits string) string {
	names := make([]string, len(digits))
	for index, digit := range digits {
		names[index] = smallNumberNames[digit-'0']
	}
	return strings.Join(names, " ")
}
