package aidterms

import (
	"fmt"
	"strings"

	"dogear/server/internal/studyengine/textanalysis"
)

// maxNamedTermCount is the number of terms that fit in a title.
const maxNamedTermCount = 3

// BuildTitle names an aid after its terms.
func BuildTitle(terms []string) string {
	lastIndex := len(terms) - 1
	if len(terms) > maxNamedTermCount {
		return fmt.Sprintf("From %s to %s", terms[0], terms[lastIndex])
	}
	return textanalysis.Capitalize(strings.Join(terms[:lastIndex], ", ") + " and " + terms[lastIndex])
}
