package llmtutor

import (
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/studyenginetest"
	"dogear/server/internal/studyengine/textanalysis"
)

var markerPattern = regexp.MustCompile(`\[\^\d+\]`)

func FuzzCitationRewriter(f *testing.F) {
	document := textanalysis.AnalyzePages(studyenginetest.MembranePages)
	f.Add("Water moves [S2, S1]. It is passive [S9] [^4] [S1–S3].", uint8(3))
	f.Add("[[S9]^2] [S", uint8(0))
	f.Fuzz(func(t *testing.T, completion string, chunkLength uint8) {
		var answer studyengine.AnswerBuffer
		rewriter := newCitationRewriter(document, []int{1, 2, 3}, &answer)

		for chunk := range slices.Chunk([]rune(completion), 1+int(chunkLength)) {
			rewriter.writeText(string(chunk))
		}

		var citedMarkers []string
		for index, citation := range answer.Citations {
			require.Equal(t, index+1, citation.Number)
			citedMarkers = append(citedMarkers, studyengine.FormatCitationMarker(citation.Number))
			require.True(t, strings.Contains(answer.Text, citedMarkers[index]), "text=%q", answer.Text)
		}
		require.Subset(t, citedMarkers, markerPattern.FindAllString(answer.Text, -1), "text=%q", answer.Text)
		require.Equal(t, answer.Citations, studyengine.FilterVerifiedCitations(answer.Citations, document.Pages))
	})
}
