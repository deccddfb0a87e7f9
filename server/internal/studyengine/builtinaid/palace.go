package builtinaid

import (
	"fmt"
	"slices"
	"strings"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/textanalysis"
)

// stop is a locus, with what a cue does there.
type stop struct {
	place, action string
}

// routes are in walking order.
var routes = [][studyengine.MaxAidTermCount]stop{
	{
		{"Front door", "hammers on the knocker"}, {"Hallway", "tries on all your coats"},
		{"Sofa", "bounces on the cushions"}, {"Television", "climbs out of the screen"},
		{"Dining table", "tap-dances between the plates"}, {"Fridge", "shivers on the top shelf"},
		{"Kitchen sink", "splashes in the washing-up"}, {"Stairs", "slides down the banister"},
		{"Bath", "sings under a heap of bubbles"}, {"Bed", "snores under your duvet"},
	},
	{
		{"Supermarket car park", "skids across the bonnets"}, {"Trolley bay", "races off in a trolley"},
		{"Sliding doors", "is jammed between the doors"}, {"Fruit stand", "topples a pyramid of oranges"},
		{"Bakery", "bursts out of a birthday cake"}, {"Cheese counter", "tunnels through the cheddar"},
		{"Cereal aisle", "swims through spilt cornflakes"}, {"Freezers", "skates over the frozen peas"},
		{"Checkout", "rides the conveyor belt"}, {"Exit", "sets off the alarm"},
	},
	{
		{"Park gate", "swings on the creaking gate"}, {"Flower bed", "rolls through the tulips"},
		{"Bench", "steals your sandwich"}, {"Fountain", "showers in the spray"},
		{"Playground", "shoots off the end of the slide"}, {"Ice-cream van", "hands out dripping cones"},
		{"Oak tree", "dangles from a branch"}, {"Duck pond", "rows after the ducks"},
		{"Bandstand", "conducts the brass band"}, {"Hilltop", "is carried off by a kite"},
	},
	{
		{"Station steps", "tumbles down the steps"}, {"Ticket machine", "squeezes out of the slot"},
		{"Coffee stall", "soaks in a giant cappuccino"}, {"Station clock", "hangs from the minute hand"},
		{"Barrier", "vaults over the gate"}, {"Escalator", "sprints the wrong way"},
		{"Platform", "blows the guard’s whistle"}, {"Train door", "wedges the door open"},
		{"Luggage rack", "pops out of a suitcase"}, {"Your seat", "refuses to budge"},
	},
}

// ownPlaceActions suit any locus that the learner names.
var ownPlaceActions = splitList(`blocks your way, turns cartwheels, leaps out at you, sings at full volume, spins like a top,
	crashes down from above, throws confetti at you, dances the tango, sets off fireworks, shakes your hand, sneezes glitter`)

// writeLoci follows the learner's places first. Those that get no term stay in the palace, with no item.
func writeLoci(images []image, ownPlaces []string, variation int) []studyengine.AidLocus {
	var stops []stop
	for index, place := range ownPlaces {
		stops = append(stops, stop{place, selectCyclic(ownPlaceActions, variation+index)})
	}
	route := selectCyclic(routes, variation)
	if len(ownPlaces) > 0 {
		route = routes[0] // A home is the likeliest continuation.
	}
	for _, next := range route {
		isListed := slices.ContainsFunc(ownPlaces, func(place string) bool { return strings.EqualFold(place, next.place) })
		if !isListed {
			stops = append(stops, next)
		}
	}

	loci := make([]studyengine.AidLocus, max(len(images), len(ownPlaces)))
	for index := range loci {
		loci[index].Place = stops[index].place
	}
	for index, image := range images {
		subject := textanalysis.Capitalize(addArticle(image.cue.phrase))
		loci[index].Item = fmt.Sprintf("%s %s%s: %s", subject, stops[index].action, image.describeProp(variation+index), image.term.Text)
		if image.term.IsDefined && (index == 0 || image.term.Meaning != images[index-1].term.Meaning) {
			loci[index].Item += "\n“" + image.term.Meaning + "”"
		}
	}
	return loci
}
