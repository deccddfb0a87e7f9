package textanalysis_test

import (
	"strings"
	"testing"
	"unicode/utf16"

	"github.com/stretchr/testify/require"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
	"dogear/server/internal/usertext"
)

func addTextSeeds(f *testing.F) {
	f.Add("💧 Water\n\nDr. Agre found it in 1992.¹ It moves.[2] Why?\n\n1. One\n• two 1.5 cell’s\nthree")
	f.Add("細胞は小さい。次の文。\n \n(a) e.g. vitamin C. Next.12,13 Last")
}

func FuzzSplitSentences(f *testing.F) {
	addTextSeeds(f)
	f.Fuzz(func(t *testing.T, text string) {
		paragraph, previousEnd := usertext.Normalize(text), 0

		for _, span := range textanalysis.SplitSentences(paragraph) {
			sentence := paragraph[span.Start:span.End]
			require.NotEmpty(t, sentence)
			require.Equal(t, strings.ToValidUTF8(strings.TrimSpace(sentence), ""), sentence)
			require.Empty(t, strings.TrimSpace(paragraph[previousEnd:span.Start]), "text between sentences is lost")
			previousEnd = span.End
		}
		require.Empty(t, strings.TrimSpace(paragraph[previousEnd:]), "text after the last sentence is lost")
	})
}

func FuzzAnalyzePages(f *testing.F) {
	addTextSeeds(f)
	f.Fuzz(func(t *testing.T, text string) {
		text = usertext.Normalize(text)
		codeUnits, previousEnd := utf16.Encode([]rune(text)), 0

		for _, sentence := range textanalysis.AnalyzePages([]studyengine.Page{{Text: text}}).Sentences {
			require.GreaterOrEqual(t, sentence.Start, previousEnd)
			require.Equal(t, sentence.Text, string(utf16.Decode(codeUnits[sentence.Start:sentence.End])))
			require.NotEmpty(t, sentence.Words)
			for _, word := range sentence.Words {
				require.Equal(t, word.Text, sentence.Text[word.ByteStart:word.ByteEnd])
			}
			previousEnd = sentence.End
		}
	})
}
