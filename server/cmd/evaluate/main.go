// Command evaluate runs the production code over a labelled data set, prints its metrics, and
// writes one JSON line per case.
//
//	evaluate JOB --data DIRECTORY --output FILE
package main

import (
	"context"
	"encoding/json"
	"errors"
	"flag"
	"fmt"
	"io"
	"maps"
	"os"
	"slices"
	"strings"
)

// run holds the inputs and outputs of one job.
type run struct {
	dataDirectory string
	// cases receives one value per case.
	cases *json.Encoder
	// report receives the metrics.
	report io.Writer
}

var jobs = map[string]func(context.Context, run) error{
	"extraction":  evaluateExtraction,
	"grading":     evaluateGrading,
	"tutor":       evaluateTutor,
	"handwriting": evaluateHandwriting,
	"speech":      evaluateSpeech,
}

func main() {
	if err := runCommand(context.Background(), os.Args[1:], os.Stdout); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string, report io.Writer) error {
	usageErr := fmt.Errorf("usage: evaluate %s --data DIRECTORY --output FILE", strings.Join(slices.Sorted(maps.Keys(jobs)), "|"))
	if len(arguments) == 0 || jobs[arguments[0]] == nil {
		return usageErr
	}
	flags := flag.NewFlagSet("evaluate", flag.ContinueOnError)
	dataDirectory := flags.String("data", "", "directory of the data set")
	outputPath := flags.String("output", "", "file that receives one JSON line per case")
	if err := flags.Parse(arguments[1:]); err != nil || *dataDirectory == "" || *outputPath == "" {
		return usageErr
	}
	output, err := os.Create(*outputPath)
	if err != nil {
		return fmt.Errorf("create output: %w", err)
	}
	err = jobs[arguments[0]](ctx, run{dataDirectory: *dataDirectory, cases: json.NewEncoder(output), report: report})
	return errors.Join(err, output.Close())
}
