package builtingrader

import (
	"fmt"
	"strings"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

// minRecitedShare is the share of copied word pairs from which an explanation is a recitation.
const minRecitedShare = 0.8

// exampleWords show that an explanation gives an example or a comparison.
var exampleWords = textanalysis.NewWordSet(`example instance imagine like such suppose think picture`)

func (a *assessment) writeFeedback(score int) string {
	switch a.fault.kind {
	case faultRepeatedQuestion:
		return "That repeats the question. Say what the answer is."
	case faultKeywordList:
		return "Those are key words, but not yet an answer. Write a sentence that shows how they connect."
	case faultContradiction:
		return fmt.Sprintf("Part of your answer seems to say the opposite of your page: “%s”.", a.fault.sourceClause.text)
	case faultWrongNumber:
		return fmt.Sprintf("Check your numbers against your page: “%s”.", a.fault.sourceClause.text)
	case faultWrongTerm:
		return fmt.Sprintf("Nearly: your page has “%s” where you have “%s”.", a.fault.replaced.expected.Text, a.fault.replaced.stated.Text)
	case faultNoExample:
		return "Stating the idea is only half of the task. Describe a situation of your own, and show where the idea appears in it."
	default:
		return strings.TrimSpace(a.describeCoverage(score) + " " + a.writeModeAdvice(score))
	}
}

func (a *assessment) describeCoverage(score int) string {
	coveredCount, pointCount := a.countCoveredPoints(), len(a.rubric.points)
	noun := "key points"
	if a.request.Item.Mode == studyengine.ItemModeDrawing {
		noun = "labels"
	}
	switch {
	case coveredCount == 0:
		return "Your answer doesn’t match your page yet. Compare the two to see what’s missing."
	case coveredCount < pointCount:
		return fmt.Sprintf("You have %d of the %d %s.", coveredCount, pointCount, noun)
	case score < studyengine.PassingScore:
		return "You’re on the right track, but your page says more."
	case score < maxScore:
		return "That’s the main idea. Your page adds a little detail."
	case pointCount == 1:
		return "That’s right."
	default:
		return fmt.Sprintf("You have all the %s.", noun)
	}
}

func (a *assessment) writeModeAdvice(score int) string {
	isPassing := score >= studyengine.PassingScore
	switch a.request.Item.Mode {
	case studyengine.ItemModeTeaching:
		return a.writeTeachingAdvice(isPassing)
	case studyengine.ItemModeApply:
		if isPassing {
			return "You connected the idea to the situation."
		}
		return "Name the idea from the page that applies here, then follow it through the situation step by step."
	case studyengine.ItemModeDrawing:
		return "Only your words are graded, so compare the sketch with the page yourself."
	default:
		return ""
	}
}

func (a *assessment) writeTeachingAdvice(isPassing bool) string {
	switch {
	case !isPassing:
		return "A beginner needs each step spelt out: start with what it is, then say how it works."
	case a.measureCopiedShare() >= minRecitedShare:
		return "You stayed close to the book’s wording. A beginner would follow it better in your own words."
	case !containsAnyWord(a.answer.words, exampleWords):
		return "An everyday example would help a beginner to picture it."
	default:
		return "Giving an example or a comparison helps a beginner."
	}
}
