package builtinaid

import (
	"fmt"
	"math/rand/v2"
	"strings"

	"dogear/server/internal/studyengine/textanalysis"
)

// plot is a chain in which each character runs into the next, which fixes their order.
type plot struct {
	// opening takes the first character.
	opening string
	// links take the previous character's cue and the next character.
	links []string
	// quoteLeads introduce a sentence of the pages.
	quoteLeads []string
	// ending takes the last character's cue and the list of terms.
	ending string
}

var plots = []plot{
	{
		opening: "The night train is pulling out when the last passenger leaps aboard: %s.",
		links: []string{
			"The train lurches, and the %s lands in the lap of %s.", "The %s bolts down the corridor and trips over %s.",
			"In the dining car, the %s spills hot soup on %s.", "The %s yanks a suitcase off the rack, and out tumbles %s.",
			"In the dark of a tunnel, the %s grabs hold of %s.", "The %s climbs onto the roof and bumps into %s.",
			"The %s dives under a seat, already taken by %s.", "The %s backs into the sleeping car and wakes %s.",
			"The %s flings open the driver’s door and finds %s.",
		},
		quoteLeads: []string{"The ticket reads", "A luggage label flutters down", "The loudspeaker crackles", "The guard notes down"},
		ending:     "The %s pulls the emergency cord, and they all fly out onto the platform in order: %s.",
	},
	{
		opening: "At midnight a burglar drops through the museum skylight: %s.",
		links: []string{
			"The %s prises open a mummy case and is face to face with %s.", "The %s jumps back and knocks a vase onto %s.",
			"The %s hides behind a statue, which turns out to be %s.", "The %s skids across the marble floor into %s.",
			"The %s lifts a knight’s visor, and out peers %s.", "The %s swings from the chandelier and sweeps up %s.",
			"The %s slides down the dinosaur’s tail onto %s.", "The %s tugs at a tapestry and unrolls %s.",
			"The %s cracks the safe, and inside sits %s.",
		},
		quoteLeads: []string{"The password is", "A calling card drops", "A plaque lights up", "A whisper echoes round the hall"},
		ending:     "The %s trips the alarm, and the police line them up in order: %s.",
	},
	{
		opening: "The wedding is going perfectly until the cake explodes and out climbs %s.",
		links: []string{
			"The %s hurls the bouquet, and it is caught by %s.", "The %s pops a cork that hits %s.",
			"The %s spins across the dance floor into the arms of %s.", "The %s whips off a tablecloth and uncovers %s.",
			"The %s lifts the bride’s veil and finds %s.", "The %s slips on the icing and flattens %s.",
			"The %s unwraps a present, and out springs %s.", "The %s starts a conga and drags in %s.",
			"The %s tips the punch bowl over %s.",
		},
		quoteLeads: []string{"The toast rings out", "The guest book records", "The band sings", "The best man shouts"},
		ending:     "The %s calls for a photograph, and they pose from left to right: %s.",
	},
	{
		opening: "A storm is tossing the pirate ship when a wave dumps a stranger on deck: %s.",
		links: []string{
			"The %s rolls into a barrel and squashes %s.", "The %s fires the cannon, and out shoots %s.",
			"The %s scrambles up to the crow’s nest and wakes %s.", "The %s hauls in the net and lands %s.",
			"The %s forces the treasure chest, and up pops %s.", "The %s swings on a rope straight into %s.",
			"The %s falls through a hatch onto %s.", "The %s unfurls the sail and shakes out %s.",
			"The %s grabs the wheel from %s.",
		},
		quoteLeads: []string{"A cry goes up", "The newcomer’s tattoo reads", "A message in a bottle says", "The parrot squawks"},
		ending:     "The %s steers onto the rocks, and they wade ashore in single file: %s.",
	},
}

// writeStory gives each term a paragraph, in which it is a character that quotes its meaning.
func writeStory(images []image, variation int, random *rand.Rand) string {
	plot := selectCyclic(plots, variation)
	linkOrder := random.Perm(len(plot.links))
	var paragraphs, names []string
	for index, image := range images {
		name := textanalysis.Capitalize(image.term.Text)
		character := addArticle(image.cue.phrase) + " called " + name + image.describeProp(variation+index)
		paragraph := fmt.Sprintf(plot.opening, character)
		if index > 0 {
			paragraph = fmt.Sprintf(plot.links[linkOrder[index-1]], images[index-1].cue.word, character)
		}
		// An empty meaning, or one that an earlier term shares, counts as quoted.
		if !strings.Contains(strings.Join(paragraphs, " "), image.term.Meaning) {
			paragraph += fmt.Sprintf(" %s: “%s”", selectCyclic(plot.quoteLeads, index), image.term.Meaning)
		}
		paragraphs, names = append(paragraphs, paragraph), append(names, name)
	}
	ending := fmt.Sprintf(plot.ending, images[len(images)-1].cue.word, strings.Join(names, ", "))
	return strings.Join(append(paragraphs, ending), "\n\n")
}
