package builtinaid

import (
	"fmt"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/aidterms"
	"dogear/server/internal/studyengine/studyenginetest"
)

var (
	membraneTerms = []string{"diffusion", "osmosis", "active transport", "glucose"}
	aidTypes      = []studyengine.AidType{studyengine.AidTypeMnemonic, studyengine.AidTypeStory, studyengine.AidTypeAssociation, studyengine.AidTypePalace}
)

func draftAid(t *testing.T, aidType studyengine.AidType, terms []string, variation int, places ...string) studyengine.Aid {
	t.Helper()
	request := studyengine.AidRequest{Type: aidType, Pages: studyenginetest.MembranePages, Terms: terms, Variation: variation, Places: places}
	aid, err := Drafter{}.DraftAid(t.Context(), request)
	require.NoError(t, err)
	return aid
}

func TestAcrostic_MatchesEveryLetterAtEveryLength(t *testing.T) {
	letters := strings.Split(strings.Repeat("abcdefghijklmnopqrstuvwxyz", 2), "")
	for termCount := 2; termCount <= studyengine.MaxAidTermCount; termCount++ {
		for start := range 26 {
			terms := letters[start : start+termCount]

			words := strings.Fields(draftAid(t, studyengine.AidTypeMnemonic, terms, start).Body)

			require.Len(t, words, termCount)
			for index, word := range words {
				assert.Equal(t, terms[index], aidterms.GetInitial(word))
				assert.Greater(t, len(word), 1, "no word for initial=%s", terms[index])
			}
		}
	}
}

func TestAcrostic_KeepsNumbersAndOtherScripts(t *testing.T) {
	body := draftAid(t, studyengine.AidTypeMnemonic, []string{"Égalité", "1789 revolution", "α helix"}, 0).Body

	assert.Regexp(t, `^E\w+ 1789 α\.$`, body)
}

func TestDraftAid_DiffersBetweenConsecutiveVariations(t *testing.T) {
	for _, aidType := range aidTypes {
		for variation := range 30 {
			assert.NotEqual(t, draftAid(t, aidType, membraneTerms, variation), draftAid(t, aidType, membraneTerms, variation+1))
		}
	}
}

func TestDraftAid_HandlesMostTermsInAnyScript(t *testing.T) {
	terms := strings.Fields("细胞 клетка 42 %s-x pH ß é a b c")
	for _, aidType := range aidTypes {
		for variation := range len(plots) {
			aid := draftAid(t, aidType, terms, variation)

			assert.Equal(t, len(terms), len(aid.Terms)+len(aid.Pairs)+len(aid.Loci))
			assert.NotContains(t, fmt.Sprint(aid), "%!")
		}
	}
}

func TestStory_NamesTermsInOrderAndQuotesOnlyThePages(t *testing.T) {
	var pageTexts string
	for _, page := range studyenginetest.MembranePages {
		pageTexts += page.Text
	}

	body := draftAid(t, studyengine.AidTypeStory, membraneTerms, 0).Body

	assert.Regexp(t, `(?s)called Diffusion.*called Osmosis.*called Active transport.*called Glucose`, body)
	quotes := regexp.MustCompile(`“(.*)”`).FindAllStringSubmatch(body, -1)
	require.Len(t, quotes, len(membraneTerms))
	for _, quote := range quotes {
		assert.Contains(t, pageTexts, quote[1])
	}
}

func TestPairs_JoinSoundAndMeaning(t *testing.T) {
	pairs := draftAid(t, studyengine.AidTypeAssociation, []string{"glucose", "osmosis"}, 0).Pairs

	assert.Contains(t, pairs[0].Cue, "glue")
	assert.Regexp(t, `(ostrich|moss).*bucket`, pairs[1].Cue)
}

func TestPalace_StartsWithTheLearnersPlaces(t *testing.T) {
	loci := draftAid(t, studyengine.AidTypePalace, membraneTerms[:3], 1, "Garden gate", "front door").Loci

	assert.Equal(t, []string{"Garden gate", "front door", "Hallway"}, []string{loci[0].Place, loci[1].Place, loci[2].Place})
	assert.Contains(t, loci[1].Item, "osmosis")
}

func TestPalace_KeepsPlacesThatGetNoTerm(t *testing.T) {
	loci := draftAid(t, studyengine.AidTypePalace, membraneTerms[:2], 0, "Gate", "Porch", "Shed").Loci

	assert.Equal(t, studyengine.AidLocus{Place: "Shed"}, loci[2])
}

func BenchmarkDraftAid(b *testing.B) {
	for _, pageCount := range []int{5, 50, 500} {
		request := studyengine.AidRequest{Type: studyengine.AidTypeStory, Pages: studyenginetest.BuildLongChapter(pageCount), Terms: membraneTerms}
		b.Run(fmt.Sprintf("pages=%d", pageCount), func(b *testing.B) {
			for b.Loop() {
				_, err := Drafter{}.DraftAid(b.Context(), request)
				require.NoError(b, err)
			}
		})
	}
}
