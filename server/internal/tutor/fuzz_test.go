package tutor

import (
	"strings"
	"testing"
	"unicode/utf16"

	"github.com/stretchr/testify/require"

	"dogear/server/internal/api"
)

// A device that has receivedText and resumes from its length must end with the whole answer.
func FuzzSendText(f *testing.F) {
	f.Add("# 💧 Water\n", "\nIt moves. [^1]\n𝑥")
	f.Fuzz(func(t *testing.T, receivedText, newText string) {
		receivedText = strings.ToValidUTF8(receivedText, "")
		text := receivedText + strings.ToValidUTF8(newText, "")
		codeUnits := utf16.Encode([]rune(receivedText))

		offset, err := sendText(text, len(codeUnits), func(event api.TutorEvent) error {
			require.Len(t, codeUnits, *event.Offset)
			codeUnits = append(codeUnits, utf16.Encode([]rune(*event.Text))...)
			return nil
		})

		require.NoError(t, err)
		require.Equal(t, text, string(utf16.Decode(codeUnits)))
		require.Len(t, codeUnits, offset)
	})
}
