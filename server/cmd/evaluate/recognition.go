package main

import (
	"context"
	"fmt"
	"os"
	"path/filepath"
	"strings"

	"dogear/server/internal/config"
	"dogear/server/internal/extraction"
	"dogear/server/internal/handwriting"
	"dogear/server/internal/lexicon"
	"dogear/server/internal/speech"
	"dogear/server/internal/spelling"
	"dogear/server/internal/worderror"
)

type speechCase struct {
	ID      string   `json:"id"`
	Audio   string   `json:"audio"`
	Text    string   `json:"text"`
	Context []string `json:"context"`
}

type handwritingCase struct {
	ID      string        `json:"id"`
	Strokes [][][]float64 `json:"strokes"`
	Text    string        `json:"text"`
}

// recognitionScore writes each recognised text, and counts its word errors without case and punctuation.
type recognitionScore struct {
	run
	caseCount, wordCount, errorCount int
}

func (s *recognitionScore) addCase(id, expectedText, actualText string) error {
	expected := spelling.SplitWords(strings.ToLower(expectedText))
	s.caseCount++
	s.wordCount += len(expected)
	s.errorCount += worderror.Compare(expected, spelling.SplitWords(strings.ToLower(actualText))).ErrorCount
	return s.cases.Encode(map[string]string{"id": id, "text": actualText})
}

func (s *recognitionScore) writeReport() error {
	_, err := fmt.Fprintf(s.report, "cases: %d\nwords: %d\nword error rate: %.1f%%\n",
		s.caseCount, s.wordCount, 100*float64(s.errorCount)/float64(s.wordCount))
	return err
}

func evaluateSpeech(ctx context.Context, job run) error {
	cases, err := readJSONLines[speechCase](filepath.Join(job.dataDirectory, "speech.jsonl"))
	if err != nil {
		return err
	}
	settings, err := config.Load[config.Speech]()
	if err != nil {
		return err
	}
	transcriber := speech.NewTranscriber(settings)
	score := recognitionScore{run: job}
	for _, current := range cases {
		recording, err := os.ReadFile(filepath.Join(job.dataDirectory, current.Audio))
		if err != nil {
			return err
		}
		text, err := transcriber.Transcribe(ctx, speech.Request{Recording: recording, PageTexts: current.Context, IsRecitation: true})
		if err != nil {
			return fmt.Errorf("transcribe id=%s: %w", current.ID, err)
		}
		if err := score.addCase(current.ID, current.Text, text); err != nil {
			return err
		}
	}
	return score.writeReport()
}

func evaluateHandwriting(ctx context.Context, job run) error {
	cases, err := readJSONLines[handwritingCase](filepath.Join(job.dataDirectory, "handwriting.jsonl"))
	if err != nil {
		return err
	}
	paths, err := extraction.FindNodeModulesConfig()
	if err != nil {
		return err
	}
	dictionary, err := lexicon.Load(paths.LexiconDirectory)
	if err != nil {
		return err
	}
	reader, err := handwriting.OpenReader(paths, dictionary)
	if err != nil {
		return err
	}
	defer reader.Close()
	// The set's texts together stand for the chapter's vocabulary.
	pageTexts := make([]string, len(cases))
	for index, current := range cases {
		pageTexts[index] = current.Text
	}
	score := recognitionScore{run: job}
	for _, current := range cases {
		text, err := reader.ReadText(ctx, handwriting.NewStrokes(current.Strokes), pageTexts)
		if err != nil {
			return fmt.Errorf("read id=%s: %w", current.ID, err)
		}
		if err := score.addCase(current.ID, current.Text, text); err != nil {
			return err
		}
	}
	return score.writeReport()
}
