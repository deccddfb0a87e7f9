package apitest

import (
	"github.com/google/uuid"

	"dogear/server/internal/api"
)

// BuildAidText returns the text of a mnemonic or a story.
func BuildAidText(body string) api.MemoryAidText {
	return api.MemoryAidText{Body: body, Terms: []string{}, Pairs: []api.MemoryAidPair{}, Loci: []api.Locus{}}
}

// CreateMemoryAid stores a story.
func (c *Client) CreateMemoryAid(chapterID uuid.UUID) api.MemoryAid {
	newAid := api.NewMemoryAid{ChapterID: chapterID, Type: api.MemoryAidTypeStory, Text: BuildAidText("An ostrich wades in.")}
	return Decode[api.MemoryAid](c.Put("/memory-aids/"+uuid.NewString(), newAid))
}

// BuildAidDraftRequest asks for associations with "osmosis" and "diffusion".
func BuildAidDraftRequest(chapterID uuid.UUID) api.MemoryAidDraftRequest {
	return api.MemoryAidDraftRequest{ChapterID: chapterID, Type: api.MemoryAidTypeAssociation, Terms: []string{"osmosis", "diffusion"}}
}

// StartAidDraft sends BuildAidDraftRequest, and returns the id of the pending draft.
func (c *Client) StartAidDraft(chapterID uuid.UUID) uuid.UUID {
	draftID := uuid.New()
	Decode[api.MemoryAidDraft](c.Put("/memory-aid-drafts/"+draftID.String(), BuildAidDraftRequest(chapterID)))
	return draftID
}
