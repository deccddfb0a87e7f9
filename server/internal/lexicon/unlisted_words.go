package lexicon

import "strings"

// unlistedCommonWords are frequent in print but absent from the lists, which hold no
// contractions, abbreviations or capitalised words.
var unlistedCommonWords = strings.Fields(`
	i i'd i'll i'm i've you'd you'll you're you've he'd he'll she'd she'll it'll we'd we'll we're we've
	they'd they'll they're they've ain't aren't can't couldn't didn't doesn't don't hadn't hasn't haven't
	isn't mustn't needn't shan't shouldn't wasn't weren't won't wouldn't o'clock
	mr mrs ms dr st etc et al vs pp vol ed eds cf ibid ii iii iv vi vii viii ix xi xii
	mm cm km mg kg ml oz lb ft tsp tbsp
	monday tuesday wednesday thursday friday saturday sunday
	january february april june july september october november december
	africa african america american asia asian australia australian britain british chinese england
	english europe european france french germany greece greek india indian italy italian latin london
	rome russia russian spain spanish
`)
