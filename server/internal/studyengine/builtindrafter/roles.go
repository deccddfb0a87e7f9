package builtindrafter

import (
	"regexp"
	"slices"

	"dogear/server/internal/studyengine/textanalysis"
)

// role is what a sentence does on its page.
type role int

const (
	// roleExposition states the subject matter.
	roleExposition role = iota
	// roleIllustration belongs to a worked example, an activity, a quotation or a first-person story.
	roleIllustration
	// roleExercise belongs to a task for the reader, and may be false on purpose.
	roleExercise
)

var (
	exerciseHeadingPattern = regexp.MustCompile(`(?i)\b(?:exercises?|questions|quiz|true or false|test yourself|references|bibliography|preface|acknowledge?ments)\b`)
	// exercisePattern matches a gap, or the instruction above statements to judge.
	exercisePattern         = regexp.MustCompile(`(?i)___|\.{5}|…{2}|\btrue or false\b|\btrue/false\b|\bwhich of the following\b`)
	illustrationHeadingWord = regexp.MustCompile(`(?i)^(?:activity|example|case study|source|project|experiment|solution|answer|program)\b`)
	// scenarioOpenings start a worked example or an instruction.
	scenarioOpenings = textanalysis.NewWordSet(`consider suppose imagine say let let's assume take try look observe repeat`)
	narratorWords    = textanalysis.NewWordSet(`my me myself`)
	// narratorPattern tells the pronoun from the numeral in "World War I".
	narratorPattern = regexp.MustCompile(`(?:^|\b\p{Ll}+,? )I[ '’]\p{Ll}`)
)

// assignRoles sets the role of each sentence. A role lasts to the end of its paragraph, and that of
// an exercise to the next heading or page.
func assignRoles(sentences []sentence) {
	current := roleExposition
	for index := range sentences {
		next := &sentences[index]
		previous := sentences[max(0, index-1)]
		endsExercise := next.IsHeading || next.PageIndex != previous.PageIndex
		if endsExercise || current == roleIllustration && next.IsParagraphStart && !previous.IsHeading {
			current = roleExposition
		}
		switch {
		case next.IsHeading && exerciseHeadingPattern.MatchString(next.Text), exercisePattern.MatchString(next.Text):
			current = roleExercise
		case current == roleExposition && opensIllustration(next.Sentence):
			current = roleIllustration
		}
		next.role = current
	}
}

func opensIllustration(plain textanalysis.Sentence) bool {
	isNumberedExample := illustrationHeadingWord.MatchString(plain.Text) && (plain.IsHeading || len(plain.Words) > 1 && plain.Words[1].IsNumber())
	isNarrated := narratorPattern.MatchString(plain.Text) ||
		slices.ContainsFunc(plain.Words, func(word textanalysis.Word) bool { return narratorWords[word.Folded] })
	opening := plain.Words[:min(len(plain.Words), 3)]
	isScenario := !plain.IsHeading && (scenarioOpenings[opening[0].Folded] ||
		slices.ContainsFunc(opening, func(word textanalysis.Word) bool { return word.Folded == "suppose" || word.Folded == "imagine" }))
	return isNumberedExample || isNarrated || isScenario || plain.IsParagraphStart && splitTokens(plain.Text)[0].isQuote()
}
