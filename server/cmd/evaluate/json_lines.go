package main

import (
	"encoding/json"
	"fmt"
	"os"
)

// readJSONLines decodes a file that holds one JSON value per line.
func readJSONLines[Case any](path string) ([]Case, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	var cases []Case
	for decoder := json.NewDecoder(file); decoder.More(); {
		var decoded Case
		if err := decoder.Decode(&decoded); err != nil {
			return nil, fmt.Errorf("decode case %d of %s: %w", len(cases)+1, path, err)
		}
		cases = append(cases, decoded)
	}
	return cases, nil
}
