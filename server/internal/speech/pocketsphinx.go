package speech

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"sync"

	"dogear/server/internal/speech/ngram"
	"dogear/server/internal/speech/pronunciation"
	"dogear/server/internal/spelling"
)

const (
	pocketsphinxProgram = "pocketsphinx_batch"
	// recitationWeight is the share of the chapter's trigrams. A higher one hides more of a learner's slips.
	recitationWeight = 0.2
	// vocabularyWeight is the share of the chapter's single words, which makes its terms recognisable.
	vocabularyWeight = 0.1
	// maxActiveModelCount bounds the phone models searched per frame, and so the time that unclear speech takes.
	maxActiveModelCount = 4000
)

var sentenceEndPattern = regexp.MustCompile(`[.!?]\s|\n`)

type pocketsphinx struct {
	modelDirectory string
	// The models load on first use, so that a worker starts quickly.
	loadDictionary   func() (*pronunciation.Dictionary, error)
	loadGeneralModel func() (*ngram.Model, error)
}

// findPocketsphinx looks for the model beside the program, as Debian and Homebrew install it, unless
// modelDirectory is set.
func findPocketsphinx(modelDirectory string) (*pocketsphinx, error) {
	programPath, err := exec.LookPath(pocketsphinxProgram)
	if err != nil {
		return nil, err
	}
	if modelDirectory == "" {
		modelDirectory = filepath.Join(programPath, "..", "..", "share", "pocketsphinx", "model", "en-us")
	}
	if modelDirectory, err = filepath.Abs(modelDirectory); err != nil {
		return nil, err
	}
	dictionaryPath, generalModelPath := filepath.Join(modelDirectory, "cmudict-en-us.dict"), filepath.Join(modelDirectory, "en-us.lm.bin")
	if _, err := os.Stat(generalModelPath); err != nil {
		return nil, fmt.Errorf("install pocketsphinx's English model or set POCKETSPHINX_MODEL_DIRECTORY: %w", err)
	}
	return &pocketsphinx{
		modelDirectory: modelDirectory,
		loadDictionary: sync.OnceValues(func() (*pronunciation.Dictionary, error) {
			content, err := os.ReadFile(dictionaryPath)
			return pronunciation.Parse(string(content)), err
		}),
		loadGeneralModel: sync.OnceValues(func() (*ngram.Model, error) {
			content, err := os.ReadFile(generalModelPath)
			if err != nil {
				return nil, err
			}
			return ngram.ReadSphinxTrie(content)
		}),
	}, nil
}

func (p *pocketsphinx) decodeSpeech(ctx context.Context, directory string, request Request) (string, error) {
	if err := p.writeInputs(directory, request); err != nil {
		return "", fmt.Errorf("prepare pocketsphinx: %w", err)
	}
	command := exec.CommandContext(ctx, pocketsphinxProgram, //nolint:gosec // modelDirectory is configuration.
		"-adcin", "yes", "-adchdr", strconv.Itoa(wavHeaderBytes), "-cepdir", ".", "-cepext", "", "-ctl", "recordings.txt",
		"-hmm", filepath.Join(p.modelDirectory, "en-us"), "-dict", "words.dict", "-lm", "model.arpa", "-hyp", "hypothesis.txt",
		"-maxhmmpf", strconv.Itoa(maxActiveModelCount))
	command.Dir = directory
	// Its log quotes the recognised words, so it is discarded.
	if err := command.Run(); err != nil {
		return "", fmt.Errorf("run pocketsphinx: %w", err)
	}
	hypothesis, err := os.ReadFile(filepath.Join(directory, "hypothesis.txt"))
	if err != nil {
		return "", fmt.Errorf("read hypothesis: %w", err)
	}
	return parseHypothesis(string(hypothesis), request.PageTexts), nil
}

// parseHypothesis returns the words of the line "words (recording score)", with the capitals of pageTexts.
func parseHypothesis(line string, pageTexts []string) string {
	words, _, _ := strings.Cut(line, "(")
	return spelling.NewVocabulary(pageTexts).RestoreCase(strings.Fields(words))
}

func (p *pocketsphinx) writeInputs(directory string, request Request) error {
	dictionary, dictionaryErr := p.loadDictionary()
	model, modelErr := p.loadGeneralModel()
	if err := errors.Join(dictionaryErr, modelErr); err != nil {
		return err
	}
	if sentences := splitSentences(request.PageTexts); len(sentences) > 0 {
		order, weight := 1, vocabularyWeight
		if request.IsRecitation {
			order, weight = 3, recitationWeight
		}
		model = ngram.Interpolate(model, ngram.Estimate(sentences, order), weight)
	}
	var arpa bytes.Buffer
	return errors.Join(
		model.WriteARPA(&arpa),
		os.WriteFile(filepath.Join(directory, "model.arpa"), arpa.Bytes(), 0o600),
		os.WriteFile(filepath.Join(directory, "words.dict"), formatDictionary(dictionary, model.ListWords()), 0o600),
		os.WriteFile(filepath.Join(directory, "recordings.txt"), []byte(wavFileName+"\n"), 0o600),
	)
}

func splitSentences(texts []string) [][]string {
	var sentences [][]string
	for _, sentence := range sentenceEndPattern.Split(strings.Join(texts, "\n"), -1) {
		sentences = append(sentences, spelling.SplitWords(strings.ToLower(sentence)))
	}
	return slices.DeleteFunc(sentences, func(words []string) bool { return len(words) == 0 })
}

func formatDictionary(dictionary *pronunciation.Dictionary, words []string) []byte {
	var content []byte
	for _, word := range words {
		for index, phones := range dictionary.Pronounce(word) {
			if index == 0 {
				content = fmt.Appendf(content, "%s %s\n", word, phones)
			} else {
				content = fmt.Appendf(content, "%s(%d) %s\n", word, index+1, phones)
			}
		}
	}
	return content
}
