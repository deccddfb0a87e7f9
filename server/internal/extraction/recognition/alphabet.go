package recognition

import (
	"cmp"
	"fmt"
	"os"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/width"
)

// alphabetSymbols are the model's classes, besides ASCII and Latin and Greek letters, that occur
// in English books.
const alphabetSymbols = "£¢¥§®°±²×÷—•…‰™←↑→↓⇋∈∑√∞∩∫≈≠≤≥"

// foreignClassCount is the number of classes outside the alphabet that the model still computes.
// The commonest ones are enough to tell that a line is Chinese.
const foreignClassCount = 500

// foldedCharacters maps the classes that the model, trained mostly on Chinese, uses for the same
// printed shape. Quotation marks fold to straight ones because it confuses their directions.
var foldedCharacters = map[rune]rune{
	'、': ',', '。': '.', '∶': ':', '【': '[', '】': ']', '〔': '(', '〕': ')', '〈': '<', '〉': '>',
	'‘': '\'', '’': '\'', '′': '\'', '´': '\'', '`': '\'', '“': '"', '”': '"', '″': '"',
	'一': '—', '─': '—', '∣': '|', '│': '|', 'Ο': 'O', '〇': 'O',
	'·': '•', '‧': '•', '●': '•', '▪': '•', '■': '•', '◆': '•',
}

// loadClassCharacters returns the character of each model output: the blank, the keys, then the space.
func loadClassCharacters(keysPath string) ([]rune, error) {
	content, err := os.ReadFile(keysPath)
	if err != nil {
		return nil, fmt.Errorf("read recognition keys: %w", err)
	}
	characters := []rune{blank}
	for key := range strings.Lines(string(content)) {
		character, _ := utf8.DecodeRuneInString(width.Fold.String(key))
		characters = append(characters, foldCharacter(character))
	}
	return append(characters, space), nil
}

// selectClasses returns the classes of the alphabet, then the foreign ones with the highest biases.
func selectClasses(classCharacters []rune, biases []float32) []int {
	var alphabetClasses, foreignClasses []int
	for class, character := range classCharacters {
		if character == foreign {
			foreignClasses = append(foreignClasses, class)
		} else {
			alphabetClasses = append(alphabetClasses, class)
		}
	}
	slices.SortStableFunc(foreignClasses, func(a, b int) int { return cmp.Compare(biases[b], biases[a]) })
	return slices.Concat(alphabetClasses, foreignClasses[:min(foreignClassCount, len(foreignClasses))])
}

func foldCharacter(character rune) rune {
	if folded, isFolded := foldedCharacters[character]; isFolded {
		return folded
	}
	isLetter := unicode.IsLetter(character) && unicode.In(character, unicode.Latin, unicode.Greek)
	if character <= unicode.MaxASCII || isLetter || strings.ContainsRune(alphabetSymbols, character) {
		return character
	}
	return foreign
}
