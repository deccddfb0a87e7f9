package textanalysis

import "strings"

// NewWordSet returns the set of the white-space-separated words in list.
func NewWordSet(list string) map[string]bool {
	set := map[string]bool{}
	for word := range strings.FieldsSeq(list) {
		set[word] = true
	}
	return set
}

var stopWords = NewWordSet(`
	a about above across after again against all along also although always am among an and another any are
	aren't around as at be because been before being below between both but by can can't cannot cant could
	couldn't did didn't do does doesn't doesnt doing don't dont done down during each either else even ever
	every few for from further had has hasn't have haven't having he her here hers herself him himself his how
	however i i'm if in into is isn't it its itself just let like many may me might more most much must my
	neither no nor not now of off often on once one only onto or other others our ours out over own per rather
	same several shall she should since so some still such than that the their theirs them themselves then
	there therefore these they this those though through thus to too toward towards under until up upon us
	usually very via was wasn't we were weren't what whats when where whereas whether which while who whom whose
	why will with within without won't would yet you your`)

// acronymStopWords are stop words that name something when written in capitals.
var acronymStopWords = NewWordSet(`us who it`)

// nounPrecedingWords are usually followed by a noun phrase.
var nounPrecedingWords = NewWordSet(`
	a an the of in on by for with from into through across between its their each every called as`)

// abbreviations end in a full stop that does not end the sentence.
var abbreviations = NewWordSet(`
	mr mrs ms dr prof st mt jr sr rev gen col lt capt gov sen fig figs eq eqs no nos vol ch sec art pp ed eds
	approx ca cf vs al e.g i.e viz jan feb apr aug sept oct nov dec`)

// irregularBaseForms maps the inflections that suffix stripping cannot reach to their base form.
var irregularBaseForms = parseInflections(`
	arise arose arisen, bear born borne, become became, begin began begun, break broke broken, bring brought,
	build built, buy bought, catch caught, choose chose chosen, come came, die died dying death deaths dead,
	draw drew drawn, drive drove driven, eat ate eaten, fall fell fallen, feed fed, feel felt, fight fought,
	flee fled, fly flew flown, freeze froze frozen, get got, give gave given, go goes went gone,
	grow grew grown growth, hear heard, hide hid hidden, hold held, keep kept, know knew known, lead led,
	lose lost loss losses, make made, mean meant, meet met, pay paid, rise rose risen, run ran, say said,
	see saw seen, seek sought, sell sold, send sent, shoot shot, show shown, sing sang sung, sink sank sunk,
	speak spoke spoken, spend spent, stand stood, strike struck, take took taken, teach taught, tell told,
	think thought, throw threw thrown, understand understood, wear wore worn, win won, write wrote written,
	child children, man men, woman women, foot feet, tooth teeth, mouse mice, bacterium bacteria,
	nucleus nuclei, fungus fungi, stimulus stimuli, alveolus alveoli, mitochondrion mitochondria,
	criterion criteria, phenomenon phenomena, analysis analyses, hypothesis hypotheses, matrix matrices,
	vertex vertices`)

// parseInflections reads comma-separated groups, each a base form followed by its inflections.
func parseInflections(list string) map[string]string {
	baseForms := map[string]string{}
	for group := range strings.SplitSeq(list, ",") {
		forms := strings.Fields(group)
		for _, inflection := range forms[1:] {
			baseForms[inflection] = forms[0]
		}
	}
	return baseForms
}

// NumberWords has each number's word at the index of its value.
var NumberWords = strings.Fields(`
	zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen
	eighteen nineteen twenty`)
