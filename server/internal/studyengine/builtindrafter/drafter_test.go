package builtindrafter_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/lexicon/lexicontest"
	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/builtindrafter"
	"dogear/server/internal/studyengine/builtingrader"
	"dogear/server/internal/studyengine/studyenginetest"
)

func draftItems(t testing.TB, pages []studyengine.Page, pageIndex int) []studyengine.Item {
	t.Helper()
	items, err := builtindrafter.New(lexicontest.Load(t)).DraftItems(t.Context(), studyengine.ItemRequest{Page: pages[pageIndex], ChapterPages: pages})
	require.NoError(t, err)
	return items
}

func draftChapter(t *testing.T) []studyengine.Item {
	t.Helper()
	var items []studyengine.Item
	for index := range studyenginetest.MembranePages {
		items = append(items, draftItems(t, studyenginetest.MembranePages, index)...)
	}
	return items
}

func draftAnswerKeys(t *testing.T, text string) map[string]string {
	t.Helper()
	answerKeyByPrompt := map[string]string{}
	for _, item := range draftItems(t, []studyengine.Page{{Text: text}}, 0) {
		answerKeyByPrompt[item.Prompt] = item.AnswerKey
	}
	return answerKeyByPrompt
}

func TestDraftItems_AsksEachKindOfQuestion(t *testing.T) {
	for _, next := range []struct{ text, prompt, answerKey string }{
		{"Inflation is a general rise in prices.", "What is inflation?", "A general rise in prices."},
		{"Osmosis is the diffusion of water.", "What is osmosis?", "The diffusion of water."},
		{"An anode is an electrode that attracts anions, and a cathode is an electrode that attracts cations.", "What is a cathode?", "An electrode that attracts cations."},
		{"Glucose cannot cross the bilayer because it is large and polar.", "Why can glucose not cross the bilayer?", "Because it is large and polar."},
		{"During exercise the diaphragm moves faster because muscles need more oxygen.", "Why does the diaphragm move faster during exercise?", "Because muscles need more oxygen."},
		{"The Romans built aqueducts in order to supply clean water.", "Why did the Romans build aqueducts?", "In order to supply clean water."},
		{"Enzymes accelerate reactions by lowering the activation energy.", "How do enzymes accelerate reactions?", "By lowering the activation energy."},
		{"When interest rates rise, households borrow less money.", "What happens when interest rates rise?", "Households borrow less money."},
		{"Condensation occurs when moist air cools.", "When does condensation occur?", "When moist air cools."},
		{"Glycogen is stored in the liver and muscles.", "Where is glycogen stored?", "In the liver and muscles."},
		{"The purpose of a tariff is to protect domestic producers.", "What is the purpose of a tariff?", "To protect domestic producers."},
		{"William Harvey showed in 1628 that blood travels in a circuit.", "What did William Harvey show in 1628?", "Blood travels in a circuit."},
		{"There are three types of rock: igneous, sedimentary and metamorphic.", "There are three types of rock. Name all three.", "Igneous; sedimentary; metamorphic"},
		{"A stanza is a group of lines. It consists of rhymed or unrhymed verses.", "What does a stanza consist of?", "Rhymed or unrhymed verses."},
		{"The loss of water from leaves is called transpiration.", "What is meant by “transpiration”?", "The loss of water from leaves."},
		{"Those animals which feed on dead matter are known as scavengers.", "What is meant by “scavengers”?", "The animals which feed on dead matter."},
		{"Erosion refers to the removal of soil by wind.", "Which term means “the removal of soil by wind”?", "erosion"},
		{"Synthetic fibres are those which factories make from oil.", "What are synthetic fibres?", "The fibres which factories make from oil."},
		{"The force that holds two ions together is called an ionic bond.", "What is meant by “ionic bond”?", "The force that holds two ions together."},
		{"Tariff: A tax on imported goods.", "What is meant by “tariff”?", "A tax on imported goods."},
		{"The mass of a body is the amount of matter that it contains.", "What is the mass of a body?", "The amount of matter that it contains."},
		{"Air pressure is measured in weather stations with an instrument called a barometer.", "Fill in the gap: Air pressure is measured in weather stations with an instrument called a(n) _____.", "barometer"},
		{"Plants lose water vapour through small pores. This process is called transpiration.", "Plants lose water vapour through small pores. What is this process called?", "transpiration"},
		{"Rocks are of three types — igneous, sedimentary and metamorphic.", "Rocks are of three types. Name all three.", "Igneous; sedimentary; metamorphic"},
		{"There are two kinds of cells. These are prokaryotes and eukaryotes.", "There are two kinds of cells. Name both.", "Prokaryotes; eukaryotes"},
		{
			"A direct tax is a tax that falls on personal income. An indirect tax is a tax that falls on traded goods.",
			"What is the difference between a direct tax and an indirect tax?",
			"A direct tax is a tax that falls on personal income. An indirect tax is a tax that falls on traded goods.",
		},
		{"An insect has six legs.", "How many legs does an insect have?", "six"},
		{"Alexander Fleming discovered penicillin in London in 1928.", "Fill in the year: Alexander Fleming discovered penicillin in London in _____.", "1928"},
		{"Unlike veins, arteries have thick muscular walls.", "How do arteries differ from veins?", "Arteries have thick muscular walls."},
		{"If interest rates rise, households borrow less money.", "Suppose that interest rates rise. What would you expect to follow?", "Households borrow less money."},
		{"A neuron consists of a cell body, dendrites and an axon.", "Draw a diagram of a neuron and label the main parts.", "a cell body; dendrites; an axon"},
	} {
		assert.Subset(t, draftAnswerKeys(t, next.text), map[string]string{next.prompt: next.answerKey})
	}
}

