package textanalysis

// maxReferenceWordIndex bounds the search for a reference: later in a sentence, a pronoun usually
// refers to that sentence's own subject.
const maxReferenceWordIndex = 5

var (
	// openingReferences open a sentence that depends on the one before it.
	openingReferences = NewWordSet(`
		it its this these those that they their them he his she her such both however but thus therefore hence so
		instead also then here yet consequently nevertheless furthermore moreover otherwise another`)
	earlyReferences = NewWordSet(`this these them same`)
	// documentNouns follow a "this" that points at the text itself.
	documentNouns = NewWordSet(`book textbook chapter section page report paper`)
)

func detectBackReference(words []Word) bool {
	getWord := func(index int) string {
		if index >= len(words) {
			return ""
		}
		return words[index].Folded
	}
	if getWord(0) == "as" && getWord(2) == "result" && getWord(3) != "of" || getWord(0) == "for" && getWord(1) == "example" {
		return true
	}
	for index, word := range words {
		isReference := index == 0 && openingReferences[word.Folded] || index <= maxReferenceWordIndex && earlyReferences[word.Folded]
		if isReference && !documentNouns[getWord(index+1)] || word.Folded == "this" && getWord(index+1) == "way" {
			return true
		}
	}
	return false
}
