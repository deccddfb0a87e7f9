package main

import (
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestAddCase_CountsErrorsFlagsAndLabels(t *testing.T) {
	metrics := extractionMetrics{}
	metrics.addCase(pageCase{Category: "photo", PrintedPageNumber: "12"}, "one two three four",
		pageOutput{Text: "one tow three fore", LowConfidenceWordIndexes: []int{0, 1}, PageLabel: new("12"), CPUSeconds: 2})
	assert.Equal(t, categoryCounts{
		pageCount: 1, expectedWordCount: 4, errorCount: 2, actualWordCount: 4,
		flaggedCount: 2, misreadCount: 2, caughtCount: 1, rightLabelCount: 1, cpuSeconds: 2,
	}, metrics["photo"])
}

func TestRunCommand_RejectsAnUnknownJob(t *testing.T) {
	assert.ErrorContains(t, runCommand(t.Context(), []string{"unknown"}, io.Discard), "usage: evaluate")
}