func TestDraftItems_AsksNothingThatNeedsThePage(t *testing.T) {
	for _, text := range []string{
		"It rises because warm air is less dense.",
		"This process stops because the enzyme is denatured.",
		"The method failed because the samples were contaminated.",
		"Bacteria resist them because of a thick capsule.",
		"The curve in Figure 3 flattens because the substrate runs out.",
		"Tolui could not be his successor because custom forbade it.",
		"There are two harbours in the city: Northport and Southport.",
		"Oxygen is the oxidant, not the fuel.",
		"We chose copper because of its low resistance.",
		"Inflation is an important topic for students.",
		"The equilibrium price rises because the curve S0 shifts to S1.",
		"The new equilibrium is an output level of 206.",
		"If Larry buys a pizza, nobody else can eat the pizza.",
		"Modern scholars refer to the policy as the Pax Mongolica.",
	} {
		assert.Empty(t, draftAnswerKeys(t, text), text)
	}
}

func TestDraftItems_SkipsTextThatIsNotSubjectMatter(t *testing.T) {
	const definition = "Inflation is a general rise in prices."
	for kind, text := range map[string]string{
		"statement to judge":  "State whether true or false:\n\n1. " + definition,
		"exercise":            "Review Questions\n\n" + definition,
		"scenario":            "Suppose that a town has one bank. " + definition,
		"worked example":      "Example 3\n\n" + definition,
		"first-person story":  "My aunt kept a shop. " + definition,
		"caption":             "Figure 3.1 " + definition,
		"end of the page":     "Inflation is a general rise in prices and",
		"start of the page":   "inflation is a general rise in prices.",
		"list introduction":   "Planning is a process of government which involves:",
		"calculation":         "Wheat costs 12 dollars because farmers need 8 hours of labour.",
		"sentence of symbols": "Impulse is the quantity that equals F × t for constant force.",
	} {
		assert.Empty(t, draftAnswerKeys(t, text), kind)
	}
}

func TestDraftItems_TakesNoRemarkForADefinition(t *testing.T) {
	for kind, text := range map[string]string{
		"judgement":        "Electroplating is a useful process in heavy industry.",
		"rank":             "Promotion is the first stage in the life of a company.",
		"relation":         "Chlorofluorocarbons are products of modern human activity.",
		"place":            "Belgium is a small country in western Europe.",
		"no differentia":   "A reinforcer is a pleasant external stimulus.",
		"circular":         "Conditioning of operant behaviour is called operant conditioning.",
		"inference":        "Inflation means that price signals are harder to read.",
		"second name":      "The medium of a network is also called the channel.",
		"labelled remark":  "Latitude: The temperature of sea water decreases towards the poles.",
		"everyday word":    "Stacks hold data in order. Stacks are lists. Stacks grow. The end from which elements are removed is called the top.",
		"statistic":        "Bajra is a staple food for millions of farming families.",
		"half of a name":   "The process of seeing the world in three dimensions is called distance or depth perception.",
		"sense of a word":  "A related sense refers to the demand for a particular product.",
		"unnamed members":  "The atmosphere is a mixture of different gases.",
		"diary entry":      "April 1991: A typical day at the busy district office.",
		"repeated term":    "A database built on the relational model is called a relational database.",
		"two terms":        "The organisms having one or two sets of chromosomes are known as haploids or diploids, respectively.",
		"argument":         "Chromatography is a high resolution technique and therefore suitable for the recovery of drugs.",
		"aside only":       "Thinking is an internal process, which can be inferred from behaviour.",
		"earlier sentence": "The area surrounded by the folds is called the matrix.",
	} {
		assert.Empty(t, draftAnswerKeys(t, text), kind)
	}
}

