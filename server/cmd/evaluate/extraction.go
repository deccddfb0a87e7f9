package main

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io/fs"
	"os"
	"path"

	"dogear/server/internal/extraction"
	"dogear/server/internal/pdfdocument"
)

// pageCase is an entry of manifest.json.
type pageCase struct {
	ID                string `json:"id"`
	Category          string `json:"category"`
	File              string `json:"file"`
	Password          string `json:"password"`
	TruthFile         string `json:"truth_file"`
	PrintedPageNumber string `json:"printed_page_number"`
}

// pageOutput is the output line of one case.
type pageOutput struct {
	ID                       string  `json:"id"`
	Text                     string  `json:"text"`
	PageLabel                *string `json:"pageLabel"`
	LowConfidenceWordIndexes []int   `json:"lowConfidenceWordIndexes"`
	CPUSeconds               float64 `json:"cpuSeconds"`
	Error                    *string `json:"error"`
}

// pageReader reads the first page of a case's file, as the worker does.
type pageReader struct {
	data      fs.FS
	engine    *extraction.Engine
	pdfEngine *pdfdocument.Engine
}

func evaluateExtraction(ctx context.Context, job run) error {
	data := os.DirFS(job.dataDirectory)
	cases, err := readManifest(data)
	if err != nil {
		return err
	}
	engine, err := createExtractionEngine()
	if err != nil {
		return err
	}
	defer engine.Close()
	pdfEngine, err := pdfdocument.NewEngine("")
	if err != nil {
		return err
	}
	defer pdfEngine.Close()

	reader := pageReader{data: data, engine: engine, pdfEngine: pdfEngine}
	metrics := extractionMetrics{}
	for _, current := range cases {
		output := reader.runCase(ctx, current)
		if err := job.cases.Encode(output); err != nil {
			return fmt.Errorf("write case id=%s: %w", current.ID, err)
		}
		if current.TruthFile == "" {
			continue
		}
		truth, err := fs.ReadFile(data, current.TruthFile)
		if err != nil {
			return fmt.Errorf("read truth of case id=%s: %w", current.ID, err)
		}
		metrics.addCase(current, string(truth), output)
	}
	return metrics.writeReport(job.report)
}

func createExtractionEngine() (*extraction.Engine, error) {
	config, err := extraction.FindNodeModulesConfig()
	if err != nil {
		return nil, err
	}
	return extraction.NewEngine(config)
}

func readManifest(data fs.FS) ([]pageCase, error) {
	content, err := fs.ReadFile(data, "manifest.json")
	if err != nil {
		return nil, fmt.Errorf("read manifest: %w", err)
	}
	var cases []pageCase
	if err := json.Unmarshal(content, &cases); err != nil {
		return nil, fmt.Errorf("parse manifest.json: %w", err)
	}
	return cases, nil
}

func (r pageReader) runCase(ctx context.Context, current pageCase) pageOutput {
	var result *extraction.Result
	var err error
	cpuTime := measureCPUTime(func() { result, err = r.extractFirstPage(ctx, current) })
	output := pageOutput{ID: current.ID, LowConfidenceWordIndexes: []int{}, CPUSeconds: cpuTime.Seconds()}
	if err != nil {
		output.Error = new(err.Error())
		return output
	}
	output.Text = result.Text
	if result.PageLabel != "" {
		output.PageLabel = &result.PageLabel
	}
	for index, word := range result.Words {
		if word.IsLowConfidence {
			output.LowConfidenceWordIndexes = append(output.LowConfidenceWordIndexes, index)
		}
	}
	return output
}

func (r pageReader) extractFirstPage(ctx context.Context, current pageCase) (*extraction.Result, error) {
	content, err := fs.ReadFile(r.data, current.File)
	if err != nil {
		return nil, err
	}
	if path.Ext(current.File) != ".pdf" {
		decoded, err := extraction.DecodeImage(content)
		if err != nil {
			return nil, err
		}
		return r.engine.ExtractImage(ctx, decoded, nil)
	}
	document, err := r.pdfEngine.Open(ctx, bytes.NewReader(content), current.Password)
	if err != nil {
		return nil, err
	}
	defer document.Close()
	page, err := document.ReadPage(0)
	if err != nil {
		return nil, err
	}
	return r.engine.ExtractPDFPage(ctx, page, nil)
}
