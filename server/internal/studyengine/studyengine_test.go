package studyengine_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/studyengine"
)

func TestFilterVerifiedCitations(t *testing.T) {
	pages := []studyengine.Page{{ID: "a", Text: "Cells divide. Cells grow."}, {ID: "b", Text: "Plants wilt."}}
	for name, testCase := range map[string]struct {
		citation   studyengine.Citation
		isExpected bool
	}{
		"keeps a quote of the cited page":  {studyengine.Citation{PageID: "a", Quote: "Cells grow."}, true},
		"drops an invented quote":          {studyengine.Citation{PageID: "a", Quote: "Cells fly."}, false},
		"drops a quote of another page":    {studyengine.Citation{PageID: "a", Quote: "Plants wilt."}, false},
		"drops an invented page":           {studyengine.Citation{PageID: "z", Quote: "Cells grow."}, false},
		"drops a quote that is only space": {studyengine.Citation{PageID: "a", Quote: " "}, false},
	} {
		t.Run(name, func(t *testing.T) {
			verified := studyengine.FilterVerifiedCitations([]studyengine.Citation{testCase.citation}, pages)
			assert.Equal(t, testCase.isExpected, len(verified) == 1)
		})
	}
}

func TestEscapeMarkup(t *testing.T) {
	for text, expected := range map[string]string{
		`2**3 and a\b`: `2\*\*3 and a\\b`,
		"see [^1]":     `see [\^1]`,
		"# of cells":   `\# of cells`,
		"- 5 degrees":  `\- 5 degrees`,
		"12. Then":     `12\. Then`,
		"-5 is cold":   "-5 is cold",
	} {
		assert.Equal(t, expected, studyengine.EscapeMarkup(text))
	}
}