func TestDraftItems_AsksNoQuestionWithoutOneClearAnswer(t *testing.T) {
	for kind, text := range map[string]string{
		"one apparatus":        "When the lever falls, a food pellet drops onto a plate.",
		"name in an example":   "Britain has an absolute advantage because cloth takes less labour in Britain.",
		"condition, no reason": "A firm needs raw materials in order to produce finished goods.",
		"announced answer":     "Photosynthesis is important because there are several reasons for plant growth.",
		"undated event":        "Wages fell sharply because new machines replaced skilled workers.",
		"position in a list":   "The second function of a constitution is to allocate political power.",
		"count for a list":     "The chemical industry is divided into five segments namely, dyes and drugs.",
		"list of dates":        "India has had two commissions: 1952 and 1963.",
		"relatives":            "Edward Tudor had two sons: Arthur and Henry.",
		"tautology":            "Law is law because courts can force obedience.",
		"phrasal verb":         "Chloroplasts carry out photosynthesis in bright light.",
	} {
		assert.Empty(t, draftAnswerKeys(t, text), kind)
	}
}

func TestDraftItems_CountsASecondNameAsNoListEntry(t *testing.T) {
	for prompt := range draftAnswerKeys(t, "A fruit consists of a wall or pericarp and seeds.") {
		assert.NotContains(t, prompt, "diagram")
	}
}

func TestDraftItems_AsksForNoDrawingOfAnAbstraction(t *testing.T) {
	for prompt := range draftAnswerKeys(t, "A constitution consists of a preamble, articles and schedules.") {
		assert.NotContains(t, prompt, "diagram")
	}
}

const monsoonParagraph = "Monsoon winds blow from the ocean towards the heated land in early summer, bringing heavy rain. " +
	"They carry moist air across the coastal plains and over the hills. Monsoon winds reverse in winter, when the land cools faster than the sea."

func listTeachingItems(t *testing.T, text string) []studyengine.Item {
	t.Helper()
	return slices.DeleteFunc(draftItems(t, []studyengine.Page{{Text: text}}, 0), func(item studyengine.Item) bool { return item.Mode != studyengine.ItemModeTeaching })
}

func TestDraftItems_TeachesAHeadingWithoutItsNumberAndCapitals(t *testing.T) {
	items := listTeachingItems(t, "(B) MONSOON WINDS\n\n"+monsoonParagraph)

	require.Len(t, items, 1)
	assert.Contains(t, items[0].Prompt, "“Monsoon winds”")
}

func TestDraftItems_LeavesSignpostsOutOfATeachingPassage(t *testing.T) {
	items := listTeachingItems(t, "Monsoon Winds\n\nYou have read about winds before. "+monsoonParagraph+" Their path is shown in Figure 4.")

	require.Len(t, items, 1)
	assert.Equal(t, monsoonParagraph, items[0].Passage)
}

func TestDraftItems_TakesNoFigureLabelsForAHeading(t *testing.T) {
	for _, item := range listTeachingItems(t, "Ocean Land\n\n"+monsoonParagraph) {
		assert.NotContains(t, item.Prompt, "Ocean Land")
	}
}

func TestDraftItems_OffersNoSecondNameAsAWrongChoice(t *testing.T) {
	items := draftItems(t, []studyengine.Page{{Text: "A direct tax is a tax that falls on personal earnings. A wealth tax is a tax that falls on private property. " +
		"A sales tax is a tax that falls on consumer goods. An income tax is a tax that workers pay on earnings. A direct tax is also called an income tax."}}, 0)
	index := slices.IndexFunc(items, func(item studyengine.Item) bool { return item.AnswerKey == "direct tax" })

	require.GreaterOrEqual(t, index, 0)
	assert.ElementsMatch(t, []string{"direct tax", "wealth tax", "sales tax"}, items[index].Choices)
}

