package layout

import (
	"regexp"
	"strings"
	"unicode"
)

var (
	bulletPattern = regexp.MustCompile(`^[•◦▪▫■□●○◆◇►▶▸‣⁃·∙*✓✔➢➤→–—-]$`)
	// enumeratorPattern matches "3.", "b)", "(iv)" and "[12]".
	enumeratorPattern = regexp.MustCompile(`^(\(?(\d{1,3}|[a-zA-Z]|[ivx]{1,4}|[IVX]{1,4})[.)]|\[\w{1,8}\])$`)
	// sectionNumberPattern matches "7" and "15.3.1".
	sectionNumberPattern = regexp.MustCompile(`^\d{1,3}(\.\d{1,2})*\.?$`)
	lineNumberPattern    = regexp.MustCompile(`^\d{1,4}$`)
	// footnoteStartPattern matches "12 See", "¹The" and "* So".
	footnoteStartPattern = regexp.MustCompile(`^([*∗⋆†‡§¶⁰¹²³⁴-⁹]|\[?\d{1,3}[.)\]]?( |\p{Lu}|$))`)
	// captionStartPattern matches "Fig. 8." and "Table 2: Costs", but not "Figure 8.16 shows".
	captionStartPattern = regexp.MustCompile(
		`^(?i:fig(ure|ura)?|table|tab|plate|chart|diagram|exhibit|graph|map|photo|illustration|abb(ildung)?)[.,]? ?` +
			`(\d+|[A-Z]{1,2}[.-]?\d+|[IVX]+\b)([.–-]\d+)*[a-z]?([:|]|\.?$|\.? [^\p{Ll}]|\.\p{Lu}|\.? ?[–—])`)
	sourceNotePattern  = regexp.MustCompile(`^(Source|Note)s?:`)
	sentenceEndPattern = regexp.MustCompile(`[.!?:…。！？]["'”’»)\]]*[\d⁰¹²³⁴-⁹*†‡,]{0,5}$`)
	codeLinePattern    = regexp.MustCompile(`[{}]$|^[{}]|\w\(.*\)[;:]$|^[a-z_][\w.\[\]]* ?[:+*-]?= ?\S+( \S+){0,6}$|^(//|#include|>>>|\$ )`)
)

func isListMarker(text string) bool {
	return bulletPattern.MatchString(text) || enumeratorPattern.MatchString(text)
}

func startsWithListMarker(line *textLine) bool {
	return len(line.words) > 1 && isListMarker(line.words[0].Text) || strings.HasPrefix(line.text, "•")
}

func endsSentence(text string) bool { return sentenceEndPattern.MatchString(text) }

// startsInLowerCase reports whether the first letter or digit of text is a lower-case letter.
func startsInLowerCase(text string) bool {
	for _, character := range text {
		if isAlphanumeric(character) {
			return unicode.IsLower(character)
		}
	}
	return false
}

func isUpperCase(text string) bool {
	return strings.ContainsFunc(text, unicode.IsUpper) && !strings.ContainsFunc(text, unicode.IsLower)
}

func hasLetter(text string) bool { return strings.ContainsFunc(text, unicode.IsLetter) }

func isAlphanumeric(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsDigit(character)
}

func trimPunctuation(text string) string {
	return strings.TrimFunc(text, func(character rune) bool { return !isAlphanumeric(character) })
}

func hasCodeSyntax(line *textLine) bool { return codeLinePattern.MatchString(line.text) }

func startsCaption(line *textLine) bool { return captionStartPattern.MatchString(line.text) }

func isFormula(line *textLine) bool {
	return line.isDisplayedFormula || strings.ContainsAny(line.text, "=≈≤≥→")
}

func hasDigit(text string) bool { return strings.ContainsFunc(text, unicode.IsDigit) }
