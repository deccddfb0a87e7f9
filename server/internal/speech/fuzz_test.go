package speech

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"dogear/server/internal/speech/ngram"
	"dogear/server/internal/speech/pronunciation"
)

func FuzzParseHypothesis(f *testing.F) {
	f.Add("the cell uses atp (speech.wav -4521)\n", "Each cell uses ATP. Darwin’s İ is 1.5")
	f.Add(" (speech.wav 0)\n", "")
	f.Fuzz(func(t *testing.T, hypothesis, pageText string) {
		hypothesis = strings.ToLower(strings.ToValidUTF8(hypothesis, ""))
		spokenText, _, _ := strings.Cut(hypothesis, "(")

		text := parseHypothesis(hypothesis, []string{pageText})

		// The page changes capitals, and never a word.
		require.Equal(t, foldCase(strings.Join(strings.Fields(spokenText), " ")), foldCase(text))
	})
}

func foldCase(text string) string {
	return strings.ToLower(strings.ToUpper(text))
}

func FuzzParseEndpointResponse(f *testing.F) {
	f.Add(`{"text": " The bilayer.\n [BLANK_AUDIO]\n"}`)
	f.Add(`{"error": "failed to read WAV file"}`)
	f.Fuzz(func(t *testing.T, body string) {
		text, err := parseEndpointResponse(strings.NewReader(body))

		if err == nil {
			require.NotRegexp(t, `^ | $|  |\n|\[[^\]]*\]`, text)
		}
	})
}

// pocketsphinx refuses a whole model or dictionary for one malformed line.
func FuzzFormatModelFiles(f *testing.F) {
	dictionary := pronunciation.Parse("read R IY D\nread(2) R EH D\none W AH N\nphosphate F AA S F EY T\nlipid L IH P IH D\n")
	f.Add("Read 1,200.5 phospholipids. In 1905 H₂O's (2) <s> 細胞 ''a\n007")
	f.Fuzz(func(t *testing.T, pageText string) {
		sentences := splitSentences([]string{pageText})
		if len(sentences) == 0 {
			t.Skip()
		}
		model := ngram.Interpolate(ngram.Estimate([][]string{{"read", "one"}}, 2), ngram.Estimate(sentences, 3), recitationWeight)
		var arpa strings.Builder

		require.NoError(t, model.WriteARPA(&arpa))

		require.Regexp(t, `^(?:(?:\\\S+|ngram \d=\d+|-?\d+\.\d{4}(?: \S+){1,3}(?: -?\d+\.\d{4})?|)\n)+$`, arpa.String())
		require.Regexp(t, `^(?:[^\s(]+(?:\(\d\))?(?: [A-Z]{1,2})+\n)*$`, string(formatDictionary(dictionary, model.ListWords())))
	})
}
