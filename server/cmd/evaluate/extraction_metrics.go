package main

import (
	"fmt"
	"io"
	"maps"
	"slices"
	"strings"
	"text/tabwriter"

	"dogear/server/internal/worderror"
)

// totalCategory sorts after the categories of the manifest.
const totalCategory = "total"

// categoryCounts are sums over the cases of one category that have a truth file.
type categoryCounts struct {
	pageCount         int
	expectedWordCount int
	errorCount        int
	actualWordCount   int
	flaggedCount      int
	misreadCount      int
	caughtCount       int
	rightLabelCount   int
	cpuSeconds        float64
}

type extractionMetrics map[string]categoryCounts

func (m extractionMetrics) addCase(current pageCase, truth string, output pageOutput) {
	expected, actual := worderror.SplitWords(truth), worderror.SplitWords(output.Text)
	comparison := worderror.Compare(expected, actual)
	actualLabel := ""
	if output.PageLabel != nil {
		actualLabel = *output.PageLabel
	}
	for _, category := range []string{current.Category, totalCategory} {
		counts := m[category]
		counts.pageCount++
		counts.expectedWordCount += len(expected)
		counts.errorCount += comparison.ErrorCount
		counts.actualWordCount += len(actual)
		counts.flaggedCount += len(output.LowConfidenceWordIndexes)
		counts.misreadCount += len(comparison.MisreadIndexes)
		for _, index := range comparison.MisreadIndexes {
			if slices.Contains(output.LowConfidenceWordIndexes, index) {
				counts.caughtCount++
			}
		}
		if actualLabel == current.PrintedPageNumber {
			counts.rightLabelCount++
		}
		counts.cpuSeconds += output.CPUSeconds
		m[category] = counts
	}
}

func (m extractionMetrics) writeReport(report io.Writer) error {
	rows := []string{"category\tpages\tword error rate\twords flagged\tmisread words caught\tpage number right\tCPU seconds a page"}
	for _, category := range slices.Sorted(maps.Keys(m)) {
		counts := m[category]
		rows = append(rows, fmt.Sprintf("%s\t%d\t%s\t%s\t%s\t%s\t%.2f", category, counts.pageCount,
			formatShare(counts.errorCount, counts.expectedWordCount),
			formatShare(counts.flaggedCount, counts.actualWordCount),
			formatShare(counts.caughtCount, counts.misreadCount),
			formatShare(counts.rightLabelCount, counts.pageCount),
			counts.cpuSeconds/float64(counts.pageCount)))
	}
	table := tabwriter.NewWriter(report, 0, 0, 2, ' ', 0)
	if _, err := fmt.Fprintln(table, strings.Join(rows, "\n")); err != nil {
		return err
	}
	return table.Flush()
}

func formatShare(count, total int) string {
	if total == 0 {
		return "none"
	}
	return fmt.Sprintf("%.2f%% (%d/%d)", 100*float64(count)/float64(total), count, total)
}
