// Package builtinaid drafts memory aids from word lists and templates. The imagery is plainly
// fictional, and everything said about the subject is a sentence of the pages, unchanged.
package builtinaid

import (
	"context"
	"fmt"
	"math/rand/v2"
	"strings"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/aidterms"
)

// Drafter implements studyengine.AidDrafter.
type Drafter struct{}

// DraftAid implements studyengine.AidDrafter. Equal requests give equal drafts.
func (Drafter) DraftAid(_ context.Context, request studyengine.AidRequest) (studyengine.Aid, error) {
	random := rand.New(rand.NewPCG(uint64(request.Variation), 0))
	aid := studyengine.Aid{Title: aidterms.BuildTitle(request.Terms)}
	if request.Type == studyengine.AidTypeMnemonic {
		aid.Terms, aid.Body = request.Terms, writeAcrostic(request.Terms, request.Variation, random)
		return aid, nil
	}
	images := chooseImages(aidterms.DescribeTerms(request), random)
	switch request.Type {
	case studyengine.AidTypeStory:
		aid.Terms, aid.Body = request.Terms, writeStory(images, request.Variation, random)
	case studyengine.AidTypeAssociation:
		aid.Pairs = writePairs(images, request.Variation)
	case studyengine.AidTypePalace:
		aid.Loci = writeLoci(images, request.Places, request.Variation)
	default:
		return studyengine.Aid{}, fmt.Errorf("draft aid: unknown type=%q", request.Type)
	}
	return aid, nil
}

// selectCyclic returns a different option for consecutive values of index.
func selectCyclic[Option any](options []Option, index int) Option {
	return options[index%len(options)]
}

// splitList returns the comma-separated entries of list, with their white space collapsed.
func splitList(list string) []string {
	return strings.Split(strings.Join(strings.Fields(list), " "), ", ")
}

func addArticle(nounPhrase string) string {
	hasVowelSound := strings.ContainsRune("aeiou", rune(nounPhrase[0])) && !strings.HasPrefix(nounPhrase, "uni") &&
		!strings.HasPrefix(nounPhrase, "uku")
	if hasVowelSound || strings.HasPrefix(nounPhrase, "hour") {
		return "an " + nounPhrase
	}
	return "a " + nounPhrase
}
