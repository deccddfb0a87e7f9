package builtindrafter_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/studyengine"
)

func listPrompts(items []studyengine.Item) []string {
	var prompts []string
	for _, item := range items {
		prompts = append(prompts, item.Prompt)
	}
	return prompts
}

func TestDraftItems_TeachesALessonWhoseHeadingIsOnThePreviousPage(t *testing.T) {
	pages := []studyengine.Page{{ID: "1", Text: "4.2 Monsoon Winds\n\nYou have read about the seasons of Asia before."}, {ID: "2", Text: monsoonParagraph}}

	assert.Contains(t, listPrompts(draftItems(t, pages, 1)),
		"A friend who is new to the subject missed the lesson on “Monsoon Winds”. Explain the main ideas in your own words.")
}

func TestDraftItems_TeachesALabelledPointOfALesson(t *testing.T) {
	items := listTeachingItems(t, "3.1 Limitations of Planning\n\nRigid routines: Detailed plans fix the future course of a firm for years ahead. "+
		"Managers then hesitate to follow sudden shifts in demand, prices or technology, and planning loses its purpose.")

	require.Len(t, items, 1)
	assert.Contains(t, items[0].Prompt, "“Limitations of Planning”. Explain the point “Rigid routines”")
}

func TestDraftItems_TakesNoRunningHeadForALesson(t *testing.T) {
	text := "Monsoon Winds\n\n" + monsoonParagraph

	for _, prompt := range listPrompts(draftItems(t, []studyengine.Page{{ID: "1", Text: text}, {ID: "2", Text: text}}, 1)) {
		assert.NotContains(t, prompt, "lesson")
	}
}

func TestDraftItems_TakesNoStoryOrSourceForALesson(t *testing.T) {
	for kind, text := range map[string]string{
		"first name": "Kamal\n\nKamal works long hours in a small grocery shop near the busy railway station. " +
			"The owner pays Kamal a low daily wage, without holidays, sick leave or a written contract.",
		"source box":    "Source 5\n\nThe Winds of the Monsoon\n\n" + monsoonParagraph,
		"caption":       "Fig. 2\n\nThe Winds of the Monsoon\n\n" + monsoonParagraph,
		"half of title": "The Causes and Effects of\n\nMonsoon Winds\n\n" + monsoonParagraph,
	} {
		for prompt := range draftAnswerKeys(t, text) {
			assert.NotContains(t, prompt, "lesson", kind)
		}
	}
}

func TestDraftItems_BlanksANamedTermAfterTheSentenceThatItNeeds(t *testing.T) {
	text := "Mountain rivers drop coarse sediment at the foot of steep slopes. Such deposits are called alluvial fans."

	assert.Subset(t, draftAnswerKeys(t, text), map[string]string{
		"Fill in the gap: Mountain rivers drop coarse sediment at the foot of steep slopes. Such deposits are called _____.": "alluvial fans",
	})
}

func TestDraftItems_BlanksTheKeyTermThatASentenceIsAbout(t *testing.T) {
	items := draftItems(t, []studyengine.Page{{Text: "Myosin has a long tail and pulls thin filaments in contracting muscles. " +
		"Elastin is a stretchy fibre. Keratin is a hard fibre."}}, 0)

	require.Len(t, items, 1)
	assert.Equal(t, "Fill in the gap: _____ has a long tail and pulls thin filaments in contracting muscles.", items[0].Prompt)
	assert.ElementsMatch(t, []string{"myosin", "elastin", "keratin"}, items[0].Choices)
}

func TestDraftItems_KeepsACoordinatedParticipleInADefinition(t *testing.T) {
	answerKeys := draftAnswerKeys(t, "A tariff is a tax charged on imported goods, and collected at the border.")

	assert.Equal(t, "A tax charged on imported goods, and collected at the border.", answerKeys["What is a tariff?"])
}

func TestDraftItems_AsksNothingAboutHalfAPhraseOrASymbol(t *testing.T) {
	for _, text := range []string{
		"Ethanol fuel is obtained from sugar cane or by heating ethene gas with steam.",
		"Kₚ depends on the absolute temperature of the mixture.",
	} {
		assert.Empty(t, draftAnswerKeys(t, text), text)
	}
}

func TestDraftItems_OffersNoRewordingAsAWrongChoice(t *testing.T) {
	items := draftItems(t, []studyengine.Page{{Text: "The loss of fertile land to wind is called soil erosion. The removal of fine earth by rain is called erosion of soil. " +
		"The loss of water from leaves is called transpiration. The movement of water through rock is called percolation."}}, 0)
	index := slices.IndexFunc(items, func(item studyengine.Item) bool { return item.AnswerKey == "soil erosion" })

	require.GreaterOrEqual(t, index, 0)
	assert.ElementsMatch(t, []string{"soil erosion", "transpiration", "percolation"}, items[index].Choices)
}

func TestDraftItems_KeepsTheMeaningThatFollowsAnAside(t *testing.T) {
	answerKeys := draftAnswerKeys(t, "A linear queue is a structure in which items are added at one end, usually the rear, and removed at the other end.")

	assert.Contains(t, answerKeys["What is a linear queue?"], "removed at the other end")
}

func TestDraftItems_TeachesAOneWordTitleOnlyFromAPassageThatOpensWithIt(t *testing.T) {
	for _, item := range listTeachingItems(t, "4.2 Meteorology\n\n"+monsoonParagraph+"\n\nForecasts rely on meteorology.") {
		assert.NotContains(t, item.Prompt, "missed the lesson")
	}
}

func TestDraftItems_AsksForNoDetailsOfAPlainDescription(t *testing.T) {
	assert.Empty(t, listTeachingItems(t, "Brazil is a vast, populous and diverse tropical country. Dense rain forest covers much of northern Brazil. "+
		"Dry grassland and crowded coastal cities fill the south of Brazil."))
}