func TestDraftItems_AsksForNoIncidentalNumber(t *testing.T) {
	for _, text := range []string{"Henry Ford visited Belgium in 1912.", "Warsaw produces 12% of Poland's national income."} {
		assert.Empty(t, draftAnswerKeys(t, text), text)
	}
}

func TestDraftItems_AsksForTheDetailsBehindATopicSentence(t *testing.T) {
	text := "Railways transformed daily life in Victorian Britain. Fresh milk from distant farms reached London shops overnight. " +
		"Railways also took factory workers to the seaside on cheap summer tickets."

	items := draftItems(t, []studyengine.Page{{Text: text}}, 0)

	require.Len(t, items, 1)
	assert.Contains(t, items[0].Prompt, "“Railways transformed daily life in Victorian Britain.”")
	assert.Equal(t, text, items[0].Passage)
}

func TestDraftItems_AcceptsTextWithoutProse(t *testing.T) {
	for _, text := range []string{"", " \n\n", "12 34 56", "(a) [b] ((", "细胞膜控制物质进出细胞。", "A , , , is the , and .", "(All of it is an aside.)", "In the by of, if when."} {
		assert.Empty(t, draftAnswerKeys(t, text), text)
	}
}

func TestDraftItems_CoversEveryModeOnATextbookPage(t *testing.T) {
	var modes []studyengine.ItemMode
	for _, item := range draftItems(t, studyenginetest.MembranePages, 0) {
		modes = append(modes, item.Mode)
	}

	assert.Equal(t, []studyengine.ItemMode{"typing", "quiz", "teaching", "apply", "drawing"}, slices.Compact(modes))
}

func TestDraftItems_QuotesPassagesFromTheRequestedPage(t *testing.T) {
	for index, page := range studyenginetest.MembranePages {
		for _, item := range draftItems(t, studyenginetest.MembranePages, index) {
			assert.NotEmpty(t, item.Passage)
			assert.Contains(t, page.Text, item.Passage)
		}
	}
}

func TestDraftItems_IsRepeatable(t *testing.T) {
	first := draftChapter(t)

	assert.Equal(t, first, draftChapter(t))
}

func TestDraftItems_HasOneRightChoiceInVariedPositions(t *testing.T) {
	positions := map[int]bool{}
	for _, item := range draftChapter(t) {
		if len(item.Choices) > 0 {
			assert.Contains(t, item.Choices, item.AnswerKey)
			assert.Len(t, slices.Compact(slices.Sorted(slices.Values(item.Choices))), len(item.Choices))
			assert.NotContains(t, strings.ToLower(item.Prompt), item.AnswerKey)
			positions[slices.Index(item.Choices, item.AnswerKey)] = true
		}
	}

	assert.Greater(t, len(positions), 1)
}

func TestDraftItems_OffersNoBroaderTermAsAWrongChoice(t *testing.T) {
	items := draftChapter(t)
	index := slices.IndexFunc(items, func(item studyengine.Item) bool { return item.AnswerKey == "osmosis" })

	require.NotEmpty(t, items[index].Choices)
	assert.NotContains(t, items[index].Choices, "diffusion")
}

func TestDraftItems_WritesPromptsThatFailAsTheirOwnAnswer(t *testing.T) {
	grader := builtingrader.New(lexicontest.Load(t))
	for _, item := range draftChapter(t) {
		grade, err := grader.GradeAnswer(t.Context(), studyengine.GradingRequest{Item: item, Answer: item.Prompt})

		require.NoError(t, err)
		assert.Less(t, grade.Score, studyengine.PassingScore, item.Prompt)
	}
}

func BenchmarkDraftItems(b *testing.B) {
	chapter := studyenginetest.BuildLongChapter(50)
	var longText strings.Builder
	for _, page := range chapter[:17] {
		longText.WriteString(page.Text + "\n\n")
	}
	for name, pages := range map[string][]studyengine.Page{"page in a chapter": chapter, "page at the limit": {{Text: longText.String()}}} {
		b.Run(name, func(b *testing.B) {
			for b.Loop() {
				draftItems(b, pages, len(pages)/2)
			}
		})
	}
}
