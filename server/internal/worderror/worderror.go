// Package worderror compares recognised text with its truth, word by word.
package worderror

import (
	"strings"

	"golang.org/x/text/unicode/norm"
)

var typographyReplacer = strings.NewReplacer(
	"‘", "'", "’", "'", "‚", "'", "′", "'", "“", `"`, "”", `"`, "„", `"`,
	"‐", "-", "‒", "-", "–", "-", "—", "-", "―", "-", "−", "-",
)

// SplitWords splits text on white space, and folds each word's compatibility forms, quotes and dashes.
func SplitWords(text string) []string {
	words := strings.Fields(text)
	for index, word := range words {
		words[index] = typographyReplacer.Replace(norm.NFKC.String(word))
	}
	return words
}

// Comparison is a minimal word-level edit script, summarised.
type Comparison struct {
	// ErrorCount is the number of substitutions, insertions and deletions.
	ErrorCount int
	// MisreadIndexes are the substituted and inserted words of the actual text, in descending order.
	MisreadIndexes []int
}

// Compare returns the edit distance from expected to actual.
func Compare(expected, actual []string) Comparison {
	distances := computeDistances(expected, actual)
	comparison := Comparison{ErrorCount: distances[len(expected)][len(actual)]}
	for row, column := len(expected), len(actual); column > 0; {
		switch distance := distances[row][column]; {
		case row > 0 && expected[row-1] == actual[column-1]:
			row, column = row-1, column-1
		case row > 0 && distance == distances[row-1][column-1]+1:
			row, column = row-1, column-1
			comparison.MisreadIndexes = append(comparison.MisreadIndexes, column)
		case distance == distances[row][column-1]+1:
			column--
			comparison.MisreadIndexes = append(comparison.MisreadIndexes, column)
		default:
			row--
		}
	}
	return comparison
}

// ComputeRate returns the word error rate of actualText, as a fraction of the expected words.
func ComputeRate(expectedText, actualText string) float64 {
	expected := SplitWords(expectedText)
	return float64(Compare(expected, SplitWords(actualText)).ErrorCount) / float64(len(expected))
}

// computeDistances returns the edit distance between every pair of prefixes.
func computeDistances(expected, actual []string) [][]int {
	distances := make([][]int, len(expected)+1)
	for row := range distances {
		distances[row] = make([]int, len(actual)+1)
		for column := range distances[row] {
			switch {
			case row == 0 || column == 0:
				distances[row][column] = row + column
			case expected[row-1] == actual[column-1]:
				distances[row][column] = distances[row-1][column-1]
			default:
				distances[row][column] = 1 + min(distances[row-1][column-1], distances[row-1][column], distances[row][column-1])
			}
		}
	}
	return distances
}
