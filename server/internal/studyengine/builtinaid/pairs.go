package builtinaid

import (
	"fmt"
	"strings"

	"dogear/server/internal/studyengine"
)

var (
	appearances = splitList(`gigantic, solid gold, luminous green, furious, bright pink, giggling, flaming, polka-dot, frozen`)
	propActions = splitList(`wrestling with, tap-dancing on, running off with, tripping over, waltzing with, swallowing,
		surfing on, playing tennis with, polishing, juggling, serenading`)
	soloActions = splitList(`crashing through your ceiling, doing backflips on your desk, singing opera in your bath,
		skating across your textbook, bouncing on your bed, stuck in your letterbox, leading a conga down your street,
		climbing out of your teacup, parachuting into your lunch, snoring on your keyboard, chasing your bus`)
)

// writePairs joins, in one picture, a cue for each term's sound and a prop for its meaning.
func writePairs(images []image, variation int) []studyengine.AidPair {
	pairs := make([]studyengine.AidPair, len(images))
	for index, image := range images {
		action := selectCyclic(soloActions, variation+index)
		if image.prop != "" {
			action = selectCyclic(propActions, variation+index) + " " + image.prop
		}
		subject := addArticle(selectCyclic(appearances, variation+index) + " " + image.cue.phrase)
		pairs[index] = studyengine.AidPair{
			Term:    image.term.Text,
			Cue:     fmt.Sprintf("Picture %s %s%s.", subject, action, describeBanner(image)) + explainImage(image),
			Meaning: image.term.Meaning,
		}
	}
	return pairs
}

// describeBanner writes the term into a picture whose cue does not sound like it.
func describeBanner(image image) string {
	if image.echoedWord != "" {
		return ""
	}
	return fmt.Sprintf(", with “%s” painted on it", image.term.Text)
}

func explainImage(image image) string {
	var links []string
	if image.echoedWord != "" && !strings.EqualFold(image.cue.word, image.echoedWord) {
		links = append(links, image.cue.word+" → "+image.echoedWord)
	}
	if _, propName, _ := strings.Cut(image.prop, " "); !strings.Contains(propName, image.propWord) {
		links = append(links, propName+" → "+image.propWord)
	}
	if len(links) == 0 {
		return ""
	}
	return "\n(" + strings.Join(links, "; ") + ")"
}
