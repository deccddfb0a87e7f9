package pdfimport

import (
	"bytes"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"dogear/server/internal/model"
	"dogear/server/internal/pdfdocument"
	"dogear/server/internal/pdfdocument/pdftest"
	"dogear/server/internal/usertext"
)

func FuzzReadLabels(f *testing.F) {
	f.Add("0 <</S/r>> 2 <</S/D/St 227>>")
	f.Add("0 <</P <FEFFD83D0000000A>>> 1 <</S/A/P (A very long prefix for an appendix )/St 900>>")
	f.Fuzz(func(t *testing.T, labelRanges string) {
		file := pdftest.BuildWithCatalog("/PageLabels <</Nums ["+labelRanges+"]>>", make([]pdftest.Page, 3)...)
		document, err := pdftest.Opener{}.Open(t.Context(), bytes.NewReader(file), "")
		if err != nil {
			require.ErrorIs(t, err, pdfdocument.ErrDamaged)
			return
		}
		defer document.Close()

		labels, err := readLabels(document, 0, document.PageCount())

		require.NoError(t, err)
		require.Len(t, labels, document.PageCount())
		for _, label := range labels {
			require.NotEmpty(t, label)
			require.LessOrEqual(t, utf8.RuneCountInString(label), model.MaxPageLabelLength)
			require.Equal(t, usertext.Normalize(label), label)
		}
	})
}
