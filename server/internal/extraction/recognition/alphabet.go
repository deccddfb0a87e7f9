package recognition

import (
	"fmt"
	"os"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/width"
)

// alphabetSymbols are the model's classes, besides ASCII and Latin and Greek letters, that occur
// in English books.
const alphabetSymbols = "£¢¥§®°±²×÷—•…‰™←↑→↓⇋∈∑√∞∩∫≈≠≤≥"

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
