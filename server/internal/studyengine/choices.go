package studyengine

import (
	"hash/crc32"
	"math/rand/v2"
	"slices"
)

// ShuffleChoices returns choices in an order that depends only on seed, so that drafting is repeatable.
func ShuffleChoices[Choice any](seed string, choices []Choice) []Choice {
	shuffled := slices.Clone(choices)
	random := rand.New(rand.NewPCG(uint64(crc32.ChecksumIEEE([]byte(seed))), 0))
	random.Shuffle(len(shuffled), func(first, second int) { shuffled[first], shuffled[second] = shuffled[second], shuffled[first] })
	return shuffled
}
